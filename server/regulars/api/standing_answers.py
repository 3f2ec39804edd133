from uuid import UUID

from apiflask import APIBlueprint

from regulars.api.authentication import auth, get_user
from regulars.schemas.standing_answers import (
    StandingAnswerInput,
    StandingAnswerListView,
    StandingAnswerOfferView,
    StandingAnswerQuery,
    StandingAnswerView,
)
from regulars.services.authorization import (
    Permission,
    authorize_group,
    authorize_occurrence,
    authorize_series,
)
from regulars.services.groups.placeholder_members import delegate_access
from regulars.services.series import standing_answers

blueprint = APIBlueprint("standing_answers", __name__)


@blueprint.get("/groups/<uuid:group_id>/standing-answers")
@blueprint.auth_required(auth)
@blueprint.input(StandingAnswerQuery, location="query")
@blueprint.output(StandingAnswerListView)
def list_standing_answers(
    group_id: UUID, query_data: StandingAnswerQuery
) -> StandingAnswerListView:
    access = authorize_group(get_user(), group_id, Permission.READ)
    access = delegate_access(access, query_data.user_id, Permission.ADMIN_READ)
    return standing_answers.build_standing_answer_list(access)


@blueprint.put("/series/<uuid:series_id>/standing-answer")
@blueprint.auth_required(auth)
@blueprint.input(StandingAnswerInput)
@blueprint.input(StandingAnswerQuery, location="query")
@blueprint.output(StandingAnswerView)
def set_standing_answer(
    series_id: UUID, json_data: StandingAnswerInput, query_data: StandingAnswerQuery
) -> StandingAnswerView:
    access = authorize_series(get_user(), series_id, Permission.READ, lock=True)
    access = delegate_access(access, query_data.user_id, Permission.ADMIN_WRITE)
    standing_answers.set_standing_answer(access, json_data.answer)
    [view] = standing_answers.build_standing_answer_views(access, [access.series])
    return view


@blueprint.post("/occurrences/<uuid:occurrence_id>/standing-answer-offer")
@blueprint.auth_required(auth)
@blueprint.output(StandingAnswerOfferView)
def claim_standing_answer_offer(occurrence_id: UUID) -> StandingAnswerOfferView:
    """Ask whether to offer Always in after an In, and record that it was offered."""
    access = authorize_occurrence(get_user(), occurrence_id, Permission.READ)
    return StandingAnswerOfferView(is_offered=standing_answers.claim_offer(access))
