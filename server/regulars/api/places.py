from uuid import UUID

from apiflask import APIBlueprint

from regulars.api.authentication import auth, get_user
from regulars.schemas.places import (
    CoordinatesView,
    PlaceQuery,
    PlaceSearchView,
    PositionQuery,
    PositionView,
    TimeZoneListView,
    TimeZoneQuery,
)
from regulars.services.authorization import Permission, authorize_group
from regulars.services.places import places, time_zone_search, time_zones

blueprint = APIBlueprint("places", __name__)


@blueprint.get("/groups/<uuid:group_id>/places")
@blueprint.auth_required(auth)
@blueprint.input(PlaceQuery, location="query")
@blueprint.output(PlaceSearchView)
def search_places(group_id: UUID, query_data: PlaceQuery) -> PlaceSearchView:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_READ)
    return places.search_places(access.group, query_data.query)


@blueprint.get("/places/nearest")
@blueprint.auth_required(auth)
@blueprint.input(PositionQuery, location="query")
@blueprint.output(PositionView)
def describe_position(query_data: PositionQuery) -> PositionView:
    return places.describe_position(CoordinatesView.model_validate(query_data))


@blueprint.get("/time-zones")
@blueprint.auth_required(auth)
@blueprint.input(TimeZoneQuery, location="query")
@blueprint.output(TimeZoneListView)
def list_time_zones(query_data: TimeZoneQuery) -> TimeZoneListView:
    if query_data.query:
        return time_zone_search.search_time_zones(query_data.query, query_data.include)
    return time_zones.list_time_zones(query_data.include)
