"""Granting and ending Premium. Only `revoke_entitlement` and the clock ever shorten it."""

from datetime import datetime

from sqlalchemy.dialects.postgresql import insert

from regulars.adapters.receipts import VerifiedReceipt
from regulars.context import get_adapters, get_now
from regulars.domain.errors import InvalidFieldError, RefusalError
from regulars.domain.tier import select_later_expiry
from regulars.models import Purchase, User, db
from regulars.services.memberships import lock_user


def redeem_receipt(user: User, receipt: str) -> None:
    """Apply a purchase, renewal or restore. Repeating a receipt changes nothing."""
    verifier = get_adapters().receipt_verifier
    if verifier is None:
        raise RefusalError("purchases_unavailable", "Purchases aren’t available at the moment")
    verified_receipt = verifier.verify_receipt(receipt)
    if verified_receipt is None:
        raise InvalidFieldError(
            "receipt", "The store couldn’t confirm this purchase", "invalid_receipt"
        )
    lock_user(user)
    claim_purchase(user, verified_receipt)
    extend_entitlement(user, verified_receipt.expires_at)


def claim_purchase(user: User, receipt: VerifiedReceipt) -> None:
    purchase_id = db.session.scalar(
        insert(Purchase)
        .values(id=receipt.purchase_id, user_id=user.id, plan=receipt.plan, created_at=get_now())
        .on_conflict_do_update(
            index_elements=[Purchase.id],
            set_={"plan": receipt.plan},
            where=Purchase.user_id == user.id,
        )
        .returning(Purchase.id)
    )
    if purchase_id is None:
        raise RefusalError(
            "receipt_in_use",
            "This purchase belongs to another Regulars account. Sign in to that one to use it.",
        )


def extend_entitlement(user: User, expires_at: datetime | None) -> None:
    """`expires_at` is None for lifetime. The caller holds the lock on `user`."""
    user.premium_until = (
        select_later_expiry(user.premium_until, expires_at) if user.premium else expires_at
    )
    user.premium = True


def revoke_entitlement(user: User) -> None:
    """End Premium now, as a lapse does. The caller holds the lock on `user`."""
    now = get_now()
    if user.has_premium(now):
        user.premium_until = now
