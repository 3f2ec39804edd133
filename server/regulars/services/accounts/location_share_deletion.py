"""Deleting location shares. It is in this package because a share ends with its session."""

from sqlalchemy import ColumnElement, delete, func, select

from regulars.models import LocationShare, Occurrence, db
from regulars.schemas.location_shares import LocationEvent
from regulars.services.realtime import emit_event


def delete_matching_shares(*conditions: ColumnElement[bool]) -> None:
    """Delete the shares, and send one `location.changed` for each of their occurrences."""
    deleted_shares = (
        delete(LocationShare)
        .where(*conditions)
        .returning(LocationShare.occurrence_id, LocationShare.user_id)
        .cte()
    )
    rows = db.session.execute(
        select(Occurrence.id, Occurrence.group_id, func.array_agg(deleted_shares.c.user_id))
        .join(deleted_shares, deleted_shares.c.occurrence_id == Occurrence.id)
        .group_by(Occurrence.id)
    )
    for occurrence_id, group_id, user_ids in rows:
        event = LocationEvent(occurrence_id=occurrence_id, shares=[], removed_user_ids=user_ids)
        emit_event(group_id, "location.changed", event)
