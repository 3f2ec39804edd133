"""Suspending an account. Its data stays, and its owner can still delete it on the web."""

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from regulars.domain.enums import Role
from regulars.models import Group, Membership, Session, SuspendedAddress, User, db
from regulars.services.accounts.accounts import find_user
from regulars.services.accounts.sessions import lock_user, revoke_sessions
from regulars.services.groups.succession import find_successor, grant_admin_role
from regulars.services.tokens import hash_token


def suspend_address(email: str) -> User | None:
    """Block the registration of `email`. Suspend and return its user, if it has one."""
    db.session.execute(
        insert(SuspendedAddress).values(email_hash=hash_token(email)).on_conflict_do_nothing()
    )
    user = find_user(email)
    if user is not None:
        lock_user(user)
        user.is_suspended = True
        promote_successors(user)
        revoke_sessions(Session.user_id == user.id)
    return user


def lift_suspension(email: str) -> bool:
    """Return whether `email` was suspended."""
    email_hash = db.session.scalar(
        delete(SuspendedAddress)
        .filter_by(email_hash=hash_token(email))
        .returning(SuspendedAddress.email_hash)
    )
    user = find_user(email)
    if user is None or not user.is_suspended:
        return email_hash is not None
    user.is_suspended = False
    return True


def promote_successors(user: User) -> None:
    """Give each group that `user` administers an admin who is not suspended, if it has none."""
    group_ids = db.session.scalars(
        select(Group.id)
        .join(Membership)
        .where(Membership.user_id == user.id, Membership.role == Role.ADMIN)
        .order_by(Group.id)
        .with_for_update(key_share=True, of=Group)
    ).all()
    for group_id in group_ids:
        successor = find_successor(group_id, user.id)
        if successor is not None and not db.session.get_one(User, successor.user_id).is_suspended:
            grant_admin_role(successor, is_automatic=True)
