"""gunicorn reads this file from its working directory.

`preload_app` must stay off: workers forked from one Socket.IO server share its host id, and
ignore each other's events.
"""

import gc
import os
import resource
from typing import Any

MAX_DEFAULT_WORKER_COUNT = 8
# The sum of all workers' pools. It doubles during a reload, and must then leave room for Celery
# within PostgreSQL's default max_connections of 100.
DATABASE_CONNECTION_BUDGET = 40
MAX_DEFAULT_POOL_SIZE = 10
MAX_CLIENT_CONNECTIONS = 10_000
# For database and Redis connections, media files and buffered bodies.
RESERVED_FILE_COUNT = 240


def raise_open_file_limit(required_count: int) -> int:
    """Raise the soft limit to `required_count`, or to the hard limit. Return the lower one."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    if hard_limit != resource.RLIM_INFINITY:
        required_count = min(required_count, hard_limit)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, required_count), hard_limit))
    return required_count


worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", min(os.cpu_count() or 1, MAX_DEFAULT_WORKER_COUNT)))
# Every open socket holds one connection and one file descriptor.
worker_connections = (
    raise_open_file_limit(MAX_CLIENT_CONNECTIONS + RESERVED_FILE_COUNT) - RESERVED_FILE_COUNT
)
# Longer than a proxy's usual idle timeout of 60 s. With the default of 2 s, a worker can close a
# connection just as a request is sent on it.
keepalive = 75


def post_fork(arbiter: object, worker: Any) -> None:
    pool_size = min(DATABASE_CONNECTION_BUDGET // worker.cfg.workers, MAX_DEFAULT_POOL_SIZE)
    os.environ.setdefault("DATABASE_POOL_SIZE", str(max(pool_size, 1)))


def post_worker_init(worker: object) -> None:
    # Exempts the imported modules from garbage collection, whose full passes stall every socket.
    gc.freeze()
