from typing import TypeVar
from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from flask import request

from regulars.api.authentication import auth, get_session, get_user
from regulars.domain.app_versions import APP_VERSION_HEADER
from regulars.domain.enums import NotificationType
from regulars.domain.notifications import FIRST_RELEASE_TYPES, GROUP_SWITCH_TYPES
from regulars.schemas.notifications import (
    DeviceTokenInput,
    GroupNotificationSettingInput,
    GroupNotificationSettingListView,
    MuteInput,
    NotificationPreferenceInput,
    NotificationPreferenceListView,
    RsvpLinkInput,
    RsvpLinkResultView,
)
from regulars.schemas.unseen_changes import SeenRevisionsInput
from regulars.services.authorization import Permission, authorize_group
from regulars.services.groups import unseen_changes
from regulars.services.notifications import device_tokens, preferences
from regulars.services.occurrences import rsvp_links

blueprint = APIBlueprint("notifications", __name__)

TypeList = TypeVar("TypeList", NotificationPreferenceListView, GroupNotificationSettingListView)
TYPE_SEGMENT = f"<any({','.join(NotificationType)}):notification_type>"
GROUP_TYPE_SEGMENT = f"<any({','.join(GROUP_SWITCH_TYPES)}):notification_type>"


def omit_unknown_types(view: TypeList) -> TypeList:
    """Version 1.0.0 of the app, and programs written for its API, send no version header."""
    if APP_VERSION_HEADER not in request.headers:
        view.items = [item for item in view.items if item.type in FIRST_RELEASE_TYPES]
    return view


@blueprint.get("/me/notification-preferences")
@blueprint.auth_required(auth)
@blueprint.output(NotificationPreferenceListView)
def list_preferences() -> NotificationPreferenceListView:
    return omit_unknown_types(preferences.build_preference_list(get_user()))


@blueprint.patch(f"/me/notification-preferences/{TYPE_SEGMENT}")
@blueprint.auth_required(auth)
@blueprint.input(NotificationPreferenceInput)
@blueprint.output(NotificationPreferenceListView)
def update_preference(
    notification_type: str, json_data: NotificationPreferenceInput
) -> NotificationPreferenceListView:
    preferences.update_preference(get_user(), NotificationType(notification_type), json_data)
    return omit_unknown_types(preferences.build_preference_list(get_user()))


@blueprint.get("/groups/<uuid:group_id>/notification-settings")
@blueprint.auth_required(auth)
@blueprint.output(GroupNotificationSettingListView)
def list_group_settings(group_id: UUID) -> GroupNotificationSettingListView:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_READ)
    return omit_unknown_types(preferences.build_group_setting_list(access))


@blueprint.put(f"/groups/<uuid:group_id>/notification-settings/{GROUP_TYPE_SEGMENT}")
@blueprint.auth_required(auth)
@blueprint.input(GroupNotificationSettingInput)
@blueprint.output(GroupNotificationSettingListView)
def update_group_setting(
    group_id: UUID, notification_type: str, json_data: GroupNotificationSettingInput
) -> GroupNotificationSettingListView:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_WRITE, lock=True)
    preferences.update_group_setting(access, NotificationType(notification_type), json_data)
    return omit_unknown_types(preferences.build_group_setting_list(access))


@blueprint.put("/groups/<uuid:group_id>/mute")
@blueprint.auth_required(auth)
@blueprint.input(MuteInput)
@blueprint.output(EmptySchema, 204)
def set_group_muted(group_id: UUID, json_data: MuteInput) -> str:
    access = authorize_group(get_user(), group_id, Permission.READ)
    preferences.set_group_muted(access, is_muted=json_data.is_muted)
    return ""


@blueprint.post("/groups/<uuid:group_id>/seen-revisions")
@blueprint.auth_required(auth)
@blueprint.input(SeenRevisionsInput)
@blueprint.output(EmptySchema, 204)
def mark_revisions_seen(group_id: UUID, json_data: SeenRevisionsInput) -> str:
    access = authorize_group(get_user(), group_id, Permission.READ)
    unseen_changes.mark_revisions_seen(access, json_data.revision_ids)
    return ""


@blueprint.put("/me/device-token")
@blueprint.auth_required(auth)
@blueprint.input(DeviceTokenInput)
@blueprint.output(EmptySchema, 204)
def register_device_token(json_data: DeviceTokenInput) -> str:
    device_tokens.register_device_token(get_session(), json_data)
    return ""


@blueprint.delete("/me/device-token")
@blueprint.auth_required(auth)
@blueprint.output(EmptySchema, 204)
def delete_device_token() -> str:
    device_tokens.delete_device_token(get_session())
    return ""


@blueprint.post("/rsvp-links/redeem")
@blueprint.input(RsvpLinkInput)
@blueprint.output(RsvpLinkResultView)
def redeem_rsvp_link(json_data: RsvpLinkInput) -> RsvpLinkResultView:
    return rsvp_links.build_result_view(*rsvp_links.redeem_rsvp_link(json_data))
