"""Registration, password sign-in and the profile."""

from contextlib import suppress

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from regulars.context import get_now
from regulars.domain.enums import NotificationType
from regulars.domain.errors import InvalidFieldError, NotFoundError, UnauthenticatedError
from regulars.models import (
    AccountDeletionLink,
    Membership,
    NotificationPref,
    Session,
    SignInLink,
    User,
    db,
)
from regulars.schemas.accounts import (
    PasswordChangeInput,
    ProfileInput,
    RegistrationInput,
    SignInInput,
)
from regulars.schemas.locales import LocaleInput
from regulars.services.accounts.email_limits import EmailLimitError
from regulars.services.accounts.email_verification import request_verification_code
from regulars.services.accounts.member_names import update_member_names
from regulars.services.accounts.passwords import hash_password, is_password_correct
from regulars.services.accounts.sessions import (
    create_session,
    lock_session,
    lock_user,
    revoke_sessions,
)
from regulars.services.accounts.suspensions import check_address_not_suspended
from regulars.services.realtime import emit_group_changed


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def create_user(email: str, display_name: str, password_hash: str | None) -> User:
    user = db.session.scalar(
        insert(User)
        .values(
            email=email,
            display_name=display_name,
            password_hash=password_hash,
            created_at=get_now(),
        )
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise InvalidFieldError(
            "email", "This email already has an account. Sign in instead.", "email_taken"
        )
    check_address_not_suspended(email)
    return user


def create_browser_user(email: str, display_name: str) -> User:
    """The web pages have no chat, so chat emails start switched off. Chat pushes stay on."""
    user = create_user(email, display_name, password_hash=None)
    db.session.add(NotificationPref(user_id=user.id, type=NotificationType.CHAT, email=False))
    return user


def register_user(registration: RegistrationInput) -> Session:
    password_hash = hash_password(registration.password)
    user = create_user(registration.email, registration.display_name, password_hash)
    # Other people can use up the limit, so the account is created without a code.
    with suppress(EmailLimitError):
        request_verification_code(user)
    return create_session(user)


def sign_in_with_password(credentials: SignInInput) -> Session:
    user = find_user(credentials.email)
    if user is None:
        raise NotFoundError("unknown_user", "No account uses this email yet")
    # Returns the connection to the pool for the duration of the slow hash.
    db.session.close()
    is_correct = is_password_correct(user, credentials.password)
    # A password change that committed during the hash must not be followed by a new session.
    unchanged_user = db.session.scalar(
        select(User)
        .where(User.id == user.id, User.password_hash == user.password_hash)
        .with_for_update(read=True)
    )
    if not is_correct or unchanged_user is None:
        message = "That password isn’t right. Try again, or get a sign-in link."
        raise UnauthenticatedError("wrong_password", message, {"password": message})
    return create_session(unchanged_user)


def check_current_password(session: Session, password: str | None) -> None:
    """Raise unless `password` is correct or `session.can_reset_password` is true."""
    if not (session.can_reset_password or is_password_correct(session.user, password or "")):
        raise InvalidFieldError("currentPassword", "That password isn’t right", "wrong_password")


def change_password(session: Session, change: PasswordChangeInput) -> None:
    """Set the password, and end the user's other sessions and unused links."""
    user = session.user
    check_current_password(session, change.current_password)
    password_hash = hash_password(change.new_password)
    # A session that was revoked during the slow hashes must not set the password.
    lock_session(session)
    user.password_hash = password_hash
    session.can_reset_password = False
    revoke_sessions((Session.user_id == user.id) & (Session.id != session.id))
    revoke_emailed_links(user)


def revoke_emailed_links(user: User) -> None:
    """Delete the links that sign in to the account or delete it. The caller has locked `user`."""
    db.session.execute(delete(SignInLink).where(SignInLink.email == user.email))
    db.session.execute(delete(AccountDeletionLink).where(AccountDeletionLink.user_id == user.id))


def update_profile(user: User, profile: ProfileInput) -> None:
    if profile.display_name is not None:
        lock_user(user)
        user.display_name = profile.display_name
        update_member_names(user)
        announce_profile_change(user)
    if profile.theme is not None:
        user.theme = profile.theme


def update_locale(user: User, locale: LocaleInput) -> None:
    lock_user(user)
    user.language_tag, user.uses_24_hour_clock = locale.language_tag, locale.uses_24_hour_clock


def announce_profile_change(user: User) -> None:
    group_ids = select(Membership.group_id).where(Membership.user_id == user.id)
    for group_id in db.session.scalars(group_ids):
        emit_group_changed(group_id)
