from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from regulars.domain.enums import MessageKind, Status
from regulars.domain.limits import MAX_MESSAGE_LENGTH, MAX_MESSAGE_PAGE_SIZE, MESSAGE_PAGE_SIZE
from regulars.schemas.base import InputSchema, Schema
from regulars.schemas.fields import Counter, Emoji, Text, Token
from regulars.schemas.local_time import WallClockDateTime
from regulars.schemas.media import GifView, PhotoView
from regulars.schemas.polls import OptionIndex, PollView


class MessageInput(InputSchema):
    client_id: Token = Field(description="Repeating it returns the stored message.")
    text: Annotated[Text, Field(max_length=MAX_MESSAGE_LENGTH)] = ""
    photo_id: UUID | None = None
    gif_id: Token | None = None
    reply_to_id: UUID | None = None


class MessageQuery(InputSchema):
    cursor: Counter | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_MESSAGE_PAGE_SIZE)] = MESSAGE_PAGE_SIZE
    since_version: Counter | None = Field(None, description="Fills `changes`.")


class ReactionInput(InputSchema):
    emoji: Emoji
    is_selected: bool


class ReadMarkerInput(InputSchema):
    sequence: Counter


class ChatUserQuery(InputSchema):
    cursor: Counter = 0


class VoterQuery(ChatUserQuery):
    option_index: OptionIndex


class ChatUserView(Schema):
    id: UUID
    display_name: str
    avatar_url: str | None


class ChatUserPageView(Schema):
    items: list[ChatUserView] = Field(description="By name.")
    next_cursor: str | None


class ReactionView(Schema):
    emoji: str
    count: int
    user_ids: list[UUID]


class ReactorView(Schema):
    user: ChatUserView
    emojis: list[str]


class ReactorListView(Schema):
    items: list[ReactorView] = Field(description="In the order of their first reaction.")
    next_cursor: None


class QuoteView(Schema):
    id: UUID
    sequence: int
    kind: MessageKind
    sender: ChatUserView | None
    text: str = Field(description="The beginning of the text.")
    is_deleted: bool


class AnnouncementView(Schema):
    occurrence_id: UUID
    title: str
    local_starts_at: WallClockDateTime
    status: Status


class NewMembersView(Schema):
    count: int
    display_names: list[str] = Field(description="Of the last three who joined, newest first.")


class MessageView(Schema):
    id: UUID
    group_id: UUID
    sequence: int
    version: int
    kind: MessageKind
    client_id: str | None
    sender: ChatUserView | None = Field(
        description="Null for a status message and for a deleted account."
    )
    text: str
    photo: PhotoView | None
    gif: GifView | None
    poll: PollView | None = Field(description="`text` then lists its question and options.")
    is_announcement: bool = Field(description="An admin sent it as an announcement.")
    announcement: AnnouncementView | None = Field(description="For an occurrence's status message.")
    new_members: NewMembersView | None = Field(description="For a status message about joins.")
    reply_to: QuoteView | None
    reactions: list[ReactionView]
    is_deleted: bool
    created_at: datetime


class MessagePageView(Schema):
    items: list[MessageView] = Field(description="Newest first.")
    next_cursor: str | None
    changes: list[MessageView] | None = Field(
        description="Messages older than `items` that were sent or changed after `sinceVersion`. "
        "Null if it was not given, or if there are too many to return."
    )
    version: int
    last_read_sequence: int
    blocked_user_ids: list[UUID]
    reported_message_count: int = Field(description="0 unless the user is an admin.")


class ReportedMessageView(Schema):
    message: MessageView
    report_count: int


class ReportListView(Schema):
    items: list[ReportedMessageView]
    next_cursor: None


class BlockedUserView(ChatUserView):
    group_name: str | None = Field(description="The group that `displayName` is unique in.")


class BlockListView(Schema):
    items: list[BlockedUserView]
    next_cursor: None


class MessageEvent(Schema):
    """The `message` event: a message was sent or deleted."""

    group_id: UUID
    message: MessageView


class ReactionEvent(Schema):
    """`reaction`: all reactions of a message, after a change."""

    group_id: UUID
    message_id: UUID
    version: int
    reactions: list[ReactionView]


class ReadEvent(Schema):
    """`chat.read`, sent to the reader's own devices, and the response of PUT read-marker."""

    group_id: UUID
    unread_count: int
