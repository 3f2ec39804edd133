from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, with_config

from regulars.domain.enums import Answer
from regulars.domain.limits import MAX_GUESTS
from regulars.schemas.base import InputSchema, Schema
from regulars.schemas.edits import EditInput
from regulars.schemas.fields import Text

MAX_MUTATION_IDS = 20
MAX_QUEUE_AGE_MS = 10 * 365 * 24 * 3600 * 1000

MutationId = Annotated[str, Field(pattern=r"^[!-~]{1,64}$")]
QueueAgeMs = Annotated[int, Field(ge=0, le=MAX_QUEUE_AGE_MS, description="The time since the tap.")]
AdminName = Annotated[
    str | None, Field(description="The admin who answered, unless their account is deleted.")
]
FirstAnsweredAt = Annotated[
    datetime | None,
    Field(description="When this answer was first given. Null while that is `updatedAt`."),
]
IsAutomatic = Annotated[
    bool, Field(description="An In from a standing answer, or an Out from an away period.")
]


class RsvpInput(InputSchema):
    answer: Answer
    guests: Annotated[int, Field(ge=0, le=MAX_GUESTS)] | None = Field(
        default=None, description="If omitted, In keeps the existing guests."
    )
    note: Annotated[Text, Field(max_length=140)] | None = Field(
        default=None, description="If omitted, the note is kept unless the answer changes."
    )
    client_mutation_id: MutationId | None = None
    replaced_mutation_ids: list[MutationId] = Field(
        default_factory=list,
        max_length=MAX_MUTATION_IDS,
        description="Earlier answers of this device that were unacknowledged at this tap. "
        "This answer wins over them, in whichever order they arrive.",
    )
    queue_age_ms: QueueAgeMs = 0


class MemberRsvpInput(RsvpInput, EditInput):
    """`baseValues` holds the `answer` and `guests` that the admin saw."""


class RsvpView(Schema):
    answer: Answer
    guests: int
    note: str
    waitlist_position: int | None
    is_answered_by_admin: bool
    admin_name: AdminName = None
    is_automatic: IsAutomatic = False
    first_answered_at: FirstAnsweredAt = None
    updated_at: datetime


# A dataclass, because validating a model for each row took a fifth of a large roster's request.
@with_config(Schema.model_config)
@dataclass
class RosterEntry:
    """A member and their RSVP. `answer` is null for no reply."""

    user_id: UUID
    display_name: str
    avatar_url: str | None
    is_placeholder: bool
    answer: Answer | None
    guests: int
    note: str
    waitlist_position: int | None
    is_answered_by_admin: bool
    updated_at: datetime | None
    admin_name: AdminName = None
    is_automatic: IsAutomatic = False
    first_answered_at: FirstAnsweredAt = None
