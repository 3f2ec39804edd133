"""Celery. Beat only triggers polls of PostgreSQL, so Redis holds no durable state."""

import os
import ssl
from typing import Any

from celery import Celery, Task
from flask import Flask

from regulars.settings import Settings
from regulars.tasks import cleanup, notifications, purchases, schedules, status

GENERATION_POLL_SECONDS = 60
PURCHASE_POLL_SECONDS = 60
LOCATION_POLL_SECONDS = 60
WAITLIST_POLL_SECONDS = 60
SKIPPED_ANSWER_POLL_SECONDS = 60
CLEANUP_INTERVAL_SECONDS = 3600
OUTBOX_POLL_SECONDS = 1
HEARTBEAT_INTERVAL_SECONDS = 10
# Each process holds a database connection.
MAX_DEFAULT_CONCURRENCY = 8
# Without these options, Celery accepts any certificate from a rediss:// broker.
BROKER_TLS_OPTIONS = {"ssl_cert_reqs": ssl.CERT_REQUIRED, "ssl_check_hostname": True}


def register_tasks(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[misc]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    intervals = [
        (notifications.process_outbox, OUTBOX_POLL_SECONDS),
        (schedules.process_due_occurrences, settings.poll_interval_seconds),
        (schedules.generate_due_occurrences, GENERATION_POLL_SECONDS),
        (schedules.advance_blocked_waitlists, WAITLIST_POLL_SECONDS),
        (schedules.apply_skipped_standing_answers, SKIPPED_ANSWER_POLL_SECONDS),
        (schedules.delete_stale_location_shares, LOCATION_POLL_SECONDS),
        (purchases.verify_due_purchases, PURCHASE_POLL_SECONDS),
        (cleanup.delete_expired_data, CLEANUP_INTERVAL_SECONDS),
        (status.record_heartbeat, HEARTBEAT_INTERVAL_SECONDS),
    ]
    celery = Celery(app.name, task_cls=AppContextTask, broker=settings.redis_url)
    celery.conf.update(
        task_ignore_result=True,
        worker_hijack_root_logger=False,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "socket_keepalive": True,
        },
        broker_use_ssl=BROKER_TLS_OPTIONS if settings.redis_url.startswith("rediss:") else None,
        worker_concurrency=min(os.cpu_count() or 1, MAX_DEFAULT_CONCURRENCY),
        worker_prefetch_multiplier=1,
        # A poll that waited longer than its interval expires: the next one replaces it.
        beat_schedule={
            task.name: {
                "task": task.name,
                "schedule": seconds,
                "options": {"expires": max(seconds, 5)},
            }
            for task, seconds in intervals
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery
