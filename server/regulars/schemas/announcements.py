from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from regulars.domain.limits import MAX_MESSAGE_LENGTH
from regulars.schemas.base import InputSchema, Schema
from regulars.schemas.chat import ChatUserQuery, ChatUserView
from regulars.schemas.fields import Text, Token


class AnnouncementInput(InputSchema):
    client_id: Token = Field(description="Repeating it returns the stored message.")
    text: Annotated[Text, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)]
    reply_to_id: UUID | None = None


class PinnedAnnouncementView(Schema):
    id: UUID = Field(description="The id of its message.")
    text: str
    sender_name: str
    created_at: datetime
    is_seen: bool
    seen_count: int | None = Field(description="For admins. Current members, with the sender.")
    is_resent: bool


class ReceiptQuery(ChatUserQuery):
    is_seen: bool


class ReceiptView(ChatUserView):
    is_reachable: bool = Field(description="Whether announcements reach them by push or email.")


class ReceiptPageView(Schema):
    items: list[ReceiptView]
    next_cursor: str | None
    resend_recipient_count: int = Field(description="The reachable members who have not seen it.")


class ResendView(Schema):
    recipient_count: int
