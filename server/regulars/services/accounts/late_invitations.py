"""Invitations for a user who could not be invited when RSVP opened, and now can be."""

from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy import select, true

from regulars.context import get_now
from regulars.domain.enums import OutboxKind
from regulars.domain.status import ANSWERABLE_STATUSES
from regulars.models import Membership, Occurrence, db
from regulars.services.outbox import enqueue_event


def enqueue_late_invitations(
    user_id: UUID, group_id: UUID | None = None, occurrence_ids: Collection[UUID] | None = None
) -> None:
    """Enqueue one for each open occurrence of `group_id`, or else of all the user's groups.

    `occurrence_ids` narrows them further.
    """
    group_ids = [group_id] if group_id else select(Membership.group_id).filter_by(user_id=user_id)
    open_ids = db.session.scalars(
        select(Occurrence.id)
        .where(Occurrence.group_id.in_(group_ids), Occurrence.status.in_(ANSWERABLE_STATUSES))
        .where(Occurrence.starts_at > get_now())
        .where(true() if occurrence_ids is None else Occurrence.id.in_(occurrence_ids))
        .order_by(Occurrence.id)
        # Keeps the row for the event's foreign key, and omits one that is removed meanwhile.
        .with_for_update(read=True, key_share=True)
    ).all()
    for occurrence_id in open_ids:
        enqueue_event(
            OutboxKind.LATE_INVITATION,
            str(uuid4()),
            occurrence_id=occurrence_id,
            payload={"user_id": str(user_id)},
        )
