import pytest

from regulars.domain.enums import Answer
from tests.support.attendance import (
    create_past_occurrence,
    get_member,
    put_attendance,
    record_history,
)


@pytest.fixture
def occurrence(builder, clock, group, admin, member):
    """A completed occurrence for which only `admin` answered In."""
    clock.advance(days=1, minutes=1)
    return create_past_occurrence(builder, group, [admin])


def list_unlisted_ids(response):
    return [entry["userId"] for entry in response.json["entries"] if entry["isUnlisted"]]


def test_added_member_is_on_the_sheet(admin_client, admin, member, occurrence):
    response = put_attendance(admin_client, occurrence, {admin: True, member: True})

    assert list_unlisted_ids(response) == [str(member.id)]


def test_member_who_answered_out_can_be_added(builder, admin_client, admin, member, occurrence):
    builder.create_rsvp(occurrence, member, Answer.OUT)

    response = put_attendance(admin_client, occurrence, {admin: True, member: True})

    assert list_unlisted_ids(response) == [str(member.id)]


def test_added_member_counts_in_the_average(group, admin_client, admin, member, occurrence):
    put_attendance(admin_client, occurrence, {admin: True, member: True})

    assert admin_client.get(f"/groups/{group.id}/analytics").json["averageAttendance"] == 2


def test_added_member_counts_in_their_rate(group, admin_client, admin, member, occurrence):
    put_attendance(admin_client, occurrence, {admin: True, member: True})

    rate = get_member(admin_client, group, member)["attendanceRate"]

    assert rate == {"attendedCount": 1, "occurrenceCount": 1}


def test_false_record_removes_the_entry(admin_client, admin, member, occurrence):
    put_attendance(admin_client, occurrence, {admin: True, member: True})

    response = put_attendance(admin_client, occurrence, {admin: True, member: False})

    assert list_unlisted_ids(response) == []


def test_omitted_entry_is_kept(admin_client, admin, member, occurrence):
    put_attendance(admin_client, occurrence, {admin: True, member: True})

    response = put_attendance(admin_client, occurrence, {admin: False})

    assert list_unlisted_ids(response) == [str(member.id)]


def test_stale_sheet_does_not_restore_a_removed_entry(admin_client, admin, member, occurrence):
    put_attendance(admin_client, occurrence, {admin: True, member: True})
    put_attendance(admin_client, occurrence, {admin: True, member: False})
    user_ids = [str(admin.id), str(member.id)]

    response = admin_client.put(
        f"/occurrences/{occurrence.id}/attendance",
        json={
            "records": [{"userId": user_id, "attended": True} for user_id in user_ids],
            "baseValues": dict.fromkeys(user_ids, True),
        },
    )

    assert list_unlisted_ids(response) == []


def test_entry_of_a_former_member_can_be_saved_again(
    group, admin_client, admin, member, occurrence
):
    put_attendance(admin_client, occurrence, {admin: True, member: True})
    admin_client.delete(f"/groups/{group.id}/members/{member.id}")

    response = put_attendance(admin_client, occurrence, {admin: True, member: True})

    assert list_unlisted_ids(response) == [str(member.id)]


def test_removing_the_only_entry_leaves_the_sheet_unsaved(builder, group, admin_client, member):
    occurrence = create_past_occurrence(builder, group)
    put_attendance(admin_client, occurrence, {member: True})

    response = put_attendance(admin_client, occurrence, {member: False})

    assert response.json["isSaved"] is False


def test_flag_covers_only_in_answers(builder, clock, group, admin_client, member):
    record_history(builder, group, admin_client, member, [False] * 3 + [True] * 6)
    clock.advance(days=1)
    put_attendance(admin_client, create_past_occurrence(builder, group), {member: True})

    record_history(builder, group, admin_client, member, [True])

    assert get_member(admin_client, group, member)["flaky"] is True
