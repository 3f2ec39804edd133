"""Other members' answers: one push each, and an hourly email digest."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby
from uuid import UUID

from sqlalchemy import Uuid, func, select

from regulars.context import get_now
from regulars.domain.enums import Answer, OutboxKind, Status
from regulars.domain.notifications import DIGEST_INTERVAL, compute_digest_start
from regulars.domain.status import ANSWERABLE_STATUSES
from regulars.models import Group, Membership, Occurrence, OutboxEvent, Rsvp, User, db
from regulars.services.notifications.emails import EmailRow
from regulars.services.notifications.notices import AddressedNotices, Notice, NoticeScope
from regulars.services.occurrences.occurrence_cards import build_occurrence_card, format_count

MAX_NAMES_PER_LINE = 20
ANSWER_LABELS = ("in", "on the waitlist", "out")


@dataclass(frozen=True)
class DigestAnswer:
    occurrence: Occurrence
    rsvp: Rsvp
    display_name: str
    # Who gave the answer during the hour: the member, or admins on their behalf.
    actor_ids: Sequence[UUID | None]


def compose_rsvp_notices(scope: NoticeScope) -> AddressedNotices:
    occurrence, payload = scope.occurrence, scope.event.payload
    # The payload is empty once the member's account is deleted.
    if occurrence is None or not payload:
        return []
    card = build_occurrence_card(scope.group, occurrence, get_now())
    row = db.session.execute(
        select(Rsvp, User.display_name)
        .join(User, User.id == Rsvp.user_id)
        .where(
            Rsvp.occurrence_id == occurrence.id,
            Rsvp.user_id == UUID(payload["user_id"]),
            Rsvp.answer == Answer(payload["answer"]),
        )
    ).first()
    if row is None or card.status not in ANSWERABLE_STATUSES:
        return []
    rsvp, display_name = row
    title = f"{format_party(display_name, rsvp)} is {describe_answer(rsvp)}"
    body = f"{card.title}, {card.date_label} · {card.roster_label} in"
    notice = Notice(title=title, heading=title, body=body, path=f"/events/{occurrence.id}")
    recipients = scope.load_recipients(Membership.user_id != rsvp.user_id)
    return [(recipient, notice) for recipient in recipients]


def compose_rsvp_digests(scope: NoticeScope) -> AddressedNotices:
    answers = load_digest_answers(scope)
    notices = []
    for recipient in scope.load_recipients():
        other_answers = [
            answer
            for answer in answers
            if recipient.user_id not in (answer.rsvp.user_id, *answer.actor_ids)
        ]
        if other_answers:
            notices.append((recipient, build_digest(scope.group, other_answers)))
    return notices


def load_digest_answers(scope: NoticeScope) -> list[DigestAnswer]:
    """Return the present answers of those who answered in the event's hour.

    The outbox says who did, because a queued answer's `updated_at` is the time of its tap.
    """
    start = compute_digest_start(scope.event.created_at)
    rows = db.session.execute(
        select(Occurrence, Rsvp, User.display_name, func.array_agg(OutboxEvent.actor_id))
        .select_from(OutboxEvent)
        .join(Occurrence, Occurrence.id == OutboxEvent.occurrence_id)
        .join(User, User.id == OutboxEvent.payload["user_id"].astext.cast(Uuid))
        .join(Rsvp, (Rsvp.occurrence_id == Occurrence.id) & (Rsvp.user_id == User.id))
        .where(
            OutboxEvent.kind == OutboxKind.RSVP_CHANGED,
            OutboxEvent.created_at >= start,
            OutboxEvent.created_at < start + DIGEST_INTERVAL,
            Occurrence.group_id == scope.group.id,
            Occurrence.status != Status.CANCELLED,
            Occurrence.ends_at > get_now(),
        )
        .group_by(Occurrence.id, Rsvp.occurrence_id, Rsvp.user_id, User.id)
        .order_by(Occurrence.starts_at, Occurrence.id, Rsvp.updated_at, User.display_name)
    )
    return [DigestAnswer(*row) for row in rows]


def build_digest(group: Group, answers: Sequence[DigestAnswer]) -> Notice:
    rows = []
    for occurrence, occurrence_answers in groupby(answers, lambda answer: answer.occurrence):
        card = build_occurrence_card(group, occurrence, get_now())
        label = f"{card.title}, {card.date_label} · {card.roster_label} in"
        rows.append(EmailRow(label, list_names(list(occurrence_answers))))
    heading = format_count(len(answers), "new answer")
    return Notice(
        title=f"{heading} in {group.name}",
        heading=heading,
        body=f"Here’s who answered in {group.name}.",
        path=f"/groups/{group.id}",
        rows=rows,
    )


def list_names(answers: Sequence[DigestAnswer]) -> str:
    lines = []
    for label in ANSWER_LABELS:
        names = [
            format_party(answer.display_name, answer.rsvp)
            for answer in answers
            if describe_answer(answer.rsvp) == label
        ]
        omitted_count = len(names) - MAX_NAMES_PER_LINE
        suffix = f" and {omitted_count} more" if omitted_count > 0 else ""
        if names:
            lines.append(f"{label.capitalize()}: {', '.join(names[:MAX_NAMES_PER_LINE])}{suffix}")
    return "\n".join(lines)


def describe_answer(rsvp: Rsvp) -> str:
    return "on the waitlist" if rsvp.waitlist_position is not None else rsvp.answer.value


def format_party(display_name: str, rsvp: Rsvp) -> str:
    return f"{display_name} (+{rsvp.guests})" if rsvp.guests > 0 else display_name
