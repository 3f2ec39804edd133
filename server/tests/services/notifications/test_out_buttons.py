"""The Out button of the emails that tell a member that they are in."""

import pytest

from regulars.domain.enums import Answer
from regulars.models import Rsvp
from tests.support.clients import put_rsvp
from tests.support.smtp_server import find_path


@pytest.fixture
def send_reminder(builder, open_rsvp, advance_to_reminder_time, run_worker):
    def remind_attendee(user):
        occurrence = open_rsvp()
        builder.create_rsvp(occurrence, user)
        advance_to_reminder_time(occurrence)
        run_worker()

    return remind_attendee


def test_coming_up_has_only_an_out_button(member, send_reminder, smtp_server, browser, load_rows):
    send_reminder(member)
    [message] = smtp_server.list_messages(member)

    browser.post(find_path(message, r"/rsvp/\S+/out"))

    assert message["Subject"].startswith("Coming up")
    assert find_path(message, r"/rsvp/\S+/in") is None
    assert [rsvp.answer for rsvp in load_rows(Rsvp)] == [Answer.OUT]


def test_you_got_a_spot_has_an_out_button(
    builder, group, member, admin_client, member_client, flush_emails, browser
):
    occurrence = builder.create_occurrence(group, capacity=1)
    put_rsvp(admin_client, occurrence, answer="in")
    put_rsvp(member_client, occurrence, answer="in")
    put_rsvp(admin_client, occurrence, answer="out")
    [message] = flush_emails(member)

    page = browser.post(find_path(message, r"/rsvp/\S+/out"))

    assert message["Subject"].startswith("You got a spot")
    assert "You’re out" in page.text


def test_coming_up_push_has_no_actions(builder, group, register_device, send_reminder, push_sender):
    user = builder.create_member(group, premium=True)
    register_device(user)

    send_reminder(user)

    assert "rsvpToken" not in push_sender.pushes[-1].payload.data
