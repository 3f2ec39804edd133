from datetime import timedelta
from io import BytesIO

import pytest
from PIL import Image

from tests.support.chat import (
    build_transparent_artwork,
    get_artwork_luminances,
    put_avatar,
    send_message,
)
from tests.support.clients import get_error_code


@pytest.fixture
def premium_client(builder, clock, group, create_client):
    premium_until = clock.now + timedelta(days=1)
    return create_client(builder.create_member(group, premium=True, premium_until=premium_until))


def test_avatar_is_cropped_to_a_512_square(premium_client, download):
    url = put_avatar(premium_client).json["avatarUrl"]

    assert Image.open(BytesIO(download(url).data)).size == (512, 512)


def test_transparent_avatar_gets_a_background(premium_client, download):
    url = put_avatar(premium_client, build_transparent_artwork("black")).json["avatarUrl"]

    avatar = Image.open(BytesIO(download(url).data))
    assert get_artwork_luminances(avatar) == pytest.approx([0, 255], abs=3)


def test_free_user_cannot_set_an_avatar(member_client):
    assert get_error_code(put_avatar(member_client)) == "premium_required"


def test_replacement_deletes_the_old_file(premium_client, download):
    old_url = put_avatar(premium_client).json["avatarUrl"]

    put_avatar(premium_client)

    assert download(old_url).status_code == 404


def test_refused_file_keeps_the_avatar(premium_client, download):
    url = put_avatar(premium_client).json["avatarUrl"]

    put_avatar(premium_client, b"not a picture")

    assert download(url).status_code == 200


def test_lapsed_user_can_remove_the_avatar(clock, premium_client, media_store):
    put_avatar(premium_client)
    clock.now += timedelta(days=2)

    response = premium_client.delete("/me/avatar")

    assert (response.json["avatarUrl"], media_store.files) == (None, {})


def test_messages_show_the_avatar(group, premium_client):
    url = put_avatar(premium_client).json["avatarUrl"]

    assert send_message(premium_client, group)["sender"]["avatarUrl"] == url


def test_new_avatar_emits_group_changed(group, premium_client, member_client, connect_socket):
    socket = connect_socket(member_client)

    put_avatar(premium_client)

    assert socket.wait_for_event("group.changed") == {"groupId": str(group.id)}
