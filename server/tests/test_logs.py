import json
import logging

import pytest

from regulars.logs import RedactingFormatter
from regulars.services.tokens import generate_token


def format_message(message):
    record = logging.LogRecord("regulars", logging.ERROR, __file__, 1, message, None, None)
    return json.loads(RedactingFormatter().format(record))["message"]


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        (f"Exception on /rsvp/{generate_token()} [GET]", "Exception on /rsvp/[redacted] [GET]"),
        ("Exception on /join/K7MQ4TXD [GET]", "Exception on /join/[redacted] [GET]"),
        ("Failing row (51.50735, -0.12776)", "Failing row ([redacted], [redacted])"),
        ("550 pat@example.com unknown", "550 [redacted] unknown"),
    ],
    ids=["token", "invite code", "coordinates", "email address"],
)
def test_sensitive_value_is_redacted(message, expected):
    assert format_message(message) == expected


def test_lone_surrogate_is_escaped():
    assert format_message("name \ud83d") == "name \\ud83d"


def test_request_is_logged_by_its_route_pattern(member_client, group, caplog):
    with caplog.at_level(logging.INFO, "regulars.requests"):
        member_client.get(f"/invitations/{group.invite_code}")

    [record] = caplog.records
    assert (record.route, record.status) == ("/api/v1/invitations/<invite_code>", 200)
