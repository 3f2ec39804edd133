"""A schedule in words."""

from datetime import timedelta

from regulars.domain.date_labels import format_time_range
from regulars.domain.enums import Frequency, MonthlyMode
from regulars.domain.local_time import convert_to_instant
from regulars.domain.recurrence import Schedule, compute_weekday_ordinal

WORD_BY_ORDINAL = {1: "First", 2: "Second", 3: "Third", 4: "Fourth", -1: "Last"}
SUFFIX_BY_DAY = {1: "st", 2: "nd", 3: "rd", 21: "st", 22: "nd", 23: "rd", 31: "st"}


def format_recurrence(schedule: Schedule, duration: timedelta) -> str:
    """Return the pattern, such as "Tuesdays", and the time range."""
    starts_at = convert_to_instant(schedule.anchor_date, schedule.start_local, schedule.time_zone)
    time_range = format_time_range(starts_at, starts_at + duration, schedule.time_zone)
    return f"{format_pattern(schedule)} · {time_range}"


def format_pattern(schedule: Schedule) -> str:
    weekday, day = f"{schedule.anchor_date:%A}", schedule.anchor_date.day
    if schedule.frequency is Frequency.WEEKLY:
        return f"{weekday}s"
    if schedule.frequency is Frequency.BIWEEKLY:
        return f"Every 2 weeks on {weekday}"
    if schedule.monthly_mode is MonthlyMode.DAY_OF_MONTH:
        return f"Monthly on the {day}{SUFFIX_BY_DAY.get(day, 'th')}"
    return f"{WORD_BY_ORDINAL[compute_weekday_ordinal(schedule)]} {weekday} of the month"
