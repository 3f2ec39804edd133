from functools import partial

import pytest

from regulars.models import Session
from tests.support.concurrency import run_simultaneously
from tests.support.member_imports import post_import
from tests.support.smtp_server import find_path

EMAIL = "noor@example.com"
COOKIE_NAME = "__Host-regulars"


@pytest.fixture
def join_link_path(browser, group, receive_link):
    browser.visit(f"/join/{group.invite_code}").press(
        "Join the group", displayName="Noor", email=EMAIL
    )
    return receive_link()


@pytest.fixture
def invitation_path(admin_client, group, run_worker, smtp_server):
    post_import(admin_client, group, EMAIL)
    run_worker()
    return find_path(smtp_server.list_messages()[-1], r"/invitation/\S+")


@pytest.fixture(params=["join_link_path", "invitation_path"])
def link_path(request, open_occurrence):
    return request.getfixturevalue(request.param)


@pytest.fixture
def submit_form(browser, link_path):
    """Return a function that posts the same form from any browser."""
    data = {"csrf_token": browser.fetch_csrf_token(), "displayName": "Noor"}
    return lambda sender: sender.visit(link_path, method="POST", data=data)


@pytest.fixture
def stale_browser(browser, create_browser, submit_form):
    """A browser that keeps the cookie from before the form, as after a lost response."""
    other_browser = create_browser()
    other_browser.set_cookie(COOKIE_NAME, browser.get_cookie(COOKIE_NAME).value)
    return other_browser


def test_retry_after_a_lost_response_signs_in(browser, stale_browser, submit_form, open_occurrence):
    submit_form(browser)

    assert open_occurrence.venue_name in submit_form(stale_browser).text


def test_double_tap_lands_on_the_occurrence(browser, submit_form, open_occurrence):
    submit_form(browser)

    assert submit_form(browser).path == f"/events/{open_occurrence.id}"


def test_simultaneous_attempts_both_land_on_the_occurrence(
    browser, stale_browser, submit_form, open_occurrence
):
    run_simultaneously([partial(submit_form, browser), partial(submit_form, stale_browser)])

    assert browser.path == stale_browser.path == f"/events/{open_occurrence.id}"


def test_retry_creates_no_second_session(browser, stale_browser, submit_form, load_rows):
    submit_form(browser)
    session_count = len(load_rows(Session))

    submit_form(stale_browser)

    assert len(load_rows(Session)) == session_count


def test_retry_is_refused_after_sign_out(browser, stale_browser, submit_form):
    submit_form(browser).visit("/account").press("Sign out")

    assert submit_form(stale_browser).response.status_code == 410


def test_copied_form_is_refused_in_another_browser(browser, create_browser, submit_form):
    submit_form(browser)

    assert submit_form(create_browser()).response.status_code == 403


def test_used_link_is_refused_with_another_csrf_token(
    browser, create_browser, submit_form, link_path
):
    submit_form(browser)
    other_browser = create_browser()
    data = {"csrf_token": other_browser.fetch_csrf_token()}

    assert other_browser.post(link_path, data=data).status_code == 410
