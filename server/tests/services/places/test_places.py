import pytest

from tests.support.clients import get_error_code


def search_places(client, group, query=""):
    return client.get(f"/groups/{group.id}/places", query_string={"query": query})


def get_venue_names(response):
    return [venue["name"] for venue in response.json["venues"]]


@pytest.mark.parametrize(
    ("time_zone", "query", "expected_name"),
    [
        ("Europe/London", "leeds", "Leeds"),
        ("Europe/London", "Roundhay Park, Leeds", "Leeds"),
        ("Europe/London", "stoke on trent", "Stoke-on-Trent"),
        ("Europe/London", "kings lynn", "King's Lynn"),
        ("Europe/London", "St. Andrews", "Saint Andrews"),
        ("Europe/London", "Saint Albans", "St Albans"),
        ("Europe/London", "Aberyst", "Aberystwyth"),
        ("America/Sao_Paulo", "sao paulo", "São Paulo"),
        ("Europe/Warsaw", "lodz", "Łódź"),
        ("Europe/Oslo", "TROMSO", "Tromsø"),
        ("Europe/Berlin", "München", "Munich"),
    ],
)
def test_town_is_found_however_it_is_typed(search_in_zone, time_zone, query, expected_name):
    assert search_in_zone(time_zone, query)["towns"][0]["name"] == expected_name


@pytest.mark.parametrize(
    ("time_zone", "query", "expected_region"),
    [
        ("Europe/London", "London", "Greater London, England, United Kingdom"),
        ("America/Toronto", "London", "Ontario, Canada"),
        ("America/New_York", "Portland", "Maine, United States"),
        ("Asia/Calcutta", "Salem", "Tamil Nadu, India"),
    ],
)
def test_towns_of_the_group_region_come_first(search_in_zone, time_zone, query, expected_region):
    assert search_in_zone(time_zone, query)["towns"][0]["region"] == expected_region


@pytest.mark.parametrize("query", ["", "l", "%", "⚽", "zzzzqq"])
def test_query_without_a_town_name_finds_no_town(search_in_zone, query):
    assert search_in_zone("Europe/London", query)["towns"] == []


def test_short_prefix_does_not_match_a_name_in_another_language(search_in_zone):
    assert "Leeds" not in [town["name"] for town in search_in_zone("Europe/London", "Ri")["towns"]]


def test_foreign_town_is_offered(search_in_zone):
    assert "Paris" in [town["name"] for town in search_in_zone("Europe/London", "Paris")["towns"]]


def test_earlier_venues_are_listed_once_and_latest_first(builder, clock, group, admin_client):
    builder.create_occurrence(group, venue_name="Arena")
    builder.create_occurrence(group, venue_name="Arena")
    clock.advance(minutes=1)
    builder.create_occurrence(group, venue_name="Sports hall")

    assert get_venue_names(search_places(admin_client, group)) == ["Sports hall", "Arena"]


def test_earlier_venues_match_without_accents(builder, group, admin_client):
    builder.create_occurrence(group, venue_name="Le Café Bleu")
    builder.create_occurrence(group, venue_name="Arena")

    assert get_venue_names(search_places(admin_client, group, "cafe")) == ["Le Café Bleu"]


def test_venues_of_other_groups_are_not_listed(builder, group, admin_client):
    builder.create_occurrence(builder.create_group(), venue_name="Arena")

    assert get_venue_names(search_places(admin_client, group)) == []


def test_map_center_is_the_latest_pin(builder, group, admin_client):
    builder.create_occurrence(group, lat=53.8, lng=-1.5)

    assert search_places(admin_client, group).json["mapCenter"] == {"lat": 53.8, "lng": -1.5}


def test_member_cannot_search_places(group, member_client):
    assert get_error_code(search_places(member_client, group)) == "admin_required"


def test_query_count_does_not_grow_with_venues(builder, group, admin_client, record_queries):
    builder.create_occurrence(group)
    with record_queries() as statements_with_one_venue:
        search_places(admin_client, group)
    for index in range(5):
        builder.create_occurrence(group, venue_name=f"Pitch {index}")

    with record_queries() as statements:
        search_places(admin_client, group)

    assert len(statements) == len(statements_with_one_venue)
