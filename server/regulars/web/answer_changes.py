"""Changing an answer after an email's link was used.

An RSVP token never starts a session, because emails are forwarded. A browser in which the member
has answered gets a new token for the same occurrence. Any other can only have a sign-in link sent
to the member's own address.
"""

from dataclasses import dataclass
from uuid import UUID

from flask import Blueprint, redirect, request, url_for
from flask.typing import ResponseReturnValue

from regulars.context import get_now
from regulars.domain.enums import Answer
from regulars.domain.errors import RefusalError
from regulars.domain.status import is_accepting_rsvps
from regulars.rate_limits import IP_ADDRESS_LIMIT, limiter
from regulars.services.authorization import OccurrenceAccess
from regulars.services.occurrences.rsvp_links import authorize_link, load_link, reissue_rsvp_token
from regulars.web.answering_cookie import has_user_cookie
from regulars.web.browser_sessions import find_user
from regulars.web.link_requests import submit_link_request

blueprint = Blueprint("answer_changes", __name__, url_prefix="/rsvp")


@dataclass(frozen=True)
class ChangeOffer:
    token: str
    occurrence_id: UUID
    is_accepting_rsvps: bool
    is_signed_in: bool
    # The answer that this browser may change to without signing in.
    other_answer: Answer | None


@blueprint.post("/<token>/change")
@limiter.limit(IP_ADDRESS_LIMIT)
def submit_answer_change(token: str) -> ResponseReturnValue:
    link = load_link(token)
    access = authorize_link(link, lock=False)
    answer = request.form.get("answer")
    if answer in list(Answer) and has_user_cookie(access.user.id):
        new_token = reissue_rsvp_token(link)
        return redirect(
            url_for("web.rsvp_links.show_answer_form", token=new_token, answer=answer), 303
        )
    next_path = url_for("web.occurrences.show_occurrence", occurrence_id=access.occurrence.id)
    return submit_link_request(access.user.require_email(), next_path=next_path, shows_email=False)


def find_change_offer(token: str) -> ChangeOffer | None:
    """Return None if `token` is unknown or its user has lost access to the occurrence."""
    try:
        access = authorize_link(load_link(token), lock=False)
    except RefusalError:
        return None
    return build_change_offer(token, access, has_answered_here=has_user_cookie(access.user.id))


def build_change_offer(
    token: str, access: OccurrenceAccess, *, has_answered_here: bool
) -> ChangeOffer:
    return ChangeOffer(
        token=token,
        occurrence_id=access.occurrence.id,
        is_accepting_rsvps=is_accepting_rsvps(access.occurrence, get_now()),
        is_signed_in=find_user() is access.user,
        other_answer=select_other_answer(access) if has_answered_here else None,
    )


def select_other_answer(access: OccurrenceAccess) -> Answer | None:
    if access.rsvp is None:
        return None
    if access.rsvp.answer is Answer.IN:
        return Answer.OUT
    return None if access.is_read_only else Answer.IN
