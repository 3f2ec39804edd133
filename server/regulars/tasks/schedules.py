"""Periodic tasks for occurrences, series, waitlists and location shares."""

from collections.abc import Callable, Sequence
from uuid import UUID

from celery import shared_task
from flask import current_app

from regulars.services.occurrences import location_shares, skipped_answers, waitlists
from regulars.services.series import due_work
from regulars.services.transaction import commit, roll_back


def process_items(item_ids: Sequence[UUID], process_item: Callable[[UUID], None]) -> None:
    """Commit each of `item_ids` separately. A failed item stays due, and blocks no other."""
    for item_id in item_ids:
        try:
            process_item(item_id)
            commit()
        except Exception:
            roll_back()
            current_app.logger.exception("%s failed for %s", process_item.__name__, item_id)


@shared_task
def process_due_occurrences() -> None:
    process_items(due_work.list_due_occurrence_ids(), due_work.process_due_occurrence)


@shared_task
def generate_due_occurrences() -> None:
    process_items(due_work.list_due_series_ids(), due_work.extend_due_series)


@shared_task
def advance_blocked_waitlists() -> None:
    process_items(waitlists.list_blocked_waitlist_ids(), waitlists.advance_blocked_waitlist)


@shared_task
def apply_skipped_standing_answers() -> None:
    process_items(skipped_answers.list_skipped_user_ids(), skipped_answers.apply_skipped_answers)


@shared_task
def delete_stale_location_shares() -> None:
    location_shares.delete_stale_shares()
    commit()
