"""Fixtures that run Celery's tasks in the test process."""

from types import SimpleNamespace

import pytest

from regulars.services.status import build_redis_key, connect_to_redis
from regulars.tasks.notifications import process_outbox
from regulars.tasks.status import record_heartbeat
from tests.support.smtp_server import SmtpServer


@pytest.fixture
def run_task(app):
    """Return a function that runs a Celery task in this process."""

    def run_in_app_context(task):
        with app.app_context():
            return task.run()

    return run_in_app_context


@pytest.fixture
def celery_keys(app, run_task):
    """The Redis keys of a Celery that is running."""
    run_task(record_heartbeat)
    with app.app_context():
        keys = SimpleNamespace(
            redis=connect_to_redis(),
            heartbeat=build_redis_key("heartbeat"),
            queue=build_redis_key("celery"),
        )
    with keys.redis:
        yield keys
        keys.redis.delete(keys.heartbeat, keys.queue)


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
