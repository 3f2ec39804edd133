"""Starting and ending a membership."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select

from regulars.context import get_now
from regulars.domain.attendance import is_flaky
from regulars.domain.enums import Role
from regulars.domain.errors import ForbiddenError
from regulars.domain.status import is_in_location_window
from regulars.domain.tier import can_add_group
from regulars.models import Group, Membership, Rsvp, RsvpLinkToken, SocketConnection, User, db
from regulars.schemas.events import GroupEvent
from regulars.services.accounts.member_names import assign_member_name
from regulars.services.chat.channels import get_last_sequence
from regulars.services.chat.votes import delete_open_votes
from regulars.services.groups.email_invitations import delete_user_invitation
from regulars.services.occurrences.attendance_history import load_latest_records
from regulars.services.occurrences.location_shares import delete_location_shares
from regulars.services.occurrences.occurrence_locks import lock_upcoming_occurrences
from regulars.services.occurrences.roster import delete_former_member_rsvp
from regulars.services.realtime import (
    emit_event,
    emit_group_changed,
    revoke_sockets,
    subscribe_user,
)

# `group.changed` makes every open app refetch the group, so only this many joins within
# JOIN_WINDOW emit it. The periodic refetch shows the others.
MAX_JOIN_REFETCH_COUNT = 10
JOIN_WINDOW = timedelta(minutes=2)


def count_members(group_id: UUID) -> int:
    statement = select(func.count()).where(Membership.group_id == group_id)
    return db.session.execute(statement).scalar_one()


def check_group_limit(user: User) -> None:
    """The caller holds the lock on `user`."""
    statement = select(func.count()).where(Membership.user_id == user.id)
    if not can_add_group(user.has_premium(get_now()), db.session.execute(statement).scalar_one()):
        raise ForbiddenError(
            "premium_required", "The free plan includes one group. Get Premium to be in more."
        )


def add_membership(user: User, group: Group, role: Role) -> None:
    """`flaky` is recomputed from the Attendance rows of any earlier membership."""
    db.session.add(
        Membership(
            group_id=group.id,
            user_id=user.id,
            role=role,
            joined_at=get_now(),
            flaky=is_flaky(load_latest_records(group.id, [user.id])[user.id]),
            last_read_sequence=get_last_sequence(group.id),
        )
    )
    assign_member_name(group.id, user)
    delete_user_invitation(group.id, user.id)
    subscribe_user(user.id, group.id)
    if count_recent_joins(group.id) <= MAX_JOIN_REFETCH_COUNT:
        emit_group_changed(group.id)


def count_recent_joins(group_id: UUID) -> int:
    statement = select(func.count()).where(
        Membership.group_id == group_id, Membership.joined_at > get_now() - JOIN_WINDOW
    )
    return db.session.execute(statement).scalar_one()


def end_membership(membership: Membership, actor_id: UUID) -> None:
    """Delete a membership with its future RSVPs, locations, link tokens and subscriptions.

    The caller holds the lock on the group.
    """
    group_id, user_id = membership.group_id, membership.user_id
    now = get_now()
    occurrences = lock_upcoming_occurrences(group_id)
    db.session.delete(membership)
    # A member who changed their address to an invited one could otherwise rejoin with its link.
    delete_user_invitation(group_id, user_id)
    emit_event(user_id, "membership.ended", GroupEvent(group_id=group_id))
    revoke_sockets(SocketConnection.user_id == user_id)

    future_occurrences = {
        occurrence.id: occurrence for occurrence in occurrences if occurrence.starts_at > now
    }
    db.session.execute(
        delete(RsvpLinkToken).where(
            RsvpLinkToken.user_id == user_id, RsvpLinkToken.occurrence_id.in_(future_occurrences)
        )
    )
    rsvps = db.session.scalars(
        select(Rsvp).where(Rsvp.user_id == user_id, Rsvp.occurrence_id.in_(future_occurrences))
    ).all()
    for rsvp in rsvps:
        delete_former_member_rsvp(future_occurrences[rsvp.occurrence_id], rsvp, actor_id)
    for occurrence in occurrences:
        if is_in_location_window(occurrence, now):
            delete_location_shares(occurrence, user_id)
    delete_open_votes(group_id, user_id)
    emit_group_changed(group_id)
