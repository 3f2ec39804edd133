"""Joining a group by an emailed invitation."""

from sqlalchemy import select

from regulars.models import EmailInvitation, Group, Membership, User, db
from regulars.services.accounts.sessions import lock_user
from regulars.services.authorization import LOCK_GROUP
from regulars.services.groups.email_invitations import find_invitation_by_token
from regulars.services.groups.invitations import PersonalLinkExpiredError, admit_user, is_member
from regulars.services.groups.placeholder_claims import merge_placeholder_member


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
    group = db.session.get_one(Group, invitation.group_id)
    placeholder = find_invited_placeholder(invitation)
    db.session.delete(invitation)
    if placeholder is not None:
        merge_placeholder_member(group, placeholder, user)
    elif not is_member(user, group):
        admit_user(user, group)
    return group
