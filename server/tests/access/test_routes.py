import re
from io import BytesIO

import pytest

from regulars.api import API_PREFIX
from regulars.domain.enums import Role
from tests.access.page_table import PAGE_ROUTES
from tests.access.table import (
    API_ROUTES,
    FILE,
    OK,
    OUTCOME_BY_SESSIONLESS_ROUTE,
    Outcomes,
)
from tests.support.chat import build_image_file


@pytest.fixture
def create_actor(builder, group):
    create_user_by_actor = {
        "anonymous": lambda: None,
        "non_member": builder.create_user,
        "member": lambda: builder.create_member(group),
        "admin": lambda: builder.create_member(group, Role.ADMIN, premium=True),
        "lapsed_member": lambda: builder.create_lapsed_member(group),
        "lapsed_admin": lambda: builder.create_lapsed_member(group, Role.ADMIN),
    }
    return lambda actor: create_user_by_actor[actor]()


@pytest.fixture
def create_actor_client(create_actor, create_client):
    return lambda actor: create_client(create_actor(actor))


def build_request_options(body, path_values):
    if body is FILE:
        return {"data": {"file": (BytesIO(build_image_file()), "a.jpg")}}
    return {"json": body(path_values) if callable(body) else body}


def get_outcome(response):
    if response.status_code < 400:
        return OK
    error = (response.json or {}).get("error")
    return error["code"] if error else response.status_code


@pytest.mark.parametrize("actor", Outcomes._fields)
@pytest.mark.parametrize("route_name", API_ROUTES)
def test_api_route_admits_only_its_actors(
    create_actor_client, create_path_values, route_name, actor
):
    method, path = route_name.split()
    route = API_ROUTES[route_name]
    path_values = create_path_values(route.occurrence)

    response = create_actor_client(actor).open(
        path.format_map(path_values),
        method=method,
        query_string=route.query,
        **build_request_options(route.body, path_values),
    )

    assert get_outcome(response) == getattr(route.outcomes, actor)


@pytest.mark.parametrize(("route_name", "expected"), OUTCOME_BY_SESSIONLESS_ROUTE.items())
def test_sessionless_route_treats_every_actor_alike(
    app, create_actor_client, create_path_values, route_name, expected
):
    method, path = route_name.split()
    path = path.format_map(create_path_values())

    responses = [
        app.test_client().open(
            path,
            method=method,
            headers={"Authorization": f"Bearer {create_actor_client(actor).token}"},
        )
        for actor in Outcomes._fields
    ]

    assert {get_outcome(response) for response in responses} == {expected}


@pytest.mark.parametrize("actor", Outcomes._fields)
@pytest.mark.parametrize("route_name", PAGE_ROUTES)
def test_page_admits_only_its_actors(
    create_actor, create_browser, create_path_values, route_name, actor
):
    method, path = route_name.split()
    route = PAGE_ROUTES[route_name]
    browser = create_browser(create_actor(actor))
    form = (route.body or {}) | {"csrf_token": browser.fetch_csrf_token()}

    response = browser.open(path.format_map(create_path_values()), method=method, data=form)

    assert get_outcome(response) == getattr(route.outcomes, actor)


@pytest.mark.parametrize("route_name", [name for name in PAGE_ROUTES if name.startswith("POST")])
def test_page_refuses_another_browsers_csrf_token(
    member, create_browser, create_path_values, route_name
):
    browser = create_browser(member)
    browser.fetch_csrf_token()
    form = (PAGE_ROUTES[route_name].body or {}) | {
        "csrf_token": create_browser().fetch_csrf_token()
    }

    response = browser.post(route_name.split()[1].format_map(create_path_values()), data=form)

    assert response.status_code == 403


def test_table_covers_every_route(app):
    route_names = {
        f"{method} " + re.sub(r"<(?:[^>]+:)?(\w+)>", r"{\1}", rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    api_route_names = {name.replace(" ", f" {API_PREFIX}") for name in API_ROUTES}
    assert route_names == api_route_names | {*OUTCOME_BY_SESSIONLESS_ROUTE, *PAGE_ROUTES}
