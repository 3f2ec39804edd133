"""Periodic tasks for the outbox."""

from contextlib import closing
from datetime import datetime
from time import monotonic

from celery import shared_task

from regulars.adapters.mail import Mailer
from regulars.context import get_now, get_settings
from regulars.domain.notifications import DeliveryChannel
from regulars.services.notifications.account_emails import send_next_account_emails
from regulars.services.notifications.delivery import send_next_deliveries
from regulars.services.notifications.expansion import expand_next_events

# A backlog is left to the following polls, so that other tasks get a worker in between.
TIME_BUDGET_SECONDS = 2


@shared_task
def process_outbox() -> bool:
    """Send what is due. Return whether the time budget ended before the work did."""
    started_at = get_now()
    deadline = monotonic() + TIME_BUDGET_SECONDS
    with closing(Mailer(get_settings())) as mailer:
        while process_batches(mailer, started_at):
            if monotonic() >= deadline:
                return True
    return False


def process_batches(mailer: Mailer, started_at: datetime) -> bool:
    """Take one batch from each queue, so that none waits for another's backlog.

    After a connection failure the remaining emails stay due, for the next poll's connection.
    Events that become due after `started_at` accumulate for the next poll, to share its queries.
    """
    can_send_email = mailer.connection_error is None
    had_due_rows = [
        can_send_email and send_next_account_emails(mailer),
        expand_next_events(due_by=started_at),
        send_next_deliveries(DeliveryChannel.PUSH, mailer),
        can_send_email and send_next_deliveries(DeliveryChannel.EMAIL, mailer),
    ]
    return any(had_due_rows)
