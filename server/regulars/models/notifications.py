import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, Computed, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from regulars.domain.enums import NotificationType, OutboxKind, Platform
from regulars.domain.notifications import DeliveryChannel
from regulars.models.base import Base, GroupId, SessionId, UserId


class NotificationPref(Base):
    """A channel is null until the user sets it."""

    __tablename__ = "notification_prefs"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    type: Mapped[NotificationType] = mapped_column(primary_key=True)
    push: Mapped[bool | None]
    email: Mapped[bool | None]


class DisabledNotificationType(Base):
    """A type that an admin switched off for the whole group."""

    __tablename__ = "disabled_notification_types"

    group_id: Mapped[GroupId] = mapped_column(primary_key=True)
    type: Mapped[NotificationType] = mapped_column(primary_key=True)


class DeviceToken(Base):
    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    session_id: Mapped[SessionId] = mapped_column(index=True)
    platform: Mapped[Platform]
    # Version 1.0.0 of the app lacks the category, and would show such a push without actions.
    has_waitlist_category: Mapped[bool] = mapped_column(server_default="false")


class RsvpLinkToken(Base):
    __tablename__ = "rsvp_link_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    # Null once the occurrence is deleted, which the link's page reports as a cancellation.
    occurrence_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("occurrences.id", ondelete="SET NULL"), index=True
    )
    # The `TimeAndVenue` that the notification showed.
    time_and_venue: Mapped[dict[str, Any]]
    user_id: Mapped[UserId] = mapped_column(index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    is_used: Mapped[bool] = mapped_column(default=False)
    # The id of the answer that used the token, to recognise a replay.
    client_mutation_id: Mapped[str | None]


class EmailAllowance(Base):
    """A token bucket of services/accounts/email_limits.py. It is full again at `expires_at`."""

    __tablename__ = "email_allowances"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class QueueItem(Base):
    """The columns that services/notifications/queue.py leases, retries and marks a row with."""

    __abstract__ = True

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True, sort_order=-1)
    due_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Why the latest failed attempt failed. For an email, it starts with "SMTP".
    last_failure: Mapped[str | None]
    processed_at: Mapped[datetime | None]


class OutboxEvent(QueueItem):
    """A notification to send, stored in the transaction that caused it.

    The worker expands it to its recipients, so its cost does not depend on the group's size.
    """

    __tablename__ = "outbox_events"
    __table_args__ = (
        Index(None, "due_at", postgresql_where=text("processed_at IS NULL")),
        Index(None, "created_at"),
    )

    deduplication_key: Mapped[str] = mapped_column(unique=True)
    kind: Mapped[OutboxKind]
    occurrence_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("occurrences.id", ondelete="CASCADE"), index=True
    )
    # The user who caused the event, and is excluded from its recipients.
    actor_id: Mapped[uuid.UUID | None] = mapped_column(index=True)
    payload: Mapped[dict[str, Any]]
    # The id or email address of the user whom the event is about, for account deletion.
    subject: Mapped[str | None] = mapped_column(
        Computed("COALESCE(payload ->> 'user_id', payload ->> 'email')", persisted=True), index=True
    )
    created_at: Mapped[datetime]


class Delivery(QueueItem):
    """One notification for one user on one channel. Its content is composed at send time."""

    __tablename__ = "deliveries"
    __table_args__ = (
        UniqueConstraint("user_id", "event_id", "channel"),
        Index(None, "due_at", "id", postgresql_where=text("processed_at IS NULL")),
    )

    event_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("outbox_events.id", ondelete="CASCADE"), index=True
    )
    user_id: Mapped[UserId]
    channel: Mapped[DeliveryChannel]
    # These two follow from the event. They are stored so that ordering the queue needs no join.
    group_id: Mapped[uuid.UUID]
    is_urgent: Mapped[bool]
