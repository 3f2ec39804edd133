"""Saves and deletes files in step with the database's transactions.

A file is deleted only through a MediaDeletion row, never because no row refers to it: a database
that does not know the files, such as an empty one, must leave them alone.
"""

from collections.abc import Iterable, Mapping
from datetime import timedelta
from functools import partial

from flask import current_app
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from regulars.context import get_now
from regulars.models import MediaDeletion, db
from regulars.services.media.storage import get_media_store
from regulars.services.transaction import run_after_commit

# Longer than any transaction that saves a file, and than filling in a form with an upload.
TEMPORARY_FILE_LIFETIME = timedelta(hours=1)

INSERT_DELETION = insert(MediaDeletion).on_conflict_do_nothing()


def save_media(content_by_key: Mapping[str, bytes]) -> None:
    """Save files that are deleted again unless the session's transaction commits."""
    save_temporary_media(content_by_key)
    db.session.execute(delete(MediaDeletion).where(MediaDeletion.key.in_(content_by_key)))


def save_temporary_media(content_by_key: Mapping[str, bytes]) -> None:
    """Save files that are deleted after TEMPORARY_FILE_LIFETIME.

    Their deletion is committed first, on a second connection. A request must hold no connection
    when it calls this, or it could exhaust the pool.
    """
    due_at = get_now() + TEMPORARY_FILE_LIFETIME
    with db.engine.begin() as connection:
        connection.execute(
            INSERT_DELETION, [{"key": key, "due_at": due_at} for key in content_by_key]
        )
    for key, content in content_by_key.items():
        get_media_store().save(key, content)


def retain_temporary_media(key: str) -> bool:
    """Withdraw the deletion of a temporary file. Return False if it has none, or if that is due."""
    is_pending = (MediaDeletion.key == key) & (MediaDeletion.due_at > get_now())
    withdrawal = delete(MediaDeletion).where(is_pending).returning(MediaDeletion.key)
    return db.session.scalar(withdrawal) is not None


def delete_media_after_commit(keys: Iterable[str]) -> None:
    """`delete_due_media` repeats the deletion, in case it fails or the process ends first."""
    for key in keys:
        db.session.execute(INSERT_DELETION, {"key": key, "due_at": get_now()})
        run_after_commit(partial(delete_file, key))


def delete_due_media() -> None:
    deletions = db.session.scalars(
        select(MediaDeletion)
        .where(MediaDeletion.due_at <= get_now())
        .with_for_update(skip_locked=True)
    )
    for deletion in deletions.all():
        if delete_file(deletion.key):
            db.session.delete(deletion)


def delete_file(key: str) -> bool:
    """Return False if the store failed."""
    try:
        get_media_store().delete(key)
    except OSError:
        current_app.logger.exception("Deleting media key %s failed", key)
        return False
    return True
