import pytest

from tests.support.attendance import (
    create_past_occurrence,
    get_member,
    put_attendance,
    record_history,
)
from tests.support.clients import get_error_code


def mark_not_held(client, occurrence):
    return client.put(f"/occurrences/{occurrence.id}/not-held")


@pytest.fixture
def third_no_show(builder, clock, group, admin_client, member):
    """The occurrence whose record sets the flaky flag of `member`."""
    record_history(builder, group, admin_client, member, [False, False])
    clock.advance(days=1)
    occurrence = create_past_occurrence(builder, group, [member])
    put_attendance(admin_client, occurrence, {member: False})
    return occurrence


def test_average_skips_the_occurrence(builder, group, admin_client, member):
    record_history(builder, group, admin_client, member, [True])

    mark_not_held(admin_client, create_past_occurrence(builder, group))

    assert admin_client.get(f"/groups/{group.id}/analytics").json["averageAttendance"] == 1


def test_rate_skips_the_occurrence(group, admin_client, member, third_no_show):
    mark_not_held(admin_client, third_no_show)

    assert get_member(admin_client, group, member)["attendanceRate"]["occurrenceCount"] == 2


def test_marking_clears_the_flag(group, admin_client, member, third_no_show):
    mark_not_held(admin_client, third_no_show)

    assert get_member(admin_client, group, member)["flaky"] is False


def test_undo_restores_the_flag(group, admin_client, member, third_no_show):
    mark_not_held(admin_client, third_no_show)

    admin_client.delete(f"/occurrences/{third_no_show.id}/not-held")

    assert get_member(admin_client, group, member)["flaky"] is True


def test_marking_clears_is_attendance_missing(builder, group, admin_client, member):
    occurrence = create_past_occurrence(builder, group, [member])

    mark_not_held(admin_client, occurrence)

    assert admin_client.get(f"/occurrences/{occurrence.id}").json["isAttendanceMissing"] is False


def test_member_sees_the_mark(admin_client, member_client, third_no_show):
    mark_not_held(admin_client, third_no_show)

    assert member_client.get(f"/occurrences/{third_no_show.id}").json["isNotHeld"] is True


def test_attendance_is_refused_while_marked(admin_client, member, third_no_show):
    mark_not_held(admin_client, third_no_show)

    response = put_attendance(admin_client, third_no_show, {member: True})

    assert get_error_code(response) == "event_not_held"


def test_marking_is_refused_before_the_start(admin_client, open_occurrence):
    assert get_error_code(mark_not_held(admin_client, open_occurrence)) == "event_not_ended"


def test_web_page_shows_the_mark(admin_client, member, create_browser, third_no_show):
    mark_not_held(admin_client, third_no_show)

    page = create_browser(member).visit(f"/events/{third_no_show.id}")

    assert "This event wasn’t held" in page.text
