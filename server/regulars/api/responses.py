from typing import Any

from flask import Response
from flask.json.provider import DefaultJSONProvider
from pydantic_core import to_json


class PydanticJSONProvider(DefaultJSONProvider):
    """Encodes responses with Pydantic's encoder, which is faster than the standard library's."""

    def response(self, value: Any) -> Response:
        return Response(to_json(value), mimetype=self.mimetype)
