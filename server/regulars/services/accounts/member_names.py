"""The names under which a group sees its members: "Sam", and "Sam #2" for a later Sam.

A suffix changes only when its own user changes their name or takes over a placeholder member.
"""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import bindparam, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from regulars.domain.member_names import choose_name_suffix, compute_name_key
from regulars.models import MemberName, Membership, Rsvp, User, db
from regulars.models.member_names import HAS_SUFFIX
from regulars.models.prepared_queries import PreparedQuery

SUFFIX_QUERY = PreparedQuery(
    select(MemberName.user_id, MemberName.suffix)
    .where(MemberName.group_id == bindparam("group_id"), HAS_SUFFIX)
    .execution_options(autoflush=False)
)


@dataclass(frozen=True)
class MemberNames:
    suffix_by_user_id: dict[UUID, str]
    # The session references entities weakly, so it would load an admin again for each RSVP.
    admin_by_id: dict[UUID, User | None] = field(default_factory=dict)

    def get_name(self, user: User) -> str:
        return user.display_name + self.suffix_by_user_id.get(user.id, "")

    def get_admin_name(self, rsvp: Rsvp) -> str | None:
        """Return the name of the admin who answered for the member, if one did."""
        admin_id = rsvp.answered_by_id if rsvp.is_answered_by_admin else None
        if admin_id is None:
            return None
        if admin_id not in self.admin_by_id:
            self.admin_by_id[admin_id] = db.session.get(User, admin_id)
        admin = self.admin_by_id[admin_id]
        return self.get_name(admin) if admin else None


def load_member_names(group_id: UUID) -> MemberNames:
    """Costs one query, which reads only the names that have a suffix, and flushes nothing."""
    return MemberNames(dict(SUFFIX_QUERY.load_rows(group_id=group_id)))


def load_placeholder_ids_by_name_key(group_id: UUID) -> dict[str, UUID]:
    """The key includes the name's suffix, so it identifies one member."""
    rows = db.session.execute(
        select(MemberName.name_key, MemberName.user_id)
        .join(User, User.id == MemberName.user_id)
        .join(Membership, Membership.user_id == User.id)
        .where(User.placeholder_group_id == group_id)
    )
    return dict(rows.all())


def assign_member_name(group_id: UUID, user: User) -> None:
    """A returning member keeps their name. The caller holds the lock on `user`."""
    similar_keys = select(MemberName.name_key).where(
        MemberName.group_id == group_id,
        MemberName.name_key.startswith(compute_name_key(user.display_name), autoescape=True),
    )
    # The insert does nothing if a concurrent transaction took the key, and the loop repeats.
    while db.session.get(MemberName, (group_id, user.id)) is None:
        suffix = choose_name_suffix(user.display_name, set(db.session.scalars(similar_keys)))
        db.session.execute(
            insert(MemberName)
            .values(
                group_id=group_id,
                user_id=user.id,
                suffix=suffix,
                name_key=compute_name_key(user.display_name + suffix),
            )
            .on_conflict_do_nothing()
        )


def assign_member_names(group_id: UUID, users: Sequence[User]) -> None:
    """Like `assign_member_name` for many new users, with one statement for the unused names."""
    assigned_ids = set(
        db.session.scalars(
            insert(MemberName).on_conflict_do_nothing().returning(MemberName.user_id),
            [
                {
                    "group_id": group_id,
                    "user_id": user.id,
                    "suffix": "",
                    "name_key": compute_name_key(user.display_name),
                }
                for user in users
            ],
        )
    )
    for user in users:
        if user.id not in assigned_ids:
            assign_member_name(group_id, user)


def release_name_suffix(group_id: UUID, user: User) -> None:
    """Remove the user's suffix if their name is free again. The caller holds the lock on `user`."""
    name_key = compute_name_key(user.display_name)
    other = aliased(MemberName)
    db.session.execute(
        update(MemberName)
        .filter_by(group_id=group_id, user_id=user.id)
        .where(~exists().where(other.group_id == group_id, other.name_key == name_key))
        .values(suffix="", name_key=name_key)
    )


def update_member_names(user: User) -> None:
    """Reassign the names that no longer match `user.display_name`, also in former groups."""
    member_names = db.session.scalars(
        select(MemberName).filter_by(user_id=user.id).order_by(MemberName.group_id)
    ).all()
    for member_name in member_names:
        if member_name.name_key != compute_name_key(user.display_name + member_name.suffix):
            db.session.delete(member_name)
            db.session.flush()
            assign_member_name(member_name.group_id, user)
