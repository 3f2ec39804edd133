from datetime import timedelta

import pytest

from regulars.domain.enums import Answer, Role
from tests.support.clients import put_rsvp
from tests.support.smtp_server import get_body


@pytest.fixture
def member(builder, group):
    return builder.create_member(group, display_name="Leo")


@pytest.fixture
def create_occurrence(builder, group, member):
    """Return a function that creates an occurrence for which the member is In."""

    def create_answered_occurrence(starts_in=timedelta(hours=5), **fields):
        occurrence = builder.create_occurrence(group, starts_in, **fields)
        builder.create_rsvp(occurrence, member)
        return occurrence

    return create_answered_occurrence


@pytest.mark.parametrize(
    ("starts_in", "expected_headings"),
    [(timedelta(hours=24), ["Leo dropped out"]), (timedelta(hours=24, minutes=1), [])],
)
def test_dropout_alerts_the_admin_in_the_last_24_hours(
    admin, member_client, create_occurrence, flush_headings, starts_in, expected_headings
):
    put_rsvp(member_client, create_occurrence(starts_in), answer="out")

    assert flush_headings(admin) == expected_headings


def test_dropout_that_ends_the_confirmation_is_one_message_for_each_reader(
    builder, group, admin, member_client, create_occurrence, flush_emails, smtp_server
):
    other_member = builder.create_member(group)

    put_rsvp(member_client, create_occurrence(threshold=1), answer="out")

    [alert] = flush_emails(admin)
    assert "Leo is now out for Sun 10 Jan at 17:00, Riverside Park. You need 1 more." in get_body(
        alert
    )
    assert smtp_server.list_subjects(other_member) == [
        "No longer confirmed: Five-a-side, Sun 10 Jan"
    ]


def test_alert_says_that_the_waitlist_filled_the_spot(
    builder, group, admin, member_client, create_client, create_occurrence, flush_emails
):
    occurrence = create_occurrence(threshold=1, capacity=1)
    put_rsvp(create_client(builder.create_member(group)), occurrence, answer="in")

    put_rsvp(member_client, occurrence, answer="out")

    [alert] = flush_emails(admin)
    assert "The spot went to the waitlist. It’s still on." in get_body(alert)


@pytest.mark.parametrize(
    ("answers", "expected_count"), [(["out", "in"], 0), (["out", "in", "out"], 1), (["out"] * 2, 1)]
)
def test_only_the_net_dropout_is_reported(
    admin, member_client, create_occurrence, flush_emails, answers, expected_count
):
    occurrence = create_occurrence(threshold=1)

    for answer in answers:
        put_rsvp(member_client, occurrence, answer=answer)

    assert len(flush_emails(admin)) == expected_count


@pytest.mark.parametrize("answers", [["out"], ["in", "out"]], ids=["no reply", "waitlist"])
def test_out_of_a_member_without_a_spot_is_no_dropout(
    builder, group, admin, create_client, create_occurrence, flush_emails, answers
):
    occurrence, client = create_occurrence(capacity=1), create_client(builder.create_member(group))

    for answer in answers:
        put_rsvp(client, occurrence, answer=answer)

    assert flush_emails(admin) == []


def test_dropout_just_before_the_start_is_reported_without_delay(
    admin, member_client, create_occurrence, run_worker, smtp_server
):
    put_rsvp(member_client, create_occurrence(timedelta(minutes=20)), answer="out")

    run_worker()

    assert smtp_server.list_subjects(admin) == ["Leo dropped out: Five-a-side, Sun 10 Jan"]


def test_free_admin_gets_the_alert_by_push(
    admin, member_client, create_occurrence, register_device, flush_emails, push_sender
):
    register_device(admin)

    put_rsvp(member_client, create_occurrence(), answer="out")
    flush_emails()

    [push] = push_sender.pushes
    assert push.payload.title == "Leo dropped out: Five-a-side, Sun 10 Jan"


def test_answer_by_an_admin_alerts_only_the_other_admins(
    builder, group, admin, member, admin_client, create_occurrence, flush_headings
):
    other_admin, occurrence = builder.create_member(group, Role.ADMIN), create_occurrence()

    admin_client.put(f"/occurrences/{occurrence.id}/rsvps/{member.id}", json={"answer": "out"})

    assert (flush_headings(admin), flush_headings(other_admin)) == ([], ["Leo dropped out"])


def test_leaving_the_group_is_a_dropout(
    group, admin, member_client, create_occurrence, flush_emails
):
    create_occurrence(threshold=1)

    member_client.post(f"/groups/{group.id}/leave")

    [alert] = flush_emails(admin)
    assert "Leo is no longer in the group" in get_body(alert)


def test_leaving_the_group_just_after_an_out_is_reported(
    group, admin, member_client, create_occurrence, flush_headings
):
    put_rsvp(member_client, create_occurrence(threshold=1), answer="out")

    member_client.post(f"/groups/{group.id}/leave")

    assert flush_headings(admin) == ["Leo dropped out"]


def test_removal_of_a_placeholder_member_is_reported_to_the_other_admins(
    builder, group, admin_client, create_occurrence, flush_headings
):
    other_admin = builder.create_member(group, Role.ADMIN)
    placeholder = builder.create_member(
        group, email=None, is_email_verified=False, placeholder_group_id=group.id
    )
    builder.create_rsvp(create_occurrence(threshold=2), placeholder)

    admin_client.delete(f"/groups/{group.id}/members/{placeholder.id}")

    assert flush_headings(other_admin) == ["A member dropped out"]


def test_muted_admin_who_is_not_in_gets_no_alert(
    builder, group, admin, admin_client, member_client, create_occurrence, flush_emails
):
    occurrence = create_occurrence()
    builder.create_rsvp(occurrence, admin, Answer.OUT)
    admin_client.put(f"/groups/{group.id}/mute", json={"isMuted": True})

    put_rsvp(member_client, occurrence, answer="out")

    assert flush_emails(admin) == []


@pytest.mark.parametrize(("answers", "expected_names"), [(["out"], ["Leo"]), (["out", "in"], [])])
def test_todo_item_names_the_dropouts_who_are_still_out(
    admin_client, member_client, create_occurrence, answers, expected_names
):
    occurrence = create_occurrence(threshold=2)

    for answer in answers:
        put_rsvp(member_client, occurrence, answer=answer)

    [item] = admin_client.get("/groups").json["todoItems"]
    assert item["shortfall"]["dropoutNames"] == expected_names
