"""A member's standing answer for a series."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from regulars.context import get_now
from regulars.domain.enums import Answer, OutboxKind, RsvpSource, StandingChoice, Status
from regulars.domain.errors import RefusalError
from regulars.domain.status import ANSWERABLE_STATUSES
from regulars.models import Occurrence, Rsvp, Series, StandingAnswer, db
from regulars.schemas.standing_answers import (
    InOccurrenceView,
    StandingAnswerListView,
    StandingAnswerView,
)
from regulars.services.accounts.late_invitations import enqueue_late_invitations
from regulars.services.authorization import (
    GroupAccess,
    OccurrenceAccess,
    Permission,
    SeriesAccess,
    check_permission,
)
from regulars.services.occurrences.attendance_history import (
    LATEST_START_FIRST,
    build_latest_records,
)
from regulars.services.occurrences.away_coverage import compute_earliest_today
from regulars.services.occurrences.away_views import build_in_occurrence_view, list_own_periods
from regulars.services.occurrences.member_answers import (
    lock_future_occurrences,
    update_member_answers,
)
from regulars.services.outbox import enqueue_events

OFFER_STREAK_LENGTH = 3
RESET_NO_SHOW_COUNT = 2


def set_standing_answer(access: SeriesAccess, answer: StandingChoice) -> None:
    """`access` holds the lock on the group. A read-only member can only return to `ask`."""
    series, user = access.series, access.user
    if answer is not StandingChoice.ASK:
        check_permission(access, Permission.WRITE)
    if not series.active:
        raise RefusalError("series_ended", "This series has ended")
    occurrences = lock_future_occurrences(Occurrence.series_id == series.id)
    add_default_row(access, series.id)
    setting = db.session.get_one(StandingAnswer, (series.id, user.id))
    if setting.answer is StandingChoice.IF_NEEDED and answer is StandingChoice.ASK:
        enqueue_late_invitations(user.id, occurrence_ids=[item.id for item in occurrences])
    if setting.answer is not answer:
        setting.answer, setting.updated_at = answer, get_now()
    update_member_answers(occurrences, user.id, user.id)


def add_default_row(access: GroupAccess, series_id: UUID) -> bool:
    """Store `ask` unless the member has a row, and return whether it was stored."""
    statement = insert(StandingAnswer).values(
        series_id=series_id,
        user_id=access.user.id,
        group_id=access.group.id,
        answer=StandingChoice.ASK,
        updated_at=get_now(),
    )
    statement = statement.on_conflict_do_nothing()
    return db.session.scalar(statement.returning(StandingAnswer.user_id)) is not None


def claim_offer(access: OccurrenceAccess) -> bool:
    """Return True once per series: when the occurrence completes a streak of own In answers."""
    occurrence = access.occurrence
    if occurrence.series_id is None or access.is_read_only:
        return False
    is_own_in = (Rsvp.answer == Answer.IN) & (Rsvp.source == RsvpSource.MEMBER)
    latest_answers = db.session.scalars(
        select(is_own_in)
        .select_from(Occurrence)
        .outerjoin(Rsvp, (Rsvp.occurrence_id == Occurrence.id) & (Rsvp.user_id == access.user.id))
        .where(Occurrence.series_id == occurrence.series_id, Occurrence.status != Status.CANCELLED)
        .where(Occurrence.starts_at <= occurrence.starts_at)
        .order_by(*LATEST_START_FIRST)
        .limit(OFFER_STREAK_LENGTH)
    ).all()
    has_streak = latest_answers.count(True) == OFFER_STREAK_LENGTH
    return has_streak and add_default_row(access, occurrence.series_id)


def reset_after_no_shows(occurrence: Occurrence) -> None:
    """Return Always in to `ask` where a member's latest records in the series are no-shows.

    Only held occurrences that started after the member chose Always in count. One in progress
    does not, since a member who is marked as a no-show may still arrive.
    """
    now = get_now()
    latest_records = build_latest_records(
        StandingAnswer.user_id,
        RESET_NO_SHOW_COUNT,
        (Occurrence.group_id == occurrence.group_id)
        & (Occurrence.series_id == occurrence.series_id)
        & (Occurrence.starts_at > StandingAnswer.updated_at)
        & (Occurrence.ends_at <= now),
    )
    reset_user_ids = db.session.scalars(
        update(StandingAnswer)
        .where(StandingAnswer.series_id == occurrence.series_id)
        .where(StandingAnswer.answer == StandingChoice.IN)
        .where(latest_records == [False] * RESET_NO_SHOW_COUNT)
        .values(answer=StandingChoice.ASK, updated_at=now)
        .returning(StandingAnswer.user_id)
    )
    enqueue_events(
        OutboxKind.STANDING_ANSWER_RESET,
        {
            f"{occurrence.series_id}:{user_id}:{now.isoformat()}": {
                "group_id": str(occurrence.group_id),
                "series_id": str(occurrence.series_id),
                "user_id": str(user_id),
            }
            for user_id in reset_user_ids.all()
        },
    )


def list_automatic_in_answers(user_id: UUID, group_id: UUID) -> list[tuple[Occurrence, Rsvp]]:
    rows = db.session.execute(
        select(Occurrence, Rsvp)
        .join(Rsvp, (Rsvp.occurrence_id == Occurrence.id) & (Rsvp.user_id == user_id))
        .where(Occurrence.group_id == group_id, Occurrence.status.in_(ANSWERABLE_STATUSES))
        .where(Occurrence.ends_at > get_now(), Occurrence.starts_at > get_now())
        .where(Rsvp.source == RsvpSource.STANDING)
        .order_by(Occurrence.starts_at)
    )
    return [(occurrence, rsvp) for occurrence, rsvp in rows]


def build_standing_answer_list(access: GroupAccess) -> StandingAnswerListView:
    """Lists the series that have a date left."""
    today = compute_earliest_today([access])
    series_list = db.session.scalars(
        select(Series)
        .where(Series.group_id == access.group.id, Series.active)
        .where(Series.end_date.is_(None) | (Series.end_date >= today))
        .order_by(Series.created_at, Series.anchor_date, Series.id)
    ).all()
    return StandingAnswerListView(
        group_name=access.group.name,
        display_name=access.user.display_name,
        is_read_only=access.is_read_only,
        items=build_standing_answer_views(access, series_list),
        away_periods=list_own_periods(access.user),
    )


def build_standing_answer_views(
    access: GroupAccess, series_list: Sequence[Series]
) -> list[StandingAnswerView]:
    user, group = access.user, access.group
    settings = db.session.scalars(
        select(StandingAnswer).filter_by(user_id=user.id, group_id=group.id)
    )
    answer_by_series_id = {setting.series_id: setting.answer for setting in settings}
    in_occurrences: dict[UUID | None, list[InOccurrenceView]] = defaultdict(list)
    for occurrence, rsvp in list_automatic_in_answers(user.id, group.id):
        in_occurrences[occurrence.series_id].append(
            build_in_occurrence_view(group, occurrence, rsvp)
        )
    return [
        StandingAnswerView(
            series_id=series.id,
            title=series.title,
            anchor_date=series.anchor_date,
            start_local=series.start_local,
            frequency=series.frequency,
            monthly_mode=series.monthly_mode,
            answer=answer_by_series_id.get(series.id, StandingChoice.ASK),
            in_occurrences=in_occurrences[series.id],
        )
        for series in series_list
    ]
