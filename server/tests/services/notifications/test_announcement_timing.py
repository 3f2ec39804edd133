"""Notifications within the announcement delay. The clock is at noon on Sun 10 Jan."""

from datetime import timedelta

import pytest

from regulars.tasks.schedules import process_due_occurrences
from tests.support.smtp_server import get_body


@pytest.fixture
def imminent_occurrence(builder, group, member):
    occurrence = builder.create_occurrence(group, starts_in=timedelta(minutes=20))
    builder.create_rsvp(occurrence, member)
    return occurrence


@pytest.fixture
def list_headings(run_task, run_worker, smtp_server, member):
    """Return a function that runs the due work without advancing the clock."""

    def send_and_list_headings():
        run_task(process_due_occurrences)
        run_worker()
        return [email["Subject"].partition(":")[0] for email in smtp_server.list_messages(member)]

    return send_and_list_headings


def test_imminent_cancellation_is_sent_at_once(imminent_occurrence, admin_client, list_headings):
    admin_client.post(f"/occurrences/{imminent_occurrence.id}/cancel")

    assert list_headings() == ["Cancelled"]


def test_imminent_move_does_not_wait_for_a_later_revision(
    imminent_occurrence, edit_occurrence, clock, list_headings
):
    edit_occurrence(imminent_occurrence, localDate="2027-01-15")
    clock.advance(seconds=1)
    edit_occurrence(note="Bibs")

    assert list_headings() == ["Moved"]


def test_imminent_note_waits_for_further_edits(imminent_occurrence, edit_occurrence, list_headings):
    edit_occurrence(imminent_occurrence, localDate="2027-01-10", startLocal="12:20", note="Bibs")

    assert list_headings() == []


def test_correction_starts_from_the_day_of_the_invitation(
    builder, group, member, edit_occurrence, clock, run_worker, flush_emails
):
    occurrence = builder.create_occurrence(group, starts_in=timedelta(days=16), rsvp_lead_days=7)
    edit_occurrence(occurrence, localDate="2027-01-13")
    clock.advance(minutes=1)
    run_worker()

    edit_occurrence(occurrence, localDate="2027-01-14")

    invitation, correction = flush_emails(member)
    assert "Wed 13 Jan" in invitation["Subject"]
    assert "Was: Wed 13 Jan" in get_body(correction)


def test_reverted_move_sends_no_reminder_for_the_wrong_day(
    builder, member, open_occurrence, edit_occurrence, clock, list_headings, flush_emails
):
    builder.create_rsvp(open_occurrence, member)
    edit_occurrence(localDate="2027-01-10", startLocal="19:00")
    clock.advance(minutes=1)
    list_headings()

    edit_occurrence()

    assert flush_emails(member) == []
