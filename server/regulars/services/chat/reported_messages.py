"""The retained copies of reported messages, which the operator reviews."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Row, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from regulars.context import get_now
from regulars.domain.limits import REPORT_RETENTION_DAYS
from regulars.models import Group, Message, MessageReport, Photo, ReportedMessage, User, db
from regulars.services.media.files import delete_media_after_commit
from regulars.services.media.storage import build_photo_keys, build_signed_url


def retain_message(message: Message, group: Group) -> None:
    """Copy `message`. An existing copy is reopened, and its retention period restarts."""
    sender = db.session.get_one(User, message.sender_id)
    review_fields = {
        "is_closed": False,
        "expires_at": get_now() + timedelta(days=REPORT_RETENTION_DAYS),
    }
    db.session.execute(
        insert(ReportedMessage)
        .values(
            message_id=message.id,
            group_id=group.id,
            group_name=group.name,
            sender_id=sender.id,
            sender_name=sender.display_name,
            sender_email=sender.email,
            text=message.text,
            photo_id=message.photo_id,
            gif_title=message.gif["title"] if message.gif else None,
            sent_at=message.created_at,
            **review_fields,
        )
        .on_conflict_do_update(index_elements=[ReportedMessage.message_id], set_=review_fields)
    )


def build_reported_photo_url(reported: ReportedMessage) -> str | None:
    return build_signed_url(f"reported/{reported.photo_id}.webp") if reported.photo_id else None


def list_reported_messages(
    *, include_closed: bool
) -> Sequence[Row[ReportedMessage, int, bool, bool]]:
    """Return rows of copy, `report_count`, `is_dismissed` and `is_deleted`, oldest report first."""
    statement = (
        select(
            ReportedMessage,
            func.count().label("report_count"),
            func.bool_and(MessageReport.is_dismissed).label("is_dismissed"),
            func.coalesce(Message.is_deleted, True).label("is_deleted"),
        )
        .join(MessageReport)
        .outerjoin(Message, Message.id == ReportedMessage.message_id)
        .group_by(ReportedMessage.message_id, Message.id)
        .order_by(func.min(MessageReport.created_at))
    )
    if not include_closed:
        statement = statement.where(~ReportedMessage.is_closed)
    return db.session.execute(statement).all()


def close_reports(message_id: UUID) -> None:
    """End the review for the operator and the admins. The copy stays until it expires."""
    db.session.execute(
        update(ReportedMessage).filter_by(message_id=message_id).values(is_closed=True)
    )
    db.session.execute(
        update(MessageReport).filter_by(message_id=message_id).values(is_dismissed=True)
    )


def delete_expired_reports() -> None:
    """Delete the expired copies with their reports, and the files that only they referenced."""
    photo_ids = db.session.scalars(
        delete(ReportedMessage)
        .where(ReportedMessage.expires_at <= get_now())
        .returning(ReportedMessage.photo_id)
    ).all()
    # The lock waits for a concurrent delete_photos, which sees the copies and keeps the files.
    live_photo_ids = set(
        db.session.scalars(select(Photo.id).where(Photo.id.in_(photo_ids)).with_for_update())
    )
    for photo_id in photo_ids:
        if photo_id is not None and photo_id not in live_photo_ids:
            delete_media_after_commit(build_photo_keys(photo_id))
