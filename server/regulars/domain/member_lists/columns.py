"""What the columns of a list without a header contain, judged by all of its rows."""

from collections import defaultdict
from collections.abc import Sequence

import regex

from regulars.domain.member_lists.tables import Row

LETTER_PATTERN = regex.compile(r"\p{Letter}")
# A column of positions, teams or "paid" has few distinct values.
MAX_CATEGORY_DISTINCT_COUNT = 12
MAX_CATEGORY_DISTINCT_RATIO = 2 / 3


def clear_category_columns(rows: Sequence[Row]) -> Sequence[Row]:
    """Empty the columns with repeating values, provided that the others hold whole names.

    Without that condition, a family's surname would count as a category.
    """
    texts_by_index = collect_text_columns(rows)
    category_indexes = {index for index, texts in texts_by_index.items() if is_category(texts)}
    name_indexes = sorted(texts_by_index.keys() - category_indexes)
    has_split_names = len(name_indexes) == 2 and name_indexes[1] == name_indexes[0] + 1
    if has_split_names or any(has_full_names(texts_by_index[index]) for index in name_indexes):
        return [clear_text_cells(row, category_indexes) for row in rows]
    return rows


def clear_text_cells(row: Row, indexes: set[int]) -> Row:
    cells = [
        "" if index in indexes and is_text(cell) else cell for index, cell in enumerate(row.cells)
    ]
    # A row that would lose all its text does not line up with the columns.
    if cells == row.cells or not any(map(LETTER_PATTERN.search, cells)):
        return row
    return Row(row.number, cells, "\t".join(cells))


def collect_text_columns(rows: Sequence[Row]) -> dict[int, list[str]]:
    """Map a column's index to its cells that have a letter and no address."""
    texts_by_index = defaultdict(list)
    for row in rows:
        for index, cell in enumerate(row.cells):
            if len(row.cells) > 1 and is_text(cell):
                texts_by_index[index].append(cell.casefold())
    return texts_by_index


def is_text(cell: str) -> bool:
    return "@" not in cell and LETTER_PATTERN.search(cell) is not None


def is_category(texts: Sequence[str]) -> bool:
    return len(set(texts)) <= min(
        MAX_CATEGORY_DISTINCT_COUNT, MAX_CATEGORY_DISTINCT_RATIO * len(texts)
    )


def has_full_names(texts: Sequence[str]) -> bool:
    return 2 * sum(" " in text for text in texts) > len(texts)
