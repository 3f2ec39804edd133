"""A block hides a user's messages from the blocker in every group, without a notification."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import distinct_on, insert

from regulars.context import get_now
from regulars.domain.errors import NotFoundError, RefusalError
from regulars.models import Block, Group, MemberName, Membership, Message, User, db
from regulars.schemas.chat import BlockedUserView, BlockListView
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
    """A block spans groups, so each user has their name in the blocker's earliest common group."""
    rows = db.session.execute(
        select(MemberName.user_id, MemberName.suffix, Group.name)
        .join(Block, Block.blocked_id == MemberName.user_id)
        .join(Membership, Membership.group_id == MemberName.group_id)
        .join(Group, Group.id == MemberName.group_id)
        .where(Block.blocker_id == blocker.id, Membership.user_id == blocker.id)
        .ext(distinct_on(MemberName.user_id))
        .order_by(MemberName.user_id, Membership.joined_at, Group.id)
    ).all()
    names = MemberNames({user_id: suffix for user_id, suffix, _ in rows})
    group_name_by_user_id = {user_id: group_name for user_id, _, group_name in rows}
    items = [
        BlockedUserView(
            **dict(build_chat_user_view(user, names)), group_name=group_name_by_user_id.get(user.id)
        )
        for user in list_blocked_users(blocker)
    ]
    return BlockListView(items=items, next_cursor=None)
