from datetime import timedelta

import pytest

from regulars.domain.enums import Role
from tests.support.attendance import create_past_occurrence, put_attendance
from tests.support.chat import send_message


def list_items(client):
    return [(item["kind"], item["count"]) for item in client.get("/groups").json["todoItems"]]


def test_unmarked_occurrences_of_a_group_are_one_item_with_the_latest(
    builder, group, member, admin_client
):
    create_past_occurrence(builder, group, [member], days_ago=8)
    latest = create_past_occurrence(builder, group, [member])

    [item] = admin_client.get("/groups").json["todoItems"]

    assert (item["kind"], item["count"]) == ("unmarked_attendance", 2)
    assert item["occurrence"]["id"] == str(latest.id)


def test_saving_attendance_removes_its_item(builder, group, member, admin_client):
    occurrence = create_past_occurrence(builder, group, [member])

    put_attendance(admin_client, occurrence, {member: True})

    assert list_items(admin_client) == []


def test_attendance_is_listed_from_the_end(builder, group, member, admin_client, clock):
    occurrence = builder.create_occurrence(group, timedelta(minutes=-10))
    builder.create_rsvp(occurrence, member)
    items_before_end = list_items(admin_client)

    clock.now = occurrence.ends_at

    assert (items_before_end, list_items(admin_client)) == ([], [("unmarked_attendance", 1)])


def test_occurrence_outside_the_analytics_is_not_listed(builder, group, member, admin_client):
    create_past_occurrence(builder, group, [member], days_ago=11)
    for days_ago in range(1, 11):
        create_past_occurrence(builder, group, days_ago=days_ago)

    assert list_items(admin_client) == []


def test_reported_message_is_listed(builder, group, create_client, member_client, admin_client):
    message = send_message(create_client(builder.create_member(group)), group)

    member_client.post(f"/messages/{message['id']}/reports")

    assert list_items(admin_client) == [("reported_messages", 1)]


@pytest.mark.parametrize(
    ("hours_to_start", "threshold", "expected_items"),
    [(24, 3, [("shortfall", 2)]), (25, 3, []), (24, 1, []), (24, 0, [])],
)
def test_shortfall_is_listed_from_reminder_time(
    builder, group, member, admin_client, hours_to_start, threshold, expected_items
):
    starts_in = timedelta(hours=hours_to_start)
    builder.create_rsvp(builder.create_occurrence(group, starts_in, threshold=threshold), member)

    assert list_items(admin_client) == expected_items


def test_cancelled_occurrence_is_not_short(builder, group, admin_client):
    occurrence = builder.create_occurrence(group, timedelta(hours=5), threshold=4)

    admin_client.post(f"/occurrences/{occurrence.id}/cancel", json={})

    assert list_items(admin_client) == []


def test_query_count_does_not_grow_with_the_items(
    builder, group, member, admin_client, record_queries
):
    def add_items_and_count_queries():
        builder.create_occurrence(group, timedelta(hours=5), threshold=4)
        create_past_occurrence(builder, group, [member])
        with record_queries() as statements:
            admin_client.get("/groups")
        return len(statements)

    assert add_items_and_count_queries() == add_items_and_count_queries()


def test_member_has_no_items(builder, group, member, member_client):
    create_past_occurrence(builder, group, [member])

    assert list_items(member_client) == []


def test_read_only_admin_has_no_items(builder, group, member, create_client):
    create_past_occurrence(builder, group, [member])

    assert list_items(create_client(builder.create_lapsed_member(group, Role.ADMIN))) == []
