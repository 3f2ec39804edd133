"""Members who leave the roster shortly before the start."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from regulars.context import get_now
from regulars.domain.enums import OutboxKind
from regulars.domain.revisions import ANNOUNCEMENT_DELAY, URGENT_LEAD_TIME
from regulars.domain.shortfalls import LATE_DROPOUT_WINDOW
from regulars.domain.status import is_accepting_rsvps
from regulars.models import Occurrence, Rsvp, User, db
from regulars.models.member_names import build_member_name_column
from regulars.services.outbox import enqueue_event


def record_dropout(
    occurrence: Occurrence,
    rsvp: Rsvp,
    actor_id: UUID | None,
    *,
    is_replaced: bool,
    has_left_group: bool = False,
) -> None:
    """Alert the admins if the dropout is late. Call after `publish_change`."""
    now = get_now()
    if now < occurrence.starts_at - LATE_DROPOUT_WINDOW or not is_accepting_rsvps(occurrence, now):
        return
    rsvp.dropout_version = occurrence.version
    deadline = occurrence.decision_due_at or occurrence.starts_at
    enqueue_event(
        OutboxKind.LATE_DROPOUT,
        str(occurrence.version),
        occurrence_id=occurrence.id,
        actor_id=actor_id,
        payload={
            "user_id": str(rsvp.user_id),
            "version": occurrence.version,
            "is_replaced": is_replaced,
            "has_left_group": has_left_group,
        },
        delay=timedelta() if now >= deadline - URGENT_LEAD_TIME else ANNOUNCEMENT_DELAY,
    )


def list_dropout_names(occurrence: Occurrence) -> list[str]:
    """Return the late dropouts who are still Out, the latest first."""
    names = db.session.scalars(
        select(build_member_name_column(occurrence.group_id))
        .join_from(Rsvp, User, User.id == Rsvp.user_id)
        .where(Rsvp.occurrence_id == occurrence.id, Rsvp.dropout_version.is_not(None))
        .order_by(Rsvp.dropout_version.desc())
    )
    return list(names)
