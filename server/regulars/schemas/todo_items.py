from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from regulars.schemas.base import Schema
from regulars.schemas.local_time import WallClockDateTime
from regulars.schemas.substitute_requests import SubstituteRequestView


class TodoKind(StrEnum):
    SHORTFALL = "shortfall"
    REPORTED_MESSAGES = "reported_messages"
    PAYMENT_CLAIMS = "payment_claims"
    UNMARKED_ATTENDANCE = "unmarked_attendance"


class TodoOccurrenceView(Schema):
    id: UUID
    title: str
    starts_at: datetime
    local_starts_at: WallClockDateTime


class ShortfallView(Schema):
    dropout_names: list[str] = Field(description="The late dropouts, the latest first.")
    substitute_request: SubstituteRequestView


class TodoItemView(Schema):
    kind: TodoKind
    group_id: UUID
    count: int = Field(description="The people missing, or the things of this kind that wait.")
    occurrence: TodoOccurrenceView | None = Field(
        default=None, description="The one that is short, or the latest without attendance."
    )
    shortfall: ShortfallView | None = Field(default=None, description="For the first short one.")
