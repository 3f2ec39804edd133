from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from regulars.api.authentication import auth, get_user
from regulars.schemas.series import (
    SeriesDetailView,
    SeriesInput,
    SeriesPreviewInput,
    SeriesPreviewView,
)
from regulars.services.authorization import Permission, authorize_group, authorize_series
from regulars.services.series import series

blueprint = APIBlueprint("series", __name__)


@blueprint.post("/groups/<uuid:group_id>/series")
@blueprint.auth_required(auth)
@blueprint.input(SeriesInput)
@blueprint.output(SeriesDetailView, 201)
def create_series(group_id: UUID, json_data: SeriesInput) -> SeriesDetailView:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_WRITE, lock=True)
    return series.build_series_detail(access, series.create_series(access, json_data))


@blueprint.post("/groups/<uuid:group_id>/series/preview")
@blueprint.auth_required(auth)
@blueprint.input(SeriesPreviewInput)
@blueprint.output(SeriesPreviewView)
def preview_series(group_id: UUID, json_data: SeriesPreviewInput) -> SeriesPreviewView:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_READ)
    if json_data.series_id is not None:
        access = authorize_series(get_user(), json_data.series_id, Permission.ADMIN_READ)
    return series.preview_series(access, json_data)


@blueprint.get("/series/<uuid:series_id>")
@blueprint.auth_required(auth)
@blueprint.output(SeriesDetailView)
def get_series(series_id: UUID) -> SeriesDetailView:
    access = authorize_series(get_user(), series_id, Permission.ADMIN_READ)
    return series.build_series_detail(access, access.series)


@blueprint.put("/series/<uuid:series_id>")
@blueprint.auth_required(auth)
@blueprint.input(SeriesInput)
@blueprint.output(SeriesDetailView)
def edit_series(series_id: UUID, json_data: SeriesInput) -> SeriesDetailView:
    access = authorize_series(get_user(), series_id, Permission.ADMIN_WRITE, lock=True)
    series.edit_series(access, json_data)
    return series.build_series_detail(access, access.series)


@blueprint.post("/series/<uuid:series_id>/apply-to-retained")
@blueprint.auth_required(auth)
@blueprint.output(SeriesDetailView)
def apply_to_retained(series_id: UUID) -> SeriesDetailView:
    access = authorize_series(get_user(), series_id, Permission.ADMIN_WRITE, lock=True)
    series.apply_to_retained(access)
    return series.build_series_detail(access, access.series)


@blueprint.post("/series/<uuid:series_id>/end")
@blueprint.auth_required(auth)
@blueprint.output(EmptySchema, 204)
def end_series(series_id: UUID) -> str:
    series.end_series(authorize_series(get_user(), series_id, Permission.ADMIN_WRITE, lock=True))
    return ""
