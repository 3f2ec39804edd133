"""The number of SQL statements depends neither on a group's size nor on its history."""

import pytest

from regulars.domain.enums import Role
from tests.support.attendance import create_past_occurrence, put_attendance
from tests.support.clients import put_rsvp
from tests.support.costs import charge_members, record_payment


@pytest.mark.parametrize("suffix", ["", "/{id}", "/{id}/balance", "/{id}/members"])
def test_reads_need_no_query_per_past_occurrence(
    builder, group, admin, admin_client, record_queries, suffix
):
    path, counts = f"/groups{suffix.format(id=group.id)}", []
    for days in ([1], [2, 3, 4]):
        for days_ago in days:
            charge_members(builder, group, admin_client, [admin], 500, days_ago=days_ago)
            record_payment(admin_client, group, admin, 400)
        with record_queries() as statements:
            assert admin_client.get(path).status_code == 200
        counts.append(len(statements))

    assert counts[0] == counts[1]


def test_saving_attendance_needs_no_query_per_member(
    builder, group, admin, admin_client, record_queries
):
    charge_members(builder, group, admin_client, [admin], 500, days_ago=2)
    counts = []
    for member_count in (2, 6):
        users = [builder.create_member(group) for _ in range(member_count)]
        occurrence = create_past_occurrence(builder, group, users, cost_minor=6000)
        with record_queries() as statements:
            response = put_attendance(admin_client, occurrence, dict.fromkeys(users, True))
        assert response.status_code == 200
        counts.append(len(statements))

    assert counts[0] == counts[1]


def test_splitting_teams_needs_no_query_per_player(builder, group, admin_client, record_queries):
    counts = []
    for player_count in (2, 6):
        occurrence = builder.create_occurrence(group)
        for _ in range(player_count):
            builder.create_rsvp(occurrence, builder.create_member(group))
        with record_queries() as statements:
            response = admin_client.post(
                f"/occurrences/{occurrence.id}/lineup/split", json={"teamCount": 2}
            )
        assert response.status_code == 200
        counts.append(len(statements))

    assert counts[0] == counts[1]


def test_deleting_a_group_needs_no_query_per_member(builder, create_client, record_queries):
    counts = []
    for member_count in (2, 6):
        group = builder.create_group()
        admin = builder.create_member(group, role=Role.ADMIN)
        for _ in range(member_count):
            builder.create_member(group)
        client = create_client(admin)
        with record_queries() as statements:
            assert client.delete(f"/groups/{group.id}").status_code == 204
        counts.append(len(statements))

    assert counts[0] == counts[1]


def test_advancing_the_waitlist_needs_no_query_per_answer_by_an_admin(
    builder, group, member, admin_client, member_client, record_queries
):
    counts = []
    for waiting_count in (2, 6):
        occurrence = builder.create_occurrence(group, threshold=0, capacity=1)
        builder.create_rsvp(occurrence, member)
        for _ in range(waiting_count):
            path = f"/occurrences/{occurrence.id}/rsvps/{builder.create_member(group).id}"
            assert admin_client.put(path, json={"answer": "in"}).status_code == 200
        with record_queries() as statements:
            assert put_rsvp(member_client, occurrence, answer="out").status_code == 200
        counts.append(len(statements))

    assert counts[0] == counts[1]
