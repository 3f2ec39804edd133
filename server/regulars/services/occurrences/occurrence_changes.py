"""The effects of any change to a locked occurrence: version, status, events and notifications."""

from collections.abc import Sequence
from uuid import UUID

from regulars.context import get_now
from regulars.domain.enums import OutboxKind, Status
from regulars.domain.revisions import ANNOUNCEMENT_DELAY
from regulars.domain.roster import compute_remaining_capacity
from regulars.domain.status import (
    ANSWERABLE_STATUSES,
    FINAL_STATUSES,
    compute_status,
    is_accepting_rsvps,
)
from regulars.models import Occurrence
from regulars.schemas.events import OccurrenceEvent
from regulars.schemas.rsvps import RosterEntry
from regulars.services.chat.status_messages import update_status_message
from regulars.services.occurrences.automatic_answers import apply_automatic_answers
from regulars.services.occurrences.location_shares import delete_location_shares
from regulars.services.occurrences.shortfall_times import handle_new_shortfall, is_request_imminent
from regulars.services.occurrences.waitlist_moves import compact_entries
from regulars.services.outbox import enqueue_event
from regulars.services.realtime import emit_event


def publish_change(
    occurrence: Occurrence,
    *,
    actor_id: UUID | None = None,
    entries: Sequence[RosterEntry] = (),
    previous_status: Status | None = None,
) -> None:
    """Complete a change to `occurrence` and announce it.

    `entries` are the roster rows that the caller changed. A caller that assigned the status
    itself passes `previous_status`. An occurrence that opens or is restored gets its automatic
    answers here.
    """
    now = get_now()
    previous_status = previous_status or occurrence.status
    previous_version = occurrence.version
    occurrence.version += 1
    is_opening = previous_status not in ANSWERABLE_STATUSES and is_accepting_rsvps(occurrence, now)
    automatic_entries = apply_automatic_answers(occurrence) if is_opening else None
    entries, vacated_positions = compact_entries([*entries, *(automatic_entries or [])])
    if vacated_positions:
        # App 1.0 cannot renumber a waitlist, and refetches when it finds a version missing.
        occurrence.version += 1
    occurrence.status = compute_status(occurrence, now)

    event = build_event(occurrence, previous_version, entries, vacated_positions)
    has_new_status = occurrence.status is not previous_status
    if has_new_status:
        handle_transition(occurrence, previous_status)
        if previous_status is Status.CANCELLED or automatic_entries is not None:
            # The restoration's message, or the invitation, already shows the status.
            occurrence.announced_status = None
        else:
            announce_confirmation_change(occurrence, previous_status, actor_id)
        emit_event(occurrence.group_id, "occurrence.status", event)
    if entries or not has_new_status:
        emit_event(occurrence.group_id, "rsvp.changed", event)


def handle_transition(occurrence: Occurrence, previous_status: Status) -> None:
    status = occurrence.status
    update_status_message(occurrence)
    if status in FINAL_STATUSES:
        delete_location_shares(occurrence)
    if status is Status.OPEN:
        handle_new_shortfall(occurrence, get_now())
    if previous_status is Status.SCHEDULED and status in ANSWERABLE_STATUSES:
        enqueue_event(
            OutboxKind.RSVP_OPENED, occurrence.starts_at.isoformat(), occurrence_id=occurrence.id
        )


def announce_confirmation_change(
    occurrence: Occurrence, previous_status: Status, actor_id: UUID | None
) -> None:
    status = occurrence.status
    if Status.CONFIRMED in (status, previous_status) and status in ANSWERABLE_STATUSES:
        occurrence.announced_status = occurrence.announced_status or previous_status
        enqueue_event(
            OutboxKind.STATUS_CHANGED,
            str(occurrence.version),
            occurrence_id=occurrence.id,
            # A confirmation also goes to the member whose In caused it.
            actor_id=None if status is Status.CONFIRMED else actor_id,
            payload={
                "status": status,
                "version": occurrence.version,
                "requests_substitutes": is_request_imminent(occurrence, get_now()),
            },
            delay=ANNOUNCEMENT_DELAY,
        )


def build_event(
    occurrence: Occurrence,
    previous_version: int,
    entries: list[RosterEntry],
    vacated_positions: list[int],
) -> OccurrenceEvent:
    return OccurrenceEvent(
        group_id=occurrence.group_id,
        occurrence_id=occurrence.id,
        version=occurrence.version,
        previous_version=previous_version,
        status=occurrence.status,
        is_accepting_rsvps=is_accepting_rsvps(occurrence, get_now()),
        cancel_reason=occurrence.cancel_reason,
        roster_count=occurrence.roster_count,
        remaining_capacity=compute_remaining_capacity(occurrence.capacity, occurrence.roster_count),
        waitlist_count=occurrence.waitlist_count,
        entries=entries,
        vacated_waitlist_positions=vacated_positions,
    )
