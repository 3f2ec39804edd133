from datetime import timedelta

from flask_migrate import upgrade

from regulars.domain.shortfalls import compute_request_time
from tests.support.fake_clock import START_TIME
from tests.support.migrations import insert_row, open_first_revision, select_rows


def test_stored_occurrences_get_their_request_time_and_no_decision(settings):
    with open_first_revision(settings):
        group = insert_row("groups", time_zone="UTC")
        series = insert_row("series", group_id=group.id)
        for rsvp_lead_days, reminder_lead_hours in [(7, 6), (7, 0), (1, 48)]:
            insert_row(
                "occurrences",
                group_id=group.id,
                series_id=series.id,
                status="open",
                rsvp_opens_at=START_TIME - timedelta(days=rsvp_lead_days),
                reminder_lead_hours=reminder_lead_hours,
            )

        upgrade()

        rows = select_rows("SELECT * FROM occurrences")
    assert [(row.substitutes_due_at, row.decision_due_at) for row in rows] == [
        (compute_request_time(row.rsvp_opens_at, row.starts_at, row.reminder_lead_hours, 0), None)
        for row in rows
    ]
