"""The views of occurrences for one user."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from regulars.context import build_public_url, get_now
from regulars.domain.enums import StandingChoice, Status
from regulars.domain.local_time import compute_utc_offset_min, convert_to_local
from regulars.domain.roster import compute_remaining_capacity
from regulars.domain.status import LOCATION_LEAD_TIME, compute_status, is_accepting_rsvps
from regulars.models import AwayPeriod, Occurrence, Rsvp
from regulars.models.prepared_queries import PreparedQuery
from regulars.schemas.money import build_currency_view
from regulars.schemas.occurrences import OccurrenceDetailView, OccurrencePage, OccurrenceView
from regulars.schemas.rsvps import RsvpView
from regulars.services.authorization import GroupAccess, OccurrenceAccess
from regulars.services.occurrences.away_coverage import (
    compute_away_scope,
    list_away_user_ids,
    load_user_periods,
)
from regulars.services.occurrences.lineup_views import build_lineup_summary
from regulars.services.occurrences.manual_reminders import (
    compute_next_manual_reminder_at,
    list_unreachable_user_ids,
    load_reminder_candidates,
)
from regulars.services.occurrences.occurrence_queries import (
    FIRST_PAST_PAGE_QUERY,
    FIRST_UPCOMING_PAGE_QUERY,
    LATER_PAST_PAGE_QUERY,
    LATER_UPCOMING_PAGE_QUERY,
    NEXT_PER_GROUP_QUERY,
    OPEN_QUERY,
    PAGE_SIZE,
    RSVP_COLUMN_BY_FIELD,
    STORED_FIELDS,
    OccurrenceRow,
    get_stored_values,
)
from regulars.services.occurrences.own_participation import (
    find_own_attendance,
    has_applicable_standing_in,
)
from regulars.services.occurrences.roster_views import (
    build_rsvp_view,
    list_roster,
)
from regulars.services.occurrences.substitute_requests import build_request_view
from regulars.services.pagination import decode_cursor, encode_cursor


def list_upcoming_occurrences(accesses: Sequence[GroupAccess], cursor: str = "") -> OccurrencePage:
    query = LATER_UPCOMING_PAGE_QUERY if cursor else FIRST_UPCOMING_PAGE_QUERY
    return build_page(load_views(query, accesses, cursor))


def list_past_occurrences(access: GroupAccess, cursor: str) -> OccurrencePage:
    query = LATER_PAST_PAGE_QUERY if cursor else FIRST_PAST_PAGE_QUERY
    return build_page(load_views(query, [access], cursor))


def get_next_occurrences(accesses: Sequence[GroupAccess]) -> dict[UUID, OccurrenceView]:
    """Map each group id to its first upcoming occurrence that is not cancelled."""
    return {view.group_id: view for view in load_views(NEXT_PER_GROUP_QUERY, accesses)}


def list_open_occurrences(accesses: Sequence[GroupAccess]) -> list[OccurrenceView]:
    return load_views(OPEN_QUERY, [access for access in accesses if not access.is_read_only])


def build_occurrence_view(
    access: GroupAccess, occurrence: Occurrence, rsvp: Rsvp | None, now: datetime
) -> OccurrenceView:
    my_rsvp = build_rsvp_view(rsvp, occurrence.group_id) if rsvp else None
    return OccurrenceView(**build_view_values(access, occurrence, now), my_rsvp=my_rsvp)


def build_view_values(
    access: GroupAccess,
    occurrence: Occurrence,
    now: datetime,
    away_periods: Sequence[AwayPeriod] = (),
) -> dict[str, Any]:
    """Return all fields of `OccurrenceView` but `my_rsvp`.

    `occurrence` can be an `OccurrenceRow`, which must have every attribute used here.
    """
    group = access.group
    time_zone, starts_at = group.time_zone, occurrence.starts_at
    status = compute_status(occurrence, now)
    decides_at = occurrence.decision_due_at
    return dict(
        zip(STORED_FIELDS, get_stored_values(occurrence), strict=True),
        group_name=group.name,
        location_opens_at=starts_at - LOCATION_LEAD_TIME,
        local_starts_at=convert_to_local(starts_at, time_zone),
        local_ends_at=convert_to_local(occurrence.ends_at, time_zone),
        local_rsvp_opens_at=convert_to_local(
            occurrence.rsvp_opens_at.replace(microsecond=0), time_zone
        ),
        decides_at=decides_at,
        local_decides_at=decides_at and convert_to_local(decides_at, time_zone),
        utc_offset_min=compute_utc_offset_min(starts_at, time_zone),
        time_zone=time_zone,
        status=status,
        currency=build_currency_view(group.currency),
        remaining_capacity=compute_remaining_capacity(occurrence.capacity, occurrence.roster_count),
        away_scope=compute_away_scope(away_periods, occurrence, time_zone)
        if away_periods and status is Status.SCHEDULED
        else None,
        can_rsvp=is_accepting_rsvps(occurrence, now) and not access.is_read_only,
        is_read_only=access.is_read_only,
        is_attendance_missing=access.is_admin
        and status is Status.COMPLETED
        and occurrence.has_unmarked_roster,
    )


def build_occurrence_detail(access: OccurrenceAccess) -> OccurrenceDetailView:
    occurrence = access.occurrence
    now = get_now()
    roster = list_roster(occurrence)
    can_remind = access.is_admin and is_accepting_rsvps(occurrence, now)
    members = load_reminder_candidates(access.group, occurrence) if can_remind else []
    status = compute_status(occurrence, now)
    is_scheduled = status is Status.SCHEDULED
    away_periods = load_user_periods(access.user) if is_scheduled else []
    values = build_view_values(access, occurrence, now, away_periods)
    return OccurrenceDetailView(
        **values,
        my_attendance=find_own_attendance(access) if status is Status.COMPLETED else None,
        will_answer_in=is_scheduled
        and not values["away_scope"]
        and has_applicable_standing_in(access),
        my_rsvp=build_rsvp_view(access.rsvp, occurrence.group_id) if access.rsvp else None,
        role=access.role,
        share_url=build_public_url(f"/events/{occurrence.id}"),
        lineup=build_lineup_summary(access),
        next_manual_reminder_at=compute_next_manual_reminder_at(occurrence, now)
        if access.is_admin
        else None,
        unreachable_user_ids=list_unreachable_user_ids(members, roster) if can_remind else [],
        if_needed_user_ids=[
            member.user_id
            for member in members
            if member.standing_answer is StandingChoice.IF_NEEDED
        ],
        substitute_request=build_request_view(access, occurrence, members)
        if can_remind and occurrence.threshold > 0
        else None,
        away_user_ids=list_away_user_ids(occurrence) if is_scheduled and access.is_admin else [],
        roster=roster,
    )


def load_views(
    query: PreparedQuery, accesses: Sequence[GroupAccess], cursor: str = ""
) -> list[OccurrenceView]:
    cursor_instant, cursor_id = decode_cursor(cursor) if cursor else (None, None)
    if not accesses:
        return []
    now = get_now()
    access_by_group_id = {access.group.id: access for access in accesses}
    values = query.load_rows(
        user_id=accesses[0].user.id,
        group_ids=list(access_by_group_id),
        now=now,
        cursor_instant=cursor_instant,
        cursor_id=cursor_id,
    )
    rows: list[Any] = list(map(OccurrenceRow._make, values))
    has_unopened = any(row.rsvp_opens_at > now for row in rows)
    away_periods = load_user_periods(accesses[0].user) if has_unopened else []
    return [
        OccurrenceView(
            **build_view_values(access_by_group_id[row.group_id], row, now, away_periods),
            my_rsvp=read_rsvp_view(row) if row.my_answer else None,
        )
        for row in rows
    ]


def read_rsvp_view(row: Sequence[Any]) -> RsvpView:
    values = row[-len(RSVP_COLUMN_BY_FIELD) :]
    return RsvpView(**dict(zip(RSVP_COLUMN_BY_FIELD, values, strict=True)))


def build_page(views: list[OccurrenceView]) -> OccurrencePage:
    """`views` has one more than PAGE_SIZE if a further page exists."""
    items = views[:PAGE_SIZE]
    has_more = len(views) > PAGE_SIZE
    return OccurrencePage(
        items=items,
        next_cursor=encode_cursor(items[-1].starts_at, items[-1].id) if has_more else None,
    )
