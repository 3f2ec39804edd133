from uuid import uuid4

import pytest

from tests.support.smtp_server import get_body


@pytest.fixture
def send_message(group, member_client, clock, run_worker):
    """Return a function that posts as the member, and runs the worker once that is due."""

    def post_message(text="Who has the ball?", before_worker=lambda message: None):
        body = {"clientId": str(uuid4()), "text": text}
        message = member_client.post(f"/groups/{group.id}/messages", json=body).json
        before_worker(message)
        clock.advance(minutes=1)
        run_worker()
        return message

    return post_message


@pytest.fixture
def list_digests(admin, clock, run_worker, smtp_server):
    def list_digests_after_one_hour():
        clock.advance(hours=1)
        run_worker()
        return smtp_server.list_messages(admin)

    return list_digests_after_one_hour


def mark_read(client, group, message):
    client.put(f"/groups/{group.id}/read-marker", json={"sequence": message["sequence"]})


def test_message_is_pushed_to_other_members(
    group, admin, member, register_device, send_message, push_sender
):
    register_device(admin, "admin-phone")
    register_device(member, "sender-phone")

    send_message()

    [push] = push_sender.pushes
    assert push.token.value == "admin-phone"
    assert push.payload.body == f"{member.display_name}: Who has the ball?"
    assert push.payload.data["path"] == f"/groups/{group.id}?tab=chat"


def test_read_message_is_not_pushed(group, admin, register_device, send_message, push_sender):
    client = register_device(admin)

    send_message(before_worker=lambda message: mark_read(client, group, message))

    assert list(push_sender.pushes) == []


def test_blocked_sender_is_not_pushed(admin, member, register_device, send_message, push_sender):
    register_device(admin).put(f"/me/blocks/{member.id}")

    send_message()

    assert list(push_sender.pushes) == []


def test_longest_message_fits_a_push(admin, register_device, send_message, push_sender):
    register_device(admin)

    send_message("😀" * 4000)

    [push] = push_sender.pushes
    assert len(push.payload.body.encode()) < 1024


def test_digest_counts_all_messages_and_shows_the_last_five(send_message, list_digests):
    for number in range(7):
        send_message(f"Message {number}")

    [digest] = list_digests()

    assert digest["Subject"] == "7 new messages in Football"
    assert [f"Message {number}" in get_body(digest) for number in (1, 2, 6)] == [False, True, True]


def test_digest_is_dropped_once_the_chat_is_read(group, admin_client, send_message, list_digests):
    mark_read(admin_client, group, send_message())

    assert list_digests() == []


def test_digest_omits_a_deleted_message(member_client, send_message, list_digests):
    member_client.delete(f"/messages/{send_message('Oops')['id']}")
    send_message()

    [digest] = list_digests()

    assert "Oops" not in get_body(digest)


def test_report_reaches_only_admins_without_naming_the_reporter(
    builder, group, admin, create_client, register_device, send_message, run_worker, smtp_server
):
    register_device(admin)
    reporter = builder.create_member(group, display_name="Rita")
    create_client(reporter).post(f"/messages/{send_message('Buy my coins')['id']}/reports")

    run_worker()

    [message] = smtp_server.list_messages()
    assert message["To"] == admin.email
    assert "Buy my coins" in get_body(message)
    assert "Rita" not in get_body(message)
