"""The status message that announces new members.

Consecutive joins share one message. Like every status message, it is never unread and sends no
notification.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select

from regulars.context import get_now
from regulars.domain.enums import MessageKind
from regulars.models import Channel, JoinAnnouncement, Message, db
from regulars.services.chat.channels import append_message, lock_channel, record_change
from regulars.services.chat.message_views import publish_message

MERGE_WINDOW = timedelta(hours=1)


def announce_join(group_id: UUID, user_id: UUID) -> None:
    channel = lock_channel(group_id)
    message = find_mergeable_message(channel)
    if message is None:
        message = append_message(channel, kind=MessageKind.STATUS)
    else:
        record_change(channel, message)
    db.session.merge(
        JoinAnnouncement(message_id=message.id, user_id=user_id, version=message.version)
    )
    publish_message(message)


def find_mergeable_message(channel: Channel) -> Message | None:
    """Return the channel's last message, if it announces joins and is within MERGE_WINDOW."""
    return db.session.scalar(
        select(Message).where(
            Message.group_id == channel.group_id,
            Message.sequence == channel.last_sequence,
            Message.created_at > get_now() - MERGE_WINDOW,
            exists().where(JoinAnnouncement.message_id == Message.id),
        )
    )
