"""Deletion of photos that no message will show."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists

from regulars.context import get_now
from regulars.models import Message, Photo
from regulars.services.chat.photos import delete_photos

# A younger photo may belong to a message that the app is still sending.
UNSENT_PHOTO_LIFETIME = timedelta(days=1)


def delete_group_media(group_id: UUID) -> None:
    delete_photos(Photo.group_id == group_id)


def delete_unsent_photos() -> None:
    is_expired = Photo.created_at < get_now() - UNSENT_PHOTO_LIFETIME
    delete_photos(is_expired & ~exists().where(Message.photo_id == Photo.id))
