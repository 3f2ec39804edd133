import pytest

from regulars.domain.enums import OutboxKind
from regulars.models import OutboxEvent
from tests.support.chat import get_page, get_unread_count, list_texts, send_message
from tests.support.clients import get_error_code


@pytest.fixture
def reported_message(builder, group, member_client, create_client):
    message = send_message(create_client(builder.create_member(group)), group, text="Spam\x1b[2J")
    member_client.post(f"/messages/{message['id']}/reports")
    return message


@pytest.fixture
def run_reports_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["reports", *arguments])


def list_reports(client, group):
    return client.get(f"/groups/{group.id}/reports").json["items"]


def test_admin_sees_a_repeated_report_once(group, reported_message, admin_client, member_client):
    member_client.post(f"/messages/{reported_message['id']}/reports")

    assert list_reports(admin_client, group) == [{"message": reported_message, "reportCount": 1}]


@pytest.mark.usefixtures("reported_message")
def test_only_admins_are_told_the_report_count(group, admin_client, member_client):
    assert get_page(admin_client, group)["reportedMessageCount"] == 1
    assert get_page(member_client, group)["reportedMessageCount"] == 0


def test_admins_are_notified_once_a_message(group, reported_message, admin_client, load_rows):
    admin_client.post(f"/messages/{reported_message['id']}/reports")

    (event,) = load_rows(OutboxEvent, OutboxEvent.kind == OutboxKind.MESSAGE_REPORTED)
    assert event.payload == {"group_id": str(group.id), "message_id": reported_message["id"]}


def test_deleting_the_message_closes_its_reports(group, reported_message, admin_client):
    admin_client.delete(f"/messages/{reported_message['id']}")

    assert list_reports(admin_client, group) == []


def test_dismissed_report_still_reaches_the_operator(
    group, reported_message, admin_client, run_reports_command
):
    admin_client.delete(f"/messages/{reported_message['id']}/reports")

    assert list_reports(admin_client, group) == []
    assert "dismissed by an admin" in run_reports_command("list").output


@pytest.mark.usefixtures("reported_message")
def test_operator_list_escapes_control_characters(run_reports_command):
    assert r"'Spam\x1b[2J'" in run_reports_command("list").output


def test_operator_deletes_a_message(group, reported_message, member_client, run_reports_command):
    run_reports_command("delete-message", reported_message["id"])

    assert get_page(member_client, group)["items"][0]["isDeleted"] is True


def test_operator_closes_a_report(reported_message, run_reports_command):
    run_reports_command("close", reported_message["id"])

    assert run_reports_command("list").output == "No reported messages\n"


def test_block_hides_messages_from_the_blocker_only(group, admin, admin_client, member_client):
    send_message(admin_client, group)

    member_client.put(f"/me/blocks/{admin.id}")

    assert list_texts(member_client, group) == []
    assert list_texts(admin_client, group) == ["Hello"]


def test_blocked_messages_are_not_unread(group, admin, admin_client, member_client):
    member_client.put(f"/me/blocks/{admin.id}")

    send_message(admin_client, group)

    assert get_unread_count(member_client, group) == 0


def test_unblock_shows_the_messages_again(group, admin, admin_client, member_client):
    member_client.put(f"/me/blocks/{admin.id}")
    send_message(admin_client, group)

    response = member_client.delete(f"/me/blocks/{admin.id}")

    assert response.json["items"] == []
    assert list_texts(member_client, group) == ["Hello"]


def test_former_member_can_be_blocked(group, member, admin_client, member_client):
    send_message(member_client, group)
    member_client.post(f"/groups/{group.id}/leave")

    response = admin_client.put(f"/me/blocks/{member.id}")

    assert [user["id"] for user in response.json["items"]] == [str(member.id)]


def test_blocking_a_stranger_reveals_nothing(builder, member_client):
    stranger = builder.create_member(builder.create_group())

    assert get_error_code(member_client.put(f"/me/blocks/{stranger.id}")) == "not_found"
