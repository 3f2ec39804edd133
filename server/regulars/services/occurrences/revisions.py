"""The log of edits, cancellations and restorations, from which members are notified."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID, uuid4

from regulars.context import get_now
from regulars.domain.costs import format_cost
from regulars.domain.enums import OutboxKind, Status
from regulars.domain.revisions import (
    ANNOUNCEMENT_DELAY,
    OccurrenceChange,
    OccurrenceSnapshot,
    is_threshold_crossed,
)
from regulars.models import Group, Occurrence, OccurrenceRevision, db
from regulars.services.outbox import enqueue_event


def build_snapshot(occurrence: Occurrence) -> OccurrenceSnapshot:
    return OccurrenceSnapshot(
        title=occurrence.title,
        time_and_venue=occurrence.time_and_venue,
        time_zone=db.session.get_one(Group, occurrence.group_id).time_zone,
        venue_address=occurrence.venue_address,
        arrival_notes=occurrence.arrival_notes,
        threshold=occurrence.threshold,
        cost_label=format_occurrence_cost(occurrence),
        roster_count=occurrence.roster_count,
        note=occurrence.note,
        has_opened=occurrence.rsvp_opens_at <= get_now(),
        is_cancelled=occurrence.status is Status.CANCELLED,
        cancel_reason=occurrence.cancel_reason,
    )


def format_occurrence_cost(occurrence: Occurrence) -> str:
    if occurrence.cost_minor is None:
        return ""
    currency = db.session.get_one(Group, occurrence.group_id).currency
    return format_cost(occurrence.cost_minor, occurrence.cost_mode, currency)


def record_revision(
    occurrence: Occurrence,
    previous: OccurrenceSnapshot,
    actor_id: UUID | None,
    *,
    is_urgent: bool = False,
    is_break_change: bool = False,
) -> None:
    """Call after changing the locked `occurrence`, with the snapshot from before the change."""
    now, current = get_now(), build_snapshot(occurrence)
    occurrence.revision += 1
    occurrence.revised_at = now
    if current == previous:
        return
    if is_threshold_crossed(previous, current):
        # The revision's message reports the status, which cancels the separate announcement.
        occurrence.announced_status = occurrence.status
    revision = OccurrenceRevision(
        group_id=occurrence.group_id,
        occurrence_id=occurrence.id,
        actor_id=actor_id,
        previous=previous.model_dump(mode="json"),
        current=current.model_dump(mode="json"),
        is_break_change=is_break_change,
        created_at=now,
        expires_at=max(previous.time_and_venue.ends_at, occurrence.ends_at),
    )
    db.session.add(revision)
    [change] = merge_revisions([revision])
    enqueue_event(
        OutboxKind.OCCURRENCES_REVISED,
        str(uuid4()),
        payload={"group_id": str(occurrence.group_id)},
        delay=timedelta() if is_urgent or change.is_urgent(now) else ANNOUNCEMENT_DELAY,
    )


def ends_with_break_change(revisions: Iterable[OccurrenceRevision]) -> bool:
    """Return `is_break_change` of the last of `revisions` that cancels or restores."""
    flags = [
        row.is_break_change
        for row in revisions
        if row.previous["is_cancelled"] != row.current["is_cancelled"]
    ]
    return len(flags) > 0 and flags[-1]


def merge_revisions(revisions: Iterable[OccurrenceRevision]) -> list[OccurrenceChange]:
    """Return one change per occurrence, by previous start. `revisions` are ordered by id."""
    revisions_by_occurrence_id = defaultdict(list)
    for revision in revisions:
        revisions_by_occurrence_id[revision.occurrence_id].append(revision)
    changes = [
        OccurrenceChange(
            occurrence_id=occurrence_id,
            previous=OccurrenceSnapshot.model_validate(rows[0].previous),
            current=OccurrenceSnapshot.model_validate(rows[-1].current),
            revision_ids=[row.id for row in rows],
            actor_ids={row.actor_id for row in rows},
            is_break_change=ends_with_break_change(rows),
        )
        for occurrence_id, rows in revisions_by_occurrence_id.items()
    ]
    return sorted(changes, key=lambda change: change.previous.time_and_venue.starts_at)
