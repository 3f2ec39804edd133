"""The outbox rows of commit 8acf17b are sent after the migrations, once.

Each kind is pending twice: as an outbox event, and as the deliveries of an expanded event. The
occurrence's title or the message's text names the stage and the kind, as in "Event reminder".
The expected recipients are those to whom 8acf17b itself sends.
"""

import pytest

from tests.support.smtp_server import get_body

STAGES = ["Event", "Delivery"]
RECIPIENTS_BY_KIND = {
    "rsvp_opened": ["ana", "ben", "cal", "dee"],
    "reminder": ["ana", "ben", "cal", "dee"],
    "manual_reminder": ["ben", "cal", "dee"],
    "waitlist_promoted": ["ben"],
    "status_changed": ["ana", "ben", "dee"],
    "occurrence_cancelled": ["ben", "cal", "dee"],
    "occurrence_restored": ["ben", "cal", "dee"],
    "occurrence_edited": ["ben"],
}
DIGEST_RECIPIENTS_BY_KIND = {"rsvp_changed": ["ana", "ben"], "chat_message": ["ben"]}
PUSH_COUNT_BY_KIND = {
    "rsvp_opened": 1,
    "reminder": 1,
    "manual_reminder": 1,
    "rsvp_changed": 1,
    # The confirmation, and the answer that caused it.
    "status_changed": 2,
    "occurrence_cancelled": 1,
    "occurrence_restored": 1,
    "chat_message": 1,
}


def list_recipients(smtp_server, subject="", body=""):
    """Return the recipients of the emails that contain the texts `subject` and `body`."""
    return sorted(
        message["To"].removesuffix("@example.com")
        for message in smtp_server.list_messages()
        if subject in message["Subject"] and body in get_body(message)
    )


@pytest.mark.parametrize("stage", STAGES)
def test_pending_emails_reach_each_recipient_once(smtp_server, drain_outbox, stage):
    drain_outbox()

    assert {
        kind: list_recipients(smtp_server, subject=f"{stage} {kind}") for kind in RECIPIENTS_BY_KIND
    } == RECIPIENTS_BY_KIND


@pytest.mark.parametrize("stage", STAGES)
def test_pending_digests_reach_each_recipient_once(smtp_server, drain_outbox, stage):
    drain_outbox()

    assert {
        kind: list_recipients(smtp_server, body=f"{stage} {kind}")
        for kind in DIGEST_RECIPIENTS_BY_KIND
    } == DIGEST_RECIPIENTS_BY_KIND


@pytest.mark.parametrize("stage", STAGES)
def test_pending_report_reaches_the_admin(smtp_server, drain_outbox, stage):
    drain_outbox()

    recipients = list_recipients(smtp_server, "reported", f"{stage} message_reported")
    assert recipients.count("ana") == 1


@pytest.mark.parametrize("stage", STAGES)
def test_pending_pushes_are_sent_once(push_sender, drain_outbox, stage):
    drain_outbox()

    text = "\n".join(f"{push.payload.title} {push.payload.body}" for push in push_sender.pushes)
    push_counts = {kind: text.count(f"{stage} {kind}") for kind in PUSH_COUNT_BY_KIND}
    assert push_counts == PUSH_COUNT_BY_KIND


@pytest.mark.parametrize(
    ("subject", "recipient"),
    [("verification code", "gus"), ("sign-in link", "hal"), ("delete your", "fay")],
)
def test_pending_account_email_is_sent_once(smtp_server, drain_outbox, subject, recipient):
    drain_outbox()

    assert list_recipients(smtp_server, subject=subject) == [recipient]


def test_sent_emails_are_not_sent_again(smtp_server, drain_outbox):
    drain_outbox()

    assert list_recipients(smtp_server, subject="Five-a-side") == []
