from collections.abc import Callable
from functools import wraps
from typing import Any

from regulars.api.authentication import get_user
from regulars.api.rate_limit_keys import get_user_key
from regulars.api.requests import accept_body_size
from regulars.domain.limits import MAX_PHOTO_BYTES
from regulars.rate_limits import UPLOAD_LIMIT, limiter
from regulars.services.media.upload_slot import acquire_upload_slot
from regulars.services.transaction import release_connection

MULTIPART_OVERHEAD_BYTES = 16 * 1024


def accept_upload(route: Callable[..., Any]) -> Callable[..., Any]:
    """Allow a body of MAX_PHOTO_BYTES. Declare it between `auth_required` and `input`."""

    @accept_body_size(MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES)
    @wraps(route)
    def prepare_request(*args: Any, **kwargs: Any) -> Any:
        # Waiting for the slot, parsing and decoding are slow, and need no connection.
        release_connection()
        with acquire_upload_slot(get_user().id):
            return route(*args, **kwargs)

    return limiter.shared_limit(UPLOAD_LIMIT, scope="upload", key_func=get_user_key)(
        prepare_request
    )
