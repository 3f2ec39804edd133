"""Amounts, currencies and the cost of an occurrence."""

from functools import cache
from typing import Annotated

from pydantic import AfterValidator, Field

from regulars.domain.enums import CostMode
from regulars.domain.limits import MAX_AMOUNT_MINOR
from regulars.domain.money import Currency
from regulars.schemas.base import InputSchema, Schema

AmountMinor = Annotated[int, Field(ge=0, le=MAX_AMOUNT_MINOR, strict=True)]
PositiveAmountMinor = Annotated[int, Field(ge=1, le=MAX_AMOUNT_MINOR, strict=True)]


class CostInput(InputSchema):
    cost_minor: Annotated[AmountMinor | None, AfterValidator(lambda amount: amount or None)] = (
        Field(default=None, description="Null or 0 means no cost. An edit keeps it if omitted.")
    )
    cost_mode: CostMode = Field(default=CostMode.TOTAL, description="An edit keeps it if omitted.")


class CurrencyView(Schema):
    code: str = Field(description="ISO 4217.")
    digits: int = Field(description="An amount is an integer of 10^-digits of the currency.")
    symbol: str
    local_symbol: str = Field(description="The symbol in the currency's own country.")


@cache
def build_currency_view(currency: Currency) -> CurrencyView:
    return CurrencyView.model_validate(currency)
