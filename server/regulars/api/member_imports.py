"""Adding people: lists, email invitations and the links of placeholder members."""

from uuid import UUID

from apiflask import APIBlueprint, EmptySchema, HTTPError
from flask import request
from pydantic import ValidationError

from regulars.api.authentication import auth, get_user
from regulars.api.rate_limit_keys import get_user_key
from regulars.api.requests import accept_body_size
from regulars.domain.limits import MAX_IMPORT_BYTES
from regulars.domain.member_lists.encodings import decode_file
from regulars.domain.member_lists.entries import parse_member_list
from regulars.rate_limits import IMPORT_LIMIT, limiter
from regulars.schemas.member_imports import (
    ClaimLinkView,
    ImportPreviewView,
    MemberImportInput,
    MemberImportView,
    MemberListInput,
)
from regulars.services.authorization import Permission, authorize_group
from regulars.services.groups import email_invitations, member_imports, placeholder_claims
from regulars.services.thread_pool import run_in_thread
from regulars.services.transaction import release_connection

blueprint = APIBlueprint("member_imports", __name__)
limit_imports = limiter.shared_limit(IMPORT_LIMIT, scope="import", key_func=get_user_key)


def read_list_text(language_tag: str | None) -> str:
    """APIFlask accepts JSON or a file, but not either, so description.py declares this body."""
    if "file" in request.files:
        return run_in_thread(decode_file, request.files["file"].read(), language_tag)
    body = request.get_json() if request.is_json else request.form.to_dict()
    try:
        return MemberListInput.model_validate(body).text
    except ValidationError as error:
        raise HTTPError(422) from error


@blueprint.post("/groups/<uuid:group_id>/member-imports/preview")
@blueprint.auth_required(auth)
@limit_imports
@accept_body_size(MAX_IMPORT_BYTES)
@blueprint.output(ImportPreviewView)
def preview_member_import(group_id: UUID) -> ImportPreviewView:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_WRITE)
    language_tag = access.user.language_tag
    release_connection()
    entries = run_in_thread(parse_member_list, read_list_text(language_tag))
    return member_imports.preview_import(access, entries)


@blueprint.post("/groups/<uuid:group_id>/member-imports")
@blueprint.auth_required(auth)
@limit_imports
@accept_body_size(MAX_IMPORT_BYTES)
@blueprint.input(MemberImportInput)
@blueprint.output(MemberImportView)
def import_members(group_id: UUID, json_data: MemberImportInput) -> MemberImportView:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_WRITE, lock=True)
    return member_imports.import_members(access, json_data.items)


@blueprint.post("/groups/<uuid:group_id>/email-invitations/<uuid:invitation_id>/resend")
@blueprint.auth_required(auth)
@blueprint.output(EmptySchema, 204)
def resend_invitation(group_id: UUID, invitation_id: UUID) -> str:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_WRITE, lock=True)
    email_invitations.resend_invitation(access, invitation_id)
    return ""


@blueprint.delete("/groups/<uuid:group_id>/email-invitations/<uuid:invitation_id>")
@blueprint.auth_required(auth)
@blueprint.output(EmptySchema, 204)
def withdraw_invitation(group_id: UUID, invitation_id: UUID) -> str:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_WRITE, lock=True)
    email_invitations.withdraw_invitation(access, invitation_id)
    return ""


@blueprint.post("/groups/<uuid:group_id>/members/<uuid:user_id>/claim-link")
@blueprint.auth_required(auth)
@blueprint.output(ClaimLinkView)
def create_claim_link(group_id: UUID, user_id: UUID) -> ClaimLinkView:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_WRITE, lock=True)
    return placeholder_claims.create_claim_link(access, user_id)
