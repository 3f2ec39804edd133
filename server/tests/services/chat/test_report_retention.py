import re
from datetime import timedelta

import pytest

from regulars.models import MessageReport, ReportedMessage
from regulars.tasks.cleanup import delete_expired_data
from tests.support.chat import post_photo, send_message


@pytest.fixture
def message(group, admin_client, member_client):
    """A photo message of the only admin, reported by a member."""
    photo_id = post_photo(admin_client, group).json["id"]
    message = send_message(admin_client, group, text="Abuse", photoId=photo_id)
    member_client.post(f"/messages/{message['id']}/reports")
    return message


@pytest.fixture
def run_cleanup_after(clock, run_task):
    def advance_clock_and_run_cleanup(**duration):
        clock.now += timedelta(**duration)
        run_task(delete_expired_data)

    return advance_clock_and_run_cleanup


@pytest.mark.parametrize(
    ("role", "path"),
    [
        ("admin", "/messages/{message_id}"),
        ("admin", "/groups/{group_id}"),
        ("admin", "/me"),
        ("member", "/me"),
    ],
    ids=["message", "group", "sender", "reporter"],
)
def test_report_is_retained_after_a_deletion(
    request, group, admin, message, run_cleanup_after, run_reports_command, download, role, path
):
    client = request.getfixturevalue(f"{role}_client")
    assert client.delete(path.format(message_id=message["id"], group_id=group.id)).status_code < 300
    run_cleanup_after(days=89)

    output = run_reports_command("list").output

    for expected_text in ("reports: 1", "'Abuse'", admin.email, "'Football'"):
        assert expected_text in output
    assert download(re.search(r"photo: +(\S+)", output)[1]).status_code == 200


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_members_cannot_load_the_retained_photo(message, admin_client, download, url_field):
    admin_client.delete(f"/messages/{message['id']}")

    assert download(message["photo"][url_field]).status_code == 404


def test_signature_of_a_member_does_not_open_the_retained_photo(message, download):
    url = message["photo"]["url"].replace("/photos/", "/reported/")

    assert download(url).status_code == 403


def test_expiry_deletes_the_copy_with_its_reports_and_files(
    message, admin_client, run_cleanup_after, load_rows, media_store
):
    admin_client.delete(f"/messages/{message['id']}")

    run_cleanup_after(days=90)

    assert (load_rows(ReportedMessage), load_rows(MessageReport), media_store.files) == ([], [], {})


@pytest.mark.usefixtures("message")
def test_expiry_keeps_the_files_of_an_undeleted_message(run_cleanup_after, media_store):
    run_cleanup_after(days=90)

    assert len(media_store.files) == 2


def test_closed_report_is_kept(message, run_reports_command):
    run_reports_command("close", message["id"])

    assert "'Abuse'" in run_reports_command("list", "--all").output


def test_further_reporter_reopens_a_closed_report(
    builder, group, message, create_client, run_reports_command
):
    run_reports_command("close", message["id"])

    create_client(builder.create_member(group)).post(f"/messages/{message['id']}/reports")

    assert "reports: 2 (open)" in run_reports_command("list").output


def test_repeated_report_does_not_reopen(message, member_client, run_reports_command):
    run_reports_command("close", message["id"])

    member_client.post(f"/messages/{message['id']}/reports")

    assert run_reports_command("list").output == "No reported messages\n"


def test_operator_closes_the_report_of_a_deleted_group(
    group, message, admin_client, run_reports_command
):
    admin_client.delete(f"/groups/{group.id}")

    run_reports_command("delete-message", message["id"])

    assert run_reports_command("list").output == "No reported messages\n"


@pytest.mark.usefixtures("message")
def test_export_does_not_reveal_the_report_of_an_undeleted_message(admin_client):
    assert admin_client.get("/me/export").json["chat"]["retainedMessages"] == []


def test_privacy_page_states_the_retention_period(app):
    assert "90 days after the last report" in app.test_client().get("/privacy").text
