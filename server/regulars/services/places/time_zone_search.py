"""Finds time zones by a town, region, country, zone name, abbreviation or UTC offset."""

import re
from collections import Counter
from collections.abc import Iterable, Iterator
from datetime import datetime
from enum import IntEnum, auto
from functools import cache
from typing import NamedTuple
from zoneinfo import ZoneInfo

from babel.core import get_global
from sqlalchemy import func, select

from regulars.context import get_now
from regulars.domain.place_query import normalize_place_name
from regulars.models import Place, db
from regulars.schemas.places import TimeZoneListView, TimeZoneView
from regulars.services.places.regions import (
    build_region_search_names,
    get_country_name,
    get_region_name,
    load_country_search_names,
    normalize_names,
)
from regulars.services.places.time_zones import (
    get_canonical_zone,
    get_country_code,
    get_meta_zone_names,
    list_time_zones,
)
from regulars.services.places.town_search import MatchKind, SearchOrigin, search_towns

OFFSET_PATTERN = re.compile(r"(?:gmt|utc)? ?([-+−]) ?(\d{1,2})(?::?(\d\d))?", re.IGNORECASE)
MAX_TOWN_COUNT = 8


class Certainty(IntEnum):
    UNAMBIGUOUS = auto()
    EXACT = auto()
    PARTIAL = auto()


class ZoneMatch(NamedTuple):
    time_zone: str
    certainty: Certainty
    population: int
    # The town or region that matched, or None if the zone itself or its country did.
    place_label: str | None = None


class ZoneArea(NamedTuple):
    """The part of a region that is in one canonical time zone."""

    country_code: str
    region_code: str
    time_zone: str


def search_time_zones(query: str, included_zone: str) -> TimeZoneListView:
    """Return the matching zones: the most certain first, and of those the most populous."""
    zones = {get_canonical_zone(zone.id): zone for zone in list_time_zones(included_zone).items}
    if (utc_offset_min := parse_utc_offset(query)) is not None:
        matches = list(match_offset(utc_offset_min, zones))
    else:
        term = normalize_term(query)
        matches = [*match_zones(term, zones), *match_regions(term), *match_towns(query)]
    results: dict[str, TimeZoneView] = {}
    for match in sorted(matches, key=lambda match: (match.certainty, -match.population)):
        if match.time_zone in zones and match.time_zone not in results:
            zone = zones[match.time_zone]
            results[match.time_zone] = zone.model_copy(update={"matched_place": match.place_label})
    return TimeZoneListView(items=list(results.values()), next_cursor=None)


def normalize_term(query: str) -> str:
    # A `query` without a slash is an abbreviation, although "EST" is also an alias of Panama.
    name = get_canonical_zone(query) if "/" in query else query
    # Without its periods, "U.K." is one word.
    return normalize_place_name(name.replace(".", ""))


def parse_utc_offset(query: str) -> int | None:
    """Return the minutes of "GMT+5:30" or "-3", and None for other text."""
    match = OFFSET_PATTERN.fullmatch(query)
    if match is None:
        return None
    sign, hours, minutes = match.groups(default="0")
    return (1 if sign == "+" else -1) * (int(hours) * 60 + int(minutes))


def match_offset(utc_offset_min: int, zones: dict[str, TimeZoneView]) -> Iterator[ZoneMatch]:
    populations = load_zone_populations()
    for time_zone, zone in zones.items():
        if zone.utc_offset_min == utc_offset_min:
            yield ZoneMatch(time_zone, Certainty.EXACT, populations[time_zone])


def match_zones(term: str, zones: dict[str, TimeZoneView]) -> Iterator[ZoneMatch]:
    populations = load_zone_populations()
    year = get_now().year
    for time_zone, zone in zones.items():
        if term in build_conventional_names(time_zone):
            yield ZoneMatch(time_zone, Certainty.UNAMBIGUOUS, populations[time_zone])
        elif certainty := compare_names(term, build_zone_search_names(zone.id, zone.city, year)):
            yield ZoneMatch(time_zone, certainty, populations[time_zone])


@cache
def build_conventional_names(time_zone: str) -> frozenset[str]:
    """Return the names that English speakers use for this one of several zones that share them.

    CLDR's Windows mapping supplies the convention: "GMT" is London's, "Central Time" Chicago's.
    """
    names = [time_zone]
    for windows_name, zone in get_global("windows_zone_mapping").items():
        name = windows_name.removesuffix(" Standard Time")
        if name != windows_name and get_canonical_zone(zone) == time_zone:
            names += [name, f"{name} Time", windows_name]
            names += get_meta_zone_names(time_zone, "short").values()
    return normalize_names(names)


@cache
def build_zone_search_names(zone_id: str, city: str, year: int) -> frozenset[str]:
    time_zone = get_canonical_zone(zone_id)
    dates = [datetime(year, month, 1, tzinfo=ZoneInfo(zone_id)) for month in (1, 7)]
    abbreviations = [name for date in dates if (name := date.strftime("%Z")).isalpha()]
    long_names = get_meta_zone_names(time_zone, "long").values()
    country_names = load_country_search_names().get(get_country_code(time_zone) or "", frozenset())
    return normalize_names([city, *abbreviations, *long_names]) | country_names


def match_regions(term: str) -> Iterator[ZoneMatch]:
    for (country_code, region_code, time_zone), population in load_area_populations().items():
        if certainty := compare_names(term, build_region_search_names(country_code, region_code)):
            label = build_label(country_code, region_code)
            yield ZoneMatch(time_zone, certainty, population, label)


def match_towns(query: str) -> Iterator[ZoneMatch]:
    certainty_by_kind = {
        MatchKind.WITH_AREA: Certainty.UNAMBIGUOUS,
        MatchKind.PART_END: Certainty.EXACT,
    }
    for match in search_towns(query, SearchOrigin())[:MAX_TOWN_COUNT]:
        # "New Mexico" must not find Mexico City, nor "Eastern Time" the town of Time.
        if match.phrase.starts_part and match.kind is not MatchKind.INSIDE_PART:
            yield ZoneMatch(
                get_canonical_zone(match.town.time_zone),
                certainty_by_kind.get(match.kind, Certainty.PARTIAL),
                match.weight,
                build_label(match.town.country_code, match.town.region_code, match.town.name),
            )


def compare_names(term: str, names: Iterable[str]) -> Certainty | None:
    """A partial match starts at a word, so "uk" does not match Chuuk."""
    if term in names:
        return Certainty.EXACT
    is_partial = term and any(f" {term}" in f" {name}" for name in names)
    return Certainty.PARTIAL if is_partial else None


def build_label(country_code: str, region_code: str, town_name: str = "") -> str:
    names = [town_name, get_region_name(country_code, region_code), get_country_name(country_code)]
    return ", ".join(filter(None, dict.fromkeys(names)))


@cache
def load_area_populations() -> Counter[ZoneArea]:
    columns = (Place.country_code, Place.region_code, Place.time_zone)
    rows = db.session.execute(
        select(*columns, func.sum(Place.population)).where(~Place.is_alternate).group_by(*columns)
    )
    populations: Counter[ZoneArea] = Counter()
    for country_code, region_code, time_zone, population in rows:
        populations[ZoneArea(country_code, region_code, get_canonical_zone(time_zone))] += (
            population
        )
    return populations


def load_zone_populations() -> Counter[str]:
    populations: Counter[str] = Counter()
    for area, population in load_area_populations().items():
        populations[area.time_zone] += population
    return populations
