"""A group's attendance statistics."""

from regulars.domain.attendance import compute_average_attendance
from regulars.domain.local_time import convert_to_local
from regulars.models import Group, Membership, User
from regulars.schemas.attendance import (
    AnalyticsView,
    FlaggedMember,
    MemberRate,
    OccurrenceAttendance,
)
from regulars.services.accounts.member_names import MemberNames, load_member_names
from regulars.services.groups.member_views import build_user_summary, list_members
from regulars.services.occurrences.attendance_history import (
    RecentAttendance,
    load_latest_records,
    load_recent_attendance,
)


def build_analytics(group: Group) -> AnalyticsView:
    recent_attendance = load_recent_attendance(group.id)
    members = list_members(group.id)
    names = load_member_names(group.id)
    occurrences = [
        OccurrenceAttendance(
            id=occurrence.id,
            title=occurrence.title,
            local_starts_at=convert_to_local(occurrence.starts_at, group.time_zone),
            attended_count=recent_attendance.count_attended(occurrence),
            is_attendance_missing=occurrence.has_unmarked_roster,
        )
        for occurrence in reversed(recent_attendance.occurrences)
    ]
    return AnalyticsView(
        average_attendance=compute_average_attendance(
            [occurrence.attended_count for occurrence in occurrences]
        ),
        occurrences=occurrences,
        flagged_members=list_flagged_members(group, members, names),
        member_rates=list_member_rates(recent_attendance, members, names),
    )


def list_flagged_members(
    group: Group, members: list[tuple[User, Membership]], names: MemberNames
) -> list[FlaggedMember]:
    users = [user for user, membership in members if membership.flaky]
    records_by_user_id = load_latest_records(group.id, [user.id for user in users])
    return [
        FlaggedMember(
            **dict(build_user_summary(user, names)),
            no_show_count=records_by_user_id[user.id].count(False),
            record_count=len(records_by_user_id[user.id]),
        )
        for user in users
    ]


def list_member_rates(
    recent_attendance: RecentAttendance, members: list[tuple[User, Membership]], names: MemberNames
) -> list[MemberRate]:
    member_rates = [
        MemberRate(**dict(build_user_summary(user, names)), attendance_rate=rate)
        for user, membership in members
        if (rate := recent_attendance.compute_rate(membership))
    ]
    return sorted(member_rates, key=compute_attended_fraction, reverse=True)


def compute_attended_fraction(member_rate: MemberRate) -> float:
    rate = member_rate.attendance_rate
    return rate.attended_count / rate.occurrence_count
