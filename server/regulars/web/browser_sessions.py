"""A browser's session: Flask's signed cookie, which names a revocable `Session` row.

The cookie contains no bearer token and the API reads no cookie, so it is no API credential.
"""

from uuid import UUID

from flask import Flask, Request
from flask import session as cookie
from flask.sessions import SecureCookieSession, SecureCookieSessionInterface
from flask_wtf.csrf import CSRFError, CSRFProtect

from regulars.domain.errors import ForbiddenError
from regulars.models import Session, User
from regulars.services.accounts.sessions import (
    SESSION_LIFETIME,
    build_unauthenticated_error,
    find_active_session,
    revoke_sessions,
)
from regulars.settings import Settings

csrf = CSRFProtect()


class PageSessionInterface(SecureCookieSessionInterface):
    """Opens no cookie session for a request to the API."""

    def open_session(self, app: Flask, request: Request) -> SecureCookieSession | None:
        return None if request.path.startswith("/api/") else super().open_session(app, request)


def configure_sessions(app: Flask, settings: Settings) -> None:
    app.session_interface = PageSessionInterface()
    is_https = settings.public_url.startswith("https:")
    app.config.update(
        # The prefix stops a sibling domain from setting the cookie.
        SESSION_COOKIE_NAME="__Host-regulars" if is_https else "regulars",
        SESSION_COOKIE_SECURE=is_https,
        SESSION_COOKIE_HTTPONLY=True,
        # Strict would omit the cookie when a link in an email opens a page.
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_REFRESH_EACH_REQUEST=False,
        PERMANENT_SESSION_LIFETIME=SESSION_LIFETIME,
        # `check_csrf_token` runs for the pages only.
        WTF_CSRF_CHECK_DEFAULT=False,
        # A token is valid as long as its cookie, so a tab that stayed open still works.
        WTF_CSRF_TIME_LIMIT=None,
        # The pages send no Referer header, because their URLs contain tokens.
        WTF_CSRF_SSL_STRICT=False,
    )
    csrf.init_app(app)


def check_csrf_token(*, apply_exemptions: bool = True) -> None:
    try:
        csrf.protect(apply_exemptions=apply_exemptions)
    except CSRFError as error:
        raise ForbiddenError(
            "invalid_csrf_token",
            "Nothing was changed. Go back, reload the page and try again. "
            "Your browser must accept cookies from this site.",
        ) from error


def find_session() -> Session | None:
    session_id: UUID | None = cookie.get("session_id")
    return find_active_session(session_id) if session_id else None


def find_user() -> User | None:
    session = find_session()
    return session.user if session else None


def require_user() -> User:
    user = find_user()
    if user is None:
        raise build_unauthenticated_error()
    return user


def start_session(session: Session) -> None:
    """Store `session` in the cookie, and revoke the session that it replaces."""
    if cookie.get("session_id") != session.id:
        end_session()
        cookie.permanent = True
        cookie["session_id"] = session.id


def end_session() -> None:
    """Revoke the cookie's session. Clearing the cookie also replaces the CSRF token."""
    if "session_id" in cookie:
        revoke_sessions(Session.id == cookie["session_id"])
    cookie.clear()
