from datetime import timedelta

import pytest

from regulars.tasks.schedules import process_due_occurrences
from tests.support.chat import get_page
from tests.support.clients import put_rsvp


@pytest.fixture
def occurrence(builder, group, member_client):
    """An occurrence that the member's answer has confirmed."""
    occurrence = builder.create_occurrence(group, threshold=1)
    put_rsvp(member_client, occurrence, answer="in")
    return occurrence


def list_announced_statuses(client, group):
    return [message["announcement"]["status"] for message in get_page(client, group)["items"]]


def test_confirmation_is_announced_with_title_and_date(group, occurrence, member_client):
    (message,) = get_page(member_client, group)["items"]

    assert message["announcement"] == {
        "occurrenceId": str(occurrence.id),
        "title": "Five-a-side",
        "localStartsAt": occurrence.starts_at.replace(tzinfo=None).isoformat(),
        "status": "confirmed",
    }


def test_status_message_is_deleted_below_the_threshold(
    group, occurrence, member_client, connect_socket
):
    socket = connect_socket(member_client)

    put_rsvp(member_client, occurrence, answer="out")

    assert list_announced_statuses(member_client, group) == []
    assert socket.wait_for_event("message")["message"]["isDeleted"] is True


def test_repeated_status_changes_leave_one_status_message(group, occurrence, member_client):
    for answer in ["out", "in", "out", "in"]:
        put_rsvp(member_client, occurrence, answer=answer)

    assert list_announced_statuses(member_client, group) == ["confirmed"]


def test_cancellation_replaces_the_confirmation(group, occurrence, admin_client):
    admin_client.post(f"/occurrences/{occurrence.id}/cancel")

    assert list_announced_statuses(admin_client, group) == ["cancelled"]


def test_restoration_deletes_the_cancellation_message(group, open_occurrence, admin_client):
    admin_client.post(f"/occurrences/{open_occurrence.id}/cancel")

    admin_client.post(f"/occurrences/{open_occurrence.id}/restore")

    assert list_announced_statuses(admin_client, group) == []


def test_status_message_is_kept_after_completion(clock, group, occurrence, member_client, run_task):
    clock.now += timedelta(days=3)

    run_task(process_due_occurrences)

    assert list_announced_statuses(member_client, group) == ["confirmed"]
