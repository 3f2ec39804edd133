"""Closes the WebSocket connections of this process that have no authorized socket.

python-socketio leaves the TCP connection open after a refused handshake, a disconnect or a ping
timeout, until the client closes it.
"""

import logging
import math
import socket
from collections.abc import Iterable
from contextlib import suppress
from dataclasses import dataclass
from time import monotonic
from typing import cast
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, current_app, request
from sqlalchemy.exc import SQLAlchemyError

from regulars.services import realtime
from regulars.services.transaction import commit

CHECK_INTERVAL_SECONDS = 1
HANDSHAKE_TIMEOUT_SECONDS = 10
# Leaves time to send the disconnect packet.
CLOSE_DELAY_SECONDS = 1
ENVIRON_KEY = "regulars.connection"

logger = logging.getLogger(__name__)


@dataclass(eq=False)
class Connection:
    tcp_socket: socket.socket
    # On the monotonic clock. Infinite while the connection's socket is authorized.
    closes_at: float
    socket_id: str | None = None

    def record_connect(self, socket_id: str) -> None:
        self.socket_id = socket_id
        self.closes_at = math.inf

    def record_disconnect(self) -> None:
        """A client can repeat the disconnect event, which must not postpone the close."""
        self.closes_at = min(self.closes_at, monotonic() + CLOSE_DELAY_SECONDS)

    def close(self) -> None:
        with suppress(OSError):
            self.tcp_socket.shutdown(socket.SHUT_RDWR)


def get_connection() -> Connection:
    """Return the connection of the current socket event."""
    return cast(Connection, request.environ[ENVIRON_KEY])


class SocketMonitor:
    """WSGI middleware. A WebSocket's WSGI call lasts as long as its connection."""

    def __init__(self, app: Flask) -> None:
        self.app = app
        self.wsgi_app: WSGIApplication = app.wsgi_app
        self.server = app.extensions["socketio"].server
        self.connections: set[Connection] = set()
        # Their rows are deleted in one statement, since thousands can end at once.
        self.ended_socket_ids: list[str] = []
        self.is_running = False

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if environ.get("HTTP_UPGRADE", "").lower() != "websocket":
            return self.wsgi_app(environ, start_response)
        if not self.is_running:
            self.is_running = True
            self.server.start_background_task(self.run)
        tcp_socket = environ.get("gunicorn.socket") or environ["werkzeug.socket"]
        connection = Connection(tcp_socket, monotonic() + HANDSHAKE_TIMEOUT_SECONDS)
        environ[ENVIRON_KEY] = connection
        self.connections.add(connection)
        try:
            return self.wsgi_app(environ, start_response)
        finally:
            self.connections.remove(connection)

    def run(self) -> None:
        while True:
            self.server.sleep(CHECK_INTERVAL_SECONDS)
            try:
                self.check_connections()
            except Exception:
                logger.exception("Socket check failed")

    def close_all_connections(self) -> None:
        """Make every app reconnect, to another worker."""
        for connection in list(self.connections):
            connection.close()

    def check_connections(self) -> None:
        for connection in list(self.connections):
            if connection.closes_at <= monotonic():
                connection.close()
        try:
            with self.app.app_context():
                self.delete_ended_rows()
                self.disconnect_revoked_sockets()
        except SQLAlchemyError as error:
            logger.error("Socket check failed: %s", type(error).__name__)

    def delete_ended_rows(self) -> None:
        socket_ids, self.ended_socket_ids = self.ended_socket_ids, []
        if socket_ids:
            realtime.unregister_sockets(socket_ids)
            commit()

    def disconnect_revoked_sockets(self) -> None:
        """Apply the revocations whose message did not arrive through Redis."""
        socket_ids = [
            connection.socket_id
            for connection in list(self.connections)
            if connection.socket_id and connection.closes_at == math.inf
        ]
        if socket_ids:
            for socket_id in realtime.list_revoked_socket_ids(socket_ids):
                self.server.disconnect(socket_id, realtime.NAMESPACE, ignore_queue=True)


def get_socket_monitor() -> SocketMonitor:
    return cast(SocketMonitor, current_app.extensions["socket_monitor"])
