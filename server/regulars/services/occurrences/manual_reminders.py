"""A reminder that an admin sends to the members without an RSVP."""

from datetime import datetime, timedelta

from regulars.context import get_now
from regulars.domain.enums import OutboxKind
from regulars.domain.errors import RefusalError
from regulars.models import Occurrence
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


def send_manual_reminder(access: OccurrenceAccess) -> None:
    occurrence = access.occurrence
    now = get_now()
    check_accepting_rsvps(access, now)
    if compute_next_manual_reminder_at(occurrence, now) is not None:
        raise RefusalError("reminder_too_soon", "A reminder was already sent in the last 12 hours")
    occurrence.manual_reminder_sent_at = now
    enqueue_event(
        OutboxKind.MANUAL_REMINDER,
        now.isoformat(),
        occurrence_id=occurrence.id,
        actor_id=access.user.id,
    )
