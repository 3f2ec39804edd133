from functools import partial

import pytest

from regulars.tasks.schedules import generate_due_occurrences
from tests.support.breaks import BreakClient
from tests.support.series import SeriesClient


@pytest.fixture
def create_series(admin_client, member_client, group):
    return partial(SeriesClient, admin_client, member_client, group)


@pytest.fixture
def series(create_series):
    """Tuesdays at 19:00 from 12 January. The clock is at noon on Sunday 10 January."""
    return create_series()


@pytest.fixture
def breaks(admin_client, group):
    return BreakClient(admin_client, group)


@pytest.fixture
def advance_days(clock, run_task):
    """Return a function that advances the clock, with the generation of each day."""

    def run_daily_generation(day_count):
        for _ in range(day_count):
            clock.advance(days=1)
            run_task(generate_due_occurrences)

    return run_daily_generation
