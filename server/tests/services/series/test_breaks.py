"""The default break runs from 18 to 31 January, over the Tuesdays 19 and 26."""

from datetime import timedelta
from uuid import uuid4

import pytest

from regulars.domain.limits import MAX_UPCOMING_BREAKS_PER_GROUP
from tests.support.breaks import build_break_body
from tests.support.clients import get_error_code


def test_break_cancels_its_dates_with_the_reason(series, breaks):
    view = breaks.create_break()

    occurrence = series.get_occurrence("01-19")
    assert breaks.list_cancelled_dates() == ["01-19", "01-26"]
    assert (occurrence["cancelReason"], occurrence["breakId"]) == ("Winter break", view["id"])


def test_both_ends_are_included_in_the_groups_time_zone(create_series, breaks):
    create_series(startLocal="23:30").set_time_zone("America/Los_Angeles")

    breaks.create_break("01-19", "01-26")

    assert breaks.list_cancelled_dates() == ["01-19", "01-26"]


def test_break_of_one_series_leaves_the_others(series, create_series, breaks):
    create_series(anchorDate="2027-01-14")

    view = breaks.create_break(seriesId=series.body["id"])

    assert breaks.list_cancelled_dates() == ["01-19", "01-26"]
    assert (view["seriesLabel"], view["resumeDate"]) == ("Five-a-side (Tuesdays)", "2027-02-02")


@pytest.mark.parametrize(("keeps_one_offs", "expected"), [(False, ["01-20"]), (True, [])])
def test_one_offs_are_cancelled_unless_kept(builder, group, breaks, keeps_one_offs, expected):
    builder.create_occurrence(group, timedelta(days=10))

    breaks.create_break(keepsOneOffs=keeps_one_offs)

    assert breaks.list_cancelled_dates() == expected


def test_occurrence_in_progress_continues(builder, group, breaks):
    builder.create_occurrence(group, timedelta(minutes=-10))

    breaks.create_break("01-10", "01-11")

    assert breaks.list_cancelled_dates() == []


def test_dates_generated_later_are_cancelled(series, breaks, advance_days):
    breaks.create_break("04-01", "04-14")

    advance_days(56)

    assert breaks.list_cancelled_dates() == ["04-06", "04-13"]


def test_series_created_into_a_break_has_cancelled_dates(create_series, breaks):
    breaks.create_break()

    create_series(anchorDate="2027-01-14")

    assert breaks.list_cancelled_dates() == ["01-21", "01-28"]


@pytest.mark.parametrize(
    ("days", "expected"),
    [
        (("01-18", "01-31"), "2027-02-02"),
        (("01-11", "04-30"), "2027-05-04"),
        (("08-02", "08-17"), "2027-08-24"),
    ],
)
def test_first_date_back_need_not_be_generated(series, breaks, days, expected):
    assert breaks.create_break(*days)["resumeDate"] == expected


@pytest.mark.parametrize(("month", "expected"), [("02", "2027-02-23"), ("06", "2027-06-22")])
def test_first_date_back_skips_an_adjoining_break(series, breaks, month, expected):
    breaks.create_break(f"{month}-08", f"{month}-20")

    assert breaks.create_break(f"{month}-01", f"{month}-07")["resumeDate"] == expected


def test_first_date_back_skips_a_date_cancelled_later(series, breaks):
    breaks.create_break()

    series.post_action("02-02", "cancel")

    assert breaks.list_breaks()[0]["resumeDate"] == "2027-02-09"


def test_series_that_ends_in_the_break_has_no_date_back(create_series, breaks):
    create_series(endDate="2027-01-26")

    assert breaks.create_break()["resumeDate"] is None


def test_undo_restores_the_dates_with_their_answers(series, breaks):
    series.record_answer("01-19")

    breaks.undo_break(breaks.create_break())

    occurrence = series.get_occurrence("01-19")
    assert (occurrence["status"], occurrence["rosterCount"]) == ("open", 1)
    assert breaks.list_breaks() == []


@pytest.mark.parametrize("is_cancelled_first", [True, False])
def test_undo_leaves_a_date_that_an_admin_cancelled(series, breaks, is_cancelled_first):
    if is_cancelled_first:
        series.post_action("01-26", "cancel")
    view = breaks.create_break()
    if not is_cancelled_first:
        series.post_action("01-26", "cancel")

    breaks.undo_break(view)

    assert breaks.list_cancelled_dates() == ["01-26"]


@pytest.mark.parametrize(
    ("undone_index", "expected"), [(0, ["01-26", "02-02"]), (1, ["01-19", "01-26"])]
)
def test_undo_leaves_the_dates_of_an_overlapping_break(series, breaks, undone_index, expected):
    views = [breaks.create_break(), breaks.create_break("01-25", "02-07")]

    breaks.undo_break(views[undone_index])

    assert breaks.list_cancelled_dates() == expected


def test_undo_restores_an_exception_to_an_earlier_break(series, breaks):
    breaks.create_break()
    series.post_action("01-26", "restore")

    breaks.undo_break(breaks.create_break("01-25", "02-07"))

    assert breaks.list_cancelled_dates() == ["01-19"]


def test_undo_can_be_repeated(series, breaks):
    view = breaks.create_break()
    breaks.undo_break(view)

    breaks.undo_break(view)

    assert breaks.list_cancelled_dates() == []


def test_admin_of_another_group_cannot_undo(series, breaks, builder, create_client):
    view, other_group = breaks.create_break(), builder.create_group()
    client = create_client(builder.create_member(other_group, "admin"))

    client.delete(f"/groups/{other_group.id}/breaks/{view['id']}")

    assert breaks.list_breaks() == [view]


def test_retry_after_a_lost_response_creates_one_break(admin_client, breaks):
    options = {"json": build_break_body(), "headers": {"Idempotency-Key": str(uuid4())}}

    views = [admin_client.post(breaks.path, **options).json for _ in range(2)]

    assert views == breaks.list_breaks() * 2


def test_equal_break_is_refused(breaks):
    breaks.create_break()

    assert get_error_code(breaks.post_break()) == "break_exists"


@pytest.mark.parametrize(
    ("fields", "field_name"),
    [
        ({"endDate": "2027-01-17"}, "endDate"),
        ({"startDate": "2027-01-01", "endDate": "2027-01-09"}, "endDate"),
        ({"endDate": "2037-01-31"}, "endDate"),
        ({"seriesId": str(uuid4())}, "seriesId"),
        ({"reason": "x" * 81}, "reason"),
    ],
)
def test_invalid_break_is_refused(breaks, fields, field_name):
    assert list(breaks.post_break(**fields).json["error"]["fieldErrors"]) == [field_name]


def test_break_count_is_limited(breaks):
    for day in range(1, MAX_UPCOMING_BREAKS_PER_GROUP + 1):
        breaks.create_break("03-01", f"03-{day:02}")

    assert get_error_code(breaks.post_break()) == "limit_reached"


def test_preview_lists_generated_and_later_dates_and_saves_nothing(series, breaks):
    preview = breaks.preview_break("03-01", "03-21")

    assert preview["cancelledDates"] == ["2027-03-02", "2027-03-09", "2027-03-16"]
    assert preview["resumeDate"] == "2027-03-23"
    assert breaks.list_breaks() == breaks.list_cancelled_dates() == []


def test_preview_names_the_one_offs_that_are_kept(builder, group, breaks):
    builder.create_occurrence(group, timedelta(days=10), title="Party")

    preview = breaks.preview_break(keepsOneOffs=True)

    assert (preview["oneOffTitles"], preview["cancelledDates"]) == (["Party"], [])
