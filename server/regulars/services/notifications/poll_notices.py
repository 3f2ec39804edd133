"""A new poll, and the date that it chose.

They have their own type, because members without the app get no chat emails.
"""

from uuid import UUID

from sqlalchemy import func, select

from regulars.domain.date_labels import format_date, format_time
from regulars.domain.enums import NotificationType, OutboxKind, Status
from regulars.models import Occurrence, Poll, PollVote, db
from regulars.services.accounts.recipients import Recipient
from regulars.services.chat.poll_views import list_option_labels
from regulars.services.notifications.chat_notices import (
    build_chat_path,
    build_message_button,
    build_row,
    is_message_recipient,
    load_message,
)
from regulars.services.notifications.notices import (
    EmailRow,
    Notice,
    NoticeContext,
    Rule,
    cache_per_context,
)


@cache_per_context
def find_open_poll(context: NoticeContext) -> Poll | None:
    poll = db.session.get(Poll, load_message(context).id, populate_existing=True)
    return None if poll is None or poll.is_closed(context.now) else poll


def is_poll_recipient(context: NoticeContext, member: Recipient) -> bool:
    can_vote = find_open_poll(context) is not None and not member.is_read_only
    return can_vote and is_message_recipient(context, member)


def compose_poll(context: NoticeContext, recipient: Recipient) -> Notice:
    message, style = load_message(context), context.get_date_style(recipient)
    poll = db.session.get_one(Poll, message.id)
    instruction = "Pick any" if poll.is_multiple_choice else "Pick one"
    rows = [EmailRow(instruction, "\n".join(list_option_labels(poll, style)))]
    if poll.closes_at is not None:
        deadline = f"{format_date(poll.closes_at, style)}, {format_time(poll.closes_at, style)}"
        rows.append(EmailRow("Closes", deadline))
    return Notice(
        title=f"New poll in {context.group.name}",
        heading="New poll",
        body=f"{build_row(context, message).label} asks: {poll.question}",
        path=build_chat_path(context),
        rows=rows,
        button=build_message_button(context, recipient, "Vote"),
    )


@cache_per_context
def find_chosen_occurrence(context: NoticeContext) -> Occurrence | None:
    occurrence_id = UUID(context.event.payload["occurrence_id"])
    return db.session.get(Occurrence, occurrence_id, populate_existing=True)


@cache_per_context
def load_voter_ids(context: NoticeContext) -> set[UUID]:
    statement = select(PollVote.user_id).filter_by(poll_id=context.event.payload["poll_id"])
    return set(db.session.scalars(statement.where(func.cardinality(PollVote.option_indexes) > 0)))


def is_chosen_date_recipient(context: NoticeContext, member: Recipient) -> bool:
    """Once RSVP has opened or the occurrence is cancelled, another message names the date."""
    occurrence = find_chosen_occurrence(context)
    is_scheduled = occurrence is not None and occurrence.status is Status.SCHEDULED
    return is_scheduled and member.user_id in load_voter_ids(context)


def compose_chosen_date(context: NoticeContext, recipient: Recipient) -> Notice:
    occurrence = db.session.get_one(Occurrence, UUID(context.event.payload["occurrence_id"]))
    card = context.build_card(recipient, occurrence)
    opening_label = format_date(occurrence.rsvp_opens_at, context.get_date_style(recipient))
    return Notice(
        title=f"Date chosen: {card.title}, {card.date_label}",
        heading="We have a date",
        body=(
            f"{card.title} is on {card.date_label} at {card.start_label}, {card.venue_name}. "
            f"Your vote isn’t an answer: you can say if you’re in from {opening_label}."
        ),
        path=f"/events/{occurrence.id}",
        card=card,
        occurrence=occurrence,
    )


RULES = {
    OutboxKind.POLL: Rule(NotificationType.POLL, is_poll_recipient, compose_poll),
    OutboxKind.POLL_DATE_CHOSEN: Rule(
        NotificationType.POLL, is_chosen_date_recipient, compose_chosen_date
    ),
}
