"""The chat part of a user's data export."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from regulars.schemas.base import Schema


class ExportedMessage(Schema):
    id: UUID
    group_name: str
    text: str
    photo_url: str | None
    gif_title: str | None
    created_at: datetime


class ExportedReaction(Schema):
    message_id: UUID
    emoji: str
    created_at: datetime


class ExportedReport(Schema):
    message_id: UUID
    created_at: datetime


class ExportedVote(Schema):
    group_name: str
    question: str
    options: list[str]


class ChatExport(Schema):
    messages: list[ExportedMessage]
    retained_messages: list[ExportedMessage] = Field(
        description="Deleted messages of which a copy is kept for review."
    )
    reactions: list[ExportedReaction]
    votes: list[ExportedVote]
    reports: list[ExportedReport]
    blocked_names: list[str]
    joined_group_names: list[str]
