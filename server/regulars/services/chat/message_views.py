"""Builds MessageView, which is identical for every member apart from their own vote."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from regulars.domain.local_time import convert_to_local
from regulars.models import Block, Group, Message, Reaction, SocketConnection, User, db
from regulars.schemas.chat import (
    AnnouncementView,
    ChatUserView,
    MessageEvent,
    MessageView,
    QuoteView,
    ReactionView,
)
from regulars.services.accounts.member_names import MemberNames, load_member_names
from regulars.services.accounts.user_views import build_avatar_url
from regulars.services.chat.gifs import build_gif_view
from regulars.services.chat.join_views import load_new_members
from regulars.services.chat.photos import build_photo_view
from regulars.services.chat.poll_views import load_poll_views
from regulars.services.realtime import emit_event

QUOTE_LENGTH = 120

SELECT_MESSAGES = select(Message).options(
    joinedload(Message.sender),
    joinedload(Message.photo),
    joinedload(Message.poll),
    joinedload(Message.occurrence),
    joinedload(Message.reply_to).joinedload(Message.sender),
)
SELECT_BLOCKER_SOCKET_IDS = (
    select(SocketConnection.socket_id)
    .join(Block, Block.blocker_id == SocketConnection.user_id)
    .where(Block.blocked_id == bindparam("sender_id"))
)
SELECT_REACTIONS = (
    select(Reaction.message_id, Reaction.emoji, Reaction.user_id)
    .where(Reaction.message_id.in_(bindparam("message_ids", expanding=True)))
    .order_by(Reaction.created_at, Reaction.emoji)
)


def publish_message(message: Message) -> MessageView:
    """Send the `message` event to the group, except to those who have blocked the sender."""
    (view,) = build_message_views([message], db.session.get_one(Group, message.group_id))
    blocker_socket_ids: Sequence[str] = []
    if message.sender_id and not message.is_announcement:
        parameters = {"sender_id": message.sender_id}
        blocker_socket_ids = db.session.scalars(SELECT_BLOCKER_SOCKET_IDS, parameters).all()
    event = MessageEvent(group_id=message.group_id, message=view)
    emit_event(message.group_id, "message", event, skipped_socket_ids=blocker_socket_ids)
    return view


def build_message_views(
    messages: Sequence[Message], group: Group, viewer_id: UUID | None = None
) -> list[MessageView]:
    """Costs at most four queries if `messages` were loaded with SELECT_MESSAGES."""
    reactions = load_reactions([message.id for message in messages])
    new_members = load_new_members(messages, group.id)
    names = load_member_names(group.id)
    polls = [message.poll for message in messages if message.poll]
    poll_views = load_poll_views(polls, group, viewer_id)
    return [
        MessageView(
            id=message.id,
            group_id=message.group_id,
            sequence=message.sequence,
            version=message.version,
            kind=message.kind,
            client_id=message.client_id,
            sender=build_chat_user_view(message.sender, names) if message.sender else None,
            text=message.text,
            photo=build_photo_view(message.photo) if message.photo else None,
            gif=build_gif_view(message.gif) if message.gif else None,
            poll=poll_views.get(message.id),
            is_announcement=message.is_announcement,
            announcement=build_announcement_view(message, group.time_zone),
            new_members=new_members.get(message.id),
            reply_to=build_quote_view(message.reply_to, names) if message.reply_to else None,
            reactions=reactions[message.id],
            is_deleted=message.is_deleted,
            created_at=message.created_at,
        )
        for message in messages
    ]


def load_reactions(message_ids: Sequence[UUID]) -> dict[UUID, list[ReactionView]]:
    """Return the reactions of each message, in the order of their first use."""
    rows = db.session.execute(SELECT_REACTIONS, {"message_ids": message_ids})
    user_ids_by_reaction = defaultdict(list)
    for message_id, emoji, user_id in rows:
        user_ids_by_reaction[message_id, emoji].append(user_id)
    views: dict[UUID, list[ReactionView]] = {message_id: [] for message_id in message_ids}
    for (message_id, emoji), user_ids in user_ids_by_reaction.items():
        views[message_id].append(ReactionView(emoji=emoji, count=len(user_ids), user_ids=user_ids))
    return views


def build_chat_user_view(user: User, names: MemberNames) -> ChatUserView:
    return ChatUserView(
        id=user.id, display_name=names.get_name(user), avatar_url=build_avatar_url(user.avatar_key)
    )


def build_quote_view(message: Message, names: MemberNames) -> QuoteView:
    return QuoteView(
        id=message.id,
        sequence=message.sequence,
        kind=message.kind,
        sender=build_chat_user_view(message.sender, names) if message.sender else None,
        text=message.text[:QUOTE_LENGTH],
        is_deleted=message.is_deleted,
    )


def build_announcement_view(message: Message, time_zone: str) -> AnnouncementView | None:
    """Title and date are read from the occurrence, so that they follow its edits."""
    if message.occurrence is None or message.occurrence_status is None:
        return None
    return AnnouncementView(
        occurrence_id=message.occurrence.id,
        title=message.occurrence.title,
        local_starts_at=convert_to_local(message.occurrence.starts_at, time_zone),
        status=message.occurrence_status,
    )
