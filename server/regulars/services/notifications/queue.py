"""Hands each row of a queue table to one worker.

A worker leases rows, and commits. It then locks each row, acts, and commits the row as
processed. The lease of a worker that died expires. The attempt count is a fencing token: a
worker that outlived its lease finds another count, and does nothing.
"""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import Any, TypeVar

from flask import current_app
from sqlalchemy import ColumnElement, select, update

from regulars.adapters.mail import Email, Mailer, MailRejectedError, MailUnavailableError
from regulars.context import get_now
from regulars.domain.notifications import compute_retry_delay
from regulars.models import QueueItem, db
from regulars.services.transaction import commit, roll_back

LEASE_DURATION = timedelta(minutes=1)
# About three days at the maximum retry delay.
MAX_ATTEMPTS = 900

ItemT = TypeVar("ItemT", bound=QueueItem)


@dataclass(frozen=True)
class Lease:
    model: type[QueueItem]
    item_id: int
    attempt_count: int

    def update(self, **values: Any) -> bool:
        """Update and lock the row. Return False if another worker has taken it over."""
        model = self.model
        statement = (
            update(model)
            .where(
                model.id == self.item_id,
                model.attempt_count == self.attempt_count,
                model.processed_at.is_(None),
            )
            .values(**values)
        )
        return db.session.connection().execute(statement).rowcount == 1

    def complete(self, **values: Any) -> bool:
        """Mark the row processed, before acting on it: a crash then rolls the mark back."""
        return self.update(processed_at=get_now(), **values)

    def schedule_retry(self) -> None:
        """Undo `complete`, unless the attempts are used up."""
        roll_back()
        if self.attempt_count < MAX_ATTEMPTS:
            self.update(due_at=get_now() + compute_retry_delay(self.attempt_count))
        else:
            current_app.logger.error("%s abandoned after %d attempts", self, MAX_ATTEMPTS)
            self.complete()
        commit()


def lease_due_items(
    model: type[ItemT], limit: int, *conditions: ColumnElement[bool]
) -> list[tuple[ItemT, Lease]]:
    """Lease up to `limit` rows and commit. The rows are detached, so a rollback keeps them."""
    now = get_now()
    items = db.session.scalars(
        select(model)
        .where(model.processed_at.is_(None), model.due_at <= now, *conditions)
        .order_by(model.due_at, model.id)
        .limit(limit)
        .with_for_update(skip_locked=True, key_share=True)
    ).all()
    if items:
        db.session.connection().execute(
            update(model)
            .where(model.id.in_([item.id for item in items]))
            .values(due_at=now + LEASE_DURATION, attempt_count=model.attempt_count + 1)
        )
    commit()
    db.session.expunge_all()
    return [(item, Lease(model, item.id, item.attempt_count + 1)) for item in items]


def complete_items(items: Sequence[ItemT]) -> list[ItemT]:
    """Mark leased rows of one table processed, and return those that no other worker had."""
    model = type(items[0])
    completed_ids = set(
        db.session.connection().scalars(
            update(model)
            .where(model.id.in_([item.id for item in items]), model.processed_at.is_(None))
            .values(processed_at=get_now())
            .returning(model.id)
        )
    )
    return [item for item in items if item.id in completed_ids]


@contextmanager
def retry_on_failure(leases: Sequence[Lease]) -> Iterator[None]:
    """Confine an unexpected error to these rows, so that it cannot block the queue."""
    try:
        yield
    except Exception:
        current_app.logger.exception("Processing failed for %s", leases)
        for lease in leases:
            lease.schedule_retry()


def send_leased_email(lease: Lease, mailer: Mailer, email: Email, **values: Any) -> None:
    """Send `email` and commit the row as processed, with `values`, or schedule a retry."""
    try:
        if lease.complete(**values):
            mailer.send(email)
    except MailRejectedError as error:
        current_app.logger.warning("Email of %s rejected: %s", lease, error)
    except MailUnavailableError as error:
        current_app.logger.warning("Email of %s deferred: %s", lease, error)
        lease.schedule_retry()
    commit()
