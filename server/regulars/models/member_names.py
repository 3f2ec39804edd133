from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Index,
    SQLColumnExpression,
    UniqueConstraint,
    and_,
    func,
    select,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from regulars.models.accounts import User
from regulars.models.base import Base, GroupId, UserId


class MemberName(Base):
    """A user's unique name in a group. It outlives the membership, as their messages do."""

    __tablename__ = "member_names"
    __table_args__ = (
        UniqueConstraint("group_id", "name_key"),
        Index(None, "group_id", "user_id", postgresql_where=text("suffix <> ''")),
    )

    group_id: Mapped[GroupId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    # Appended to User.display_name: "" or " #2".
    suffix: Mapped[str]
    # compute_name_key of the name with its suffix.
    name_key: Mapped[str]


# A literal, so that prepared statements can use the partial index.
HAS_SUFFIX = text("member_names.suffix <> ''")


def build_suffix_condition(
    group_id: SQLColumnExpression[UUID] | UUID, user_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    return and_(MemberName.group_id == group_id, MemberName.user_id == user_id, HAS_SUFFIX)


def build_suffix_column(
    group_id: SQLColumnExpression[UUID] | UUID, user_id: SQLColumnExpression[UUID]
) -> ColumnElement[str]:
    suffix = (
        select(MemberName.suffix)
        .where(build_suffix_condition(group_id, user_id))
        .correlate_except(MemberName)
    )
    return func.coalesce(suffix.scalar_subquery(), "")


def build_member_name_column(
    group_id: SQLColumnExpression[UUID] | UUID, user: type[User] = User
) -> ColumnElement[str]:
    """Return the name in `group_id` of the enclosing query's `user`, which may be an alias."""
    return user.display_name + build_suffix_column(group_id, user.id)
