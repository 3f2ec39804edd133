from uuid import UUID

from apiflask import APIBlueprint

from regulars.api.authentication import auth, get_user
from regulars.schemas.cost_settings import CostSettingsInput, CostSettingsView, OccurrenceCostInput
from regulars.schemas.occurrences import OccurrenceDetailView
from regulars.services.attendance.attendance import authorize_attendance_change
from regulars.services.authorization import Permission, authorize_group
from regulars.services.costs import cost_settings, shares
from regulars.services.occurrences.occurrence_views import build_occurrence_detail

blueprint = APIBlueprint("costs", __name__)


@blueprint.get("/groups/<uuid:group_id>/cost-settings")
@blueprint.auth_required(auth)
@blueprint.output(CostSettingsView)
def get_cost_settings(group_id: UUID) -> CostSettingsView:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_READ)
    return cost_settings.build_cost_settings(access)


@blueprint.put("/groups/<uuid:group_id>/cost-settings")
@blueprint.auth_required(auth)
@blueprint.input(CostSettingsInput)
@blueprint.output(CostSettingsView)
def edit_cost_settings(group_id: UUID, json_data: CostSettingsInput) -> CostSettingsView:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_WRITE, lock=True)
    cost_settings.edit_cost_settings(access.group, json_data)
    return cost_settings.build_cost_settings(access)


@blueprint.put("/occurrences/<uuid:occurrence_id>/cost")
@blueprint.auth_required(auth)
@blueprint.input(OccurrenceCostInput)
@blueprint.output(OccurrenceDetailView)
def edit_past_cost(occurrence_id: UUID, json_data: OccurrenceCostInput) -> OccurrenceDetailView:
    access = authorize_attendance_change(get_user(), occurrence_id)
    shares.edit_past_cost(access.occurrence, json_data)
    return build_occurrence_detail(access)
