"""A reminder that an admin sends to the members without an RSVP."""

from datetime import datetime, timedelta
from uuid import UUID

from regulars.context import get_now
from regulars.domain.enums import NotificationType, OutboxKind
from regulars.domain.errors import RefusalError
from regulars.models import Group, Occurrence
from regulars.schemas.rsvps import RosterEntry
from regulars.services.accounts.recipients import Recipient, build_occurrence_key, load_recipients
from regulars.services.authorization import OccurrenceAccess
from regulars.services.occurrences.rsvps import check_accepting_rsvps
from regulars.services.outbox import enqueue_event

MANUAL_REMINDER_INTERVAL = timedelta(hours=12)


def compute_next_manual_reminder_at(occurrence: Occurrence, now: datetime) -> datetime | None:
    """Return None if a manual reminder is allowed at `now`."""
    if occurrence.manual_reminder_sent_at is None:
        return None
    allowed_at = occurrence.manual_reminder_sent_at + MANUAL_REMINDER_INTERVAL
    return allowed_at if allowed_at > now else None


def load_reminder_candidates(group: Group, occurrence: Occurrence) -> list[Recipient]:
    occurrence_key = build_occurrence_key(group, occurrence)
    return load_recipients(group.id, NotificationType.REMINDER, occurrence_key)


def is_remindable(member: Recipient) -> bool:
    """Return whether a manual reminder reaches `member` while they have no RSVP."""
    return member.is_reachable and member.expects_invitations


def list_unreachable_user_ids(members: list[Recipient], roster: list[RosterEntry]) -> list[UUID]:
    """Return the members of `roster` whom a manual reminder would not reach."""
    remindable_ids = {member.user_id for member in members if is_remindable(member)}
    return [entry.user_id for entry in roster if entry.user_id not in remindable_ids]


def send_manual_reminder(access: OccurrenceAccess) -> None:
    occurrence = access.occurrence
    now = get_now()
    check_accepting_rsvps(access, now)
    if compute_next_manual_reminder_at(occurrence, now) is not None:
        raise RefusalError("reminder_too_soon", "A reminder was already sent in the last 12 hours")
    if not any(
        is_remindable(member) and member.answer is None and member.user_id != access.user.id
        for member in load_reminder_candidates(access.group, occurrence)
    ):
        raise RefusalError("no_recipients", "No reminder was sent: there’s nobody it could reach")
    occurrence.manual_reminder_sent_at = now
    enqueue_event(
        OutboxKind.MANUAL_REMINDER,
        now.isoformat(),
        occurrence_id=occurrence.id,
        actor_id=access.user.id,
    )
