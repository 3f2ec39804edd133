"""The defaults of the connections to PostgreSQL, Redis and clients."""

import os
import resource
import runpy
import socket
from contextlib import contextmanager, suppress
from socketserver import ThreadingTCPServer
from threading import Thread
from unittest.mock import Mock

import psutil
import pytest
from flask import Flask
from kombu.exceptions import OperationalError

from regulars.app import create_app
from regulars.models import db
from regulars.tasks import register_tasks
from tests.support.certificates import create_certificate, create_server_context
from tests.support.deployment import send_request

# PostgreSQL's default max_connections, less its superuser_reserved_connections.
AVAILABLE_CONNECTION_COUNT = 97


@pytest.mark.parametrize("core_count", [1, 4, 16, 128])
def test_default_pools_fit_max_connections_during_a_reload(
    release, settings, adapters, monkeypatch, core_count
):
    monkeypatch.setattr(os, "cpu_count", lambda: core_count)
    monkeypatch.setattr(os, "environ", {})
    config = runpy.run_path(str(release.directory / "gunicorn.conf.py"))

    config["post_fork"](None, Mock(cfg=Mock(workers=config["workers"])))

    web_count = config["workers"] * int(os.environ["DATABASE_POOL_SIZE"])
    celery_count = create_app(settings, adapters).extensions["celery"].conf.worker_concurrency
    assert 2 * web_count + celery_count <= AVAILABLE_CONNECTION_COUNT


@pytest.mark.skipif(not psutil.LINUX, reason="Process.rlimit requires Linux")
def test_worker_raises_its_open_file_limit(release):
    _, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)

    def lower_soft_limit():
        resource.setrlimit(resource.RLIMIT_NOFILE, (1024, hard_limit))

    with release.start_web(preexec_fn=lower_soft_limit) as web:
        send_request(web, "GET", "/health")
        [worker] = psutil.Process(web.process.pid).children()

        assert worker.rlimit(psutil.RLIMIT_NOFILE)[0] >= min(10_000, hard_limit)


@pytest.mark.skipif(not psutil.LINUX, reason="TCP_KEEPIDLE requires Linux")
def test_idle_database_connection_is_probed_within_a_minute(app):
    with app.app_context():
        descriptor = db.session.connection().connection.driver_connection.fileno()
        with socket.socket(fileno=os.dup(descriptor)) as tcp_socket:
            idle_seconds = tcp_socket.getsockopt(socket.IPPROTO_TCP, socket.TCP_KEEPIDLE)

    assert idle_seconds <= 60


@contextmanager
def start_tls_server(certificate_path):
    """Yield the port of a server that closes each connection after the TLS handshake."""
    context = create_server_context(certificate_path)

    def handle_connection(connection, address, server):
        with suppress(OSError):
            context.wrap_socket(connection, server_side=True).close()

    with ThreadingTCPServer(("127.0.0.1", 0), handle_connection) as server:
        Thread(target=server.serve_forever).start()
        try:
            yield server.server_address[1]
        finally:
            server.shutdown()


def connect_to_broker(settings, redis_url):
    """`create_app` would also bind the process's rate limiter to `redis_url`."""
    app = Flask(__name__)
    register_tasks(app, settings.model_copy(update={"redis_url": redis_url}))
    app.extensions["celery"].connection().ensure_connection(max_retries=0)


def test_celery_refuses_an_untrusted_redis_certificate(settings, tmp_path):
    with (
        start_tls_server(create_certificate(tmp_path)) as port,
        pytest.raises(OperationalError, match="CERTIFICATE_VERIFY_FAILED"),
    ):
        connect_to_broker(settings, f"rediss://127.0.0.1:{port}/0")


def test_celery_refuses_the_certificate_of_another_host(settings, tmp_path, monkeypatch):
    path = create_certificate(tmp_path, "127.0.0.2")
    monkeypatch.setenv("SSL_CERT_FILE", str(path))

    with start_tls_server(path) as port, pytest.raises(OperationalError, match="mismatch"):
        connect_to_broker(settings, f"rediss://127.0.0.1:{port}/0")
