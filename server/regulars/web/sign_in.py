"""Signing in by an emailed link, and signing out."""

from flask import Blueprint, redirect, render_template, request
from flask.typing import ResponseReturnValue
from pydantic import ValidationError

from regulars.domain.errors import NotFoundError
from regulars.rate_limits import IP_ADDRESS_LIMIT, limiter
from regulars.schemas.validation_messages import describe_field_errors
from regulars.schemas.web_forms import LinkConfirmationForm, SignInForm
from regulars.services.accounts import accounts
from regulars.services.accounts.sign_in_links import (
    SignInLinkExpiredError,
    find_sign_in_link,
    redeem_link_in_browser,
)
from regulars.services.groups.invitation_cards import build_invitation_card
from regulars.web.browser_sessions import end_session, find_session, find_user, start_session
from regulars.web.date_styles import build_page_date_style
from regulars.web.invitations import join_and_redirect, load_invited_group
from regulars.web.link_requests import render_sign_in_page, submit_link_request
from regulars.web.link_retries import make_idempotent

blueprint = Blueprint("sign_in", __name__)

ACCOUNT_PATH = "/account"


@blueprint.get("/sign-in")
def show_form() -> str:
    return render_sign_in_page(ACCOUNT_PATH)


@blueprint.post("/sign-in")
@limiter.limit(IP_ADDRESS_LIMIT)
def request_link() -> ResponseReturnValue:
    try:
        form = SignInForm.model_validate(request.form.to_dict())
    except ValidationError as error:
        errors = describe_field_errors(error)
        if "nextPath" in errors:
            raise NotFoundError from error
        return render_sign_in_page(request.form["nextPath"], errors), 422
    return submit_link_request(form.email, next_path=form.next_path)


@blueprint.get("/sign-in-link/<token>")
@blueprint.get("/continue/<token>")
def show_link(token: str) -> str:
    """Mail scanners open links, so only the page's button uses one."""
    return render_link_page(token, {})


@blueprint.post("/sign-in-link/<token>")
@blueprint.post("/continue/<token>")
@make_idempotent
def redeem_link(token: str) -> ResponseReturnValue:
    try:
        form = LinkConfirmationForm.model_validate(request.form.to_dict())
    except ValidationError as error:
        return render_link_page(token, describe_field_errors(error)), 422
    link, session = redeem_link_in_browser(token, form.display_name, find_session())
    # An invite code that was replaced meanwhile raises here, and rolls the sign-in back.
    group = load_invited_group(link.invite_code) if link.invite_code else None
    start_session(session)
    if group is not None:
        return join_and_redirect(session.user, group)
    return redirect(link.next_path or ACCOUNT_PATH, 303)


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    end_session()
    return redirect(ACCOUNT_PATH, 303)


@blueprint.errorhandler(SignInLinkExpiredError)
def show_expired_link(error: SignInLinkExpiredError) -> tuple[str, int]:
    return render_template("web/sign_in_link_expired.html", user=find_user()), 410


def render_link_page(token: str, errors: dict[str, str]) -> str:
    link = find_sign_in_link(token)
    if link is None:
        raise SignInLinkExpiredError
    group = load_invited_group(link.invite_code) if link.invite_code else None
    link_user = accounts.find_user(link.email)
    invitation = (
        build_invitation_card(group, build_page_date_style(group.time_zone, link_user))
        if group
        else None
    )
    return render_template(
        "web/sign_in_link.html",
        token=token,
        link=link,
        link_user=link_user,
        current_user=find_user(),
        invitation=invitation,
        form=request.form,
        errors=errors,
    )
