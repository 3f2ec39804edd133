"""The contracts of MediaStore and GifSearch, against each implementation."""

from io import BytesIO

import pytest
from PIL import Image

from regulars.adapters.gif_search import BundledGifSearch
from regulars.adapters.media_store import FileMediaStore
from tests.support.fake_gif_search import FakeGifSearch
from tests.support.fake_media_store import FakeMediaStore

KEY = "photos/a.webp"


@pytest.fixture(params=["files", "fake"])
def store(request, tmp_path):
    return FileMediaStore(tmp_path) if request.param == "files" else FakeMediaStore()


@pytest.fixture(params=[BundledGifSearch, FakeGifSearch])
def gif_search(request):
    return request.param()


def test_store_loads_what_it_saved(store):
    store.save(KEY, b"content")

    assert store.load(KEY) == b"content"


def test_store_deletion_is_idempotent(store):
    store.save(KEY, b"content")

    store.delete(KEY)
    store.delete(KEY)

    assert store.load(KEY) is None


def test_file_store_refuses_a_key_outside_its_directory(tmp_path):
    with pytest.raises(ValueError, match="inside the media directory"):
        FileMediaStore(tmp_path / "media").save("../a.webp", b"")


def test_blank_query_returns_suggestions_up_to_the_limit(gif_search):
    assert len(gif_search.search_gifs(" ", 1)) == 1


def test_gif_is_found_by_its_title_in_any_case(gif_search):
    gif = gif_search.search_gifs("", 2)[1]

    assert gif in gif_search.search_gifs(f" {gif.title.upper()} ", 5)


def test_query_without_a_match_returns_nothing(gif_search):
    assert gif_search.search_gifs("qqqq", 10) == []


def test_search_result_is_found_by_its_id(gif_search):
    (gif,) = gif_search.search_gifs("", 1)

    assert gif_search.get_gif(gif.id) == gif


def test_unknown_id_has_no_gif(gif_search):
    assert gif_search.get_gif("missing") is None


def test_bundled_set_serves_40_small_animations_of_the_stated_size(download):
    gifs = BundledGifSearch().search_gifs("", 1000)

    assert len(gifs) >= 40
    for gif in gifs:
        content = download(gif.url).data
        image = Image.open(BytesIO(content))
        assert len(content) < 150_000, gif.id
        assert (image.is_animated, image.size) == (True, (gif.width, gif.height)), gif.id


def test_route_searches_through_the_adapter(member_client):
    items = member_client.get("/gifs", query_string={"query": "rain"}).json["items"]

    assert [item["id"] for item in items] == ["rain"]
