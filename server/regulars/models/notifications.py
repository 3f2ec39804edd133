import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from regulars.domain.enums import NotificationType, OutboxKind, Platform
from regulars.models.base import Base, OccurrenceId, SessionId, UserId


class NotificationPref(Base):
    """A channel is null until the user sets it."""

    __tablename__ = "notification_prefs"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    type: Mapped[NotificationType] = mapped_column(primary_key=True)
    push: Mapped[bool | None]
    email: Mapped[bool | None]


class DeviceToken(Base):
    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    session_id: Mapped[SessionId] = mapped_column(index=True)
    platform: Mapped[Platform]


class RsvpLinkToken(Base):
    __tablename__ = "rsvp_link_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    occurrence_id: Mapped[OccurrenceId] = mapped_column(index=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class OutboxEvent(Base):
    """Something to announce, stored in the transaction that caused it.

    The worker expands it to its recipients, so its cost does not depend on the group's size.
    """

    __tablename__ = "outbox_events"
    __table_args__ = (Index(None, "due_at", postgresql_where=text("processed_at IS NULL")),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    deduplication_key: Mapped[str] = mapped_column(unique=True)
    kind: Mapped[OutboxKind]
    occurrence_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("occurrences.id", ondelete="CASCADE"), index=True
    )
    # The user whose action this was, who is not notified of it.
    actor_id: Mapped[uuid.UUID | None]
    payload: Mapped[dict[str, Any]]
    due_at: Mapped[datetime]
    processed_at: Mapped[datetime | None]
