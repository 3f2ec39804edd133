"""Deleting an account with all its data."""

from collections.abc import Sequence

from sqlalchemy import delete, select, union, update

from regulars.context import get_now
from regulars.domain.enums import Role
from regulars.models import (
    EmailInvitation,
    Group,
    LedgerEntry,
    Membership,
    Occurrence,
    OutboxEvent,
    PaymentClaim,
    Rsvp,
    Session,
    User,
    db,
)
from regulars.services.accounts.accounts import revoke_emailed_links
from regulars.services.accounts.sessions import lock_user, revoke_sessions
from regulars.services.chat.channels import lock_channel
from regulars.services.groups.email_invitations import erase_invited_addresses
from regulars.services.groups.group_deletion import delete_group
from regulars.services.groups.memberships import end_membership
from regulars.services.groups.succession import find_successor, grant_admin_role
from regulars.services.occurrences.roster import delete_rsvp
from regulars.services.personal_data.chat_data import erase_user_chat_data, list_chat_group_ids
from regulars.services.personal_data.ledger_data import anonymize_ledger_entries
from regulars.services.realtime import emit_group_changed


def delete_account(user: User) -> None:
    """Tables that are not handled here are cleared by ON DELETE CASCADE."""
    groups = lock_affected_rows(user)
    for group in groups:
        membership = db.session.get(Membership, (group.id, user.id))
        if membership is not None:
            end_membership_or_delete_group(group, membership)
    delete_past_rsvps(user)
    anonymize_ledger_entries(user)
    erase_user_chat_data(user)
    erase_outbox_references(user)
    revoke_sessions(Session.user_id == user.id)
    revoke_emailed_links(user)
    if user.is_email_verified:
        erase_invited_addresses(EmailInvitation.email == user.email)
    db.session.execute(delete(User).where(User.id == user.id))


def lock_affected_rows(user: User) -> Sequence[Group]:
    """Lock the user, then all groups, occurrences and channels, and return the groups.

    Taking every lock first and by id keeps two deletions with common groups from deadlocking,
    and makes the user's concurrent writes wait until they find the account deleted.
    """
    lock_user(user)
    is_answered = Occurrence.id.in_(select(Rsvp.occurrence_id).where(Rsvp.user_id == user.id))
    group_ids = union(
        select(Membership.group_id).where(Membership.user_id == user.id),
        select(Occurrence.group_id).where(is_answered),
        select(LedgerEntry.group_id).where(LedgerEntry.user_id == user.id),
        select(PaymentClaim.group_id).where(PaymentClaim.user_id == user.id),
    )
    groups = db.session.scalars(
        select(Group)
        .where(Group.id.in_(group_ids))
        .order_by(Group.id)
        .with_for_update(key_share=True)
    ).all()
    db.session.execute(
        select(Occurrence.id)
        .where(
            Occurrence.group_id.in_([group.id for group in groups]),
            is_answered | (Occurrence.ends_at > get_now()),
        )
        .order_by(Occurrence.id)
        .with_for_update(key_share=True)
    )
    for group_id in sorted({group.id for group in groups} | list_chat_group_ids(user)):
        lock_channel(group_id)
    return groups


def end_membership_or_delete_group(group: Group, membership: Membership) -> None:
    """End `membership` and promote a successor, or delete `group` if it has no other member."""
    successor = find_successor(group.id, membership.user_id)
    if successor is None:
        delete_group(group, membership.user_id)
        return
    if membership.role is Role.ADMIN:
        grant_admin_role(successor, is_automatic=True)
    end_membership(membership, membership.user_id)


def delete_past_rsvps(user: User) -> None:
    """Delete the RSVPs of started occurrences, which `end_membership` retains."""
    rows = db.session.execute(
        select(Rsvp, Occurrence).join(Occurrence).where(Rsvp.user_id == user.id)
    ).all()
    for rsvp, occurrence in rows:
        delete_rsvp(occurrence, rsvp)
    for group_id in {occurrence.group_id for _, occurrence in rows}:
        emit_group_changed(group_id)


def erase_outbox_references(user: User) -> None:
    """Delete the events whose `subject` is the user, and clear `actor_id` in the others."""
    is_about_user = OutboxEvent.subject.in_([str(user.id), user.email])
    db.session.execute(delete(OutboxEvent).where(is_about_user))
    db.session.execute(
        update(OutboxEvent).where(OutboxEvent.actor_id == user.id).values(actor_id=None)
    )
