"""Who is told about an occurrence, and in which words.

Each composer looks at the present state, and returns None if there is nothing (more) to say
to its recipient. It runs when the event is expanded, and again at send time.
"""

from collections.abc import Callable
from dataclasses import dataclass

from regulars.context import get_now
from regulars.domain.enums import Answer, OutboxKind, Status
from regulars.domain.notifications import is_late_change
from regulars.domain.status import FINAL_STATUSES, is_accepting_rsvps
from regulars.models import Occurrence, OutboxEvent
from regulars.services.accounts.recipients import Recipient
from regulars.services.notifications.notices import AddressedNotices, Notice, NoticeScope
from regulars.services.occurrences.occurrence_cards import OccurrenceCard, build_occurrence_card

FIELD_LABELS = {
    "starts_at": "time",
    "duration_min": "length",
    "venue_name": "venue",
    "lat": "venue",
    "lng": "venue",
    "threshold": "number needed",
    "note": "note",
}


@dataclass(frozen=True)
class OccurrenceContext:
    event: OutboxEvent
    occurrence: Occurrence
    card: OccurrenceCard
    is_accepting_rsvps: bool

    @property
    def missing_count(self) -> int:
        return self.occurrence.threshold - self.occurrence.roster_count

    @property
    def time_and_venue(self) -> str:
        return f"{self.card.date_label} at {self.card.start_label}, {self.card.venue_name}"

    def can_ask(self, recipient: Recipient) -> bool:
        return self.is_accepting_rsvps and recipient.answer is None and not recipient.is_read_only

    def build_notice(self, recipient: Recipient, heading: str, body: str) -> Notice:
        separator = " " if heading.endswith("?") else ": "
        return Notice(
            title=f"{heading}{separator}{self.card.title}, {self.card.date_label}",
            heading=heading,
            body=body,
            path=f"/events/{self.occurrence.id}",
            card=self.card,
            asks_for_answer=self.can_ask(recipient),
        )


def compose_invitation(context: OccurrenceContext, recipient: Recipient) -> Notice | None:
    if not context.can_ask(recipient):
        return None
    return context.build_notice(
        recipient, "Are you in?", f"RSVP is open for {context.time_and_venue}."
    )


def compose_answer_request(context: OccurrenceContext, recipient: Recipient) -> Notice | None:
    if not context.can_ask(recipient):
        return None
    body = f"You haven’t answered for {context.time_and_venue}."
    if context.missing_count > 0:
        body += f" It needs {context.missing_count} more to go ahead."
    return context.build_notice(recipient, "Can you make it?", body)


def compose_reminder(context: OccurrenceContext, recipient: Recipient) -> Notice | None:
    if not context.is_accepting_rsvps:
        return None
    if recipient.is_admin and context.missing_count > 0:
        return compose_shortage_warning(context, recipient, "Still short")
    if recipient.answer is not Answer.IN:
        return compose_answer_request(context, recipient)
    if recipient.waitlist_position is None:
        body = f"You’re in for {context.time_and_venue}."
    else:
        body = (
            f"You’re number {recipient.waitlist_position} on the waitlist "
            f"for {context.time_and_venue}."
        )
    return context.build_notice(recipient, "Coming up", body)


def compose_shortage_warning(
    context: OccurrenceContext, recipient: Recipient, heading: str
) -> Notice:
    body = (
        f"You need {context.missing_count} more for {context.time_and_venue}. "
        "In the app you can remind those who haven’t answered, or cancel."
    )
    return context.build_notice(recipient, heading, body)


def compose_status_change(context: OccurrenceContext, recipient: Recipient) -> Notice | None:
    occurrence, status = context.occurrence, context.card.status
    if status != context.event.payload["status"]:
        return None
    if status is Status.CONFIRMED:
        body = f"Enough people are in for {context.time_and_venue}."
        return context.build_notice(recipient, "It’s on", body)
    # Removing the threshold also ends the confirmed status, but nobody is missing then.
    if context.missing_count <= 0:
        return None
    if recipient.is_admin and is_late_change(
        occurrence.starts_at, occurrence.reminder_lead_hours, context.event.created_at
    ):
        return compose_shortage_warning(context, recipient, "Short after a late change")
    body = f"It now needs {context.missing_count} more for {context.time_and_venue}."
    return context.build_notice(recipient, "No longer confirmed", body)


def compose_cancellation(context: OccurrenceContext, recipient: Recipient) -> Notice | None:
    if context.card.status is not Status.CANCELLED:
        return None
    reason = context.occurrence.cancel_reason
    body = f"Reason: {reason}" if reason else "This event is not going ahead."
    return context.build_notice(recipient, "Cancelled", body)


def compose_restoration(context: OccurrenceContext, recipient: Recipient) -> Notice | None:
    if context.card.status in FINAL_STATUSES:
        return None
    body = f"No longer cancelled: {context.time_and_venue}."
    if recipient.answer is not None:
        body += " Your answer still stands."
    return context.build_notice(recipient, "Back on", body)


def compose_edit(context: OccurrenceContext, recipient: Recipient) -> Notice | None:
    if context.card.status in FINAL_STATUSES or recipient.answer is not Answer.IN:
        return None
    changed_fields = context.event.payload["changed_fields"]
    *first_labels, last_label = dict.fromkeys(
        label for name, label in FIELD_LABELS.items() if name in changed_fields
    )
    labels = f"{', '.join(first_labels)} and {last_label}" if first_labels else last_label
    body = f"The {labels} changed. It’s {context.time_and_venue}."
    return context.build_notice(recipient, "Changed", body)


def compose_promotion(context: OccurrenceContext, recipient: Recipient) -> Notice | None:
    is_promoted = str(recipient.user_id) == context.event.payload["user_id"]
    is_on_roster = recipient.answer is Answer.IN and recipient.waitlist_position is None
    if not (is_promoted and is_on_roster) or context.card.status in FINAL_STATUSES:
        return None
    body = f"You’re off the waitlist and in for {context.time_and_venue}."
    return context.build_notice(recipient, "You got a spot", body)


COMPOSER_BY_KIND: dict[OutboxKind, Callable[[OccurrenceContext, Recipient], Notice | None]] = {
    OutboxKind.RSVP_OPENED: compose_invitation,
    OutboxKind.REMINDER: compose_reminder,
    OutboxKind.MANUAL_REMINDER: compose_answer_request,
    OutboxKind.STATUS_CHANGED: compose_status_change,
    OutboxKind.OCCURRENCE_CANCELLED: compose_cancellation,
    OutboxKind.OCCURRENCE_RESTORED: compose_restoration,
    OutboxKind.OCCURRENCE_EDITED: compose_edit,
    OutboxKind.WAITLIST_PROMOTED: compose_promotion,
}


def compose_occurrence_notices(scope: NoticeScope) -> AddressedNotices:
    occurrence, now = scope.occurrence, get_now()
    if occurrence is None or now >= occurrence.ends_at:
        return []
    card = build_occurrence_card(scope.group, occurrence, now)
    context = OccurrenceContext(scope.event, occurrence, card, is_accepting_rsvps(occurrence, now))
    compose_notice = COMPOSER_BY_KIND[scope.event.kind]
    return [
        (recipient, notice)
        for recipient in scope.load_recipients()
        if (notice := compose_notice(context, recipient)) is not None
    ]
