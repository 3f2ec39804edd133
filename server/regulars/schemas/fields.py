"""Field types shared by several requests. A ValueError's text is shown to the user."""

from datetime import date, time
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints, WithJsonSchema

from regulars.domain.email_addresses import parse_email_address
from regulars.domain.emojis import normalize_emoji
from regulars.domain.limits import (
    MAX_NAME_LENGTH,
    MAX_PASSWORD_BYTES,
    MAX_ROSTER_COUNT,
    MIN_PASSWORD_LENGTH,
)
from regulars.domain.text import clean_line, clean_text

EARLIEST_YEAR = 2000
LATEST_YEAR = 2100

get_time_zone_names = cache(available_timezones)


def check_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(
            f"This password is too long: the limit is {MAX_PASSWORD_BYTES} bytes, "
            "and accents and emoji count as several"
        )
    return password


def parse_emoji(text: str) -> str:
    emoji = normalize_emoji(text)
    if emoji is None:
        raise ValueError("Choose a single emoji")
    return emoji


def check_time_zone(time_zone: str) -> str:
    if time_zone not in get_time_zone_names():
        raise ValueError("Choose a time zone from the list")
    return time_zone


def check_year(local_date: date) -> date:
    if not EARLIEST_YEAR <= local_date.year <= LATEST_YEAR:
        raise ValueError(f"Choose a date between {EARLIEST_YEAR} and {LATEST_YEAR}")
    return local_date


def truncate_to_minute(local_time: time) -> time:
    if local_time.tzinfo is not None:
        raise ValueError("Enter the time without a time zone, like 19:00")
    return time(local_time.hour, local_time.minute)


# All text that one user writes for others has one of these two types.
Line = Annotated[str, AfterValidator(clean_line)]
Text = Annotated[str, AfterValidator(clean_text)]

Email = Annotated[str, Field(max_length=254), AfterValidator(parse_email_address)]
Password = Annotated[
    str,
    StringConstraints(strip_whitespace=False, min_length=1),
    AfterValidator(check_password_size),
]
NewPassword = Annotated[
    str,
    StringConstraints(strip_whitespace=False, min_length=MIN_PASSWORD_LENGTH),
    AfterValidator(check_password_size),
]
Name = Annotated[Line, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
Emoji = Annotated[str, Field(max_length=32), AfterValidator(parse_emoji)]
Counter = Annotated[int, Field(ge=0, lt=2**53)]
Token = Annotated[str, Field(min_length=1, max_length=128)]
TimeZone = Annotated[str, AfterValidator(check_time_zone)]
LocalDate = Annotated[date, AfterValidator(check_year)]
LocalTime = Annotated[
    time,
    AfterValidator(truncate_to_minute),
    WithJsonSchema({"type": "string", "pattern": r"^([01]\d|2[0-3]):[0-5]\d(:00)?$"}),
]
Threshold = Annotated[int, Field(ge=0, le=MAX_ROSTER_COUNT)]
Capacity = Annotated[int, Field(ge=1, le=MAX_ROSTER_COUNT)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
