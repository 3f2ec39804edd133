"""Periodic processing of the occurrences and series that are due.

An item is claimed with SKIP LOCKED and checked again, so that any number of workers can run at
once.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select, text

from regulars.context import get_now
from regulars.domain.enums import OutboxKind
from regulars.domain.status import compute_status, is_accepting_rsvps
from regulars.models import Group, Occurrence, Series, db
from regulars.services.occurrences.decisions import make_due_decision
from regulars.services.occurrences.occurrence_changes import publish_change
from regulars.services.occurrences.substitute_requests import send_due_request
from regulars.services.outbox import enqueue_event
from regulars.services.realtime import emit_group_changed
from regulars.services.series.generation import extend_series
from regulars.services.series.standing_answers import reset_after_no_shows


def build_due_condition(now: datetime) -> ColumnElement[bool]:
    """The statuses are literals so that a prepared plan can use the partial indexes."""
    return or_(
        and_(text("status = 'scheduled'"), Occurrence.rsvp_opens_at <= now),
        and_(text("status IN ('open', 'confirmed')"), Occurrence.ends_at <= now),
        Occurrence.reminder_due_at <= now,
        Occurrence.decision_due_at <= now,
        and_(
            text("status = 'open' AND threshold > 0"),
            Occurrence.substitutes_due_at <= now,
            Occurrence.starts_at > now,
        ),
    )


def list_due_occurrence_ids() -> Sequence[UUID]:
    return db.session.scalars(select(Occurrence.id).where(build_due_condition(get_now()))).all()


def process_due_occurrence(occurrence_id: UUID) -> None:
    """Update the occurrence's status, then take each of its steps that is due."""
    now = get_now()
    occurrence = db.session.scalar(
        select(Occurrence)
        .where(Occurrence.id == occurrence_id, build_due_condition(now))
        .with_for_update(skip_locked=True, key_share=True)
    )
    if occurrence is None:
        return
    if compute_status(occurrence, now) is not occurrence.status:
        if occurrence.attendance_saved_at is not None:
            # The no-shows that were saved during the occurrence count from its end.
            reset_after_no_shows(occurrence)
        publish_change(occurrence)
    make_due_decision(occurrence, now)
    send_due_request(occurrence, now)
    if occurrence.reminder_due_at is not None and occurrence.reminder_due_at <= now:
        if is_accepting_rsvps(occurrence, now):
            occurrence.reminder_sent_at = now
            enqueue_event(
                OutboxKind.REMINDER,
                occurrence.reminder_due_at.isoformat(),
                occurrence_id=occurrence.id,
            )
        occurrence.reminder_due_at = None


def list_due_series_ids() -> Sequence[UUID]:
    return db.session.scalars(select(Series.id).where(Series.generation_due_at <= get_now())).all()


def extend_due_series(series_id: UUID) -> None:
    """Run the daily generation of the series."""
    row = db.session.execute(
        select(Series, Group)
        .join(Group, Group.id == Series.group_id)
        .where(Series.id == series_id, Series.generation_due_at <= get_now())
        .with_for_update(skip_locked=True, key_share=True)
    ).first()
    if row is None:
        return
    series, group = row
    if extend_series(series, group.time_zone) > 0:
        emit_group_changed(group.id)
