import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from regulars.models import Rsvp
from tests.support.clients import SocketClient, get_error_code

PLAY_STORE_URL = "https://store.example/regulars"
OUTDATED_HEADERS = {"Regulars-App-Version": "1.9.0"}


@pytest.fixture(autouse=True)
def raise_minimum_version(app, settings):
    changes = {"minimum_app_version": "1.10.0", "play_store_url": PLAY_STORE_URL}
    app.extensions["settings"] = settings.model_copy(update=changes)


@pytest.mark.parametrize(
    ("app_version", "expected_status"),
    [
        ("0.99.99", 426),
        ("1.9.0", 426),
        ("1.9.0-beta.1", 426),
        ("1.10.0", 200),
        ("2.0.0", 200),
        ("unknown", 200),
    ],
)
def test_versions_are_compared_by_number(member_client, app_version, expected_status):
    response = member_client.get("/me", headers={"Regulars-App-Version": app_version})

    assert response.status_code == expected_status


def test_request_without_version_is_served(member_client):
    assert member_client.get("/me").status_code == 200


def test_refusal_names_the_configured_stores(anonymous_client):
    response = anonymous_client.post("/auth/sign-in", headers=OUTDATED_HEADERS)

    assert get_error_code(response) == "update_required"
    assert response.json["storeUrls"] == {"ios": None, "android": PLAY_STORE_URL}


def test_outdated_app_gets_426_for_a_removed_route(member_client):
    assert member_client.get("/removed", headers=OUTDATED_HEADERS).status_code == 426


def test_outdated_app_writes_nothing(member_client, open_occurrence, load_rows):
    path = f"/occurrences/{open_occurrence.id}/rsvp"

    member_client.put(path, json={"answer": "in"}, headers=OUTDATED_HEADERS)

    assert load_rows(Rsvp) == []


def test_socket_of_an_outdated_app_is_refused(member_client, server_url):
    with pytest.raises(SocketConnectionError):
        SocketClient(server_url, member_client.token, OUTDATED_HEADERS)
