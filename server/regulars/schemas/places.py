from typing import Annotated

from pydantic import Field

from regulars.schemas.base import InputSchema, Schema
from regulars.schemas.fields import Latitude, Longitude

SearchText = Annotated[str, Field(max_length=120)]


class PlaceQuery(InputSchema):
    query: SearchText = ""


class PositionQuery(InputSchema):
    lat: Latitude
    lng: Longitude


class CoordinatesView(Schema):
    lat: float
    lng: float


class VenueView(Schema):
    name: str
    address: str
    arrival_notes: str
    lat: float | None
    lng: float | None


class TownView(CoordinatesView):
    name: str
    region: str


class PositionView(Schema):
    nearest_town: TownView | None = Field(description="Null if none is within about 55 km.")


class PlaceSearchView(Schema):
    venues: list[VenueView] = Field(description="The group's earlier venues, latest first.")
    towns: list[TownView] = Field(description="From GeoNames, the best match first.")
    map_center: CoordinatesView | None = Field(
        description="The town that the query names, or else the group's latest pin, or else the "
        "largest town of its time zone. In another country only if the query names its region."
    )


class TimeZoneQuery(InputSchema):
    include: str = Field(
        default="", description="A zone to list even if it is an alias, such as Asia/Calcutta."
    )
    query: SearchText = Field(
        default="", description="A town, region, country, zone name, abbreviation or UTC offset."
    )


class TimeZoneView(Schema):
    id: str
    city: str
    country: str
    utc_offset_min: int
    search_text: str = Field(description="The zone's names in lower case, also without accents.")
    matched_place: str | None = Field(
        default=None, description="The town or region by which `query` found the zone."
    )


class TimeZoneListView(Schema):
    items: list[TimeZoneView]
    next_cursor: None
