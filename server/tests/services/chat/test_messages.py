from functools import partial

import pytest

from regulars.domain.enums import OutboxKind
from regulars.models import OutboxEvent
from tests.support.chat import (
    get_page,
    list_texts,
    post_message,
    post_photo,
    put_reaction,
    send_message,
    send_photo,
)
from tests.support.clients import get_error_code
from tests.support.concurrency import run_simultaneously
from tests.support.fake_gif_search import GOAL_GIF


def test_messages_are_listed_newest_first(group, admin_client, member_client):
    send_message(admin_client, group, text="First")
    send_message(member_client, group, text="Second")

    assert list_texts(member_client, group) == ["Second", "First"]


def test_repeated_client_id_returns_the_stored_message(group, member_client):
    first = send_message(member_client, group, clientId="a")

    assert send_message(member_client, group, clientId="a") == first
    assert len(get_page(member_client, group)["items"]) == 1


def test_simultaneous_retries_store_one_message(group, member, create_client):
    clients = [create_client(member) for _ in range(4)]

    messages = run_simultaneously(
        [partial(send_message, client, group, clientId="a") for client in clients]
    )

    assert len({message["id"] for message in messages}) == 1


def test_simultaneous_messages_get_consecutive_sequences(builder, group, create_client):
    clients = [create_client(builder.create_member(group)) for _ in range(8)]

    messages = run_simultaneously([partial(send_message, client, group) for client in clients])

    assert sorted(message["sequence"] for message in messages) == list(range(1, 9))


def test_refused_message_leaves_no_gap(group, member_client):
    post_message(member_client, group, replyToId=str(group.id))

    assert send_message(member_client, group)["sequence"] == 1


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [("x" * 4000, 201), ("🙌" * 4000, 201), ("x" * 4001, 422), (" \n ", 422), ("a\0b", 422)],
    ids=["longest", "longest in emojis", "too long", "blank", "NUL"],
)
def test_text_length_is_validated(group, member_client, text, expected_status):
    assert post_message(member_client, group, text=text).status_code == expected_status


def test_message_is_enqueued_for_notification(group, member, member_client, load_rows):
    message = send_message(member_client, group)

    (event,) = load_rows(OutboxEvent, OutboxEvent.kind == OutboxKind.CHAT_MESSAGE)
    assert event.actor_id == member.id
    assert event.payload == {"group_id": str(group.id), "message_id": message["id"]}


def test_read_only_member_cannot_write(builder, group, admin_client, create_client):
    client = create_client(builder.create_lapsed_member(group))
    message = send_message(admin_client, group)

    responses = [
        post_message(client, group),
        post_photo(client, group),
        put_reaction(client, message, "👍"),
    ]

    assert [get_error_code(response) for response in responses] == ["read_only"] * 3


def test_gif_message_is_unaffected_by_removal_from_the_catalog(adapters, group, member_client):
    send_message(member_client, group, text="", gifId=GOAL_GIF.id)

    adapters.gif_search.gifs.clear()

    assert get_page(member_client, group)["items"][0]["gif"]["url"] == GOAL_GIF.url


def test_unknown_gif_is_refused(group, member_client):
    response = post_message(member_client, group, gifId="missing")

    assert response.json["error"]["message"] == "This GIF is no longer available"


def test_photo_of_another_member_cannot_be_sent(group, admin_client, member_client):
    photo = post_photo(admin_client, group).json

    assert post_message(member_client, group, photoId=photo["id"]).status_code == 422


def test_photo_can_be_sent_only_once(group, member_client):
    photo = send_photo(member_client, group)["photo"]

    assert post_message(member_client, group, photoId=photo["id"]).status_code == 422


def test_reply_quotes_the_original(group, admin, admin_client, member_client):
    original = send_message(admin_client, group, text="Which pitch?")

    quote = send_message(member_client, group, replyToId=original["id"])["replyTo"]

    assert (quote["text"], quote["sender"]["displayName"]) == ("Which pitch?", admin.display_name)


def test_reply_cannot_quote_another_group(builder, group, member_client, create_client):
    other_group = builder.create_group()
    original = send_message(create_client(builder.create_member(other_group)), other_group)

    assert post_message(member_client, group, replyToId=original["id"]).status_code == 422


def test_deletion_removes_text_reactions_and_quote(group, member_client):
    original = send_message(member_client, group, text="Wrong chat")
    put_reaction(member_client, original, "👍")
    send_message(member_client, group, replyToId=original["id"])

    member_client.delete(f"/messages/{original['id']}")

    reply, deleted = get_page(member_client, group)["items"]
    assert (deleted["isDeleted"], deleted["text"], deleted["reactions"]) == (True, "", [])
    assert (reply["replyTo"]["isDeleted"], reply["replyTo"]["text"]) == (True, "")


def test_deletion_removes_the_photo_files(group, member_client, media_store):
    message = send_photo(member_client, group)

    response = member_client.delete(f"/messages/{message['id']}")

    assert response.json["photo"] is None
    assert media_store.files == {}


def test_admin_deletes_any_message(group, admin_client, member_client):
    message = send_message(member_client, group)

    assert admin_client.delete(f"/messages/{message['id']}").json["isDeleted"] is True


def test_member_cannot_delete_the_message_of_another(group, admin_client, member_client):
    message = send_message(admin_client, group)

    assert member_client.delete(f"/messages/{message['id']}").status_code == 403
