import pytest

from regulars.domain.enums import Status
from tests.support.attendance import create_past_occurrence, put_attendance, record_history


@pytest.fixture
def get_analytics(group, admin_client):
    return lambda: admin_client.get(f"/groups/{group.id}/analytics").json


def test_new_group_has_empty_analytics(open_occurrence, get_analytics):
    assert get_analytics() == {
        "averageAttendance": None,
        "occurrences": [],
        "flaggedMembers": [],
        "memberRates": [],
    }


def test_average_excludes_guests(builder, group, admin_client, get_analytics):
    users = [builder.create_member(group) for _ in range(4)]
    occurrence = create_past_occurrence(builder, group, users[1:])
    builder.create_rsvp(occurrence, users[0], guests=3)

    put_attendance(admin_client, occurrence, dict.fromkeys(users, True))

    assert get_analytics()["averageAttendance"] == 4


def test_average_covers_the_last_ten_completed(builder, group, admin_client, member, get_analytics):
    record_history(builder, group, admin_client, member, [True] * 3 + [False] * 8)

    assert get_analytics()["averageAttendance"] == 0.2


def test_average_skips_cancelled_occurrences(builder, group, admin_client, member, get_analytics):
    record_history(builder, group, admin_client, member, [True])
    create_past_occurrence(builder, group, status=Status.CANCELLED)

    assert get_analytics()["averageAttendance"] == 1


def test_average_counts_an_occurrence_without_attendance_as_zero(
    builder, group, admin_client, member, get_analytics
):
    record_history(builder, group, admin_client, member, [True])
    create_past_occurrence(builder, group, [member])

    assert get_analytics()["averageAttendance"] == 0.5


def test_average_includes_former_members(builder, group, admin_client, member, get_analytics):
    record_history(builder, group, admin_client, member, [True])

    admin_client.delete(f"/groups/{group.id}/members/{member.id}")

    assert get_analytics()["averageAttendance"] == 1


def test_attendance_is_missing_only_with_an_in_rsvp(builder, group, member, get_analytics):
    create_past_occurrence(builder, group, [member], days_ago=1, title="Answered")
    create_past_occurrence(builder, group, days_ago=2, title="Unanswered")

    occurrences = get_analytics()["occurrences"]

    assert [(view["title"], view["isAttendanceMissing"]) for view in occurrences] == [
        ("Unanswered", False),
        ("Answered", True),
    ]


def test_rate_skips_occurrences_without_attendance(
    builder, group, admin_client, member, get_analytics
):
    record_history(builder, group, admin_client, member, [True])
    create_past_occurrence(builder, group, [member])

    rate = get_analytics()["memberRates"][0]["attendanceRate"]

    assert rate == {"attendedCount": 1, "occurrenceCount": 1}


def test_rates_start_at_joined_at_and_are_sorted_descending(
    builder, group, admin, admin_client, member, get_analytics
):
    record_history(builder, group, admin_client, member, [True])
    new_member = builder.create_member(group)
    record_history(builder, group, admin_client, new_member, [True])

    rates = get_analytics()["memberRates"]

    assert [(rate["userId"], rate["attendanceRate"]) for rate in rates] == [
        (str(new_member.id), {"attendedCount": 1, "occurrenceCount": 1}),
        (str(member.id), {"attendedCount": 1, "occurrenceCount": 2}),
        (str(admin.id), {"attendedCount": 0, "occurrenceCount": 2}),
    ]


def test_flagged_member_is_listed_with_their_no_shows(
    builder, group, admin_client, member, get_analytics
):
    record_history(builder, group, admin_client, member, [False, True, False, False])

    (flagged,) = get_analytics()["flaggedMembers"]

    assert flagged["userId"] == str(member.id)
    assert (flagged["noShowCount"], flagged["recordCount"]) == (3, 4)


def test_query_count_does_not_grow_with_members_or_occurrences(
    builder, group, admin_client, get_analytics, record_queries
):
    with record_queries() as baseline_statements:
        get_analytics()
    for _ in range(3):
        record_history(builder, group, admin_client, builder.create_member(group), [False] * 3)

    with record_queries() as statements:
        get_analytics()

    assert len(statements) == len(baseline_statements)
