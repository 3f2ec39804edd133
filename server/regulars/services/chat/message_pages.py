"""Message pagination. The cost of a page does not depend on the channel's message count."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, exists, or_, select

from regulars.domain.enums import MessageKind
from regulars.models import Channel, JoinAnnouncement, Membership, Message, db
from regulars.schemas.chat import MessagePageView, MessageQuery
from regulars.services.authorization import GroupAccess
from regulars.services.chat.blocks import list_blocked_users
from regulars.services.chat.message_reports import count_reported_messages
from regulars.services.chat.message_views import SELECT_MESSAGES, build_message_views

MAX_CHANGE_COUNT = 200

IS_LISTED = or_(
    Message.kind != MessageKind.STATUS,
    Message.occurrence_id.is_not(None),
    exists().where(JoinAnnouncement.message_id == Message.id),
)


def build_message_page(access: GroupAccess, query: MessageQuery) -> MessagePageView:
    group = access.group
    # `version` is read before the messages, so a concurrent change is repeated and not skipped.
    version, last_read_sequence = db.session.execute(
        select(
            select(Channel.version).where(Channel.group_id == group.id).scalar_subquery(),
            select(Membership.last_read_sequence)
            .where(Membership.group_id == group.id, Membership.user_id == access.user.id)
            .scalar_subquery(),
        )
    ).one()
    blocked_user_ids = [user.id for user in list_blocked_users(access.user)]
    is_visible = (Message.group_id == group.id) & (
        Message.sender_id.is_(None)
        | Message.sender_id.not_in(blocked_user_ids)
        | Message.is_announcement
    )

    statement = SELECT_MESSAGES.where(is_visible, IS_LISTED).order_by(Message.sequence.desc())
    if query.cursor is not None:
        statement = statement.where(Message.sequence < query.cursor)
    rows = db.session.scalars(statement.limit(query.limit + 1)).all()
    messages = rows[: query.limit]
    oldest_sequence = messages[-1].sequence if messages else 0
    changes = load_changes(is_visible & (Message.sequence < oldest_sequence), query.since_version)
    return MessagePageView(
        items=build_message_views(messages, group, access.user.id),
        next_cursor=str(oldest_sequence) if len(rows) > query.limit else None,
        changes=None if changes is None else build_message_views(changes, group, access.user.id),
        version=version or 0,
        last_read_sequence=last_read_sequence or 0,
        blocked_user_ids=blocked_user_ids,
        reported_message_count=count_reported_messages(access),
    )


def load_changes(
    condition: ColumnElement[bool], since_version: int | None
) -> Sequence[Message] | None:
    if since_version is None:
        return None
    changes = db.session.scalars(
        SELECT_MESSAGES.where(condition, Message.version > since_version)
        .order_by(Message.version)
        .limit(MAX_CHANGE_COUNT + 1)
    ).all()
    return changes if len(changes) <= MAX_CHANGE_COUNT else None
