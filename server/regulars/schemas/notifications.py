from typing import Annotated
from uuid import UUID

from pydantic import Field

from regulars.domain.enums import Answer, NotificationType, Platform, Status
from regulars.schemas.base import InputSchema, Schema
from regulars.schemas.fields import Token
from regulars.schemas.rsvps import MutationId, QueueAgeMs


class NotificationPreferenceInput(InputSchema):
    """An omitted channel stays as it is."""

    push: bool | None = None
    email: bool | None = None


class NotificationPreferenceView(Schema):
    """The effective values, after defaults, the Premium rule and the email fallback."""

    type: NotificationType
    push: bool
    email: bool
    is_email_fallback: bool = Field(
        description="Email is sent only in place of a push that cannot be delivered."
    )
    is_push_premium_only: bool


class NotificationPreferenceListView(Schema):
    items: list[NotificationPreferenceView]
    is_push_available: bool = Field(description="False if this server sends no pushes.")
    has_device_token: bool


class GroupNotificationSettingInput(InputSchema):
    is_enabled: bool


class GroupNotificationSettingView(Schema):
    type: NotificationType
    is_enabled: bool


class GroupNotificationSettingListView(Schema):
    items: list[GroupNotificationSettingView]


class MuteInput(InputSchema):
    is_muted: bool


class DeviceTokenInput(InputSchema):
    token: Annotated[str, Field(pattern=r"^[!-~]{1,1024}$")]
    platform: Platform
    has_waitlist_category: bool = Field(
        default=False, description="Whether the app has registered the push category `waitlist`."
    )


class RsvpLinkInput(InputSchema):
    token: Token
    answer: Answer
    client_mutation_id: MutationId | None = Field(
        default=None, description="A replay with the id that used the token succeeds again."
    )
    queue_age_ms: QueueAgeMs = 0


class RsvpLinkResultView(Schema):
    occurrence_id: UUID
    group_id: UUID
    title: str
    status: Status
    roster_count: int
    threshold: int
    answer: Answer
    waitlist_position: int | None
