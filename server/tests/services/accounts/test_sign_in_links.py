from functools import partial

import pytest

from regulars.domain.enums import Platform
from regulars.models import DeviceToken, RsvpLinkToken, Session, SignInLink, User, db
from regulars.services.accounts.sign_in_links import create_sign_in_url
from tests.support.builders import PASSWORD
from tests.support.clients import get_error_code
from tests.support.concurrency import run_simultaneously

EMAIL = "pat@example.com"


@pytest.fixture
def token(app):
    with app.app_context():
        url = create_sign_in_url(EMAIL)
        db.session.commit()
    return url.rsplit("/", 1)[1]


@pytest.fixture
def user(builder):
    return builder.create_user(email=EMAIL, password=PASSWORD)


@pytest.fixture
def unverified_user(builder):
    return builder.create_user(email=EMAIL, password=PASSWORD, is_email_verified=False)


def redeem_link(client, token, **fields):
    return client.post("/auth/sign-in-links/redeem", json={"token": token} | fields)


def test_link_signs_in(anonymous_client, user, token):
    assert redeem_link(anonymous_client, token).json["session"]["user"]["id"] == str(user.id)


def test_link_works_once_even_simultaneously(create_client, user, token):
    requests = [partial(redeem_link, create_client(), token) for _ in range(2)]

    assert sorted(response.status_code for response in run_simultaneously(requests)) == [200, 409]


def test_link_expires_after_15_minutes(anonymous_client, user, token, clock):
    clock.advance(minutes=15)

    assert get_error_code(redeem_link(anonymous_client, token)) == "link_expired"


def test_token_is_not_stored(token, load_rows):
    assert token not in load_rows(SignInLink)[0].token_hash


def test_link_for_an_unknown_address_returns_no_session(anonymous_client, token):
    redemption = redeem_link(anonymous_client, token).json

    assert (redemption["email"], redemption["session"]) == (EMAIL, None)


def test_link_with_a_display_name_creates_a_verified_account(anonymous_client, token):
    redeem_link(anonymous_client, token)

    response = redeem_link(anonymous_client, token, displayName="Pat")

    assert response.json["session"]["user"]["isEmailVerified"] is True


def test_password_is_reset_without_the_old_one_after_a_link(anonymous_client, user, token):
    anonymous_client.token = redeem_link(anonymous_client, token).json["session"]["token"]

    response = anonymous_client.put("/me/password", json={"newPassword": "a new password"})

    assert response.status_code == 200


def test_password_change_ends_unused_links(create_client, user, token):
    body = {"currentPassword": PASSWORD, "newPassword": "a new password"}
    create_client(user).put("/me/password", json=body)

    assert get_error_code(redeem_link(create_client(), token)) == "link_expired"


def test_link_keeps_the_sessions_of_a_verified_account(create_client, user, token):
    earlier_client = create_client(user)

    redeem_link(create_client(), token)

    assert earlier_client.get("/me").status_code == 200


def test_link_ends_the_sessions_of_an_unverified_account(create_client, unverified_user, token):
    earlier_client = create_client(unverified_user)

    redeem_link(create_client(), token)

    assert earlier_client.get("/me").status_code == 401


def test_link_clears_the_credentials_of_an_unverified_account(
    builder, create_client, unverified_user, token, open_occurrence, load_rows
):
    create_client(unverified_user)
    user_id, session_id = unverified_user.id, load_rows(Session)[0].id
    builder.save(
        DeviceToken(token="device", user_id=user_id, session_id=session_id, platform=Platform.IOS)
    )
    builder.save(
        RsvpLinkToken(
            token_hash="hash",
            time_and_venue={},
            occurrence_id=open_occurrence.id,
            user_id=user_id,
            expires_at=open_occurrence.starts_at,
        )
    )

    redeem_link(create_client(), token)

    [user] = load_rows(User)
    assert user.password_hash is None
    assert user.calendar_token != unverified_user.calendar_token
    assert load_rows(DeviceToken) == load_rows(RsvpLinkToken) == []


def test_link_requests_are_limited_per_account(anonymous_client):
    responses = [
        anonymous_client.post("/auth/sign-in-links", json={"email": EMAIL}) for _ in range(6)
    ]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


@pytest.mark.parametrize("is_email_verified", [True, False])
def test_removal_of_the_password_is_reported(builder, anonymous_client, token, is_email_verified):
    builder.create_user(email=EMAIL, password=PASSWORD, is_email_verified=is_email_verified)

    response = redeem_link(anonymous_client, token)

    assert response.json["wasPasswordRemoved"] is not is_email_verified


def test_link_opened_in_a_session_of_the_account_keeps_the_password(
    create_client, unverified_user, token, load_rows
):
    redeem_link(create_client(unverified_user), token)

    assert load_rows(User)[0].password_hash == unverified_user.password_hash


def test_link_opened_in_a_session_of_the_account_continues_it(
    create_client, unverified_user, token
):
    client = create_client(unverified_user)

    redeem_link(client, token, keepAccount=True)

    profile = client.get("/me").json
    assert (profile["isEmailVerified"], profile["requiresCurrentPassword"]) == (True, False)


def test_link_opened_in_a_session_of_another_account_removes_the_password(
    member_client, unverified_user, token
):
    assert redeem_link(member_client, token).json["wasPasswordRemoved"] is True


def test_keep_account_leaves_the_link_of_another_account_unused(
    member_client, user, token, load_rows
):
    redemption = redeem_link(member_client, token, keepAccount=True).json

    assert (redemption["isOtherAccount"], redemption["session"]) == (True, None)
    assert len(load_rows(SignInLink)) == 1


def test_ended_session_does_not_prevent_the_sign_in(member_client, user, token):
    member_client.post("/auth/sign-out")

    response = redeem_link(member_client, token, keepAccount=True)

    assert response.json["session"]["user"]["id"] == str(user.id)
