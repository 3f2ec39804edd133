"""Keys for limits that are declared below a route's `auth_required` and `input`."""

from ipaddress import IPv6Address, IPv6Network

from flask import request
from flask_limiter.util import get_remote_address

from regulars.api.authentication import get_session, get_user
from regulars.schemas.accounts import SignInInput
from regulars.services.accounts.accounts import find_user
from regulars.services.tokens import hash_token

# One IPv6 site can be assigned a whole /48, and use any address in it.
IPV6_PREFIX_LENGTH = 48


def get_user_key() -> str:
    return str(get_user().id)


def get_session_key() -> str:
    return str(get_session().id)


def get_password_key() -> str:
    """The key includes the password's salted hash, so that a new password has a new counter."""
    email = SignInInput.model_validate(request.get_json(force=True)).email
    user = find_user(email)
    return hash_token(f"{email}:{user.password_hash if user else None}")


def get_password_and_network_key() -> str:
    return f"{get_password_key()}:{get_client_network()}"


def get_client_network() -> str:
    """Return the client's IPv4 address or IPv6 subnet."""
    try:
        address = IPv6Address(get_remote_address())
    except ValueError:
        return get_remote_address()
    return str(address.ipv4_mapped or IPv6Network((address, IPV6_PREFIX_LENGTH), strict=False))
