from uuid import UUID

from sqlalchemy import delete

from regulars.models import LocationShare, Occurrence, db


def delete_location_shares(occurrence: Occurrence, user_id: UUID | None = None) -> None:
    """Delete one user's share of the occurrence, or all its shares."""
    statement = delete(LocationShare).where(LocationShare.occurrence_id == occurrence.id)
    if user_id is not None:
        statement = statement.where(LocationShare.user_id == user_id)
    db.session.execute(statement)
