"""A venue as text and as a link, for emails, web pages and the calendar feed."""

from urllib.parse import urlencode

# Google's cross-platform URL, which opens its app or else its website. It needs no API key.
DIRECTIONS_URL = "https://www.google.com/maps/dir/"


def format_location(venue_name: str, venue_address: str) -> str:
    return f"{venue_name}, {venue_address}" if venue_address else venue_name


def build_directions_url(lat: float | None, lng: float | None, venue_address: str) -> str | None:
    """Link to the pin, or else to the address. A name alone could lead to another town."""
    destination = venue_address if lat is None else f"{lat:.6f},{lng:.6f}"
    if not destination:
        return None
    return f"{DIRECTIONS_URL}?{urlencode({'api': 1, 'destination': destination})}"
