"""JSON logs on standard output, without tokens or coordinates."""

import logging
import re
import sys
from time import perf_counter

from flask import Flask, Response, g, request
from pydantic_core import to_json
from pythonjsonlogger.core import BaseJsonFormatter

# Tracebacks and other libraries' messages can quote a URL or a database row.
SENSITIVE_PATTERN = re.compile(
    "|".join(
        [
            r"(?<![\w-])[\w-]{43}(?![\w-])",  # A 32-byte token or signature
            r"(?<=/join/)\w+|(?<=/invitations/)\w+",  # An invite code
            r"(?<![\w:.])-?\d{1,3}\.\d{4,}",  # A coordinate
            r"[\w.+-]{1,64}@[\w-]+\.[\w.-]+",  # An email address
        ]
    )
)

request_logger = logging.getLogger("regulars.requests")


class RedactingFormatter(BaseJsonFormatter):
    def process_log_record(self, log_data: dict[str, object]) -> dict[str, object]:
        for key in log_data.keys() & {"message", "exc_info"}:
            # JSON in UTF-8 cannot hold a lone surrogate.
            text = str(log_data[key]).encode(errors="backslashreplace").decode()
            log_data[key] = SENSITIVE_PATTERN.sub("[redacted]", text)
        return log_data

    def jsonify_log_record(self, log_data: dict[str, object]) -> str:
        return to_json(log_data, fallback=str).decode()


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        RedactingFormatter(["levelname", "name", "process", "message"], timestamp=True)
    )
    logging.basicConfig(level=level, handlers=[handler], force=True)
    # The format has neither field, so records need not collect them.
    logging.logThreads = logging.logMultiprocessing = False
    # At INFO, Celery reports every poll.
    logging.getLogger("celery").setLevel(logging.WARNING)
    gunicorn_logger = logging.getLogger("gunicorn.error")
    gunicorn_logger.handlers, gunicorn_logger.propagate = [], True


def register_request_log(app: Flask) -> None:
    """Call before any other hook is registered, so that the final status is the one logged."""
    app.before_request(start_request_timer)
    app.after_request(log_request)


def start_request_timer() -> None:
    g.request_started_at = perf_counter()


def log_request(response: Response) -> Response:
    """Log the route's pattern instead of the path, which can contain a token."""
    request_logger.info(
        "request",
        extra={
            "method": request.method,
            "route": request.url_rule.rule if request.url_rule else None,
            "status": response.status_code,
            "duration_ms": round((perf_counter() - g.request_started_at) * 1000, 1),
        },
    )
    return response
