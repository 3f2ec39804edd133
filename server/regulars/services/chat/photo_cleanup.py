"""Deletion of pictures that nothing refers to any more."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select

from regulars.context import get_now
from regulars.models import Message, Photo, User, db
from regulars.services.chat.photos import delete_photos
from regulars.services.media.storage import (
    build_avatar_store_key,
    build_photo_keys,
    delete_media_after_commit,
    get_media_store,
)

# A younger file may belong to an open transaction, and a younger photo to a message in transit.
ORPHAN_MIN_AGE = timedelta(days=1)


def delete_group_media(group_id: UUID) -> None:
    delete_photos(Photo.group_id == group_id)


def delete_orphaned_media() -> None:
    """Delete photos that were never sent, and files that have no row."""
    cutoff = get_now() - ORPHAN_MIN_AGE
    delete_photos((Photo.created_at < cutoff) & ~exists().where(Message.photo_id == Photo.id))

    orphaned_keys = set(get_media_store().list_keys(saved_before=cutoff))
    for photo_id in db.session.scalars(select(Photo.id)):
        orphaned_keys.difference_update(build_photo_keys(photo_id))
    for avatar_key in db.session.scalars(
        select(User.avatar_key).where(User.avatar_key.is_not(None))
    ):
        orphaned_keys.discard(build_avatar_store_key(str(avatar_key)))
    delete_media_after_commit(orphaned_keys)
