from urllib.parse import parse_qs, urlsplit

import pytest

from regulars.domain.venues import build_directions_url


@pytest.mark.parametrize(
    ("lat", "lng", "expected_destination"),
    [(51.5, -0.00001, "51.500000,-0.000010"), (None, None, "Fox & Hounds, 1 High St")],
)
def test_directions_lead_to_the_pin_or_else_the_address(lat, lng, expected_destination):
    url = build_directions_url(lat, lng, "Fox & Hounds, 1 High St")

    assert parse_qs(urlsplit(url).query)["destination"] == [expected_destination]


def test_venue_without_pin_and_address_has_no_directions():
    assert build_directions_url(None, None, "") is None
