"""One message for all of a group's recent edits, cancellations and restorations."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from regulars.domain.date_styles import DateStyle
from regulars.domain.enums import (
    Answer,
    NotificationType,
    OutboxKind,
    RsvpSource,
    StandingChoice,
    Status,
)
from regulars.domain.local_time import convert_to_local
from regulars.domain.revisions import ChangeKind, OccurrenceChange, is_threshold_crossed
from regulars.domain.shortfalls import compute_shortfall, is_short
from regulars.domain.status import is_accepting_rsvps
from regulars.models import Occurrence, Rsvp, StandingAnswer, db
from regulars.models.conditions import build_id_condition
from regulars.services.accounts.recipients import Recipient
from regulars.services.notifications import revision_text
from regulars.services.notifications.notices import (
    EmailRow,
    Notice,
    NoticeContext,
    Rule,
    cache_per_context,
)
from regulars.services.notifications.preferences import load_disabled_types
from regulars.services.notifications.revision_announcements import load_announced_changes

# A notice of these kinds states that the recipient's RSVP is retained.
REPEATS_ANSWER_KINDS = (ChangeKind.MOVED, ChangeKind.RESTORED)
MAX_PUSH_ROW_COUNT = 3
STANDING_HINT = "Your usual answer is still Always in. Change it if this no longer suits you."


class StoredAnswer(NamedTuple):
    answer: Answer
    source: RsvpSource
    waitlist_position: int | None


@dataclass(frozen=True)
class AnnouncedChange:
    change: OccurrenceChange
    # None if the occurrence was removed.
    occurrence: Occurrence | None
    rsvp_by_user_id: dict[UUID, StoredAnswer]
    # For the occurrence's series.
    standing_answer_by_user_id: dict[UUID, StandingChoice]

    def get_answer(self, member: Recipient) -> Answer | None:
        rsvp = self.rsvp_by_user_id.get(member.user_id)
        return rsvp.answer if rsvp else None

    def get_standing_answer(self, member: Recipient) -> StandingChoice:
        return self.standing_answer_by_user_id.get(member.user_id, StandingChoice.ASK)


def is_revision_recipient(context: NoticeContext, member: Recipient) -> bool:
    return len(list_member_changes(context, member)) > 0


def compose_revisions(context: NoticeContext, recipient: Recipient) -> Notice:
    items = list_member_changes(context, recipient)
    if len(items) == 1:
        return compose_single_change(context, recipient, items[0])
    return compose_multiple_changes(context, recipient, items)


def compose_single_change(
    context: NoticeContext, recipient: Recipient, item: AnnouncedChange
) -> Notice:
    change, occurrence, style = item.change, item.occurrence, context.get_date_style(recipient)
    heading = revision_text.format_heading([change])
    requests_rsvp = can_request_revised_rsvp(context, recipient, item)
    lines = [describe_item(item, style), *list_standing_hints(recipient, [item])]
    answer_text = describe_member_answer(context, recipient, item)
    if requests_rsvp:
        lines.append("Can you make it?")
    elif answer_text:
        lines.append(answer_text)
    elif occurrence and change.is_automatic_cancellation and recipient.can_manage_group:
        lines.append("To go ahead anyway, undo the cancellation in the app.")
    return Notice(
        title=f"{heading}: {revision_text.format_label(change, style)}",
        heading=heading,
        body="\n".join(lines),
        path=f"/events/{occurrence.id}" if occurrence else f"/groups/{context.group.id}",
        card=context.build_card(recipient, occurrence) if occurrence else None,
        requests_rsvp=requests_rsvp,
        offers_out=can_offer_out(context, recipient, item),
        occurrence=occurrence,
    )


def compose_multiple_changes(
    context: NoticeContext, recipient: Recipient, items: Sequence[AnnouncedChange]
) -> Notice:
    """The In and Out buttons answer the first of the occurrences that request an RSVP."""
    changes, style = [item.change for item in items], context.get_date_style(recipient)
    heading = revision_text.format_heading(changes)
    titles = {change.previous.title for change in changes}
    subject = titles.pop() if len(titles) == 1 else context.group.name
    rows = [
        EmailRow(
            revision_text.format_row_label(item.change, style),
            "\n".join(
                [describe_item(item, style), describe_member_answer(context, recipient, item)]
            ).rstrip(),
            out_occurrence=item.occurrence if can_offer_out(context, recipient, item) else None,
        )
        for item in items
    ]
    occurrence = next(
        (item.occurrence for item in items if can_request_revised_rsvp(context, recipient, item)),
        None,
    )
    card = context.build_card(recipient, occurrence) if occurrence else None
    question = [f"Can you make {card.date_label} at {card.start_label}?"] if card else []
    sentences = [*list_standing_hints(recipient, items), *question]
    return Notice(
        title=f"{heading}: {subject}, {len(changes)} dates",
        heading=heading,
        body=" ".join([f"This affects {len(changes)} dates in {context.group.name}.", *sentences]),
        push_body="\n".join(
            [*sentences, *(f"{row.label}\n{row.text}" for row in rows[:MAX_PUSH_ROW_COUNT])]
        ),
        path=f"/groups/{context.group.id}",
        card=card,
        rows=rows,
        requests_rsvp=occurrence is not None,
        occurrence=occurrence,
    )


def describe_item(item: AnnouncedChange, style: DateStyle) -> str:
    """The status after a new threshold is read at send time, since RSVPs may have changed it."""
    change, occurrence = item.change, item.occurrence
    text = revision_text.describe_change(change, style)
    if occurrence is None or not is_threshold_crossed(change.previous, change.current):
        return text
    if occurrence.status is Status.CONFIRMED:
        return f"{text}\nIt’s on."
    shortfall = compute_shortfall(occurrence) if occurrence.status is Status.OPEN else 0
    return f"{text}\nIt needs {shortfall} more to go ahead." if shortfall > 0 else text


def describe_member_answer(context: NoticeContext, member: Recipient, item: AnnouncedChange) -> str:
    """Return "" if the member has no answer, or is asked for a new one."""
    rsvp = item.rsvp_by_user_id.get(member.user_id)
    if rsvp is None or item.change.kind not in REPEATS_ANSWER_KINDS:
        return ""
    if can_request_revised_rsvp(context, member, item):
        return ""
    return revision_text.describe_answer(*rsvp)


def list_standing_hints(member: Recipient, items: Sequence[AnnouncedChange]) -> list[str]:
    """Return `STANDING_HINT` if a change affects an automatic In that is still to come."""
    has_pending_in = any(
        item.change.affects_pending_in(item.get_standing_answer(member)) for item in items
    )
    return [STANDING_HINT] if has_pending_in else []


def list_member_changes(context: NoticeContext, member: Recipient) -> list[AnnouncedChange]:
    return [
        item
        for item in load_changes(context)
        if item.change.actor_ids != {member.user_id}
        and item.change.concerns_member(
            item.get_answer(member),
            item.get_standing_answer(member),
            is_muted=member.is_muted,
            is_read_only=member.is_read_only,
        )
    ]


def can_request_revised_rsvp(
    context: NoticeContext, member: Recipient, item: AnnouncedChange
) -> bool:
    """Members without an RSVP are asked, and so are those who answered Out for another day."""
    occurrence, change = item.occurrence, item.change
    if occurrence is None or member.is_read_only or not is_accepting_rsvps(occurrence, context.now):
        return False
    rsvp = item.rsvp_by_user_id.get(member.user_id)
    is_away = rsvp is not None and rsvp.source is RsvpSource.AWAY
    is_substitute = item.get_standing_answer(member) is StandingChoice.IF_NEEDED
    needs_substitutes = is_short(occurrence, context.now) and occurrence.request_time <= context.now
    if is_away or (is_substitute and not needs_substitutes):
        return False
    # After a revision that is still unannounced, the buttons would not match the message's text.
    is_outdated = occurrence.time_and_venue.differs_from(change.current.time_and_venue)
    if change.current.is_cancelled or is_outdated:
        return False
    previous_day, current_day = (
        convert_to_local(snapshot.time_and_venue.starts_at, context.group.time_zone).date()
        for snapshot in (change.previous, change.current)
    )
    answer = item.get_answer(member)
    return answer is None or (answer is Answer.OUT and previous_day != current_day)


def can_offer_out(context: NoticeContext, member: Recipient, item: AnnouncedChange) -> bool:
    """A member whose In is retained through a move or a restoration may no longer be free."""
    return (
        item.change.kind in REPEATS_ANSWER_KINDS
        and item.get_answer(member) is Answer.IN
        and item.occurrence is not None
        and is_accepting_rsvps(item.occurrence, context.now)
    )


@cache_per_context
def load_changes(context: NoticeContext) -> list[AnnouncedChange]:
    """The group's Event status switch applies only to `ChangeKind.EDITED`."""
    changes = load_announced_changes(context.event, context.group.id)
    if not changes:
        return []
    announces_edits = context.type not in load_disabled_types(context.group.id)
    items = []
    for change in changes:
        occurrence = db.session.get(Occurrence, change.occurrence_id, populate_existing=True)
        is_relevant = change.ends_at > context.now and (occurrence or change.current.is_cancelled)
        if is_relevant and (announces_edits or change.kind is not ChangeKind.EDITED):
            items.append(load_announced_change(context, change, occurrence))
    return items


def load_announced_change(
    context: NoticeContext, change: OccurrenceChange, occurrence: Occurrence | None
) -> AnnouncedChange:
    user_ids = [member.user_id for member in context.members]
    rsvps = db.session.execute(
        select(Rsvp.user_id, Rsvp.answer, Rsvp.source, Rsvp.waitlist_position).where(
            Rsvp.occurrence_id == change.occurrence_id, build_id_condition(Rsvp.user_id, user_ids)
        )
    ).all()
    standing_answers = db.session.execute(
        select(StandingAnswer.user_id, StandingAnswer.answer)
        .filter_by(series_id=occurrence and occurrence.series_id)
        .where(build_id_condition(StandingAnswer.user_id, user_ids))
    ).all()
    return AnnouncedChange(
        change,
        occurrence,
        rsvp_by_user_id={
            row.user_id: StoredAnswer(row.answer, row.source, row.waitlist_position)
            for row in rsvps
        },
        standing_answer_by_user_id=dict(standing_answers),
    )


RULES = {
    OutboxKind.OCCURRENCES_REVISED: Rule(
        NotificationType.EVENT_STATUS,
        is_revision_recipient,
        compose_revisions,
        ignores_group_switch=True,
    )
}
