"""Makes every POST and PUT of the API idempotent for a client that sends an `Idempotency-Key`.

No lock is held while a route runs, because an upload releases its connection. Concurrent attempts
all run; the one that stores its response commits, and the others roll back and return that one.
"""

import re
from collections.abc import Callable
from functools import wraps
from hashlib import sha256
from typing import Any

from flask import Flask, Response, make_response, request

from regulars.api.authentication import find_session
from regulars.domain.errors import InvalidFieldError, RefusalError
from regulars.services.idempotency import RequestIdentity, find_response, store_response
from regulars.services.transaction import release_connection, roll_back

# A repeated PUT would otherwise be refused by the preconditions that its first attempt changed.
KEYED_METHODS = {"POST", "PUT"}
KEY_HEADER = "Idempotency-Key"
KEY_PATTERN = r"^[!-~]{16,128}$"


def register_idempotency(app: Flask, path_prefix: str) -> None:
    for rule in app.url_map.iter_rules():
        if rule.rule.startswith(path_prefix) and KEYED_METHODS & set(rule.methods or ()):
            app.view_functions[rule.endpoint] = make_idempotent(app.view_functions[rule.endpoint])


def make_idempotent(route: Callable[..., Any]) -> Callable[..., Any]:
    @wraps(route)
    def handle_request(**path_values: Any) -> Any:
        key = request.headers.get(KEY_HEADER)
        if key is None:
            return route(**path_values)
        return run_request_once(identify_request(key), lambda: make_response(route(**path_values)))

    return handle_request


def identify_request(key: str) -> RequestIdentity:
    if not re.fullmatch(KEY_PATTERN, key):
        raise InvalidFieldError(KEY_HEADER, f"{KEY_HEADER} must have 16 to 128 ASCII characters")
    # A multipart body has a new boundary in each attempt, so its key alone identifies an upload.
    body_digest = sha256(request.get_data() if request.is_json else b"").hexdigest()
    session = find_session()
    # Without a session, only the sender of the same body, with its password, gets the response.
    sender = session.user_id if session else body_digest
    return RequestIdentity(f"{sender} {request.method} {request.path} {key}", body_digest)


def run_request_once(identity: RequestIdentity, run_route: Callable[[], Response]) -> Response:
    if first_response := load_first_response(identity):
        return first_response
    release_connection()
    try:
        response = run_route()
    except RefusalError:
        # The cause can be a concurrent attempt, such as one that created a free user's only group.
        roll_back()
        if first_response := load_first_response(identity):
            return first_response
        raise
    if response.status_code >= 400:
        return response
    if store_response(identity, response.get_data(), response.status_code):
        return response
    roll_back()
    if first_response := load_first_response(identity):
        return first_response
    raise LookupError(f"The stored response with key_hash {identity.key_hash} was deleted")


def load_first_response(identity: RequestIdentity) -> Response | None:
    stored = find_response(identity)
    return Response(*stored, mimetype="application/json") if stored else None
