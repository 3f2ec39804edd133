import pytest

from regulars.domain.enums import NotificationType, Role
from regulars.services.accounts.deletion_links import create_deletion_url
from regulars.services.accounts.recipients import load_recipients
from regulars.services.accounts.sign_in_links import create_sign_in_url
from regulars.services.occurrences.rsvp_links import create_rsvp_tokens
from tests.support.builders import PASSWORD
from tests.support.clients import get_error_code

EMAIL = "pat@example.com"
CREDENTIALS = {"email": EMAIL, "password": PASSWORD}
REGISTRATION = CREDENTIALS | {"displayName": "Pat"}


@pytest.fixture
def user(builder, group):
    return builder.create_member(group, Role.ADMIN, email=EMAIL, password=PASSWORD, premium=True)


@pytest.fixture
def run_command(app):
    return lambda name, email=EMAIL: app.test_cli_runner().invoke(args=["accounts", name, email])


def test_session_is_refused_with_the_operators_address(
    app, settings, user, create_client, run_command
):
    app.extensions["settings"] = settings.model_copy(update={"operator_email": "help@example.com"})
    client = create_client(user)

    run_command("suspend")

    assert client.get("/me").json["error"]["message"] == (
        "This account has been suspended. If you think that’s a mistake, write to help@example.com."
    )


def test_socket_is_disconnected(user, create_client, connect_socket, run_command):
    socket = connect_socket(create_client(user))

    run_command("suspend")

    assert socket.wait_for_event("disconnect") == "server disconnect"


@pytest.mark.usefixtures("user")
@pytest.mark.parametrize(
    ("password", "expected_code"), [(PASSWORD, "account_suspended"), ("other", "wrong_password")]
)
def test_password_is_refused(anonymous_client, run_command, password, expected_code):
    run_command("suspend")

    response = anonymous_client.post("/auth/sign-in", json=CREDENTIALS | {"password": password})

    assert get_error_code(response) == expected_code


@pytest.mark.usefixtures("user")
def test_sign_in_link_is_refused(anonymous_client, call_service, run_command):
    token = call_service(create_sign_in_url, EMAIL).rpartition("/")[2]
    run_command("suspend")

    response = anonymous_client.post("/auth/sign-in-links/redeem", json={"token": token})

    assert get_error_code(response) == "account_suspended"


def test_rsvp_link_is_refused(app, user, open_occurrence, call_service, run_command):
    token = call_service(create_rsvp_tokens, open_occurrence, [user.id])[user.id]
    run_command("suspend")

    response = app.test_client().post(f"/rsvp/{token}/in")

    assert "This account has been suspended" in response.text


@pytest.mark.usefixtures("open_occurrence")
def test_calendar_feed_is_empty(app, user, run_command):
    run_command("suspend")

    feed = app.test_client().get(f"/calendar/{user.calendar_token}.ics").text

    assert "VCALENDAR" in feed
    assert "VEVENT" not in feed


@pytest.mark.usefixtures("user")
def test_no_notification_is_sent(group, member, call_service, run_command):
    run_command("suspend")

    recipients = call_service(load_recipients, group.id, NotificationType.CHAT, None)

    assert [recipient.user_id for recipient in recipients] == [member.id]


def test_deleting_the_account_does_not_free_its_address(
    app, user, anonymous_client, call_service, run_command
):
    run_command("suspend")
    app.test_client().post(call_service(create_deletion_url, user))

    response = anonymous_client.post("/auth/register", json=REGISTRATION)

    assert get_error_code(response) == "account_suspended"


def test_address_without_an_account_can_be_suspended(anonymous_client, run_command):
    run_command("suspend")

    response = anonymous_client.post("/auth/register", json=REGISTRATION)

    assert get_error_code(response) == "account_suspended"


@pytest.mark.usefixtures("user")
def test_member_succeeds_the_only_admin(group, member_client, run_command):
    run_command("suspend")

    assert member_client.get(f"/groups/{group.id}").json["role"] == "admin"


@pytest.mark.usefixtures("user")
def test_nobody_is_promoted_if_another_admin_remains(group, member_client, admin, run_command):
    run_command("suspend")

    assert member_client.get(f"/groups/{group.id}").json["role"] == "member"


@pytest.mark.usefixtures("user")
def test_lifting_allows_sign_in(anonymous_client, run_command):
    run_command("suspend")

    run_command("unsuspend")

    assert anonymous_client.post("/auth/sign-in", json=CREDENTIALS).status_code == 200


def test_lifting_does_not_restore_sessions(user, create_client, run_command):
    client = create_client(user)
    run_command("suspend")

    run_command("unsuspend")

    assert get_error_code(client.get("/me")) == "unauthenticated"


def test_lifting_allows_registration(anonymous_client, run_command):
    run_command("suspend")

    run_command("unsuspend")

    assert anonymous_client.post("/auth/register", json=REGISTRATION).status_code == 201


def test_lifting_an_unsuspended_address_fails(run_command):
    assert run_command("unsuspend").exit_code == 1
