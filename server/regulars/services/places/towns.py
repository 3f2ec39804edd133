"""Search in the bundled list of towns: those of GeoNames with 15,000 inhabitants or more."""

import subprocess
import sys
from collections.abc import Iterator
from functools import cache
from io import BytesIO
from pathlib import Path
from typing import NamedTuple

from regulars.domain.search_text import normalize_search_text
from regulars.services.places.time_zones import get_canonical_zone, get_country_code

SERVER_DIRECTORY = Path(__file__).parents[3]
EXPORT_COMMAND = [sys.executable, "-m", "regulars.services.places.town_export"]
MIN_TERM_LENGTH = 2
MAX_TERM_COUNT = 3


class Town(NamedTuple):
    search_key: str
    name: str
    region: str
    country_code: str
    time_zone: str
    lat: float
    lng: float


@cache
def load_town_table() -> bytes:
    """Return one unparsed line per town, largest first.

    A child process reads the source file. In a web worker, parsing it would block every socket
    and keep about 60 MB allocated.
    """
    export = subprocess.run(EXPORT_COMMAND, cwd=SERVER_DIRECTORY, capture_output=True, check=True)
    return export.stdout


def iterate_town_lines() -> Iterator[bytes]:
    return BytesIO(load_town_table())


def parse_town(line: bytes) -> Town:
    search_key, name, region, country_code, time_zone, lat, lng = line.decode().split("\t")
    return Town(search_key, name, region, country_code, time_zone, float(lat), float(lng))


def search_towns(query: str, time_zone: str, limit: int) -> list[Town]:
    """Return the towns with a word that starts with a comma-separated part of `query`."""
    terms = map(normalize_search_text, query.split(",")[:MAX_TERM_COUNT])
    prefixes = [f" {term}" for term in terms if len(term) >= MIN_TERM_LENGTH]
    zone = get_canonical_zone(time_zone)
    country_code = get_country_code(zone)

    def compute_rank(town: Town) -> tuple[bool, ...]:
        names = town.search_key.split("|")
        is_close_match = any(names[0].startswith(prefix) or prefix in names for prefix in prefixes)
        return (town.country_code != country_code, not is_close_match, town.time_zone != zone)

    towns = dict.fromkeys(town for prefix in prefixes for town in find_towns(prefix))
    return sorted(towns, key=compute_rank)[:limit]


def find_towns(prefix: str) -> list[Town]:
    encoded_prefix = prefix.encode()
    candidates = (parse_town(line) for line in iterate_town_lines() if encoded_prefix in line)
    return [town for town in candidates if prefix in town.search_key]


@cache
def find_largest_town(time_zone: str) -> Town | None:
    column = f"\t{get_canonical_zone(time_zone)}\t".encode()
    return next((parse_town(line) for line in iterate_town_lines() if column in line), None)
