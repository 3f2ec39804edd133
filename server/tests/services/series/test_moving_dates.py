"""The starts of a series' occurrences after an edit of its schedule."""

from datetime import UTC, datetime

import pytest

THURSDAY = "2027-01-14"


@pytest.mark.parametrize(
    ("frequency", "anchor_date", "new_anchor_date", "expected_dates"),
    [
        ("weekly", "2027-01-17", "2027-01-18", ["01-18", "01-25"]),
        ("weekly", "2027-01-18", "2027-01-17", ["01-17", "01-24"]),
        ("biweekly", "2027-01-19", "2027-01-14", ["01-14", "01-28"]),
        ("monthly", "2027-01-19", "2027-02-01", ["02-01", "03-01"]),
    ],
    ids=["Sunday to Monday", "Monday to Sunday", "biweekly", "into the next month"],
)
def test_switched_date_moves_with_its_answers(
    create_series, frequency, anchor_date, new_anchor_date, expected_dates
):
    series = create_series(frequency=frequency, anchorDate=anchor_date)
    answered_id = series.record_answer(anchor_date[5:])

    series.save_edit(anchorDate=new_anchor_date, updatedOccurrenceIds=[answered_id])

    first = series.list_occurrences()[0]
    assert (first["id"], first["rosterCount"]) == (answered_id, 1)
    assert series.list_dates()[:2] == expected_dates


def test_unanswered_dates_move_and_keep_their_ids(series):
    expected_ids = [item["id"] for item in series.list_occurrences()]

    series.save_edit(anchorDate=THURSDAY)

    assert [item["id"] for item in series.list_occurrences()] == expected_ids
    assert series.list_dates()[:2] == ["01-14", "01-21"]


def test_answered_occurrence_is_kept_and_its_paired_date_is_not_created(series):
    series.record_answer("01-12")

    series.save_edit(anchorDate=THURSDAY)

    assert series.list_dates()[:2] == ["01-12", "01-21"]


def test_answered_dates_are_switched_singly(series):
    series.record_answer("01-12")
    second_id = series.record_answer("01-19", "out")

    series.save_edit(anchorDate=THURSDAY, updatedOccurrenceIds=[second_id])

    assert series.list_dates()[:3] == ["01-12", "01-21", "01-28"]


def test_date_that_stayed_still_pairs_in_the_next_edit(series):
    answered_id = series.record_answer("01-12")
    series.save_edit(anchorDate=THURSDAY)

    series.save_edit(anchorDate="2027-01-15", updatedOccurrenceIds=[answered_id])

    assert series.list_dates()[:2] == ["01-15", "01-22"]


def test_change_starts_from_the_date_nearest_the_new_first_date(series):
    series.save_edit(anchorDate="2027-02-04")

    assert series.list_dates()[:5] == ["01-12", "01-19", "01-26", "02-04", "02-11"]


def test_chosen_start_pairs_the_dates_in_order(series):
    first_id = series.get_id("01-12")

    series.save_edit(anchorDate="2027-02-04", fromOccurrenceId=first_id)

    assert series.list_occurrences()[0]["id"] == series.get_id("02-04") == first_id


def test_new_days_begin_at_a_chosen_start_that_follows_the_first_date(series):
    series.save_edit(anchorDate=THURSDAY, fromOccurrenceId=series.get_id("01-26"))

    assert series.list_dates()[:4] == ["01-12", "01-19", "01-28", "02-04"]


def test_past_first_date_moves_each_date_to_the_nearest_new_day(series, advance_days):
    advance_days(3)

    series.save_edit(anchorDate="2027-01-07")

    assert series.list_dates()[:2] == ["01-21", "01-28"]


def test_new_frequency_pairs_by_nearness(series):
    third_id = series.get_id("01-26")

    series.save_edit(anchorDate=THURSDAY, frequency="biweekly")

    assert series.list_dates()[:3] == ["01-14", "01-28", "02-11"]
    assert series.get_id("01-28") == third_id


def test_higher_frequency_adds_the_dates_between(create_series):
    series = create_series(frequency="biweekly")
    second_id = series.get_id("01-26")

    series.save_edit(frequency="weekly")

    assert series.list_dates()[:3] == ["01-12", "01-19", "01-26"]
    assert series.get_id("01-26") == second_id


def test_unpaired_occurrence_does_not_shift_later_pairs(series):
    series.record_answer("01-19")
    series.save_edit(frequency="biweekly")
    third_id = series.get_id("01-26")

    series.save_edit(anchorDate=THURSDAY)

    assert series.get_id("01-28") == third_id


def test_unpaired_occurrence_is_paired_with_a_schedule_that_has_its_date(series):
    answered_id = series.record_answer("01-19")
    series.save_edit(frequency="biweekly")
    series.save_edit(frequency="weekly")

    series.save_edit(anchorDate=THURSDAY, updatedOccurrenceIds=[answered_id])

    assert series.get_id("01-21") == answered_id


def test_tonight_stays_when_its_new_time_has_passed(series, clock):
    clock.now = datetime(2027, 1, 12, 12, tzinfo=UTC)

    series.save_edit(startLocal="10:00")

    assert series.list_starts()[:2] == ["01-12 19:00", "01-19 10:00"]


def test_date_that_took_place_today_is_not_repeated_at_a_later_time(create_series, clock):
    series = create_series(startLocal="09:00")
    clock.now = datetime(2027, 1, 12, 12, tzinfo=UTC)

    series.save_edit(startLocal="19:00")

    assert series.list_starts()[0] == "01-19 19:00"


def test_later_time_adds_a_first_date_that_had_passed_at_creation(create_series):
    series = create_series(anchorDate="2027-01-10", startLocal="07:00")

    series.save_edit(startLocal="19:00")

    assert series.list_starts()[0] == "01-10 19:00"


def test_unanswered_date_is_removed_rather_than_moved_onto_one_that_stays(series):
    series.record_answer("01-19")

    series.save_edit(anchorDate="2027-01-19", fromOccurrenceId=series.get_id("01-12"))

    assert series.list_dates()[:2] == ["01-19", "02-02"]


def test_switched_date_stays_rather_than_move_onto_one_that_stays(series):
    first_id = series.record_answer("01-12")
    series.record_answer("01-19")

    series.save_edit(
        anchorDate="2027-01-19", fromOccurrenceId=first_id, updatedOccurrenceIds=[first_id]
    )

    assert series.list_dates()[:3] == ["01-12", "01-19", "02-02"]


@pytest.mark.parametrize(("is_accepted", "expected_status"), [(True, "cancelled"), (False, "open")])
def test_answered_date_after_the_end_date_is_cancelled_on_request(
    series, is_accepted, expected_status
):
    series.record_answer("01-12")
    second_id = series.record_answer("01-19")

    series.save_edit(endDate="2027-01-13", updatedOccurrenceIds=[second_id] if is_accepted else [])

    assert [item["status"] for item in series.list_occurrences()] == ["open", expected_status]


def test_removing_the_end_date_adds_the_missing_dates_once(series):
    expected_dates = series.list_dates()
    series.record_answer("01-19")
    series.save_edit(endDate="2027-01-13")

    series.save_edit(endDate=None)

    assert series.list_dates() == expected_dates
