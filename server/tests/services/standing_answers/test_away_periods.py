from datetime import timedelta

import pytest

from regulars.models import AwayPeriod
from regulars.tasks.cleanup import delete_expired_data
from tests.support.chat import send_message
from tests.support.clients import get_error_code
from tests.support.standing_answers import (
    get_answer,
    get_detail,
    post_away_period,
    put_standing_answer,
)


def list_away_days(client, group):
    items = client.get(f"/groups/{group.id}/occurrences").json["items"]
    return [item["localStartsAt"][5:10] for item in items if item["awayScope"]]


def test_answers_out_for_an_open_date_at_once(series, member_client):
    period = post_away_period(member_client, "01-11", "01-12").json

    assert get_answer(member_client, series, "01-12") == "automatic out"
    assert period["outCount"] == 1


def test_takes_precedence_over_always_in_when_a_date_opens(series, member_client, advance_clock_to):
    put_standing_answer(member_client, series, "in")
    post_away_period(member_client, "01-19")

    advance_clock_to("01-12 19:00")

    assert get_answer(member_client, series, "01-19") == "automatic out"


def test_list_marks_the_unopened_dates_including_both_ends(series, group, member_client):
    post_away_period(member_client, "01-19", "02-02")

    assert list_away_days(member_client, group) == ["01-19", "01-26", "02-02"]


@pytest.mark.parametrize(("day", "expected"), [("01-11", None), ("01-12", "automatic out")])
def test_dates_are_local_to_the_group(builder, group, create_series, member_client, day, expected):
    group.time_zone = "Pacific/Auckland"
    builder.save(group)
    series = create_series(startLocal="08:00")

    post_away_period(member_client, day)

    assert get_answer(member_client, series, "01-12") == expected


def test_covers_every_group_and_one_off(builder, member, member_client, open_occurrence):
    other_group = builder.create_group(name="Chess")
    builder.create_membership(other_group, member)
    builder.create_occurrence(other_group)

    post_away_period(member_client, "01-12")

    items = member_client.get("/agenda").json["items"]
    assert [item["myRsvp"]["answer"] for item in items] == ["out", "out"]


def test_covers_a_group_that_is_joined_later(builder, group, series, create_client):
    client = create_client(builder.create_user())
    post_away_period(client, "01-12")

    client.post("/groups/join", json={"inviteCode": group.invite_code})

    assert get_answer(client, series, "01-12") == "automatic out"


def test_lists_but_keeps_an_existing_in(series, member_client):
    occurrence_id = series.record_answer("01-12")

    period = post_away_period(member_client, "01-12", "01-19").json

    assert [item["id"] for item in period["inOccurrences"]] == [occurrence_id]
    assert get_answer(member_client, series, "01-12") == "in"


def test_accepted_offer_frees_the_spot_for_the_waitlist(create_series, admin_client, member_client):
    series = create_series(capacity=1)
    put_standing_answer(member_client, series, "in")
    put_standing_answer(admin_client, series, "in")
    period = post_away_period(member_client, "01-12").json

    response = member_client.post(f"/me/away-periods/{period['id']}/out-answers")

    assert (response.json["inOccurrences"], response.json["outCount"]) == ([], 1)
    assert get_detail(admin_client, series, "01-12")["myRsvp"]["waitlistPosition"] is None


def test_own_in_replaces_the_automatic_out(series, member_client):
    post_away_period(member_client, "01-12")

    series.record_answer("01-12")
    post_away_period(member_client, "01-11", "01-13")

    assert get_answer(member_client, series, "01-12") == "in"


@pytest.mark.parametrize(("standing_answer", "expected"), [("ask", None), ("in", "automatic in")])
def test_removal_restores_the_standing_answer(series, member_client, standing_answer, expected):
    period = post_away_period(member_client, "01-12").json
    put_standing_answer(member_client, series, standing_answer)

    member_client.delete(f"/me/away-periods/{period['id']}")

    assert get_answer(member_client, series, "01-12") == expected


def test_removal_keeps_the_out_of_an_overlapping_period(series, member_client):
    period = post_away_period(member_client, "01-12").json
    post_away_period(member_client, "01-11", "01-15")

    member_client.delete(f"/me/away-periods/{period['id']}")

    assert get_answer(member_client, series, "01-12") == "automatic out"


def test_another_user_cannot_remove_a_period(admin_client, member_client):
    period = post_away_period(member_client, "01-12").json

    assert admin_client.delete(f"/me/away-periods/{period['id']}").status_code == 404


def test_date_that_moves_into_a_period_becomes_out(series, member_client):
    put_standing_answer(member_client, series, "in")
    post_away_period(member_client, "01-14")

    series.edit_occurrence("01-12", localDate="2027-01-14")

    assert get_answer(member_client, series, "01-14") == "automatic out"
    assert series.get_occurrence("01-14")["rosterCount"] == 0


def test_date_that_moves_out_of_a_period_gets_the_standing_answer(series, member_client):
    post_away_period(member_client, "01-12")
    put_standing_answer(member_client, series, "in")

    series.edit_occurrence("01-12", localDate="2027-01-14")

    assert get_answer(member_client, series, "01-14") == "automatic in"


def test_automatic_out_does_not_retain_its_date_in_a_series_edit(series, member_client):
    post_away_period(member_client, "01-12")

    series.save_edit(startLocal="20:00")

    assert series.list_starts()[0] == "01-12 20:00"


def test_date_that_is_scheduled_again_loses_its_automatic_out(series, member_client):
    post_away_period(member_client, "01-12")

    series.save_edit(rsvpLeadDays=1)

    detail = get_detail(member_client, series, "01-12")
    assert (detail["myRsvp"], detail["awayScope"]) == (None, "period")


def test_cannot_make_it_answers_out_when_the_date_opens(series, member_client, advance_clock_to):
    response = member_client.put(f"/occurrences/{series.get_id('01-19')}/away")

    advance_clock_to("01-12 19:00")

    assert response.json["awayScope"] == "occurrence"
    assert get_answer(member_client, series, "01-19") == "automatic out"


def test_cannot_make_it_excludes_another_occurrence_of_the_day(
    series, builder, group, member_client
):
    path = f"/occurrences/{series.get_id('01-19')}/away"
    builder.create_occurrence(group, starts_in=timedelta(days=9))

    member_client.put(path)

    assert list_away_days(member_client, group) == ["01-19"]


def test_cannot_make_it_ends_when_the_date_moves(series, group, member_client):
    member_client.put(f"/occurrences/{series.get_id('01-19')}/away")

    series.edit_occurrence("01-19", localDate="2027-01-21")

    assert list_away_days(member_client, group) == []
    assert member_client.get("/me/away-periods").json["items"] == []


def test_cannot_make_it_can_be_undone(series, member_client):
    path = f"/occurrences/{series.get_id('01-19')}/away"
    member_client.put(path)

    assert member_client.delete(path).json["awayScope"] is None


def test_cannot_make_it_from_a_stale_screen_replaces_the_automatic_in(series, member_client):
    put_standing_answer(member_client, series, "in")

    member_client.put(f"/occurrences/{series.get_id('01-12')}/away")

    assert get_answer(member_client, series, "01-12") == "out"


def test_direct_answer_before_opening_is_still_refused(series, member_client):
    path = f"/occurrences/{series.get_id('01-19')}/rsvp"

    assert get_error_code(member_client.put(path, json={"answer": "out"})) == "rsvp_not_open"


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected"),
    [
        ("2027-01-20", "2027-01-19", "The last day can’t be before the first"),
        ("2027-01-01", "2027-01-09", "These dates are already over"),
        ("2027-01-20", "2028-01-21", "Choose up to a year at a time"),
    ],
)
def test_invalid_dates_are_refused(member_client, start_date, end_date, expected):
    body = {"startDate": start_date, "endDate": end_date}

    response = member_client.post("/me/away-periods", json=body)

    assert response.json["error"]["fieldErrors"] == {"endDate": expected}


def test_identical_period_is_stored_once(member_client):
    post_away_period(member_client, "01-19")
    post_away_period(member_client, "01-19")

    assert len(member_client.get("/me/away-periods").json["items"]) == 1


def test_cleanup_deletes_only_periods_that_are_over(member_client, clock, run_task, load_rows):
    post_away_period(member_client, "01-11")
    current_period = post_away_period(member_client, "01-11", "01-15").json
    clock.advance(days=5)

    run_task(delete_expired_data)

    assert [str(period.id) for period in load_rows(AwayPeriod)] == [current_period["id"]]


def test_upcoming_list_needs_one_more_query_only_with_a_period(
    series, group, member_client, record_queries
):
    path = f"/groups/{group.id}/occurrences"
    with record_queries() as baseline_statements:
        member_client.get(path)
    post_away_period(member_client, "01-19")

    with record_queries() as statements:
        member_client.get(path)

    assert not any("away_periods" in statement for statement in baseline_statements)
    assert len(statements) <= len(baseline_statements) + 1


def test_only_the_member_and_admins_get_a_socket_event_for_an_unopened_date(
    series, builder, group, admin_client, member_client, create_client, connect_socket
):
    clients = [admin_client, member_client, create_client(builder.create_member(group))]
    sockets = [connect_socket(client) for client in clients]

    post_away_period(member_client, "01-26")

    send_message(admin_client, group)
    event_names = [socket.list_events_before("message") for socket in sockets]
    assert event_names == [["group.changed"], ["group.changed"], []]


def test_removal_sends_admins_a_socket_event(
    series, group, admin_client, member_client, connect_socket
):
    period = post_away_period(member_client, "01-26").json
    socket = connect_socket(admin_client)

    member_client.delete(f"/me/away-periods/{period['id']}")

    send_message(admin_client, group)
    assert socket.list_events_before("message") == ["group.changed"]
