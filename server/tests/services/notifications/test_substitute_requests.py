from datetime import date, timedelta

import pytest

from regulars.domain.enums import Answer, NotificationType, StandingChoice
from regulars.models import AwayPeriod, DisabledNotificationType, StandingAnswer
from regulars.tasks.schedules import process_due_occurrences
from tests.support.clients import put_rsvp
from tests.support.smtp_server import find_path, get_body

REQUEST = "Can you step in? Five-a-side, Tue 12 Jan"


@pytest.fixture
def series(builder, group):
    return builder.create_series(group)


@pytest.fixture
def add_substitute(builder, group, series, clock):
    def set_if_needed(user):
        fields = {"series_id": series.id, "group_id": group.id, "updated_at": clock.now}
        builder.save(StandingAnswer(user_id=user.id, answer=StandingChoice.IF_NEEDED, **fields))
        return user

    return set_if_needed


@pytest.fixture
def substitute(builder, group, add_substitute):
    return add_substitute(builder.create_member(group))


@pytest.fixture
def create_occurrence(builder, group, series):
    """The occurrence starts at noon on Tuesday 12 January."""
    return lambda **fields: builder.create_occurrence(
        group, series_id=series.id, **{"threshold": 1} | fields
    )


@pytest.fixture
def run_due_work_at(clock, run_task, run_worker):
    """Return a function that runs the periodic tasks twice at an instant."""

    def run_tasks(instant):
        clock.now = instant
        for _ in range(2):
            run_task(process_due_occurrences)
            run_worker()

    return run_tasks


def compute_time_before(occurrence, **duration):
    return occurrence.starts_at - timedelta(**duration)


def post_request(client, occurrence):
    return client.post(f"/occurrences/{occurrence.id}/substitute-requests")


@pytest.mark.parametrize(
    ("fields", "lead_hours"),
    [
        ({"reminder_lead_hours": 6}, 6),
        ({"reminder_lead_hours": 0}, 24),
        ({"reminder_lead_hours": 2, "decision_lead_hours": 3}, 27),
    ],
    ids=["reminder", "no reminder", "reminder after the decision"],
)
def test_substitute_is_asked_once_at_the_request_time(
    substitute, create_occurrence, run_due_work_at, smtp_server, fields, lead_hours
):
    occurrence = create_occurrence(**fields)
    run_due_work_at(compute_time_before(occurrence, hours=lead_hours, minutes=1))
    subjects_before = smtp_server.list_subjects(substitute)

    run_due_work_at(compute_time_before(occurrence, hours=lead_hours))

    assert (subjects_before, smtp_server.list_subjects(substitute)) == ([], [REQUEST])


@pytest.mark.parametrize("threshold", [0, 1])
def test_nobody_is_asked_without_a_shortfall(
    builder, member, substitute, create_occurrence, run_due_work_at, smtp_server, threshold
):
    occurrence = create_occurrence(threshold=threshold)
    builder.create_rsvp(occurrence, member)

    run_due_work_at(compute_time_before(occurrence, hours=24))

    assert smtp_server.list_subjects(substitute) == []


def test_automatic_request_goes_only_to_substitutes(
    member, substitute, create_occurrence, run_due_work_at, smtp_server
):
    run_due_work_at(compute_time_before(create_occurrence(reminder_lead_hours=0), hours=24))

    assert [message["To"] for message in smtp_server.list_messages()] == [substitute.email]


def test_request_ignores_the_reminder_switch_of_the_group(
    builder, group, substitute, create_occurrence, run_due_work_at, smtp_server
):
    builder.save(DisabledNotificationType(group_id=group.id, type=NotificationType.REMINDER))

    run_due_work_at(compute_time_before(create_occurrence(), hours=24))

    assert smtp_server.list_subjects() == [REQUEST]


def test_request_has_buttons_and_names_the_decision_time(
    substitute, create_occurrence, run_due_work_at, smtp_server
):
    run_due_work_at(compute_time_before(create_occurrence(decision_lead_hours=3), hours=24))

    [message] = smtp_server.list_messages(substitute)
    assert "If it’s still short at 09:00, it’s cancelled." in get_body(message)
    assert find_path(message, r"/rsvp/\S+/in") is not None


class TestLaterShortfall:
    @pytest.fixture
    def occurrence(self, builder, member, substitute, create_occurrence, run_due_work_at):
        occurrence = create_occurrence()
        builder.create_rsvp(occurrence, member)
        run_due_work_at(compute_time_before(occurrence, hours=8))
        return occurrence

    @pytest.fixture
    def put_answer(self, member_client, occurrence, clock, run_due_work_at):
        def put_and_advance_clock(answer, **duration):
            put_rsvp(member_client, occurrence, answer=answer)
            run_due_work_at(clock.now + timedelta(**duration))

        return put_and_advance_clock

    def test_request_replaces_the_status_message(self, substitute, put_answer, smtp_server):
        put_answer("out", minutes=2)

        assert smtp_server.list_subjects(substitute) == [REQUEST]

    def test_second_shortfall_sends_no_second_request(self, substitute, put_answer, smtp_server):
        for answer in ("out", "in", "out"):
            put_answer(answer, minutes=10)

        assert smtp_server.list_subjects(substitute).count(REQUEST) == 1

    def test_second_shortfall_is_announced_with_buttons(self, substitute, put_answer, smtp_server):
        for answer in ("out", "in", "out"):
            put_answer(answer, minutes=10)

        message = smtp_server.list_messages(substitute)[-1]
        assert message["Subject"].startswith("No longer confirmed")
        assert find_path(message, r"/rsvp/\S+/in") is not None

    def test_corrected_out_does_not_use_up_the_request(self, substitute, put_answer, smtp_server):
        put_answer("out", minutes=1)
        put_answer("in", minutes=10)
        subjects_before = smtp_server.list_subjects(substitute)

        put_answer("out", minutes=2)

        assert (subjects_before, smtp_server.list_subjects(substitute)) == ([], [REQUEST])


@pytest.mark.parametrize(
    ("fields", "expected_count"), [({"startLocal": "14:00"}, 1), ({"localDate": "2027-01-14"}, 2)]
)
def test_request_is_repeated_only_for_a_distant_new_start(
    substitute,
    create_occurrence,
    edit_occurrence,
    run_due_work_at,
    smtp_server,
    fields,
    expected_count,
):
    occurrence = create_occurrence()
    run_due_work_at(compute_time_before(occurrence, hours=24))

    starts_at = edit_occurrence(occurrence, threshold=1, **fields)
    run_due_work_at(starts_at - timedelta(hours=20))

    subjects = smtp_server.list_subjects(substitute)
    assert sum(subject.startswith("Can you step in?") for subject in subjects) == expected_count


def test_manual_request_reaches_exactly_the_members_that_it_counts(
    builder,
    group,
    member,
    substitute,
    add_substitute,
    admin_client,
    create_occurrence,
    flush_emails,
):
    occurrence = create_occurrence(threshold=5)
    away, out = (add_substitute(builder.create_member(group)) for _ in range(2))
    builder.save(
        AwayPeriod(user_id=away.id, start_date=date(2027, 1, 12), end_date=date(2027, 1, 12))
    )
    builder.create_rsvp(occurrence, out, Answer.OUT)
    muted = builder.create_user()
    builder.create_membership(group, muted, is_muted=True)
    builder.create_lapsed_member(group)
    builder.create_member(group, is_email_verified=False)
    request = admin_client.get(f"/occurrences/{occurrence.id}").json["substituteRequest"]

    post_request(admin_client, occurrence)

    assert set(request["recipientIds"]) == {str(member.id), str(substitute.id)}
    assert sorted(email["To"] for email in flush_emails()) == sorted(
        [member.email, substitute.email]
    )


def test_manual_reminder_does_not_block_a_request(member, admin_client, create_occurrence):
    occurrence = create_occurrence()
    admin_client.post(f"/occurrences/{occurrence.id}/manual-reminders")

    assert post_request(admin_client, occurrence).status_code == 200


@pytest.mark.parametrize(("minutes", "expected_count"), [(59, 1), (60, 2)])
def test_manual_request_can_be_repeated_after_an_hour(
    member, admin_client, create_occurrence, clock, flush_emails, minutes, expected_count
):
    occurrence = create_occurrence()
    post_request(admin_client, occurrence)
    clock.advance(minutes=minutes)

    post_request(admin_client, occurrence)

    assert len(flush_emails(member)) == expected_count


@pytest.mark.parametrize(("threshold", "expected_code"), [(0, "not_short"), (1, "no_recipients")])
def test_request_without_a_shortfall_or_recipients_is_refused(
    admin_client, create_occurrence, threshold, expected_code
):
    response = post_request(admin_client, create_occurrence(threshold=threshold))

    assert response.json["error"]["code"] == expected_code


def test_automatic_request_does_not_closely_follow_a_manual_one(
    substitute, admin_client, create_occurrence, clock, run_due_work_at, smtp_server
):
    occurrence = create_occurrence()
    clock.now = compute_time_before(occurrence, hours=25)
    post_request(admin_client, occurrence)

    run_due_work_at(compute_time_before(occurrence, hours=24))

    assert smtp_server.list_subjects(substitute) == [REQUEST]


def test_request_is_dropped_if_the_roster_fills_before_it_is_sent(
    builder, member, substitute, admin_client, create_occurrence, flush_emails
):
    occurrence = create_occurrence()
    post_request(admin_client, occurrence)

    builder.create_rsvp(occurrence, member)

    assert flush_emails() == []


def test_member_does_not_see_the_recipients(member_client, create_occurrence):
    detail = member_client.get(f"/occurrences/{create_occurrence().id}").json

    assert detail["substituteRequest"] is None
