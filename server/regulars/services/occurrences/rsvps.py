"""Recording an answer. The app, its queue, push actions and email links all come through here."""

from datetime import datetime, timedelta
from uuid import UUID

from regulars.context import get_now
from regulars.domain.enums import Answer, OutboxKind, Status
from regulars.domain.errors import RefusalError
from regulars.domain.local_time import convert_to_local
from regulars.domain.roster import check_guests_fit, compute_party_size, has_room
from regulars.domain.status import compute_status, is_accepting_rsvps, is_in_location_window
from regulars.models import Occurrence, Rsvp, User, db
from regulars.schemas.rsvps import MAX_MUTATION_IDS, RsvpInput
from regulars.services.authorization import OccurrenceAccess, load_member
from regulars.services.occurrences.location_shares import delete_location_shares
from regulars.services.occurrences.occurrence_changes import publish_change
from regulars.services.occurrences.roster_views import build_roster_entry
from regulars.services.outbox import enqueue_event


def record_own_rsvp(access: OccurrenceAccess, rsvp_input: RsvpInput) -> Rsvp:
    """`access` holds the lock on the occurrence."""
    return record_rsvp(access, access.user, access.rsvp, rsvp_input)


def record_member_rsvp(access: OccurrenceAccess, user_id: UUID, rsvp_input: RsvpInput) -> Rsvp:
    """Record an admin's answer for a member. `access` holds the lock on the occurrence."""
    member, _ = load_member(access, user_id)
    rsvp = db.session.get(Rsvp, (access.occurrence.id, user_id))
    return record_rsvp(access, member, rsvp, rsvp_input)


def check_accepting_rsvps(access: OccurrenceAccess, now: datetime) -> None:
    occurrence = access.occurrence
    if is_accepting_rsvps(occurrence, now):
        return
    if compute_status(occurrence, now) is Status.SCHEDULED:
        opens = convert_to_local(occurrence.rsvp_opens_at, access.group.time_zone)
        raise RefusalError("rsvp_not_open", f"RSVP opens on {opens:%a} {opens.day} {opens:%b}")
    raise RefusalError("event_closed", "This event is closed")


def record_rsvp(
    access: OccurrenceAccess, member: User, rsvp: Rsvp | None, rsvp_input: RsvpInput
) -> Rsvp:
    if rsvp is not None and rsvp_input.client_mutation_id in rsvp.mutation_ids:
        return rsvp
    occurrence = access.occurrence
    now = get_now()
    answered_at = now - timedelta(milliseconds=rsvp_input.queue_age_ms)
    check_accepting_rsvps(access, now)

    is_first_answer = rsvp is None
    if rsvp is None:
        rsvp = add_empty_rsvp(occurrence, member, answered_at)
    check_not_superseded(rsvp, rsvp_input, answered_at)

    previous_party = (rsvp.answer, rsvp.guests)
    previous_annotation = (rsvp.note, rsvp.is_answered_by_admin)
    if rsvp_input.note is not None or rsvp_input.answer is not rsvp.answer:
        rsvp.note = rsvp_input.note or ""
    apply_answer(occurrence, rsvp, rsvp_input)
    rsvp.is_answered_by_admin = member.id != access.user.id
    rsvp.updated_at = max(rsvp.updated_at, answered_at)
    remember_mutation_ids(rsvp, rsvp_input)

    if rsvp.answer is Answer.OUT and is_in_location_window(occurrence, now):
        delete_location_shares(occurrence, member.id)
    has_new_party = is_first_answer or previous_party != (rsvp.answer, rsvp.guests)
    if has_new_party or previous_annotation != (rsvp.note, rsvp.is_answered_by_admin):
        entries = [build_roster_entry(member, rsvp)]
        publish_change(occurrence, actor_id=access.user.id, entries=entries)
    if has_new_party:
        enqueue_event(
            OutboxKind.RSVP_CHANGED,
            str(occurrence.version),
            occurrence_id=occurrence.id,
            actor_id=access.user.id,
            payload={"user_id": str(member.id), "answer": rsvp.answer},
        )
    return rsvp


def add_empty_rsvp(occurrence: Occurrence, member: User, answered_at: datetime) -> Rsvp:
    """Add an RSVP that takes no spot, so that a first answer is applied like any other."""
    rsvp = Rsvp(
        occurrence_id=occurrence.id,
        user_id=member.id,
        answer=Answer.OUT,
        guests=0,
        note="",
        waitlist_position=None,
        is_answered_by_admin=False,
        mutation_ids=[],
        updated_at=answered_at,
    )
    db.session.add(rsvp)
    return rsvp


def check_not_superseded(rsvp: Rsvp, rsvp_input: RsvpInput, answered_at: datetime) -> None:
    """Refuse a queued answer that is older than the stored one, unless it replaces that one."""
    is_queued = rsvp_input.queue_age_ms > 0
    replaces_stored_answer = (
        len(rsvp.mutation_ids) > 0 and rsvp.mutation_ids[-1] in rsvp_input.replaced_mutation_ids
    )
    if is_queued and answered_at < rsvp.updated_at and not replaces_stored_answer:
        raise RefusalError("rsvp_superseded", "A newer answer was already saved")


def remember_mutation_ids(rsvp: Rsvp, rsvp_input: RsvpInput) -> None:
    """The last id is that of the stored answer; it is empty for an answer without one."""
    mutation_ids = [
        *rsvp.mutation_ids,
        *rsvp_input.replaced_mutation_ids,
        rsvp_input.client_mutation_id or "",
    ]
    rsvp.mutation_ids = mutation_ids[-MAX_MUTATION_IDS:]


def apply_answer(occurrence: Occurrence, rsvp: Rsvp, rsvp_input: RsvpInput) -> None:
    """Set the answer, guests and waitlist position, and adjust the occurrence's totals."""
    previous_size = rsvp.roster_size
    if rsvp_input.answer is Answer.OUT:
        rsvp.guests = 0
        rsvp.waitlist_position = None
    else:
        guests = rsvp.guests if rsvp_input.guests is None else rsvp_input.guests
        if rsvp.answer is Answer.OUT or guests > rsvp.guests:
            check_guests_fit(occurrence.capacity, occurrence.roster_count, previous_size, guests)
        rsvp.guests = guests
        if rsvp.answer is Answer.OUT and not has_room(
            occurrence.capacity, occurrence.roster_count, compute_party_size(guests)
        ):
            occurrence.waitlist_count += 1
            rsvp.waitlist_position = occurrence.waitlist_count
    rsvp.answer = rsvp_input.answer
    occurrence.roster_count += rsvp.roster_size - previous_size
