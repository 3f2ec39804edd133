"""A GET request runs in autocommit mode, so nothing would roll back a write that it made."""

from uuid import UUID

import pytest

from regulars.api import API_PREFIX
from regulars.domain.enums import NotificationType, Role
from regulars.models import Occurrence, User, db
from regulars.services.accounts.deletion_links import create_deletion_url
from regulars.services.accounts.sign_in_links import create_sign_in_url
from regulars.services.chat.message_links import build_message_url
from regulars.services.groups.email_invitations import build_invitation_url
from regulars.services.groups.invitation_limits import build_opt_out_url
from regulars.services.media.storage import build_signed_url
from regulars.services.notifications.unsubscribe import build_unsubscribe_url
from regulars.services.occurrences.rsvp_links import create_rsvp_tokens
from tests.access.page_table import PAGE_ROUTES
from tests.access.table import API_ROUTES, OK, OUTCOME_BY_SESSIONLESS_ROUTE
from tests.support.chat import post_group_photo, post_photo, put_avatar
from tests.support.member_imports import create_claim_path, find_member, post_import
from tests.support.polls import create_poll

# A route that refuses the placeholder values is requested with a valid URL from `issue_url`.
# No URL makes these routes succeed, so the access table gives their expected status.
ROUTES_WITHOUT_URL = {
    "GET /status",
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
}


def list_get_routes(route_names):
    return [name for name in route_names if name.startswith("GET ")]


@pytest.fixture
def premium_admin(builder, group):
    return builder.create_member(group, Role.ADMIN, premium=True)


@pytest.fixture
def client(create_client, premium_admin):
    return create_client(premium_admin)


@pytest.fixture
def issue_url(app, builder, client, premium_admin, group, open_occurrence):
    """Return a function that issues a valid URL for a route name."""

    def create_rsvp_url():
        occurrence = db.session.get_one(Occurrence, open_occurrence.id)
        return f"/rsvp/{create_rsvp_tokens(occurrence, [premium_admin.id])[premium_admin.id]}/in"

    def create_claim_url():
        post_import(client, group, "Pat")
        return create_claim_path(client, group, find_member(client, group, "Pat")["userId"])

    create_url_by_route = {
        "GET /assets/{filename}": lambda: "/assets/styles.css",
        "GET /calendar/{calendar_token}.ics": lambda: client.get("/me/calendar-feed").json["url"],
        "GET /sign-in-link/{token}": lambda: create_sign_in_url(premium_admin.email),
        "GET /continue/{token}": lambda: create_sign_in_url(
            "new@example.com", next_path="/account", invite_code=group.invite_code
        ),
        "GET /invitation/{token}": lambda: build_invitation_url(builder.create_invitation(group)),
        "GET /claim/{token}": create_claim_url,
        "GET /message-link/{token}": lambda: build_message_url(
            UUID(create_poll(client, group)["id"]), premium_admin.id, premium_admin.email
        ),
        "GET /stop-invitations/{token}": lambda: build_opt_out_url("new@example.com"),
        "GET /rsvp/{token}/{answer}": create_rsvp_url,
        "GET /unsubscribe/{token}": lambda: build_unsubscribe_url(
            premium_admin.id, NotificationType.REMINDER
        ),
        "GET /delete-account/{token}": lambda: create_deletion_url(
            db.session.get_one(User, premium_admin.id)
        ),
        "GET /media/avatars/{avatar_key}": lambda: put_avatar(client).json["avatarUrl"],
        "GET /media/groups/{photo_id}.jpg": lambda: post_group_photo(client).json["url"],
        "GET /media/{directory}/{photo_id}.webp": lambda: post_photo(client, group).json["url"],
        "GET /media/reported/{photo_id}.webp": lambda: build_signed_url(
            f"reported/{post_photo(client, group).json['id']}.webp"
        ),
    }

    def create_and_commit_url(route_name):
        with app.app_context():
            url = create_url_by_route[route_name]()
            db.session.commit()
        return url

    return create_and_commit_url


@pytest.fixture
def request_url(app, client, record_queries):
    """Return a function that returns a GET's status code and its statements other than SELECT."""

    def send_get_request(url, query=None):
        with record_queries() as statements:
            response = app.test_client().get(
                url, query_string=query, headers={"Authorization": f"Bearer {client.token}"}
            )
        return response.status_code, [sql for sql in statements if not sql.startswith("SELECT")]

    return send_get_request


@pytest.mark.parametrize("route_name", list_get_routes(API_ROUTES))
def test_api_route_only_reads(create_path_values, request_url, route_name):
    route = API_ROUTES[route_name]
    path = route_name.removeprefix("GET ").format_map(create_path_values(route.occurrence))

    assert request_url(API_PREFIX + path, route.query) == (200, [])


@pytest.mark.parametrize("route_name", list_get_routes(OUTCOME_BY_SESSIONLESS_ROUTE))
def test_sessionless_route_only_reads(create_path_values, issue_url, request_url, route_name):
    outcome = OUTCOME_BY_SESSIONLESS_ROUTE[route_name]
    url = route_name.removeprefix("GET ").format_map(create_path_values())
    if outcome != OK and route_name not in ROUTES_WITHOUT_URL:
        url = issue_url(route_name)

    assert request_url(url) == (outcome if route_name in ROUTES_WITHOUT_URL else 200, [])


@pytest.mark.parametrize("route_name", list_get_routes(PAGE_ROUTES))
def test_page_only_reads(
    premium_admin, create_browser, create_path_values, record_queries, route_name
):
    url = route_name.removeprefix("GET ").format_map(create_path_values())
    browser = create_browser(premium_admin)

    with record_queries() as statements:
        response = browser.get(url, follow_redirects=True)

    assert response.status_code == 200
    assert [sql for sql in statements if not sql.startswith("SELECT")] == []
