"""Place search for a group's venues."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on

from regulars.domain.search_text import normalize_search_text
from regulars.models import Group, Occurrence, db
from regulars.schemas.places import CoordinatesView, PlaceSearchView, PositionView, VenueView
from regulars.services.places.time_zones import get_canonical_zone, get_country_code
from regulars.services.places.town_search import SearchOrigin, TownMatch, search_towns
from regulars.services.places.towns import build_town_view, find_largest_town, find_nearest_town

MAX_VENUE_COUNT = 5
MAX_TOWN_COUNT = 8


def search_places(group: Group, query: str) -> PlaceSearchView:
    venues = list_earlier_venues(group.id)
    term = normalize_search_text(query)
    matching_venues = [venue for venue in venues if term in normalize_search_text(venue.name)]
    origin = build_search_origin(group, venues)
    matches = search_towns(query, origin)[:MAX_TOWN_COUNT]
    return PlaceSearchView(
        venues=matching_venues[:MAX_VENUE_COUNT],
        towns=[build_town_view(match.town) for match in matches],
        map_center=select_map_center(group, matches, origin),
    )


def build_search_origin(group: Group, venues: list[VenueView]) -> SearchOrigin:
    """The origin has the group's latest pin, unless that is in another country."""
    time_zone = get_canonical_zone(group.time_zone)
    origin = SearchOrigin(get_country_code(time_zone), time_zone)
    pins = (CoordinatesView.model_validate(venue) for venue in venues if venue.lat is not None)
    pin = next(pins, None)
    pin_town = find_nearest_town(pin) if pin else None
    return replace(origin, pin=pin) if pin_town and not origin.is_foreign(pin_town) else origin


def select_map_center(
    group: Group, matches: list[TownMatch], origin: SearchOrigin
) -> CoordinatesView | None:
    matches = [match for match in matches if not match.is_unrequested_foreign(origin)]
    if matches and (matches[0].is_certain or origin.pin is None):
        return CoordinatesView.model_validate(matches[0].town)
    center = origin.pin or find_largest_town(group.time_zone)
    return CoordinatesView.model_validate(center) if center else None


def describe_position(point: CoordinatesView) -> PositionView:
    town = find_nearest_town(point)
    return PositionView(nearest_town=build_town_view(town) if town else None)


def list_earlier_venues(group_id: UUID) -> list[VenueView]:
    """Return each venue name once, with the details that it had last, the latest venue first."""
    venues = (
        select(
            Occurrence.venue_name.label("name"),
            Occurrence.venue_address.label("address"),
            Occurrence.arrival_notes,
            Occurrence.lat,
            Occurrence.lng,
            Occurrence.revised_at,
        )
        .where(Occurrence.group_id == group_id)
        .ext(distinct_on(Occurrence.venue_name))
        .order_by(Occurrence.venue_name, Occurrence.revised_at.desc())
        .subquery()
    )
    rows = db.session.execute(select(venues).order_by(venues.c.revised_at.desc(), venues.c.name))
    return [VenueView.model_validate(row) for row in rows]
