"""The unfinished work of an admin, which the Groups screen lists."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import BindParameter, bindparam, select, true, union_all

from regulars.context import get_now
from regulars.domain.attendance import ANALYTICS_OCCURRENCE_COUNT
from regulars.domain.enums import Status
from regulars.domain.local_time import convert_to_local
from regulars.domain.shortfalls import LATE_DROPOUT_WINDOW, compute_shortfall, is_short
from regulars.models import ANY_GROUP_ID, Group, Occurrence, db
from regulars.schemas.todo_items import ShortfallView, TodoItemView, TodoKind, TodoOccurrenceView
from regulars.services.authorization import GroupAccess
from regulars.services.costs.claims import count_pending_claims
from regulars.services.occurrences.attendance_history import (
    LATEST_START_FIRST,
    build_held_condition,
)
from regulars.services.occurrences.dropouts import list_dropout_names
from regulars.services.occurrences.manual_reminders import load_reminder_candidates
from regulars.services.occurrences.substitute_requests import build_request_view

NOW: BindParameter[datetime] = bindparam("now")
# Only the occurrences that count in the analytics, so that old ones do not accumulate.
RECENT_OCCURRENCES = (
    select(Occurrence.id, Occurrence.has_unmarked_roster.label("is_unmarked"))
    .where(build_held_condition(Group.id))
    .order_by(*LATEST_START_FIRST)
    .limit(ANALYTICS_OCCURRENCE_COUNT)
    .lateral()
)
SELECT_UNMARKED_IDS = (
    select(RECENT_OCCURRENCES.c.id)
    .select_from(Group)
    .join(RECENT_OCCURRENCES, true())
    .where(Group.id == ANY_GROUP_ID, RECENT_OCCURRENCES.c.is_unmarked)
)
SELECT_SHORT_IDS = select(Occurrence.id).where(
    Occurrence.group_id == ANY_GROUP_ID,
    Occurrence.ends_at > NOW,
    Occurrence.starts_at > NOW,
    Occurrence.rsvp_opens_at <= NOW,
    Occurrence.status != Status.CANCELLED,
    Occurrence.roster_count < Occurrence.threshold,
)
SELECT_SHORT_AND_UNMARKED = (
    select(Occurrence)
    .where(Occurrence.id.in_(union_all(SELECT_UNMARKED_IDS, SELECT_SHORT_IDS)))
    .order_by(Occurrence.starts_at, Occurrence.id)
)


def list_todo_items(
    accesses: Sequence[GroupAccess], reported_message_counts: Mapping[UUID, int]
) -> list[TodoItemView]:
    """Return the items of the groups that the user can manage, the most urgent kind first."""
    groups = {
        access.group.id: access.group
        for access in accesses
        if access.is_admin and not access.is_read_only
    }
    if not groups:
        return []
    occurrences = db.session.scalars(
        SELECT_SHORT_AND_UNMARKED, {"group_ids": list(groups), "now": get_now()}
    ).all()
    return [
        *list_shortfall_items(accesses, occurrences),
        *list_count_items(TodoKind.REPORTED_MESSAGES, groups, reported_message_counts),
        *list_attendance_items(groups, occurrences),
        *list_count_items(TodoKind.PAYMENT_CLAIMS, groups, count_pending_claims(accesses)),
    ]


def list_shortfall_items(
    accesses: Sequence[GroupAccess], occurrences: Sequence[Occurrence]
) -> list[TodoItemView]:
    """Only the first item has details, so that the query count does not grow with the items."""
    now = get_now()
    access_by_group_id = {access.group.id: access for access in accesses}
    items: list[TodoItemView] = []
    for occurrence in occurrences:
        is_due = occurrence.request_time <= now or occurrence.starts_at <= now + LATE_DROPOUT_WINDOW
        if not (is_due and is_short(occurrence, now)):
            continue
        access, count = access_by_group_id[occurrence.group_id], compute_shortfall(occurrence)
        item = build_occurrence_item(TodoKind.SHORTFALL, access.group, occurrence, count)
        item.shortfall = None if items else build_shortfall_view(access, occurrence)
        items.append(item)
    return items


def build_shortfall_view(access: GroupAccess, occurrence: Occurrence) -> ShortfallView:
    members = load_reminder_candidates(access.group, occurrence)
    return ShortfallView(
        dropout_names=list_dropout_names(occurrence),
        substitute_request=build_request_view(access, occurrence, members),
    )


def list_count_items(
    kind: TodoKind, groups: Mapping[UUID, Group], count_by_group_id: Mapping[UUID, int]
) -> list[TodoItemView]:
    return [
        TodoItemView(kind=kind, group_id=group_id, count=count_by_group_id[group_id])
        for group_id in groups
        if count_by_group_id.get(group_id)
    ]


def list_attendance_items(
    groups: Mapping[UUID, Group], occurrences: Sequence[Occurrence]
) -> list[TodoItemView]:
    """Return one item for each group, with its latest unmarked occurrence."""
    now, items = get_now(), []
    for group in groups.values():
        unmarked = [row for row in occurrences if row.group_id == group.id and row.ends_at <= now]
        if unmarked:
            kind = TodoKind.UNMARKED_ATTENDANCE
            items.append(build_occurrence_item(kind, group, unmarked[-1], len(unmarked)))
    return items


def build_occurrence_item(
    kind: TodoKind, group: Group, occurrence: Occurrence, count: int
) -> TodoItemView:
    return TodoItemView(
        kind=kind,
        group_id=group.id,
        count=count,
        occurrence=TodoOccurrenceView(
            id=occurrence.id,
            title=occurrence.title,
            starts_at=occurrence.starts_at,
            local_starts_at=convert_to_local(occurrence.starts_at, group.time_zone),
        ),
    )
