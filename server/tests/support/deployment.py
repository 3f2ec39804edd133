"""The production entries as child processes."""

import socket
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import requests

from tests.support.builders import PASSWORD

TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class WebServer:
    process: subprocess.Popen
    port: int
    log_path: Path

    @property
    def url(self):
        return f"http://127.0.0.1:{self.port}"


@dataclass(frozen=True)
class Release:
    directory: Path
    environment: dict

    @contextmanager
    def start_module(self, command, **options):
        arguments = [sys.executable, "-m", *command.split()]
        process = subprocess.Popen(arguments, cwd=self.directory, env=self.environment, **options)
        try:
            yield process
        finally:
            process.terminate()
            process.wait(TIMEOUT_SECONDS)

    @contextmanager
    def start_web(self, **options):
        """Requests wait in the listener's backlog until a worker has booted."""
        with socket.create_server(("127.0.0.1", 0)) as listener:
            descriptor, port = listener.fileno(), listener.getsockname()[1]
            log_path = self.directory / f"web-{port}.log"
            command = f"gunicorn --no-control-socket --bind fd://{descriptor} regulars.wsgi:app"
            with (
                log_path.open("w") as log_file,
                self.start_module(
                    command, pass_fds=[descriptor], stdout=log_file, **options
                ) as process,
            ):
                yield WebServer(process, port, log_path)


def send_request(web, method, path, **options):
    return requests.request(method, web.url + path, timeout=TIMEOUT_SECONDS, **options)


def register_user(web, email):
    body = {"email": email, "password": PASSWORD, "displayName": "Pat"}
    return send_request(web, "POST", "/api/v1/auth/register", json=body).json()
