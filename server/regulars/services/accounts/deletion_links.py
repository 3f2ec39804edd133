"""Emailed links that confirm the deletion of an account."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from regulars.context import build_public_url, get_now
from regulars.domain.enums import OutboxKind
from regulars.models import (
    AccountDeletionLink,
    User,
    db,
)
from regulars.services.accounts.accounts import find_user
from regulars.services.accounts.email_limits import consume_account_email_allowance
from regulars.services.outbox import enqueue_event
from regulars.services.tokens import generate_token, hash_token

DELETION_LINK_LIFETIME = timedelta(minutes=30)


def request_deletion_link(email: str) -> None:
    """Enqueue the email, unless no user has the address `email`."""
    consume_account_email_allowance(OutboxKind.ACCOUNT_DELETION, email)
    user = find_user(email)
    if user is not None:
        enqueue_event(OutboxKind.ACCOUNT_DELETION, str(uuid4()), payload={"user_id": str(user.id)})


def create_deletion_url(user: User) -> str:
    """Create a link. Called at send time, so that the outbox never holds a token."""
    token = generate_token()
    expires_at = get_now() + DELETION_LINK_LIFETIME
    db.session.merge(
        AccountDeletionLink(user_id=user.id, token_hash=hash_token(token), expires_at=expires_at)
    )
    return build_public_url(f"/delete-account/{token}")


def find_deletion_link_user(token: str) -> User | None:
    return db.session.scalar(
        select(User)
        .join(AccountDeletionLink)
        .where(
            AccountDeletionLink.token_hash == hash_token(token),
            AccountDeletionLink.expires_at > get_now(),
        )
    )
