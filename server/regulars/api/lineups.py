from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from regulars.api.authentication import auth, get_user
from regulars.schemas.lineups import (
    LineupEditInput,
    LineupView,
    SkillRatingInput,
    SkillRatingListView,
    SplitInput,
    SwapInput,
    TeamNameInput,
)
from regulars.services.authorization import (
    OccurrenceAccess,
    Permission,
    authorize_group,
    authorize_occurrence,
)
from regulars.services.occurrences import lineups, skill_ratings
from regulars.services.occurrences.lineup_views import build_lineup_view

blueprint = APIBlueprint("lineups", __name__)


def authorize_edit(occurrence_id: UUID) -> OccurrenceAccess:
    return authorize_occurrence(get_user(), occurrence_id, Permission.ADMIN_WRITE, lock=True)


@blueprint.get("/occurrences/<uuid:occurrence_id>/lineup")
@blueprint.auth_required(auth)
@blueprint.output(LineupView)
def get_lineup(occurrence_id: UUID) -> LineupView:
    return build_lineup_view(authorize_occurrence(get_user(), occurrence_id, Permission.READ))


@blueprint.post("/occurrences/<uuid:occurrence_id>/lineup/split")
@blueprint.auth_required(auth)
@blueprint.input(SplitInput)
@blueprint.output(LineupView)
def split_roster(occurrence_id: UUID, json_data: SplitInput) -> LineupView:
    access = authorize_edit(occurrence_id)
    lineups.split_roster(access, json_data)
    return build_lineup_view(access)


@blueprint.post("/occurrences/<uuid:occurrence_id>/lineup/swap")
@blueprint.auth_required(auth)
@blueprint.input(SwapInput)
@blueprint.output(LineupView)
def swap_players(occurrence_id: UUID, json_data: SwapInput) -> LineupView:
    access = authorize_edit(occurrence_id)
    lineups.swap_players(access, json_data)
    return build_lineup_view(access)


@blueprint.post("/occurrences/<uuid:occurrence_id>/lineup/rename")
@blueprint.auth_required(auth)
@blueprint.input(TeamNameInput)
@blueprint.output(LineupView)
def rename_team(occurrence_id: UUID, json_data: TeamNameInput) -> LineupView:
    access = authorize_edit(occurrence_id)
    lineups.rename_team(access, json_data)
    return build_lineup_view(access)


@blueprint.post("/occurrences/<uuid:occurrence_id>/lineup/publish")
@blueprint.auth_required(auth)
@blueprint.input(LineupEditInput)
@blueprint.output(LineupView)
def publish_lineup(occurrence_id: UUID, json_data: LineupEditInput) -> LineupView:
    access = authorize_edit(occurrence_id)
    lineups.publish_lineup(access, json_data)
    return build_lineup_view(access)


@blueprint.post("/occurrences/<uuid:occurrence_id>/lineup/remove")
@blueprint.auth_required(auth)
@blueprint.input(LineupEditInput)
@blueprint.output(LineupView)
def remove_lineup(occurrence_id: UUID, json_data: LineupEditInput) -> LineupView:
    access = authorize_edit(occurrence_id)
    lineups.remove_lineup(access, json_data)
    return build_lineup_view(access)


@blueprint.get("/occurrences/<uuid:occurrence_id>/skill-ratings")
@blueprint.auth_required(auth)
@blueprint.output(SkillRatingListView)
def list_skill_ratings(occurrence_id: UUID) -> SkillRatingListView:
    access = authorize_occurrence(get_user(), occurrence_id, Permission.ADMIN_READ)
    return skill_ratings.build_skill_rating_list(access.occurrence)


@blueprint.put("/groups/<uuid:group_id>/members/<uuid:user_id>/skill-rating")
@blueprint.auth_required(auth)
@blueprint.input(SkillRatingInput)
@blueprint.output(EmptySchema, 204)
def set_skill_rating(group_id: UUID, user_id: UUID, json_data: SkillRatingInput) -> str:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_WRITE, lock=True)
    skill_ratings.set_skill_rating(access, user_id, json_data.skill_rating)
    return ""
