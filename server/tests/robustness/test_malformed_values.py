"""Each test replaces one part of a valid request, so that the other parts pass validation."""

import json
import re
from base64 import urlsafe_b64encode
from pathlib import Path
from uuid import uuid4

import pytest

from regulars.api import API_PREFIX
from tests.access.table import API_ROUTES, FILE, OUTCOME_BY_SESSIONLESS_ROUTE

# Without the heartbeat, GET /status answers 503 to any input.
pytestmark = pytest.mark.usefixtures("without_rate_limits", "celery_keys")

DESCRIPTION = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
JSON_ROUTE_NAMES = [name for name, route in API_ROUTES.items() if route.body not in (None, FILE)]

# JSON text, because some of it has no Python value.
JSON_VALUES = [
    r'"password\u0000"',
    r'"password\ud800"',
    r'["\u0000", "\ud800"]',
    r'{"\ud800": 1}',
    "null",
    "NaN",
    "1e999",
    "-1",
    str(2**63),
    '"0001-01-01"',
    '"9999-12-31"',
    '"2100-12-31"',
    f'"{uuid4()}"',
]
JSON_BODIES = [
    b"null",
    b"[]",
    b'"text"',
    b"{",
    b"\xff\xfe\x00",
    b"9" * 5000,
    b"[" * 100_000,
    b'{"a":' * 900 + b"1" + b"}" * 900,
    rb'{"\ud800": "\u0000"}',
]
URL_VALUES = ["%00", "a%00b", "%ff%fe", "%ed%a0%80", "%0d%0a", "%F0%9F%91%8D", "-1", "9" * 5000]
EXTREME_CURSORS = [
    urlsafe_b64encode(json.dumps([instant, str(uuid4())]).encode()).decode()
    for instant in ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"]
]
HEADER_NAMES = ["Authorization", "Cookie", "If-None-Match", "Range"]
HEADER_VALUES = ["\0", "Bearer \xff\0", "Bearer a.b.c", "Bearer a=b", "rsvp_user=\xff", "bytes=9-1"]


def get_operation(route_name):
    method, path = route_name.split()
    return DESCRIPTION["paths"][API_PREFIX + path][method.lower()]


def list_body_fields(route_name):
    content = get_operation(route_name)["requestBody"]["content"]["application/json"]
    schema_name = content["schema"]["$ref"].rpartition("/")[2]
    return list(DESCRIPTION["components"]["schemas"][schema_name]["properties"])


def list_query_fields(route_name):
    parameters = get_operation(route_name).get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter["in"] == "query"]


def list_server_errors(response_by_input):
    return [key for key, response in response_by_input.items() if response.status_code >= 500]


def send_json_text(client, route_name, path_values, text):
    method, path = route_name.split()
    return client.open(
        path.format_map(path_values), method=method, data=text, content_type="application/json"
    )


@pytest.mark.parametrize("route_name", JSON_ROUTE_NAMES)
def test_field_value_causes_no_server_error(premium_admin_client, create_path_values, route_name):
    route = API_ROUTES[route_name]
    path_values = create_path_values(route.occurrence)
    body = route.body(path_values) if callable(route.body) else route.body

    responses = {
        (field, value): send_json_text(
            premium_admin_client,
            route_name,
            path_values,
            json.dumps(body | {field: "PLACEHOLDER"}).replace('"PLACEHOLDER"', value),
        )
        for field in list_body_fields(route_name)
        for value in JSON_VALUES
    }

    assert list_server_errors(responses) == []


def test_json_body_causes_no_server_error(premium_admin_client, create_path_values):
    path_values = create_path_values()

    responses = {
        (route_name, body[:20]): send_json_text(premium_admin_client, route_name, path_values, body)
        for route_name in JSON_ROUTE_NAMES
        for body in JSON_BODIES
    }

    assert list_server_errors(responses) == []


def test_query_value_causes_no_server_error(premium_admin_client, create_path_values):
    path_values = create_path_values()
    urls = [
        f"{route_name.split()[1].format_map(path_values)}?{field}={value}"
        for route_name in API_ROUTES
        for field in list_query_fields(route_name)
        for value in URL_VALUES + EXTREME_CURSORS
    ]

    responses = {url[:150]: premium_admin_client.get(url) for url in urls}

    assert list_server_errors(responses) == []


def test_path_value_causes_no_server_error(app, premium_admin_client, create_path_values):
    path_values = create_path_values()
    route_names = [name.replace(" ", f" {API_PREFIX}") for name in API_ROUTES]

    responses = {
        (method, path, name, value[:20]): app.test_client().open(
            path.format_map(path_values | {name: value}),
            method=method,
            headers={"Authorization": f"Bearer {premium_admin_client.token}"},
        )
        for method, path in map(str.split, [*route_names, *OUTCOME_BY_SESSIONLESS_ROUTE])
        for name in re.findall(r"{(\w+)}", path)
        for value in URL_VALUES
    }

    assert list_server_errors(responses) == []


def test_header_value_causes_no_server_error(app, create_path_values):
    path_values = create_path_values()
    route_names = [f"GET {API_PREFIX}/me", *OUTCOME_BY_SESSIONLESS_ROUTE]

    responses = {
        (method, path, name, value): app.test_client(use_cookies=False).open(
            path.format_map(path_values),
            method=method,
            environ_overrides={f"HTTP_{name.upper().replace('-', '_')}": value},
        )
        for method, path in map(str.split, route_names)
        for name in HEADER_NAMES
        for value in HEADER_VALUES
    }

    assert list_server_errors(responses) == []


def test_page_query_and_form_cause_no_server_error(app, create_path_values):
    path_values = create_path_values()
    fields = ["email", "clientMutationId", "expires", "signature", "tab"]

    responses = {
        (method, path, field, value[:20]): app.test_client().open(
            f"{path.format_map(path_values)}?{field}={value}",
            method=method,
            data=f"{field}={value}",
            content_type="application/x-www-form-urlencoded",
        )
        for method, path in map(str.split, OUTCOME_BY_SESSIONLESS_ROUTE)
        for field in fields
        for value in URL_VALUES
    }

    assert list_server_errors(responses) == []
