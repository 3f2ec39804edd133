from datetime import UTC, datetime, timedelta
from types import SimpleNamespace

import pytest

from regulars.domain.enums import Status
from regulars.domain.status import compute_reminder_due_at, compute_status, is_accepting_rsvps

STARTS_AT = datetime(2027, 1, 12, 19, tzinfo=UTC)
OPENS_AT = STARTS_AT - timedelta(days=3)
ENDS_AT = STARTS_AT + timedelta(hours=1)
SECOND = timedelta(seconds=1)


def build_state(status, threshold=0, roster_count=0):
    return SimpleNamespace(
        status=status,
        rsvp_opens_at=OPENS_AT,
        starts_at=STARTS_AT,
        ends_at=ENDS_AT,
        threshold=threshold,
        roster_count=roster_count,
    )


STATUS_CASES = {
    "before opening": (build_state(Status.SCHEDULED), OPENS_AT - SECOND, Status.SCHEDULED),
    "at opening": (build_state(Status.SCHEDULED), OPENS_AT, Status.OPEN),
    "threshold reached": (build_state(Status.OPEN, 4, 4), OPENS_AT, Status.CONFIRMED),
    "count dropped": (build_state(Status.CONFIRMED, 4, 3), OPENS_AT, Status.OPEN),
    "no threshold": (build_state(Status.OPEN, 0, 9), OPENS_AT, Status.OPEN),
    "frozen at the start": (build_state(Status.CONFIRMED, 4, 3), STARTS_AT, Status.CONFIRMED),
    "at the end": (build_state(Status.OPEN), ENDS_AT, Status.COMPLETED),
    "cancelled never completes": (build_state(Status.CANCELLED), ENDS_AT, Status.CANCELLED),
}


@pytest.mark.parametrize(("state", "now", "expected"), STATUS_CASES.values(), ids=STATUS_CASES)
def test_status_follows_the_clock_and_the_roster(state, now, expected):
    assert compute_status(state, now) is expected


@pytest.mark.parametrize(("now", "expected"), [(STARTS_AT - SECOND, True), (STARTS_AT, False)])
def test_rsvps_are_accepted_until_the_start(now, expected):
    assert is_accepting_rsvps(build_state(Status.OPEN), now) is expected


@pytest.mark.parametrize(
    ("lead_hours", "now", "expected"),
    [
        (24, OPENS_AT, STARTS_AT - timedelta(hours=24)),
        (0, OPENS_AT, None),
        (72, OPENS_AT - timedelta(days=1), None),
        (24, STARTS_AT - timedelta(hours=2), None),
    ],
    ids=["usual", "switched off", "not after opening", "already past"],
)
def test_reminder_is_due_only_between_opening_and_start(lead_hours, now, expected):
    assert compute_reminder_due_at(STARTS_AT, lead_hours, OPENS_AT, now) == expected
