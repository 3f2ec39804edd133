"""Every date and time in an email, a push or a web page is formatted here."""

from datetime import datetime
from zoneinfo import ZoneInfo

from regulars.domain.local_time import convert_to_local
from regulars.domain.revisions import TimeAndVenue


def format_month(instant: datetime, time_zone: str) -> str:
    return f"{convert_to_local(instant, time_zone):%b}"


def format_date(instant: datetime, time_zone: str) -> str:
    """For example "Tue 12 Jan"."""
    local = convert_to_local(instant, time_zone)
    return f"{local:%a} {local.day} {format_month(instant, time_zone)}"


def format_time(instant: datetime, time_zone: str) -> str:
    return f"{convert_to_local(instant, time_zone):%H:%M}"


def format_time_range(starts_at: datetime, ends_at: datetime, time_zone: str) -> str:
    return f"{format_time(starts_at, time_zone)}–{format_time(ends_at, time_zone)}"


def format_zone(instant: datetime, time_zone: str) -> str:
    """A zone without an abbreviation has a name such as "+04"."""
    name = f"{instant.astimezone(ZoneInfo(time_zone)):%Z}"
    return name if name.isalpha() else f"UTC{name}"


def format_schedule(value: TimeAndVenue, time_zone: str) -> str:
    time_range = format_time_range(value.starts_at, value.ends_at, time_zone)
    return f"{format_date(value.starts_at, time_zone)}, {time_range}"


def format_time_and_venue(value: TimeAndVenue, time_zone: str) -> str:
    return f"{format_schedule(value, time_zone)}, {value.venue_name}"


def format_move_labels(
    previous: TimeAndVenue, current: TimeAndVenue, time_zone: str
) -> tuple[str, str]:
    """The labels include the venue only if it differs."""
    has_new_venue = previous.venue_name != current.venue_name
    format_value = format_time_and_venue if has_new_venue else format_schedule
    return format_value(previous, time_zone), format_value(current, time_zone)


def format_move(previous: TimeAndVenue, current: TimeAndVenue, time_zone: str) -> str:
    previous_label, current_label = format_move_labels(previous, current, time_zone)
    return f"Was: {previous_label}\nNow: {current_label}"
