from collections.abc import Callable
from functools import wraps
from typing import Any

from flask import request

from regulars.api.rate_limit_keys import get_user_key
from regulars.domain.limits import MAX_PHOTO_BYTES
from regulars.rate_limits import UPLOAD_LIMIT, limiter
from regulars.services.transaction import release_connection

MULTIPART_OVERHEAD_BYTES = 16 * 1024


def accept_upload(route: Callable[..., Any]) -> Callable[..., Any]:
    """Prepare for a photo-sized body. Declare it between `auth_required` and `input`."""

    @wraps(route)
    def prepare_request(*args: Any, **kwargs: Any) -> Any:
        request.max_content_length = MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES
        # A phone may take minutes to send the body.
        release_connection()
        return route(*args, **kwargs)

    return limiter.shared_limit(UPLOAD_LIMIT, scope="upload", key_func=get_user_key)(
        prepare_request
    )
