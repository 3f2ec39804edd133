"""Finds the towns that a typed venue or address names, and ranks them."""

from dataclasses import dataclass
from enum import IntEnum, auto

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.dialects.postgresql import distinct_on

from regulars.domain.place_query import Phrase, build_initials, list_phrases, split_parts
from regulars.models import Place, db
from regulars.schemas.places import CoordinatesView
from regulars.services.places.regions import (
    build_county_search_names,
    build_region_search_names,
    get_county_name,
    load_country_search_names,
)
from regulars.services.places.towns import NEARBY_DISTANCE, compute_distance

MAX_INEXACT_MATCH_COUNT = 8
MIN_SIMILARITY = 0.4
# A large city has so many alternate names that a shorter prefix would match most cities.
MIN_ALTERNATE_PREFIX_LENGTH = 4
# Alternates other than initials can be former names: Richmond, Virginia, lists Manchester.
ALTERNATE_NAME_DIVISOR = 10


class MatchKind(IntEnum):
    """How a query refers to a town, from the most to the least certain."""

    WITH_AREA = auto()  # "Newport, Wales"
    PART_END = auto()  # "Chemic Tavern Leeds"
    PREFIX = auto()  # "Lee"
    INSIDE_PART = auto()  # "Leeds Arena"
    MISSPELLING = auto()  # "Leedz"


@dataclass(frozen=True)
class SearchOrigin:
    """Where the searching group is. Without `country_code`, no town counts as foreign."""

    country_code: str | None = None
    time_zone: str | None = None
    pin: CoordinatesView | None = None

    def is_foreign(self, town: Place) -> bool:
        return self.country_code not in (None, town.country_code)

    def is_near(self, town: Place) -> bool:
        return self.pin is not None and compute_distance(town, self.pin) < NEARBY_DISTANCE


@dataclass(frozen=True)
class TownMatch:
    town: Place
    kind: MatchKind
    phrase: Phrase
    # How many of the town's county, region and country the query names after it.
    area_count: int = 0

    @property
    def is_certain(self) -> bool:
        return self.kind <= MatchKind.PART_END

    @property
    def is_whole_part(self) -> bool:
        is_exact_or_prefix = self.kind is not MatchKind.MISSPELLING
        return is_exact_or_prefix and self.phrase.starts_part and not self.phrase.remainder

    @property
    def weight(self) -> int:
        town = self.town
        if town.is_alternate and town.search_name != build_initials(town.name).lower():
            return town.population // ALTERNATE_NAME_DIVISOR
        return town.population

    def is_unrequested_foreign(self, origin: SearchOrigin) -> bool:
        return self.area_count == 0 and origin.is_foreign(self.town)


def search_towns(query: str, origin: SearchOrigin) -> list[TownMatch]:
    """Return each matching town once, the best match first."""
    parts = split_parts(query)
    if not parts:
        return []
    last_part = Phrase(parts[-1], len(parts) - 1, starts_part=True, remainder="")
    matches = match_exact_names(parts) + match_prefix(last_part, origin)
    if not any(match.phrase.text == last_part.text or match.area_count for match in matches):
        matches += match_misspelling(last_part, origin)
    # A word such as "park" or "hall" is the name of a town in some country.
    matches = [
        match
        for match in matches
        if match.is_whole_part or not match.is_unrequested_foreign(origin)
    ]
    best_matches: dict[int, TownMatch] = {}
    for match in sorted(matches, key=lambda match: compute_rank(match, origin)):
        best_matches.setdefault(match.town.geonames_id, match)
    return list(best_matches.values())


def compute_rank(match: TownMatch, origin: SearchOrigin) -> tuple[int, ...]:
    """A lower rank is better. An address names its town after the venue and the street."""
    return (
        -match.area_count,
        match.kind is MatchKind.MISSPELLING,
        origin.is_foreign(match.town),
        match.kind,
        -match.phrase.part_index,
        -len(match.phrase.text),
        not origin.is_near(match.town),
        match.town.time_zone != origin.time_zone,
        -match.weight,
    )


def match_exact_names(parts: list[str]) -> list[TownMatch]:
    phrases = list_phrases(parts)
    search_names = {phrase.text for phrase in phrases}
    return [
        classify_match(town, phrase, parts[phrase.part_index + 1 :])
        for town in db.session.scalars(select(Place).where(Place.search_name.in_(search_names)))
        for phrase in phrases
        if phrase.text == town.search_name
    ]


def classify_match(town: Place, phrase: Phrase, later_parts: list[str]) -> TownMatch:
    if phrase.remainder and count_named_areas(town, phrase.remainder) == 0:
        return TownMatch(town, MatchKind.INSIDE_PART, phrase)
    area_count = sum(count_named_areas(town, text) for text in {phrase.remainder, *later_parts})
    kind = MatchKind.WITH_AREA if area_count else MatchKind.PART_END
    return TownMatch(town, kind, phrase, area_count)


def count_named_areas(town: Place, text: str) -> int:
    """Return how many of the town's county, region and country `text` consists of, or else 0."""
    names_by_area = [
        build_county_search_names(get_county_name(town.geonames_id)),
        build_region_search_names(town.country_code, town.region_code),
        load_country_search_names()[town.country_code],
    ]
    area_count = 0
    for names in names_by_area:
        leading_names = [name for name in names if f"{text} ".startswith(f"{name} ")]
        if leading_names:
            text = text.removeprefix(max(leading_names, key=len)).lstrip()
            area_count += 1
    return 0 if text else area_count


def match_prefix(phrase: Phrase, origin: SearchOrigin) -> list[TownMatch]:
    starts_with_prefix = Place.search_name.startswith(phrase.text, autoescape=True)
    if len(phrase.text) < MIN_ALTERNATE_PREFIX_LENGTH:
        starts_with_prefix &= ~Place.is_alternate
    has_word_with_prefix = or_(
        starts_with_prefix,
        Place.search_name.contains(f" {phrase.text}", autoescape=True) & ~Place.is_alternate,
    )
    towns = list_largest_towns(has_word_with_prefix, origin)
    return [TownMatch(town, MatchKind.PREFIX, phrase) for town in towns]


def match_misspelling(phrase: Phrase, origin: SearchOrigin) -> list[TownMatch]:
    # Only the operator uses the trigram index, and its own threshold of 0.3 is too permissive.
    is_similar = Place.search_name.bool_op("%")(phrase.text) & (
        func.similarity(Place.search_name, phrase.text) >= MIN_SIMILARITY
    )
    towns = list_largest_towns(is_similar & ~Place.is_alternate, origin)
    return [TownMatch(town, MatchKind.MISSPELLING, phrase) for town in towns]


def list_largest_towns(condition: ColumnElement[bool], origin: SearchOrigin) -> list[Place]:
    """Return the largest towns that meet `condition`, those in the country of `origin` first."""
    is_foreign = Place.country_code != origin.country_code
    statement = (
        select(Place)
        .where(condition)
        .ext(distinct_on(is_foreign, Place.population, Place.geonames_id))
        .order_by(is_foreign, Place.population.desc(), Place.geonames_id)
        .limit(MAX_INEXACT_MATCH_COUNT)
    )
    return list(db.session.scalars(statement))
