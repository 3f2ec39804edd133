"""The preview of an edit, and its agreement with the save."""

from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.support.clients import get_error_code
from tests.support.series import format_start

THURSDAY = "2027-01-14"


def test_preview_saves_nothing(series):
    expected = series.list_occurrences()

    series.preview_edit(anchorDate=THURSDAY, title="Seven-a-side")

    assert series.list_occurrences() == expected


def test_preview_names_the_default_start(series):
    plan = series.preview_edit(anchorDate="2027-02-04")

    assert plan["fromOccurrenceId"] == series.get_id("02-02")


def test_preview_lists_the_dates_that_are_added(series):
    plan = series.preview_edit(anchorDate="2027-02-04")

    assert [format_start(start)[:5] for start in plan["newStarts"]] == ["03-11", "03-18", "03-25"]


def test_move_of_an_answered_date_is_offered(series):
    series.record_answer("01-12")

    item = series.preview_occurrence("01-12", anchorDate=THURSDAY)

    assert (item["action"], item["offer"], item["rsvpCount"]) == ("keep", "update", 1)
    assert format_start(item["newStart"]) == "01-14 19:00"


def test_cancelling_an_answered_date_after_the_end_date_is_offered(series):
    series.record_answer("01-12")
    series.record_answer("01-19")

    items = series.preview_edit(endDate="2027-01-13")["occurrences"]

    assert [(item["action"], item["offer"]) for item in items[:3]] == [
        ("keep", None),
        ("keep", "cancel"),
        ("remove", None),
    ]


def test_cancelling_an_unpaired_occurrence_with_overrides_is_offered(series):
    series.edit_occurrence("01-19", note="Bring boots")

    assert series.preview_occurrence("01-19", frequency="biweekly")["offer"] == "cancel"


def test_preview_says_that_a_new_time_has_passed(series, clock):
    clock.now = datetime(2027, 1, 12, 12, tzinfo=UTC)

    assert series.preview_occurrence("01-12", startLocal="10:00")["stayReason"] == "start_passed"


@pytest.mark.parametrize(
    ("fields", "expected_count"),
    [
        ({"startLocal": "20:00"}, 1),
        ({"venueName": "Astro pitch"}, 1),
        ({"endDate": "2027-01-12"}, 1),
        ({"endDate": "2027-01-19"}, 0),
        ({"anchorDate": "2027-02-04"}, 0),
        ({"title": "Seven-a-side"}, 0),
    ],
    ids=["time", "venue", "open date removed", "unopened removed", "unopened moved", "title"],
)
def test_invited_members_are_counted_once_without_the_actor(series, fields, expected_count):
    assert series.preview_edit(**fields)["notifiedCount"] == expected_count


def test_unreachable_member_is_not_counted(series, builder, group):
    builder.create_member(group, is_email_verified=False)

    assert series.preview_edit(startLocal="20:00")["notifiedCount"] == 1


def test_recipients_are_loaded_once_for_all_revised_dates(series, record_queries):
    with record_queries() as statements:
        series.preview_edit(startLocal="20:00")

    assert sum("notification_prefs" in statement for statement in statements) == 1


def test_date_that_stays_notifies_nobody(create_series):
    series = create_series(rsvpLeadDays=7)
    series.record_answer("01-12")

    assert series.preview_edit(startLocal="20:00")["notifiedCount"] == 0


def test_save_is_refused_if_an_answer_arrived_after_the_review(series, admin_client):
    digest = series.preview_edit(anchorDate=THURSDAY)["planDigest"]
    series.record_answer("01-12")

    body = series.body | {"anchorDate": THURSDAY, "planDigest": digest}
    response = admin_client.put(series.path, json=body)

    assert get_error_code(response) == "plan_outdated"
    assert series.list_dates()[1] == "01-19"


def test_start_outside_the_series_is_refused(series, admin_client):
    response = admin_client.put(series.path, json=series.body | {"fromOccurrenceId": uuid4()})

    assert list(response.json["error"]["fieldErrors"]) == ["fromOccurrenceId"]


def test_ended_series_has_no_preview(series, admin_client):
    admin_client.post(f"{series.path}/end")

    response = admin_client.post(f"{series.path}/preview", json=series.body)

    assert get_error_code(response) == "series_ended"


def test_accepted_cancellation_is_reviewed_and_saved_with_its_digest(series):
    fields = {"endDate": "2027-01-13", "updatedOccurrenceIds": [series.record_answer("01-19")]}
    plan = series.preview_edit(**fields)

    series.save_edit(**fields, planDigest=plan["planDigest"])

    assert plan["occurrences"][1]["action"] == "cancel"
    assert series.get_occurrence("01-19")["status"] == "cancelled"
