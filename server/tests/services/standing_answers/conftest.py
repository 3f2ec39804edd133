"""The clock starts on Sunday 10 January. A series meets on Tuesdays and opens a week before."""

from datetime import UTC, datetime

import pytest

from regulars.tasks.schedules import process_due_occurrences
from tests.support.push_fixtures import adapters, push_sender
from tests.support.series import SeriesClient

__all__ = ["adapters", "push_sender"]


@pytest.fixture
def create_series(admin_client, member_client, group, run_task):
    def create_and_open_series(**fields):
        series = SeriesClient(admin_client, member_client, group, **{"rsvpLeadDays": 7} | fields)
        run_task(process_due_occurrences)
        return series

    return create_and_open_series


@pytest.fixture
def series(create_series):
    """12 January is open, and 19 January is scheduled."""
    return create_series()


@pytest.fixture
def advance_clock_to(clock, run_task):
    """Return a function that sets the clock to "MM-DD HH:MM" in UTC, and runs the due work."""

    def set_clock(text):
        clock.now = datetime.fromisoformat(f"2027-{text}").replace(tzinfo=UTC)
        run_task(process_due_occurrences)

    return set_clock


@pytest.fixture
def list_subjects(run_worker, smtp_server):
    def send_and_list_subjects(user):
        run_worker()
        return smtp_server.list_subjects(user)

    return send_and_list_subjects
