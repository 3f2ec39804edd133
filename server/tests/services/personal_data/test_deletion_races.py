"""Writes of a user that overlap the deletion of their account."""

from functools import partial

import pytest

from regulars.domain.enums import Role
from regulars.models import Message, User, db
from regulars.services.accounts.email_verification import create_verification_code
from regulars.services.accounts.sign_in_links import create_sign_in_url
from regulars.services.personal_data import account_deletion
from tests.access.table import API_ROUTES
from tests.access.test_routes import build_request_options
from tests.support.builders import PASSWORD
from tests.support.chat import post_message
from tests.support.clients import get_error_code

WRITE_ROUTE_NAMES = [name for name in API_ROUTES if not name.startswith("GET ")]


@pytest.fixture
def user(builder, group):
    return builder.create_member(
        group, Role.ADMIN, premium=True, password=PASSWORD, is_email_verified=False
    )


@pytest.fixture
def client(create_client, user):
    return create_client(user)


@pytest.fixture
def send_during_deletion(create_client, user, insert_request):
    """Return a function that sends a request after the deletion has taken its locks."""

    def run_request(send_request):
        futures = insert_request(account_deletion, "erase_outbox_references", send_request)
        assert create_client(user).delete("/me").status_code == 204
        return futures[0].result()

    return run_request


@pytest.mark.parametrize("route_name", WRITE_ROUTE_NAMES)
def test_write_neither_fails_on_the_server_nor_keeps_the_user(
    create_path_values, client, user, send_during_deletion, load_rows, route_name
):
    method, path = route_name.split()
    route = API_ROUTES[route_name]
    path_values = create_path_values(route.occurrence)
    options = build_request_options(route.body, path_values)

    response = send_during_deletion(
        partial(client.open, path.format_map(path_values), method=method, **options)
    )

    assert response.status_code < 500
    assert load_rows(User, User.id == user.id) == []


def test_join_is_refused_as_signed_out(builder, client, send_during_deletion):
    body = {"inviteCode": builder.create_group().invite_code}

    response = send_during_deletion(partial(client.post, "/groups/join", json=body))

    assert get_error_code(response) == "unauthenticated"


def test_first_message_is_refused(group, admin, client, send_during_deletion, load_rows):
    """Other members' apps would keep a message that the deletion removes without an event."""
    response = send_during_deletion(partial(post_message, client, group))

    assert response.status_code == 404
    assert load_rows(Message) == []


def test_verification_does_not_deadlock(app, user, client, send_during_deletion):
    with app.app_context():
        body = {"verificationCode": create_verification_code(user, user.email)}
        db.session.commit()

    response = send_during_deletion(partial(client.post, "/auth/verify-email", json=body))

    assert get_error_code(response) == "unauthenticated"


def test_sign_in_link_does_not_deadlock(app, user, anonymous_client, send_during_deletion):
    with app.app_context():
        body = {"token": create_sign_in_url(user.email).rpartition("/")[2]}
        db.session.commit()

    response = send_during_deletion(
        partial(anonymous_client.post, "/auth/sign-in-links/redeem", json=body)
    )

    assert get_error_code(response) == "link_expired"
