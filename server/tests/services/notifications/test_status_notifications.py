from datetime import timedelta

import pytest

from tests.support.clients import put_rsvp
from tests.support.smtp_server import get_body


@pytest.fixture
def occurrence(builder, group):
    return builder.create_occurrence(group, threshold=1)


@pytest.fixture
def list_headings(admin, clock, run_worker, smtp_server):
    """Return a function that runs the worker after the delay, and lists a user's headings."""

    def list_user_headings(user=admin):
        clock.advance(minutes=2)
        run_worker()
        return [subject.partition(":")[0] for subject in smtp_server.list_subjects(user)]

    return list_user_headings


def edit_occurrence(client, occurrence, **fields):
    body = {
        "title": occurrence.title,
        "venueName": occurrence.venue_name,
        "localDate": "2027-01-12",
        "startLocal": "12:00",
        "durationMin": occurrence.duration_min,
        "threshold": occurrence.threshold,
    }
    client.put(f"/occurrences/{occurrence.id}", json=body | fields)


def test_confirmation_waits_two_minutes(
    admin, member_client, occurrence, clock, run_worker, smtp_server
):
    put_rsvp(member_client, occurrence, answer="in")

    clock.advance(seconds=119)
    run_worker()

    assert smtp_server.list_messages() == []


def test_confirmation_is_announced(member_client, occurrence, list_headings):
    put_rsvp(member_client, occurrence, answer="in")

    assert list_headings() == ["It’s on"]


def test_member_is_not_notified_of_their_own_action(
    member, member_client, occurrence, list_headings
):
    put_rsvp(member_client, occurrence, answer="in")

    assert list_headings(member) == []


@pytest.mark.parametrize(
    ("answers", "expected_headings"),
    [
        (["in", "out"], []),
        (["in", "out", "in"], ["It’s on"]),
        (["in", "out", "in", "out"], []),
    ],
)
def test_only_the_net_change_is_announced(
    member_client, occurrence, list_headings, answers, expected_headings
):
    for answer in answers:
        put_rsvp(member_client, occurrence, answer=answer)

    assert list_headings() == expected_headings


def test_reverted_status_change_does_not_repeat_a_confirmation(
    member_client, occurrence, list_headings
):
    put_rsvp(member_client, occurrence, answer="in")
    list_headings()

    put_rsvp(member_client, occurrence, answer="out")
    put_rsvp(member_client, occurrence, answer="in")

    assert list_headings() == ["It’s on"]


@pytest.mark.parametrize(
    ("starts_in", "expected_heading"),
    [(timedelta(days=2), "No longer confirmed"), (timedelta(hours=3), "Short after a late change")],
)
def test_admin_is_warned_only_of_a_late_out(
    builder, group, member, member_client, list_headings, starts_in, expected_heading
):
    occurrence = builder.create_occurrence(group, starts_in, threshold=1)
    builder.create_rsvp(occurrence, member)

    put_rsvp(member_client, occurrence, answer="out")

    assert list_headings() == [expected_heading]


def test_cancellation_is_sent_immediately_with_its_reason(
    member, admin_client, occurrence, run_worker, smtp_server
):
    admin_client.post(f"/occurrences/{occurrence.id}/cancel", json={"reason": "Pitch is frozen"})

    run_worker()

    [message] = smtp_server.list_messages(member)
    assert "Reason: Pitch is frozen" in get_body(message)


def test_restoration_follows_an_announced_cancellation(
    member, admin_client, occurrence, run_worker, list_headings
):
    admin_client.post(f"/occurrences/{occurrence.id}/cancel")
    run_worker()

    admin_client.post(f"/occurrences/{occurrence.id}/restore")

    assert list_headings(member) == ["Cancelled", "Back on"]


def test_cancellation_undone_before_sending_is_not_announced(
    member, admin_client, occurrence, list_headings
):
    admin_client.post(f"/occurrences/{occurrence.id}/cancel")
    admin_client.post(f"/occurrences/{occurrence.id}/restore")

    assert list_headings(member) == []


def test_edit_is_announced_to_members_who_are_in(
    builder, group, member, admin_client, occurrence, run_worker, smtp_server
):
    builder.create_member(group)
    builder.create_rsvp(occurrence, member)
    edit_occurrence(admin_client, occurrence, startLocal="20:00", venueName="Sports hall")

    run_worker()

    [message] = smtp_server.list_messages()
    assert message["To"] == member.email
    assert "The time and venue changed. It’s Tue 12 Jan at 20:00, Sports hall." in get_body(message)


def test_promotion_is_announced_to_the_promoted_member(
    builder, group, member, member_client, admin_client, run_worker, smtp_server
):
    builder.create_member(group)
    occurrence = builder.create_occurrence(group, capacity=1)
    put_rsvp(admin_client, occurrence, answer="in")
    put_rsvp(member_client, occurrence, answer="in")
    put_rsvp(admin_client, occurrence, answer="out")

    run_worker()

    [message] = smtp_server.list_messages()
    assert message["To"] == member.email
    assert message["Subject"] == "You got a spot: Five-a-side, Tue 12 Jan"


def test_promotion_by_removing_own_guests_is_not_announced(
    builder, group, admin, member, member_client, list_headings
):
    occurrence = builder.create_occurrence(group, capacity=2)
    builder.create_rsvp(occurrence, admin)
    put_rsvp(member_client, occurrence, answer="in", guests=1)

    put_rsvp(member_client, occurrence, answer="in", guests=0)

    assert list_headings(member) == []


def test_cancellation_repeated_during_an_outage_is_sent_once(
    member, admin_client, occurrence, run_worker, smtp_server, list_headings
):
    smtp_server.stop()
    for action in ("cancel", "restore", "cancel"):
        admin_client.post(f"/occurrences/{occurrence.id}/{action}")
        run_worker()

    smtp_server.start()

    assert list_headings(member) == ["Cancelled"]
