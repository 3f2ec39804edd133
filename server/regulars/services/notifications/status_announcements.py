"""Reduces changes to and from confirmed to their net change, with `Occurrence.announced_status`."""

from sqlalchemy import exists, select, update

from regulars.context import get_now
from regulars.domain.enums import Status
from regulars.models import Delivery, Occurrence, OutboxEvent, db


def claim_announcement(event: OutboxEvent) -> bool:
    """Store the status of `event` as announced, and drop the unsent deliveries that it replaces.

    Return False, and change nothing, if a later event of its kind is pending or
    `announced_status` already agrees with it.
    """
    same_kind_ids = select(OutboxEvent.id).filter_by(
        occurrence_id=event.occurrence_id, kind=event.kind
    )
    later_ids = same_kind_ids.where(OutboxEvent.id > event.id, OutboxEvent.processed_at.is_(None))
    if db.session.scalar(select(exists(later_ids))):
        return False
    occurrence = db.session.get_one(
        Occurrence, event.occurrence_id, with_for_update={"key_share": True}, populate_existing=True
    )
    status = Status(event.payload["status"])
    if (status is Status.CONFIRMED) == (occurrence.announced_status is Status.CONFIRMED):
        return False
    occurrence.announced_status = status
    db.session.execute(
        update(Delivery)
        .where(Delivery.event_id.in_(same_kind_ids), Delivery.processed_at.is_(None))
        .values(processed_at=get_now())
    )
    return True
