from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from regulars.api.authentication import auth, get_user
from regulars.schemas.breaks import BreakInput, BreakPreviewView, BreakView
from regulars.services.authorization import Permission, authorize_group
from regulars.services.series import breaks

blueprint = APIBlueprint("breaks", __name__)


@blueprint.post("/groups/<uuid:group_id>/breaks")
@blueprint.auth_required(auth)
@blueprint.input(BreakInput)
@blueprint.output(BreakView, 201)
def create_break(group_id: UUID, json_data: BreakInput) -> BreakView:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_WRITE, lock=True)
    return breaks.create_break(access, json_data)


@blueprint.post("/groups/<uuid:group_id>/breaks/preview")
@blueprint.auth_required(auth)
@blueprint.input(BreakInput)
@blueprint.output(BreakPreviewView)
def preview_break(group_id: UUID, json_data: BreakInput) -> BreakPreviewView:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_READ, lock=True)
    return breaks.preview_break(access, json_data)


@blueprint.delete("/groups/<uuid:group_id>/breaks/<uuid:break_id>")
@blueprint.auth_required(auth)
@blueprint.output(EmptySchema, 204)
def undo_break(group_id: UUID, break_id: UUID) -> str:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_WRITE, lock=True)
    breaks.undo_break(access, break_id)
    return ""
