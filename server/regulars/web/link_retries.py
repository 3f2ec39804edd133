"""Makes the button that uses a single-use link idempotent, for a double tap or a lost response.

The form's CSRF token is the idempotency key, so only the browser that used the link can retry.
"""

import json
from collections.abc import Callable
from functools import wraps
from typing import NamedTuple
from uuid import UUID

from flask import make_response, redirect, request
from flask.typing import ResponseReturnValue

from regulars.domain.errors import RefusalError
from regulars.models import Session
from regulars.services.accounts.sessions import find_active_session
from regulars.services.idempotency import RequestIdentity, find_response, store_response
from regulars.services.transaction import roll_back
from regulars.web.browser_sessions import check_csrf_token, csrf, find_session, start_session

LinkRoute = Callable[[str], ResponseReturnValue]


class FirstResult(NamedTuple):
    session: Session
    location: str


def make_idempotent(route: LinkRoute) -> LinkRoute:
    """`route` redirects with 303 once it has used its token."""

    @wraps(route)
    def handle_request(token: str) -> ResponseReturnValue:
        # A browser that got the first response has a new CSRF secret, so this precedes the check.
        first_result = find_first_result()
        if first_result and first_result.session is find_session():
            return redirect(first_result.location, 303)
        check_csrf_token(apply_exemptions=False)
        try:
            response = make_response(route(token))
        except RefusalError:
            roll_back()
            # Loaded again, because a concurrent attempt may have committed meanwhile.
            first_result = find_first_result()
            if first_result is None:
                raise
            start_session(first_result.session)
            return redirect(first_result.location, 303)
        if response.status_code == 303 and (session := find_session()):
            content = json.dumps([str(session.id), response.location]).encode()
            store_response(identify_request(), content, response.status_code)
        return response

    csrf.exempt(handle_request)
    return handle_request


def identify_request() -> RequestIdentity:
    return RequestIdentity(f"{request.path} {request.form.get('csrf_token')}", body_digest="")


def find_first_result() -> FirstResult | None:
    """Return None if this form has not used the link, or if its session has ended."""
    stored = find_response(identify_request())
    if stored is None:
        return None
    session_id, location = json.loads(stored[0])
    session = find_active_session(UUID(session_id))
    return FirstResult(session, location) if session else None
