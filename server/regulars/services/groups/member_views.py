"""Builds the member list for one user's access."""

from uuid import UUID

from sqlalchemy import func, select

from regulars.domain.enums import Role
from regulars.models import Membership, User, db
from regulars.schemas.members import MemberListView, MemberView, UserSummary
from regulars.services.accounts.reachability import find_unreachable_user_ids
from regulars.services.accounts.user_views import build_avatar_url
from regulars.services.authorization import GroupAccess
from regulars.services.groups.members import can_promote
from regulars.services.occurrences.attendance_history import load_recent_attendance

NAME_ORDER = (func.lower(User.display_name), User.id)


def build_user_summary(user: User) -> UserSummary:
    return UserSummary(
        user_id=user.id,
        display_name=user.display_name,
        avatar_url=build_avatar_url(user.avatar_key),
    )


def list_members(group_id: UUID) -> list[tuple[User, Membership]]:
    rows = db.session.execute(
        select(User, Membership)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.group_id == group_id)
        .order_by(*NAME_ORDER)
    )
    return [(user, membership) for user, membership in rows]


def build_member_list(access: GroupAccess) -> MemberListView:
    group_id = access.group.id
    recent_attendance = load_recent_attendance(group_id) if access.is_admin else None
    unreachable_ids = find_unreachable_user_ids(group_id) if access.is_admin else set()
    items = [
        MemberView(
            **dict(build_user_summary(user)),
            role=membership.role,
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
    return MemberListView(items=items, next_cursor=None, can_promote=can_promote(access))
