"""The account page: upcoming occurrences, email settings, groups and personal data."""

from uuid import UUID

from flask import Blueprint, Response, flash, jsonify, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_limiter.util import get_remote_address
from pydantic import ValidationError

from regulars.domain.errors import UnauthenticatedError
from regulars.models import User
from regulars.rate_limits import EXPORT_LIMIT, limiter
from regulars.schemas.accounts import ProfileInput
from regulars.schemas.notifications import NotificationPreferenceInput
from regulars.schemas.validation_messages import describe_field_errors
from regulars.schemas.web_forms import NameForm
from regulars.services.accounts.accounts import update_profile
from regulars.services.authorization import Permission, authorize_group, list_group_accesses
from regulars.services.costs.ledger import load_owed_by_group_id, load_owed_minor
from regulars.services.groups import members
from regulars.services.groups.email_invitations import build_invitation_url
from regulars.services.groups.received_invitations import list_received_invitations
from regulars.services.notifications.preferences import build_preference_list, update_preference
from regulars.services.notifications.unsubscribe import LABEL_BY_TYPE
from regulars.services.personal_data import account_deletion
from regulars.services.personal_data.account_export import build_account_export
from regulars.web.browser_sessions import end_session, find_user, require_user
from regulars.web.link_requests import render_sign_in_page
from regulars.web.upcoming import list_upcoming_items

blueprint = Blueprint("account", __name__, url_prefix="/account")


def get_visitor_key() -> str:
    user = find_user()
    return str(user.id) if user else get_remote_address()


@blueprint.get("")
def show_account() -> str:
    user = find_user()
    return render_account(user, {}) if user else render_sign_in_page(request.path)


@blueprint.post("")
def update_name() -> ResponseReturnValue:
    user = require_user()
    try:
        form = NameForm.model_validate(request.form.to_dict())
    except ValidationError as error:
        return render_account(user, describe_field_errors(error)), 422
    update_profile(user, ProfileInput(display_name=form.display_name))
    return redirect_to_account("Your name is saved")


@blueprint.post("/emails")
def update_email_settings() -> ResponseReturnValue:
    """Only a switch that differs is stored, so the others keep following their default."""
    user = require_user()
    enabled_types = request.form.getlist("type")
    for preference in build_preference_list(user).items:
        is_enabled = preference.type in enabled_types
        if is_enabled != preference.email:
            update_preference(user, preference.type, NotificationPreferenceInput(email=is_enabled))
    return redirect_to_account("Your email settings are saved")


@blueprint.get("/groups/<uuid:group_id>/leave")
def show_leave_form(group_id: UUID) -> str:
    access = authorize_group(require_user(), group_id, Permission.READ)
    return render_template(
        "web/leave_group.html",
        user=access.user,
        group=access.group,
        is_last_admin=members.is_last_admin(access),
        owed_minor=load_owed_minor(group_id, access.user.id),
    )


@blueprint.post("/groups/<uuid:group_id>/leave")
def leave_group(group_id: UUID) -> ResponseReturnValue:
    access = authorize_group(require_user(), group_id, Permission.READ, lock=True)
    members.leave_group(access)
    return redirect_to_account(f"You left {access.group.name}")


@blueprint.get("/export")
@limiter.limit(EXPORT_LIMIT, key_func=get_visitor_key)
def export_account() -> Response:
    response = jsonify(build_account_export(require_user()))
    response.headers["Content-Disposition"] = "attachment; filename=regulars-export.json"
    response.cache_control.no_store = True
    return response


@blueprint.get("/delete")
def show_deletion_form() -> str:
    user = require_user()
    return render_template("web/deletion_confirmation.html", user=user, email=user.email)


@blueprint.post("/delete")
def delete_account() -> str:
    account_deletion.delete_account(require_user())
    end_session()
    return render_template("web/deletion_done.html")


@blueprint.errorhandler(UnauthenticatedError)
def show_sign_in_form(error: UnauthenticatedError) -> tuple[str, int]:
    return render_sign_in_page(url_for(".show_account")), 401


def redirect_to_account(message: str) -> ResponseReturnValue:
    flash(message, "success")
    return redirect(url_for(".show_account"), 303)


def render_account(user: User, errors: dict[str, str]) -> str:
    accesses = list_group_accesses(user)
    return render_template(
        "web/account.html",
        user=user,
        accesses=accesses,
        invitation_links=[
            (group.name, build_invitation_url(invitation))
            for invitation, group in list_received_invitations(user)
        ],
        owed_by_group_id=load_owed_by_group_id(user.id),
        upcoming_items=list_upcoming_items(accesses),
        preferences=build_preference_list(user).items,
        label_by_type=LABEL_BY_TYPE,
        form=request.form,
        errors=errors,
    )
