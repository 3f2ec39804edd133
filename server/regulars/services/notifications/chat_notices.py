"""Chat: one push per message, an hourly email digest of unread messages, and reports."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, select
from sqlalchemy.orm import joinedload

from regulars.domain.enums import MessageKind, NotificationType, OutboxKind
from regulars.domain.notifications import DeliveryChannel
from regulars.models import IS_UNREAD, Delivery, Membership, Message, MessageReport, OutboxEvent, db
from regulars.models.conditions import build_id_condition
from regulars.services.accounts.member_names import MemberNames, load_member_names
from regulars.services.accounts.recipients import Recipient
from regulars.services.chat.message_links import build_message_url
from regulars.services.notifications.digests import is_in_digest_hour
from regulars.services.notifications.notices import (
    EmailButton,
    EmailRow,
    Notice,
    NoticeContext,
    Rule,
    cache_per_context,
)
from regulars.services.occurrences.occurrence_cards import format_count
from regulars.services.outbox import build_deduplication_key

MAX_EXCERPT_LENGTH = 200
MAX_DIGEST_MESSAGE_COUNT = 5
ATTACHMENT_LABELS = {MessageKind.PHOTO: "Sent a photo", MessageKind.GIF: "Sent a GIF"}
# The kinds that email one message. The key of such an event is the message's id.
SINGLE_MESSAGE_KINDS = (
    OutboxKind.ANNOUNCEMENT,
    OutboxKind.ANNOUNCEMENT_RESENT,
    OutboxKind.POLL,
    OutboxKind.POLL_DATE_CHOSEN,
)


def is_message_recipient(context: NoticeContext, member: Recipient) -> bool:
    return member.user_id in load_message_unread_counts(context)


def compose_message(context: NoticeContext, recipient: Recipient) -> Notice:
    row = build_row(context, load_message(context))
    return Notice(
        title=context.group.name,
        heading="New message",
        body=f"{row.label}: {row.text}",
        path=build_chat_path(context),
    )


def is_digest_recipient(context: NoticeContext, member: Recipient) -> bool:
    return member.user_id in load_digest_unread_counts(context)


def compose_digest(context: NoticeContext, recipient: Recipient) -> Notice:
    latest_messages = db.session.scalars(
        select(Message)
        .join(Membership, IS_UNREAD)
        .where(
            Membership.group_id == context.group.id,
            Membership.user_id == recipient.user_id,
            build_digest_condition(context),
        )
        .order_by(Message.sequence.desc())
        .limit(MAX_DIGEST_MESSAGE_COUNT)
        .options(joinedload(Message.sender))
    ).all()
    heading = format_count(load_digest_unread_counts(context)[recipient.user_id], "new message")
    return Notice(
        title=f"{heading} in {context.group.name}",
        heading=heading,
        body=f"Here’s the latest from {context.group.name}.",
        path=build_chat_path(context),
        rows=[build_row(context, message) for message in reversed(latest_messages)],
    )


def is_report_recipient(context: NoticeContext, member: Recipient) -> bool:
    """Admins are recipients while the report is open, except the message's sender."""
    return (
        member.is_admin
        and has_open_report(context)
        and member.user_id != load_message(context).sender_id
    )


def compose_report(context: NoticeContext, recipient: Recipient) -> Notice:
    """The text omits the reporter's name."""
    return Notice(
        title=f"A message was reported in {context.group.name}",
        heading="A message was reported",
        body="Open the group to delete the message or dismiss the report.",
        path=build_chat_path(context),
        rows=[build_row(context, load_message(context))],
    )


@cache_per_context
def load_message(context: NoticeContext) -> Message:
    message_id = UUID(context.event.payload["message_id"])
    return db.session.get_one(Message, message_id, options=[joinedload(Message.sender)])


@cache_per_context
def has_open_report(context: NoticeContext) -> bool:
    reports = select(MessageReport).filter_by(
        message_id=context.event.payload["message_id"], is_dismissed=False
    )
    return (
        bool(db.session.scalar(select(reports.exists()))) and not load_message(context).is_deleted
    )


@cache_per_context
def load_message_unread_counts(context: NoticeContext) -> dict[UUID, int]:
    return load_unread_counts(context, Message.id == context.event.payload["message_id"])


@cache_per_context
def load_digest_unread_counts(context: NoticeContext) -> dict[UUID, int]:
    return load_unread_counts(context, build_digest_condition(context))


@cache_per_context
def build_digest_condition(context: NoticeContext) -> ColumnElement[bool]:
    """Match the hour's messages, except those that a Membership's user got in their own email."""
    is_in_hour = is_in_digest_hour(Message.created_at, context.event)
    keys = [
        func.concat(build_deduplication_key(kind, None, ""), Message.id)
        for kind in SINGLE_MESSAGE_KINDS
    ]
    rows = db.session.execute(
        select(Message.id, OutboxEvent.id)
        .join(OutboxEvent, OutboxEvent.deduplication_key.in_(keys))
        .where(Message.group_id == context.group.id, is_in_hour)
    )
    has_email = exists().where(
        Delivery.user_id == Membership.user_id, Delivery.channel == DeliveryChannel.EMAIL
    )
    return and_(
        is_in_hour,
        *(
            (Message.id != message_id) | ~has_email.where(Delivery.event_id == event_id)
            for message_id, event_id in rows
        ),
    )


def load_unread_counts(context: NoticeContext, condition: ColumnElement[bool]) -> dict[UUID, int]:
    """Count each member's unread messages that match `condition`, omitting counts of 0."""
    rows = db.session.execute(
        select(Membership.user_id, func.count())
        .join(Message, IS_UNREAD)
        .where(
            Membership.group_id == context.group.id,
            build_id_condition(Membership.user_id, (member.user_id for member in context.members)),
            condition,
        )
        .group_by(Membership.user_id)
    )
    return dict(rows.all())


@cache_per_context
def load_names(context: NoticeContext) -> MemberNames:
    return load_member_names(context.group.id)


def build_row(context: NoticeContext, message: Message) -> EmailRow:
    text = message.text or ATTACHMENT_LABELS.get(message.kind, "")
    excerpt = text if len(text) <= MAX_EXCERPT_LENGTH else f"{text[:MAX_EXCERPT_LENGTH]}…"
    name = load_names(context).get_name(message.sender) if message.sender else "A former member"
    return EmailRow(name, excerpt)


def build_message_button(context: NoticeContext, recipient: Recipient, label: str) -> EmailButton:
    url = build_message_url(load_message(context).id, recipient.user_id, recipient.email)
    return EmailButton(label, url)


def build_chat_path(context: NoticeContext) -> str:
    return f"/groups/{context.group.id}?tab=chat"


RULES = {
    OutboxKind.CHAT_MESSAGE: Rule(
        NotificationType.CHAT, is_message_recipient, compose_message, OutboxKind.CHAT_DIGEST
    ),
    OutboxKind.CHAT_DIGEST: Rule(
        NotificationType.CHAT, is_digest_recipient, compose_digest, is_email_only=True
    ),
    OutboxKind.MESSAGE_REPORTED: Rule(
        NotificationType.CHAT,
        is_report_recipient,
        compose_report,
        is_emailed_by_default=True,
        ignores_group_switch=True,
        ignores_mute=True,
        is_rate_limited=True,
    ),
}
