import pytest

from regulars.domain.emojis import normalize_emoji
from regulars.domain.group_emojis import FALLBACK_EMOJIS, KEYWORDS_BY_EMOJI, select_group_emoji


@pytest.mark.parametrize(
    ("name", "expected_emoji"),
    [
        ("Tuesday Football", "⚽"),
        ("Thursday 5-a-side", "⚽"),
        ("FÚTBOL del lunes", "⚽"),
        ("Fußball", "⚽"),
        ("Chapter One Book Club", "📚"),
        ("Canal Runners", "🏃"),
        ("Table Tennis", "🏓"),
        ("Walking Football", "⚽"),
        ("Pub Quiz", "🧠"),
        ("Board Games", "🎲"),
        ("D&D", "🐉"),
        ("Football 🦁", "🦁"),
    ],
)
def test_emoji_suits_the_name(name, expected_emoji):
    assert select_group_emoji(name) == expected_emoji


@pytest.mark.parametrize("name", ["Brunswick Party", "Team 7", "火曜会", "#"])
def test_name_without_a_whole_keyword_gets_a_fallback(name):
    assert select_group_emoji(name) in FALLBACK_EMOJIS


def test_fallback_varies_by_name():
    emojis = {select_group_emoji(f"Team {number}") for number in range(100)}

    assert emojis == set(FALLBACK_EMOJIS)


def test_default_emojis_are_fully_qualified():
    emojis = [*KEYWORDS_BY_EMOJI, *FALLBACK_EMOJIS]

    assert [normalize_emoji(emoji) for emoji in emojis] == emojis
