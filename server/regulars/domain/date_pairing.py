"""Pairs each existing occurrence with a recurrence date of the edited schedule."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from itertools import islice, takewhile
from uuid import UUID

from regulars.domain.local_time import convert_to_local
from regulars.domain.recurrence import Schedule, generate_starts, iterate_dates

# The longest interval between two dates of a schedule, that of a monthly series by weekday.
MAX_INTERVAL = timedelta(days=35)


@dataclass(frozen=True)
class OccurrenceDate:
    id: UUID
    recurrence_date: date | None
    local_date: date
    has_started: bool

    @property
    def sort_date(self) -> date:
        return self.recurrence_date or self.local_date


@dataclass(frozen=True)
class Pairing:
    from_id: UUID | None
    earlier_ids: set[UUID]
    # The new `recurrence_date` of each paired occurrence.
    date_by_id: dict[UUID, date | None]
    # The new dates without an occurrence.
    unpaired_dates: list[date]
    generated_through: date | None


def pair_dates(
    previous: Schedule,
    schedule: Schedule,
    occurrences: Iterable[OccurrenceDate],
    *,
    from_id: UUID | None,
    generated_through: date | None,
    now: datetime,
) -> Pairing:
    """Pair the occurrences from `from_id` on with the dates of `schedule`."""
    ordered = sorted(occurrences, key=lambda item: (item.sort_date, item.id))
    today = convert_to_local(now, schedule.time_zone).date()
    has_new_pattern = schedule.pattern != previous.pattern
    first_date = next(iterate_dates(schedule, today), None) if has_new_pattern else None
    from_index = find_from_index(ordered, from_id, first_date)
    earlier, later = ordered[:from_index], ordered[from_index:]
    window_dates = list(generate_starts(schedule, now))

    date_by_id: dict[UUID, date | None]
    if has_new_pattern:
        min_date = find_first_new_date(schedule, earlier, later, today)
        date_by_id = dict(pair_with_new_pattern(previous, schedule, later, min_date))
        last_date = max(filter(None, [*window_dates, *date_by_id.values()]), default=date.min)
        new_dates = list_dates(schedule, min_date, last_date)
        generated_through = max(last_date, min_date - timedelta(days=1))
    else:
        end_date = (schedule.end_date != previous.end_date and schedule.end_date) or date.max
        date_by_id = {item.id: item.recurrence_date for item in later if item.sort_date <= end_date}
        new_dates = [day for day in window_dates if day > (generated_through or date.min)]
        is_later = schedule.start_local > previous.start_local
        if is_later and today == schedule.anchor_date and today in window_dates:
            # The first date was not generated if its previous start had passed at creation.
            new_dates = sorted({today, *new_dates})
        generated_through = min(max([generated_through or date.min, *window_dates]), end_date)

    paired_dates = {*date_by_id.values(), *(item.recurrence_date for item in earlier)}
    unpaired_dates = [day for day in new_dates if day not in paired_dates]
    for item in later:
        if date_by_id.get(item.id) is None and item.local_date in unpaired_dates:
            date_by_id[item.id] = item.local_date
            unpaired_dates.remove(item.local_date)
    return Pairing(
        from_id=later[0].id if later else None,
        earlier_ids={item.id for item in earlier},
        date_by_id=date_by_id,
        unpaired_dates=unpaired_dates,
        generated_through=generated_through,
    )


def find_from_index(
    occurrences: Sequence[OccurrenceDate], from_id: UUID | None, first_date: date | None
) -> int:
    """Without `from_id`, choose the upcoming occurrence nearest `first_date`, or the next one."""
    upcoming = [item for item in occurrences if not item.has_started]
    if not upcoming:
        return len(occurrences)
    if from_id is not None:
        return [item.id for item in occurrences].index(from_id)
    target_date = first_date or date.min
    return occurrences.index(min(upcoming, key=lambda item: abs(item.sort_date - target_date)))


def find_first_new_date(
    schedule: Schedule,
    earlier: Sequence[OccurrenceDate],
    later: Sequence[OccurrenceDate],
    today: date,
) -> date:
    """Return the anchor date, or the date nearest `later[0]` if the anchor is too early.

    It is too early if it precedes `today`, or does not follow all of `earlier`.
    """
    earlier_dates = [item.recurrence_date for item in earlier if item.recurrence_date]
    min_date = max([today, *(day + timedelta(days=1) for day in earlier_dates)])
    if schedule.anchor_date >= min_date or not later:
        return max(schedule.anchor_date, min_date)
    from_date = later[0].sort_date
    candidates = list_dates(schedule, min_date, from_date + MAX_INTERVAL)
    return find_nearest_date(candidates, from_date) if candidates else min_date


def pair_with_new_pattern(
    previous: Schedule, schedule: Schedule, occurrences: Sequence[OccurrenceDate], min_date: date
) -> Iterable[tuple[UUID, date]]:
    """Pair in order, or, if the frequency changes, the dates that are each other's nearest."""
    id_by_date = {item.recurrence_date: item.id for item in occurrences if item.recurrence_date}
    if schedule.frequency is previous.frequency:
        ordered_dates = islice(iterate_dates(schedule, min_date), len(id_by_date))
        return zip(id_by_date.values(), ordered_dates, strict=False)
    if not id_by_date:
        return []
    new_dates = list_dates(schedule, min_date, max(min_date, *id_by_date) + MAX_INTERVAL)
    old_date_by_new_date = {day: find_nearest_date(id_by_date, day) for day in new_dates}
    return [
        (id_by_date[old_date], new_date)
        for new_date, old_date in old_date_by_new_date.items()
        if find_nearest_date(new_dates, old_date) == new_date
    ]


def find_nearest_date(dates: Iterable[date], target_date: date) -> date:
    """Of two equally near dates, return the earlier."""
    return min(dates, key=lambda day: (abs(day - target_date), day))


def list_dates(schedule: Schedule, min_date: date, max_date: date) -> list[date]:
    return list(takewhile(lambda day: day <= max_date, iterate_dates(schedule, min_date)))
