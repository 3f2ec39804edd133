"""Periodic tasks for the outbox."""

from contextlib import closing
from time import monotonic

from celery import shared_task

from regulars.adapters.mail import Mailer
from regulars.context import get_settings
from regulars.services.notifications.account_emails import send_next_account_email

# A backlog is left to the following polls, so that other tasks get a worker in between.
TIME_BUDGET_SECONDS = 2


@shared_task
def process_outbox() -> bool:
    """Send what is due, account emails first. Return whether more may be due."""
    deadline = monotonic() + TIME_BUDGET_SECONDS
    with closing(Mailer(get_settings())) as mailer:
        while send_next_account_email(mailer):
            if monotonic() >= deadline:
                return True
    return False
