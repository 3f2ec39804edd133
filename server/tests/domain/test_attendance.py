from datetime import timedelta
from uuid import uuid4

import pytest

from regulars.domain.attendance import (
    AttendanceRate,
    compute_attendance_rate,
    compute_average_attendance,
    is_flaky,
)
from tests.support.fake_clock import START_TIME


@pytest.mark.parametrize(
    ("attended_values", "expected"),
    [
        ([], False),
        ([False, False, True], False),
        ([False, False, False], True),
        ([True] * 7 + [False] * 3, True),
        ([True] * 8 + [False] * 3, False),
    ],
)
def test_flaky_means_three_no_shows_in_the_latest_ten_records(attended_values, expected):
    assert is_flaky(attended_values) is expected


@pytest.mark.parametrize(("attended_counts", "expected"), [([], None), ([4], 4), ([5, 0], 2.5)])
def test_average_divides_attended_records_by_occurrences(attended_counts, expected):
    assert compute_average_attendance(attended_counts) == expected


def test_rate_ignores_attendance_from_an_earlier_membership():
    earlier_id, later_id = uuid4(), uuid4()
    starts = {earlier_id: START_TIME - timedelta(days=1), later_id: START_TIME + timedelta(days=1)}

    rate = compute_attendance_rate(starts, {earlier_id}, joined_at=START_TIME)

    assert rate == AttendanceRate(attended_count=0, occurrence_count=1)
