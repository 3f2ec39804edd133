"""Roster count, capacity and waitlist rules."""

from regulars.domain.errors import RefusalError


def compute_party_size(guests: int) -> int:
    """Return what one In member with `guests` adds to the roster count."""
    return 1 + guests


def compute_remaining_capacity(capacity: int | None, roster_count: int) -> int | None:
    """Return None without a capacity. A lowered capacity can be below `roster_count`."""
    return None if capacity is None else max(0, capacity - roster_count)


def has_capacity(capacity: int | None, roster_count: int, added_count: int) -> bool:
    return capacity is None or added_count <= 0 or roster_count + added_count <= capacity


def check_guests_fit(
    capacity: int | None, roster_count: int, current_size: int, guests: int
) -> None:
    """Refuse guests that exceed the remaining capacity, or a party larger than `capacity`.

    `current_size` is what the member adds to `roster_count` now, 0 if not on the roster.
    """
    party_size = compute_party_size(guests)
    if current_size == 0 and not has_capacity(capacity, 0, party_size):
        raise RefusalError("capacity_reached", f"This event only has room for {capacity}")
    if current_size > 0 and not has_capacity(capacity, roster_count, party_size - current_size):
        raise RefusalError("capacity_reached", "There aren’t enough spots left for more guests")


def check_guest_limit(guest_limit: int, current_guests: int, guests: int) -> None:
    """Refuse an increase beyond `guest_limit`. Guests from before it was lowered can stay."""
    if guests <= max(guest_limit, current_guests):
        return
    if guest_limit == 0:
        raise RefusalError("guest_limit_reached", "This event doesn’t take guests")
    raise RefusalError("guest_limit_reached", f"Guests are limited to {guest_limit} per person")


def format_roster_label(roster_count: int, threshold: int) -> str:
    return f"{roster_count}/{threshold}" if threshold > 0 else str(roster_count)
