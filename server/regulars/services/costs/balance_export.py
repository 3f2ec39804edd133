"""A group's whole ledger as CSV: each person's entries, oldest first, with a running balance."""

from collections.abc import Iterator
from itertools import accumulate
from uuid import UUID

from sqlalchemy import select

from regulars.domain.local_time import convert_to_local
from regulars.domain.money import convert_to_major
from regulars.domain.spreadsheets import Cell
from regulars.models import Group, LedgerEntry, Occurrence, User, db
from regulars.models.member_names import build_member_name_column
from regulars.services.csv_exports import CsvExport

HEADER = (
    "Member",
    "Date",
    "Type",
    "Event",
    "Guests",
    "Amount",
    "Balance",
    "Currency",
    "Note",
    "Recorded by",
)
DELETED_ACCOUNTS_LABEL = "(Deleted accounts)"


def export_balances(group: Group) -> CsvExport:
    return CsvExport(group, "balances", HEADER, generate_rows(group))


def generate_rows(group: Group) -> Iterator[list[Cell]]:
    holder_ids = select(LedgerEntry.user_id).filter_by(group_id=group.id)
    holders = db.session.execute(
        select(User.id, build_member_name_column(group.id)).where(User.id.in_(holder_ids))
    ).all()
    for user_id, display_name in sorted(holders, key=lambda holder: holder[1].casefold()):
        yield from generate_holder_rows(group, user_id, display_name)
    yield from generate_holder_rows(group, None, DELETED_ACCOUNTS_LABEL)


def generate_holder_rows(
    group: Group, user_id: UUID | None, display_name: str
) -> Iterator[list[Cell]]:
    """One person's entries are one batch of the stream."""
    entries = db.session.execute(
        select(
            LedgerEntry.__table__,
            Occurrence.title,
            build_member_name_column(group.id).label("recorded_by_name"),
        )
        .outerjoin(Occurrence, Occurrence.id == LedgerEntry.occurrence_id)
        .outerjoin(User, User.id == LedgerEntry.recorded_by_id)
        .where(LedgerEntry.group_id == group.id, LedgerEntry.user_id == user_id)
        .where(LedgerEntry.amount_minor != 0)
        .order_by(LedgerEntry.occurred_at, LedgerEntry.sequence)
    ).all()
    balances = accumulate(entry.amount_minor for entry in entries)
    for entry, owed_minor in zip(entries, balances, strict=True):
        yield [
            display_name,
            f"{convert_to_local(entry.occurred_at, group.time_zone):%Y-%m-%d}",
            "No-show" if entry.is_no_show else entry.kind.capitalize(),
            entry.title or "",
            entry.guests,
            convert_to_major(entry.amount_minor, group.currency),
            convert_to_major(owed_minor, group.currency),
            group.currency_code,
            entry.note,
            entry.recorded_by_name or "",
        ]
