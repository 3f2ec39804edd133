"""Invite codes, and the checks that every way to join shares."""

from sqlalchemy import select

from regulars.domain.enums import Role
from regulars.domain.errors import ForbiddenError, InvalidFieldError, RefusalError
from regulars.domain.invite_codes import parse_invite_code
from regulars.domain.limits import MAX_MEMBERS_PER_GROUP
from regulars.models import Group, Membership, Removal, User, db
from regulars.schemas.groups import InvitationView
from regulars.services.accounts.late_invitations import enqueue_late_invitations
from regulars.services.chat.join_messages import announce_join
from regulars.services.groups.memberships import (
    add_membership,
    check_group_limit,
    count_members,
)
from regulars.services.media.group_pictures import build_group_picture
from regulars.services.occurrences.away_periods import apply_periods_to_group


class PersonalLinkExpiredError(RefusalError):
    status_code = 410

    def __init__(self) -> None:
        super().__init__(
            "link_expired",
            "It was already used, was withdrawn or has expired. Ask your organiser for a new one.",
        )


def find_invited_group(invite_text: str, *, lock: bool = False) -> Group:
    statement = select(Group).where(Group.invite_code == parse_invite_code(invite_text))
    group = db.session.scalar(statement.with_for_update(key_share=True) if lock else statement)
    if group is None:
        raise InvalidFieldError(
            "inviteCode",
            "No group has this code. Check it with your organiser.",
            "unknown_invite_code",
        )
    return group


def preview_invitation(user: User, invite_text: str) -> InvitationView:
    """Raise the errors of `join_group`, except the tier limit, which a purchase removes."""
    group = find_invited_group(invite_text)
    has_joined = is_member(user, group)
    if not has_joined:
        check_can_join(user, group)
    return InvitationView(
        group_name=group.name,
        picture=build_group_picture(group),
        description=group.description,
        member_count=count_members(group.id),
        joined_group_id=group.id if has_joined else None,
    )


def admit_user(user: User, group: Group) -> None:
    """The last step of every way to join. The caller has locked `user` and `group`."""
    check_group_size(group)
    check_group_limit(user)
    add_membership(user, group, Role.MEMBER)
    apply_periods_to_group(user, group.id)
    enqueue_late_invitations(user.id, group.id)
    announce_join(group.id, user.id)


def check_can_join(user: User, group: Group) -> None:
    check_not_removed(user, group)
    check_group_size(group)


def check_not_removed(user: User, group: Group) -> None:
    removal = db.session.get(Removal, (group.id, user.id))
    if removal is not None and removal.invite_code == group.invite_code:
        raise ForbiddenError(
            "removed_from_group", "You were removed from this group. Ask an admin for a new code."
        )


def check_group_size(group: Group) -> None:
    if count_members(group.id) >= MAX_MEMBERS_PER_GROUP:
        raise RefusalError(
            "limit_reached", f"This group has reached its {MAX_MEMBERS_PER_GROUP:,} members"
        )


def is_member(user: User, group: Group) -> bool:
    return db.session.get(Membership, (group.id, user.id)) is not None
