"""The group data that is visible to any holder of its invite code."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import select

from regulars.context import get_now
from regulars.domain.date_labels import format_schedule
from regulars.domain.date_styles import DateStyle
from regulars.domain.enums import Role, Status
from regulars.domain.recurrence_labels import format_recurrence
from regulars.models import Group, Membership, Occurrence, Series, User, db
from regulars.schemas.media import GroupPictureView
from regulars.services.groups.memberships import count_members
from regulars.services.media.group_pictures import build_group_picture
from regulars.services.series.generation import build_schedule

MAX_SCHEDULE_COUNT = 3


@dataclass(frozen=True)
class InvitationCard:
    group_name: str
    picture: GroupPictureView
    description: str
    invite_code: str
    # The admin who joined first. An invite code does not identify who shared it.
    inviter_name: str | None
    member_count: int
    schedule_labels: list[str]


def build_invitation_card(group: Group, style: DateStyle) -> InvitationCard:
    inviter_name = db.session.scalar(
        select(User.display_name)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.group_id == group.id, Membership.role == Role.ADMIN, ~User.is_suspended)
        .order_by(Membership.joined_at, Membership.join_sequence)
        .limit(1)
    )
    return InvitationCard(
        group_name=group.name,
        picture=build_group_picture(group),
        description=group.description,
        invite_code=group.invite_code,
        inviter_name=inviter_name,
        member_count=count_members(group.id),
        schedule_labels=list_schedule_labels(group, style),
    )


def list_schedule_labels(group: Group, style: DateStyle) -> list[str]:
    """Describe the series that have a future occurrence, or else the next one-off."""
    future_occurrences = select(Occurrence).where(
        Occurrence.group_id == group.id,
        Occurrence.starts_at > get_now(),
        Occurrence.status != Status.CANCELLED,
    )
    series_ids = future_occurrences.with_only_columns(Occurrence.series_id)
    running_series = db.session.scalars(
        select(Series)
        .where(Series.active, Series.id.in_(series_ids))
        .order_by(Series.created_at, Series.id)
        .limit(MAX_SCHEDULE_COUNT)
    ).all()
    if running_series:
        return [
            format_recurrence(
                build_schedule(series, group.time_zone),
                timedelta(minutes=series.duration_min),
                style,
            )
            for series in running_series
        ]
    occurrence = db.session.scalar(future_occurrences.order_by(Occurrence.starts_at).limit(1))
    if occurrence is None:
        return []
    return [f"Next: {format_schedule(occurrence.time_and_venue, style)}"]
