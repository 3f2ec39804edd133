"""The Socket.IO server."""

from flask import Flask
from flask_socketio import SocketIO
from gevent.monkey import is_module_patched

from regulars.domain.limits import MAX_JSON_BODY_BYTES
from regulars.settings import Settings
from regulars.sockets.connections import handle_connect, handle_disconnect
from regulars.sockets.message_queue import RedisMessageQueue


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
