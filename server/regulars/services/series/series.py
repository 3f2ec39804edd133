"""Creating and ending a series."""

from sqlalchemy import func, select

from regulars.context import get_now
from regulars.domain.errors import InvalidFieldError, RefusalError
from regulars.domain.limits import MAX_SERIES_PER_GROUP
from regulars.domain.recurrence import generate_starts
from regulars.models import Occurrence, Series, db
from regulars.schemas.money import build_currency_view
from regulars.schemas.series import (
    ScheduleInput,
    SeriesDetailView,
    SeriesInput,
    SeriesPreviewView,
    SeriesView,
)
from regulars.services.authorization import GroupAccess, SeriesAccess
from regulars.services.occurrences.occurrences import cancel_occurrence, remove_occurrence
from regulars.services.realtime import emit_group_changed
from regulars.services.series.generation import (
    build_schedule,
    extend_series,
    load_existing_occurrences,
)
from regulars.services.series.review import build_start_view

SERIES_ENDED_REASON = "The series has ended"


def create_series(access: GroupAccess, series_input: SeriesInput) -> Series:
    group = access.group
    series_count = db.session.execute(
        select(func.count()).where(Series.group_id == group.id, Series.active)
    ).scalar_one()
    if series_count >= MAX_SERIES_PER_GROUP:
        raise RefusalError("limit_reached", f"A group can have up to {MAX_SERIES_PER_GROUP} series")
    series = Series(**series_input.model_dump(), group_id=group.id, created_at=get_now())
    db.session.add(series)
    db.session.flush()
    if extend_series(series, group.time_zone) == 0:
        raise InvalidFieldError("endDate", "No dates are left before this end date")
    emit_group_changed(group.id)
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
    emit_group_changed(access.group.id)


def preview_schedule(access: GroupAccess, schedule_input: ScheduleInput) -> SeriesPreviewView:
    time_zone = access.group.time_zone
    starts = generate_starts(build_schedule(schedule_input, time_zone), get_now())
    return SeriesPreviewView(
        items=[build_start_view(starts_at, time_zone) for starts_at in starts.values()],
        next_cursor=None,
    )


def build_series_detail(access: GroupAccess, series: Series) -> SeriesDetailView:
    return SeriesDetailView(
        **dict(SeriesView.model_validate(series)),
        group_name=access.group.name,
        time_zone=access.group.time_zone,
        currency=build_currency_view(access.group.currency),
    )
