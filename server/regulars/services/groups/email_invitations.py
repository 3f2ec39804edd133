"""Invitations by email. Every change needs the lock on the group.

Nothing here depends on whether an address has an account or has opted out, so an admin learns
neither.
"""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import ColumnElement, delete, func, select, update

from regulars.context import build_public_url, get_now, get_settings
from regulars.domain.enums import OutboxKind
from regulars.domain.errors import NotFoundError, RefusalError
from regulars.domain.limits import INVITATION_LIFETIME_DAYS
from regulars.domain.member_names import compute_name_key
from regulars.models import EmailInvitation, User, db
from regulars.schemas.member_imports import PendingInvitationView
from regulars.services.accounts.member_names import load_placeholder_ids_by_name_key
from regulars.services.authorization import GroupAccess
from regulars.services.groups.invitation_limits import consume_invitation_allowance, lock_quota
from regulars.services.outbox import enqueue_event
from regulars.services.realtime import emit_group_changed
from regulars.services.tokens import hash_token

# The invitation and one resend.
MAX_EMAIL_COUNT = 2


def build_pending_condition() -> ColumnElement[bool]:
    return EmailInvitation.email.is_not(None) & (EmailInvitation.expires_at > get_now())


def find_pending_invitation(invitation_id: UUID) -> EmailInvitation | None:
    statement = select(EmailInvitation).filter_by(id=invitation_id).where(build_pending_condition())
    return db.session.scalar(statement.execution_options(populate_existing=True))


def load_invitations_by_hash(group_id: UUID) -> dict[str, EmailInvitation]:
    """Return the pending and withdrawn invitations, by `email_hash`."""
    invitations = db.session.scalars(
        select(EmailInvitation).where(
            EmailInvitation.group_id == group_id, EmailInvitation.expires_at > get_now()
        )
    )
    return {invitation.email_hash: invitation for invitation in invitations}


def list_pending_invitations(group_id: UUID) -> list[PendingInvitationView]:
    rows = db.session.execute(
        select(
            EmailInvitation.__table__,
            (EmailInvitation.email_count < MAX_EMAIL_COUNT).label("can_resend"),
        )
        .where(EmailInvitation.group_id == group_id, build_pending_condition())
        .order_by(func.lower(EmailInvitation.display_name + EmailInvitation.email))
    )
    return [PendingInvitationView.model_validate(row) for row in rows]


def invite_addresses(
    access: GroupAccess, people: Sequence[tuple[str, str]]
) -> Sequence[RefusalError]:
    """Invite each (email, display name), and return one refusal for each that a limit prevents."""
    group_id = access.group.id
    quota = lock_quota(access.user)
    db.session.execute(
        delete(EmailInvitation).where(
            EmailInvitation.group_id == group_id, EmailInvitation.expires_at <= get_now()
        )
    )
    invitation_by_hash = load_invitations_by_hash(group_id)
    placeholder_id_by_key = load_placeholder_ids_by_name_key(group_id)
    refusals = []
    with db.session.no_autoflush:
        # In one order, so that concurrent imports lock the allowances without a deadlock.
        for email, display_name in sorted(people):
            try:
                consume_invitation_allowance(quota, email)
            except RefusalError as refusal:
                refusals.append(refusal)
                continue
            email_hash = hash_token(email)
            invitation = invitation_by_hash.get(email_hash) or EmailInvitation(
                id=uuid4(), group_id=group_id, email_hash=email_hash, email_count=0
            )
            invitation.email, invitation.display_name = email, display_name
            invitation.placeholder_id = placeholder_id_by_key.get(compute_name_key(display_name))
            db.session.add(invitation)
            enqueue_invitation_email(invitation, access.user)
    return refusals


def enqueue_invitation_email(invitation: EmailInvitation, admin: User) -> None:
    invitation.email_count += 1
    invitation.invited_by_id, invitation.invited_at = admin.id, get_now()
    invitation.expires_at = get_now() + timedelta(days=INVITATION_LIFETIME_DAYS)
    enqueue_event(
        OutboxKind.EMAIL_INVITATION,
        f"{invitation.id}:{invitation.email_count}",
        payload={"invitation_id": str(invitation.id), "email_count": invitation.email_count},
    )


def resend_invitation(access: GroupAccess, invitation_id: UUID) -> None:
    invitation = find_pending_invitation(invitation_id)
    if invitation is None or invitation.email is None or invitation.group_id != access.group.id:
        raise NotFoundError(message="This invitation was accepted, withdrawn or has expired")
    if invitation.email_count >= MAX_EMAIL_COUNT:
        raise RefusalError("already_resent", "This invitation was already sent again once")
    consume_invitation_allowance(lock_quota(access.user), invitation.email)
    enqueue_invitation_email(invitation, access.user)
    emit_group_changed(access.group.id)


def withdraw_invitation(access: GroupAccess, invitation_id: UUID) -> None:
    """Idempotent, but an invitation that was accepted meanwhile is reported."""
    is_match = (EmailInvitation.id == invitation_id) & (EmailInvitation.group_id == access.group.id)
    if not erase_invited_addresses(is_match):
        raise NotFoundError(message="This invitation was accepted or has expired")
    emit_group_changed(access.group.id)


def erase_invited_addresses(condition: ColumnElement[bool]) -> bool:
    """Withdraw the matching invitations, and return whether there was one."""
    statement = update(EmailInvitation).where(condition).values(email=None, display_name="")
    return db.session.scalar(statement.returning(EmailInvitation.id)) is not None


def delete_user_invitation(group_id: UUID, user_id: UUID) -> None:
    email = select(User.email).where(User.id == user_id).scalar_subquery()
    db.session.execute(
        delete(EmailInvitation).filter_by(group_id=group_id, email=email),
        execution_options={"synchronize_session": False},
    )


def create_invitation_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_settings().secret_key, salt="email-invitation")


def build_invitation_url(invitation: EmailInvitation) -> str:
    """The token is signed and not stored, so the first email still works after a resend."""
    token = create_invitation_serializer().dumps(invitation.id.hex)
    return build_public_url(f"/invitation/{token}")


def find_invitation_by_token(token: str) -> EmailInvitation | None:
    try:
        invitation_id = UUID(create_invitation_serializer().loads(token))
    except BadData:
        return None
    return find_pending_invitation(invitation_id)
