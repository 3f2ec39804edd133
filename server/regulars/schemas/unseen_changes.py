from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from regulars.domain.revisions import ChangeKind
from regulars.schemas.base import InputSchema, Schema
from regulars.schemas.local_time import WallClockDateTime

MAX_SEEN_REVISION_IDS = 500

RevisionId = Annotated[int, Field(ge=1, le=2**53)]


class TimeAndVenueView(Schema):
    starts_at: datetime
    local_starts_at: WallClockDateTime
    local_ends_at: WallClockDateTime
    utc_offset_min: int
    time_zone: str
    venue_name: str


class UnseenChangeView(Schema):
    """The net change of an occurrence since the member last saw one."""

    revision_id: int
    occurrence_id: UUID | None = Field(description="Null if the occurrence was removed.")
    kind: ChangeKind
    title: str
    cancel_reason: str
    previous: TimeAndVenueView
    current: TimeAndVenueView


class SeenRevisionsInput(InputSchema):
    revision_ids: list[RevisionId] = Field(max_length=MAX_SEEN_REVISION_IDS)
