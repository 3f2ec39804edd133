"""Splits a typed venue or address into the phrases that could name its town."""

from typing import NamedTuple

from regulars.domain.search_text import normalize_search_text

MAX_PHRASE_WORD_COUNT = 6
MIN_PHRASE_LENGTH = 2
# GeoNames and its users write these words either way.
ABBREVIATIONS = {"saint": "st", "sainte": "ste", "sankt": "st", "fort": "ft", "mount": "mt"}


class Phrase(NamedTuple):
    """Consecutive words of one comma-separated part of a query."""

    text: str
    part_index: int
    starts_part: bool
    # The words that follow `text` in its part.
    remainder: str


def normalize_place_name(text: str) -> str:
    return " ".join(ABBREVIATIONS.get(word, word) for word in normalize_search_text(text).split())


def split_parts(query: str) -> list[str]:
    """Return the normalized comma-separated parts, without house numbers and postcodes."""
    parts = (
        " ".join(word for word in normalize_place_name(part).split() if not has_digit(word))
        for part in query.split(",")
    )
    return [part for part in parts if len(part) >= MIN_PHRASE_LENGTH]


def has_digit(word: str) -> bool:
    return any(character.isdigit() for character in word)


def list_phrases(parts: list[str]) -> list[Phrase]:
    phrases = []
    for part_index, part in enumerate(parts):
        words = part.split()
        for start in range(len(words)):
            for end in range(start + 1, min(start + MAX_PHRASE_WORD_COUNT, len(words)) + 1):
                text, remainder = " ".join(words[start:end]), " ".join(words[end:])
                phrases.append(Phrase(text, part_index, start == 0, remainder))
    return [phrase for phrase in phrases if len(phrase.text) >= MIN_PHRASE_LENGTH]
