"""The effect of a series edit on each occurrence. The review and the save both use it."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, field, replace
from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from regulars.domain.date_pairing import OccurrenceDate, Pairing, pair_dates
from regulars.domain.local_time import convert_to_instant, convert_to_local
from regulars.domain.overrides import find_differing_fields
from regulars.domain.recurrence import Schedule


class PlanAction(StrEnum):
    KEEP = "keep"
    UPDATE = "update"
    REMOVE = "remove"
    CANCEL = "cancel"


class StayReason(StrEnum):
    """Why an occurrence does not take the start that the edit has for it."""

    EARLIER = "earlier"
    OVERRIDDEN = "overridden"
    START_PASSED = "start_passed"
    DATE_OCCUPIED = "date_occupied"


@dataclass(frozen=True)
class SeriesEdit:
    previous_schedule: Schedule
    schedule: Schedule
    generated_through: date | None
    # The new values of the template fields that the edit changes.
    changed_details: Mapping[str, Any] = field(default_factory=dict)
    from_occurrence_id: UUID | None = None
    updated_occurrence_ids: Collection[UUID] = ()


@dataclass(frozen=True)
class ExistingOccurrence:
    id: UUID
    recurrence_date: date | None
    starts_at: datetime
    details: Mapping[str, Any]
    overridden_fields: Collection[str]
    is_cancelled: bool
    rsvp_count: int
    # The plan treats an occurrence that only a break has cancelled as not `is_cancelled`.
    is_on_break: bool = False

    @property
    def is_retained(self) -> bool:
        """Whether the occurrence holds something that deleting it would lose."""
        return self.rsvp_count > 0 or self.is_cancelled or len(self.overridden_fields) > 0


@dataclass(frozen=True)
class OccurrencePlan:
    occurrence: ExistingOccurrence
    recurrence_date: date | None
    action: PlanAction = PlanAction.KEEP
    # The action that applies only if `updated_occurrence_ids` names the occurrence.
    offer: PlanAction | None = None
    # The changed fields, `starts_at` among them. They are not applied if `action` is KEEP.
    values: Mapping[str, Any] = field(default_factory=dict)
    stay_reason: StayReason | None = None

    @property
    def saved_starts_at(self) -> datetime:
        values = self.values if self.action is PlanAction.UPDATE else {}
        starts_at: datetime = values.get("starts_at", self.occurrence.starts_at)
        return starts_at

    @property
    def takes_place(self) -> bool:
        is_kept = self.action in (PlanAction.KEEP, PlanAction.UPDATE)
        return is_kept and not self.occurrence.is_cancelled


@dataclass(frozen=True)
class SeriesPlan:
    from_occurrence_id: UUID | None
    occurrences: list[OccurrencePlan]
    # The occurrences to create, by recurrence date.
    new_starts: dict[date, datetime]
    generated_through: date | None


def plan_series_edit(
    edit: SeriesEdit, occurrences: Sequence[ExistingOccurrence], now: datetime
) -> SeriesPlan:
    schedule = edit.schedule
    pairing = pair_dates(
        edit.previous_schedule,
        schedule,
        [build_occurrence_date(item, schedule.time_zone, now) for item in occurrences],
        from_id=edit.from_occurrence_id,
        generated_through=edit.generated_through,
        now=now,
    )
    plans = [plan_occurrence(edit, pairing, occurrence, now) for occurrence in occurrences]
    plans = resolve_collisions(plans, schedule.time_zone)
    occupied_dates = {
        get_local_date(plan.saved_starts_at, schedule.time_zone)
        for plan in plans
        if plan.action is not PlanAction.REMOVE
    }
    starts = {
        day: convert_to_instant(day, schedule.start_local, schedule.time_zone)
        for day in pairing.unpaired_dates
        if day not in occupied_dates
    }
    return SeriesPlan(
        from_occurrence_id=pairing.from_id,
        occurrences=plans,
        new_starts={day: starts_at for day, starts_at in starts.items() if starts_at > now},
        generated_through=pairing.generated_through,
    )


def plan_occurrence(
    edit: SeriesEdit, pairing: Pairing, occurrence: ExistingOccurrence, now: datetime
) -> OccurrencePlan:
    if occurrence.id in pairing.earlier_ids:
        return OccurrencePlan(
            occurrence, occurrence.recurrence_date, stay_reason=StayReason.EARLIER
        )
    plan = OccurrencePlan(occurrence, pairing.date_by_id.get(occurrence.id))
    if occurrence.starts_at <= now:
        return plan
    # A cancelled occurrence follows every edit, so that restoring it yields current details.
    plan = replace(plan, values=select_new_details(edit, occurrence))
    if occurrence.id in pairing.date_by_id:
        plan = plan_start(edit, plan, now)
    elif not occurrence.is_retained:
        return replace(plan, action=PlanAction.REMOVE)
    elif not occurrence.is_cancelled:
        return offer_action(edit, plan, PlanAction.CANCEL)

    if not plan.values:
        return plan
    if occurrence.rsvp_count > 0 and not occurrence.is_cancelled:
        return offer_action(edit, plan, PlanAction.UPDATE)
    return replace(plan, action=PlanAction.UPDATE)


def select_new_details(edit: SeriesEdit, occurrence: ExistingOccurrence) -> dict[str, Any]:
    details = {
        name: value
        for name, value in edit.changed_details.items()
        if name not in occurrence.overridden_fields
    }
    result = {**occurrence.details, **details}
    if result["capacity"] is not None and result["capacity"] < result["threshold"]:
        # The occurrence's own capacity or threshold contradicts the series' new one.
        details.pop("capacity", None)
        details.pop("threshold", None)
    return {name: result[name] for name in find_differing_fields(details, occurrence.details)}


def plan_start(edit: SeriesEdit, plan: OccurrencePlan, now: datetime) -> OccurrencePlan:
    """Add the new `starts_at` to `plan.values`, or the reason why the start stays."""
    previous, schedule, occurrence = edit.previous_schedule, edit.schedule, plan.occurrence
    local_start = convert_to_local(occurrence.starts_at, previous.time_zone)
    local_date, local_time = local_start.date(), local_start.time()
    if schedule.pattern != previous.pattern:
        local_date = plan.recurrence_date or local_date
    if schedule.start_local != previous.start_local or local_date != local_start.date():
        local_time = schedule.start_local
    starts_at = convert_to_instant(local_date, local_time, schedule.time_zone)

    if starts_at == occurrence.starts_at:
        return plan
    if "starts_at" in occurrence.overridden_fields:
        return replace(plan, stay_reason=StayReason.OVERRIDDEN)
    if starts_at <= now:
        return replace(plan, stay_reason=StayReason.START_PASSED)
    return replace(plan, values={**plan.values, "starts_at": starts_at})


def offer_action(edit: SeriesEdit, plan: OccurrencePlan, offer: PlanAction) -> OccurrencePlan:
    is_accepted = plan.occurrence.id in edit.updated_occurrence_ids
    return replace(plan, offer=offer, action=offer if is_accepted else PlanAction.KEEP)


def resolve_collisions(plans: list[OccurrencePlan], time_zone: str) -> list[OccurrencePlan]:
    """Withdraw every move onto the day of an occurrence that stays.

    A withdrawn move occupies its old day, so the check repeats until nothing changes.
    """
    target_date_by_id, occupied_dates = {}, set()
    for plan in plans:
        saved_date = get_local_date(plan.saved_starts_at, time_zone)
        if saved_date != get_local_date(plan.occurrence.starts_at, time_zone):
            target_date_by_id[plan.occurrence.id] = saved_date
        elif plan.takes_place:
            occupied_dates.add(saved_date)
    resolved = [
        withdraw_move(plan) if target_date_by_id.get(plan.occurrence.id) in occupied_dates else plan
        for plan in plans
    ]
    return plans if resolved == plans else resolve_collisions(resolved, time_zone)


def withdraw_move(plan: OccurrencePlan) -> OccurrencePlan:
    if not plan.occurrence.is_retained:
        return OccurrencePlan(plan.occurrence, None, PlanAction.REMOVE)
    values = {name: value for name, value in plan.values.items() if name != "starts_at"}
    action = PlanAction.UPDATE if values else PlanAction.KEEP
    return replace(plan, action=action, values=values, stay_reason=StayReason.DATE_OCCUPIED)


def build_occurrence_date(
    occurrence: ExistingOccurrence, time_zone: str, now: datetime
) -> OccurrenceDate:
    return OccurrenceDate(
        id=occurrence.id,
        recurrence_date=occurrence.recurrence_date,
        local_date=get_local_date(occurrence.starts_at, time_zone),
        has_started=occurrence.starts_at <= now,
    )


def get_local_date(instant: datetime, time_zone: str) -> date:
    return convert_to_local(instant, time_zone).date()
