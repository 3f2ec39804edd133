"""Builds the member list for one user's access."""

from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression, func, select

from regulars.domain.enums import Role
from regulars.models import Membership, User, db
from regulars.models.member_names import build_member_name_column
from regulars.schemas.members import MemberListView, MemberView, UserSummary
from regulars.services.accounts.member_names import MemberNames, load_member_names
from regulars.services.accounts.reachability import find_unreachable_user_ids
from regulars.services.accounts.user_views import build_avatar_url
from regulars.services.authorization import GroupAccess
from regulars.services.groups.email_invitations import list_pending_invitations
from regulars.services.groups.members import can_promote
from regulars.services.occurrences.attendance_history import load_recent_attendance


def build_name_order(group_id: UUID) -> tuple[SQLColumnExpression[Any], ...]:
    return func.lower(build_member_name_column(group_id)), User.id


def build_user_summary(user: User, names: MemberNames) -> UserSummary:
    return UserSummary(
        user_id=user.id,
        display_name=names.get_name(user),
        avatar_url=build_avatar_url(user.avatar_key),
    )


def list_members(group_id: UUID) -> list[tuple[User, Membership]]:
    rows = db.session.execute(
        select(User, Membership)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.group_id == group_id)
        .order_by(*build_name_order(group_id))
    )
    return [(user, membership) for user, membership in rows]


def build_member_list(access: GroupAccess) -> MemberListView:
    group_id = access.group.id
    recent_attendance = load_recent_attendance(group_id) if access.is_admin else None
    unreachable_ids = find_unreachable_user_ids(group_id) if access.is_admin else set()
    names = load_member_names(group_id)
    items = [
        MemberView(
            **dict(build_user_summary(user, names)),
            role=membership.role,
            is_placeholder=user.is_placeholder,
            joined_at=membership.joined_at,
            flaky=membership.flaky if access.is_admin else None,
            is_unreachable=user.id in unreachable_ids if access.is_admin else None,
            attendance_rate=recent_attendance.compute_rate(membership)
            if recent_attendance
            else None,
        )
        for user, membership in list_members(group_id)
    ]
    items.sort(key=lambda member: member.role is not Role.ADMIN)
    return MemberListView(
        items=items,
        next_cursor=None,
        pending_invitations=list_pending_invitations(group_id) if access.is_admin else [],
        can_promote=can_promote(access),
    )
