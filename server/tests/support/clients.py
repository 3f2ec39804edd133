"""HTTP and socket clients that act as one user."""

from contextlib import closing
from queue import Queue

import socketio
import websocket
from flask.testing import FlaskClient

from regulars.api import API_PREFIX
from regulars.domain.app_versions import APP_VERSION_HEADER

APP_HEADERS = {APP_VERSION_HEADER: "1.1.0"}
EVENT_TIMEOUT_SECONDS = 10


class ApiClient(FlaskClient):
    """Prefixes paths with the API's base path, and sends the session token if it has one."""

    token = None

    def open(self, path, **options):
        if self.token is not None:
            options["headers"] = {"Authorization": f"Bearer {self.token}"} | options.get(
                "headers", {}
            )
        return super().open(API_PREFIX + path, **options)


class SocketClient:
    """A real WebSocket connection that records its events, and `disconnect` as the last."""

    def __init__(self, server_url, token, extra_headers=None):
        self.events = Queue()
        self.client = socketio.Client(reconnection=False)
        self.client.on("*", lambda name, payload: self.events.put((name, payload)))
        self.client.on("disconnect", lambda reason: self.events.put(("disconnect", reason)))
        self.client.connect(
            server_url,
            headers={"Authorization": f"Bearer {token}"} | (extra_headers or {}),
            transports=["websocket"],
            wait_timeout=EVENT_TIMEOUT_SECONDS,
        )

    def wait_for_event(self, expected_name, timeout_seconds=EVENT_TIMEOUT_SECONDS):
        """Return the payload of the next event with this name, discarding others."""
        while True:
            name, payload = self.events.get(timeout=timeout_seconds)
            if name == expected_name:
                return payload

    def list_events_before(self, final_name):
        """Return the names of the events that precede the next one with this name."""
        return list(iter(lambda: self.events.get(timeout=EVENT_TIMEOUT_SECONDS)[0], final_name))


def open_websocket(server_url, authorization):
    """Open a connection that sends no packet by itself, not even a pong."""
    connection = websocket.create_connection(
        f"{server_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket",
        header={"Authorization": authorization},
        timeout=EVENT_TIMEOUT_SECONDS,
    )
    assert connection.recv().startswith("0")
    return closing(connection)


def read_until_closed(connection):
    """Return the raw bytes that precede the end of the TCP stream, without answering them."""
    return b"".join(iter(lambda: connection.sock.recv(4096), b""))


def put_rsvp(client, occurrence, **body):
    return client.put(f"/occurrences/{occurrence.id}/rsvp", json=body)


def get_error_code(response):
    return response.json["error"]["code"]


def get_occurrence(client, occurrence):
    return client.get(f"/occurrences/{occurrence.id}").json
