"""Changing a user's address. The old one applies until a code sent to the new one is entered."""

from uuid import uuid4

from sqlalchemy import delete, update
from sqlalchemy.exc import IntegrityError

from regulars.domain.enums import OutboxKind
from regulars.domain.errors import InvalidFieldError
from regulars.models import ReportedMessage, RsvpLinkToken, Session, User, db
from regulars.schemas.accounts import EmailChangeInput, EmailChangeRequestInput
from regulars.services.accounts.accounts import (
    check_current_password,
    find_user,
    revoke_emailed_links,
)
from regulars.services.accounts.email_limits import consume_account_email_allowance
from regulars.services.accounts.email_verification import (
    consume_verification_code,
    mark_email_verified,
)
from regulars.services.accounts.sessions import lock_session
from regulars.services.accounts.suspensions import is_address_suspended
from regulars.services.outbox import enqueue_event


def request_email_change(session: Session, change: EmailChangeRequestInput) -> None:
    check_current_password(session, change.current_password)
    lock_session(session)
    if change.email == session.user.email:
        raise InvalidFieldError("email", "This is your current address", "email_unchanged")
    check_email_available(change.email)
    consume_account_email_allowance(OutboxKind.EMAIL_CHANGE_CODE, change.email)
    enqueue_address_email(OutboxKind.EMAIL_CHANGE_CODE, session.user, change.email)


def change_email(session: Session, change: EmailChangeInput) -> None:
    """Repeating a completed change has no effect."""
    user = session.user
    lock_session(session)
    if change.email == user.email and user.is_email_verified:
        return
    consume_verification_code(user, change.email, change.verification_code)
    check_email_available(change.email)
    # The old mailbox may belong to another person, so its links are revoked.
    revoke_emailed_links(user)
    db.session.execute(delete(RsvpLinkToken).where(RsvpLinkToken.user_id == user.id))
    if user.is_email_verified:
        enqueue_address_email(OutboxKind.EMAIL_CHANGED, user, user.require_email())
    user.email = change.email
    try:
        db.session.flush()
    # A registration of the same address committed after check_email_available.
    except IntegrityError as error:
        raise build_email_taken_error() from error
    mark_email_verified(user)
    # The operator suspends a reported sender by `sender_email`.
    db.session.execute(
        update(ReportedMessage).filter_by(sender_id=user.id).values(sender_email=user.email)
    )


def check_email_available(email: str) -> None:
    if find_user(email) is not None or is_address_suspended(email):
        raise build_email_taken_error()


def enqueue_address_email(kind: OutboxKind, user: User, email: str) -> None:
    enqueue_event(kind, str(uuid4()), payload={"user_id": str(user.id), "email": email})


def build_email_taken_error() -> InvalidFieldError:
    return InvalidFieldError("email", "Another account uses this email", "email_taken")
