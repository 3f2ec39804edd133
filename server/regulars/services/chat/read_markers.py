from uuid import UUID

from sqlalchemy import bindparam, func, select, update

from regulars.models import IS_UNREAD, Membership, Message, db
from regulars.schemas.chat import ReadEvent
from regulars.services.authorization import GroupAccess
from regulars.services.chat.announcement_receipts import mark_seen_by_read_marker
from regulars.services.chat.channels import get_last_sequence
from regulars.services.realtime import emit_event

# The upper bound of an unread count, which the app shows as "99+".
MAX_UNREAD_COUNT = 100

UNREAD_MESSAGES = (
    select(Message.sequence)
    .where(IS_UNREAD)
    .order_by(Message.sequence)
    .limit(MAX_UNREAD_COUNT)
    .correlate(Membership)
    .subquery()
)
UNREAD_COUNT = select(func.count()).select_from(UNREAD_MESSAGES).scalar_subquery()
SELECT_UNREAD_COUNTS = select(Membership.group_id, UNREAD_COUNT).where(
    Membership.user_id == bindparam("user_id")
)
SELECT_UNREAD_COUNT = SELECT_UNREAD_COUNTS.where(Membership.group_id == bindparam("group_id"))


def count_unread_by_group(user_id: UUID) -> dict[UUID, int]:
    return dict(db.session.execute(SELECT_UNREAD_COUNTS, {"user_id": user_id}).all())


def count_unread(access: GroupAccess) -> int:
    parameters = {"user_id": access.user.id, "group_id": access.group.id}
    row = db.session.execute(SELECT_UNREAD_COUNT, parameters).first()
    return row[1] if row else 0


def move_read_marker(access: GroupAccess, sequence: int) -> ReadEvent:
    """`last_read_sequence` never decreases, and never exceeds the channel's `last_sequence`."""
    sequence = min(sequence, get_last_sequence(access.group.id))
    mark_seen_by_read_marker(access, sequence)
    db.session.execute(
        update(Membership)
        .filter_by(group_id=access.group.id, user_id=access.user.id)
        .where(Membership.last_read_sequence < sequence)
        .values(last_read_sequence=sequence)
    )
    event = ReadEvent(group_id=access.group.id, unread_count=count_unread(access))
    emit_event(access.user.id, "chat.read", event)
    return event
