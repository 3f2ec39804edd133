"""Keys, signed URLs and storage of uploaded pictures."""

import hmac
from io import SEEK_END
from typing import IO
from uuid import UUID

from werkzeug.datastructures import FileStorage

from regulars.adapters.media_store import FileMediaStore, MediaStore
from regulars.context import build_public_url, get_adapters, get_now, get_settings
from regulars.domain.errors import ForbiddenError, NotFoundError, TooLargeError
from regulars.domain.limits import MAX_PHOTO_BYTES
from regulars.services.tokens import hash_token

# A URL stays the same for one period, so that image caches hit, and is valid for one more.
URL_PERIOD_SECONDS = 24 * 60 * 60


def get_media_store() -> MediaStore:
    return get_adapters().media_store or FileMediaStore(get_settings().media_directory)


def build_photo_keys(photo_id: UUID) -> tuple[str, str]:
    """Return the keys of the full-size picture and of its thumbnail."""
    return f"photos/{photo_id}.webp", f"thumbnails/{photo_id}.webp"


def build_avatar_store_key(avatar_key: str) -> str:
    return f"avatars/{avatar_key}.webp"


def build_group_photo_key(photo_id: str) -> str:
    return f"groups/{photo_id}.jpg"


def build_signed_url(key: str) -> str:
    expires = (int(get_now().timestamp()) // URL_PERIOD_SECONDS + 2) * URL_PERIOD_SECONDS
    return build_public_url(f"/media/{key}?expires={expires}&signature={sign_key(key, expires)}")


def check_signature(key: str, expires: int, signature: str) -> None:
    is_authentic = hmac.compare_digest(signature.encode(), sign_key(key, expires).encode())
    if not is_authentic or expires <= get_now().timestamp():
        raise ForbiddenError("link_expired", "This link has expired. Open the photo in the app.")


def sign_key(key: str, expires: int) -> str:
    return hash_token(f"media:{key}:{expires}")


def open_upload(file: FileStorage) -> IO[bytes]:
    if file.stream.seek(0, SEEK_END) > MAX_PHOTO_BYTES:
        raise TooLargeError(
            "too_large", f"This photo is too large: the limit is {MAX_PHOTO_BYTES // 2**20} MB"
        )
    return file.stream


def load_media(key: str) -> bytes:
    content = get_media_store().load(key)
    if content is None:
        raise NotFoundError
    return content
