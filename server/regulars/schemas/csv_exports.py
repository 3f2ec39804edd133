from typing import Literal

from pydantic import Field

from regulars.schemas.base import InputSchema, Schema


class CsvExportQuery(InputSchema):
    delimiter: Literal[",", ";"] = Field(
        default=",", description="Excel expects `;` where the decimal separator is a comma."
    )


class CsvExportView(Schema):
    """Streamed. A body that is not valid JSON was cut short by a failure."""

    file_name: str
    content: str = Field(description="CSV text with a byte order mark, to be saved as UTF-8.")
