"""Loads an object and checks the user's access to it, in one step.

A non-member gets the same 404 as for a missing row. Rows are locked in the order user, group,
occurrence (by id), channel. Access is read after the lock, to reflect a concurrent removal.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import Flag, auto
from typing import Any
from uuid import UUID

from flask import g
from sqlalchemy import bindparam, select

from regulars.context import get_now
from regulars.domain.enums import MessageKind, Role
from regulars.domain.errors import ForbiddenError, NotFoundError
from regulars.domain.tier import is_membership_read_only
from regulars.models import (
    IS_EARLIEST_MEMBERSHIP,
    Group,
    Membership,
    Message,
    Occurrence,
    Rsvp,
    Series,
    Session,
    User,
    db,
)
from regulars.models.accounts import IS_ACTIVE_SESSION
from regulars.models.entity_queries import EntityQuery
from regulars.models.member_names import build_suffix_column
from regulars.models.prepared_queries import PreparedQuery, Statement


class Permission(Flag):
    READ = 0
    WRITE = auto()
    ADMIN_READ = auto()
    ADMIN_WRITE = WRITE | ADMIN_READ


@dataclass(frozen=True)
class GroupAccess:
    user: User
    group: Group
    role: Role
    is_read_only: bool

    @property
    def is_admin(self) -> bool:
        return self.role is Role.ADMIN


@dataclass(frozen=True)
class OccurrenceAccess(GroupAccess):
    occurrence: Occurrence
    rsvp: Rsvp | None
    # Of the user's name in the group, so that their own answer needs no query for it.
    name_suffix: str


@dataclass(frozen=True)
class SeriesAccess(GroupAccess):
    series: Series


@dataclass(frozen=True)
class MessageAccess(GroupAccess):
    message: Message


SELECT_GROUPS = (
    select(Group, Membership.role, IS_EARLIEST_MEMBERSHIP)
    .join(Membership, Membership.group_id == Group.id)
    .where(Membership.user_id == bindparam("user_id"))
)
SELECT_GROUP = SELECT_GROUPS.where(Group.id == bindparam("group_id"))
SELECT_OCCURRENCE = (
    SELECT_GROUPS.add_columns(Occurrence, Rsvp, build_suffix_column(Group.id, Membership.user_id))
    .join(Occurrence, Occurrence.group_id == Group.id)
    .outerjoin(Rsvp, (Rsvp.occurrence_id == Occurrence.id) & (Rsvp.user_id == Membership.user_id))
    .where(Occurrence.id == bindparam("occurrence_id"))
)
SELECT_ACCESS_BY_PARAMETER: dict[str, Statement] = {
    "occurrence_id": SELECT_OCCURRENCE,
    "group_id": SELECT_GROUP,
}
ACCESS_QUERY_BY_PARAMETER = {
    name: EntityQuery(statement) for name, statement in SELECT_ACCESS_BY_PARAMETER.items()
}
ACCESS_AND_SESSION_QUERY_BY_PARAMETER = {
    name: EntityQuery(
        statement.add_columns(Session, User)
        .join(Session, Session.user_id == Membership.user_id)
        .join(Session.user)
        .where(IS_ACTIVE_SESSION)
    )
    for name, statement in SELECT_ACCESS_BY_PARAMETER.items()
}
# key_share=True means FOR NO KEY UPDATE, which does not block inserts that reference the row.
LOCK_GROUP = (
    select(Group.id).where(Group.id == bindparam("group_id")).with_for_update(key_share=True)
)
LOCK_OCCURRENCE = (
    select(Occurrence.id)
    .where(Occurrence.id == bindparam("occurrence_id"))
    .with_for_update(key_share=True)
)
LOCK_QUERY_BY_PARAMETER = {
    "occurrence_id": PreparedQuery(LOCK_OCCURRENCE.execution_options(autoflush=False)),
    "group_id": PreparedQuery(LOCK_GROUP),
}


def preload_access(
    user_id: UUID, session_id: UUID, target_ids: Mapping[str, UUID], *, lock: bool
) -> Sequence[Any] | None:
    """Return an active session and its user, and load the next `load_access_row` with them.

    `lock` locks the target first. Without it, the entities are snapshots for a read.
    None means that a row is missing. The caller then loads each alone, to refuse with its error.
    """
    for name, query in ACCESS_AND_SESSION_QUERY_BY_PARAMETER.items():
        if name in target_ids:
            if lock:
                LOCK_QUERY_BY_PARAMETER[name].load_rows(**{name: target_ids[name]})
            load_row = query.load_first if lock else query.load_snapshot
            parameters = {"user_id": user_id, "session_id": session_id, name: target_ids[name]}
            if row := load_row(**parameters, now=get_now()):
                g.access_row_by_key = {(user_id, name, target_ids[name], lock): row[:-2]}
                return row[-2:]
    return None


def load_access_row(user: User, name: str, target_id: UUID, *, lock: bool) -> Sequence[Any]:
    """`name` is a key of SELECT_ACCESS_BY_PARAMETER."""
    key = (user.id, name, target_id, lock)
    row: Sequence[Any] | None = g.get("access_row_by_key", {}).pop(key, None)
    if row is None:
        if lock:
            LOCK_QUERY_BY_PARAMETER[name].load_rows(**{name: target_id})
        row = ACCESS_QUERY_BY_PARAMETER[name].load_first(user_id=user.id, **{name: target_id})
    if row is None:
        raise NotFoundError
    return row


def list_group_accesses(user: User) -> list[GroupAccess]:
    """Return the user's groups in the order of joining."""
    rows = db.session.execute(
        SELECT_GROUPS.order_by(Membership.joined_at, Membership.join_sequence), {"user_id": user.id}
    )
    return [
        GroupAccess(user, group, role, is_read_only(user, is_earliest))
        for group, role, is_earliest in rows
    ]


def authorize_group(
    user: User, group_id: UUID, permission: Permission, *, lock: bool = False
) -> GroupAccess:
    group, role, is_earliest = load_access_row(user, "group_id", group_id, lock=lock)
    access = GroupAccess(user, group, role, is_read_only(user, is_earliest))
    check_permission(access, permission)
    return access


def authorize_occurrence(
    user: User, occurrence_id: UUID, permission: Permission, *, lock: bool = False
) -> OccurrenceAccess:
    group, role, is_earliest, occurrence, rsvp, name_suffix = load_access_row(
        user, "occurrence_id", occurrence_id, lock=lock
    )
    access = OccurrenceAccess(
        user, group, role, is_read_only(user, is_earliest), occurrence, rsvp, name_suffix
    )
    check_permission(access, permission)
    return access


def authorize_series(
    user: User, series_id: UUID, permission: Permission, *, lock: bool = False
) -> SeriesAccess:
    """`lock` locks the group, which serializes all changes to its series."""
    group_id = db.session.scalar(select(Series.group_id).where(Series.id == series_id))
    if group_id is None:
        raise NotFoundError
    access = authorize_group(user, group_id, permission, lock=lock)
    series = db.session.get_one(Series, series_id)
    return SeriesAccess(user, access.group, access.role, access.is_read_only, series)


def authorize_message(
    user: User, message_id: UUID, permission: Permission, *, lock: bool = False
) -> MessageAccess:
    """`lock` locks the group. No member can act on a status message."""
    message = db.session.get(Message, message_id)
    if message is None or message.kind is MessageKind.STATUS:
        raise NotFoundError
    access = authorize_group(user, message.group_id, permission, lock=lock)
    return MessageAccess(user, access.group, access.role, access.is_read_only, message)


def load_member(access: GroupAccess, user_id: UUID) -> tuple[User, Membership]:
    """Return another member of the group that `access` grants."""
    row = db.session.execute(
        select(User, Membership)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.group_id == access.group.id, User.id == user_id)
    ).first()
    if row is None:
        raise NotFoundError(message="This person is no longer in the group")
    user, membership = row
    return user, membership


def check_permission(access: GroupAccess, permission: Permission) -> None:
    if Permission.ADMIN_READ in permission and not access.is_admin:
        raise ForbiddenError("admin_required", "Only admins can do this")
    if Permission.WRITE in permission and access.is_read_only:
        raise ForbiddenError("read_only", "This group is read-only without Premium")


def is_read_only(user: User, is_earliest_membership: bool) -> bool:
    return is_membership_read_only(user.has_premium(get_now()), is_earliest_membership)
