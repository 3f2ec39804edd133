"""From rows to people. What is ambiguous becomes an entry with a `problem`, never a guess."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from email.utils import parseaddr
from itertools import pairwise, takewhile

import regex

from regulars.domain.email_addresses import parse_email_address
from regulars.domain.limits import MAX_IMPORT_ROWS, MAX_NAME_LENGTH
from regulars.domain.member_lists.columns import LETTER_PATTERN, clear_category_columns
from regulars.domain.member_lists.headers import Column, Header, find_header
from regulars.domain.member_lists.tables import Row, UnreadableListError, parse_rows
from regulars.domain.text import clean_line

# A number, a bullet or a messenger's mention sign at the start of a line.
LIST_MARKER_PATTERN = regex.compile(r"^(?:\(?\d{1,4}(?:[.):](?!\S*@)|\s-?)\s*|[-–•*·]\s+)?@?")
ADDRESS_PATTERN = regex.compile(r"(?<![^\s,;<>()])[^\s,;<>()@]*[@＠][^\s,;<>()]*")
# The "To:" or "Cc:" of a mail program.
FIELD_NAME_PATTERN = regex.compile(r"(?i)^(?:to|b?cc|an|à|para):\s*")
# The text between two commas that are outside quotation marks.
MAILBOX_PATTERN = regex.compile(r'(?:"[^"]*"|[^,])+')
DOMAIN_PATTERN = regex.compile(r"\w\.\p{Ll}{2,}$")
EMPTY_BRACKETS_PATTERN = regex.compile(r"<\s*>|\(\s*\)")
TITLE_PATTERN = regex.compile(r":$|\b(?:19|20)\d\d\b")
TOTAL_PATTERN = regex.compile(
    r"(?i)^\W*(?:(?:grand |sub)?total[se]?|totaal|(?:ins)?gesamt|summe)\b[^@]*$"
)
MAX_HEADING_ROW_COUNT = 2
MIN_TABLE_ROW_COUNT = 3
SEPARATORS = " ,;:|-–—"


@dataclass(frozen=True)
class Entry:
    row_number: int
    # Empty if the row has only an address.
    display_name: str
    # As it was typed, if the entry has a `problem`.
    email: str | None = None
    # Text for the user.
    problem: str | None = None


def parse_member_list(text: str) -> list[Entry]:
    rows = [row for row in parse_rows(text) if not TOTAL_PATTERN.match(row.source_text)]
    header = find_header(rows)
    if header is not None:
        rows = [r for r in rows if r.number > header.row.number and r.cells != header.row.cells]
    check_row_count(len(rows))
    if header is not None and header.has_name_column and len(header.row.cells) > 1:
        entries = [parse_row_by_header(row, header) for row in rows]
    else:
        entries = list(parse_rows_by_content(clear_category_columns(rows)))
    check_row_count(len(entries))
    return [entry for entry in entries if entry.display_name or entry.email or entry.problem]


def check_row_count(row_count: int) -> None:
    if row_count > MAX_IMPORT_ROWS:
        raise UnreadableListError(
            f"This list has {row_count:,} rows. The limit is {MAX_IMPORT_ROWS:,}."
        )


def parse_row_by_header(row: Row, header: Header) -> Entry:
    first_name, name, last_name, email_cell = (
        header.get_cell(row, column)
        for column in (Column.FIRST_NAME, Column.NAME, Column.LAST_NAME, Column.EMAIL)
    )
    # "Name" is the whole name, or the part that the other column lacks.
    is_whole_name = name and first_name in name and last_name in name and " " in name
    name_cells = [name] if is_whole_name else [first_name, name, last_name]
    if any("\n" in cell for cell in [*name_cells, email_cell]):
        return build_line_break_entry(row)
    addresses = find_addresses([*name_cells, email_cell]) or find_addresses(
        [] if Column.EMAIL in header.index_by_column else row.cells
    )
    if not addresses and LETTER_PATTERN.search(email_cell):
        addresses = [email_cell]
    return build_entry(row.number, " ".join(find_names(name_cells)), addresses)


def parse_rows_by_content(rows: Sequence[Row]) -> Iterator[Entry]:
    name_pairs = [names for row in rows if len(names := find_names(row.cells)) == 2]
    # First and last names are apart if the first cell is usually one word.
    has_split_names = 2 * sum(" " not in first for first, _ in name_pairs) > len(name_pairs)
    title_row_count = count_title_rows(rows)
    for index, row in enumerate(rows):
        names, addresses = find_names(row.cells), find_addresses(row.cells)
        if index < title_row_count or (row.source_text.endswith(":") and not addresses):
            problem = "This looks like a title. If it’s a person, write it like the other rows."
            title = clean_line(row.source_text).rstrip(",;")
            yield Entry(row.number, title[:MAX_NAME_LENGTH], problem=problem)
        elif any("\n" in cell for cell in row.cells):
            yield build_line_break_entry(row)
        elif addresses and "\t" not in row.source_text and is_address_list(row, names):
            yield from parse_address_list(row)
        elif len(names) > (2 if has_split_names else 1):
            problem = (
                f"We can’t tell if “{names[1][:MAX_NAME_LENGTH]}” is part of the name. Put one "
                "person on each line, or add a first row with the headings Name and Email."
            )
            yield replace(build_entry(row.number, names[0], addresses), problem=problem)
        else:
            yield build_entry(row.number, " ".join(names), addresses)


def is_address_list(row: Row, names: Sequence[str]) -> bool:
    text = row.source_text
    return "<" in text or bool(FIELD_NAME_PATTERN.match(text)) or not names


def count_title_rows(rows: Sequence[Row]) -> int:
    """Count the leading rows that read like a title, or that lack the form of the rows below."""
    is_numbered = 2 * sum(map(has_list_marker, rows)) >= len(rows)
    first_table_row_number = find_table_start(rows)
    # Only cells that were copied from a spreadsheet are sure to line up in columns.
    name_indexes = {
        index
        for row in rows
        if "\t" in row.source_text and "@" in row.source_text
        for index, cell in enumerate(row.cells)
        if find_names([cell])
    }

    def is_title(row: Row) -> bool:
        if "@" in row.source_text or has_list_marker(row):
            return False
        has_name = any(row.cells[index] for index in name_indexes if index < len(row.cells))
        is_outside_columns = len(name_indexes) > 0 and not has_name
        return (
            is_numbered
            or is_outside_columns
            or row.number < first_table_row_number
            or bool(TITLE_PATTERN.search(row.cells[0]))
        )

    return len(list(takewhile(is_title, rows)))


def find_table_start(rows: Sequence[Row]) -> int:
    """Return the number of the first row below a short heading that is set apart, or else 0.

    A heading is set apart by the list's last empty row, or by having no separator.
    """
    for index, (heading, row) in enumerate(pairwise(rows[: MAX_HEADING_ROW_COUNT + 1]), start=1):
        body = rows[index:]
        has_gap = row.number > heading.number + 1 and body[-1].number - row.number < len(body)
        starts_columns = len(heading.cells) == 1 and all(len(other.cells) > 1 for other in body)
        if len(body) >= MIN_TABLE_ROW_COUNT and (has_gap or starts_columns):
            return row.number
    return 0


def has_list_marker(row: Row) -> bool:
    return remove_list_marker(row.source_text) != row.source_text


def parse_address_list(row: Row) -> Iterator[Entry]:
    """Read a mail program's To line. Outlook separates with semicolons, and quotes no comma."""
    line = FIELD_NAME_PATTERN.sub("", remove_list_marker(row.source_text))
    for part in line.split(";"):
        for mailbox in MAILBOX_PATTERN.findall(part) if part.count("@") > 1 else [part]:
            addresses = find_addresses([mailbox.strip()])
            name = " ".join(find_names([mailbox.strip()]))
            if name.startswith('"'):
                name = clean_line(parseaddr(mailbox)[0]) or name
            if name:
                yield build_entry(row.number, name.strip("'"), addresses)
            else:
                yield from (build_entry(row.number, "", [address]) for address in addresses)


def remove_list_marker(text: str) -> str:
    return LIST_MARKER_PATTERN.sub("", text, count=1)


def find_addresses(cells: Sequence[str]) -> list[str]:
    return [
        address
        for cell in filter(None, cells)
        for address in ADDRESS_PATTERN.findall(remove_list_marker(cell))
    ]


def find_names(cells: Sequence[str]) -> list[str]:
    """Return each cell's text apart from addresses. A number or a date has no letter."""
    texts = (ADDRESS_PATTERN.sub("", remove_list_marker(cell)) for cell in cells if cell)
    return [
        clean_line(EMPTY_BRACKETS_PATTERN.sub("", text)).strip(SEPARATORS)
        for text in texts
        if LETTER_PATTERN.search(text)
    ]


def build_line_break_entry(row: Row) -> Entry:
    first_line = clean_line(row.source_text.partition("\n")[0])
    problem = "A cell runs over several lines. Check for a quotation mark that isn’t closed."
    return Entry(row.number, first_line[:MAX_NAME_LENGTH], problem=problem)


def build_entry(row_number: int, name: str, addresses: Sequence[str]) -> Entry:
    try:
        return Entry(row_number, name, validate_person(name, addresses))
    except ValueError as error:
        return Entry(row_number, name[:MAX_NAME_LENGTH], ", ".join(addresses) or None, str(error))


def validate_person(name: str, addresses: Sequence[str]) -> str | None:
    """Return the person's address in its stored form. A ValueError's text is shown to the user."""
    emails = set(map(parse_email_address, addresses))
    if len(emails) > 1:
        raise ValueError("This has more than one email address. Keep one.")
    if len(name) > MAX_NAME_LENGTH:
        raise ValueError(f"The name is longer than {MAX_NAME_LENGTH} characters.")
    if not emails and DOMAIN_PATTERN.search(name):
        raise ValueError("This looks like an email address without its @.")
    return emails.pop() if emails else None
