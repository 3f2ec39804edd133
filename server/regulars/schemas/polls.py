from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from regulars.domain.limits import MAX_POLL_OPTIONS
from regulars.schemas.base import InputSchema, Schema
from regulars.schemas.fields import Counter, Line, LocalDate, LocalTime, Token
from regulars.schemas.local_time import WallClockDateTime

OptionIndex = Annotated[int, Field(ge=0, lt=MAX_POLL_OPTIONS)]


class LocalDateTimeInput(InputSchema):
    """A date and time in the group's time zone."""

    local_date: LocalDate
    local_time: LocalTime


class PollTextOptionInput(InputSchema):
    text: Annotated[Line, Field(min_length=1, max_length=100)]


class PollInput(InputSchema):
    """Has either `textOptions` or `dateOptions`."""

    question: Annotated[Line, Field(min_length=1, max_length=200)]
    text_options: list[PollTextOptionInput] = Field([], max_length=MAX_POLL_OPTIONS)
    date_options: list[LocalDateTimeInput] = Field([], max_length=MAX_POLL_OPTIONS)
    is_multiple_choice: bool = False
    deadline: LocalDateTimeInput | None = None


class VoteInput(InputSchema):
    option_indexes: list[OptionIndex] = Field(
        max_length=MAX_POLL_OPTIONS, description="Replaces the vote. An empty list withdraws it."
    )
    client_id: Token | None = None
    client_sequence: Counter = Field(
        0, description="A vote is ignored if the stored one has this `clientId` and a higher value."
    )


class PollOptionView(Schema):
    """Has either `text`, or both dates."""

    text: str | None = None
    starts_at: datetime | None = None
    local_starts_at: WallClockDateTime | None = None


class PollResultView(Schema):
    vote_counts: list[int] = Field(description="In the order of the options.")
    voter_count: int
    closes_at: datetime | None
    local_closes_at: WallClockDateTime | None
    is_closed: bool
    is_date_chosen: bool = Field(description="A one-off has been created from the poll.")


class VoteView(Schema):
    user_id: UUID
    option_indexes: list[int]
    version: int


class PollView(Schema):
    question: str
    options: list[PollOptionView]
    is_multiple_choice: bool
    utc_offset_min: int = Field(description="That of the group's time zone, now.")
    result: PollResultView
    my_vote: VoteView | None = Field(description="Null in a `message` event.")


class PollEvent(Schema):
    """The `poll` event, and the response to a vote and to closing a poll."""

    group_id: UUID
    message_id: UUID
    version: int
    result: PollResultView
    vote: VoteView | None = Field(description="The vote that caused the change, if one did.")
