"""Counts the people whom a series edit would notify.

The edit is saved and its events are expanded by the worker's own code, and then all of it is
rolled back. The count therefore follows every recipient rule, preference and switch.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from regulars.context import get_now
from regulars.domain.enums import OutboxKind
from regulars.models import Delivery, Occurrence, OutboxEvent, db
from regulars.schemas.series import SeriesEditInput
from regulars.services.authorization import SeriesAccess
from regulars.services.notifications.expansion import expand_events
from regulars.services.notifications.revision_announcements import (
    assign_revisions,
    lock_unannounced_revisions,
)
from regulars.services.series.due_work import build_due_condition, process_due_occurrence
from regulars.services.series.editing import edit_series
from regulars.services.series.generation import load_existing_occurrences
from regulars.services.transaction import discard_changes


def count_notified_members(access: SeriesAccess, edit_input: SeriesEditInput) -> int:
    """The admin is not counted. `access` holds the lock on the group."""
    load_existing_occurrences(access.series.id, lock=True)
    with discard_changes():
        events = save_edit(access, edit_input)
        for event in events:
            if event.kind is OutboxKind.OCCURRENCES_REVISED:
                revisions = lock_unannounced_revisions(access.group.id)
                # The edit's first such event announces all of its revisions.
                if not revisions:
                    continue
                assign_revisions(revisions, event)
            expand_events([event])
        return db.session.execute(
            select(func.count(Delivery.user_id.distinct())).where(
                Delivery.event_id.in_([event.id for event in events]),
                Delivery.user_id != access.user.id,
            )
        ).scalar_one()


def save_edit(access: SeriesAccess, edit_input: SeriesEditInput) -> Sequence[OutboxEvent]:
    """Return the events that the edit causes, including the invitations that it makes due."""
    # Work that was due already is not an effect of the edit.
    process_due_occurrences(access.series.id)
    last_event_id = db.session.scalar(select(func.max(OutboxEvent.id))) or 0
    edit_series(access, edit_input.model_copy(update={"plan_digest": None}))
    process_due_occurrences(access.series.id)
    return load_new_events(access, last_event_id)


def process_due_occurrences(series_id: UUID) -> None:
    statement = select(Occurrence.id).where(
        Occurrence.series_id == series_id, build_due_condition(get_now())
    )
    for occurrence_id in db.session.scalars(statement).all():
        process_due_occurrence(occurrence_id)


def load_new_events(access: SeriesAccess, last_event_id: int) -> Sequence[OutboxEvent]:
    occurrence_ids = select(Occurrence.id).where(Occurrence.series_id == access.series.id)
    is_revision = (OutboxEvent.kind == OutboxKind.OCCURRENCES_REVISED) & (
        OutboxEvent.payload["group_id"].astext == str(access.group.id)
    )
    return db.session.scalars(
        select(OutboxEvent)
        .where(OutboxEvent.id > last_event_id)
        .where(is_revision | OutboxEvent.occurrence_id.in_(occurrence_ids))
        .order_by(OutboxEvent.id)
    ).all()
