"""A reminder that an admin sends to the members without an RSVP."""

from datetime import datetime, timedelta
from uuid import UUID

from regulars.context import get_now
from regulars.domain.enums import NotificationType, OutboxKind
from regulars.domain.errors import RefusalError
from regulars.domain.status import is_accepting_rsvps
from regulars.models import Occurrence
from regulars.schemas.rsvps import RosterEntry
from regulars.services.accounts.recipients import Recipient, load_recipients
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


def load_remindable_members(occurrence: Occurrence) -> list[Recipient]:
    """Return the members whom a manual reminder reaches while they have no RSVP."""
    members = load_recipients(occurrence.group_id, NotificationType.REMINDER, occurrence.id)
    return [member for member in members if member.is_reachable and not member.is_read_only]


def list_unreachable_user_ids(access: OccurrenceAccess, roster: list[RosterEntry]) -> list[UUID]:
    """Return the members of `roster` whom a manual reminder would not reach. Empty for a member."""
    if not (access.is_admin and is_accepting_rsvps(access.occurrence, get_now())):
        return []
    remindable_ids = {member.user_id for member in load_remindable_members(access.occurrence)}
    return [entry.user_id for entry in roster if entry.user_id not in remindable_ids]


def send_manual_reminder(access: OccurrenceAccess) -> None:
    occurrence = access.occurrence
    now = get_now()
    check_accepting_rsvps(access, now)
    if compute_next_manual_reminder_at(occurrence, now) is not None:
        raise RefusalError("reminder_too_soon", "A reminder was already sent in the last 12 hours")
    if not any(
        member.answer is None and member.user_id != access.user.id
        for member in load_remindable_members(occurrence)
    ):
        raise RefusalError("no_recipients", "No reminder was sent: there’s nobody it could reach")
    occurrence.manual_reminder_sent_at = now
    enqueue_event(
        OutboxKind.MANUAL_REMINDER,
        now.isoformat(),
        occurrence_id=occurrence.id,
        actor_id=access.user.id,
    )
