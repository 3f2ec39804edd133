"""Rows that are pending in an outbox of revision 0001 are sent after the upgrade."""

from datetime import timedelta
from itertools import count

import pytest
from flask import current_app
from flask_migrate import upgrade

from regulars.models import db
from regulars.tasks.notifications import process_outbox
from tests.support.fake_clock import START_TIME
from tests.support.migrations import insert_row, open_first_revision, select_rows

# Above the ids that the identity columns generate during a test.
ROW_IDS = count(1000)


@pytest.fixture(autouse=True)
def first_revision(app, smtp_server, adapters):
    with open_first_revision(app.extensions["settings"]):
        current_app.extensions["adapters"] = adapters
        yield
        db.session.close()


@pytest.fixture
def group():
    return insert_row("groups", name="Football", time_zone="Europe/London")


@pytest.fixture
def member(group):
    return insert_member(group, "Pat")


@pytest.fixture
def list_subjects_after_upgrade(member, clock, smtp_server):
    def upgrade_and_run_worker():
        upgrade()
        clock.advance(hours=2)
        while process_outbox.run():
            pass
        return smtp_server.list_subjects(member)

    return upgrade_and_run_worker


def insert_member(group, name):
    user = insert_row(
        "users",
        email=f"{name.lower()}@example.com",
        display_name=name,
        is_email_verified=True,
        theme="system",
    )
    insert_row("memberships", group_id=group.id, user_id=user.id, role="member")
    return user


def insert_occurrence(group, status="open"):
    starts_at = START_TIME + timedelta(days=2)
    return insert_row(
        "occurrences",
        group_id=group.id,
        title="Chess",
        status=status,
        starts_at=starts_at,
        ends_at=starts_at + timedelta(hours=1),
    )


def insert_event(kind, **values):
    return insert_row("outbox_events", id=next(ROW_IDS), kind=kind, **{"payload": {}} | values)


def insert_status_event(occurrence, kind, previous_status, status, is_announced=False):
    return insert_event(
        kind,
        occurrence_id=occurrence.id,
        payload={"status": status, "previous_status": previous_status},
        is_announced=is_announced,
        processed_at=START_TIME if is_announced else None,
    )


def insert_delivery(event, user, **values):
    insert_row(
        "deliveries",
        id=next(ROW_IDS),
        event_id=event.id,
        user_id=user.id,
        channel="email",
        **values,
    )


def test_unexpanded_event_is_sent(group, list_subjects_after_upgrade):
    insert_event("rsvp_opened", occurrence_id=insert_occurrence(group).id)

    assert list_subjects_after_upgrade() == ["Are you in? Chess, Tue 12 Jan"]


def test_pending_delivery_is_sent(group, member, list_subjects_after_upgrade):
    occurrence = insert_occurrence(group)
    event = insert_event("rsvp_opened", occurrence_id=occurrence.id, processed_at=START_TIME)
    insert_delivery(event, member)

    assert list_subjects_after_upgrade() == ["Are you in? Chess, Tue 12 Jan"]


def test_time_of_a_sent_reminder_is_carried_over(group):
    insert_event("reminder", occurrence_id=insert_occurrence(group).id, processed_at=START_TIME)

    upgrade()

    assert select_rows("SELECT reminder_sent_at FROM occurrences") == [(START_TIME,)]


def test_account_email_is_sent(member, list_subjects_after_upgrade):
    requested_at = START_TIME + timedelta(hours=2)
    insert_event("sign_in_link", payload={"email": member.email}, created_at=requested_at)

    assert list_subjects_after_upgrade() == ["Your sign-in link for Regulars"]


def test_restoration_follows_a_cancellation_announced_earlier(group, list_subjects_after_upgrade):
    occurrence = insert_occurrence(group)
    insert_status_event(occurrence, "occurrence_cancelled", "open", "cancelled", is_announced=True)
    insert_status_event(occurrence, "occurrence_restored", "cancelled", "open")

    assert list_subjects_after_upgrade() == ["Back on: Chess, Tue 12 Jan"]


def test_pending_cancellation_and_restoration_send_nothing(group, list_subjects_after_upgrade):
    occurrence = insert_occurrence(group)
    insert_status_event(occurrence, "occurrence_cancelled", "open", "cancelled")
    insert_status_event(occurrence, "occurrence_restored", "cancelled", "open")

    assert list_subjects_after_upgrade() == []


def test_repeated_cancellation_is_sent_once(group, member, list_subjects_after_upgrade):
    occurrence = insert_occurrence(group, "cancelled")
    for _ in range(2):
        event = insert_status_event(
            occurrence, "occurrence_cancelled", "open", "cancelled", is_announced=True
        )
        insert_delivery(event, member)

    assert list_subjects_after_upgrade() == ["Cancelled: Chess, Tue 12 Jan"]


@pytest.mark.parametrize(
    ("processed_at", "expected_subjects"), [(None, ["1 new answer in Football"]), (START_TIME, [])]
)
def test_digest_is_sent_only_if_pending(
    group, member, list_subjects_after_upgrade, processed_at, expected_subjects
):
    occurrence, other_member = insert_occurrence(group), insert_member(group, "Ana")
    insert_row("rsvps", occurrence_id=occurrence.id, user_id=other_member.id, answer="in")
    insert_row("notification_prefs", user_id=member.id, type="someone_rsvped", email=True)
    # The first event of the hour belonged to an account that was deleted.
    erased_event = insert_event(
        "rsvp_changed", occurrence_id=occurrence.id, processed_at=START_TIME
    )
    payload = {"user_id": str(other_member.id), "answer": "in"}
    insert_event("rsvp_changed", occurrence_id=occurrence.id, payload=payload)
    key = f"someone_rsvped:{group.id}:{START_TIME.isoformat()}"
    insert_delivery(erased_event, member, deduplication_key=key, processed_at=processed_at)

    assert list_subjects_after_upgrade() == expected_subjects
