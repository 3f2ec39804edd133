"""The signed cookie that shows that a user has answered by an email's link in this browser.

It is no credential by itself: it has an effect only together with one of that user's RSVP tokens.
"""

from datetime import timedelta
from uuid import UUID

from flask import Response, current_app, request
from itsdangerous import Signer

from regulars.context import get_settings

COOKIE_NAME = "rsvp_user"
COOKIE_PATH = "/rsvp"
COOKIE_LIFETIME = timedelta(days=365)


def set_user_cookie(response: Response, user_id: UUID) -> None:
    response.set_cookie(
        COOKIE_NAME,
        create_signer().sign(str(user_id)).decode(),
        max_age=COOKIE_LIFETIME,
        path=COOKIE_PATH,
        secure=current_app.config["SESSION_COOKIE_SECURE"],
        httponly=True,
        samesite="Lax",
    )


def has_user_cookie(user_id: UUID) -> bool:
    cookie = request.cookies.get(COOKIE_NAME, "")
    return cookie.startswith(f"{user_id}.") and create_signer().validate(cookie)


def create_signer() -> Signer:
    return Signer(get_settings().secret_key, salt=COOKIE_NAME)
