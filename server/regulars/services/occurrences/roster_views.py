"""The entries of an occurrence's In, waitlist, Out and no-reply lists."""

from dataclasses import fields
from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, Text, bindparam, case, func, select, union
from sqlalchemy.orm import aliased

from regulars.models import Membership, Occurrence, Rsvp, User, db
from regulars.models.member_names import build_member_name_column
from regulars.schemas.rsvps import RosterEntry, RsvpView
from regulars.services.accounts.member_names import MemberNames, load_member_names
from regulars.services.accounts.user_views import build_avatar_base_url, build_avatar_url

ATTENDEE_PREVIEW_COUNT = 4

# A former member stays on the lists of the past occurrences that they answered.
LISTED_USER_IDS = union(
    select(Membership.user_id).where(Membership.group_id == bindparam("group_id")),
    select(Rsvp.user_id).where(Rsvp.occurrence_id == bindparam("occurrence_id")),
)
ADMIN = aliased(User)


def build_rsvp_columns(group_id: SQLColumnExpression[UUID]) -> dict[str, SQLColumnExpression[Any]]:
    """Map the fields of `RsvpView` to columns of an outer-joined `Rsvp`."""
    admin_name = (
        select(build_member_name_column(group_id, ADMIN))
        .where(ADMIN.id == Rsvp.answered_by_id)
        .correlate_except(ADMIN)
        .scalar_subquery()
    )
    return {
        "answer": Rsvp.answer,
        "guests": func.coalesce(Rsvp.guests, 0),
        "note": func.coalesce(Rsvp.note, ""),
        "waitlist_position": Rsvp.waitlist_position,
        "is_answered_by_admin": Rsvp.is_answered_by_admin.is_(True),
        "admin_name": case((Rsvp.is_answered_by_admin, admin_name)),
        "is_automatic": Rsvp.is_automatic.is_(True),
        "first_answered_at": Rsvp.first_answered_at,
        "updated_at": Rsvp.updated_at,
    }


MEMBER_NAME = build_member_name_column(bindparam("group_id"))
COLUMN_BY_FIELD: dict[str, SQLColumnExpression[Any]] = {
    "user_id": User.id,
    "display_name": MEMBER_NAME,
    "avatar_url": bindparam("avatar_base_url", type_=Text) + User.avatar_key,
    "is_placeholder": User.is_placeholder,
    **build_rsvp_columns(bindparam("group_id")),
}
SELECT_ENTRIES = (
    select(*(COLUMN_BY_FIELD[field.name] for field in fields(RosterEntry)))
    .select_from(User)
    .outerjoin(Rsvp, (Rsvp.user_id == User.id) & (Rsvp.occurrence_id == bindparam("occurrence_id")))
    .order_by(
        func.coalesce(Rsvp.first_answered_at, Rsvp.updated_at), func.lower(MEMBER_NAME), User.id
    )
)
SELECT_ROSTER = SELECT_ENTRIES.where(User.id.in_(LISTED_USER_IDS))
SELECT_FIRST_ATTENDEES = SELECT_ENTRIES.where(Rsvp.is_on_roster).limit(ATTENDEE_PREVIEW_COUNT)


def list_roster(occurrence: Occurrence) -> list[RosterEntry]:
    return load_entries(SELECT_ROSTER, occurrence_id=occurrence.id, group_id=occurrence.group_id)


def list_first_attendees(occurrence_id: UUID, group_id: UUID) -> list[RosterEntry]:
    return load_entries(SELECT_FIRST_ATTENDEES, occurrence_id=occurrence_id, group_id=group_id)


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


def load_entries(statement: Select[*tuple[Any, ...]], **parameters: UUID) -> list[RosterEntry]:
    db.session.flush()
    rows = db.session.connection().execute(
        statement, {**parameters, "avatar_base_url": build_avatar_base_url()}
    )
    return [RosterEntry(*row) for row in rows.all()]
