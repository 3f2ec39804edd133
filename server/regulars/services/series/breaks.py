"""Creating and undoing a break. Both need the lock on the group.

A break cancels its dates instead of omitting them, because a series edit pairs dates in order.
"""

from collections.abc import Sequence
from datetime import date, timedelta
from itertools import takewhile
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import exists, select

from regulars.context import get_now
from regulars.domain.breaks import compute_break_end, find_break, is_covered
from regulars.domain.enums import OutboxKind, Status
from regulars.domain.errors import InvalidFieldError, RefusalError
from regulars.domain.limits import MAX_BREAK_HORIZON_YEARS, MAX_UPCOMING_BREAKS_PER_GROUP
from regulars.domain.revisions import ANNOUNCEMENT_DELAY, URGENT_LEAD_TIME
from regulars.domain.series_plan import get_local_date
from regulars.models import Break, Group, Occurrence, OutboxEvent, Series, db
from regulars.schemas.breaks import BreakInput, BreakPreviewView, BreakView
from regulars.services.authorization import GroupAccess
from regulars.services.occurrences.occurrence_locks import lock_upcoming_occurrences
from regulars.services.outbox import build_deduplication_key, enqueue_event
from regulars.services.realtime import emit_group_changed
from regulars.services.series.break_coverage import assign_break, load_breaks
from regulars.services.series.break_views import iterate_ungenerated_dates, list_break_views
from regulars.services.transaction import discard_changes

MAX_HORIZON = timedelta(days=366 * MAX_BREAK_HORIZON_YEARS)


def create_break(access: GroupAccess, break_input: BreakInput) -> BreakView:
    group = access.group
    break_ = add_break(group, break_input)
    occurrences = select_covered_occurrences(
        break_, lock_upcoming_occurrences(group.id), group.time_zone
    )
    for occurrence in occurrences:
        assign_break(occurrence, break_, access.user.id, is_break_change=True)
    announce_break(access, OutboxKind.BREAK_CREATED, break_, occurrences)
    emit_group_changed(group.id)
    return get_break_view(group, break_)


def preview_break(access: GroupAccess, break_input: BreakInput) -> BreakPreviewView:
    group = access.group
    other_breaks = load_breaks(group)
    upcoming = db.session.scalars(
        select(Occurrence)
        .where(Occurrence.group_id == group.id, Occurrence.ends_at > get_now())
        .order_by(Occurrence.starts_at)
    ).all()
    with discard_changes():
        break_ = add_break(group, break_input.model_copy(update={"keeps_one_offs": False}))
        covered = select_covered_occurrences(break_, upcoming, group.time_zone)
        dates = [
            get_local_date(occurrence.starts_at, group.time_zone)
            for occurrence in covered
            if occurrence.series_id is not None or not break_input.keeps_one_offs
        ]
        return BreakPreviewView(
            cancelled_dates=sorted([*dates, *list_ungenerated_dates(group, break_, other_breaks)]),
            one_off_titles=[item.title for item in covered if item.series_id is None],
            resume_date=get_break_view(group, break_).resume_date,
        )


def undo_break(access: GroupAccess, break_id: UUID) -> None:
    """Restore what the break cancelled. A break that is over or already undone is left alone."""
    group, breaks = access.group, load_breaks(access.group)
    break_ = next((item for item in breaks if item.id == break_id), None)
    if break_ is None:
        return
    # An occurrence that `break_` cancelled was an exception to the earlier breaks that cover it.
    later_breaks = [item for item in breaks if item.sequence > break_.sequence]
    restored = []
    for occurrence in lock_upcoming_occurrences(group.id):
        if occurrence.break_id != break_.id or occurrence.starts_at <= get_now():
            continue
        local_date = get_local_date(occurrence.starts_at, group.time_zone)
        next_break = find_break(later_breaks, occurrence.series_id, local_date)
        assign_break(occurrence, next_break, access.user.id, is_break_change=True)
        if next_break is None:
            restored.append(occurrence)
    if not is_announcement_pending(break_):
        announce_break(access, OutboxKind.BREAK_UNDONE, break_, restored)
    delete_breaks(group, [break_])
    emit_group_changed(group.id)


def delete_breaks(group: Group, breaks: Sequence[Break]) -> None:
    """The occurrences that still refer to `breaks` stay cancelled."""
    db.session.flush()
    for break_ in breaks:
        db.session.delete(break_)
    update_break_ends(group)


def update_break_ends(group: Group) -> None:
    """Call after a break is deleted, or the group's time zone changes."""
    breaks = load_breaks(group)
    for break_ in breaks:
        break_.ends_at = compute_break_end(break_.end_date, group.time_zone)
    group.breaks_end_at = max((break_.ends_at for break_ in breaks), default=None)


def add_break(group: Group, break_input: BreakInput) -> Break:
    check_dates(break_input, get_local_date(get_now(), group.time_zone))
    check_series(group, break_input.series_id)
    check_other_breaks(load_breaks(group), break_input)
    ends_at = compute_break_end(break_input.end_date, group.time_zone)
    break_ = Break(**break_input.model_dump(), id=uuid4(), group_id=group.id, ends_at=ends_at)
    group.breaks_end_at = max(ends_at, group.breaks_end_at or ends_at)
    db.session.add(break_)
    db.session.flush()
    return break_


def check_dates(break_input: BreakInput, today: date) -> None:
    if break_input.end_date < today:
        raise InvalidFieldError("endDate", "The last day has already passed")
    if break_input.end_date > today + MAX_HORIZON:
        raise InvalidFieldError(
            "endDate", f"A break must end within {MAX_BREAK_HORIZON_YEARS} years from today"
        )


def check_series(group: Group, series_id: UUID | None) -> None:
    if series_id is None:
        return
    series = db.session.get(Series, series_id)
    if series is None or series.group_id != group.id or not series.active:
        raise InvalidFieldError("seriesId", "Choose a series of this group that hasn’t ended")


def check_other_breaks(breaks: Sequence[Break], break_input: BreakInput) -> None:
    scope = (break_input.series_id, break_input.start_date, break_input.end_date)
    if any((item.series_id, item.start_date, item.end_date) == scope for item in breaks):
        raise RefusalError("break_exists", "There’s already a break on these dates")
    if len(breaks) >= MAX_UPCOMING_BREAKS_PER_GROUP:
        raise RefusalError(
            "limit_reached",
            f"A group can have up to {MAX_UPCOMING_BREAKS_PER_GROUP} breaks planned",
        )


def select_covered_occurrences(
    break_: Break, occurrences: Sequence[Occurrence], time_zone: str
) -> list[Occurrence]:
    """Return the `occurrences` in `break_` that have neither started nor been cancelled."""
    return [
        occurrence
        for occurrence in occurrences
        if occurrence.starts_at > get_now()
        and occurrence.status is not Status.CANCELLED
        and is_covered(
            break_, occurrence.series_id, get_local_date(occurrence.starts_at, time_zone)
        )
    ]


def list_ungenerated_dates(
    group: Group, break_: Break, other_breaks: Sequence[Break]
) -> list[date]:
    active_series = select(Series).where(Series.group_id == group.id, Series.active)
    return [
        day
        for series in db.session.scalars(active_series)
        if break_.series_id in (None, series.id)
        for day in takewhile(
            lambda day: day <= break_.end_date,
            iterate_ungenerated_dates(series, group, other_breaks, break_.start_date),
        )
    ]


def get_break_view(group: Group, break_: Break) -> BreakView:
    return next(view for view in list_break_views([group]) if view.id == break_.id)


def announce_break(
    access: GroupAccess, kind: OutboxKind, break_: Break, occurrences: Sequence[Occurrence]
) -> None:
    """`occurrences` are those that were just cancelled or restored."""
    payload: dict[str, Any] = {
        "group_id": str(break_.group_id),
        "break_id": str(break_.id),
        "break": BreakInput.model_validate(break_, from_attributes=True).model_dump(mode="json"),
        "occurrence_ids": [str(occurrence.id) for occurrence in occurrences],
    }
    is_urgent = any(item.starts_at - URGENT_LEAD_TIME <= get_now() for item in occurrences)
    delay = timedelta() if is_urgent else ANNOUNCEMENT_DELAY
    enqueue_event(kind, str(break_.id), actor_id=access.user.id, payload=payload, delay=delay)


def is_announcement_pending(break_: Break) -> bool:
    key = build_deduplication_key(OutboxKind.BREAK_CREATED, None, str(break_.id))
    is_pending = exists().where(
        OutboxEvent.deduplication_key == key, OutboxEvent.processed_at.is_(None)
    )
    return bool(db.session.scalar(select(is_pending)))
