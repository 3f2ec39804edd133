"""A break from 18 to 31 January, in a series whose Tuesdays 12 and 19 are open and announced."""

from datetime import timedelta

import pytest

from regulars.tasks.schedules import generate_due_occurrences, process_due_occurrences
from tests.support.breaks import BreakClient
from tests.support.series import SeriesClient
from tests.support.smtp_server import find_path, get_body
from tests.support.standing_answers import put_standing_answer


@pytest.fixture
def series(admin_client, member_client, group, run_task, run_worker, smtp_server):
    client = SeriesClient(admin_client, member_client, group)
    run_task(process_due_occurrences)
    run_worker()
    smtp_server.envelopes.clear()
    return client


@pytest.fixture
def breaks(series, admin_client, group):
    return BreakClient(admin_client, group)


@pytest.fixture
def announced_break(breaks, flush_emails, smtp_server):
    view = breaks.create_break()
    flush_emails()
    smtp_server.envelopes.clear()
    return view


def test_break_is_one_message_that_names_the_first_date_back(member, breaks, flush_emails):
    breaks.create_break()

    [message] = flush_emails()

    assert message["To"] == member.email
    assert message["Subject"] == "Break: Football, Mon 18 Jan – Sun 31 Jan"
    assert "Reason: Winter break\r\nBack on Tue 2 Feb." in get_body(message)


def test_distant_break_is_announced_with_its_year(series, breaks, flush_emails):
    breaks.create_break("12-20", endDate="2028-01-02", seriesId=series.body["id"])

    [message] = flush_emails()

    assert message["Subject"] == "Break: Five-a-side (Tuesdays), Mon 20 Dec – Sun 2 Jan 2028"
    assert "Back on Tue 4 Jan 2028." in get_body(message)


def test_message_lists_what_is_still_on(builder, group, breaks, flush_emails):
    builder.create_occurrence(group, timedelta(days=12), title="Party")
    breaks.create_break(keepsOneOffs=True)

    [message] = flush_emails()

    assert "Still on: Party" in get_body(message)


def test_dates_in_a_break_send_no_invitation(member, breaks, clock, run_task, flush_headings):
    breaks.create_break("01-11", "05-31")

    for _ in range(12):
        flush_headings(member)
        clock.advance(weeks=1)
        run_task(generate_due_occurrences)
        run_task(process_due_occurrences)

    assert flush_headings(member) == ["Break"]


def test_edit_just_after_a_break_does_not_repeat_it(member, series, breaks, flush_headings):
    breaks.create_break()

    series.save_edit(title="Seven-a-side")

    assert flush_headings(member) == ["Break"]


@pytest.mark.parametrize(("answer", "expected"), [("in", ["Break"]), ("out", [])])
def test_muted_member_is_told_only_if_they_were_in(
    member, member_client, group, series, breaks, flush_headings, answer, expected
):
    series.record_answer("01-19", answer)
    member_client.put(f"/groups/{group.id}/mute", json={"isMuted": True})

    breaks.create_break()

    assert flush_headings(member) == expected


def test_break_that_is_undone_at_once_sends_nothing(breaks, flush_emails):
    breaks.undo_break(breaks.create_break())

    assert flush_emails() == []


def test_break_just_before_a_start_is_announced_at_once(breaks, clock, run_worker, smtp_server):
    clock.advance(days=2, hours=6, minutes=45)
    breaks.create_break("01-12")

    run_worker()

    assert len(smtp_server.list_messages()) == 1


def test_undo_is_one_message_with_the_dates(breaks, announced_break, flush_emails):
    breaks.undo_break(announced_break)

    [message] = flush_emails()

    assert message["Subject"] == "Break called off: Football, Mon 18 Jan – Sun 31 Jan"
    assert get_body(message).count("Back on: Five-a-side") == 2


def test_undo_message_answers_the_open_date(series, breaks, announced_break, flush_emails, browser):
    breaks.undo_break(announced_break)
    [message] = flush_emails()

    browser.post(find_path(message, r"/rsvp/\S+/in"))

    assert series.get_occurrence("01-19")["rosterCount"] == 1


def test_undo_message_names_an_overlapping_break(member, breaks, announced_break, flush_emails):
    breaks.create_break("01-25", "02-07")
    flush_emails()

    breaks.undo_break(announced_break)

    body = get_body(flush_emails(member)[-1])
    assert "Another break still applies: Mon 25 Jan – Sun 7 Feb." in body


def test_single_restored_date_is_announced(member, series, announced_break, flush_headings):
    series.post_action("01-19", "restore")

    assert flush_headings(member) == ["Back on"]


def test_edit_that_moves_a_date_into_a_break_says_so(member, series, announced_break, flush_emails):
    series.save_edit(anchorDate="2027-01-18", fromOccurrenceId=series.get_id("01-12"))

    [message] = flush_emails(member)

    assert "Cancelled: Five-a-side, Tue 12 Jan" in get_body(message)
    assert "Reason: Winter break" in get_body(message)


def test_undo_message_states_an_automatic_answer(
    member, member_client, series, breaks, announced_break, flush_emails
):
    put_standing_answer(member_client, series, "in")

    breaks.undo_break(announced_break)

    [message] = flush_emails(member)
    assert "We answered In for you automatically." in get_body(message)


def test_undo_message_does_not_ask_a_substitute(
    member, member_client, series, breaks, announced_break, flush_emails
):
    put_standing_answer(member_client, series, "if_needed")

    breaks.undo_break(announced_break)

    [message] = flush_emails(member)
    assert find_path(message, r"/rsvp/\S+/in") is None


def test_restored_date_sends_its_invitation_when_it_opens(
    member, breaks, announced_break, clock, run_task, flush_emails
):
    breaks.undo_break(announced_break)
    flush_emails()

    clock.advance(days=3)
    run_task(process_due_occurrences)

    assert flush_emails(member)[-1]["Subject"] == "Are you in? Five-a-side, Tue 26 Jan"


def test_undo_message_lets_a_member_who_is_in_answer_out(
    member, series, breaks, flush_emails, browser
):
    series.record_answer("01-19")
    view = breaks.create_break()
    flush_emails()
    breaks.undo_break(view)
    message = flush_emails(member)[-1]

    browser.post(find_path(message, r"/rsvp/\S+/out"))

    assert series.get_occurrence("01-19")["rosterCount"] == 0


def test_undo_push_states_an_automatic_answer(
    member, series, breaks, announced_break, register_device, flush_emails, push_sender
):
    put_standing_answer(register_device(member), series, "in")

    breaks.undo_break(announced_break)

    flush_emails()
    assert push_sender.pushes[-1].payload.body.endswith("We answered In for you automatically.")
