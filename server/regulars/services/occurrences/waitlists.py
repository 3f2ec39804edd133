"""Periodic promotion of skipped members who can answer again.

That happens without a change to the roster, when they leave an earlier group or their suspension
is lifted.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, text

from regulars.context import get_now
from regulars.models import Occurrence, db
from regulars.services.occurrences.occurrence_changes import publish_change
from regulars.services.occurrences.roster_placement import advance_waitlist


def list_blocked_waitlist_ids() -> Sequence[UUID]:
    """Return the ids of the future occurrences that have both a waitlist and free capacity."""
    return db.session.scalars(
        select(Occurrence.id).where(
            # A literal, so that a prepared plan can use the partial index.
            text("status IN ('open', 'confirmed')"),
            Occurrence.starts_at > get_now(),
            Occurrence.waitlist_count > 0,
            Occurrence.roster_count < Occurrence.capacity,
        )
    ).all()


def advance_blocked_waitlist(occurrence_id: UUID) -> None:
    occurrence = db.session.scalar(
        select(Occurrence)
        .where(Occurrence.id == occurrence_id)
        .with_for_update(skip_locked=True, key_share=True)
    )
    if occurrence is not None and (entries := advance_waitlist(occurrence)):
        publish_change(occurrence, entries=entries)
