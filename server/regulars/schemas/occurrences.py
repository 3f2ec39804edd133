from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from regulars.domain.enums import CostMode, Role, Status
from regulars.domain.limits import MAX_DURATION_DAYS, MAX_GUESTS
from regulars.schemas.base import InputSchema, PageQuery, Schema
from regulars.schemas.edits import EditInput
from regulars.schemas.fields import (
    Capacity,
    Latitude,
    Line,
    LocalDate,
    LocalTime,
    Longitude,
    Text,
    Threshold,
)
from regulars.schemas.lineups import LineupSummary
from regulars.schemas.local_time import WallClockDateTime
from regulars.schemas.money import CostInput, CurrencyView
from regulars.schemas.rsvps import RosterEntry, RsvpView
from regulars.schemas.substitute_requests import SubstituteRequestView

AwayScope = Literal["period", "occurrence"]
RsvpLeadDays = Annotated[int, Field(ge=1, le=14)]
ReminderLeadHours = Annotated[int, Field(ge=0, le=14 * 24, description="0 means none.")]
DecisionLeadHours = Annotated[
    int,
    Field(
        ge=0,
        le=14 * 24,
        description="An occurrence that is short this long before its start is cancelled. "
        "0 means never. An edit that omits it keeps it.",
    ),
]


class DetailsInput(CostInput):
    """The fields that a series and a single occurrence have in common."""

    title: Annotated[Line, Field(min_length=1, max_length=80)]
    venue_name: Annotated[Line, Field(min_length=1, max_length=120)]
    venue_address: Annotated[Line, Field(max_length=200)] = ""
    arrival_notes: Annotated[Text, Field(max_length=300)] = ""
    lat: Latitude | None = None
    lng: Longitude | None = Field(default=None, validate_default=True)
    duration_min: Annotated[int, Field(ge=5, le=MAX_DURATION_DAYS * 24 * 60)]
    threshold: Threshold
    capacity: Capacity | None = None
    decision_lead_hours: DecisionLeadHours = 0
    guest_limit: Annotated[int, Field(ge=0, le=MAX_GUESTS)] = Field(
        default=MAX_GUESTS,
        description="Per member. Lowering it removes no guests. An edit that omits it keeps it.",
    )

    @field_validator("lng")
    @classmethod
    def check_pin(cls, lng: float | None, info: ValidationInfo) -> float | None:
        if "lat" in info.data and (info.data["lat"] is None) != (lng is None):
            raise ValueError("A pin needs both a latitude and a longitude")
        return lng

    @field_validator("capacity")
    @classmethod
    def check_capacity(cls, capacity: int | None, info: ValidationInfo) -> int | None:
        if capacity is not None and capacity < info.data.get("threshold", 0):
            raise ValueError("There must be at least as many spots as people needed")
        return capacity


class LeadTimesInput(InputSchema):
    rsvp_lead_days: RsvpLeadDays
    reminder_lead_hours: ReminderLeadHours


class OccurrenceInput(DetailsInput):
    local_date: LocalDate
    start_local: LocalTime
    note: Annotated[Text, Field(max_length=500)] = ""


class OccurrenceEditInput(OccurrenceInput, EditInput):
    rsvp_lead_days: RsvpLeadDays | None = Field(default=None, description="Kept if omitted.")
    reminder_lead_hours: ReminderLeadHours | None = Field(
        default=None, description="Kept if omitted."
    )


class OneOffInput(OccurrenceInput, LeadTimesInput):
    poll_id: UUID | None = Field(
        default=None,
        exclude=True,
        description="The poll that chose the date. It is closed, and its voters are told.",
    )


class CancellationInput(InputSchema):
    reason: Annotated[Text, Field(max_length=200)] = ""


class OccurrenceQuery(PageQuery):
    period: Literal["upcoming", "past"] = "upcoming"


class DetailsView(Schema):
    """The stored values of `DetailsInput`."""

    title: str
    venue_name: str
    venue_address: str
    arrival_notes: str
    lat: float | None
    lng: float | None
    duration_min: int
    threshold: int
    capacity: int | None
    decision_lead_hours: int
    guest_limit: int
    cost_minor: int | None
    cost_mode: CostMode


class OccurrenceView(DetailsView):
    id: UUID
    group_id: UUID
    group_name: str
    series_id: UUID | None
    note: str
    starts_at: datetime
    ends_at: datetime
    rsvp_opens_at: datetime
    location_opens_at: datetime
    local_starts_at: WallClockDateTime
    local_ends_at: WallClockDateTime
    local_rsvp_opens_at: WallClockDateTime
    decides_at: datetime | None = Field(description="The decision time, until it has passed.")
    local_decides_at: WallClockDateTime | None
    utc_offset_min: int
    time_zone: str
    status: Status
    cancel_reason: str
    break_id: UUID | None = Field(description="Set if a break cancelled the occurrence.")
    roster_count: int
    remaining_capacity: int | None
    waitlist_count: int
    currency: CurrencyView
    charged_count: int | None = Field(
        description="The people who share the cost. Until attendance fixes it, null: "
        "the price then follows `rosterCount`."
    )
    version: int
    my_rsvp: RsvpView | None
    away_scope: AwayScope | None = Field(
        default=None,
        description="Set while the occurrence is scheduled and the user is away: for some dates, "
        "or for this occurrence only.",
    )
    can_rsvp: bool
    is_read_only: bool
    is_attendance_missing: bool = Field(description="Always false for members.")
    is_not_held: bool = Field(description="An admin has marked that it did not take place.")


class OwnAttendanceView(Schema):
    attended: bool
    share_minor: int = Field(description="What the user was charged, guests included.")


class OccurrenceDetailView(OccurrenceView):
    role: Role
    share_url: str
    lineup: LineupSummary | None = Field(default=None, description="Null without visible teams.")
    my_attendance: OwnAttendanceView | None = Field(
        default=None, description="Set if the occurrence is completed and the user has a record."
    )
    will_answer_in: bool = Field(
        default=False, description="While the occurrence is scheduled: Always in will apply."
    )
    next_manual_reminder_at: datetime | None = Field(
        description="For admins, while a manual reminder is too recent to repeat."
    )
    unreachable_user_ids: list[UUID] = Field(
        description="For admins, while RSVP is open: those whom a manual reminder would not reach."
    )
    substitute_request: SubstituteRequestView | None = Field(
        description="For admins, while RSVP is open and there is a threshold."
    )
    if_needed_user_ids: list[UUID] = Field(
        default_factory=list, description="For admins, while RSVP is open."
    )
    away_user_ids: list[UUID] = Field(
        default_factory=list, description="For admins, while the occurrence is scheduled."
    )
    roster: list[RosterEntry] = Field(
        description="The In, waitlist, Out and no-reply lists: replies in order, then by name."
    )


class OccurrencePage(Schema):
    items: list[OccurrenceView]
    next_cursor: str | None
