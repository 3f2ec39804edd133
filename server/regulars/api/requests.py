from typing import Any

from flask import Request


class ApiRequest(Request):
    def on_json_loading_failed(self, error: ValueError | None) -> Any:
        """Read an empty body as no fields, so that a body of optional fields may be omitted."""
        return super().on_json_loading_failed(error) if self.data else {}
