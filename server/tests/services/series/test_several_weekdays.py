"""A new series from Tuesday 12 January, with further weekdays."""

import pytest

from regulars.domain.limits import MAX_SERIES_PER_GROUP
from tests.support.builders import build_series_body
from tests.support.clients import get_error_code

MONDAY, TUESDAY, THURSDAY = 1, 2, 4


@pytest.fixture
def post_series(admin_client, group):
    def post_body(suffix="", **fields):
        body = build_series_body(**fields)
        return admin_client.post(f"/groups/{group.id}/series{suffix}", json=body)

    return post_body


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"additionalWeekdays": [THURSDAY]}, ["01-12", "01-14", "01-19"]),
        ({"additionalWeekdays": [MONDAY]}, ["01-12", "01-18", "01-19"]),
        ({"additionalWeekdays": [TUESDAY, THURSDAY, THURSDAY]}, ["01-12", "01-14", "01-19"]),
        ({"additionalWeekdays": [THURSDAY], "frequency": "biweekly"}, ["01-12", "01-14", "01-26"]),
    ],
)
def test_each_weekday_becomes_a_series(create_series, fields, expected):
    series = create_series(**fields)

    assert series.list_dates()[:3] == expected
    assert len(series.body["additionalSeriesIds"]) == 1


def test_preview_merges_the_weekdays(post_series):
    items = post_series("/preview", additionalWeekdays=[THURSDAY]).json["items"]

    assert [item["localStartsAt"][5:10] for item in items[:3]] == ["01-12", "01-14", "01-19"]


def test_nothing_is_created_if_one_weekday_has_no_date(post_series, admin_client, group):
    response = post_series(additionalWeekdays=[THURSDAY], endDate="2027-01-13")

    field_errors = response.json["error"]["fieldErrors"]
    assert field_errors == {"endDate": "No Thursdays are left before this end date"}
    assert admin_client.get(f"/groups/{group.id}").json["series"] == []


@pytest.mark.parametrize(
    "fields",
    [{"additionalWeekdays": [THURSDAY], "frequency": "monthly"}, {"additionalWeekdays": [0]}],
)
def test_invalid_weekdays_are_refused(post_series, fields):
    [field_name] = post_series(**fields).json["error"]["fieldErrors"]

    assert field_name.startswith("additionalWeekdays")


def test_every_weekday_counts_toward_the_series_limit(post_series):
    for _ in range(MAX_SERIES_PER_GROUP - 1):
        post_series(endDate="2027-01-12")

    assert get_error_code(post_series(additionalWeekdays=[THURSDAY])) == "limit_reached"
