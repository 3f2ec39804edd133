import pytest

from regulars.domain.revisions import ANNOUNCEMENT_DELAY
from tests.support.clients import get_error_code
from tests.support.smtp_server import find_path, get_body
from tests.support.standing_answers import (
    get_detail,
    post_away_period,
    post_member_period,
    put_standing_answer,
)

INVITATION = "Are you in? Five-a-side, Tue 12 Jan"


@pytest.fixture
def flush_body(clock, run_worker, smtp_server, member):
    """Return a function that sends the delayed emails, and returns the member's latest."""

    def send_and_get_body():
        clock.now += ANNOUNCEMENT_DELAY
        run_worker()
        return get_body(smtp_server.list_messages(member)[-1])

    return send_and_get_body


@pytest.mark.parametrize(
    ("standing_answer", "expected"), [("ask", [INVITATION]), ("in", []), ("if_needed", [])]
)
def test_only_ask_me_is_invited(
    series, member, member_client, list_subjects, standing_answer, expected
):
    put_standing_answer(member_client, series, standing_answer)

    assert list_subjects(member) == expected


def test_away_member_gets_no_invitation_or_reminder(
    series, member, member_client, advance_clock_to, list_subjects
):
    post_away_period(member_client, "01-12")

    advance_clock_to("01-11 19:00")

    assert list_subjects(member) == []


def test_away_member_is_not_told_of_a_confirmation(
    create_series, admin_client, member, member_client, clock, list_subjects
):
    series = create_series(threshold=1)
    post_away_period(member_client, "01-12")

    put_standing_answer(admin_client, series, "in")
    clock.now += ANNOUNCEMENT_DELAY

    assert list_subjects(member) == []


def test_manual_reminder_skips_only_if_needed(series, admin_client, member, member_client):
    put_standing_answer(member_client, series, "if_needed")

    response = admin_client.post(f"/occurrences/{series.get_id('01-12')}/manual-reminders")

    assert get_error_code(response) == "no_recipients"
    assert get_detail(admin_client, series, "01-12")["ifNeededUserIds"] == [str(member.id)]


def test_only_if_needed_gets_no_reminder(
    series, member, member_client, advance_clock_to, list_subjects
):
    put_standing_answer(member_client, series, "if_needed")

    advance_clock_to("01-11 19:00")

    assert list_subjects(member) == []


def test_returning_to_ask_sends_the_withheld_invitation(
    series, member, member_client, run_worker, list_subjects
):
    put_standing_answer(member_client, series, "if_needed")
    run_worker()

    put_standing_answer(member_client, series, "ask")

    assert list_subjects(member) == [INVITATION]


def test_removing_a_period_sends_the_withheld_invitation(
    series, member, member_client, run_worker, list_subjects
):
    period = post_away_period(member_client, "01-12").json
    run_worker()

    member_client.delete(f"/me/away-periods/{period['id']}")

    assert list_subjects(member) == [INVITATION]


def test_reminder_email_says_automatic_and_has_an_out_button(
    series, member, member_client, advance_clock_to, run_worker, smtp_server
):
    put_standing_answer(member_client, series, "in")

    advance_clock_to("01-11 19:00")
    run_worker()

    [email] = smtp_server.list_messages(member)
    assert "We answered for you automatically." in get_body(email)
    assert find_path(email, r"/rsvp/\S+/out") is not None


def test_reminder_push_has_an_out_button(
    series, builder, group, create_client, advance_clock_to, run_worker, push_sender
):
    client = create_client(builder.create_member(group, premium=True))
    client.put("/me/device-token", json={"token": "device-token", "platform": "ios"})
    put_standing_answer(client, series, "in")

    advance_clock_to("01-11 19:00")
    run_worker()

    [push] = push_sender.pushes
    assert "out" in [action.id for action in push.actions]


def test_member_who_lands_on_the_waitlist_is_told(
    create_series, admin, admin_client, member, member_client, advance_clock_to, list_subjects
):
    series = create_series(capacity=1, anchorDate="2027-01-19")
    put_standing_answer(admin_client, series, "in")
    put_standing_answer(member_client, series, "in")

    advance_clock_to("01-12 19:00")

    assert list_subjects(admin) == []
    assert list_subjects(member) == ["On the waitlist: Five-a-side, Tue 19 Jan"]


def test_member_is_told_of_a_period_that_an_admin_entered(
    group, admin, admin_client, member, list_subjects
):
    post_member_period(admin_client, group, member.id, "01-23", "01-31")

    assert list_subjects(member) == [
        f"{admin.display_name} marked you as away: Sat 23 Jan – Sun 31 Jan"
    ]


def test_move_into_a_period_says_that_the_member_is_out(series, member_client, flush_body):
    put_standing_answer(member_client, series, "in")
    post_away_period(member_client, "01-14")

    series.edit_occurrence("01-12", localDate="2027-01-14")

    body = flush_body()
    assert "You’re down as out, because you’re away then." in body
    assert "Can you make it?" not in body


def test_move_does_not_ask_a_member_on_only_if_needed(series, member_client, flush_body):
    put_standing_answer(member_client, series, "if_needed")

    series.edit_occurrence("01-12", localDate="2027-01-14")

    assert "Can you make it?" not in flush_body()


def test_date_that_opens_confirmed_sends_only_invitations(
    create_series, admin, admin_client, member, advance_clock_to, list_subjects
):
    put_standing_answer(admin_client, create_series(threshold=1, anchorDate="2027-01-19"), "in")

    advance_clock_to("01-12 19:00")
    advance_clock_to("01-12 19:05")

    assert list_subjects(admin) == []
    assert list_subjects(member) == ["Are you in? Five-a-side, Tue 19 Jan"]


def test_date_that_opened_confirmed_announces_the_end_of_its_confirmation(
    create_series, admin, member_client, advance_clock_to, list_subjects
):
    series = create_series(threshold=1, anchorDate="2027-01-19")
    put_standing_answer(member_client, series, "in")
    advance_clock_to("01-12 19:00")

    series.record_answer("01-19", "out")
    advance_clock_to("01-12 19:05")

    assert "No longer confirmed: Five-a-side, Tue 19 Jan" in list_subjects(admin)


def test_shortfall_warning_has_an_out_button_for_an_automatic_in(
    create_series, admin, admin_client, advance_clock_to, run_worker, smtp_server
):
    put_standing_answer(admin_client, create_series(threshold=2), "in")

    advance_clock_to("01-11 19:00")
    run_worker()

    [email] = smtp_server.list_messages(admin)
    assert "We answered for you automatically." in get_body(email)
    assert find_path(email, r"/rsvp/\S+/out") is not None


@pytest.mark.parametrize(("time", "is_asked"), [("01-11 12:00", False), ("01-12 12:00", True)])
def test_restoration_asks_only_if_needed_once_substitutes_are_due(
    create_series, member_client, advance_clock_to, flush_body, time, is_asked
):
    series = create_series(threshold=2)
    put_standing_answer(member_client, series, "if_needed")
    advance_clock_to(time)
    series.post_action("01-12", "cancel")
    flush_body()

    series.post_action("01-12", "restore")

    assert ("Can you make it?" in flush_body()) is is_asked
