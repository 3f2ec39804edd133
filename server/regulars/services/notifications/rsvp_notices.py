"""Other members' RSVPs: one push each, and an hourly email digest."""

from collections.abc import Sequence
from itertools import groupby
from typing import NamedTuple

from sqlalchemy import ColumnElement, select

from regulars.domain.enums import NotificationType, OutboxKind, Status
from regulars.domain.status import ANSWERABLE_STATUSES
from regulars.models import Occurrence, Rsvp, User, db
from regulars.models.member_names import build_member_name_column
from regulars.services.accounts.recipients import Recipient
from regulars.services.notifications.digests import is_in_digest_hour
from regulars.services.notifications.notices import (
    EmailRow,
    Notice,
    NoticeContext,
    Rule,
    cache_per_context,
)
from regulars.services.occurrences.occurrence_cards import OccurrenceCard, format_count

MAX_NAMES_PER_LINE = 20
ANSWER_LABELS = ("in", "on the waitlist", "out")


class NamedRsvp(NamedTuple):
    occurrence: Occurrence
    rsvp: Rsvp
    display_name: str


def is_rsvp_recipient(context: NoticeContext, member: Recipient) -> bool:
    is_own_rsvp = str(member.user_id) == context.event.payload["user_id"]
    is_current = context.status in ANSWERABLE_STATUSES and load_event_rsvps(context) != []
    return is_current and not is_own_rsvp


def compose_rsvp(context: NoticeContext, recipient: Recipient) -> Notice:
    [entry] = load_event_rsvps(context)
    title = f"{format_party(entry)} is {format_answer(entry.rsvp)}"
    path = f"/events/{context.occurrence.id}"
    return Notice(
        title=title, heading=title, body=format_summary(context.build_card(recipient)), path=path
    )


def is_digest_recipient(context: NoticeContext, member: Recipient) -> bool:
    return any(is_by_other_user(entry.rsvp, member) for entry in load_digest_rsvps(context))


def compose_digest(context: NoticeContext, recipient: Recipient) -> Notice:
    group = context.group
    entries = [
        entry for entry in load_digest_rsvps(context) if is_by_other_user(entry.rsvp, recipient)
    ]
    rows = [
        EmailRow(
            format_summary(context.build_card(recipient, occurrence)),
            format_names(list(occurrence_entries)),
        )
        for occurrence, occurrence_entries in groupby(entries, lambda entry: entry.occurrence)
    ]
    heading = format_count(len(entries), "new answer")
    return Notice(
        title=f"{heading} in {group.name}",
        heading=heading,
        body=f"Here’s who answered in {group.name}.",
        path=f"/groups/{group.id}",
        rows=rows,
    )


def is_by_other_user(rsvp: Rsvp, member: Recipient) -> bool:
    return member.user_id not in (rsvp.user_id, rsvp.answered_by_id)


@cache_per_context
def load_event_rsvps(context: NoticeContext) -> list[NamedRsvp]:
    """Return the RSVP of the event, or nothing if its answer has changed since."""
    return load_rsvps(
        Rsvp.occurrence_id == context.occurrence.id,
        Rsvp.user_id == context.event.payload["user_id"],
        Rsvp.answer == context.event.payload["answer"],
    )


@cache_per_context
def load_digest_rsvps(context: NoticeContext) -> list[NamedRsvp]:
    return load_rsvps(
        Occurrence.group_id == context.group.id,
        Occurrence.status != Status.CANCELLED,
        Occurrence.ends_at > context.now,
        is_in_digest_hour(Rsvp.changed_at, context.event),
    )


def load_rsvps(*conditions: ColumnElement[bool]) -> list[NamedRsvp]:
    rows = db.session.execute(
        select(Occurrence, Rsvp, build_member_name_column(Occurrence.group_id))
        .join(Rsvp, Rsvp.occurrence_id == Occurrence.id)
        .join(User, User.id == Rsvp.user_id)
        .where(*conditions)
        .order_by(Occurrence.starts_at, Occurrence.id, Rsvp.updated_at, User.display_name)
        .execution_options(populate_existing=True)
    )
    return [NamedRsvp(*row) for row in rows]


def format_summary(card: OccurrenceCard) -> str:
    return f"{card.title}, {card.date_label} · {card.roster_label} in"


def format_names(entries: Sequence[NamedRsvp]) -> str:
    lines = []
    for label in ANSWER_LABELS:
        names = [format_party(entry) for entry in entries if format_answer(entry.rsvp) == label]
        omitted_count = len(names) - MAX_NAMES_PER_LINE
        suffix = f" and {omitted_count} more" if omitted_count > 0 else ""
        if names:
            lines.append(f"{label.capitalize()}: {', '.join(names[:MAX_NAMES_PER_LINE])}{suffix}")
    return "\n".join(lines)


def format_answer(rsvp: Rsvp) -> str:
    return "on the waitlist" if rsvp.waitlist_position is not None else rsvp.answer.value


def format_party(entry: NamedRsvp) -> str:
    guests = entry.rsvp.guests
    return f"{entry.display_name} (+{guests})" if guests > 0 else entry.display_name


RULES = {
    OutboxKind.RSVP_CHANGED: Rule(
        NotificationType.SOMEONE_RSVPED, is_rsvp_recipient, compose_rsvp, OutboxKind.RSVP_DIGEST
    ),
    OutboxKind.RSVP_DIGEST: Rule(
        NotificationType.SOMEONE_RSVPED, is_digest_recipient, compose_digest, is_email_only=True
    ),
}
