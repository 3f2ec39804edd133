"""Encoding, revalidation and compression of the API's responses."""

from hashlib import sha256
from typing import Any

from flask import Flask, Response, request
from flask.json.provider import DefaultJSONProvider
from flask_compress import Compress
from pydantic_core import to_json

# Without no-store, the HTTP clients of iOS and Android write each response to a disk cache, which
# the app cannot clear at sign-out. The app keeps the bodies that it revalidates in memory.
CACHE_CONTROL = "private, no-cache, no-store"
# A response with these gets no ETag, so the app does not keep its body in memory either.
NO_REVALIDATION_HEADERS = {"Cache-Control": "no-store"}
ETAG_LENGTH = 32


class PydanticJSONProvider(DefaultJSONProvider):
    """Encodes responses with Pydantic's encoder, which is faster than the standard library's.

    APIFlask converts a returned view to a dict first. `jsonify(view)` skips that, for a large one.
    """

    def response(self, value: Any) -> Response:
        return Response(to_json(value), mimetype=self.mimetype)


def register_response_processing(app: Flask, path_prefix: str) -> None:
    """Pages are not compressed, because their size would reveal their CSRF token (BREACH)."""
    app.config.update(
        COMPRESS_REGISTER=False,
        COMPRESS_MIMETYPES=["application/json"],
        # The app accepts only gzip on Android, and Brotli too on iOS.
        COMPRESS_ALGORITHM=["br", "gzip"],
        COMPRESS_BR_LEVEL=1,
        COMPRESS_ALGORITHM_STREAMING=["gzip"],
        COMPRESS_LEVEL=3,
        # A smaller body fits in one TCP segment.
        COMPRESS_MIN_SIZE=1400,
        COMPRESS_EVALUATE_CONDITIONAL_REQUEST=False,
    )
    compress = Compress(app)

    @app.after_request
    def process_response(response: Response) -> Response:
        if not request.path.startswith(path_prefix):
            return response
        if "Cache-Control" not in response.headers:
            response.headers["Cache-Control"] = CACHE_CONTROL
            response.headers["Vary"] = "Authorization, Accept-Encoding"
            if request.method in ("GET", "HEAD") and response.status_code == 200:
                apply_etag(response)
        return compress.after_request(response)


def apply_etag(response: Response) -> None:
    """Set the ETag of a buffered JSON body, and status 304 if the client has that body.

    The route has run, so access is checked. A weak ETag is the same for every Content-Encoding.
    """
    if response.is_json and not response.is_streamed:
        etag = sha256(response.get_data()).hexdigest()[:ETAG_LENGTH]
        response.set_etag(etag, weak=True)
        if request.if_none_match.contains_weak(etag):
            response.status_code = 304
