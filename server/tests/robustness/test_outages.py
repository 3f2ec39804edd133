"""Single failures of Redis and PostgreSQL. `npm run faults` stops the real servers."""

import socket
from contextlib import contextmanager
from itertools import chain, repeat
from unittest.mock import Mock

import pytest
import redis
import socketio
from sqlalchemy import delete, event, exc
from sqlalchemy.orm import Session

from regulars.models import Group, db
from regulars.rate_limits import limiter
from regulars.services.chat import messages
from regulars.sockets.message_queue import RedisMessageQueue
from tests.support.chat import post_message
from tests.support.clients import get_error_code, put_rsvp


@contextmanager
def fail_commits():
    def raise_connection_error(session):
        raise exc.OperationalError("COMMIT", None, ConnectionError())

    event.listen(Session, "before_commit", raise_connection_error)
    try:
        yield
    finally:
        event.remove(Session, "before_commit", raise_connection_error)


def test_failed_commit_is_reported_as_unavailable(member_client, open_occurrence):
    with fail_commits():
        response = put_rsvp(member_client, open_occurrence, answer="in")

    assert get_error_code(response) == "unavailable"


def test_handshake_is_refused_while_the_database_is_down(server_url, member_client):
    client, refusals = socketio.Client(reconnection=False), []
    client.on("connect_error", refusals.append)
    headers = {"Authorization": f"Bearer {member_client.token}"}

    with fail_commits(), pytest.raises(socketio.exceptions.ConnectionError):
        client.connect(server_url, headers=headers, transports=["websocket"], wait_timeout=10)

    assert refusals == [{"message": "unavailable"}]


def test_message_to_a_group_deleted_meanwhile_is_not_found(member_client, group, monkeypatch):
    lock_channel = messages.lock_channel

    def delete_group_and_lock_channel(group_id):
        with db.engine.begin() as connection:
            connection.execute(delete(Group).where(Group.id == group_id))
        return lock_channel(group_id)

    monkeypatch.setattr(messages, "lock_channel", delete_group_and_lock_channel)

    assert get_error_code(post_message(member_client, group)) == "not_found"


def test_redis_failure_during_a_sign_in_does_not_fail_it(anonymous_client, monkeypatch):
    monkeypatch.setattr(limiter.storage, "incr", Mock(side_effect=redis.ConnectionError))

    response = anonymous_client.post(
        "/auth/sign-in", json={"email": "pat@example.com", "password": "x"}
    )

    assert get_error_code(response) == "unknown_user"


def test_unresponsive_redis_delays_only_the_first_publication():
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        queue = RedisMessageQueue(f"redis://127.0.0.1:{silent_server.getsockname()[1]}", "sockets")
        queue.redis = Mock(wraps=queue.redis)
        queue.enter_room("socket on another worker", "/", "room")
        queue.redis.reset_mock()

        queue.enter_room("socket on another worker", "/", "room")

    queue.redis.publish.assert_not_called()


def test_single_timeout_drops_no_publication():
    queue = RedisMessageQueue("redis://127.0.0.1", "sockets")
    queue.redis = Mock(publish=Mock(side_effect=[redis.TimeoutError, 1, 1]))

    for _ in range(2):
        queue.enter_room("socket on another worker", "/", "room")

    assert queue.redis.publish.call_count == 3


def test_socket_is_closed_after_an_interrupted_subscription(
    app, connect_socket, member_client, monkeypatch
):
    viewer = connect_socket(member_client)
    queue = app.extensions["socketio"].server.manager
    ping_results = chain([redis.ConnectionError], repeat(True))

    monkeypatch.setattr(queue.redis, "ping", Mock(side_effect=ping_results))

    assert viewer.wait_for_event("disconnect")
