"""Payloads of the socket events about groups and occurrences."""

from uuid import UUID

from pydantic import Field

from regulars.domain.enums import Status
from regulars.schemas.base import Schema
from regulars.schemas.rsvps import RosterEntry


class GroupEvent(Schema):
    """`group.changed` and `membership.ended`."""

    group_id: UUID


class OccurrenceEvent(Schema):
    """`rsvp.changed` and `occurrence.status`. Both events of one change are identical."""

    group_id: UUID
    occurrence_id: UUID
    version: int
    status: Status
    is_accepting_rsvps: bool
    cancel_reason: str
    roster_count: int
    remaining_capacity: int | None
    waitlist_count: int
    entries: list[RosterEntry] = Field(description="The roster rows that changed.")
