"""The RSVPs that follow from standing answers and away periods.

The caller holds the lock on the occurrence, and publishes the change. An RSVP that a member or an
admin gave is never changed here.
"""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import distinct_on

from regulars.context import get_now
from regulars.domain.enums import Answer, OutboxKind, RsvpSource, StandingChoice, Status
from regulars.domain.local_time import convert_to_local
from regulars.domain.roster import has_capacity
from regulars.domain.status import ANSWERABLE_STATUSES, compute_status
from regulars.models import (
    IS_EARLIEST_MEMBERSHIP,
    AwayPeriod,
    Group,
    Membership,
    Occurrence,
    Rsvp,
    StandingAnswer,
    User,
    db,
)
from regulars.models.standing_answers import build_coverage_condition
from regulars.schemas.rsvps import RosterEntry
from regulars.services.accounts.member_names import load_member_names
from regulars.services.occurrences.roster_placement import (
    add_empty_rsvp,
    advance_waitlist,
    can_join_roster,
    set_party,
)
from regulars.services.occurrences.roster_views import build_roster_entry
from regulars.services.outbox import enqueue_event
from regulars.services.realtime import emit_group_changed

# For more changed rows than this, clients refetch the roster instead of receiving the rows.
MAX_EVENT_ENTRIES = 50
WAITLIST_HISTORY = timedelta(weeks=26)


class Candidate(NamedTuple):
    user: User
    rsvp: Rsvp | None
    # The source that the member's settings call for, or None for no RSVP.
    source: RsvpSource | None


def apply_automatic_answers(
    occurrence: Occurrence, user_id: UUID | None = None, actor_id: UUID | None = None
) -> list[RosterEntry] | None:
    """Update the automatic RSVPs of an open occurrence, for `user_id` or else for all members.

    Return the entries to publish, or None if nothing changed.
    """
    candidates = [
        candidate
        for candidate in load_candidates(occurrence, user_id)
        if is_rsvp_outdated(candidate, replaces_in=user_id is None)
    ]
    if not candidates:
        return None
    away, standing, released = (
        [candidate for candidate in candidates if candidate.source is source]
        for source in (RsvpSource.AWAY, RsvpSource.STANDING, None)
    )
    for candidate in released:
        db.session.delete(candidate.rsvp)
    answered = store_answers(occurrence, away, Answer.OUT, RsvpSource.AWAY)
    promoted_entries = advance_waitlist(occurrence)
    answered += store_standing_answers(occurrence, standing, actor_id)

    if released or len(answered) > MAX_EVENT_ENTRIES:
        emit_group_changed(occurrence.group_id)
        return []
    names = load_member_names(occurrence.group_id)
    return [*(build_roster_entry(user, rsvp, names) for user, rsvp in answered), *promoted_entries]


def revise_automatic_answers(occurrence: Occurrence, previous_start: datetime) -> list[RosterEntry]:
    """Follow an edit of an open occurrence to another day, or back to the scheduled status."""
    if occurrence.status not in ANSWERABLE_STATUSES:
        return []
    if compute_status(occurrence, get_now()) is Status.SCHEDULED:
        statement = delete(Rsvp).filter_by(occurrence_id=occurrence.id, source=RsvpSource.AWAY)
        db.session.execute(statement)
        return []
    has_new_date = compute_local_date(occurrence) != compute_local_date(occurrence, previous_start)
    return (apply_automatic_answers(occurrence) or []) if has_new_date else []


def compute_local_date(occurrence: Occurrence, instant: datetime | None = None) -> date:
    """Return the date of `instant`, by default the start, in the time zone of the group."""
    time_zone = db.session.get_one(Group, occurrence.group_id).time_zone
    return convert_to_local(instant or occurrence.starts_at, time_zone).date()


def load_candidates(occurrence: Occurrence, user_id: UUID | None) -> list[Candidate]:
    """Return the members with an applicable setting or an automatic RSVP, oldest setting first."""
    is_away = exists().where(
        AwayPeriod.user_id == User.id,
        build_coverage_condition(
            occurrence.group_id, occurrence.id, compute_local_date(occurrence)
        ),
    )
    is_always_in = StandingAnswer.answer == StandingChoice.IN
    statement = (
        select(User, Rsvp, is_away, is_always_in, IS_EARLIEST_MEMBERSHIP)
        .select_from(Membership)
        .join(User, User.id == Membership.user_id)
        .outerjoin(Rsvp, (Rsvp.user_id == User.id) & (Rsvp.occurrence_id == occurrence.id))
        .outerjoin(
            StandingAnswer,
            (StandingAnswer.user_id == User.id)
            & (StandingAnswer.series_id == occurrence.series_id),
        )
        .where(Membership.group_id == occurrence.group_id)
        .where(is_away | is_always_in | Rsvp.is_automatic)
        .order_by(StandingAnswer.updated_at, Membership.join_sequence)
    )
    if user_id is not None:
        statement = statement.where(Membership.user_id == user_id)
    candidates = []
    for user, rsvp, has_away_period, has_standing_in, is_earliest in db.session.execute(statement):
        can_answer_in = can_join_roster(user, is_earliest)
        standing_source = RsvpSource.STANDING if has_standing_in and can_answer_in else None
        source = RsvpSource.AWAY if has_away_period else standing_source
        candidates.append(Candidate(user, rsvp, source))
    return candidates


def is_rsvp_outdated(candidate: Candidate, *, replaces_in: bool) -> bool:
    """A change of the member's settings never replaces an automatic In, which uses capacity.

    With `replaces_in`, the occurrence itself has changed, and an away period does replace it.
    """
    rsvp, source = candidate.rsvp, candidate.source
    if rsvp is None:
        return source is not None
    if rsvp.source is RsvpSource.STANDING:
        return replaces_in and source is RsvpSource.AWAY
    return rsvp.source is RsvpSource.AWAY and source is not RsvpSource.AWAY


def store_standing_answers(
    occurrence: Occurrence, candidates: Sequence[Candidate], actor_id: UUID | None
) -> list[tuple[User, Rsvp]]:
    if not has_capacity(occurrence.capacity, occurrence.roster_count, len(candidates)):
        candidates = sort_by_latest_wait(occurrence, candidates)
    answered = store_answers(occurrence, candidates, Answer.IN, RsvpSource.STANDING)
    waitlisted = [rsvp for _, rsvp in answered if rsvp.waitlist_position is not None]
    if waitlisted:
        enqueue_event(
            OutboxKind.AUTOMATICALLY_WAITLISTED,
            f"{occurrence.version}:{waitlisted[0].user_id}",
            occurrence_id=occurrence.id,
            actor_id=actor_id,
            payload={"answered_at": waitlisted[0].updated_at.isoformat()},
        )
    return answered


def store_answers(
    occurrence: Occurrence, candidates: Sequence[Candidate], answer: Answer, source: RsvpSource
) -> list[tuple[User, Rsvp]]:
    """`changed_at` stays null, which keeps the answers out of the digest."""
    now = get_now()
    answered = []
    for user, stored_rsvp, _ in candidates:
        rsvp = stored_rsvp or add_empty_rsvp(occurrence, user, now)
        rsvp.source, rsvp.updated_at = source, now
        set_party(occurrence, rsvp, answer, guests=0)
        answered.append((user, rsvp))
    return answered


def sort_by_latest_wait(occurrence: Occurrence, candidates: Sequence[Candidate]) -> list[Candidate]:
    """Those left on the series' latest waitlist come first, then those of the one before it."""
    latest_waits = (
        select(Rsvp.user_id, Occurrence.starts_at, Rsvp.waitlist_position)
        .join(Occurrence)
        .where(Occurrence.series_id == occurrence.series_id, Occurrence.status != Status.CANCELLED)
        .where(Occurrence.starts_at < occurrence.starts_at, Rsvp.waitlist_position.is_not(None))
        .where(Occurrence.starts_at > occurrence.starts_at - WAITLIST_HISTORY)
        .ext(distinct_on(Rsvp.user_id))
        .order_by(Rsvp.user_id, Occurrence.starts_at.desc())
        .subquery()
    )
    user_ids = db.session.scalars(
        select(latest_waits.c.user_id).order_by(
            latest_waits.c.starts_at.desc(), latest_waits.c.waitlist_position
        )
    )
    rank_by_user_id = {user_id: rank for rank, user_id in enumerate(user_ids)}
    return sorted(
        candidates, key=lambda item: rank_by_user_id.get(item.user.id, len(rank_by_user_id))
    )
