"""A schedule in words."""

from datetime import datetime, timedelta

from regulars.domain.date_labels import count_days_between, format_time, format_time_range
from regulars.domain.date_styles import DateStyle
from regulars.domain.enums import Frequency, MonthlyMode
from regulars.domain.local_time import convert_to_instant
from regulars.domain.recurrence import Schedule, compute_weekday_ordinal

WORD_BY_ORDINAL = {1: "First", 2: "Second", 3: "Third", 4: "Fourth", -1: "Last"}
SUFFIX_BY_DAY = {1: "st", 2: "nd", 3: "rd", 21: "st", 22: "nd", 23: "rd", 31: "st"}


def format_recurrence(schedule: Schedule, duration: timedelta, style: DateStyle) -> str:
    """Return the pattern, such as "Tuesdays", and the time range."""
    starts_at = convert_to_instant(schedule.anchor_date, schedule.start_local, schedule.time_zone)
    return f"{format_pattern(schedule)} · {format_relative_range(starts_at, duration, style)}"


def format_relative_range(starts_at: datetime, duration: timedelta, style: DateStyle) -> str:
    """An end on another day is relative to the start, since the label stands for every date."""
    ends_at = starts_at + duration
    day_count = count_days_between(starts_at, ends_at, style)
    if day_count == 0:
        return format_time_range(starts_at, ends_at, style)
    end_day = "the next day" if day_count == 1 else f"{day_count} days later"
    return f"{format_time(starts_at, style)} – {format_time(ends_at, style)}, {end_day}"


def format_pattern(schedule: Schedule) -> str:
    weekday, day = f"{schedule.anchor_date:%A}", schedule.anchor_date.day
    if schedule.frequency is Frequency.WEEKLY:
        return f"{weekday}s"
    if schedule.frequency is Frequency.BIWEEKLY:
        return f"Every 2 weeks on {weekday}"
    if schedule.monthly_mode is MonthlyMode.DAY_OF_MONTH:
        return f"Monthly on the {day}{SUFFIX_BY_DAY.get(day, 'th')}"
    return f"{WORD_BY_ORDINAL[compute_weekday_ordinal(schedule)]} {weekday} of the month"
