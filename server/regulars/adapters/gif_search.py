"""GIF search, and its implementation over the animations that ship with the server."""

import json
import tomllib
from dataclasses import dataclass
from functools import cached_property
from pathlib import Path
from typing import Protocol

from regulars.domain.tag_search import TagIndex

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
        tags_by_id = tomllib.loads((BUNDLED_GIF_DIRECTORY / "tags.toml").read_text("utf-8"))
        entries = json.loads((BUNDLED_GIF_DIRECTORY / "catalog.json").read_bytes())
        return {
            entry["id"]: Gif(
                id=entry["id"],
                title=entry["title"],
                url=f"{BUNDLED_GIF_URL_PREFIX}/{entry['id']}.gif",
                width=entry["width"],
                height=entry["height"],
                tags=tuple(tags_by_id[entry["id"]].split(", ")),
            )
            for entry in entries
        }

    @cached_property
    def tag_index(self) -> TagIndex:
        return TagIndex({gif.id: [gif.title, *gif.tags] for gif in self.gif_by_id.values()})

    def search_gifs(self, query: str, limit: int) -> list[Gif]:
        gif_ids = self.tag_index.search(query) if query.strip() else list(self.gif_by_id)
        return [self.gif_by_id[gif_id] for gif_id in gif_ids[:limit]]

    def get_gif(self, gif_id: str) -> Gif | None:
        return self.gif_by_id.get(gif_id)
