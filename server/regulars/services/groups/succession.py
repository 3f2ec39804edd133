"""Choosing and promoting the member who succeeds an admin."""

from uuid import UUID, uuid4

from sqlalchemy import select

from regulars.context import get_now
from regulars.domain.enums import OutboxKind, Role
from regulars.models import IS_EARLIEST_MEMBERSHIP, Membership, User, db
from regulars.services.accounts.email_limits import consume_allowance
from regulars.services.outbox import enqueue_event
from regulars.services.realtime import emit_group_changed


def find_successor(group_id: UUID, admin_id: UUID) -> Membership | None:
    """Return the best membership to manage the group without `admin_id`, which may be an admin's.

    A member who is suspended, or for whom the group is read-only, is only a fallback. A
    placeholder member is never chosen.
    """
    has_premium = User.premium & (User.premium_until.is_(None) | (User.premium_until > get_now()))
    return db.session.scalar(
        select(Membership)
        .join(User)
        .where(Membership.group_id == group_id, Membership.user_id != admin_id)
        .where(~User.is_placeholder)
        .order_by(
            User.is_suspended,
            (has_premium | IS_EARLIEST_MEMBERSHIP).desc(),
            (Membership.role == Role.ADMIN).desc(),
            # Only a verified address gets the email about the new role.
            User.is_email_verified.desc(),
            Membership.joined_at,
            Membership.join_sequence,
        )
        .limit(1)
    )


def grant_admin_role(membership: Membership, *, is_automatic: bool) -> None:
    """Promote and notify the member, unless they are an admin. The caller has locked the group.

    `is_automatic` marks a succession that no admin chose.
    """
    if membership.role is Role.ADMIN:
        return
    membership.role = Role.ADMIN
    emit_group_changed(membership.group_id)
    if consume_allowance(f"{OutboxKind.ADMIN_ROLE_GRANTED}:{membership.user_id}"):
        payload = {
            "user_id": str(membership.user_id),
            "group_id": str(membership.group_id),
            "is_automatic": is_automatic,
        }
        enqueue_event(OutboxKind.ADMIN_ROLE_GRANTED, str(uuid4()), payload=payload)
