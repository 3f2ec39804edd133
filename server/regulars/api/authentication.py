from typing import cast

from apiflask import HTTPTokenAuth

from regulars.models import Session, User
from regulars.services.accounts.sessions import authenticate_token

auth = HTTPTokenAuth(name="BearerAuth")
auth.verify_token(authenticate_token)


def get_session() -> Session:
    return cast(Session, auth.current_user)


def get_user() -> User:
    return get_session().user
