"""One message for a break, and one when it is undone. Both describe the state at send time."""

from collections.abc import Sequence
from datetime import date, time
from uuid import UUID

from sqlalchemy import select, true

from regulars.domain.breaks import compute_break_end, has_overlap
from regulars.domain.date_labels import format_date_range, format_day, format_time_and_venue
from regulars.domain.enums import Answer, NotificationType, OutboxKind, StandingChoice, Status
from regulars.domain.local_time import convert_to_instant
from regulars.domain.series_plan import get_local_date
from regulars.domain.status import is_accepting_rsvps
from regulars.models import Occurrence, Rsvp, Series, StandingAnswer, db
from regulars.models.conditions import build_id_condition
from regulars.schemas.breaks import BreakInput, BreakView
from regulars.services.accounts.recipients import Recipient
from regulars.services.notifications.notices import (
    EmailRow,
    Notice,
    NoticeContext,
    Rule,
    cache_per_context,
)
from regulars.services.notifications.revision_text import describe_answer
from regulars.services.series.break_coverage import load_breaks
from regulars.services.series.break_views import find_break_view, format_series_label

MAX_ROW_COUNT = 10


def is_break_recipient(context: NoticeContext, member: Recipient) -> bool:
    return load_break_view(context) is not None and is_affected_member(context, member)


def compose_break(context: NoticeContext, recipient: Recipient) -> Notice:
    scope, style, today = get_scope(context), context.get_date_style(recipient), get_today(context)
    subject, view = load_scope_label(context), load_break_view(context)
    dates = format_date_range(scope.start_date, scope.end_date, today, style)
    resume_date = view and view.resume_date
    lines = [f"{subject} takes a break: {dates}."]
    if scope.reason:
        lines.append(f"Reason: {scope.reason}")
    if resume_date:
        lines.append(f"Back on {format_day(resume_date, today, style)}.")
    else:
        lines.append("No date is planned after it yet.")
    rows = build_rows(context, recipient, "Still on", load_unaffected_occurrences(context))
    return Notice(
        title=f"Break: {subject}, {dates}",
        heading="Taking a break",
        body="\n".join(lines),
        push_body="\n".join([*lines, *format_first_row(rows)]),
        path=f"/groups/{context.group.id}",
        rows=rows,
    )


def is_undo_recipient(context: NoticeContext, member: Recipient) -> bool:
    ends_at = compute_break_end(get_scope(context).end_date, context.group.time_zone)
    return context.now < ends_at and is_affected_member(context, member)


def compose_undo(context: NoticeContext, recipient: Recipient) -> Notice:
    """The In and Out buttons are for the first open occurrence without an answer."""
    scope, style, today = get_scope(context), context.get_date_style(recipient), get_today(context)
    subject, restored = load_scope_label(context), load_restored_occurrences(context)
    occurrence = next(
        (item for item in restored if can_request_restored_rsvp(context, recipient, item)), None
    )
    card = context.build_card(recipient, occurrence) if occurrence else None
    dates = format_date_range(scope.start_date, scope.end_date, today, style)
    lines = [f"{subject} is no longer taking this break: {dates}."]
    lines += [
        f"Another break still applies: {format_date_range(start_date, end_date, today, style)}."
        for start_date, end_date in load_overlapping_ranges(context)
    ]
    question = [f"Can you make {card.date_label} at {card.start_label}?"] if card else []
    rows = build_rows(context, recipient, "Back on", restored)
    return Notice(
        title=f"Break called off: {subject}, {dates}",
        heading="The break is off",
        body="\n".join([*lines, *question]),
        push_body="\n".join([*lines, *(question or format_first_row(rows))]),
        path=f"/groups/{context.group.id}",
        card=card,
        rows=rows,
        requests_rsvp=occurrence is not None,
        occurrence=occurrence,
    )


def is_affected_member(context: NoticeContext, member: Recipient) -> bool:
    rsvps = load_rsvps(context).get(member.user_id, {}).values()
    return not member.is_muted or any(rsvp.answer is Answer.IN for rsvp in rsvps)


def can_request_restored_rsvp(
    context: NoticeContext, member: Recipient, occurrence: Occurrence
) -> bool:
    """`can_request_first_rsvp` for one of several occurrences, which `member` does not describe.

    A member who is away has an automatic RSVP by then.
    """
    return (
        is_accepting_rsvps(occurrence, context.now)
        and not member.is_read_only
        and occurrence.id not in load_rsvps(context).get(member.user_id, {})
        and (member.user_id, occurrence.series_id) not in load_substitutes(context)
    )


def can_offer_out(context: NoticeContext, member: Recipient, occurrence: Occurrence) -> bool:
    """A member whose In is retained may have made other plans during the break."""
    rsvp = load_rsvps(context).get(member.user_id, {}).get(occurrence.id)
    is_in = rsvp is not None and rsvp.answer is Answer.IN
    return is_in and is_accepting_rsvps(occurrence, context.now)


def describe_occurrence(context: NoticeContext, member: Recipient, occurrence: Occurrence) -> str:
    text = format_time_and_venue(occurrence.time_and_venue, context.get_date_style(member))
    rsvp = load_rsvps(context).get(member.user_id, {}).get(occurrence.id)
    if rsvp is None:
        return text
    return f"{text}\n{describe_answer(rsvp.answer, rsvp.source, rsvp.waitlist_position)}"


def build_rows(
    context: NoticeContext, member: Recipient, heading: str, occurrences: Sequence[Occurrence]
) -> list[EmailRow]:
    rows = [
        EmailRow(
            f"{heading}: {item.title}",
            describe_occurrence(context, member, item),
            out_occurrence=item if can_offer_out(context, member, item) else None,
        )
        for item in occurrences[:MAX_ROW_COUNT]
    ]
    omitted_count = len(occurrences) - len(rows)
    omitted_row = EmailRow(f"And {omitted_count} more", "See the group’s upcoming events.")
    return [*rows, omitted_row] if omitted_count > 0 else rows


def format_first_row(rows: Sequence[EmailRow]) -> list[str]:
    """Return the line that stands for `rows` in a push, or no line if there are none."""
    return [f"{row.label}, {row.text}" for row in rows[:1]]


def get_today(context: NoticeContext) -> date:
    return get_local_date(context.now, context.group.time_zone)


@cache_per_context
def get_scope(context: NoticeContext) -> BreakInput:
    return BreakInput.model_validate(context.event.payload["break"])


@cache_per_context
def load_break_view(context: NoticeContext) -> BreakView | None:
    return find_break_view(context.group, UUID(context.event.payload["break_id"]))


@cache_per_context
def load_scope_label(context: NoticeContext) -> str:
    series_id = get_scope(context).series_id
    if series_id is None:
        return context.group.name
    return format_series_label(db.session.get_one(Series, series_id), context.group)


@cache_per_context
def load_overlapping_ranges(context: NoticeContext) -> list[tuple[date, date]]:
    breaks = load_breaks(context.group)
    return [
        (item.start_date, item.end_date) for item in breaks if has_overlap(item, get_scope(context))
    ]


@cache_per_context
def load_unaffected_occurrences(context: NoticeContext) -> Sequence[Occurrence]:
    """Return what takes place despite the break: one-offs and restored dates."""
    scope, time_zone = get_scope(context), context.group.time_zone
    starts_at = max(context.now, convert_to_instant(scope.start_date, time.min, time_zone))
    return db.session.scalars(
        select(Occurrence)
        .where(Occurrence.group_id == context.group.id, Occurrence.status != Status.CANCELLED)
        .where(Occurrence.series_id == scope.series_id if scope.series_id else true())
        .where(Occurrence.starts_at >= starts_at)
        .where(Occurrence.starts_at < compute_break_end(scope.end_date, time_zone))
        .order_by(Occurrence.starts_at, Occurrence.id)
    ).all()


@cache_per_context
def load_restored_occurrences(context: NoticeContext) -> Sequence[Occurrence]:
    return db.session.scalars(
        select(Occurrence)
        .where(Occurrence.id.in_(list_occurrence_ids(context)))
        .where(Occurrence.status != Status.CANCELLED, Occurrence.ends_at > context.now)
        .order_by(Occurrence.starts_at, Occurrence.id)
        .execution_options(populate_existing=True)
    ).all()


@cache_per_context
def load_rsvps(context: NoticeContext) -> dict[UUID, dict[UUID, Rsvp]]:
    """Map each member's id to their RSVPs for the event's occurrences, by occurrence id."""
    statement = select(Rsvp).where(
        Rsvp.occurrence_id.in_(list_occurrence_ids(context)),
        build_id_condition(Rsvp.user_id, (member.user_id for member in context.members)),
    )
    rsvps_by_user_id: dict[UUID, dict[UUID, Rsvp]] = {}
    for rsvp in db.session.scalars(statement.execution_options(populate_existing=True)):
        rsvps_by_user_id.setdefault(rsvp.user_id, {})[rsvp.occurrence_id] = rsvp
    return rsvps_by_user_id


@cache_per_context
def load_substitutes(context: NoticeContext) -> set[tuple[UUID, UUID]]:
    """Return the user id and series id of each Only if needed in the group."""
    rows = db.session.execute(
        select(StandingAnswer.user_id, StandingAnswer.series_id).filter_by(
            group_id=context.group.id, answer=StandingChoice.IF_NEEDED
        )
    )
    return {(user_id, series_id) for user_id, series_id in rows}


def list_occurrence_ids(context: NoticeContext) -> list[UUID]:
    return [UUID(value) for value in context.event.payload["occurrence_ids"]]


EVENT_STATUS = NotificationType.EVENT_STATUS
RULES = {
    OutboxKind.BREAK_CREATED: Rule(
        EVENT_STATUS, is_break_recipient, compose_break, ignores_group_switch=True
    ),
    OutboxKind.BREAK_UNDONE: Rule(
        EVENT_STATUS, is_undo_recipient, compose_undo, ignores_group_switch=True
    ),
}
