"""`npm run faults` measures how long a stop takes, and reloads under load."""

import json
import signal
from contextlib import closing
from dataclasses import replace
from http.client import HTTPConnection

import pytest

from tests.support.clients import SocketClient
from tests.support.concurrency import wait_until
from tests.support.deployment import TIMEOUT_SECONDS, register_user, send_request


@pytest.fixture
def web(release):
    with release.start_web() as web:
        yield web


def test_worker_with_open_connections_exits_without_being_killed(web):
    viewer = SocketClient(web.url, register_user(web, "stop@example.com")["token"])
    with closing(HTTPConnection("127.0.0.1", web.port)) as idle_connection:
        idle_connection.request("GET", "/health")
        idle_connection.getresponse().read()

        web.process.terminate()
        web.process.wait(TIMEOUT_SECONDS)

    assert viewer.wait_for_event("disconnect")
    records = [json.loads(line) for line in web.log_path.read_text().splitlines()]
    assert records[-1]["message"].startswith("Worker exiting")
    assert {record["levelname"] for record in records} == {"INFO"}


def test_request_in_progress_survives_a_reload(web):
    viewer = SocketClient(web.url, register_user(web, "reload@example.com")["token"])
    body = b'{"email": "unknown@example.com", "password": "x"}'
    with closing(HTTPConnection("127.0.0.1", web.port)) as connection:
        headers = {"Content-Type": "application/json", "Content-Length": str(len(body))}
        connection.request("POST", "/api/v1/auth/sign-in", headers=headers)
        send_request(web, "GET", "/health")

        web.process.send_signal(signal.SIGHUP)
        viewer.wait_for_event("disconnect")
        send_request(web, "GET", "/health")
        connection.send(body)

        assert b"unknown_user" in connection.getresponse().read()


def count_ready_workers(web):
    return web.log_path.read_text().count("Worker ready")


def test_old_workers_serve_until_a_new_one_is_ready(release):
    environment = release.environment | {"WEB_CONCURRENCY": "2"}
    with replace(release, environment=environment).start_web() as web:
        wait_until(lambda: count_ready_workers(web) == 2)
        viewer = SocketClient(web.url, register_user(web, "overlap@example.com")["token"])

        web.process.send_signal(signal.SIGHUP)

        viewer.wait_for_event("disconnect", TIMEOUT_SECONDS)
        assert count_ready_workers(web) > 2
