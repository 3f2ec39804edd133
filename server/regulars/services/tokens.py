"""Random tokens, of which only a hash is stored."""

import hmac
import secrets

from regulars.context import get_settings

TOKEN_BYTES = 32


def generate_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTES)


def hash_token(token: str) -> str:
    """The hash is keyed, because a 6-digit code could otherwise be recovered by enumeration."""
    return hmac.new(get_settings().secret_key.encode(), token.encode(), "sha256").hexdigest()
