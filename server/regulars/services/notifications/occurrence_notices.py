"""Notifications about an occurrence. Each recipient rule precedes its wording function."""

from sqlalchemy import select

from regulars.domain.enums import Answer, NotificationType, OutboxKind, StandingChoice, Status
from regulars.domain.notifications import DeliveryChannel, is_late_change
from regulars.domain.shortfalls import compute_shortfall, is_short
from regulars.domain.status import FINAL_STATUSES, is_accepting_rsvps
from regulars.models import Delivery, OutboxEvent, db
from regulars.services.accounts.recipients import Recipient
from regulars.services.notifications.notices import Notice, NoticeContext, Rule, cache_per_context
from regulars.services.occurrences.substitute_requests import can_substitute
from regulars.services.outbox import build_deduplication_key


def can_request_first_rsvp(context: NoticeContext, member: Recipient) -> bool:
    """The rule of invitations and reminders, which ask only those who have never answered."""
    is_accepting = is_accepting_rsvps(context.occurrence, context.now)
    return is_accepting and member.answer is None and member.expects_invitations


def is_late_invitee(context: NoticeContext, member: Recipient) -> bool:
    is_invitee = str(member.user_id) == context.event.payload["user_id"]
    return (
        is_invitee and can_request_first_rsvp(context, member) and not was_invited(context, member)
    )


def was_invited(context: NoticeContext, member: Recipient) -> bool:
    """A push to a device that has since been unregistered does not count."""
    channels = list(DeliveryChannel) if member.receives_push else [DeliveryChannel.EMAIL]
    deliveries = (
        select(Delivery)
        .join(OutboxEvent)
        .where(Delivery.user_id == member.user_id, Delivery.channel.in_(channels))
        .where(
            OutboxEvent.occurrence_id == context.occurrence.id, OutboxEvent.id != context.event.id
        )
        .where(OutboxEvent.kind.in_([OutboxKind.RSVP_OPENED, OutboxKind.LATE_INVITATION]))
    )
    return bool(db.session.scalar(select(deliveries.exists())))


def compose_invitation(context: NoticeContext, recipient: Recipient) -> Notice:
    body = f"RSVP is open for {format_time_and_venue(context, recipient)}."
    return build_notice(context, recipient, "Are you in?", body)


def compose_rsvp_request(context: NoticeContext, recipient: Recipient) -> Notice:
    body = f"You haven’t answered for {format_time_and_venue(context, recipient)}."
    if compute_shortfall(context.occurrence) > 0:
        body += f" It needs {compute_shortfall(context.occurrence)} more to go ahead."
        body += describe_decision(context, recipient)
    return build_notice(context, recipient, "Can you make it?", body)


def is_reminder_recipient(context: NoticeContext, member: Recipient) -> bool:
    return is_accepting_rsvps(context.occurrence, context.now) and (
        member.answer is Answer.IN
        or can_request_first_rsvp(context, member)
        or (member.can_manage_group and compute_shortfall(context.occurrence) > 0)
    )


def compose_reminder(context: NoticeContext, recipient: Recipient) -> Notice:
    has_automatic_in = recipient.is_answer_automatic and recipient.answer is Answer.IN
    if recipient.can_manage_group and compute_shortfall(context.occurrence) > 0:
        warning = compose_shortfall_warning(context, recipient, "Still short")
        return append_automatic_in_hint(warning) if has_automatic_in else warning
    if recipient.answer is None:
        return compose_rsvp_request(context, recipient)
    position = recipient.waitlist_position
    state = "in" if position is None else f"number {position} on the waitlist"
    body = f"You’re {state} for {format_time_and_venue(context, recipient)}."
    notice = build_notice(context, recipient, "Coming up", body)
    if has_automatic_in:
        return append_automatic_in_hint(notice)
    return notice._replace(requests_rsvp=recipient.is_read_only, offers_out=True)


def append_automatic_in_hint(notice: Notice) -> Notice:
    """The member has not seen the automatic In yet, so the push gets the buttons too."""
    body = f"{notice.body} We answered for you automatically. If you can’t make it, choose Out."
    return notice._replace(body=body, requests_rsvp=True, offers_out=True)


def is_status_current(context: NoticeContext, member: Recipient) -> bool:
    """Removing the threshold also ends the confirmed status, and is not announced."""
    if (member.is_muted or member.is_away) and member.answer is not Answer.IN:
        return False
    if has_separate_message(context, member):
        return False
    status = context.status
    is_current = status == context.event.payload["status"]
    return is_current and (status is Status.CONFIRMED or compute_shortfall(context.occurrence) > 0)


def has_separate_message(context: NoticeContext, member: Recipient) -> bool:
    """Return whether a substitute request or a dropout alert reports this change to `member`."""
    is_substitute = member.standing_answer is StandingChoice.IF_NEEDED and member.answer is None
    if is_substitute and context.event.payload.get("requests_substitutes"):
        return True
    return is_dropout_alert_recipient(member) and is_caused_by_late_dropout(context)


def is_dropout_alert_recipient(member: Recipient) -> bool:
    is_muted = member.is_muted and member.answer is not Answer.IN
    return member.can_manage_group and not is_muted


@cache_per_context
def is_caused_by_late_dropout(context: NoticeContext) -> bool:
    payload = context.event.payload
    key = build_deduplication_key(
        OutboxKind.LATE_DROPOUT, context.occurrence.id, str(payload.get("version"))
    )
    alerts = select(OutboxEvent).filter_by(deduplication_key=key)
    return payload["status"] == Status.OPEN and bool(db.session.scalar(select(alerts.exists())))


def compose_status_change(context: NoticeContext, recipient: Recipient) -> Notice:
    occurrence = context.occurrence
    if context.status is Status.CONFIRMED:
        body = f"Enough people are in for {format_time_and_venue(context, recipient)}."
        if recipient.waitlist_position is not None:
            body += f" You’re number {recipient.waitlist_position} on the waitlist."
        return build_notice(context, recipient, "It’s on", body)
    if recipient.can_manage_group and is_late_change(
        occurrence.starts_at, occurrence.reminder_lead_hours, context.event.created_at
    ):
        return compose_shortfall_warning(context, recipient, "Short after a late change")
    time_and_venue = format_time_and_venue(context, recipient)
    body = f"It now needs {compute_shortfall(context.occurrence)} more for {time_and_venue}."
    body += describe_decision(context, recipient)
    notice = build_notice(context, recipient, "No longer confirmed", body)
    # It is short, so those on Only if needed get the buttons too.
    return notice._replace(
        requests_rsvp=is_short(occurrence, context.now) and can_substitute(recipient)
    )


def is_promoted_member(context: NoticeContext, member: Recipient) -> bool:
    is_promoted = str(member.user_id) == context.event.payload["user_id"]
    return is_promoted and member.is_on_roster and context.status not in FINAL_STATUSES


def compose_promotion(context: NoticeContext, recipient: Recipient) -> Notice:
    body = f"You’re off the waitlist and in for {format_time_and_venue(context, recipient)}."
    notice = build_notice(context, recipient, "You got a spot", body)
    return notice._replace(offers_out=is_accepting_rsvps(context.occurrence, context.now))


def compose_shortfall_warning(context: NoticeContext, recipient: Recipient, heading: str) -> Notice:
    time_and_venue = format_time_and_venue(context, recipient)
    body = (
        f"You need {compute_shortfall(context.occurrence)} more for {time_and_venue}."
        f"{describe_decision(context, recipient)} In the app you can ask for players, or cancel."
    )
    return build_notice(context, recipient, heading, body)


def build_notice(context: NoticeContext, recipient: Recipient, heading: str, body: str) -> Notice:
    card = context.build_card(recipient)
    separator = " " if heading.endswith("?") else ": "
    return Notice(
        title=f"{heading}{separator}{card.title}, {card.date_label}",
        heading=heading,
        body=body,
        path=f"/events/{context.occurrence.id}",
        card=card,
        requests_rsvp=can_request_first_rsvp(context, recipient),
    )


def describe_decision(context: NoticeContext, recipient: Recipient) -> str:
    """Return a sentence with a leading space, or nothing if no decision is to come."""
    label = context.build_card(recipient).decision_label
    return f" If it’s still short {label}, it’s cancelled." if label else ""


def format_time_and_venue(context: NoticeContext, recipient: Recipient) -> str:
    card = context.build_card(recipient)
    return f"{card.date_label} at {card.start_label}, {card.venue_name}"


EVENT_STATUS = NotificationType.EVENT_STATUS
RULES = {
    OutboxKind.RSVP_OPENED: Rule(
        NotificationType.RSVP_OPENED, can_request_first_rsvp, compose_invitation
    ),
    OutboxKind.LATE_INVITATION: Rule(
        NotificationType.RSVP_OPENED, is_late_invitee, compose_invitation
    ),
    OutboxKind.REMINDER: Rule(NotificationType.REMINDER, is_reminder_recipient, compose_reminder),
    OutboxKind.MANUAL_REMINDER: Rule(
        NotificationType.REMINDER,
        can_request_first_rsvp,
        compose_rsvp_request,
        ignores_group_switch=True,
    ),
    OutboxKind.STATUS_CHANGED: Rule(EVENT_STATUS, is_status_current, compose_status_change),
    OutboxKind.WAITLIST_PROMOTED: Rule(
        EVENT_STATUS, is_promoted_member, compose_promotion, ignores_group_switch=True
    ),
}
