from datetime import date, datetime, timedelta
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from regulars.domain.enums import Frequency, MonthlyMode
from regulars.domain.series_plan import PlanAction, StayReason
from regulars.schemas.base import InputSchema, Schema
from regulars.schemas.edits import EditInput
from regulars.schemas.fields import LocalDate, LocalTime
from regulars.schemas.local_time import WallClockDateTime, WallClockTime
from regulars.schemas.money import CurrencyView
from regulars.schemas.occurrences import DetailsInput, DetailsView, LeadTimesInput

MAX_UPDATED_OCCURRENCE_IDS = 200


class ScheduleInput(InputSchema):
    anchor_date: LocalDate
    start_local: LocalTime
    frequency: Frequency
    monthly_mode: MonthlyMode = MonthlyMode.DAY_OF_MONTH
    end_date: LocalDate | None = Field(default=None, description="Inclusive.")

    @field_validator("end_date")
    @classmethod
    def check_end_date(cls, end_date: date | None, info: ValidationInfo) -> date | None:
        if end_date is not None and end_date < info.data.get("anchor_date", date.min):
            raise ValueError("The end date can’t be before the first date")
        return end_date


class SeriesInput(DetailsInput, LeadTimesInput, ScheduleInput):
    @field_validator("duration_min")
    @classmethod
    def check_duration(cls, duration_min: int, info: ValidationInfo) -> int:
        """Only a weekly interval is shorter than MAX_DURATION_DAYS."""
        is_weekly = info.data.get("frequency") is Frequency.WEEKLY
        if is_weekly and timedelta(minutes=duration_min) > timedelta(weeks=1):
            raise ValueError("A weekly event can last up to 7 days, or its dates would overlap")
        return duration_min


class NewScheduleInput(ScheduleInput):
    additional_weekdays: list[Annotated[int, Field(ge=1, le=7)]] = Field(
        default_factory=list,
        max_length=7,
        description="1 is Monday. Each adds a series from the first such day after `anchorDate`.",
    )

    @field_validator("additional_weekdays")
    @classmethod
    def check_additional_weekdays(cls, weekdays: list[int], info: ValidationInfo) -> list[int]:
        if weekdays and info.data.get("frequency") is Frequency.MONTHLY:
            raise ValueError("A monthly series has one day")
        return weekdays


class NewSeriesInput(SeriesInput, NewScheduleInput):
    pass


class SeriesEditInput(SeriesInput, EditInput):
    from_occurrence_id: UUID | None = Field(
        default=None,
        description="The first occurrence that the edit applies to. By default it is the one "
        "nearest the new first date, or the next one if the days do not change.",
    )
    updated_occurrence_ids: list[UUID] = Field(
        default_factory=list,
        max_length=MAX_UPDATED_OCCURRENCE_IDS,
        description="The occurrences whose `offer` is accepted. Any other id is ignored.",
    )
    plan_digest: Annotated[str, Field(max_length=64)] | None = Field(
        default=None, description="If set, saving is refused unless the plan is the reviewed one."
    )


class StartView(Schema):
    starts_at: datetime
    local_starts_at: WallClockDateTime


class SeriesPreviewView(Schema):
    items: list[StartView]
    next_cursor: None


class OccurrencePlanView(Schema):
    id: UUID
    title: str
    start: StartView
    new_start: StartView | None = Field(description="Set if `action` or `offer` moves the date.")
    action: PlanAction = Field(description="What saving does.")
    offer: PlanAction | None = Field(
        description="What naming the occurrence in `updatedOccurrenceIds` asks for."
    )
    stay_reason: StayReason | None
    changed_fields: list[str] = Field(description="The fields that `action` or `offer` changes.")
    rsvp_count: int
    is_cancelled: bool
    has_overrides: bool


class SeriesPlanView(Schema):
    from_occurrence_id: UUID | None = Field(description="Null without an upcoming occurrence.")
    occurrences: list[OccurrencePlanView] = Field(description="All upcoming ones, by start.")
    new_starts: list[StartView] = Field(description="The occurrences that saving creates.")
    break_dates: list[date] = Field(description="The changed or new dates that a break cancels.")
    notified_count: int = Field(description="The other members whom saving sends a message.")
    plan_digest: str


class SeriesView(DetailsView):
    id: UUID
    group_id: UUID
    anchor_date: date
    start_local: WallClockTime
    frequency: Frequency
    monthly_mode: MonthlyMode
    end_date: date | None
    rsvp_lead_days: int
    reminder_lead_hours: int
    active: bool


class SeriesDetailView(SeriesView):
    group_name: str
    time_zone: str
    currency: CurrencyView


class NewSeriesView(SeriesDetailView):
    additional_series_ids: list[UUID] = Field(description="By first date.")
