"""Extends and revokes entitlements. One ends only by expiry, refund or operator command."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from regulars.adapters.receipts import ReceiptVerifier, VerifiedReceipt
from regulars.context import get_adapters, get_now
from regulars.domain.errors import InvalidFieldError, RefusalError
from regulars.domain.tier import compute_verification_due_at, select_later_expiry
from regulars.models import Purchase, User, db
from regulars.services.accounts.sessions import lock_user
from regulars.services.occurrences.roster import advance_member_waitlists

VERIFICATION_RETRY_DELAY = timedelta(hours=1)


class ReceiptInUseError(RefusalError):
    def __init__(self) -> None:
        super().__init__(
            "receipt_in_use",
            "This purchase belongs to another Regulars account. Sign in to that one to use it.",
        )


def redeem_receipt(user: User, receipt: str) -> None:
    """Apply a purchase, renewal or restore. It is idempotent for one `receipt`."""
    verifier = get_adapters().receipt_verifier
    if verifier is None:
        raise RefusalError("purchases_unavailable", "Purchases aren’t available at the moment")
    verified_receipt = verifier.verify_receipt(receipt)
    if verified_receipt is None:
        raise InvalidFieldError(
            "receipt", "The store couldn’t confirm this purchase", "invalid_receipt"
        )
    lock_user(user)
    record_verification(user, claim_purchase(user, receipt, verified_receipt), verified_receipt)


def claim_purchase(user: User, receipt: str, verified_receipt: VerifiedReceipt) -> Purchase:
    """A purchase belongs to its buyer, or else to the first account that claims it."""
    buyer_id = verified_receipt.buyer_id
    if buyer_id not in (None, user.id) and db.session.get(User, buyer_id) is not None:
        raise ReceiptInUseError
    purchase = db.session.scalar(
        insert(Purchase)
        .values(
            id=verified_receipt.purchase_id,
            user_id=user.id,
            plan=verified_receipt.plan,
            receipt=receipt,
            expires_at=verified_receipt.expires_at,
            created_at=get_now(),
        )
        .on_conflict_do_update(
            index_elements=[Purchase.id],
            set_={"receipt": receipt},
            where=Purchase.user_id == user.id,
        )
        .returning(Purchase)
    )
    if purchase is None:
        raise ReceiptInUseError
    return purchase


def lease_due_purchase() -> Purchase | None:
    """Return a due purchase, with `verification_due_at` postponed so that a failure is retried."""
    now = get_now()
    purchase = db.session.scalar(
        select(Purchase)
        .where(Purchase.verification_due_at <= now)
        .order_by(Purchase.verification_due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if purchase is not None:
        purchase.verification_due_at = now + VERIFICATION_RETRY_DELAY
    return purchase


def verify_purchase(verifier: ReceiptVerifier, leased_purchase: Purchase) -> None:
    """Apply a renewal or a refund. No lock is held during `verify_receipt`."""
    receipt = leased_purchase.receipt
    verified_receipt = verifier.verify_receipt(receipt)
    user = db.session.get(
        User, leased_purchase.user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    purchase = db.session.get(Purchase, leased_purchase.id, populate_existing=True)
    # During `verify_receipt` the user may have been deleted, or `purchase.receipt` replaced.
    if user is None or purchase is None or purchase.receipt != receipt:
        return
    if verified_receipt is None:
        delete_refunded_purchase(user, purchase)
    else:
        record_verification(user, purchase, verified_receipt)


def record_verification(user: User, purchase: Purchase, verified_receipt: VerifiedReceipt) -> None:
    purchase.plan = verified_receipt.plan
    purchase.expires_at = select_later_expiry(purchase.expires_at, verified_receipt.expires_at)
    purchase.verification_due_at = compute_verification_due_at(purchase.expires_at, get_now())
    extend_entitlement(user, verified_receipt.expires_at)


def delete_refunded_purchase(user: User, purchase: Purchase) -> None:
    """If `premium_until` is the expiry of `purchase`, recompute it from the other purchases."""
    db.session.delete(purchase)
    if user.premium_until == purchase.expires_at:
        revoke_entitlement(user)
        for expires_at in db.session.scalars(
            select(Purchase.expires_at).filter_by(user_id=user.id)
        ):
            extend_entitlement(user, expires_at)


def extend_entitlement(user: User, expires_at: datetime | None) -> None:
    """`expires_at` is None for lifetime. The caller holds the lock on `user`."""
    had_premium = user.has_premium(get_now())
    user.premium_until = (
        select_later_expiry(user.premium_until, expires_at) if user.premium else expires_at
    )
    user.premium = True
    if not had_premium:
        advance_member_waitlists(user)


def revoke_entitlement(user: User) -> None:
    """Set an active `premium_until` to now. The caller holds the lock on `user`."""
    now = get_now()
    if user.has_premium(now):
        user.premium_until = now
