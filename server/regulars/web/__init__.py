"""HTML pages, for links that are opened outside the app."""

from flask import Blueprint, Flask

from regulars.web import account_deletion, app_links, calendar, legal, rsvp_links, unsubscribe
from regulars.web.responses import add_security_headers, render_error_page

BLUEPRINTS = [
    account_deletion.blueprint,
    app_links.blueprint,
    calendar.blueprint,
    legal.blueprint,
    rsvp_links.blueprint,
    unsubscribe.blueprint,
]


def register_web(app: Flask) -> None:
    web = Blueprint(
        "web",
        __name__,
        template_folder="templates",
        static_folder="static",
        static_url_path="/assets",
    )
    for blueprint in BLUEPRINTS:
        web.register_blueprint(blueprint)
    app.register_blueprint(web)
    # These run in reverse order, so that an error page gets the headers too.
    app.after_request(add_security_headers)
    app.after_request(render_error_page)
