"""gunicorn reads this file from its working directory.

`preload_app` must stay off: workers forked from one Socket.IO server share its host id, and
ignore each other's events.
"""

import ctypes
import gc
import os
import platform

M_MMAP_THRESHOLD = -3
MMAP_THRESHOLD_BYTES = 1024 * 1024

worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
# Every open socket holds one connection.
worker_connections = 10_000
# Longer than a proxy's usual idle timeout of 60 s. With the default of 2 s, a worker can close a
# connection just as a request is sent on it.
keepalive = 75


def post_worker_init(worker: object) -> None:
    # Exempts the imported modules from garbage collection, whose full passes stall every socket.
    gc.freeze()
    # Without a fixed threshold, glibc keeps the memory of decoded photos after they are freed.
    if platform.libc_ver()[0] == "glibc":
        ctypes.CDLL(None).mallopt(M_MMAP_THRESHOLD, MMAP_THRESHOLD_BYTES)
