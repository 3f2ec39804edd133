"""Selects the composer for an event."""

from regulars.domain.enums import OutboxKind
from regulars.domain.notifications import DeliveryChannel
from regulars.services.notifications import chat_notices, occurrence_notices, rsvp_notices
from regulars.services.notifications.notices import AddressedNotices, NoticeScope

COMPOSER_BY_KIND = {
    **dict.fromkeys(
        occurrence_notices.COMPOSER_BY_KIND, occurrence_notices.compose_occurrence_notices
    ),
    OutboxKind.RSVP_CHANGED: rsvp_notices.compose_rsvp_notices,
    OutboxKind.CHAT_MESSAGE: chat_notices.compose_message_notices,
    OutboxKind.MESSAGE_REPORTED: chat_notices.compose_report_notices,
}
DIGEST_COMPOSER_BY_KIND = {
    OutboxKind.RSVP_CHANGED: rsvp_notices.compose_rsvp_digests,
    OutboxKind.CHAT_MESSAGE: chat_notices.compose_chat_digests,
}


def is_digest(kind: OutboxKind, channel: DeliveryChannel) -> bool:
    return channel is DeliveryChannel.EMAIL and kind in DIGEST_COMPOSER_BY_KIND


def compose_notices(scope: NoticeScope) -> AddressedNotices:
    """Return the notices that apply now. Nobody is notified of their own action."""
    return [
        (recipient, notice)
        for recipient, notice in COMPOSER_BY_KIND[scope.event.kind](scope)
        if recipient.user_id != scope.event.actor_id
    ]


def compose_channel_notices(scope: NoticeScope, channel: DeliveryChannel) -> AddressedNotices:
    if is_digest(scope.event.kind, channel):
        return DIGEST_COMPOSER_BY_KIND[scope.event.kind](scope)
    return compose_notices(scope)
