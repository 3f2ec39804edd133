"""Sending and deleting messages."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select, update

from regulars.context import get_adapters
from regulars.domain.enums import MessageKind, OutboxKind
from regulars.domain.errors import ForbiddenError, InvalidFieldError
from regulars.models import Channel, Message, Photo, Poll, Reaction, db
from regulars.schemas.chat import MessageInput, MessageView
from regulars.schemas.media import GifView
from regulars.services.authorization import GroupAccess, MessageAccess
from regulars.services.chat.channels import append_message, lock_channel, lock_message
from regulars.services.chat.message_views import build_message_views, publish_message
from regulars.services.chat.photos import delete_photos
from regulars.services.outbox import enqueue_event
from regulars.services.realtime import emit_group_changed

# Gives an open chat time to update `last_read_sequence`, which suppresses the notification.
CHAT_NOTIFICATION_DELAY = timedelta(seconds=3)


def send_message(access: GroupAccess, data: MessageInput) -> MessageView:
    group, sender = access.group, access.user
    kind = get_message_kind(data)
    gif = load_gif(data.gif_id) if data.gif_id else None
    channel = lock_channel(group.id)
    if sent_message := find_sent_message(access, data.client_id):
        return sent_message

    message = append_message(
        channel,
        kind=kind,
        sender=sender,
        client_id=data.client_id,
        text=data.text,
        gif=gif,
        photo=load_unsent_photo(access, data.photo_id) if data.photo_id else None,
        reply_to=load_reply_target(group.id, data.reply_to_id) if data.reply_to_id else None,
    )
    enqueue_message_event(OutboxKind.CHAT_MESSAGE, message, sender.id, CHAT_NOTIFICATION_DELAY)
    return publish_message(message)


def find_sent_message(access: GroupAccess, client_id: str) -> MessageView | None:
    message = db.session.scalar(
        select(Message).filter_by(
            sender_id=access.user.id, group_id=access.group.id, client_id=client_id
        )
    )
    return build_message_views([message], access.group)[0] if message else None


def enqueue_message_event(
    kind: OutboxKind, message: Message, actor_id: UUID, delay: timedelta = timedelta()
) -> None:
    """Only the first event of `kind` is stored for a message."""
    payload = {"group_id": str(message.group_id), "message_id": str(message.id)}
    enqueue_event(kind, str(message.id), actor_id=actor_id, payload=payload, delay=delay)


def get_message_kind(data: MessageInput) -> MessageKind:
    if data.photo_id and data.gif_id:
        raise InvalidFieldError("gifId", "A message can have a photo or a GIF, but not both")
    if data.photo_id:
        return MessageKind.PHOTO
    if data.gif_id:
        return MessageKind.GIF
    if not data.text:
        raise InvalidFieldError("text", "Write a message first")
    return MessageKind.TEXT


def load_gif(gif_id: str) -> dict[str, Any]:
    gif = get_adapters().gif_search.get_gif(gif_id)
    if gif is None:
        raise InvalidFieldError("gifId", "This GIF is no longer available")
    return GifView.model_validate(gif).model_dump()


def load_unsent_photo(access: GroupAccess, photo_id: UUID) -> Photo:
    photo = db.session.scalar(
        select(Photo)
        .filter_by(id=photo_id, group_id=access.group.id, uploader_id=access.user.id)
        .where(~exists().where(Message.photo_id == Photo.id))
    )
    if photo is None:
        raise InvalidFieldError("photoId", "This photo is no longer available", "photo_expired")
    return photo


def load_reply_target(group_id: UUID, message_id: UUID) -> Message:
    message = db.session.scalar(select(Message).filter_by(id=message_id, group_id=group_id))
    if message is None or message.kind is MessageKind.STATUS:
        raise InvalidFieldError("replyToId", "The message you replied to is no longer available")
    return message


def delete_message(access: MessageAccess) -> MessageView:
    if access.message.sender_id != access.user.id and not access.is_admin:
        raise ForbiddenError("admin_required", "Only admins can delete other people’s messages")
    return erase_message(access.message)


def erase_message(message: Message) -> MessageView:
    erase_messages(lock_message(message), Message.id == message.id)
    db.session.refresh(message)
    if message.is_announcement:
        emit_group_changed(message.group_id)
    return publish_message(message)


def erase_messages(channel: Channel, condition: ColumnElement[bool]) -> None:
    """Remove the content, photos, polls and reactions of the matching messages, as one change."""
    condition &= Message.group_id == channel.group_id
    message_ids = select(Message.id).where(condition)
    db.session.execute(delete(Reaction).where(Reaction.message_id.in_(message_ids)))
    db.session.execute(delete(Poll).where(Poll.id.in_(message_ids)))
    delete_photos(Photo.id.in_(select(Message.photo_id).where(condition)))
    channel.version += 1
    db.session.execute(
        update(Message)
        .where(condition)
        .values(
            is_deleted=True,
            text="",
            gif=None,
            reply_to_id=None,
            occurrence_id=None,
            version=channel.version,
        )
    )
