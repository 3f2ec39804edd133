"""A venue as text, as a link and as a position, for emails, web pages and the calendar feed."""

from math import cos, hypot, radians
from urllib.parse import urlencode

# Google's cross-platform URL, which opens its app or else its website. It needs no API key.
DIRECTIONS_URL = "https://www.google.com/maps/dir/"
KM_PER_DEGREE = 111.2
# A pin that moves less is a correction within the same venue.
MIN_RELOCATION_KM = 0.5

# Latitude and longitude.
Pin = tuple[float, float]


def format_location(venue_name: str, venue_address: str) -> str:
    return f"{venue_name}, {venue_address}" if venue_address else venue_name


def build_directions_url(lat: float | None, lng: float | None, venue_address: str) -> str | None:
    """Link to the pin, or else to the address. A name alone could lead to another town."""
    destination = venue_address if lat is None else f"{lat:.6f},{lng:.6f}"
    if not destination:
        return None
    return f"{DIRECTIONS_URL}?{urlencode({'api': 1, 'destination': destination})}"


def compute_relocation_km(previous: Pin | None, current: Pin | None) -> float | None:
    """Return the approximate distance, or None without two pins `MIN_RELOCATION_KM` apart."""
    if previous is None or current is None:
        return None
    lat_delta, lng_delta = current[0] - previous[0], current[1] - previous[1]
    distance_km = KM_PER_DEGREE * hypot(lat_delta, lng_delta * cos(radians(current[0])))
    return distance_km if distance_km >= MIN_RELOCATION_KM else None
