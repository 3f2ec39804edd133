"""A group's currency, payment instructions and rule for no-shows."""

from collections.abc import Iterable
from typing import Any

from babel.numbers import get_currency_name
from sqlalchemy import exists, select

from regulars.domain.errors import InvalidFieldError
from regulars.domain.limits import MAX_AMOUNT_MINOR
from regulars.domain.money import Currency, build_currency, list_currency_codes, rescale_amount
from regulars.models import Group, LedgerEntry, Occurrence, PaymentClaim, Series, db
from regulars.schemas.cost_settings import CostSettingsInput, CostSettingsView, CurrencyOption
from regulars.services.authorization import GroupAccess
from regulars.services.edit_conflicts import keep_omitted_fields, merge_edit
from regulars.services.realtime import emit_group_changed

SETTING_NAMES = ("currency_code", "payment_instructions", "charges_no_shows")


def build_cost_settings(access: GroupAccess) -> CostSettingsView:
    group = access.group
    other_currencies = map(build_currency, list_currency_codes() - {group.currency_code})
    options = [
        CurrencyOption(
            code=currency.code,
            symbol=currency.symbol,
            name=get_currency_name(currency.code, locale="en"),
        )
        for currency in (group.currency, *other_currencies)
    ]
    return CostSettingsView(
        group_name=group.name,
        currency_code=group.currency_code,
        payment_instructions=group.payment_instructions,
        charges_no_shows=group.charges_no_shows,
        is_currency_locked=is_currency_locked(group),
        is_read_only=access.is_read_only,
        currencies=sorted(options, key=lambda option: option.name),
    )


def edit_cost_settings(group: Group, edit: CostSettingsInput) -> None:
    """The caller locks `group`. Shares that are already fixed keep their rule for no-shows."""
    stored_values = {name: getattr(group, name) for name in SETTING_NAMES}
    edit = merge_edit(keep_omitted_fields(edit, stored_values), stored_values)
    if edit.currency_code != group.currency_code:
        change_currency(group, edit.currency_code)
    group.payment_instructions = edit.payment_instructions
    group.charges_no_shows = edit.charges_no_shows
    emit_group_changed(group.id)


def change_currency(group: Group, currency_code: str) -> None:
    if currency_code not in list_currency_codes():
        raise InvalidFieldError("currencyCode", "Choose a currency from the list")
    if is_currency_locked(group):
        raise InvalidFieldError(
            "currencyCode",
            f"The balances are in {group.currency_code}, so the currency can no longer change",
            code="currency_locked",
        )
    currency = build_currency(currency_code)
    if currency.digits != group.currency_digits:
        rescale_costs(group, currency)
    group.set_currency(currency)


def rescale_costs(group: Group, currency: Currency) -> None:
    for model in (Series, Occurrence):
        rows: Iterable[Any] = db.session.scalars(
            select(model)
            .where(model.group_id == group.id, model.cost_minor.is_not(None))
            .order_by(model.id)
            .with_for_update(key_share=True)
        )
        for row in rows:
            cost_minor = rescale_amount(row.cost_minor, group.currency, currency)
            row.cost_minor = min(cost_minor, MAX_AMOUNT_MINOR)


def is_currency_locked(group: Group) -> bool:
    has_entry = exists().where(LedgerEntry.group_id == group.id, LedgerEntry.amount_minor != 0)
    has_claim = exists().where(PaymentClaim.group_id == group.id, ~PaymentClaim.is_rejected)
    return db.session.execute(select(has_entry | has_claim)).scalar_one()
