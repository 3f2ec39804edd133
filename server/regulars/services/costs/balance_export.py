"""A group's whole ledger as CSV: each person's entries, oldest first, with a running balance."""

from collections.abc import Iterator, Sequence
from datetime import datetime
from functools import lru_cache, partial
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, select

from regulars.domain.local_time import convert_to_local
from regulars.domain.money import convert_to_major
from regulars.domain.spreadsheets import CELL_CACHE_SIZE, Cell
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
SELECT_USER_ENTRIES = SELECT_ENTRIES.where(LedgerEntry.user_id == bindparam("user_id"))
SELECT_DELETED_ACCOUNT_ENTRIES = SELECT_ENTRIES.where(LedgerEntry.user_id.is_(None))


def export_balances(group: Group) -> CsvExport:
    return CsvExport(group, "balances", HEADER, generate_rows(group))


def generate_rows(group: Group) -> Iterator[list[Cell]]:
    currency = group.currency
    format_date = lru_cache(CELL_CACHE_SIZE)(partial(format_local_date, time_zone=group.time_zone))
    convert_amount = lru_cache(CELL_CACHE_SIZE)(partial(convert_to_major, currency=currency))
    for display_name, entries in generate_holder_entries(group.id):
        owed_minor = 0
        for occurred_at, kind, is_no_show, title, guests, amount_minor, note, recorder in entries:
            owed_minor += amount_minor
            yield [
                display_name,
                format_date(occurred_at),
                "No-show" if is_no_show else kind.capitalize(),
                title or "",
                guests,
                convert_amount(amount_minor),
                convert_amount(owed_minor),
                currency.code,
                note,
                recorder or "",
            ]


def generate_holder_entries(
    group_id: UUID,
) -> Iterator[tuple[str, Sequence[Row[*tuple[Any, ...]]]]]:
    """Yield each person's name and entries, which are one batch of the stream."""
    holder_ids = select(LedgerEntry.user_id).filter_by(group_id=group_id)
    holders = db.session.execute(
        select(User.id, build_member_name_column(group_id)).where(User.id.in_(holder_ids))
    ).all()
    for user_id, display_name in sorted(holders, key=lambda holder: holder[1].casefold()):
        parameters = {"group_id": group_id, "user_id": user_id}
        yield display_name, db.session.connection().execute(SELECT_USER_ENTRIES, parameters).all()
    entries = db.session.execute(SELECT_DELETED_ACCOUNT_ENTRIES, {"group_id": group_id})
    yield DELETED_ACCOUNTS_LABEL, entries.all()


def format_local_date(instant: datetime, time_zone: str) -> str:
    return convert_to_local(instant, time_zone).date().isoformat()
