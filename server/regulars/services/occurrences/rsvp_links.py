"""Answering without a session, by the one-time token of an email or a push."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import insert

from regulars.context import get_now
from regulars.domain.enums import Answer
from regulars.domain.errors import NotFoundError, RefusalError
from regulars.domain.status import compute_status
from regulars.models import Occurrence, Rsvp, RsvpLinkToken, User, db
from regulars.schemas.notifications import RsvpLinkInput, RsvpLinkResultView
from regulars.schemas.rsvps import RsvpInput
from regulars.services.accounts.suspensions import check_not_suspended
from regulars.services.authorization import OccurrenceAccess, Permission, authorize_occurrence
from regulars.services.occurrences.rsvps import (
    check_accepting_rsvps,
    check_answer_permission,
    record_own_rsvp,
)
from regulars.services.tokens import generate_token, hash_token


class LinkExpiredError(RefusalError):
    status_code = 410

    def __init__(self) -> None:
        super().__init__("link_expired", "Link expired – open the app")


def create_rsvp_tokens(occurrence: Occurrence, user_ids: Sequence[UUID]) -> dict[UUID, str]:
    token_by_user_id = {user_id: generate_token() for user_id in user_ids}
    rows = [
        {
            "token_hash": hash_token(token),
            "occurrence_id": occurrence.id,
            "user_id": user_id,
            "expires_at": occurrence.starts_at,
        }
        for user_id, token in token_by_user_id.items()
    ]
    if rows:
        db.session.execute(insert(RsvpLinkToken), rows)
    return token_by_user_id


def preview_rsvp_link(token: str, answer: Answer) -> OccurrenceAccess:
    """Return the access that `token` grants, or raise the refusal that redeeming it would raise."""
    link = load_link(token)
    check_unused(link)
    access = authorize_link(link, lock=False)
    check_answer_permission(access, answer)
    check_accepting_rsvps(access, get_now())
    return access


def redeem_rsvp_link(link_input: RsvpLinkInput) -> tuple[OccurrenceAccess, Rsvp]:
    """Record the answer and mark the token as used. A refusal leaves the token valid."""
    access = authorize_link(load_link(link_input.token), lock=True)
    # Read again: a request that held the occurrence's lock before may have used the token.
    link = load_link(link_input.token)
    mutation_id = link_input.client_mutation_id
    is_replay = mutation_id is not None and mutation_id == link.client_mutation_id
    if is_replay and access.rsvp is not None:
        return access, access.rsvp
    check_unused(link)
    rsvp = record_own_rsvp(access, RsvpInput(**link_input.model_dump(exclude={"token"})))
    link.is_used = True
    link.client_mutation_id = mutation_id
    return access, rsvp


def build_result_view(access: OccurrenceAccess, rsvp: Rsvp) -> RsvpLinkResultView:
    occurrence = access.occurrence
    return RsvpLinkResultView(
        occurrence_id=occurrence.id,
        group_id=occurrence.group_id,
        title=occurrence.title,
        status=compute_status(occurrence, get_now()),
        roster_count=occurrence.roster_count,
        threshold=occurrence.threshold,
        answer=rsvp.answer,
        waitlist_position=rsvp.waitlist_position,
    )


def load_link(token: str) -> RsvpLinkToken:
    link = db.session.get(RsvpLinkToken, hash_token(token), populate_existing=True)
    if link is None:
        raise LinkExpiredError
    return link


def check_unused(link: RsvpLinkToken) -> None:
    if link.is_used or link.expires_at <= get_now():
        raise LinkExpiredError


def authorize_link(link: RsvpLinkToken, *, lock: bool) -> OccurrenceAccess:
    user = db.session.get_one(User, link.user_id)
    check_not_suspended(user)
    try:
        return authorize_occurrence(user, link.occurrence_id, Permission.READ, lock=lock)
    except NotFoundError as error:
        raise LinkExpiredError from error
