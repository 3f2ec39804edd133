"""Answering without a session, by the one-time token of an email or a push."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import insert, select

from regulars.context import get_now
from regulars.domain.date_labels import format_move
from regulars.domain.date_styles import build_date_style
from regulars.domain.enums import Answer, Status
from regulars.domain.errors import NotFoundError, RefusalError
from regulars.domain.revisions import TimeAndVenue
from regulars.domain.status import compute_status
from regulars.models import Occurrence, Rsvp, RsvpLinkToken, User, db
from regulars.schemas.notifications import RsvpLinkInput, RsvpLinkResultView
from regulars.schemas.rsvps import RsvpInput
from regulars.services.accounts.suspensions import check_not_suspended
from regulars.services.authorization import OccurrenceAccess, Permission, authorize_occurrence
from regulars.services.occurrences.rsvps import (
    CANCELLED_MESSAGE,
    check_accepting_rsvps,
    check_answer_permission,
    record_own_rsvp,
)
from regulars.services.tokens import generate_token, hash_token


class LinkExpiredError(RefusalError):
    status_code = 410

    def __init__(self, *, is_cancelled: bool = False) -> None:
        field_errors = {"answer": CANCELLED_MESSAGE} if is_cancelled else {}
        super().__init__("link_expired", "Link expired – open the app", field_errors)


class OccurrenceChangedError(RefusalError):
    """An In for a day, time or venue that the member has not been shown."""

    def __init__(self, access: OccurrenceAccess, previous: TimeAndVenue) -> None:
        current = access.occurrence.time_and_venue
        style = build_date_style(access.user.locale_preference, access.group.time_zone)
        super().__init__("event_changed", format_move(previous, current, style))
        self.access = access
        self.previous = previous


def create_rsvp_tokens(occurrence: Occurrence, user_ids: Sequence[UUID]) -> dict[UUID, str]:
    token_by_user_id = {user_id: generate_token() for user_id in user_ids}
    rows = [
        {
            "token_hash": hash_token(token),
            "occurrence_id": occurrence.id,
            "user_id": user_id,
            "time_and_venue": occurrence.time_and_venue.model_dump(mode="json"),
            "expires_at": occurrence.starts_at,
        }
        for user_id, token in token_by_user_id.items()
    ]
    if rows:
        db.session.execute(insert(RsvpLinkToken), rows)
    return token_by_user_id


def reissue_rsvp_token(link: RsvpLinkToken) -> str:
    """Return an unused token with the scope, expiry and shown values of `link`."""
    token = generate_token()
    db.session.add(
        RsvpLinkToken(
            token_hash=hash_token(token),
            occurrence_id=link.occurrence_id,
            user_id=link.user_id,
            time_and_venue=link.time_and_venue,
            expires_at=link.expires_at,
        )
    )
    return token


def preview_rsvp_link(token: str, answer: Answer) -> OccurrenceAccess:
    """Return the access that `token` grants, or raise the refusal that redeeming it would raise."""
    link = load_link(token)
    access = authorize_link(link, lock=False)
    check_redeemable(link, access, answer)
    return access


def redeem_rsvp_link(
    link_input: RsvpLinkInput, confirmed_digest: str | None = None
) -> tuple[OccurrenceAccess, Rsvp]:
    """Record the answer and mark the token as used. A refusal leaves the token valid."""
    access = authorize_link(load_link(link_input.token), lock=True)
    # Read again: a request that held the occurrence's lock before may have used the token.
    link = load_link(link_input.token)
    mutation_id = link_input.client_mutation_id
    is_replay = mutation_id is not None and mutation_id == link.client_mutation_id
    if is_replay and access.rsvp is not None:
        return access, access.rsvp
    check_redeemable(link, access, link_input.answer, confirmed_digest)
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
        status = db.session.scalar(select(Occurrence.status).filter_by(id=link.occurrence_id))
        raise LinkExpiredError(is_cancelled=status in (None, Status.CANCELLED))


def check_redeemable(
    link: RsvpLinkToken,
    access: OccurrenceAccess,
    answer: Answer,
    confirmed_digest: str | None = None,
) -> None:
    """`confirmed_digest` identifies a `TimeAndVenue` that was shown after the notification."""
    check_unused(link)
    check_answer_permission(access, answer)
    check_accepting_rsvps(access, get_now())
    previous = TimeAndVenue.model_validate(link.time_and_venue)
    current = access.occurrence.time_and_venue
    is_outdated = (
        confirmed_digest != current.compute_digest()
        if confirmed_digest
        else current.differs_from(previous)
    )
    if answer is Answer.IN and is_outdated:
        raise OccurrenceChangedError(access, previous)


def authorize_link(link: RsvpLinkToken, *, lock: bool) -> OccurrenceAccess:
    user = db.session.get_one(User, link.user_id)
    check_not_suspended(user)
    if link.occurrence_id is None:
        check_unused(link)
        raise RefusalError("event_closed", "This event is closed", {"answer": CANCELLED_MESSAGE})
    try:
        return authorize_occurrence(user, link.occurrence_id, Permission.READ, lock=lock)
    except NotFoundError as error:
        raise LinkExpiredError from error
