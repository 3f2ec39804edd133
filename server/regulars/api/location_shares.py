from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from regulars.api.authentication import auth, get_session, get_user
from regulars.api.rate_limit_keys import get_user_key
from regulars.api.responses import NO_REVALIDATION_HEADERS
from regulars.rate_limits import limiter
from regulars.schemas.location_shares import (
    LocationInput,
    LocationShareListView,
    LocationShareView,
)
from regulars.services.authorization import Permission, authorize_occurrence
from regulars.services.occurrences import location_shares

# Stopping and starting again would otherwise bypass the update interval without bound.
START_LIMIT = "10 per 5 minutes"

blueprint = APIBlueprint("location_shares", __name__)


@blueprint.get("/occurrences/<uuid:occurrence_id>/location-shares")
@blueprint.auth_required(auth)
@blueprint.output(LocationShareListView)
def list_location_shares(occurrence_id: UUID) -> tuple[LocationShareListView, dict[str, str]]:
    access = authorize_occurrence(get_user(), occurrence_id, Permission.READ)
    return location_shares.list_location_shares(access.occurrence), NO_REVALIDATION_HEADERS


@blueprint.post("/occurrences/<uuid:occurrence_id>/location-share")
@blueprint.auth_required(auth)
@blueprint.input(LocationInput)
@blueprint.output(LocationShareView)
@limiter.limit(START_LIMIT, key_func=get_user_key)
def start_location_share(occurrence_id: UUID, json_data: LocationInput) -> LocationShareView:
    access = authorize_occurrence(get_user(), occurrence_id, Permission.WRITE, lock=True)
    return location_shares.start_location_share(access, get_session().id, json_data)


@blueprint.put("/occurrences/<uuid:occurrence_id>/location-share")
@blueprint.auth_required(auth)
@blueprint.input(LocationInput)
@blueprint.output(LocationShareView)
def update_location_share(occurrence_id: UUID, json_data: LocationInput) -> LocationShareView:
    access = authorize_occurrence(get_user(), occurrence_id, Permission.WRITE, lock=True)
    return location_shares.update_location_share(access, get_session().id, json_data)


@blueprint.delete("/occurrences/<uuid:occurrence_id>/location-share")
@blueprint.auth_required(auth)
@blueprint.output(EmptySchema, 204)
def stop_location_share(occurrence_id: UUID) -> str:
    """A read-only member can stop sharing too."""
    access = authorize_occurrence(get_user(), occurrence_id, Permission.READ, lock=True)
    location_shares.delete_location_shares(access.occurrence, access.user.id)
    return ""
