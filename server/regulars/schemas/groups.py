from typing import Annotated
from uuid import UUID

from pydantic import Field

from regulars.domain.enums import Role
from regulars.schemas.announcements import PinnedAnnouncementView
from regulars.schemas.base import InputSchema, Schema
from regulars.schemas.breaks import BreakView
from regulars.schemas.edits import EditInput
from regulars.schemas.fields import Emoji, Name, Text, Threshold, TimeZone, Token
from regulars.schemas.media import GroupPictureView
from regulars.schemas.money import CurrencyView
from regulars.schemas.occurrences import OccurrenceView
from regulars.schemas.rsvps import RosterEntry
from regulars.schemas.series import SeriesView
from regulars.schemas.todo_items import TodoItemView
from regulars.schemas.unseen_changes import UnseenChangeView


class GroupInput(InputSchema):
    name: Name
    description: Annotated[Text, Field(max_length=500)] = ""
    time_zone: TimeZone
    default_threshold: Threshold = 0
    emoji: Emoji | None = Field(None, description="Null selects one that suits `name`.")
    photo_id: Token | None = Field(None, description="From `POST /group-photos`.")


class GroupEditInput(GroupInput, EditInput):
    """An omitted `emoji` or `photoId` keeps its stored value."""


class DefaultEmojiQuery(InputSchema):
    name: Name


class DefaultEmojiView(Schema):
    emoji: str = Field(description="What a group of this name gets for a null `emoji`.")


class JoinInput(InputSchema):
    invite_code: Annotated[
        str, Field(min_length=1, max_length=1000, description="A code or an invitation link.")
    ]


class InvitationView(Schema):
    group_name: str
    picture: GroupPictureView
    description: str
    member_count: int
    joined_group_id: UUID | None = Field(description="Set if the user is already a member.")


class InvitationCardView(Schema):
    """What the invitation's web page shows to anyone who has the code."""

    group_name: str
    picture: GroupPictureView
    inviter_name: str | None
    member_count: int
    schedule_labels: list[str] = Field(description="When the group meets, in words.")


class ReceivedInvitationView(InvitationCardView):
    group_id: UUID


class GroupView(Schema):
    id: UUID
    name: str
    picture: GroupPictureView
    description: str
    time_zone: str
    default_threshold: int
    member_count: int
    unread_count: int = Field(description="Chat messages; counted up to 100.")
    reported_message_count: int = Field(description="Those that await this admin's review.")
    role: Role
    is_read_only: bool
    is_muted: bool
    invite_code: str | None = Field(description="For admins.")
    invite_url: str | None = Field(description="For admins.")


class GroupCardView(GroupView):
    next_occurrence: OccurrenceView | None
    next_break: BreakView | None = Field(description="One that ends before `nextOccurrence`.")
    unseen_changes: list[UnseenChangeView] = Field(
        description="Cancellations, restorations and moves, up to the next occurrence."
    )


class GroupListView(Schema):
    items: list[GroupCardView]
    next_cursor: None
    open_occurrences: list[OccurrenceView] = Field(
        description="Those that the user can answer now, answered or not, soonest first."
    )
    todo_items: list[TodoItemView] = Field(description="For admins: their unfinished work.")
    invitations: list[ReceivedInvitationView] = Field(
        description="The newest pending ones to the user's address, if it is verified."
    )
    can_add_group: bool


class SetupGuideView(Schema):
    has_people: bool = Field(description="The group has a second member or a pending invitation.")


class GroupDetailView(GroupView):
    is_last_admin: bool = Field(description="The user can then neither leave nor step down.")
    currency: CurrencyView
    owed_minor: int | None = Field(description="The user's balance. Null without a ledger.")
    is_only_account: bool = Field(description="The other members, if any, are placeholders.")
    occurrences: list[OccurrenceView] = Field(description="The first page of upcoming ones.")
    next_cursor: str | None
    next_occurrence_attendees: list[RosterEntry] = Field(
        description="The first few In members of the first occurrence that is not cancelled."
    )
    series: list[SeriesView] = Field(description="The active ones.")
    breaks: list[BreakView] = Field(description="The current and future ones, by start.")
    announcement: PinnedAnnouncementView | None
    setup_guide: SetupGuideView | None = Field(description="For the creator of a new group.")
