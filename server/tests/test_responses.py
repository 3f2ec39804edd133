"""Revalidation and compression of the API's responses."""

import gzip

import brotli
import pytest

from tests.support.clients import put_rsvp

GZIP = {"Accept-Encoding": "gzip"}
# The requests that the app repeats while their screen is visible.
SCREEN_PATHS = [
    "/agenda",
    "/groups",
    "/groups/{group_id}",
    "/groups/{group_id}/analytics",
    "/groups/{group_id}/away-periods",
    "/groups/{group_id}/balance",
    "/groups/{group_id}/balances",
    "/groups/{group_id}/cost-settings",
    "/groups/{group_id}/members",
    "/groups/{group_id}/messages",
    "/groups/{group_id}/occurrences",
    "/groups/{group_id}/standing-answers",
    "/me",
    "/occurrences/{occurrence_id}",
    "/occurrences/{occurrence_id}/lineup",
]


@pytest.fixture
def occurrence_path(open_occurrence):
    return f"/occurrences/{open_occurrence.id}"


def build_condition(response):
    return {"If-None-Match": response.headers["ETag"]}


@pytest.mark.parametrize("headers", [{}, GZIP], ids=["identity", "gzip"])
@pytest.mark.parametrize("path_template", SCREEN_PATHS)
def test_unchanged_screen_is_a_304_after_30_seconds(
    admin_client, create_path_values, clock, path_template, headers
):
    path = path_template.format(**create_path_values())
    first_response = admin_client.get(path, headers=headers)
    clock.advance(seconds=30)

    response = admin_client.get(path, headers=headers | build_condition(first_response))

    assert (response.status_code, response.data) == (304, b"")


def test_changed_screen_is_sent_again(member_client, open_occurrence, occurrence_path):
    condition = build_condition(member_client.get(occurrence_path))
    put_rsvp(member_client, open_occurrence, answer="in")

    response = member_client.get(occurrence_path, headers=condition)

    assert response.json["rosterCount"] == 1


def test_revoked_session_is_refused_despite_a_current_etag(member_client, occurrence_path):
    condition = build_condition(member_client.get(occurrence_path))
    member_client.post("/auth/sign-out")

    assert member_client.get(occurrence_path, headers=condition).status_code == 401


def test_removed_member_is_refused_despite_a_current_etag(
    admin_client, group, member, member_client, occurrence_path
):
    condition = build_condition(member_client.get(occurrence_path))
    admin_client.delete(f"/groups/{group.id}/members/{member.id}")

    assert member_client.get(occurrence_path, headers=condition).status_code == 404


@pytest.mark.parametrize(
    ("method", "path_template"),
    [
        ("GET", "/groups"),
        ("GET", "/groups/{group_id}/member-export"),
        ("PUT", "/occurrences/{occurrence_id}/rsvp"),
    ],
)
def test_no_http_cache_may_store_a_response(
    admin_client, group, open_occurrence, method, path_template
):
    path = path_template.format(group_id=group.id, occurrence_id=open_occurrence.id)

    response = admin_client.open(path, method=method, json={"answer": "in"}, buffered=True)

    assert response.status_code == 200
    assert response.headers["Cache-Control"] == "private, no-cache, no-store"
    assert "Authorization" in response.vary


def test_account_export_has_no_etag(member_client):
    assert "ETag" not in member_client.get("/me/export").headers


def test_streamed_export_is_compressed_without_buffering(admin_client, group):
    response = admin_client.get(f"/groups/{group.id}/attendance-export", headers=GZIP)

    assert "Content-Length" not in response.headers
    assert b"fileName" in gzip.decompress(response.data)


@pytest.mark.parametrize(
    ("accepted_encodings", "decompress"),
    [("gzip", gzip.decompress), ("gzip, deflate, br", brotli.decompress)],
    ids=["Android", "iOS"],
)
def test_json_is_compressed(member_client, occurrence_path, accepted_encodings, decompress):
    response = member_client.get(occurrence_path, headers={"Accept-Encoding": accepted_encodings})

    assert decompress(response.data) == member_client.get(occurrence_path).data


def test_page_with_a_csrf_token_is_not_compressed(create_browser):
    response = create_browser().get("/sign-in", headers=GZIP)

    assert b"csrf_token" in response.data
    assert "Content-Encoding" not in response.headers
