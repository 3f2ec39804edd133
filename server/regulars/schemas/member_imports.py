from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from regulars.domain.limits import MAX_IMPORT_BYTES, MAX_IMPORT_ROWS, MAX_NAME_LENGTH
from regulars.schemas.base import InputSchema, Schema
from regulars.schemas.fields import Email, Line


class ImportAction(StrEnum):
    INVITE = "invite"
    NAME_ONLY = "name_only"
    SKIP = "skip"
    INVALID = "invalid"


class MemberListInput(InputSchema):
    # A leading tab is an empty cell, and leading line breaks count as rows.
    text: Annotated[str, StringConstraints(strip_whitespace=False, max_length=MAX_IMPORT_BYTES)]


class ImportItemView(Schema):
    row_number: int = Field(description="1-based. The people of one To line share it.")
    display_name: str = Field(description="From the list. Empty if the row has only an address.")
    email: str | None
    action: ImportAction
    message: str | None = Field(
        description="For the user: the cause of `skip` or `invalid`, or a note on `invite`."
    )


class ImportPreviewView(Schema):
    items: list[ImportItemView]
    remaining_invitation_count: int = Field(description="What is left of the admin's daily limit.")


class PersonInput(InputSchema):
    display_name: Annotated[Line, Field(max_length=MAX_NAME_LENGTH)] = ""
    email: Email | None = None

    @model_validator(mode="after")
    def check_not_empty(self) -> Self:
        if not (self.display_name or self.email):
            raise ValueError("Enter a name or an email address")
        return self


class MemberImportInput(InputSchema):
    items: list[PersonInput] = Field(min_length=1, max_length=MAX_IMPORT_ROWS)


class MemberImportView(Schema):
    invited_count: int
    name_only_count: int
    skipped_count: int
    deferred_count: int = Field(description="Addresses that an email limit left uninvited.")


class PendingInvitationView(Schema):
    id: UUID
    display_name: str
    email: str
    invited_at: datetime
    can_resend: bool


class ClaimLinkView(Schema):
    url: str
    expires_at: datetime
