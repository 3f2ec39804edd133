"""Pydantic's validation errors in the user's words."""

from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from pydantic_core import ErrorDetails

REQUIRED_MESSAGE = "This is required"
MESSAGE_TEMPLATES = {
    "missing": REQUIRED_MESSAGE,
    "value_error": "{error}",
    "string_too_short": "Use at least {min_length} characters",
    "string_too_long": "Use at most {max_length:,} characters",
    "string_unicode": "This contains a character that can’t be saved",
    "too_long": "Send at most {max_length:,} items",
    "greater_than_equal": "Enter {ge} or more",
    "less_than_equal": "Enter {le} or less",
    "int_parsing": "Enter a whole number",
    "int_from_float": "Enter a whole number",
    "enum": "Choose {expected}",
    "literal_error": "Choose {expected}",
    "date_from_datetime_parsing": "Enter a date like 2027-01-31",
    "time_parsing": "Enter a time like 19:00",
}


def describe_field_errors(error: ValidationError) -> dict[str, str]:
    """Map each invalid top-level field, in camelCase, to one message."""
    return {
        to_camel(str(details["loc"][0])) if details["loc"] else "body": describe_error(details)
        for details in error.errors(include_url=False)
    }


def describe_error(details: ErrorDetails) -> str:
    context = details.get("ctx", {})
    if context.get("min_length") == 1:
        return REQUIRED_MESSAGE
    # A length that is checked after cleaning has the error type of a list.
    if details["type"] == "too_long" and isinstance(details["input"], str):
        return MESSAGE_TEMPLATES["string_too_long"].format(**context)
    return MESSAGE_TEMPLATES.get(details["type"], "This value isn’t valid").format(**context)
