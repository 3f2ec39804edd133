"""The review of a series edit: its plan as the admin sees it."""

from datetime import datetime

from pydantic.alias_generators import to_camel

from regulars.context import get_now
from regulars.domain.local_time import convert_to_local
from regulars.domain.series_plan import OccurrencePlan
from regulars.schemas.series import OccurrencePlanView, SeriesEditInput, SeriesPlanView, StartView
from regulars.services.authorization import SeriesAccess
from regulars.services.series.break_coverage import list_planned_break_dates
from regulars.services.series.editing import compute_plan_digest, load_plan


def review_series_edit(
    access: SeriesAccess, edit_input: SeriesEditInput, notified_count: int
) -> SeriesPlanView:
    plan = load_plan(access, edit_input, lock=False)
    time_zone, now = access.group.time_zone, get_now()
    return SeriesPlanView(
        from_occurrence_id=plan.from_occurrence_id,
        occurrences=[
            build_plan_view(item, time_zone)
            for item in plan.occurrences
            if item.occurrence.starts_at > now
        ],
        new_starts=[build_start_view(start, time_zone) for start in plan.new_starts.values()],
        break_dates=list_planned_break_dates(access.group, access.series.id, plan),
        notified_count=notified_count,
        plan_digest=compute_plan_digest(plan),
    )


def build_plan_view(plan: OccurrencePlan, time_zone: str) -> OccurrencePlanView:
    occurrence, new_starts_at = plan.occurrence, plan.values.get("starts_at")
    return OccurrencePlanView(
        id=occurrence.id,
        title=occurrence.details["title"],
        start=build_start_view(occurrence.starts_at, time_zone),
        new_start=build_start_view(new_starts_at, time_zone) if new_starts_at else None,
        action=plan.action,
        offer=plan.offer,
        stay_reason=plan.stay_reason,
        changed_fields=sorted(map(to_camel, plan.values)),
        rsvp_count=occurrence.rsvp_count,
        is_cancelled=occurrence.is_cancelled,
        has_overrides=len(occurrence.overridden_fields) > 0,
    )


def build_start_view(starts_at: datetime, time_zone: str) -> StartView:
    return StartView(starts_at=starts_at, local_starts_at=convert_to_local(starts_at, time_zone))
