from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from regulars.domain.enums import Theme
from regulars.schemas.base import InputSchema, Schema
from regulars.schemas.fields import Email, Name, NewPassword, Password, Token


class RegistrationInput(InputSchema):
    email: Email
    password: NewPassword
    display_name: Name


class SignInInput(InputSchema):
    email: Email
    password: Password


class SignInLinkInput(InputSchema):
    email: Email


class LinkRedemptionInput(InputSchema):
    token: Token
    display_name: Name | None = Field(None, description="Creates the account if there is none.")
    keep_account: bool = Field(
        False, description="Leaves the link unused if the bearer token is another account's."
    )


class VerificationInput(InputSchema):
    verification_code: Annotated[str, Field(min_length=1, max_length=32)]


class EmailChangeRequestInput(InputSchema):
    email: Email
    current_password: Password | None = None


class EmailChangeInput(VerificationInput):
    email: Email


class PasswordChangeInput(InputSchema):
    current_password: Password | None = None
    new_password: NewPassword


class ProfileInput(InputSchema):
    display_name: Name | None = None
    theme: Theme | None = None


class UserView(Schema):
    id: UUID
    email: str
    display_name: str
    avatar_url: str | None
    theme: Theme
    premium: bool
    premium_until: datetime | None
    is_email_verified: bool
    requires_current_password: bool
    is_push_available: bool = Field(description="False if this server sends no pushes.")
    is_purchase_available: bool = Field(description="False if this server verifies no receipts.")
    operator_email: str | None = Field(description="The address of whoever can grant Premium.")


class SessionView(Schema):
    token: str
    user: UserView


class LinkRedemptionView(Schema):
    email: str
    session: SessionView | None = Field(
        description="Null if isOtherAccount, or if the address has no account. Redeem again "
        "without keepAccount, or with a displayName."
    )
    is_other_account: bool
    was_password_removed: bool = Field(
        description="The account was unverified, so someone else may have chosen its password."
    )
