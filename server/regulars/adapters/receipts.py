from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from regulars.domain.enums import Plan


@dataclass(frozen=True)
class VerifiedReceipt:
    # The store's id of the original transaction, which every renewal and restore repeats.
    purchase_id: str
    plan: Plan
    # None for a lifetime purchase.
    expires_at: datetime | None
    # The `userId` that the app passed to `Billing.purchase`. None for a purchase made outside the
    # app, such as a redeemed offer code.
    buyer_id: UUID | None = None


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        """Return the present state of the purchase, or None if `receipt` is forged or was refunded.

        A receipt from before a renewal gives the renewed expiry. An unreachable store must raise
        an exception, after a timeout: None would end the entitlement.
        """
