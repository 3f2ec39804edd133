import pytest

from regulars.domain.text import clean_line, clean_text

BLANK_TEXTS = [
    "\u200b",
    "\u3164",
    "\u2800",
    "\uffa0\u115f",
    "\u2060 \ufeff",
    "\u200d",
    "\xad\n",
    "\ufffc",
    "\U0001d159",
    "\u0301",
]
INTACT_TEXTS = [
    "👨\u200d👩\u200d👧",
    "❤\ufe0f\u200d🔥",
    "1\ufe0f\u20e3",
    "🏴\U000e0067\U000e0062\U000e0077\U000e006c\U000e0073\U000e007f",
    "علی\u200cرضا",
    "क्\u200dष",
    "葛\U000e0100城",
    "O’Neill-Şahin",
]


@pytest.mark.parametrize("clean", [clean_line, clean_text])
@pytest.mark.parametrize("text", BLANK_TEXTS, ids=ascii)
def test_text_without_a_visible_character_becomes_empty(clean, text):
    assert clean(text) == ""


@pytest.mark.parametrize("clean", [clean_line, clean_text])
@pytest.mark.parametrize("text", INTACT_TEXTS, ids=ascii)
def test_joined_emoji_and_scripts_are_unchanged(clean, text):
    assert clean(text) == text


@pytest.mark.parametrize(
    "text",
    [
        "Zoë\nLee",
        "Zoë\r\n\r\nLee",
        "Zoë\tLee",
        "Zoë\u2028Lee",
        "Zoë\xa0 Lee",
        "Zoë \u202eLee",
        "\u2066Zoë\u2069 Lee\u200f",
        "\ufeffZo\u200bë Lee\x07",
        "\u3164 Zoë Lee\u2800",
        "Zoe\u0308 Lee",
        "Zoë Lee\ufffc",
    ],
    ids=ascii,
)
def test_line_has_single_spaces_and_no_controls(text):
    assert clean_line(text) == "Zoë Lee"


def test_text_keeps_its_line_breaks():
    assert clean_text("Bring bibs\r\n\r\nGate 2\u2028Thanks\n") == "Bring bibs\n\nGate 2\nThanks"


def test_text_loses_direction_overrides_and_keeps_direction_marks():
    assert clean_text("a\u202eb\u200fc") == "ab\u200fc"
