"""Creating a one-off from a poll. The clock starts on Sunday 10 January."""

import pytest

from regulars.tasks.schedules import process_due_occurrences
from tests.support.builders import build_occurrence_body
from tests.support.chat import get_page
from tests.support.clients import get_error_code
from tests.support.polls import build_date, create_poll, get_poll, put_vote
from tests.support.smtp_server import get_body


@pytest.fixture
def poll(admin_client, member_client, group):
    """The member has read it, so it is not emailed, and has voted for the first date."""
    dates = [build_date("2027-01-15"), build_date("2027-02-05")]
    poll = create_poll(admin_client, group, dateOptions=dates)
    put_vote(member_client, poll, 0)
    member_client.put(f"/groups/{group.id}/read-marker", json={"sequence": poll["sequence"]})
    return poll


@pytest.fixture
def choose_date(admin_client, group, poll):
    def post_one_off(local_date="2027-02-05", poll_id=poll["id"]):
        body = build_occurrence_body(
            title="Team dinner",
            venueName="Luigi’s",
            localDate=local_date,
            startLocal="19:30",
            durationMin=90,
            rsvpLeadDays=7,
            reminderLeadHours=24,
            pollId=poll_id,
        )
        return admin_client.post(f"/groups/{group.id}/occurrences", json=body)

    return post_one_off


def find_reply(client, group):
    return next((item for item in get_page(client, group)["items"] if item["replyTo"]), None)


def test_chat_names_the_date_in_a_reply(member_client, group, poll, choose_date):
    choose_date()

    reply = find_reply(member_client, group)
    assert reply["text"] == "We have a date for Team dinner: Fri 5 Feb, 19:30–21:00, Luigi’s"
    assert reply["replyTo"]["id"] == poll["id"]


def test_poll_is_closed(member_client, group, choose_date):
    choose_date()

    assert get_poll(member_client, group)["result"]["isClosed"]


def test_poll_that_was_closed_earlier_reports_the_choice(admin_client, group, poll, choose_date):
    closed = admin_client.post(f"/polls/{poll['id']}/close").json
    assert not closed["result"]["isDateChosen"]

    choose_date()

    [message] = [item for item in get_page(admin_client, group)["items"] if item["poll"]]
    assert message["poll"]["result"]["isDateChosen"]
    assert message["version"] > closed["version"]


def test_second_one_off_is_refused(admin_client, group, choose_date):
    choose_date()

    assert get_error_code(choose_date()) == "date_chosen"
    assert len(admin_client.get(f"/groups/{group.id}/occurrences").json["items"]) == 1


def test_voter_for_another_date_is_emailed(member, choose_date, flush_emails):
    choose_date()

    [email] = flush_emails(member)
    assert email["Subject"] == "Date chosen: Team dinner, Fri 5 Feb"
    assert "you can say if you’re in from Fri 29 Jan" in get_body(email)


def test_member_without_a_vote_is_not_emailed(member_client, poll, choose_date, flush_emails):
    put_vote(member_client, poll)

    choose_date()

    assert flush_emails() == []


def test_invitation_replaces_the_email_if_rsvp_opens_at_once(
    member, choose_date, run_task, flush_headings
):
    choose_date("2027-01-15")
    run_task(process_due_occurrences)

    assert flush_headings(member) == ["Are you in? Team dinner, Fri 15 Jan"]


def test_date_that_was_cancelled_meanwhile_is_not_announced(
    admin_client, member, choose_date, flush_headings
):
    occurrence = choose_date().json

    admin_client.post(f"/occurrences/{occurrence['id']}/cancel")

    assert "Date chosen" not in flush_headings(member)


def test_deleted_poll_does_not_prevent_the_one_off(admin_client, group, poll, choose_date):
    admin_client.delete(f"/messages/{poll['id']}")

    assert choose_date().status_code == 201
    assert find_reply(admin_client, group) is None


def test_poll_of_another_group_stays_open(builder, create_client, choose_date):
    other_group = builder.create_group()
    client = create_client(builder.create_member(other_group))

    choose_date(poll_id=create_poll(client, other_group)["id"])

    assert not get_poll(client, other_group)["result"]["isClosed"]


def test_digest_does_not_repeat_the_date(
    admin_client, member_client, member, group, choose_date, clock, flush_emails
):
    member_client.patch("/me/notification-preferences/chat", json={"email": True})
    choose_date()
    admin_client.post(f"/groups/{group.id}/messages", json={"clientId": "1", "text": "Hello"})
    flush_emails()

    clock.advance(hours=1)

    assert flush_emails(member)[-1]["Subject"] == "1 new message in Football"
