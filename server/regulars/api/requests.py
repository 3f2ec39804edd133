from typing import Any

from flask import Request
from werkzeug.exceptions import RequestEntityTooLarge


class ApiRequest(Request):
    def get_data(self, *args: Any, **kwargs: Any) -> Any:
        """Refuse an oversized chunked body, which Werkzeug would truncate at the limit."""
        data = super().get_data(*args, **kwargs)
        if self.content_length is None and len(data) == self.max_content_length:
            raise RequestEntityTooLarge
        return data

    def on_json_loading_failed(self, error: ValueError | None) -> Any:
        """Read an empty body as no fields, so that a body of optional fields may be omitted."""
        return super().on_json_loading_failed(error) if self.data else {}
