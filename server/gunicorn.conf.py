"""gunicorn reads this file from its working directory.

`preload_app` must stay off: workers forked from one Socket.IO server share its host id, and
ignore each other's events. This file must not import `regulars`, or a reload would keep its code.
"""

import ctypes
import gc
import math
import mmap
import os
import resource
import socket
from contextlib import suppress
from time import monotonic, sleep
from typing import Any

import gevent
from gunicorn.workers.ggevent import GeventWorker

MAX_DEFAULT_WORKER_COUNT = 8
# The sum of all workers' pools. It doubles during a reload, and must then leave room for Celery
# within PostgreSQL's default max_connections of 100.
DATABASE_CONNECTION_BUDGET = 40
MAX_DEFAULT_POOL_SIZE = 10
MAX_CLIENT_CONNECTIONS = 10_000
# For database and Redis connections, media files and buffered bodies.
RESERVED_FILE_COUNT = 240
RELOAD_TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.25
# A connection with a shorter idle time is likely to send another request.
DRAIN_IDLE_SECONDS = 1


def stop_reading(client: Any) -> None:
    """End the client's stream after the bytes that have arrived, so that a request is answered.

    On `client` itself, gevent would also abort the pending read with an error.
    """
    with suppress(OSError), client.dup() as duplicate:
        duplicate.shutdown(socket.SHUT_RD)


class DrainingWorker(GeventWorker):
    """Closes sockets and idle connections when it stops, where gunicorn would wait for them."""

    def run(self) -> None:
        self.idle_since_by_client: dict[Any, float] = {}
        monitor = self.wsgi.extensions["socket_monitor"]
        gevent.spawn(self.drain_connections, monitor)
        self.log.info("Worker ready (pid: %s)", self.pid)
        self.ready_flag[0] = True
        super().run()
        # Deletes the rows of the closed sockets.
        monitor.check_connections()

    def handle(self, listener: Any, client: Any, addr: Any) -> None:
        self.idle_since_by_client[client] = monotonic()
        try:
            super().handle(listener, client, addr)
        finally:
            del self.idle_since_by_client[client]

    def handle_request(self, listener_name: Any, req: Any, sock: Any, addr: Any) -> None:
        self.idle_since_by_client[sock] = math.inf
        super().handle_request(listener_name, req, sock, addr)
        self.idle_since_by_client[sock] = monotonic()

    def drain_connections(self, monitor: Any) -> None:
        while self.alive:
            gevent.sleep(POLL_INTERVAL_SECONDS)
        while True:
            monitor.close_all_connections()
            for client, idle_since in self.idle_since_by_client.items():
                if monotonic() - idle_since >= DRAIN_IDLE_SECONDS:
                    stop_reading(client)
            gevent.sleep(POLL_INTERVAL_SECONDS)


def raise_open_file_limit(required_count: int) -> int:
    """Raise the soft limit to `required_count`, or to the hard limit. Return the lower one."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    if hard_limit != resource.RLIM_INFINITY:
        required_count = min(required_count, hard_limit)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, required_count), hard_limit))
    return required_count


worker_class = DrainingWorker
workers = int(os.environ.get("WEB_CONCURRENCY", min(os.cpu_count() or 1, MAX_DEFAULT_WORKER_COUNT)))
# Every open socket holds one connection and one file descriptor.
worker_connections = (
    raise_open_file_limit(MAX_CLIENT_CONNECTIONS + RESERVED_FILE_COUNT) - RESERVED_FILE_COUNT
)
# Longer than a proxy's usual idle timeout of 60 s. With the default of 2 s, a worker can close a
# connection just as a request is sent on it.
keepalive = 75
# `ProxyFix` alone reads the forwarded headers, as TRUSTED_PROXY_COUNT allows.
forwarded_allow_ips = ""
# After SIGTERM, the master kills the workers that have not exited by then.
graceful_timeout = 4


def pre_fork(arbiter: Any, worker: Any) -> None:
    """Delay a reload's last fork until a new worker is ready, since the old ones then stop."""
    # One byte of memory that the worker shares with the master.
    worker.ready_flag = mmap.mmap(-1, 1)
    new_workers = list(arbiter.WORKERS.values())[arbiter.num_workers :]
    if new_workers and len(new_workers) == arbiter.num_workers - 1:
        deadline = monotonic() + RELOAD_TIMEOUT_SECONDS
        while not any(other.ready_flag[0] for other in new_workers) and monotonic() < deadline:
            sleep(POLL_INTERVAL_SECONDS)


def post_fork(arbiter: object, worker: Any) -> None:
    pool_size = min(DATABASE_CONNECTION_BUDGET // worker.cfg.workers, MAX_DEFAULT_POOL_SIZE)
    os.environ.setdefault("DATABASE_POOL_SIZE", str(max(pool_size, 1)))
    # The master enforces no timeout during a reload, so requests in progress get a longer one.
    worker.cfg.set("graceful_timeout", RELOAD_TIMEOUT_SECONDS)


def release_free_memory() -> None:
    """Return the heap that the imports freed to the system. Only glibc has `malloc_trim`."""
    gc.collect()
    with suppress(AttributeError):
        ctypes.CDLL(None).malloc_trim(0)


def post_worker_init(worker: object) -> None:
    release_free_memory()
    # Exempts the imported modules from garbage collection, whose full passes stall every socket.
    gc.freeze()
