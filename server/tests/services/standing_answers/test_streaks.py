"""The offer after three In answers, and the reset after two no-shows."""

import pytest

from tests.support.smtp_server import get_body
from tests.support.standing_answers import put_standing_answer

DAYS = ["01-12", "01-19", "01-26", "02-02"]


@pytest.fixture
def answer_weeks(series, advance_clock_to):
    """Return a function that gives one answer a week, and returns the last occurrence's id."""

    def record_answers(*answers):
        for day, answer in zip(DAYS, answers, strict=False):
            advance_clock_to(f"{day} 12:00")
            occurrence_id = series.record_answer(day, answer)
        return occurrence_id

    return record_answers


@pytest.fixture
def mark_weeks(series, admin_client, member, member_client, advance_clock_to):
    """Return a function that records one attendance a week, and returns the sheets' paths."""
    put_standing_answer(member_client, series, "in")
    paths = [f"/occurrences/{series.get_id(day)}" for day in DAYS]

    def record_attendance(*attended_values, first_week=0):
        for week, attended in enumerate(attended_values, first_week):
            advance_clock_to(f"{DAYS[week]} 22:00")
            records = [{"userId": str(member.id), "attended": attended}]
            response = admin_client.put(f"{paths[week]}/attendance", json={"records": records})
            assert response.status_code == 200
        return paths

    return record_attendance


def claim_offer(client, occurrence_id):
    return client.post(f"/occurrences/{occurrence_id}/standing-answer-offer").json["isOffered"]


def get_standing_answer(client, group):
    return client.get(f"/groups/{group.id}/standing-answers").json["items"][0]["answer"]


@pytest.mark.parametrize(
    ("answers", "expected"),
    [
        (["in", "in"], False),
        (["in", "in", "in"], True),
        (["in", "out", "in", "in"], False),
        (["out", "in", "in", "in"], True),
    ],
)
def test_offer_needs_three_in_answers_in_a_row(answer_weeks, member_client, answers, expected):
    assert claim_offer(member_client, answer_weeks(*answers)) is expected


def test_offer_is_made_once(answer_weeks, member_client):
    occurrence_id = answer_weeks("in", "in", "in")
    claim_offer(member_client, occurrence_id)

    assert claim_offer(member_client, occurrence_id) is False


def test_member_who_has_chosen_gets_no_offer(series, answer_weeks, member_client):
    put_standing_answer(member_client, series, "if_needed")

    assert claim_offer(member_client, answer_weeks("in", "in", "in")) is False


@pytest.mark.parametrize(
    ("attended_values", "expected"),
    [([False], "in"), ([False, True, False], "in"), ([True, False, False], "ask")],
)
def test_two_no_shows_in_a_row_return_to_ask(
    mark_weeks, member_client, group, attended_values, expected
):
    mark_weeks(*attended_values)

    assert get_standing_answer(member_client, group) == expected


def test_resets_are_enqueued_in_one_statement(
    builder, create_client, series, group, admin_client, advance_clock_to, record_queries
):
    users = [builder.create_member(group) for _ in range(3)]
    for user in users:
        put_standing_answer(create_client(user), series, "in")
    records = [{"userId": str(user.id), "attended": False} for user in users]
    paths = [f"/occurrences/{series.get_id(day)}/attendance" for day in DAYS[:2]]

    for day, path in zip(DAYS, paths, strict=False):
        advance_clock_to(f"{day} 22:00")
        with record_queries() as statements:
            admin_client.put(path, json={"records": records})

    assert sum("INSERT INTO outbox_events" in statement for statement in statements) == 1


def test_occurrence_that_was_not_held_is_not_a_no_show(
    mark_weeks, admin_client, member_client, group
):
    paths = mark_weeks(False)
    admin_client.put(f"{paths[0]}/not-held")

    mark_weeks(False, first_week=1)

    assert get_standing_answer(member_client, group) == "in"


def test_choosing_always_in_again_starts_a_new_count(series, mark_weeks, member_client, group):
    mark_weeks(False, False)
    put_standing_answer(member_client, series, "in")

    mark_weeks(False, first_week=2)

    assert get_standing_answer(member_client, group) == "in"


def test_reset_is_announced_once_and_names_the_kept_answer(
    mark_weeks, member, list_subjects, smtp_server
):
    mark_weeks(False, False)
    mark_weeks(False, first_week=1)

    assert list_subjects(member) == ["Always in is off: Five-a-side"]
    assert "Your answer for Tue 26 Jan is still In." in get_body(
        smtp_server.list_messages(member)[0]
    )


@pytest.mark.parametrize(("arrives_late", "expected"), [(True, "in"), (False, "ask")])
def test_no_show_that_is_marked_at_the_start_counts_from_the_end(
    mark_weeks, admin_client, member, member_client, group, advance_clock_to, arrives_late, expected
):
    paths = mark_weeks(False)
    for time, attended in [("19:00", False), ("19:15", arrives_late)]:
        advance_clock_to(f"{DAYS[1]} {time}")
        records = [{"userId": str(member.id), "attended": attended}]
        admin_client.put(f"{paths[1]}/attendance", json={"records": records})

    advance_clock_to(f"{DAYS[1]} 20:30")

    assert get_standing_answer(member_client, group) == expected
