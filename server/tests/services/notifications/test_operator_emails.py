import pytest

from tests.support.chat import send_message
from tests.support.smtp_server import get_body

OPERATOR_EMAIL = "operator@example.com"


@pytest.fixture(autouse=True)
def configure_operator(app, smtp_server):
    settings = app.extensions["settings"]
    app.extensions["settings"] = settings.model_copy(update={"operator_email": OPERATOR_EMAIL})


@pytest.fixture
def report_admin_message(group, admin_client, member_client):
    def send_and_report_message():
        message = send_message(admin_client, group, text="Abuse")
        member_client.post(f"/messages/{message['id']}/reports")
        return message

    return send_and_report_message


def test_operator_is_emailed_although_the_only_admin_deleted_the_message(
    report_admin_message, admin_client, run_worker, smtp_server
):
    message = report_admin_message()
    admin_client.delete(f"/messages/{message['id']}")

    run_worker()

    [email] = smtp_server.list_messages()
    assert email["To"] == OPERATOR_EMAIL
    assert message["id"] in get_body(email)


def test_email_omits_the_content(report_admin_message, run_worker, smtp_server):
    report_admin_message()

    run_worker()

    [email] = smtp_server.list_messages()
    assert "Abuse" not in get_body(email)


def test_further_reports_of_an_hour_share_one_email(
    report_admin_message, run_worker, smtp_server, clock
):
    for _ in range(5):
        report_admin_message()
        run_worker()

    clock.advance(hours=1)
    run_worker()

    emails = [email for email in smtp_server.list_messages() if email["To"] == OPERATOR_EMAIL]
    assert [email["Subject"] for email in emails] == [
        "1 reported message to review on Regulars",
        "5 reported messages to review on Regulars",
    ]


def test_admin_is_not_notified_of_a_deleted_message(
    group, admin_client, member_client, builder, create_client, run_worker, smtp_server
):
    message = send_message(member_client, group)
    create_client(builder.create_member(group)).post(f"/messages/{message['id']}/reports")
    member_client.delete(f"/messages/{message['id']}")

    run_worker()

    assert [email["To"] for email in smtp_server.list_messages()] == [OPERATOR_EMAIL]
