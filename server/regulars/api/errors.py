"""Turns every failure into `{ error: { code, message, fieldErrors } }`."""

from apiflask import APIFlask, HTTPError
from flask import Response, current_app, jsonify, request
from flask_limiter import RateLimitExceeded
from psycopg.errors import ForeignKeyViolation
from pydantic import ValidationError
from sqlalchemy import exc
from sqlalchemy.orm.exc import StaleDataError

from regulars.domain.errors import RefusalError
from regulars.schemas.base import ErrorDetail, ErrorResponse
from regulars.schemas.validation_messages import describe_field_errors

HTTP_ERRORS = {
    400: ("bad_request", "The request couldn’t be read"),
    401: ("unauthenticated", "Please sign in again"),
    404: ("not_found", "This is no longer available"),
    405: ("method_not_allowed", "This address doesn’t support that method"),
    429: ("rate_limited", "Too many attempts. Wait a few minutes and try again."),
    500: ("server_error", "Something went wrong on our side. Try again in a moment."),
    503: ("unavailable", "Regulars is briefly unavailable. Try again in a moment."),
}


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(handle_http_error)
    app.register_error_handler(RefusalError, handle_refusal)
    app.register_error_handler(RateLimitExceeded, handle_rate_limit)
    app.register_error_handler(exc.OperationalError, handle_database_outage)
    app.register_error_handler(exc.TimeoutError, handle_database_outage)
    app.register_error_handler(exc.IntegrityError, handle_concurrent_deletion)
    app.register_error_handler(StaleDataError, handle_concurrent_deletion)
    # The JSON parser raises it for deeply nested input.
    app.register_error_handler(RecursionError, lambda _: handle_http_error(HTTPError(400)))


def handle_refusal(error: RefusalError) -> Response:
    return build_error_response(
        error.status_code, error.code, error.message, error.field_errors, **error.details
    )


def handle_rate_limit(error: RateLimitExceeded) -> Response:
    code, default_message = HTTP_ERRORS[429]
    message = error.description if error.limit.error_message else None
    return build_error_response(429, code, message or default_message, {})


def handle_database_outage(error: exc.SQLAlchemyError) -> Response:
    current_app.logger.error("Database unavailable: %s", type(error).__name__)
    return handle_http_error(HTTPError(503))


def handle_concurrent_deletion(error: exc.IntegrityError | StaleDataError) -> Response:
    """A write that found its row, or a row that it references, deleted since the access check."""
    if isinstance(error, exc.IntegrityError) and not isinstance(error.orig, ForeignKeyViolation):
        raise error
    current_app.logger.warning("Write raced with a deletion: %s", type(error).__name__)
    return handle_http_error(HTTPError(404))


def handle_http_error(error: HTTPError) -> Response:
    if isinstance(error.__cause__, ValidationError):
        field_errors = describe_field_errors(error.__cause__)
        message = next(iter(field_errors.values()))
        return build_error_response(422, "invalid_input", message, field_errors)
    if error.status_code == 413:
        return build_error_response(413, "too_large", describe_size_limit(), {})
    code, message = HTTP_ERRORS.get(error.status_code, HTTP_ERRORS[400])
    response = build_error_response(error.status_code, code, message, {})
    response.headers.update(error.headers)
    return response


def describe_size_limit() -> str:
    limit_kb = (request.max_content_length or 0) // 1024
    limit = f"{limit_kb // 1024} MB" if limit_kb >= 1024 else f"{limit_kb} KB"
    return f"This is too large: the limit is {limit}"


def build_error_response(
    status_code: int, code: str, message: str, field_errors: dict[str, str], **details: object
) -> Response:
    detail = ErrorDetail(code=code, message=message, field_errors=field_errors)
    response = jsonify(ErrorResponse(error=detail).model_dump() | details)
    response.status_code = status_code
    return response
