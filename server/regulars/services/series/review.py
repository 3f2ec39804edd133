"""The review of a series edit: its plan as the admin sees it, and who would be notified."""

from datetime import datetime
from uuid import UUID

from pydantic.alias_generators import to_camel

from regulars.context import get_now
from regulars.domain.enums import Answer, NotificationType
from regulars.domain.local_time import convert_to_local
from regulars.domain.overrides import VENUE_FIELDS
from regulars.domain.series_plan import OccurrencePlan, PlanAction, SeriesPlan
from regulars.models import Occurrence, db
from regulars.schemas.series import OccurrencePlanView, SeriesEditInput, SeriesPlanView, StartView
from regulars.services.accounts.recipients import load_recipients
from regulars.services.authorization import SeriesAccess
from regulars.services.occurrences.occurrences import ANNOUNCED_FIELDS
from regulars.services.series.editing import compute_plan_digest, load_plan

TIME_AND_VENUE_FIELDS = {"starts_at", "duration_min", *VENUE_FIELDS}


def review_series_edit(access: SeriesAccess, edit_input: SeriesEditInput) -> SeriesPlanView:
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
        notified_count=count_notified_members(access, plan),
        plan_digest=compute_plan_digest(plan),
    )


def count_notified_members(access: SeriesAccess, plan: SeriesPlan) -> int:
    """Count the reachable members, other than the actor, whom saving `plan` notifies.

    A new time or venue, a removal and a cancellation concern those who were invited or have
    answered. Another announced field concerns those who answered In.
    """
    user_ids: set[UUID] = set()
    for item in plan.occurrences:
        if item.action is PlanAction.KEEP or item.occurrence.is_cancelled:
            continue
        is_open = db.session.get_one(Occurrence, item.occurrence.id).rsvp_opens_at <= get_now()
        if not is_open and item.occurrence.rsvp_count == 0:
            continue
        concerns_all = not item.takes_place or bool(TIME_AND_VENUE_FIELDS & item.values.keys())
        is_announced = bool(ANNOUNCED_FIELDS & item.values.keys())
        for recipient in load_recipients(
            access.group.id, NotificationType.EVENT_STATUS, item.occurrence.id
        ):
            is_involved = recipient.answer is not None or (is_open and not recipient.is_read_only)
            is_concerned = (
                is_involved if concerns_all else is_announced and recipient.answer is Answer.IN
            )
            if is_concerned and (recipient.receives_push or recipient.receives_email):
                user_ids.add(recipient.user_id)
    return len(user_ids - {access.user.id})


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
