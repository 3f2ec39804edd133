"""Normalization of names and queries for searching."""

import re
import unicodedata

# Letters that Unicode does not decompose into a base letter and a combining mark.
PLAIN_LETTERS = str.maketrans(
    {"æ": "ae", "ð": "d", "đ": "d", "ħ": "h", "ı": "i", "ł": "l", "ø": "o", "œ": "oe", "þ": "th"}
)


def normalize_search_text(text: str) -> str:
    """Return the words of `text` in lower case, without accents or punctuation."""
    decomposed = unicodedata.normalize("NFKD", text).casefold().translate(PLAIN_LETTERS)
    unaccented = "".join(
        character for character in decomposed if not unicodedata.combining(character)
    )
    return " ".join(re.findall(r"\w+", re.sub("['‘’]", "", unaccented)))
