"""The fields of an occurrence that an edit of its series changes."""

import pytest


def test_date_edited_alone_takes_only_the_changed_field(series):
    final_id = series.edit_occurrence("01-26", title="Cup final", localDate="2027-01-30")
    previous = series.get_occurrence("01-30")

    series.save_edit(threshold=10, updatedOccurrenceIds=[final_id])

    final = series.get_occurrence("01-30")
    assert {name for name in final if final[name] != previous[name]} == {"threshold", "version"}


def test_overridden_start_replaces_its_paired_date(series):
    series.edit_occurrence("01-26", localDate="2027-01-30")

    series.save_edit(anchorDate="2027-01-14")

    assert series.list_dates()[:4] == ["01-14", "01-21", "01-30", "02-04"]


def test_date_with_its_own_title_moves_with_the_series(series):
    series.edit_occurrence("01-26", title="Cup final")

    series.save_edit(anchorDate="2027-01-14", title="Seven-a-side")

    assert series.get_occurrence("01-28")["title"] == "Cup final"


def test_own_venue_does_not_take_the_pin_of_the_series(series):
    series.edit_occurrence("01-26", venueName="Sports hall")

    series.save_edit(lat=51.5, lng=-0.1)

    assert series.get_occurrence("01-26")["lat"] is None


def test_field_set_back_to_the_series_value_follows_the_series_again(series):
    series.edit_occurrence("01-26", startLocal="18:00")
    series.edit_occurrence("01-26", startLocal="19:00")

    series.save_edit(startLocal="20:00")

    assert "01-26 20:00" in series.list_starts()


def test_threshold_does_not_rise_above_an_own_capacity(series):
    series.edit_occurrence("01-26", capacity=8)

    series.save_edit(threshold=10)

    assert series.get_occurrence("01-26")["threshold"] == 0


def test_answered_date_keeps_its_fields_unless_switched(series):
    series.record_answer("01-12")

    series.save_edit(venueName="Astro pitch")

    assert series.get_occurrence("01-12")["venueName"] == "Riverside Park"


def test_switching_applies_no_field_of_an_earlier_edit(series):
    answered_id = series.record_answer("01-12")
    series.save_edit(venueName="Astro pitch", startLocal="20:00")

    series.save_edit(threshold=10, updatedOccurrenceIds=[answered_id])

    first = series.get_occurrence("01-12")
    assert (first["threshold"], first["venueName"]) == (10, "Riverside Park")
    assert series.list_starts()[0] == "01-12 19:00"


def test_dates_before_the_chosen_start_keep_their_fields(series):
    series.save_edit(venueName="Astro pitch", fromOccurrenceId=series.get_id("01-19"))

    venue_names = [item["venueName"] for item in series.list_occurrences()]
    assert venue_names[:2] == ["Riverside Park", "Astro pitch"]


def test_edit_that_keeps_the_days_starts_from_the_next_date(series):
    series.save_edit(anchorDate="2027-02-04")

    series.save_edit(title="Seven-a-side")

    assert series.get_occurrence("01-12")["title"] == "Seven-a-side"


@pytest.mark.parametrize("is_answered", [True, False])
def test_restored_date_has_the_current_details(series, is_answered):
    if is_answered:
        series.record_answer("01-19")
    series.post_action("01-19", "cancel")
    series.save_edit(anchorDate="2027-01-14", startLocal="20:00", venueName="Astro pitch")

    series.post_action("01-21", "restore")

    restored = series.get_occurrence("01-21")
    assert (restored["localStartsAt"], restored["venueName"], restored["status"]) == (
        "2027-01-21T20:00:00",
        "Astro pitch",
        "open",
    )
