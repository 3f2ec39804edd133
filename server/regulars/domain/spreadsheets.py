"""CSV text that spreadsheet programs read literally."""

import csv
import io
import unicodedata
from collections.abc import Iterable, Iterator, Sequence
from decimal import Decimal
from functools import lru_cache
from itertools import islice

# Without it, Excel decodes the file in the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@")
CHUNK_ROW_COUNT = 250
# An export repeats its members' names and its dates, and the cache holds them all.
TEXT_CACHE_SIZE = 4096

Cell = str | int | Decimal


@lru_cache(TEXT_CACHE_SIZE)
def escape_formula(text: str) -> str:
    """Prefix an apostrophe if `text` starts like a formula, in ASCII or full-width form."""
    is_formula = unicodedata.normalize("NFKC", text).lstrip().startswith(FORMULA_PREFIXES)
    return f"'{text}" if is_formula else text


def format_number(number: int | Decimal, delimiter: str) -> Cell:
    """The regions whose delimiter is a semicolon write a decimal comma."""
    if delimiter == ";" and isinstance(number, Decimal):
        return f"{number:f}".replace(".", ",")
    return number


def generate_csv_chunks(
    header: Sequence[str], rows: Iterable[Sequence[Cell]], delimiter: str
) -> Iterator[str]:
    yield BYTE_ORDER_MARK + format_csv([header], delimiter)
    remaining_rows = iter(rows)
    while chunk := format_csv(islice(remaining_rows, CHUNK_ROW_COUNT), delimiter):
        yield chunk


def format_csv(rows: Iterable[Sequence[Cell]], delimiter: str) -> str:
    output = io.StringIO()
    writer = csv.writer(output, delimiter=delimiter, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerows(
        [
            escape_formula(cell) if isinstance(cell, str) else format_number(cell, delimiter)
            for cell in row
        ]
        for row in rows
    )
    return output.getvalue()
