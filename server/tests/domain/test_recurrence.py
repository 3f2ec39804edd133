from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise

import pytest
from hypothesis import given, strategies

from regulars.domain.enums import Frequency, MonthlyMode
from regulars.domain.local_time import convert_to_local
from regulars.domain.recurrence import Schedule, generate_starts

NOW = datetime(2027, 1, 10, 12, tzinfo=UTC)


def build_schedule(anchor_date, start_local="19:00", frequency=Frequency.WEEKLY, **fields):
    return Schedule(
        date.fromisoformat(anchor_date),
        time.fromisoformat(start_local),
        frequency,
        **{"time_zone": "Europe/London"} | fields,
    )


def generate_dates(schedule, now=NOW):
    return [recurrence_date.isoformat() for recurrence_date in generate_starts(schedule, now)]


@pytest.mark.parametrize(
    ("time_zone", "anchor_date", "start_local", "expected_starts"),
    [
        ("Europe/London", "2027-03-23", "19:00", ["2027-03-23T19:00Z", "2027-03-30T18:00Z"]),
        ("Australia/Sydney", "2027-09-26", "16:00", ["2027-09-26T06:00Z", "2027-10-03T05:00Z"]),
        ("Europe/London", "2027-03-28", "01:30", ["2027-03-28T01:30Z", "2027-04-04T00:30Z"]),
        ("Europe/London", "2027-10-31", "01:30", ["2027-10-31T00:30Z", "2027-11-07T01:30Z"]),
        ("Asia/Calcutta", "2027-01-12", "19:00", ["2027-01-12T13:30Z", "2027-01-19T13:30Z"]),
    ],
    ids=["spring forward", "southern spring", "skipped time", "repeated time", "legacy zone"],
)
def test_starts_follow_the_local_time(time_zone, anchor_date, start_local, expected_starts):
    schedule = build_schedule(anchor_date, start_local, time_zone=time_zone)

    starts = list(generate_starts(schedule, NOW).values())

    assert starts[:2] == [datetime.fromisoformat(start) for start in expected_starts]


def test_biweekly_window_holds_four_dates():
    schedule = build_schedule("2027-01-12", frequency=Frequency.BIWEEKLY)

    assert generate_dates(schedule) == ["2027-01-12", "2027-01-26", "2027-02-09", "2027-02-23"]


def test_biweekly_keeps_the_phase_of_a_past_anchor():
    schedule = build_schedule("2026-12-22", frequency=Frequency.BIWEEKLY)

    assert generate_dates(schedule)[0] == "2027-01-19"


def test_start_earlier_today_is_omitted():
    assert generate_dates(build_schedule("2027-01-10", "11:00"))[0] == "2027-01-17"


def test_end_date_is_inclusive():
    schedule = build_schedule("2027-01-12", end_date=date(2027, 1, 19))

    assert generate_dates(schedule) == ["2027-01-12", "2027-01-19"]


@pytest.mark.parametrize(
    ("now", "expected_dates"),
    [
        (NOW, ["2027-01-31", "2027-02-28"]),
        (datetime(2027, 3, 10, tzinfo=UTC), ["2027-03-31", "2027-04-30"]),
        (datetime(2028, 2, 10, tzinfo=UTC), ["2028-02-29", "2028-03-31"]),
    ],
)
def test_monthly_on_the_31st_uses_the_last_day_of_shorter_months(now, expected_dates):
    schedule = build_schedule("2027-01-31", frequency=Frequency.MONTHLY)

    assert generate_dates(schedule, now) == expected_dates


@pytest.mark.parametrize(
    ("monthly_mode", "anchor_date", "expected_dates"),
    [
        (MonthlyMode.NTH_WEEKDAY, "2027-02-04", ["2027-02-04", "2027-03-04"]),
        (MonthlyMode.NTH_WEEKDAY, "2027-03-26", ["2027-03-26", "2027-04-23"]),
        (MonthlyMode.LAST_WEEKDAY, "2027-03-26", ["2027-03-26", "2027-04-30"]),
        (MonthlyMode.NTH_WEEKDAY, "2027-01-29", ["2027-01-29", "2027-02-26"]),
    ],
    ids=["first Thursday", "fourth Friday", "last Friday", "fifth Friday becomes last"],
)
def test_monthly_by_weekday(monthly_mode, anchor_date, expected_dates):
    schedule = build_schedule(anchor_date, frequency=Frequency.MONTHLY, monthly_mode=monthly_mode)

    assert generate_dates(schedule) == expected_dates


schedules = strategies.builds(
    Schedule,
    anchor_date=strategies.dates(date(2026, 1, 1), date(2028, 12, 31)),
    start_local=strategies.builds(time, strategies.integers(0, 23)),
    frequency=strategies.sampled_from(Frequency),
    time_zone=strategies.sampled_from(["Europe/London", "America/Santiago", "Pacific/Auckland"]),
    monthly_mode=strategies.sampled_from(MonthlyMode),
)


@given(schedules)
def test_dates_are_at_least_a_week_apart(schedule):
    dates = generate_starts(schedule, NOW)

    assert all((later - earlier).days >= 7 for earlier, later in pairwise(dates))


@given(schedules)
def test_start_deviates_from_the_local_time_only_by_a_gap(schedule):
    deviations = {
        convert_to_local(start, schedule.time_zone) - datetime.combine(day, schedule.start_local)
        for day, start in generate_starts(schedule, NOW).items()
    }

    assert deviations <= {timedelta(), timedelta(hours=1)}
