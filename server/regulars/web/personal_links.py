"""The pages of an emailed invitation, and of a placeholder member's claim link."""

from flask import Blueprint, render_template, request
from flask.typing import ResponseReturnValue
from pydantic import ValidationError

from regulars.domain.errors import RefusalError
from regulars.models import Group, User, db
from regulars.rate_limits import IP_ADDRESS_LIMIT, limiter
from regulars.schemas.validation_messages import describe_field_errors
from regulars.schemas.web_forms import JoinForm, NameForm
from regulars.services.accounts import accounts
from regulars.services.accounts.sign_in_links import sign_in_mailbox_owner
from regulars.services.authorization import list_group_accesses
from regulars.services.groups.invitation_acceptance import (
    accept_invitation,
    find_invited_placeholder,
    load_invitation,
)
from regulars.services.groups.invitation_cards import build_invitation_card
from regulars.services.groups.invitations import PersonalLinkExpiredError, is_member
from regulars.services.groups.memberships import check_group_limit
from regulars.services.groups.placeholder_claims import (
    claim_placeholder_member,
    load_claimable_member,
)
from regulars.web.browser_sessions import find_session, find_user, start_session
from regulars.web.date_styles import build_page_date_style
from regulars.web.invitations import redirect_new_member
from regulars.web.link_requests import submit_link_request
from regulars.web.link_retries import make_idempotent

blueprint = Blueprint("personal_links", __name__)


@blueprint.get("/invitation/<token>")
def show_invitation(token: str) -> str:
    return render_invitation(token, {})


@blueprint.post("/invitation/<token>")
@make_idempotent
def submit_invitation(token: str) -> ResponseReturnValue:
    """The link lives for weeks and may be forwarded, so it never opens an existing account."""
    invitation, email = load_invitation(token)
    user = accounts.find_user(email)
    if user is None:
        try:
            form = NameForm.model_validate(request.form.to_dict())
        except ValidationError as error:
            return render_invitation(token, describe_field_errors(error)), 422
        user = accounts.create_browser_user(email, form.display_name)
    elif user is not find_user():
        # Raises if a concurrent attempt has just created `user` with this invitation.
        load_invitation(token)
        return submit_link_request(email, next_path=request.path)
    elif find_tier_refusal(user, db.session.get_one(Group, invitation.group_id)):
        return render_invitation(token, {}), 403
    group = accept_invitation(user, token)
    start_session(sign_in_mailbox_owner(user, find_session()))
    return redirect_new_member(group)


@blueprint.get("/claim/<token>")
def show_claim(token: str) -> str:
    return render_claim(token, find_user(), {})


@blueprint.post("/claim/<token>")
@limiter.limit(IP_ADDRESS_LIMIT)
@make_idempotent
def submit_claim(token: str) -> ResponseReturnValue:
    """The link proves no address, so a visitor signs in first and comes back to the page."""
    _, group = load_claimable_member(token)
    user = find_user()
    if user is not None and "email" not in request.form:
        if find_tier_refusal(user, group):
            return render_claim(token, user, {}), 403
        return redirect_new_member(claim_placeholder_member(user, token))
    try:
        form = JoinForm.model_validate(request.form.to_dict())
    except ValidationError as error:
        return render_claim(token, None, describe_field_errors(error)), 422
    return submit_link_request(form.email, next_path=request.path, display_name=form.display_name)


@blueprint.errorhandler(PersonalLinkExpiredError)
def show_expired_link(error: PersonalLinkExpiredError) -> tuple[str, int]:
    return render_template("web/personal_link_expired.html", message=error.message), 410


def render_invitation(token: str, errors: dict[str, str]) -> str:
    invitation, email = load_invitation(token)
    invitee, visitor = accounts.find_user(email), find_user()
    return render_page(
        "web/email_invitation.html",
        db.session.get_one(Group, invitation.group_id),
        visitor if visitor is invitee else None,
        errors,
        email=email,
        display_name=invitation.display_name,
        placeholder=find_invited_placeholder(invitation),
        has_account=invitee is not None,
        visitor=visitor,
    )


def render_claim(token: str, user: User | None, errors: dict[str, str]) -> str:
    placeholder, group = load_claimable_member(token)
    return render_page("web/claim.html", group, user, errors, display_name=placeholder.display_name)


def render_page(
    template_name: str, group: Group, user: User | None, errors: dict[str, str], **context: object
) -> str:
    return render_template(
        template_name,
        invitation=build_invitation_card(group, build_page_date_style(group.time_zone, user)),
        user=user,
        refusal=find_tier_refusal(user, group) if user else None,
        joined_groups=[access.group for access in list_group_accesses(user)] if user else [],
        form=request.form,
        errors=errors,
        **context,
    )


def find_tier_refusal(user: User, group: Group) -> RefusalError | None:
    try:
        if not is_member(user, group):
            check_group_limit(user)
    except RefusalError as error:
        return error
    return None
