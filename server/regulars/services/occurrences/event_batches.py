"""Sends an occurrence's first `rsvp.changed` at once, and those that follow it in batches.

A process writes a frame to every socket of the group for each event, so a burst of n answers
would otherwise cost n² frames. Each process batches its own events; the app orders them.
"""

from functools import partial
from operator import attrgetter
from threading import Lock
from typing import Any
from uuid import UUID

from regulars.schemas.events import OccurrenceEvent, RsvpChangedEvent
from regulars.services.realtime import get_socket_server
from regulars.services.transaction import run_after_commit

BATCH_INTERVAL_SECONDS = 0.1

# Has a key from an occurrence's first event until an interval passes without one.
queue_by_occurrence_id: dict[UUID, list[OccurrenceEvent]] = {}
queue_lock = Lock()


def emit_rsvp_changed(event: OccurrenceEvent) -> None:
    run_after_commit(partial(send_or_enqueue_event, get_socket_server(), event))


def send_or_enqueue_event(server: Any, event: OccurrenceEvent) -> None:
    with queue_lock:
        if event.occurrence_id in queue_by_occurrence_id:
            queue_by_occurrence_id[event.occurrence_id].append(event)
            return
        queue_by_occurrence_id[event.occurrence_id] = []
    server.start_background_task(flush_queue, server, event.occurrence_id)
    send_batch(server, [event])


def flush_queue(server: Any, occurrence_id: UUID) -> None:
    server.sleep(BATCH_INTERVAL_SECONDS)
    with queue_lock:
        events = queue_by_occurrence_id.pop(occurrence_id)
        if not events:
            return
        queue_by_occurrence_id[occurrence_id] = []
    server.start_background_task(flush_queue, server, occurrence_id)
    send_batch(server, events)


def send_batch(server: Any, events: list[OccurrenceEvent]) -> None:
    *earlier_events, latest_event = sorted(events, key=attrgetter("version"))
    batch = RsvpChangedEvent(**dict(latest_event), earlier_events=earlier_events)
    server.emit("rsvp.changed", batch.model_dump(mode="json"), to=str(batch.group_id))
