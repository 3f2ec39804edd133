"""Periodic tasks for occurrences, series and sockets."""

from collections.abc import Callable

from celery import shared_task

from regulars.services import due_work, realtime
from regulars.services.transaction import commit


def process_all(process_next: Callable[[], bool]) -> None:
    """Call `process_next`, one transaction an item, until it finds nothing."""
    while process_next():
        commit()


@shared_task
def process_due_occurrences() -> None:
    process_all(due_work.process_next_due_occurrence)


@shared_task
def generate_due_occurrences() -> None:
    process_all(due_work.extend_next_due_series)


@shared_task
def retry_socket_revocations() -> None:
    realtime.retry_socket_revocations()
    commit()
