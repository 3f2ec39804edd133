from datetime import timedelta

import pytest

from regulars.domain.enums import OutboxKind
from regulars.models import OutboxEvent
from tests.support.builders import build_occurrence_body
from tests.support.clients import get_error_code, put_rsvp


@pytest.fixture
def path(open_occurrence):
    return f"/occurrences/{open_occurrence.id}"


@pytest.fixture
def answered_path(path, member_client, open_occurrence):
    put_rsvp(member_client, open_occurrence, answer="in")
    return path


def test_edit_keeps_the_answers(admin_client, answered_path):
    response = admin_client.put(answered_path, json=build_occurrence_body(startLocal="20:00"))

    assert (response.json["startsAt"], response.json["rosterCount"]) == ("2027-01-12T20:00:00Z", 1)


def test_edit_without_a_change_is_not_announced(admin_client, answered_path, load_rows):
    admin_client.put(answered_path, json=build_occurrence_body())

    assert load_rows(OutboxEvent, OutboxEvent.kind == OutboxKind.OCCURRENCES_REVISED) == []


def test_lowered_threshold_confirms(admin_client, answered_path):
    response = admin_client.put(answered_path, json=build_occurrence_body(threshold=1))

    assert response.json["status"] == "confirmed"


def test_postponed_occurrence_stays_answerable(admin_client, answered_path):
    response = admin_client.put(answered_path, json=build_occurrence_body(localDate="2027-02-12"))

    assert response.json["canRsvp"] is True


def test_postponing_a_started_occurrence_deletes_rsvps_of_former_members(
    group, admin_client, member_client, open_occurrence, answered_path, clock
):
    clock.now = open_occurrence.starts_at
    member_client.post(f"/groups/{group.id}/leave")

    response = admin_client.put(answered_path, json=build_occurrence_body(localDate="2027-01-13"))

    assert (response.json["rosterCount"], len(response.json["roster"])) == (0, 1)


def test_occurrence_cannot_move_into_the_past(admin_client, path):
    response = admin_client.put(path, json=build_occurrence_body(localDate="2027-01-09"))

    assert list(response.json["error"]["fieldErrors"]) == ["localDate"]


def test_cancellation_keeps_its_reason(admin_client, path):
    response = admin_client.post(f"{path}/cancel", json={"reason": "Frozen pitch"})

    assert (response.json["status"], response.json["cancelReason"]) == ("cancelled", "Frozen pitch")


def test_cancellation_needs_no_body(admin_client, path):
    assert admin_client.post(f"{path}/cancel").json["status"] == "cancelled"


def test_completed_occurrence_cannot_be_cancelled(admin_client, path, clock):
    clock.advance(days=3)

    assert get_error_code(admin_client.post(f"{path}/cancel")) == "event_closed"


def test_restoration_recomputes_the_status_from_the_stored_rsvps(
    builder, group, member, admin_client
):
    occurrence = builder.create_occurrence(group, threshold=1)
    builder.create_rsvp(occurrence, member)
    admin_client.post(f"/occurrences/{occurrence.id}/cancel")

    response = admin_client.post(f"/occurrences/{occurrence.id}/restore")

    assert (response.json["status"], response.json["rosterCount"]) == ("confirmed", 1)


def test_cancellation_cannot_be_undone_after_the_end(admin_client, path, clock):
    admin_client.post(f"{path}/cancel")
    clock.advance(days=3)

    assert get_error_code(admin_client.post(f"{path}/restore")) == "event_closed"


def test_one_off_appears_in_the_agenda(group, admin_client, member_client):
    body = build_occurrence_body(title="Cup final", rsvpLeadDays=7, reminderLeadHours=24)

    admin_client.post(f"/groups/{group.id}/occurrences", json=body)

    assert [item["title"] for item in member_client.get("/agenda").json["items"]] == ["Cup final"]


@pytest.mark.parametrize(
    ("interval", "expected_status_code"),
    [(timedelta(hours=11, minutes=59), 409), (timedelta(hours=12), 200)],
)
def test_manual_reminder_is_allowed_once_in_12_hours(
    admin_client, member, path, clock, interval, expected_status_code
):
    admin_client.post(f"{path}/manual-reminders")
    clock.now += interval

    assert admin_client.post(f"{path}/manual-reminders").status_code == expected_status_code
