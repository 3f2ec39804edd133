"""A series on Tuesdays at 19:00, whose dates 12 and 19 January are open and were announced."""

import re

import pytest

from regulars.models import OccurrenceRevision
from regulars.tasks.schedules import process_due_occurrences
from tests.support.chat import send_message
from tests.support.series import SeriesClient
from tests.support.smtp_server import find_path, get_body
from tests.support.standing_answers import put_standing_answer

THURSDAY = "2027-01-14"


@pytest.fixture
def create_series(admin_client, member_client, group, run_task, run_worker, smtp_server):
    def create_announced_series(**fields):
        series = SeriesClient(admin_client, member_client, group, **fields)
        run_task(process_due_occurrences)
        run_worker()
        smtp_server.envelopes.clear()
        return series

    return create_announced_series


@pytest.fixture
def series(create_series):
    return create_series()


def test_edit_of_unanswered_dates_sends_one_message(member, series, flush_emails):
    series.save_edit(anchorDate=THURSDAY)

    [message] = flush_emails()
    assert (message["To"], message["Subject"]) == (member.email, "Moved: Five-a-side, 2 dates")
    assert "Was: Tue 12 Jan, 19:00–20:30\r\nNow: Thu 14 Jan" in get_body(message)
    assert "Was: Tue 19 Jan, 19:00–20:30\r\nNow: Thu 21 Jan" in get_body(message)


def test_in_button_answers_the_moved_date_that_the_member_was_out_of(
    member, series, flush_emails, browser
):
    occurrence_ids = [series.record_answer("01-12"), series.record_answer("01-19", "out")]
    series.save_edit(anchorDate=THURSDAY, updatedOccurrenceIds=occurrence_ids)
    [message] = flush_emails(member)

    browser.post(find_path(message, r"/rsvp/\S+/in"))

    assert "Can you make Thu 21 Jan at 19:00?" in get_body(message)
    assert series.get_occurrence("01-21")["rosterCount"] == 1


@pytest.mark.parametrize(
    ("previous_threshold", "threshold", "expected_text"),
    [(4, 1, "It’s on."), (1, 4, "It needs 3 more to go ahead.")],
)
def test_status_that_a_new_threshold_changes_is_in_the_same_message(
    member, create_series, flush_emails, smtp_server, previous_threshold, threshold, expected_text
):
    series = create_series(threshold=previous_threshold)
    occurrence_ids = [series.record_answer("01-12"), series.record_answer("01-19")]
    flush_emails()
    smtp_server.envelopes.clear()

    series.save_edit(threshold=threshold, updatedOccurrenceIds=occurrence_ids)

    [message] = flush_emails(member)
    assert get_body(message).count(expected_text) == 2


def test_each_moved_date_that_the_member_is_in_has_its_own_out_link(
    member, series, flush_emails, browser
):
    occurrence_ids = [series.record_answer("01-12"), series.record_answer("01-19")]
    series.save_edit(anchorDate=THURSDAY, updatedOccurrenceIds=occurrence_ids)
    [message] = flush_emails(member)
    _, second_path = re.findall(r"/rsvp/\S+/out", get_body(message))

    browser.post(second_path)

    assert [series.get_occurrence(day)["rosterCount"] for day in ("01-14", "01-21")] == [1, 0]


@pytest.mark.parametrize(
    ("answer", "expected_text"), [("in", "You’re still in."), ("out", "You’re still down as out.")]
)
def test_move_states_the_retained_answer(member, series, flush_emails, answer, expected_text):
    series.record_answer("01-12", answer)

    series.edit_occurrence("01-12", startLocal="20:00")

    assert expected_text in get_body(flush_emails(member)[-1])


def test_move_tells_a_waiting_member_their_position(
    member, admin_client, create_series, flush_emails
):
    series = create_series(capacity=1)
    admin_client.put(f"/occurrences/{series.get_id('01-12')}/rsvp", json={"answer": "in"})
    series.record_answer("01-12")

    series.edit_occurrence("01-12", startLocal="20:00")

    assert "You’re number 1 on the waitlist." in get_body(flush_emails(member)[-1])


@pytest.mark.parametrize(
    ("standing_answer", "expected"), [("in", ["Moved"]), ("ask", []), ("if_needed", [])]
)
def test_only_always_in_is_told_that_unopened_dates_moved(
    member, member_client, series, flush_headings, standing_answer, expected
):
    put_standing_answer(member_client, series, standing_answer)

    series.save_edit(anchorDate="2027-01-28", fromOccurrenceId=series.get_id("01-26"))

    assert flush_headings(member) == expected


@pytest.mark.parametrize(
    ("fields", "expected"),
    [({"costMinor": 6000, "costMode": "total"}, ["Changed"]), ({"note": "Bring bibs"}, [])],
)
def test_always_in_is_told_of_a_new_cost_but_not_of_a_note_on_an_unopened_date(
    member, member_client, series, flush_headings, fields, expected
):
    put_standing_answer(member_client, series, "in")

    series.edit_occurrence("01-26", **fields)

    assert flush_headings(member) == expected


def test_move_of_an_unopened_date_names_always_in(member, member_client, series, flush_emails):
    put_standing_answer(member_client, series, "in")

    series.edit_occurrence("01-26", localDate="2027-01-28")

    assert "Your usual answer is still Always in." in get_body(flush_emails(member)[-1])


def test_new_time_zone_states_the_previous_time_in_its_own_zone(member, series, flush_emails):
    series.set_time_zone("Europe/Madrid")

    body = get_body(flush_emails(member)[-1])

    assert re.search(r"Was: Tue 12 Jan, 19:00–20:30 GMT.*\nNow: Tue 12 Jan, 19:00–20:30 CET", body)


def test_new_time_zone_states_the_new_time_of_an_answered_date(member, series, flush_emails):
    series.record_answer("01-12")

    series.set_time_zone("Europe/Madrid")

    assert "Now: Tue 12 Jan, 20:00–21:30 CET" in get_body(flush_emails(member)[-1])


def test_time_zone_with_the_same_offset_sends_nothing(series, flush_emails):
    series.record_answer("01-12")

    series.set_time_zone("Europe/Lisbon")

    assert flush_emails() == []


def test_removed_invited_date_is_announced_as_cancelled(member, series, flush_emails):
    series.save_edit(endDate="2027-01-13")

    assert [message["Subject"] for message in flush_emails()] == [
        "Cancelled: Five-a-side, Tue 19 Jan"
    ]


def test_ended_series_is_announced_as_one_cancellation(member, admin_client, series, flush_emails):
    series.record_answer("01-12")

    admin_client.post(f"{series.path}/end")

    [message] = flush_emails()
    assert message["Subject"] == "Cancelled: Five-a-side, 8 dates"
    assert "Reason: The series has ended" in get_body(message)


def test_restoration_names_a_move_made_while_cancelled(member, series, flush_emails):
    series.post_action("01-12", "cancel")
    flush_emails()
    series.save_edit(venueName="Sports hall")
    flush_emails()

    series.post_action("01-12", "restore")

    body = get_body(flush_emails(member)[-1])
    assert "Was: Tue 12 Jan, 19:00–20:30, Riverside Park" in body
    assert "Now: Tue 12 Jan, 19:00–20:30, Sports hall" in body


def test_deleted_group_is_announced_as_cancelled(member, group, admin_client, series, flush_emails):
    admin_client.delete(f"/groups/{group.id}")

    [message] = flush_emails()
    assert (message["To"], message["Subject"]) == (
        member.email,
        "Cancelled: all events of Football",
    )
    assert "Tue 12 Jan, 19:00–20:30, Riverside Park" in get_body(message)


def test_deleted_group_is_announced_by_push(
    member, group, admin_client, register_device, flush_emails, push_sender
):
    register_device(member)
    admin_client.delete(f"/groups/{group.id}")

    flush_emails()

    assert [push.payload.data["path"] for push in push_sender.pushes] == ["/"]


def test_deleted_group_leaves_no_revisions(group, admin_client, series, load_rows):
    series.save_edit(startLocal="20:00")

    admin_client.delete(f"/groups/{group.id}")

    assert load_rows(OccurrenceRevision) == []


def test_review_sends_and_changes_nothing(series, flush_emails):
    series.preview_edit(anchorDate=THURSDAY)

    assert (flush_emails(), series.list_dates()[0]) == ([], "01-12")


def test_review_emits_no_socket_event(series, admin_client, member_client, group, connect_socket):
    socket = connect_socket(member_client)

    series.preview_edit(anchorDate=THURSDAY)

    send_message(admin_client, group)
    assert socket.list_events_before("message") == []


@pytest.mark.parametrize(
    ("fields", "expected_count"),
    [
        ({"startLocal": "20:00"}, 3),
        ({"anchorDate": "2027-01-05", "endDate": "2027-01-11"}, 4),
        ({"threshold": 1, "capacity": 1}, 4),
        ({"capacity": 2}, 1),
        ({"rsvpLeadDays": 14}, 3),
        ({"title": "Cup"}, 0),
    ],
    ids=["move", "removal", "confirmation", "promotion", "invitation", "title"],
)
def test_reviewed_count_equals_the_people_who_get_a_message(
    builder,
    group,
    admin,
    create_client,
    create_series,
    run_task,
    flush_emails,
    smtp_server,
    fields,
    expected_count,
):
    waitlisted, out, muted, unsubscribed = (
        create_client(builder.create_member(group)) for _ in range(4)
    )
    builder.create_member(group, is_email_verified=False)
    builder.create_lapsed_member(group)
    muted.put(f"/groups/{group.id}/mute", json={"isMuted": True})
    for name in ("event_status", "rsvp_opened"):
        unsubscribed.patch(f"/me/notification-preferences/{name}", json={"email": False})
    series = create_series(rsvpLeadDays=7, capacity=1)
    occurrence_id = series.record_answer("01-12")
    waitlisted.put(f"/occurrences/{occurrence_id}/rsvp", json={"answer": "in"})
    out.put(f"/occurrences/{occurrence_id}/rsvp", json={"answer": "out"})
    edit = fields | {"updatedOccurrenceIds": [occurrence_id]}

    notified_count = series.preview_edit(**edit)["notifiedCount"]
    series.save_edit(**edit)
    run_task(process_due_occurrences)

    addresses = {message["To"] for message in flush_emails()} - {admin.email}
    assert (notified_count, len(addresses)) == (expected_count, expected_count)
