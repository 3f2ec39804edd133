"""Chat: one push a message, an hourly email digest of unread messages, and reports."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import joinedload

from regulars.domain.enums import MessageKind, Role
from regulars.domain.notifications import DIGEST_INTERVAL, compute_digest_start
from regulars.models import IS_UNREAD, Membership, Message, MessageReport, db
from regulars.services.notifications.emails import EmailRow
from regulars.services.notifications.notices import AddressedNotices, Notice, NoticeScope
from regulars.services.occurrences.occurrence_cards import format_count

MAX_EXCERPT_LENGTH = 200
MAX_DIGEST_MESSAGE_COUNT = 5
ATTACHMENT_LABELS = {MessageKind.PHOTO: "Sent a photo", MessageKind.GIF: "Sent a GIF"}


def compose_message_notices(scope: NoticeScope) -> AddressedNotices:
    message = load_message(scope)
    if message is None:
        return []
    row = build_row(message)
    notice = Notice(
        title=scope.group.name,
        heading="New message",
        body=f"{row.label}: {row.text}",
        path=build_chat_path(scope),
    )
    is_unread = exists().where(Message.id == message.id, IS_UNREAD).correlate(Membership)
    return [(recipient, notice) for recipient in scope.load_recipients(is_unread)]


def compose_report_notices(scope: NoticeScope) -> AddressedNotices:
    """The reporter is not named, and an admin is not told of a report on their own message."""
    message = load_message(scope)
    if message is None:
        return []
    notice = Notice(
        title=f"A message was reported in {scope.group.name}",
        heading="A message was reported",
        body="Open the chat to delete the message or dismiss the report.",
        path=build_chat_path(scope),
        rows=[build_row(message)],
    )
    recipients = scope.load_recipients(
        Membership.role == Role.ADMIN,
        Membership.user_id != message.sender_id,
        exists().where(MessageReport.message_id == message.id, ~MessageReport.is_dismissed),
    )
    return [(recipient, notice) for recipient in recipients]


def compose_chat_digests(scope: NoticeScope) -> AddressedNotices:
    recipient_by_id = {recipient.user_id: recipient for recipient in scope.load_recipients()}
    start = compute_digest_start(scope.event.created_at)
    unread = (
        select(
            Membership.user_id,
            Message.id.label("message_id"),
            func.count().over(partition_by=Membership.user_id).label("unread_count"),
            func.row_number()
            .over(partition_by=Membership.user_id, order_by=Message.sequence.desc())
            .label("recency_rank"),
        )
        .join(Message, IS_UNREAD)
        .where(
            Membership.group_id == scope.group.id,
            Membership.user_id.in_(recipient_by_id),
            Message.created_at >= start,
            Message.created_at < start + DIGEST_INTERVAL,
        )
        .subquery()
    )
    rows_by_reader = defaultdict(list)
    for user_id, unread_count, message in db.session.execute(
        select(unread.c.user_id, unread.c.unread_count, Message)
        .join(Message, Message.id == unread.c.message_id)
        .where(unread.c.recency_rank <= MAX_DIGEST_MESSAGE_COUNT)
        .order_by(Message.sequence)
        .options(joinedload(Message.sender))
    ):
        rows_by_reader[user_id, unread_count].append(build_row(message))
    return [
        (recipient_by_id[user_id], build_digest(scope, unread_count, rows))
        for (user_id, unread_count), rows in rows_by_reader.items()
    ]


def build_digest(scope: NoticeScope, unread_count: int, rows: list[EmailRow]) -> Notice:
    heading = format_count(unread_count, "new message")
    return Notice(
        title=f"{heading} in {scope.group.name}",
        heading=heading,
        body=f"Here’s the latest from {scope.group.name}.",
        path=build_chat_path(scope),
        rows=rows,
    )


def load_message(scope: NoticeScope) -> Message | None:
    return db.session.scalar(
        select(Message)
        .where(Message.id == UUID(scope.event.payload["message_id"]), ~Message.is_deleted)
        .options(joinedload(Message.sender))
    )


def build_row(message: Message) -> EmailRow:
    text = message.text or ATTACHMENT_LABELS.get(message.kind, "")
    excerpt = text if len(text) <= MAX_EXCERPT_LENGTH else f"{text[:MAX_EXCERPT_LENGTH]}…"
    return EmailRow(message.sender.display_name if message.sender else "A former member", excerpt)


def build_chat_path(scope: NoticeScope) -> str:
    return f"/groups/{scope.group.id}?tab=chat"
