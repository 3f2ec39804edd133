"""Creating and ending a series."""

from dataclasses import replace
from datetime import date
from uuid import uuid4

from sqlalchemy import func, select

from regulars.context import get_now
from regulars.domain.breaks import find_break
from regulars.domain.errors import InvalidFieldError, RefusalError
from regulars.domain.limits import MAX_SERIES_PER_GROUP
from regulars.domain.recurrence import generate_starts, list_anchor_dates
from regulars.models import Group, Occurrence, Series, db
from regulars.schemas.money import build_currency_view
from regulars.schemas.series import (
    NewScheduleInput,
    NewSeriesInput,
    NewSeriesView,
    SeriesDetailView,
    SeriesPreviewView,
    SeriesView,
)
from regulars.services.authorization import GroupAccess, SeriesAccess
from regulars.services.occurrences.occurrences import cancel_occurrence, remove_occurrence
from regulars.services.realtime import emit_group_changed
from regulars.services.series.break_coverage import load_breaks
from regulars.services.series.breaks import delete_breaks
from regulars.services.series.generation import (
    build_schedule,
    extend_series,
    load_existing_occurrences,
)
from regulars.services.series.review import build_start_view

SERIES_ENDED_REASON = "The series has ended"


def create_series(access: GroupAccess, series_input: NewSeriesInput) -> NewSeriesView:
    """Create one series for each weekday, or none."""
    group = access.group
    anchor_dates = list_anchor_dates(series_input.anchor_date, series_input.additional_weekdays)
    series_count = db.session.execute(
        select(func.count()).where(Series.group_id == group.id, Series.active)
    ).scalar_one()
    if series_count + len(anchor_dates) > MAX_SERIES_PER_GROUP:
        raise RefusalError("limit_reached", f"A group can have up to {MAX_SERIES_PER_GROUP} series")
    first, *others = [add_series(group, series_input, day) for day in anchor_dates]
    emit_group_changed(group.id)
    return NewSeriesView(
        **dict(build_series_detail(access, first)),
        additional_series_ids=[series.id for series in others],
    )


def add_series(group: Group, series_input: NewSeriesInput, anchor_date: date) -> Series:
    values = series_input.model_dump(exclude={"anchor_date", "additional_weekdays"})
    series = Series(**values, anchor_date=anchor_date, group_id=group.id, created_at=get_now())
    db.session.add(series)
    db.session.flush()
    if extend_series(series, group.time_zone) == 0:
        dates = f"{anchor_date:%A}s" if series_input.additional_weekdays else "dates"
        raise InvalidFieldError("endDate", f"No {dates} are left before this end date")
    return series


def end_series(access: SeriesAccess) -> None:
    """Remove the future occurrences without RSVPs, and cancel the others."""
    series = access.series
    series.active = False
    series.generation_due_at = None
    for existing in load_existing_occurrences(series.id, lock=True):
        if existing.starts_at <= get_now():
            continue
        occurrence = db.session.get_one(Occurrence, existing.id)
        if existing.rsvp_count > 0:
            cancel_occurrence(occurrence, SERIES_ENDED_REASON, access.user.id)
        else:
            remove_occurrence(occurrence, SERIES_ENDED_REASON, access.user.id)
    own_breaks = [item for item in load_breaks(access.group) if item.series_id == series.id]
    delete_breaks(access.group, own_breaks)
    emit_group_changed(access.group.id)


def preview_schedule(access: GroupAccess, schedule_input: NewScheduleInput) -> SeriesPreviewView:
    """The dates in a break of the whole group are omitted."""
    time_zone, breaks = access.group.time_zone, load_breaks(access.group)
    schedule, unsaved_series_id = build_schedule(schedule_input, time_zone), uuid4()
    anchor_dates = list_anchor_dates(schedule.anchor_date, schedule_input.additional_weekdays)
    starts = sorted(
        starts_at
        for anchor_date in anchor_dates
        for day, starts_at in generate_starts(
            replace(schedule, anchor_date=anchor_date), get_now()
        ).items()
        if find_break(breaks, unsaved_series_id, day) is None
    )
    return SeriesPreviewView(
        items=[build_start_view(starts_at, time_zone) for starts_at in starts],
        next_cursor=None,
    )


def build_series_detail(access: GroupAccess, series: Series) -> SeriesDetailView:
    return SeriesDetailView(
        **dict(SeriesView.model_validate(series)),
        group_name=access.group.name,
        time_zone=access.group.time_zone,
        currency=build_currency_view(access.group.currency),
    )
