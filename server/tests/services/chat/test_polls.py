from functools import partial

import pytest

from regulars.models import Poll, PollVote, ReportedMessage
from regulars.services.chat import user_pages, votes
from tests.support.chat import get_page, send_message
from tests.support.clients import get_error_code
from tests.support.concurrency import run_simultaneously
from tests.support.polls import build_date, create_poll, get_poll, post_poll, put_vote

DATES = [build_date("2027-07-02"), build_date("2027-01-22")]
# One hour after the clock's start.
DEADLINE = build_date("2027-01-10", "13:00")


@pytest.fixture
def poll(member_client, group):
    return create_poll(member_client, group, deadline=DEADLINE)


def list_voters(client, message, **query):
    return client.get(f"/polls/{message['id']}/voters", query_string=query).json


def test_poll_is_a_text_message_for_a_client_that_does_not_know_polls(poll):
    assert (poll["kind"], poll["text"]) == ("text", "Poll: Team dinner\n• Pizza\n• Curry\n• Tapas")


def test_date_options_are_sorted_and_in_the_groups_time_zone(member_client, group):
    options = create_poll(member_client, group, dateOptions=DATES)["poll"]["options"]

    assert [(option["localStartsAt"], option["startsAt"]) for option in options] == [
        ("2027-01-22T19:30:00", "2027-01-22T19:30:00Z"),
        ("2027-07-02T19:30:00", "2027-07-02T18:30:00Z"),
    ]


@pytest.mark.parametrize(
    ("texts", "fields", "field_name"),
    [
        (["Pizza"], {}, "textOptions"),
        (["Pizza", " pizza"], {}, "textOptions"),
        (["Pizza", " "], {}, "textOptions"),
        (list("abcdefghijklm"), {}, "textOptions"),
        (["Pizza"], {"dateOptions": DATES}, "dateOptions"),
        ([], {"dateOptions": [DATES[0], DATES[0]]}, "dateOptions"),
        ([], {"dateOptions": [DATES[0], build_date("2027-01-10", "11:59")]}, "dateOptions"),
        ([], {"deadline": build_date("2027-01-10", "12:00")}, "deadline"),
        ([], {"question": " "}, "question"),
    ],
)
def test_invalid_poll_names_its_field(member_client, group, texts, fields, field_name):
    response = post_poll(member_client, group, *texts, **fields)

    assert list(response.json["error"]["fieldErrors"]) == [field_name]


def test_twenty_first_poll_of_a_day_is_refused(member_client, group):
    statuses = [post_poll(member_client, group).status_code for _ in range(21)]

    assert statuses == [201] * 20 + [429]


def test_vote_replaces_the_earlier_one(member_client, group, poll):
    put_vote(member_client, poll, 0)

    put_vote(member_client, poll, 2)

    assert get_poll(member_client, group)["result"]["voteCounts"] == [0, 0, 1]


def test_multiple_choice_counts_each_voter_once(admin_client, member_client, group):
    poll = create_poll(member_client, group, isMultipleChoice=True)
    put_vote(admin_client, poll, 0, 1, 1)

    result = put_vote(member_client, poll, 1).json["result"]

    assert (result["voteCounts"], result["voterCount"]) == ([1, 2, 0], 2)


def test_page_has_only_the_readers_own_vote(admin_client, member_client, group, poll):
    put_vote(admin_client, poll, 1)

    assert get_poll(admin_client, group)["myVote"]["optionIndexes"] == [1]
    assert get_poll(member_client, group)["myVote"] is None


def test_empty_vote_withdraws(member_client, poll):
    put_vote(member_client, poll, 0)

    assert put_vote(member_client, poll).json["result"]["voterCount"] == 0


@pytest.mark.parametrize("option_indexes", [[0, 1], [3], [-1]])
def test_impossible_vote_is_refused(member_client, poll, option_indexes):
    assert put_vote(member_client, poll, *option_indexes).status_code == 422


@pytest.mark.parametrize(("client_id", "expected"), [("phone", [1]), ("tablet", [0])])
def test_late_vote_is_ignored_only_if_its_client_has_sent_a_newer_one(
    member_client, poll, client_id, expected
):
    put_vote(member_client, poll, 1, clientId="phone", clientSequence=2)

    response = put_vote(member_client, poll, 0, clientId=client_id, clientSequence=1)

    assert response.json["vote"]["optionIndexes"] == expected


def test_vote_at_the_deadline_is_refused(member_client, poll, clock):
    clock.advance(hours=1)

    assert get_error_code(put_vote(member_client, poll, 0)) == "poll_closed"


def test_repeated_vote_succeeds_after_the_deadline(member_client, poll, clock):
    put_vote(member_client, poll, 0)
    clock.advance(hours=1)

    assert put_vote(member_client, poll, 0).json["result"]["isClosed"] is True


def test_vote_that_waited_for_the_closing_is_refused(
    admin_client, member_client, poll, insert_request
):
    insert_request(votes, "lock_message", partial(admin_client.post, f"/polls/{poll['id']}/close"))

    assert get_error_code(put_vote(member_client, poll, 0)) == "poll_closed"


def test_vote_that_waited_for_the_voters_removal_is_refused(
    admin_client, member_client, member, group, poll, insert_request
):
    path = f"/groups/{group.id}/members/{member.id}"
    insert_request(votes, "lock_message", partial(admin_client.delete, path))

    assert put_vote(member_client, poll, 0).status_code == 404


def test_simultaneous_votes_all_count(builder, create_client, member_client, group, poll):
    clients = [create_client(builder.create_member(group)) for _ in range(5)]

    run_simultaneously([partial(put_vote, client, poll, 0) for client in clients])

    assert get_poll(member_client, group)["result"]["voteCounts"] == [5, 0, 0]


def test_author_closes_the_poll(member_client, poll):
    assert member_client.post(f"/polls/{poll['id']}/close").json["result"]["isClosed"] is True


def test_vote_reaches_other_members_live(admin_client, member_client, member, poll, connect_socket):
    socket = connect_socket(admin_client)

    put_vote(member_client, poll, 1)

    event = socket.wait_for_event("poll")
    assert event["result"]["voteCounts"] == [0, 1, 0]
    assert event["vote"] == {"userId": str(member.id), "optionIndexes": [1], "version": 2}


def test_voters_are_listed_by_name_in_pages(
    builder, create_client, member_client, group, poll, monkeypatch
):
    monkeypatch.setattr(user_pages, "PAGE_SIZE", 2)
    for name, option_index in [("Sam", 0), ("ana", 0), ("Leo", 1), ("Sam", 0)]:
        voter = builder.create_member(group, display_name=name)
        put_vote(create_client(voter), poll, option_index)

    first = list_voters(member_client, poll, optionIndex=0)
    second = list_voters(member_client, poll, optionIndex=0, cursor=first["nextCursor"])

    names = [item["displayName"] for item in first["items"] + second["items"]]
    assert (names, second["nextCursor"]) == (["ana", "Sam", "Sam #2"], None)


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(0, 0), (1, 1)])
def test_leaving_removes_a_vote_only_from_an_open_poll(
    admin_client, member_client, group, poll, clock, elapsed_hours, expected_count
):
    put_vote(member_client, poll, 0)
    clock.advance(hours=elapsed_hours)

    member_client.post(f"/groups/{group.id}/leave")

    assert get_poll(admin_client, group)["result"]["voterCount"] == expected_count


def test_deleting_the_message_erases_its_poll_and_votes(member_client, poll, load_rows):
    put_vote(member_client, poll, 0)

    deleted = member_client.delete(f"/messages/{poll['id']}").json

    assert (deleted["poll"], load_rows(Poll), load_rows(PollVote)) == (None, [], [])


def test_report_retains_the_options(admin_client, poll, load_rows):
    admin_client.post(f"/messages/{poll['id']}/reports")

    assert "Curry" in load_rows(ReportedMessage)[0].text


def test_plain_message_takes_no_vote(member_client, group):
    assert put_vote(member_client, send_message(member_client, group), 0).status_code == 404


def test_query_count_does_not_grow_with_the_polls(member_client, group, poll, record_queries):
    with record_queries() as baseline:
        get_page(member_client, group)
    put_vote(member_client, create_poll(member_client, group), 0)

    with record_queries() as statements:
        get_page(member_client, group)

    assert len(statements) == len(baseline)
