from typing import cast

from apiflask import HTTPTokenAuth
from flask import request

from regulars.domain.errors import UnauthenticatedError
from regulars.models import Session, User
from regulars.services.accounts.sessions import authenticate_token

auth = HTTPTokenAuth(name="BearerAuth")


@auth.verify_token
def authenticate_request(token: str) -> Session:
    """A write must read its access after it has taken its locks, so it preloads nothing."""
    return authenticate_token(token, request.view_args if request.method == "GET" else None)


def get_session() -> Session:
    return cast(Session, auth.current_user)


def get_user() -> User:
    return get_session().user


def find_session() -> Session | None:
    """Return the session of a route without `auth_required`, or None if it has no valid one."""
    try:
        return authenticate_token(request.authorization.token if request.authorization else None)
    except UnauthenticatedError:
        return None
