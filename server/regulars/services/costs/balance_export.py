"""A group's whole ledger as CSV: each person's entries, oldest first, with a running balance."""

from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import bindparam, select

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
SELECT_ENTRIES = (
    select(
        LedgerEntry.occurred_at,
        LedgerEntry.kind,
        LedgerEntry.is_no_show,
        Occurrence.title,
        LedgerEntry.guests,
        LedgerEntry.amount_minor,
        LedgerEntry.note,
        build_member_name_column(LedgerEntry.group_id),
    )
    .outerjoin(Occurrence, Occurrence.id == LedgerEntry.occurrence_id)
    .outerjoin(User, User.id == LedgerEntry.recorded_by_id)
    .where(LedgerEntry.group_id == bindparam("group_id"), LedgerEntry.amount_minor != 0)
    .order_by(LedgerEntry.occurred_at, LedgerEntry.sequence)
)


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
    entries = db.session.connection().execute(
        SELECT_ENTRIES.where(LedgerEntry.user_id == user_id), {"group_id": group.id}
    )
    currency, time_zone, owed_minor = group.currency, group.time_zone, 0
    for occurred_at, kind, is_no_show, title, guests, amount_minor, note, recorder in entries.all():
        owed_minor += amount_minor
        yield [
            display_name,
            convert_to_local(occurred_at, time_zone).date().isoformat(),
            "No-show" if is_no_show else kind.capitalize(),
            title or "",
            guests,
            convert_to_major(amount_minor, currency),
            convert_to_major(owed_minor, currency),
            currency.code,
            note,
            recorder or "",
        ]
