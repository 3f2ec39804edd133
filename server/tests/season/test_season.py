"""Plays the weeks of `weeks.py`, and checks each roster and each email."""

import pytest

from tests.season.driver import SeasonDriver
from tests.season.weeks import WEEKS


@pytest.fixture
def season(builder, group, create_client, create_browser, smtp_server, run_task):
    driver = SeasonDriver(builder, group, create_client, create_browser, smtp_server, run_task)
    driver.create_series(
        anchorDate="2027-02-02", threshold=10, capacity=14, rsvpLeadDays=6, decisionLeadHours=3
    )
    driver.put_standing_answers("ABCDEFGHIJKL", "in")
    driver.put_standing_answers("VWX", "if_needed")
    return driver


@pytest.fixture
def check_due_work(season, run_worker):
    """Return a function that runs all tasks twice, and checks what the first run sends."""

    def run_tasks():
        season.run_periodic_tasks()
        run_worker()
        return season.compute_table_digests()

    def run_and_check_tasks(expected_emails):
        label = f"at {season.clock.now:%a %d %b %H:%M} UTC"
        date_label = f"{season.week_date:%a} {season.week_date.day} {season.week_date:%b}"

        first_digests, second_digests = run_tasks(), run_tasks()

        assert second_digests == first_digests, label
        assert season.read_new_emails() == {
            email.insert_date(date_label): initials for email, initials in expected_emails.items()
        }, label

    return run_and_check_tasks


@pytest.fixture
def run_steps(season, check_due_work):
    """Return a function that plays steps. No email may be due a minute before one."""

    def run_and_check_steps(steps):
        for step in steps:
            season.set_clock(step.time, minutes_before=1)
            check_due_work({})
            season.set_clock(step.time)
            if step.action is not None:
                step.action(season)
            check_due_work(step.expected_emails)

    return run_and_check_steps


def test_twelve_weeks_have_the_expected_rosters_and_emails(season, run_steps, check_due_work):
    assert (len(WEEKS), len(season.users)) == (12, 26)
    for week in WEEKS:
        season.week_date = week.date

        run_steps(week.steps)
        season.set_clock("Tue 18:59")
        check_due_work({})

        assert season.get_roster() == week.expected_roster, week.date
        assert season.get_detail()["localStartsAt"].startswith(f"{week.date}T19:00")
        run_steps(week.steps_after_start)
