"""Loads a group's members with their RSVP and channel preferences, in one query."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Row, and_, bindparam, exists, select

from regulars.context import get_adapters, get_now
from regulars.domain.date_styles import LocalePreference
from regulars.domain.enums import Answer, NotificationType, Role, StandingChoice
from regulars.domain.local_time import convert_to_local
from regulars.domain.notifications import ChannelRules, DeliveryChannel
from regulars.domain.tier import is_entitlement_active, is_membership_read_only
from regulars.models import (
    IS_EARLIEST_MEMBERSHIP,
    AwayPeriod,
    DeviceToken,
    Group,
    Membership,
    NotificationPref,
    Occurrence,
    Rsvp,
    StandingAnswer,
    User,
    db,
)
from regulars.models.conditions import build_id_condition
from regulars.models.standing_answers import build_coverage_condition

SELECT_USERS = (
    select(
        User.id,
        User.email,
        User.is_email_verified,
        User.language_tag,
        User.uses_24_hour_clock,
        User.premium,
        User.premium_until,
        NotificationPref.push.label("push_preference"),
        NotificationPref.email.label("email_preference"),
        exists().where(DeviceToken.user_id == User.id).label("has_device_token"),
    )
    .select_from(User)
    .outerjoin(
        NotificationPref,
        and_(NotificationPref.user_id == User.id, NotificationPref.type == bindparam("type")),
    )
    .where(~User.is_suspended)
)
IS_AWAY = exists().where(
    AwayPeriod.user_id == User.id,
    build_coverage_condition(
        bindparam("group_id"), bindparam("occurrence_id"), bindparam("local_date")
    ),
)
SELECT_RECIPIENTS = (
    SELECT_USERS.add_columns(
        Membership.role,
        Membership.is_muted,
        IS_EARLIEST_MEMBERSHIP.label("is_earliest_membership"),
        Rsvp.answer,
        Rsvp.waitlist_position,
        Rsvp.is_on_roster.is_(True).label("is_on_roster"),
        Rsvp.is_automatic.is_(True).label("is_answer_automatic"),
        StandingAnswer.answer.label("standing_answer"),
        IS_AWAY.label("is_away"),
    )
    .join(Membership, Membership.user_id == User.id)
    .outerjoin(
        Rsvp, and_(Rsvp.user_id == User.id, Rsvp.occurrence_id == bindparam("occurrence_id"))
    )
    .outerjoin(
        StandingAnswer,
        and_(StandingAnswer.user_id == User.id, StandingAnswer.series_id == bindparam("series_id")),
    )
    .where(Membership.group_id == bindparam("group_id"))
)


@dataclass(frozen=True)
class Recipient:
    user_id: UUID
    # None for a placeholder member, which is never verified and so accepts no email.
    email: str | None
    is_email_verified: bool
    channels: ChannelRules
    locale_preference: LocalePreference
    is_admin: bool = False
    is_read_only: bool = False
    is_muted: bool = False
    # None for no reply, and if `occurrence_id` is None.
    answer: Answer | None = None
    waitlist_position: int | None = None
    is_on_roster: bool = False
    is_answer_automatic: bool = False
    # For the occurrence's series and date.
    standing_answer: StandingChoice = StandingChoice.ASK
    is_away: bool = False

    @property
    def can_manage_group(self) -> bool:
        return self.is_admin and not self.is_read_only

    @property
    def expects_invitations(self) -> bool:
        is_substitute = self.standing_answer is StandingChoice.IF_NEEDED
        return not (self.is_read_only or self.is_away or is_substitute)

    @property
    def is_type_muted(self) -> bool:
        """For Event status, each recipient rule applies `is_muted` itself."""
        unmuted_types = (NotificationType.EVENT_STATUS, NotificationType.ANNOUNCEMENT)
        return self.is_muted and self.channels.type not in unmuted_types

    @property
    def accepts_push(self) -> bool:
        return self.channels.is_push_on and not self.is_type_muted

    @property
    def accepts_email(self) -> bool:
        return self.is_email_verified and self.channels.is_email_allowed and not self.is_type_muted

    @property
    def receives_push(self) -> bool:
        return self.accepts_push and self.channels.can_receive_push

    @property
    def receives_email(self) -> bool:
        return self.accepts_email and self.channels.is_email_on

    @property
    def is_reachable(self) -> bool:
        return self.receives_push or self.receives_email

    def accepts_channel(self, channel: DeliveryChannel) -> bool:
        return self.accepts_push if channel is DeliveryChannel.PUSH else self.accepts_email


class OccurrenceKey(NamedTuple):
    """Selects the members' RSVPs, standing answers and away periods. The defaults select none."""

    occurrence_id: UUID | None = None
    series_id: UUID | None = None
    local_date: date | None = None


def load_recipients(
    group_id: UUID,
    notification_type: NotificationType,
    occurrence_key: OccurrenceKey | None,
    user_ids: Collection[UUID] | None = None,
) -> list[Recipient]:
    """Return the members among `user_ids`, or all members if it is None."""
    statement = SELECT_RECIPIENTS
    if user_ids is not None:
        statement = statement.where(build_id_condition(User.id, user_ids))
    rows = db.session.connection().execute(
        statement,
        {"group_id": group_id, "type": notification_type}
        | (occurrence_key or OccurrenceKey())._asdict(),
    )
    recipients, now, can_send_push = [], get_now(), has_push_sender()
    for row in rows.all():
        channels = build_channel_rules(row, notification_type, now, can_send_push)
        recipients.append(
            Recipient(
                user_id=row.id,
                email=row.email,
                is_email_verified=row.is_email_verified,
                channels=channels,
                locale_preference=LocalePreference(row.language_tag, row.uses_24_hour_clock),
                is_admin=row.role is Role.ADMIN,
                is_read_only=is_membership_read_only(
                    channels.has_premium, row.is_earliest_membership
                ),
                is_muted=row.is_muted,
                answer=row.answer,
                waitlist_position=row.waitlist_position,
                is_on_roster=row.is_on_roster,
                is_answer_automatic=row.is_answer_automatic,
                standing_answer=row.standing_answer or StandingChoice.ASK,
                is_away=row.is_away,
            )
        )
    return recipients


def build_occurrence_key(group: Group, occurrence: Occurrence) -> OccurrenceKey:
    local_date = convert_to_local(occurrence.starts_at, group.time_zone).date()
    return OccurrenceKey(occurrence.id, occurrence.series_id, local_date)


def load_former_member(user_id: UUID, notification_type: NotificationType) -> list[Recipient]:
    """Return the user without a membership, or nothing if the account is deleted or suspended."""
    rows = db.session.connection().execute(
        SELECT_USERS.where(User.id == user_id), {"type": notification_type}
    )
    return [
        Recipient(
            row.id,
            row.email,
            row.is_email_verified,
            build_channel_rules(row, notification_type, get_now(), has_push_sender()),
            LocalePreference(row.language_tag, row.uses_24_hour_clock),
        )
        for row in rows
    ]


def has_push_sender() -> bool:
    return get_adapters().push_sender is not None


def build_channel_rules(
    row: Row[*tuple[Any, ...]],
    notification_type: NotificationType,
    now: datetime,
    can_send_push: bool,
) -> ChannelRules:
    """`row` has the columns of SELECT_USERS."""
    return ChannelRules(
        type=notification_type,
        push_preference=row.push_preference,
        email_preference=row.email_preference,
        has_premium=is_entitlement_active(row.premium, row.premium_until, now),
        can_receive_push=row.has_device_token and can_send_push,
    )
