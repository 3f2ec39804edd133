"""gunicorn reads this file from its working directory.

`preload_app` must stay off: workers forked from one Socket.IO server share its host id, and
ignore each other's events.
"""

import os

worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
# Every open socket holds one connection.
worker_connections = 10_000
