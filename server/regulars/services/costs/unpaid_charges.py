"""The newest charges that make up each debt. Older entries are not read."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import BigInteger, Uuid, bindparam, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY

from regulars.domain.enums import LedgerEntryKind
from regulars.models import LedgerEntry, db
from regulars.services.costs.ledger import NEWEST_FIRST

DEBTS = (
    func.unnest(
        bindparam("user_ids", type_=ARRAY(Uuid)), bindparam("amounts", type_=ARRAY(BigInteger))
    )
    .table_valued("user_id", "owed_minor")
    .render_derived()
)
IS_DEBTOR_CHARGE = (
    (LedgerEntry.group_id == bindparam("group_id"))
    & (LedgerEntry.user_id == DEBTS.c.user_id)
    & (LedgerEntry.amount_minor > 0)
    & (LedgerEntry.kind != LedgerEntryKind.CORRECTION)
)
RUNNING_TOTALS = (
    select(
        func.count().over(order_by=NEWEST_FIRST).label("charge_count"),
        func.sum(LedgerEntry.amount_minor).over(order_by=NEWEST_FIRST).label("total_minor"),
    )
    .where(IS_DEBTOR_CHARGE)
    .order_by(*NEWEST_FIRST)
    .correlate(DEBTS)
    .subquery()
)
# Null, which as a LIMIT means all rows, if corrections have raised the debt above all charges.
UNPAID_CHARGE_COUNT = (
    select(RUNNING_TOTALS.c.charge_count)
    .where(RUNNING_TOTALS.c.total_minor >= DEBTS.c.owed_minor)
    .limit(1)
    .correlate(DEBTS)
    .scalar_subquery()
)
UNPAID_CHARGES = (
    select(LedgerEntry.occurrence_id, LedgerEntry.guests)
    .where(IS_DEBTOR_CHARGE)
    .order_by(*NEWEST_FIRST)
    .limit(UNPAID_CHARGE_COUNT)
    .lateral()
)
SELECT_UNPAID_COUNTS = (
    select(
        DEBTS.c.user_id,
        func.count(UNPAID_CHARGES.c.occurrence_id.distinct()),
        func.sum(UNPAID_CHARGES.c.guests),
    )
    .join_from(DEBTS, UNPAID_CHARGES, true())
    .group_by(DEBTS.c.user_id)
)


def load_unpaid_counts(
    group_id: UUID, owed_by_user_id: Mapping[UUID | None, int]
) -> dict[UUID, tuple[int, int]]:
    """Map the id of each user in debt to the number of unpaid events and of their guests."""
    debts = {user_id: owed for user_id, owed in owed_by_user_id.items() if owed > 0}
    rows = db.session.execute(
        SELECT_UNPAID_COUNTS,
        {"group_id": group_id, "user_ids": list(debts), "amounts": list(debts.values())},
    )
    return {user_id: (event_count, guest_count) for user_id, event_count, guest_count in rows}
