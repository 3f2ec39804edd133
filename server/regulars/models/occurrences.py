import uuid
from datetime import date, datetime, time
from typing import Any

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Index,
    Integer,
    Text,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from regulars.domain.enums import Answer, CostMode, Frequency, MonthlyMode, RsvpSource, Status
from regulars.domain.limits import MAX_GUESTS
from regulars.domain.lineups import Lineup
from regulars.domain.revisions import TimeAndVenue
from regulars.domain.roster import compute_party_size
from regulars.domain.shortfalls import compute_request_time
from regulars.models.base import Base, GroupId, OccurrenceId, SessionId, UserId, UuidKey
from regulars.models.lineups import LineupType


class OccurrenceTemplate:
    """The columns that an occurrence copies from its series, so that edits keep history."""

    title: Mapped[str]
    venue_name: Mapped[str]
    venue_address: Mapped[str] = mapped_column(default="", server_default="")
    arrival_notes: Mapped[str] = mapped_column(default="", server_default="")
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    duration_min: Mapped[int]
    rsvp_lead_days: Mapped[int]
    reminder_lead_hours: Mapped[int]
    decision_lead_hours: Mapped[int] = mapped_column(default=0, server_default="0")
    threshold: Mapped[int]
    capacity: Mapped[int | None]
    guest_limit: Mapped[int] = mapped_column(default=MAX_GUESTS, server_default=str(MAX_GUESTS))
    cost_minor: Mapped[int | None] = mapped_column(BigInteger)
    cost_mode: Mapped[CostMode] = mapped_column(default=CostMode.TOTAL, server_default="total")

    def get_template_values(self) -> dict[str, Any]:
        return {name: getattr(self, name) for name in TEMPLATE_FIELDS}


TEMPLATE_FIELDS = tuple(OccurrenceTemplate.__annotations__)


class Series(OccurrenceTemplate, Base):
    __tablename__ = "series"

    id: Mapped[UuidKey]
    group_id: Mapped[GroupId] = mapped_column(index=True)
    anchor_date: Mapped[date]
    start_local: Mapped[time]
    frequency: Mapped[Frequency]
    monthly_mode: Mapped[MonthlyMode] = mapped_column(default=MonthlyMode.DAY_OF_MONTH)
    end_date: Mapped[date | None]
    active: Mapped[bool] = mapped_column(default=True)
    # Generation adds only later dates, so that it never refills one that an edit has left empty.
    generated_through: Mapped[date | None]
    # Null when no further occurrence can be generated.
    generation_due_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[datetime]


class Occurrence(OccurrenceTemplate, Base):
    __tablename__ = "occurrences"
    __table_args__ = (
        UniqueConstraint("series_id", "recurrence_date"),
        Index(None, "group_id", "ends_at"),
        Index(None, "group_id", "starts_at", "id"),
        Index(None, "break_id", postgresql_where=text("break_id IS NOT NULL")),
        Index(None, "rsvp_opens_at", postgresql_where=text("status = 'scheduled'")),
        Index(None, "ends_at", postgresql_where=text("status IN ('open', 'confirmed')")),
        Index(None, "reminder_due_at", postgresql_where=text("reminder_due_at IS NOT NULL")),
        Index(None, "decision_due_at", postgresql_where=text("decision_due_at IS NOT NULL")),
        Index(
            None, "substitutes_due_at", postgresql_where=text("status = 'open' AND threshold > 0")
        ),
    )

    id: Mapped[UuidKey]
    group_id: Mapped[GroupId]
    series_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("series.id", ondelete="CASCADE"))
    # The date in the series' schedule that is paired with this occurrence, even if it starts on
    # another day. Null for a one-off, and for an occurrence that an edit left unpaired.
    recurrence_date: Mapped[date | None]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    rsvp_opens_at: Mapped[datetime]
    # Null when there is no reminder, or once it is in the outbox.
    reminder_due_at: Mapped[datetime | None]
    reminder_sent_at: Mapped[datetime | None]
    manual_reminder_sent_at: Mapped[datetime | None]
    # Null when there is no decision time, or once it has passed.
    decision_due_at: Mapped[datetime | None]
    # From this instant a shortfall sends the automatic substitute request. Null once it is sent.
    substitutes_due_at: Mapped[datetime | None]
    # When an admin last sent a substitute request.
    substitutes_requested_at: Mapped[datetime | None]
    attendance_saved_at: Mapped[datetime | None]
    # Excludes the occurrence from all statistics. Its Attendance rows are kept for an undo.
    is_not_held: Mapped[bool] = mapped_column(default=False, server_default="false")
    # The people, guests included, among whom the cost is shared. Null until that is fixed.
    charged_count: Mapped[int | None]
    # The group's rule when the shares were fixed. Null without a cost or saved attendance.
    charges_no_shows: Mapped[bool | None]
    status: Mapped[Status] = mapped_column(default=Status.SCHEDULED)
    # The status of the latest status notification. Null until a change is enqueued.
    announced_status: Mapped[Status | None]
    note: Mapped[str] = mapped_column(default="")
    cancel_reason: Mapped[str] = mapped_column(default="")
    # Set while a break is the only cause of the cancellation.
    break_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("breaks.id", ondelete="SET NULL"))
    # The columns that were edited on this occurrence alone.
    overridden_fields: Mapped[list[str]] = mapped_column(
        ARRAY(Text), default=list, server_default="{}"
    )
    # Totals of the RSVP rows, maintained under the row lock.
    roster_count: Mapped[int] = mapped_column(default=0)
    waitlist_count: Mapped[int] = mapped_column(default=0)
    lineup: Mapped[Lineup | None] = mapped_column(LineupType)
    # Incremented by every change to `lineup` or to an RSVP's `team_positions`.
    lineup_version: Mapped[int] = mapped_column(default=0, server_default="0")
    # Incremented by every change; orders live updates.
    version: Mapped[int] = mapped_column(default=1)
    # Incremented, at revised_at, by edits, cancellation and restoration only.
    revision: Mapped[int] = mapped_column(default=0)
    revised_at: Mapped[datetime]

    @property
    def time_and_venue(self) -> TimeAndVenue:
        pin = None if self.lat is None or self.lng is None else (self.lat, self.lng)
        return TimeAndVenue(
            starts_at=self.starts_at, ends_at=self.ends_at, venue_name=self.venue_name, pin=pin
        )

    @property
    def request_time(self) -> datetime:
        return compute_request_time(
            self.rsvp_opens_at, self.starts_at, self.reminder_lead_hours, self.decision_lead_hours
        )

    @hybrid_property
    def has_unmarked_roster(self) -> bool:
        # `is`, `not` and `and` have no SQL form; this expression serves Python and SQL.
        is_unsaved = self.attendance_saved_at == None  # noqa: E711
        return (self.roster_count > 0) & is_unsaved & (self.is_not_held == False)  # noqa: E712


class Rsvp(Base):
    __tablename__ = "rsvps"
    __table_args__ = (CheckConstraint(f"guests BETWEEN 0 AND {MAX_GUESTS}", name="guests"),)

    occurrence_id: Mapped[OccurrenceId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    answer: Mapped[Answer]
    guests: Mapped[int] = mapped_column(default=0)
    note: Mapped[str] = mapped_column(default="")
    # 1-based; null unless the member answered In and is on the waitlist.
    waitlist_position: Mapped[int | None]
    # The positions in Occurrence.lineup of the member, then of each guest. Null without any.
    team_positions: Mapped[list[int] | None] = mapped_column(ARRAY(Integer))
    # The Occurrence.lineup_version of the member's latest notification about teams.
    announced_lineup_version: Mapped[int | None]
    source: Mapped[RsvpSource] = mapped_column(default=RsvpSource.MEMBER)
    # Null if no user answered, or if that user's account is deleted.
    answered_by_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # The most recent client mutation ids, oldest first, to recognise replays.
    mutation_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # When the server stored the current answer and guests. It selects the hour's digest.
    changed_at: Mapped[datetime | None]
    # The occurrence's version at this member's late dropout. Null again after an In.
    dropout_version: Mapped[int | None]
    # When the current answer was first given. Null while that is `updated_at`.
    first_answered_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]

    @hybrid_property
    def is_on_roster(self) -> bool:
        # `is None` and `and` have no SQL form; this expression serves Python and SQL.
        return (self.answer == Answer.IN) & (self.waitlist_position == None)  # noqa: E711

    @hybrid_property
    def is_answered_by_admin(self) -> bool:
        return self.source == RsvpSource.ADMIN

    @hybrid_property
    def is_automatic(self) -> bool:
        return (self.source == RsvpSource.STANDING) | (self.source == RsvpSource.AWAY)

    @property
    def roster_size(self) -> int:
        """The amount that this RSVP adds to `roster_count`."""
        return compute_party_size(self.guests) if self.is_on_roster else 0


class Attendance(Base):
    """A row whose user is not on the roster is an unlisted attendance, and always `attended`."""

    __tablename__ = "attendances"

    occurrence_id: Mapped[OccurrenceId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    attended: Mapped[bool]
    # The guests who attended. Null for a no-show, and while the RSVP's `guests` applies.
    guests: Mapped[int | None]


class LocationShare(Base):
    __tablename__ = "location_shares"

    occurrence_id: Mapped[OccurrenceId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    # The session that sent the position.
    session_id: Mapped[SessionId] = mapped_column(index=True)
    lat: Mapped[float]
    lng: Mapped[float]
    updated_at: Mapped[datetime]
