"""A group's member list as CSV. It has no email addresses."""

from regulars.domain.enums import Role
from regulars.domain.local_time import convert_to_local
from regulars.domain.spreadsheets import Cell
from regulars.schemas.members import MemberView
from regulars.services.authorization import GroupAccess
from regulars.services.csv_exports import CsvExport
from regulars.services.groups.member_views import build_member_list

HEADER = ("Name", "Role", "Joined", "Gets reminders", "Came to", "Recent events", "Flaky")


def export_members(access: GroupAccess) -> CsvExport:
    group = access.group
    rows = [build_row(member, group.time_zone) for member in build_member_list(access).items]
    return CsvExport(group, "members", HEADER, rows)


def build_row(member: MemberView, time_zone: str) -> list[Cell]:
    role = "Admin" if member.role is Role.ADMIN else "Member"
    rate = member.attendance_rate
    return [
        member.display_name,
        "Name only" if member.is_placeholder else role,
        f"{convert_to_local(member.joined_at, time_zone):%Y-%m-%d}",
        "No" if member.is_unreachable else "Yes",
        rate.attended_count if rate else "",
        rate.occurrence_count if rate else "",
        "Yes" if member.flaky else "No",
    ]
