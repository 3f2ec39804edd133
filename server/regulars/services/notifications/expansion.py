"""Step 1 of the worker: an outbox event becomes one delivery per recipient and channel."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from regulars.domain.enums import OutboxKind
from regulars.domain.notifications import URGENT_TYPES, DeliveryChannel, compute_digest_start
from regulars.models import Delivery, OutboxEvent, db
from regulars.services.accounts.email_limits import consume_allowance
from regulars.services.accounts.recipients import Recipient
from regulars.services.notifications.digests import enqueue_digest
from regulars.services.notifications.notices import NoticeContext
from regulars.services.notifications.queue import lock_due_items, mark_processed, retry_on_failure
from regulars.services.notifications.revision_announcements import claim_due_revisions
from regulars.services.notifications.rules import RULE_BY_KIND, load_context, select_recipients
from regulars.services.notifications.status_announcements import claim_announcement

BATCH_SIZE = 250


def expand_next_events(due_by: datetime) -> bool:
    """Expand a batch of the events that were due at `due_by`, and return whether any was."""
    events = lock_due_items(
        OutboxEvent,
        select(OutboxEvent)
        .where(OutboxEvent.kind.in_(RULE_BY_KIND), OutboxEvent.due_at <= due_by)
        .order_by(OutboxEvent.due_at, OutboxEvent.id)
        .limit(BATCH_SIZE),
    )
    partitions = defaultdict(list)
    for event in events:
        subject_id = event.occurrence_id or event.payload.get("group_id") or event.id
        partitions[event.kind, subject_id, compute_digest_start(event.created_at)].append(event)
    for partition in partitions.values():
        with retry_on_failure(partition):
            expand_events(partition)
            mark_processed(partition)
    return len(events) > 0


def expand_events(events: Sequence[OutboxEvent]) -> None:
    """`events` have the same kind, subject and hour, so one query loads the members for all."""
    context = load_context(events[0])
    if context is None:
        return
    rule = RULE_BY_KIND[context.event.kind]
    if rule.digest_kind is not None:
        enqueue_digest(rule.digest_kind, context)
    members = [member for member in context.members if list_channels(context.event, member)]
    for event in events:
        context = replace(context, event=event)
        if event.kind is OutboxKind.OCCURRENCES_REVISED:
            claim_due_revisions(event, context.group.id)
        recipients = select_recipients(context, members)
        if rule.is_rate_limited:
            key = f"{event.kind}:{context.group.id}"
            recipients = [user for user in recipients if consume_allowance(f"{key}:{user.user_id}")]
        is_status_change = event.kind is OutboxKind.STATUS_CHANGED
        if not recipients or (is_status_change and not claim_announcement(event)):
            continue
        targets = [(user, channel) for user in recipients for channel in list_channels(event, user)]
        add_deliveries(context, targets, due_at=context.now)


def list_channels(event: OutboxEvent, member: Recipient) -> list[DeliveryChannel]:
    rule = RULE_BY_KIND[event.kind]
    receives_email = member.accepts_email if rule.is_emailed_by_default else member.receives_email
    is_on_by_channel = {
        DeliveryChannel.PUSH: member.receives_push and not rule.is_email_only,
        DeliveryChannel.EMAIL: receives_email and rule.digest_kind is None,
    }
    return [channel for channel, is_on in is_on_by_channel.items() if is_on]


def add_deliveries(
    context: NoticeContext, targets: Sequence[tuple[Recipient, DeliveryChannel]], due_at: datetime
) -> None:
    """Insert a delivery of `context.event` for each of `targets` that has none."""
    statement = insert(Delivery).values(
        event_id=context.event.id,
        group_id=context.group.id,
        is_urgent=context.type in URGENT_TYPES,
        due_at=due_at,
    )
    db.session.connection().execute(
        statement.on_conflict_do_nothing(),
        [{"user_id": recipient.user_id, "channel": channel} for recipient, channel in targets],
    )
