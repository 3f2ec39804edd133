"""A reader's date order and clock, from CLDR. The names of days and months stay English."""

from contextlib import suppress
from functools import lru_cache
from typing import NamedTuple

import regex
from babel import Locale, UnknownLocaleError
from babel.core import get_global

DEFAULT_LOCALE = Locale("en", "GB")
# The language, optional script and optional region of a BCP 47 tag. Later subtags are ignored.
LANGUAGE_TAG_PATTERN = regex.compile(
    r"(?i)(?P<language>[a-z]{2,3})(?:[-_][a-z]{4})?(?:[-_](?P<region>[a-z]{2}|\d{3}))?(?:[-_]|$)"
)
QUOTED_TEXT_PATTERN = regex.compile(r"'[^']*'")


class LocalePreference(NamedTuple):
    """The locale settings that a phone or a browser reported. None means unknown."""

    language_tag: str | None = None
    uses_24_hour_clock: bool | None = None


class DateStyle(NamedTuple):
    time_zone: str
    is_month_first: bool
    uses_24_hour_clock: bool


@lru_cache(maxsize=1024)
def build_date_style(preference: LocalePreference, time_zone: str) -> DateStyle:
    """Each None in `preference` defaults to the convention of the country of `time_zone`."""
    locale = find_locale(preference.language_tag or "", time_zone)
    date_pattern = QUOTED_TEXT_PATTERN.sub("", locale.datetime_skeletons["MMMd"].pattern)
    time_pattern = QUOTED_TEXT_PATTERN.sub("", locale.time_formats["short"].pattern)
    uses_24_hour_clock = preference.uses_24_hour_clock
    return DateStyle(
        time_zone=time_zone,
        is_month_first=regex.search(r"[ML].*d", date_pattern) is not None,
        uses_24_hour_clock="H" in time_pattern
        if uses_24_hour_clock is None
        else uses_24_hour_clock,
    )


def find_locale(language_tag: str, time_zone: str) -> Locale:
    """Babel resolves "und_BR" to the main locale of the region BR."""
    identifiers = []
    if match := LANGUAGE_TAG_PATTERN.match(language_tag):
        language, region = match["language"], match["region"]
        if region:
            identifiers += [f"{language}_{region}", f"und_{region}"]
        # English without a region implies no date order.
        elif language.lower() != "en":
            identifiers.append(language)
    canonical_zone = get_global("zone_aliases").get(time_zone, time_zone)
    country_code = get_global("zone_territories").get(canonical_zone, "ZZ")
    if country_code not in ("ZZ", "001"):
        identifiers.append(f"und_{country_code}")
    for identifier in identifiers:
        with suppress(UnknownLocaleError):
            return Locale.parse(identifier)
    return DEFAULT_LOCALE
