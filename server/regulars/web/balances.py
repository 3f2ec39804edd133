"""A member's own balance, with the form that says that they have paid."""

from uuid import UUID

from babel.numbers import get_decimal_symbol
from flask import Blueprint, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from pydantic import ValidationError

from regulars.domain.date_styles import find_locale
from regulars.domain.errors import NotFoundError, UnauthenticatedError
from regulars.domain.limits import MAX_AMOUNT_MINOR
from regulars.domain.money import convert_to_major, parse_amount
from regulars.schemas.web_forms import PaymentClaimForm
from regulars.services.authorization import GroupAccess, Permission, authorize_group
from regulars.services.costs import claims
from regulars.services.costs.balance_views import build_balance
from regulars.services.costs.ledger import load_owed_minor
from regulars.web.browser_sessions import find_user, require_user
from regulars.web.link_requests import render_sign_in_page

blueprint = Blueprint("balances", __name__, url_prefix="/groups/<uuid:group_id>/balance")

EXAMPLE_AMOUNT_MINOR = 550


@blueprint.get("")
def show_balance(group_id: UUID) -> str:
    user = find_user()
    if user is None:
        return render_sign_in_page(request.path)
    return render_balance(authorize_group(user, group_id, Permission.READ))


@blueprint.post("")
def claim_payment(group_id: UUID) -> ResponseReturnValue:
    access = authorize_group(require_user(), group_id, Permission.READ, lock=True)
    try:
        form = PaymentClaimForm.model_validate(request.form.to_dict())
    except ValidationError:
        return render_balance(access, has_error=True), 422
    amount_minor = parse_amount(form.amount, access.group.currency, get_decimal_separator(access))
    if not amount_minor or amount_minor > MAX_AMOUNT_MINOR:
        return render_balance(access, has_error=True), 422
    # An admin may have recorded this very payment.
    if load_owed_minor(group_id, access.user.id) < form.base_owed_minor:
        flash("Your balance has gone down since that page loaded, so nothing was sent.", "warning")
    else:
        claims.claim_payment(access, amount_minor)
    return redirect(get_balance_path(), 303)


@blueprint.post("/withdraw")
def withdraw_claim(group_id: UUID) -> ResponseReturnValue:
    claims.withdraw_claim(authorize_group(require_user(), group_id, Permission.READ, lock=True))
    return redirect(get_balance_path(), 303)


@blueprint.errorhandler(UnauthenticatedError)
@blueprint.errorhandler(NotFoundError)
def show_sign_in_form(error: UnauthenticatedError | NotFoundError) -> tuple[str, int]:
    return render_sign_in_page(get_balance_path()), error.status_code


def get_balance_path() -> str:
    return url_for(".show_balance", **request.view_args or {})


def render_balance(access: GroupAccess, *, has_error: bool = False) -> str:
    balance = build_balance(access, access.user, request.args.get("cursor", ""))
    owed_text = format_amount_input(access, balance.owed_minor) if balance.owed_minor > 0 else ""
    example = format_amount_input(access, EXAMPLE_AMOUNT_MINOR)
    error = f"Enter the amount in {access.group.currency_code}, like {example}"
    return render_template(
        "web/balance.html",
        user=access.user,
        group=access.group,
        balance=balance,
        amount_text=request.form.get("amount", owed_text),
        amount_error=error if has_error else None,
    )


def format_amount_input(access: GroupAccess, amount_minor: int) -> str:
    amount = convert_to_major(amount_minor, access.group.currency)
    return f"{amount:f}".replace(".", get_decimal_separator(access))


def get_decimal_separator(access: GroupAccess) -> str:
    """Return the separator that the browser's keypad offers."""
    locale = find_locale(request.accept_languages.best or "", access.group.time_zone)
    return "," if get_decimal_symbol(locale) == "," else "."
