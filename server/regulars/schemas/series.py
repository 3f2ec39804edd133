from datetime import date, datetime
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from regulars.domain.enums import Frequency, MonthlyMode
from regulars.schemas.base import InputSchema, Schema
from regulars.schemas.fields import LocalDate, LocalTime
from regulars.schemas.local_time import WallClockDateTime, WallClockTime
from regulars.schemas.occurrences import DetailsInput, LeadTimesInput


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
    pass


class SeriesPreviewInput(ScheduleInput):
    series_id: UUID | None = Field(default=None, description="The series being edited, if any.")


class StartView(Schema):
    starts_at: datetime
    local_starts_at: WallClockDateTime


class SeriesPreviewView(Schema):
    items: list[StartView]
    next_cursor: None
    retained: list[StartView] = Field(description="Future dates that saving leaves unchanged.")


class SeriesView(Schema):
    id: UUID
    group_id: UUID
    title: str
    venue_name: str
    lat: float | None
    lng: float | None
    anchor_date: date
    start_local: WallClockTime
    duration_min: int
    frequency: Frequency
    monthly_mode: MonthlyMode
    end_date: date | None
    rsvp_lead_days: int
    reminder_lead_hours: int
    threshold: int
    capacity: int | None
    active: bool


class SeriesDetailView(SeriesView):
    group_name: str
    time_zone: str
    differing: list[StartView] = Field(
        description="Retained dates that differ from the series, which apply-to-retained changes."
    )
