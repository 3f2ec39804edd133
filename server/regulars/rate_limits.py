"""Rate limiting. Counters live in Redis, and in each worker's memory while Redis is down."""

from functools import partial

from flask import Flask, Response
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

# Allows 300 clients that share one IP address to register, with retries.
IP_ADDRESS_LIMIT = "1000 per 10 minutes"
FAILED_ATTEMPT_LIMIT = "10 per 15 minutes"
CHAT_LIMIT = "120 per minute"
# A reported photo is retained outside its uploader's control, so this also bounds that storage.
REPORT_LIMIT = "50 per day"
EXPORT_LIMIT = "10 per 15 minutes"
# The app requests a preview at each pause in typing.
IMPORT_LIMIT = "300 per 10 minutes"
UPLOAD_LIMIT = "60 per 10 minutes"

# Without swallow_errors, the requests in flight when Redis fails would return 500.
limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True, swallow_errors=True)

# One counter per IP address for every route that resolves an invite code without a session.
# Only unknown codes count, so a whole club can open its invitation from one network.
limit_unknown_codes = limiter.shared_limit(
    "60 per 10 minutes",
    scope="unknown_invite_codes",
    deduct_when=lambda response: response.status_code == 404,
)

# Each poll and announcement can email a whole group at once. Refused requests do not count.
limit_broadcasts = partial(
    limiter.limit,
    "20 per day",
    deduct_when=lambda response: response.status_code == 201,
    error_message="You’ve sent 20 of these today, which is the limit. Try again tomorrow.",
)


def register_rate_limits(app: Flask) -> None:
    """Every limit is a route's decorator, which does its own check.

    The limiter's `before_request` function would search for application-wide limits in each
    request, which takes 4% of a read's CPU time.
    """
    earlier_functions = list(app.before_request_funcs[None])
    limiter.init_app(app)
    app.before_request_funcs[None] = earlier_functions


def is_refusal(response: Response) -> bool:
    return 400 <= response.status_code < 429
