import pytest

BRITAIN = "Europe/London"
CENTRAL_US = "America/Chicago"
LONDON = {"lat": 51.51, "lng": -0.13}
LEEDS = {"lat": 53.8, "lng": -1.55}
KESWICK_ONTARIO = {"lat": 44.25, "lng": -79.47}


def approximate_point(point):
    return pytest.approx(point, abs=0.05)


@pytest.mark.parametrize(
    ("time_zone", "query", "lat", "lng"),
    [
        (BRITAIN, "The Royal Oak, Keswick", 54.6, -3.13),
        (BRITAIN, "Kings Hall, Ilkley", 53.92, -1.82),
        (BRITAIN, "The Bell, Thame", 51.75, -0.98),
        (BRITAIN, "Wellington, Leeds", 53.8, -1.55),
        (BRITAIN, "Chemic Tavern Leeds", 53.8, -1.55),
        (BRITAIN, "9 Johnston St, Leeds LS6 2NG", 53.8, -1.55),
        (BRITAIN, "Oxford Road, Manchester", 53.48, -2.24),
        (BRITAIN, "Village Hall, Hebden Bridge", 53.74, -2.01),
        (BRITAIN, "Ilkley Lido", 53.92, -1.82),
        (BRITAIN, "Perth Leisure Pool", 56.4, -3.43),
        (BRITAIN, "The Bear Inn, Street", 51.12, -2.74),
        (BRITAIN, "The Plough, Ely, Cambs", 52.4, 0.26),
        (BRITAIN, "Kesswick", 54.6, -3.13),
        (CENTRAL_US, "Lincoln Park, Chicago", 41.85, -87.65),
        ("America/New_York", "YMCA, Manchester", 43.0, -71.45),
        ("Europe/Berlin", "Hauptstraße 5, 79098 Freiburg", 48.0, 7.85),
        ("Asia/Tokyo", "代々木公園, 東京", 35.69, 139.69),
        ("UTC", "Leeds", 53.8, -1.55),
    ],
)
def test_map_starts_at_the_town_of_the_query(search_in_zone, time_zone, query, lat, lng):
    assert search_in_zone(time_zone, query)["mapCenter"] == approximate_point(
        {"lat": lat, "lng": lng}
    )


@pytest.mark.parametrize(
    ("time_zone", "query", "lat", "lng"),
    [
        (BRITAIN, "Newport, Wales", 51.59, -3.0),
        (BRITAIN, "Newport, Isle of Wight", 50.7, -1.29),
        (BRITAIN, "Town Hall, Richmond, North Yorkshire, UK", 54.4, -1.73),
        (BRITAIN, "Keswick, Ontario", 44.25, -79.47),
        (BRITAIN, "Perth Australia", -31.95, 115.86),
        ("Europe/Dublin", "GAA club, Naas, Co. Kildare", 53.22, -6.67),
        (CENTRAL_US, "Portland, Oregon", 45.52, -122.68),
        (CENTRAL_US, "Portland ME 04101", 43.66, -70.26),
        ("Australia/Sydney", "The Oval, Richmond, Victoria", -37.82, 145.0),
        ("Australia/Sydney", "Bowls Club, Maitland SA 5573", -34.37, 137.67),
        ("America/Toronto", "Arena, Windsor, NS", 44.98, -64.13),
        (BRITAIN, "Valencia, España", 39.47, -0.38),
    ],
)
def test_region_after_the_town_narrows_the_match(search_in_zone, time_zone, query, lat, lng):
    assert search_in_zone(time_zone, query)["mapCenter"] == approximate_point(
        {"lat": lat, "lng": lng}
    )


@pytest.mark.parametrize("query", ["The Royal Oak", "Royal Oak", "Paris", "Albany in town"])
def test_map_does_not_start_abroad_without_a_region(search_in_zone, query):
    assert search_in_zone(BRITAIN, query, pin=LEEDS)["mapCenter"] == LEEDS


@pytest.mark.parametrize("query", ["10 High Street", "Parish Church", "Leisure Pool"])
def test_venue_word_is_not_matched_as_a_town(search_in_zone, query):
    assert search_in_zone(BRITAIN, query, pin=LONDON)["mapCenter"] == LONDON


def test_latest_pin_in_another_country_is_ignored(search_in_zone):
    assert search_in_zone(BRITAIN, pin=KESWICK_ONTARIO)["mapCenter"] == approximate_point(LONDON)


def test_named_town_takes_precedence_over_the_latest_pin(search_in_zone):
    assert search_in_zone(BRITAIN, "Arena, Leeds", pin=LONDON)["mapCenter"] == approximate_point(
        LEEDS
    )


def test_latest_pin_takes_precedence_over_a_town_inside_the_name(search_in_zone):
    assert search_in_zone(BRITAIN, "Oxford Road Baths", pin=LEEDS)["mapCenter"] == LEEDS


def test_town_near_the_latest_pin_precedes_a_larger_namesake(search_in_zone):
    center = search_in_zone(BRITAIN, "Newport", pin={"lat": 50.73, "lng": -1.16})["mapCenter"]

    assert center == approximate_point({"lat": 50.7, "lng": -1.29})


def test_map_center_without_a_pin_is_the_largest_town_of_the_zone(search_in_zone):
    assert search_in_zone("Europe/Paris")["mapCenter"] == approximate_point(
        {"lat": 48.85, "lng": 2.35}
    )


def test_zone_without_towns_has_no_map_center(search_in_zone):
    assert search_in_zone("UTC")["mapCenter"] is None


def test_position_is_described_by_its_nearest_town(member_client):
    response = member_client.get("/places/nearest", query_string={"lat": 54.6, "lng": -3.14})

    town = response.json["nearestTown"]
    assert (town["name"], town["region"]) == ("Keswick", "Cumbria, England, United Kingdom")


@pytest.mark.parametrize("point", [{"lat": 30, "lng": -40}, {"lat": 90, "lng": 180}])
def test_remote_position_has_no_town(member_client, point):
    assert member_client.get("/places/nearest", query_string=point).json["nearestTown"] is None
