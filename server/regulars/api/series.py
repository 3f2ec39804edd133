from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from regulars.api.authentication import auth, get_user
from regulars.schemas.series import (
    NewScheduleInput,
    NewSeriesInput,
    NewSeriesView,
    SeriesDetailView,
    SeriesEditInput,
    SeriesPlanView,
    SeriesPreviewView,
)
from regulars.services.authorization import Permission, authorize_group, authorize_series
from regulars.services.notifications.forecast import count_notified_members
from regulars.services.series import editing, review, series

blueprint = APIBlueprint("series", __name__)


@blueprint.post("/groups/<uuid:group_id>/series")
@blueprint.auth_required(auth)
@blueprint.input(NewSeriesInput)
@blueprint.output(NewSeriesView, 201)
def create_series(group_id: UUID, json_data: NewSeriesInput) -> NewSeriesView:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_WRITE, lock=True)
    return series.create_series(access, json_data)


@blueprint.post("/groups/<uuid:group_id>/series/preview")
@blueprint.auth_required(auth)
@blueprint.input(NewScheduleInput)
@blueprint.output(SeriesPreviewView)
def preview_series(group_id: UUID, json_data: NewScheduleInput) -> SeriesPreviewView:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_READ)
    return series.preview_schedule(access, json_data)


@blueprint.get("/series/<uuid:series_id>")
@blueprint.auth_required(auth)
@blueprint.output(SeriesDetailView)
def get_series(series_id: UUID) -> SeriesDetailView:
    access = authorize_series(get_user(), series_id, Permission.ADMIN_READ)
    return series.build_series_detail(access, access.series)


@blueprint.put("/series/<uuid:series_id>")
@blueprint.auth_required(auth)
@blueprint.input(SeriesEditInput)
@blueprint.output(SeriesDetailView)
def edit_series(series_id: UUID, json_data: SeriesEditInput) -> SeriesDetailView:
    access = authorize_series(get_user(), series_id, Permission.ADMIN_WRITE, lock=True)
    editing.edit_series(access, editing.merge_series_edit(access.series, json_data))
    return series.build_series_detail(access, access.series)


@blueprint.post("/series/<uuid:series_id>/preview")
@blueprint.auth_required(auth)
@blueprint.input(SeriesEditInput)
@blueprint.output(SeriesPlanView)
def preview_series_edit(series_id: UUID, json_data: SeriesEditInput) -> SeriesPlanView:
    access = authorize_series(get_user(), series_id, Permission.ADMIN_READ, lock=True)
    edit = editing.merge_series_edit(access.series, json_data)
    return review.review_series_edit(access, edit, count_notified_members(access, edit))


@blueprint.post("/series/<uuid:series_id>/end")
@blueprint.auth_required(auth)
@blueprint.output(EmptySchema, 204)
def end_series(series_id: UUID) -> str:
    series.end_series(authorize_series(get_user(), series_id, Permission.ADMIN_WRITE, lock=True))
    return ""
