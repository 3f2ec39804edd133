"""Every date and time in an email, a push or a web page is formatted here."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from babel.dates import format_date as format_plain_date
from babel.dates import format_datetime

from regulars.domain.date_styles import DateStyle
from regulars.domain.local_time import convert_to_local
from regulars.domain.revisions import TimeAndVenue
from regulars.domain.venues import compute_relocation_km


def format_instant(instant: datetime, pattern: str, style: DateStyle) -> str:
    return format_datetime(instant, pattern, tzinfo=ZoneInfo(style.time_zone), locale="en")


def format_month(instant: datetime, style: DateStyle) -> str:
    return format_instant(instant, "MMM", style)


def format_date(instant: datetime, style: DateStyle) -> str:
    """For example "Tue 12 Jan" or "Tue, Jan 12"."""
    return format_instant(instant, "E, MMM d" if style.is_month_first else "E d MMM", style)


def format_day(local_date: date, today: date, style: DateStyle) -> str:
    """Like `format_date`, with the year if it is not that of `today`."""
    pattern, year = ("E, MMM d", ", y") if style.is_month_first else ("E d MMM", " y")
    has_year = local_date.year != today.year
    return format_plain_date(local_date, pattern + year if has_year else pattern, locale="en")


def format_date_range(start_date: date, end_date: date, today: date, style: DateStyle) -> str:
    labels = dict.fromkeys(format_day(day, today, style) for day in (start_date, end_date))
    return " – ".join(labels)


def format_time(instant: datetime, style: DateStyle) -> str:
    """For example "19:00" or "7:00 PM"."""
    return format_instant(instant, "HH:mm" if style.uses_24_hour_clock else "h:mm a", style)


def format_time_range(
    starts_at: datetime, ends_at: datetime, style: DateStyle, *, includes_zone: bool = False
) -> str:
    """The end includes its date if that differs from the date of `starts_at`."""
    start, end = format_time(starts_at, style), format_time(ends_at, style)
    if includes_zone:
        start_zone, end_zone = format_zone(starts_at, style), format_zone(ends_at, style)
        start = start if start_zone == end_zone else f"{start} {start_zone}"
        end = f"{end} {end_zone}"
    if count_days_between(starts_at, ends_at, style) == 0:
        return f"{start}–{end}"
    return f"{start} – {format_date(ends_at, style)}, {end}"


def count_days_between(starts_at: datetime, ends_at: datetime, style: DateStyle) -> int:
    start_day = convert_to_local(starts_at, style.time_zone).date()
    return (convert_to_local(ends_at, style.time_zone).date() - start_day).days


def format_zone(instant: datetime, style: DateStyle) -> str:
    """A zone without an abbreviation has a name such as "+04"."""
    name = f"{instant.astimezone(ZoneInfo(style.time_zone)):%Z}"
    return name if name.isalpha() else f"UTC{name}"


def format_schedule(value: TimeAndVenue, style: DateStyle) -> str:
    time_range = format_time_range(value.starts_at, value.ends_at, style)
    return f"{format_date(value.starts_at, style)}, {time_range}"


def format_zoned_time_and_venue(value: TimeAndVenue, time_zone: str, style: DateStyle) -> str:
    """Like `format_time_and_venue`, in `time_zone` and with its abbreviation."""
    style = style._replace(time_zone=time_zone)
    time_range = format_time_range(value.starts_at, value.ends_at, style, includes_zone=True)
    return f"{format_date(value.starts_at, style)}, {time_range}, {value.venue_name}"


def format_time_and_venue(value: TimeAndVenue, style: DateStyle) -> str:
    return f"{format_schedule(value, style)}, {value.venue_name}"


def format_move_labels(
    previous: TimeAndVenue, current: TimeAndVenue, style: DateStyle
) -> tuple[str, str]:
    """The labels include the venue only if it differs."""
    has_new_name = previous.venue_name != current.venue_name
    distance_km = None if has_new_name else compute_relocation_km(previous.pin, current.pin)
    format_value = format_time_and_venue if has_new_name or distance_km else format_schedule
    suffix = f" (a new place, {distance_km:.1f} km away)" if distance_km else ""
    return format_value(previous, style), format_value(current, style) + suffix


def format_move(previous: TimeAndVenue, current: TimeAndVenue, style: DateStyle) -> str:
    previous_label, current_label = format_move_labels(previous, current, style)
    return f"Was: {previous_label}\nNow: {current_label}"
