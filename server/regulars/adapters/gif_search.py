"""GIF search, and its implementation over the animations that ship with the server."""

import json
from dataclasses import dataclass
from functools import cached_property
from pathlib import Path
from typing import Protocol

from regulars.domain.search_text import normalize_search_text

BUNDLED_GIF_DIRECTORY = Path(__file__).parent.parent / "data" / "gifs"
BUNDLED_GIF_URL_PREFIX = "/media/gifs"


@dataclass(frozen=True)
class Gif:
    id: str
    title: str
    # Absolute, or a path on this server.
    url: str
    width: int
    height: int
    tags: tuple[str, ...] = ()


class GifSearch(Protocol):
    def search_gifs(self, query: str, limit: int) -> list[Gif]:
        """Return the best matches first. A blank `query` returns suggestions."""

    def get_gif(self, gif_id: str) -> Gif | None: ...


class BundledGifSearch:
    @cached_property
    def gif_by_id(self) -> dict[str, Gif]:
        entries = json.loads((BUNDLED_GIF_DIRECTORY / "catalog.json").read_bytes())
        return {
            entry["id"]: Gif(
                id=entry["id"],
                title=entry["title"],
                url=f"{BUNDLED_GIF_URL_PREFIX}/{entry['id']}.gif",
                width=entry["width"],
                height=entry["height"],
                tags=tuple(entry["tags"]),
            )
            for entry in entries
        }

    def search_gifs(self, query: str, limit: int) -> list[Gif]:
        gifs = list(self.gif_by_id.values())
        if not query.strip():
            return gifs[:limit]
        query_words = split_words(query)
        scores = {gif: compute_match_score(gif, query_words) for gif in gifs}
        matches = [gif for gif in gifs if scores[gif] > 0]
        return sorted(matches, key=lambda gif: -scores[gif])[:limit]

    def get_gif(self, gif_id: str) -> Gif | None:
        return self.gif_by_id.get(gif_id)


def split_words(text: str) -> list[str]:
    return normalize_search_text(text).split()


def compute_match_score(gif: Gif, query_words: list[str]) -> int:
    """Each query word scores 1 as a prefix, 2 as a word of a tag and 3 as a word of the title."""
    title_words = split_words(gif.title)
    words = title_words + split_words(" ".join(gif.tags))
    return sum(
        any(word.startswith(query_word) for word in words)
        + (query_word in words)
        + (query_word in title_words)
        for query_word in query_words
    )
