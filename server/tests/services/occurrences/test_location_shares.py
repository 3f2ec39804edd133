from datetime import timedelta

import pytest

from regulars.models import LocationShare
from regulars.tasks.schedules import process_due_occurrences
from tests.support.clients import get_error_code, put_rsvp

POSITION = {"lat": 51.5, "lng": -0.12}
NEXT_POSITION = {"lat": 51.6, "lng": -0.13}


@pytest.fixture
def occurrence(builder, group):
    """It starts at 12:10, so that both RSVPs and location sharing are open."""
    return builder.create_occurrence(group, starts_in=timedelta(minutes=10))


def start_share(client, occurrence, position=POSITION):
    return client.post(f"/occurrences/{occurrence.id}/location-share", json=position)


def update_share(client, occurrence):
    return client.put(f"/occurrences/{occurrence.id}/location-share", json=NEXT_POSITION)


def stop_share(client, occurrence):
    return client.delete(f"/occurrences/{occurrence.id}/location-share")


def list_shares(client, occurrence):
    return client.get(f"/occurrences/{occurrence.id}/location-shares")


def edit_occurrence(client, occurrence, **fields):
    body = {
        "title": occurrence.title,
        "venueName": occurrence.venue_name,
        "localDate": "2027-01-10",
        "startLocal": "12:10",
        "durationMin": occurrence.duration_min,
        "threshold": 0,
    }
    assert client.put(f"/occurrences/{occurrence.id}", json=body | fields).status_code == 200


def test_other_members_see_a_share(occurrence, member, member_client, admin_client):
    start_share(member_client, occurrence)

    (share,) = list_shares(admin_client, occurrence).json["items"]

    assert (share["displayName"], share["lat"], share["lng"]) == (member.display_name, 51.5, -0.12)


@pytest.mark.parametrize(
    ("starts_in_minutes", "expected_status"), [(31, 409), (30, 200), (-89, 200), (-90, 409)]
)
def test_sharing_is_limited_to_the_window(
    builder, group, member_client, starts_in_minutes, expected_status
):
    occurrence = builder.create_occurrence(group, starts_in=timedelta(minutes=starts_in_minutes))

    assert start_share(member_client, occurrence).status_code == expected_status


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(29, 429), (30, 200)])
def test_updates_are_30_seconds_apart(
    occurrence, member_client, clock, elapsed_seconds, expected_status
):
    start_share(member_client, occurrence)
    clock.advance(seconds=elapsed_seconds)

    assert update_share(member_client, occurrence).status_code == expected_status


def test_repeated_start_within_the_interval_keeps_the_position(occurrence, member_client):
    start_share(member_client, occurrence)

    assert start_share(member_client, occurrence, NEXT_POSITION).json["lat"] == POSITION["lat"]


def test_restarts_are_rate_limited(occurrence, member_client):
    for _ in range(10):
        start_share(member_client, occurrence)
        stop_share(member_client, occurrence)

    assert start_share(member_client, occurrence).status_code == 429


def test_late_update_does_not_recreate_a_stopped_share(occurrence, member_client, clock):
    start_share(member_client, occurrence)
    stop_share(member_client, occurrence)
    clock.advance(seconds=30)

    assert get_error_code(update_share(member_client, occurrence)) == "location_share_ended"


@pytest.mark.parametrize("send_request", [start_share, update_share, stop_share, list_shares])
def test_non_member_gets_404(builder, create_client, occurrence, send_request):
    assert send_request(create_client(builder.create_user()), occurrence).status_code == 404


@pytest.mark.parametrize(
    ("send_request", "expected_status"), [(start_share, 403), (list_shares, 200), (stop_share, 204)]
)
def test_read_only_member_can_list_and_stop_but_not_start_shares(
    builder, group, create_client, occurrence, send_request, expected_status
):
    client = create_client(builder.create_lapsed_member(group))

    assert send_request(client, occurrence).status_code == expected_status


def test_start_emits_location_changed(occurrence, member_client, admin_client, connect_socket):
    socket = connect_socket(admin_client)

    response = start_share(member_client, occurrence)

    assert socket.wait_for_event("location.changed")["shares"] == [response.json]


def test_stop_emits_location_changed(
    occurrence, member, member_client, admin_client, connect_socket
):
    socket = connect_socket(admin_client)
    start_share(member_client, occurrence)
    socket.wait_for_event("location.changed")

    stop_share(member_client, occurrence)

    assert socket.wait_for_event("location.changed")["removedUserIds"] == [str(member.id)]


def test_stop_deletes_only_the_own_share(occurrence, admin, member_client, admin_client, load_rows):
    start_share(member_client, occurrence)
    start_share(admin_client, occurrence)

    stop_share(member_client, occurrence)

    assert [share.user_id for share in load_rows(LocationShare)] == [admin.id]


def test_shares_are_hidden_at_the_end_before_the_job_runs(occurrence, member_client, clock):
    start_share(member_client, occurrence)
    clock.advance(minutes=100)

    assert list_shares(member_client, occurrence).json["items"] == []


def test_share_list_is_not_cacheable(occurrence, member_client):
    assert list_shares(member_client, occurrence).headers["Cache-Control"] == "no-store"


def test_query_count_does_not_grow_with_shares(
    builder, group, occurrence, member_client, create_client, record_queries
):
    with record_queries() as statements_without_shares:
        list_shares(member_client, occurrence)
    for _ in range(3):
        start_share(create_client(builder.create_member(group)), occurrence)

    with record_queries() as statements:
        list_shares(member_client, occurrence)

    assert len(statements) == len(statements_without_shares)


class TestDeletion:
    @pytest.fixture(autouse=True)
    def existing_share(self, occurrence, member_client):
        assert start_share(member_client, occurrence).status_code == 200

    def test_out_answer_deletes_the_share(self, occurrence, member_client, load_rows):
        put_rsvp(member_client, occurrence, answer="out")

        assert load_rows(LocationShare) == []

    def test_cancellation_deletes_the_share(self, occurrence, admin_client, load_rows):
        admin_client.post(f"/occurrences/{occurrence.id}/cancel", json={})

        assert load_rows(LocationShare) == []

    def test_completion_deletes_the_share(self, clock, run_task, load_rows):
        clock.advance(minutes=100)

        run_task(process_due_occurrences)

        assert load_rows(LocationShare) == []

    def test_leaving_deletes_the_share(self, group, admin, member_client, load_rows):
        member_client.post(f"/groups/{group.id}/leave")

        assert load_rows(LocationShare) == []

    @pytest.mark.parametrize("fields", [{"startLocal": "18:00"}, {"durationMin": 240}])
    def test_edit_that_moves_the_window_deletes_the_share(
        self, occurrence, admin_client, load_rows, fields
    ):
        edit_occurrence(admin_client, occurrence, **fields)

        assert load_rows(LocationShare) == []

    def test_other_edit_keeps_the_share(self, occurrence, admin_client, load_rows):
        edit_occurrence(admin_client, occurrence, note="Use the side gate")

        assert len(load_rows(LocationShare)) == 1
