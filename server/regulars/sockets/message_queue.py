"""Relays socket events between workers through Redis, and recovers from its outages.

python-socketio's RedisManager blocks every request while Redis is unresponsive, backs off for up
to a minute, and does not make clients resynchronize after lost messages.
"""

import logging
from collections.abc import Callable, Iterator
from time import monotonic
from typing import Any

import redis
from socketio import PubSubManager

from regulars.services.realtime import NAMESPACE
from regulars.sockets.event_batches import BatchingManager

REDIS_TIMEOUT_SECONDS = 1
PUBLISH_PAUSE_SECONDS = 5
RESUBSCRIBE_DELAY_SECONDS = 1
IDLE_PING_SECONDS = 2

logger = logging.getLogger(__name__)


def retry_on_timeout(command: Callable[[], object]) -> None:
    """Retry `command` once, because a busy worker can time out on a reply that has arrived."""
    try:
        command()
    except redis.TimeoutError:
        command()


class RedisMessageQueue(PubSubManager, BatchingManager):  # type: ignore[misc]
    """PubSubManager delivers the events of every process through the next base class's `emit`."""

    def __init__(self, redis_url: str, channel: str) -> None:
        PubSubManager.__init__(self, channel=channel)
        self.redis = redis.Redis.from_url(
            redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
        )
        self.publish_resumes_at = 0.0

    def _publish(self, data: dict[str, Any]) -> None:
        """Drop `data` if Redis is unavailable. After a timeout, drop for PUBLISH_PAUSE_SECONDS."""
        if monotonic() < self.publish_resumes_at:
            return
        try:
            retry_on_timeout(lambda: self.redis.publish(self.channel, self.json.dumps(data)))
        except redis.RedisError as error:
            self.record_failure(error)

    def _listen(self) -> Iterator[bytes]:
        has_missed_messages = False
        while True:
            try:
                with self.redis.pubsub() as subscription:
                    subscription.subscribe(self.channel)
                    if has_missed_messages:
                        self.publish_resumes_at = 0.0
                        self.close_local_sockets()
                    yield from self.receive_messages(subscription)
            except redis.RedisError as error:
                self.record_failure(error)
                has_missed_messages = True
                self.server.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def receive_messages(self, subscription: redis.client.PubSub) -> Iterator[bytes]:
        while True:
            message = subscription.get_message(timeout=IDLE_PING_SECONDS)
            if message is None:
                # Raises `TimeoutError` if Redis is unresponsive.
                retry_on_timeout(self.redis.ping)
            elif message["type"] == "message":
                yield message["data"]

    def record_failure(self, error: redis.RedisError) -> None:
        logger.warning("Redis unavailable: %r", error)
        if isinstance(error, redis.TimeoutError):
            self.publish_resumes_at = monotonic() + PUBLISH_PAUSE_SECONDS

    def close_local_sockets(self) -> None:
        """Make each app reconnect and refetch, since events and room changes were lost."""
        for _, transport_id in list(self.get_participants(NAMESPACE, None)):
            # Closing waits for the client, so a slow one must not block the listener.
            self.server.start_background_task(self.server.eio.disconnect, transport_id)
