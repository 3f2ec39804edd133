from tests.support.chat import get_page, get_unread_count, send_message
from tests.support.clients import put_rsvp


def put_read_marker(client, group, sequence):
    return client.put(f"/groups/{group.id}/read-marker", json={"sequence": sequence})


def test_group_list_counts_each_group_separately(builder, group, admin_client, create_client):
    user = builder.create_member(group, premium=True)
    builder.create_membership(builder.create_group(), user)
    send_message(admin_client, group)
    send_message(admin_client, group)

    cards = create_client(user).get("/groups").json["items"]

    assert [card["unreadCount"] for card in cards] == [2, 0]


def test_own_deleted_and_status_messages_are_not_unread(
    builder, group, admin_client, member_client
):
    send_message(member_client, group)
    admin_client.delete(f"/messages/{send_message(admin_client, group)['id']}")
    put_rsvp(admin_client, builder.create_occurrence(group, threshold=1), answer="in")

    assert get_unread_count(member_client, group) == 0


def test_history_is_not_unread_for_a_new_member(builder, group, admin_client, create_client):
    send_message(admin_client, group)
    client = create_client(builder.create_user())

    response = client.post("/groups/join", json={"inviteCode": group.invite_code})

    assert response.json["unreadCount"] == 0


def test_marker_leaves_later_messages_unread(group, admin_client, member_client):
    first = send_message(admin_client, group)
    send_message(admin_client, group)

    assert put_read_marker(member_client, group, first["sequence"]).json["unreadCount"] == 1


def test_marker_never_decreases(group, admin_client, member_client):
    send_message(admin_client, group)
    put_read_marker(member_client, group, 1)

    put_read_marker(member_client, group, 0)

    assert get_page(member_client, group)["lastReadSequence"] == 1


def test_marker_is_capped_at_the_last_sequence(group, admin_client, member_client):
    put_read_marker(member_client, group, 1000)

    send_message(admin_client, group)

    assert get_unread_count(member_client, group) == 1


def test_marker_update_emits_chat_read_to_the_reader(
    group, admin_client, member_client, connect_socket
):
    send_message(admin_client, group)
    socket = connect_socket(member_client)

    put_read_marker(member_client, group, 1)

    assert socket.wait_for_event("chat.read") == {"groupId": str(group.id), "unreadCount": 0}
