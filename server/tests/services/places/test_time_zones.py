import pytest


def list_zones_by_id(client, **query):
    return {
        zone["id"]: zone for zone in client.get("/time-zones", query_string=query).json["items"]
    }


@pytest.mark.parametrize(
    ("zone_id", "expected_labels"),
    [
        ("Europe/London", ("London", "United Kingdom", 0)),
        ("Australia/Sydney", ("Sydney", "Australia", 660)),
        ("America/Sao_Paulo", ("São Paulo", "Brazil", -180)),
        ("UTC", ("UTC", "", 0)),
    ],
)
def test_zone_has_a_city_a_country_and_the_current_offset(member_client, zone_id, expected_labels):
    zone = list_zones_by_id(member_client)[zone_id]

    assert (zone["city"], zone["country"], zone["utcOffsetMin"]) == expected_labels


@pytest.mark.parametrize("query", ["são paulo", "sao paulo", "brazil", "america/sao_paulo"])
def test_search_text_holds_each_spelling(member_client, query):
    assert query in list_zones_by_id(member_client)["America/Sao_Paulo"]["searchText"]


def test_included_alias_replaces_its_canonical_zone(member_client):
    zones = list_zones_by_id(member_client, include="Asia/Calcutta")

    assert [zone["id"] for zone in zones.values() if zone["city"] == "Kolkata"] == ["Asia/Calcutta"]


def test_unknown_included_zone_is_ignored(member_client):
    assert list_zones_by_id(member_client, include="Mars/Olympus") == list_zones_by_id(
        member_client
    )
