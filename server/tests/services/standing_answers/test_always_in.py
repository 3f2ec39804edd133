import pytest

from regulars.domain.enums import OutboxKind, StandingChoice
from regulars.models import OutboxEvent, StandingAnswer, User, db
from regulars.services.premium.entitlements import extend_entitlement
from regulars.tasks.schedules import apply_skipped_standing_answers, process_due_occurrences
from tests.support.clients import get_error_code
from tests.support.standing_answers import get_answer, get_detail, put_standing_answer

HOUR_MS = 3_600_000


@pytest.fixture
def create_always_in_members(builder, group, clock):
    """Return a function that adds members who are Always in, in the order of their choice."""

    def create_members(series, count):
        users = [builder.create_member(group) for _ in range(count)]
        for user in users:
            keys = {"series_id": series.body["id"], "group_id": group.id, "user_id": user.id}
            builder.save(StandingAnswer(**keys, answer=StandingChoice.IN, updated_at=clock.now))
        return users

    return create_members


def list_waitlisted_ids(client, series, day):
    entries = [
        item for item in get_detail(client, series, day)["roster"] if item["waitlistPosition"]
    ]
    return [item["userId"] for item in sorted(entries, key=lambda item: item["waitlistPosition"])]


def test_applies_at_once_to_an_open_date(series, member_client):
    view = put_standing_answer(member_client, series, "in").json

    assert get_answer(member_client, series, "01-12") == "automatic in"
    assert [item["id"] for item in view["inOccurrences"]] == [series.get_id("01-12")]


def test_does_not_apply_before_a_date_opens(series, member_client):
    put_standing_answer(member_client, series, "in")

    assert get_answer(member_client, series, "01-19") is None


def test_applies_when_a_date_opens_and_confirms_it(create_series, member_client, advance_clock_to):
    series = create_series(threshold=1)
    put_standing_answer(member_client, series, "in")

    advance_clock_to("01-12 19:00")

    detail = get_detail(member_client, series, "01-19")
    assert (detail["rosterCount"], detail["status"]) == (1, "confirmed")
    assert [entry["isAutomatic"] for entry in detail["roster"]] == [True, False]


def test_applies_when_an_answer_opens_the_date_before_the_task(
    series, admin_client, member_client, clock
):
    put_standing_answer(member_client, series, "in")
    clock.advance(days=3)

    admin_client.put(f"/occurrences/{series.get_id('01-19')}/rsvp", json={"answer": "out"})

    assert get_answer(member_client, series, "01-19") == "automatic in"


def test_applies_to_a_date_that_opened_while_cancelled(series, member_client, advance_clock_to):
    put_standing_answer(member_client, series, "in")
    series.post_action("01-19", "cancel")
    advance_clock_to("01-13 12:00")

    series.post_action("01-19", "restore")

    assert get_answer(member_client, series, "01-19") == "automatic in"


def test_keeps_an_own_out(series, member_client):
    series.record_answer("01-12", "out")

    put_standing_answer(member_client, series, "in")

    assert get_answer(member_client, series, "01-12") == "out"


def test_queued_answers_from_before_the_automatic_one_win_in_order(series, member_client):
    put_standing_answer(member_client, series, "in")
    path = f"/occurrences/{series.get_id('01-12')}/rsvp"

    member_client.put(path, json={"answer": "in", "guests": 1, "queueAgeMs": 2 * HOUR_MS})
    member_client.put(path, json={"answer": "out", "queueAgeMs": HOUR_MS})

    assert get_answer(member_client, series, "01-12") == "out"


def test_returning_to_ask_keeps_the_spot_but_answers_no_later_date(
    series, member_client, advance_clock_to
):
    put_standing_answer(member_client, series, "in")

    put_standing_answer(member_client, series, "ask")
    advance_clock_to("01-12 19:00")

    assert get_answer(member_client, series, "01-12") == "automatic in"
    assert get_answer(member_client, series, "01-19") is None


def test_waitlist_rotates_through_the_members(
    create_series, create_always_in_members, admin_client, advance_clock_to
):
    series = create_series(capacity=4)
    ids = [str(user.id) for user in create_always_in_members(series, 6)]

    waitlists = []
    for opening_day, day in [("01-12", "01-19"), ("01-19", "01-26"), ("01-26", "02-02")]:
        advance_clock_to(f"{opening_day} 19:00")
        waitlists.append(list_waitlisted_ids(admin_client, series, day))

    assert waitlists == [ids[4:6], ids[2:4], ids[0:2]]


@pytest.fixture
def lapsed_member(series, builder, group, clock):
    """A read-only member on Always in."""
    user = builder.create_lapsed_member(group)
    keys = {"series_id": series.body["id"], "group_id": group.id, "user_id": user.id}
    builder.save(StandingAnswer(**keys, answer=StandingChoice.IN, updated_at=clock.now))
    return user


def test_lapsed_member_is_skipped(series, lapsed_member, create_client, advance_clock_to, run_task):
    advance_clock_to("01-12 19:00")
    run_task(apply_skipped_standing_answers)

    assert get_answer(create_client(lapsed_member), series, "01-19") is None


@pytest.mark.parametrize(
    ("time", "expected"), [("01-18 18:59", "automatic in"), ("01-18 19:00", None)]
)
def test_renewal_answers_the_skipped_dates_whose_reminder_is_still_to_come(
    series, lapsed_member, create_client, call_service, advance_clock_to, run_task, time, expected
):
    advance_clock_to(time)
    call_service(lambda: extend_entitlement(db.session.get_one(User, lapsed_member.id), None))

    run_task(apply_skipped_standing_answers)

    assert get_answer(create_client(lapsed_member), series, "01-19") == expected


def test_lapsed_member_can_only_return_to_ask(series, builder, group, create_client):
    client = create_client(builder.create_lapsed_member(group))

    assert get_error_code(put_standing_answer(client, series, "if_needed")) == "read_only"
    assert put_standing_answer(client, series, "ask").status_code == 200


def test_ended_series_refuses_a_standing_answer(series, admin_client, member_client):
    admin_client.post(f"{series.path}/end")

    assert get_error_code(put_standing_answer(member_client, series, "in")) == "series_ended"


def test_leaving_deletes_the_standing_answer(series, group, member_client, load_rows):
    put_standing_answer(member_client, series, "in")

    member_client.post(f"/groups/{group.id}/leave")

    assert load_rows(StandingAnswer) == []


def test_second_run_of_the_task_changes_nothing(
    series, member_client, advance_clock_to, run_task, load_rows
):
    put_standing_answer(member_client, series, "in")
    advance_clock_to("01-12 19:00")
    detail, event_count = get_detail(member_client, series, "01-19"), len(load_rows(OutboxEvent))

    run_task(process_due_occurrences)

    assert get_detail(member_client, series, "01-19") == detail
    assert len(load_rows(OutboxEvent)) == event_count


def test_opening_is_one_change_with_a_constant_number_of_queries(
    series, create_always_in_members, admin_client, advance_clock_to, record_queries, load_rows
):
    advance_clock_to("01-12 18:59")
    create_always_in_members(series, 60)
    version = series.get_occurrence("01-19")["version"]

    with record_queries() as statements:
        advance_clock_to("01-12 19:00")

    occurrence = series.get_occurrence("01-19")
    assert (occurrence["rosterCount"], occurrence["version"]) == (60, version + 1)
    assert len(statements) < 20
    assert load_rows(OutboxEvent, OutboxEvent.kind == OutboxKind.RSVP_CHANGED) == []


def test_viewers_receive_the_automatic_answer(series, admin_client, member_client, connect_socket):
    socket = connect_socket(admin_client)

    put_standing_answer(member_client, series, "in")

    [entry] = socket.wait_for_event("rsvp.changed")["entries"]
    assert (entry["answer"], entry["isAutomatic"]) == ("in", True)


def test_automatic_in_retains_its_date_in_a_series_edit(series, member_client):
    put_standing_answer(member_client, series, "in")

    assert series.preview_occurrence("01-12", startLocal="20:00")["action"] == "keep"
