"""Refusals. Their `message` is shown to the user as it stands."""

from collections.abc import Iterable, Mapping
from typing import Any


class RefusalError(Exception):
    status_code = 409

    def __init__(self, code: str, message: str, field_errors: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors = field_errors or {}
        # Further members of the response body, beside `error`.
        self.details: dict[str, Any] = {}


class AlreadySavedError(RefusalError):
    def __init__(self, first_result: object) -> None:
        super().__init__("already_saved", "This was already saved, without your latest changes")
        self.details = {"firstResult": first_result}


class EditConflictError(RefusalError):
    def __init__(self, current_values: Mapping[str, object], field_names: Iterable[str]) -> None:
        super().__init__("edit_conflict", "This was changed while you were editing")
        self.details = {
            "currentValues": dict(current_values),
            "conflictingFields": sorted(field_names),
        }


class UnauthenticatedError(RefusalError):
    status_code = 401


class ForbiddenError(RefusalError):
    status_code = 403


class NotFoundError(RefusalError):
    status_code = 404

    def __init__(
        self, code: str = "not_found", message: str = "This is no longer available"
    ) -> None:
        super().__init__(code, message)


class TooLargeError(RefusalError):
    status_code = 413


class BusyError(RefusalError):
    status_code = 503


class InvalidFieldError(RefusalError):
    status_code = 422

    def __init__(self, field_name: str, message: str, code: str = "invalid_input") -> None:
        """`field_name` is the camelCase name of the field in the request."""
        super().__init__(code, message, {field_name: message})
