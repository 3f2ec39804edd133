from datetime import timedelta

from sqlalchemy import delete, exists

from regulars.context import get_now
from regulars.models import Delivery, OutboxEvent, db

# Exceeds the maximum `rsvp_lead_days`, because `deduplication_key` applies only to stored rows.
EVENT_RETENTION = timedelta(days=21)


def delete_old_outbox_rows() -> None:
    """Delete old processed events with their deliveries."""
    db.session.execute(
        delete(OutboxEvent).where(
            OutboxEvent.created_at < get_now() - EVENT_RETENTION,
            OutboxEvent.processed_at.is_not(None),
            ~exists().where(Delivery.event_id == OutboxEvent.id, Delivery.processed_at.is_(None)),
        )
    )
