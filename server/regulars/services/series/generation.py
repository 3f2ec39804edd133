"""Turning a series into occurrences. Callers that write hold the lock on the group."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import exists, select

from regulars.context import get_now
from regulars.domain.enums import Status
from regulars.domain.recurrence import Schedule, compute_period, generate_starts
from regulars.models import TEMPLATE_FIELDS, Occurrence, Rsvp, Series, db
from regulars.schemas.series import ScheduleInput
from regulars.services.occurrences.occurrences import add_occurrence, revise_occurrence

GENERATION_INTERVAL = timedelta(days=1)
# An occurrence older than this cannot share a month with a future date.
OCCUPANCY_LOOKBACK = timedelta(days=32)


@dataclass(frozen=True)
class ExistingOccurrences:
    """A series' recent and future occurrences, by what an edit does with them."""

    replaceable: list[Occurrence]
    # Answered, cancelled or edited singly; past ones included.
    retained: list[Occurrence]
    # Started without being retained.
    elapsed: list[Occurrence]


def build_schedule(source: Series | ScheduleInput, time_zone: str) -> Schedule:
    return Schedule(
        anchor_date=source.anchor_date,
        start_local=source.start_local,
        frequency=source.frequency,
        time_zone=time_zone,
        monthly_mode=source.monthly_mode,
        end_date=source.end_date,
    )


def get_template_values(series: Series) -> dict[str, Any]:
    return {name: getattr(series, name) for name in TEMPLATE_FIELDS}


def load_existing_occurrences(series_id: UUID, *, lock: bool) -> ExistingOccurrences:
    now = get_now()
    cutoff = now - OCCUPANCY_LOOKBACK
    is_relevant = (Occurrence.series_id == series_id) & (
        (Occurrence.ends_at > cutoff) | (Occurrence.recurrence_date > cutoff.date())
    )
    if lock:
        # RSVPs are read by a second statement, which sees those committed during the wait.
        db.session.execute(
            select(Occurrence.id).where(is_relevant).order_by(Occurrence.id).with_for_update()
        )
    rows = db.session.execute(
        select(Occurrence, exists().where(Rsvp.occurrence_id == Occurrence.id))
        .where(is_relevant)
        .order_by(Occurrence.starts_at)
    )
    existing = ExistingOccurrences(replaceable=[], retained=[], elapsed=[])
    for occurrence, has_rsvps in rows:
        if has_rsvps or occurrence.is_edited_singly or occurrence.status is Status.CANCELLED:
            existing.retained.append(occurrence)
        elif occurrence.starts_at > now:
            existing.replaceable.append(occurrence)
        else:
            existing.elapsed.append(occurrence)
    return existing


def plan_starts(
    schedule: Schedule, occupying: list[Occurrence], elapsed: list[Occurrence]
) -> dict[date, datetime]:
    """Return the window's starts, less the periods of `occupying` and the dates of `elapsed`."""
    occupied_periods = {
        compute_period(occurrence.recurrence_date, schedule.frequency)
        for occurrence in occupying
        if occurrence.recurrence_date is not None
    }
    elapsed_dates = {occurrence.recurrence_date for occurrence in elapsed}
    return {
        recurrence_date: starts_at
        for recurrence_date, starts_at in generate_starts(schedule, get_now()).items()
        if compute_period(recurrence_date, schedule.frequency) not in occupied_periods
        and recurrence_date not in elapsed_dates
    }


def extend_series(series: Series, time_zone: str) -> int:
    """Insert the occurrences that the window lacks, and return their count."""
    existing = load_existing_occurrences(series.id, lock=False)
    starts = plan_starts(
        build_schedule(series, time_zone),
        occupying=existing.retained + existing.replaceable,
        elapsed=existing.elapsed,
    )
    insert_occurrences(series, starts)
    return len(starts)


def regenerate_series(series: Series, time_zone: str, actor_id: UUID) -> None:
    """Replace the occurrences that are not retained, keeping the id where the date is the same."""
    existing = load_existing_occurrences(series.id, lock=True)
    starts = plan_starts(
        build_schedule(series, time_zone), occupying=existing.retained, elapsed=existing.elapsed
    )
    for occurrence in existing.replaceable:
        if occurrence.recurrence_date in starts:
            values = get_template_values(series)
            values["starts_at"] = starts.pop(occurrence.recurrence_date)
            revise_occurrence(occurrence, values, actor_id, is_retained=False)
        else:
            db.session.delete(occurrence)
    insert_occurrences(series, starts)


def insert_occurrences(series: Series, starts: dict[date, datetime]) -> None:
    """Insert `starts`, and schedule the series' next generation."""
    for recurrence_date, starts_at in starts.items():
        add_occurrence(
            **get_template_values(series),
            group_id=series.group_id,
            series_id=series.id,
            recurrence_date=recurrence_date,
            starts_at=starts_at,
        )
    now = get_now()
    has_ended = series.end_date is not None and series.end_date < now.date()
    series.generation_due_at = None if has_ended else now + GENERATION_INTERVAL
