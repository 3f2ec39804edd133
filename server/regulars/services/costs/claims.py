"""A member says that they have paid, and an admin decides. The caller locks the group."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select

from regulars.context import get_now
from regulars.domain.enums import LedgerEntryKind, OutboxKind
from regulars.domain.errors import RefusalError
from regulars.models import LedgerEntry, PaymentClaim, db
from regulars.services.authorization import GroupAccess
from regulars.services.costs.ledger import find_claim, has_costs
from regulars.services.costs.payments import append_entry
from regulars.services.outbox import enqueue_event
from regulars.services.realtime import emit_private_change


class ClaimClosedError(RefusalError):
    def __init__(self) -> None:
        super().__init__(
            "claim_closed", "This payment has just been changed or dealt with. Check the balance."
        )


def claim_payment(access: GroupAccess, amount_minor: int) -> None:
    """Replace the user's claim. Its id changes, so an admin cannot confirm an unseen amount."""
    group, user_id = access.group, access.user.id
    if not has_costs(group):
        raise RefusalError("no_costs", "There is nothing to pay in this group")
    claim = find_claim(group.id, user_id)
    if claim and not claim.is_rejected and claim.amount_minor == amount_minor:
        return
    withdraw_claim(access)
    db.session.add(
        PaymentClaim(
            group_id=group.id, user_id=user_id, amount_minor=amount_minor, created_at=get_now()
        )
    )
    group.has_ledger = True


def withdraw_claim(access: GroupAccess) -> None:
    group_id, user_id = access.group.id, access.user.id
    db.session.execute(delete(PaymentClaim).filter_by(group_id=group_id, user_id=user_id))
    emit_private_change(group_id, user_id)


def confirm_claim(
    access: GroupAccess, user_id: UUID, claim_id: UUID, amount_minor: int | None
) -> None:
    """A repeated confirmation, also by another admin, succeeds without a second entry."""
    claim = find_claim(access.group.id, user_id)
    if claim and claim.id == claim_id and not claim.is_rejected:
        db.session.delete(claim)
        paid_minor = amount_minor or claim.amount_minor
        entry = LedgerEntry(id=claim.id, kind=LedgerEntryKind.PAYMENT, amount_minor=-paid_minor)
        append_entry(access, user_id, entry)
        return
    payment = db.session.scalar(
        select(LedgerEntry).filter_by(id=claim_id, group_id=access.group.id, user_id=user_id)
    )
    if payment is None or amount_minor not in (None, -payment.amount_minor):
        raise ClaimClosedError


def reject_claim(access: GroupAccess, user_id: UUID, claim_id: UUID) -> None:
    claim = find_claim(access.group.id, user_id)
    if claim is None or claim.id != claim_id:
        raise ClaimClosedError
    claim.is_rejected = True
    enqueue_event(
        OutboxKind.PAYMENT_CLAIM_REJECTED,
        str(claim.id),
        actor_id=access.user.id,
        payload={
            "group_id": str(claim.group_id),
            "user_id": str(user_id),
            "claim_id": str(claim.id),
        },
    )
    emit_private_change(claim.group_id, user_id)


def count_pending_claims(accesses: Sequence[GroupAccess]) -> dict[UUID, int]:
    """Return the counts by group id. Costs no query unless the user administers a ledger."""
    group_ids = [item.group.id for item in accesses if item.is_admin and item.group.has_ledger]
    if not group_ids:
        return {}
    rows = db.session.execute(
        select(PaymentClaim.group_id, func.count())
        .where(PaymentClaim.group_id.in_(group_ids), ~PaymentClaim.is_rejected)
        .group_by(PaymentClaim.group_id)
    )
    return dict(rows.all())
