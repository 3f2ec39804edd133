"""A new poll. It has its own type, because members without the app get no chat emails."""

from regulars.domain.date_labels import format_date, format_time
from regulars.domain.enums import NotificationType, OutboxKind
from regulars.models import Poll, db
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


RULES = {OutboxKind.POLL: Rule(NotificationType.POLL, is_poll_recipient, compose_poll)}
