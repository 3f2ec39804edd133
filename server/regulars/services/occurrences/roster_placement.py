"""The position of an RSVP on the roster or the waitlist, and the occurrence's totals.

The caller holds the lock on the occurrence, and publishes the change.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from regulars.context import get_now
from regulars.domain.enums import Answer, OutboxKind
from regulars.domain.roster import (
    check_guest_limit,
    check_guests_fit,
    compute_party_size,
    has_capacity,
)
from regulars.domain.status import is_accepting_rsvps
from regulars.models import IS_EARLIEST_MEMBERSHIP, Membership, Occurrence, Rsvp, User, db
from regulars.schemas.rsvps import RosterEntry
from regulars.services.accounts.member_names import load_member_names
from regulars.services.authorization import is_read_only
from regulars.services.occurrences.roster_views import build_roster_entry
from regulars.services.occurrences.team_positions import resize_team_positions
from regulars.services.occurrences.waitlist_moves import MovedEntry
from regulars.services.outbox import enqueue_event


def add_empty_rsvp(occurrence: Occurrence, member: User, answered_at: datetime) -> Rsvp:
    """Add an RSVP whose `roster_size` is 0, so that a first answer is applied like any other."""
    rsvp = Rsvp(
        occurrence_id=occurrence.id,
        user_id=member.id,
        answer=Answer.OUT,
        guests=0,
        note="",
        waitlist_position=None,
        mutation_ids=[],
        updated_at=answered_at,
    )
    db.session.add(rsvp)
    return rsvp


def set_party(occurrence: Occurrence, rsvp: Rsvp, answer: Answer, guests: int) -> None:
    """Set the answer, guests and waitlist position of `rsvp`, and the occurrence's totals."""
    capacity, previous_size = occurrence.capacity, rsvp.roster_size
    if answer is Answer.OUT:
        rsvp.guests, rsvp.waitlist_position = 0, None
    else:
        was_out = rsvp.answer is Answer.OUT
        check_guest_limit(occurrence.guest_limit, rsvp.guests, guests)
        if was_out or guests > rsvp.guests:
            check_guests_fit(capacity, occurrence.roster_count, previous_size, guests)
        rsvp.guests = guests
        if was_out and not fits_roster(occurrence, rsvp):
            append_to_waitlist(occurrence, rsvp)
    rsvp.answer = answer
    occurrence.roster_count += rsvp.roster_size - previous_size
    resize_team_positions(occurrence, rsvp, rsvp.roster_size)


def advance_waitlist(occurrence: Occurrence, actor_id: UUID | None = None) -> list[RosterEntry]:
    """Promote the waitlist entries that fit, renumber the rest, and return those that changed.

    A read-only or suspended member keeps their position, but is not promoted.
    """
    if occurrence.waitlist_count == 0:
        return []
    rows = db.session.execute(
        select(Rsvp, User, IS_EARLIEST_MEMBERSHIP)
        .join(User, User.id == Rsvp.user_id)
        .outerjoin(
            Membership,
            (Membership.user_id == User.id) & (Membership.group_id == occurrence.group_id),
        )
        .where(Rsvp.occurrence_id == occurrence.id, Rsvp.waitlist_position.is_not(None))
        .order_by(Rsvp.waitlist_position)
    ).all()
    can_promote = is_accepting_rsvps(occurrence, get_now())
    names = load_member_names(occurrence.group_id)
    changed_entries = []
    occurrence.waitlist_count = 0
    for rsvp, user, is_earliest_membership in rows:
        previous_position = rsvp.waitlist_position
        can_answer = can_join_roster(user, is_earliest_membership)
        if can_promote and can_answer and fits_roster(occurrence, rsvp):
            promote_waitlist_entry(occurrence, rsvp, actor_id)
            changed_entries.append(build_roster_entry(user, rsvp, names))
            continue
        append_to_waitlist(occurrence, rsvp)
        if offset := (previous_position or 0) - occurrence.waitlist_count:
            entry = build_roster_entry(user, rsvp, names)
            changed_entries.append(MovedEntry(**vars(entry), offset=offset))
    return changed_entries


def promote_waitlist_entry(occurrence: Occurrence, rsvp: Rsvp, actor_id: UUID | None) -> None:
    rsvp.waitlist_position = None
    occurrence.roster_count += rsvp.roster_size
    resize_team_positions(occurrence, rsvp, rsvp.roster_size)
    enqueue_event(
        OutboxKind.WAITLIST_PROMOTED,
        f"{occurrence.version}:{rsvp.user_id}",
        occurrence_id=occurrence.id,
        actor_id=actor_id,
        payload={"user_id": str(rsvp.user_id)},
    )


def append_to_waitlist(occurrence: Occurrence, rsvp: Rsvp) -> None:
    occurrence.waitlist_count += 1
    rsvp.waitlist_position = occurrence.waitlist_count


def can_join_roster(user: User, is_earliest_membership: bool) -> bool:
    return not (user.is_suspended or is_read_only(user, is_earliest_membership))


def fits_roster(occurrence: Occurrence, rsvp: Rsvp) -> bool:
    party_size = compute_party_size(rsvp.guests)
    return has_capacity(occurrence.capacity, occurrence.roster_count, party_size)
