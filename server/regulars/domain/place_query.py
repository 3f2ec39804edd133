"""Splits a typed venue or address into the phrases that could name its town."""

from typing import NamedTuple

from regulars.domain.search_text import normalize_search_text

MAX_PHRASE_WORD_COUNT = 6
MIN_PHRASE_LENGTH = 2
# GeoNames and its users write these words either way.
ABBREVIATIONS = {"saint": "st", "sainte": "ste", "sankt": "st", "fort": "ft", "mount": "mt"}
# Each is also the name of a town, but "10 High Street" does not refer to Street, Somerset.
VENUE_WORDS = (
    "academy arena avenue bar bay beach bridge castle center centre church club college common "
    "court cross field garden green ground grove hall hill house inn lake lane lodge market mill "
    "park place plaza pool road school square stadium station street university village wood"
)


class Phrase(NamedTuple):
    """Consecutive words of one comma-separated part of a query."""

    text: str
    part_index: int
    starts_part: bool
    # The words that follow `text` in its part.
    remainder: str


def normalize_place_name(text: str) -> str:
    return " ".join(ABBREVIATIONS.get(word, word) for word in normalize_search_text(text).split())


def build_initials(name: str) -> str:
    return "".join(word[0] for word in name.split())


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
    return [phrase for phrase in phrases if can_name_town(phrase)]


def can_name_town(phrase: Phrase) -> bool:
    is_venue_word = phrase.text in VENUE_WORDS.split() and not phrase.starts_part
    return len(phrase.text) >= MIN_PHRASE_LENGTH and not is_venue_word
