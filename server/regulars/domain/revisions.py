"""The net change of an occurrence over several revisions, and the members whom it concerns."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from hashlib import sha256
from uuid import UUID

from pydantic import BaseModel

from regulars.domain.enums import Answer, StandingChoice
from regulars.domain.local_time import compute_utc_offset_min
from regulars.domain.venues import Pin, compute_relocation_km

# A group's revisions are announced together, once none has been added for this long.
ANNOUNCEMENT_DELAY = timedelta(minutes=2)
# Continuous editing postpones the announcement only until the first revision is this old.
MAX_ANNOUNCEMENT_DELAY = timedelta(minutes=5)
# A cancellation, restoration or move this close to the start is announced without a delay.
URGENT_LEAD_TIME = timedelta(minutes=30)


class TimeAndVenue(BaseModel, frozen=True):
    """The values to which an In answer applies."""

    starts_at: datetime
    ends_at: datetime
    venue_name: str
    pin: Pin | None = None

    def compute_digest(self) -> str:
        values = (self.starts_at.timestamp(), self.ends_at.timestamp(), self.venue_name, self.pin)
        return sha256(repr(values).encode()).hexdigest()

    def differs_from(self, other: "TimeAndVenue") -> bool:
        return (
            (self.starts_at, self.ends_at) != (other.starts_at, other.ends_at)
            or self.venue_name != other.venue_name
            or compute_relocation_km(other.pin, self.pin) is not None
        )


class OccurrenceSnapshot(BaseModel, frozen=True):
    title: str
    time_and_venue: TimeAndVenue
    # The group's. Empty in a snapshot that an earlier release stored.
    time_zone: str = ""
    venue_address: str = ""
    arrival_notes: str = ""
    threshold: int
    # The result of `format_cost`, or "" without a cost.
    cost_label: str = ""
    roster_count: int
    note: str
    has_opened: bool
    is_cancelled: bool
    cancel_reason: str


def is_threshold_crossed(previous: OccurrenceSnapshot, current: OccurrenceSnapshot) -> bool:
    """Return whether the new threshold confirms the occurrence, or ends its confirmation."""
    was_met, is_met = (
        0 < snapshot.threshold <= current.roster_count for snapshot in (previous, current)
    )
    return current.threshold > 0 and was_met != is_met


class ChangeKind(StrEnum):
    CANCELLED = "cancelled"
    RESTORED = "restored"
    # The day, time or venue.
    MOVED = "moved"
    # The pin within its venue, or the address, arrival notes, threshold, cost, note or zone.
    EDITED = "edited"


@dataclass(frozen=True)
class OccurrenceChange:
    """The state before the first and after the last of an occurrence's `revision_ids`."""

    occurrence_id: UUID
    previous: OccurrenceSnapshot
    current: OccurrenceSnapshot
    revision_ids: list[int]
    actor_ids: set[UUID | None]
    # The latest cancellation or restoration is announced by the message about a break.
    is_break_change: bool = False

    @property
    def kind(self) -> ChangeKind | None:
        """None if the revisions net out, or change nothing that is announced."""
        previous, current = self.previous, self.current
        if current.is_cancelled:
            return None if previous.is_cancelled or self.is_break_change else ChangeKind.CANCELLED
        if previous.is_cancelled and not self.is_break_change:
            return ChangeKind.RESTORED
        if self.has_new_time_or_venue:
            return ChangeKind.MOVED
        is_edited = (
            previous.time_and_venue.pin != current.time_and_venue.pin
            or previous.venue_address != current.venue_address
            or previous.arrival_notes != current.arrival_notes
            or previous.threshold != current.threshold
            or previous.cost_label != current.cost_label
            or previous.note != current.note
            or self.has_new_time_zone
        )
        return ChangeKind.EDITED if is_edited else None

    @property
    def is_automatic_cancellation(self) -> bool:
        return self.kind is ChangeKind.CANCELLED and self.actor_ids == {None}

    @property
    def has_new_time_or_venue(self) -> bool:
        return self.current.time_and_venue.differs_from(self.previous.time_and_venue)

    @property
    def has_new_time_zone(self) -> bool:
        """False if the start has the same wall-clock time in both zones."""
        starts_at = self.previous.time_and_venue.starts_at
        time_zones = [item.time_zone for item in (self.previous, self.current) if item.time_zone]
        return len({compute_utc_offset_min(starts_at, zone) for zone in time_zones}) > 1

    @property
    def ends_at(self) -> datetime:
        """After this instant, neither the previous nor the current time is upcoming."""
        return max(self.previous.time_and_venue.ends_at, self.current.time_and_venue.ends_at)

    def is_urgent(self, now: datetime) -> bool:
        starts_at = min(item.time_and_venue.starts_at for item in (self.previous, self.current))
        is_imminent = starts_at - URGENT_LEAD_TIME <= now < self.ends_at
        return is_imminent and self.kind not in (None, ChangeKind.EDITED)

    def affects_pending_in(self, standing_answer: StandingChoice) -> bool:
        """Always in gets no invitation that would show a new time, venue or cost before its In."""
        if standing_answer is not StandingChoice.IN or self.previous.has_opened:
            return False
        has_new_cost = self.previous.cost_label != self.current.cost_label
        return self.kind is ChangeKind.MOVED or (self.kind is ChangeKind.EDITED and has_new_cost)

    def concerns_member(
        self,
        answer: Answer | None,
        standing_answer: StandingChoice,
        *,
        is_muted: bool,
        is_read_only: bool,
    ) -> bool:
        if is_muted:
            return self.kind is not None and answer is Answer.IN
        if self.affects_pending_in(standing_answer) and not is_read_only:
            return True
        if self.kind is ChangeKind.EDITED:
            return answer is Answer.IN or is_threshold_crossed(self.previous, self.current)
        if self.kind is ChangeKind.MOVED:
            was_invited = self.previous.has_opened and not is_read_only
            return was_invited or answer is not None
        return self.kind is not None
