"""The account export. A column is exported only if the AccountExport schema names it."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, select

from regulars.context import get_now
from regulars.models import (
    Attendance,
    AwayPeriod,
    Delivery,
    DeviceToken,
    EmailInvitation,
    Group,
    LocationShare,
    MemberName,
    Membership,
    NotificationPref,
    Occurrence,
    OccurrenceRevision,
    OutboxEvent,
    Purchase,
    Removal,
    Rsvp,
    SeenRevision,
    Series,
    Session,
    SignInLink,
    StandingAnswer,
    User,
    db,
)
from regulars.schemas.account_export import AccountExport, ExportedProfile
from regulars.services.accounts.user_views import build_avatar_url
from regulars.services.personal_data.chat_data import export_user_chat_data
from regulars.services.personal_data.ledger_data import export_ledger_data
from regulars.services.personal_data.team_data import export_user_teams

GROUP_NAME = Group.name.label("group_name")


def build_account_export(user: User) -> AccountExport:
    return AccountExport(
        exported_at=get_now(),
        profile=build_profile(user),
        purchases=list_user_rows(Purchase, user),
        memberships=list_group_records(Membership, user),
        member_names=list_group_records(MemberName, user),
        created_group_names=db.session.scalars(
            select(Group.name).where(Group.created_by == user.id)
        ).all(),
        removed_from_group_names=[row.group_name for row in list_group_records(Removal, user)],
        # Anyone can register an address, so only its verified owner sees its invitations.
        received_invitations=list_invitations(EmailInvitation.email == user.email)
        if user.is_email_verified
        else [],
        sent_invitations=list_invitations(EmailInvitation.invited_by_id == user.id),
        rsvps=list_occurrence_records(Rsvp, user, Rsvp.is_answered_by_admin),
        standing_answers=list_standing_answers(user),
        away_periods=list_away_periods(user),
        teams=export_user_teams(user),
        attendance=list_occurrence_records(Attendance, user),
        location_shares=list_occurrence_records(LocationShare, user),
        chat=export_user_chat_data(user),
        ledger=export_ledger_data(user),
        notification_preferences=list_user_rows(NotificationPref, user),
        notifications=list_notifications(user),
        seen_changes=list_seen_changes(user),
        sessions=list_user_rows(Session, user),
        sign_in_links=db.session.scalars(select(SignInLink).filter_by(email=user.email)).all(),
        devices=list_user_rows(DeviceToken, user),
    )


def build_profile(user: User) -> ExportedProfile:
    return ExportedProfile(
        id=user.id,
        email=user.email,
        is_email_verified=user.is_email_verified,
        display_name=user.display_name,
        avatar_url=build_avatar_url(user.avatar_key),
        theme=user.theme,
        language_tag=user.language_tag,
        uses_24_hour_clock=user.uses_24_hour_clock,
        premium=user.has_premium(get_now()),
        premium_until=user.premium_until,
        created_at=user.created_at,
    )


def list_user_rows(
    model: type[Purchase | NotificationPref | Session | DeviceToken], user: User
) -> Sequence[Any]:
    return db.session.scalars(select(model).where(model.user_id == user.id)).all()


def list_group_records(model: type[MemberName | Membership | Removal], user: User) -> Sequence[Any]:
    return db.session.execute(
        select(model.__table__, GROUP_NAME)
        .join(Group, Group.id == model.group_id)
        .where(model.user_id == user.id)
        .order_by(Group.name)
    ).all()


def list_occurrence_records(
    model: type[Rsvp | Attendance | LocationShare], user: User, *columns: SQLColumnExpression[Any]
) -> Sequence[Any]:
    return db.session.execute(
        select(model.__table__, GROUP_NAME, Occurrence.title, Occurrence.starts_at, *columns)
        .join(Occurrence, Occurrence.id == model.occurrence_id)
        .join(Group, Group.id == Occurrence.group_id)
        .where(model.user_id == user.id)
        .order_by(Occurrence.starts_at)
    ).all()


def list_standing_answers(user: User) -> Sequence[Any]:
    return db.session.execute(
        select(StandingAnswer.__table__, GROUP_NAME, Series.title)
        .join(Series, Series.id == StandingAnswer.series_id)
        .join(Group, Group.id == Series.group_id)
        .where(StandingAnswer.user_id == user.id)
        .order_by(Group.name, Series.title)
    ).all()


def list_away_periods(user: User) -> Sequence[Any]:
    return db.session.execute(
        select(AwayPeriod.__table__, GROUP_NAME)
        .outerjoin(Group, Group.id == AwayPeriod.group_id)
        .where(AwayPeriod.user_id == user.id)
        .order_by(AwayPeriod.start_date)
    ).all()


def list_invitations(condition: ColumnElement[bool]) -> Sequence[Any]:
    return db.session.execute(
        select(EmailInvitation.__table__, GROUP_NAME)
        .join(Group, Group.id == EmailInvitation.group_id)
        .where(condition)
        .order_by(EmailInvitation.invited_at)
    ).all()


def list_notifications(user: User) -> Sequence[Any]:
    return db.session.execute(
        select(OutboxEvent.kind, Delivery.channel, Delivery.processed_at)
        .join(Delivery, Delivery.event_id == OutboxEvent.id)
        .where(Delivery.user_id == user.id)
        .order_by(Delivery.id)
    ).all()


def list_seen_changes(user: User) -> Sequence[Any]:
    snapshot = OccurrenceRevision.current
    return db.session.execute(
        select(
            GROUP_NAME,
            snapshot["title"].astext.label("title"),
            snapshot["time_and_venue"]["starts_at"].astext.label("starts_at"),
        )
        .select_from(SeenRevision)
        .join(OccurrenceRevision)
        .join(Group, Group.id == OccurrenceRevision.group_id)
        .where(SeenRevision.user_id == user.id)
        .order_by(OccurrenceRevision.id)
    ).all()
