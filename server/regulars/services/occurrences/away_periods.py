"""Adding and removing away periods."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update

from regulars.context import get_now
from regulars.domain.enums import Answer, OutboxKind, RsvpSource, Status
from regulars.domain.errors import ForbiddenError, InvalidFieldError, NotFoundError, RefusalError
from regulars.domain.limits import MAX_AWAY_PERIODS_PER_USER
from regulars.domain.status import compute_status, is_accepting_rsvps
from regulars.models import AwayPeriod, Group, Membership, Occurrence, Rsvp, User, db
from regulars.schemas.standing_answers import AwayPeriodInput, MemberAwayPeriodInput
from regulars.services.accounts.late_invitations import enqueue_late_invitations
from regulars.services.accounts.sessions import lock_user
from regulars.services.authorization import (
    LOCK_GROUP,
    GroupAccess,
    Permission,
    authorize_occurrence,
    list_group_accesses,
    load_member,
)
from regulars.services.occurrences.automatic_answers import compute_local_date
from regulars.services.occurrences.away_coverage import compute_earliest_today
from regulars.services.occurrences.member_answers import (
    lock_future_occurrences,
    update_member_answers,
)
from regulars.services.occurrences.roster import set_answer
from regulars.services.occurrences.rsvps import check_accepting_rsvps
from regulars.services.outbox import enqueue_event
from regulars.services.realtime import emit_private_change

# By then the last day has ended in every time zone.
PERIOD_RETENTION = timedelta(days=2)


def create_own_period(user: User, dates: AwayPeriodInput) -> AwayPeriod:
    lock_user(user)
    check_not_past(dates, compute_earliest_today(list_group_accesses(user)))
    return add_period(user, user.id, dates.start_date, dates.end_date)


def create_member_period(access: GroupAccess, dates: MemberAwayPeriodInput) -> AwayPeriod:
    """The period applies to the admin's group only."""
    db.session.execute(select(User.id).filter_by(id=dates.user_id).with_for_update(key_share=True))
    db.session.execute(LOCK_GROUP, {"group_id": access.group.id})
    member, _ = load_member(access, dates.user_id)
    db.session.refresh(member)
    check_not_past(dates, compute_earliest_today([access]))
    period = add_period(member, access.user.id, dates.start_date, dates.end_date, access.group.id)
    enqueue_event(
        OutboxKind.AWAY_SET_BY_ADMIN,
        str(period.id),
        actor_id=access.user.id,
        payload={
            "group_id": str(access.group.id),
            "user_id": str(member.id),
            "period_id": str(period.id),
        },
    )
    return period


def create_occurrence_period(user: User, occurrence_id: UUID) -> None:
    """Record "Can't make it". If the occurrence has opened meanwhile, an In becomes Out."""
    lock_user(user)
    access = authorize_occurrence(user, occurrence_id, Permission.READ, lock=True)
    occurrence, now = access.occurrence, get_now()
    if compute_status(occurrence, now) is not Status.SCHEDULED:
        check_accepting_rsvps(access, now)
    local_date = compute_local_date(occurrence)
    set_out_answers(
        add_period(user, user.id, local_date, local_date, access.group.id, occurrence.id), user.id
    )


def delete_occurrence_periods(user: User, occurrence_id: UUID) -> None:
    periods = db.session.scalars(
        select(AwayPeriod).filter_by(user_id=user.id, occurrence_id=occurrence_id)
    )
    for period in periods.all():
        delete_period(period, user.id)


def add_period(
    user: User,
    actor_id: UUID,
    start_date: date,
    end_date: date,
    group_id: UUID | None = None,
    occurrence_id: UUID | None = None,
) -> AwayPeriod:
    """The caller holds the lock on `user`. An identical period of the same actor is reused."""
    values = {
        "user_id": user.id,
        "group_id": group_id,
        "occurrence_id": occurrence_id,
        "start_date": start_date,
        "end_date": end_date,
        "created_by_id": actor_id,
    }
    if existing_period := db.session.scalar(select(AwayPeriod).filter_by(**values)):
        return existing_period
    check_period_count(user.id, group_id)
    period = AwayPeriod(**values)
    occurrences = lock_covered_occurrences(period)
    db.session.add(period)
    extend_away_until(user, end_date)
    db.session.flush()
    update_member_answers(occurrences, user.id, actor_id)
    emit_period_changed(period)
    return period


def delete_period(period: AwayPeriod, actor_id: UUID) -> None:
    """Open occurrences get the standing answer, or else the invitation that was withheld."""
    occurrences = lock_covered_occurrences(period)
    db.session.execute(delete(AwayPeriod).filter_by(id=period.id))
    update_member_answers(occurrences, period.user_id, actor_id)
    enqueue_late_invitations(period.user_id, occurrence_ids=[item.id for item in occurrences])
    emit_period_changed(period)


def emit_period_changed(period: AwayPeriod) -> None:
    """An unopened occurrence has no RSVP, whose own event would report the change."""
    statement = select(Membership.group_id).filter_by(user_id=period.user_id)
    group_ids = [period.group_id] if period.group_id else db.session.scalars(statement).all()
    for group_id in group_ids:
        emit_private_change(group_id, period.user_id)


def set_out_answers(period: AwayPeriod, actor_id: UUID) -> None:
    """Change the In answers that `period` covers to Out, as if the actor had answered each."""
    member = db.session.get_one(User, period.user_id)
    source = RsvpSource.MEMBER if actor_id == member.id else RsvpSource.ADMIN
    for occurrence in sorted(lock_covered_occurrences(period), key=lambda item: item.group_id):
        if not is_accepting_rsvps(occurrence, get_now()):
            continue
        rsvp = db.session.get(Rsvp, (occurrence.id, member.id), populate_existing=True)
        if rsvp is not None and rsvp.answer is Answer.IN:
            set_answer(occurrence, member, rsvp, Answer.OUT, source=source, actor_id=actor_id)


def apply_periods_to_group(user: User, group_id: UUID) -> None:
    """Answer Out where the periods of a new member cover the group's open occurrences."""
    if user.away_until is not None:
        occurrences = lock_future_occurrences(Occurrence.group_id == group_id)
        update_member_answers(occurrences, user.id, user.id)


def copy_periods(periods: Sequence[AwayPeriod], user: User, group_id: UUID) -> None:
    """Give `user`, a member of the group, the periods of the placeholder that they took over."""
    for period in periods:
        db.session.add(
            AwayPeriod(
                user_id=user.id,
                group_id=group_id,
                start_date=period.start_date,
                end_date=period.end_date,
                created_by_id=period.created_by_id,
            )
        )
        extend_away_until(user, period.end_date)
    apply_periods_to_group(user, group_id)


def load_own_period(user: User, period_id: UUID) -> AwayPeriod:
    return load_period(period_id, AwayPeriod.user_id == user.id)


def load_member_period(access: GroupAccess, period_id: UUID) -> AwayPeriod:
    """Return a period of the admin's group that the admin may change."""
    period = load_period(period_id, AwayPeriod.group_id == access.group.id)
    if not can_admin_change(access, period):
        raise ForbiddenError("entered_by_member", "Only they can change dates that they entered")
    return period


def can_admin_change(access: GroupAccess, period: AwayPeriod) -> bool:
    is_permitted = period.is_entered_by_admin or period.user_id == access.user.id
    return is_permitted and period.group_id == access.group.id


def delete_expired_periods() -> None:
    cutoff = (get_now() - PERIOD_RETENTION).date()
    db.session.execute(update(User).where(User.away_until < cutoff).values(away_until=None))
    db.session.execute(delete(AwayPeriod).where(AwayPeriod.end_date < cutoff))


def load_period(period_id: UUID, condition: ColumnElement[bool]) -> AwayPeriod:
    period = db.session.scalar(select(AwayPeriod).where(AwayPeriod.id == period_id, condition))
    if period is None:
        raise NotFoundError(message="These away dates were already removed")
    return period


def lock_covered_occurrences(period: AwayPeriod) -> Sequence[Occurrence]:
    """Also locks uncovered future occurrences, because an edit could move one into `period`."""
    group_ids = select(Membership.group_id).filter_by(user_id=period.user_id)
    condition: ColumnElement[bool] = Occurrence.group_id.in_(group_ids)
    if period.group_id is not None:
        condition = Occurrence.group_id == period.group_id
    if period.occurrence_id is not None:
        condition = Occurrence.id == period.occurrence_id
    time_zone_by_group_id = dict(
        db.session.execute(select(Group.id, Group.time_zone).where(Group.id.in_(group_ids))).all()
    )
    return [
        occurrence
        for occurrence in lock_future_occurrences(condition)
        if occurrence.group_id in time_zone_by_group_id
        and period.covers_occurrence(occurrence, time_zone_by_group_id[occurrence.group_id])
    ]


def extend_away_until(user: User, end_date: date) -> None:
    user.away_until = max(end_date, user.away_until or end_date)


def check_not_past(dates: AwayPeriodInput, today: date) -> None:
    if dates.end_date < today:
        raise InvalidFieldError("endDate", "These dates are already over")


def check_period_count(user_id: UUID, group_id: UUID | None) -> None:
    """Counted per group, so that the admins of one group cannot exhaust the user's limit."""
    statement = select(func.count()).where(
        AwayPeriod.user_id == user_id, AwayPeriod.group_id == group_id
    )
    if db.session.execute(statement).scalar_one() >= MAX_AWAY_PERIODS_PER_USER:
        raise RefusalError(
            "limit_reached",
            f"There can be up to {MAX_AWAY_PERIODS_PER_USER} sets of away dates. Remove one first.",
        )
