"""Fixtures. Each test process has its own database and Redis key prefix."""

import os
import secrets
from contextlib import contextmanager
from datetime import timedelta
from threading import Thread, get_ident
from unittest.mock import patch
from uuid import uuid4

import pytest
from flask_migrate import upgrade
from hypothesis import settings as hypothesis_settings
from psycopg import Cursor
from sqlalchemy import select, text
from werkzeug.serving import make_server

from regulars.adapters import Adapters
from regulars.app import create_app
from regulars.domain.enums import Role
from regulars.models import User, db
from regulars.rate_limits import limiter
from regulars.services.accounts.sessions import create_session, encode_session_token
from regulars.settings import Settings
from tests.support.browser import Browser
from tests.support.builders import PASSWORD, Builder, build_series_body
from tests.support.clients import ApiClient, SocketClient
from tests.support.concurrency import run_until_blocked
from tests.support.costs import put_claim, record_payment
from tests.support.database import APPLICATION_TABLES, create_temporary_database
from tests.support.fake_clock import FakeClock
from tests.support.polls import create_poll, send_announcement
from tests.support.standing_answers import post_member_period

pytest_plugins = ["tests.support.worker_fixtures"]

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")

START_OFFSETS = {"imminent": timedelta(minutes=10), "completed": timedelta(days=-1)}


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database() as database_url:
        yield Settings(
            database_url=database_url,
            redis_url=os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0"),
            redis_key_prefix=f"regulars-test-{secrets.token_hex(6)}",
            secret_key=secrets.token_hex(32),
            public_url="https://regulars.example",
            media_directory=tmp_path_factory.mktemp("media"),
            bcrypt_rounds=4,
            mail_server="127.0.0.1",
            mail_use_tls=False,
        )


@pytest.fixture(scope="session")
def migrated_app(settings):
    app = create_app(settings, Adapters())
    with app.app_context():
        upgrade()
    return app


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def adapters(clock):
    """Override this fixture in a module to hand the app further fakes."""
    return Adapters(clock=clock)


@pytest.fixture
def app(migrated_app, settings, adapters):
    """The application, with empty rate limits, and empty tables apart from the places."""
    migrated_app.extensions.update(settings=settings, adapters=adapters)
    with migrated_app.app_context():
        for table in reversed(APPLICATION_TABLES):
            db.session.execute(text(f'DELETE FROM "{table.name}"'))
        db.session.commit()
        limiter.reset()
    return migrated_app


@pytest.fixture
def builder(app, clock):
    return Builder(app, clock)


@pytest.fixture
def load_rows(app):
    """Return a function that loads the rows of a model that match some conditions."""

    def load_matching_rows(model, *conditions):
        with app.app_context():
            return db.session.scalars(select(model).where(*conditions)).all()

    return load_matching_rows


@pytest.fixture
def record_queries():
    """Return a context manager that yields the SQL statements that this thread runs in it."""

    @contextmanager
    def record_statements():
        statements, thread_id = [], get_ident()

        def wrap_method(method):
            def record_and_execute(cursor, statement, *arguments, **options):
                if get_ident() == thread_id:
                    statements.append(statement)
                return method(cursor, statement, *arguments, **options)

            return record_and_execute

        methods = {name: wrap_method(getattr(Cursor, name)) for name in ("execute", "executemany")}
        with patch.multiple(Cursor, **methods):
            yield statements

    return record_statements


@pytest.fixture
def call_service(app):
    def call_and_commit(function, *arguments):
        with app.app_context():
            result = function(*arguments)
            db.session.commit()
        return result

    return call_and_commit


@pytest.fixture
def create_client(app):
    """Return a function that creates an API client, signed in if it is given a user."""

    def create_user_client(user=None):
        client = ApiClient(app, app.response_class)
        if user is not None:
            with app.app_context():
                session = create_session(db.session.get_one(User, user.id))
                db.session.commit()
                client.token = encode_session_token(session)
        return client

    return create_user_client


@pytest.fixture
def create_browser(app):
    """Return a function that creates a `Browser`, signed in if it is given a user."""

    def create_user_browser(user=None):
        browser = Browser(app, app.response_class)
        if user is not None:
            browser.sign_in(user)
        return browser

    return create_user_browser


@pytest.fixture(scope="session")
def server_url(migrated_app):
    server = make_server("127.0.0.1", 0, migrated_app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


@pytest.fixture
def connect_socket(app, server_url):
    """Return a function that opens a socket with the session of an API client."""
    sockets = []

    def connect_client_socket(client):
        sockets.append(SocketClient(server_url, client.token))
        return sockets[-1]

    yield connect_client_socket
    for socket in sockets:
        socket.client.disconnect()


@pytest.fixture
def group(builder):
    return builder.create_group()


@pytest.fixture
def admin(builder, group):
    return builder.create_member(group, Role.ADMIN)


@pytest.fixture
def member(builder, group):
    return builder.create_member(group)


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
def admin_client(create_client, admin):
    return create_client(admin)


@pytest.fixture
def member_client(create_client, member):
    return create_client(member)


@pytest.fixture
def open_occurrence(builder, group):
    return builder.create_occurrence(group)


@pytest.fixture
def create_path_values(builder, group, admin_client, create_client):
    """Return a function that creates a row for each placeholder, none of them the actor's."""

    def create_rows(occurrence_state="imminent"):
        author = builder.create_member(group, email="author@example.com", password=PASSWORD)
        occurrence = builder.create_occurrence(group, START_OFFSETS[occurrence_state], threshold=5)
        builder.create_rsvp(occurrence, author)
        series_body = build_series_body(endDate="2027-01-12")
        series = admin_client.post(f"/groups/{group.id}/series", json=series_body).json
        poll = create_poll(create_client(author), group)
        return {
            "group_id": group.id,
            "user_id": author.id,
            "occurrence_id": occurrence.id,
            "series_id": series["id"],
            "break_id": uuid4(),
            "period_id": post_member_period(admin_client, group, author.id, "02-01").json["id"],
            "message_id": poll["id"],
            "poll_id": poll["id"],
            "announcement_id": send_announcement(admin_client, group)["id"],
            "invite_code": builder.create_group().invite_code,
            "invitation_id": builder.create_invitation(group).id,
            "payment_id": record_payment(admin_client, group, author, 100).json["items"][0]["id"],
            "claim_id": put_claim(create_client(author), group, 100).json["claim"]["id"],
            "notification_type": "reminder",
            "answer": "in",
            "directory": "photos",
            "gif_id": "im-in",
        } | dict.fromkeys(
            ["token", "calendar_token", "filename", "avatar_key", "photo_id"], uuid4()
        )

    return create_rows


@pytest.fixture
def insert_request(app, monkeypatch):
    """Return a function that makes `send_request` run just before a function of a module."""
    futures = []

    def patch_function(module, function_name, send_request):
        function = getattr(module, function_name)

        def call_after_request(*args):
            monkeypatch.setattr(module, function_name, function)
            futures.append(run_until_blocked(app, send_request))
            return function(*args)

        monkeypatch.setattr(module, function_name, call_after_request)
        return futures

    return patch_function
