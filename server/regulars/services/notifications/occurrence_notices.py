"""Notifications about an occurrence. Each recipient rule precedes its wording function."""

from regulars.domain.enums import Answer, NotificationType, OutboxKind, Status
from regulars.domain.notifications import is_late_change
from regulars.domain.status import FINAL_STATUSES, is_accepting_rsvps
from regulars.services.accounts.recipients import Recipient
from regulars.services.notifications.notices import Notice, NoticeContext, Rule

FIELD_LABELS = {
    "starts_at": "time",
    "duration_min": "length",
    "venue_name": "venue",
    "lat": "venue",
    "lng": "venue",
    "threshold": "number needed",
    "note": "note",
}


def can_request_rsvp(context: NoticeContext, member: Recipient) -> bool:
    is_accepting = is_accepting_rsvps(context.occurrence, context.now)
    return is_accepting and member.answer is None and not member.is_read_only


def compose_invitation(context: NoticeContext, recipient: Recipient) -> Notice:
    body = f"RSVP is open for {format_time_and_venue(context)}."
    return build_notice(context, recipient, "Are you in?", body)


def compose_rsvp_request(context: NoticeContext, recipient: Recipient) -> Notice:
    body = f"You haven’t answered for {format_time_and_venue(context)}."
    if compute_shortfall(context) > 0:
        body += f" It needs {compute_shortfall(context)} more to go ahead."
    return build_notice(context, recipient, "Can you make it?", body)


def is_reminder_recipient(context: NoticeContext, member: Recipient) -> bool:
    return is_accepting_rsvps(context.occurrence, context.now) and (
        member.answer is Answer.IN
        or can_request_rsvp(context, member)
        or (member.is_admin and compute_shortfall(context) > 0)
    )


def compose_reminder(context: NoticeContext, recipient: Recipient) -> Notice:
    if recipient.is_admin and compute_shortfall(context) > 0:
        return compose_shortfall_warning(context, recipient, "Still short")
    if recipient.answer is None:
        return compose_rsvp_request(context, recipient)
    position = recipient.waitlist_position
    state = "in" if position is None else f"number {position} on the waitlist"
    body = f"You’re {state} for {format_time_and_venue(context)}."
    notice = build_notice(context, recipient, "Coming up", body)
    # A read-only member's email has only the Out button.
    return notice._replace(requests_rsvp=recipient.is_read_only)


def is_status_current(context: NoticeContext, member: Recipient) -> bool:
    """Removing the threshold also ends the confirmed status, and is not announced."""
    status = context.card.status
    is_current = status == context.event.payload["status"]
    return is_current and (status is Status.CONFIRMED or compute_shortfall(context) > 0)


def compose_status_change(context: NoticeContext, recipient: Recipient) -> Notice:
    occurrence = context.occurrence
    if context.card.status is Status.CONFIRMED:
        body = f"Enough people are in for {format_time_and_venue(context)}."
        return build_notice(context, recipient, "It’s on", body)
    if recipient.is_admin and is_late_change(
        occurrence.starts_at, occurrence.reminder_lead_hours, context.event.created_at
    ):
        return compose_shortfall_warning(context, recipient, "Short after a late change")
    body = f"It now needs {compute_shortfall(context)} more for {format_time_and_venue(context)}."
    return build_notice(context, recipient, "No longer confirmed", body)


def is_cancelled(context: NoticeContext, member: Recipient) -> bool:
    return context.card.status is Status.CANCELLED


def compose_cancellation(context: NoticeContext, recipient: Recipient) -> Notice:
    reason = context.occurrence.cancel_reason
    body = f"Reason: {reason}" if reason else "This event is not going ahead."
    return build_notice(context, recipient, "Cancelled", body)


def is_not_final(context: NoticeContext, member: Recipient) -> bool:
    return context.card.status not in FINAL_STATUSES


def compose_restoration(context: NoticeContext, recipient: Recipient) -> Notice:
    body = f"No longer cancelled: {format_time_and_venue(context)}."
    if recipient.answer is not None:
        body += " Your answer still stands."
    return build_notice(context, recipient, "Back on", body)


def is_edit_recipient(context: NoticeContext, member: Recipient) -> bool:
    return member.answer is Answer.IN and is_not_final(context, member)


def compose_edit(context: NoticeContext, recipient: Recipient) -> Notice:
    changed_fields = context.event.payload["changed_fields"]
    *first_labels, last_label = dict.fromkeys(
        label for name, label in FIELD_LABELS.items() if name in changed_fields
    )
    labels = f"{', '.join(first_labels)} and {last_label}" if first_labels else last_label
    body = f"The {labels} changed. It’s {format_time_and_venue(context)}."
    return build_notice(context, recipient, "Changed", body)


def is_promoted_member(context: NoticeContext, member: Recipient) -> bool:
    is_promoted = str(member.user_id) == context.event.payload["user_id"]
    is_on_roster = member.answer is Answer.IN and member.waitlist_position is None
    return is_promoted and is_on_roster and is_not_final(context, member)


def compose_promotion(context: NoticeContext, recipient: Recipient) -> Notice:
    body = f"You’re off the waitlist and in for {format_time_and_venue(context)}."
    return build_notice(context, recipient, "You got a spot", body)


def compose_shortfall_warning(context: NoticeContext, recipient: Recipient, heading: str) -> Notice:
    body = (
        f"You need {compute_shortfall(context)} more for {format_time_and_venue(context)}. "
        "In the app you can remind those who haven’t answered, or cancel."
    )
    return build_notice(context, recipient, heading, body)


def build_notice(context: NoticeContext, recipient: Recipient, heading: str, body: str) -> Notice:
    separator = " " if heading.endswith("?") else ": "
    return Notice(
        title=f"{heading}{separator}{context.card.title}, {context.card.date_label}",
        heading=heading,
        body=body,
        path=f"/events/{context.occurrence.id}",
        card=context.card,
        requests_rsvp=can_request_rsvp(context, recipient),
    )


def compute_shortfall(context: NoticeContext) -> int:
    return context.occurrence.threshold - context.occurrence.roster_count


def format_time_and_venue(context: NoticeContext) -> str:
    return f"{context.card.date_label} at {context.card.start_label}, {context.card.venue_name}"


EVENT_STATUS = NotificationType.EVENT_STATUS
RULES = {
    OutboxKind.RSVP_OPENED: Rule(
        NotificationType.RSVP_OPENED, can_request_rsvp, compose_invitation
    ),
    OutboxKind.REMINDER: Rule(NotificationType.REMINDER, is_reminder_recipient, compose_reminder),
    OutboxKind.MANUAL_REMINDER: Rule(
        NotificationType.REMINDER, can_request_rsvp, compose_rsvp_request, ignores_group_switch=True
    ),
    OutboxKind.STATUS_CHANGED: Rule(EVENT_STATUS, is_status_current, compose_status_change),
    OutboxKind.OCCURRENCE_CANCELLED: Rule(EVENT_STATUS, is_cancelled, compose_cancellation),
    OutboxKind.OCCURRENCE_RESTORED: Rule(EVENT_STATUS, is_not_final, compose_restoration),
    OutboxKind.OCCURRENCE_EDITED: Rule(EVENT_STATUS, is_edit_recipient, compose_edit),
    OutboxKind.WAITLIST_PROMOTED: Rule(EVENT_STATUS, is_promoted_member, compose_promotion),
}
