"""Sign-in by a single-use emailed link."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import delete, select

from regulars.context import build_public_url, get_now
from regulars.domain.enums import OutboxKind
from regulars.domain.errors import RefusalError
from regulars.models import RsvpLinkToken, Session, SignInLink, User, VerificationCode, db
from regulars.schemas.accounts import LinkRedemptionInput, LinkRedemptionView
from regulars.services.accounts.accounts import create_user
from regulars.services.accounts.email_limits import consume_account_email_allowance
from regulars.services.accounts.sessions import create_session, revoke_sessions
from regulars.services.accounts.user_views import build_session_view
from regulars.services.outbox import enqueue_event
from regulars.services.tokens import generate_token, hash_token

LINK_LIFETIME = timedelta(minutes=15)


def request_sign_in_link(email: str) -> None:
    consume_account_email_allowance(OutboxKind.SIGN_IN_LINK, email)
    enqueue_event(OutboxKind.SIGN_IN_LINK, str(uuid4()), payload={"email": email})


def create_sign_in_url(email: str) -> str:
    """Create a link. Called at send time, so that the outbox never holds a token."""
    token = generate_token()
    db.session.add(
        SignInLink(token_hash=hash_token(token), email=email, expires_at=get_now() + LINK_LIFETIME)
    )
    return build_public_url(f"/sign-in-link/{token}")


def redeem_sign_in_link(redemption: LinkRedemptionInput) -> LinkRedemptionView:
    """Sign in. For an unknown address, the link stays valid until a display name is given."""
    link_statement = select(SignInLink).filter_by(token_hash=hash_token(redemption.token))
    # Whatever revokes a link locks the user first, so the same order avoids a deadlock.
    user = db.session.scalar(
        select(User)
        .where(User.email == link_statement.with_only_columns(SignInLink.email).scalar_subquery())
        .with_for_update(key_share=True)
    )
    link = db.session.scalar(link_statement.with_for_update())
    if link is None or link.expires_at <= get_now():
        raise RefusalError("link_expired", "This sign-in link has expired or was already used")
    if user is None:
        if redemption.display_name is None:
            return LinkRedemptionView(email=link.email, session=None)
        user = create_user(link.email, redemption.display_name, password_hash=None)
    db.session.delete(link)
    if not user.is_email_verified:
        revoke_credentials(user)
        user.is_email_verified = True
    session = create_session(user, can_reset_password=True)
    return LinkRedemptionView(email=user.email, session=build_session_view(session))


def revoke_credentials(user: User) -> None:
    """Lock out whoever registered this address without owning it."""
    user.password_hash = None
    user.calendar_token = generate_token()
    revoke_sessions(Session.user_id == user.id)
    db.session.execute(delete(RsvpLinkToken).where(RsvpLinkToken.user_id == user.id))
    db.session.execute(delete(VerificationCode).where(VerificationCode.user_id == user.id))
