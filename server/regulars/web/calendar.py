"""The calendar feed. Calendar apps cannot sign in, so the token in the URL is the credential."""

from flask import Blueprint, Response, request

from regulars.services.premium.calendar_feed import render_feed

blueprint = Blueprint("calendar", __name__)


@blueprint.get("/calendar/<calendar_token>.ics")
def get_feed(calendar_token: str) -> Response:
    response = Response(render_feed(calendar_token), mimetype="text/calendar")
    response.cache_control.private = True
    response.cache_control.no_cache = True
    response.add_etag()
    response.make_conditional(request)
    return response
