"""A socket's TCP connection ends with its authorization, even if the client does not close it."""

from unittest.mock import Mock

import pytest
from websocket import ABNF

from regulars.models import SocketConnection
from regulars.services import realtime
from regulars.sockets import monitor
from tests.support.clients import open_websocket, put_rsvp, read_until_closed
from tests.support.concurrency import wait_until


@pytest.fixture
def socket_server(app):
    return app.extensions["socketio"].server


@pytest.fixture
def member_websocket(server_url, member_client):
    with open_websocket(server_url, f"Bearer {member_client.token}") as websocket:
        websocket.send("40")
        assert websocket.recv().startswith("40")
        yield websocket


@pytest.fixture
def short_handshake_timeout(monkeypatch):
    monkeypatch.setattr(monitor, "HANDSHAKE_TIMEOUT_SECONDS", 0)


@pytest.fixture
def short_ping_timeout(socket_server, monkeypatch):
    monkeypatch.setattr(socket_server.eio, "ping_interval", 0.5)
    monkeypatch.setattr(socket_server.eio, "ping_timeout", 0.5)


def test_sign_out_closes_the_tcp_connection(member_client, member_websocket):
    member_client.post("/auth/sign-out")

    assert b"41" in read_until_closed(member_websocket)


def test_ping_timeout_closes_the_tcp_connection(
    short_ping_timeout, socket_server, member_websocket
):
    wait_until(lambda: member_websocket.recv_frame().opcode == ABNF.OPCODE_CLOSE)

    # The server checks for a ping timeout before each send, and otherwise every 20 seconds.
    socket_server.emit("group.changed", {})

    assert read_until_closed(member_websocket) == b""


def test_forged_disconnect_event_closes_the_tcp_connection(member_websocket):
    member_websocket.send('42["disconnect", "forged"]')

    assert read_until_closed(member_websocket) == b""


def test_connection_without_a_handshake_is_closed(short_handshake_timeout, server_url):
    with open_websocket(server_url, "Bearer") as websocket:
        assert read_until_closed(websocket) == b""


def test_connection_allows_only_one_socket(member_websocket):
    member_websocket.send("41")
    member_websocket.send("40")

    assert b'40{"sid"' not in read_until_closed(member_websocket)


def test_removed_member_is_disconnected_without_the_message_queue(
    socket_server, group, admin_client, member, member_client, connect_socket, monkeypatch
):
    viewer = connect_socket(member_client)
    with monkeypatch.context() as patch:
        # The removal runs on another worker, whose publication is lost.
        patch.setattr(realtime, "get_socket_server", Mock())
        admin_client.delete(f"/groups/{group.id}/members/{member.id}")

    assert viewer.wait_for_event("disconnect") == "server disconnect"


def test_socket_past_the_limit_replaces_the_oldest(
    clock, member, create_client, connect_socket, monkeypatch
):
    monkeypatch.setattr(realtime, "MAX_SOCKETS_PER_USER", 2)
    viewers = []

    for _ in range(3):
        viewers.append(connect_socket(create_client(member)))
        clock.advance(seconds=1)

    assert viewers[0].wait_for_event("disconnect") == "server disconnect"


def test_limit_counts_only_the_sockets_of_one_user(
    admin_client, member_client, connect_socket, load_rows, monkeypatch
):
    monkeypatch.setattr(realtime, "MAX_SOCKETS_PER_USER", 2)

    for client in [admin_client, member_client] * 3:
        connect_socket(client)

    assert len(load_rows(SocketConnection)) == 4


def test_authorized_socket_outlasts_a_check(
    app, admin_client, member_client, open_occurrence, connect_socket
):
    viewer = connect_socket(admin_client)

    app.extensions["socket_monitor"].check_connections()

    put_rsvp(member_client, open_occurrence, answer="in")
    assert viewer.wait_for_event("rsvp.changed")["rosterCount"] == 1


def test_row_of_a_closed_socket_is_deleted(
    admin, admin_client, member_client, connect_socket, load_rows
):
    connect_socket(admin_client)

    connect_socket(member_client).client.disconnect()

    wait_until(lambda: len(load_rows(SocketConnection)) < 2)
    assert [row.user_id for row in load_rows(SocketConnection)] == [admin.id]
