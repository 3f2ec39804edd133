"""The pending email invitations to a user's own address.

Anyone can register an address, so only its verified owner has them.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, exists, select

from regulars.context import get_now
from regulars.domain.date_styles import build_date_style
from regulars.domain.errors import NotFoundError
from regulars.models import EmailInvitation, Group, Membership, User, db
from regulars.schemas.groups import ReceivedInvitationView
from regulars.services.authorization import LOCK_GROUP
from regulars.services.groups.email_invitations import erase_invited_addresses
from regulars.services.groups.invitation_cards import build_invitation_card
from regulars.services.groups.invitation_limits import has_opted_out
from regulars.services.realtime import emit_group_changed

MAX_LISTED_COUNT = 5
SELECT_RECEIVED = (
    select(EmailInvitation, Group)
    .join(Group, Group.id == EmailInvitation.group_id)
    .where(EmailInvitation.email == bindparam("email"))
    .where(EmailInvitation.expires_at > bindparam("now"))
    .where(
        ~exists().where(Membership.group_id == Group.id, Membership.user_id == bindparam("user_id"))
    )
    .order_by(EmailInvitation.invited_at.desc(), EmailInvitation.id)
)


def load_received_rows(user: User) -> Sequence[tuple[EmailInvitation, Group]]:
    if not user.is_email_verified:
        return []
    parameters = {"email": user.email, "user_id": user.id, "now": get_now()}
    return db.session.execute(SELECT_RECEIVED, parameters).all()


def list_received_invitations(user: User) -> Sequence[tuple[EmailInvitation, Group]]:
    """Return the newest ones, or none if the user has stopped invitations."""
    rows = load_received_rows(user)
    if rows and user.email and has_opted_out(user.email):
        return []
    return rows[:MAX_LISTED_COUNT]


def build_received_invitation_views(user: User) -> list[ReceivedInvitationView]:
    views = []
    for _, group in list_received_invitations(user):
        style = build_date_style(user.locale_preference, group.time_zone)
        card = build_invitation_card(group, style)
        views.append(ReceivedInvitationView.model_validate(vars(card) | {"group_id": group.id}))
    return views


def find_received_invitation(user: User, group_id: UUID) -> EmailInvitation | None:
    return next((item for item, group in load_received_rows(user) if group.id == group_id), None)


def load_received_invitation(user: User, group_id: UUID) -> EmailInvitation:
    invitation = find_received_invitation(user, group_id)
    if invitation is None:
        raise NotFoundError(message="This invitation was withdrawn or has expired")
    return invitation


def decline_invitation(user: User, group_id: UUID) -> None:
    """Idempotent. It has the effect of a withdrawal, so the group's limit of emails still holds."""
    if invitation := find_received_invitation(user, group_id):
        db.session.execute(LOCK_GROUP, {"group_id": group_id})
        erase_invited_addresses(EmailInvitation.id == invitation.id)
        emit_group_changed(group_id)
