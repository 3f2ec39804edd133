"""Turning a series into occurrences. Callers that write hold the lock on the group."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from regulars.context import get_now
from regulars.domain.breaks import find_break
from regulars.domain.enums import RsvpSource, Status
from regulars.domain.recurrence import Schedule
from regulars.domain.series_plan import ExistingOccurrence, SeriesEdit, SeriesPlan, plan_series_edit
from regulars.models import Group, Occurrence, Rsvp, Series, db
from regulars.schemas.series import ScheduleInput
from regulars.services.occurrences.occurrences import add_occurrence
from regulars.services.series.break_coverage import build_break_values, load_breaks

GENERATION_INTERVAL = timedelta(days=1)
# An occurrence that started earlier than this cannot be on today's date in any time zone.
LOOKBACK = timedelta(days=2)


def build_schedule(source: Series | ScheduleInput, time_zone: str) -> Schedule:
    return Schedule(
        anchor_date=source.anchor_date,
        start_local=source.start_local,
        frequency=source.frequency,
        time_zone=time_zone,
        monthly_mode=source.monthly_mode,
        end_date=source.end_date,
    )


def load_existing_occurrences(series_id: UUID, *, lock: bool) -> list[ExistingOccurrence]:
    """Return the occurrences whose start or recurrence date is recent or upcoming, by start."""
    cutoff = get_now() - LOOKBACK
    is_relevant = (Occurrence.series_id == series_id) & (
        (Occurrence.starts_at > cutoff) | (Occurrence.recurrence_date > cutoff.date())
    )
    if lock:
        # RSVPs are read by a second statement, which sees those committed during the wait.
        db.session.execute(
            select(Occurrence.id).where(is_relevant).order_by(Occurrence.id).with_for_update()
        )
    # An automatic Out is no reply to the date, whereas an automatic In holds a spot on it.
    is_reply = (Rsvp.occurrence_id == Occurrence.id) & (Rsvp.source != RsvpSource.AWAY)
    rsvp_count = select(func.count()).where(is_reply).scalar_subquery()
    rows = db.session.execute(
        select(Occurrence, rsvp_count)
        .where(is_relevant)
        .order_by(Occurrence.starts_at, Occurrence.id)
    )
    return [
        ExistingOccurrence(
            id=occurrence.id,
            recurrence_date=occurrence.recurrence_date,
            starts_at=occurrence.starts_at,
            details=occurrence.get_template_values(),
            overridden_fields=occurrence.overridden_fields,
            is_cancelled=occurrence.status is Status.CANCELLED and occurrence.break_id is None,
            is_on_break=occurrence.break_id is not None,
            rsvp_count=count,
        )
        for occurrence, count in rows
    ]


def extend_series(series: Series, time_zone: str) -> int:
    """Insert the dates that have entered the window, and return their count."""
    schedule = build_schedule(series, time_zone)
    plan = plan_series_edit(
        SeriesEdit(schedule, schedule, series.generated_through),
        load_existing_occurrences(series.id, lock=False),
        get_now(),
    )
    insert_occurrences(series, plan)
    return len(plan.new_starts)


def insert_occurrences(series: Series, plan: SeriesPlan) -> None:
    """Insert `plan.new_starts`, and schedule the series' next generation."""
    breaks = load_breaks(db.session.get_one(Group, series.group_id))
    for recurrence_date, starts_at in plan.new_starts.items():
        add_occurrence(
            **series.get_template_values(),
            **build_break_values(find_break(breaks, series.id, recurrence_date)),
            group_id=series.group_id,
            series_id=series.id,
            recurrence_date=recurrence_date,
            starts_at=starts_at,
        )
    now = get_now()
    has_ended = series.end_date is not None and series.end_date < now.date()
    series.generated_through = plan.generated_through
    series.generation_due_at = None if has_ended else now + GENERATION_INTERVAL
