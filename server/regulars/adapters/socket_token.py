from flask import request


def read_bearer_token(auth: object) -> str | None:
    """Return the handshake's bearer token. The Socket.IO `auth` payload is not consulted."""
    return request.authorization.token if request.authorization else None
