"""Verification of an address by a 6-digit code."""

import hmac
import secrets
from datetime import timedelta
from uuid import uuid4

from regulars.context import get_now
from regulars.domain.enums import OutboxKind
from regulars.domain.errors import InvalidFieldError
from regulars.models import User, VerificationCode, db
from regulars.services.accounts.email_limits import consume_account_email_allowance
from regulars.services.accounts.late_invitations import enqueue_late_invitations
from regulars.services.accounts.sessions import lock_user
from regulars.services.outbox import enqueue_event
from regulars.services.tokens import hash_token
from regulars.services.transaction import commit

CODE_DIGIT_COUNT = 6
CODE_LIFETIME = timedelta(minutes=15)
MAX_ATTEMPT_COUNT = 5


def request_verification_code(user: User) -> None:
    if not user.is_email_verified:
        consume_account_email_allowance(OutboxKind.VERIFICATION_CODE, user.require_email())
        enqueue_event(OutboxKind.VERIFICATION_CODE, str(uuid4()), payload={"user_id": str(user.id)})


def create_verification_code(user: User, email: str) -> str:
    """Replace the user's code with one for `email`. Called at send time, so the outbox has none."""
    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    db.session.merge(
        VerificationCode(
            user_id=user.id,
            email=email,
            code_hash=hash_token(code),
            attempt_count=0,
            expires_at=get_now() + CODE_LIFETIME,
        )
    )
    return code


def verify_email(user: User, typed_code: str) -> None:
    lock_user(user)
    if not user.is_email_verified:
        consume_verification_code(user, user.require_email(), typed_code)
        mark_email_verified(user)


def consume_verification_code(user: User, email: str, typed_code: str) -> None:
    """Delete the code, or refuse unless `typed_code` was sent to `email`. `user` is locked."""
    stored_code = db.session.get(VerificationCode, user.id, with_for_update=True)
    if (
        stored_code is None
        or stored_code.email != email
        or stored_code.expires_at <= get_now()
        or stored_code.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise InvalidFieldError(
            "verificationCode", "This code has expired. Send a new one.", "code_expired"
        )
    digits = "".join(str(int(character)) for character in typed_code if character.isdecimal())
    if not hmac.compare_digest(stored_code.code_hash, hash_token(digits)):
        stored_code.attempt_count += 1
        # The exception would otherwise roll back the increment of attempt_count.
        commit()
        raise InvalidFieldError("verificationCode", "That code isn’t right", "wrong_code")
    db.session.delete(stored_code)


def mark_email_verified(user: User) -> None:
    if not user.is_email_verified:
        user.is_email_verified = True
        enqueue_late_invitations(user.id)
