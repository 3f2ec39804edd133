"""Commits the session, and then runs the callbacks that send events."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager

from regulars.models import db

CALLBACKS_KEY = "after_commit_callbacks"


def run_after_commit(callback: Callable[[], object]) -> None:
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


def commit() -> None:
    callbacks = db.session.info.pop(CALLBACKS_KEY, [])
    db.session.commit()
    for callback in callbacks:
        callback()


def release_connection() -> None:
    """Return the connection to the pool before slow work. Nothing may have been written yet."""
    db.session.commit()


def roll_back() -> None:
    db.session.info.pop(CALLBACKS_KEY, None)
    db.session.rollback()


@contextmanager
def discard_changes() -> Iterator[None]:
    """Undo the block's writes and callbacks. Locks that were taken before it are kept."""
    callbacks = db.session.info.pop(CALLBACKS_KEY, [])
    savepoint = db.session.begin_nested()
    try:
        yield
    finally:
        savepoint.rollback()
        # The rollback expires only changed entities, not those loaded after a change.
        db.session.expire_all()
        db.session.info[CALLBACKS_KEY] = callbacks
