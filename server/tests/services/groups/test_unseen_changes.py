"""The changes that the group list reports. The series is on Tuesdays from 12 January."""

import pytest

from tests.support.series import SeriesClient, format_start


@pytest.fixture
def series(admin_client, member_client, group):
    return SeriesClient(admin_client, member_client, group, rsvpLeadDays=7)


@pytest.fixture
def list_changes(member_client):
    return lambda client=member_client: client.get("/groups").json["items"][0]["unseenChanges"]


@pytest.fixture
def mark_changes_seen(member_client, group):
    def post_revision_ids(changes):
        body = {"revisionIds": [change["revisionId"] for change in changes]}
        member_client.post(f"/groups/{group.id}/seen-revisions", json=body)

    return post_revision_ids


def format_changes(changes):
    return [
        (item["kind"], format_start(item["previous"]), format_start(item["current"]))
        for item in changes
    ]


def test_cancelled_next_occurrence_is_listed(series, list_changes):
    series.post_action("01-12", "cancel")

    assert format_changes(list_changes()) == [("cancelled", "01-12 19:00", "01-12 19:00")]


def test_next_occurrence_that_moved_past_another_is_listed(series, list_changes):
    series.edit_occurrence("01-12", localDate="2027-01-22")

    assert format_changes(list_changes()) == [("moved", "01-12 19:00", "01-22 19:00")]


def test_removed_occurrence_is_listed_without_an_id(series, admin_client, list_changes):
    admin_client.post(f"{series.path}/end")

    assert {(item["kind"], item["occurrenceId"]) for item in list_changes()} == {
        ("cancelled", None)
    }


def test_seen_change_is_no_longer_listed(series, list_changes, mark_changes_seen):
    series.edit_occurrence("01-12", startLocal="20:00")
    series.edit_occurrence("01-12", startLocal="21:00")

    mark_changes_seen(list_changes())

    assert list_changes() == []


def test_change_after_the_seen_one_is_listed(series, list_changes, mark_changes_seen):
    series.edit_occurrence("01-12", startLocal="20:00")
    seen_changes = list_changes()
    series.edit_occurrence("01-12", startLocal="19:00")

    mark_changes_seen(seen_changes)

    assert format_changes(list_changes()) == [("moved", "01-12 20:00", "01-12 19:00")]


def test_later_cancellation_is_listed_once_it_is_next(series, list_changes, clock):
    series.post_action("01-19", "cancel")
    earlier_changes = list_changes()

    clock.advance(days=3)

    assert (len(earlier_changes), len(list_changes())) == (0, 1)


def test_series_edit_is_not_listed_again_each_week(series, list_changes, clock):
    series.save_edit(startLocal="20:00")

    clock.advance(days=3)

    assert list_changes() == []


def test_undone_cancellation_and_a_note_are_not_listed(series, list_changes):
    series.post_action("01-12", "cancel")
    series.post_action("01-12", "restore")
    series.edit_occurrence("01-12", note="Side gate")

    assert list_changes() == []


def test_own_change_is_not_listed(series, admin_client, list_changes):
    series.post_action("01-12", "cancel")

    assert list_changes(admin_client) == []


def test_change_from_before_joining_is_not_listed(
    series, builder, group, create_client, clock, list_changes
):
    series.post_action("01-12", "cancel")
    clock.advance(minutes=1)

    assert list_changes(create_client(builder.create_member(group))) == []


def test_cancelled_occurrence_has_its_time_after_a_series_edit(series, list_changes):
    series.post_action("01-12", "cancel")

    series.save_edit(startLocal="20:00")

    assert format_changes(list_changes())[0] == ("cancelled", "01-12 19:00", "01-12 20:00")
