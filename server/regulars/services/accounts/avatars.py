from typing import IO
from uuid import uuid4

from sqlalchemy import select

from regulars.context import get_now
from regulars.domain.errors import ForbiddenError
from regulars.models import User, db
from regulars.services.accounts.accounts import announce_profile_change
from regulars.services.media.files import delete_media_after_commit, save_media
from regulars.services.media.storage import build_avatar_store_key
from regulars.services.media.subprocesses import decode_avatar


def set_avatar(user: User, upload: IO[bytes]) -> None:
    """Each avatar gets a new random key, so its URL can be cached and cannot be guessed."""
    if not user.has_premium(get_now()):
        raise ForbiddenError("premium_required", "A profile photo is part of Premium")
    avatar_key = str(uuid4())
    content = decode_avatar(upload)
    save_media({build_avatar_store_key(avatar_key): content})
    replace_avatar_key(user, avatar_key)


def delete_avatar(user: User) -> None:
    if user.avatar_key is not None:
        replace_avatar_key(user, None)


def replace_avatar_key(user: User, avatar_key: str | None) -> None:
    # Read under the lock, because another request may have replaced it since `user` was loaded.
    previous_key = db.session.scalar(
        select(User.avatar_key).filter_by(id=user.id).with_for_update(key_share=True)
    )
    if previous_key is not None:
        delete_media_after_commit([build_avatar_store_key(previous_key)])
    user.avatar_key = avatar_key
    announce_profile_change(user)
