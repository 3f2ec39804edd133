import pytest

from regulars.services.realtime import get_socket_server
from tests.support.clients import put_rsvp


@pytest.fixture
def end_interval(app, monkeypatch):
    """Suspend the batch timers, and return a function that runs those started so far."""
    with app.app_context():
        manager = get_socket_server().manager
    occurrence_ids = []

    def run_timers():
        for _ in range(len(occurrence_ids)):
            manager.flush_after_interval(occurrence_ids.pop(0))

    monkeypatch.setattr(manager, "start_interval", occurrence_ids.append)
    yield run_timers
    while occurrence_ids:
        run_timers()


@pytest.fixture
def socket(admin_client, connect_socket):
    return connect_socket(admin_client)


def receive_versions(socket):
    event = socket.wait_for_event("rsvp.changed")
    return [change["version"] for change in [*event["earlierEvents"], event]]


def test_first_event_is_sent_at_once(socket, end_interval, member_client, open_occurrence):
    put_rsvp(member_client, open_occurrence, answer="in")

    assert receive_versions(socket) == [2]


def test_later_events_of_the_interval_are_one_batch(
    socket, end_interval, member_client, open_occurrence
):
    for guests in range(4):
        put_rsvp(member_client, open_occurrence, answer="in", guests=guests)

    end_interval()

    assert [receive_versions(socket), receive_versions(socket)] == [[2], [3, 4, 5]]


def test_event_after_an_empty_interval_is_sent_at_once(
    socket, end_interval, member_client, open_occurrence
):
    put_rsvp(member_client, open_occurrence, answer="in")
    end_interval()

    put_rsvp(member_client, open_occurrence, answer="out")

    assert [receive_versions(socket), receive_versions(socket)] == [[2], [3]]


def test_event_of_another_occurrence_is_not_delayed(
    socket, end_interval, builder, group, member_client, open_occurrence
):
    put_rsvp(member_client, open_occurrence, answer="in")

    put_rsvp(member_client, builder.create_occurrence(group), answer="in")

    assert [receive_versions(socket), receive_versions(socket)] == [[2], [2]]
