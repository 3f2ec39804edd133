"""When a roster counts as short, and the times at which the server acts on that."""

from datetime import datetime, timedelta

from regulars.domain.status import OccurrenceState, is_accepting_rsvps

LATE_DROPOUT_WINDOW = timedelta(hours=24)
# Replaces the reminder's lead time if there is no reminder before the decision or the start.
DEFAULT_REQUEST_LEAD_TIME = timedelta(hours=24)
MANUAL_REQUEST_INTERVAL = timedelta(hours=1)
# A decision is neither scheduled this close to its time, nor made this close to the start.
MIN_DECISION_NOTICE = timedelta(minutes=30)


def compute_shortfall(occurrence: OccurrenceState) -> int:
    return max(0, occurrence.threshold - occurrence.roster_count)


def is_short(occurrence: OccurrenceState, now: datetime) -> bool:
    """Return whether the roster is below the threshold while answers can still change that."""
    return compute_shortfall(occurrence) > 0 and is_accepting_rsvps(occurrence, now)


def compute_decision_time(
    rsvp_opens_at: datetime, starts_at: datetime, decision_lead_hours: int
) -> datetime | None:
    """Return None if `decision_lead_hours` is 0, or leaves no time to answer."""
    decides_at = starts_at - timedelta(hours=decision_lead_hours)
    return decides_at if rsvp_opens_at < decides_at < starts_at else None


def compute_request_time(
    rsvp_opens_at: datetime, starts_at: datetime, reminder_lead_hours: int, decision_lead_hours: int
) -> datetime:
    """Return the instant from which a shortfall is reported and substitutes are requested.

    It is reminder time if that lies between the opening and the deadline. Otherwise the invited
    members get at least the first half of that period to answer.
    """
    deadline = compute_decision_time(rsvp_opens_at, starts_at, decision_lead_hours) or starts_at
    reminder_at = starts_at - timedelta(hours=reminder_lead_hours)
    if rsvp_opens_at < reminder_at < deadline:
        return reminder_at
    return deadline - min(DEFAULT_REQUEST_LEAD_TIME, (deadline - rsvp_opens_at) / 2)
