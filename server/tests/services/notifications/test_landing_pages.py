from uuid import uuid4

import pytest

from tests.support.smtp_server import find_path


@pytest.fixture
def change_settings(app, settings):
    return lambda **changes: app.extensions.update(settings=settings.model_copy(update=changes))


def test_sign_in_page_opens_the_app_and_leaves_the_link_valid(
    member, anonymous_client, browser, run_worker, smtp_server
):
    anonymous_client.post("/auth/sign-in-links", json={"email": member.email})
    run_worker()
    path = find_path(smtp_server.list_messages()[0], r"/sign-in-link/\S+")

    page = browser.get(path)

    body = {"token": path.rpartition("/")[2]}
    assert f'href="regulars:/{path}"' in page.text
    assert anonymous_client.post("/auth/sign-in-links/redeem", json=body).status_code == 200


def test_invitation_names_the_group_and_shows_the_code(builder, browser):
    builder.create_group(name="<b>Run</b>; =club", invite_code="K7MQ4TXD")

    page = browser.get("/join/k7mq-4txd").text

    assert "<h1>&lt;b&gt;Run&lt;/b&gt;; =club</h1>" in page
    assert "K7MQ-4TXD" in page
    assert 'href="regulars://join/K7MQ4TXD"' in page


def test_unknown_codes_are_limited_per_address(group, browser):
    status_codes = {browser.get("/join/UNKNOWN2").status_code for _ in range(60)}

    response = browser.get(f"/join/{group.invite_code}")

    assert status_codes == {404}
    assert (response.status_code, response.mimetype) == (429, "text/html")


def test_known_code_is_not_limited(group, browser):
    assert {browser.get(f"/join/{group.invite_code}").status_code for _ in range(70)} == {200}


def test_occurrence_page_is_the_same_for_an_unknown_id(open_occurrence, browser):
    existing_page, unknown_page = (
        browser.get(f"/events/{occurrence_id}").text.replace(str(occurrence_id), "ID")
        for occurrence_id in (open_occurrence.id, uuid4())
    )

    assert existing_page == unknown_page
    assert 'href="regulars://events/ID"' in existing_page


def test_message_page_offers_no_path_that_the_app_lacks(browser):
    page = browser.get(f"/messages/{uuid4()}").text

    assert 'href="regulars://"' in page


def test_chat_page_opens_the_chat_tab(group, browser):
    page = browser.get(f"/groups/{group.id}?tab=chat").text

    assert f'href="regulars://groups/{group.id}?tab=chat"' in page


def test_only_configured_stores_are_offered(change_settings, browser):
    change_settings(play_store_url="https://store.example/regulars")

    page = browser.get(f"/events/{uuid4()}").text

    assert 'href="https://store.example/regulars"' in page
    assert "App Store" not in page


def test_apple_association_names_the_app(change_settings, browser):
    change_settings(apple_team_id="ABCDE12345")

    [details] = browser.get("/.well-known/apple-app-site-association").json["applinks"]["details"]

    assert details["appIDs"] == ["ABCDE12345.app.regulars"]


def test_android_association_names_the_certificate(change_settings, browser):
    change_settings(android_certificate_fingerprints=["AA:BB"])

    [statement] = browser.get("/.well-known/assetlinks.json").json

    assert statement["target"]["sha256_cert_fingerprints"] == ["AA:BB"]


@pytest.mark.parametrize(
    ("path", "expected_mimetype"),
    [
        ("/missing", "text/html"),
        ("/.well-known/assetlinks.json", "text/html"),
        ("/api/v1/missing", "application/json"),
    ],
)
def test_not_found_is_a_page_outside_the_api(browser, path, expected_mimetype):
    response = browser.get(path)

    assert (response.status_code, response.mimetype) == (404, expected_mimetype)


@pytest.mark.parametrize("path", ["/sign-in-link/token", "/rsvp/token/in", "/missing"])
def test_page_headers_prevent_url_leaks(browser, path):
    headers = browser.get(path).headers

    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["Cache-Control"] == "no-store"
    assert headers["Content-Security-Policy"].startswith("default-src 'none'")
