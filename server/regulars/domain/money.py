"""Currencies from CLDR, and amounts as integers of a currency's minor unit."""

import re
import unicodedata
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from functools import cache, cached_property

from babel import Locale, UnknownLocaleError
from babel.core import get_global
from babel.numbers import get_currency_precision, get_currency_symbol, get_territory_currencies

FALLBACK_CURRENCY_CODE = "USD"
# Replaces the Arabic separators, and removes direction marks.
TYPED_CHARACTER_TABLE = str.maketrans("\u066b\u066c", ".,", "\u061c\u200e\u200f")
# "5,-" means a whole amount in much of Europe.
WHOLE_AMOUNT_SUFFIX_PATTERN = re.compile(r"[.,][-\u2013]$")
# Groups of two digits occur in India: 1,25,000.
INTEGER_PATTERN = re.compile(r"\d*|[1-9]\d{0,2}([., '\u2019])(?:\d{2,3}\1)*\d{3}")
THOUSANDS_PATTERN = re.compile(r"[1-9]\d{0,2}([.,])\d{3}")
DECIMAL_PATTERN = re.compile(r"(.*)([.,])(\d*)")


@dataclass(frozen=True)
class Currency:
    code: str
    # The number of decimals: 0 for JPY, 2 for GBP, 3 for KWD.
    digits: int
    symbol: str

    @cached_property
    def local_symbol(self) -> str:
        """The symbol in the currency's own country: "$" for CAD, whose `symbol` is "CA$".

        Babel retains each locale that it loads, which for all currencies would take 68 MB.
        """
        try:
            # An ISO 4217 code starts with its country's code, unless several countries share it.
            symbol = Locale.parse(f"und_{self.code[:2]}").currency_symbols.get(self.code)
        except UnknownLocaleError:
            symbol = None
        return unicodedata.normalize("NFKC", symbol or self.symbol)


@cache
def build_currency(code: str, digits: int | None = None) -> Currency:
    """`digits` defaults to CLDR's current value."""
    return Currency(
        code=code,
        digits=get_currency_precision(code) if digits is None else digits,
        symbol=get_currency_symbol(code, "en"),
    )


@cache
def list_currency_codes() -> frozenset[str]:
    """Return the codes of the currencies that are legal tender in some country."""
    territories = get_global("territory_currencies")
    return frozenset(code for item in territories for code in get_territory_currencies(item))


def get_default_currency(time_zone: str) -> Currency:
    canonical_zone = get_global("zone_aliases").get(time_zone, time_zone)
    country_code = get_global("zone_territories").get(canonical_zone, "ZZ")
    codes = get_territory_currencies(country_code)
    # Bhutan has both BTN and INR, for example.
    own_codes = [code for code in codes if code.startswith(country_code)]
    return build_currency([*own_codes, *codes, FALLBACK_CURRENCY_CODE][0])


def convert_to_major(amount_minor: int, currency: Currency) -> Decimal:
    return Decimal(amount_minor).scaleb(-currency.digits)


def rescale_amount(amount_minor: int, previous: Currency, currency: Currency) -> int:
    """Keep the face value: 60.00 becomes 60 in a currency without decimals, and at least 1."""
    amount = convert_to_major(amount_minor, previous).scaleb(currency.digits)
    return max(1, int(amount.to_integral_value(ROUND_HALF_UP)))


def format_amount(amount_minor: int, currency: Currency) -> str:
    """Format a non-negative amount like the app's `formatAmount`: "£1,250.50", "CHF 5.00"."""
    separator = "\N{NO-BREAK SPACE}" if currency.symbol[-1].isalpha() else ""
    return f"{currency.symbol}{separator}{convert_to_major(amount_minor, currency):,f}"


def parse_amount(typed_text: str, currency: Currency, decimal_separator: str) -> int | None:
    """Read an amount with the rules of the app's `parseAmount`, or return None."""
    text = WHOLE_AMOUNT_SUFFIX_PATTERN.sub("", remove_currency(typed_text, currency))
    thousands = THOUSANDS_PATTERN.fullmatch(text)
    is_ambiguous = currency.digits == 2 and thousands and thousands[1] == decimal_separator
    parts = split_number(text, currency.digits) if re.search(r"\d", text) else None
    if is_ambiguous or parts is None:
        return None
    whole, fraction = parts
    amount = Decimal(re.sub(r"\D", "", whole) + f".{fraction}").scaleb(currency.digits)
    return int(amount) if amount == int(amount) else None


def normalize_text(text: str) -> str:
    return unicodedata.normalize("NFKC", text).translate(TYPED_CHARACTER_TABLE).strip().lower()


def remove_currency(typed_text: str, currency: Currency) -> str:
    """Remove the currency's own code or symbol from the start or the end of `typed_text`."""
    text, local_symbol = normalize_text(typed_text), currency.local_symbol
    marks = (currency.code, currency.symbol, local_symbol, local_symbol.removesuffix("."))
    for mark in map(normalize_text, marks):
        if text.startswith(mark):
            return text.removeprefix(mark).strip()
        if text.endswith(mark):
            return text.removesuffix(mark).strip()
    return text


def split_number(text: str, digits: int) -> tuple[str, str] | None:
    """Return the whole part and the fraction. "1,250" has a fraction only if `digits` is 3."""
    is_integer = INTEGER_PATTERN.fullmatch(text) is not None
    if (match := DECIMAL_PATTERN.fullmatch(text)) and (not is_integer or digits == 3):
        whole, separator, fraction = match.groups()
        if separator not in whole and INTEGER_PATTERN.fullmatch(whole):
            return whole, fraction
    return (text, "") if is_integer else None
