"""Which dates a break covers, and the first date after it."""

from collections.abc import Iterator, Sequence
from datetime import date, datetime, time, timedelta
from typing import Protocol, TypeVar
from uuid import UUID

from regulars.domain.local_time import convert_to_instant
from regulars.domain.recurrence import Schedule, iterate_dates

DEFAULT_BREAK_TITLE = "Break"


class BreakScope(Protocol):
    series_id: UUID | None
    start_date: date
    end_date: date
    keeps_one_offs: bool


Scope = TypeVar("Scope", bound=BreakScope)


def compute_break_end(end_date: date, time_zone: str) -> datetime:
    return convert_to_instant(end_date + timedelta(days=1), time.min, time_zone)


def is_covered(scope: BreakScope, series_id: UUID | None, local_date: date) -> bool:
    """`series_id` is None for a one-off."""
    if not scope.start_date <= local_date <= scope.end_date:
        return False
    if scope.series_id is not None:
        return scope.series_id == series_id
    return series_id is not None or not scope.keeps_one_offs


def find_break(breaks: Sequence[Scope], series_id: UUID | None, local_date: date) -> Scope | None:
    return next((item for item in breaks if is_covered(item, series_id, local_date)), None)


def find_break_after_move(
    breaks: Sequence[Scope],
    series_id: UUID | None,
    previous_date: date,
    local_date: date,
    *,
    is_on_break: bool,
) -> Scope | None:
    """An occurrence that took place despite a break is an admin's exception, and remains one."""
    is_exception = not is_on_break and find_break(breaks, series_id, previous_date) is not None
    return None if is_exception else find_break(breaks, series_id, local_date)


def iterate_uncovered_dates(
    schedule: Schedule, series_id: UUID, breaks: Sequence[BreakScope], min_date: date
) -> Iterator[date]:
    dates = iterate_dates(schedule, min_date)
    return (day for day in dates if find_break(breaks, series_id, day) is None)


def has_overlap(first: BreakScope, second: BreakScope) -> bool:
    series_ids = {first.series_id, second.series_id} - {None}
    shares_days = first.start_date <= second.end_date and second.start_date <= first.end_date
    return shares_days and len(series_ids) <= 1
