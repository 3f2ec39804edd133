from datetime import timedelta

import pytest

from tests.support.clients import put_rsvp
from tests.support.smtp_server import get_body


@pytest.fixture
def occurrence(builder, group):
    return builder.create_occurrence(group, threshold=1)


@pytest.fixture
def list_headings(admin, flush_headings):
    return lambda user=admin: flush_headings(user)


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


def test_member_whose_in_confirms_is_notified(member, member_client, occurrence, list_headings):
    put_rsvp(member_client, occurrence, answer="in")

    assert list_headings(member) == ["It’s on"]


def test_member_whose_out_ends_the_confirmation_is_not_notified(
    builder, member, member_client, occurrence, list_headings
):
    builder.create_rsvp(occurrence, member)

    put_rsvp(member_client, occurrence, answer="out")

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
def test_admin_is_warned_only_of_a_late_change(
    builder, group, member, member_client, list_headings, starts_in, expected_heading
):
    occurrence = builder.create_occurrence(group, starts_in, threshold=2)
    builder.create_rsvp(occurrence, member, guests=1)

    put_rsvp(member_client, occurrence, answer="in", guests=0)

    assert list_headings() == [expected_heading]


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


def test_confirmation_tells_a_waiting_member_their_position(
    builder, group, member, admin_client, member_client, flush_emails
):
    occurrence = builder.create_occurrence(group, threshold=1, capacity=1)
    put_rsvp(admin_client, occurrence, answer="in")
    put_rsvp(member_client, occurrence, answer="in")

    [message] = flush_emails(member)

    assert "You’re number 1 on the waitlist." in get_body(message)
