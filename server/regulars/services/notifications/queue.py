"""The steps that every queue table shares: lock the due rows, act, and mark them processed.

The lock is a lease: `due_at` moves into the future and is committed, so no transaction stays
open during a send, and the rows of a terminated worker become due again.
"""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import timedelta
from typing import TypeVar

from flask import current_app
from sqlalchemy import Select, update

from regulars.adapters.mail import MailUnavailableError
from regulars.adapters.push import PushUnavailableError
from regulars.context import get_now
from regulars.domain.notifications import compute_retry_delay
from regulars.models import QueueItem, db
from regulars.services.transaction import commit, roll_back

LEASE_DURATION = timedelta(minutes=1)
# A send starts only while this much of the lease remains, so that it ends within the lease.
SEND_DURATION_ALLOWANCE = timedelta(seconds=40)
# About three days at the maximum retry delay.
MAX_ATTEMPTS = 900

ItemT = TypeVar("ItemT", bound=QueueItem)


def lock_due_items(model: type[ItemT], statement: Select[ItemT]) -> Sequence[ItemT]:
    """Lease the due rows that `statement` selects, commit, and return them detached."""
    now = get_now()
    items = db.session.scalars(
        statement.where(model.processed_at.is_(None), model.due_at <= now).with_for_update(
            of=model, skip_locked=True, key_share=True
        )
    ).all()
    if items:
        db.session.execute(
            update(model)
            .where(model.id.in_([item.id for item in items]))
            .values(due_at=now + LEASE_DURATION, attempt_count=model.attempt_count + 1)
        )
    commit()
    db.session.expunge_all()
    return items


def is_lease_expiring(item: QueueItem) -> bool:
    return item.due_at - get_now() < SEND_DURATION_ALLOWANCE


def mark_processed(items: Sequence[QueueItem]) -> None:
    """Commit `items`, which are rows of one table, as processed."""
    if items:
        model = type(items[0])
        db.session.connection().execute(
            update(model)
            .where(model.id.in_([item.id for item in items]))
            .values(processed_at=get_now())
        )
    commit()


@contextmanager
def retry_on_failure(items: Sequence[QueueItem]) -> Iterator[None]:
    """Reschedule `items` if the block raises, so that a failure cannot block other rows."""
    item_ids = [item.id for item in items]
    try:
        yield
    except (MailUnavailableError, PushUnavailableError) as error:
        current_app.logger.warning("Deferred %s %s: %s", items[0].__tablename__, item_ids, error)
        schedule_retry(items, str(error))
    except Exception as error:
        current_app.logger.exception("Failed to process %s %s", items[0].__tablename__, item_ids)
        schedule_retry(items, type(error).__name__)


def schedule_retry(items: Sequence[QueueItem], failure: str) -> None:
    """Skip the rows whose `attempt_count` shows that another worker has leased them since."""
    roll_back()
    for item in items:
        model = type(item)
        is_abandoned = item.attempt_count >= MAX_ATTEMPTS
        if is_abandoned:
            current_app.logger.error("Abandoned %s %d: %s", model.__tablename__, item.id, failure)
        db.session.connection().execute(
            update(model)
            .filter_by(id=item.id, attempt_count=item.attempt_count, processed_at=None)
            .values(
                due_at=get_now() + compute_retry_delay(item.attempt_count),
                processed_at=get_now() if is_abandoned else None,
                last_failure=failure,
            )
        )
    commit()
