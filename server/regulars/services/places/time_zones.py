"""The time zones that a group can choose, labelled from CLDR."""

from functools import cache
from typing import NamedTuple

from babel import Locale
from babel.core import get_global
from babel.dates import get_timezone_location

from regulars.context import get_now
from regulars.domain.local_time import compute_utc_offset_min
from regulars.domain.search_text import normalize_search_text
from regulars.schemas.fields import get_time_zone_names
from regulars.schemas.places import TimeZoneListView, TimeZoneView
from regulars.services.places.regions import LOCALE, get_country_name

UNKNOWN_COUNTRY_CODE = "ZZ"


class ZoneLabels(NamedTuple):
    city: str
    country: str
    search_text: str


def get_canonical_zone(time_zone: str) -> str:
    """Return Asia/Kolkata for Asia/Calcutta, which some devices still report."""
    return str(get_global("zone_aliases").get(time_zone, time_zone))


def get_country_code(time_zone: str) -> str | None:
    country_code = get_global("zone_territories").get(time_zone, UNKNOWN_COUNTRY_CODE)
    return None if country_code == UNKNOWN_COUNTRY_CODE else str(country_code)


@cache
def get_meta_zone_names(time_zone: str, width: str) -> dict[str, str]:
    """Return names by variant: "Pacific Time" for the `width` "long", and "PT" for "short"."""
    meta_zone = Locale(LOCALE).meta_zones.get(get_global("meta_zones").get(time_zone), {})
    return dict(meta_zone.get(width, {}))


def list_time_zones(included_zone: str) -> TimeZoneListView:
    """List the zones of all countries, and UTC. `included_zone` replaces its canonical name."""
    zones = {
        get_canonical_zone(zone): zone
        for zone in get_time_zone_names()
        if get_country_code(zone) and get_canonical_zone(zone) == zone
    }
    for zone in ("UTC", included_zone):
        if zone in get_time_zone_names():
            zones[get_canonical_zone(zone)] = zone
    now = get_now()
    items = [
        TimeZoneView(
            id=zone,
            utc_offset_min=compute_utc_offset_min(now, zone),
            **build_zone_labels(zone)._asdict(),
        )
        for zone in zones.values()
    ]
    items.sort(key=lambda item: normalize_search_text(item.city))
    return TimeZoneListView(items=items, next_cursor=None)


@cache
def build_zone_labels(time_zone: str) -> ZoneLabels:
    canonical_zone = get_canonical_zone(time_zone)
    city = get_timezone_location(time_zone, LOCALE, return_city=True)
    country = get_country_name(get_country_code(canonical_zone))
    generic_name = get_meta_zone_names(canonical_zone, "long").get("generic", "")
    names = f"{city} {country} {generic_name} {time_zone}".lower()
    return ZoneLabels(city, country, f"{names} {normalize_search_text(names)}")
