"""Series edits around the default break, which runs from 18 to 31 January."""

from tests.support.builders import build_series_body


def test_dates_move_into_and_out_of_a_break(series, breaks):
    breaks.create_break("01-14", "01-26")

    series.save_edit(anchorDate="2027-01-14")

    assert breaks.list_cancelled_dates() == ["01-14", "01-21"]
    assert series.list_dates()[:4] == ["01-14", "01-21", "01-28", "02-04"]


def test_date_that_leaves_a_break_keeps_its_answers(series, breaks):
    occurrence_id = series.record_answer("01-19")
    breaks.create_break("01-18", "01-20")

    series.save_edit(anchorDate="2027-01-14", updatedOccurrenceIds=[occurrence_id])

    occurrence = series.get_occurrence("01-21")
    assert (occurrence["status"], occurrence["rosterCount"]) == ("open", 1)


def test_review_names_the_dates_in_a_break(series, breaks):
    breaks.create_break()

    plan = series.preview_edit(anchorDate="2027-01-14")

    assert plan["breakDates"] == ["2027-01-21", "2027-01-28"]


def test_date_restored_by_an_admin_survives_an_edit(series, breaks):
    breaks.create_break()
    series.post_action("01-26", "restore")

    series.save_edit(anchorDate="2027-01-14")

    assert breaks.list_cancelled_dates() == ["01-21"]


def test_undo_does_not_restore_dates_after_a_new_end_date(series, breaks):
    occurrence_id = series.record_answer("01-19")
    view = breaks.create_break()
    series.save_edit(endDate="2027-01-12", updatedOccurrenceIds=[occurrence_id])

    breaks.undo_break(view)

    assert (series.list_dates(), breaks.list_cancelled_dates()) == (["01-12", "01-19"], ["01-19"])


def test_undo_does_not_restore_dates_of_an_ended_series(admin_client, series, breaks):
    series.record_answer("01-19")
    view = breaks.create_break()
    admin_client.post(f"{series.path}/end")

    breaks.undo_break(view)

    assert series.list_dates() == breaks.list_cancelled_dates() == ["01-19"]


def test_ending_a_series_removes_its_breaks(admin_client, series, breaks):
    breaks.create_break(seriesId=series.body["id"])

    admin_client.post(f"{series.path}/end")

    assert breaks.list_breaks() == []


def test_new_time_zone_keeps_the_days_of_a_break(series, breaks):
    breaks.create_break("01-19", "01-25")

    series.set_time_zone("Pacific/Auckland")

    assert breaks.list_cancelled_dates() == ["01-19"]
    assert breaks.list_breaks()[0]["resumeDate"] == "2027-01-26"


def test_preview_of_a_new_series_omits_the_break(admin_client, group, breaks):
    breaks.create_break()

    response = admin_client.post(f"/groups/{group.id}/series/preview", json=build_series_body())

    days = [item["localStartsAt"][5:10] for item in response.json["items"]]
    assert days[:2] == ["01-12", "02-02"]
