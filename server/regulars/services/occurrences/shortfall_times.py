"""Maintains an occurrence's `decision_due_at` and `substitutes_due_at`, for edits and transitions.

Each is null once its step has been taken, so that neither step is taken twice.
"""

from datetime import datetime

from regulars.domain.enums import Status
from regulars.domain.revisions import ANNOUNCEMENT_DELAY
from regulars.domain.shortfalls import MIN_DECISION_NOTICE, compute_decision_time
from regulars.domain.status import MIN_REMINDER_INTERVAL
from regulars.models import Occurrence

TIMING_FIELDS = {"starts_at", "rsvp_lead_days", "reminder_lead_hours", "decision_lead_hours"}


def derive_shortfall_times(occurrence: Occurrence, now: datetime) -> None:
    """Schedule both steps of a new occurrence. Only a series has standing answers."""
    occurrence.decision_due_at = find_decision_after(occurrence, now + MIN_DECISION_NOTICE)
    occurrence.substitutes_due_at = occurrence.request_time if occurrence.series_id else None


def revise_shortfall_times(occurrence: Occurrence, changed_fields: set[str], now: datetime) -> None:
    """A step that was taken is repeated only if a move puts it MIN_REMINDER_INTERVAL ahead.

    A new `decision_lead_hours` also schedules another decision.
    """
    if not changed_fields & TIMING_FIELDS:
        return
    previous_decision_at = occurrence.decision_due_at
    was_request_pending = occurrence.substitutes_due_at is not None
    derive_shortfall_times(occurrence, now)

    def is_postponed(due_at: datetime | None) -> bool:
        is_distant = due_at is not None and due_at >= now + MIN_REMINDER_INTERVAL
        return is_distant and bool(changed_fields & {"starts_at", "rsvp_lead_days"})

    if previous_decision_at is not None:
        # Members knew of the previous time, so one that is not earlier needs no further notice.
        later_decision_at = find_decision_after(occurrence, previous_decision_at)
        occurrence.decision_due_at = occurrence.decision_due_at or later_decision_at
    elif not ("decision_lead_hours" in changed_fields or is_postponed(occurrence.decision_due_at)):
        occurrence.decision_due_at = None
    if not (was_request_pending or is_postponed(occurrence.substitutes_due_at)):
        occurrence.substitutes_due_at = None
    postpone_automatic_request(occurrence, now + ANNOUNCEMENT_DELAY)


def handle_new_shortfall(occurrence: Occurrence, now: datetime) -> None:
    """Call when the status becomes open: by opening, by a restoration, or from confirmed."""
    if occurrence.decision_due_at is not None and occurrence.decision_due_at <= now:
        # The worker is late, and the occurrence was not open and short at its decision time.
        occurrence.decision_due_at = None
    # A mistaken Out that is corrected at once does not use up the only automatic request.
    postpone_automatic_request(occurrence, now + ANNOUNCEMENT_DELAY)


def is_request_imminent(occurrence: Occurrence, now: datetime) -> bool:
    """Return whether the automatic request accompanies the announcement of a change at `now`."""
    due_at = occurrence.substitutes_due_at
    return (
        occurrence.status is Status.OPEN
        and due_at is not None
        and due_at <= now + ANNOUNCEMENT_DELAY
    )


def postpone_automatic_request(occurrence: Occurrence, earliest: datetime) -> None:
    if occurrence.substitutes_due_at is not None:
        occurrence.substitutes_due_at = max(occurrence.substitutes_due_at, earliest)


def find_decision_after(occurrence: Occurrence, earliest: datetime) -> datetime | None:
    decides_at = compute_decision_time(
        occurrence.rsvp_opens_at, occurrence.starts_at, occurrence.decision_lead_hours
    )
    return decides_at if decides_at is not None and decides_at >= earliest else None
