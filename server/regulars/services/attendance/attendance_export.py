"""A group's whole attendance history as CSV: one row per In member per completed occurrence."""

from collections.abc import Iterator

from sqlalchemy import select
from werkzeug.utils import secure_filename

from regulars.context import get_now
from regulars.domain.local_time import convert_to_local
from regulars.domain.spreadsheets import Cell, format_csv
from regulars.models import Attendance, Group, Occurrence, Rsvp, User, db
from regulars.models.member_names import build_member_name_column
from regulars.schemas.attendance import AttendanceExportView
from regulars.services.groups.member_views import build_name_order
from regulars.services.occurrences.attendance_history import (
    IS_ATTENDANCE_OF_RSVP,
    build_held_condition,
)

HEADER = ("Date", "Time", "Event", "Venue", "Member", "Guests", "Attendance")
ATTENDANCE_LABELS = {True: "Attended", False: "No-show", None: "Not marked"}


def export_attendance(group: Group, delimiter: str) -> AttendanceExportView:
    today = convert_to_local(get_now(), group.time_zone).date()
    return AttendanceExportView(
        file_name=secure_filename(f"{group.name} attendance {today}.csv"),
        content=format_csv([HEADER, *generate_rows(group)], delimiter),
    )


def generate_rows(group: Group) -> Iterator[list[Cell]]:
    rows = db.session.execute(
        select(
            Occurrence.starts_at,
            Occurrence.title,
            Occurrence.venue_name,
            build_member_name_column(group.id),
            Rsvp.guests,
            Attendance.attended,
        )
        .join(Rsvp, Rsvp.occurrence_id == Occurrence.id)
        .join(User, User.id == Rsvp.user_id)
        .outerjoin(Attendance, IS_ATTENDANCE_OF_RSVP)
        .where(build_held_condition(group.id), Rsvp.is_on_roster)
        .order_by(Occurrence.starts_at, Occurrence.id, *build_name_order(group.id))
    )
    for starts_at, title, venue_name, display_name, guests, attended in rows:
        local_starts_at = convert_to_local(starts_at, group.time_zone)
        yield [
            f"{local_starts_at:%Y-%m-%d}",
            f"{local_starts_at:%H:%M}",
            title,
            venue_name,
            display_name,
            guests,
            ATTENDANCE_LABELS[attended],
        ]
