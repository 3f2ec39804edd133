"""Notifies a member of an RSVP that an admin recorded for them."""

from regulars.domain.enums import Answer, NotificationType, OutboxKind
from regulars.domain.status import FINAL_STATUSES, is_accepting_rsvps
from regulars.models import Rsvp, db
from regulars.services.accounts.member_names import load_member_names
from regulars.services.accounts.recipients import Recipient
from regulars.services.notifications.notices import Notice, NoticeContext, Rule, cache_per_context
from regulars.services.notifications.occurrence_notices import (
    build_notice,
    format_time_and_venue,
)
from regulars.services.occurrences.occurrence_cards import format_count


def is_answered_member(context: NoticeContext, member: Recipient) -> bool:
    """The member is a recipient while the admin's answer is still the stored one."""
    payload = context.event.payload
    if str(member.user_id) != payload["user_id"] or member.answer != payload["answer"]:
        return False
    rsvp = load_rsvp(context)
    is_current = rsvp.is_answered_by_admin and rsvp.guests == payload["guests"]
    return is_current and context.status not in FINAL_STATUSES


def compose_admin_answer(context: NoticeContext, recipient: Recipient) -> Notice:
    rsvp = load_rsvp(context)
    state = "down as in" if rsvp.answer is Answer.IN else "down as out"
    if rsvp.waitlist_position is not None:
        state = "on the waitlist"
    guests = f" with {format_count(rsvp.guests, 'guest')}" if rsvp.guests > 0 else ""
    admin_name = load_member_names(context.group.id).get_admin_name(rsvp) or "An admin"
    body = f"{admin_name} put you {state}{guests} for {format_time_and_venue(context, recipient)}."
    notice = build_notice(context, recipient, f"{admin_name} answered for you", body)
    can_answer = is_accepting_rsvps(context.occurrence, context.now) and not recipient.is_read_only
    return notice._replace(requests_rsvp=can_answer)


@cache_per_context
def load_rsvp(context: NoticeContext) -> Rsvp:
    key = (context.occurrence.id, context.event.payload["user_id"])
    return db.session.get_one(Rsvp, key, populate_existing=True)


RULES = {
    OutboxKind.ANSWERED_BY_ADMIN: Rule(
        NotificationType.EVENT_STATUS,
        is_answered_member,
        compose_admin_answer,
        ignores_group_switch=True,
    )
}
