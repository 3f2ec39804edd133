"""HTML pages, for links that are opened outside the app."""

from flask import Blueprint, Flask

from regulars.settings import Settings
from regulars.web import (
    account,
    account_deletion,
    answer_changes,
    app_links,
    balances,
    calendar,
    invitations,
    legal,
    messages,
    occurrences,
    personal_links,
    rsvp_links,
    sign_in,
    standing_answers,
    unsubscribe,
)
from regulars.web.browser_sessions import check_csrf_token, configure_sessions, csrf
from regulars.web.filters import register_filters
from regulars.web.responses import add_security_headers, render_error_page

BLUEPRINTS = [
    account.blueprint,
    account_deletion.blueprint,
    answer_changes.blueprint,
    app_links.blueprint,
    balances.blueprint,
    calendar.blueprint,
    invitations.blueprint,
    legal.blueprint,
    messages.blueprint,
    occurrences.blueprint,
    personal_links.blueprint,
    rsvp_links.blueprint,
    sign_in.blueprint,
    standing_answers.blueprint,
    unsubscribe.blueprint,
]
# These never act on the browser's session: their only credential is the token in the URL.
CSRF_EXEMPT_BLUEPRINTS = [account_deletion.blueprint, rsvp_links.blueprint, unsubscribe.blueprint]


def register_web(app: Flask, settings: Settings) -> None:
    configure_sessions(app, settings)
    register_filters(app)
    web = Blueprint(
        "web",
        __name__,
        template_folder="templates",
        static_folder="static",
        static_url_path="/assets",
    )
    for blueprint in BLUEPRINTS:
        web.register_blueprint(blueprint)
    for blueprint in CSRF_EXEMPT_BLUEPRINTS:
        csrf.exempt(blueprint)
    web.before_request(check_csrf_token)
    app.register_blueprint(web)
    # These run in reverse order, so that an error page gets the headers too.
    app.after_request(add_security_headers)
    app.after_request(render_error_page)
