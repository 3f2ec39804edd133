"""Splitting the cost of an occurrence, and wording its price."""

from collections.abc import Sequence
from typing import NamedTuple

from regulars.domain.enums import CostMode
from regulars.domain.money import Currency, format_amount


class PriceLabels(NamedTuple):
    title: str
    hint: str


def split_cost(cost_minor: int, cost_mode: CostMode, party_sizes: Sequence[int]) -> list[int]:
    """Return each party's share. A total's remainder goes to the first people, one unit each."""
    if cost_mode is CostMode.PER_PERSON or not party_sizes:
        return [cost_minor * size for size in party_sizes]
    price, remainder = divmod(cost_minor, sum(party_sizes))
    shares = []
    for size in party_sizes:
        surcharge = min(size, remainder)
        remainder -= surcharge
        shares.append(price * size + surcharge)
    return shares


def format_cost(cost_minor: int, cost_mode: CostMode, currency: Currency) -> str:
    unit = "each" if cost_mode is CostMode.PER_PERSON else "in total"
    return f"{format_amount(cost_minor, currency)} {unit}"


def describe_price(
    cost_minor: int,
    cost_mode: CostMode,
    currency: Currency,
    *,
    count: int,
    is_fixed: bool,
    threshold: int = 0,
) -> PriceLabels:
    """`count` is the number of people charged if `is_fixed`, and otherwise on the roster.

    While the roster is below `threshold`, the hint adds the price at `threshold`.
    """
    if is_fixed and count == 0:
        return PriceLabels("Nothing to pay", "Nobody was charged")
    cost_label = format_cost(cost_minor, cost_mode, currency)
    if cost_mode is CostMode.PER_PERSON:
        return PriceLabels(cost_label, "Guests pay the same")
    if count == 0:
        return PriceLabels(cost_label, "Shared by those who come")
    title = format_share(cost_minor, count, currency)
    sharers = "for 1 person" if count == 1 else f"between {count:,}"
    hint = f"{format_amount(cost_minor, currency)} {sharers}"
    if is_fixed:
        return PriceLabels(title, hint)
    hint += " so far"
    if count < threshold:
        hint += f". {format_share(cost_minor, threshold, currency)} with {threshold:,}"
    return PriceLabels(title, hint)


def format_share(cost_minor: int, count: int, currency: Currency) -> str:
    share, remainder = divmod(cost_minor, count)
    if remainder:
        return f"About {format_amount(share + 1, currency)} each"
    return f"{format_amount(share, currency)} each"


def describe_balance(owed_minor: int, currency: Currency) -> str:
    if owed_minor == 0:
        return "You’re settled"
    amount = format_amount(abs(owed_minor), currency)
    return f"You owe {amount}" if owed_minor > 0 else f"You’re {amount} in credit"
