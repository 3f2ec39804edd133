from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from flask import Response

from regulars.api.authentication import auth, get_user
from regulars.api.csv_exports import stream_csv_export
from regulars.schemas.csv_exports import CsvExportQuery, CsvExportView
from regulars.schemas.groups import GroupDetailView
from regulars.schemas.members import (
    MemberListView,
    MemberMergeInput,
    MemberNameInput,
    RemovalQuery,
    RoleInput,
)
from regulars.services.authorization import Permission, authorize_group
from regulars.services.groups import (
    group_deletion,
    member_export,
    members,
    placeholder_claims,
    placeholder_members,
)
from regulars.services.groups.group_views import build_group_detail
from regulars.services.groups.member_views import build_member_list

blueprint = APIBlueprint("members", __name__)


@blueprint.get("/groups/<uuid:group_id>/members")
@blueprint.auth_required(auth)
@blueprint.output(MemberListView)
def list_members(group_id: UUID) -> MemberListView:
    return build_member_list(authorize_group(get_user(), group_id, Permission.READ))


@blueprint.get("/groups/<uuid:group_id>/member-export")
@blueprint.auth_required(auth)
@blueprint.input(CsvExportQuery, location="query")
@blueprint.output(CsvExportView)
def export_members(group_id: UUID, query_data: CsvExportQuery) -> Response:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_READ)
    return stream_csv_export(member_export.export_members(access), query_data.delimiter)


@blueprint.patch("/groups/<uuid:group_id>/members/<uuid:user_id>")
@blueprint.auth_required(auth)
@blueprint.input(RoleInput)
@blueprint.output(MemberListView)
def change_role(group_id: UUID, user_id: UUID, json_data: RoleInput) -> MemberListView:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_READ, lock=True)
    members.change_role(access, user_id, json_data.role)
    return build_member_list(authorize_group(get_user(), group_id, Permission.READ))


@blueprint.put("/groups/<uuid:group_id>/members/<uuid:user_id>/name")
@blueprint.auth_required(auth)
@blueprint.input(MemberNameInput)
@blueprint.output(EmptySchema, 204)
def rename_placeholder_member(group_id: UUID, user_id: UUID, json_data: MemberNameInput) -> str:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_WRITE, lock=True)
    placeholder_members.rename_placeholder_member(access, user_id, json_data.display_name)
    return ""


@blueprint.post("/groups/<uuid:group_id>/members/<uuid:user_id>/merge")
@blueprint.auth_required(auth)
@blueprint.input(MemberMergeInput)
@blueprint.output(EmptySchema, 204)
def merge_placeholder_member(group_id: UUID, user_id: UUID, json_data: MemberMergeInput) -> str:
    placeholder_claims.merge_into_member(get_user(), group_id, user_id, json_data.user_id)
    return ""


@blueprint.delete("/groups/<uuid:group_id>/members/<uuid:user_id>")
@blueprint.auth_required(auth)
@blueprint.input(RemovalQuery, location="query")
@blueprint.output(EmptySchema, 204)
def remove_member(group_id: UUID, user_id: UUID, query_data: RemovalQuery) -> str:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_WRITE, lock=True)
    members.remove_member(access, user_id, keep_invite_code=query_data.keep_invite_code)
    return ""


@blueprint.post("/groups/<uuid:group_id>/leave")
@blueprint.auth_required(auth)
@blueprint.output(EmptySchema, 204)
def leave_group(group_id: UUID) -> str:
    members.leave_group(authorize_group(get_user(), group_id, Permission.READ, lock=True))
    return ""


@blueprint.post("/groups/<uuid:group_id>/invite-code")
@blueprint.auth_required(auth)
@blueprint.output(GroupDetailView)
def regenerate_invite_code(group_id: UUID) -> GroupDetailView:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_WRITE, lock=True)
    members.regenerate_invite_code(access.group)
    return build_group_detail(access)


@blueprint.delete("/groups/<uuid:group_id>")
@blueprint.auth_required(auth)
@blueprint.output(EmptySchema, 204)
def delete_group(group_id: UUID) -> str:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_READ, lock=True)
    group_deletion.check_can_delete_group(access)
    group_deletion.delete_group(access.group, access.user.id)
    return ""
