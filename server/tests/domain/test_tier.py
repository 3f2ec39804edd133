from datetime import timedelta

import pytest

from regulars.domain.tier import compute_verification_due_at
from tests.support.fake_clock import START_TIME


@pytest.mark.parametrize(
    ("time_to_expiry", "expected_delay"),
    [
        (timedelta(days=20), timedelta(days=1)),
        (timedelta(hours=5), timedelta(hours=1)),
        (timedelta(minutes=10), timedelta(minutes=10)),
        (timedelta(), timedelta(hours=1)),
        (timedelta(days=-2), timedelta(days=1)),
    ],
)
def test_subscription_is_verified_more_often_around_its_expiry(time_to_expiry, expected_delay):
    due_at = compute_verification_due_at(START_TIME + time_to_expiry, START_TIME)

    assert due_at == START_TIME + expected_delay


def test_subscription_is_not_verified_60_days_after_its_expiry():
    assert compute_verification_due_at(START_TIME - timedelta(days=60), START_TIME) is None
