"""The attendance sheet of a completed occurrence."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, insert, select

from regulars.context import get_now
from regulars.domain.attendance import is_flaky
from regulars.domain.edit_merge import find_outdated_fields
from regulars.domain.enums import Status
from regulars.domain.errors import RefusalError
from regulars.domain.local_time import convert_to_local
from regulars.domain.status import compute_status
from regulars.models import Attendance, Membership, Occurrence, Rsvp, User, db
from regulars.schemas.attendance import AttendanceEntry, AttendanceInput, AttendanceSheetView
from regulars.services.accounts.member_names import load_member_names
from regulars.services.authorization import OccurrenceAccess
from regulars.services.groups.member_views import build_name_order, build_user_summary
from regulars.services.occurrences.attendance_history import (
    IS_ATTENDANCE_OF_RSVP,
    load_latest_records,
)
from regulars.services.realtime import emit_group_changed


def build_attendance_sheet(access: OccurrenceAccess) -> AttendanceSheetView:
    occurrence = access.occurrence
    check_completed(occurrence)
    rows = db.session.execute(
        select(User, Rsvp.guests, Attendance.attended)
        .join(Rsvp, Rsvp.user_id == User.id)
        .outerjoin(Attendance, IS_ATTENDANCE_OF_RSVP)
        .where(Rsvp.occurrence_id == occurrence.id, Rsvp.is_on_roster)
        .order_by(*build_name_order(occurrence.group_id))
    )
    names = load_member_names(occurrence.group_id)
    return AttendanceSheetView(
        occurrence_id=occurrence.id,
        group_id=occurrence.group_id,
        title=occurrence.title,
        local_starts_at=convert_to_local(occurrence.starts_at, access.group.time_zone),
        is_saved=occurrence.attendance_saved_at is not None,
        is_read_only=access.is_read_only,
        entries=[
            AttendanceEntry(
                **dict(build_user_summary(user, names)), guests=guests, attended=attended
            )
            for user, guests, attended in rows
        ],
    )


def save_attendance(occurrence: Occurrence, attendance_input: AttendanceInput) -> None:
    """Replace the records. The caller locks the group, since `flaky` spans its occurrences."""
    check_completed(occurrence)
    records = attendance_input.records
    user_ids = db.session.scalars(
        select(Rsvp.user_id).where(Rsvp.occurrence_id == occurrence.id, Rsvp.is_on_roster)
    ).all()
    if sorted(record.user_id for record in records) != sorted(user_ids):
        raise RefusalError(
            "attendance_sheet_changed", "The list of people has changed. Check it and save again."
        )
    attended_by_user_id = merge_records(occurrence, attendance_input)
    db.session.execute(delete(Attendance).where(Attendance.occurrence_id == occurrence.id))
    db.session.execute(
        insert(Attendance),
        [
            {"occurrence_id": occurrence.id, "user_id": UUID(user_id), "attended": attended}
            for user_id, attended in attended_by_user_id.items()
        ],
    )
    occurrence.attendance_saved_at = get_now()
    recompute_flaky_flags(occurrence.group_id, user_ids)
    emit_group_changed(occurrence.group_id)


def merge_records(occurrence: Occurrence, attendance_input: AttendanceInput) -> dict[str, bool]:
    """Return `attended` by user id, with the records that another admin has saved meanwhile."""
    edited = {str(record.user_id): record.attended for record in attendance_input.records}
    stored_records = db.session.execute(
        select(Attendance.user_id, Attendance.attended).filter_by(occurrence_id=occurrence.id)
    )
    current = {str(user_id): attended for user_id, attended in stored_records}
    outdated_user_ids = find_outdated_fields(attendance_input.base_values, edited, current)
    return edited | {user_id: current[user_id] for user_id in outdated_user_ids}


def recompute_flaky_flags(group_id: UUID, user_ids: Collection[UUID]) -> None:
    records_by_user_id = load_latest_records(group_id, user_ids)
    memberships = db.session.scalars(
        select(Membership).where(Membership.group_id == group_id, Membership.user_id.in_(user_ids))
    )
    for membership in memberships:
        membership.flaky = is_flaky(records_by_user_id[membership.user_id])


def check_completed(occurrence: Occurrence) -> None:
    status = compute_status(occurrence, get_now())
    if status is Status.CANCELLED:
        raise RefusalError("event_cancelled", "This event was cancelled, so it has no attendance")
    if status is not Status.COMPLETED:
        raise RefusalError("event_not_ended", "You can mark attendance once the event has ended")
