"""Look-ups of towns by position and by time zone, and the labels of a town."""

from math import cos, hypot, radians

from sqlalchemy import func, select

from regulars.models import Place, db
from regulars.schemas.places import CoordinatesView, TownView
from regulars.services.places.regions import get_country_name, get_county_name, get_region_name
from regulars.services.places.time_zones import get_canonical_zone

# About 55 km. Distances in this package are in degrees of latitude.
NEARBY_DISTANCE = 0.5


def compute_distance(town: Place, point: CoordinatesView) -> float:
    return hypot(town.lat - point.lat, (town.lng - point.lng) * cos(radians(point.lat)))


def find_nearest_town(point: CoordinatesView) -> Place | None:
    """Return None if no town is within `NEARBY_DISTANCE`."""
    lng_scale = cos(radians(point.lat))
    lng_distance = NEARBY_DISTANCE / lng_scale
    return db.session.scalar(
        select(Place)
        .where(
            Place.lat.between(point.lat - NEARBY_DISTANCE, point.lat + NEARBY_DISTANCE),
            Place.lng.between(point.lng - lng_distance, point.lng + lng_distance),
        )
        .order_by(
            func.pow(Place.lat - point.lat, 2) + func.pow((Place.lng - point.lng) * lng_scale, 2)
        )
        .limit(1)
    )


def find_largest_town(time_zone: str) -> Place | None:
    return db.session.scalar(
        select(Place)
        .where(Place.time_zone == get_canonical_zone(time_zone))
        .order_by(Place.population.desc())
        .limit(1)
    )


def build_town_view(town: Place) -> TownView:
    area_names = [
        get_county_name(town.geonames_id),
        get_region_name(town.country_code, town.region_code),
        get_country_name(town.country_code),
    ]
    region = ", ".join(name for name in area_names if name not in ("", town.name))
    return TownView(name=town.name, region=region, lat=town.lat, lng=town.lng)
