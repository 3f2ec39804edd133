"""The new members that status messages announce."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Text, func, select
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by

from regulars.domain.enums import MessageKind
from regulars.models import JoinAnnouncement, Message, User, db
from regulars.models.member_names import build_member_name_column
from regulars.schemas.chat import NewMembersView

MAX_NAME_COUNT = 3


def load_new_members(messages: Sequence[Message], group_id: UUID) -> dict[UUID, NewMembersView]:
    """Return the views by message id, for those of `messages` that announce joins."""
    message_ids = [
        message.id
        for message in messages
        if message.kind is MessageKind.STATUS and message.occurrence_status is None
    ]
    if not message_ids:
        return {}
    newest_first = aggregate_order_by(
        build_member_name_column(group_id), JoinAnnouncement.version.desc()
    )
    names = func.array_agg(newest_first, type_=ARRAY(Text))
    rows = db.session.execute(
        select(JoinAnnouncement.message_id, func.count(), names[1:MAX_NAME_COUNT])
        .join(User)
        .where(JoinAnnouncement.message_id.in_(message_ids))
        .group_by(JoinAnnouncement.message_id)
    )
    return {
        message_id: NewMembersView(count=count, display_names=display_names)
        for message_id, count, display_names in rows
    }
