"""Roles, removal and leaving. Every change needs the lock on the group."""

from uuid import UUID

from regulars.domain.enums import Role
from regulars.domain.errors import RefusalError
from regulars.domain.invite_codes import generate_invite_code
from regulars.models import Group, Membership, Removal, db
from regulars.services.authorization import GroupAccess, Permission, check_permission, load_member
from regulars.services.groups.memberships import end_membership
from regulars.services.groups.placeholder_members import discard_placeholder_member
from regulars.services.groups.succession import find_successor, grant_admin_role
from regulars.services.realtime import emit_group_changed


def is_last_admin(access: GroupAccess) -> bool:
    """A suspended or read-only admin is ignored if another member has write access."""
    if not access.is_admin:
        return False
    successor = find_successor(access.group.id, access.user.id)
    return successor is None or successor.role is not Role.ADMIN


def is_only_account(access: GroupAccess) -> bool:
    """Return whether every other member is a placeholder member."""
    return access.is_admin and find_successor(access.group.id, access.user.id) is None


def can_promote(access: GroupAccess) -> bool:
    """The last admin of a read-only group may promote, so that the group gets a writable admin."""
    return access.is_admin and (not access.is_read_only or is_last_admin(access))


def change_role(access: GroupAccess, user_id: UUID, role: Role) -> None:
    if not (role is Role.ADMIN and can_promote(access)):
        check_permission(access, Permission.ADMIN_WRITE)
    user, membership = load_member(access, user_id)
    if membership.role is role:
        return
    if user.is_placeholder:
        raise RefusalError("no_account", "A name-only member can’t be an admin")
    if role is Role.ADMIN:
        grant_admin_role(membership, is_automatic=False)
        return
    if user_id == access.user.id:
        check_not_last_admin(access)
    membership.role = role
    emit_group_changed(access.group.id)


def remove_member(access: GroupAccess, user_id: UUID, *, keep_invite_code: bool) -> None:
    """With the same invite code, the removed member could rejoin from a new account."""
    if user_id == access.user.id:
        leave_group(access)
        return
    group = access.group
    user, membership = load_member(access, user_id)
    end_membership(membership, access.user.id)
    if user.is_placeholder:
        discard_placeholder_member(user)
    elif keep_invite_code:
        db.session.merge(Removal(group_id=group.id, user_id=user_id, invite_code=group.invite_code))
    else:
        regenerate_invite_code(group)


def leave_group(access: GroupAccess) -> None:
    check_not_last_admin(access)
    end_membership(
        db.session.get_one(Membership, (access.group.id, access.user.id)), access.user.id
    )


def regenerate_invite_code(group: Group) -> None:
    group.invite_code = generate_invite_code()
    emit_group_changed(group.id)


def check_not_last_admin(access: GroupAccess) -> None:
    if not is_last_admin(access):
        return
    if is_only_account(access):
        raise RefusalError("last_admin", "Nobody else could take over. Delete the group instead.")
    raise RefusalError(
        "last_admin", "No other admin can manage this group. Make someone else an admin first."
    )
