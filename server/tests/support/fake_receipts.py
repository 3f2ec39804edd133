from dataclasses import replace

from regulars.adapters.receipts import VerifiedReceipt
from regulars.domain.enums import Plan


class FakeReceiptVerifier:
    """Confirms only the receipts that it issued and has not refunded."""

    def __init__(self):
        self.receipts = {}
        self.is_reachable = True

    def issue_receipt(self, expires_at, purchase_id="purchase-1", buyer_id=None):
        receipt = f"{purchase_id}/{expires_at}"
        plan = Plan.LIFETIME if expires_at is None else Plan.MONTHLY
        self.receipts[receipt] = VerifiedReceipt(purchase_id, plan, expires_at, buyer_id)
        return receipt

    def renew_receipt(self, receipt, expires_at):
        self.receipts[receipt] = replace(self.receipts[receipt], expires_at=expires_at)

    def refund_receipt(self, receipt):
        del self.receipts[receipt]

    def verify_receipt(self, receipt):
        if not self.is_reachable:
            raise ConnectionError("The fake store is unreachable")
        return self.receipts.get(receipt)
