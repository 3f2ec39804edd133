"""Sends deliveries. A batch is checked and composed at once, and committed row by row."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto
from uuid import UUID

from flask import current_app

from regulars.adapters.mail import Mailer
from regulars.adapters.push import PushPayload, PushRefusedError, PushToken
from regulars.context import get_adapters
from regulars.domain.notifications import DeliveryChannel
from regulars.models import Delivery, OutboxEvent, db
from regulars.services.accounts.recipients import Recipient
from regulars.services.notifications.composition import compose_channel_notices
from regulars.services.notifications.device_tokens import delete_refused_token, load_push_tokens
from regulars.services.notifications.expansion import add_deliveries, build_delivery_values
from regulars.services.notifications.notices import Notice, NoticeScope, load_scope
from regulars.services.notifications.queue import (
    Lease,
    lease_due_items,
    retry_on_failure,
    send_leased_email,
)
from regulars.services.notifications.rendering import (
    RSVP_ACTIONS,
    render_notice_email,
    render_notice_push,
)
from regulars.services.occurrences.rsvp_links import create_rsvp_tokens
from regulars.services.transaction import commit

BATCH_SIZE = 25
MAX_PUSH_ATTEMPTS = 3


class PushOutcome(Enum):
    ACCEPTED = auto()
    REFUSED = auto()
    FAILED = auto()


@dataclass(frozen=True)
class PreparedDelivery:
    lease: Lease
    recipient: Recipient
    notice: Notice
    rsvp_token: str | None


def send_next_deliveries(channel: DeliveryChannel, mailer: Mailer) -> bool:
    """Send a batch of one channel, and report whether any delivery was due."""
    leases_by_event_id: defaultdict[int, dict[UUID, Lease]] = defaultdict(dict)
    for delivery, lease in lease_due_items(Delivery, BATCH_SIZE, Delivery.channel == channel):
        leases_by_event_id[delivery.event_id][delivery.user_id] = lease
    for event_id, lease_by_user_id in leases_by_event_id.items():
        with retry_on_failure(list(lease_by_user_id.values())):
            if channel is DeliveryChannel.PUSH:
                send_pushes(event_id, lease_by_user_id)
            else:
                send_emails(event_id, lease_by_user_id, mailer)
    return len(leases_by_event_id) > 0


def send_emails(event_id: int, lease_by_user_id: dict[UUID, Lease], mailer: Mailer) -> None:
    # Checked first, so that the retries during an outage create no tokens.
    if not mailer.connect():
        for lease in lease_by_user_id.values():
            lease.schedule_retry()
        return
    scope, deliveries = prepare_deliveries(event_id, DeliveryChannel.EMAIL, lease_by_user_id)
    if scope is None:
        return
    for delivery in deliveries:
        with retry_on_failure([delivery.lease]):
            email = render_notice_email(
                scope, delivery.recipient, delivery.notice, delivery.rsvp_token
            )
            send_leased_email(delivery.lease, mailer, email)


def send_pushes(event_id: int, lease_by_user_id: dict[UUID, Lease]) -> None:
    scope, deliveries = prepare_deliveries(event_id, DeliveryChannel.PUSH, lease_by_user_id)
    if scope is None:
        return
    tokens_by_user_id = load_push_tokens(list(lease_by_user_id))
    for delivery in deliveries:
        if delivery.lease.complete():
            send_push(scope, delivery, tokens_by_user_id[delivery.recipient.user_id])
        commit()


def prepare_deliveries(
    event_id: int, channel: DeliveryChannel, lease_by_user_id: dict[UUID, Lease]
) -> tuple[NoticeScope | None, list[PreparedDelivery]]:
    """Complete the deliveries that no longer apply, and commit the RSVP tokens of the others."""
    event = db.session.get(OutboxEvent, event_id)
    scope = load_scope(event, list(lease_by_user_id)) if event else None
    notices = [
        (recipient, notice)
        for recipient, notice in (compose_channel_notices(scope, channel) if scope else [])
        if is_channel_allowed(recipient, channel)
    ]
    asked_user_ids = [recipient.user_id for recipient, notice in notices if notice.asks_for_answer]
    token_by_user_id = (
        create_rsvp_tokens(scope.occurrence, asked_user_ids) if scope and scope.occurrence else {}
    )
    for user_id in lease_by_user_id.keys() - {recipient.user_id for recipient, _ in notices}:
        lease_by_user_id[user_id].complete()
    commit()
    db.session.expunge_all()
    return scope, [
        PreparedDelivery(
            lease_by_user_id[recipient.user_id],
            recipient,
            notice,
            token_by_user_id.get(recipient.user_id),
        )
        for recipient, notice in notices
    ]


def is_channel_allowed(recipient: Recipient, channel: DeliveryChannel) -> bool:
    if channel is DeliveryChannel.PUSH:
        return recipient.channels.is_push_on
    return recipient.accepts_email


def send_push(scope: NoticeScope, delivery: PreparedDelivery, tokens: Sequence[PushToken]) -> None:
    """Send to each of the user's devices. If none accepts it, retry or fall back to email."""
    recipient = delivery.recipient
    payload = render_notice_push(scope, recipient, delivery.notice, delivery.rsvp_token)
    outcomes = {send_to_device(token, payload) for token in tokens}
    if PushOutcome.ACCEPTED in outcomes:
        return
    if PushOutcome.FAILED in outcomes and delivery.lease.attempt_count < MAX_PUSH_ATTEMPTS:
        delivery.lease.schedule_retry()
    elif recipient.accepts_email:
        add_deliveries(build_delivery_values(scope, DeliveryChannel.EMAIL), [recipient.user_id])


def send_to_device(token: PushToken, payload: PushPayload) -> PushOutcome:
    sender = get_adapters().push_sender
    if sender is None:
        return PushOutcome.REFUSED
    try:
        sender.send(token, payload, RSVP_ACTIONS if payload.category_id else ())
    except PushRefusedError:
        delete_refused_token(token)
        return PushOutcome.REFUSED
    # A sender's undeclared errors count as PushUnavailableError, so that email still follows.
    except Exception as error:
        current_app.logger.warning("Push failed: %r", error)
        return PushOutcome.FAILED
    return PushOutcome.ACCEPTED
