"""Changing an answer after an email's link, as the member or from a forwarded email."""

from datetime import timedelta

import pytest

from regulars.models import Session
from regulars.services.occurrences.rsvp_links import create_rsvp_tokens
from tests.support.builders import build_occurrence_body

EXPIRED_HEADING = "Link expired \N{EN DASH} open the app"


@pytest.fixture
def in_path(call_service, member, open_occurrence):
    token = call_service(create_rsvp_tokens, open_occurrence, [member.id])[member.id]
    return f"/rsvp/{token}/in"


@pytest.fixture
def answering_browser(browser, in_path):
    """The browser that used the link. It shows the result page."""
    return browser.visit(in_path).press("I’m in")


def test_result_page_changes_the_answer(answering_browser, open_occurrence, load_own_rsvp):
    answering_browser.press("Change to Out").press("I’m out")

    assert load_own_rsvp(open_occurrence)["answer"] == "out"


def test_used_link_changes_nothing_by_itself(
    answering_browser, in_path, open_occurrence, load_own_rsvp
):
    answering_browser.visit(in_path.removesuffix("in") + "out", method="POST")

    assert answering_browser.heading == EXPIRED_HEADING
    assert load_own_rsvp(open_occurrence)["answer"] == "in"


def test_used_link_leads_to_a_change_in_the_browser_that_answered(answering_browser, in_path):
    answering_browser.visit(in_path).press("Change to Out").press("I’m out")

    assert answering_browser.heading == "You’re out"


def test_used_link_leads_a_signed_in_member_to_the_occurrence(
    answering_browser, member_browser, in_path, open_occurrence
):
    assert member_browser.visit(in_path).press("Open the event").heading == open_occurrence.title


def test_used_link_leads_to_a_change_by_email_in_another_browser(
    answering_browser, create_browser, in_path, receive_link, open_occurrence, load_own_rsvp
):
    browser = create_browser().visit(in_path).press("Email me a sign-in link")

    browser.visit(receive_link()).press("Continue").press("Out")

    assert load_own_rsvp(open_occurrence)["answer"] == "out"


def test_another_browser_gets_no_token_for_a_used_link(answering_browser, create_browser, in_path):
    browser = create_browser().visit(in_path).press("Email me a sign-in link", answer="out")

    assert browser.heading == "Check your email"


def test_sign_in_link_goes_to_the_member_without_showing_the_address(
    member, answering_browser, run_worker, smtp_server
):
    answering_browser.press("Email me a sign-in link")
    run_worker()

    assert member.email not in answering_browser.response.text
    assert smtp_server.list_subjects(member) == ["Your sign-in link for Regulars"]


def test_forwarded_link_starts_no_session(answering_browser, load_rows):
    answering_browser.press("Change to Out").press("I’m out")

    assert load_rows(Session) == []


def test_forwarded_link_opens_no_other_page(builder, group, open_occurrence, answering_browser):
    other_occurrence = builder.create_occurrence(group, timedelta(days=3))

    for path in (f"/events/{open_occurrence.id}", f"/events/{other_occurrence.id}", "/account"):
        assert answering_browser.visit(path).heading.startswith("Sign in")


def test_change_to_in_shows_a_move_first(answering_browser, admin_client, open_occurrence):
    answering_browser.press("Change to Out").press("I’m out")
    body = build_occurrence_body(startLocal="07:00")
    admin_client.put(f"/occurrences/{open_occurrence.id}", json=body)

    assert answering_browser.press("Change to In").heading == "This event has changed"


def test_removed_member_cannot_change(answering_browser, admin_client, group, member):
    admin_client.delete(f"/groups/{group.id}/members/{member.id}")

    assert answering_browser.press("Change to Out").response.status_code == 410
