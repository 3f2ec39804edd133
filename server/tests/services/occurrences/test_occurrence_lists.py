from datetime import timedelta

import pytest

from regulars.domain.enums import Answer
from regulars.services.occurrences.occurrence_queries import PAGE_SIZE


def test_detail_lists_every_member_with_their_answer(builder, group, open_occurrence, admin_client):
    builder.create_rsvp(open_occurrence, builder.create_member(group), Answer.IN)
    builder.create_rsvp(open_occurrence, builder.create_member(group), Answer.OUT)

    roster = admin_client.get(f"/occurrences/{open_occurrence.id}").json["roster"]

    assert [entry["answer"] for entry in roster] == ["in", "out", None]


def test_local_times_are_in_the_zone_of_the_group(builder, create_client):
    group = builder.create_group(time_zone="Asia/Kolkata")
    builder.create_occurrence(group, timedelta(days=1))

    [occurrence] = create_client(builder.create_member(group)).get("/agenda").json["items"]

    assert (occurrence["localStartsAt"], occurrence["utcOffsetMin"]) == ("2027-01-11T17:30:00", 330)


def test_agenda_merges_only_the_groups_of_the_user(builder, group, member, member_client):
    second_group = builder.create_group()
    builder.create_membership(second_group, member)
    builder.create_occurrence(group, timedelta(days=3), title="Later")
    builder.create_occurrence(second_group, timedelta(days=1), title="Sooner")
    builder.create_occurrence(builder.create_group(), title="Foreign")

    items = member_client.get("/agenda").json["items"]

    assert [occurrence["title"] for occurrence in items] == ["Sooner", "Later"]


@pytest.mark.parametrize(("period", "day_offset"), [("upcoming", 1), ("past", -1)])
def test_pages_cover_occurrences_with_equal_starts_once(
    builder, group, member_client, period, day_offset
):
    for _ in range(PAGE_SIZE + 1):
        builder.create_occurrence(group, timedelta(days=day_offset))
    path = f"/groups/{group.id}/occurrences?period={period}"

    first_page = member_client.get(path).json
    last_page = member_client.get(f"{path}&cursor={first_page['nextCursor']}").json

    assert len({item["id"] for item in first_page["items"] + last_page["items"]}) == PAGE_SIZE + 1
    assert last_page["nextCursor"] is None


def test_malformed_cursor_is_refused(member_client):
    assert member_client.get("/agenda?cursor=nonsense").status_code == 422


@pytest.mark.parametrize(
    "path_template",
    [
        "/groups",
        "/agenda",
        "/groups/{group_id}",
        "/groups/{group_id}/occurrences",
        "/occurrences/{occurrence_id}",
    ],
)
def test_query_count_does_not_grow_with_the_rows(
    builder, group, member, member_client, open_occurrence, record_queries, path_template
):
    path = path_template.format(group_id=group.id, occurrence_id=open_occurrence.id)
    with record_queries() as few_rows_statements:
        member_client.get(path)
    for _ in range(3):
        other_group = builder.create_group()
        builder.create_membership(other_group, member)
        builder.create_occurrence(other_group)
        builder.create_rsvp(builder.create_occurrence(group), member)
        builder.create_rsvp(open_occurrence, builder.create_member(group))

    with record_queries() as many_rows_statements:
        member_client.get(path)

    assert len(many_rows_statements) == len(few_rows_statements)
