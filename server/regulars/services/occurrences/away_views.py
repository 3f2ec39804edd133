"""Away periods, with the occurrences that they cover."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from regulars.context import get_now
from regulars.domain.enums import Answer, Status
from regulars.domain.local_time import convert_to_local
from regulars.models import AwayPeriod, Group, Membership, Occurrence, Rsvp, User, db
from regulars.schemas.standing_answers import (
    AwayPeriodView,
    InOccurrenceView,
    MemberAwayPeriodListView,
    MemberAwayPeriodView,
)
from regulars.services.accounts.member_names import load_member_names
from regulars.services.accounts.user_views import build_avatar_url
from regulars.services.authorization import GroupAccess, list_group_accesses
from regulars.services.occurrences.away_coverage import compute_earliest_today, load_user_periods
from regulars.services.occurrences.away_periods import can_admin_change


@dataclass(frozen=True)
class FutureAnswers:
    """The future occurrences of some groups, and the In answers of some members for them."""

    group_by_id: dict[UUID, Group]
    occurrences: Sequence[Occurrence]
    in_rsvp_by_key: dict[tuple[UUID, UUID], Rsvp]

    def list_covered_occurrences(self, period: AwayPeriod) -> list[Occurrence]:
        return [
            item
            for item in self.occurrences
            if period.covers_occurrence(item, self.group_by_id[item.group_id].time_zone)
        ]

    def build_period_view(self, period: AwayPeriod) -> AwayPeriodView:
        covered = self.list_covered_occurrences(period)
        in_occurrences = [
            build_in_occurrence_view(self.group_by_id[item.group_id], item, rsvp)
            for item in covered
            if (rsvp := self.in_rsvp_by_key.get((item.id, period.user_id)))
        ]
        return AwayPeriodView(
            id=period.id,
            user_id=period.user_id,
            start_date=period.start_date,
            end_date=period.end_date,
            group_id=period.group_id,
            group_name=self.group_by_id[period.group_id].name if period.group_id else None,
            occurrence_title=covered[0].title if period.occurrence_id and covered else None,
            is_entered_by_admin=period.is_entered_by_admin,
            out_count=len(covered) - len(in_occurrences),
            in_occurrences=in_occurrences,
        )

    def is_listed(self, period: AwayPeriod) -> bool:
        """A period for one occurrence has no effect once that is cancelled or on another day."""
        return period.occurrence_id is None or self.list_covered_occurrences(period) != []


def load_future_answers(
    accesses: Sequence[GroupAccess], user_ids: Collection[UUID]
) -> FutureAnswers:
    group_by_id = {access.group.id: access.group for access in accesses}
    occurrences = db.session.scalars(
        select(Occurrence)
        .where(Occurrence.group_id.in_(group_by_id), Occurrence.status != Status.CANCELLED)
        .where(Occurrence.ends_at > get_now(), Occurrence.starts_at > get_now())
        .order_by(Occurrence.starts_at, Occurrence.id)
    ).all()
    rsvps = db.session.scalars(
        select(Rsvp)
        .where(Rsvp.occurrence_id.in_([item.id for item in occurrences]))
        .where(Rsvp.user_id.in_(user_ids), Rsvp.answer == Answer.IN)
    )
    rsvp_by_key = {(rsvp.occurrence_id, rsvp.user_id): rsvp for rsvp in rsvps}
    return FutureAnswers(group_by_id, occurrences, rsvp_by_key)


def build_in_occurrence_view(group: Group, occurrence: Occurrence, rsvp: Rsvp) -> InOccurrenceView:
    return InOccurrenceView(
        id=occurrence.id,
        title=occurrence.title,
        group_name=group.name,
        local_starts_at=convert_to_local(occurrence.starts_at, group.time_zone),
        waitlist_position=rsvp.waitlist_position,
    )


def build_own_period_view(user: User, period: AwayPeriod) -> AwayPeriodView:
    return load_future_answers(list_group_accesses(user), [user.id]).build_period_view(period)


def list_own_periods(user: User) -> list[AwayPeriodView]:
    periods = load_user_periods(user)
    if not periods:
        return []
    accesses = list_group_accesses(user)
    answers, today = load_future_answers(accesses, [user.id]), compute_earliest_today(accesses)
    return [
        answers.build_period_view(period)
        for period in periods
        if period.end_date >= today and answers.is_listed(period)
    ]


def build_member_period_view(access: GroupAccess, period: AwayPeriod) -> MemberAwayPeriodView:
    [view] = build_member_period_views(access, [(period, db.session.get_one(User, period.user_id))])
    return view


def list_member_periods(access: GroupAccess) -> MemberAwayPeriodListView:
    group = access.group
    rows = db.session.execute(
        select(AwayPeriod, User)
        .join(User, User.id == AwayPeriod.user_id)
        .join(Membership, (Membership.user_id == User.id) & (Membership.group_id == group.id))
        .where(AwayPeriod.group_id.is_(None) | (AwayPeriod.group_id == group.id))
        .where(AwayPeriod.end_date >= compute_earliest_today([access]))
        .order_by(AwayPeriod.start_date, AwayPeriod.end_date, User.display_name, AwayPeriod.id)
    )
    return MemberAwayPeriodListView(
        group_name=group.name,
        is_read_only=access.is_read_only,
        items=build_member_period_views(access, [(period, user) for period, user in rows]),
    )


def build_member_period_views(
    access: GroupAccess, rows: Sequence[tuple[AwayPeriod, User]]
) -> list[MemberAwayPeriodView]:
    answers = load_future_answers([access], {user.id for _, user in rows})
    names = load_member_names(access.group.id)
    return [
        MemberAwayPeriodView(
            **dict(answers.build_period_view(period)),
            display_name=names.get_name(user),
            avatar_url=build_avatar_url(user.avatar_key),
            can_delete=can_admin_change(access, period),
        )
        for period, user in rows
        if answers.is_listed(period)
    ]
