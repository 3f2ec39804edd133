from datetime import UTC, date, datetime, time

import pytest
from flask_migrate import upgrade

from tests.support.migrations import insert_row, open_first_revision, select_rows

DETAILS = {"title": "Five-a-side", "venue_name": "Riverside Park"}


@pytest.fixture
def series(settings):
    with open_first_revision(settings):
        yield insert_row(
            "series",
            group_id=insert_row("groups", time_zone="Europe/Berlin").id,
            anchor_date=date(2027, 1, 13),
            start_local=time(19),
            frequency="weekly",
            generation_due_at=datetime(2027, 1, 11, tzinfo=UTC),
            **DETAILS,
        )


def insert_occurrence(series, recurrence_date, **values):
    defaults = {"starts_at": datetime.combine(recurrence_date, time(18), UTC), "note": ""}
    insert_row(
        "occurrences",
        group_id=series.group_id,
        series_id=series.id,
        recurrence_date=recurrence_date,
        **DETAILS | defaults | values,
    )


def test_differing_fields_of_a_date_edited_alone_become_overrides(series):
    moved_start = datetime(2027, 1, 30, 18, tzinfo=UTC)
    insert_occurrence(series, date(2027, 1, 13), title="Earlier title")
    insert_occurrence(series, date(2027, 1, 20), is_edited_singly=True, lat=1, note="Bibs")
    insert_occurrence(series, date(2027, 1, 27), is_edited_singly=True, starts_at=moved_start)

    upgrade()

    assert select_rows("SELECT overridden_fields FROM occurrences ORDER BY starts_at") == [
        ([],),
        (["arrival_notes", "lat", "lng", "note", "venue_address", "venue_name"],),
        (["starts_at"],),
    ]


def test_series_is_generated_through_the_week_of_its_last_date_in_the_window(series):
    insert_occurrence(series, date(2027, 3, 2))
    insert_occurrence(series, date(2027, 6, 1), status="cancelled")

    upgrade()

    assert select_rows("SELECT generated_through FROM series") == [(date(2027, 3, 7),)]


def test_venue_keeps_its_name_and_pin(series):
    insert_occurrence(series, date(2027, 1, 13), lat=53.8, lng=-1.55)

    upgrade()

    rows = select_rows("SELECT venue_name, lat, lng, venue_address, arrival_notes FROM occurrences")
    assert rows == [("Riverside Park", 53.8, -1.55, "", "")]
