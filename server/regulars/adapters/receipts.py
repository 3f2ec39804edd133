from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from regulars.domain.enums import Plan


@dataclass(frozen=True)
class VerifiedReceipt:
    # The store's id of the original transaction, which every renewal and restore repeats.
    purchase_id: str
    plan: Plan
    # None for a lifetime purchase.
    expires_at: datetime | None


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        """Return what the store says of `receipt`, or None if it is forged or was refunded.

        An unreachable store raises an exception, so that the app sends the receipt again.
        """
