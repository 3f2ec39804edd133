"""The entries of an occurrence's In, waitlist, Out and no-reply lists."""

from dataclasses import fields
from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression, Text, Uuid, bindparam, case, func, select
from sqlalchemy.orm import aliased

from regulars.models import MemberName, Membership, Occurrence, Rsvp, User
from regulars.models.conditions import bind_opaque_parameter
from regulars.models.member_names import build_member_name_column, build_suffix_condition
from regulars.models.prepared_queries import PreparedQuery
from regulars.schemas.rsvps import RosterEntry, RsvpView
from regulars.services.accounts.member_names import MemberNames, load_member_names
from regulars.services.accounts.user_views import build_avatar_base_url, build_avatar_url

ATTENDEE_PREVIEW_COUNT = 4

ADMIN = aliased(User)


def build_rsvp_columns(
    group_id: SQLColumnExpression[UUID], rsvp: type[Rsvp] = Rsvp
) -> dict[str, SQLColumnExpression[Any]]:
    """Map the fields of `RsvpView` to columns of the outer-joined `rsvp`, which may be an alias."""
    admin_name = (
        select(build_member_name_column(group_id, ADMIN))
        .where(ADMIN.id == rsvp.answered_by_id)
        .correlate_except(ADMIN)
        .scalar_subquery()
    )
    return {
        "answer": rsvp.answer,
        "guests": func.coalesce(rsvp.guests, 0),
        "note": func.coalesce(rsvp.note, ""),
        "waitlist_position": rsvp.waitlist_position,
        "is_answered_by_admin": rsvp.is_answered_by_admin.is_(True),
        "admin_name": case((rsvp.is_answered_by_admin, admin_name)),
        "is_automatic": rsvp.is_automatic.is_(True),
        "first_answered_at": rsvp.first_answered_at,
        "updated_at": rsvp.updated_at,
    }


GROUP_ID = bind_opaque_parameter("group_id", Uuid())
OCCURRENCE_ID = bind_opaque_parameter("occurrence_id", Uuid())
MEMBER = select(Membership.user_id).where(Membership.group_id == GROUP_ID).subquery()
RSVP = aliased(Rsvp, select(Rsvp).where(Rsvp.occurrence_id == OCCURRENCE_ID).subquery())
# A join, because a subquery for each row would double the time of a large roster.
MEMBER_NAME = User.display_name + func.coalesce(MemberName.suffix, "")
COLUMN_BY_FIELD: dict[str, SQLColumnExpression[Any]] = {
    "user_id": User.id,
    "display_name": MEMBER_NAME,
    "avatar_url": bindparam("avatar_base_url", type_=Text) + User.avatar_key,
    "is_placeholder": User.is_placeholder,
    **build_rsvp_columns(GROUP_ID, RSVP),
}
SELECT_ENTRIES = (
    select(*(COLUMN_BY_FIELD[field.name] for field in fields(RosterEntry)))
    .select_from(MEMBER)
    # A former member stays on the lists of the past occurrences that they answered.
    .join(RSVP, RSVP.user_id == MEMBER.c.user_id, full=True)
    .join(User, User.id == func.coalesce(MEMBER.c.user_id, RSVP.user_id))
    .outerjoin(MemberName, build_suffix_condition(GROUP_ID, User.id))
    .order_by(
        func.coalesce(RSVP.first_answered_at, RSVP.updated_at), func.lower(MEMBER_NAME), User.id
    )
)
ROSTER_QUERY = PreparedQuery(SELECT_ENTRIES)
FIRST_ATTENDEES_QUERY = PreparedQuery(
    SELECT_ENTRIES.where(RSVP.is_on_roster).limit(ATTENDEE_PREVIEW_COUNT)
)


def list_roster(occurrence: Occurrence) -> list[RosterEntry]:
    return load_entries(ROSTER_QUERY, occurrence_id=occurrence.id, group_id=occurrence.group_id)


def list_first_attendees(occurrence_id: UUID, group_id: UUID) -> list[RosterEntry]:
    return load_entries(FIRST_ATTENDEES_QUERY, occurrence_id=occurrence_id, group_id=group_id)


def build_rsvp_view(rsvp: Rsvp, group_id: UUID) -> RsvpView:
    view = RsvpView.model_validate(rsvp)
    if rsvp.is_answered_by_admin:
        view.admin_name = load_member_names(group_id).get_admin_name(rsvp)
    return view


def build_roster_entry(user: User, rsvp: Rsvp, names: MemberNames) -> RosterEntry:
    return RosterEntry(
        user_id=user.id,
        display_name=names.get_name(user),
        avatar_url=build_avatar_url(user.avatar_key),
        is_placeholder=user.is_placeholder,
        answer=rsvp.answer,
        guests=rsvp.guests,
        note=rsvp.note,
        waitlist_position=rsvp.waitlist_position,
        is_answered_by_admin=rsvp.is_answered_by_admin,
        is_automatic=rsvp.is_automatic,
        admin_name=names.get_admin_name(rsvp),
        first_answered_at=rsvp.first_answered_at,
        updated_at=rsvp.updated_at,
    )


def load_entries(query: PreparedQuery, **parameters: UUID) -> list[RosterEntry]:
    rows = query.load_rows(**parameters, avatar_base_url=build_avatar_base_url())
    return [RosterEntry(*row) for row in rows]
