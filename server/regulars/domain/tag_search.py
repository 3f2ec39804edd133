"""Matches an English query against tags, without ever returning its opposite.

A tag is a word, a phrase or an emoji. It matches if the query has all of its words, in any form and
order, and the same polarity. A match excludes the tags that are its subsets, so that "thumbs down"
does not find "thumbs".
"""

import re
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from difflib import get_close_matches
from functools import lru_cache

import emoji
import snowballstemmer

from regulars.domain.search_text import normalize_search_text

Terms = frozenset[str]

# Every negation becomes this term.
NEGATION = "not"
NEGATION_WORDS = (
    "aint arent barely cannot cant couldnt didnt doesnt dont hadnt hardly hasnt havent isnt "
    "neither never no nobody non none nor not nothing shant shouldnt unable wasnt werent without "
    "wont wouldnt zero"
)
# These phrases negate what follows them, as in "too ill to come".
NEGATING_PHRASE = re.compile(
    r"\b(too \w+ to|wish \w+ (could|was|were)|far from|anything but|less)\b"
)
# Like a negation, each of these turns the words around it into their opposite.
ADVERSE_WORDS = (
    "awful bad bail broken cancel cancelled decline disagree dislike doubt down fail hate horrible "
    "lose lost miss off out postpone quit refuse rubbish skip stop sucks terrible unlikely worst"
)
# A tag that has only these words matches only a query that has only these words.
FUNCTION_WORDS = (
    "a all am are be but can do for go have here i im in is it its lets me my not now of on one "
    "out so that the there this time to today tomorrow tonight too up we week will you"
)
# Normalization would erase their signs.
WORDS_BY_SYMBOL = {"+1": "plus one", "-1": "minus one", ":)": "smile", ":(": "sad", "<3": "love"}
# A shorter word is too often one letter away from an unrelated one.
MIN_MISSPELLING_LENGTH = 6
MIN_SPELLING_SIMILARITY = 0.85


def split_words(text: str) -> list[str]:
    """An emoji becomes the words of its Unicode name."""
    for symbol, words in WORDS_BY_SYMBOL.items():
        text = text.replace(symbol, f" {words} ")
    text = normalize_search_text(emoji.demojize(text, (" ", " ")).replace("_", " "))
    return NEGATING_PHRASE.sub(NEGATION, text).split()


@lru_cache(maxsize=10_000)
def build_term(word: str) -> str:
    if word in NEGATION_WORDS.split():
        return NEGATION
    # A stemmer has state, so requests cannot share one.
    return str(snowballstemmer.stemmer("english").stemWord(word))


def build_terms(words: Iterable[str]) -> Terms:
    return frozenset(map(build_term, words))


ADVERSE_TERMS = build_terms(ADVERSE_WORDS.split())
FUNCTION_TERMS = build_terms(FUNCTION_WORDS.split())


def get_polarity(terms: Terms) -> tuple[bool, bool]:
    return NEGATION in terms, not terms.isdisjoint(ADVERSE_TERMS)


@dataclass(frozen=True)
class Tag:
    item_id: str
    terms: Terms
    # The position among the item's tags.
    index: int

    def matches(self, query: Terms) -> bool:
        return (
            self.terms <= query
            and get_polarity(self.terms) == get_polarity(query)
            and (query <= FUNCTION_TERMS or not self.terms <= FUNCTION_TERMS)
        )


class TagIndex:
    def __init__(self, tags_by_item_id: Mapping[str, Sequence[str]]) -> None:
        """Each item's tags are in order of relevance."""
        self.tags: list[Tag] = []
        self.words: set[str] = set()
        for item_id, texts in tags_by_item_id.items():
            for index, words in enumerate(map(split_words, texts)):
                self.tags.append(Tag(item_id, build_terms(words), index))
                self.words.update(words)
        self.known_terms = build_terms(self.words) | ADVERSE_TERMS

    def search(self, query: str) -> list[str]:
        """Return item ids, best first. The last word of `query` may be unfinished."""
        words = [self.correct_spelling(word) for word in split_words(query)]
        tags = self.find_tags(words)
        if words and not self.is_known(words[-1]):
            for completion in self.list_completions(words[-1]):
                tags += self.find_tags([*words[:-1], completion])
        specific_tags = [tag for tag in tags if not any(tag.terms < other.terms for other in tags)]
        specific_tags.sort(key=lambda tag: (-len(tag.terms - FUNCTION_TERMS), tag.index))
        return list(dict.fromkeys(tag.item_id for tag in specific_tags))

    def find_tags(self, words: list[str]) -> list[Tag]:
        terms = build_terms(words)
        return [tag for tag in self.tags if tag.matches(terms)]

    def is_known(self, word: str) -> bool:
        return build_term(word) in self.known_terms

    def correct_spelling(self, word: str) -> str:
        """Return the known word that `word` lengthens ("yesss") or misspells, or `word`."""
        for spelling in (word, re.sub(r"(.)\1\1+", r"\1\1", word), re.sub(r"(.)\1+", r"\1", word)):
            if self.is_known(spelling):
                return spelling
        if len(word) < MIN_MISSPELLING_LENGTH:
            return word
        # Requiring the same first letter keeps "unexcited" from becoming "excited".
        candidates = self.list_completions(word[0])
        return next(iter(get_close_matches(word, candidates, 1, MIN_SPELLING_SIMILARITY)), word)

    def list_completions(self, prefix: str) -> list[str]:
        return sorted(word for word in self.words if word.startswith(prefix))
