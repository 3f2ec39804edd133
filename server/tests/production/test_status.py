"""`GET /status`, `flask status` and `flask send-test-email`."""

import pytest
from sqlalchemy import text

from regulars.models import db
from regulars.tasks.notifications import process_outbox
from tests.support.smtp_server import SmtpServer, find_free_port

pytestmark = pytest.mark.usefixtures("celery_keys")

RECIPIENT = "pat@example.com"


@pytest.fixture
def change_settings(app):
    def update_settings(**values):
        app.extensions["settings"] = app.extensions["settings"].model_copy(update=values)

    return update_settings


@pytest.fixture(autouse=True)
def smtp_server(change_settings):
    server = SmtpServer()
    server.start()
    change_settings(mail_port=server.port)
    yield server
    server.stop()


@pytest.fixture
def send_sign_in_link(anonymous_client, run_task):
    def deliver_test_email():
        anonymous_client.post("/auth/sign-in-links", json={"email": RECIPIENT})
        run_task(process_outbox)

    return deliver_test_email


def list_failing_checks(app):
    response = app.test_client().get("/status")
    names = [name for name, status in response.json["checks"].items() if status != "ok"]
    assert response.status_code == (503 if names else 200)
    return names


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=arguments)


def test_working_deployment_passes(app):
    assert list_failing_checks(app) == []
    assert run_command(app, "status").exit_code == 0


def test_stopped_beat_is_named(app, celery_keys):
    celery_keys.redis.delete(celery_keys.heartbeat)

    assert list_failing_checks(app) == ["celery"]
    assert "Celery beat has sent no task" in run_command(app, "status").output


def test_stopped_worker_is_named(app, celery_keys):
    celery_keys.redis.delete(celery_keys.heartbeat)
    celery_keys.redis.lpush(celery_keys.queue, "task")

    assert "No Celery worker is taking tasks" in run_command(app, "status").output


def test_unreachable_redis_fails(app, change_settings):
    change_settings(redis_url=f"redis://127.0.0.1:{find_free_port()}")

    assert list_failing_checks(app) == ["redis", "celery"]


def test_overdue_outbox_row_fails(app, anonymous_client, clock):
    anonymous_client.post("/auth/sign-in-links", json={"email": RECIPIENT})

    clock.advance(minutes=11)

    assert list_failing_checks(app) == ["outbox"]


def test_refused_mail_is_named(app, smtp_server, send_sign_in_link):
    smtp_server.reply_by_recipient[RECIPIENT] = "554 5.7.1 Relay access denied"

    send_sign_in_link()

    assert list_failing_checks(app) == ["mail"]
    assert "SMTP 554 5.7.1" in run_command(app, "status").output


def test_mail_recovers_with_a_successful_retry(
    app, smtp_server, send_sign_in_link, clock, run_task
):
    smtp_server.stop()
    send_sign_in_link()
    smtp_server.start()
    clock.advance(minutes=1)

    run_task(process_outbox)

    assert list_failing_checks(app) == []


def test_one_full_mailbox_passes(app, smtp_server, send_sign_in_link):
    smtp_server.reply_by_recipient[RECIPIENT] = "452 4.2.2 Mailbox full"

    send_sign_in_link()

    assert list_failing_checks(app) == []


def test_unwritable_media_directory_is_named_only_by_the_command(app, change_settings, tmp_path):
    # Unlike a file mode, a path through a regular file also stops root.
    (tmp_path / "file").touch()
    change_settings(media_directory=tmp_path / "file")

    assert list_failing_checks(app) == ["media"]
    assert str(tmp_path) not in app.test_client().get("/status").text
    assert str(tmp_path) in run_command(app, "status").output


def test_command_fails_for_a_stopped_smtp_server_without_waiting_mail(app, smtp_server):
    smtp_server.stop()

    result = run_command(app, "status")

    assert result.exit_code == 1
    assert "ConnectionRefusedError" in result.output


def test_command_names_a_pending_migration(app):
    with app.app_context():
        db.session.execute(text("UPDATE alembic_version SET version_num = '0001'"))

        assert "The database is at revision 0001" in run_command(app, "status").output


def test_test_email_is_delivered(app, smtp_server):
    run_command(app, "send-test-email", RECIPIENT)

    assert smtp_server.list_subjects() == ["Regulars test email"]


def test_refused_test_email_shows_the_reply(app, smtp_server):
    smtp_server.reply_by_recipient[RECIPIENT] = "530 5.7.0 Authentication required"

    result = run_command(app, "send-test-email", RECIPIENT)

    assert result.exit_code == 1
    assert "Authentication required" in result.output
