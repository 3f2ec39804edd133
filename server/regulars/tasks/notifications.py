"""Periodic tasks for the outbox."""

from contextlib import closing
from datetime import datetime
from itertools import product
from time import monotonic

from celery import shared_task

from regulars.adapters.mail import Mailer
from regulars.context import get_now, get_settings
from regulars.domain.notifications import DeliveryChannel
from regulars.services.notifications.account_emails import send_next_account_emails
from regulars.services.notifications.delivery import send_next_deliveries
from regulars.services.notifications.expansion import expand_next_events

# Later polls process the remaining rows, so that other tasks are not starved.
TIME_BUDGET_SECONDS = 2


@shared_task
def process_outbox() -> bool:
    """Process the due rows. Return True if `TIME_BUDGET_SECONDS` elapsed first."""
    started_at = get_now()
    deadline = monotonic() + TIME_BUDGET_SECONDS
    with closing(Mailer(get_settings())) as mailer:
        while process_batches(mailer, started_at):
            if monotonic() >= deadline:
                return True
    return False


def process_batches(mailer: Mailer, started_at: datetime) -> bool:
    """Take one batch from each queue, most urgent first, so that none waits for another's backlog.

    Events that become due after `started_at` accumulate for the next poll, to share its queries.
    After a connection failure the remaining emails stay due, for the next poll's connection.
    """
    had_due_rows = mailer.is_available and send_next_account_emails(mailer)
    had_due_rows |= expand_next_events(due_by=started_at)
    for is_urgent, channel in product((True, False), DeliveryChannel):
        if channel is DeliveryChannel.PUSH or mailer.is_available:
            had_due_rows |= send_next_deliveries(channel, mailer, is_urgent=is_urgent)
    return had_due_rows
