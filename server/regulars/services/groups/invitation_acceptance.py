"""Joining a group by its invite code or by an emailed invitation."""

from uuid import UUID

from sqlalchemy import delete, select

from regulars.models import EmailInvitation, Group, Membership, User, db
from regulars.services.accounts.sessions import lock_user
from regulars.services.authorization import LOCK_GROUP
from regulars.services.groups.email_invitations import find_invitation_by_token
from regulars.services.groups.invitations import (
    PersonalLinkExpiredError,
    admit_user,
    check_not_removed,
    find_invited_group,
    is_member,
)
from regulars.services.groups.placeholder_claims import merge_placeholder_member
from regulars.services.groups.received_invitations import (
    find_received_invitation,
    load_received_invitation,
)


def load_invitation(token: str) -> tuple[EmailInvitation, str]:
    """Return the pending invitation and its address."""
    invitation = find_invitation_by_token(token)
    if invitation is None or invitation.email is None:
        raise PersonalLinkExpiredError
    return invitation, invitation.email


def find_invited_placeholder(invitation: EmailInvitation) -> User | None:
    """Return the placeholder member that `invitation` takes over, unless it was removed."""
    return db.session.scalar(
        select(User).join(Membership).where(User.id == invitation.placeholder_id)
    )


def accept_invitation(user: User, token: str) -> Group:
    """`user` has the invited address. An admin chose it, so an earlier removal does not apply."""
    lock_user(user)
    db.session.execute(LOCK_GROUP, {"group_id": load_invitation(token)[0].group_id})
    # Loaded again, because an admin may have withdrawn it before the lock was granted.
    invitation, _ = load_invitation(token)
    return redeem_invitation(user, invitation)


def accept_received_invitation(user: User, group_id: UUID) -> Group:
    """Idempotent: an existing membership is left unchanged."""
    lock_user(user)
    db.session.execute(LOCK_GROUP, {"group_id": group_id})
    group = db.session.get(Group, group_id)
    if group is not None and is_member(user, group):
        return group
    return redeem_invitation(user, load_received_invitation(user, group_id))


def join_group(user: User, invite_text: str) -> Group:
    """Idempotent. An invitation to the user's address is used too, for its placeholder member."""
    lock_user(user)
    group = find_invited_group(invite_text, lock=True)
    if is_member(user, group):
        return group
    check_not_removed(user, group)
    if invitation := find_received_invitation(user, group.id):
        return redeem_invitation(user, invitation)
    admit_user(user, group)
    return group


def redeem_invitation(user: User, invitation: EmailInvitation) -> Group:
    """The caller has locked `user` and the group. A refusal precedes every write."""
    group = db.session.get_one(Group, invitation.group_id)
    placeholder = find_invited_placeholder(invitation)
    if placeholder is not None:
        merge_placeholder_member(group, placeholder, user)
    elif not is_member(user, group):
        admit_user(user, group)
    db.session.execute(delete(EmailInvitation).filter_by(id=invitation.id))
    return group
