"""Queries over a group's recorded attendance."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Subquery,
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
from regulars.models import Attendance, Membership, Occurrence, Rsvp, db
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

    def count_attended(self, occurrence: Occurrence) -> int:
        return sum(occurrence.id in ids for ids in self.attended_ids_by_user_id.values())

    def compute_rate(self, membership: Membership) -> AttendanceRateView | None:
        rate = compute_attendance_rate(
            {
                occurrence.id: occurrence.starts_at
                for occurrence in self.occurrences
                if occurrence.attendance_saved_at is not None
            },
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
    """Select the entries of the attendance sheets: the roster and the unlisted attendances."""
    roster = (
        select(Rsvp.occurrence_id, Rsvp.user_id, Rsvp.guests, Attendance.attended)
        .add_columns(false().label("is_unlisted"))
        .outerjoin(Attendance, IS_ATTENDANCE_OF_RSVP)
        .where(Rsvp.occurrence_id.in_(occurrence_ids), Rsvp.is_on_roster)
    )
    unlisted = select(
        Attendance.occurrence_id, Attendance.user_id, literal(0), Attendance.attended, true()
    ).where(Attendance.occurrence_id.in_(occurrence_ids), ~IS_LISTED_ATTENDANCE)
    return union_all(roster, unlisted).subquery()


def load_recent_attendance(group_id: UUID) -> RecentAttendance:
    occurrences = db.session.scalars(
        select(Occurrence)
        .where(build_held_condition(group_id))
        .order_by(*LATEST_START_FIRST)
        .limit(ANALYTICS_OCCURRENCE_COUNT)
    ).all()
    rows = db.session.execute(
        select(Attendance.user_id, Attendance.occurrence_id).where(
            Attendance.occurrence_id.in_([occurrence.id for occurrence in occurrences]),
            Attendance.attended,
        )
    )
    attended_ids_by_user_id = defaultdict(set)
    for user_id, occurrence_id in rows:
        attended_ids_by_user_id[user_id].add(occurrence_id)
    return RecentAttendance(occurrences, attended_ids_by_user_id)


def load_latest_records(group_id: UUID, user_ids: Collection[UUID]) -> dict[UUID, list[bool]]:
    """Map each user to the `attended` values that decide their flaky flag, latest first.

    Only In answers count, so unlisted attendances are excluded, as are occurrences not held.
    """
    rank = func.row_number().over(partition_by=Attendance.user_id, order_by=LATEST_START_FIRST)
    ranked = (
        select(Attendance.user_id, Attendance.attended, rank.label("rank"))
        .join(Occurrence, Occurrence.id == Attendance.occurrence_id)
        .where(Occurrence.group_id == group_id, Attendance.user_id.in_(user_ids))
        .where(IS_LISTED_ATTENDANCE, ~Occurrence.is_not_held)
        .subquery()
    )
    rows = db.session.execute(
        select(ranked.c.user_id, ranked.c.attended)
        .where(ranked.c.rank <= FLAKY_RECORD_COUNT)
        .order_by(ranked.c.rank)
    )
    records_by_user_id: dict[UUID, list[bool]] = {user_id: [] for user_id in user_ids}
    for user_id, attended in rows:
        records_by_user_id[user_id].append(attended)
    return records_by_user_id
