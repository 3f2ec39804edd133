"""The dates on which a series occurs."""

from collections.abc import Collection, Iterator
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from dateutil.rrule import MONTHLY, WEEKLY, rrule, weekday

from regulars.domain.enums import Frequency, MonthlyMode
from regulars.domain.local_time import convert_to_instant, convert_to_local

GENERATION_WINDOW = timedelta(days=56)
SHORTEST_MONTH_DAYS = 28


@dataclass(frozen=True)
class Schedule:
    anchor_date: date
    start_local: time
    frequency: Frequency
    time_zone: str
    monthly_mode: MonthlyMode = MonthlyMode.DAY_OF_MONTH
    end_date: date | None = None

    @property
    def pattern(self) -> tuple[date, Frequency, MonthlyMode | None]:
        """The fields that decide on which days the series occurs, apart from `end_date`."""
        is_monthly = self.frequency is Frequency.MONTHLY
        return self.anchor_date, self.frequency, self.monthly_mode if is_monthly else None


def generate_starts(schedule: Schedule, now: datetime) -> dict[date, datetime]:
    """Map each recurrence date in the generation window to its start in UTC.

    The window begins at the later of `now` and the first start, and excludes its end.
    """
    rule = build_rule(schedule)
    window_start = max(convert_to_local(now, schedule.time_zone), rule[0])
    window_end = window_start + GENERATION_WINDOW
    # The extra day covers a start that a daylight-saving gap moves past `now`.
    local_starts = rule.between(window_start - timedelta(days=1), window_end)
    starts = {
        local_start.date(): convert_to_instant(
            local_start.date(), schedule.start_local, schedule.time_zone
        )
        for local_start in local_starts
        if local_start.date() <= (schedule.end_date or date.max)
    }
    return {recurrence_date: start for recurrence_date, start in starts.items() if start > now}


def iterate_dates(schedule: Schedule, min_date: date) -> Iterator[date]:
    """Yield the recurrence dates from `min_date` on. Without an end date there is no last one."""
    for local_start in build_rule(schedule).xafter(datetime.combine(min_date, time.min), inc=True):
        if local_start.date() > (schedule.end_date or date.max):
            return
        yield local_start.date()


def list_anchor_dates(anchor_date: date, additional_weekdays: Collection[int]) -> list[date]:
    """Return `anchor_date`, and the days of the following week on `additional_weekdays` (ISO)."""
    week = (anchor_date + timedelta(days=offset) for offset in range(1, 7))
    return [anchor_date, *(day for day in week if day.isoweekday() in additional_weekdays)]


def build_rule(schedule: Schedule) -> rrule:
    anchor = datetime.combine(schedule.anchor_date, schedule.start_local)
    if schedule.frequency is Frequency.WEEKLY:
        return rrule(WEEKLY, dtstart=anchor)
    if schedule.frequency is Frequency.BIWEEKLY:
        return rrule(WEEKLY, dtstart=anchor, interval=2)
    if schedule.monthly_mode is MonthlyMode.DAY_OF_MONTH:
        # The last existing candidate is the anchor day, or the end of a shorter month.
        candidate_days = range(min(anchor.day, SHORTEST_MONTH_DAYS), anchor.day + 1)
        return rrule(MONTHLY, dtstart=anchor, bymonthday=candidate_days, bysetpos=-1)
    ordinal = compute_weekday_ordinal(schedule)
    return rrule(MONTHLY, dtstart=anchor, byweekday=weekday(anchor.weekday(), ordinal))


def compute_weekday_ordinal(schedule: Schedule) -> int:
    """Return 1 to 4, or -1 for the last such weekday of a month."""
    day = schedule.anchor_date.day
    # Most months have no fifth weekday, so an anchor on one repeats as the last.
    is_last = schedule.monthly_mode is MonthlyMode.LAST_WEEKDAY or day > SHORTEST_MONTH_DAYS
    return -1 if is_last else (day - 1) // 7 + 1
