"""A digest is an outbox event of its own: one per group, kind and hour, due when the hour ends."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import InstrumentedAttribute

from regulars.domain.enums import OutboxKind
from regulars.domain.notifications import DIGEST_INTERVAL, compute_digest_start
from regulars.models import OutboxEvent, db
from regulars.services.notifications.notices import NoticeContext
from regulars.services.outbox import build_deduplication_key, enqueue_event

# Lets the transactions that were open at the end of the hour commit.
DIGEST_DELAY = timedelta(seconds=10)


def enqueue_digest(kind: OutboxKind, context: NoticeContext) -> OutboxEvent:
    """Return the digest that covers `context.event`, and store it if it is new."""
    start = compute_digest_start(context.event.created_at)
    key = f"{context.group.id}:{start.isoformat()}"
    enqueue_event(
        kind,
        key,
        payload={"group_id": str(context.group.id), "start": start.isoformat()},
        delay=start + DIGEST_INTERVAL + DIGEST_DELAY - context.now,
    )
    return db.session.scalars(
        select(OutboxEvent).filter_by(deduplication_key=build_deduplication_key(kind, None, key))
    ).one()


def is_in_digest_hour(
    column: InstrumentedAttribute[datetime | None], digest: OutboxEvent
) -> ColumnElement[bool]:
    start = datetime.fromisoformat(digest.payload["start"])
    return (column >= start) & (column < start + DIGEST_INTERVAL)
