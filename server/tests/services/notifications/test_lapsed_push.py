"""Invitations for a member who switched their email off and then lost Premium."""

from datetime import timedelta

import pytest
from flask_migrate import upgrade

from regulars.domain.enums import NotificationType
from regulars.services.notifications.unsubscribe import build_unsubscribe_url
from tests.support.fake_clock import START_TIME
from tests.support.migrations import insert_row, open_first_revision, select_rows

PREFERENCE_PATH = "/me/notification-preferences/rsvp_opened"
PREMIUM_UNTIL = START_TIME + timedelta(hours=1)


@pytest.fixture
def subscriber(builder, group):
    return builder.create_member(group, premium=True, premium_until=PREMIUM_UNTIL)


@pytest.fixture
def client(subscriber, register_device):
    """The client of `subscriber`, who receives invitations by push only."""
    client = register_device(subscriber)
    client.patch(PREFERENCE_PATH, json={"email": False})
    return client


@pytest.fixture
def count_invitations_after_lapse(subscriber, open_rsvp, run_worker, smtp_server):
    def count_invitations():
        assert open_rsvp().rsvp_opens_at > PREMIUM_UNTIL
        run_worker()
        return len(smtp_server.list_subjects(subscriber))

    return count_invitations


def test_email_replaces_the_push(client, count_invitations_after_lapse):
    assert count_invitations_after_lapse() == 1


@pytest.mark.parametrize(("now", "expected_email"), [(START_TIME, False), (PREMIUM_UNTIL, True)])
def test_email_switch_is_on_only_after_the_lapse(client, clock, now, expected_email):
    clock.now = now

    assert client.get("/me/notification-preferences").json["items"][0]["email"] is expected_email


def test_email_can_be_switched_off_after_the_lapse(client, clock, count_invitations_after_lapse):
    clock.now = PREMIUM_UNTIL

    client.patch(PREFERENCE_PATH, json={"email": False})

    assert count_invitations_after_lapse() == 0


def test_no_email_with_both_switches_off(client, count_invitations_after_lapse):
    client.patch(PREFERENCE_PATH, json={"push": False})

    assert count_invitations_after_lapse() == 0


def test_no_email_after_unsubscribing(
    app, subscriber, client, browser, count_invitations_after_lapse
):
    with app.app_context():
        url = build_unsubscribe_url(subscriber.id, NotificationType.RSVP_OPENED)

    browser.post(url)

    assert count_invitations_after_lapse() == 0


@pytest.mark.parametrize(
    ("premium", "has_device", "push", "expected_push"),
    [
        (True, True, None, True),
        (True, True, False, False),
        (True, False, None, None),
        (False, True, None, None),
    ],
)
def test_migration_marks_only_members_who_receive_the_push(
    settings, premium, has_device, push, expected_push
):
    with open_first_revision(settings):
        user_id = insert_row("users", premium=premium, theme="system").id
        insert_row("notification_prefs", user_id=user_id, type="reminder", push=push, email=False)
        if has_device:
            session_id = insert_row("sessions", user_id=user_id).id
            insert_row("device_tokens", user_id=user_id, session_id=session_id, platform="ios")

        upgrade()

        assert select_rows("SELECT push, email FROM notification_prefs") == [(expected_push, False)]
