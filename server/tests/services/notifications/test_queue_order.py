"""Urgent emails go first, and no group waits for another group's backlog."""

import pytest

from regulars.domain.enums import Role
from regulars.services.notifications.delivery import BATCH_SIZE


@pytest.fixture
def create_group_emails(builder, create_client):
    """Return a function that enqueues an email to each member of a new group."""

    def enqueue_emails(action, member_count):
        group = builder.create_group()
        members = [builder.create_member(group) for _ in range(member_count)]
        client = create_client(builder.create_member(group, Role.ADMIN))
        client.post(f"/occurrences/{builder.create_occurrence(group).id}/{action}")
        return members

    return enqueue_emails


@pytest.fixture
def list_send_indexes(flush_emails, smtp_server):
    def send_and_list_indexes(users):
        flush_emails()
        addresses = [envelope.rcpt_tos[0] for envelope in smtp_server.envelopes]
        return sorted(addresses.index(user.email) for user in users)

    return send_and_list_indexes


def test_cancellation_precedes_a_backlog_of_reminders(create_group_emails, list_send_indexes):
    create_group_emails("manual-reminders", 2 * BATCH_SIZE)

    members = create_group_emails("cancel", 3)

    assert list_send_indexes(members) == [0, 1, 2]


@pytest.mark.parametrize("action", ["manual-reminders", "cancel"])
def test_later_group_shares_the_first_batch(create_group_emails, list_send_indexes, action):
    create_group_emails(action, 2 * BATCH_SIZE)

    members = create_group_emails(action, 10)

    assert max(list_send_indexes(members)) < BATCH_SIZE


def test_urgent_backlog_delays_other_emails_by_one_batch(create_group_emails, list_send_indexes):
    create_group_emails("cancel", 2 * BATCH_SIZE)

    members = create_group_emails("manual-reminders", 1)

    assert list_send_indexes(members) == [BATCH_SIZE]
