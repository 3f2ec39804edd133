"""The limits of the free tier and of Premium."""

from datetime import datetime, timedelta

FREE_GROUP_LIMIT = 1
VERIFICATION_INTERVAL = timedelta(days=1)
RENEWAL_VERIFICATION_INTERVAL = timedelta(hours=1)
# The stores retry a failed renewal payment for up to this long.
BILLING_RETRY_PERIOD = timedelta(days=60)


def is_entitlement_active(premium: bool, premium_until: datetime | None, now: datetime) -> bool:
    """A lifetime entitlement has no `premium_until`."""
    return premium and (premium_until is None or now < premium_until)


def select_later_expiry(first: datetime | None, second: datetime | None) -> datetime | None:
    """None means lifetime, which is later than any instant."""
    return None if first is None or second is None else max(first, second)


def compute_verification_due_at(expires_at: datetime | None, now: datetime) -> datetime | None:
    """Return when to verify a purchase again, or None if it cannot renew any more."""
    if expires_at is None or expires_at - now > VERIFICATION_INTERVAL:
        return now + VERIFICATION_INTERVAL
    if now < expires_at:
        return min(now + RENEWAL_VERIFICATION_INTERVAL, expires_at)
    if now - expires_at < VERIFICATION_INTERVAL:
        return now + RENEWAL_VERIFICATION_INTERVAL
    return now + VERIFICATION_INTERVAL if now - expires_at < BILLING_RETRY_PERIOD else None


def can_add_group(has_premium: bool, group_count: int) -> bool:
    return has_premium or group_count < FREE_GROUP_LIMIT


def is_membership_read_only(has_premium: bool, is_earliest_membership: bool) -> bool:
    return not (has_premium or is_earliest_membership)
