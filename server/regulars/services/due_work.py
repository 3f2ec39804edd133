"""Work that the clock makes due. Each function handles one item and reports if there was one.

Items are claimed with SKIP LOCKED, so that any number of workers can run at once.
"""

from sqlalchemy import and_, or_, select, text

from regulars.context import get_now
from regulars.domain.enums import OutboxKind
from regulars.domain.status import compute_status, is_accepting_rsvps
from regulars.models import Group, Occurrence, Series, db
from regulars.services.generation import extend_series
from regulars.services.occurrence_changes import publish_change
from regulars.services.outbox import enqueue_event
from regulars.services.realtime import emit_group_changed


def process_next_due_occurrence() -> bool:
    """Open, remind of or complete one occurrence."""
    now = get_now()
    occurrence = db.session.scalar(
        select(Occurrence)
        .where(
            # The statuses are literals so that a prepared plan can use the partial indexes.
            or_(
                and_(text("status = 'scheduled'"), Occurrence.rsvp_opens_at <= now),
                and_(text("status IN ('open', 'confirmed')"), Occurrence.ends_at <= now),
                Occurrence.reminder_due_at <= now,
            )
        )
        .limit(1)
        .with_for_update(skip_locked=True, key_share=True)
    )
    if occurrence is None:
        return False
    if compute_status(occurrence, now) is not occurrence.status:
        publish_change(occurrence)
    if occurrence.reminder_due_at is not None and occurrence.reminder_due_at <= now:
        if is_accepting_rsvps(occurrence, now):
            enqueue_event(
                OutboxKind.REMINDER,
                occurrence.reminder_due_at.isoformat(),
                occurrence_id=occurrence.id,
            )
        occurrence.reminder_due_at = None
    return True


def extend_next_due_series() -> bool:
    """Run the daily generation of one series."""
    row = db.session.execute(
        select(Series, Group)
        .join(Group, Group.id == Series.group_id)
        .where(Series.generation_due_at <= get_now())
        .limit(1)
        .with_for_update(skip_locked=True, key_share=True)
    ).first()
    if row is None:
        return False
    series, group = row
    if extend_series(series, group.time_zone) > 0:
        emit_group_changed(group.id)
    return True
