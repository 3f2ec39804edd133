"""Daily generation neither refills nor doubles a date."""

THURSDAY = "2027-01-14"


def test_paired_date_of_a_kept_occurrence_is_not_generated(series, advance_days):
    series.record_answer("01-12")
    series.save_edit(anchorDate=THURSDAY)

    advance_days(3)

    assert series.list_dates()[0] == "01-21"


def test_new_days_are_not_generated_before_the_chosen_start(series, advance_days):
    series.save_edit(anchorDate=THURSDAY, fromOccurrenceId=series.get_id("01-26"))

    advance_days(3)

    assert series.list_dates()[:2] == ["01-19", "01-28"]


def test_generation_continues_the_new_schedule(series, advance_days):
    series.save_edit(anchorDate=THURSDAY)

    advance_days(14)

    assert series.list_dates()[-3:] == ["03-04", "03-11", "03-18"]


def test_day_that_a_date_was_moved_to_is_not_generated(series, advance_days):
    series.edit_occurrence("03-02", localDate="2027-03-09")

    advance_days(14)

    assert series.list_dates()[-3:] == ["02-23", "03-09", "03-16"]


def test_new_time_zone_adds_no_date(series, advance_days):
    series.record_answer("01-12")
    series.save_edit(anchorDate=THURSDAY, fromOccurrenceId=series.get_id("01-26"))
    series.set_time_zone("Pacific/Auckland")

    advance_days(1)

    assert series.list_starts()[:3] == ["01-13 08:00", "01-19 19:00", "01-28 19:00"]


def test_skipped_day_is_not_generated_once_the_earlier_dates_are_past(series, advance_days):
    series.save_edit(anchorDate="2027-01-15", fromOccurrenceId=series.get_id("02-02"))

    advance_days(19)

    assert series.list_dates()[0] == "02-05"
