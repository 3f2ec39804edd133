"""The emailed link to one poll or announcement. Its token is signed, and is not stored.

It lets its holder vote or confirm as one member, and starts no session.
"""

from uuid import UUID

from itsdangerous import BadData, URLSafeSerializer

from regulars.context import build_public_url, get_settings
from regulars.domain.errors import NotFoundError
from regulars.models import User, db
from regulars.services.tokens import hash_token

ADDRESS_HASH_LENGTH = 12


def create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_settings().secret_key, salt="message-link")


def hash_address(email: str | None) -> str:
    return hash_token(email or "")[:ADDRESS_HASH_LENGTH]


def build_message_url(message_id: UUID, user_id: UUID, email: str | None) -> str:
    token = create_serializer().dumps([message_id.hex, user_id.hex, hash_address(email)])
    return build_public_url(f"/message-link/{token}")


def load_message_link(token: str) -> tuple[User, UUID]:
    """Return the user and the message's id. A suspension or a new address revokes the link."""
    try:
        message_id, user_id, address_hash = create_serializer().loads(token)
    except BadData as error:
        raise NotFoundError from error
    user = db.session.get(User, UUID(user_id))
    if user is None or user.is_suspended or hash_address(user.email) != address_hash:
        raise NotFoundError
    return user, UUID(message_id)
