"""A member's own balance, with the form that says that they have paid."""

from uuid import UUID

from flask import Blueprint, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from pydantic import ValidationError

from regulars.domain.errors import InvalidFieldError, NotFoundError, UnauthenticatedError
from regulars.schemas.web_forms import PaymentClaimForm
from regulars.services.authorization import Permission, authorize_group
from regulars.services.costs import claims
from regulars.services.costs.balance_views import build_balance
from regulars.services.costs.ledger import load_owed_minor
from regulars.web.browser_sessions import find_user, require_user
from regulars.web.link_requests import render_sign_in_page

blueprint = Blueprint("balances", __name__, url_prefix="/groups/<uuid:group_id>/balance")


@blueprint.get("")
def show_balance(group_id: UUID) -> str:
    user = find_user()
    if user is None:
        return render_sign_in_page(request.path)
    access = authorize_group(user, group_id, Permission.READ)
    return render_template(
        "web/balance.html",
        user=user,
        group=access.group,
        balance=build_balance(access, user, request.args.get("cursor", "")),
    )


@blueprint.post("")
def claim_payment(group_id: UUID) -> ResponseReturnValue:
    """The form holds the amount that the page showed, which a later share does not raise."""
    access = authorize_group(require_user(), group_id, Permission.WRITE, lock=True)
    try:
        form = PaymentClaimForm.model_validate(request.form.to_dict())
    except ValidationError as error:
        raise InvalidFieldError("amountMinor", "That amount couldn’t be read") from error
    if form.amount_minor > load_owed_minor(group_id, access.user.id):
        flash("Your balance has gone down since that page loaded, so nothing was sent.", "warning")
    else:
        claims.claim_payment(access, form.amount_minor)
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
