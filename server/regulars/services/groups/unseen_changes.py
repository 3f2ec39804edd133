"""The cancellations and moves that the Groups screen shows until the member has seen them."""

from collections.abc import Mapping, Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import DateTime, Select, Uuid, bindparam, exists, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from regulars.context import get_now
from regulars.domain.enums import Status
from regulars.domain.local_time import compute_utc_offset_min, convert_to_local
from regulars.domain.revisions import ChangeKind, OccurrenceChange, TimeAndVenue
from regulars.models import Membership, Occurrence, OccurrenceRevision, SeenRevision, db
from regulars.schemas.occurrences import OccurrenceView
from regulars.schemas.unseen_changes import TimeAndVenueView, UnseenChangeView
from regulars.services.authorization import GroupAccess
from regulars.services.occurrences.revisions import merge_revisions


def list_unseen_changes(
    accesses: Sequence[GroupAccess], next_occurrences: Mapping[UUID, OccurrenceView]
) -> dict[UUID, list[UnseenChangeView]]:
    """Map each group id to its changes up to and including its next occurrence."""
    if not accesses:
        return {}
    user_id = accesses[0].user.id
    rows = load_unseen_revisions(user_id)
    existing_ids = {revision.occurrence_id for revision, is_existing in rows if is_existing}
    views_by_group_id = {}
    for access in accesses:
        group = access.group
        changes = merge_revisions(row for row, _ in rows if row.group_id == group.id)
        views_by_group_id[group.id] = [
            build_change_view(change, group.time_zone, change.occurrence_id not in existing_ids)
            for change in changes
            if change.kind not in (None, ChangeKind.EDITED)
            and change.actor_ids != {user_id}
            and (change.occurrence_id in existing_ids or change.current.is_cancelled)
            and is_next(change, next_occurrences.get(group.id))
        ]
    return views_by_group_id


def load_unseen_revisions(user_id: UUID) -> Sequence[tuple[OccurrenceRevision, bool]]:
    """Return each revision with whether its occurrence still exists."""
    rows = db.session.execute(select_unseen_revisions(), {"user_id": user_id, "now": get_now()})
    return [(row, is_existing) for row, is_existing in rows]


@cache
def select_unseen_revisions() -> Select[OccurrenceRevision, bool]:
    revision, other = OccurrenceRevision, aliased(Occurrence)
    user_id, now = bindparam("user_id", type_=Uuid), bindparam("now", type_=DateTime(timezone=True))
    has_later_completed = exists().where(
        other.group_id == revision.group_id,
        other.status != Status.CANCELLED,
        other.ends_at.between(revision.created_at, now),
    )
    # Otherwise a series edit would be shown again for each later date, week after week.
    is_outdated = (
        has_later_completed
        & ~revision.previous["has_opened"].as_boolean()
        & (revision.previous["is_cancelled"] == revision.current["is_cancelled"])
        & ~revision.current["is_cancelled"].as_boolean()
    )
    return (
        select(revision, exists().where(Occurrence.id == revision.occurrence_id))
        .join(Membership, Membership.group_id == revision.group_id)
        .where(Membership.user_id == user_id, Membership.joined_at <= revision.created_at)
        .where(revision.expires_at > now, ~is_outdated)
        .where(
            ~exists().where(
                SeenRevision.revision_id == revision.id, SeenRevision.user_id == user_id
            )
        )
        .order_by(revision.id)
    )


def is_next(change: OccurrenceChange, next_occurrence: OccurrenceView | None) -> bool:
    starts = [snapshot.time_and_venue.starts_at for snapshot in (change.previous, change.current)]
    return next_occurrence is None or min(starts) <= next_occurrence.starts_at


def build_change_view(
    change: OccurrenceChange, time_zone: str, is_removed: bool
) -> UnseenChangeView:
    return UnseenChangeView(
        revision_id=change.revision_ids[-1],
        occurrence_id=None if is_removed else change.occurrence_id,
        kind=change.kind,
        title=change.current.title,
        cancel_reason=change.current.cancel_reason,
        previous=build_time_and_venue_view(
            change.previous.time_and_venue, change.previous.time_zone or time_zone
        ),
        current=build_time_and_venue_view(change.current.time_and_venue, time_zone),
    )


def build_time_and_venue_view(value: TimeAndVenue, time_zone: str) -> TimeAndVenueView:
    return TimeAndVenueView(
        starts_at=value.starts_at,
        local_starts_at=convert_to_local(value.starts_at, time_zone),
        local_ends_at=convert_to_local(value.ends_at, time_zone),
        utc_offset_min=compute_utc_offset_min(value.starts_at, time_zone),
        time_zone=time_zone,
        venue_name=value.venue_name,
    )


def mark_revisions_seen(access: GroupAccess, revision_ids: Sequence[int]) -> None:
    """Each of `revision_ids` includes the earlier revisions of its occurrence."""
    named, revision = aliased(OccurrenceRevision), OccurrenceRevision
    rows = (
        select(revision.id, literal(access.user.id))
        .join(named, (named.occurrence_id == revision.occurrence_id) & (named.id >= revision.id))
        .where(revision.group_id == access.group.id, named.id.in_(revision_ids))
    )
    statement = insert(SeenRevision).from_select(["revision_id", "user_id"], rows)
    db.session.execute(statement.on_conflict_do_nothing())
