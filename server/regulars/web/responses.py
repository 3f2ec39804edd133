"""Helpers shared by the responses of all pages."""

from flask import Response, render_template, request

SECURITY_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'self'; script-src 'self'; "
    "font-src 'self'; img-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
    # The URLs contain tokens.
    "Referrer-Policy": "no-referrer",
    "Cache-Control": "no-store",
    "X-Content-Type-Options": "nosniff",
}
ERROR_HEADINGS = {401: "You’re signed out", 404: "Page not found", 429: "One moment"}
NOT_FOUND_MESSAGE = "Check that the whole link was copied."


def is_web_request() -> bool:
    """A path that matches no route counts as a page, unless it is under the API."""
    if request.url_rule is None:
        return not request.path.startswith("/api/")
    return "web" in request.blueprints


def add_security_headers(response: Response) -> Response:
    if is_web_request() and response.mimetype == "text/html":
        response.headers.update(SECURITY_HEADERS)
    return response


def render_error_page(response: Response) -> Response:
    """Replace the JSON error that the application's handlers produce with a page."""
    if response.status_code >= 400 and response.is_json and is_web_request():
        message = response.get_json()["error"]["message"]
        page = render_template(
            "web/error.html",
            heading=ERROR_HEADINGS.get(response.status_code, "That didn’t work"),
            message=NOT_FOUND_MESSAGE if response.status_code == 404 else message,
        )
        response.set_data(page)
        response.content_type = "text/html; charset=utf-8"
    return response
