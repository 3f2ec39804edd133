import pytest

from regulars.web.filters import format_initials


@pytest.mark.parametrize(("name", "expected"), [("Sam Lee", "SL"), ("Sam #2", "S2"), ("#", "#")])
def test_initials_skip_the_number_sign_of_a_suffix(name, expected):
    assert format_initials(name) == expected
