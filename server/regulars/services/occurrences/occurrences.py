"""Creating, editing, cancelling and restoring single occurrences."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import func, select, update

from regulars.context import get_now
from regulars.domain.enums import Status
from regulars.domain.errors import InvalidFieldError, RefusalError
from regulars.domain.limits import MAX_UPCOMING_ONE_OFFS_PER_GROUP
from regulars.domain.local_time import convert_to_instant, convert_to_local
from regulars.domain.overrides import compute_overridden_fields
from regulars.domain.revisions import ANNOUNCEMENT_DELAY
from regulars.domain.status import (
    FINAL_STATUSES,
    MIN_REMINDER_INTERVAL,
    compute_reminder_due_at,
    compute_status,
    is_in_location_window,
)
from regulars.models import Membership, Occurrence, Rsvp, RsvpLinkToken, Series, db
from regulars.schemas.occurrences import (
    DetailsInput,
    LeadTimesInput,
    OccurrenceEditInput,
    OccurrenceInput,
    OneOffInput,
)
from regulars.services.authorization import GroupAccess, OccurrenceAccess
from regulars.services.chat.polls import announce_chosen_date
from regulars.services.edit_conflicts import keep_omitted_details, merge_edit
from regulars.services.occurrences.automatic_answers import revise_automatic_answers
from regulars.services.occurrences.location_shares import delete_location_shares
from regulars.services.occurrences.occurrence_changes import publish_change
from regulars.services.occurrences.revisions import build_snapshot, record_revision
from regulars.services.occurrences.roster import delete_rsvp
from regulars.services.occurrences.roster_placement import advance_waitlist
from regulars.services.occurrences.shortfall_times import (
    derive_shortfall_times,
    revise_shortfall_times,
)
from regulars.services.realtime import emit_group_changed


def add_occurrence(*, decision_lead_hours: int = 0, **values: Any) -> Occurrence:
    """Add a scheduled occurrence; `process_due_occurrences` opens it when that is due."""
    now = get_now()
    occurrence = Occurrence(**values, decision_lead_hours=decision_lead_hours, revised_at=now)
    derive_times(occurrence, now)
    derive_shortfall_times(occurrence, now)
    db.session.add(occurrence)
    return occurrence


def revise_occurrence(
    occurrence: Occurrence, values: Mapping[str, Any], actor_id: UUID, *, stays_open: bool
) -> None:
    """Apply `values` to a locked occurrence. Every edit of one ends here.

    With `stays_open`, an open occurrence keeps accepting RSVPs however far it is postponed.
    """
    changed_fields = find_changed_fields(occurrence, values)
    if not changed_fields:
        return
    now, previous = get_now(), build_snapshot(occurrence)
    if changed_fields & {"starts_at", "duration_min"} and is_in_location_window(occurrence, now):
        # Members agreed to share their location for the previous times only.
        delete_location_shares(occurrence)
    if "starts_at" in changed_fields and occurrence.starts_at <= now:
        delete_former_member_rsvps(occurrence)
    for name in changed_fields:
        setattr(occurrence, name, values[name])
    revise_times(occurrence, changed_fields, now, stays_open=stays_open)
    revise_shortfall_times(occurrence, changed_fields, now)
    if "starts_at" in changed_fields:
        db.session.execute(
            update(RsvpLinkToken)
            .where(RsvpLinkToken.occurrence_id == occurrence.id)
            .values(expires_at=occurrence.starts_at)
        )

    entries = advance_waitlist(occurrence, actor_id)
    entries += revise_automatic_answers(occurrence, previous.time_and_venue.starts_at)
    publish_change(occurrence, actor_id=actor_id, entries=entries)
    record_revision(occurrence, previous, actor_id)


def revise_times(
    occurrence: Occurrence, changed_fields: set[str], now: datetime, *, stays_open: bool
) -> None:
    """Derive the times again, without skipping an unsent reminder or repeating a recent one."""
    previous_opens_at = occurrence.rsvp_opens_at
    previous_reminder_due_at = occurrence.reminder_due_at
    was_open = previous_opens_at <= now
    derive_times(occurrence, now)
    if stays_open and was_open:
        occurrence.rsvp_opens_at = min(previous_opens_at, occurrence.rsvp_opens_at)
    if not changed_fields & {"starts_at", "rsvp_lead_days", "reminder_lead_hours"}:
        occurrence.reminder_due_at = previous_reminder_due_at
    elif was_open and previous_reminder_due_at and is_past_reminder_time(occurrence, now):
        # A move can still be undone unannounced, so its reminder must not precede its message.
        is_moved = "starts_at" in changed_fields
        occurrence.reminder_due_at = now + ANNOUNCEMENT_DELAY if is_moved else now
    due_at, sent_at = occurrence.reminder_due_at, occurrence.reminder_sent_at
    if due_at and sent_at and due_at - sent_at < MIN_REMINDER_INTERVAL:
        occurrence.reminder_due_at = None


def is_past_reminder_time(occurrence: Occurrence, now: datetime) -> bool:
    lead_time = timedelta(hours=occurrence.reminder_lead_hours)
    return occurrence.starts_at - lead_time <= now < occurrence.starts_at


def delete_former_member_rsvps(occurrence: Occurrence) -> None:
    """Leaving keeps the RSVP of a started occurrence, which a postponement makes a future one."""
    member_ids = select(Membership.user_id).where(Membership.group_id == occurrence.group_id)
    rsvps = db.session.scalars(
        select(Rsvp).where(Rsvp.occurrence_id == occurrence.id, Rsvp.user_id.not_in(member_ids))
    )
    for rsvp in rsvps:
        delete_rsvp(occurrence, rsvp)


def find_changed_fields(occurrence: Occurrence, values: Mapping[str, Any]) -> set[str]:
    return {name for name, value in values.items() if getattr(occurrence, name) != value}


def create_one_off(access: GroupAccess, one_off: OneOffInput) -> Occurrence:
    one_off_count = db.session.execute(
        select(func.count()).where(
            Occurrence.group_id == access.group.id,
            Occurrence.series_id.is_(None),
            Occurrence.ends_at > get_now(),
        )
    ).scalar_one()
    if one_off_count >= MAX_UPCOMING_ONE_OFFS_PER_GROUP:
        raise RefusalError(
            "limit_reached",
            f"A group can have up to {MAX_UPCOMING_ONE_OFFS_PER_GROUP} upcoming one-off events",
        )
    occurrence = add_occurrence(
        **one_off.model_dump(exclude={"local_date", "start_local"}),
        group_id=access.group.id,
        starts_at=compute_future_start(one_off, access.group.time_zone),
    )
    db.session.flush()
    if one_off.poll_id is not None:
        announce_chosen_date(access, one_off.poll_id, occurrence)
    emit_group_changed(access.group.id)
    return occurrence


def edit_occurrence(access: OccurrenceAccess, edit: OccurrenceEditInput) -> None:
    occurrence = access.occurrence
    check_not_closed(occurrence)
    local_start = convert_to_local(occurrence.starts_at, access.group.time_zone)
    stored_values = {
        name: getattr(occurrence, name) for name in [*DetailsInput.model_fields, "note"]
    }
    stored_values |= {"local_date": local_start.date(), "start_local": local_start.time()}
    edit = merge_edit(keep_omitted_details(edit, stored_values), stored_values)
    values = edit.model_dump(exclude={"local_date", "start_local", *LeadTimesInput.model_fields})
    values |= edit.model_dump(include=set(LeadTimesInput.model_fields), exclude_none=True)
    if (edit.local_date, edit.start_local) != (local_start.date(), local_start.time()):
        check_attendance_unmarked(occurrence)
        values["starts_at"] = compute_future_start(edit, access.group.time_zone)
    if find_changed_fields(occurrence, values):
        update_overridden_fields(occurrence, values, access.group.time_zone)
        revise_occurrence(occurrence, values, access.user.id, stays_open=True)
        emit_group_changed(access.group.id)


def update_overridden_fields(
    occurrence: Occurrence, values: Mapping[str, Any], time_zone: str
) -> None:
    """Record which of `values`, about to be applied, differ from the occurrence's series."""
    if occurrence.series_id is None:
        return
    series = db.session.get_one(Series, occurrence.series_id)
    series_start = occurrence.recurrence_date and convert_to_instant(
        occurrence.recurrence_date, series.start_local, time_zone
    )
    occurrence.overridden_fields = compute_overridden_fields(
        occurrence.overridden_fields,
        previous_values={name: getattr(occurrence, name) for name in values},
        values=values,
        series_values=series.get_template_values() | {"starts_at": series_start, "note": ""},
    )


def remove_occurrence(occurrence: Occurrence, reason: str, actor_id: UUID) -> None:
    """Delete a locked occurrence without RSVPs, and announce that as a cancellation."""
    previous = build_snapshot(occurrence)
    occurrence.status, occurrence.cancel_reason = Status.CANCELLED, reason
    record_revision(occurrence, previous, actor_id)
    db.session.delete(occurrence)


def cancel_occurrence(
    occurrence: Occurrence, reason: str, actor_id: UUID | None, *, is_urgent: bool = False
) -> None:
    """With `is_urgent`, members are told without the delay in which an admin can undo it."""
    if occurrence.break_id is not None:
        # The cancellation then outlasts the break.
        occurrence.break_id, occurrence.cancel_reason = None, reason
    elif occurrence.status is Status.CANCELLED:
        return
    else:
        check_not_closed(occurrence)
        check_attendance_unmarked(occurrence)
        apply_cancellation(occurrence, reason, actor_id, is_urgent=is_urgent)
    emit_group_changed(occurrence.group_id)


def apply_cancellation(
    occurrence: Occurrence,
    reason: str,
    actor_id: UUID | None,
    *,
    is_urgent: bool = False,
    is_break_change: bool = False,
) -> None:
    previous, previous_status = build_snapshot(occurrence), occurrence.status
    occurrence.status = Status.CANCELLED
    occurrence.cancel_reason = reason
    record_revision(
        occurrence, previous, actor_id, is_urgent=is_urgent, is_break_change=is_break_change
    )
    publish_change(occurrence, actor_id=actor_id, previous_status=previous_status)


def restore_occurrence(occurrence: Occurrence, actor_id: UUID) -> None:
    """Undo a cancellation. The answers were kept, so they decide the status."""
    if occurrence.status is not Status.CANCELLED:
        return
    if get_now() >= occurrence.ends_at:
        raise RefusalError("event_closed", "This event is already over")
    apply_restoration(occurrence, actor_id)
    emit_group_changed(occurrence.group_id)


def apply_restoration(
    occurrence: Occurrence, actor_id: UUID, *, is_break_change: bool = False
) -> None:
    previous = build_snapshot(occurrence)
    occurrence.status = Status.SCHEDULED
    occurrence.cancel_reason, occurrence.break_id = "", None
    record_revision(occurrence, previous, actor_id, is_break_change=is_break_change)
    entries = advance_waitlist(occurrence, actor_id)
    publish_change(occurrence, actor_id=actor_id, entries=entries, previous_status=Status.CANCELLED)


def derive_times(occurrence: Occurrence, now: datetime) -> None:
    starts_at = occurrence.starts_at
    occurrence.ends_at = starts_at + timedelta(minutes=occurrence.duration_min)
    occurrence.rsvp_opens_at = starts_at - timedelta(days=occurrence.rsvp_lead_days)
    occurrence.reminder_due_at = compute_reminder_due_at(
        starts_at, occurrence.reminder_lead_hours, occurrence.rsvp_opens_at, now
    )


def compute_future_start(occurrence_input: OccurrenceInput, time_zone: str) -> datetime:
    starts_at = convert_to_instant(
        occurrence_input.local_date, occurrence_input.start_local, time_zone
    )
    if starts_at <= get_now():
        raise InvalidFieldError("localDate", "Choose a date and time in the future")
    return starts_at


def check_not_closed(occurrence: Occurrence) -> None:
    if compute_status(occurrence, get_now()) in FINAL_STATUSES:
        raise RefusalError("event_closed", "This event is closed")


def check_held(occurrence: Occurrence) -> None:
    if occurrence.is_not_held:
        raise RefusalError("event_not_held", "This event is marked as not held. Undo that first.")


def check_attendance_unmarked(occurrence: Occurrence) -> None:
    """Attendance can be saved from the start, and must not outlive a cancellation or a move."""
    check_held(occurrence)
    if occurrence.attendance_saved_at is not None:
        raise RefusalError(
            "attendance_saved",
            "Attendance is saved, so this event can’t be moved or cancelled. "
            "If it didn’t go ahead, mark it as not held.",
        )
