"""Expands RSVP changes, the most frequent events, with one recipient query per occurrence.

Whether an answer still stands is checked only at send time.
"""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from uuid import UUID

from regulars.domain.enums import OutboxKind
from regulars.domain.notifications import DeliveryChannel, compute_digest_start
from regulars.models import OutboxEvent
from regulars.services.notifications.expansion import add_deliveries, build_delivery_values
from regulars.services.notifications.notices import load_scope
from regulars.services.notifications.queue import (
    Lease,
    complete_items,
    lease_due_items,
    retry_on_failure,
)
from regulars.services.transaction import commit

BATCH_SIZE = 1000


def expand_next_rsvp_changes() -> bool:
    """Expand a batch, and report whether it was full.

    The changes that follow a partial batch wait for the next poll, and so accumulate.
    """
    leased_events = lease_due_items(
        OutboxEvent, BATCH_SIZE, OutboxEvent.kind == OutboxKind.RSVP_CHANGED
    )
    partitions: defaultdict[tuple[UUID | None, datetime], list[tuple[OutboxEvent, Lease]]]
    partitions = defaultdict(list)
    for event, lease in leased_events:
        partitions[event.occurrence_id, compute_digest_start(event.created_at)].append(
            (event, lease)
        )
    for partition in partitions.values():
        with retry_on_failure([lease for _, lease in partition]):
            events = complete_items([event for event, _ in partition])
            # The payload is empty once the member's account is deleted.
            expand_rsvp_changes([event for event in events if event.payload])
            commit()
    return len(leased_events) == BATCH_SIZE


def expand_rsvp_changes(events: Sequence[OutboxEvent]) -> None:
    """`events` have the same occurrence and digest hour."""
    scope = load_scope(events[0]) if events else None
    if scope is None:
        return
    recipients = scope.load_recipients()
    push_user_ids = {recipient.user_id for recipient in recipients if recipient.receives_push}
    for event in events:
        values = build_delivery_values(replace(scope, event=event), DeliveryChannel.PUSH)
        add_deliveries(values, push_user_ids - get_involved_user_ids(event))

    email_user_ids = {recipient.user_id for recipient in recipients if recipient.receives_email}
    always_involved_ids = set.intersection(*map(get_involved_user_ids, events))
    values = build_delivery_values(scope, DeliveryChannel.EMAIL)
    add_deliveries(values, email_user_ids - always_involved_ids)


def get_involved_user_ids(event: OutboxEvent) -> set[UUID | None]:
    """Neither the member nor an admin who answered for them is notified."""
    return {UUID(event.payload["user_id"]), event.actor_id}
