"""Fixtures for tests that run the outbox against a real SMTP server."""

import pytest

from regulars.tasks.notifications import process_outbox
from tests.support.smtp_server import SmtpServer


@pytest.fixture
def smtp_server(app, settings):
    server = SmtpServer()
    server.start()
    app.extensions["settings"] = settings.model_copy(update={"mail_port": server.port})
    yield server
    server.stop()


@pytest.fixture
def run_worker(run_task, smtp_server):
    """Return a function that processes everything in the outbox that is due."""

    def process_due_items():
        while run_task(process_outbox):
            pass

    return process_due_items
