from datetime import UTC, datetime, timedelta

import pytest
from babel.localedata import locale_identifiers
from hypothesis import given
from hypothesis import strategies as st

from regulars.domain.date_labels import format_date, format_time, format_time_range
from regulars.domain.date_styles import DateStyle, LocalePreference, build_date_style
from regulars.schemas.fields import get_time_zone_names

INSTANT = datetime(2027, 1, 16, 19, tzinfo=UTC)
BRITISH_STYLE = DateStyle("Europe/London", is_month_first=False, uses_24_hour_clock=True)


def format_date_and_time(preference, time_zone):
    style = build_date_style(preference, time_zone)
    return f"{format_date(INSTANT, style)} {format_time(INSTANT, style)}"


@pytest.mark.parametrize(
    ("language_tag", "uses_24_hour_clock", "expected"),
    [
        ("en-US", None, "Sat, Jan 16 7:00 PM"),
        ("en-us", True, "Sat, Jan 16 19:00"),
        ("en-GB", False, "Sat 16 Jan 7:00 PM"),
        ("en-AU", None, "Sat 16 Jan 7:00 PM"),
        ("en-BR", None, "Sat 16 Jan 19:00"),
        ("es-419", None, "Sat 16 Jan 7:00 PM"),
        ("de", None, "Sat 16 Jan 19:00"),
        ("fr-CA", None, "Sat 16 Jan 19:00"),
        ("fa-IR", None, "Sat 16 Jan 19:00"),
        ("ja-JP-u-ca-japanese", None, "Sat, Jan 16 19:00"),
        ("zh-Hans-US", None, "Sat, Jan 16 7:00 PM"),
    ],
)
def test_labels_follow_the_preference(language_tag, uses_24_hour_clock, expected):
    preference = LocalePreference(language_tag, uses_24_hour_clock)

    assert format_date_and_time(preference, "Europe/London") == expected


@pytest.mark.parametrize("language_tag", [None, "en", "*", "xx"])
@pytest.mark.parametrize(
    ("time_zone", "expected"),
    [
        ("America/Chicago", "Sat, Jan 16 1:00 PM"),
        ("US/Central", "Sat, Jan 16 1:00 PM"),
        ("Europe/Berlin", "Sat 16 Jan 20:00"),
        ("UTC", "Sat 16 Jan 19:00"),
    ],
)
def test_labels_default_to_the_country_of_the_zone(language_tag, time_zone, expected):
    assert format_date_and_time(LocalePreference(language_tag), time_zone) == expected


def test_every_zone_has_a_style():
    for time_zone in get_time_zone_names():
        assert "Jan" in format_date_and_time(LocalePreference(), time_zone)


def test_every_locale_has_english_labels():
    for identifier in locale_identifiers():
        assert format_date_and_time(LocalePreference(identifier), "UTC").startswith("Sat")


@given(st.text() | st.from_regex(r"[A-Za-z]{2,3}(-[A-Z0-9]{2,4}){0,2}", fullmatch=True))
def test_any_language_tag_has_english_labels(language_tag):
    assert format_date_and_time(LocalePreference(language_tag), "UTC").startswith("Sat")


@pytest.mark.parametrize(
    ("hour_count", "expected"),
    [(2, "19:00–21:00"), (6, "19:00 – Sun 17 Jan, 01:00"), (48, "19:00 – Mon 18 Jan, 19:00")],
)
def test_time_range_names_an_end_on_another_day(hour_count, expected):
    ends_at = INSTANT + timedelta(hours=hour_count)

    assert format_time_range(INSTANT, ends_at, BRITISH_STYLE) == expected


def test_time_range_across_a_clock_change_names_both_zones():
    starts_at = datetime(2027, 3, 26, 18, tzinfo=UTC)

    label = format_time_range(
        starts_at, starts_at + timedelta(hours=48), BRITISH_STYLE, includes_zone=True
    )

    assert label == "18:00 GMT – Sun 28 Mar, 19:00 BST"
