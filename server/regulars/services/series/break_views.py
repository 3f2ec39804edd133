"""Breaks as members see them, with the first date back."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import InstrumentedAttribute

from regulars.context import get_now
from regulars.domain.breaks import iterate_uncovered_dates
from regulars.domain.enums import Status
from regulars.domain.recurrence_labels import format_pattern
from regulars.domain.series_plan import get_local_date
from regulars.models import Break, Group, Occurrence, Series, db
from regulars.schemas.breaks import BreakView
from regulars.schemas.occurrences import OccurrenceView
from regulars.services.series.generation import build_schedule


class BreakDetails(NamedTuple):
    # The active series that the break applies to.
    series: list[Series]
    # The start of the first stored occurrence after the break that is not cancelled.
    next_starts_at: datetime | None


def list_break_views(groups: Sequence[Group]) -> list[BreakView]:
    """Return the current and future breaks by start. Groups without any cost no statement."""
    group_by_id = {group.id: group for group in groups if group.has_breaks(get_now())}
    if not group_by_id:
        return []
    details_by_break = load_break_details(list(group_by_id))
    breaks_by_group_id = defaultdict(list)
    for break_ in details_by_break:
        breaks_by_group_id[break_.group_id].append(break_)
    return [
        build_break_view(
            group_by_id[item.group_id], item, details, breaks_by_group_id[item.group_id]
        )
        for item, details in details_by_break.items()
    ]


def find_break_view(group: Group, break_id: UUID) -> BreakView | None:
    return next((view for view in list_break_views([group]) if view.id == break_id), None)


def find_next_break(
    views: Sequence[BreakView], group_id: UUID, next_occurrence: OccurrenceView | None
) -> BreakView | None:
    """Return the first break that explains why the group meets no sooner than `next_occurrence`."""
    next_date = next_occurrence.local_starts_at.date() if next_occurrence else date.max
    return next(
        (view for view in views if view.group_id == group_id and view.end_date < next_date), None
    )


def build_scope_condition(
    series_id: InstrumentedAttribute[UUID] | InstrumentedAttribute[UUID | None],
) -> ColumnElement[bool]:
    return Break.series_id.is_(None) | (Break.series_id == series_id)


def load_break_details(group_ids: Sequence[UUID]) -> dict[Break, BreakDetails]:
    next_starts_at = (
        select(func.min(Occurrence.starts_at))
        .where(Occurrence.group_id == Break.group_id, build_scope_condition(Occurrence.series_id))
        # The condition on `ends_at` selects the index.
        .where(Occurrence.ends_at > Break.ends_at, Occurrence.starts_at >= Break.ends_at)
        .where(Occurrence.status != Status.CANCELLED)
        .scalar_subquery()
    )
    is_paused = (Series.group_id == Break.group_id) & build_scope_condition(Series.id)
    rows = db.session.execute(
        select(Break, next_starts_at, Series)
        .outerjoin(Series, is_paused & Series.active)
        .where(Break.group_id.in_(group_ids), Break.ends_at > get_now())
        .order_by(Break.start_date, Break.sequence)
    )
    details_by_break: dict[Break, BreakDetails] = {}
    for break_, starts_at, series in rows:
        details = details_by_break.setdefault(break_, BreakDetails([], starts_at))
        if series is not None:
            details.series.append(series)
    return details_by_break


def build_break_view(
    group: Group, break_: Break, details: BreakDetails, breaks: Sequence[Break]
) -> BreakView:
    min_date = break_.end_date + timedelta(days=1)
    resume_dates = [
        get_local_date(details.next_starts_at, group.time_zone) if details.next_starts_at else None,
        *(find_ungenerated_date(series, group, breaks, min_date) for series in details.series),
    ]
    return BreakView(
        id=break_.id,
        group_id=group.id,
        group_name=group.name,
        series_id=break_.series_id,
        series_label=format_series_label(details.series[0], group) if break_.series_id else None,
        time_zone=group.time_zone,
        start_date=break_.start_date,
        end_date=break_.end_date,
        title=break_.title,
        reason=break_.reason,
        resume_date=min(filter(None, resume_dates), default=None),
    )


def format_series_label(series: Series, group: Group) -> str:
    """The days distinguish series that have the same title."""
    return f"{series.title} ({format_pattern(build_schedule(series, group.time_zone))})"


def find_ungenerated_date(
    series: Series, group: Group, breaks: Sequence[Break], min_date: date
) -> date | None:
    return next(iterate_ungenerated_dates(series, group, breaks, min_date), None)


def iterate_ungenerated_dates(
    series: Series, group: Group, breaks: Sequence[Break], min_date: date
) -> Iterator[date]:
    """Yield the dates from `min_date` on that generation has yet to add, outside `breaks`."""
    first_date = max(min_date, (series.generated_through or date.min) + timedelta(days=1))
    schedule = build_schedule(series, group.time_zone)
    return iterate_uncovered_dates(schedule, series.id, breaks, first_date)
