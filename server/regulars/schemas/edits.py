from pydantic import Field

from regulars.domain.edit_merge import FieldValue
from regulars.schemas.base import ErrorResponse, InputSchema


class EditInput(InputSchema):
    """The request of a form that edits stored values."""

    base_values: dict[str, FieldValue] = Field(
        default_factory=dict,
        exclude=True,
        description="The values that the form loaded, by field name, with times as HH:MM. "
        "A change made since then is kept, or the request is refused with `edit_conflict`.",
    )


class EditConflictResponse(ErrorResponse):
    """The body of `edit_conflict`. To overwrite, send `currentValues` as `baseValues`."""

    current_values: dict[str, FieldValue]
    conflicting_fields: list[str]
