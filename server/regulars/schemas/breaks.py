from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from regulars.schemas.base import InputSchema, Schema
from regulars.schemas.fields import Line, LocalDate
from regulars.schemas.occurrences import OccurrencePage

RESUME_DATE_DESCRIPTION = "The first date back, generated or not. Null if none is planned."


class BreakInput(InputSchema):
    start_date: LocalDate
    end_date: LocalDate = Field(description="Inclusive.")
    reason: Annotated[Line, Field(max_length=80)] = ""
    series_id: UUID | None = Field(default=None, description="Null for the whole group.")
    keeps_one_offs: bool = Field(
        default=False, description="Exempts the one-off occurrences from the whole group's break."
    )

    @field_validator("end_date")
    @classmethod
    def check_end_date(cls, end_date: date, info: ValidationInfo) -> date:
        if end_date < info.data.get("start_date", date.min):
            raise ValueError("The last day can’t be before the first day")
        return end_date


class BreakView(Schema):
    id: UUID
    group_id: UUID
    group_name: str
    series_id: UUID | None
    series_label: str | None = Field(description="The title and the days of the series.")
    time_zone: str
    start_date: date
    end_date: date
    title: str = Field(description="The reason, or a default.")
    reason: str
    resume_date: date | None = Field(description=RESUME_DATE_DESCRIPTION)


class BreakPreviewView(Schema):
    cancelled_dates: list[date] = Field(description="One for each occurrence, generated or not.")
    one_off_titles: list[str] = Field(description="Those to which `keepsOneOffs` applies.")
    resume_date: date | None = Field(description=RESUME_DATE_DESCRIPTION)


class AgendaPage(OccurrencePage):
    breaks: list[BreakView] = Field(description="Current and future ones, on the first page only.")
