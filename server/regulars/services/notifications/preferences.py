"""A user's switches for each type and channel, a group's switch for each type, and muting."""

from uuid import UUID

from sqlalchemy import select, update

from regulars.context import get_adapters, get_now
from regulars.domain.enums import NotificationType
from regulars.domain.errors import ForbiddenError
from regulars.domain.notifications import GROUP_SWITCH_TYPES, PREMIUM_PUSH_TYPES, ChannelRules
from regulars.models import DisabledNotificationType, Membership, NotificationPref, User, db
from regulars.schemas.notifications import (
    GroupNotificationSettingInput,
    GroupNotificationSettingListView,
    GroupNotificationSettingView,
    NotificationPreferenceInput,
    NotificationPreferenceListView,
    NotificationPreferenceView,
)
from regulars.services.accounts.sessions import lock_user
from regulars.services.authorization import GroupAccess
from regulars.services.notifications.device_tokens import load_device_tokens


def load_channel_rules(user: User) -> dict[NotificationType, ChannelRules]:
    rows = db.session.execute(
        select(NotificationPref.type, NotificationPref.push, NotificationPref.email).where(
            NotificationPref.user_id == user.id
        )
    )
    stored_by_type = {row.type: (row.push, row.email) for row in rows}
    can_receive_push = get_adapters().push_sender is not None and has_device_token(user)
    return {
        notification_type: ChannelRules(
            notification_type,
            *stored_by_type.get(notification_type, (None, None)),
            has_premium=user.has_premium(get_now()),
            can_receive_push=can_receive_push,
        )
        for notification_type in NotificationType
    }


def has_device_token(user: User) -> bool:
    return len(load_device_tokens(user.id)) > 0


def build_preference_list(user: User) -> NotificationPreferenceListView:
    return NotificationPreferenceListView(
        items=[
            NotificationPreferenceView(
                type=channels.type,
                push=channels.is_push_on,
                email=channels.is_email_switch_on,
                is_email_fallback=channels.is_email_fallback,
                is_push_premium_only=channels.type in PREMIUM_PUSH_TYPES,
            )
            for channels in load_channel_rules(user).values()
        ],
        is_push_available=get_adapters().push_sender is not None,
        has_device_token=has_device_token(user),
    )


def update_preference(
    user: User, notification_type: NotificationType, preference: NotificationPreferenceInput
) -> None:
    """The switch that `preference` omits keeps the value that Settings shows."""
    is_entitled = notification_type not in PREMIUM_PUSH_TYPES or user.has_premium(get_now())
    if preference.push and not is_entitled:
        raise ForbiddenError("premium_required", "This push notification comes with Premium")
    lock_user(user)
    channels = load_channel_rules(user)[notification_type]
    push, email = channels.push_preference, channels.email_preference
    if preference.email is False and push is not False:
        # True records that the user relies on push, which `replaces_lapsed_push` reads.
        push = True if channels.is_push_on and channels.can_receive_push else None
    if preference.push not in (None, channels.is_push_on) and email is None:
        email = channels.is_email_switch_on
    values = {"push": push, "email": email} | preference.model_dump(exclude_none=True)
    db.session.merge(NotificationPref(user_id=user.id, type=notification_type, **values))


def unsubscribe_from_email(user: User, notification_type: NotificationType) -> None:
    """Unlike the switch in Settings, this also holds after Premium lapses."""
    lock_user(user)
    push = load_channel_rules(user)[notification_type].push_preference
    values = {"push": None if push else push, "email": False}
    db.session.merge(NotificationPref(user_id=user.id, type=notification_type, **values))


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
            for notification_type in GROUP_SWITCH_TYPES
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
