"""Pages of users by name, for lists that can be as long as the group."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from regulars.models import MemberName, User, db
from regulars.schemas.chat import ChatUserPageView, ChatUserView
from regulars.services.accounts.user_views import build_avatar_url

PAGE_SIZE = 100


def build_user_page(
    group_id: UUID, condition: ColumnElement[bool], offset: int
) -> ChatUserPageView:
    """`condition` selects among the group's current and former members."""
    name = User.display_name + MemberName.suffix
    rows = db.session.execute(
        select(User.id, name, User.avatar_key)
        .join(MemberName, MemberName.user_id == User.id)
        .where(MemberName.group_id == group_id, condition)
        .order_by(func.lower(name), User.id)
        .offset(offset)
        .limit(PAGE_SIZE + 1)
    ).all()
    return ChatUserPageView(
        items=[
            ChatUserView(id=user_id, display_name=display_name, avatar_url=build_avatar_url(key))
            for user_id, display_name, key in rows[:PAGE_SIZE]
        ],
        next_cursor=str(offset + PAGE_SIZE) if len(rows) > PAGE_SIZE else None,
    )
