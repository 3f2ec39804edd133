"""A user's entries and claims in the ledgers of their current and former groups."""

from sqlalchemy import select, update

from regulars.models import Group, LedgerEntry, Occurrence, PaymentClaim, User, db
from regulars.schemas.ledger_export import ExportedRecordedEntry, LedgerExport

GROUP_COLUMNS = (Group.name.label("group_name"), Group.currency_code)
OLDEST_FIRST = (LedgerEntry.occurred_at, LedgerEntry.sequence)
SELECT_ENTRIES = (
    select(LedgerEntry.__table__, *GROUP_COLUMNS, Occurrence.title)
    .join(Group, Group.id == LedgerEntry.group_id)
    .outerjoin(Occurrence, Occurrence.id == LedgerEntry.occurrence_id)
    .order_by(*OLDEST_FIRST)
)


def export_ledger_data(user: User) -> LedgerExport:
    return LedgerExport(
        entries=db.session.execute(SELECT_ENTRIES.where(LedgerEntry.user_id == user.id)).all(),
        recorded_entries=list_recorded_entries(user),
        payment_claims=db.session.execute(
            select(PaymentClaim.__table__, *GROUP_COLUMNS)
            .join(Group, Group.id == PaymentClaim.group_id)
            .where(PaymentClaim.user_id == user.id)
            .order_by(PaymentClaim.created_at)
        ).all(),
    )


def list_recorded_entries(user: User) -> list[ExportedRecordedEntry]:
    """An admin can have tens of thousands, and validation by attribute is slow on a row."""
    rows = db.session.execute(
        select(Group.name, LedgerEntry.kind, LedgerEntry.occurred_at)
        .join_from(LedgerEntry, Group, Group.id == LedgerEntry.group_id)
        .where(LedgerEntry.recorded_by_id == user.id)
        .order_by(*OLDEST_FIRST)
    )
    return [
        ExportedRecordedEntry(group_name=group_name, kind=kind, occurred_at=occurred_at)
        for group_name, kind, occurred_at in rows.all()
    ]


def anonymize_ledger_entries(user: User) -> None:
    """The amounts remain, so that the ledger still sums. A note may name the user."""
    db.session.execute(update(LedgerEntry).filter_by(user_id=user.id).values(user_id=None, note=""))
