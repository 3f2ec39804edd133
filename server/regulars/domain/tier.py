"""What the free tier and Premium allow."""

from datetime import datetime

FREE_GROUP_LIMIT = 1


def is_entitlement_active(premium: bool, premium_until: datetime | None, now: datetime) -> bool:
    """A lifetime entitlement has no `premium_until`."""
    return premium and (premium_until is None or now < premium_until)


def select_later_expiry(first: datetime | None, second: datetime | None) -> datetime | None:
    """None means lifetime, which is later than any instant."""
    return None if first is None or second is None else max(first, second)


def can_add_group(has_premium: bool, group_count: int) -> bool:
    return has_premium or group_count < FREE_GROUP_LIMIT


def is_membership_read_only(has_premium: bool, is_earliest_membership: bool) -> bool:
    return not (has_premium or is_earliest_membership)
