"""Keys for limits that are declared below a route's `auth_required` and `input`."""

from flask import request

from regulars.api.authentication import get_user
from regulars.schemas.accounts import SignInLinkInput
from regulars.services.tokens import hash_token


def get_user_key() -> str:
    return str(get_user().id)


def get_email_key() -> str:
    """The address is normalized so that spellings share a counter, and hashed for Redis."""
    return hash_token(SignInLinkInput.model_validate(request.get_json(force=True)).email)
