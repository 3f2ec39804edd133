"""The server defines no client events, so any packet is ignored or closes its own socket."""

import pytest
import requests
import websocket

from regulars.domain.limits import MAX_JSON_BODY_BYTES
from tests.support.clients import open_websocket, put_rsvp

PACKETS = {
    "empty": "",
    "unknown type": "9",
    "truncated JSON": '42["',
    "NUL": '42["\0"]',
    "lone surrogate": r'42["\ud800", "\u0000"]',
    "deep nesting": "42" + "[" * 100_000,
    "huge acknowledgement id": "43" + "9" * 5000 + "[]",
    "huge attachment count": '45999999999-["message"]',
    "binary": b"\xff\x00",
    "unknown namespace": "40/admin,",
    "reserved event": '42["connect", {}]',
    "forged event": '42["rsvp.changed", {"rosterCount": 99}]',
    "oversized": "42" + " " * (2 * MAX_JSON_BODY_BYTES),
}


@pytest.mark.parametrize("packet", PACKETS.values(), ids=PACKETS)
def test_packet_does_not_affect_other_sockets(
    server_url, connect_socket, member_client, admin_client, open_occurrence, packet
):
    viewer = connect_socket(admin_client)
    with open_websocket(server_url, f"Bearer {member_client.token}") as connection:
        connection.send("40")
        connection.recv()
        is_binary = isinstance(packet, bytes)
        connection.send(
            packet, websocket.ABNF.OPCODE_BINARY if is_binary else websocket.ABNF.OPCODE_TEXT
        )

        put_rsvp(member_client, open_occurrence, answer="in")

        assert viewer.wait_for_event("rsvp.changed")["rosterCount"] == 1


@pytest.mark.parametrize("authorization", ["Bearer", "Bearer a=b", "Bearer é.é.é", "Basic !"])
@pytest.mark.parametrize("auth_payload", ["", "[1]", r'{"token": "\ud800"}'])
def test_malformed_handshake_is_refused(app, server_url, authorization, auth_payload):
    with open_websocket(server_url, authorization) as connection:
        connection.send(f"40{auth_payload}")

        assert connection.recv() == '44{"message":"unauthenticated"}'


@pytest.mark.parametrize(
    "query",
    ["", "EIO=4&transport=polling", "EIO=%00&transport=websocket", "transport=websocket&sid=%ff"],
)
def test_malformed_connection_request_is_refused(app, server_url, query):
    assert requests.get(f"{server_url}/socket.io/?{query}").status_code == 400
