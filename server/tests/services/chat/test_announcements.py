from functools import partial

import pytest

from regulars.domain.enums import Role
from tests.support.chat import get_unread_count, list_texts, send_message
from tests.support.clients import get_error_code
from tests.support.concurrency import run_simultaneously
from tests.support.member_imports import post_import
from tests.support.polls import get_announcement, post_resend, put_receipt, send_announcement


@pytest.fixture
def announcement(admin_client, group, member):
    return send_announcement(admin_client, group, clientId="first")


@pytest.fixture
def get_seen_count(admin_client, group):
    return lambda: get_announcement(admin_client, group)["seenCount"]


def put_read_marker(client, group, message):
    client.put(f"/groups/{group.id}/read-marker", json={"sequence": message["sequence"]})


def test_announcement_is_a_text_message_for_a_client_that_does_not_know_them(announcement):
    assert (announcement["kind"], announcement["text"]) == ("text", "New gate code")


def test_member_sees_the_pinned_announcement_without_its_count(member_client, group, announcement):
    pinned = get_announcement(member_client, group)

    assert (pinned["id"], pinned["isSeen"], pinned["seenCount"]) == (
        announcement["id"],
        False,
        None,
    )


def test_pinned_announcement_adds_one_query(admin_client, group, member, record_queries):
    with record_queries() as baseline:
        get_announcement(admin_client, group)
    send_announcement(admin_client, group)

    with record_queries() as statements:
        get_announcement(admin_client, group)

    assert len(statements) == len(baseline) + 1


def test_replacement_starts_unseen_and_can_be_resent(
    admin_client, member_client, group, announcement
):
    post_resend(admin_client, announcement)
    put_receipt(member_client, announcement)

    send_announcement(admin_client, group, text="Bring bibs")

    pinned = get_announcement(admin_client, group)
    assert (pinned["text"], pinned["seenCount"], pinned["isResent"]) == ("Bring bibs", 1, False)


def test_retry_does_not_replace_a_newer_announcement(admin_client, group, announcement):
    newer = send_announcement(admin_client, group)

    send_announcement(admin_client, group, clientId="first")

    assert get_announcement(admin_client, group)["id"] == newer["id"]


@pytest.mark.parametrize("path", ["/announcements/{}/pin", "/messages/{}"])
def test_unpinning_or_deleting_removes_the_pin(admin_client, group, announcement, path):
    admin_client.delete(path.format(announcement["id"]))

    assert get_announcement(admin_client, group) is None


def test_stale_unpin_keeps_the_newer_announcement(admin_client, group, announcement):
    newer = send_announcement(admin_client, group)

    admin_client.delete(f"/announcements/{announcement['id']}/pin")

    assert get_announcement(admin_client, group)["id"] == newer["id"]


def test_receipt_counts_once(member_client, announcement, get_seen_count):
    put_receipt(member_client, announcement)
    put_receipt(member_client, announcement)

    assert get_seen_count() == 2


def test_receipt_of_a_replaced_announcement_does_not_count(
    admin_client, member_client, group, announcement, get_seen_count
):
    send_announcement(admin_client, group)

    put_receipt(member_client, announcement)

    assert get_seen_count() == 1


def test_reading_the_chat_that_far_counts_as_seen(member_client, group, announcement):
    put_read_marker(member_client, group, announcement)

    assert get_announcement(member_client, group)["isSeen"] is True


def test_new_member_who_reads_later_messages_has_not_seen_it(
    builder, create_client, admin_client, group, announcement
):
    client = create_client(builder.create_user())
    client.post("/groups/join", json={"inviteCode": group.invite_code})

    put_read_marker(client, group, send_message(admin_client, group))

    assert get_announcement(client, group)["isSeen"] is False


def test_former_member_does_not_count(member_client, group, announcement, get_seen_count):
    put_receipt(member_client, announcement)

    member_client.post(f"/groups/{group.id}/leave")

    assert get_seen_count() == 1


def test_receipt_reaches_admins_live(
    admin_client, member_client, group, announcement, connect_socket
):
    socket = connect_socket(admin_client)

    put_receipt(member_client, announcement)

    assert socket.wait_for_event("announcement.seen") == {"groupId": str(group.id)}


def test_unseen_list_marks_who_cannot_be_notified(admin_client, member, group, announcement):
    post_import(admin_client, group, "Pat")

    page = admin_client.get(f"/announcements/{announcement['id']}/receipts?isSeen=false").json

    rows = [(item["displayName"], item["isReachable"]) for item in page["items"]]
    assert rows == [("Pat", False), (member.display_name, True)]
    assert page["resendRecipientCount"] == 1


def test_announcement_passes_a_block(admin, admin_client, member_client, group, connect_socket):
    member_client.put(f"/me/blocks/{admin.id}")
    socket = connect_socket(member_client)
    send_message(admin_client, group)

    send_announcement(admin_client, group)

    assert socket.wait_for_event("message")["message"]["text"] == "New gate code"
    assert list_texts(member_client, group) == ["New gate code"]
    assert get_unread_count(member_client, group) == 1


def test_only_one_of_two_simultaneous_resends_succeeds(builder, create_client, group, announcement):
    clients = [create_client(builder.create_member(group, Role.ADMIN)) for _ in range(2)]

    responses = run_simultaneously([partial(post_resend, item, announcement) for item in clients])

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_resend_whose_response_was_lost_succeeds_again(admin_client, announcement):
    headers = {"Idempotency-Key": "0123456789abcdef"}
    post_resend(admin_client, announcement, headers=headers)

    assert post_resend(admin_client, announcement, headers=headers).json == {"recipientCount": 1}


def test_resend_to_nobody_is_refused_and_not_used_up(
    admin_client, member_client, group, announcement
):
    put_receipt(member_client, announcement)

    assert get_error_code(post_resend(admin_client, announcement)) == "no_recipients"
    assert get_announcement(admin_client, group)["isResent"] is False


def test_replaced_announcement_cannot_be_resent(admin_client, group, announcement):
    send_announcement(admin_client, group)

    assert get_error_code(post_resend(admin_client, announcement)) == "not_pinned"


def test_deleting_the_senders_account_removes_the_pin(
    admin_client, member_client, group, announcement
):
    admin_client.delete("/me")

    assert get_announcement(member_client, group) is None
