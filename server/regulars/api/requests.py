from collections.abc import Callable
from shutil import copyfileobj
from tempfile import SpooledTemporaryFile
from typing import IO, Any, cast

from flask import Request, current_app, request
from werkzeug.exceptions import RequestEntityTooLarge
from werkzeug.wsgi import LimitedStream

# A larger body is buffered in a temporary file.
MAX_BUFFER_MEMORY_BYTES = 64 * 1024
# The body limit of the proxy.
MAX_DISCARDED_BYTES = 11 * 1024 * 1024


class ApiRequest(Request):
    body_buffer: IO[bytes] | None = None

    def buffer_body(self) -> None:
        """Read the whole body, and make `stream` return it from the buffer."""
        if self.content_length is None and "Transfer-Encoding" not in self.headers:
            return
        source: Any = self.stream
        if self.content_length is not None:
            source = LimitedStream(source, self.content_length)
        self.body_buffer = SpooledTemporaryFile(MAX_BUFFER_MEMORY_BYTES)  # noqa: SIM115
        copyfileobj(source, self.body_buffer)
        self.body_buffer.seek(0)
        self.stream = self.body_buffer

    def discard_body(self) -> None:
        """A proxy that is still sending the body would report a refusal as a 502."""
        if self.content_length is not None and self.content_length <= MAX_DISCARDED_BYTES:
            source = LimitedStream(self.environ["wsgi.input"], self.content_length)
            while source.read(MAX_BUFFER_MEMORY_BYTES):
                pass

    def close(self) -> None:
        super().close()
        if self.body_buffer is not None:
            self.body_buffer.close()

    def on_json_loading_failed(self, error: ValueError | None) -> Any:
        """Read an empty body as no fields, so that a body of optional fields may be omitted."""
        return super().on_json_loading_failed(error) if self.data else {}


def accept_body_size(max_bytes: int) -> Callable[[Callable[..., Any]], Callable[..., Any]]:
    """Return a decorator that replaces the MAX_CONTENT_LENGTH setting for one route."""

    def set_limit(route: Callable[..., Any]) -> Callable[..., Any]:
        # `wraps` copies the attribute to the outer decorators.
        vars(route)["max_content_length"] = max_bytes
        return route

    return set_limit


def buffer_request_body() -> None:
    """Read the body before any query, so that a slow client holds no database connection.

    A route's `max_content_length` attribute overrides the MAX_CONTENT_LENGTH setting.
    """
    route = current_app.view_functions.get(request.endpoint or "")
    request.max_content_length = getattr(route, "max_content_length", None)
    api_request = cast(ApiRequest, request)
    try:
        api_request.buffer_body()
    except RequestEntityTooLarge:
        api_request.discard_body()
        raise
