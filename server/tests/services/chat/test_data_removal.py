import pytest

from regulars.models import User, db
from regulars.services.personal_data.chat_data import erase_user_chat_data, export_user_chat_data
from regulars.services.transaction import commit
from tests.support.chat import (
    get_page,
    post_photo,
    put_avatar,
    put_reaction,
    send_message,
    send_photo,
)


@pytest.fixture
def erase_user(app):
    def erase_and_delete_user(user):
        with app.app_context():
            stored_user = db.session.get_one(User, user.id)
            erase_user_chat_data(stored_user)
            db.session.delete(stored_user)
            commit()

    return erase_and_delete_user


def test_group_deletion_deletes_its_photos(group, admin_client, media_store):
    send_photo(admin_client, group)

    admin_client.delete(f"/groups/{group.id}")

    assert media_store.files == {}


def test_erasure_deletes_photos_and_avatar(builder, group, create_client, media_store, erase_user):
    user = builder.create_member(group, premium=True)
    client = create_client(user)
    send_photo(client, group)
    post_photo(client, group)
    put_avatar(client)

    erase_user(user)

    assert media_store.files == {}


def test_erasure_leaves_an_anonymous_deleted_message(
    group, member, admin_client, member_client, erase_user
):
    send_message(member_client, group)

    erase_user(member)

    (message,) = get_page(admin_client, group)["items"]
    assert (message["isDeleted"], message["sender"], message["text"]) == (True, None, "")


def test_erasure_deletes_reactions_and_increments_the_version(
    group, member, admin_client, member_client, erase_user
):
    reaction = put_reaction(member_client, send_message(admin_client, group), "👍").json

    erase_user(member)

    (message,) = get_page(admin_client, group)["items"]
    assert message["reactions"] == []
    assert message["version"] > reaction["version"]


def test_export_contains_only_the_messages_of_the_user(
    app, group, member, admin_client, member_client, download
):
    send_message(admin_client, group)
    send_photo(member_client, group)

    with app.app_context():
        (message,) = export_user_chat_data(member).messages

    assert download(message.photo_url).status_code == 200
