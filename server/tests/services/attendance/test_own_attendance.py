"""The member's own record, in the detail of a completed occurrence."""

import pytest

from tests.support.attendance import create_past_occurrence, put_attendance
from tests.support.costs import put_cost_settings


@pytest.fixture
def occurrence(builder, group, admin, member):
    return create_past_occurrence(builder, group, [admin, member], cost_minor=1000)


def get_own_attendance(client, occurrence):
    return client.get(f"/occurrences/{occurrence.id}").json["myAttendance"]


@pytest.mark.parametrize(
    ("attended", "charges_no_shows", "expected_share"),
    [(True, False, 500), (False, False, 0), (False, True, 500)],
)
def test_detail_has_the_mark_and_the_share(
    group,
    admin,
    member,
    admin_client,
    member_client,
    occurrence,
    attended,
    charges_no_shows,
    expected_share,
):
    put_cost_settings(admin_client, group, chargesNoShows=charges_no_shows)

    put_attendance(admin_client, occurrence, {admin: True, member: attended})

    expected = {"attended": attended, "shareMinor": expected_share}
    assert get_own_attendance(member_client, occurrence) == expected


def test_member_without_an_rsvp_sees_the_mark(builder, group, member, admin_client, member_client):
    occurrence = create_past_occurrence(builder, group)

    put_attendance(admin_client, occurrence, {member: True})

    assert get_own_attendance(member_client, occurrence) == {"attended": True, "shareMinor": 0}


def test_member_without_a_record_has_no_mark(builder, group, admin, admin_client, member_client):
    occurrence = create_past_occurrence(builder, group, [admin])

    put_attendance(admin_client, occurrence, {admin: True})

    assert get_own_attendance(member_client, occurrence) is None


def test_occurrence_that_was_not_held_has_no_mark(
    admin, member, admin_client, member_client, occurrence
):
    put_attendance(admin_client, occurrence, {admin: True, member: False})

    admin_client.put(f"/occurrences/{occurrence.id}/not-held")

    assert get_own_attendance(member_client, occurrence) is None
