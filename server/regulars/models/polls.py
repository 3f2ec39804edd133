import uuid
from datetime import datetime
from typing import Annotated

from sqlalchemy import BigInteger, ColumnElement, DateTime, ForeignKey, Integer, Text, false
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from regulars.models.base import Base, GroupId, MessageId, UserId

PollId = Annotated[uuid.UUID, mapped_column(ForeignKey("polls.id", ondelete="CASCADE"))]


class Poll(Base):
    """The poll of a message, whose id it shares. Exactly one of the option arrays is empty."""

    __tablename__ = "polls"

    id: Mapped[MessageId] = mapped_column(primary_key=True)
    group_id: Mapped[GroupId] = mapped_column(index=True)
    question: Mapped[str]
    option_texts: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # Wall-clock times in the group's time zone.
    option_dates: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime))
    is_multiple_choice: Mapped[bool]
    # The deadline, or the instant at which the poll was closed early.
    closes_at: Mapped[datetime | None]
    # True once a one-off has been created from the poll.
    is_date_chosen: Mapped[bool] = mapped_column(default=False, server_default=false())

    @property
    def option_count(self) -> int:
        return len(self.option_texts or self.option_dates)

    def is_closed(self, now: datetime) -> bool:
        return self.closes_at is not None and self.closes_at <= now


class PollVote(Base):
    """A withdrawn vote keeps its row, without options, so that a late request cannot restore it."""

    __tablename__ = "poll_votes"

    poll_id: Mapped[PollId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    option_indexes: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    # The channel's version at the last change to this vote.
    version: Mapped[int] = mapped_column(BigInteger)
    client_id: Mapped[str | None]
    client_sequence: Mapped[int] = mapped_column(BigInteger)


def build_open_poll_condition(now: datetime) -> ColumnElement[bool]:
    return Poll.closes_at.is_(None) | (Poll.closes_at > now)
