"""Loads a group's members with their RSVP and channel preferences, in one query."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, bindparam, exists, select

from regulars.context import get_adapters, get_now
from regulars.domain.enums import Answer, NotificationType, Role
from regulars.domain.notifications import ChannelRules, DeliveryChannel
from regulars.domain.tier import is_entitlement_active, is_membership_read_only
from regulars.models import (
    IS_EARLIEST_MEMBERSHIP,
    DeviceToken,
    Membership,
    NotificationPref,
    Rsvp,
    User,
    db,
)

SELECT_RECIPIENTS = (
    select(
        User.id,
        User.email,
        User.is_email_verified,
        User.premium,
        User.premium_until,
        Membership.role,
        IS_EARLIEST_MEMBERSHIP.label("is_earliest_membership"),
        Rsvp.answer,
        Rsvp.waitlist_position,
        NotificationPref.push.label("push_preference"),
        NotificationPref.email.label("email_preference"),
        exists().where(DeviceToken.user_id == User.id).label("has_device_token"),
    )
    .select_from(Membership)
    .join(User, User.id == Membership.user_id)
    .outerjoin(
        Rsvp, and_(Rsvp.user_id == User.id, Rsvp.occurrence_id == bindparam("occurrence_id"))
    )
    .outerjoin(
        NotificationPref,
        and_(NotificationPref.user_id == User.id, NotificationPref.type == bindparam("type")),
    )
    .where(Membership.group_id == bindparam("group_id"), ~User.is_suspended)
)


@dataclass(frozen=True)
class Recipient:
    user_id: UUID
    email: str
    is_email_verified: bool
    is_admin: bool
    is_read_only: bool
    # None for no reply, and if `occurrence_id` is None.
    answer: Answer | None
    waitlist_position: int | None
    channels: ChannelRules

    @property
    def receives_push(self) -> bool:
        return self.channels.is_push_on and self.channels.can_receive_push

    @property
    def receives_email(self) -> bool:
        return self.is_email_verified and self.channels.is_email_on

    @property
    def accepts_email(self) -> bool:
        return self.is_email_verified and self.channels.is_email_allowed

    def accepts_channel(self, channel: DeliveryChannel) -> bool:
        return self.channels.is_push_on if channel is DeliveryChannel.PUSH else self.accepts_email


def load_recipients(
    group_id: UUID,
    notification_type: NotificationType,
    occurrence_id: UUID | None,
    user_ids: Collection[UUID] | None = None,
) -> list[Recipient]:
    """Return the members among `user_ids`, or all members if it is None."""
    rows = db.session.connection().execute(
        SELECT_RECIPIENTS if user_ids is None else SELECT_RECIPIENTS.where(User.id.in_(user_ids)),
        {"group_id": group_id, "type": notification_type, "occurrence_id": occurrence_id},
    )
    now = get_now()
    has_push_sender = get_adapters().push_sender is not None
    recipients = []
    for row in rows:
        has_premium = is_entitlement_active(row.premium, row.premium_until, now)
        recipients.append(
            Recipient(
                user_id=row.id,
                email=row.email,
                is_email_verified=row.is_email_verified,
                is_admin=row.role is Role.ADMIN,
                is_read_only=is_membership_read_only(has_premium, row.is_earliest_membership),
                answer=row.answer,
                waitlist_position=row.waitlist_position,
                channels=ChannelRules(
                    type=notification_type,
                    push_preference=row.push_preference,
                    email_preference=row.email_preference,
                    has_premium=has_premium,
                    can_receive_push=has_push_sender and row.has_device_token,
                ),
            )
        )
    return recipients
