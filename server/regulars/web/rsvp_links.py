"""The pages behind an email's In and Out buttons.

Mail scanners fetch links and run their scripts, so only a POST answers. The page submits itself
only in a browser whose cookie shows that this user has pressed the button there before.
"""

from dataclasses import replace
from uuid import uuid4

from flask import Blueprint, Response, make_response, render_template, request
from pydantic import ValidationError

from regulars.domain.date_labels import format_move_labels
from regulars.domain.enums import Answer
from regulars.domain.errors import RefusalError
from regulars.schemas.notifications import RsvpLinkInput
from regulars.schemas.rsvps import RsvpInput
from regulars.services.accounts.member_names import load_member_names
from regulars.services.authorization import OccurrenceAccess
from regulars.services.occurrences.rsvp_links import (
    LinkExpiredError,
    OccurrenceChangedError,
    preview_rsvp_link,
    redeem_rsvp_link,
)
from regulars.services.occurrences.rsvps import is_forfeit
from regulars.services.series.standing_answers import claim_offer
from regulars.web.answer_changes import build_change_offer, find_change_offer
from regulars.web.answering_cookie import has_user_cookie, set_user_cookie
from regulars.web.date_styles import build_page_card, build_page_date_style

blueprint = Blueprint("rsvp_links", __name__, url_prefix="/rsvp")


@blueprint.get("/<token>/<any(in,out):answer>")
def show_answer_form(token: str, answer: str) -> str:
    access = preview_rsvp_link(token, Answer(answer))
    forfeits_spot = is_forfeit(access, RsvpInput(answer=Answer(answer)))
    return render_template(
        "web/rsvp_form.html",
        answer=answer,
        card=build_page_card(access),
        display_name=load_member_names(access.group.id).get_name(access.user),
        # Makes a double tap on the button a replay, which shows the result again.
        client_mutation_id=uuid4(),
        is_on_roster=is_on_roster(access),
        forfeits_spot=forfeits_spot,
        is_read_only=access.is_read_only,
        submits_itself=has_user_cookie(access.user.id) and not forfeits_spot,
    )


@blueprint.post("/<token>/<any(in,out):answer>")
def record_answer(token: str, answer: str) -> Response:
    try:
        link_input = RsvpLinkInput(
            token=token,
            answer=Answer(answer),
            client_mutation_id=request.form.get("clientMutationId"),
        )
    except ValidationError as error:
        raise LinkExpiredError from error
    access, rsvp = redeem_rsvp_link(link_input, request.form.get("confirmedDigest"))
    page = render_template(
        "web/rsvp_result.html",
        rsvp=rsvp,
        offered_occurrence=access.occurrence if claim_offer(access) else None,
        offer=build_change_offer(token, replace(access, rsvp=rsvp), has_answered_here=True),
        card=build_page_card(access),
    )
    response = make_response(page)
    set_user_cookie(response, access.user.id)
    return response


@blueprint.errorhandler(OccurrenceChangedError)
def show_changed_occurrence(error: OccurrenceChangedError) -> tuple[str, int]:
    """Ask again. This page never submits itself."""
    access = error.access
    current = access.occurrence.time_and_venue
    style = build_page_date_style(access.group.time_zone, access.user)
    previous_label, current_label = format_move_labels(error.previous, current, style)
    page = render_template(
        "web/rsvp_changed.html",
        card=build_page_card(access),
        previous_label=previous_label,
        current_label=current_label,
        display_name=load_member_names(access.group.id).get_name(access.user),
        client_mutation_id=uuid4(),
        is_on_roster=is_on_roster(access),
        digest=current.compute_digest(),
    )
    return page, 200 if request.method == "GET" else error.status_code


@blueprint.errorhandler(RefusalError)
def show_refusal(error: RefusalError) -> tuple[str, int]:
    offer = find_change_offer((request.view_args or {})["token"])
    return render_template("web/rsvp_refusal.html", error=error, offer=offer), error.status_code


def is_on_roster(access: OccurrenceAccess) -> bool:
    return access.rsvp is not None and access.rsvp.is_on_roster
