from datetime import timedelta

import pytest

from regulars.domain.enums import CostMode
from regulars.models import Occurrence
from tests.support.builders import build_occurrence_body, build_series_body
from tests.support.clients import get_error_code
from tests.support.costs import put_cost_settings


@pytest.fixture
def series_path(group, admin_client):
    body = build_series_body(costMinor=6000, endDate="2027-01-26")
    return f"/series/{admin_client.post(f'/groups/{group.id}/series', json=body).json['id']}"


@pytest.fixture
def list_costs(load_rows):
    def list_occurrence_costs():
        rows = sorted(load_rows(Occurrence), key=lambda row: row.starts_at)
        return [(row.cost_minor, row.cost_mode) for row in rows]

    return list_occurrence_costs


def test_new_group_has_the_currency_of_its_country(builder, create_client):
    body = {"name": "Futsal", "timeZone": "Asia/Tokyo"}

    group = create_client(builder.create_user()).post("/groups", json=body).json

    assert group["currency"] == {"code": "JPY", "digits": 0, "symbol": "¥", "localSymbol": "¥"}


def test_omitted_settings_are_kept(group, admin_client):
    put_cost_settings(admin_client, group, paymentInstructions="Cash")

    settings = put_cost_settings(admin_client, group, chargesNoShows=True).json

    assert (settings["paymentInstructions"], settings["currencyCode"]) == ("Cash", "GBP")


@pytest.mark.parametrize("code", ["", "XXX", "DEM"])
def test_unknown_currency_is_refused(group, admin_client, code):
    assert put_cost_settings(admin_client, group, currencyCode=code).status_code == 422


def test_new_currency_keeps_the_face_value_of_costs(group, admin_client, series_path, list_costs):
    put_cost_settings(admin_client, group, currencyCode="JPY")

    assert admin_client.get(series_path).json["costMinor"] == 60
    assert list_costs() == [(60, "total")] * 3


def test_currency_options_omit_the_local_symbol_that_needs_a_locale_each(group, admin_client):
    settings = admin_client.get(f"/groups/{group.id}/cost-settings").json

    assert {"code": "CAD", "symbol": "CA$", "name": "Canadian Dollar"} in settings["currencies"]


def test_currency_is_locked_by_an_entry(group, admin_client, member, charge):
    charge([member], 500)

    response = put_cost_settings(admin_client, group, currencyCode="EUR")

    assert get_error_code(response) == "currency_locked"


def test_series_edit_does_not_reprice_a_past_date(admin_client, series_path, clock, list_costs):
    clock.advance(days=3)

    admin_client.put(series_path, json=build_series_body(costMinor=7000, endDate="2027-01-26"))

    assert list_costs() == [(6000, "total"), (7000, "total"), (7000, "total")]


def test_series_edit_keeps_both_fields_of_a_dates_own_cost(
    group, admin_client, series_path, list_costs
):
    first = admin_client.get(f"/groups/{group.id}/occurrences").json["items"][0]
    body = build_occurrence_body(startLocal="19:00", costMinor=9000)
    admin_client.put(f"/occurrences/{first['id']}", json=body)
    edit = build_series_body(costMinor=500, costMode="per_person", endDate="2027-01-26")

    admin_client.put(series_path, json=edit)

    assert list_costs() == [(9000, "total"), (500, "per_person"), (500, "per_person")]


def test_edit_without_cost_fields_keeps_the_cost(builder, group, admin_client, list_costs):
    occurrence = builder.create_occurrence(
        group, timedelta(days=2), cost_minor=500, cost_mode=CostMode.PER_PERSON
    )

    admin_client.put(f"/occurrences/{occurrence.id}", json=build_occurrence_body(title="Final"))

    assert list_costs() == [(500, "per_person")]
