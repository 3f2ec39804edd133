"""Joining a group by its invite link."""

from flask import Blueprint, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from pydantic import ValidationError

from regulars.domain.errors import InvalidFieldError, NotFoundError, RefusalError
from regulars.models import Group, User
from regulars.rate_limits import IP_ADDRESS_LIMIT, limit_unknown_codes, limiter
from regulars.schemas.validation_messages import describe_field_errors
from regulars.schemas.web_forms import JoinForm
from regulars.services.authorization import list_group_accesses
from regulars.services.groups.invitation_acceptance import join_group
from regulars.services.groups.invitation_cards import build_invitation_card
from regulars.services.groups.invitations import (
    check_can_join,
    find_invited_group,
    is_member,
)
from regulars.services.groups.memberships import check_group_limit
from regulars.web.browser_sessions import find_user
from regulars.web.date_styles import build_page_date_style
from regulars.web.link_requests import submit_link_request

blueprint = Blueprint("invitations", __name__)


class UnknownInvitationError(NotFoundError):
    """Only the web pages raise it."""


@blueprint.get("/join/<invite_code>")
@limit_unknown_codes
def show_invitation(invite_code: str) -> ResponseReturnValue:
    group, user = load_invited_group(invite_code), find_user()
    if user is not None and is_member(user, group):
        return redirect(url_for("web.occurrences.show_group", group_id=group.id))
    return render_invitation(group, user, {})


@blueprint.post("/join/<invite_code>")
@limit_unknown_codes
@limiter.limit(IP_ADDRESS_LIMIT)
def submit_invitation(invite_code: str) -> ResponseReturnValue:
    """A signed-in visitor's form has no email field."""
    group, user = load_invited_group(invite_code), find_user()
    if user is not None and "email" not in request.form:
        return join_and_redirect(user, group)
    try:
        form = JoinForm.model_validate(request.form.to_dict())
    except ValidationError as error:
        return render_invitation(group, None, describe_field_errors(error)), 422
    return submit_link_request(
        form.email,
        next_path=build_invitation_path(group),
        display_name=form.display_name,
        invite_code=group.invite_code,
    )


@blueprint.app_errorhandler(UnknownInvitationError)
def show_unknown_invitation(error: UnknownInvitationError) -> tuple[str, int]:
    return render_template("web/unknown_invitation.html"), 404


def load_invited_group(invite_code: str) -> Group:
    try:
        return find_invited_group(invite_code)
    except InvalidFieldError as error:
        raise UnknownInvitationError from error


def join_and_redirect(user: User, group: Group) -> ResponseReturnValue:
    """`join_group` refuses before it writes, and the invitation page explains the refusal."""
    try:
        join_group(user, group.invite_code)
    except RefusalError:
        return redirect(build_invitation_path(group), 303)
    return redirect_new_member(group)


def redirect_new_member(group: Group) -> ResponseReturnValue:
    flash(f"Welcome to {group.name}", "success")
    return redirect(url_for("web.occurrences.show_group", group_id=group.id), 303)


def build_invitation_path(group: Group) -> str:
    return url_for("web.invitations.show_invitation", invite_code=group.invite_code)


def render_invitation(group: Group, user: User | None, errors: dict[str, str]) -> str:
    return render_template(
        "web/invitation.html",
        invitation=build_invitation_card(group, build_page_date_style(group.time_zone, user)),
        user=user,
        refusal=find_join_refusal(user, group) if user else None,
        joined_groups=[access.group for access in list_group_accesses(user)] if user else [],
        form=request.form,
        errors=errors,
    )


def find_join_refusal(user: User, group: Group) -> RefusalError | None:
    try:
        check_can_join(user, group)
        check_group_limit(user)
    except RefusalError as error:
        return error
    return None
