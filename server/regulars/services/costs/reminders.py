"""A reminder that an admin sends to the members who owe money."""

from collections.abc import Collection, Mapping
from datetime import datetime, timedelta
from uuid import UUID

from regulars.context import get_now
from regulars.domain.enums import NotificationType, OutboxKind
from regulars.domain.errors import RefusalError
from regulars.models import Group, PaymentClaim
from regulars.services.accounts.recipients import load_recipients
from regulars.services.authorization import GroupAccess
from regulars.services.costs.ledger import (
    load_owed_by_user_id,
    load_pending_claims,
)
from regulars.services.outbox import enqueue_event
from regulars.services.realtime import emit_private_change

PAYMENT_REMINDER_INTERVAL = timedelta(days=3)


def compute_due_by_user_id(
    owed_by_user_id: Mapping[UUID | None, int], claims: Mapping[UUID, PaymentClaim]
) -> dict[UUID, int]:
    """Return the debts that remain if all pending `claims` are confirmed."""
    due_by_user_id = {
        user_id: owed_minor - (claims[user_id].amount_minor if user_id in claims else 0)
        for user_id, owed_minor in owed_by_user_id.items()
        if user_id is not None
    }
    return {user_id: due_minor for user_id, due_minor in due_by_user_id.items() if due_minor > 0}


def find_reachable_ids(group_id: UUID, user_ids: Collection[UUID]) -> set[UUID]:
    members = load_recipients(group_id, NotificationType.REMINDER, None, user_ids)
    return {member.user_id for member in members if member.is_reachable}


def compute_next_reminder_at(group: Group) -> datetime | None:
    """Return None if a reminder is allowed now."""
    if group.payment_reminder_sent_at is None:
        return None
    allowed_at = group.payment_reminder_sent_at + PAYMENT_REMINDER_INTERVAL
    return allowed_at if allowed_at > get_now() else None


def send_payment_reminder(access: GroupAccess) -> None:
    """The caller locks the group. The worker reads each amount when it sends the message."""
    group, now = access.group, get_now()
    if compute_next_reminder_at(group) is not None:
        raise RefusalError(
            "reminder_too_soon",
            f"A reminder was already sent in the last {PAYMENT_REMINDER_INTERVAL.days} days",
        )
    due_by_user_id = compute_due_by_user_id(
        load_owed_by_user_id(group.id), load_pending_claims(group.id)
    )
    if not find_reachable_ids(group.id, due_by_user_id.keys() - {access.user.id}):
        raise RefusalError("no_recipients", "No reminder was sent: there’s nobody it could reach")
    group.payment_reminder_sent_at = now
    enqueue_event(
        OutboxKind.PAYMENT_REMINDER,
        f"{group.id}:{now.isoformat()}",
        actor_id=access.user.id,
        payload={"group_id": str(group.id)},
    )
    emit_private_change(group.id, access.user.id)
