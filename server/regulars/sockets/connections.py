from typing import Any, cast

from flask import current_app, request
from flask_socketio import ConnectionRefusedError
from sqlalchemy import exc

from regulars.context import get_adapters, get_settings
from regulars.domain.app_versions import APP_VERSION_HEADER, is_app_outdated
from regulars.domain.errors import UnauthenticatedError
from regulars.services.accounts.sessions import authenticate_token, lock_session
from regulars.services.realtime import register_socket
from regulars.services.transaction import commit
from regulars.sockets.monitor import get_connection, get_socket_monitor


def get_socket_id() -> str:
    """Flask-SocketIO adds `sid` to the request."""
    return cast(str, cast(Any, request).sid)


def handle_connect(auth: object = None) -> None:
    # python-socketio also passes a connected client's event named "connect" to this handler.
    if get_connection().socket_id == get_socket_id():
        return
    if is_app_outdated(request.headers.get(APP_VERSION_HEADER), get_settings().minimum_app_version):
        raise ConnectionRefusedError("update_required")
    # A client could otherwise keep any number of connections open by repeating the handshake.
    if get_connection().socket_id is not None:
        raise ConnectionRefusedError("connection_ended")
    try:
        session = authenticate_token(get_adapters().read_socket_token(auth))
        # A concurrent sign-out or join waits for this lock, and then finds the socket.
        lock_session(session)
        register_socket(get_socket_id(), session)
        commit()
    except UnauthenticatedError as error:
        raise ConnectionRefusedError(error.code) from error
    # Any other exception leaves the handshake unanswered, and the app would never retry.
    except exc.SQLAlchemyError as error:
        current_app.logger.error("Socket handshake failed: %s", type(error).__name__)
        raise ConnectionRefusedError("unavailable") from error
    get_connection().record_connect(get_socket_id())


def handle_disconnect(reason: str) -> None:
    get_connection().record_disconnect()
    get_socket_monitor().ended_socket_ids.append(get_socket_id())
