"""The life cycle of an occurrence."""

from datetime import datetime, timedelta
from typing import Protocol

from regulars.domain.enums import Status

ANSWERABLE_STATUSES = (Status.OPEN, Status.CONFIRMED)
FINAL_STATUSES = (Status.CANCELLED, Status.COMPLETED)
LOCATION_LEAD_TIME = timedelta(minutes=30)
# An edit schedules a second reminder only if it is due at least this long after the first.
MIN_REMINDER_INTERVAL = timedelta(hours=12)


class OccurrenceState(Protocol):
    status: Status
    rsvp_opens_at: datetime
    starts_at: datetime
    ends_at: datetime
    threshold: int
    roster_count: int


def compute_status(occurrence: OccurrenceState, now: datetime) -> Status:
    """Return the status at `now`, which the stored status may not have reached yet."""
    if occurrence.status in FINAL_STATUSES:
        return occurrence.status
    if now >= occurrence.ends_at:
        return Status.COMPLETED
    if now < occurrence.rsvp_opens_at:
        return Status.SCHEDULED
    if now >= occurrence.starts_at and occurrence.status in ANSWERABLE_STATUSES:
        return occurrence.status
    if 0 < occurrence.threshold <= occurrence.roster_count:
        return Status.CONFIRMED
    return Status.OPEN


def is_accepting_rsvps(occurrence: OccurrenceState, now: datetime) -> bool:
    return now < occurrence.starts_at and compute_status(occurrence, now) in ANSWERABLE_STATUSES


def is_in_location_window(occurrence: OccurrenceState, now: datetime) -> bool:
    return (
        now >= occurrence.starts_at - LOCATION_LEAD_TIME
        and compute_status(occurrence, now) not in FINAL_STATUSES
    )


def compute_reminder_due_at(
    starts_at: datetime, reminder_lead_hours: int, rsvp_opens_at: datetime, now: datetime
) -> datetime | None:
    """Return None if the reminder is disabled or not after `rsvp_opens_at` and `now`."""
    due_at = starts_at - timedelta(hours=reminder_lead_hours)
    return due_at if max(rsvp_opens_at, now) < due_at < starts_at else None
