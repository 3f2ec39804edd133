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
    """`occurrence.status`. The `rsvp.changed` of the same change has the same values."""

    group_id: UUID
    occurrence_id: UUID
    version: int
    previous_version: int = Field(description="The version that this change was made to.")
    status: Status
    is_accepting_rsvps: bool
    cancel_reason: str
    roster_count: int
    remaining_capacity: int | None
    waitlist_count: int
    entries: list[RosterEntry] = Field(description="The roster rows that changed.")
    vacated_waitlist_positions: list[int] = Field(
        description="Positions in `previousVersion`. A waitlisted row that is not in `entries` "
        "moves up by one for each of them that is lower than its own."
    )


class RsvpChangedEvent(OccurrenceEvent):
    """`rsvp.changed`. A client that ignores `earlierEvents` finds a version gap, and refetches."""

    earlier_events: list[OccurrenceEvent] = Field(
        description="Changes to the same occurrence that are sent only here, oldest first."
    )
