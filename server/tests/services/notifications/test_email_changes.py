import re

import pytest

from regulars.models import SuspendedAddress, db
from regulars.services.accounts.sign_in_links import create_sign_in_url
from regulars.services.tokens import hash_token
from tests.support.builders import PASSWORD
from tests.support.chat import send_message
from tests.support.clients import get_error_code
from tests.support.smtp_server import get_body

OLD_EMAIL = "pat@example.com"
NEW_EMAIL = "pat.quinn@example.com"


@pytest.fixture
def is_email_verified():
    return True


@pytest.fixture
def client(builder, create_client, is_email_verified):
    return create_client(
        builder.create_user(email=OLD_EMAIL, password=PASSWORD, is_email_verified=is_email_verified)
    )


@pytest.fixture
def code(client, run_worker, smtp_server):
    """The code that was emailed for a change to NEW_EMAIL."""
    request_change(client)
    run_worker()
    [message] = smtp_server.list_messages()
    assert message["To"] == NEW_EMAIL
    return re.search(r"\d{6}", get_body(message))[0]


def request_change(client, email=NEW_EMAIL, password=PASSWORD):
    return client.post("/me/email-codes", json={"email": email, "currentPassword": password})


def confirm_change(client, code, email=NEW_EMAIL):
    return client.put("/me/email", json={"email": email, "verificationCode": code})


@pytest.mark.parametrize("is_email_verified", [True, False])
def test_code_changes_and_verifies_the_address(client, code):
    user = confirm_change(client, code).json

    assert (user["email"], user["isEmailVerified"]) == (NEW_EMAIL, True)


def test_request_alone_changes_nothing(client, code):
    assert client.get("/me").json["email"] == OLD_EMAIL


def test_request_needs_the_password(client):
    assert get_error_code(request_change(client, password="wrong")) == "wrong_password"


def test_wrong_code_is_refused(client, code):
    assert get_error_code(confirm_change(client, f"{code}0")) == "wrong_code"


def test_code_confirms_no_other_address(client, code):
    assert get_error_code(confirm_change(client, code, "other@example.com")) == "code_expired"


@pytest.mark.parametrize("is_email_verified", [False])
def test_code_does_not_verify_the_old_address(client, code):
    response = client.post("/auth/verify-email", json={"verificationCode": code})

    assert get_error_code(response) == "code_expired"


def test_repeated_confirmation_succeeds(client, code):
    confirm_change(client, code)

    assert confirm_change(client, code).json["email"] == NEW_EMAIL


def test_address_of_another_account_is_refused(client, member):
    assert get_error_code(request_change(client, member.email)) == "email_taken"


def test_suspended_address_is_refused(app, builder, client):
    with app.app_context():
        builder.save(SuspendedAddress(email_hash=hash_token(NEW_EMAIL)))

    assert get_error_code(request_change(client)) == "email_taken"


def test_address_registered_after_the_request_is_refused(builder, client, code):
    builder.create_user(email=NEW_EMAIL)

    assert get_error_code(confirm_change(client, code)) == "email_taken"


def test_change_ends_the_links_of_the_old_address(app, client, code, anonymous_client):
    with app.app_context():
        body = {"token": create_sign_in_url(OLD_EMAIL).rpartition("/")[2]}
        db.session.commit()

    confirm_change(client, code)

    response = anonymous_client.post("/auth/sign-in-links/redeem", json=body)
    assert get_error_code(response) == "link_expired"


@pytest.mark.parametrize(
    ("is_email_verified", "expected_recipients"),
    [(True, [NEW_EMAIL, OLD_EMAIL]), (False, [NEW_EMAIL])],
)
def test_only_a_verified_old_address_is_told(
    client, code, run_worker, smtp_server, expected_recipients
):
    confirm_change(client, code)

    run_worker()

    assert [message["To"] for message in smtp_server.list_messages()] == expected_recipients


def test_operator_sees_the_new_address_of_a_reported_sender(app, group, admin_client, client, code):
    client.post("/groups/join", json={"inviteCode": group.invite_code})
    admin_client.post(f"/messages/{send_message(client, group)['id']}/reports")

    confirm_change(client, code)

    assert f"<{NEW_EMAIL}>" in app.test_cli_runner().invoke(args=["reports", "list"]).output
