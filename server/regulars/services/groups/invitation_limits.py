"""Limits on invitation emails: by sender, by recipient, and by the recipient's opt-out."""

from datetime import timedelta

from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy.dialects.postgresql import insert

from regulars.context import build_public_url, get_now, get_settings
from regulars.domain.enums import OutboxKind
from regulars.domain.errors import ForbiddenError, NotFoundError, RefusalError
from regulars.domain.limits import DAILY_INVITATION_LIMIT
from regulars.domain.mailboxes import compute_mailbox
from regulars.models import InvitationOptOut, InvitationQuota, User, db
from regulars.services.accounts.email_limits import EmailLimitError, consume_allowance
from regulars.services.tokens import hash_token

QUOTA_PERIOD = timedelta(days=1)


class InvitationLimitError(RefusalError):
    status_code = 429

    def __init__(self) -> None:
        super().__init__(
            "invitation_limit_reached",
            f"You can send {DAILY_INVITATION_LIMIT} invitations a day. "
            "Try again in 24 hours, or share the group’s link.",
        )


def hash_mailbox(email: str) -> str:
    return hash_token(compute_mailbox(email))


def count_remaining_invitations(admin: User) -> int:
    quota = db.session.get(InvitationQuota, hash_mailbox(admin.require_email()))
    is_current = quota is not None and quota.expires_at > get_now()
    return DAILY_INVITATION_LIMIT - (quota.email_count if quota and is_current else 0)


def lock_quota(admin: User) -> InvitationQuota:
    """Return the quota of the current period. An admin without a verified address has none."""
    if not admin.is_email_verified:
        raise ForbiddenError("email_unverified", "Confirm your own email before you invite others")
    now = get_now()
    quota = db.session.scalars(
        insert(InvitationQuota)
        .values(mailbox_hash=hash_mailbox(admin.require_email()), email_count=0, expires_at=now)
        # The update changes nothing. It locks the existing row and returns it.
        .on_conflict_do_update(
            index_elements=[InvitationQuota.mailbox_hash],
            set_={"email_count": InvitationQuota.email_count},
        )
        .returning(InvitationQuota)
        .execution_options(populate_existing=True)
    ).one()
    if quota.expires_at <= now:
        quota.email_count, quota.expires_at = 0, now + QUOTA_PERIOD
    return quota


def consume_invitation_allowance(quota: InvitationQuota, email: str) -> None:
    """Count one email. Raise a refusal, and count nothing, if the sender or inbox is at a limit."""
    if quota.email_count >= DAILY_INVITATION_LIMIT:
        raise InvitationLimitError
    if not consume_allowance(f"{OutboxKind.EMAIL_INVITATION}:{compute_mailbox(email)}"):
        raise EmailLimitError
    quota.email_count += 1


def create_opt_out_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_settings().secret_key, salt="invitation-opt-out")


def build_opt_out_url(email: str) -> str:
    """The link is not stored and does not expire, so it outlives the invitation."""
    token = create_opt_out_serializer().dumps(hash_mailbox(email))
    return build_public_url(f"/stop-invitations/{token}")


def parse_opt_out_token(token: str) -> str:
    """Return the mailbox's hash."""
    try:
        return str(create_opt_out_serializer().loads(token))
    except BadData as error:
        raise NotFoundError from error


def record_opt_out(token: str) -> None:
    statement = insert(InvitationOptOut).values(mailbox_hash=parse_opt_out_token(token))
    db.session.execute(statement.on_conflict_do_nothing())


def has_opted_out(email: str) -> bool:
    return db.session.get(InvitationOptOut, hash_mailbox(email)) is not None
