"""Keeps occurrences in step with the breaks that cover them. The caller locks the group."""

from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import select

from regulars.context import get_now
from regulars.domain.breaks import find_break, find_break_after_move
from regulars.domain.enums import Status
from regulars.domain.series_plan import OccurrencePlan, PlanAction, SeriesPlan, get_local_date
from regulars.models import Break, Group, Occurrence, Series, db
from regulars.services.occurrences.occurrences import apply_cancellation, apply_restoration


def load_breaks(group: Group) -> Sequence[Break]:
    """Return the current and future breaks in the order of creation."""
    now = get_now()
    if not group.has_breaks(now):
        return []
    return db.session.scalars(
        select(Break)
        .where(Break.group_id == group.id, Break.ends_at > now)
        .order_by(Break.sequence)
    ).all()


def build_break_values(break_: Break | None) -> dict[str, Any]:
    """Return the columns of an occurrence that is generated into `break_`."""
    if break_ is None:
        return {}
    return {"status": Status.CANCELLED, "cancel_reason": break_.title, "break_id": break_.id}


def assign_break(
    occurrence: Occurrence, break_: Break | None, actor_id: UUID, *, is_break_change: bool
) -> None:
    """Cancel a locked occurrence for `break_`, or with None restore one that a break cancelled."""
    was_on_break = occurrence.break_id is not None
    if break_ is None:
        if was_on_break:
            apply_restoration(occurrence, actor_id, is_break_change=is_break_change)
    elif was_on_break:
        occurrence.break_id, occurrence.cancel_reason = break_.id, break_.title
    elif occurrence.status is not Status.CANCELLED:
        occurrence.break_id = break_.id
        apply_cancellation(occurrence, break_.title, actor_id, is_break_change=is_break_change)


def find_planned_break(
    breaks: Sequence[Break], series_id: UUID, plan: OccurrencePlan, time_zone: str
) -> Break | None:
    """Return the break that cancels an upcoming occurrence once a series edit is saved."""
    return find_break_after_move(
        breaks,
        series_id,
        get_local_date(plan.occurrence.starts_at, time_zone),
        get_local_date(plan.saved_starts_at, time_zone),
        is_on_break=plan.occurrence.is_on_break,
    )


def apply_breaks_to_moves(series: Series, plan: SeriesPlan, actor_id: UUID) -> None:
    """Cancel the occurrences that `plan` moved into a break, and restore those moved out of one."""
    group = db.session.get_one(Group, series.group_id)
    breaks = load_breaks(group)
    for item in plan.occurrences:
        if item.saved_starts_at != item.occurrence.starts_at:
            occurrence = db.session.get_one(Occurrence, item.occurrence.id)
            break_ = find_planned_break(breaks, series.id, item, group.time_zone)
            assign_break(occurrence, break_, actor_id, is_break_change=False)


def list_planned_break_dates(group: Group, series_id: UUID, plan: SeriesPlan) -> list[date]:
    """Return the dates that `plan` changes or adds, and that a break cancels."""
    breaks, time_zone = load_breaks(group), group.time_zone
    updated_dates = [
        get_local_date(item.saved_starts_at, time_zone)
        for item in plan.occurrences
        if item.action is PlanAction.UPDATE
        and item.takes_place
        and find_planned_break(breaks, series_id, item, time_zone)
    ]
    new_dates = [day for day in plan.new_starts if find_break(breaks, series_id, day)]
    return sorted([*updated_dates, *new_dates])
