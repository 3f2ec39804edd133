"""From text to rows of cells."""

import csv
import io
from dataclasses import dataclass

import regex
from clevercsv import Detector

from regulars.domain.errors import RefusalError
from regulars.domain.limits import MAX_IMPORT_ROWS
from regulars.domain.text import clean_text

DELIMITERS = ["\t", ";", ","]
# The first line with which some exports tell Excel their delimiter.
SEPARATOR_HINT_PATTERN = regex.compile(r"^sep=.")
DIALECT_SAMPLE_LENGTH = 8000
# Non-empty cells plus addresses. It bounds the parsing time.
MAX_VALUE_COUNT = 25 * MAX_IMPORT_ROWS
OVERSIZED_LIST_MESSAGE = (
    f"This list is too large. Keep it to {MAX_IMPORT_ROWS:,} rows of names and emails."
)


class UnreadableListError(RefusalError):
    status_code = 422

    def __init__(self, message: str) -> None:
        super().__init__("unreadable_list", message)


@dataclass(frozen=True)
class Row:
    # 1-based, and counts empty rows, as a spreadsheet does.
    number: int
    cells: list[str]
    source_text: str


def parse_rows(text: str) -> list[Row]:
    """Return the rows that have a visible cell. Without a delimiter, each line is one cell."""
    text = SEPARATOR_HINT_PATTERN.sub("", text.removeprefix("\ufeff"))
    lines = io.StringIO(text, newline=None).readlines()
    dialect = Detector().detect("".join(lines)[:DIALECT_SAMPLE_LENGTH], delimiters=DELIMITERS)
    reader = csv.reader(
        lines, delimiter=(dialect and dialect.delimiter) or "\t", skipinitialspace=True
    )
    rows, start_index, number, value_count = [], 0, 0, 0
    try:
        for number, cells in enumerate(reader, start=1):
            source_text = "".join(lines[start_index : reader.line_num])
            start_index = reader.line_num
            value_count += len(cells) - cells.count("") + source_text.count("@")
            if value_count > MAX_VALUE_COUNT:
                raise UnreadableListError(OVERSIZED_LIST_MESSAGE)
            # Three backticks surround text that was copied from a chat's code block.
            if any(cells) and not source_text.startswith("```"):
                cleaned_cells = [cell and clean_text(cell) for cell in cells]
                rows.append(Row(number, cleaned_cells, clean_text(source_text)))
    except csv.Error as error:
        raise UnreadableListError(
            f"Row {number + 1} is too long. Check it for a quotation mark that isn’t closed."
        ) from error
    return [row for row in rows if any(row.cells)]
