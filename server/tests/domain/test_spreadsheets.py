import csv
import io

import pytest
from hypothesis import given
from hypothesis import strategies as st

from regulars.domain.spreadsheets import escape_formula, generate_csv_chunks


@pytest.mark.parametrize("text", ["=1+1", "+44 20", "-2+3", "@SUM(A1)", "\t=1", "\r=1", "＝1+1"])
def test_text_that_starts_like_a_formula_gets_an_apostrophe(text):
    assert escape_formula(text) == f"'{text}"


@pytest.mark.parametrize("text", ["", "Five-a-side", "a=b", "O’Neil", "<b>"])
def test_other_text_is_unchanged(text):
    assert escape_formula(text) == text


@given(st.lists(st.text(), min_size=1), st.sampled_from(",;"))
def test_any_text_stays_in_its_own_cell(cells, delimiter):
    _, content = generate_csv_chunks(cells, [], delimiter)

    rows = list(csv.reader(io.StringIO(content, newline=""), delimiter=delimiter))

    assert rows == [[escape_formula(cell) for cell in cells]]
