"""A block hides a user's messages from the blocker in every group, without a notification."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from regulars.context import get_now
from regulars.domain.errors import NotFoundError, RefusalError
from regulars.models import Block, MemberName, Membership, Message, User, db
from regulars.schemas.chat import BlockListView
from regulars.services.accounts.member_names import MemberNames
from regulars.services.chat.message_views import build_chat_user_view


def block_user(blocker: User, user_id: UUID) -> None:
    if user_id == blocker.id:
        raise RefusalError("cannot_block_self", "You can’t block yourself")
    if not has_common_group(blocker, user_id):
        raise NotFoundError
    db.session.execute(
        insert(Block)
        .values(blocker_id=blocker.id, blocked_id=user_id, created_at=get_now())
        .on_conflict_do_nothing()
    )


def has_common_group(viewer: User, user_id: UUID) -> bool:
    """Return whether `user_id` is a member or a message's sender in a group of `viewer`."""
    group_ids = select(Membership.group_id).filter_by(user_id=viewer.id).correlate(None)
    is_member = exists().where(Membership.user_id == user_id, Membership.group_id.in_(group_ids))
    is_sender = exists().where(Message.sender_id == user_id, Message.group_id.in_(group_ids))
    return db.session.execute(select(is_member | is_sender)).scalar_one()


def unblock_user(blocker: User, user_id: UUID) -> None:
    db.session.execute(delete(Block).filter_by(blocker_id=blocker.id, blocked_id=user_id))


def list_blocked_users(blocker: User) -> Sequence[User]:
    return db.session.scalars(
        select(User)
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == blocker.id)
        .order_by(User.display_name)
    ).all()


def build_block_list(blocker: User) -> BlockListView:
    names = load_blocked_names(blocker)
    items = [build_chat_user_view(user, names) for user in list_blocked_users(blocker)]
    return BlockListView(items=items, next_cursor=None)


def load_blocked_names(blocker: User) -> MemberNames:
    """A block spans groups, so a name is the one in the blocker's earliest group that has it."""
    rows = db.session.execute(
        select(MemberName.user_id, MemberName.suffix)
        .join(Block, Block.blocked_id == MemberName.user_id)
        .join(Membership, Membership.group_id == MemberName.group_id)
        .where(Block.blocker_id == blocker.id, Membership.user_id == blocker.id)
        .order_by(Membership.joined_at.desc())
    )
    return MemberNames(dict(rows.all()))
