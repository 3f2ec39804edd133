from typing import Annotated
from uuid import UUID

from pydantic import Field

from regulars.domain.enums import Role, Status
from regulars.domain.lineups import MAX_TEAM_COUNT, MAX_TEAM_NAME_LENGTH, MIN_TEAM_COUNT
from regulars.domain.team_balance import SKILL_RATINGS
from regulars.schemas.base import InputSchema, Schema
from regulars.schemas.fields import Line
from regulars.schemas.local_time import WallClockDateTime

GuestNumber = Annotated[int, Field(ge=0, description="0 for the member, 1 for their first guest.")]
SkillRating = Annotated[int, Field(ge=SKILL_RATINGS[0], le=SKILL_RATINGS[-1])]


class LineupEditInput(InputSchema):
    base_version: int | None = Field(
        default=None, description="The `version` that the admin saw. A newer one refuses the edit."
    )


class SplitInput(LineupEditInput):
    team_count: Annotated[int, Field(ge=MIN_TEAM_COUNT, le=MAX_TEAM_COUNT)]


class PositionInput(InputSchema):
    """A position, and the player whom the admin saw in it. `userId` is null for a vacancy."""

    position: Annotated[int, Field(ge=0)]
    user_id: UUID | None
    guest_number: GuestNumber = 0


class SwapInput(InputSchema):
    first: PositionInput
    second: PositionInput


class TeamNameInput(InputSchema):
    team_index: Annotated[int, Field(ge=0, lt=MAX_TEAM_COUNT)]
    name: Annotated[Line, Field(min_length=1, max_length=MAX_TEAM_NAME_LENGTH)]
    base_name: str | None = Field(default=None, description="The name that the admin saw.")


class SkillRatingInput(InputSchema):
    skill_rating: SkillRating | None


class TeamPositionView(Schema):
    """For a guest, the user is their host. For a vacancy, `userId` is null."""

    position: int
    user_id: UUID | None = None
    display_name: str = ""
    avatar_url: str | None = None
    guest_number: GuestNumber = 0


class TeamView(Schema):
    name: str
    player_count: int
    positions: list[TeamPositionView] = Field(description="Includes vacancies only if `canEdit`.")


class LineupView(Schema):
    occurrence_id: UUID
    group_id: UUID
    title: str
    local_starts_at: WallClockDateTime
    status: Status
    roster_count: int
    share_url: str
    role: Role
    is_read_only: bool
    can_edit: bool
    version: int = Field(description="Always 0 for members.")
    is_published: bool
    teams: list[TeamView] = Field(
        description="Empty without teams, while cancelled, and for members until published."
    )


class LineupSummary(Schema):
    is_published: bool
    my_team_name: str | None


class LineupEvent(Schema):
    """`lineup.changed`."""

    occurrence_id: UUID


class SkillRatingView(Schema):
    user_id: UUID
    display_name: str
    avatar_url: str | None
    skill_rating: SkillRating | None


class SkillRatingListView(Schema):
    group_id: UUID
    items: list[SkillRatingView] = Field(description="The members on the roster, by name.")
