from typing import Annotated

from pydantic import AfterValidator, Field

from regulars.schemas.base import Schema
from regulars.schemas.edits import EditInput
from regulars.schemas.fields import Text
from regulars.schemas.money import CostInput


class OccurrenceCostInput(CostInput, EditInput):
    pass


class CostSettingsInput(EditInput):
    """An omitted field is kept."""

    currency_code: Annotated[str, Field(max_length=3), AfterValidator(str.upper)] = ""
    payment_instructions: Annotated[Text, Field(max_length=500)] = ""
    charges_no_shows: bool = False


class CurrencyOption(Schema):
    code: str = Field(description="ISO 4217.")
    symbol: str
    name: str


class CostSettingsView(Schema):
    group_name: str
    currency_code: str
    payment_instructions: str
    charges_no_shows: bool
    is_currency_locked: bool = Field(description="True once an entry or a claim exists.")
    is_read_only: bool
    currencies: list[CurrencyOption] = Field(description="By name.")
