from datetime import timedelta

import pytest

from tests.support.builders import build_occurrence_body, build_series_body

DAY_MIN = 24 * 60


@pytest.fixture
def current_trip(builder, group):
    """An occurrence in the second of its three days."""
    return builder.create_occurrence(
        group, starts_in=timedelta(hours=-30), duration_min=3 * DAY_MIN
    )


@pytest.fixture
def post_one_off(admin_client, group):
    def post_with_duration(duration_min):
        body = build_occurrence_body(durationMin=duration_min, rsvpLeadDays=7, reminderLeadHours=24)
        return admin_client.post(f"/groups/{group.id}/occurrences", json=body)

    return post_with_duration


@pytest.mark.parametrize(
    ("day_count", "expected"), [(2, "2027-01-14T12:00:00"), (14, "2027-01-26T12:00:00")]
)
def test_one_off_lasts_several_days(post_one_off, day_count, expected):
    assert post_one_off(day_count * DAY_MIN).json["localEndsAt"] == expected


def test_duration_over_14_days_is_refused(post_one_off):
    assert "durationMin" in post_one_off(14 * DAY_MIN + 1).json["error"]["fieldErrors"]


@pytest.mark.parametrize(("frequency", "day_count"), [("weekly", 7), ("biweekly", 14)])
def test_series_duration_can_equal_its_interval(admin_client, group, frequency, day_count):
    body = build_series_body(frequency=frequency, durationMin=day_count * DAY_MIN)

    assert admin_client.post(f"/groups/{group.id}/series", json=body).status_code == 201


def test_weekly_series_with_overlapping_dates_is_refused(admin_client, group):
    body = build_series_body(durationMin=8 * DAY_MIN)

    response = admin_client.post(f"/groups/{group.id}/series", json=body)

    assert "up to 7 days" in response.json["error"]["fieldErrors"]["durationMin"]


def test_occurrence_stays_on_the_agenda_until_its_last_day(member_client, current_trip):
    assert [item["id"] for item in member_client.get("/agenda").json["items"]] == [
        str(current_trip.id)
    ]


def test_location_can_be_shared_on_a_later_day(member_client, current_trip):
    response = member_client.post(
        f"/occurrences/{current_trip.id}/location-share", json={"lat": 54.6, "lng": -3.1}
    )

    assert response.json["lat"] == 54.6
