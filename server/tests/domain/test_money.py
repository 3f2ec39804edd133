import json
from pathlib import Path

import pytest

from regulars.domain.costs import describe_price
from regulars.domain.enums import CostMode
from regulars.domain.money import (
    build_currency,
    format_amount,
    get_default_currency,
    list_currency_codes,
    parse_amount,
    rescale_amount,
)

# The app's parser is tested with the same cases.
TYPED_AMOUNTS = json.loads(Path(__file__).with_name("typed_amounts.json").read_text("utf-8"))


@pytest.mark.parametrize(
    ("time_zone", "expected"),
    [
        ("Europe/London", ("GBP", 2)),
        ("Europe/Berlin", ("EUR", 2)),
        ("Europe/Zurich", ("CHF", 2)),
        ("Asia/Tokyo", ("JPY", 0)),
        ("Asia/Kuwait", ("KWD", 3)),
        ("Asia/Calcutta", ("INR", 2)),
        ("America/Port-au-Prince", ("HTG", 2)),
        ("UTC", ("USD", 2)),
    ],
)
def test_default_currency_is_that_of_the_country(time_zone, expected):
    currency = get_default_currency(time_zone)

    assert (currency.code, currency.digits) == expected


def test_every_listed_currency_has_both_symbols():
    currencies = [build_currency(code) for code in list_currency_codes()]

    assert [item.code for item in currencies if not (item.symbol and item.local_symbol)] == []


@pytest.mark.parametrize(
    ("code", "amount_minor", "expected"),
    [
        ("GBP", 5, "£0.05"),
        ("GBP", 125050, "£1,250.50"),
        ("CHF", 500, "CHF\u00a05.00"),
        ("JPY", 1500, "¥1,500"),
        ("KWD", 1250000, "KWD\u00a01,250.000"),
    ],
)
def test_amount_is_formatted_like_in_the_app(code, amount_minor, expected):
    assert format_amount(amount_minor, build_currency(code)) == expected


@pytest.mark.parametrize(
    ("amount_minor", "code", "expected"),
    [(6000, "JPY", 60), (550, "JPY", 6), (1, "JPY", 1), (550, "KWD", 5500)],
)
def test_rescaling_pounds_keeps_the_face_value(amount_minor, code, expected):
    assert rescale_amount(amount_minor, build_currency("GBP"), build_currency(code)) == expected


@pytest.mark.parametrize(
    ("cost_mode", "count", "is_fixed", "expected"),
    [
        (CostMode.TOTAL, 12, False, ("£5.00 each", "£60.00 between 12 so far")),
        (CostMode.TOTAL, 9, True, ("About £6.67 each", "£60.00 between 9")),
        (CostMode.TOTAL, 0, False, ("£60.00 in total", "Shared by those who come")),
        (CostMode.TOTAL, 0, True, ("Nothing to pay", "Nobody was charged")),
        (CostMode.PER_PERSON, 3, False, ("£60.00 each", "Guests pay the same")),
    ],
)
def test_price_labels(cost_mode, count, is_fixed, expected):
    currency = build_currency("GBP")

    assert describe_price(6000, cost_mode, currency, count=count, is_fixed=is_fixed) == expected


@pytest.mark.parametrize(("code", "separator", "text", "expected"), TYPED_AMOUNTS["accepted"])
def test_amount_is_read_like_in_the_app(code, separator, text, expected):
    assert parse_amount(text, build_currency(code), separator) == expected


@pytest.mark.parametrize(
    ("code", "separator", "text"), [case[:3] for case in TYPED_AMOUNTS["refused"]]
)
def test_amount_is_refused_like_in_the_app(code, separator, text):
    assert parse_amount(text, build_currency(code), separator) is None
