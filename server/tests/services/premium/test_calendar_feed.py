"""The feed is written with icalendar, and read here with vobject as an independent parser."""

from datetime import UTC, datetime, timedelta

import pytest
import vobject

from regulars.domain.enums import Role
from tests.support.builders import build_series_body
from tests.support.clients import get_error_code, put_rsvp


@pytest.fixture
def subscriber_client(builder, create_client, group, clock):
    premium_until = clock.now + timedelta(days=30)
    user = builder.create_member(group, Role.ADMIN, premium=True, premium_until=premium_until)
    return create_client(user)


@pytest.fixture
def fetch_feed(app, subscriber_client):
    """Return a function that fetches the feed without a session, as a calendar app does."""
    url = subscriber_client.get("/me/calendar-feed").json["url"]
    return lambda **options: app.test_client().get(url, **options)


@pytest.fixture
def fetch_events(fetch_feed):
    return lambda: parse_events(fetch_feed())


def parse_events(response):
    return vobject.readOne(response.text, validate=True).contents.get("vevent", [])


def list_uids(events):
    return [event.uid.value for event in events]


def test_feed_is_served_as_a_calendar(fetch_feed):
    assert fetch_feed().content_type == "text/calendar; charset=utf-8"


def test_event_describes_the_occurrence(builder, group, fetch_events):
    occurrence = builder.create_occurrence(group, note="Bring boots", lat=51.5, lng=-0.12)

    [event] = fetch_events()

    url = f"https://regulars.example/events/{occurrence.id}"
    assert event.summary.value == "Five-a-side"
    assert event.location.value == "Riverside Park"
    assert event.geo.value == "51.500000;-0.120000"
    assert event.description.value == f"Football\n\nBring boots\n\n{url}"
    assert event.dtstart.value == datetime(2027, 1, 12, 12, 0, tzinfo=UTC)
    assert event.dtend.value == datetime(2027, 1, 12, 13, 30, tzinfo=UTC)


def test_coordinate_near_zero_has_no_exponent(builder, group, fetch_events):
    builder.create_occurrence(group, lat=51.4779, lng=-0.00005)

    assert fetch_events()[0].geo.value == "51.477900;-0.000050"


@pytest.mark.parametrize(
    ("answer", "capacity", "expected_summary", "expected_transparency"),
    [
        (None, 1, "Five-a-side", "OPAQUE"),
        ("in", 2, "Five-a-side", "OPAQUE"),
        ("in", 1, "Waitlist: Five-a-side", "TRANSPARENT"),
        ("out", 1, "Out: Five-a-side", "TRANSPARENT"),
    ],
)
def test_out_and_waitlist_are_marked_as_free_time(
    builder,
    group,
    member,
    subscriber_client,
    fetch_events,
    answer,
    capacity,
    expected_summary,
    expected_transparency,
):
    occurrence = builder.create_occurrence(group, capacity=capacity)
    builder.create_rsvp(occurrence, member)
    if answer is not None:
        put_rsvp(subscriber_client, occurrence, answer=answer)

    [event] = fetch_events()

    assert (event.summary.value, event.transp.value) == (expected_summary, expected_transparency)


def test_feed_has_only_the_subscribers_groups(builder, open_occurrence, fetch_events):
    builder.create_occurrence(builder.create_group(name="Another group"))

    assert list_uids(fetch_events()) == [str(open_occurrence.id)]


def test_feed_omits_occurrences_older_than_90_days(builder, group, fetch_events):
    builder.create_occurrence(group, starts_in=timedelta(days=-91))
    recent_occurrence = builder.create_occurrence(group, starts_in=timedelta(days=-89))

    assert list_uids(fetch_events()) == [str(recent_occurrence.id)]


def test_regenerated_series_keeps_its_uids(subscriber_client, group, fetch_events):
    series = subscriber_client.post(f"/groups/{group.id}/series", json=build_series_body()).json
    expected_uids = list_uids(fetch_events())

    subscriber_client.put(f"/series/{series['id']}", json=build_series_body(startLocal="20:00"))

    assert len(expected_uids) == 8
    assert list_uids(fetch_events()) == expected_uids


def test_moved_occurrence_has_a_higher_sequence(subscriber_client, group, fetch_events):
    series = subscriber_client.post(f"/groups/{group.id}/series", json=build_series_body()).json

    subscriber_client.put(f"/series/{series['id']}", json=build_series_body(startLocal="20:00"))

    event = fetch_events()[0]
    assert (event.dtstart.value.hour, event.sequence.value) == (20, "1")


def test_cancelled_occurrence_keeps_its_uid_with_a_higher_sequence(
    subscriber_client, open_occurrence, fetch_events, clock
):
    [previous_event] = fetch_events()
    clock.advance(hours=1)

    subscriber_client.post(f"/occurrences/{open_occurrence.id}/cancel", json={})

    [event] = fetch_events()
    assert event.uid.value == previous_event.uid.value
    assert event.status.value == "CANCELLED"
    assert event.summary.value == "Cancelled: Five-a-side"
    assert int(event.sequence.value) > int(previous_event.sequence.value)
    assert event.dtstamp.value == clock.now


@pytest.mark.parametrize(
    "title",
    [
        "<b>Final</b>",
        "Final\nEND:VEVENT",
        "Final; semi, too",
        "=1+1",
        r"Back\slash \n \N",
        "a" * 65 + "⚽",
        "a" * 65 + "🏃‍♀️",
    ],
)
def test_title_round_trips_as_literal_text(builder, group, fetch_events, title):
    builder.create_occurrence(group, title=title)

    assert [event.summary.value for event in fetch_events()] == [title]


def test_folding_splits_no_character(builder, group, fetch_feed):
    builder.create_occurrence(group, title="a" * 65 + "🏃" * 30)

    lines = fetch_feed().data.split(b"\r\n")

    assert max(len(line) for line in lines) <= 75
    assert sum(line.decode().count("🏃") for line in lines) == 30


def test_control_characters_are_removed(builder, group, fetch_events):
    builder.create_occurrence(group, title="Fi\x07nal")

    assert fetch_events()[0].summary.value == "Final"


def test_etag_matches_after_a_clock_advance_and_an_rsvp(
    subscriber_client, open_occurrence, fetch_feed, clock
):
    etag = fetch_feed().headers["ETag"]
    clock.advance(hours=1)
    put_rsvp(subscriber_client, open_occurrence, answer="in")

    assert fetch_feed(headers={"If-None-Match": etag}).status_code == 304


def test_etag_changes_with_a_new_occurrence(builder, group, fetch_feed):
    etag = fetch_feed().headers["ETag"]
    builder.create_occurrence(group)

    assert fetch_feed(headers={"If-None-Match": etag}).status_code == 200


def test_lapsed_user_gets_a_valid_empty_calendar(open_occurrence, fetch_feed, clock):
    clock.advance(days=30)

    calendar = vobject.readOne(fetch_feed().text, validate=True)

    assert [component.name for component in calendar.components()] == ["VTIMEZONE"]


def test_free_user_gets_no_feed_url(member_client):
    assert get_error_code(member_client.get("/me/calendar-feed")) == "premium_required"


def test_rotation_invalidates_the_previous_url(subscriber_client, fetch_feed):
    subscriber_client.post("/me/calendar-feed/rotate")

    assert fetch_feed().status_code == 404


def test_rotation_returns_a_valid_url(app, subscriber_client, open_occurrence):
    url = subscriber_client.post("/me/calendar-feed/rotate").json["url"]

    assert len(parse_events(app.test_client().get(url))) == 1


@pytest.mark.parametrize("token", ["unknown", "%00"])
def test_unknown_token_is_not_found(app, token):
    assert app.test_client().get(f"/calendar/{token}.ics").status_code == 404


def test_query_count_does_not_grow_with_occurrences(builder, group, fetch_feed, record_queries):
    for _ in range(5):
        builder.create_occurrence(group)

    with record_queries() as statements:
        fetch_feed()

    assert len(statements) == 2


def test_event_has_the_address_and_the_arrival_notes(builder, group, fetch_events):
    builder.create_occurrence(group, venue_address="1 High St, Leeds", arrival_notes="Side door")

    [event] = fetch_events()

    assert event.location.value == "Riverside Park, 1 High St, Leeds"
    assert "Side door" in event.description.value
