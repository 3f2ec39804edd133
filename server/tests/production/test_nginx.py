"""nginx.example.conf, run by nginx in front of gunicorn."""

import shutil
import socket
import subprocess
from dataclasses import replace
from pathlib import Path
from types import SimpleNamespace

import pytest
import socketio

from regulars.domain.limits import MAX_PHOTO_BYTES
from tests.support.certificates import create_certificate
from tests.support.chat import build_image_file
from tests.support.concurrency import wait_until
from tests.support.deployment import TIMEOUT_SECONDS, register_user, send_request
from tests.support.smtp_server import find_free_port

EXAMPLE_PATH = Path(__file__).parents[2] / "nginx.example.conf"
# Debian installs nginx in /usr/sbin, which is not on the PATH of an ordinary user.
NGINX_PATH = shutil.which("nginx") or "/usr/sbin/nginx"
MAIN_CONFIGURATION = """
daemon off; master_process off; pid nginx.pid; events {}
http {
    access_log off;
    client_body_temp_path .; proxy_temp_path .;
    fastcgi_temp_path .; uwsgi_temp_path .; scgi_temp_path .;
    include example.conf;
}
"""


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


@pytest.fixture(scope="module")
def web(release):
    environment = release.environment | {"TRUSTED_PROXY_COUNT": "1"}
    with replace(release, environment=environment).start_web() as web:
        yield web


@pytest.fixture(scope="module")
def proxy(web, tmp_path_factory):
    directory, port = tmp_path_factory.mktemp("nginx"), find_free_port()
    certificate_path = create_certificate(directory)
    (directory / "nginx.conf").write_text(MAIN_CONFIGURATION)
    (directory / "example.conf").write_text(
        EXAMPLE_PATH.read_text()
        .replace("listen 443", f"listen 127.0.0.1:{port}")
        .replace("/etc/ssl/regulars", str(directory))
        .replace("http://127.0.0.1:8000", web.url)
    )
    arguments = [NGINX_PATH, "-p", directory, "-c", "nginx.conf", "-e", "stderr"]
    with subprocess.Popen(arguments) as process:
        try:
            wait_until(lambda: is_listening(port))
            yield SimpleNamespace(url=f"https://127.0.0.1:{port}", verify=str(certificate_path))
        finally:
            process.terminate()


@pytest.fixture(scope="module")
def headers(web):
    return {"Authorization": f"Bearer {register_user(web, 'proxy@example.com')['token']}"}


@pytest.fixture(scope="module")
def upload_photo(web, proxy, headers):
    body = {"name": "Book Club", "timeZone": "Europe/London"}
    group = send_request(web, "POST", "/api/v1/groups", json=body, headers=headers).json()

    def upload_padded_photo(byte_count):
        files = {"file": ("a.jpg", build_image_file().ljust(byte_count, b"\0"))}
        path = f"/api/v1/groups/{group['id']}/photos"
        return send_request(proxy, "POST", path, files=files, headers=headers, verify=proxy.verify)

    return upload_padded_photo


def test_websocket_connects_through_tls(proxy, headers):
    client = socketio.Client(websocket_extra_options={"sslopt": {"ca_certs": proxy.verify}})

    client.connect(proxy.url, headers, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)

    assert client.connected
    client.disconnect()


def test_largest_photo_is_accepted(upload_photo):
    assert upload_photo(MAX_PHOTO_BYTES).status_code == 201


def test_body_of_11_mb_gets_the_refusal_of_the_server(upload_photo):
    assert upload_photo(11_000_000).json()["error"]["code"] == "too_large"
