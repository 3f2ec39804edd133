"""Reports and blocks. They need only Permission.READ, so a read-only member may use them."""

from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from regulars.api.authentication import auth, get_user
from regulars.api.rate_limit_keys import get_user_key
from regulars.rate_limits import REPORT_LIMIT, limiter
from regulars.schemas.chat import BlockListView, ReportListView
from regulars.services.authorization import Permission, authorize_group, authorize_message
from regulars.services.chat import blocks, message_reports

blueprint = APIBlueprint("moderation", __name__)


@blueprint.post("/messages/<uuid:message_id>/reports")
@blueprint.auth_required(auth)
@blueprint.output(EmptySchema, 204)
@limiter.limit(REPORT_LIMIT, key_func=get_user_key)
def report_message(message_id: UUID) -> str:
    message_reports.report_message(authorize_message(get_user(), message_id, Permission.READ))
    return ""


@blueprint.delete("/messages/<uuid:message_id>/reports")
@blueprint.auth_required(auth)
@blueprint.output(EmptySchema, 204)
def dismiss_reports(message_id: UUID) -> str:
    access = authorize_message(get_user(), message_id, Permission.ADMIN_WRITE)
    message_reports.dismiss_reports(access)
    return ""


@blueprint.get("/groups/<uuid:group_id>/reports")
@blueprint.auth_required(auth)
@blueprint.output(ReportListView)
def list_reports(group_id: UUID) -> ReportListView:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_READ)
    return message_reports.build_report_list(access)


@blueprint.get("/me/blocks")
@blueprint.auth_required(auth)
@blueprint.output(BlockListView)
def list_blocks() -> BlockListView:
    return blocks.build_block_list(get_user())


@blueprint.put("/me/blocks/<uuid:user_id>")
@blueprint.auth_required(auth)
@blueprint.output(BlockListView)
def block_user(user_id: UUID) -> BlockListView:
    blocks.block_user(get_user(), user_id)
    return blocks.build_block_list(get_user())


@blueprint.delete("/me/blocks/<uuid:user_id>")
@blueprint.auth_required(auth)
@blueprint.output(BlockListView)
def unblock_user(user_id: UUID) -> BlockListView:
    blocks.unblock_user(get_user(), user_id)
    return blocks.build_block_list(get_user())
