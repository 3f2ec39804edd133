"""A group's whole attendance history as CSV: one row per sheet entry per held occurrence."""

from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import func, select

from regulars.domain.local_time import convert_to_local
from regulars.domain.spreadsheets import Cell
from regulars.models import Group, Occurrence, User, db
from regulars.models.member_names import build_member_name_column
from regulars.services.csv_exports import CsvExport
from regulars.services.groups.member_views import build_name_order
from regulars.services.occurrences.attendance_history import (
    build_held_condition,
    build_index_column,
    build_sheet_entries,
)

HEADER = ("Date", "Time", "Event", "Venue", "Member", "Guests", "Attendance")
ATTENDANCE_LABELS = {True: "Attended", False: "No-show", None: "Not marked"}
# A batch is the occurrences whose entries one statement fetches.
BATCH_ENTRY_COUNT = 8000
MAX_BATCH_SIZE = 50


def export_attendance(group: Group) -> CsvExport:
    return CsvExport(group, "attendance", HEADER, generate_rows(group))


def generate_rows(group: Group) -> Iterator[list[Cell]]:
    occurrences = db.session.execute(
        select(
            Occurrence.id,
            Occurrence.starts_at,
            Occurrence.title,
            Occurrence.venue_name,
            Occurrence.roster_count,
        )
        .where(build_held_condition(group.id))
        .order_by(Occurrence.starts_at, Occurrence.id)
    ).all()
    max_roster_count = max([1, *(occurrence.roster_count for occurrence in occurrences)])
    batch_size = min(MAX_BATCH_SIZE, max(1, BATCH_ENTRY_COUNT // max_roster_count))
    for offset in range(0, len(occurrences), batch_size):
        batch = occurrences[offset : offset + batch_size]
        sheets = load_entry_cells(group.id, [occurrence.id for occurrence in batch])
        for (_, starts_at, title, venue_name, _), sheet in zip(batch, sheets, strict=True):
            local_starts_at = convert_to_local(starts_at, group.time_zone)
            cells = [f"{local_starts_at:%Y-%m-%d}", f"{local_starts_at:%H:%M}", title, venue_name]
            yield from ([*cells, *entry_cells] for entry_cells in sheet)


def load_entry_cells(group_id: UUID, occurrence_ids: list[UUID]) -> list[list[list[Cell]]]:
    """Return, for each occurrence, the Member, Guests and Attendance cells, ordered by name."""
    entries = build_sheet_entries(*occurrence_ids)
    # Grouping by user makes PostgreSQL look up and sort each name once a batch.
    rows = db.session.connection().execute(
        select(
            build_member_name_column(group_id),
            func.array_agg(build_index_column(occurrence_ids, entries.c.occurrence_id)),
            func.array_agg(entries.c.guests),
            func.array_agg(entries.c.attended),
        )
        .join_from(entries, User, User.id == entries.c.user_id)
        .group_by(User.id)
        .order_by(*build_name_order(group_id))
    )
    sheets: list[list[list[Cell]]] = [[] for _ in occurrence_ids]
    for display_name, *columns in rows.all():
        for index, guests, attended in zip(*columns, strict=True):
            sheets[index].append([display_name, guests, ATTENDANCE_LABELS[attended]])
    return sheets
