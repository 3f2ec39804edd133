"""Collects a group's recent revisions into one announcement.

Each revision enqueues a delayed event. The event of the latest revision takes all unannounced
revisions, and the others have no recipients. The event of an urgent revision has no delay.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from regulars.context import get_now
from regulars.domain.revisions import MAX_ANNOUNCEMENT_DELAY, OccurrenceChange
from regulars.models import OccurrenceRevision, OutboxEvent, db
from regulars.services.occurrences.revisions import merge_revisions


def claim_due_revisions(event: OutboxEvent, group_id: UUID) -> None:
    revisions = lock_unannounced_revisions(group_id)
    if not revisions:
        return
    now, times = get_now(), [revision.created_at for revision in revisions]
    is_due = max(times) <= event.created_at or min(times) + MAX_ANNOUNCEMENT_DELAY <= now
    if is_due or any(change.is_urgent(now) for change in merge_revisions(revisions)):
        assign_revisions(revisions, event)


def lock_unannounced_revisions(group_id: UUID) -> list[OccurrenceRevision]:
    """The edits of an occurrence that stays cancelled are left for its restoration."""
    revisions = db.session.scalars(
        select(OccurrenceRevision)
        .filter_by(group_id=group_id, event_id=None)
        .order_by(OccurrenceRevision.id)
        .with_for_update(key_share=True)
    ).all()
    cancelled_ids = {
        change.occurrence_id
        for change in merge_revisions(revisions)
        if change.previous.is_cancelled and change.current.is_cancelled
    }
    return [revision for revision in revisions if revision.occurrence_id not in cancelled_ids]


def assign_revisions(revisions: Sequence[OccurrenceRevision], event: OutboxEvent) -> None:
    for revision in revisions:
        revision.event_id = event.id


def load_announced_changes(event: OutboxEvent, group_id: UUID) -> list[OccurrenceChange]:
    """Return the changes that `event` announces.

    An outage can delay a message past later announcements. Each change therefore ends at the
    latest announced state, and is omitted if a later announcement starts from the same state.
    """
    revisions = db.session.scalars(
        select(OccurrenceRevision)
        .where(OccurrenceRevision.group_id == group_id, OccurrenceRevision.event_id >= event.id)
        .order_by(OccurrenceRevision.id)
    ).all()
    previous_by_occurrence_id = {
        revision.occurrence_id: revision.previous
        for revision in reversed(revisions)
        if revision.event_id == event.id
    }
    repeated_ids = {
        revision.occurrence_id
        for revision in revisions
        if revision.event_id != event.id
        and revision.previous == previous_by_occurrence_id.get(revision.occurrence_id)
    }
    occurrence_ids = previous_by_occurrence_id.keys() - repeated_ids
    rows = [row for row in revisions if row.occurrence_id in occurrence_ids]
    return merge_revisions(omit_revisions_before_invitation(rows))


def omit_revisions_before_invitation(
    revisions: Sequence[OccurrenceRevision],
) -> list[OccurrenceRevision]:
    """An invitation sent between two revisions has shown the members the first one's result."""
    first_opened_ids = {
        row.occurrence_id: row.id for row in reversed(revisions) if row.previous["has_opened"]
    }
    return [
        row
        for row in revisions
        if row.id >= first_opened_ids.get(row.occurrence_id, 0)
        or row.previous["is_cancelled"]
        or row.current["is_cancelled"]
    ]
