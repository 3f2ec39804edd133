"""Sends a push to each device of a user, with email as the fallback."""

from dataclasses import replace

from flask import current_app

from regulars.adapters.push import (
    PushAction,
    PushPayload,
    PushRefusedError,
    PushToken,
    PushUnavailableError,
)
from regulars.context import get_adapters
from regulars.domain.enums import Answer, NotificationType
from regulars.domain.notifications import DeliveryChannel
from regulars.services.notifications.device_tokens import delete_refused_token, load_device_tokens
from regulars.services.notifications.digests import enqueue_digest
from regulars.services.notifications.expansion import add_deliveries
from regulars.services.notifications.notices import AddressedNotice
from regulars.services.notifications.rules import RULE_BY_KIND

MAX_PUSH_ATTEMPTS = 3
RSVP_CATEGORY_ID = "rsvp"
WAITLIST_CATEGORY_ID = "waitlist"
OUT_ACTION = PushAction(Answer.OUT, "Out")
ACTIONS_BY_CATEGORY_ID: dict[str | None, tuple[PushAction, ...]] = {
    None: (),
    RSVP_CATEGORY_ID: (PushAction(Answer.IN, "I’m in"), OUT_ACTION),
    WAITLIST_CATEGORY_ID: (PushAction(Answer.IN, "Join the waitlist"), OUT_ACTION),
}


def send_push(notice: AddressedNotice, attempt_count: int) -> None:
    """Raise `PushUnavailableError` if no device accepted the push and a retry may succeed."""
    sender, payload = get_adapters().push_sender, render_notice_push(notice)
    is_accepted = is_retryable = False
    if sender is not None:
        for device in load_device_tokens(notice.recipient.user_id):
            token, category_id = PushToken(device.token, device.platform), payload.category_id
            if category_id == WAITLIST_CATEGORY_ID and not device.has_waitlist_category:
                category_id = RSVP_CATEGORY_ID
            actions = ACTIONS_BY_CATEGORY_ID[category_id]
            try:
                sender.send(token, replace(payload, category_id=category_id), actions)
                is_accepted = True
            except PushRefusedError:
                delete_refused_token(token)
            # An undeclared error counts as PushUnavailableError, so that the fallback applies.
            except Exception as error:
                current_app.logger.warning("Push failed: %r", error)
                is_retryable = True
    if is_accepted:
        return
    if is_retryable and attempt_count < MAX_PUSH_ATTEMPTS:
        raise PushUnavailableError("No device accepted the push")
    if notice.recipient.accepts_email:
        add_fallback_email(notice)


def render_notice_push(addressed_notice: AddressedNotice) -> PushPayload:
    context, recipient, notice, rsvp_token, _ = addressed_notice
    occurrence_id = context.optional_occurrence.id if context.optional_occurrence else None
    # No later push replaces one that reports several dates, a removed date or a deleted group.
    is_standalone = context.type is NotificationType.EVENT_STATUS and (
        notice.rows or not occurrence_id
    )
    subject_id = context.event.id if is_standalone else occurrence_id or context.group.id
    card = context.build_card(recipient) if rsvp_token else None
    data = {
        "type": context.type,
        "userId": recipient.user_id,
        "groupId": context.group.id,
        "occurrenceId": occurrence_id,
        "path": notice.path or "/",
        "rsvpToken": rsvp_token,
        "occurrenceName": f"{card.title}, {card.date_label}" if card else None,
    }
    offers_waitlist = card is not None and card.is_full and not notice.offers_out
    category_id = WAITLIST_CATEGORY_ID if offers_waitlist else RSVP_CATEGORY_ID
    return PushPayload(
        title=notice.title,
        body=notice.push_body or notice.body,
        collapse_key=f"{subject_id}:{context.type}",
        category_id=category_id if rsvp_token else None,
        data={name: str(value) for name, value in data.items() if value is not None},
    )


def add_fallback_email(notice: AddressedNotice) -> None:
    context, targets = notice.context, [(notice.recipient, DeliveryChannel.EMAIL)]
    digest_kind = RULE_BY_KIND[context.event.kind].digest_kind
    if digest_kind is None:
        add_deliveries(context, targets, due_at=context.now)
    else:
        digest = enqueue_digest(digest_kind, context)
        add_deliveries(replace(context, event=digest), targets, due_at=digest.due_at)
