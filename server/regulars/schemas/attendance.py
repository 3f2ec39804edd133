from uuid import UUID

from pydantic import Field

from regulars.domain.limits import MAX_GUESTS, MAX_MEMBERS_PER_GROUP
from regulars.schemas.base import InputSchema, Schema
from regulars.schemas.edits import EditInput
from regulars.schemas.local_time import WallClockDateTime
from regulars.schemas.members import AttendanceRateView, UserSummary


class AttendanceRecordInput(InputSchema):
    user_id: UUID
    attended: bool
    guests: int | None = Field(
        default=None,
        ge=0,
        le=MAX_GUESTS,
        description="The guests who attended. If omitted, the sheet's value is kept. "
        "Ignored for a no-show.",
    )


class AttendanceInput(EditInput):
    """`baseValues` holds `attended` by user id."""

    records: list[AttendanceRecordInput] = Field(
        min_length=1,
        max_length=MAX_MEMBERS_PER_GROUP,
        description="Exactly one for each member on the roster. A record of any other member adds "
        "an unlisted attendance if `attended` is true, and removes it otherwise. An omitted "
        "unlisted attendance is kept.",
    )


class AttendanceEntry(UserSummary):
    guests: int = Field(description="As recorded by an admin, or else `rsvpGuests`.")
    rsvp_guests: int
    attended: bool | None = Field(description="Null until attendance is saved.")
    is_unlisted: bool = Field(description="The member attended without being on the roster.")


class AttendanceSheetView(Schema):
    occurrence_id: UUID
    group_id: UUID
    title: str
    local_starts_at: WallClockDateTime
    is_saved: bool
    has_cost: bool = Field(description="Saving fixes or recalculates the shares.")
    charges_no_shows: bool = Field(description="The rule that applies to this occurrence.")
    is_not_held: bool
    is_read_only: bool
    entries: list[AttendanceEntry] = Field(
        description="The In members on the roster and the unlisted attendances, by name."
    )


class OccurrenceAttendance(Schema):
    id: UUID
    title: str
    local_starts_at: WallClockDateTime
    attended_count: int
    is_attendance_missing: bool


class MemberRate(UserSummary):
    attendance_rate: AttendanceRateView


class FlaggedMember(UserSummary):
    no_show_count: int
    record_count: int


class AnalyticsView(Schema):
    average_attendance: float | None = Field(
        description="Members only, over `occurrences`. Null without a completed occurrence."
    )
    occurrences: list[OccurrenceAttendance] = Field(
        description="The last 10 completed ones that were held, oldest first."
    )
    flagged_members: list[FlaggedMember]
    member_rates: list[MemberRate] = Field(description="Highest first.")
