import uuid
from datetime import date, datetime

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from regulars.domain.breaks import DEFAULT_BREAK_TITLE
from regulars.models.base import Base, GroupId, UuidKey


class Break(Base):
    """A range of the group's local dates, both included, whose occurrences are cancelled."""

    __tablename__ = "breaks"

    id: Mapped[UuidKey]
    group_id: Mapped[GroupId] = mapped_column(index=True)
    # Null for a break of the whole group.
    series_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("series.id", ondelete="CASCADE"), index=True
    )
    start_date: Mapped[date]
    end_date: Mapped[date]
    # The end of `end_date` in the group's time zone.
    ends_at: Mapped[datetime]
    reason: Mapped[str]
    keeps_one_offs: Mapped[bool]
    # The order of creation. Of several breaks that cover an occurrence, the first cancels it.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())

    @property
    def title(self) -> str:
        return self.reason or DEFAULT_BREAK_TITLE
