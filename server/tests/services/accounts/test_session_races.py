"""Requests that overlap a slow step of another request of the same user."""

from functools import partial

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from regulars.models import User
from regulars.services.accounts import accounts
from regulars.sockets import connections
from tests.support.builders import PASSWORD
from tests.support.clients import put_rsvp


def test_session_that_ends_during_the_hash_cannot_set_the_password(
    builder, create_client, insert_request, load_rows
):
    user = builder.create_user(password=PASSWORD)
    client = create_client(user)
    insert_request(accounts, "hash_password", partial(client.post, "/auth/sign-out"))

    client.put("/me/password", json={"currentPassword": PASSWORD, "newPassword": "a new password"})

    assert load_rows(User)[0].password_hash == user.password_hash


def test_session_that_ends_during_the_handshake_gets_no_socket(
    member_client, connect_socket, insert_request
):
    insert_request(connections, "lock_session", partial(member_client.post, "/auth/sign-out"))

    with pytest.raises(SocketConnectionError):
        connect_socket(member_client)


def test_group_joined_during_the_handshake_reaches_the_socket(
    builder, group, admin_client, open_occurrence, create_client, connect_socket, insert_request
):
    client = create_client(builder.create_user())
    join_group = partial(client.post, "/groups/join", json={"inviteCode": group.invite_code})
    futures = insert_request(connections, "commit", join_group)
    socket = connect_socket(client)
    futures[0].result()

    put_rsvp(admin_client, open_occurrence, answer="in")

    assert socket.wait_for_event("rsvp.changed")["rosterCount"] == 1
