"""Sign-in by a single-use emailed link."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import delete, select

from regulars.context import build_public_url, get_now
from regulars.domain.enums import OutboxKind
from regulars.domain.errors import InvalidFieldError, RefusalError
from regulars.models import RsvpLinkToken, Session, SignInLink, User, VerificationCode, db
from regulars.schemas.accounts import LinkRedemptionInput, LinkRedemptionView
from regulars.schemas.validation_messages import REQUIRED_MESSAGE
from regulars.services.accounts.accounts import create_browser_user, create_user
from regulars.services.accounts.email_limits import consume_account_email_allowance
from regulars.services.accounts.email_verification import mark_email_verified
from regulars.services.accounts.sessions import create_session, revoke_sessions
from regulars.services.accounts.user_views import build_session_view
from regulars.services.outbox import enqueue_event
from regulars.services.tokens import generate_token, hash_token

LINK_LIFETIME = timedelta(minutes=15)


class SignInLinkExpiredError(RefusalError):
    def __init__(self) -> None:
        super().__init__("link_expired", "This sign-in link has expired or was already used")


def request_sign_in_link(
    email: str,
    *,
    next_path: str | None = None,
    display_name: str | None = None,
    invite_code: str | None = None,
) -> None:
    """The keyword arguments are columns of `SignInLink`."""
    # With a kind of its own, requests to join cannot use up an address's plain sign-in links.
    kind = OutboxKind.JOIN_LINK if invite_code else OutboxKind.SIGN_IN_LINK
    consume_account_email_allowance(kind, email)
    payload = {
        "email": email,
        "next_path": next_path,
        "display_name": display_name,
        "invite_code": invite_code,
    }
    enqueue_event(kind, str(uuid4()), payload=payload)


def create_sign_in_url(email: str, **columns: str | None) -> str:
    """Create a link. Called at send time, so that the outbox never holds a token."""
    token = generate_token()
    link = SignInLink(
        token_hash=hash_token(token), email=email, expires_at=get_now() + LINK_LIFETIME, **columns
    )
    db.session.add(link)
    # A phone opens /sign-in-link/ in the app, which would ignore `next_path`.
    return build_public_url(f"/continue/{token}" if link.next_path else f"/sign-in-link/{token}")


def find_sign_in_link(token: str) -> SignInLink | None:
    link = db.session.get(SignInLink, hash_token(token))
    return link if link is not None and link.expires_at > get_now() else None


def redeem_link_in_browser(
    token: str, display_name: str | None, current_session: Session | None
) -> tuple[SignInLink, Session]:
    """`display_name` is required if the address has no account and the link has no name."""
    link, user = lock_link(token)
    if user is None:
        display_name = display_name or link.display_name
        if display_name is None:
            raise InvalidFieldError("displayName", REQUIRED_MESSAGE)
        user = create_browser_user(link.email, display_name)
    db.session.delete(link)
    return link, sign_in_mailbox_owner(user, current_session)


def redeem_sign_in_link(
    redemption: LinkRedemptionInput, current_session: Session | None
) -> LinkRedemptionView:
    """Sign in. The link stays valid if the result has no session."""
    link, user = lock_link(redemption.token)
    view = LinkRedemptionView(
        email=link.email, session=None, is_other_account=False, was_password_removed=False
    )
    if current_session and current_session.user is not user and redemption.keep_account:
        view.is_other_account = True
        return view
    if user is None:
        if redemption.display_name is None:
            return view
        user = create_user(link.email, redemption.display_name, password_hash=None)
    db.session.delete(link)
    had_password = user.password_hash is not None
    view.session = build_session_view(sign_in_mailbox_owner(user, current_session))
    view.was_password_removed = had_password and user.password_hash is None
    return view


def sign_in_mailbox_owner(user: User, current_session: Session | None) -> Session:
    """Verify `user.email` and return a session, for a request that holds an emailed token.

    The caller holds the lock on `user`.
    """
    own_session = current_session if current_session and current_session.user is user else None
    # A session of the account proves that the mailbox's owner registered it.
    if not user.is_email_verified and not own_session:
        revoke_credentials(user)
    mark_email_verified(user)
    session = own_session or create_session(user)
    session.can_reset_password = True
    return session


def lock_link(token: str) -> tuple[SignInLink, User | None]:
    """Lock the link's user, if any, and then the link: the order in which links are revoked."""
    has_token = SignInLink.token_hash == hash_token(token)
    email = select(SignInLink.email).where(has_token).scalar_subquery()
    user = db.session.scalar(
        select(User)
        .where(User.email == email)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    link = db.session.scalar(select(SignInLink).where(has_token).with_for_update())
    if link is None or link.expires_at <= get_now():
        raise SignInLinkExpiredError
    return link, user


def revoke_credentials(user: User) -> None:
    """End the access of whoever registered `user.email` without owning it."""
    user.password_hash = None
    user.calendar_token = generate_token()
    revoke_sessions(Session.user_id == user.id)
    db.session.execute(delete(RsvpLinkToken).where(RsvpLinkToken.user_id == user.id))
    db.session.execute(delete(VerificationCode).where(VerificationCode.user_id == user.id))
