"""Sequence and version counters of a group's chat.

Every change locks the group's Channel row until the commit, so sequences and versions have no
gaps and become visible in order. It is the last lock taken: after user, group and occurrence.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from regulars.context import get_now
from regulars.models import Channel, Message, db

LOCK_CHANNEL = (
    select(Channel)
    .from_statement(
        insert(Channel)
        .values(group_id=bindparam("channel_id"))
        .on_conflict_do_update(
            index_elements=[Channel.group_id], set_={"group_id": Channel.group_id}
        )
        .returning(Channel)
    )
    .execution_options(populate_existing=True)
)


def lock_channel(group_id: UUID) -> Channel:
    """Lock the channel, creating it on first use."""
    channel: Channel = db.session.scalars(LOCK_CHANNEL, {"channel_id": group_id}).one()
    return channel


def get_last_sequence(group_id: UUID) -> int:
    return db.session.scalar(select(Channel.last_sequence).where(Channel.group_id == group_id)) or 0


def append_message(channel: Channel, **fields: Any) -> Message:
    channel.last_sequence += 1
    message = Message(
        group_id=channel.group_id,
        sequence=channel.last_sequence,
        **{"created_at": get_now()} | fields,
    )
    record_change(channel, message)
    db.session.add(message)
    db.session.flush()
    return message


def record_change(channel: Channel, message: Message) -> None:
    channel.version += 1
    message.version = channel.version


def lock_message(message: Message) -> Channel:
    """Lock the channel, read `message` again, and return the channel."""
    channel = lock_channel(message.group_id)
    db.session.refresh(message)
    return channel
