from concurrent.futures import ThreadPoolExecutor, wait
from threading import Barrier
from time import monotonic, sleep

from sqlalchemy import text

from regulars.models import db

POLL_INTERVAL_SECONDS = 0.02
WAIT_TIMEOUT_SECONDS = 55
COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def run_simultaneously(functions):
    """Start all `functions` at the same moment, each in a thread, and return their results."""
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))


def wait_until(is_done, interval_seconds=POLL_INTERVAL_SECONDS):
    deadline = monotonic() + WAIT_TIMEOUT_SECONDS
    while not is_done():
        if monotonic() > deadline:
            raise TimeoutError(f"is_done was still false after {WAIT_TIMEOUT_SECONDS} s")
        sleep(interval_seconds)


def run_until_blocked(app, function):
    """Start `function` in a thread, and return its future once it ends or waits for a row lock."""
    executor = ThreadPoolExecutor(1)
    future = executor.submit(function)
    executor.shutdown(wait=False)
    while wait([future], POLL_INTERVAL_SECONDS).not_done:
        with app.app_context():
            if db.session.scalar(COUNT_BLOCKED_CONNECTIONS) > 0:
                break
    return future
