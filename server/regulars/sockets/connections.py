from typing import Any, cast

from flask import current_app, request
from flask_socketio import ConnectionRefusedError
from sqlalchemy import exc

from regulars.context import get_adapters, get_settings
from regulars.domain.app_versions import APP_VERSION_HEADER, is_app_outdated
from regulars.domain.errors import UnauthenticatedError
from regulars.services.accounts.sessions import authenticate_token, lock_session
from regulars.services.realtime import register_socket, unregister_socket
from regulars.services.transaction import commit


def get_socket_id() -> str:
    """Flask-SocketIO adds `sid` to the request."""
    return cast(str, cast(Any, request).sid)


def handle_connect(auth: object = None) -> None:
    if is_app_outdated(request.headers.get(APP_VERSION_HEADER), get_settings().minimum_app_version):
        raise ConnectionRefusedError("update_required")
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


def handle_disconnect(reason: str) -> None:
    unregister_socket(get_socket_id())
    commit()
