from pydantic import Field

from regulars.schemas.base import InputSchema


class LocaleInput(InputSchema):
    language_tag: str = Field(
        max_length=100, pattern=r"^[A-Za-z0-9_-]+$", description="BCP 47, such as en-US."
    )
    uses_24_hour_clock: bool | None = Field(None, description="Null follows languageTag.")
