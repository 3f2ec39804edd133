import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from regulars.models.base import Base, OptionalUserId, UuidKey


class ReportedMessage(Base):
    """A copy of a message, made at its first report and kept until `expires_at`.

    No foreign key cascades to it, so it outlives the message, its sender and its group.
    """

    __tablename__ = "reported_messages"

    message_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    group_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("groups.id", ondelete="SET NULL"), index=True
    )
    group_name: Mapped[str]
    sender_id: Mapped[OptionalUserId]
    sender_name: Mapped[str]
    sender_email: Mapped[str]
    text: Mapped[str]
    # The files of this photo are kept after its row in `photos` is deleted.
    photo_id: Mapped[uuid.UUID | None] = mapped_column(unique=True)
    gif_title: Mapped[str | None]
    sent_at: Mapped[datetime]
    # Set only by the operator. A further report clears it.
    is_closed: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[datetime]


class MessageReport(Base):
    __tablename__ = "message_reports"
    __table_args__ = (UniqueConstraint("message_id", "reporter_id"),)

    id: Mapped[UuidKey]
    message_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("reported_messages.message_id", ondelete="CASCADE")
    )
    # Null after the reporter's account is deleted.
    reporter_id: Mapped[OptionalUserId]
    # Hides the report from the group's admins, but not from the operator.
    is_dismissed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class SuspendedAddress(Base):
    """Blocks registration, so that deleting a suspended account does not lift the suspension."""

    __tablename__ = "suspended_addresses"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
