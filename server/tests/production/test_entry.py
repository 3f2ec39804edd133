"""The production entries, started from a copy of the server that has no dev/ or tests/."""

import json
import secrets
import subprocess
import sys
from queue import Queue

import pytest
import socketio

from dev.settings import DevSettings
from tests.support.builders import PASSWORD
from tests.support.concurrency import wait_until
from tests.support.deployment import TIMEOUT_SECONDS, register_user, send_request


@pytest.fixture(scope="module")
def deployment(release):
    with (
        release.start_web() as web,
        release.start_module("celery --app regulars.worker:celery worker --concurrency 1"),
        release.start_module("celery --app regulars.worker:celery beat"),
    ):
        yield web


@pytest.mark.parametrize("path", ["/health", "/ready"])
def test_probe_returns_200(deployment, path):
    assert send_request(deployment, "GET", path).status_code == 200


def test_worker_and_beat_deliver_mail(deployment, mail_server):
    envelopes = Queue()
    mail_server.on_message = envelopes.put

    register_user(deployment, "pat@example.com")

    assert envelopes.get(timeout=TIMEOUT_SECONDS).rcpt_tos == ["pat@example.com"]


def test_status_passes_once_celery_has_run(deployment):
    def is_status_ok():
        return send_request(deployment, "GET", "/status").status_code == 200

    wait_until(is_status_ok, interval_seconds=1)


def test_dev_route_is_absent(deployment):
    assert send_request(deployment, "GET", "/dev/mail").status_code == 404


def test_test_login_is_unknown(deployment):
    body = {"email": "sam@example.com", "password": PASSWORD}

    response = send_request(deployment, "POST", "/api/v1/auth/sign-in", json=body)

    assert response.json()["error"]["code"] == "unknown_user"


def test_socket_token_outside_the_bearer_header_is_refused(deployment):
    token = register_user(deployment, "socket@example.com")["token"]

    with pytest.raises(socketio.exceptions.ConnectionError, match=r"namespaces failed"):
        socketio.Client().connect(deployment.url, auth={"token": token}, transports=["websocket"])


def test_log_is_json_without_the_token_of_a_link(deployment):
    token = secrets.token_urlsafe(32)

    send_request(deployment, "GET", f"/sign-in-link/{token}")

    log_text = deployment.log_path.read_text()
    assert json.loads(log_text.splitlines()[-1])["message"] == "request"
    assert token not in log_text


def import_entry(release, statement="", **variables):
    """A variable whose value is None is unset."""
    environment = release.environment | variables
    return subprocess.run(
        [sys.executable, "-c", f"from regulars.wsgi import app; {statement}"],
        cwd=release.directory,
        env={name: value for name, value in environment.items() if value is not None},
        capture_output=True,
        text=True,
    )


def test_no_adapter_is_a_fake(release):
    result = import_entry(release, "print(app.extensions['adapters'])")

    assert "SystemClock" in result.stdout
    assert "Fake" not in result.stdout


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", None),
        ("SECRET_KEY", "short"),
        ("SECRET_KEY", "ab" * 32),
        ("SECRET_KEY", DevSettings.model_fields["secret_key"].default),
        ("MEDIA_DIRECTORY", None),
        ("MEDIA_DIRECTORY", "var/media"),
        ("TRUSTED_PROXY_COUNT", None),
        ("OPERATOR_EMAIL", None),
        ("OPERATOR_EMAIL", ""),
    ],
)
def test_unsafe_setting_is_refused(release, name, value):
    result = import_entry(release, **{name: value})

    assert result.returncode == 1
    assert f"ProductionSettings\n{name.lower()}\n" in result.stderr
