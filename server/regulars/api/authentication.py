from collections.abc import Callable
from typing import Any, cast

from apiflask import HTTPTokenAuth
from flask import current_app, request

from regulars.domain.errors import UnauthenticatedError
from regulars.models import Session, User
from regulars.services.accounts.sessions import authenticate_token

auth = HTTPTokenAuth(name="BearerAuth")


def lock_occurrence_first(route: Callable[..., Any]) -> Callable[..., Any]:
    """Mark a route that starts with `authorize_occurrence(lock=True)`, to save it a statement."""
    # `wraps` copies the attribute to the outer decorators.
    vars(route)["locks_occurrence"] = True
    return route


@auth.verify_token
def authenticate_request(token: str) -> Session:
    """A write must read its access after it has taken its locks, so most preload nothing."""
    if request.method == "GET":
        return authenticate_token(token, request.view_args)
    if hasattr(current_app.view_functions[request.endpoint or ""], "locks_occurrence"):
        return authenticate_token(token, request.view_args, lock=True)
    return authenticate_token(token)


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
