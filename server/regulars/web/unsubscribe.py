"""Unsubscribing. The POST serves both the page's button and RFC 8058's one click."""

from flask import Blueprint, render_template

from regulars.services.groups.invitation_limits import parse_opt_out_token, record_opt_out
from regulars.services.notifications.preferences import unsubscribe_from_email
from regulars.services.notifications.unsubscribe import LABEL_BY_TYPE, load_subscription

blueprint = Blueprint("unsubscribe", __name__)


@blueprint.get("/unsubscribe/<token>")
def show_unsubscribe_form(token: str) -> str:
    _, notification_type = load_subscription(token)
    return render_template("web/unsubscribe_form.html", label=LABEL_BY_TYPE[notification_type])


@blueprint.post("/unsubscribe/<token>")
def unsubscribe_user(token: str) -> str:
    user, notification_type = load_subscription(token)
    unsubscribe_from_email(user, notification_type)
    return render_template("web/unsubscribe_result.html", label=LABEL_BY_TYPE[notification_type])


@blueprint.get("/stop-invitations/<token>")
def show_opt_out_form(token: str) -> str:
    parse_opt_out_token(token)
    return render_template("web/opt_out_form.html")


@blueprint.post("/stop-invitations/<token>")
def opt_out_of_invitations(token: str) -> str:
    record_opt_out(token)
    return render_template("web/opt_out_result.html")
