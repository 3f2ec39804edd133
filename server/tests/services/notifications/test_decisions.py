from datetime import UTC, datetime, timedelta

import pytest

from regulars.tasks.schedules import process_due_occurrences
from tests.support.builders import build_series_body
from tests.support.clients import put_rsvp
from tests.support.series import SeriesClient
from tests.support.smtp_server import get_body

# The occurrence starts at noon on this day.
DECISION_TIME = datetime(2027, 1, 12, 9, tzinfo=UTC)


@pytest.fixture
def open_occurrence(builder, group, member):
    fields = {"threshold": 2, "decision_lead_hours": 3, "reminder_lead_hours": 0}
    occurrence = builder.create_occurrence(group, **fields)
    builder.create_rsvp(occurrence, member)
    return occurrence


@pytest.fixture
def get_detail(member_client, open_occurrence):
    return lambda: member_client.get(f"/occurrences/{open_occurrence.id}").json


@pytest.fixture
def run_due_work_at(clock, run_task):
    """Return a function that runs the periodic task twice, some time after DECISION_TIME."""

    def run_due_work(**offset):
        clock.now = DECISION_TIME + timedelta(**offset)
        run_task(process_due_occurrences)
        run_task(process_due_occurrences)

    return run_due_work


@pytest.mark.parametrize(
    ("minutes", "expected_status"),
    [(-1, "open"), (0, "cancelled"), (150, "cancelled"), (151, "open"), (200, "open")],
)
def test_short_occurrence_is_cancelled_unless_the_worker_is_too_late(
    get_detail, run_due_work_at, minutes, expected_status
):
    run_due_work_at(minutes=minutes)

    assert get_detail()["status"] == expected_status


def test_members_are_told_the_reason_at_once(
    member, open_occurrence, run_due_work_at, run_worker, smtp_server
):
    run_due_work_at()
    run_worker()

    [message] = smtp_server.list_messages(member)
    assert "Reason: Not enough people by the decision time (1 of 2)" in get_body(message)
    assert "undo" not in get_body(message)


def test_admin_is_told_of_the_undo(admin, open_occurrence, run_due_work_at, flush_emails):
    run_due_work_at()

    [message] = flush_emails(admin)
    assert "To go ahead anyway, undo the cancellation in the app." in get_body(message)


def test_occurrence_without_a_threshold_is_not_cancelled(
    edit_occurrence, get_detail, run_due_work_at
):
    edit_occurrence(threshold=0)

    run_due_work_at()

    assert get_detail()["status"] == "open"


@pytest.mark.parametrize("is_worker_running", [True, False])
def test_dropout_after_the_decision_time_does_not_cancel(
    builder,
    admin,
    admin_client,
    open_occurrence,
    get_detail,
    clock,
    run_due_work_at,
    is_worker_running,
):
    builder.create_rsvp(open_occurrence, admin)
    if is_worker_running:
        run_due_work_at()
    clock.now = DECISION_TIME + timedelta(minutes=5)

    put_rsvp(admin_client, open_occurrence, answer="out")
    run_due_work_at(minutes=10)

    assert get_detail()["status"] == "open"


def test_occurrence_that_a_late_worker_opens_is_not_cancelled(
    builder, group, member_client, run_due_work_at
):
    occurrence = builder.create_occurrence(
        group, rsvp_lead_days=1, threshold=2, decision_lead_hours=3
    )

    run_due_work_at()

    assert member_client.get(f"/occurrences/{occurrence.id}").json["status"] == "open"


@pytest.mark.parametrize("edit", [{}, {"title": "Cup final"}, {"startLocal": "14:00"}])
def test_undone_cancellation_is_not_repeated(
    post_action, edit_occurrence, get_detail, run_due_work_at, edit
):
    run_due_work_at()
    post_action("restore")
    edit_occurrence(threshold=2, **edit)

    run_due_work_at(hours=2)

    assert (get_detail()["status"], get_detail()["decidesAt"]) == ("open", None)


def test_postponement_to_another_day_has_a_new_decision(
    post_action, edit_occurrence, get_detail, run_due_work_at
):
    run_due_work_at()
    post_action("restore")

    edit_occurrence(threshold=2, localDate="2027-01-14")

    assert get_detail()["localDecidesAt"] == "2027-01-14T09:00:00"


def test_undoing_a_manual_cancellation_keeps_the_decision(post_action, get_detail, run_due_work_at):
    post_action("cancel")
    post_action("restore")

    run_due_work_at()

    assert get_detail()["status"] == "cancelled"


@pytest.mark.parametrize(
    ("edit", "expected_time"),
    [
        ({"startLocal": "12:05"}, "2027-01-12T09:05:00"),
        ({"startLocal": "11:55"}, None),
        ({"startLocal": "10:00"}, None),
        ({"decisionLeadHours": 5}, None),
        ({"decisionLeadHours": 1}, "2027-01-12T11:00:00"),
        ({"decisionLeadHours": 0}, None),
        ({"title": "Cup final"}, "2027-01-12T09:00:00"),
    ],
)
def test_edit_never_puts_the_decision_in_the_past_or_closer_without_notice(
    edit_occurrence, get_detail, run_due_work_at, edit, expected_time
):
    run_due_work_at(minutes=-10)

    edit_occurrence(threshold=2, **edit)

    assert get_detail()["localDecidesAt"] == expected_time


@pytest.mark.parametrize(
    "fields",
    [{"decisionLeadHours": 72}, {"decisionLeadHours": 24, "rsvpLeadDays": 1}],
    ids=["in the past", "at the opening"],
)
def test_new_occurrence_has_no_impossible_decision(admin_client, member_client, group, fields):
    series = SeriesClient(admin_client, member_client, group, threshold=2, **fields)

    assert series.get_occurrence("01-12")["decidesAt"] is None


def test_series_edit_sets_the_decision_of_its_dates(admin_client, member_client, group):
    series = SeriesClient(admin_client, member_client, group, threshold=2)

    series.save_edit(decisionLeadHours=3)

    assert series.get_occurrence("01-19")["localDecidesAt"] == "2027-01-19T16:00:00"


def test_series_edit_that_omits_the_decision_time_keeps_it(admin_client, member_client, group):
    series = SeriesClient(admin_client, member_client, group, decisionLeadHours=3)

    response = admin_client.put(series.path, json=build_series_body(title="Cup"))

    assert response.json["decisionLeadHours"] == 3


def test_decision_keeps_its_local_time_after_the_clocks_change(admin_client, member_client, group):
    fields = {"anchorDate": "2027-03-23", "threshold": 2, "decisionLeadHours": 3}
    series = SeriesClient(admin_client, member_client, group, **fields)

    views = series.list_occurrences()[:2]

    assert [(view["decidesAt"], view["localDecidesAt"]) for view in views] == [
        ("2027-03-23T16:00:00Z", "2027-03-23T16:00:00"),
        ("2027-03-30T15:00:00Z", "2027-03-30T16:00:00"),
    ]


@pytest.mark.parametrize(
    ("lead_hours", "expected_text"), [(3, "Decides at 09:00"), (18, "Decides Mon 11 Jan at 18:00")]
)
def test_web_page_shows_the_decision_time(
    member, open_occurrence, edit_occurrence, create_browser, lead_hours, expected_text
):
    edit_occurrence(threshold=2, decisionLeadHours=lead_hours)

    page = create_browser(member).get(f"/events/{open_occurrence.id}")

    assert page.text.count(expected_text) == 1


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_email_explains_the_decision_time(
    builder, group, admin_client, open_occurrence, flush_emails, subtype
):
    recipient = builder.create_member(group)

    admin_client.post(f"/occurrences/{open_occurrence.id}/substitute-requests")

    [message] = flush_emails(recipient)
    body = get_body(message, subtype)
    assert body.count("Decides at 09:00") == 1
    assert "cancelled then if it’s still short" in body.lower()
