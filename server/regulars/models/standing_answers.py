"""The settings from which the server answers for a member."""

import uuid
from datetime import date, datetime

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    SQLColumnExpression,
)
from sqlalchemy.orm import Mapped, mapped_column

from regulars.domain.enums import StandingChoice
from regulars.domain.local_time import convert_to_local
from regulars.models.base import Base, OptionalUserId, UserId, UuidKey
from regulars.models.occurrences import Occurrence


def build_membership_key() -> ForeignKeyConstraint:
    """Delete the row with its membership. A row whose `group_id` is null is not affected."""
    return ForeignKeyConstraint(
        ["group_id", "user_id"], ["memberships.group_id", "memberships.user_id"], ondelete="CASCADE"
    )


class StandingAnswer(Base):
    """No row means `ask`. A row of any `answer` also suppresses the offer of Always in."""

    __tablename__ = "standing_answers"
    __table_args__ = (build_membership_key(), Index(None, "user_id", "group_id"))

    series_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("series.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    group_id: Mapped[uuid.UUID]
    answer: Mapped[StandingChoice]
    updated_at: Mapped[datetime]


class AwayPeriod(Base):
    """Both dates are included, and are local to the group of the occurrence in question."""

    __tablename__ = "away_periods"
    __table_args__ = (
        build_membership_key(),
        CheckConstraint("start_date <= end_date", name="dates"),
        Index(None, "user_id", "end_date"),
    )

    id: Mapped[UuidKey]
    user_id: Mapped[UserId]
    # Null for a period that covers all the user's groups.
    group_id: Mapped[uuid.UUID | None]
    # Limits the period to this occurrence, for as long as it starts within the dates.
    occurrence_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("occurrences.id", ondelete="CASCADE"), index=True
    )
    start_date: Mapped[date]
    end_date: Mapped[date]
    created_by_id: Mapped[OptionalUserId]

    @property
    def is_entered_by_admin(self) -> bool:
        return self.created_by_id != self.user_id

    def covers_occurrence(self, occurrence: Occurrence, time_zone: str) -> bool:
        local_date = convert_to_local(occurrence.starts_at, time_zone).date()
        return (
            self.start_date <= local_date <= self.end_date
            and self.group_id in (None, occurrence.group_id)
            and self.occurrence_id in (None, occurrence.id)
        )


def build_coverage_condition(
    group_id: SQLColumnExpression[uuid.UUID] | uuid.UUID,
    occurrence_id: SQLColumnExpression[uuid.UUID] | uuid.UUID,
    local_date: SQLColumnExpression[date] | date,
) -> ColumnElement[bool]:
    """Return the SQL form of `AwayPeriod.covers_occurrence`."""
    return (
        (AwayPeriod.start_date <= local_date)
        & (AwayPeriod.end_date >= local_date)
        & (AwayPeriod.group_id.is_(None) | (AwayPeriod.group_id == group_id))
        & (AwayPeriod.occurrence_id.is_(None) | (AwayPeriod.occurrence_id == occurrence_id))
    )
