"""The automatic cancellation of an occurrence that is short at its decision time."""

from datetime import datetime

from regulars.domain.shortfalls import MIN_DECISION_NOTICE, is_short
from regulars.models import Occurrence
from regulars.services.occurrences.occurrences import cancel_occurrence


def make_due_decision(occurrence: Occurrence, now: datetime) -> None:
    """A worker that is late cancels only while members can still be told in time."""
    if occurrence.decision_due_at is None or now < occurrence.decision_due_at:
        return
    occurrence.decision_due_at = None
    if is_short(occurrence, now) and now <= occurrence.starts_at - MIN_DECISION_NOTICE:
        counts = f"{occurrence.roster_count} of {occurrence.threshold}"
        reason = f"Not enough people by the decision time ({counts})"
        cancel_occurrence(occurrence, reason, None, is_urgent=True)
