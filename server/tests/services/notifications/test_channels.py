"""Channel selection, and the fallback from push to email."""

from dataclasses import replace

import pytest

from regulars.domain.enums import Answer
from regulars.models import DeviceToken
from tests.support.clients import put_rsvp

INVITATION_SUBJECT = "Are you in? Five-a-side, Tue 12 Jan"


@pytest.fixture
def premium_member(builder, group):
    return builder.create_member(group, premium=True)


def test_premium_member_gets_a_push_with_actions(
    group, premium_member, register_device, open_rsvp, run_worker, push_sender
):
    register_device(premium_member)
    occurrence = open_rsvp()

    run_worker()

    [push] = push_sender.pushes
    assert push.payload.title == INVITATION_SUBJECT
    assert push.payload.collapse_key == f"{occurrence.id}:rsvp_opened"
    assert push.payload.data["path"] == f"/events/{occurrence.id}"
    assert [action.id for action in push.actions] == [Answer.IN, Answer.OUT]


def test_free_member_gets_the_invitation_by_email_only(
    member, register_device, open_rsvp, run_worker, push_sender, smtp_server
):
    register_device(member)
    open_rsvp()

    run_worker()

    assert list(push_sender.pushes) == []
    assert smtp_server.list_subjects(member) == [INVITATION_SUBJECT]


def test_status_push_is_free(
    member, register_device, admin_client, open_occurrence, flush_emails, push_sender
):
    register_device(member)
    admin_client.post(f"/occurrences/{open_occurrence.id}/cancel")

    flush_emails()

    assert [push.payload.data["type"] for push in push_sender.pushes] == ["event_status"]


def test_push_reaches_every_device(
    premium_member, register_device, open_rsvp, run_worker, push_sender
):
    register_device(premium_member, "phone")
    register_device(premium_member, "tablet")
    open_rsvp()

    run_worker()

    assert sorted(push.token.value for push in push_sender.pushes) == ["phone", "tablet"]


def test_push_switched_off_is_not_sent(
    premium_member, register_device, open_rsvp, run_worker, push_sender
):
    client = register_device(premium_member)
    client.patch("/me/notification-preferences/rsvp_opened", json={"push": False})
    open_rsvp()

    run_worker()

    assert list(push_sender.pushes) == []


def test_unverified_address_gets_no_group_email(builder, group, open_rsvp, run_worker, smtp_server):
    builder.create_member(group, is_email_verified=False)
    open_rsvp()

    run_worker()

    assert smtp_server.list_messages() == []


def test_type_disabled_for_the_group_is_not_sent(
    member, group, admin_client, open_rsvp, run_worker, smtp_server
):
    admin_client.put(
        f"/groups/{group.id}/notification-settings/rsvp_opened", json={"isEnabled": False}
    )
    open_rsvp()

    run_worker()

    assert smtp_server.list_messages() == []


def test_refused_token_is_deleted(
    premium_member, register_device, open_rsvp, run_worker, load_rows
):
    register_device(premium_member, "refused-token")
    open_rsvp()

    run_worker()

    assert load_rows(DeviceToken) == []


def test_refused_push_adds_no_second_email(
    premium_member, register_device, open_rsvp, run_worker, smtp_server
):
    register_device(premium_member, "refused-token")
    open_rsvp()

    run_worker()

    assert smtp_server.list_subjects() == [INVITATION_SUBJECT]


@pytest.fixture
def list_subjects_after_answer(member_client, open_occurrence, clock, run_worker, smtp_server):
    """Return a function that records another member's RSVP, which by default is only pushed."""

    def answer_and_list_subjects():
        put_rsvp(member_client, open_occurrence, answer="in")
        for minutes in (0, 1, 1, 60):
            clock.advance(minutes=minutes)
            run_worker()
        return smtp_server.list_subjects()

    return answer_and_list_subjects


def test_delivered_push_needs_no_email(premium_member, register_device, list_subjects_after_answer):
    register_device(premium_member)

    assert list_subjects_after_answer() == []


def test_refused_push_becomes_an_email(premium_member, register_device, list_subjects_after_answer):
    register_device(premium_member, "refused-token")

    assert list_subjects_after_answer() == ["1 new answer in Football"]


def test_push_without_a_token_becomes_an_email(premium_member, list_subjects_after_answer):
    assert list_subjects_after_answer() == ["1 new answer in Football"]


def test_push_without_a_sender_becomes_an_email(
    app, adapters, premium_member, register_device, list_subjects_after_answer
):
    register_device(premium_member)
    app.extensions["adapters"] = replace(adapters, push_sender=None)

    assert list_subjects_after_answer() == ["1 new answer in Football"]


def test_push_becomes_an_email_after_the_last_attempt(
    premium_member, register_device, push_sender, list_subjects_after_answer
):
    register_device(premium_member)
    push_sender.is_available = False

    assert list_subjects_after_answer() == ["1 new answer in Football"]


def test_email_switched_off_replaces_no_push(
    premium_member, register_device, list_subjects_after_answer
):
    client = register_device(premium_member, "refused-token")
    client.patch("/me/notification-preferences/someone_rsvped", json={"email": False})

    assert list_subjects_after_answer() == []


def test_push_is_retried_after_a_failure(
    premium_member, register_device, open_rsvp, clock, run_worker, push_sender
):
    register_device(premium_member)
    open_rsvp()
    push_sender.is_available = False
    run_worker()
    push_sender.is_available = True

    clock.advance(seconds=5)
    run_worker()

    assert len(push_sender.pushes) == 1
