import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from regulars.models.base import Base, OptionalUserId, UserId


class OccurrenceRevision(Base):
    """An edit, cancellation, restoration or removal. It outlives a removed occurrence."""

    __tablename__ = "occurrence_revisions"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # Not a foreign key, whose check would lock the group after the occurrence.
    group_id: Mapped[uuid.UUID] = mapped_column(index=True)
    occurrence_id: Mapped[uuid.UUID]
    actor_id: Mapped[OptionalUserId]
    # Both are an `OccurrenceSnapshot`.
    previous: Mapped[dict[str, Any]]
    current: Mapped[dict[str, Any]]
    # A cancellation or restoration that the message about a break, or its undoing, announces.
    is_break_change: Mapped[bool] = mapped_column(default=False, server_default="false")
    # The outbox event that announces this revision. Null until the worker assigns one.
    event_id: Mapped[int | None] = mapped_column(BigInteger)
    created_at: Mapped[datetime]
    # The later of the previous and the current end.
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SeenRevision(Base):
    """A revision whose notice on the Groups screen the user has opened or dismissed."""

    __tablename__ = "seen_revisions"

    revision_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("occurrence_revisions.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
