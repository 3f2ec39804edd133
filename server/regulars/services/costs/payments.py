"""The entries that admins record. They are only appended. The caller locks the group."""

from uuid import UUID, uuid4

from sqlalchemy import select

from regulars.context import get_now
from regulars.domain.enums import LedgerEntryKind
from regulars.domain.errors import NotFoundError, RefusalError
from regulars.models import LedgerEntry, db
from regulars.schemas.balances import AdjustmentInput, CorrectionInput, EntryInput, PaymentInput
from regulars.services.authorization import GroupAccess
from regulars.services.costs.ledger import (
    OWED_MINOR,
    find_claim,
    load_owed_minor,
)
from regulars.services.realtime import emit_private_change


def record_payment(access: GroupAccess, user_id: UUID, payment: PaymentInput) -> None:
    """A payment of a claim's amount confirms the claim, so that it cannot be counted twice."""
    check_balance_unchanged(access, user_id, payment)
    claim = find_claim(access.group.id, user_id)
    entry_id = uuid4()
    if claim and (claim.is_rejected or claim.amount_minor == payment.amount_minor):
        entry_id = claim.id
        db.session.delete(claim)
    entry = LedgerEntry(
        id=entry_id,
        kind=LedgerEntryKind.PAYMENT,
        amount_minor=-payment.amount_minor,
        note=payment.note,
    )
    append_entry(access, user_id, entry)


def correct_payment(
    access: GroupAccess, user_id: UUID, payment_id: UUID, correction: CorrectionInput
) -> None:
    """Append the difference between the payment, as corrected so far, and the real amount."""
    payment = db.session.scalar(
        select(LedgerEntry).filter_by(
            id=payment_id, group_id=access.group.id, user_id=user_id, kind=LedgerEntryKind.PAYMENT
        )
    )
    if payment is None:
        raise NotFoundError
    corrections_minor = db.session.execute(
        select(OWED_MINOR).where(LedgerEntry.payment_id == payment.id)
    ).scalar_one()
    difference = -(payment.amount_minor + corrections_minor) - correction.amount_minor
    if difference == 0:
        return
    check_balance_unchanged(access, user_id, correction)
    entry = LedgerEntry(
        kind=LedgerEntryKind.CORRECTION,
        amount_minor=difference,
        note=correction.note,
        payment_id=payment.id,
    )
    append_entry(access, user_id, entry)


def record_adjustment(access: GroupAccess, user_id: UUID, adjustment: AdjustmentInput) -> None:
    check_balance_unchanged(access, user_id, adjustment)
    entry = LedgerEntry(
        kind=LedgerEntryKind.ADJUSTMENT, amount_minor=adjustment.amount_minor, note=adjustment.note
    )
    append_entry(access, user_id, entry)


def append_entry(access: GroupAccess, user_id: UUID, entry: LedgerEntry) -> None:
    entry.group_id, entry.user_id = access.group.id, user_id
    entry.recorded_by_id, entry.occurred_at = access.user.id, get_now()
    db.session.add(entry)
    access.group.has_ledger = True
    emit_private_change(access.group.id, user_id)


def check_balance_unchanged(access: GroupAccess, user_id: UUID, entry_input: EntryInput) -> None:
    """Two admins could otherwise record the same payment."""
    if entry_input.base_owed_minor not in (None, load_owed_minor(access.group.id, user_id)):
        raise RefusalError(
            "balance_changed",
            "This balance has just changed, so nothing was saved. Check it before you save again.",
        )
