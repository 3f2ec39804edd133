from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, jsonify

from regulars.api.authentication import auth, get_user, lock_occurrence_first
from regulars.context import get_now
from regulars.schemas.base import PageQuery
from regulars.schemas.breaks import AgendaPage
from regulars.schemas.occurrences import (
    CancellationInput,
    OccurrenceDetailView,
    OccurrenceEditInput,
    OccurrencePage,
    OccurrenceQuery,
    OccurrenceView,
    OneOffInput,
)
from regulars.schemas.rsvps import MemberRsvpInput, RsvpInput
from regulars.services.attendance.attendance import authorize_attendance_change
from regulars.services.authorization import (
    Permission,
    authorize_group,
    authorize_occurrence,
    list_group_accesses,
)
from regulars.services.costs.shares import recalculate_on_cost_change
from regulars.services.occurrences import manual_reminders, occurrences, rsvps, substitute_requests
from regulars.services.occurrences.occurrence_views import (
    build_occurrence_detail,
    build_occurrence_view,
    list_past_occurrences,
    list_upcoming_occurrences,
)
from regulars.services.series.break_views import list_break_views

blueprint = APIBlueprint("occurrences", __name__)


@blueprint.get("/agenda")
@blueprint.auth_required(auth)
@blueprint.input(PageQuery, location="query")
@blueprint.output(AgendaPage)
def list_agenda(query_data: PageQuery) -> AgendaPage:
    accesses, cursor = list_group_accesses(get_user()), query_data.cursor
    return AgendaPage(
        **dict(list_upcoming_occurrences(accesses, cursor)),
        breaks=[] if cursor else list_break_views([access.group for access in accesses]),
    )


@blueprint.get("/groups/<uuid:group_id>/occurrences")
@blueprint.auth_required(auth)
@blueprint.input(OccurrenceQuery, location="query")
@blueprint.output(OccurrencePage)
def list_occurrences(group_id: UUID, query_data: OccurrenceQuery) -> Response:
    access = authorize_group(get_user(), group_id, Permission.READ)
    if query_data.period == "past":
        return jsonify(list_past_occurrences(access, query_data.cursor))
    return jsonify(list_upcoming_occurrences([access], query_data.cursor))


@blueprint.post("/groups/<uuid:group_id>/occurrences")
@blueprint.auth_required(auth)
@blueprint.input(OneOffInput)
@blueprint.output(OccurrenceView, 201)
def create_one_off(group_id: UUID, json_data: OneOffInput) -> OccurrenceView:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_WRITE, lock=True)
    occurrence = occurrences.create_one_off(access, json_data)
    return build_occurrence_view(access, occurrence, None, get_now())


@blueprint.get("/occurrences/<uuid:occurrence_id>")
@blueprint.auth_required(auth)
@blueprint.output(OccurrenceDetailView)
def get_occurrence(occurrence_id: UUID) -> Response:
    access = authorize_occurrence(get_user(), occurrence_id, Permission.READ)
    return jsonify(build_occurrence_detail(access))


@blueprint.put("/occurrences/<uuid:occurrence_id>")
@blueprint.auth_required(auth)
@blueprint.input(OccurrenceEditInput)
@blueprint.output(OccurrenceDetailView)
def edit_occurrence(occurrence_id: UUID, json_data: OccurrenceEditInput) -> OccurrenceDetailView:
    access = authorize_attendance_change(get_user(), occurrence_id)
    with recalculate_on_cost_change(access.occurrence):
        occurrences.edit_occurrence(access, json_data)
    return build_occurrence_detail(access)


@blueprint.post("/occurrences/<uuid:occurrence_id>/cancel")
@blueprint.auth_required(auth)
@blueprint.input(CancellationInput)
@blueprint.output(OccurrenceDetailView)
def cancel_occurrence(occurrence_id: UUID, json_data: CancellationInput) -> OccurrenceDetailView:
    access = authorize_occurrence(get_user(), occurrence_id, Permission.ADMIN_WRITE, lock=True)
    occurrences.cancel_occurrence(access.occurrence, json_data.reason, access.user.id)
    return build_occurrence_detail(access)


@blueprint.post("/occurrences/<uuid:occurrence_id>/restore")
@blueprint.auth_required(auth)
@blueprint.output(OccurrenceDetailView)
def restore_occurrence(occurrence_id: UUID) -> OccurrenceDetailView:
    access = authorize_occurrence(get_user(), occurrence_id, Permission.ADMIN_WRITE, lock=True)
    occurrences.restore_occurrence(access.occurrence, access.user.id)
    return build_occurrence_detail(access)


@blueprint.post("/occurrences/<uuid:occurrence_id>/manual-reminders")
@blueprint.auth_required(auth)
@blueprint.output(OccurrenceDetailView)
def send_manual_reminder(occurrence_id: UUID) -> OccurrenceDetailView:
    access = authorize_occurrence(get_user(), occurrence_id, Permission.ADMIN_WRITE, lock=True)
    manual_reminders.send_manual_reminder(access)
    return build_occurrence_detail(access)


@blueprint.post("/occurrences/<uuid:occurrence_id>/substitute-requests")
@blueprint.auth_required(auth)
@blueprint.output(OccurrenceDetailView)
def request_substitutes(occurrence_id: UUID) -> OccurrenceDetailView:
    access = authorize_occurrence(get_user(), occurrence_id, Permission.ADMIN_WRITE, lock=True)
    substitute_requests.send_manual_request(access)
    return build_occurrence_detail(access)


@blueprint.put("/occurrences/<uuid:occurrence_id>/rsvp")
@blueprint.auth_required(auth)
@blueprint.input(RsvpInput)
@blueprint.output(OccurrenceView)
@lock_occurrence_first
def record_own_rsvp(occurrence_id: UUID, json_data: RsvpInput) -> Response:
    access = authorize_occurrence(get_user(), occurrence_id, Permission.READ, lock=True)
    rsvp = rsvps.record_own_rsvp(access, json_data)
    return jsonify(build_occurrence_view(access, access.occurrence, rsvp, get_now()))


@blueprint.put("/occurrences/<uuid:occurrence_id>/rsvps/<uuid:user_id>")
@blueprint.auth_required(auth)
@blueprint.input(MemberRsvpInput)
@blueprint.output(OccurrenceDetailView)
def record_member_rsvp(
    occurrence_id: UUID, user_id: UUID, json_data: MemberRsvpInput
) -> OccurrenceDetailView:
    access = authorize_occurrence(get_user(), occurrence_id, Permission.ADMIN_WRITE, lock=True)
    rsvps.record_member_rsvp(access, user_id, json_data)
    return build_occurrence_detail(authorize_occurrence(get_user(), occurrence_id, Permission.READ))
