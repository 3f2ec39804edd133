"""Answering by one-time token: the email's pages, and the route for push actions."""

import re
from functools import partial

import pytest

from regulars.domain.enums import Answer
from regulars.models import Rsvp, db
from regulars.services.occurrences.rsvp_links import create_rsvp_tokens
from tests.support.clients import get_error_code, put_rsvp
from tests.support.concurrency import run_simultaneously
from tests.support.smtp_server import find_path

EXPIRED_MESSAGE = "Link expired – open the app"
SUBMIT_SCRIPT = "submit-answer.js"


@pytest.fixture
def create_token(app, member, open_occurrence):
    def create_user_token(user=member, occurrence=open_occurrence):
        with app.app_context():
            token = create_rsvp_tokens(occurrence, [user.id])[user.id]
            db.session.commit()
        return token

    return create_user_token


@pytest.fixture
def token(create_token):
    return create_token()


@pytest.fixture
def redeem_token(anonymous_client, token):
    def post_answer(**fields):
        body = {"token": token, "answer": "in"} | fields
        return anonymous_client.post("/rsvp-links/redeem", json=body)

    return post_answer


@pytest.fixture
def list_answers(load_rows):
    return lambda: [rsvp.answer for rsvp in load_rows(Rsvp)]


def test_emailed_link_records_the_answer_and_shows_the_count(
    member, browser, open_rsvp, run_worker, smtp_server, list_answers
):
    open_rsvp(threshold=4)
    run_worker()

    response = browser.post(find_path(smtp_server.list_messages()[0], r"/rsvp/\S+/in"))

    assert list_answers() == [Answer.IN]
    assert "1/4" in response.text


def test_pushed_token_records_the_answer(
    builder, group, register_device, anonymous_client, open_rsvp, run_worker, push_sender
):
    register_device(builder.create_member(group, premium=True))
    open_rsvp()
    run_worker()
    body = {"token": push_sender.pushes[0].payload.data["rsvpToken"], "answer": "in"}

    response = anonymous_client.post("/rsvp-links/redeem", json=body)

    assert (response.json["answer"], response.json["rosterCount"]) == ("in", 1)


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_safe_method_records_nothing_and_keeps_the_link_valid(browser, token, list_answers, method):
    pages = [browser.open(f"/rsvp/{token}/in", method=method) for _ in range(2)]

    assert list_answers() == []
    assert all(SUBMIT_SCRIPT not in page.text for page in pages)
    assert browser.post(f"/rsvp/{token}/in").status_code == 200


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_used_link_shows_the_expired_page(browser, token, list_answers, method):
    browser.post(f"/rsvp/{token}/in")

    response = browser.open(f"/rsvp/{token}/out", method=method)

    assert EXPIRED_MESSAGE in response.text
    assert list_answers() == [Answer.IN]


@pytest.mark.parametrize("method", ["GET", "POST"])
@pytest.mark.parametrize("unknown_token", ["unknown", "x" * 200, "%00"])
def test_unknown_token_shows_the_expired_page(browser, unknown_token, method):
    assert EXPIRED_MESSAGE in browser.open(f"/rsvp/{unknown_token}/in", method=method).text


def test_link_expires_at_the_start(browser, token, open_occurrence, clock):
    clock.now = open_occurrence.starts_at

    assert EXPIRED_MESSAGE in browser.post(f"/rsvp/{token}/in").text


def test_link_follows_a_postponed_start(admin_client, open_occurrence, clock, redeem_token):
    body = {"title": "Five-a-side", "venueName": "Park", "durationMin": 90, "threshold": 0}
    admin_client.put(
        f"/occurrences/{open_occurrence.id}",
        json=body | {"localDate": "2027-01-13", "startLocal": "19:00"},
    )
    clock.now = open_occurrence.starts_at

    assert redeem_token(answer="out").status_code == 200


def test_only_one_concurrent_request_records_an_answer(app, token):
    paths = [f"/rsvp/{token}/{answer}" for answer in ["in", "out"] * 4]

    responses = run_simultaneously([partial(app.test_client().post, path) for path in paths])

    assert sorted(response.status_code for response in responses) == [200] + [410] * 7


def test_repeated_submission_shows_the_result_again(browser, token):
    mutation_id = re.search(r'value="(.+)"', browser.get(f"/rsvp/{token}/in").text)[1]
    browser.post(f"/rsvp/{token}/in", data={"clientMutationId": mutation_id})

    response = browser.post(f"/rsvp/{token}/in", data={"clientMutationId": mutation_id})

    assert "You’re in" in response.text


def test_later_page_submits_itself_for_the_same_user(browser, create_token):
    browser.post(f"/rsvp/{create_token()}/in")

    assert SUBMIT_SCRIPT in browser.get(f"/rsvp/{create_token()}/out").text


def test_cookie_does_not_apply_to_another_user(admin, browser, create_token):
    browser.post(f"/rsvp/{create_token()}/in")

    assert SUBMIT_SCRIPT not in browser.get(f"/rsvp/{create_token(admin)}/in").text


def test_unsigned_cookie_is_ignored(member, browser, token):
    browser.set_cookie("rsvp_user", f"{member.id}.signature")

    assert SUBMIT_SCRIPT not in browser.get(f"/rsvp/{token}/in").text


def test_result_shows_the_waitlist_position(builder, group, admin, member, browser, create_token):
    occurrence = builder.create_occurrence(group, capacity=1)
    builder.create_rsvp(occurrence, admin)

    response = browser.post(f"/rsvp/{create_token(member, occurrence)}/in")

    assert "You’re number 1." in response.text


def test_title_is_literal_text_on_the_page(builder, group, member, browser, create_token):
    occurrence = builder.create_occurrence(group, title="=<b>a;\nb</b>")

    response = browser.get(f"/rsvp/{create_token(member, occurrence)}/in")

    assert "=&lt;b&gt;a;\nb&lt;/b&gt;" in response.text
    assert "<b>" not in response.text


def test_cancelled_occurrence_is_closed(admin_client, open_occurrence, browser, token):
    admin_client.post(f"/occurrences/{open_occurrence.id}/cancel")

    assert "This event is closed" in browser.get(f"/rsvp/{token}/in").text


def test_refusal_leaves_the_token_valid(admin_client, open_occurrence, redeem_token):
    admin_client.post(f"/occurrences/{open_occurrence.id}/cancel")
    refusal = redeem_token()
    admin_client.post(f"/occurrences/{open_occurrence.id}/restore")

    assert get_error_code(refusal) == "event_closed"
    assert redeem_token().status_code == 200


def test_in_keeps_existing_guests(builder, member, open_occurrence, redeem_token):
    builder.create_rsvp(open_occurrence, member, guests=2)

    assert redeem_token().json["rosterCount"] == 3


def test_replay_succeeds_without_overwriting_a_newer_answer(
    member_client, open_occurrence, redeem_token
):
    redeem_token(clientMutationId="tap")
    put_rsvp(member_client, open_occurrence, answer="out")

    assert redeem_token(clientMutationId="tap").json["answer"] == "out"


def test_second_redemption_is_refused(redeem_token):
    redeem_token(clientMutationId="first")

    assert get_error_code(redeem_token(clientMutationId="second")) == "link_expired"


def test_queued_redemption_older_than_the_stored_answer_is_refused(
    member_client, open_occurrence, redeem_token
):
    put_rsvp(member_client, open_occurrence, answer="out")

    assert get_error_code(redeem_token(queueAgeMs=60_000)) == "rsvp_superseded"


def test_former_member_cannot_answer(group, member_client, redeem_token):
    member_client.post(f"/groups/{group.id}/leave")

    assert get_error_code(redeem_token()) == "link_expired"


def test_read_only_member_cannot_answer(builder, group, create_token, redeem_token):
    token = create_token(builder.create_lapsed_member(group))

    assert get_error_code(redeem_token(token=token)) == "read_only"
