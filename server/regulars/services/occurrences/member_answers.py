"""Applies a change of one member's standing answer or away periods to the open occurrences."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select

from regulars.context import get_now
from regulars.domain.enums import Status
from regulars.domain.status import is_accepting_rsvps
from regulars.models import Occurrence, db
from regulars.services.occurrences.automatic_answers import apply_automatic_answers
from regulars.services.occurrences.occurrence_changes import publish_change


def lock_future_occurrences(condition: ColumnElement[bool]) -> Sequence[Occurrence]:
    """Scheduled ones are included, so that none opens with the settings from before the change."""
    return db.session.scalars(
        select(Occurrence)
        .where(condition, Occurrence.starts_at > get_now())
        .order_by(Occurrence.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).all()


def update_member_answers(
    occurrences: Iterable[Occurrence], user_id: UUID, actor_id: UUID | None
) -> None:
    """`occurrences` are locked. Sorting by group fixes the order of the chat channels' locks."""
    for occurrence in sorted(occurrences, key=lambda item: (item.group_id, item.starts_at)):
        if not is_accepting_rsvps(occurrence, get_now()):
            continue
        if occurrence.status is Status.SCHEDULED:
            # It is due to open, which answers for all members in their order.
            publish_change(occurrence)
        elif (entries := apply_automatic_answers(occurrence, user_id, actor_id)) is not None:
            publish_change(occurrence, actor_id=actor_id, entries=entries)
