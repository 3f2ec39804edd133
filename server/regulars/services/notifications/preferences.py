"""A user's switches for each type and channel, a group's switch for each type, and muting."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from regulars.context import get_adapters, get_now
from regulars.domain.enums import NotificationType
from regulars.domain.errors import ForbiddenError
from regulars.domain.notifications import PREMIUM_PUSH_TYPES, ChannelRules
from regulars.models import DisabledNotificationType, Membership, NotificationPref, User, db
from regulars.schemas.notifications import (
    GroupNotificationSettingInput,
    GroupNotificationSettingListView,
    GroupNotificationSettingView,
    NotificationPreferenceInput,
    NotificationPreferenceListView,
    NotificationPreferenceView,
)
from regulars.services.authorization import GroupAccess
from regulars.services.notifications.device_tokens import load_push_tokens


def build_preference_list(user: User) -> NotificationPreferenceListView:
    rows = db.session.execute(
        select(NotificationPref.type, NotificationPref.push, NotificationPref.email).where(
            NotificationPref.user_id == user.id
        )
    )
    stored_by_type = {row.type: (row.push, row.email) for row in rows}
    is_push_available = get_adapters().push_sender is not None
    has_device_token = len(load_push_tokens(user.id)) > 0
    items = []
    for notification_type in NotificationType:
        channels = ChannelRules(
            notification_type,
            *stored_by_type.get(notification_type, (None, None)),
            has_premium=user.has_premium(get_now()),
            can_receive_push=is_push_available and has_device_token,
        )
        items.append(
            NotificationPreferenceView(
                type=notification_type,
                push=channels.is_push_on,
                email=channels.is_email_on,
                is_push_premium_only=notification_type in PREMIUM_PUSH_TYPES,
            )
        )
    return NotificationPreferenceListView(
        items=items, is_push_available=is_push_available, has_device_token=has_device_token
    )


def update_preference(
    user: User, notification_type: NotificationType, preference: NotificationPreferenceInput
) -> None:
    is_entitled = notification_type not in PREMIUM_PUSH_TYPES or user.has_premium(get_now())
    if preference.push and not is_entitled:
        raise ForbiddenError("premium_required", "This push notification comes with Premium")
    values = preference.model_dump(exclude_none=True)
    if values:
        db.session.execute(
            insert(NotificationPref)
            .values(user_id=user.id, type=notification_type, **values)
            .on_conflict_do_update(
                index_elements=[NotificationPref.user_id, NotificationPref.type], set_=values
            )
        )


def load_disabled_types(group_id: UUID) -> set[NotificationType]:
    statement = select(DisabledNotificationType.type).where(
        DisabledNotificationType.group_id == group_id
    )
    return set(db.session.scalars(statement))


def build_group_setting_list(access: GroupAccess) -> GroupNotificationSettingListView:
    disabled_types = load_disabled_types(access.group.id)
    return GroupNotificationSettingListView(
        items=[
            GroupNotificationSettingView(
                type=notification_type, is_enabled=notification_type not in disabled_types
            )
            for notification_type in NotificationType
        ]
    )


def update_group_setting(
    access: GroupAccess, notification_type: NotificationType, setting: GroupNotificationSettingInput
) -> None:
    """`access` holds the lock on the group."""
    row = db.session.get(DisabledNotificationType, (access.group.id, notification_type))
    if row is not None and setting.is_enabled:
        db.session.delete(row)
    elif row is None and not setting.is_enabled:
        db.session.add(DisabledNotificationType(group_id=access.group.id, type=notification_type))


def set_group_muted(access: GroupAccess, *, is_muted: bool) -> None:
    db.session.execute(
        update(Membership)
        .filter_by(group_id=access.group.id, user_id=access.user.id)
        .values(is_muted=is_muted)
    )
