"""CSV text that spreadsheet programs read literally."""

import csv
import io
import unicodedata
from collections.abc import Iterable, Iterator, Sequence
from decimal import Decimal
from functools import lru_cache, partial
from itertools import chain, islice

# Without it, Excel decodes the file in the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@")
CHUNK_ROW_COUNT = 1000
# An export repeats its members' names, its dates and its amounts, and a cache holds them all.
CELL_CACHE_SIZE = 4096

Cell = str | int | Decimal


def escape_formula(text: str) -> str:
    """Prefix an apostrophe if `text` starts like a formula, in ASCII or full-width form."""
    is_formula = unicodedata.normalize("NFKC", text).lstrip().startswith(FORMULA_PREFIXES)
    return f"'{text}" if is_formula else text


def format_cell(cell: Cell, delimiter: str) -> Cell:
    """The regions whose delimiter is a semicolon write a decimal comma."""
    if isinstance(cell, str):
        return escape_formula(cell)
    if delimiter == ";" and isinstance(cell, Decimal):
        return f"{cell:f}".replace(".", ",")
    return cell


def generate_csv_chunks(
    header: Sequence[str], rows: Iterable[Sequence[Cell]], delimiter: str
) -> Iterator[str]:
    """All Decimals in `rows` have the same exponent, since the cache equates 5.0 and 5.00."""
    format_cached_cell = lru_cache(CELL_CACHE_SIZE, typed=True)(
        partial(format_cell, delimiter=delimiter)
    )
    formatted_rows = (map(format_cached_cell, row) for row in chain([header], rows))
    yield BYTE_ORDER_MARK
    while chunk := write_csv(islice(formatted_rows, CHUNK_ROW_COUNT), delimiter):
        yield chunk


def write_csv(rows: Iterable[Iterable[Cell]], delimiter: str) -> str:
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter, quoting=csv.QUOTE_NONNUMERIC).writerows(rows)
    return output.getvalue()
