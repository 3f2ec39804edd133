from regulars.domain.enums import Answer, Role
from regulars.tasks.schedules import process_due_occurrences
from tests.support.builders import build_occurrence_body
from tests.support.clients import put_rsvp
from tests.support.smtp_server import find_path, get_body

REQUEST_SUBJECT = "Can you make it? Five-a-side, Tue 12 Jan"


def test_reminder_requests_an_rsvp_from_a_member_with_no_reply(
    member, open_occurrence, advance_to_reminder_time, run_worker, smtp_server
):
    advance_to_reminder_time(open_occurrence)

    run_worker()

    [message] = smtp_server.list_messages(member)
    assert message["Subject"] == REQUEST_SUBJECT
    assert find_path(message, r"/rsvp/\S+/in") is not None


def test_reminder_has_no_in_link_for_a_member_who_is_in(
    builder, member, open_occurrence, advance_to_reminder_time, run_worker, smtp_server
):
    builder.create_rsvp(open_occurrence, member)
    advance_to_reminder_time(open_occurrence)

    run_worker()

    [message] = smtp_server.list_messages(member)
    assert message["Subject"] == "Coming up: Five-a-side, Tue 12 Jan"
    assert find_path(message, r"/rsvp/\S+/in") is None


def test_reminder_skips_a_member_who_is_out(
    builder, member, open_occurrence, advance_to_reminder_time, run_worker, smtp_server
):
    builder.create_rsvp(open_occurrence, member, Answer.OUT)
    advance_to_reminder_time(open_occurrence)

    run_worker()

    assert smtp_server.list_messages() == []


def test_reminder_names_a_waitlist_position(
    builder, group, admin, member, member_client, advance_to_reminder_time, run_worker, smtp_server
):
    occurrence = builder.create_occurrence(group, capacity=1)
    builder.create_rsvp(occurrence, admin)
    put_rsvp(member_client, occurrence, answer="in")
    advance_to_reminder_time(occurrence)

    run_worker()

    [message] = smtp_server.list_messages(member)
    assert "You’re number 1 on the waitlist" in get_body(message)


def test_reminder_task_run_twice_sends_once(
    member, open_occurrence, advance_to_reminder_time, run_worker, smtp_server
):
    for _ in range(2):
        advance_to_reminder_time(open_occurrence)
        run_worker()

    assert smtp_server.list_subjects() == [REQUEST_SUBJECT]


def test_cancellation_drops_a_due_reminder(
    member, admin_client, open_occurrence, advance_to_reminder_time, flush_emails, smtp_server
):
    advance_to_reminder_time(open_occurrence)
    admin_client.post(f"/occurrences/{open_occurrence.id}/cancel")

    flush_emails()

    assert smtp_server.list_subjects() == ["Cancelled: Five-a-side, Tue 12 Jan"]


def test_reminder_follows_the_move_if_an_earlier_start_skips_its_time(
    member, edit_occurrence, flush_emails, run_task, run_worker, smtp_server
):
    edit_occurrence(localDate="2027-01-11", startLocal="09:00")
    flush_emails()

    run_task(process_due_occurrences)
    run_worker()

    assert smtp_server.list_subjects(member)[1:] == ["Can you make it? Five-a-side, Mon 11 Jan"]


def test_sent_reminder_is_not_repeated_for_an_earlier_start(
    member,
    admin_client,
    open_occurrence,
    advance_to_reminder_time,
    run_task,
    run_worker,
    smtp_server,
):
    advance_to_reminder_time(open_occurrence)
    run_worker()
    body = build_occurrence_body(startLocal="11:00")
    admin_client.put(f"/occurrences/{open_occurrence.id}", json=body)

    run_task(process_due_occurrences)
    run_worker()

    assert smtp_server.list_subjects(member) == [REQUEST_SUBJECT]


def test_admin_is_warned_of_a_shortfall_at_reminder_time(
    builder, group, admin, advance_to_reminder_time, run_worker, smtp_server
):
    occurrence = builder.create_occurrence(group, threshold=4)
    builder.create_rsvp(occurrence, admin, Answer.OUT)
    advance_to_reminder_time(occurrence)

    run_worker()

    [message] = smtp_server.list_messages(admin)
    assert message["Subject"] == "Still short: Five-a-side, Tue 12 Jan"
    assert "You need 4 more" in get_body(message)


def test_manual_reminder_is_sent_to_members_with_no_reply(
    builder, group, member, admin_client, open_occurrence, run_worker, smtp_server
):
    builder.create_rsvp(open_occurrence, builder.create_member(group))
    admin_client.post(f"/occurrences/{open_occurrence.id}/manual-reminders")

    run_worker()

    assert [message["To"] for message in smtp_server.list_messages()] == [member.email]


def test_manual_reminder_ignores_the_group_switch(
    group, member, admin_client, open_occurrence, run_worker, smtp_server
):
    admin_client.put(
        f"/groups/{group.id}/notification-settings/reminder", json={"isEnabled": False}
    )
    admin_client.post(f"/occurrences/{open_occurrence.id}/manual-reminders")

    run_worker()

    assert smtp_server.list_subjects(member) == [REQUEST_SUBJECT]


def test_read_only_member_gets_no_rsvp_requests(
    builder, group, open_rsvp, advance_to_reminder_time, run_worker, smtp_server
):
    builder.create_lapsed_member(group)
    advance_to_reminder_time(open_rsvp())

    run_worker()

    assert smtp_server.list_messages() == []


def test_read_only_admin_gets_no_shortfall_warning(
    builder, group, open_rsvp, advance_to_reminder_time, flush_emails
):
    lapsed_admin = builder.create_lapsed_member(group, Role.ADMIN)

    advance_to_reminder_time(open_rsvp(threshold=4))

    assert flush_emails(lapsed_admin) == []
