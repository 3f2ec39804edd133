"""The data stored by commit 8acf17b is intact after the migrations."""

import json
from urllib.parse import urlsplit

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from regulars.models import db
from regulars.tasks.cleanup import delete_expired_data
from tests.released.conftest import DATA_DIRECTORY

# The responses of 8acf17b to GET requests for the same data.
RELEASED_RESPONSES = json.loads((DATA_DIRECTORY / "responses.json").read_text())
# Response fields that were removed or changed on purpose. CHANGELOG.md names each of them.
CHANGED_FIELDS = {"differing"}


def select_released_fields(value, released_value):
    """Return `value` without the fields that were added after `released_value` was recorded."""
    if isinstance(value, dict) and isinstance(released_value, dict):
        return {
            name: select_released_fields(value[name], released_value[name])
            for name in (released_value.keys() & value.keys()) - CHANGED_FIELDS
        }
    if isinstance(value, list) and len(value) == len(released_value or ()):
        return list(map(select_released_fields, value, released_value or ()))
    return value


def load_pictures(app, client, released):
    """Return the content of the released avatar, photo and thumbnail, by their directory."""
    messages = client.get(f"/groups/{released.group_id}/messages").json["items"]
    [photo] = [message["photo"] for message in messages if message["photo"]]
    urls = {
        "avatars": client.get("/me").json["avatarUrl"],
        "photos": photo["url"],
        "thumbnails": photo["thumbnailUrl"],
    }
    return {directory: app.test_client().get(url).data for directory, url in urls.items()}


def read_released_pictures():
    return {path.parent.name: path.read_bytes() for path in DATA_DIRECTORY.glob("media/*/*")}


def test_upgraded_schema_matches_the_models(app):
    with app.app_context(), db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), db.metadata) == []


@pytest.mark.parametrize("recorded", RELEASED_RESPONSES, ids=lambda recorded: recorded["path"])
def test_response_keeps_its_released_fields_and_values(resume_session, recorded):
    body = resume_session(recorded["user"]).get(recorded["path"]).json

    expected_body = select_released_fields(recorded["body"], recorded["body"])
    assert select_released_fields(body, recorded["body"]) == expected_body


def test_pictures_open(app, resume_session, released):
    assert load_pictures(app, resume_session("ana"), released) == read_released_pictures()


def test_cleanup_keeps_the_pictures(app, resume_session, released, clock, run_task):
    clock.advance(days=7)

    run_task(delete_expired_data)

    assert load_pictures(app, resume_session("ana"), released) == read_released_pictures()


def test_password_signs_in(anonymous_client, released):
    body = {"email": "ben@example.com", "password": released.password}

    response = anonymous_client.post("/auth/sign-in", json=body)

    assert response.json["user"]["id"] == released.user_ids["ben"]


def test_unused_rsvp_link_records_an_answer(app, resume_session, released):
    app.test_client().post(released.link_paths["rsvp"])

    path = f"/occurrences/{released.occurrence_ids['waitlisted']}"
    assert resume_session("cal").get(path).json["myRsvp"]["answer"] == "in"


def test_unused_sign_in_link_signs_in(anonymous_client, released):
    token = released.link_paths["signIn"].rpartition("/")[2]

    response = anonymous_client.post("/auth/sign-in-links/redeem", json={"token": token})

    assert response.json["session"]["user"]["id"] == released.user_ids["cal"]


def test_unused_verification_code_verifies_the_email(resume_session, released):
    client = resume_session("fay")

    client.post("/auth/verify-email", json={"verificationCode": released.verification_code})

    assert client.get("/me").json["isEmailVerified"]


@pytest.mark.parametrize("link_name", ["accountDeletion", "unsubscribe"])
def test_emailed_link_opens(app, released, link_name):
    assert app.test_client().get(released.link_paths[link_name]).status_code == 200


def test_calendar_feed_opens(app, resume_session):
    url = resume_session("ana").get("/me/calendar-feed").json["url"]

    assert "Five-a-side" in app.test_client().get(urlsplit(url).path).text


def test_removed_member_cannot_rejoin_with_the_same_code(resume_session, released):
    client = resume_session("eve")

    client.post("/groups/join", json={"inviteCode": released.invite_code})

    assert client.get("/groups").json["items"] == []


def test_out_answer_promotes_the_waitlist_entry(resume_session, released):
    path = f"/occurrences/{released.occurrence_ids['waitlisted']}"

    resume_session("ana").put(f"{path}/rsvp", json={"answer": "out"})

    occurrence = resume_session("dee").get(path).json
    assert (occurrence["myRsvp"]["waitlistPosition"], occurrence["rosterCount"]) == (None, 3)


def test_new_message_follows_the_stored_ones(resume_session, released):
    client = resume_session("ana")
    path = f"/groups/{released.group_id}/messages"
    last_sequence = client.get(path).json["items"][0]["sequence"]

    response = client.post(path, json={"clientId": "after-upgrade", "text": "Hello"})

    assert response.json["sequence"] == last_sequence + 1
