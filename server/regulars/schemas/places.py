from typing import Annotated

from pydantic import Field

from regulars.schemas.base import InputSchema, Schema


class PlaceQuery(InputSchema):
    query: Annotated[str, Field(max_length=120)] = ""


class CoordinatesView(Schema):
    lat: float
    lng: float


class VenueView(Schema):
    name: str
    lat: float | None
    lng: float | None


class TownView(CoordinatesView):
    name: str
    region: str


class PlaceSearchView(Schema):
    venues: list[VenueView] = Field(description="The group's earlier venues, latest first.")
    towns: list[TownView] = Field(description="From GeoNames, the group's region first.")
    map_center: CoordinatesView | None = Field(
        description="The group's latest pin, or else the largest town of its time zone."
    )


class TimeZoneQuery(InputSchema):
    include: str = Field(
        default="", description="A zone to list even if it is an alias, such as Asia/Calcutta."
    )


class TimeZoneView(Schema):
    id: str
    city: str
    country: str
    utc_offset_min: int
    search_text: str = Field(description="The zone's names in lower case, also without accents.")


class TimeZoneListView(Schema):
    items: list[TimeZoneView]
    next_cursor: None
