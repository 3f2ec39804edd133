"""A client can take minutes to send a body, and must hold no database connection meanwhile."""

from io import BytesIO

import pytest
from sqlalchemy import event

from regulars.api import API_PREFIX
from regulars.domain.limits import MAX_JSON_BODY_BYTES
from regulars.models import db
from tests.access.table import API_ROUTES, OUTCOME_BY_SESSIONLESS_ROUTE

ROUTE_NAMES = [
    *(name.replace(" ", f" {API_PREFIX}") for name in API_ROUTES),
    *OUTCOME_BY_SESSIONLESS_ROUTE,
]


@pytest.fixture
def request_body(app):
    """A body whose `unread_counts` lists how many bytes were unread at each pool checkout."""
    body = BytesIO(b"{}")
    body.unread_counts = []

    def record_checkout(*details):
        body.unread_counts.append(len(body.getvalue()) - body.tell())

    with app.app_context():
        engine = db.engine
    event.listen(engine, "checkout", record_checkout)
    yield body
    event.remove(engine, "checkout", record_checkout)


def test_no_route_takes_a_connection_before_its_body_is_read(
    app, premium_admin_client, create_path_values, request_body
):
    path_values = create_path_values()
    unread_counts_by_route = {}

    for route_name in ROUTE_NAMES:
        method, path = route_name.split()
        request_body.seek(0)
        request_body.unread_counts.clear()
        app.test_client().open(
            path.format_map(path_values),
            method=method,
            input_stream=request_body,
            content_type="application/json",
            headers={"Authorization": f"Bearer {premium_admin_client.token}"},
        )
        unread_counts_by_route[route_name] = set(request_body.unread_counts)

    assert set().union(*unread_counts_by_route.values()) == {0}, unread_counts_by_route


def test_body_of_exactly_the_limit_is_accepted(member_client):
    response = member_client.patch(
        "/me",
        data='{"theme": "dark"}'.ljust(MAX_JSON_BODY_BYTES),
        content_type="application/json",
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert response.json["theme"] == "dark"


def test_truncated_body_is_refused(member_client):
    response = member_client.patch(
        "/me",
        data="{}",
        content_type="application/json",
        environ_overrides={"wsgi.input_terminated": True, "CONTENT_LENGTH": "100"},
    )

    assert response.status_code == 400


def test_oversized_body_is_read_before_it_is_refused(member_client):
    body = BytesIO(bytes(2 * MAX_JSON_BODY_BYTES))

    response = member_client.patch("/me", input_stream=body, content_type="application/json")

    assert (response.status_code, body.read()) == (413, b"")
