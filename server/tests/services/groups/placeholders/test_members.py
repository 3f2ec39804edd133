from datetime import timedelta

from regulars.domain.enums import Role
from regulars.models import Group, User
from tests.support.clients import get_error_code, get_occurrence
from tests.support.member_imports import (
    PLACEHOLDER_NAME,
    find_member,
    post_import,
)


def test_admins_answer_counts_towards_the_threshold(builder, group, answer_for_placeholder):
    occurrence = answer_for_placeholder(builder.create_occurrence(group, threshold=1)).json

    assert (occurrence["rosterCount"], occurrence["status"]) == (1, "confirmed")


def test_roster_marks_who_has_no_account(admin_client, placeholder, open_occurrence):
    roster = get_occurrence(admin_client, open_occurrence)["roster"]

    assert [entry["displayName"] for entry in roster if entry["isPlaceholder"]] == [
        PLACEHOLDER_NAME
    ]


def test_attendance_is_recorded(admin_client, group, placeholder, record_attendance):
    record_attendance(placeholder)

    rate = find_member(admin_client, group, PLACEHOLDER_NAME)["attendanceRate"]

    assert rate == {"attendedCount": 1, "occurrenceCount": 1}


def test_placeholder_is_listed_as_unreachable(admin_client, group, placeholder):
    assert find_member(admin_client, group, PLACEHOLDER_NAME)["isUnreachable"]


def test_placeholder_cannot_be_promoted(admin_client, member_path):
    assert get_error_code(admin_client.patch(member_path, json={"role": "admin"})) == "no_account"


def test_placeholder_is_no_successor(admin_client, group, placeholder, builder, create_client):
    later_member = builder.create_member(group, is_email_verified=False)

    admin_client.delete("/me")

    assert create_client(later_member).get(f"/groups/{group.id}").json["role"] == "admin"


def test_read_only_admin_can_delete_a_group_of_placeholders(builder, create_client, clock):
    user = builder.create_member(
        builder.create_group(), premium=True, premium_until=clock.now + timedelta(days=1)
    )
    group, client = builder.create_group(), create_client(user)
    builder.create_membership(group, user, role=Role.ADMIN)
    post_import(client, group, PLACEHOLDER_NAME)
    clock.now += timedelta(days=2)

    assert client.get(f"/groups/{group.id}").json["isOnlyAccount"]
    assert client.delete(f"/groups/{group.id}").status_code == 204


def test_placeholders_are_deleted_with_the_last_account(admin_client, placeholder, load_rows):
    admin_client.delete("/me")

    assert load_rows(Group) + load_rows(User) == []


def test_placeholders_are_deleted_with_their_group(admin_client, group, placeholder, load_rows):
    admin_client.delete(f"/groups/{group.id}")

    assert load_rows(User, User.id == placeholder.id) == []


def test_removal_deletes_the_name_and_keeps_the_code(admin_client, group, member_path, load_rows):
    admin_client.delete(member_path)

    assert load_rows(User, User.display_name == PLACEHOLDER_NAME) == []
    assert load_rows(Group)[0].invite_code == group.invite_code


def test_removal_keeps_past_rosters(admin_client, placeholder, member_path, record_attendance):
    occurrence = record_attendance(placeholder)

    admin_client.delete(member_path)

    assert get_occurrence(admin_client, occurrence)["rosterCount"] == 1


def test_name_of_a_removed_member_can_be_added_again(
    admin_client, group, placeholder, member_path, record_attendance
):
    record_attendance(placeholder)
    admin_client.delete(member_path)

    post_import(admin_client, group, PLACEHOLDER_NAME)

    assert find_member(admin_client, group, f"{PLACEHOLDER_NAME} #2")["isPlaceholder"]
