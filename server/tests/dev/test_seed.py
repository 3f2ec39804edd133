from datetime import datetime

import pytest

from dev.seed import seed_database
from regulars.models import Occurrence, OutboxEvent, Rsvp, db


@pytest.fixture
def run_seed(app):
    def commit_seed_data():
        with app.app_context():
            seed_database()
            db.session.commit()

    return commit_seed_data


@pytest.mark.parametrize(
    "now",
    [
        pytest.param("2027-01-12T19:30Z", id="during the football game"),
        pytest.param("2027-05-22T08:30Z", id="during the long run, book night on the 31st"),
        pytest.param("2027-10-31T00:30Z", id="in the repeated hour"),
    ],
)
def test_stored_roster_counts_match_the_rsvps(run_seed, clock, load_rows, now):
    clock.now = datetime.fromisoformat(now)

    run_seed()

    stored_counts = {row.id: row.roster_count for row in load_rows(Occurrence)}
    expected_counts = dict.fromkeys(stored_counts, 0)
    for rsvp in load_rows(Rsvp):
        expected_counts[rsvp.occurrence_id] += rsvp.roster_size
    assert stored_counts == expected_counts


def test_seeding_notifies_nobody(run_seed, load_rows):
    run_seed()

    assert load_rows(OutboxEvent) == []
