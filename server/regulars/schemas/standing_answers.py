from datetime import date
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from regulars.domain.enums import Frequency, MonthlyMode, StandingChoice
from regulars.domain.limits import MAX_AWAY_DAYS
from regulars.schemas.base import InputSchema, Schema
from regulars.schemas.fields import LocalDate
from regulars.schemas.local_time import WallClockDateTime, WallClockTime


class StandingAnswerInput(InputSchema):
    answer: StandingChoice


class StandingAnswerQuery(InputSchema):
    user_id: UUID | None = Field(None, description="For admins: a placeholder member.")


class AwayPeriodInput(InputSchema):
    """Both dates are included, and are local to each group."""

    start_date: LocalDate
    end_date: LocalDate

    @field_validator("end_date")
    @classmethod
    def check_length(cls, end_date: date, info: ValidationInfo) -> date:
        day_count = (end_date - info.data.get("start_date", end_date)).days + 1
        if day_count < 1:
            raise ValueError("The last day can’t be before the first")
        if day_count > MAX_AWAY_DAYS:
            raise ValueError("Choose up to a year at a time")
        return end_date


class MemberAwayPeriodInput(AwayPeriodInput):
    user_id: UUID


class InOccurrenceView(Schema):
    """An open occurrence for which the member's answer is In."""

    id: UUID
    title: str
    group_name: str
    local_starts_at: WallClockDateTime
    waitlist_position: int | None


class AwayPeriodView(Schema):
    id: UUID
    user_id: UUID
    start_date: date
    end_date: date
    group_id: UUID | None = Field(description="Null if the period covers all the user's groups.")
    group_name: str | None
    occurrence_title: str | None = Field(description="Set if it covers only that occurrence.")
    is_entered_by_admin: bool
    out_count: int = Field(description="The generated occurrences that the member will miss.")
    in_occurrences: list[InOccurrenceView] = Field(
        description="Covered, but still answered In. `out-answers` changes them to Out."
    )


class AwayPeriodListView(Schema):
    items: list[AwayPeriodView]
    next_cursor: None = None


class MemberAwayPeriodView(AwayPeriodView):
    """Counts and occurrences are those of the admin's group."""

    display_name: str
    avatar_url: str | None
    can_delete: bool = Field(description="False for a period that the member entered.")


class MemberAwayPeriodListView(Schema):
    group_name: str
    is_read_only: bool
    items: list[MemberAwayPeriodView]
    next_cursor: None = None


class StandingAnswerView(Schema):
    series_id: UUID
    title: str
    anchor_date: date
    start_local: WallClockTime
    frequency: Frequency
    monthly_mode: MonthlyMode
    answer: StandingChoice
    in_occurrences: list[InOccurrenceView] = Field(
        description="Answered In automatically. They stay so when `answer` changes."
    )


class StandingAnswerListView(Schema):
    group_name: str
    display_name: str
    is_read_only: bool
    items: list[StandingAnswerView]
    next_cursor: None = None
    away_periods: list[AwayPeriodView]


class StandingAnswerOfferView(Schema):
    is_offered: bool = Field(description="True once per member and series.")
