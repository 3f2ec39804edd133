from typing import Any

from pydantic import BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    """A response or socket payload, in camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class InputSchema(BaseModel):
    """A request, in camelCase. Its text is trimmed and safe to store."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )

    @field_validator("*", mode="before")
    @classmethod
    def refuse_nul_character(cls, value: Any) -> Any:
        """PostgreSQL cannot store U+0000 in text."""
        if isinstance(value, str) and "\0" in value:
            raise ValueError("This contains a character that can’t be saved")
        return value


class PageQuery(InputSchema):
    cursor: str = ""


class ErrorDetail(Schema):
    code: str
    message: str
    field_errors: dict[str, str]


class ErrorResponse(Schema):
    error: ErrorDetail


class AlreadySavedResponse(ErrorResponse):
    """The body of `already_saved`: the `Idempotency-Key` has succeeded with another body."""

    first_result: Any
