"""Opaque cursors for lists ordered by an instant and an id."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter

from regulars.domain.errors import InvalidFieldError

CURSOR_ADAPTER = TypeAdapter(tuple[AwareDatetime, UUID])


def encode_cursor(instant: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(CURSOR_ADAPTER.dump_json((instant, row_id))).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError("cursor", "This list has changed. Pull to refresh.") from error
