import pytest

from regulars.models import OutboxEvent
from tests.support.chat import get_page, send_message


@pytest.fixture
def join_group(builder, group, create_client):
    """Return a function that makes a new user join, and returns their client."""

    def join_as(display_name):
        client = create_client(builder.create_user(display_name=display_name))
        client.post("/groups/join", json={"inviteCode": group.invite_code})
        return client

    return join_as


def list_new_members(client, group):
    return [message["newMembers"] for message in get_page(client, group)["items"]]


def test_new_member_is_announced_live(admin_client, connect_socket, join_group):
    socket = connect_socket(admin_client)

    join_group("Pat")

    message = socket.wait_for_event("message")["message"]
    assert message["newMembers"] == {"count": 1, "displayNames": ["Pat"]}


def test_consecutive_joins_share_one_message(group, admin_client, join_group):
    for display_name in ["Ana", "Ben", "Cal", "Dee"]:
        join_group(display_name)

    assert list_new_members(admin_client, group) == [
        {"count": 4, "displayNames": ["Dee", "Cal", "Ben"]}
    ]


def test_join_after_another_message_starts_a_new_one(group, admin_client, join_group):
    send_message(join_group("Ana"), group)

    join_group("Ben")

    assert len(list_new_members(admin_client, group)) == 3


def test_join_after_an_hour_starts_a_new_message(group, admin_client, join_group, clock):
    join_group("Ana")
    clock.advance(hours=1)

    join_group("Ben")

    assert len(list_new_members(admin_client, group)) == 2


def test_announcement_is_not_unread(group, admin_client, join_group):
    join_group("Pat")

    assert admin_client.get(f"/groups/{group.id}").json["unreadCount"] == 0


def test_announcement_sends_no_notification(admin, join_group, load_rows):
    join_group("Pat")

    assert load_rows(OutboxEvent) == []


def test_announcement_remains_after_leaving(group, admin_client, join_group):
    join_group("Pat").post(f"/groups/{group.id}/leave")

    assert list_new_members(admin_client, group) == [{"count": 1, "displayNames": ["Pat"]}]


def test_member_who_rejoins_is_named_once(group, admin_client, join_group):
    client = join_group("Pat")
    client.post(f"/groups/{group.id}/leave")

    client.post("/groups/join", json={"inviteCode": group.invite_code})

    assert list_new_members(admin_client, group) == [{"count": 1, "displayNames": ["Pat"]}]


def test_account_deletion_removes_the_name_in_a_new_version(group, admin_client, join_group):
    join_group("Ana")
    client = join_group("Ben")
    previous_version = get_page(admin_client, group)["version"]

    client.delete("/me")

    [message] = get_page(admin_client, group)["items"]
    assert message["newMembers"] == {"count": 1, "displayNames": ["Ana"]}
    assert message["version"] > previous_version
