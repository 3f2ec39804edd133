"""Refusals that name their limit. Those of photos are in tests/services/chat/test_photos.py."""

from io import BytesIO

import pytest
import requests

from regulars.api import API_PREFIX
from regulars.domain.limits import MAX_JSON_BODY_BYTES, MAX_MEMBERS_PER_GROUP, MAX_PHOTO_BYTES
from regulars.models import Membership, User, db
from tests.support.builders import build_series_body
from tests.support.chat import post_message
from tests.support.clients import get_error_code

ADDRESS_ATTEMPT_COUNT = 1000


def get_error_message(response):
    return response.json["error"]["message"]


def test_json_body_limit_is_named(member_client):
    response = member_client.patch("/me", json={"displayName": "x" * MAX_JSON_BODY_BYTES})

    assert "the limit is 256 KB" in get_error_message(response)


def test_chunked_json_body_limit_is_named(server_url, member_client):
    chunks = iter([b'{"theme": "dark"}', b" " * MAX_JSON_BODY_BYTES])

    response = requests.patch(
        f"{server_url}{API_PREFIX}/me",
        data=chunks,
        headers={
            "Authorization": f"Bearer {member_client.token}",
            "Content-Type": "application/json",
        },
    )

    assert response.status_code == 413
    assert "the limit is 256 KB" in response.text


def test_chunked_photo_is_not_read_past_the_limit(member_client, group):
    part_header = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
    body = BytesIO(part_header + bytes(3 * MAX_PHOTO_BYTES))

    response = member_client.post(
        f"/groups/{group.id}/photos",
        input_stream=body,
        content_type="multipart/form-data; boundary=x",
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert "the limit is 10 MB" in get_error_message(response)
    assert body.tell() < 2 * MAX_PHOTO_BYTES


def test_message_limit_is_named(member_client, group):
    response = post_message(member_client, group, text="x" * 4001)

    assert "4,000" in get_error_message(response)


def test_series_limit_is_named(admin_client, group):
    body = build_series_body(endDate="2027-01-12")

    responses = [admin_client.post(f"/groups/{group.id}/series", json=body) for _ in range(51)]

    assert "50" in get_error_message(responses[-1])


def test_member_limit_is_named(app, clock, builder, create_client, group):
    with app.app_context():
        users = [
            User(email=f"member{index}@example.com", display_name="Pat", created_at=clock.now)
            for index in range(MAX_MEMBERS_PER_GROUP)
        ]
        db.session.add_all(users)
        db.session.flush()
        db.session.add_all(
            Membership(group_id=group.id, user_id=user.id, role="member", joined_at=clock.now)
            for user in users
        )
        db.session.commit()

    response = create_client(builder.create_user()).post(
        "/groups/join", json={"inviteCode": group.invite_code}
    )

    assert "2,000" in get_error_message(response)


@pytest.mark.parametrize("path", ["/auth/sign-in", "/auth/sign-in-links"])
def test_attempts_are_limited_per_address(anonymous_client, path):
    for index in range(ADDRESS_ATTEMPT_COUNT):
        anonymous_client.post(path, json={"email": f"user{index}@example.com", "password": "x"})

    response = anonymous_client.post(path, json={"email": "pat@example.com", "password": "x"})

    assert get_error_code(response) == "rate_limited"
