"""A web worker parses and decodes one upload at a time. The others wait as buffered bodies."""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import Semaphore
from time import monotonic
from uuid import UUID
from weakref import WeakValueDictionary

from regulars.domain.errors import BusyError

SLOT_TIMEOUT_SECONDS = 25

worker_semaphore = Semaphore()
semaphore_by_user_id: WeakValueDictionary[UUID, Semaphore] = WeakValueDictionary()


@contextmanager
def acquire_upload_slot(user_id: UUID) -> Iterator[None]:
    """Only one upload of each user waits for the slot, so one user's batch delays others little."""
    deadline = monotonic() + SLOT_TIMEOUT_SECONDS
    user_semaphore = semaphore_by_user_id.setdefault(user_id, Semaphore())
    with acquire_semaphore(user_semaphore, deadline), acquire_semaphore(worker_semaphore, deadline):
        yield


@contextmanager
def acquire_semaphore(semaphore: Semaphore, deadline: float) -> Iterator[None]:
    if not semaphore.acquire(timeout=deadline - monotonic()):
        raise BusyError("busy", "Lots of photos are arriving right now. Try again in a minute.")
    try:
        yield
    finally:
        semaphore.release()
