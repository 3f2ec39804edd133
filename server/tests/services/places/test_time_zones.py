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


@pytest.mark.parametrize(
    ("query", "expected_id"),
    [
        ("UK", "Europe/London"),
        ("USA", "America/New_York"),
        ("India", "Asia/Kolkata"),
        ("England", "Europe/London"),
        ("Manchester", "Europe/London"),
        ("San Francisco", "America/Los_Angeles"),
        ("Mumbai", "Asia/Kolkata"),
        ("GMT", "Europe/London"),
        ("UTC", "UTC"),
        ("PST", "America/Los_Angeles"),
        ("CET", "Europe/Berlin"),
        ("Central Time", "America/Chicago"),
        ("New Mexico", "America/Denver"),
        ("Portland, Maine", "America/New_York"),
        ("U.K.", "Europe/London"),
        ("NYC", "America/New_York"),
        ("LA", "America/Los_Angeles"),
        ("NSW", "Australia/Sydney"),
        ("BC", "America/Vancouver"),
        ("Deutschland", "Europe/Berlin"),
        ("España", "Europe/Madrid"),
        ("Korea", "Asia/Seoul"),
        ("Japa", "Asia/Tokyo"),
        ("America/Sao_Paulo", "America/Sao_Paulo"),
        ("GMT+5:45", "Asia/Kathmandu"),
        ("UTC−3", "America/Sao_Paulo"),
    ],
)
def test_search_finds_the_expected_zone_first(member_client, query, expected_id):
    assert next(iter(list_zones_by_id(member_client, query=query))) == expected_id


def test_search_matches_no_text_inside_a_word(member_client):
    assert "Pacific/Chuuk" not in list_zones_by_id(member_client, query="UK")


def test_search_names_the_town_that_it_matched(member_client):
    zone = list_zones_by_id(member_client, query="Manchester")["America/New_York"]

    assert zone["matchedPlace"] == "Manchester, New Hampshire, United States"


def test_search_returns_the_included_alias(member_client):
    zones = list_zones_by_id(member_client, query="Mumbai", include="Asia/Calcutta")

    assert next(iter(zones)) == "Asia/Calcutta"


@pytest.mark.parametrize("query", ["zzzzqq", "%", "GMT+99"])
def test_search_without_a_match_is_empty(member_client, query):
    assert list_zones_by_id(member_client, query=query) == {}
