from typing import IO
from uuid import uuid4

from regulars.context import get_now
from regulars.domain.errors import ForbiddenError
from regulars.models import User
from regulars.services.accounts.accounts import announce_profile_change
from regulars.services.media.images import process_avatar
from regulars.services.media.storage import (
    build_avatar_store_key,
    delete_media_after_commit,
    get_media_store,
)
from regulars.services.media.subprocesses import run_in_subprocess


def set_avatar(user: User, upload: IO[bytes]) -> None:
    """Each avatar gets a new random key, so its URL can be cached and cannot be guessed."""
    if not user.has_premium(get_now()):
        raise ForbiddenError("premium_required", "A profile photo is part of Premium")
    avatar_key = str(uuid4())
    content = run_in_subprocess(process_avatar, upload)
    get_media_store().save(build_avatar_store_key(avatar_key), content)
    replace_avatar_key(user, avatar_key)


def delete_avatar(user: User) -> None:
    if user.avatar_key is not None:
        replace_avatar_key(user, None)


def replace_avatar_key(user: User, avatar_key: str | None) -> None:
    if user.avatar_key is not None:
        delete_media_after_commit([build_avatar_store_key(user.avatar_key)])
    user.avatar_key = avatar_key
    announce_profile_change(user)
