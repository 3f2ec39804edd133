"""Finding a list's header row, and the meaning of its columns."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum
from itertools import takewhile

import regex

from regulars.domain.member_lists.tables import Row
from regulars.domain.search_text import normalize_search_text

MAX_TITLE_ROW_COUNT = 20
OWNER_PATTERN = "(?:(?:your|member|player|participant|attendee|contact)s?)?"


class Column(Enum):
    """Each value is a pattern for the column's heading, in lowercase ASCII without spaces."""

    FIRST_NAME = "first(?:name)?|givenname|forename|vorname|prenom|voornaam|fornavn|fornamn|imie"
    LAST_NAME = (
        "last(?:name)?|surname|familyname|nachname|familienname|nomdefamille|achternaam"
        "|apellidos?|cognome|sobrenome|apelido|efternavn|etternavn|efternamn|nazwisko"
    )
    NAME = (
        "(?:full|display)?names?|nom(?:complet)?|nombre(?:completo)?|nome|naam|navn|namn"
        "|members?|players?|participants?|attendees?|person|mitglied|spieler"
    )
    EMAIL = (
        "(?:adresse)?e?mails?(?:ad+res+e?)?1?(?:value)?|epost(?:a|adress?e?)?"
        "|correo(?:electronico)?|courriel"
    )


@dataclass(frozen=True)
class Header:
    row: Row
    index_by_column: dict[Column, int]

    def get_cell(self, row: Row, column: Column) -> str:
        index = self.index_by_column.get(column)
        return row.cells[index] if index is not None and index < len(row.cells) else ""

    @property
    def has_name_column(self) -> bool:
        return any(column is not Column.EMAIL for column in self.index_by_column)


def find_header(rows: Sequence[Row]) -> Header | None:
    """Return the row before the first address that has the most known headings, if one has any."""
    candidates = takewhile(lambda row: "@" not in row.source_text, rows[: MAX_TITLE_ROW_COUNT + 1])
    headers = [Header(row, index_columns(row)) for row in candidates]
    header = max(headers, key=lambda header: len(header.index_by_column), default=None)
    return header if header and header.index_by_column else None


def index_columns(row: Row) -> dict[Column, int]:
    """Of several columns with one meaning, the first is used."""
    index_by_column: dict[Column, int] = {}
    for index, cell in enumerate(row.cells):
        heading = normalize_search_text(cell.partition("(")[0]).replace(" ", "")
        for column in Column:
            if regex.fullmatch(f"{OWNER_PATTERN}(?:{column.value})", heading):
                index_by_column.setdefault(column, index)
    return index_by_column
