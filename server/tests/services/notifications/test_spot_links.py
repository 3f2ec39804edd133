"""Links and pushes about an occurrence that is full, cancelled or read-only."""

import pytest

from regulars.models import db
from regulars.services.occurrences.rsvp_links import create_rsvp_tokens
from tests.support.clients import put_rsvp
from tests.support.smtp_server import find_path


@pytest.fixture
def create_token(app):
    def create_user_token(occurrence, user):
        with app.app_context():
            token = create_rsvp_tokens(occurrence, [user.id])[user.id]
            db.session.commit()
        return token

    return create_user_token


def test_read_only_member_answers_out_by_push(
    builder, group, open_occurrence, create_token, anonymous_client
):
    member = builder.create_lapsed_member(group)
    builder.create_rsvp(open_occurrence, member)
    body = {"token": create_token(open_occurrence, member), "answer": "out"}

    response = anonymous_client.post("/rsvp-links/redeem", json=body)

    assert (response.json["answer"], response.json["rosterCount"]) == ("out", 0)


def test_reminder_of_a_read_only_member_has_only_an_out_link(
    builder, group, open_rsvp, advance_to_reminder_time, run_worker, smtp_server, browser
):
    occurrence = open_rsvp()
    builder.create_rsvp(occurrence, builder.create_lapsed_member(group))
    advance_to_reminder_time(occurrence)
    run_worker()
    [message] = smtp_server.list_messages()
    path = find_path(message, r"/rsvp/\S+/out")

    assert "I’m in" not in message.get_body(("plain",)).get_content()
    assert "I’m out" in browser.get(path).text
    assert "You’re out" in browser.post(path).text


def test_email_and_page_of_a_full_occurrence_offer_the_waitlist(
    builder, admin, member, open_rsvp, run_worker, smtp_server, browser
):
    builder.create_rsvp(open_rsvp(capacity=1), admin)

    run_worker()

    [message] = smtp_server.list_messages()
    assert "Join the waitlist" in message.get_body(("plain",)).get_content()
    assert "Join the waitlist" in browser.get(find_path(message, r"/rsvp/\S+/in")).text


def test_out_link_asks_first_while_another_member_is_waitlisted(
    builder, group, member, admin_client, create_token, browser
):
    occurrence = builder.create_occurrence(group, capacity=1)
    browser.post(f"/rsvp/{create_token(occurrence, member)}/in")
    put_rsvp(admin_client, occurrence, answer="in")

    page = browser.get(f"/rsvp/{create_token(occurrence, member)}/out")

    assert "Give up your spot?" in page.text
    assert "submit-answer.js" not in page.text


def test_push_with_actions_names_its_occurrence(
    builder, group, register_device, open_rsvp, run_worker, push_sender
):
    register_device(builder.create_member(group, premium=True))
    open_rsvp()

    run_worker()

    assert push_sender.pushes[0].payload.data["occurrenceName"] == "Five-a-side, Tue 12 Jan"


def test_refusal_for_a_cancelled_occurrence_names_the_cancellation(
    member, open_occurrence, admin_client, create_token, anonymous_client
):
    body = {"token": create_token(open_occurrence, member), "answer": "in"}
    admin_client.post(f"/occurrences/{open_occurrence.id}/cancel", json={})

    error = anonymous_client.post("/rsvp-links/redeem", json=body).json["error"]

    assert error["message"] == "This event is closed"
    assert "cancelled" in error["fieldErrors"]["answer"]
