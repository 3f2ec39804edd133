"""Search in the bundled GIFs."""

import tomllib
from pathlib import Path

import pytest

from regulars.adapters.gif_search import BundledGifSearch
from regulars.services.chat.gifs import GIF_RESULT_LIMIT

QUERIES_BY_GIF_ID = tomllib.loads((Path(__file__).parent / "gif_queries.toml").read_text("utf-8"))
GIF_SEARCH = BundledGifSearch()
# Their titles are negations already.
NEGATIVE_GIF_IDS = {"reminder", "wow", "thumbs-down", "shrug", "excited", "no-worries"}


def search_ids(query):
    return [gif.id for gif in GIF_SEARCH.search_gifs(query, GIF_RESULT_LIMIT)]


@pytest.mark.parametrize(("gif_id", "queries"), QUERIES_BY_GIF_ID.items(), ids=QUERIES_BY_GIF_ID)
def test_everyday_queries_find_a_fitting_gif_first(gif_id, queries):
    first_ids = {query: search_ids(query)[:1] for query in queries.split(", ")}

    assert first_ids == {query: [gif_id] for query in first_ids}


@pytest.mark.parametrize(
    ("query", "expected_ids"),
    [
        ("not coming", ["im-out"]),
        ("I won’t be there", ["im-out"]),
        ("no longer coming", ["im-out"]),
        ("too sick to come", ["im-out"]),
        ("wish I could come", ["im-out"]),
        ("doubt I'm coming", ["im-out"]),
        ("count me out", ["im-out"]),
        ("thumbs down", ["thumbs-down"]),
        ("👎🏽", ["thumbs-down"]),
        ("-1", ["thumbs-down"]),
        ("hate running", ["thumbs-down"]),
        ("football is off", ["called-off"]),
        ("💔", ["gutted"]),
        ("far from perfect", []),
        ("not hungry", []),
        ("unexcited", []),
    ],
)
def test_negative_query_finds_no_opposite(query, expected_ids):
    assert search_ids(query) == expected_ids


@pytest.mark.parametrize(
    ("query", "expected_id"),
    [
        ("can't wait", "excited"),
        ("no problem", "no-worries"),
        ("not bad", "sounds-good"),
        ("not cancelled", "its-on"),
        ("wouldn't miss it", "im-in"),
    ],
)
def test_negation_with_a_positive_meaning_finds_a_positive_gif(query, expected_id):
    assert search_ids(query) == [expected_id]


@pytest.mark.parametrize("negation", ["not", "never", "don’t"])
def test_negating_any_title_hides_its_gif(negation):
    gifs = [gif for gif in GIF_SEARCH.gif_by_id.values() if gif.id not in NEGATIVE_GIF_IDS]

    assert [gif.id for gif in gifs if gif.id in search_ids(f"{negation} {gif.title}")] == []


@pytest.mark.parametrize(
    ("query", "expected_id"),
    [("birthd", "birthday"), ("thumbs dow", "thumbs-down"), ("not comi", "im-out")],
)
def test_unfinished_last_word_is_completed(query, expected_id):
    assert search_ids(query)[0] == expected_id


@pytest.mark.parametrize(
    ("query", "expected_id"), [("nooooo", "nope"), ("coooool", "cool"), ("brithday", "birthday")]
)
def test_lengthened_or_misspelled_word_is_found(query, expected_id):
    assert search_ids(query)[0] == expected_id


def test_function_word_inside_a_phrase_matches_no_tag():
    assert search_ids("pizza in Leeds") == ["pizza"]


def test_every_gif_is_found_by_its_title():
    gifs = GIF_SEARCH.gif_by_id.values()

    assert [gif.id for gif in gifs if gif.id not in search_ids(gif.title)] == []


def test_blank_query_lists_every_gif():
    assert search_ids("") == list(GIF_SEARCH.gif_by_id)
