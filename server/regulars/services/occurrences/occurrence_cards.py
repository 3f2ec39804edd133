"""An occurrence's labels, in its group's time zone, for emails, pushes and web pages."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from regulars.domain.costs import PriceLabels, describe_price
from regulars.domain.date_labels import (
    count_days_between,
    format_date,
    format_month,
    format_time,
    format_time_range,
)
from regulars.domain.date_styles import DateStyle
from regulars.domain.enums import Status
from regulars.domain.local_time import convert_to_local
from regulars.domain.roster import compute_remaining_capacity, format_roster_label
from regulars.domain.shortfalls import is_short
from regulars.domain.status import compute_status
from regulars.domain.venues import build_directions_url
from regulars.models import Group, Occurrence


@dataclass(frozen=True)
class OccurrenceCard:
    group_id: UUID
    group_name: str
    title: str
    venue_name: str
    venue_address: str
    arrival_notes: str
    directions_url: str | None
    note: str
    month: str
    day: int
    date_label: str
    start_label: str
    time_range_label: str
    status: Status
    is_not_held: bool
    roster_count: int
    threshold: int
    roster_label: str
    # "2 more to confirm · 6 of 14 spots left", or empty.
    roster_details: str
    # "at 16:00", or empty unless the occurrence is short and has a decision to come.
    decision_label: str
    is_full: bool
    price: PriceLabels | None
    # None without a threshold.
    progress_percent: int | None

    @property
    def roster_hint(self) -> str:
        """The caption of `roster_label`, which is never empty."""
        if self.status is Status.COMPLETED:
            return "Final count"
        if self.threshold == 0 and self.roster_details:
            # Without a threshold `roster_label` is a bare number: "4 in · Full", not "4 Full".
            return f"in · {self.roster_details}"
        return self.roster_details or ("In so far" if self.roster_count else "No one’s in yet")


def build_occurrence_card(
    group: Group, occurrence: Occurrence, now: datetime, style: DateStyle
) -> OccurrenceCard:
    starts_at = occurrence.starts_at
    status = compute_status(occurrence, now)
    roster_count, threshold = occurrence.roster_count, occurrence.threshold
    return OccurrenceCard(
        group_id=group.id,
        group_name=group.name,
        price=describe_occurrence_price(group, occurrence, status),
        title=occurrence.title,
        venue_name=occurrence.venue_name,
        venue_address=occurrence.venue_address,
        arrival_notes=occurrence.arrival_notes,
        directions_url=build_directions_url(
            occurrence.lat, occurrence.lng, occurrence.venue_address
        ),
        note=occurrence.note,
        month=format_month(starts_at, style),
        day=convert_to_local(starts_at, style.time_zone).day,
        date_label=format_date(starts_at, style),
        start_label=format_time(starts_at, style),
        time_range_label=format_time_range(
            starts_at, occurrence.ends_at, style, includes_zone=True
        ),
        status=status,
        is_not_held=occurrence.is_not_held,
        roster_count=roster_count,
        threshold=threshold,
        roster_label=format_roster_label(roster_count, threshold),
        roster_details=describe_roster(occurrence, status),
        decision_label=format_decision_time(occurrence, now, style),
        is_full=compute_remaining_capacity(occurrence.capacity, roster_count) == 0,
        progress_percent=min(100, 100 * roster_count // threshold) if threshold > 0 else None,
    )


def describe_occurrence_price(
    group: Group, occurrence: Occurrence, status: Status
) -> PriceLabels | None:
    is_free = occurrence.status is Status.CANCELLED or occurrence.is_not_held
    if occurrence.cost_minor is None or is_free:
        return None
    charged_count = occurrence.charged_count
    return describe_price(
        occurrence.cost_minor,
        occurrence.cost_mode,
        group.currency,
        count=occurrence.roster_count if charged_count is None else charged_count,
        is_fixed=charged_count is not None,
        threshold=occurrence.threshold if status is Status.OPEN else 0,
    )


def format_decision_time(occurrence: Occurrence, now: datetime, style: DateStyle) -> str:
    """The label has a date only if that is not the date of the start."""
    decides_at = occurrence.decision_due_at
    if decides_at is None or decides_at <= now or not is_short(occurrence, now):
        return ""
    label = f"at {format_time(decides_at, style)}"
    is_same_day = count_days_between(decides_at, occurrence.starts_at, style) == 0
    return label if is_same_day else f"{format_date(decides_at, style)} {label}"


def describe_roster(occurrence: Occurrence, status: Status) -> str:
    """Use the wording of the app's `formatRosterSummary`. The decision time has its own line."""
    threshold = occurrence.threshold
    if status is Status.SCHEDULED and threshold > 0:
        return f"Needs {threshold} to confirm"
    if status in (Status.CANCELLED, Status.COMPLETED):
        return ""
    shortfall = threshold - occurrence.roster_count
    parts = [
        status is Status.CONFIRMED and "It’s on",
        status is Status.OPEN and shortfall > 0 and f"{shortfall} more to confirm",
        describe_capacity(occurrence),
    ]
    return " · ".join(part for part in parts if part)


def describe_capacity(occurrence: Occurrence) -> str:
    capacity, waitlist_count = occurrence.capacity, occurrence.waitlist_count
    remaining_capacity = compute_remaining_capacity(capacity, occurrence.roster_count)
    if remaining_capacity is None:
        return ""
    if remaining_capacity == 0:
        label = "Full"
    else:
        label = "1 spot left" if capacity == 1 else f"{remaining_capacity} of {capacity} spots left"
    return f"{label} · {waitlist_count} waiting" if waitlist_count > 0 else label


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"
