from datetime import timedelta
from functools import partial

import pytest

from regulars.domain.enums import Answer, Role, Status
from tests.support.attendance import (
    create_past_occurrence,
    get_member,
    put_attendance,
    record_history,
)
from tests.support.builders import build_occurrence_body
from tests.support.clients import get_error_code, put_rsvp
from tests.support.concurrency import run_simultaneously


def get_sheet(client, occurrence):
    return client.get(f"/occurrences/{occurrence.id}/attendance")


def test_sheet_lists_only_in_members_on_the_roster(
    builder, clock, group, admin_client, member, member_client
):
    occurrence = builder.create_occurrence(group, capacity=1)
    put_rsvp(member_client, occurrence, answer="in")
    put_rsvp(admin_client, occurrence, answer="in")
    builder.create_rsvp(occurrence, builder.create_member(group), Answer.OUT)
    builder.create_member(group)
    clock.now = occurrence.ends_at

    entries = get_sheet(admin_client, occurrence).json["entries"]

    assert [(entry["userId"], entry["attended"]) for entry in entries] == [(str(member.id), None)]


def test_attendance_is_saved_at_the_start(builder, group, admin_client, member):
    occurrence = create_past_occurrence(builder, group, [member], days_ago=0)

    response = put_attendance(admin_client, occurrence, {member: True})

    assert response.json["isSaved"] is True


def test_cancellation_is_refused_after_saving(builder, group, admin_client, member):
    occurrence = create_past_occurrence(builder, group, [member], days_ago=0)
    put_attendance(admin_client, occurrence, {member: False})

    response = admin_client.post(f"/occurrences/{occurrence.id}/cancel", json={})

    assert get_error_code(response) == "attendance_saved"


def test_move_is_refused_after_saving(builder, group, admin_client, member):
    occurrence = create_past_occurrence(builder, group, [member], days_ago=0)
    put_attendance(admin_client, occurrence, {member: False})

    response = admin_client.put(f"/occurrences/{occurrence.id}", json=build_occurrence_body())

    assert get_error_code(response) == "attendance_saved"


def test_attendance_is_refused_before_the_start(builder, group, admin_client, member):
    occurrence = builder.create_occurrence(group, starts_in=timedelta(minutes=1))
    builder.create_rsvp(occurrence, member)

    response = put_attendance(admin_client, occurrence, {member: True})

    assert get_error_code(response) == "event_not_ended"


def test_attendance_is_refused_for_a_cancelled_occurrence(builder, group, admin_client, member):
    occurrence = create_past_occurrence(builder, group, [member], status=Status.CANCELLED)

    response = put_attendance(admin_client, occurrence, {member: True})

    assert get_error_code(response) == "event_cancelled"


def test_member_cannot_read_the_sheet(builder, group, member, member_client):
    occurrence = create_past_occurrence(builder, group, [member])

    assert get_error_code(get_sheet(member_client, occurrence)) == "admin_required"


@pytest.mark.parametrize("user_indexes", [[0], [0, 1, 2], [0, 0, 1]], ids=str)
def test_records_must_match_the_sheet(builder, group, admin_client, user_indexes):
    users = [builder.create_member(group), builder.create_member(group), builder.create_user()]
    occurrence = create_past_occurrence(builder, group, users[:2])
    records = [{"userId": str(users[index].id), "attended": True} for index in user_indexes]

    response = admin_client.put(
        f"/occurrences/{occurrence.id}/attendance", json={"records": records}
    )

    assert get_error_code(response) == "attendance_sheet_changed"


def test_correction_replaces_the_record(builder, group, admin_client, member):
    occurrence = create_past_occurrence(builder, group, [member])
    put_attendance(admin_client, occurrence, {member: False})

    put_attendance(admin_client, occurrence, {member: True})

    assert get_sheet(admin_client, occurrence).json["entries"][0]["attended"] is True


def test_saving_clears_is_attendance_missing(builder, group, admin_client, member):
    occurrence = create_past_occurrence(builder, group, [member])

    put_attendance(admin_client, occurrence, {member: True})

    assert admin_client.get(f"/occurrences/{occurrence.id}").json["isAttendanceMissing"] is False


@pytest.mark.parametrize(
    ("attended_values", "expected"),
    [
        ([False, True, False], False),
        ([False, True, False, False], True),
        ([False] * 3 + [True] * 7, True),
        ([False] * 3 + [True] * 8, False),
    ],
)
def test_flag_follows_the_last_ten_records(
    builder, group, admin_client, member, attended_values, expected
):
    record_history(builder, group, admin_client, member, attended_values)

    assert get_member(admin_client, group, member)["flaky"] is expected


def test_correction_clears_the_flag(builder, group, admin_client, member):
    record_history(builder, group, admin_client, member, [False, False])
    occurrence = create_past_occurrence(builder, group, [member])
    put_attendance(admin_client, occurrence, {member: False})

    put_attendance(admin_client, occurrence, {member: True})

    assert get_member(admin_client, group, member)["flaky"] is False


def test_flag_orders_records_by_starts_at_not_saved_at(builder, group, admin_client, member):
    record_history(builder, group, admin_client, member, [False] * 2 + [True] * 8)
    oldest_occurrence = create_past_occurrence(builder, group, [member], days_ago=30)

    put_attendance(admin_client, oldest_occurrence, {member: False})

    assert get_member(admin_client, group, member)["flaky"] is False


def test_no_shows_in_another_group_do_not_count(builder, group, create_client, member):
    other_group = builder.create_group()
    admin = builder.create_member(group, Role.ADMIN, premium=True)
    builder.create_membership(other_group, admin, role=Role.ADMIN)
    builder.create_membership(other_group, member)
    client = create_client(admin)
    record_history(builder, other_group, client, member, [False, False])

    record_history(builder, group, client, member, [False])

    assert get_member(client, group, member)["flaky"] is False


def test_concurrently_saved_sheets_set_the_flag(builder, group, admin, member, create_client):
    occurrences = [create_past_occurrence(builder, group, [member]) for _ in range(3)]

    run_simultaneously(
        [
            partial(put_attendance, create_client(admin), occurrence, {member: False})
            for occurrence in occurrences
        ]
    )

    assert get_member(create_client(admin), group, member)["flaky"] is True


def test_rejoining_does_not_clear_the_flag(builder, group, admin_client, member, member_client):
    record_history(builder, group, admin_client, member, [False] * 3)
    member_client.post(f"/groups/{group.id}/leave")

    member_client.post("/groups/join", json={"inviteCode": group.invite_code})

    assert get_member(admin_client, group, member)["flaky"] is True
