"""Wall-clock values in responses. They carry no offset, unlike the `date-time` format."""

from datetime import datetime, time
from typing import Annotated

from pydantic import PlainSerializer, WithJsonSchema

WallClockDateTime = Annotated[
    datetime, WithJsonSchema({"type": "string", "pattern": r"^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d$"})
]
WallClockTime = Annotated[
    time,
    PlainSerializer(lambda value: value.isoformat("minutes"), return_type=str),
    WithJsonSchema({"type": "string", "pattern": r"^\d\d:\d\d$"}),
]
