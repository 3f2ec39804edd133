"""The Socket.IO server."""

from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask
from flask_socketio import SocketIO
from gevent.monkey import is_module_patched

from regulars.domain.limits import MAX_JSON_BODY_BYTES
from regulars.settings import Settings
from regulars.sockets.connections import handle_connect, handle_disconnect
from regulars.sockets.message_queue import RedisMessageQueue
from regulars.sockets.monitor import SocketMonitor


def register_sockets(app: Flask, settings: Settings) -> None:
    socketio = SocketIO(
        app,
        async_mode="gevent" if is_module_patched("socket") else "threading",
        client_manager=RedisMessageQueue(
            settings.redis_url, f"{settings.redis_key_prefix}:sockets"
        ),
        # Without long polling, workers need no sticky sessions.
        transports=["websocket"],
        # The handshake is authenticated by a bearer token, which no other origin can attach.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_JSON_BODY_BYTES,
        manage_session=False,
    )
    socketio.on_event("connect", handle_connect)
    socketio.on_event("disconnect", handle_disconnect)
    monitor = app.extensions["socket_monitor"] = SocketMonitor(app)
    app.wsgi_app = decline_compression(monitor)  # type: ignore[method-assign, assignment]


def decline_compression(wsgi_app: WSGIApplication) -> WSGIApplication:
    """Hide a client's offer of permessage-deflate, which simple-websocket would always accept.

    It would keep a compressor for each socket, and compress a small event once per viewer.
    """

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return wsgi_app(environ, start_response)

    return handle_request
