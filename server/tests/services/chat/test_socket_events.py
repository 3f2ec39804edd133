from tests.support.chat import put_reaction, send_message


def test_message_reaches_other_members(group, admin_client, member_client, connect_socket):
    socket = connect_socket(member_client)

    message = send_message(admin_client, group)

    assert socket.wait_for_event("message") == {"groupId": str(group.id), "message": message}


def test_reaction_carries_the_next_version(group, admin_client, member_client, connect_socket):
    message = send_message(admin_client, group)
    socket = connect_socket(admin_client)

    put_reaction(member_client, message, "👍")

    event = socket.wait_for_event("reaction")
    assert (event["version"], event["reactions"][0]["count"]) == (message["version"] + 1, 1)


def test_blocker_receives_no_message_of_the_blocked(
    group, admin, admin_client, member_client, connect_socket
):
    member_client.put(f"/me/blocks/{admin.id}")
    socket = connect_socket(member_client)

    send_message(admin_client, group, text="Blocked")
    send_message(member_client, group, text="Own")

    assert socket.wait_for_event("message")["message"]["text"] == "Own"


def test_removal_disconnects_before_the_next_message(
    group, member, admin_client, member_client, connect_socket
):
    socket = connect_socket(member_client)

    admin_client.delete(f"/groups/{group.id}/members/{member.id}")
    send_message(admin_client, group)

    event_names = []
    while "disconnect" not in event_names:
        event_names.append(socket.events.get(timeout=10)[0])
    assert event_names == ["membership.ended", "disconnect"]


def test_removed_member_receives_no_event_after_reconnecting(
    builder, group, member, admin_client, member_client, connect_socket
):
    other_group = builder.create_group()
    admin_client.delete(f"/groups/{group.id}/members/{member.id}")
    builder.create_membership(other_group, member)
    socket = connect_socket(member_client)

    put_reaction(admin_client, send_message(admin_client, group), "👍")
    send_message(member_client, other_group)

    _, first_payload = socket.events.get(timeout=10)
    assert first_payload["groupId"] == str(other_group.id)
