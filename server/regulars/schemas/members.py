from datetime import datetime
from uuid import UUID

from pydantic import Field

from regulars.domain.enums import Role
from regulars.schemas.base import InputSchema, Schema
from regulars.schemas.fields import Name
from regulars.schemas.member_imports import PendingInvitationView


class RoleInput(InputSchema):
    role: Role


class MemberNameInput(InputSchema):
    display_name: Name


class MemberMergeInput(InputSchema):
    user_id: UUID = Field(description="The member who takes the placeholder member over.")


class RemovalQuery(InputSchema):
    keep_invite_code: bool = Field(False, description="By default, the invite code is replaced.")


class UserSummary(Schema):
    user_id: UUID
    display_name: str
    avatar_url: str | None


class AttendanceRateView(Schema):
    attended_count: int
    occurrence_count: int


class MemberView(UserSummary):
    role: Role
    is_placeholder: bool = Field(description="A name without an account.")
    joined_at: datetime
    flaky: bool | None = Field(description="For admins.")
    is_unreachable: bool | None = Field(
        description="For admins. True if neither RSVP requests nor reminders reach the member."
    )
    attendance_rate: AttendanceRateView | None = Field(
        description="For admins, once attendance has been recorded since the member joined."
    )


class MemberListView(Schema):
    items: list[MemberView] = Field(description="All members: admins first, then by name.")
    next_cursor: None
    pending_invitations: list[PendingInvitationView] = Field(description="Empty except for admins.")
    can_promote: bool = Field(description="Also true for the last admin of a read-only group.")
