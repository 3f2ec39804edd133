"""CSV text that spreadsheet programs read literally."""

import csv
import io
import unicodedata
from collections.abc import Iterable, Sequence

# Without it, Excel decodes the file in the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@")

Cell = str | int


def escape_formula(text: str) -> str:
    """Prefix an apostrophe if `text` starts like a formula, in ASCII or full-width form."""
    is_formula = unicodedata.normalize("NFKC", text).lstrip().startswith(FORMULA_PREFIXES)
    return f"'{text}" if is_formula else text


def format_csv(rows: Iterable[Sequence[Cell]], delimiter: str) -> str:
    output = io.StringIO()
    writer = csv.writer(output, delimiter=delimiter, quoting=csv.QUOTE_NONNUMERIC)
    for row in rows:
        writer.writerow([escape_formula(cell) if isinstance(cell, str) else cell for cell in row])
    return BYTE_ORDER_MARK + output.getvalue()
