"""Selects the composer for an event."""

from sqlalchemy import exists, select

from regulars.domain.enums import OutboxKind
from regulars.domain.notifications import STATUS_KINDS, DeliveryChannel
from regulars.models import OutboxEvent, db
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
    return [] if is_superseded(scope.event) else compose_notices(scope)


def is_superseded(event: OutboxEvent) -> bool:
    """Return whether a later announcement replaces a status that is still waiting to be sent."""
    has_later_announcement = exists().where(
        OutboxEvent.occurrence_id == event.occurrence_id,
        OutboxEvent.kind == event.kind,
        OutboxEvent.id > event.id,
        OutboxEvent.is_announced,
    )
    return event.kind in STATUS_KINDS and bool(db.session.scalar(select(has_later_announcement)))
