from collections import defaultdict

from sqlalchemy import select

from regulars.context import get_now
from regulars.domain.errors import RefusalError
from regulars.domain.limits import MAX_EMOJIS_PER_MESSAGE
from regulars.models import Message, Reaction, User, db
from regulars.schemas.chat import ReactionEvent, ReactionInput, ReactorListView, ReactorView
from regulars.services.accounts.member_names import load_member_names
from regulars.services.authorization import MessageAccess
from regulars.services.chat.channels import lock_message, record_change
from regulars.services.chat.message_views import build_chat_user_view, load_reactions
from regulars.services.realtime import emit_event


def set_reaction(access: MessageAccess, data: ReactionInput) -> ReactionEvent:
    """Add or remove the user's reaction. Repeating the request changes nothing."""
    message, user_id = access.message, access.user.id
    channel = lock_message(message)
    check_not_deleted(message)
    reaction = db.session.get(Reaction, (message.id, user_id, data.emoji))
    if data.is_selected == (reaction is not None):
        return build_reaction_event(message)

    if reaction is None:
        check_emoji_limit(message, data.emoji)
        db.session.add(
            Reaction(message_id=message.id, user_id=user_id, emoji=data.emoji, created_at=get_now())
        )
    else:
        db.session.delete(reaction)
    record_change(channel, message)
    event = build_reaction_event(message)
    emit_event(message.group_id, "reaction", event)
    return event


def check_not_deleted(message: Message) -> None:
    if message.is_deleted:
        raise RefusalError("message_deleted", "This message has been deleted")


def check_emoji_limit(message: Message, emoji: str) -> None:
    emojis = db.session.scalars(select(Reaction.emoji).filter_by(message_id=message.id).distinct())
    if len({emoji, *emojis}) > MAX_EMOJIS_PER_MESSAGE:
        raise RefusalError(
            "too_many_reactions",
            f"A message can have up to {MAX_EMOJIS_PER_MESSAGE} different reactions",
        )


def build_reaction_event(message: Message) -> ReactionEvent:
    return ReactionEvent(
        group_id=message.group_id,
        message_id=message.id,
        version=message.version,
        reactions=load_reactions([message.id])[message.id],
    )


def build_reactor_list(message: Message) -> ReactorListView:
    rows = db.session.execute(
        select(User, Reaction.emoji)
        .join(Reaction)
        .where(Reaction.message_id == message.id)
        .order_by(Reaction.created_at, Reaction.emoji)
    )
    emojis_by_user = defaultdict(list)
    for user, emoji in rows:
        emojis_by_user[user].append(emoji)
    names = load_member_names(message.group_id)
    items = [
        ReactorView(user=build_chat_user_view(user, names), emojis=emojis)
        for user, emojis in emojis_by_user.items()
    ]
    return ReactorListView(items=items, next_cursor=None)
