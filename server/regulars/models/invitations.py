import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from regulars.models.base import Base, GroupId, OptionalUserId, UserId, UuidKey


class EmailInvitation(Base):
    """An invitation to one address. It is deleted when the address joins the group."""

    __tablename__ = "email_invitations"
    __table_args__ = (UniqueConstraint("group_id", "email_hash"),)

    id: Mapped[UuidKey]
    group_id: Mapped[GroupId]
    # Null once withdrawn. The row stays, so that withdrawing does not reset `email_count`.
    email: Mapped[str | None] = mapped_column(index=True)
    email_hash: Mapped[str]
    display_name: Mapped[str]
    # The placeholder member that accepting takes over.
    placeholder_id: Mapped[OptionalUserId]
    email_count: Mapped[int]
    invited_by_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    invited_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class InvitationQuota(Base):
    """The emails of one admin's day. The key is their mailbox, so it outlives the account."""

    __tablename__ = "invitation_quotas"

    mailbox_hash: Mapped[str] = mapped_column(primary_key=True)
    email_count: Mapped[int]
    expires_at: Mapped[datetime]


class InvitationOptOut(Base):
    """A mailbox that gets no invitation from any group."""

    __tablename__ = "invitation_opt_outs"

    mailbox_hash: Mapped[str] = mapped_column(primary_key=True)


class ClaimLink(Base):
    """The link with which a person takes over the placeholder member `user_id`."""

    __tablename__ = "claim_links"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
