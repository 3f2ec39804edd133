"""Functions that add one kind of row, shared by the seed files."""

import unicodedata
from collections.abc import Mapping, Sequence
from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import NAMESPACE_URL, UUID, uuid5

from dateutil.rrule import WEEKLY, rrule, weekday
from sqlalchemy import select

from regulars.context import get_now
from regulars.domain.enums import Answer, Role
from regulars.domain.limits import INVITATION_LIFETIME_DAYS
from regulars.domain.local_time import convert_to_instant, convert_to_local
from regulars.domain.money import get_default_currency
from regulars.domain.recurrence import build_rule
from regulars.models import (
    Attendance,
    EmailInvitation,
    Group,
    Membership,
    Occurrence,
    Series,
    User,
    db,
)
from regulars.services.accounts.member_names import assign_member_name
from regulars.services.groups.placeholder_members import add_placeholder_members
from regulars.services.occurrences.occurrences import add_occurrence
from regulars.services.occurrences.roster_placement import add_empty_rsvp, set_party
from regulars.services.series.generation import build_schedule, extend_series
from regulars.services.tokens import hash_token

TIME_ZONE = "Europe/London"


def derive_id(name: str) -> UUID:
    """Return the same id for `name` in every seed; an avatar's colour depends on it."""
    return uuid5(NAMESPACE_URL, name)


def get_local_now() -> datetime:
    return convert_to_local(get_now(), TIME_ZONE)


def find_next_date(day: weekday, start_local: time) -> date:
    local_now = get_local_now()
    rule = rrule(WEEKLY, byweekday=day, dtstart=datetime.combine(local_now.date(), start_local))
    return rule.after(local_now).date()


def add_user(display_name: str) -> User:
    """Add a verified user who has no password."""
    ascii_name = unicodedata.normalize("NFKD", display_name).encode("ascii", "ignore").decode()
    user = User(
        id=derive_id(display_name),
        email=f"{ascii_name.lower().replace(' ', '.')}@example.com",
        display_name=display_name,
        is_email_verified=True,
        created_at=get_now() - timedelta(days=120),
    )
    db.session.add(user)
    return user


def add_group(name: str, members: Sequence[User], *, age: timedelta, **fields: Any) -> Group:
    """Add a group that all `members` joined `age` ago. The first of them is its admin."""
    created_at = get_now() - age
    db.session.flush()
    group = Group(
        id=derive_id(name),
        name=name,
        time_zone=TIME_ZONE,
        created_by=members[0].id,
        created_at=created_at,
        **fields,
    )
    group.set_currency(get_default_currency(TIME_ZONE))
    db.session.add(group)
    db.session.flush()
    db.session.add_all(
        Membership(
            group_id=group.id,
            user_id=member.id,
            role=Role.ADMIN if index == 0 else Role.MEMBER,
            joined_at=created_at,
        )
        for index, member in enumerate(members)
    )
    for member in members:
        assign_member_name(group.id, member)
    return group


def add_placeholder_member(group: Group, display_name: str) -> User:
    [user] = add_placeholder_members(group, [display_name])
    get_membership(group, user).joined_at = group.created_at
    return user


def add_invitation(group: Group, admin: User, display_name: str, email: str) -> None:
    """Add a pending invitation without sending its email."""
    invited_at = get_now() - timedelta(days=2)
    db.session.add(
        EmailInvitation(
            id=derive_id(email),
            group_id=group.id,
            email=email,
            email_hash=hash_token(email),
            display_name=display_name,
            email_count=1,
            invited_by_id=admin.id,
            invited_at=invited_at,
            expires_at=invited_at + timedelta(days=INVITATION_LIFETIME_DAYS),
        )
    )


def get_membership(group: Group, user: User) -> Membership:
    return db.session.get_one(Membership, (group.id, user.id))


def add_series(group: Group, **fields: Any) -> tuple[list[Occurrence], list[Occurrence]]:
    """Add a series, and return its past and its future occurrences, both in start order."""
    series = Series(group_id=group.id, created_at=group.created_at, **fields)
    db.session.add(series)
    db.session.flush()
    rule = build_rule(build_schedule(series, TIME_ZONE))
    past = [
        add_occurrence(
            **series.get_template_values(),
            group_id=group.id,
            series_id=series.id,
            recurrence_date=local_start.date(),
            starts_at=convert_to_instant(local_start.date(), series.start_local, TIME_ZONE),
        )
        for local_start in rule.between(rule[0], get_local_now(), inc=True)
    ]
    extend_series(series, TIME_ZONE)
    future = db.session.scalars(
        select(Occurrence)
        .where(Occurrence.series_id == series.id, Occurrence.starts_at > get_now())
        .order_by(Occurrence.starts_at)
    )
    return past, list(future)


def add_rsvp(
    occurrence: Occurrence, user: User, answer: Answer, *, guests: int = 0, note: str = ""
) -> None:
    """Add an RSVP, on the waitlist if it does not fit, and update the occurrence's totals."""
    answer_index = occurrence.roster_count + occurrence.waitlist_count
    first_answer_at = min(occurrence.rsvp_opens_at, get_now() - timedelta(hours=1))
    rsvp = add_empty_rsvp(occurrence, user, first_answer_at + timedelta(seconds=answer_index))
    rsvp.note, rsvp.answered_by_id = note, user.id
    set_party(occurrence, rsvp, answer, guests)


def add_rsvps(occurrence: Occurrence, users: Sequence[User], answer: Answer) -> None:
    for user in users:
        add_rsvp(occurrence, user, answer)


def add_attendance(occurrence: Occurrence, attended_by_user: Mapping[User, bool]) -> None:
    """Record attendance, unless the occurrence is still in progress."""
    if occurrence.ends_at > get_now():
        return
    occurrence.attendance_saved_at = occurrence.ends_at
    db.session.add_all(
        Attendance(occurrence_id=occurrence.id, user_id=user.id, attended=attended)
        for user, attended in attended_by_user.items()
    )
