"""The periodic task that applies renewals and refunds."""

from celery import shared_task

from regulars.context import get_adapters
from regulars.services.premium.entitlements import lease_due_purchase, verify_purchase
from regulars.services.transaction import commit


@shared_task
def verify_due_purchases() -> None:
    """An exception aborts the task, so an unreachable store causes only one timeout per run."""
    verifier = get_adapters().receipt_verifier
    if verifier is None:
        return
    while purchase := lease_due_purchase():
        commit()
        verify_purchase(verifier, purchase)
        commit()
