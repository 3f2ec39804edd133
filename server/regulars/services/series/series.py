"""Creating, editing and ending a series."""

from datetime import datetime
from typing import Any

from sqlalchemy import func, select

from regulars.context import get_now
from regulars.domain.enums import Status
from regulars.domain.errors import InvalidFieldError, RefusalError
from regulars.domain.limits import MAX_SERIES_PER_GROUP
from regulars.domain.local_time import convert_to_instant, convert_to_local
from regulars.domain.recurrence import compute_period, generate_starts
from regulars.models import Occurrence, Rsvp, Series, db
from regulars.schemas.series import (
    SeriesDetailView,
    SeriesInput,
    SeriesPreviewInput,
    SeriesPreviewView,
    SeriesView,
    StartView,
)
from regulars.services.authorization import GroupAccess, SeriesAccess
from regulars.services.occurrences.occurrences import (
    cancel_occurrence,
    find_changed_fields,
    revise_occurrence,
)
from regulars.services.realtime import emit_group_changed
from regulars.services.series.generation import (
    ExistingOccurrences,
    build_schedule,
    extend_series,
    get_template_values,
    load_existing_occurrences,
    plan_starts,
    regenerate_series,
)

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


def edit_series(access: SeriesAccess, series_input: SeriesInput) -> None:
    check_active(access.series)
    for name, value in series_input:
        setattr(access.series, name, value)
    regenerate_series(access.series, access.group.time_zone, access.user.id)
    emit_group_changed(access.group.id)


def end_series(access: SeriesAccess) -> None:
    """Delete the future occurrences without RSVPs, and cancel the others."""
    series = access.series
    series.active = False
    series.generation_due_at = None
    occurrences = db.session.scalars(
        select(Occurrence)
        .where(Occurrence.series_id == series.id, Occurrence.starts_at > get_now())
        .order_by(Occurrence.id)
        .with_for_update()
    ).all()
    answered_ids = set(
        db.session.scalars(
            select(Rsvp.occurrence_id)
            .where(Rsvp.occurrence_id.in_([occurrence.id for occurrence in occurrences]))
            .distinct()
        )
    )
    for occurrence in occurrences:
        if occurrence.id in answered_ids:
            cancel_occurrence(occurrence, SERIES_ENDED_REASON, access.user.id)
        else:
            db.session.delete(occurrence)
    emit_group_changed(access.group.id)


def apply_to_retained(access: SeriesAccess) -> None:
    """Bring the retained occurrences in line with the series, keeping their answers."""
    check_active(access.series)
    existing = load_existing_occurrences(access.series.id, lock=True)
    for occurrence, values in find_differing(access.series, access.group.time_zone, existing):
        revise_occurrence(occurrence, values, access.user.id, is_retained=True)
    emit_group_changed(access.group.id)


def preview_series(access: GroupAccess, preview: SeriesPreviewInput) -> SeriesPreviewView:
    time_zone = access.group.time_zone
    existing = ExistingOccurrences(replaceable=[], retained=[], elapsed=[])
    if preview.series_id is not None:
        existing = load_existing_occurrences(preview.series_id, lock=False)
    starts = plan_starts(build_schedule(preview, time_zone), existing.retained, existing.elapsed)
    return SeriesPreviewView(
        items=[build_start_view(starts_at, time_zone) for starts_at in starts.values()],
        next_cursor=None,
        retained=[
            build_start_view(occurrence.starts_at, time_zone)
            for occurrence in existing.retained
            if occurrence.starts_at > get_now()
        ],
    )


def build_series_detail(access: GroupAccess, series: Series) -> SeriesDetailView:
    time_zone = access.group.time_zone
    existing = load_existing_occurrences(series.id, lock=False)
    return SeriesDetailView(
        **dict(SeriesView.model_validate(series)),
        group_name=access.group.name,
        time_zone=time_zone,
        differing=[
            build_start_view(occurrence.starts_at, time_zone)
            for occurrence, _ in find_differing(series, time_zone, existing)
        ],
    )


def find_differing(
    series: Series, time_zone: str, existing: ExistingOccurrences
) -> list[tuple[Occurrence, dict[str, Any]]]:
    """Pair each future retained occurrence that differs from `series` with its new values.

    The first one in a period moves to the series' date there. Any other keeps its date and
    takes the series' time.
    """
    now = get_now()
    unclaimed_starts = {
        compute_period(recurrence_date, series.frequency): starts_at
        for recurrence_date, starts_at in generate_starts(
            build_schedule(series, time_zone), now
        ).items()
    }
    differing = []
    for occurrence in existing.retained:
        if occurrence.starts_at <= now or occurrence.status is Status.CANCELLED:
            continue
        local_date = convert_to_local(occurrence.starts_at, time_zone).date()
        period = compute_period(occurrence.recurrence_date or local_date, series.frequency)
        starts_at = unclaimed_starts.pop(
            period, convert_to_instant(local_date, series.start_local, time_zone)
        )
        values = get_template_values(series)
        values["starts_at"] = starts_at if starts_at > now else occurrence.starts_at
        if find_changed_fields(occurrence, values):
            differing.append((occurrence, values))
    return differing


def build_start_view(starts_at: datetime, time_zone: str) -> StartView:
    return StartView(starts_at=starts_at, local_starts_at=convert_to_local(starts_at, time_zone))


def check_active(series: Series) -> None:
    if not series.active:
        raise RefusalError("series_ended", "This series has ended")
