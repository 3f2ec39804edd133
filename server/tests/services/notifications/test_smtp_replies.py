"""An email is dropped only if the reply reports a fault of its recipient."""

import pytest

from regulars.models import Delivery


@pytest.fixture
def refuse_invitation(member, open_rsvp, run_worker, smtp_server):
    def send_with_reply(command, reply):
        smtp_server.reply_by_command = {command: reply}
        open_rsvp()
        run_worker()
        smtp_server.reply_by_command = {}

    return send_with_reply


@pytest.fixture
def count_emails_after_retry(clock, run_worker, smtp_server):
    def retry_and_count_emails():
        clock.advance(minutes=10)
        run_worker()
        return len(smtp_server.envelopes)

    return retry_and_count_emails


@pytest.mark.parametrize("command", ["MAIL", "RCPT", "DATA"])
@pytest.mark.parametrize(
    "reply",
    [
        "530 Authentication required",
        "554 5.7.1 Relay access denied",
        "550 5.4.5 Daily user sending limit exceeded",
        "550 relay not permitted",
        "550 5.1.0 <no-reply@example.com>: Sender address rejected: User unknown",
        "550 Sender verify failed: unknown user",
        "452 4.2.2 Mailbox full",
    ],
)
def test_email_is_retried_unless_its_recipient_is_at_fault(
    refuse_invitation, count_emails_after_retry, command, reply
):
    refuse_invitation(command, reply)

    assert count_emails_after_retry() == 1


@pytest.mark.parametrize(
    "reply",
    [
        "550 5.1.1 The email account does not exist",
        "556 5.1.10 Recipient address has null MX",
        "550 5.2.1 Mailbox disabled",
        "550 No such user",
    ],
)
def test_email_to_a_rejected_recipient_is_dropped(
    refuse_invitation, count_emails_after_retry, reply
):
    refuse_invitation("RCPT", reply)

    assert count_emails_after_retry() == 0


@pytest.mark.parametrize("command", ["MAIL", "RCPT", "DATA"])
def test_delivery_stores_the_enhanced_status_code(refuse_invitation, load_rows, command):
    refuse_invitation(command, "550 5.4.5 Daily limit exceeded")

    assert [delivery.last_failure for delivery in load_rows(Delivery)] == ["SMTP 550 5.4.5"]


@pytest.mark.parametrize("codes", ["554 5.7.1", "550 5.1.1"])
def test_log_has_the_enhanced_status_code_and_no_address(member, refuse_invitation, caplog, codes):
    refuse_invitation("RCPT", f"{codes} <{member.email}>: Refused")

    [message] = [record.message for record in caplog.records if record.name.startswith("regulars")]
    assert message.endswith(f"SMTP {codes}")
    assert member.email not in message
