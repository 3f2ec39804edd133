from urllib.parse import urlsplit

from regulars.context import build_public_url, get_adapters
from regulars.schemas.media import GifListView, GifView

# The app's "Show all GIFs" is a blank query, so this must cover the bundled set.
GIF_RESULT_LIMIT = 120


def search_gifs(query: str) -> GifListView:
    gifs = get_adapters().gif_search.search_gifs(query, GIF_RESULT_LIMIT)
    return GifListView(items=[build_gif_view(gif) for gif in gifs], next_cursor=None)


def build_gif_view(gif: object) -> GifView:
    """`gif` is a search result, or the copy of one that a message stores."""
    view = GifView.model_validate(gif)
    if not urlsplit(view.url).scheme:
        view.url = build_public_url(view.url)
    return view
