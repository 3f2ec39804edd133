import pytest

from regulars.domain.limits import MAX_SERIES_PER_GROUP
from regulars.tasks.schedules import generate_due_occurrences
from tests.support.builders import build_occurrence_body, build_series_body
from tests.support.clients import get_error_code


@pytest.fixture
def list_occurrences(admin_client, group):
    return lambda: admin_client.get(f"/groups/{group.id}/occurrences").json["items"]


@pytest.fixture
def series_id(admin_client, group):
    return admin_client.post(f"/groups/{group.id}/series", json=build_series_body()).json["id"]


@pytest.fixture
def series_path(series_id):
    return f"/series/{series_id}"


@pytest.fixture
def first_path(series_path, list_occurrences):
    return f"/occurrences/{list_occurrences()[0]['id']}"


@pytest.fixture
def answered_path(first_path, member_client):
    member_client.put(f"{first_path}/rsvp", json={"answer": "in"})
    return first_path


def test_weekly_series_generates_eight_weeks(series_path, list_occurrences):
    assert len(list_occurrences()) == 8


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", ""),
        ("rsvpLeadDays", 0),
        ("rsvpLeadDays", 15),
        ("anchorDate", "2027-02-30"),
        ("anchorDate", "9999-12-31"),
        ("startLocal", "25:00"),
        ("endDate", "2027-01-11"),
        ("lng", 0.1),
    ],
)
def test_invalid_series_names_the_field(admin_client, group, field_name, value):
    body = build_series_body(**{field_name: value})

    response = admin_client.post(f"/groups/{group.id}/series", json=body)

    assert list(response.json["error"]["fieldErrors"]) == [field_name]


def test_series_count_is_limited(admin_client, group):
    body = build_series_body(endDate="2027-01-12")
    for _ in range(MAX_SERIES_PER_GROUP):
        admin_client.post(f"/groups/{group.id}/series", json=body)

    response = admin_client.post(f"/groups/{group.id}/series", json=body)

    assert get_error_code(response) == "limit_reached"


def test_preview_saves_nothing(admin_client, group, list_occurrences):
    response = admin_client.post(f"/groups/{group.id}/series/preview", json=build_series_body())

    assert response.json["items"][0]["startsAt"] == "2027-01-12T19:00:00Z"
    assert list_occurrences() == []


def test_edit_keeps_ids_where_the_date_is_unchanged(admin_client, series_path, list_occurrences):
    expected_ids = [occurrence["id"] for occurrence in list_occurrences()]

    admin_client.put(series_path, json=build_series_body(startLocal="20:00"))

    assert [occurrence["id"] for occurrence in list_occurrences()] == expected_ids


def test_edit_does_not_revive_a_cancelled_date(admin_client, series_path, first_path):
    admin_client.post(f"{first_path}/cancel")

    admin_client.put(series_path, json=build_series_body(title="Seven-a-side"))

    assert admin_client.get(first_path).json["status"] == "cancelled"


def test_edit_keeps_an_overridden_venue(admin_client, series_path, first_path):
    admin_client.put(first_path, json=build_occurrence_body(venueName="Sports hall"))

    admin_client.put(series_path, json=build_series_body(venueName="Astro pitch"))

    assert admin_client.get(first_path).json["venueName"] == "Sports hall"


def test_edit_does_not_rewrite_history(admin_client, series_path, first_path, clock):
    clock.advance(days=3)

    admin_client.put(series_path, json=build_series_body(title="Seven-a-side"))

    assert admin_client.get(first_path).json["title"] == "Five-a-side"


def test_ending_cancels_answered_dates_and_deletes_the_rest(
    admin_client, series_path, answered_path, list_occurrences
):
    admin_client.post(f"{series_path}/end")

    assert [occurrence["status"] for occurrence in list_occurrences()] == ["cancelled"]


def test_ended_series_generates_nothing(
    admin_client, series_path, list_occurrences, clock, run_task
):
    admin_client.post(f"{series_path}/end")
    clock.advance(days=7)

    run_task(generate_due_occurrences)

    assert list_occurrences() == []


def test_new_time_zone_keeps_the_local_time(admin_client, group, series_path, list_occurrences):
    admin_client.put(f"/groups/{group.id}", json={"name": "Football", "timeZone": "Europe/Berlin"})

    assert list_occurrences()[0]["startsAt"] == "2027-01-12T18:00:00Z"
