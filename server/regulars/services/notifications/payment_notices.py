"""Payment reminders, and the rejection of a claimed payment. Amounts are read at sending."""

from collections.abc import Mapping
from uuid import UUID

from regulars.context import build_public_url
from regulars.domain.enums import NotificationType, OutboxKind
from regulars.domain.money import format_amount
from regulars.models import PaymentClaim, db
from regulars.services.accounts.recipients import Recipient
from regulars.services.costs.ledger import load_owed_by_user_id, load_pending_claims
from regulars.services.costs.reminders import compute_due_by_user_id
from regulars.services.notifications.notices import (
    EmailButton,
    EmailRow,
    Notice,
    NoticeContext,
    Rule,
    cache_per_context,
)


@cache_per_context
def load_claims(context: NoticeContext) -> Mapping[UUID, PaymentClaim]:
    return load_pending_claims(context.group.id)


@cache_per_context
def load_due_amounts(context: NoticeContext) -> Mapping[UUID, int]:
    user_ids = [member.user_id for member in context.members]
    owed_by_user_id = load_owed_by_user_id(context.group.id, user_ids)
    return compute_due_by_user_id(owed_by_user_id, load_claims(context))


def has_amount_due(context: NoticeContext, member: Recipient) -> bool:
    return member.user_id in load_due_amounts(context)


def compose_reminder(context: NoticeContext, recipient: Recipient) -> Notice:
    group = context.group
    due = format_amount(load_due_amounts(context)[recipient.user_id], group.currency)
    body = f"You have {due} to pay in {group.name}"
    if claim := load_claims(context).get(recipient.user_id):
        body += f", besides the {format_amount(claim.amount_minor, group.currency)} you reported"
    body += ". Once you’ve paid, say so on your balance."
    return build_notice(context, f"{due} to pay", body)


@cache_per_context
def find_rejected_claim(context: NoticeContext) -> PaymentClaim | None:
    claim_id = context.event.payload["claim_id"]
    return db.session.get(PaymentClaim, claim_id, populate_existing=True)


def is_rejected_claimant(context: NoticeContext, member: Recipient) -> bool:
    claim = find_rejected_claim(context)
    return claim is not None and claim.user_id == member.user_id


def compose_rejection(context: NoticeContext, recipient: Recipient) -> Notice:
    claim = db.session.get_one(PaymentClaim, context.event.payload["claim_id"])
    amount = format_amount(claim.amount_minor, context.group.currency)
    body = f"An admin of {context.group.name} couldn’t find your payment of {amount}."
    return build_notice(context, "Payment not received", f"{body} Please check with them.")


def build_notice(context: NoticeContext, heading: str, body: str) -> Notice:
    group = context.group
    instructions, path = group.payment_instructions, f"/groups/{group.id}/balance"
    return Notice(
        title=f"{heading}: {group.name}",
        heading=heading,
        body=body,
        path=path,
        button=EmailButton("See your balance", build_public_url(path)),
        rows=[EmailRow("How to pay", instructions)] if instructions else [],
    )


RULES = {
    OutboxKind.PAYMENT_REMINDER: Rule(
        NotificationType.REMINDER, has_amount_due, compose_reminder, ignores_group_switch=True
    ),
    # Not a Reminder, which a member may have switched off, and whose push needs Premium.
    OutboxKind.PAYMENT_CLAIM_REJECTED: Rule(
        NotificationType.EVENT_STATUS,
        is_rejected_claimant,
        compose_rejection,
        ignores_group_switch=True,
    ),
}
