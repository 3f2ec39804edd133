"""The routes apply the shared field types to what users write."""

import pytest

from tests.support.builders import PASSWORD, build_series_body


@pytest.mark.parametrize("blank", ["\u200b", "\u3164", "\u2800"], ids=ascii)
def test_invisible_display_name_is_refused_as_empty(member_client, blank):
    response = member_client.patch("/me", json={"displayName": blank})

    assert response.json["error"]["fieldErrors"] == {"displayName": "This is required"}


@pytest.mark.parametrize("field", ["title", "venueName"])
def test_invisible_series_field_is_refused_as_empty(admin_client, group, field):
    body = build_series_body(**{field: "\u3164"})

    response = admin_client.post(f"/groups/{group.id}/series", json=body)

    assert response.json["error"]["fieldErrors"] == {field: "This is required"}


@pytest.mark.parametrize("field", ["title", "venueName", "venueAddress", "arrivalNotes"])
def test_series_field_loses_control_characters(admin_client, group, field):
    body = build_series_body(**{field: "Gate\x07 \u202e2"})

    assert admin_client.post(f"/groups/{group.id}/series", json=body).json[field] == "Gate 2"


def test_unpaired_surrogate_is_refused(member_client):
    body = '{"displayName": "Pat\\ud83d"}'

    assert member_client.patch("/me", data=body, content_type="application/json").status_code == 422


def test_display_name_is_stored_on_one_line(member_client):
    response = member_client.patch("/me", json={"displayName": "Pat\n\u202eLee"})

    assert response.json["displayName"] == "Pat Lee"


def test_length_limit_is_stated_in_characters(member_client):
    response = member_client.patch("/me", json={"displayName": "a" * 61})

    assert response.json["error"]["message"] == "Use at most 60 characters"


def test_pasted_address_signs_in(builder, group, anonymous_client):
    builder.create_member(group, email="pat@example.com", password=PASSWORD)
    body = {"email": "Pat Lee <pat@example.com>", "password": PASSWORD}

    response = anonymous_client.post("/auth/sign-in", json=body)

    assert response.json["user"]["email"] == "pat@example.com"


def test_invisible_message_is_refused(member_client, group):
    body = {"clientId": "1", "text": "\u2800"}

    assert member_client.post(f"/groups/{group.id}/messages", json=body).status_code == 422
