from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from regulars.api.authentication import auth, get_user
from regulars.api.rate_limit_keys import get_user_key
from regulars.domain.date_styles import LocalePreference, build_date_style
from regulars.domain.errors import InvalidFieldError, NotFoundError
from regulars.domain.group_emojis import select_group_emoji
from regulars.rate_limits import FAILED_ATTEMPT_LIMIT, limit_unknown_codes, limiter
from regulars.schemas.groups import (
    DefaultEmojiQuery,
    DefaultEmojiView,
    GroupDetailView,
    GroupEditInput,
    GroupInput,
    GroupListView,
    InvitationCardView,
    InvitationView,
    JoinInput,
)
from regulars.schemas.locales import LocaleInput
from regulars.services.authorization import Permission, authorize_group
from regulars.services.groups import (
    groups,
    invitation_acceptance,
    invitations,
    received_invitations,
    setup_guide,
)
from regulars.services.groups.group_views import build_group_detail, build_group_list
from regulars.services.groups.invitation_cards import build_invitation_card

blueprint = APIBlueprint("groups", __name__)

limit_unknown_invite_codes = limiter.shared_limit(
    FAILED_ATTEMPT_LIMIT,
    scope="invite_code",
    key_func=get_user_key,
    deduct_when=lambda response: response.status_code == 422,
)


@blueprint.get("/groups")
@blueprint.auth_required(auth)
@blueprint.output(GroupListView)
def list_groups() -> GroupListView:
    return build_group_list(get_user())


@blueprint.post("/groups")
@blueprint.auth_required(auth)
@blueprint.input(GroupInput)
@blueprint.output(GroupDetailView, 201)
def create_group(json_data: GroupInput) -> GroupDetailView:
    group = groups.create_group(get_user(), json_data)
    return build_group_detail(authorize_group(get_user(), group.id, Permission.READ))


@blueprint.get("/default-group-emoji")
@blueprint.auth_required(auth)
@blueprint.input(DefaultEmojiQuery, location="query")
@blueprint.output(DefaultEmojiView)
def get_default_group_emoji(query_data: DefaultEmojiQuery) -> DefaultEmojiView:
    return DefaultEmojiView(emoji=select_group_emoji(query_data.name))


@blueprint.post("/groups/join")
@blueprint.auth_required(auth)
@blueprint.input(JoinInput)
@blueprint.output(GroupDetailView)
@limit_unknown_invite_codes
def join_group(json_data: JoinInput) -> GroupDetailView:
    group = invitation_acceptance.join_group(get_user(), json_data.invite_code)
    return build_group_detail(authorize_group(get_user(), group.id, Permission.READ))


@blueprint.post("/me/invitations/<uuid:group_id>/accept")
@blueprint.auth_required(auth)
@blueprint.output(GroupDetailView)
def accept_invitation(group_id: UUID) -> GroupDetailView:
    group = invitation_acceptance.accept_received_invitation(get_user(), group_id)
    return build_group_detail(authorize_group(get_user(), group.id, Permission.READ))


@blueprint.delete("/me/invitations/<uuid:group_id>")
@blueprint.auth_required(auth)
@blueprint.output(EmptySchema, 204)
def decline_invitation(group_id: UUID) -> str:
    received_invitations.decline_invitation(get_user(), group_id)
    return ""


@blueprint.get("/invitations/<invite_code>")
@blueprint.auth_required(auth)
@blueprint.output(InvitationView)
@limit_unknown_invite_codes
def preview_invitation(invite_code: str) -> InvitationView:
    return invitations.preview_invitation(get_user(), invite_code)


@blueprint.get("/invitations/<invite_code>/card")
@blueprint.input(LocaleInput, location="query")
@blueprint.output(InvitationCardView)
@limit_unknown_codes
def get_invitation_card(invite_code: str, query_data: LocaleInput) -> InvitationCardView:
    try:
        group = invitations.find_invited_group(invite_code)
    except InvalidFieldError as error:
        raise NotFoundError from error
    preference = LocalePreference(query_data.language_tag, query_data.uses_24_hour_clock)
    card = build_invitation_card(group, build_date_style(preference, group.time_zone))
    return InvitationCardView.model_validate(card)


@blueprint.get("/groups/<uuid:group_id>")
@blueprint.auth_required(auth)
@blueprint.output(GroupDetailView)
def get_group(group_id: UUID) -> GroupDetailView:
    return build_group_detail(authorize_group(get_user(), group_id, Permission.READ))


@blueprint.put("/groups/<uuid:group_id>")
@blueprint.auth_required(auth)
@blueprint.input(GroupEditInput)
@blueprint.output(GroupDetailView)
def edit_group(group_id: UUID, json_data: GroupEditInput) -> GroupDetailView:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_WRITE, lock=True)
    groups.edit_group(access, json_data)
    return build_group_detail(access)


@blueprint.delete("/groups/<uuid:group_id>/setup-guide")
@blueprint.auth_required(auth)
@blueprint.output(EmptySchema, 204)
def end_setup_guide(group_id: UUID) -> str:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_WRITE, lock=True)
    setup_guide.end_setup_guide(access.group)
    return ""
