import pytest
from sqlalchemy import update

from regulars.domain.enums import OutboxKind
from regulars.models import OutboxEvent, ReportedMessage, db
from tests.support.chat import get_page, get_unread_count, list_texts, send_message
from tests.support.clients import get_error_code


@pytest.fixture
def reported_message(builder, group, member_client, create_client):
    message = send_message(create_client(builder.create_member(group)), group, text="Spam")
    member_client.post(f"/messages/{message['id']}/reports")
    return message


def list_reports(client, group):
    return client.get(f"/groups/{group.id}/reports").json["items"]


def test_admin_sees_a_repeated_report_once(group, reported_message, admin_client, member_client):
    member_client.post(f"/messages/{reported_message['id']}/reports")

    assert list_reports(admin_client, group) == [{"message": reported_message, "reportCount": 1}]


@pytest.mark.usefixtures("reported_message")
def test_report_count_is_zero_for_non_admins(group, admin_client, member_client):
    assert get_page(admin_client, group)["reportedMessageCount"] == 1
    assert get_page(member_client, group)["reportedMessageCount"] == 0


@pytest.mark.usefixtures("reported_message")
@pytest.mark.parametrize(("role", "expected_count"), [("admin", 1), ("member", 0)])
def test_group_and_group_list_carry_the_report_count(group, request, role, expected_count):
    client = request.getfixturevalue(f"{role}_client")

    views = [client.get(f"/groups/{group.id}").json, *client.get("/groups").json["items"]]

    assert [view["reportedMessageCount"] for view in views] == [expected_count] * 2


def test_admin_sees_no_report_of_their_own_message(group, admin_client, member_client):
    message = send_message(admin_client, group)

    member_client.post(f"/messages/{message['id']}/reports")

    assert list_reports(admin_client, group) == []
    assert admin_client.get(f"/groups/{group.id}").json["reportedMessageCount"] == 0


def test_admin_cannot_dismiss_reports_of_their_own_message(group, admin_client, member_client):
    message = send_message(admin_client, group)
    member_client.post(f"/messages/{message['id']}/reports")

    response = admin_client.delete(f"/messages/{message['id']}/reports")

    assert get_error_code(response) == "own_message"


def test_report_emits_group_changed_to_admins(
    builder, group, admin_client, member_client, create_client, connect_socket
):
    message = send_message(create_client(builder.create_member(group)), group)
    socket = connect_socket(admin_client)

    member_client.post(f"/messages/{message['id']}/reports")

    assert socket.wait_for_event("group.changed") == {"groupId": str(group.id)}


def test_admin_notification_is_enqueued_once_per_message(
    group, reported_message, admin_client, load_rows
):
    admin_client.post(f"/messages/{reported_message['id']}/reports")

    (event,) = load_rows(OutboxEvent, OutboxEvent.kind == OutboxKind.MESSAGE_REPORTED)
    assert event.payload == {"group_id": str(group.id), "message_id": reported_message["id"]}


def test_deleting_the_message_ends_the_admins_review(group, reported_message, admin_client):
    admin_client.delete(f"/messages/{reported_message['id']}")

    assert list_reports(admin_client, group) == []


def test_dismissed_report_is_still_listed_for_the_operator(
    group, reported_message, admin_client, run_reports_command
):
    admin_client.delete(f"/messages/{reported_message['id']}/reports")

    assert list_reports(admin_client, group) == []
    assert "dismissed by an admin" in run_reports_command("list").output


@pytest.mark.usefixtures("reported_message")
def test_operator_list_escapes_control_characters(app, run_reports_command):
    """The API removes them from new messages, but stored ones can have them."""
    with app.app_context():
        db.session.execute(update(ReportedMessage).values(text="Spam\x1b[2J"))
        db.session.commit()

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


def test_blocking_an_unknown_user_returns_not_found(builder, member_client):
    non_member = builder.create_member(builder.create_group())

    assert get_error_code(member_client.put(f"/me/blocks/{non_member.id}")) == "not_found"
