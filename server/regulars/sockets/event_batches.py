"""Sends an occurrence's first `rsvp.changed` at once, and those that follow it in batches.

Each event is a frame to every socket of the group, so a burst of n answers would otherwise cost
n² frames.
"""

from operator import itemgetter
from threading import Lock
from typing import Any

from socketio import Manager

from regulars.services.realtime import NAMESPACE

BATCHED_EVENT_NAME = "rsvp.changed"
BATCH_INTERVAL_SECONDS = 0.1


class BatchingManager(Manager):  # type: ignore[misc]
    """Delivers events to the sockets of this process."""

    def __init__(self) -> None:
        super().__init__()
        # Has a key from an occurrence's first event until an interval passes without one.
        self.queue_by_occurrence_id: dict[str, list[dict[str, Any]]] = {}
        self.queue_lock = Lock()

    def emit(self, event: str, data: Any, namespace: str, **options: Any) -> None:
        if event != BATCHED_EVENT_NAME:
            super().emit(event, data, namespace, **options)
        elif any(self.get_participants(namespace, data["groupId"])):
            self.send_or_enqueue_event(data)

    def send_or_enqueue_event(self, payload: dict[str, Any]) -> None:
        occurrence_id = payload["occurrenceId"]
        with self.queue_lock:
            if occurrence_id in self.queue_by_occurrence_id:
                self.queue_by_occurrence_id[occurrence_id].append(payload)
                return
            self.queue_by_occurrence_id[occurrence_id] = []
        self.start_interval(occurrence_id)
        self.send_batch([payload])

    def start_interval(self, occurrence_id: str) -> None:
        self.server.start_background_task(self.flush_after_interval, occurrence_id)

    def flush_after_interval(self, occurrence_id: str) -> None:
        self.server.sleep(BATCH_INTERVAL_SECONDS)
        with self.queue_lock:
            payloads = self.queue_by_occurrence_id.pop(occurrence_id)
            if not payloads:
                return
            self.queue_by_occurrence_id[occurrence_id] = []
        self.start_interval(occurrence_id)
        self.send_batch(payloads)

    def send_batch(self, payloads: list[dict[str, Any]]) -> None:
        """The batch is an `RsvpChangedEvent`."""
        *earlier_payloads, latest_payload = sorted(payloads, key=itemgetter("version"))
        batch = latest_payload | {"earlierEvents": earlier_payloads}
        super().emit(BATCHED_EVENT_NAME, batch, NAMESPACE, room=batch["groupId"])
