import pytest

from regulars.models import User
from tests.support.smtp_server import find_path


@pytest.fixture
def browser(app):
    return app.test_client()


@pytest.fixture
def request_link(browser, run_worker, smtp_server):
    """Return a function that submits the form, and returns the path of the emailed link."""

    def submit_form(email):
        browser.post("/delete-account", data={"email": email})
        run_worker()
        return find_path(smtp_server.list_messages()[-1], r"/delete-account/\S+")

    return submit_form


def test_confirming_the_link_deletes_the_account(browser, request_link, member, load_rows):
    path = request_link(f" {member.email.upper()} ")

    response = browser.post(path)

    assert "Your account was deleted" in response.text
    assert load_rows(User) == []


def test_get_request_shows_the_confirmation_and_deletes_nothing(
    browser, request_link, member, load_rows
):
    response = browser.get(request_link(member.email))

    assert member.email in response.text
    assert len(load_rows(User)) == 1


def test_expired_link_deletes_nothing(browser, request_link, member, clock, load_rows):
    path = request_link(member.email)
    clock.advance(minutes=30)

    response = browser.post(path)

    assert response.status_code == 410
    assert len(load_rows(User)) == 1


def test_newer_link_replaces_the_older(browser, request_link, member):
    older_path = request_link(member.email)

    request_link(member.email)

    assert browser.get(older_path).status_code == 410


def test_unknown_address_gets_the_same_page_and_no_email(browser, run_worker, smtp_server):
    response = browser.post("/delete-account", data={"email": "nobody@example.com"})
    run_worker()

    assert "Check your email" in response.text
    assert smtp_server.list_messages() == []


def test_invalid_address_is_kept_with_an_error(browser):
    response = browser.post("/delete-account", data={"email": "<b>pat"})

    assert response.status_code == 422
    assert "Enter an email address like" in response.text
    assert 'value="&lt;b&gt;pat"' in response.text


def test_requests_are_limited_per_address(browser, member):
    emails = [member.email] * 6 + ["nobody@example.com"]

    responses = [browser.post("/delete-account", data={"email": email}) for email in emails]

    assert [response.status_code for response in responses] == [200] * 5 + [429, 200]
