"""Checks of everything that the server needs besides its web workers."""

from collections.abc import Callable
from datetime import timedelta
from uuid import uuid4

from redis import Redis
from sqlalchemy import func, select

from regulars.context import get_now, get_settings
from regulars.models import Delivery, OutboxEvent, db
from regulars.services.media.storage import get_media_store
from regulars.services.transaction import roll_back

HEARTBEAT_LIFETIME_SECONDS = 60
REDIS_TIMEOUT_SECONDS = 1
MAX_QUEUE_DELAY_MINUTES = 10
QUEUE_MODELS = (OutboxEvent, Delivery)
# RFC 3463 status codes that concern one recipient's address or mailbox.
RECIPIENT_STATUS_PATTERN = r" 4\.[12]\."


class CheckError(Exception):
    """Its message names the cause for an operator."""


def connect_to_redis() -> Redis:
    return Redis.from_url(
        get_settings().redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )


def build_redis_key(name: str) -> str:
    return f"{get_settings().redis_key_prefix}:{name}"


def record_heartbeat() -> None:
    with connect_to_redis() as redis:
        redis.set(build_redis_key("heartbeat"), 1, ex=HEARTBEAT_LIFETIME_SECONDS)


def check_database() -> None:
    db.session.execute(select(1))


def check_redis() -> None:
    with connect_to_redis() as redis:
        redis.ping()


def check_celery() -> None:
    """Beat publishes a heartbeat task to the default queue, and a worker records it."""
    with connect_to_redis() as redis:
        if redis.exists(build_redis_key("heartbeat")):
            return
        queued_count = redis.llen(build_redis_key("celery"))
    if queued_count:
        raise CheckError(f"No Celery worker is taking tasks ({queued_count} queued)")
    raise CheckError(f"Celery beat has sent no task for {HEARTBEAT_LIFETIME_SECONDS} s")


def check_outbox() -> None:
    deadline = get_now() - timedelta(minutes=MAX_QUEUE_DELAY_MINUTES)
    for model in QUEUE_MODELS:
        due_at = db.session.scalar(
            select(func.min(model.due_at)).where(model.processed_at.is_(None))
        )
        if due_at is not None and due_at < deadline:
            raise CheckError(
                f"A row of {model.__tablename__} has been due since {due_at:%Y-%m-%d %H:%M} UTC"
            )


def check_mail() -> None:
    """Read the outcome of real sends, so that a public route opens no SMTP connection."""
    for model in QUEUE_MODELS:
        failure = db.session.scalar(
            select(model.last_failure)
            .where(
                model.processed_at.is_(None),
                model.last_failure.startswith("SMTP"),
                ~model.last_failure.regexp_match(RECIPIENT_STATUS_PATTERN),
            )
            .limit(1)
        )
        if failure is not None:
            raise CheckError(f"An email is waiting for a retry after: {failure}")


def check_media() -> None:
    key = f"status-{uuid4()}.webp"
    try:
        get_media_store().save(key, b"status")
    finally:
        get_media_store().delete(key)


CHECK_BY_NAME = {
    "database": check_database,
    "redis": check_redis,
    "celery": check_celery,
    "outbox": check_outbox,
    "mail": check_mail,
    "media": check_media,
}


def find_failure(check: Callable[[], None]) -> str | None:
    """Run `check`, and return the cause of its failure, if any."""
    try:
        check()
    except CheckError as error:
        return str(error)
    except Exception as error:
        roll_back()
        return f"{type(error).__name__}: {error}".splitlines()[0]
    return None
