"""Builds the group views for one user's access."""

from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, select

from regulars.context import build_public_url, get_now
from regulars.domain.enums import Status
from regulars.domain.tier import can_add_group
from regulars.models import ANY_GROUP_ID, Membership, Series, User, db
from regulars.schemas.groups import GroupCardView, GroupDetailView, GroupListView, GroupView
from regulars.schemas.money import build_currency_view
from regulars.schemas.series import SeriesView
from regulars.services.authorization import GroupAccess, list_group_accesses
from regulars.services.chat.announcement_receipts import find_pinned_announcement
from regulars.services.chat.message_reports import (
    count_reported_messages,
    count_reported_messages_by_group,
)
from regulars.services.chat.read_markers import count_unread, count_unread_by_group
from regulars.services.costs.ledger import load_owed_minor
from regulars.services.groups.members import is_last_admin, is_only_account
from regulars.services.groups.received_invitations import build_received_invitation_views
from regulars.services.groups.setup_guide import build_setup_guide
from regulars.services.groups.todo_items import list_todo_items
from regulars.services.groups.unseen_changes import list_unseen_changes
from regulars.services.media.group_pictures import build_group_picture
from regulars.services.occurrences.occurrence_views import (
    get_next_occurrences,
    list_open_occurrences,
    list_upcoming_occurrences,
)
from regulars.services.occurrences.roster_views import list_first_attendees
from regulars.services.series.break_views import find_next_break, list_break_views

SELECT_MEMBERSHIP_SUMMARIES = (
    select(
        Membership.group_id,
        func.count(),
        func.bool_or((Membership.user_id == bindparam("user_id")) & Membership.is_muted),
    )
    .where(Membership.group_id == ANY_GROUP_ID)
    .group_by(Membership.group_id)
)
SELECT_ACTIVE_SERIES = (
    select(Series)
    .where(Series.group_id == bindparam("group_id"), Series.active)
    .order_by(Series.created_at)
)


class MembershipSummary(NamedTuple):
    member_count: int = 0
    is_muted: bool = False


def load_membership_summaries(accesses: Sequence[GroupAccess]) -> dict[UUID, MembershipSummary]:
    """`accesses` belong to one user. A group that was deleted meanwhile has the defaults."""
    if not accesses:
        return {}
    rows = db.session.execute(
        SELECT_MEMBERSHIP_SUMMARIES,
        {"user_id": accesses[0].user.id, "group_ids": [access.group.id for access in accesses]},
    )
    summaries = {group_id: MembershipSummary(count, is_muted) for group_id, count, is_muted in rows}
    return defaultdict(MembershipSummary, summaries)


def build_group_view(
    access: GroupAccess, summary: MembershipSummary, unread_count: int, reported_message_count: int
) -> GroupView:
    group = access.group
    return GroupView(
        id=group.id,
        name=group.name,
        picture=build_group_picture(group),
        description=group.description,
        time_zone=group.time_zone,
        default_threshold=group.default_threshold,
        member_count=summary.member_count,
        is_muted=summary.is_muted,
        unread_count=unread_count,
        reported_message_count=reported_message_count,
        role=access.role,
        is_read_only=access.is_read_only,
        invite_code=group.invite_code if access.is_admin else None,
        invite_url=build_public_url(f"/join/{group.invite_code}") if access.is_admin else None,
    )


def build_group_list(user: User) -> GroupListView:
    accesses = list_group_accesses(user)
    summaries = load_membership_summaries(accesses)
    unread_counts = count_unread_by_group(user.id)
    reported_message_counts = count_reported_messages_by_group(accesses)
    next_occurrences = get_next_occurrences(accesses)
    breaks = list_break_views([access.group for access in accesses])
    unseen_changes = list_unseen_changes(accesses, next_occurrences)
    return GroupListView(
        items=[
            GroupCardView(
                **dict(
                    build_group_view(
                        access,
                        summaries[access.group.id],
                        unread_counts.get(access.group.id, 0),
                        reported_message_counts.get(access.group.id, 0),
                    )
                ),
                next_occurrence=next_occurrences.get(access.group.id),
                next_break=find_next_break(
                    breaks, access.group.id, next_occurrences.get(access.group.id)
                ),
                unseen_changes=unseen_changes[access.group.id],
            )
            for access in accesses
        ],
        next_cursor=None,
        open_occurrences=list_open_occurrences(accesses),
        todo_items=list_todo_items(accesses, reported_message_counts),
        invitations=build_received_invitation_views(user),
        can_add_group=can_add_group(user.has_premium(get_now()), len(accesses)),
    )


def build_group_detail(access: GroupAccess) -> GroupDetailView:
    group_id = access.group.id
    page = list_upcoming_occurrences([access])
    next_occurrence = next(
        (view for view in page.items if view.status is not Status.CANCELLED), None
    )
    active_series = db.session.scalars(SELECT_ACTIVE_SERIES, {"group_id": group_id})
    group_view = build_group_view(
        access,
        load_membership_summaries([access])[group_id],
        count_unread(access),
        count_reported_messages(access),
    )
    return GroupDetailView(
        **dict(group_view),
        is_last_admin=is_last_admin(access),
        currency=build_currency_view(access.group.currency),
        owed_minor=load_owed_minor(group_id, access.user.id) if access.group.has_ledger else None,
        is_only_account=is_only_account(access),
        occurrences=page.items,
        next_cursor=page.next_cursor,
        next_occurrence_attendees=list_first_attendees(next_occurrence.id, next_occurrence.group_id)
        if next_occurrence
        else [],
        series=[SeriesView.model_validate(series) for series in active_series],
        breaks=list_break_views([access.group]),
        announcement=find_pinned_announcement(access),
        setup_guide=build_setup_guide(access, group_view.member_count),
    )
