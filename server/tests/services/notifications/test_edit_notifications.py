"""Edits, cancellations and restorations of one occurrence. It is on Tue 12 Jan at 12:00."""

from datetime import timedelta

import pytest

from regulars.domain.enums import Answer, Role
from regulars.tasks.schedules import process_due_occurrences
from tests.support.smtp_server import find_path, get_body

FRIDAY = {"localDate": "2027-01-15", "startLocal": "07:00"}
IN_LINK = r"/rsvp/\S+/in"


@pytest.mark.parametrize("answer", [None, Answer.IN, Answer.OUT])
@pytest.mark.parametrize(
    ("fields", "expected_lines"),
    [
        (FRIDAY, {"Was: Tue 12 Jan, 12:00–13:30", "Now: Fri 15 Jan, 07:00–08:30"}),
        ({"startLocal": "20:00"}, {"Was: Tue 12 Jan, 12:00–13:30", "Now: Tue 12 Jan, 20:00–21:30"}),
        (
            {"venueName": "Hall"},
            {"Was: Tue 12 Jan, 12:00–13:30, Riverside Park", "Now: Tue 12 Jan, 12:00–13:30, Hall"},
        ),
    ],
    ids=["day", "time", "venue"],
)
def test_move_reaches_an_invited_member_with_old_and_new_values(
    builder, member, open_occurrence, edit_occurrence, flush_emails, answer, fields, expected_lines
):
    if answer is not None:
        builder.create_rsvp(open_occurrence, member, answer)

    edit_occurrence(**fields)

    [message] = flush_emails(member)
    assert expected_lines <= set(get_body(message).splitlines())


def test_push_has_old_and_new_values(
    member, register_device, edit_occurrence, flush_emails, push_sender
):
    register_device(member)
    edit_occurrence(**FRIDAY)

    flush_emails()

    [push] = push_sender.pushes
    assert push.payload.title == "Moved: Five-a-side, Tue 12 Jan → Fri 15 Jan"
    assert "Now: Fri 15 Jan, 07:00–08:30" in push.payload.body


def test_move_before_the_invitation_is_not_announced(
    builder, group, member, edit_occurrence, flush_emails
):
    occurrence = builder.create_occurrence(group, rsvp_lead_days=1)

    edit_occurrence(occurrence, **FRIDAY)

    assert flush_emails() == []


def test_member_who_was_out_can_answer_in_for_the_new_day(
    builder, member, member_client, open_occurrence, edit_occurrence, flush_emails, browser
):
    builder.create_rsvp(open_occurrence, member, Answer.OUT)
    edit_occurrence(**FRIDAY)
    [message] = flush_emails(member)

    browser.post(find_path(message, IN_LINK))

    assert member_client.get(f"/occurrences/{open_occurrence.id}").json["myRsvp"]["answer"] == "in"


def test_member_who_is_in_can_answer_out_for_the_new_day(
    builder, member, member_client, open_occurrence, edit_occurrence, flush_emails, browser
):
    builder.create_rsvp(open_occurrence, member)
    edit_occurrence(**FRIDAY)
    [message] = flush_emails(member)

    browser.post(find_path(message, r"/rsvp/\S+/out"))

    assert member_client.get(f"/occurrences/{open_occurrence.id}").json["myRsvp"]["answer"] == "out"


def test_member_who_is_out_is_not_asked_again_for_the_same_day(
    builder, member, open_occurrence, edit_occurrence, flush_emails
):
    builder.create_rsvp(open_occurrence, member, Answer.OUT)

    edit_occurrence(startLocal="20:00")

    assert find_path(flush_emails(member)[0], IN_LINK) is None


def test_fifty_edits_of_a_note_send_one_email_to_those_who_are_in(
    builder, group, member, open_occurrence, edit_occurrence, clock, run_worker, flush_emails
):
    builder.create_member(group)
    builder.create_rsvp(open_occurrence, member)

    for number in range(1, 51):
        edit_occurrence(note=f"Gate {number}")
        clock.advance(seconds=4)
        run_worker()

    [message] = flush_emails()
    assert message["To"] == member.email
    assert "Note: Gate 50" in get_body(message)


def test_successive_moves_are_announced_as_their_net_change(
    member, edit_occurrence, clock, run_worker, flush_emails
):
    edit_occurrence(startLocal="15:00")
    clock.advance(seconds=119)
    run_worker()

    edit_occurrence(startLocal="20:00")

    [message] = flush_emails(member)
    assert "Was: Tue 12 Jan, 12:00" in get_body(message)
    assert "Now: Tue 12 Jan, 20:00" in get_body(message)


def test_continuous_editing_postpones_the_message_by_five_minutes_at_most(
    member, edit_occurrence, clock, run_worker, smtp_server
):
    for hour in range(13, 18):
        edit_occurrence(startLocal=f"{hour}:00")
        clock.advance(minutes=1)
        run_worker()

    assert len(smtp_server.list_messages(member)) == 1


def test_reverted_move_is_not_announced(member, edit_occurrence, flush_emails):
    edit_occurrence(**FRIDAY)
    edit_occurrence()

    assert flush_emails() == []


@pytest.mark.parametrize("fields", [{"capacity": 12}, {"title": "Cup final"}])
def test_capacity_and_title_are_not_announced(
    builder, member, open_occurrence, edit_occurrence, flush_emails, fields
):
    builder.create_rsvp(open_occurrence, member)

    edit_occurrence(**fields)

    assert flush_emails() == []


def test_admin_is_notified_only_if_another_admin_edited(
    builder, group, admin, create_client, open_occurrence, edit_occurrence, flush_emails
):
    other_admin = builder.create_member(group, Role.ADMIN)

    edit_occurrence(**FRIDAY)

    assert [message["To"] for message in flush_emails()] == [other_admin.email]


def test_cancellation_is_announced_with_its_reason(member, post_action, flush_emails):
    post_action("cancel", reason="Pitch is frozen")

    [message] = flush_emails(member)
    assert "Reason: Pitch is frozen" in get_body(message)


def test_cancellation_and_restoration_net_out(member, post_action, clock, run_worker, flush_emails):
    post_action("cancel")
    clock.advance(seconds=119)
    run_worker()

    post_action("restore")

    assert flush_emails() == []


def test_restoration_follows_an_announced_cancellation(member, post_action, flush_headings):
    post_action("cancel")
    flush_headings(member)

    post_action("restore")

    assert flush_headings(member) == ["Cancelled", "Back on"]


def test_cancellation_repeated_during_an_outage_is_sent_once(
    member, post_action, smtp_server, clock, flush_headings
):
    smtp_server.stop()
    for action in ("cancel", "restore", "cancel"):
        post_action(action)
        flush_headings(member)

    smtp_server.start()

    assert flush_headings(member) == ["Cancelled"]


@pytest.mark.parametrize(
    ("fields", "expected_count"),
    [({"startLocal": "12:02"}, 1), ({"startLocal": "14:00"}, 1), (FRIDAY, 2)],
)
def test_reminder_is_repeated_only_after_a_large_move(
    builder,
    member,
    open_occurrence,
    advance_to_reminder_time,
    edit_occurrence,
    clock,
    run_task,
    flush_headings,
    fields,
    expected_count,
):
    builder.create_rsvp(open_occurrence, member)
    advance_to_reminder_time(open_occurrence)
    starts_at = edit_occurrence(**fields)
    flush_headings(member)

    clock.now = starts_at - timedelta(hours=20)
    run_task(process_due_occurrences)

    assert flush_headings(member).count("Coming up") == expected_count


def test_distant_pin_reaches_an_invited_member_as_a_move(member, edit_occurrence, flush_emails):
    edit_occurrence(lat=51.5, lng=-0.1)
    flush_emails()

    edit_occurrence(lat=51.6, lng=-0.1)

    assert "Riverside Park (a new place, 11.1 km away)" in get_body(flush_emails(member)[-1])
