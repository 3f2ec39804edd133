"""Suffixes that distinguish members of one group who have the same name."""

import unicodedata
from collections.abc import Container

import regex

from regulars.domain.text import BLANK_CLASS

IGNORED_PATTERN = regex.compile(rf"[{BLANK_CLASS}\p{{Control}}]")


def compute_name_key(name: str) -> str:
    """The key ignores case, character width, white space and invisible characters."""
    return unicodedata.normalize("NFKC", IGNORED_PATTERN.sub("", name)).casefold()


def choose_name_suffix(name: str, used_keys: Container[str]) -> str:
    """Return the first of "", " #2", " #3", … that gives `name` a key outside `used_keys`."""
    suffix, number = "", 1
    while compute_name_key(name + suffix) in used_keys:
        number += 1
        suffix = f" #{number}"
    return suffix
