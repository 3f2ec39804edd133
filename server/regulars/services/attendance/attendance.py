"""The attendance sheet of a started occurrence, and marking one as not held."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, insert, select

from regulars.context import get_now
from regulars.domain.attendance import is_flaky
from regulars.domain.edit_merge import find_outdated_fields
from regulars.domain.enums import Status
from regulars.domain.errors import RefusalError
from regulars.domain.local_time import convert_to_local
from regulars.models import Attendance, Membership, Occurrence, Rsvp, User, db
from regulars.models.conditions import build_id_condition
from regulars.schemas.attendance import AttendanceEntry, AttendanceInput, AttendanceSheetView
from regulars.services.accounts.member_names import load_member_names
from regulars.services.authorization import (
    OccurrenceAccess,
    Permission,
    authorize_group,
    authorize_occurrence,
)
from regulars.services.costs.shares import get_no_show_rule, recalculate_shares
from regulars.services.groups.member_views import build_name_order, build_user_summary
from regulars.services.occurrences.attendance_history import (
    build_sheet_entries,
    load_latest_records,
)
from regulars.services.occurrences.occurrences import check_held
from regulars.services.realtime import emit_group_changed
from regulars.services.series.standing_answers import reset_after_no_shows


def authorize_attendance_change(user: User, occurrence_id: UUID) -> OccurrenceAccess:
    """Lock the group, since `flaky` spans its occurrences, and then the occurrence."""
    access = authorize_occurrence(user, occurrence_id, Permission.ADMIN_READ)
    authorize_group(user, access.group.id, Permission.ADMIN_WRITE, lock=True)
    db.session.expire(access.occurrence)
    return authorize_occurrence(user, occurrence_id, Permission.ADMIN_WRITE, lock=True)


def build_attendance_sheet(access: OccurrenceAccess) -> AttendanceSheetView:
    occurrence = access.occurrence
    check_started(occurrence)
    entries = build_sheet_entries(occurrence.id)
    rows = db.session.execute(
        select(
            User, entries.c.guests, entries.c.rsvp_guests, entries.c.attended, entries.c.is_unlisted
        )
        .join(entries, entries.c.user_id == User.id)
        .order_by(*build_name_order(occurrence.group_id))
    )
    names = load_member_names(occurrence.group_id)
    return AttendanceSheetView(
        occurrence_id=occurrence.id,
        group_id=occurrence.group_id,
        title=occurrence.title,
        local_starts_at=convert_to_local(occurrence.starts_at, access.group.time_zone),
        is_saved=occurrence.attendance_saved_at is not None,
        has_cost=occurrence.cost_minor is not None,
        charges_no_shows=get_no_show_rule(access.group, occurrence),
        is_not_held=occurrence.is_not_held,
        is_read_only=access.is_read_only,
        entries=[
            AttendanceEntry(
                **dict(build_user_summary(user, names)),
                guests=guests,
                rsvp_guests=rsvp_guests,
                attended=attended,
                is_unlisted=is_unlisted,
            )
            for user, guests, rsvp_guests, attended, is_unlisted in rows
        ],
    )


def save_attendance(occurrence: Occurrence, attendance_input: AttendanceInput) -> None:
    """The caller holds the locks of `authorize_attendance_change`."""
    check_started(occurrence)
    check_held(occurrence)
    roster_user_ids = load_roster_user_ids(occurrence)
    stored_records = dict(
        db.session.execute(
            select(Attendance.user_id, Attendance.attended).filter_by(occurrence_id=occurrence.id)
        ).all()
    )
    check_record_user_ids(occurrence, attendance_input, roster_user_ids, stored_records.keys())
    records = merge_records(attendance_input, roster_user_ids, stored_records)
    guests_by_user_id = merge_guests(occurrence, attendance_input)
    db.session.execute(delete(Attendance).where(Attendance.occurrence_id == occurrence.id))
    if records:
        db.session.execute(
            # Without `render_nulls`, each run of rows with null `guests` is a separate statement.
            insert(Attendance).execution_options(render_nulls=True),
            [
                {
                    "occurrence_id": occurrence.id,
                    "user_id": user_id,
                    "attended": attended,
                    "guests": guests_by_user_id.get(user_id) if attended else None,
                }
                for user_id, attended in records.items()
            ],
        )
    occurrence.attendance_saved_at = get_now() if records else None
    publish_attendance_change(occurrence, roster_user_ids)


def set_not_held(occurrence: Occurrence, *, is_not_held: bool) -> None:
    """The caller holds the locks of `authorize_attendance_change`."""
    check_started(occurrence)
    if occurrence.is_not_held != is_not_held:
        occurrence.is_not_held = is_not_held
        publish_attendance_change(occurrence, load_roster_user_ids(occurrence))


def publish_attendance_change(occurrence: Occurrence, roster_user_ids: set[UUID]) -> None:
    recompute_flaky_flags(occurrence.group_id, roster_user_ids)
    recalculate_shares(occurrence)
    reset_after_no_shows(occurrence)
    emit_group_changed(occurrence.group_id)


def load_roster_user_ids(occurrence: Occurrence) -> set[UUID]:
    return set(
        db.session.scalars(
            select(Rsvp.user_id).where(Rsvp.occurrence_id == occurrence.id, Rsvp.is_on_roster)
        )
    )


def check_record_user_ids(
    occurrence: Occurrence,
    attendance_input: AttendanceInput,
    roster_user_ids: set[UUID],
    stored_user_ids: Collection[UUID],
) -> None:
    """Require one record for each of `roster_user_ids`, and a membership for an added user."""
    user_ids = {record.user_id for record in attendance_input.records}
    attended_user_ids = {record.user_id for record in attendance_input.records if record.attended}
    member_ids = db.session.scalars(
        select(Membership.user_id).filter_by(group_id=occurrence.group_id)
    )
    has_duplicates = len(user_ids) < len(attendance_input.records)
    unknown_user_ids = attended_user_ids.difference(roster_user_ids, stored_user_ids, member_ids)
    if has_duplicates or unknown_user_ids or roster_user_ids - user_ids:
        raise RefusalError(
            "attendance_sheet_changed", "The list of people has changed. Check it and save again."
        )


def merge_records(
    attendance_input: AttendanceInput, roster_user_ids: set[UUID], stored_records: dict[UUID, bool]
) -> dict[UUID, bool]:
    """Return `attended` by user id, with the records that another admin has saved meanwhile."""
    # None stands for "no record": a member who is not on the roster is never a no-show.
    edited = {
        str(record.user_id): record.attended
        if record.attended or record.user_id in roster_user_ids
        else None
        for record in attendance_input.records
    }
    current: dict[str, bool | None] = dict.fromkeys(edited.keys() - map(str, roster_user_ids))
    current |= {str(user_id): attended for user_id, attended in stored_records.items()}
    outdated_user_ids = find_outdated_fields(attendance_input.base_values, edited, current)
    merged = current | edited | {user_id: current[user_id] for user_id in outdated_user_ids}
    return {UUID(user_id): attended for user_id, attended in merged.items() if attended is not None}


def merge_guests(
    occurrence: Occurrence, attendance_input: AttendanceInput
) -> dict[UUID, int | None]:
    """Return `guests` by user id: the submitted value, or else the stored one."""
    stored_rows = db.session.execute(
        select(Attendance.user_id, Attendance.guests).where(
            Attendance.occurrence_id == occurrence.id, Attendance.guests.is_not(None)
        )
    )
    return dict(stored_rows.all()) | {
        record.user_id: record.guests
        for record in attendance_input.records
        if record.guests is not None
    }


def recompute_flaky_flags(group_id: UUID, user_ids: Collection[UUID]) -> None:
    records_by_user_id = load_latest_records(group_id, user_ids)
    memberships = db.session.scalars(
        select(Membership).where(
            Membership.group_id == group_id, build_id_condition(Membership.user_id, user_ids)
        )
    )
    for membership in memberships:
        membership.flaky = is_flaky(records_by_user_id[membership.user_id])


def check_started(occurrence: Occurrence) -> None:
    if occurrence.status is Status.CANCELLED:
        raise RefusalError("event_cancelled", "This event was cancelled, so it has no attendance")
    if get_now() < occurrence.starts_at:
        # The error code stays `event_not_ended`, because released clients match it.
        raise RefusalError("event_not_ended", "You can mark attendance once the event has started")
