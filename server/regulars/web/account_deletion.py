"""Account deletion without the app. An emailed link proves ownership of the address."""

from flask import Blueprint, render_template, request
from flask.typing import ResponseReturnValue

from regulars.domain.email_addresses import parse_email_address
from regulars.rate_limits import IP_ADDRESS_LIMIT, limiter
from regulars.services.accounts import deletion_links
from regulars.services.personal_data import account_deletion

blueprint = Blueprint("account_deletion", __name__, url_prefix="/delete-account")


@blueprint.get("")
def show_request_form() -> str:
    return render_template("web/deletion_request.html")


@blueprint.post("")
@limiter.limit(IP_ADDRESS_LIMIT)
def request_link() -> ResponseReturnValue:
    """The page is the same whether or not the address has an account."""
    typed_email = request.form.get("email", "").strip()
    try:
        email = parse_email_address(typed_email)
    except ValueError as error:
        return render_template("web/deletion_request.html", email=typed_email, error=error), 422
    deletion_links.request_deletion_link(email)
    return render_template(
        "web/deletion_link_sent.html",
        email=email,
        lifetime_minutes=deletion_links.DELETION_LINK_LIFETIME.seconds // 60,
    )


@blueprint.get("/<token>")
def show_confirmation(token: str) -> ResponseReturnValue:
    """Mail scanners open links, so only the page's button deletes."""
    user = deletion_links.find_deletion_link_user(token)
    if user is None:
        return render_expired_page()
    return render_template("web/deletion_confirmation.html", email=user.email)


@blueprint.post("/<token>")
def delete_account(token: str) -> ResponseReturnValue:
    user = deletion_links.find_deletion_link_user(token)
    if user is None:
        return render_expired_page()
    account_deletion.delete_account(user)
    return render_template("web/deletion_done.html")


def render_expired_page() -> ResponseReturnValue:
    return render_template("web/deletion_link_expired.html"), 410
