from datetime import datetime
from uuid import UUID

from pydantic import Field

from regulars.schemas.base import Schema


class SubstituteRequestView(Schema):
    recipient_ids: list[UUID] = Field(description="The members whom a request would reach now.")
    next_allowed_at: datetime | None = Field(description="Set for an hour after a request.")
