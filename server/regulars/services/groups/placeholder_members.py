"""Members without an account. Every change needs the lock on the group.

A placeholder member is a User without an address, so rosters and attendance need no special case.
"""

from collections.abc import Sequence
from dataclasses import replace
from typing import TypeVar
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, insert

from regulars.context import get_now
from regulars.domain.enums import Role
from regulars.domain.errors import RefusalError
from regulars.domain.limits import MAX_MEMBERS_PER_GROUP
from regulars.models import ClaimLink, Group, LedgerEntry, Membership, Rsvp, User, db
from regulars.services.accounts.member_names import assign_member_names, update_member_names
from regulars.services.authorization import GroupAccess, Permission, check_permission, load_member
from regulars.services.groups.memberships import count_members
from regulars.services.realtime import emit_group_changed

Access = TypeVar("Access", bound=GroupAccess)


def add_placeholder_members(group: Group, display_names: Sequence[str]) -> list[User]:
    remaining_count = MAX_MEMBERS_PER_GROUP - count_members(group.id)
    if len(display_names) > remaining_count:
        raise RefusalError(
            "limit_reached",
            f"A group can have {MAX_MEMBERS_PER_GROUP:,} members. "
            f"This one has room for {remaining_count:,} more.",
        )
    now = get_now()
    users = [
        User(id=uuid4(), display_name=name, placeholder_group_id=group.id, created_at=now)
        for name in display_names
    ]
    db.session.add_all(users)
    db.session.execute(
        insert(Membership),
        [{"group_id": group.id, "user_id": user.id, "joined_at": now} for user in users],
    )
    assign_member_names(group.id, users)
    return users


def load_placeholder(access: GroupAccess, user_id: UUID) -> User:
    user, _ = load_member(access, user_id)
    if not user.is_placeholder:
        raise RefusalError("has_account", "This member already has an account")
    return user


def delegate_access(access: Access, placeholder_id: UUID | None, permission: Permission) -> Access:
    """Return the access of the placeholder member that an admin acts for, or else `access`."""
    if placeholder_id is None:
        return access
    check_permission(access, permission)
    return replace(access, user=load_placeholder(access, placeholder_id), role=Role.MEMBER)


def rename_placeholder_member(access: GroupAccess, user_id: UUID, display_name: str) -> None:
    user = load_placeholder(access, user_id)
    user.display_name = display_name
    update_member_names(user)
    emit_group_changed(access.group.id)


def discard_placeholder_member(user: User) -> None:
    """Delete what remains after the membership has ended, except the name on past records."""
    db.session.execute(delete(ClaimLink).filter_by(user_id=user.id))
    has_no_records = [~exists().where(model.user_id == user.id) for model in (Rsvp, LedgerEntry)]
    db.session.execute(delete(User).where(User.id == user.id, *has_no_records))
