"""An answer that a request carries: replay and ordering checks, then the roster change."""

from datetime import datetime, timedelta
from uuid import UUID

from regulars.context import get_now
from regulars.domain.date_labels import format_date
from regulars.domain.date_styles import build_date_style
from regulars.domain.edit_merge import Values, check_unchanged
from regulars.domain.enums import Answer, RsvpSource, Status
from regulars.domain.errors import RefusalError
from regulars.domain.status import compute_status, is_accepting_rsvps
from regulars.models import Rsvp, User, db
from regulars.schemas.rsvps import MemberRsvpInput, RsvpInput
from regulars.services.accounts.member_names import MemberNames
from regulars.services.authorization import (
    OccurrenceAccess,
    Permission,
    check_permission,
    load_member,
)
from regulars.services.occurrences.roster import set_answer

CANCELLED_MESSAGE = "This event is closed: it was cancelled"


def record_own_rsvp(access: OccurrenceAccess, rsvp_input: RsvpInput) -> Rsvp:
    """`access` holds the lock on the occurrence."""
    check_answer_permission(access, rsvp_input.answer)
    if access.is_read_only:
        rsvp_input = rsvp_input.model_copy(update={"note": None})
    return record_rsvp(access, access.user, access.rsvp, rsvp_input)


def check_answer_permission(access: OccurrenceAccess, answer: Answer) -> None:
    """In a read-only group, the only permitted answer is Out on an existing RSVP."""
    if answer is Answer.IN or access.rsvp is None:
        check_permission(access, Permission.WRITE)


def is_forfeit(access: OccurrenceAccess, rsvp_input: RsvpInput) -> bool:
    """Return whether an acceptable answer gives up something that the member may not get back."""
    rsvp, is_out = access.rsvp, rsvp_input.answer is Answer.OUT
    if rsvp is None or not is_accepting_rsvps(access.occurrence, get_now()):
        return False
    if access.is_read_only:
        return is_out and rsvp.answer is Answer.IN
    frees_capacity = is_out or (rsvp_input.guests is not None and rsvp_input.guests < rsvp.guests)
    return rsvp.is_on_roster and frees_capacity and access.occurrence.waitlist_count > 0


def record_member_rsvp(
    access: OccurrenceAccess, user_id: UUID, rsvp_input: MemberRsvpInput
) -> Rsvp:
    """Record an admin's answer for a member. `access` holds the lock on the occurrence."""
    member, _ = load_member(access, user_id)
    rsvp = db.session.get(Rsvp, (access.occurrence.id, user_id))
    check_answer_unchanged(rsvp, rsvp_input)
    return record_rsvp(access, member, rsvp, rsvp_input)


def check_answer_unchanged(rsvp: Rsvp | None, rsvp_input: MemberRsvpInput) -> None:
    """An answer is not merged: the admin means all of it, also the part that equals the base."""
    current: Values = {
        "answer": rsvp.answer if rsvp else None,
        "guests": rsvp.guests if rsvp else 0,
        "waitlistPosition": rsvp.waitlist_position if rsvp else None,
    }
    guests = 0 if rsvp_input.answer is Answer.OUT else rsvp_input.guests
    edited = {
        "answer": rsvp_input.answer,
        "guests": current["guests"] if guests is None else guests,
    }
    check_unchanged(rsvp_input.base_values, edited, current)


def record_rsvp(
    access: OccurrenceAccess, member: User, rsvp: Rsvp | None, rsvp_input: RsvpInput
) -> Rsvp:
    if rsvp is not None and rsvp_input.client_mutation_id in rsvp.mutation_ids:
        return rsvp
    now = get_now()
    answered_at = now - timedelta(milliseconds=rsvp_input.queue_age_ms)
    check_accepting_rsvps(access, now)
    if rsvp is not None and not rsvp.is_automatic:
        check_not_superseded(rsvp, rsvp_input, answered_at)
    is_own_answer = member.id == access.user.id
    return set_answer(
        access.occurrence,
        member,
        rsvp,
        rsvp_input.answer,
        source=RsvpSource.MEMBER if is_own_answer else RsvpSource.ADMIN,
        actor_id=access.user.id,
        guests=rsvp_input.guests,
        note=rsvp_input.note,
        answered_at=answered_at,
        mutation_ids=[*rsvp_input.replaced_mutation_ids, rsvp_input.client_mutation_id or ""],
        names=MemberNames({member.id: access.name_suffix}) if is_own_answer else None,
    )


def check_accepting_rsvps(access: OccurrenceAccess, now: datetime) -> None:
    occurrence = access.occurrence
    if is_accepting_rsvps(occurrence, now):
        return
    status = compute_status(occurrence, now)
    if status is Status.SCHEDULED:
        style = build_date_style(access.user.locale_preference, access.group.time_zone)
        date_label = format_date(occurrence.rsvp_opens_at, style)
        raise RefusalError("rsvp_not_open", f"RSVP opens on {date_label}")
    is_cancelled = status is Status.CANCELLED
    field_errors = {"answer": CANCELLED_MESSAGE} if is_cancelled else {}
    raise RefusalError("event_closed", "This event is closed", field_errors)


def check_not_superseded(rsvp: Rsvp, rsvp_input: RsvpInput, answered_at: datetime) -> None:
    """Refuse a queued answer that is older than the stored one, unless it replaces that one."""
    is_queued = rsvp_input.queue_age_ms > 0
    replaces_stored_answer = (
        len(rsvp.mutation_ids) > 0 and rsvp.mutation_ids[-1] in rsvp_input.replaced_mutation_ids
    )
    if is_queued and answered_at < rsvp.updated_at and not replaces_stored_answer:
        raise RefusalError("rsvp_superseded", "A newer answer was already saved")
