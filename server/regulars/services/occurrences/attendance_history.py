"""Queries over a group's recorded attendance."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    Boolean,
    ColumnElement,
    Integer,
    SQLColumnExpression,
    Subquery,
    Uuid,
    bindparam,
    exists,
    false,
    func,
    literal,
    select,
    true,
    union_all,
)

from regulars.context import get_now
from regulars.domain.attendance import (
    ANALYTICS_OCCURRENCE_COUNT,
    FLAKY_RECORD_COUNT,
    compute_attendance_rate,
)
from regulars.domain.enums import Status
from regulars.models import Attendance, Membership, Occurrence, Rsvp, User, db
from regulars.models.conditions import build_id_condition
from regulars.schemas.members import AttendanceRateView

IS_ATTENDANCE_OF_RSVP = (Attendance.occurrence_id == Rsvp.occurrence_id) & (
    Attendance.user_id == Rsvp.user_id
)
IS_LISTED_ATTENDANCE = exists().where(IS_ATTENDANCE_OF_RSVP, Rsvp.is_on_roster)
LATEST_START_FIRST = (Occurrence.starts_at.desc(), Occurrence.id.desc())


@dataclass(frozen=True)
class RecentAttendance:
    """The last held occurrences of a group, latest first, and their attendance."""

    occurrences: Sequence[Occurrence]
    attended_ids_by_user_id: dict[UUID, set[UUID]]

    @cached_property
    def start_by_saved_id(self) -> dict[UUID, datetime]:
        return {
            occurrence.id: occurrence.starts_at
            for occurrence in self.occurrences
            if occurrence.attendance_saved_at is not None
        }

    def count_attended(self, occurrence: Occurrence) -> int:
        return sum(occurrence.id in ids for ids in self.attended_ids_by_user_id.values())

    def compute_rate(self, membership: Membership) -> AttendanceRateView | None:
        rate = compute_attendance_rate(
            self.start_by_saved_id,
            self.attended_ids_by_user_id.get(membership.user_id, set()),
            membership.joined_at,
        )
        return AttendanceRateView.model_validate(rate) if rate else None


def build_held_condition(group_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Match the completed occurrences that were held.

    It compares with the clock, because the stored status may not have reached `completed` yet.
    """
    return (
        (Occurrence.group_id == group_id)
        & (Occurrence.ends_at <= bindparam(None, callable_=get_now))
        & (Occurrence.status != Status.CANCELLED)
        & ~Occurrence.is_not_held
    )


def build_sheet_entries(*occurrence_ids: UUID) -> Subquery:
    """Select the entries of the attendance sheets: the roster and the unlisted attendances.

    Both sides of each join are filtered, since PostgreSQL does not infer one list from the other.
    """
    is_sheet_rsvp = Rsvp.occurrence_id.in_(occurrence_ids)
    is_sheet_attendance = Attendance.occurrence_id.in_(occurrence_ids)
    roster = (
        select(
            Rsvp.occurrence_id,
            Rsvp.user_id,
            func.coalesce(Attendance.guests, Rsvp.guests).label("guests"),
            Rsvp.guests.label("rsvp_guests"),
            Attendance.attended,
            false().label("is_unlisted"),
        )
        .outerjoin(Attendance, IS_ATTENDANCE_OF_RSVP & is_sheet_attendance)
        .where(is_sheet_rsvp, Rsvp.is_on_roster)
    )
    unlisted = select(
        Attendance.occurrence_id,
        Attendance.user_id,
        func.coalesce(Attendance.guests, 0),
        literal(0),
        Attendance.attended,
        true(),
    ).where(is_sheet_attendance, ~IS_LISTED_ATTENDANCE.where(is_sheet_rsvp))
    return union_all(roster, unlisted).subquery()


def build_index_column(
    ids: Sequence[UUID], column: SQLColumnExpression[UUID]
) -> ColumnElement[int]:
    """Return the index of `column` in `ids`. The driver decodes it much faster than a UUID."""
    return func.array_position(literal(ids, ARRAY(Uuid)), column, type_=Integer) - 1


def load_recent_attendance(group_id: UUID) -> RecentAttendance:
    occurrences = db.session.scalars(
        select(Occurrence)
        .where(build_held_condition(group_id))
        .order_by(*LATEST_START_FIRST)
        .limit(ANALYTICS_OCCURRENCE_COUNT)
    ).all()
    occurrence_ids = [occurrence.id for occurrence in occurrences]
    index_column = build_index_column(occurrence_ids, Attendance.occurrence_id)
    rows = db.session.execute(
        select(Attendance.user_id, func.array_agg(index_column))
        .where(Attendance.occurrence_id.in_(occurrence_ids), Attendance.attended)
        .group_by(Attendance.user_id)
    )
    attended_ids_by_user_id = {
        user_id: {occurrence_ids[index] for index in indexes} for user_id, indexes in rows
    }
    return RecentAttendance(occurrences, attended_ids_by_user_id)


def build_latest_records(
    user_id: SQLColumnExpression[UUID],
    record_count: int,
    occurrence_condition: ColumnElement[bool],
    *record_conditions: ColumnElement[bool],
) -> ColumnElement[list[bool]]:
    """Return an array of the user's last `attended` values that match the conditions, latest first.

    Occurrences that were not held are excluded. The lateral subquery makes PostgreSQL look up one
    record for each occurrence and stop at `record_count`, instead of sorting the whole history.
    """
    record = (
        select(Attendance.attended)
        .where(Attendance.occurrence_id == Occurrence.id, Attendance.user_id == user_id)
        .where(*record_conditions)
        .correlate_except(Attendance)
        .limit(1)
        .lateral()
    )
    records = (
        select(record.c.attended)
        .join_from(Occurrence, record, true())
        .where(~Occurrence.is_not_held, occurrence_condition)
        .correlate_except(Occurrence, record)
        .order_by(*LATEST_START_FIRST)
        .limit(record_count)
    )
    return func.array(records.scalar_subquery(), type_=ARRAY(Boolean))


def load_latest_records(group_id: UUID, user_ids: Collection[UUID]) -> dict[UUID, list[bool]]:
    """Map each user to the `attended` values that decide their flaky flag, latest first.

    Only In answers count, so unlisted attendances are excluded.
    """
    records = build_latest_records(
        User.id, FLAKY_RECORD_COUNT, Occurrence.group_id == group_id, IS_LISTED_ATTENDANCE
    )
    statement = select(User.id, records).where(build_id_condition(User.id, user_ids))
    return dict(db.session.execute(statement).all())
