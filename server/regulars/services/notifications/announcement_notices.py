"""An admin's announcement, and its one repetition for the members who have not seen it."""

from uuid import UUID

from regulars.domain.enums import NotificationType, OutboxKind
from regulars.services.accounts.recipients import Recipient
from regulars.services.chat.announcement_receipts import is_pinned, list_unseen_user_ids
from regulars.services.notifications.chat_notices import (
    build_chat_path,
    build_message_button,
    build_row,
    load_message,
)
from regulars.services.notifications.notices import (
    Notice,
    NoticeContext,
    Rule,
    cache_per_context,
)


def is_announcement_recipient(context: NoticeContext, member: Recipient) -> bool:
    return not load_message(context).is_deleted


def is_resend_recipient(context: NoticeContext, member: Recipient) -> bool:
    return member.user_id in load_resend_user_ids(context)


@cache_per_context
def load_resend_user_ids(context: NoticeContext) -> set[UUID]:
    message = load_message(context)
    return list_unseen_user_ids(message) if is_pinned(context.group, message) else set()


def compose_announcement(context: NoticeContext, recipient: Recipient) -> Notice:
    message = load_message(context)
    sender_name, excerpt, _ = build_row(context, message)
    is_resent = context.event.kind is OutboxKind.ANNOUNCEMENT_RESENT
    prefix = "In case you missed it" if is_resent else "Announcement"
    return Notice(
        title=f"{prefix}: {context.group.name}",
        heading=f"Announcement from {sender_name}",
        body=message.text,
        path=build_chat_path(context),
        push_body=f"{sender_name}: {excerpt}",
        button=build_message_button(context, recipient, "Open to mark as seen"),
    )


RULES = {
    kind: Rule(
        NotificationType.ANNOUNCEMENT, is_recipient, compose_announcement, ignores_group_switch=True
    )
    for kind, is_recipient in [
        (OutboxKind.ANNOUNCEMENT, is_announcement_recipient),
        (OutboxKind.ANNOUNCEMENT_RESENT, is_resend_recipient),
    ]
}
