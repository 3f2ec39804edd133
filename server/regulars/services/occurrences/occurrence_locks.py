from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from regulars.context import get_now
from regulars.models import Occurrence, db


def lock_upcoming_occurrences(group_id: UUID) -> Sequence[Occurrence]:
    """Lock all of a group's unfinished occurrences at once, before a change that spans them."""
    return db.session.scalars(
        select(Occurrence)
        .where(Occurrence.group_id == group_id, Occurrence.ends_at > get_now())
        .order_by(Occurrence.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).all()
