"""Stores the response to a request, so that a retry of it gets the same one.

A response can hold a session token or personal data, so it is encrypted with a key that derives
from the request's idempotency key, which is not stored.
"""

import json
from base64 import urlsafe_b64encode
from dataclasses import dataclass
from datetime import timedelta

from cryptography.fernet import Fernet
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from regulars.context import get_now
from regulars.domain.errors import AlreadySavedError
from regulars.models import StoredResponse, db
from regulars.services.tokens import hash_token

# At most UNSENT_PHOTO_LIFETIME, or a repeated upload would return a deleted photo.
RESPONSE_LIFETIME = timedelta(days=1)


@dataclass(frozen=True)
class RequestIdentity:
    # The client's key, prefixed with the sender and the route.
    scoped_key: str
    body_digest: str

    @property
    def key_hash(self) -> str:
        return hash_token(f"lookup:{self.scoped_key}")

    @property
    def body_hash(self) -> str:
        return hash_token(f"body:{self.scoped_key}:{self.body_digest}")

    @property
    def cipher(self) -> Fernet:
        return Fernet(urlsafe_b64encode(bytes.fromhex(hash_token(f"cipher:{self.scoped_key}"))))


def store_response(identity: RequestIdentity, content: bytes, status_code: int) -> bool:
    """Return False if another request has the key. The insert waits for that request's commit."""
    key_hash = db.session.scalar(
        insert(StoredResponse)
        .values(
            key_hash=identity.key_hash,
            body_hash=identity.body_hash,
            status_code=status_code,
            encrypted_content=identity.cipher.encrypt(content),
            expires_at=get_now() + RESPONSE_LIFETIME,
        )
        .on_conflict_do_nothing()
        .returning(StoredResponse.key_hash)
    )
    return key_hash is not None


def find_response(identity: RequestIdentity) -> tuple[bytes, int] | None:
    """Return the content and status code. Raise AlreadySavedError if the body was another."""
    stored = db.session.get(StoredResponse, identity.key_hash)
    if stored is None:
        return None
    content = identity.cipher.decrypt(stored.encrypted_content)
    if stored.body_hash != identity.body_hash:
        raise AlreadySavedError(json.loads(content or "null"))
    return content, stored.status_code


def delete_expired_responses() -> None:
    db.session.execute(delete(StoredResponse).where(StoredResponse.expires_at <= get_now()))
