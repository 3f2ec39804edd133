"""A group's emoji and photo.

A photo is uploaded first and then named in the group's form, which saves it together with the
other fields. Its ID is random, so its URL can be cached and cannot be guessed.
"""

from typing import IO
from uuid import uuid4

from regulars.context import build_public_url
from regulars.domain.errors import InvalidFieldError
from regulars.models import Group
from regulars.schemas.media import GroupPhotoView, GroupPictureView
from regulars.services.media.files import (
    delete_media_after_commit,
    retain_temporary_media,
    save_temporary_media,
)
from regulars.services.media.storage import build_group_photo_key
from regulars.services.media.subprocesses import decode_group_photo


def upload_group_photo(upload: IO[bytes]) -> GroupPhotoView:
    return store_group_photo(decode_group_photo(upload))


def store_group_photo(content: bytes) -> GroupPhotoView:
    """The file is deleted unless `set_group_photo` receives its ID in time."""
    photo_id = str(uuid4())
    save_temporary_media({build_group_photo_key(photo_id): content})
    return GroupPhotoView(id=photo_id, url=build_group_photo_url(photo_id))


def set_group_photo(group: Group, photo_id: str | None) -> None:
    """The caller holds the lock on a stored `group`. An upload can be used only once."""
    if photo_id == group.photo_id:
        return
    if photo_id is not None and not retain_temporary_media(build_group_photo_key(photo_id)):
        raise InvalidFieldError("photoId", "This photo is no longer available. Choose it again.")
    if group.photo_id is not None:
        delete_media_after_commit([build_group_photo_key(group.photo_id)])
    group.photo_id = photo_id


def build_group_photo_url(photo_id: str) -> str:
    return build_public_url(f"/media/{build_group_photo_key(photo_id)}")


def build_group_picture(group: Group) -> GroupPictureView:
    if group.photo_id is None:
        return GroupPictureView(emoji=group.emoji, photo=None)
    photo = GroupPhotoView(id=group.photo_id, url=build_group_photo_url(group.photo_id))
    return GroupPictureView(emoji=group.emoji, photo=photo)
