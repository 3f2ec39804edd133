"""An occurrence's page and its answer form."""

from uuid import UUID

from flask import Blueprint, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from pydantic import ValidationError

from regulars.context import get_now
from regulars.domain.enums import Answer
from regulars.domain.errors import InvalidFieldError, NotFoundError, RefusalError
from regulars.domain.roster import compute_party_size
from regulars.domain.status import is_accepting_rsvps
from regulars.models import db
from regulars.schemas.rsvps import RsvpInput
from regulars.services.authorization import (
    OccurrenceAccess,
    Permission,
    authorize_group,
    authorize_occurrence,
)
from regulars.services.occurrences.lineup_views import list_published_teams
from regulars.services.occurrences.occurrence_views import (
    build_occurrence_detail,
    get_next_occurrences,
    list_open_occurrences,
)
from regulars.services.occurrences.rsvps import is_forfeit, record_own_rsvp
from regulars.services.series.break_views import find_break_view
from regulars.services.series.standing_answers import claim_offer
from regulars.web.browser_sessions import find_user
from regulars.web.date_styles import build_page_card
from regulars.web.link_requests import render_sign_in_page

blueprint = Blueprint("occurrences", __name__)


@blueprint.get("/groups/<uuid:group_id>")
def show_group(group_id: UUID) -> ResponseReturnValue:
    """Redirect to the first occurrence that accepts answers, or else to the next one."""
    if request.args.get("tab") == "chat":
        return render_template("web/chat_link.html", group_id=group_id)
    user = find_user()
    if user is None:
        return render_sign_in_page(request.path)
    access = authorize_group(user, group_id, Permission.READ)
    occurrences = list_open_occurrences([access]) or list(get_next_occurrences([access]).values())
    if not occurrences:
        return redirect(url_for("web.account.show_account"))
    return redirect(url_for(".show_occurrence", occurrence_id=occurrences[0].id))


@blueprint.get("/events/<uuid:occurrence_id>")
def show_occurrence(occurrence_id: UUID) -> str:
    user = find_user()
    if user is None:
        return render_sign_in_page(request.path)
    return render_occurrence(authorize_occurrence(user, occurrence_id, Permission.READ))


@blueprint.post("/events/<uuid:occurrence_id>")
def record_answer(occurrence_id: UUID) -> ResponseReturnValue:
    user = find_user()
    if user is None:
        return render_sign_in_page(request.path), 401
    access = authorize_occurrence(user, occurrence_id, Permission.READ, lock=True)
    try:
        rsvp_input = parse_answer_form()
        check_not_moved(access, rsvp_input)
        if is_forfeit(access, rsvp_input) and "isConfirmed" not in request.form:
            return render_forfeit(access, rsvp_input)
        record_own_rsvp(access, rsvp_input)
    except RefusalError as error:
        db.session.rollback()
        access = authorize_occurrence(user, occurrence_id, Permission.READ)
        return render_occurrence(access, error), error.status_code
    return redirect(f"{request.path}?offer" if claim_offer(access) else request.path, 303)


@blueprint.errorhandler(NotFoundError)
def show_sign_in_form(error: NotFoundError) -> tuple[str, int]:
    return render_sign_in_page(request.path), 404


def parse_answer_form() -> RsvpInput:
    fields = {name: request.form.get(name) for name in ("answer", "guests")}
    try:
        return RsvpInput.model_validate(fields)
    except ValidationError as error:
        raise InvalidFieldError("answer", "That answer couldn’t be read. Try again.") from error


def check_not_moved(access: OccurrenceAccess, rsvp_input: RsvpInput) -> None:
    """Refuse In from a page that showed another day, time or venue."""
    digest = access.occurrence.time_and_venue.compute_digest()
    if rsvp_input.answer is Answer.IN and request.form.get("shownDigest") != digest:
        raise RefusalError(
            "event_changed", "The day, time or place has changed. Check it, then answer again."
        )


def compute_max_guests(access: OccurrenceAccess) -> int:
    """A party that is not on the roster can be waitlisted, so the roster does not limit it."""
    occurrence, rsvp = access.occurrence, access.rsvp
    if occurrence.capacity is None:
        return occurrence.guest_limit
    others_count = occurrence.roster_count - rsvp.roster_size if rsvp and rsvp.is_on_roster else 0
    return min(occurrence.guest_limit, occurrence.capacity - others_count - compute_party_size(0))


def render_occurrence(access: OccurrenceAccess, refusal: RefusalError | None = None) -> str:
    occurrence, now = access.occurrence, get_now()
    return render_template(
        "web/occurrence.html",
        user=access.user,
        access=access,
        occurrence=build_occurrence_detail(access),
        card=build_page_card(access),
        is_accepting_rsvps=is_accepting_rsvps(occurrence, now),
        break_view=occurrence.break_id and find_break_view(access.group, occurrence.break_id),
        teams=list_published_teams(occurrence),
        max_guests=compute_max_guests(access),
        shown_digest=occurrence.time_and_venue.compute_digest(),
        refusal=refusal,
    )


def render_forfeit(access: OccurrenceAccess, rsvp_input: RsvpInput) -> str:
    return render_template(
        "web/forfeit.html",
        user=access.user,
        card=build_page_card(access),
        rsvp=access.rsvp,
        rsvp_input=rsvp_input,
        is_read_only=access.is_read_only,
        waitlist_count=access.occurrence.waitlist_count,
        shown_digest=access.occurrence.time_and_venue.compute_digest(),
    )
