"""Periodic Always in for members who were read-only or suspended when an occurrence opened.

An occurrence whose reminder has been sent is left alone: nothing would tell them that they are In.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select, text

from regulars.context import get_now
from regulars.domain.enums import StandingChoice
from regulars.models import (
    IS_EARLIEST_MEMBERSHIP,
    Membership,
    Occurrence,
    Rsvp,
    StandingAnswer,
    User,
    db,
)
from regulars.services.occurrences.member_answers import (
    lock_future_occurrences,
    update_member_answers,
)
from regulars.services.occurrences.roster_placement import can_join_roster

SELECT_SKIPPED_ANSWERS = (
    select(Occurrence.id)
    .join(StandingAnswer, StandingAnswer.series_id == Occurrence.series_id)
    # A literal, so that a prepared plan can use the partial index.
    .where(text("occurrences.status IN ('open', 'confirmed')"))
    .where(Occurrence.reminder_sent_at.is_(None), StandingAnswer.answer == StandingChoice.IN)
    .where(
        ~exists().where(Rsvp.occurrence_id == Occurrence.id, Rsvp.user_id == StandingAnswer.user_id)
    )
)


def list_skipped_user_ids() -> Sequence[UUID]:
    """Return the users who lack an automatic In, and can now be given it."""
    rows = db.session.execute(
        SELECT_SKIPPED_ANSWERS.with_only_columns(User, IS_EARLIEST_MEMBERSHIP)
        .join(User, User.id == StandingAnswer.user_id)
        .join(
            Membership,
            (Membership.user_id == User.id) & (Membership.group_id == Occurrence.group_id),
        )
        .where(Occurrence.starts_at > get_now())
    )
    return list({user.id for user, is_earliest in rows if can_join_roster(user, is_earliest)})


def apply_skipped_answers(user_id: UUID) -> None:
    statement = SELECT_SKIPPED_ANSWERS.where(StandingAnswer.user_id == user_id)
    occurrences = lock_future_occurrences(Occurrence.id.in_(db.session.scalars(statement).all()))
    update_member_answers(occurrences, user_id, actor_id=None)
