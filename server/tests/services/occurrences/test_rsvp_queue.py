"""Answers that arrive late, twice or out of order."""

from tests.support.clients import get_error_code, put_rsvp


def test_replay_changes_nothing(member_client, open_occurrence):
    put_rsvp(member_client, open_occurrence, answer="out", clientMutationId="first")
    latest = put_rsvp(member_client, open_occurrence, answer="in", clientMutationId="second")

    replay = put_rsvp(member_client, open_occurrence, answer="out", clientMutationId="first")

    assert replay.json == latest.json


def test_replay_after_the_start_is_acknowledged(member_client, open_occurrence, clock):
    put_rsvp(member_client, open_occurrence, answer="out", clientMutationId="first")
    clock.now = open_occurrence.starts_at

    replay = put_rsvp(member_client, open_occurrence, answer="out", clientMutationId="first")

    assert replay.status_code == 200


def test_answer_older_than_the_stored_one_is_refused(member_client, open_occurrence):
    put_rsvp(member_client, open_occurrence, answer="in")

    response = put_rsvp(member_client, open_occurrence, answer="out", queueAgeMs=60_000)

    assert get_error_code(response) == "rsvp_superseded"


def test_queued_answers_apply_in_the_order_of_their_taps(member_client, open_occurrence):
    put_rsvp(member_client, open_occurrence, answer="in", queueAgeMs=60_000)

    response = put_rsvp(member_client, open_occurrence, answer="out", queueAgeMs=30_000)

    assert response.json["myRsvp"]["answer"] == "out"


def test_answer_supersedes_the_delayed_request_that_it_replaces(member_client, open_occurrence):
    put_rsvp(member_client, open_occurrence, answer="in", clientMutationId="slow")

    response = put_rsvp(
        member_client, open_occurrence, answer="out", queueAgeMs=2000, replacedMutationIds=["slow"]
    )

    assert response.json["myRsvp"]["answer"] == "out"


def test_replaced_request_arriving_last_changes_nothing(member_client, open_occurrence):
    put_rsvp(member_client, open_occurrence, answer="out", replacedMutationIds=["slow"])

    response = put_rsvp(member_client, open_occurrence, answer="in", clientMutationId="slow")

    assert response.json["myRsvp"]["answer"] == "out"


def test_answer_tapped_before_the_start_but_sent_after_it_is_refused(
    member_client, open_occurrence, clock
):
    clock.now = open_occurrence.starts_at

    response = put_rsvp(member_client, open_occurrence, answer="in", queueAgeMs=60_000)

    assert get_error_code(response) == "event_closed"
