"""RSVP links whose occurrence has moved, or was cancelled or removed, since they were sent."""

import re

import pytest

from regulars.models import Rsvp
from regulars.services.occurrences.rsvp_links import create_rsvp_tokens
from regulars.tasks.schedules import process_due_occurrences
from tests.support.clients import get_error_code
from tests.support.series import SeriesClient
from tests.support.smtp_server import find_path

FRIDAY = {"localDate": "2027-01-15", "startLocal": "07:00"}


@pytest.fixture
def create_token(call_service, member):
    return lambda occurrence: call_service(create_rsvp_tokens, occurrence, [member.id])[member.id]


@pytest.fixture
def token(create_token, open_occurrence):
    return create_token(open_occurrence)


@pytest.fixture
def redeem_token(anonymous_client, token):
    return lambda answer: anonymous_client.post(
        "/rsvp-links/redeem", json={"token": token, "answer": answer}
    )


def read_form(page):
    return dict(re.findall(r'<input type="hidden" name="(\w+)" value="([^"]*)"', page.text))


@pytest.mark.parametrize("fields", [FRIDAY, {"startLocal": "20:00"}, {"venueName": "Sports hall"}])
def test_push_in_is_refused_after_a_move(redeem_token, edit_occurrence, load_rows, fields):
    edit_occurrence(**fields)

    response = redeem_token("in")

    assert (get_error_code(response), load_rows(Rsvp)) == ("event_changed", [])


def test_refusal_has_the_old_and_new_values(redeem_token, edit_occurrence):
    edit_occurrence(**FRIDAY)

    assert redeem_token("in").json["error"]["message"] == (
        "Was: Tue 12 Jan, 12:00–13:30\nNow: Fri 15 Jan, 07:00–08:30"
    )


def test_out_is_accepted_after_a_move(redeem_token, edit_occurrence):
    edit_occurrence(**FRIDAY)

    assert redeem_token("out").status_code == 200


def test_in_is_accepted_after_a_new_note(redeem_token, edit_occurrence):
    edit_occurrence(note="Side gate")

    assert redeem_token("in").status_code == 200


def test_page_shows_the_change_and_does_not_submit_itself(
    builder, group, create_token, token, edit_occurrence, browser
):
    browser.post(f"/rsvp/{create_token(builder.create_occurrence(group))}/in")
    edit_occurrence(**FRIDAY)

    page = browser.get(f"/rsvp/{token}/in")

    assert "Tue 12 Jan, 12:00–13:30" in page.text
    assert "Fri 15 Jan, 07:00–08:30" in page.text
    assert "submit-answer.js" not in page.text


def test_confirming_the_shown_change_records_the_answer(token, edit_occurrence, browser, load_rows):
    edit_occurrence(**FRIDAY)
    form = read_form(browser.get(f"/rsvp/{token}/in"))

    browser.post(f"/rsvp/{token}/in", data=form)

    assert [rsvp.answer for rsvp in load_rows(Rsvp)] == ["in"]


def test_move_while_the_page_is_open_asks_again(token, edit_occurrence, browser, load_rows):
    form = read_form(browser.get(f"/rsvp/{token}/in"))
    edit_occurrence(**FRIDAY)

    page = browser.post(f"/rsvp/{token}/in", data=form)

    assert "This event has changed" in page.text
    assert load_rows(Rsvp) == []


def test_link_to_a_cancelled_occurrence_says_so(token, post_action, browser):
    post_action("cancel")

    assert "This event was cancelled" in browser.get(f"/rsvp/{token}/in").text


def test_used_link_to_a_cancelled_occurrence_is_expired_and_says_so(token, post_action, browser):
    browser.post(f"/rsvp/{token}/in")
    post_action("cancel")

    page = browser.get(f"/rsvp/{token}/in")

    assert "Link expired" in page.text
    assert "This event was cancelled" in page.text


def test_link_to_a_deleted_group_says_cancelled(token, admin_client, group, browser):
    admin_client.delete(f"/groups/{group.id}")

    assert "This event was cancelled" in browser.get(f"/rsvp/{token}/in").text


def test_link_to_a_removed_date_says_cancelled(
    admin_client, member, member_client, group, run_task, flush_emails, browser
):
    series = SeriesClient(admin_client, member_client, group, rsvpLeadDays=7)
    run_task(process_due_occurrences)
    [invitation] = flush_emails(member)

    admin_client.post(f"{series.path}/end")

    assert "This event was cancelled" in browser.get(find_path(invitation, r"/rsvp/\S+/in")).text


@pytest.mark.parametrize(("lat", "expected_status"), [(51.501, 200), (51.6, 409)])
def test_in_is_asked_again_only_for_a_distant_pin(
    builder, group, create_token, edit_occurrence, anonymous_client, lat, expected_status
):
    occurrence = builder.create_occurrence(group, lat=51.5, lng=-0.1)
    body = {"token": create_token(occurrence), "answer": "in"}

    edit_occurrence(occurrence, lat=lat, lng=-0.1)

    assert anonymous_client.post("/rsvp-links/redeem", json=body).status_code == expected_status
