"""Boots the production entries from a copy of the server that has no dev/ or tests/."""

import json
import os
import secrets
import shutil
import socket
import subprocess
import sys
from pathlib import Path
from queue import Queue
from types import SimpleNamespace

import pytest
import requests
import socketio

from dev.settings import DevSettings
from tests.support.builders import PASSWORD
from tests.support.database import create_temporary_database
from tests.support.smtp_server import SmtpServer

SERVER_DIRECTORY = Path(__file__).parents[1]
TIMEOUT_SECONDS = 60


@pytest.fixture(scope="module")
def release_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("release")
    for name in ("regulars", "migrations"):
        shutil.copytree(SERVER_DIRECTORY / name, directory / name)
    shutil.copy(SERVER_DIRECTORY / "gunicorn.conf.py", directory)
    return directory


@pytest.fixture(scope="module")
def mail_server():
    server = SmtpServer()
    server.start()
    yield server
    server.stop()


@pytest.fixture(scope="module")
def environment(settings, mail_server):
    with create_temporary_database() as database_url:
        yield os.environ | {
            "DATABASE_URL": database_url,
            "REDIS_URL": settings.redis_url,
            "REDIS_KEY_PREFIX": f"{settings.redis_key_prefix}-production",
            "SECRET_KEY": secrets.token_hex(32),
            "PUBLIC_URL": "https://regulars.example",
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(mail_server.port),
            "MAIL_USE_TLS": "false",
            "WEB_CONCURRENCY": "1",
        }


@pytest.fixture(scope="module")
def deployment(release_directory, environment):
    def start_module(command, **options):
        arguments = [sys.executable, "-m", *command.split()]
        return subprocess.Popen(arguments, cwd=release_directory, env=environment, **options)

    assert start_module("flask --app regulars.wsgi db upgrade").wait(TIMEOUT_SECONDS) == 0
    log_path = release_directory / "web.log"
    # Requests wait in the backlog of this socket until a worker has booted.
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log_file:
        processes = [
            start_module(
                f"gunicorn --bind fd://{listener.fileno()} regulars.wsgi:app",
                pass_fds=[listener.fileno()],
                stdout=log_file,
            ),
            start_module("celery --app regulars.worker:celery worker --concurrency 1"),
            start_module("celery --app regulars.worker:celery beat"),
        ]
        yield SimpleNamespace(
            url=f"http://127.0.0.1:{listener.getsockname()[1]}", log_path=log_path
        )
        for process in processes:
            process.terminate()
        for process in processes:
            process.wait(TIMEOUT_SECONDS)


def send_request(deployment, method, path, **options):
    return requests.request(method, deployment.url + path, timeout=TIMEOUT_SECONDS, **options)


def register_user(deployment, email):
    body = {"email": email, "password": PASSWORD, "displayName": "Pat"}
    return send_request(deployment, "POST", "/api/v1/auth/register", json=body).json()


@pytest.mark.parametrize("path", ["/health", "/ready"])
def test_probe_answers(deployment, path):
    assert send_request(deployment, "GET", path).status_code == 200


def test_worker_and_beat_deliver_mail(deployment, mail_server):
    envelopes = Queue()
    mail_server.on_message = envelopes.put

    register_user(deployment, "pat@example.com")

    assert envelopes.get(timeout=TIMEOUT_SECONDS).rcpt_tos == ["pat@example.com"]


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


def import_entry(release_directory, environment, statement=""):
    return subprocess.run(
        [sys.executable, "-c", f"from regulars.wsgi import app; {statement}"],
        cwd=release_directory,
        env=environment,
        capture_output=True,
        text=True,
    )


def test_no_adapter_is_a_fake(release_directory, environment):
    result = import_entry(release_directory, environment, "print(app.extensions['adapters'])")

    assert "SystemClock" in result.stdout
    assert "Fake" not in result.stdout


@pytest.mark.parametrize(
    "secret_key",
    [None, "short", "ab" * 32, DevSettings.model_fields["secret_key"].default],
    ids=["missing", "short", "repetitive", "development"],
)
def test_weak_secret_is_refused(release_directory, environment, secret_key):
    variables = environment | {"SECRET_KEY": secret_key}
    defined_variables = {name: value for name, value in variables.items() if value is not None}

    result = import_entry(release_directory, defined_variables)

    assert result.returncode == 1
    assert "secret_key" in result.stderr
