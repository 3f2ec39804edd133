"""Chat photos."""

from typing import IO
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete

from regulars.context import get_now
from regulars.models import Photo, db
from regulars.schemas.media import PhotoView
from regulars.services.authorization import GroupAccess
from regulars.services.media.images import ProcessedPhoto, process_photo
from regulars.services.media.storage import (
    build_photo_keys,
    build_signed_url,
    delete_media_after_commit,
    get_media_store,
)
from regulars.services.media.subprocesses import run_in_subprocess
from regulars.services.transaction import release_connection


def create_photo(access: GroupAccess, upload: IO[bytes]) -> Photo:
    release_connection()
    return store_photo(run_in_subprocess(process_photo, upload), access.group.id, access.user.id)


def store_photo(processed: ProcessedPhoto, group_id: UUID, uploader_id: UUID) -> Photo:
    photo = Photo(
        id=uuid4(),
        group_id=group_id,
        uploader_id=uploader_id,
        width=processed.width,
        height=processed.height,
        created_at=get_now(),
    )
    key, thumbnail_key = build_photo_keys(photo.id)
    get_media_store().save(key, processed.content)
    get_media_store().save(thumbnail_key, processed.thumbnail_content)
    db.session.add(photo)
    return photo


def delete_photos(condition: ColumnElement[bool]) -> None:
    """Delete the matching rows now, and their files after the commit."""
    for photo_id in db.session.scalars(delete(Photo).where(condition).returning(Photo.id)):
        delete_media_after_commit(build_photo_keys(photo_id))


def build_photo_view(photo: Photo) -> PhotoView:
    key, thumbnail_key = build_photo_keys(photo.id)
    return PhotoView(
        id=photo.id,
        url=build_signed_url(key),
        thumbnail_url=build_signed_url(thumbnail_key),
        width=photo.width,
        height=photo.height,
    )
