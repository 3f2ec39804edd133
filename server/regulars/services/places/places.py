"""Place search for a group's venues."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on

from regulars.domain.search_text import normalize_search_text
from regulars.models import Group, Occurrence, db
from regulars.schemas.places import CoordinatesView, PlaceSearchView, TownView, VenueView
from regulars.services.places.towns import find_largest_town, search_towns

MAX_VENUE_COUNT = 5
MAX_TOWN_COUNT = 8


def search_places(group: Group, query: str) -> PlaceSearchView:
    venues = list_earlier_venues(group.id)
    term = normalize_search_text(query)
    matching_venues = [venue for venue in venues if term in normalize_search_text(venue.name)]
    towns = search_towns(query, group.time_zone, MAX_TOWN_COUNT)
    latest_pin = next((venue for venue in venues if venue.lat is not None), None)
    center = latest_pin or find_largest_town(group.time_zone)
    return PlaceSearchView(
        venues=matching_venues[:MAX_VENUE_COUNT],
        towns=[TownView.model_validate(town) for town in towns],
        map_center=CoordinatesView.model_validate(center) if center else None,
    )


def list_earlier_venues(group_id: UUID) -> list[VenueView]:
    """Return each venue name once, with the pin that it had last, the latest venue first."""
    venues = (
        select(
            Occurrence.venue_name.label("name"),
            Occurrence.lat,
            Occurrence.lng,
            Occurrence.revised_at,
        )
        .where(Occurrence.group_id == group_id)
        .ext(distinct_on(Occurrence.venue_name))
        .order_by(Occurrence.venue_name, Occurrence.lat.is_(None), Occurrence.revised_at.desc())
        .subquery()
    )
    rows = db.session.execute(select(venues).order_by(venues.c.revised_at.desc(), venues.c.name))
    return [VenueView.model_validate(row) for row in rows]
