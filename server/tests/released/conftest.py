"""In this directory, `app` serves a copy of `data/`, migrated to the head revision.

Commit 8acf17b wrote `data/` through its API, up to the fake clock's START_TIME. Never edit it.
"""

import json
import shutil
from contextlib import contextmanager
from pathlib import Path
from types import SimpleNamespace

import psycopg
import pytest
from flask_migrate import upgrade
from sqlalchemy import make_url

from regulars.adapters import Adapters
from regulars.app import create_app
from regulars.models import db
from regulars.rate_limits import limiter
from regulars.tasks.notifications import process_outbox
from tests.support.database import create_temporary_database
from tests.support.push_fixtures import adapters, push_sender
from tests.support.smtp_server import SmtpServer

__all__ = ["adapters", "push_sender"]

DATA_DIRECTORY = Path(__file__).parent / "data"


@pytest.fixture(scope="session")
def released():
    """The ids, session tokens and emailed links of `data/manifest.json`."""
    return SimpleNamespace(**json.loads((DATA_DIRECTORY / "manifest.json").read_text()))


@contextmanager
def open_app(settings, adapters, directory, **overrides):
    """Yield an application whose media directory is a copy of `data/media` in `directory`."""
    media_directory = shutil.copytree(DATA_DIRECTORY / "media", directory / "media")
    app = create_app(
        settings.model_copy(update=overrides | {"media_directory": media_directory}), adapters
    )
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture(scope="session")
def upgraded_database_name(settings, released, tmp_path_factory):
    with create_temporary_database() as database_url:
        with psycopg.connect(database_url.replace("+psycopg", "")) as connection:
            connection.execute((DATA_DIRECTORY / "database.sql").read_text())
        directory = tmp_path_factory.mktemp("released")
        overrides = {"database_url": database_url, "secret_key": released.secret_key}
        with open_app(settings, Adapters(), directory, **overrides) as app, app.app_context():
            upgrade()
        yield make_url(database_url).database


@pytest.fixture
def smtp_server():
    server = SmtpServer()
    server.start()
    yield server
    server.stop()


@pytest.fixture
def app(settings, adapters, released, upgraded_database_name, smtp_server, tmp_path):
    overrides = {"secret_key": released.secret_key, "mail_port": smtp_server.port}
    with (
        create_temporary_database(template=upgraded_database_name) as database_url,
        open_app(settings, adapters, tmp_path, database_url=database_url, **overrides) as app,
    ):
        with app.app_context():
            limiter.reset()
        yield app


@pytest.fixture
def resume_session(create_client, released):
    """Return a function that creates an API client with the session that 8acf17b issued."""

    def create_released_client(user_name):
        client = create_client()
        client.token = released.session_tokens[user_name]
        return client

    return create_released_client


@pytest.fixture
def drain_outbox(run_task, clock):
    """Return a function that sends what is due now, and then what is due within 15 minutes."""

    def process_pending_items():
        for minutes in (0, 15):
            clock.advance(minutes=minutes)
            while run_task(process_outbox):
                pass

    return process_pending_items
