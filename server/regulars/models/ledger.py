import uuid
from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from regulars.domain.enums import LedgerEntryKind
from regulars.models.base import Base, GroupId, OptionalUserId, UserId, UuidKey


class LedgerEntry(Base):
    """One line of a member's balance. Only a share is ever recalculated or deleted."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        Index(
            None,
            "group_id",
            "user_id",
            "occurred_at",
            "sequence",
            postgresql_include=["amount_minor"],
        ),
        Index(None, "payment_id", postgresql_where=text("payment_id IS NOT NULL")),
    )

    id: Mapped[UuidKey]
    group_id: Mapped[GroupId]
    # Null once the account is deleted. The entry remains, so that no other share changes.
    user_id: Mapped[OptionalUserId]
    kind: Mapped[LedgerEntryKind]
    # Positive if it raises what the member owes.
    amount_minor: Mapped[int] = mapped_column(BigInteger)
    # The start of a share's occurrence, or else the instant of recording.
    occurred_at: Mapped[datetime]
    # Orders entries that have the same occurred_at.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    note: Mapped[str] = mapped_column(default="")
    recorded_by_id: Mapped[OptionalUserId]
    # The payment that a correction corrects.
    payment_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("ledger_entries.id", ondelete="CASCADE")
    )

    # The remaining columns describe a share.
    occurrence_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("occurrences.id", ondelete="CASCADE"), index=True
    )
    guests: Mapped[int] = mapped_column(default=0)
    is_no_show: Mapped[bool] = mapped_column(default=False)
    # True if a merge combined two attendance records, whose parties only the shares still hold.
    is_merged: Mapped[bool] = mapped_column(default=False)


class PaymentClaim(Base):
    """A member's statement that they have paid. Confirming it creates an entry with its id."""

    __tablename__ = "payment_claims"
    __table_args__ = (UniqueConstraint("group_id", "user_id"),)

    id: Mapped[UuidKey]
    group_id: Mapped[GroupId]
    user_id: Mapped[UserId] = mapped_column(index=True)
    amount_minor: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime]
    # A rejected claim remains for its member to see, until their next claim or payment.
    is_rejected: Mapped[bool] = mapped_column(default=False)
