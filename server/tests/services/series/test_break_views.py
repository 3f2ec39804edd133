"""Where members see a break. The default one runs from 18 to 31 January."""

import pytest
from icalendar import Calendar


def test_agenda_lists_the_break(series, breaks, member_client):
    view = breaks.create_break()

    assert member_client.get("/agenda").json["breaks"] == [view]


def test_break_disappears_after_its_last_day(breaks, clock):
    breaks.create_break("01-10", "01-10")

    clock.advance(hours=12)

    assert breaks.list_breaks() == []


@pytest.mark.parametrize(("start_day", "is_shown"), [("01-11", True), ("01-18", False)])
def test_group_card_has_a_break_that_precedes_the_next_date(
    series, breaks, member_client, start_day, is_shown
):
    view = breaks.create_break(start_day)

    [card] = member_client.get("/groups").json["items"]

    assert card["nextBreak"] == (view if is_shown else None)


def test_group_card_skips_the_dates_and_reports_no_single_changes(series, breaks, member_client):
    breaks.create_break("01-11")

    [card] = member_client.get("/groups").json["items"]

    assert card["nextOccurrence"]["localStartsAt"] == "2027-02-02T19:00:00"
    assert card["unseenChanges"] == []


def test_chat_gets_no_line_for_each_date(series, breaks, member_client, group):
    breaks.create_break()

    assert member_client.get(f"/groups/{group.id}/messages").json["items"] == []


@pytest.mark.parametrize("path", ["/groups", "/groups/{id}", "/agenda"])
def test_breaks_add_one_statement(series, breaks, member_client, group, record_queries, path):
    def count_statements():
        with record_queries() as statements:
            member_client.get(path.format(id=group.id))
        return len(statements)

    count_statements()
    count_without_breaks = count_statements()
    breaks.create_break()
    breaks.create_break("06-01", "06-30", seriesId=series.body["id"])

    assert count_statements() == count_without_breaks + 1


def test_calendar_feed_cancels_the_dates(app, builder, group, series, breaks):
    subscriber = builder.create_member(group, premium=True)
    breaks.create_break()

    feed = app.test_client().get(f"/calendar/{subscriber.calendar_token}.ics").data

    statuses = [event["status"] for event in Calendar.from_ical(feed).walk("VEVENT")]
    assert statuses[:4] == ["CONFIRMED", "CANCELLED", "CANCELLED", "CONFIRMED"]


def test_account_page_has_one_row_for_the_break(series, breaks, member, create_browser):
    breaks.create_break(reason="<b>Snow</b>")

    text = create_browser(member).visit("/account").text

    assert "<b>Snow</b> Mon 18 Jan – Sun 31 Jan · back on Tue 2 Feb" in text
    assert "Tue 19 Jan" not in text


def test_event_page_names_the_first_date_back(series, breaks, member, create_browser):
    breaks.create_break()

    text = create_browser(member).visit(f"/events/{series.get_id('01-19')}").text

    assert "Winter break Mon 18 Jan – Sun 31 Jan · back on Tue 2 Feb" in text
