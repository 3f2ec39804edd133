import pytest

from regulars.models import Session, User
from regulars.services.accounts.sessions import SESSION_LIFETIME
from regulars.services.personal_data.account_suspension import suspend_address
from tests.support.builders import PASSWORD

COOKIE_NAME = "__Host-regulars"


def is_signed_in(browser):
    return browser.visit("/account").heading == "Your account"


@pytest.fixture
def request_link(browser, receive_link):
    def request_link_on_page(email, path="/account"):
        browser.visit(path).press("Email me a link", email=email)
        return receive_link()

    return request_link_on_page


@pytest.fixture
def request_app_link(anonymous_client, receive_link):
    def request_link_by_api(email):
        anonymous_client.post("/auth/sign-in-links", json={"email": email})
        return receive_link()

    return request_link_by_api


def test_link_returns_to_the_page_that_requested_it(member, open_occurrence, browser, request_link):
    path = f"/events/{open_occurrence.id}"

    browser.visit(request_link(member.email, path)).press("Continue")

    assert (browser.path, browser.heading) == (path, open_occurrence.title)


def test_link_that_the_app_requested_works_in_a_browser(member, browser, request_app_link):
    browser.visit(request_app_link(member.email)).press("Continue in this browser")

    assert is_signed_in(browser)


def test_opening_a_link_does_not_sign_in(member, browser, request_link):
    browser.visit(request_link(member.email))

    assert not is_signed_in(browser)


def test_link_to_a_new_address_asks_for_a_name(browser, request_link, load_rows):
    browser.visit(request_link("new@example.com")).press("Continue", displayName=" ")
    assert browser.response.status_code == 422

    browser.press("Continue", displayName="Pat")

    assert [user.display_name for user in load_rows(User)] == ["Pat"]


@pytest.mark.parametrize("next_path", ["https://other.example/", "//other.example", "/account\n/"])
def test_link_cannot_redirect_to_another_origin(member, browser, next_path):
    browser.visit("/account").press("Email me a link", email=member.email, nextPath=next_path)

    assert browser.response.status_code == 404


def test_switching_accounts_is_announced_and_ends_the_first_session(
    builder, member, member_browser, request_link, load_rows
):
    other_user = builder.create_user()
    member_browser.visit(request_link(other_user.email))
    assert f"Continuing here signs {member.email} out" in member_browser.text

    member_browser.press("Continue")

    assert [session.user_id for session in load_rows(Session)] == [other_user.id]


def test_cookie_is_secure_http_only_and_same_site(member, browser, request_link):
    browser.visit(request_link(member.email)).press("Continue")

    cookie = browser.get_cookie(COOKIE_NAME)

    assert (cookie.secure, cookie.http_only, cookie.same_site) == (True, True, "Lax")


def test_signing_in_replaces_the_csrf_token(member, browser, request_link):
    earlier_token = browser.fetch_csrf_token()
    browser.visit(request_link(member.email)).press("Continue")

    assert browser.post("/sign-out", data={"csrf_token": earlier_token}).status_code == 403


def test_cookie_is_no_credential_for_the_api(member_browser):
    headers = {"Authorization": f"Bearer {member_browser.get_cookie(COOKIE_NAME).value}"}

    assert member_browser.get("/api/v1/me").status_code == 401
    assert member_browser.get("/api/v1/me", headers=headers).status_code == 401


def test_api_token_is_no_credential_for_the_pages(member_client, browser):
    browser.visit("/account", headers={"Authorization": f"Bearer {member_client.token}"})

    assert browser.heading == "Sign in"


def test_sign_out_revokes_a_copy_of_the_cookie(member_browser, browser):
    browser.set_cookie(COOKIE_NAME, member_browser.get_cookie(COOKIE_NAME).value)
    assert is_signed_in(browser)

    member_browser.visit("/account").press("Sign out")

    assert not is_signed_in(browser)


def test_password_change_ends_the_session(builder, create_browser, create_client):
    user = builder.create_user(PASSWORD)
    browser = create_browser(user)

    body = {"currentPassword": PASSWORD, "newPassword": "another password"}
    create_client(user).put("/me/password", json=body)

    assert not is_signed_in(browser)


def test_deletion_ends_the_session(member_client, member_browser):
    member_client.delete("/me")

    assert not is_signed_in(member_browser)


def test_suspension_ends_the_session(member, member_browser, call_service):
    call_service(suspend_address, member.email)

    assert not is_signed_in(member_browser)


def test_suspended_account_cannot_sign_in(builder, browser, request_link):
    user = builder.create_user(is_suspended=True)

    browser.visit(request_link(user.email)).press("Continue")

    assert "This account has been suspended" in browser.text
    assert not is_signed_in(browser)


def test_session_expires(clock, member_browser):
    clock.now += SESSION_LIFETIME

    assert not is_signed_in(member_browser)
