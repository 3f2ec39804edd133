"""Asking members to fill a short roster, automatically or on an admin's demand."""

from collections.abc import Sequence
from datetime import datetime

from regulars.context import get_now
from regulars.domain.enums import OutboxKind, StandingChoice
from regulars.domain.errors import RefusalError
from regulars.domain.shortfalls import MANUAL_REQUEST_INTERVAL, is_short
from regulars.domain.status import MIN_REMINDER_INTERVAL
from regulars.models import Group, Occurrence, db
from regulars.schemas.substitute_requests import SubstituteRequestView
from regulars.services.accounts.recipients import Recipient
from regulars.services.authorization import GroupAccess, OccurrenceAccess
from regulars.services.occurrences.manual_reminders import load_reminder_candidates
from regulars.services.occurrences.rsvps import check_accepting_rsvps
from regulars.services.occurrences.shortfall_times import postpone_automatic_request
from regulars.services.outbox import enqueue_event


def can_substitute(member: Recipient) -> bool:
    """The recipient rule of a manual request. It also yields the count that admins see."""
    is_available = member.answer is None and not member.is_away and not member.is_read_only
    return is_available and member.is_reachable


def is_standing_substitute(member: Recipient) -> bool:
    """The recipient rule of the automatic request."""
    return member.standing_answer is StandingChoice.IF_NEEDED and can_substitute(member)


def build_request_view(
    access: GroupAccess, occurrence: Occurrence, members: Sequence[Recipient]
) -> SubstituteRequestView:
    """`members` is the result of `load_reminder_candidates`."""
    sent_at = occurrence.substitutes_requested_at
    is_recent = sent_at is not None and get_now() < sent_at + MANUAL_REQUEST_INTERVAL
    return SubstituteRequestView(
        recipient_ids=[
            member.user_id
            for member in members
            if can_substitute(member) and member.user_id != access.user.id
        ],
        next_allowed_at=sent_at + MANUAL_REQUEST_INTERVAL if sent_at and is_recent else None,
    )


def send_manual_request(access: OccurrenceAccess) -> None:
    occurrence, now = access.occurrence, get_now()
    check_accepting_rsvps(access, now)
    if not is_short(occurrence, now):
        raise RefusalError("not_short", "Nobody was asked: this event has enough people")
    request = build_request_view(
        access, occurrence, load_reminder_candidates(access.group, occurrence)
    )
    if request.next_allowed_at is not None:
        raise RefusalError("request_too_soon", "People were already asked in the last hour")
    if not request.recipient_ids:
        raise RefusalError("no_recipients", "There’s nobody left to ask")
    occurrence.substitutes_requested_at = now
    postpone_automatic_request(occurrence, now + MIN_REMINDER_INTERVAL)
    enqueue_event(
        OutboxKind.MANUAL_SUBSTITUTE_REQUEST,
        now.isoformat(),
        occurrence_id=occurrence.id,
        actor_id=access.user.id,
    )


def send_due_request(occurrence: Occurrence, now: datetime) -> None:
    """The request stays due while the roster suffices, so that a later shortfall sends it."""
    due_at = occurrence.substitutes_due_at
    if due_at is None or now < due_at or not is_short(occurrence, now):
        return
    occurrence.substitutes_due_at = None
    group = db.session.get_one(Group, occurrence.group_id)
    if any(map(is_standing_substitute, load_reminder_candidates(group, occurrence))):
        enqueue_event(
            OutboxKind.SUBSTITUTE_REQUEST, due_at.isoformat(), occurrence_id=occurrence.id
        )
