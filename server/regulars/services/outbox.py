"""The producer of the transactional outbox. services/notifications/ consumes its events."""

from collections.abc import Mapping, Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from regulars.context import get_now
from regulars.domain.enums import OutboxKind
from regulars.models import Base, OutboxEvent, db
from regulars.models.combined_writes import insert_with_changes

INSERT_EVENT = insert(OutboxEvent).on_conflict_do_nothing().inline()


def enqueue_event(
    kind: OutboxKind,
    key: str,
    *,
    occurrence_id: UUID | None = None,
    actor_id: UUID | None = None,
    payload: dict[str, Any] | None = None,
    delay: timedelta = timedelta(),
    changed_entities: Sequence[Base] = (),
) -> None:
    """Store an event, unless one with this `kind`, `occurrence_id` and `key` exists.

    The same statement stores the changes of the locked `changed_entities`.
    """
    [row] = build_rows(kind, {key: payload or {}}, occurrence_id, actor_id, delay)
    insert_with_changes(OutboxEvent, row, changed_entities)


def enqueue_events(
    kind: OutboxKind,
    payload_by_key: Mapping[str, dict[str, Any]],
    *,
    occurrence_id: UUID | None = None,
    actor_id: UUID | None = None,
    delay: timedelta = timedelta(),
) -> None:
    """Do what `enqueue_event` does for each item of `payload_by_key`, in one round trip."""
    if rows := build_rows(kind, payload_by_key, occurrence_id, actor_id, delay):
        db.session.connection().execute(INSERT_EVENT, rows)


def build_rows(
    kind: OutboxKind,
    payload_by_key: Mapping[str, dict[str, Any]],
    occurrence_id: UUID | None,
    actor_id: UUID | None,
    delay: timedelta,
) -> list[dict[str, Any]]:
    now = get_now()
    return [
        {
            "deduplication_key": build_deduplication_key(kind, occurrence_id, key),
            "kind": kind,
            "occurrence_id": occurrence_id,
            "actor_id": actor_id,
            "payload": payload,
            "attempt_count": 0,
            "created_at": now,
            "due_at": now + delay,
        }
        for key, payload in payload_by_key.items()
    ]


def build_deduplication_key(kind: OutboxKind, occurrence_id: UUID | None, key: str) -> str:
    return f"{kind}:{occurrence_id}:{key}"
