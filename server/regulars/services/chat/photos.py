"""Chat photos."""

from typing import IO
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, func, select

from regulars.context import get_now
from regulars.domain.errors import NotFoundError, RefusalError
from regulars.domain.limits import PHOTO_QUOTA_BYTES
from regulars.models import Membership, Photo, ReportedMessage, User, db
from regulars.schemas.media import PhotoView
from regulars.services.authorization import GroupAccess
from regulars.services.chat.channels import lock_channel
from regulars.services.media.decoder_results import ProcessedPhoto
from regulars.services.media.files import delete_media_after_commit, save_media
from regulars.services.media.storage import build_photo_keys, build_signed_url
from regulars.services.media.subprocesses import decode_photo
from regulars.services.transaction import release_connection


def create_photo(access: GroupAccess, upload: IO[bytes]) -> Photo:
    check_photo_quota(access.user.id)
    release_connection()
    return store_photo(decode_photo(upload), access.group.id, access.user.id)


def check_photo_quota(user_id: UUID) -> None:
    """The upload that crosses the quota is still accepted: its stored size is not known yet.

    Photos in a former group are not counted, because their uploader can no longer delete them.
    """
    group_ids = select(Membership.group_id).where(Membership.user_id == user_id)
    stored_bytes = db.session.scalar(
        select(func.sum(Photo.byte_count)).where(
            Photo.uploader_id == user_id, Photo.group_id.in_(group_ids)
        )
    )
    if (stored_bytes or 0) >= PHOTO_QUOTA_BYTES:
        raise RefusalError(
            "photo_quota_reached",
            f"Your photos have used up your {PHOTO_QUOTA_BYTES // 2**20} MB of storage. "
            "Delete some that you sent to make room.",
        )


def store_photo(processed: ProcessedPhoto, group_id: UUID, uploader_id: UUID) -> Photo:
    photo = Photo(
        id=uuid4(),
        group_id=group_id,
        uploader_id=uploader_id,
        width=processed.width,
        height=processed.height,
        byte_count=len(processed.content) + len(processed.thumbnail_content),
        created_at=get_now(),
    )
    key, thumbnail_key = build_photo_keys(photo.id)
    save_media({key: processed.content, thumbnail_key: processed.thumbnail_content})
    # The deletions of an account and of a group take these locks before they list their photos.
    # Without them, a cascade could delete this row and leave its files.
    db.session.execute(select(User.id).filter_by(id=uploader_id).with_for_update(key_share=True))
    lock_channel(group_id)
    db.session.add(photo)
    return photo


def delete_photos(condition: ColumnElement[bool]) -> None:
    """Delete the matching rows now, and after the commit the files that no report retains."""
    photo_ids = db.session.scalars(delete(Photo).where(condition).returning(Photo.id)).all()
    reported_photo_ids = db.session.scalars(
        select(ReportedMessage.photo_id).where(ReportedMessage.photo_id.in_(photo_ids))
    )
    for photo_id in set(photo_ids).difference(reported_photo_ids):
        delete_media_after_commit(build_photo_keys(photo_id))


def check_photo_exists(photo_id: UUID) -> None:
    if db.session.get(Photo, photo_id) is None:
        raise NotFoundError


def build_photo_view(photo: Photo) -> PhotoView:
    key, thumbnail_key = build_photo_keys(photo.id)
    return PhotoView(
        id=photo.id,
        url=build_signed_url(key),
        thumbnail_url=build_signed_url(thumbnail_key),
        width=photo.width,
        height=photo.height,
    )
