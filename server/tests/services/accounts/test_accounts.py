import pytest

from tests.support.builders import PASSWORD
from tests.support.clients import get_error_code


def register(client, **fields):
    body = {"email": "pat@example.com", "password": PASSWORD, "displayName": "Pat"} | fields
    return client.post("/auth/register", json=body)


def sign_in(client, email="pat@example.com", password=PASSWORD):
    return client.post("/auth/sign-in", json={"email": email, "password": password})


@pytest.fixture
def user(builder):
    return builder.create_user(email="pat@example.com", password=PASSWORD)


def test_registration_returns_a_working_session(anonymous_client):
    anonymous_client.token = register(anonymous_client).json["token"]

    assert anonymous_client.get("/me").json["displayName"] == "Pat"


def test_registration_normalizes_the_email(anonymous_client, user):
    assert get_error_code(register(anonymous_client, email="Pat@Example.com ")) == "email_taken"


def test_sign_in_ignores_case_and_surrounding_spaces(anonymous_client, user):
    assert sign_in(anonymous_client, " PAT@example.com").json["user"]["id"] == str(user.id)


@pytest.mark.parametrize(
    ("field_name", "value", "expected_text"),
    [
        ("email", "pat@", "email address"),
        ("password", "short", "at least 8"),
        ("password", "a" * 73, "72 bytes"),
        ("password", "é" * 37, "72 bytes"),
        ("displayName", "   ", "required"),
        ("displayName", "a" * 61, "at most 60"),
        ("displayName", "a\0b", "can’t be saved"),
        ("displayName", "\ud800", "can’t be saved"),
    ],
)
def test_invalid_registration_names_the_field(anonymous_client, field_name, value, expected_text):
    response = register(anonymous_client, **{field_name: value})

    assert expected_text in response.json["error"]["fieldErrors"][field_name]


def test_spaces_around_a_password_are_part_of_it(anonymous_client, user):
    assert get_error_code(sign_in(anonymous_client, password=f"{PASSWORD} ")) == "wrong_password"


def test_unknown_email_is_reported_as_such(anonymous_client):
    assert get_error_code(sign_in(anonymous_client)) == "unknown_user"


def test_300_users_register_and_join_from_one_ip_address(create_client, group):
    status_codes = set()
    for number in range(300):
        client = create_client()
        sign_in(client, f"new{number}@example.com")
        client.token = register(client, email=f"new{number}@example.com").json["token"]
        response = client.post("/groups/join", json={"inviteCode": group.invite_code})
        status_codes.add(response.status_code)

    assert status_codes == {200}


def test_sign_out_ends_the_session(member_client):
    member_client.post("/auth/sign-out")

    assert get_error_code(member_client.get("/me")) == "unauthenticated"


def test_session_expires(member_client, clock):
    clock.advance(days=366)

    assert member_client.get("/me").status_code == 401


def test_theme_is_stored_on_the_user(create_client, user):
    create_client(user).patch("/me", json={"theme": "dark"})

    assert create_client(user).get("/me").json["theme"] == "dark"


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": "a new password"}
    return client.put("/me/password", json=body)


def test_changed_password_signs_in(create_client, user):
    change_password(create_client(user))

    assert sign_in(create_client(), password="a new password").status_code == 200


def test_password_change_needs_the_current_password(create_client, user):
    assert get_error_code(change_password(create_client(user), "wrong")) == "wrong_password"


def test_password_change_ends_only_the_other_sessions(create_client, user):
    client, other_client = create_client(user), create_client(user)

    change_password(client)

    assert (client.get("/me").status_code, other_client.get("/me").status_code) == (200, 401)
