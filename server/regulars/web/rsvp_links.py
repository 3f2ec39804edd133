"""The pages behind an email's In and Out buttons.

Mail scanners fetch links and run their scripts, so only a POST answers. The page submits itself
only in a browser whose cookie shows that this user has pressed the button there before.
"""

from datetime import timedelta
from uuid import UUID, uuid4

from flask import Blueprint, Response, make_response, render_template, request
from itsdangerous import Signer
from pydantic import ValidationError

from regulars.context import get_settings
from regulars.domain.date_labels import format_move_labels
from regulars.domain.enums import Answer
from regulars.domain.errors import RefusalError
from regulars.schemas.notifications import RsvpLinkInput
from regulars.services.accounts.member_names import load_member_names
from regulars.services.authorization import OccurrenceAccess
from regulars.services.occurrences.rsvp_links import (
    LinkExpiredError,
    OccurrenceChangedError,
    preview_rsvp_link,
    redeem_rsvp_link,
)
from regulars.web.date_styles import build_page_card, build_page_date_style

blueprint = Blueprint("rsvp_links", __name__, url_prefix="/rsvp")

COOKIE_NAME = "rsvp_user"
COOKIE_LIFETIME = timedelta(days=365)


@blueprint.get("/<token>/<any(in,out):answer>")
def show_answer_form(token: str, answer: str) -> str:
    access = preview_rsvp_link(token, Answer(answer))
    forfeits_spot = (
        answer == Answer.OUT and has_spot(access) and access.occurrence.waitlist_count > 0
    )
    return render_template(
        "web/rsvp_form.html",
        answer=answer,
        card=build_page_card(access),
        display_name=load_member_names(access.group.id).get_name(access.user),
        # Makes a double tap on the button a replay, which shows the result again.
        client_mutation_id=uuid4(),
        has_spot=has_spot(access),
        forfeits_spot=forfeits_spot,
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
        card=build_page_card(access),
    )
    response = make_response(page)
    response.set_cookie(
        COOKIE_NAME,
        create_signer().sign(str(access.user.id)).decode(),
        max_age=COOKIE_LIFETIME,
        path=blueprint.url_prefix,
        secure=get_settings().public_url.startswith("https:"),
        httponly=True,
        samesite="Lax",
    )
    return response


@blueprint.errorhandler(OccurrenceChangedError)
def show_change(error: OccurrenceChangedError) -> tuple[str, int]:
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
        has_spot=has_spot(access),
        digest=current.compute_digest(),
    )
    return page, 200 if request.method == "GET" else error.status_code


@blueprint.errorhandler(RefusalError)
def show_refusal(error: RefusalError) -> tuple[str, int]:
    return render_template("web/rsvp_refusal.html", error=error), error.status_code


def has_spot(access: OccurrenceAccess) -> bool:
    return access.rsvp is not None and access.rsvp.is_on_roster


def create_signer() -> Signer:
    return Signer(get_settings().secret_key, salt=COOKIE_NAME)


def has_user_cookie(user_id: UUID) -> bool:
    cookie = request.cookies.get(COOKIE_NAME, "")
    return cookie.startswith(f"{user_id}.") and create_signer().validate(cookie)
