from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from regulars.domain.enums import OutboxKind
from regulars.domain.roster import compute_party_size, select_promotions
from regulars.domain.status import is_accepting_rsvps
from regulars.models import Occurrence, Rsvp, User, db
from regulars.schemas.rsvps import RosterEntry
from regulars.services.occurrences.roster_views import build_roster_entry
from regulars.services.outbox import enqueue_event


def advance_waitlist(
    occurrence: Occurrence, now: datetime, actor_id: UUID | None = None
) -> list[RosterEntry]:
    """Promote the entries that fit, renumber the rest, and return those that changed.

    `occurrence` is locked, and its `waitlist_count` is 0 only if nobody is waiting.
    """
    if occurrence.waitlist_count == 0:
        return []
    rows = db.session.execute(
        select(Rsvp, User)
        .join(User, User.id == Rsvp.user_id)
        .where(Rsvp.occurrence_id == occurrence.id, Rsvp.waitlist_position.is_not(None))
        .order_by(Rsvp.waitlist_position)
    ).all()
    party_sizes = [compute_party_size(rsvp.guests) for rsvp, _ in rows]
    promoted_indexes = (
        select_promotions(occurrence.capacity, occurrence.roster_count, party_sizes)
        if is_accepting_rsvps(occurrence, now)
        else []
    )

    changed_entries = []
    occurrence.waitlist_count = 0
    for index, (rsvp, user) in enumerate(rows):
        previous_position = rsvp.waitlist_position
        if index in promoted_indexes:
            promote_waitlist_entry(occurrence, rsvp, actor_id)
        else:
            occurrence.waitlist_count += 1
            rsvp.waitlist_position = occurrence.waitlist_count
        if rsvp.waitlist_position != previous_position:
            changed_entries.append(build_roster_entry(user, rsvp))
    return changed_entries


def promote_waitlist_entry(occurrence: Occurrence, rsvp: Rsvp, actor_id: UUID | None) -> None:
    rsvp.waitlist_position = None
    occurrence.roster_count += rsvp.roster_size
    enqueue_event(
        OutboxKind.WAITLIST_PROMOTED,
        f"{occurrence.version}:{rsvp.user_id}",
        occurrence_id=occurrence.id,
        actor_id=actor_id,
        payload={"user_id": str(rsvp.user_id)},
    )
