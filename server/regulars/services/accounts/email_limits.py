"""Limits, by recipient, on the emails that another person can cause.

Each key has a token bucket in PostgreSQL, so the count survives account deletion and is rolled
back with a refused request.
"""

from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from regulars.context import get_now
from regulars.domain.enums import OutboxKind
from regulars.domain.errors import RefusalError
from regulars.domain.mailboxes import compute_mailbox
from regulars.models import EmailAllowance, User, db
from regulars.services.tokens import hash_token

BURST_SIZE = 5
# At most a sign-in link's lifetime, so the latest link is valid while requests are refused.
REFILL_INTERVAL = timedelta(minutes=15)
ACCOUNT_ACCESS_KINDS = {OutboxKind.SIGN_IN_LINK, OutboxKind.VERIFICATION_CODE}


class EmailLimitError(RefusalError):
    status_code = 429

    def __init__(self) -> None:
        super().__init__(
            "rate_limited",
            "We can’t send another email to this inbox yet. Look for a recent one from us, "
            f"or try again in {REFILL_INTERVAL.seconds // 60} minutes.",
        )


def consume_account_email_allowance(kind: OutboxKind, email: str) -> None:
    """Raise `EmailLimitError` if no email of `kind` may be sent to `email` now.

    All kinds and spellings of a mailbox share one bucket, except a verified address and the
    ACCOUNT_ACCESS_KINDS to the canonical spelling. Those have a bucket per kind, so that other
    users cannot lock the owner out: each request for a link sends the owner a valid one, and only
    the account itself requests its codes.
    """
    mailbox = compute_mailbox(email)
    is_verified = db.session.scalar(select(User.is_email_verified).where(User.email == email))
    has_own_bucket = is_verified or (kind in ACCOUNT_ACCESS_KINDS and email == mailbox)
    if not consume_allowance(f"{kind}:{email}" if has_own_bucket else mailbox):
        raise EmailLimitError


def consume_allowance(key: str) -> bool:
    """Take one email from the bucket of `key`, and return False if it is empty."""
    now = get_now()
    statement = (
        insert(EmailAllowance)
        .values(key_hash=hash_token(key), expires_at=now + REFILL_INTERVAL)
        .on_conflict_do_update(
            index_elements=[EmailAllowance.key_hash],
            set_={"expires_at": func.greatest(EmailAllowance.expires_at, now) + REFILL_INTERVAL},
            where=EmailAllowance.expires_at <= now + (BURST_SIZE - 1) * REFILL_INTERVAL,
        )
        .returning(EmailAllowance.key_hash)
    )
    return db.session.scalar(statement) is not None
