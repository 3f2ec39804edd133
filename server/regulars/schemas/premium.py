from typing import Annotated

from pydantic import Field

from regulars.schemas.base import InputSchema, Schema


class ReceiptInput(InputSchema):
    receipt: Annotated[str, Field(min_length=1, max_length=200_000)]


class CalendarFeedView(Schema):
    url: str
