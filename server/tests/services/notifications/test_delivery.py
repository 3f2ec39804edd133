"""No notification is lost or sent twice."""

from collections import Counter

import pytest

from regulars.adapters.mail import Mailer
from regulars.domain.enums import OutboxKind
from regulars.models import Delivery, OutboxEvent, RsvpLinkToken, db
from regulars.services.notifications import delivery as delivery_service
from regulars.services.notifications.delivery import BATCH_SIZE
from regulars.services.notifications.queue import LEASE_DURATION
from regulars.services.outbox import enqueue_event
from regulars.tasks.cleanup import delete_expired_data
from tests.support.clients import put_rsvp
from tests.support.concurrency import run_simultaneously


class WorkerExit(BaseException):
    """Bypasses `except Exception`, to simulate process termination."""


@pytest.fixture
def create_members(builder, group):
    return lambda count: [builder.create_member(group) for _ in range(count)]


@pytest.fixture
def deferred_occurrence(member, open_rsvp, clock, run_worker, smtp_server):
    """An occurrence whose invitation was deferred by an SMTP outage, and is due again."""
    occurrence = open_rsvp()
    smtp_server.stop()
    run_worker()
    smtp_server.start()
    clock.advance(seconds=5)
    return occurrence


def count_by_recipient(smtp_server):
    return Counter(envelope.rcpt_tos[0] for envelope in smtp_server.envelopes)


def build_expected_counts(users):
    return {user.email: 1 for user in users}


def test_outage_delays_emails_and_loses_none(
    create_members, open_rsvp, clock, run_worker, smtp_server
):
    members = create_members(30)
    open_rsvp()
    smtp_server.stop()
    for _ in range(12):
        run_worker()
        clock.advance(minutes=5)
    smtp_server.start()

    run_worker()

    assert count_by_recipient(smtp_server) == build_expected_counts(members)


def test_connection_failure_defers_only_one_batch(
    create_members, open_rsvp, run_worker, smtp_server
):
    create_members(BATCH_SIZE + 5)
    open_rsvp()
    smtp_server.stop()
    run_worker()
    smtp_server.start()

    run_worker()

    assert len(smtp_server.envelopes) == 5


def test_retry_delay_doubles(member, open_rsvp, clock, run_worker, smtp_server, load_rows):
    open_rsvp()
    smtp_server.stop()
    delays = []

    for _ in range(4):
        run_worker()
        [delivery] = load_rows(Delivery)
        delays.append((delivery.due_at - clock.now).seconds)
        clock.now = delivery.due_at

    assert delays == [5, 10, 20, 40]


def test_deferred_delivery_records_its_failure(deferred_occurrence, load_rows):
    [delivery] = load_rows(Delivery)

    assert delivery.last_failure.startswith("SMTP connection: ConnectionRefusedError")


def test_outage_creates_no_tokens(deferred_occurrence, load_rows):
    assert load_rows(RsvpLinkToken) == []


def test_two_workers_send_each_notification_once(
    builder, group, register_device, open_rsvp, run_worker, smtp_server, push_sender
):
    members = [builder.create_member(group, premium=True) for _ in range(60)]
    for member in members:
        register_device(member, member.email)
    open_rsvp()

    run_simultaneously([run_worker, run_worker])

    assert count_by_recipient(smtp_server) == build_expected_counts(members)
    assert Counter(push.token.value for push in push_sender.pushes) == build_expected_counts(
        members
    )


def test_worker_that_outlived_its_lease_sends_no_further_email(
    create_members, open_rsvp, clock, run_worker, smtp_server, monkeypatch
):
    members = create_members(3)
    open_rsvp()
    mark_processed = delivery_service.mark_processed

    def stall_until_another_worker_finishes(items):
        monkeypatch.undo()
        mark_processed(items)
        clock.now += LEASE_DURATION
        run_simultaneously([run_worker])

    monkeypatch.setattr(delivery_service, "mark_processed", stall_until_another_worker_finishes)
    run_worker()

    assert count_by_recipient(smtp_server) == build_expected_counts(members)


def test_batch_of_a_terminated_worker_is_finished_by_another(
    create_members, open_rsvp, clock, run_worker, smtp_server, monkeypatch
):
    members = create_members(5)
    open_rsvp()
    send_email = Mailer.send

    def exit_at_third_email(mailer, email):
        if len(smtp_server.envelopes) == 2:
            raise WorkerExit
        send_email(mailer, email)

    with monkeypatch.context() as patch:
        patch.setattr(Mailer, "send", exit_at_third_email)
        with pytest.raises(WorkerExit):
            run_worker()
    clock.now += LEASE_DURATION
    run_worker()

    assert count_by_recipient(smtp_server) == build_expected_counts(members)


@pytest.mark.parametrize(
    ("reply", "expected_count"), [("550 No such user", 0), ("451 Try again later", 1)]
)
def test_only_a_temporary_refusal_is_retried(
    create_members, open_rsvp, clock, run_worker, smtp_server, reply, expected_count
):
    refused_member, *other_members = create_members(5)
    smtp_server.reply_by_recipient[refused_member.email] = reply
    open_rsvp()
    run_worker()
    assert count_by_recipient(smtp_server) == build_expected_counts(other_members)
    smtp_server.reply_by_recipient.clear()

    clock.advance(minutes=10)
    run_worker()

    assert len(smtp_server.list_messages(refused_member)) == expected_count


def test_failing_event_blocks_no_other(app, member, open_rsvp, run_worker, smtp_server):
    with app.app_context():
        enqueue_event(OutboxKind.CHAT_MESSAGE, "without-payload")
        db.session.commit()
    open_rsvp()

    run_worker()

    assert count_by_recipient(smtp_server) == build_expected_counts([member])


def test_emails_share_a_connection(create_members, open_rsvp, run_worker, smtp_server):
    create_members(10)
    open_rsvp()

    run_worker()

    assert smtp_server.connection_count == 1


def test_account_email_is_sent_in_the_next_batch(
    create_members, anonymous_client, open_rsvp, run_worker, smtp_server
):
    create_members(3 * BATCH_SIZE)
    open_rsvp()

    def request_link_during_first_email(envelope):
        if len(smtp_server.envelopes) == 1:
            anonymous_client.post("/auth/sign-in-links", json={"email": "pat@example.com"})

    smtp_server.on_message = request_link_during_first_email
    run_worker()

    assert smtp_server.envelopes[BATCH_SIZE].rcpt_tos == ["pat@example.com"]


def test_each_recipient_adds_one_statement(create_members, open_rsvp, run_worker, record_queries):
    statement_counts = []
    for _ in range(2):
        create_members(10)
        open_rsvp()
        with record_queries() as statements:
            run_worker()
        statement_counts.append(len(statements))

    assert statement_counts[1] - statement_counts[0] == 10


def test_deferred_email_is_dropped_for_a_former_member(
    group, member_client, deferred_occurrence, run_worker, smtp_server
):
    member_client.post(f"/groups/{group.id}/leave")

    run_worker()

    assert smtp_server.list_messages() == []


def test_deferred_invitation_is_dropped_once_answered(
    member_client, deferred_occurrence, run_worker, smtp_server
):
    put_rsvp(member_client, deferred_occurrence, answer="in")

    run_worker()

    assert smtp_server.list_messages() == []


def test_deferred_email_is_dropped_once_switched_off(
    member_client, deferred_occurrence, run_worker, smtp_server
):
    member_client.patch("/me/notification-preferences/rsvp_opened", json={"email": False})

    run_worker()

    assert smtp_server.list_messages() == []


@pytest.mark.parametrize(("age_days", "expected_count"), [(1, 1), (22, 0)])
def test_cleanup_deletes_only_old_rows(
    member, open_rsvp, clock, run_worker, run_task, load_rows, age_days, expected_count
):
    open_rsvp()
    run_worker()

    clock.advance(days=age_days)
    run_task(delete_expired_data)

    row_counts = [len(load_rows(model)) for model in (OutboxEvent, Delivery)]
    assert row_counts == [expected_count] * 2


def test_cleanup_keeps_an_unsent_delivery(deferred_occurrence, clock, run_task, load_rows):
    clock.advance(days=22)

    run_task(delete_expired_data)

    assert len(load_rows(Delivery)) == 1
