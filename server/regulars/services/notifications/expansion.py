"""Turns an outbox event into one delivery per recipient and channel."""

from collections.abc import Collection
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY, insert

from regulars.context import get_now
from regulars.domain.enums import OutboxKind, Status
from regulars.domain.notifications import (
    DIGEST_INTERVAL,
    STATUS_KINDS,
    TYPE_BY_KIND,
    DeliveryChannel,
    compute_digest_start,
)
from regulars.models import Delivery, OutboxEvent, db
from regulars.services.notifications.composition import compose_notices, is_digest
from regulars.services.notifications.notices import NoticeScope, load_scope
from regulars.services.notifications.queue import Lease, lease_due_items, retry_on_failure
from regulars.services.transaction import commit

BATCH_SIZE = 10
# rsvp_expansion.py takes the RSVP changes.
EXPANDED_KINDS = [kind for kind in TYPE_BY_KIND if kind is not OutboxKind.RSVP_CHANGED]
# Lets the transactions that were open at the end of a digest's hour commit.
DIGEST_DELAY = timedelta(seconds=10)

SHARED_COLUMNS = [Delivery.event_id, Delivery.channel, Delivery.deduplication_key, Delivery.due_at]
INSERT_DELIVERIES = (
    insert(Delivery)
    .from_select(
        [*SHARED_COLUMNS, Delivery.user_id],
        select(
            *(bindparam(column.key, type_=column.type) for column in SHARED_COLUMNS),
            func.unnest(bindparam("user_ids", type_=ARRAY(Uuid))),
        ),
    )
    .on_conflict_do_nothing()
)


def expand_next_events() -> bool:
    """Expand a batch of events, and report whether any was due."""
    leased_events = lease_due_items(OutboxEvent, BATCH_SIZE, OutboxEvent.kind.in_(EXPANDED_KINDS))
    for event, lease in leased_events:
        with retry_on_failure([lease]):
            expand_event(event, lease)
            commit()
    return len(leased_events) > 0


def expand_event(event: OutboxEvent, lease: Lease) -> None:
    scope = load_scope(event)
    if scope is None or (event.kind in STATUS_KINDS and not is_new_status(event)):
        lease.complete()
        return
    recipients = [recipient for recipient, _ in compose_notices(scope)]
    if not lease.complete(is_announced=len(recipients) > 0):
        return
    # A report is emailed even to an admin who gets its push, so that it cannot be missed.
    is_report = event.kind is OutboxKind.MESSAGE_REPORTED
    push_user_ids = [recipient.user_id for recipient in recipients if recipient.receives_push]
    email_user_ids = [
        recipient.user_id
        for recipient in recipients
        if recipient.receives_email or (is_report and recipient.accepts_email)
    ]
    add_deliveries(build_delivery_values(scope, DeliveryChannel.PUSH), push_user_ids)
    add_deliveries(build_delivery_values(scope, DeliveryChannel.EMAIL), email_user_ids)


def is_new_status(event: OutboxEvent) -> bool:
    """Return False if a later event replaces this one, or members already know its status."""
    events = db.session.scalars(
        select(OutboxEvent)
        .where(OutboxEvent.occurrence_id == event.occurrence_id, OutboxEvent.kind.in_(STATUS_KINDS))
        .order_by(OutboxEvent.id)
        .execution_options(populate_existing=True)
    ).all()
    if any(other.kind is event.kind and other.id > event.id for other in events):
        return False
    announced_statuses = [other.payload["status"] for other in events if other.is_announced]
    known_status = [events[0].payload["previous_status"], *announced_statuses][-1]
    switched_status = (
        Status.CONFIRMED if event.kind is OutboxKind.STATUS_CHANGED else Status.CANCELLED
    )
    return bool((event.payload["status"] == switched_status) != (known_status == switched_status))


def build_delivery_values(scope: NoticeScope, channel: DeliveryChannel) -> dict[str, Any]:
    """All events of a group, type and hour share one digest, which is due when the hour ends."""
    event = scope.event
    key, due_at = str(event.id), get_now()
    if is_digest(event.kind, channel):
        start = compute_digest_start(event.created_at)
        key = f"{scope.type}:{scope.group.id}:{start.isoformat()}"
        due_at = start + DIGEST_INTERVAL + DIGEST_DELAY
    return {"event_id": event.id, "channel": channel, "deduplication_key": key, "due_at": due_at}


def add_deliveries(values: dict[str, Any], user_ids: Collection[UUID]) -> None:
    """Skip the users who have this delivery. Sorting keeps two workers from deadlocking."""
    if user_ids:
        db.session.connection().execute(INSERT_DELIVERIES, {**values, "user_ids": sorted(user_ids)})
