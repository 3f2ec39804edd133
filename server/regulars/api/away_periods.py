from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from regulars.api.authentication import auth, get_user
from regulars.schemas.occurrences import OccurrenceDetailView
from regulars.schemas.standing_answers import (
    AwayPeriodInput,
    AwayPeriodListView,
    AwayPeriodView,
    MemberAwayPeriodInput,
    MemberAwayPeriodListView,
    MemberAwayPeriodView,
)
from regulars.services.authorization import Permission, authorize_group, authorize_occurrence
from regulars.services.occurrences import away_periods, away_views
from regulars.services.occurrences.occurrence_views import build_occurrence_detail

blueprint = APIBlueprint("away_periods", __name__)


@blueprint.get("/me/away-periods")
@blueprint.auth_required(auth)
@blueprint.output(AwayPeriodListView)
def list_own_away_periods() -> AwayPeriodListView:
    return AwayPeriodListView(items=away_views.list_own_periods(get_user()))


@blueprint.post("/me/away-periods")
@blueprint.auth_required(auth)
@blueprint.input(AwayPeriodInput)
@blueprint.output(AwayPeriodView, 201)
def create_own_away_period(json_data: AwayPeriodInput) -> AwayPeriodView:
    user = get_user()
    return away_views.build_own_period_view(user, away_periods.create_own_period(user, json_data))


@blueprint.delete("/me/away-periods/<uuid:period_id>")
@blueprint.auth_required(auth)
@blueprint.output(EmptySchema, 204)
def delete_own_away_period(period_id: UUID) -> str:
    user = get_user()
    away_periods.delete_period(away_periods.load_own_period(user, period_id), user.id)
    return ""


@blueprint.post("/me/away-periods/<uuid:period_id>/out-answers")
@blueprint.auth_required(auth)
@blueprint.output(AwayPeriodView)
def record_own_out_answers(period_id: UUID) -> AwayPeriodView:
    """Change the period's `inOccurrences` to Out."""
    user = get_user()
    period = away_periods.load_own_period(user, period_id)
    away_periods.set_out_answers(period, user.id)
    return away_views.build_own_period_view(user, period)


@blueprint.put("/occurrences/<uuid:occurrence_id>/away")
@blueprint.auth_required(auth)
@blueprint.output(OccurrenceDetailView)
def set_away_for_occurrence(occurrence_id: UUID) -> OccurrenceDetailView:
    """Answer Out for this occurrence when it opens."""
    away_periods.create_occurrence_period(get_user(), occurrence_id)
    return build_occurrence_detail(authorize_occurrence(get_user(), occurrence_id, Permission.READ))


@blueprint.delete("/occurrences/<uuid:occurrence_id>/away")
@blueprint.auth_required(auth)
@blueprint.output(OccurrenceDetailView)
def clear_away_for_occurrence(occurrence_id: UUID) -> OccurrenceDetailView:
    away_periods.delete_occurrence_periods(get_user(), occurrence_id)
    return build_occurrence_detail(authorize_occurrence(get_user(), occurrence_id, Permission.READ))


@blueprint.get("/groups/<uuid:group_id>/away-periods")
@blueprint.auth_required(auth)
@blueprint.output(MemberAwayPeriodListView)
def list_member_away_periods(group_id: UUID) -> MemberAwayPeriodListView:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_READ)
    return away_views.list_member_periods(access)


@blueprint.post("/groups/<uuid:group_id>/away-periods")
@blueprint.auth_required(auth)
@blueprint.input(MemberAwayPeriodInput)
@blueprint.output(MemberAwayPeriodView, 201)
def create_member_away_period(
    group_id: UUID, json_data: MemberAwayPeriodInput
) -> MemberAwayPeriodView:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_WRITE)
    period = away_periods.create_member_period(access, json_data)
    return away_views.build_member_period_view(access, period)


@blueprint.delete("/groups/<uuid:group_id>/away-periods/<uuid:period_id>")
@blueprint.auth_required(auth)
@blueprint.output(EmptySchema, 204)
def delete_member_away_period(group_id: UUID, period_id: UUID) -> str:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_WRITE, lock=True)
    away_periods.delete_period(away_periods.load_member_period(access, period_id), access.user.id)
    return ""


@blueprint.post("/groups/<uuid:group_id>/away-periods/<uuid:period_id>/out-answers")
@blueprint.auth_required(auth)
@blueprint.output(MemberAwayPeriodView)
def record_member_out_answers(group_id: UUID, period_id: UUID) -> MemberAwayPeriodView:
    """Change the period's `inOccurrences` to Out."""
    access = authorize_group(get_user(), group_id, Permission.ADMIN_WRITE, lock=True)
    period = away_periods.load_member_period(access, period_id)
    away_periods.set_out_answers(period, access.user.id)
    return away_views.build_member_period_view(access, period)
