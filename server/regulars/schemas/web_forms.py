"""The forms of the web pages, with the field types of the API."""

from typing import Annotated

from pydantic import Field

from regulars.schemas.base import InputSchema
from regulars.schemas.fields import Email, Name

# Only these pages can follow a sign-in, so a link never redirects to another site.
NEXT_PATH_PATTERN = r"^/(account|(events|groups|messages)/[0-9a-f-]{36}(/balance|/usual-answer)?)$"


class SignInForm(InputSchema):
    email: Email
    next_path: Annotated[str, Field(pattern=NEXT_PATH_PATTERN)]


class JoinForm(InputSchema):
    display_name: Name
    email: Email


class NameForm(InputSchema):
    display_name: Name


class LinkConfirmationForm(InputSchema):
    display_name: Name | None = None


class PaymentClaimForm(InputSchema):
    amount: Annotated[str, Field(max_length=30)]
    # The balance that the page showed.
    base_owed_minor: int
