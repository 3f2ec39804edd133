import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    ForeignKey,
    Index,
    UniqueConstraint,
    and_,
    exists,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from regulars.domain.enums import MessageKind, Status
from regulars.models.accounts import User
from regulars.models.base import Base, GroupId, MessageId, UserId, UuidKey
from regulars.models.groups import Membership
from regulars.models.occurrences import Occurrence
from regulars.models.polls import Poll


class Channel(Base):
    """The counters of a group's chat. Its row lock orders all changes to that chat."""

    __tablename__ = "channels"

    group_id: Mapped[GroupId] = mapped_column(primary_key=True)
    last_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    version: Mapped[int] = mapped_column(BigInteger, default=0)


class Photo(Base):
    __tablename__ = "photos"

    id: Mapped[UuidKey]
    group_id: Mapped[GroupId] = mapped_column(index=True)
    uploader_id: Mapped[UserId] = mapped_column(index=True)
    width: Mapped[int]
    height: Mapped[int]
    # The size of the picture and its thumbnail, which counts toward the uploader's quota.
    byte_count: Mapped[int]
    created_at: Mapped[datetime]


class Message(Base):
    """A deleted message keeps its row without the content, so that clients sync the deletion."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("group_id", "sequence"),
        UniqueConstraint("sender_id", "group_id", "client_id"),
        Index(None, "group_id", "version"),
    )

    id: Mapped[UuidKey]
    group_id: Mapped[GroupId]
    # 1-based and without gaps within the group.
    sequence: Mapped[int] = mapped_column(BigInteger)
    # The channel's version at the last change to this message or its reactions.
    version: Mapped[int] = mapped_column(BigInteger)
    kind: Mapped[MessageKind]
    # Null for a status message, and after the sender's account is deleted.
    sender_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    client_id: Mapped[str | None]
    text: Mapped[str] = mapped_column(default="")
    photo_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("photos.id", ondelete="SET NULL"), unique=True
    )
    # A copy of the search result, so that changes to the GIF catalog do not affect it.
    gif: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    reply_to_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="SET NULL"), index=True
    )
    occurrence_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("occurrences.id", ondelete="SET NULL"), index=True
    )
    occurrence_status: Mapped[Status | None]
    # An announcement also reaches the members who have blocked its sender.
    is_announcement: Mapped[bool] = mapped_column(default=False, server_default="false")
    is_deleted: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    sender: Mapped[User | None] = relationship()
    photo: Mapped[Photo | None] = relationship()
    poll: Mapped[Poll | None] = relationship()
    reply_to: Mapped["Message | None"] = relationship(remote_side="Message.id")
    occurrence: Mapped[Occurrence | None] = relationship()


class Reaction(Base):
    __tablename__ = "reactions"

    message_id: Mapped[MessageId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    emoji: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]


class JoinAnnouncement(Base):
    """A new member that a status message names. It remains after the member has left."""

    __tablename__ = "join_announcements"

    message_id: Mapped[MessageId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    # The version that this join gave the message, which orders the names.
    version: Mapped[int] = mapped_column(BigInteger)


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UserId] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]


# True for a Message that is unread for the user of a Membership.
IS_UNREAD: ColumnElement[bool] = and_(
    Message.group_id == Membership.group_id,
    Message.sequence > Membership.last_read_sequence,
    # Also false for a status message, whose sender_id is null.
    Message.sender_id != Membership.user_id,
    ~Message.is_deleted,
    Message.is_announcement
    | ~exists()
    .where(Block.blocker_id == Membership.user_id, Block.blocked_id == Message.sender_id)
    .correlate_except(Block),
)
