"""The producer of the transactional outbox. services/notifications/ consumes its events."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from regulars.context import get_now
from regulars.domain.enums import OutboxKind
from regulars.models import OutboxEvent, db

INSERT_EVENT = insert(OutboxEvent).on_conflict_do_nothing().inline()


def enqueue_event(
    kind: OutboxKind,
    key: str,
    *,
    occurrence_id: UUID | None = None,
    actor_id: UUID | None = None,
    payload: dict[str, Any] | None = None,
    delay: timedelta = timedelta(),
) -> None:
    """Store an event, unless one with this `kind`, `occurrence_id` and `key` exists."""
    enqueue_events(
        kind, {key: payload or {}}, occurrence_id=occurrence_id, actor_id=actor_id, delay=delay
    )


def enqueue_events(
    kind: OutboxKind,
    payload_by_key: Mapping[str, dict[str, Any]],
    *,
    occurrence_id: UUID | None = None,
    actor_id: UUID | None = None,
    delay: timedelta = timedelta(),
) -> None:
    """Do what `enqueue_event` does for each item of `payload_by_key`, in one round trip."""
    now = get_now()
    rows = [
        {
            "deduplication_key": build_deduplication_key(kind, occurrence_id, key),
            "kind": kind,
            "occurrence_id": occurrence_id,
            "actor_id": actor_id,
            "payload": payload,
            "created_at": now,
            "due_at": now + delay,
        }
        for key, payload in payload_by_key.items()
    ]
    if rows:
        db.session.connection().execute(INSERT_EVENT, rows)


def build_deduplication_key(kind: OutboxKind, occurrence_id: UUID | None, key: str) -> str:
    return f"{kind}:{occurrence_id}:{key}"
