"""Conversion between instants and wall-clock times."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def convert_to_instant(local_date: date, local_time: time, time_zone: str) -> datetime:
    """Return the UTC instant of a wall-clock time.

    With `fold=0`, a time skipped by daylight saving moves forward by the gap, and a repeated
    time takes its first instant.
    """
    return datetime.combine(local_date, local_time, ZoneInfo(time_zone)).astimezone(UTC)


def convert_to_local(instant: datetime, time_zone: str) -> datetime:
    """Return the naive wall-clock time of `instant`."""
    return instant.astimezone(ZoneInfo(time_zone)).replace(tzinfo=None)


def compute_utc_offset_min(instant: datetime, time_zone: str) -> int:
    offset = instant.astimezone(ZoneInfo(time_zone)).utcoffset() or timedelta()
    return round(offset.total_seconds() / 60)
