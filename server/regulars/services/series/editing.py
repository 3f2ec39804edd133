"""Editing a series: plan the edit, then apply the plan. Saving needs the lock on the group."""

from dataclasses import replace
from hashlib import sha256
from uuid import UUID

from sqlalchemy import update

from regulars.context import get_now
from regulars.domain.errors import InvalidFieldError, RefusalError
from regulars.domain.overrides import find_differing_fields
from regulars.domain.series_plan import PlanAction, SeriesEdit, SeriesPlan, plan_series_edit
from regulars.models import TEMPLATE_FIELDS, Occurrence, Series, db
from regulars.schemas.series import SeriesEditInput, SeriesInput
from regulars.services.authorization import SeriesAccess
from regulars.services.edit_conflicts import keep_omitted_details, merge_edit
from regulars.services.occurrences.occurrences import (
    cancel_occurrence,
    remove_occurrence,
    revise_occurrence,
)
from regulars.services.realtime import emit_group_changed
from regulars.services.series.break_coverage import apply_breaks_to_moves
from regulars.services.series.generation import (
    build_schedule,
    insert_occurrences,
    load_existing_occurrences,
)

SCHEDULE_CHANGED_REASON = "The schedule has changed"


def merge_series_edit(series: Series, edit_input: SeriesEditInput) -> SeriesEditInput:
    stored_values = {name: getattr(series, name) for name in SeriesInput.model_fields}
    return merge_edit(keep_omitted_details(edit_input, stored_values), stored_values)


def edit_series(access: SeriesAccess, edit_input: SeriesEditInput) -> None:
    plan = load_plan(access, edit_input, lock=True)
    if edit_input.plan_digest not in (None, compute_plan_digest(plan)):
        raise RefusalError("plan_outdated", "These dates have just changed. Check them again.")
    for name in SeriesInput.model_fields:
        setattr(access.series, name, getattr(edit_input, name))
    apply_plan(access.series, plan, access.user.id)
    emit_group_changed(access.group.id)


def change_time_zone(series: Series, previous_zone: str, time_zone: str, actor_id: UUID) -> None:
    """Keep the wall-clock times of the occurrences that follow `series` without a review."""
    schedule = build_schedule(series, previous_zone)
    edit = SeriesEdit(schedule, replace(schedule, time_zone=time_zone), series.generated_through)
    plan = plan_series_edit(edit, load_existing_occurrences(series.id, lock=True), get_now())
    apply_plan(series, plan, actor_id)


def load_plan(access: SeriesAccess, edit_input: SeriesEditInput, *, lock: bool) -> SeriesPlan:
    series, time_zone, now = access.series, access.group.time_zone, get_now()
    if not series.active:
        raise RefusalError("series_ended", "This series has ended")
    occurrences = load_existing_occurrences(series.id, lock=lock)
    upcoming_ids = [occurrence.id for occurrence in occurrences if occurrence.starts_at > now]
    if edit_input.from_occurrence_id not in (None, *upcoming_ids):
        raise InvalidFieldError("fromOccurrenceId", "Choose an upcoming date of this series")
    details = {name: getattr(edit_input, name) for name in TEMPLATE_FIELDS}
    changed_fields = find_differing_fields(details, series.get_template_values())
    edit = SeriesEdit(
        previous_schedule=build_schedule(series, time_zone),
        schedule=build_schedule(edit_input, time_zone),
        generated_through=series.generated_through,
        changed_details={name: details[name] for name in changed_fields},
        from_occurrence_id=edit_input.from_occurrence_id,
        updated_occurrence_ids=edit_input.updated_occurrence_ids,
    )
    return plan_series_edit(edit, occurrences, now)


def compute_plan_digest(plan: SeriesPlan) -> str:
    """Two plans have the same digest if they change the same occurrences in the same way."""
    changes = [
        (item.occurrence.id, item.action, sorted(item.values.items()))
        for item in plan.occurrences
        if item.action is not PlanAction.KEEP
    ]
    return sha256(repr((changes, plan.new_starts)).encode()).hexdigest()


def apply_plan(series: Series, plan: SeriesPlan, actor_id: UUID) -> None:
    release_recurrence_dates(plan)
    for item in plan.occurrences:
        occurrence = db.session.get_one(Occurrence, item.occurrence.id)
        if item.action is PlanAction.REMOVE:
            remove_replaced_occurrence(occurrence, actor_id)
            continue
        occurrence.recurrence_date = item.recurrence_date
        if item.action is PlanAction.CANCEL:
            cancel_occurrence(occurrence, SCHEDULE_CHANGED_REASON, actor_id)
        if item.action is not PlanAction.KEEP:
            stays_open = item.occurrence.is_retained
            revise_occurrence(occurrence, item.values, actor_id, stays_open=stays_open)
    apply_breaks_to_moves(series, plan, actor_id)
    insert_occurrences(series, plan)


def remove_replaced_occurrence(occurrence: Occurrence, actor_id: UUID) -> None:
    """The removal is announced only if members were invited."""
    if occurrence.rsvp_opens_at <= get_now():
        remove_occurrence(occurrence, SCHEDULE_CHANGED_REASON, actor_id)
    else:
        db.session.delete(occurrence)


def release_recurrence_dates(plan: SeriesPlan) -> None:
    """Clear the recurrence dates that change, because each is unique within its series."""
    occurrence_ids = [
        item.occurrence.id
        for item in plan.occurrences
        if item.recurrence_date != item.occurrence.recurrence_date
    ]
    db.session.execute(
        update(Occurrence).where(Occurrence.id.in_(occurrence_ids)).values(recurrence_date=None)
    )
