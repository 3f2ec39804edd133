"""Fixtures for tests that run the outbox against a real SMTP server."""

from datetime import datetime, timedelta

import pytest

from regulars.domain.revisions import ANNOUNCEMENT_DELAY
from regulars.tasks.schedules import process_due_occurrences
from tests.support.builders import build_occurrence_body
from tests.support.push_fixtures import adapters, push_sender

__all__ = ["adapters", "push_sender"]


@pytest.fixture
def flush_emails(clock, run_worker, smtp_server):
    """Return a function that runs the worker after the delay, and lists all emails so far."""

    def send_and_list_emails(user=None):
        clock.now += ANNOUNCEMENT_DELAY
        run_worker()
        return smtp_server.list_messages(user)

    return send_and_list_emails


@pytest.fixture
def flush_headings(flush_emails):
    return lambda user: [email["Subject"].partition(":")[0] for email in flush_emails(user)]


@pytest.fixture
def edit_occurrence(admin_client, open_occurrence):
    """Return a function that sets `fields`, resets the other fields, and returns the start."""

    def put_occurrence(occurrence=open_occurrence, **fields):
        body = build_occurrence_body(**fields)
        response = admin_client.put(f"/occurrences/{occurrence.id}", json=body)
        return datetime.fromisoformat(response.json["startsAt"])

    return put_occurrence


@pytest.fixture
def post_action(admin_client, open_occurrence):
    path = f"/occurrences/{open_occurrence.id}"
    return lambda action, **body: admin_client.post(f"{path}/{action}", json=body)


@pytest.fixture
def register_device(create_client):
    """Return a function that creates a session with a device token, and returns its client."""

    def register_user_device(user, token="device-token", **fields):
        client = create_client(user)
        client.put("/me/device-token", json={"token": token, "platform": "ios", **fields})
        return client

    return register_user_device


@pytest.fixture
def open_rsvp(builder, group, clock, run_task):
    """Return a function that creates an occurrence and advances the clock to `rsvp_opens_at`."""

    def open_new_occurrence(**fields):
        occurrence = builder.create_occurrence(
            group, starts_in=timedelta(days=2, hours=7), rsvp_lead_days=2, **fields
        )
        clock.now = occurrence.rsvp_opens_at
        run_task(process_due_occurrences)
        return occurrence

    return open_new_occurrence


@pytest.fixture
def advance_to_reminder_time(clock, run_task):
    def enqueue_reminder(occurrence):
        clock.now = occurrence.reminder_due_at
        run_task(process_due_occurrences)

    return enqueue_reminder


@pytest.fixture
def browser(app):
    return app.test_client()
