"""Sending, unpinning and resending announcements. Each caller holds the lock on the group."""

from regulars.context import get_now
from regulars.domain.enums import MessageKind, OutboxKind
from regulars.domain.errors import RefusalError
from regulars.schemas.announcements import AnnouncementInput, ResendView
from regulars.schemas.chat import MessageView
from regulars.services.authorization import GroupAccess, MessageAccess
from regulars.services.chat.announcement_receipts import (
    is_pinned,
    list_reachable_user_ids,
    list_resend_user_ids,
    require_pinned,
)
from regulars.services.chat.channels import append_message, lock_channel
from regulars.services.chat.message_views import publish_message
from regulars.services.chat.messages import (
    enqueue_message_event,
    find_sent_message,
    load_reply_target,
)
from regulars.services.realtime import emit_group_changed


def send_announcement(access: GroupAccess, data: AnnouncementInput) -> MessageView:
    group = access.group
    channel = lock_channel(group.id)
    if sent_message := find_sent_message(access, data.client_id):
        return sent_message

    message = append_message(
        channel,
        kind=MessageKind.TEXT,
        is_announcement=True,
        sender=access.user,
        client_id=data.client_id,
        text=data.text,
        reply_to=load_reply_target(group.id, data.reply_to_id) if data.reply_to_id else None,
    )
    group.announcement_sequence, group.announcement_resent_at = message.sequence, None
    enqueue_message_event(OutboxKind.ANNOUNCEMENT, message, access.user.id)
    emit_group_changed(group.id)
    return publish_message(message)


def unpin_announcement(access: MessageAccess) -> None:
    """The message stays in the chat. A newer announcement stays pinned."""
    if is_pinned(access.group, access.message):
        access.group.announcement_sequence = None
        emit_group_changed(access.group.id)


def resend_announcement(access: MessageAccess) -> ResendView:
    require_pinned(access)
    if access.group.announcement_resent_at is not None:
        raise RefusalError("already_resent", "This announcement has already been resent")
    user_ids = list_resend_user_ids(access, list_reachable_user_ids(access.group))
    if not user_ids:
        raise RefusalError("no_recipients", "Everyone who can be notified has already seen it")
    access.group.announcement_resent_at = get_now()
    enqueue_message_event(OutboxKind.ANNOUNCEMENT_RESENT, access.message, access.user.id)
    emit_group_changed(access.group.id)
    return ResendView(recipient_count=len(user_ids))
