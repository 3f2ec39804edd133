"""Requests to substitutes, and the alert to admins about a late dropout."""

from regulars.domain.enums import NotificationType, OutboxKind, Status
from regulars.domain.shortfalls import compute_shortfall, is_short
from regulars.domain.status import FINAL_STATUSES
from regulars.models import Rsvp, User, db
from regulars.services.accounts.member_names import load_member_names
from regulars.services.accounts.recipients import Recipient
from regulars.services.notifications.notices import Notice, NoticeContext, Rule, cache_per_context
from regulars.services.notifications.occurrence_notices import (
    build_notice,
    describe_decision,
    format_time_and_venue,
    is_dropout_alert_recipient,
)
from regulars.services.occurrences.substitute_requests import can_substitute, is_standing_substitute


def is_automatic_recipient(context: NoticeContext, member: Recipient) -> bool:
    return is_short(context.occurrence, context.now) and is_standing_substitute(member)


def is_manual_recipient(context: NoticeContext, member: Recipient) -> bool:
    return is_short(context.occurrence, context.now) and can_substitute(member)


def compose_substitute_request(context: NoticeContext, recipient: Recipient) -> Notice:
    body = (
        f"It needs {compute_shortfall(context.occurrence)} more for "
        f"{format_time_and_venue(context, recipient)}.{describe_decision(context, recipient)}"
    )
    return build_notice(context, recipient, "Can you step in?", body)._replace(requests_rsvp=True)


def is_alerted_admin(context: NoticeContext, member: Recipient) -> bool:
    return (
        is_dropout_alert_recipient(member)
        and str(member.user_id) != context.event.payload["user_id"]
        and context.status not in FINAL_STATUSES
        and load_dropout_name(context) is not None
    )


def compose_dropout_alert(context: NoticeContext, recipient: Recipient) -> Notice:
    name, payload = load_dropout_name(context), context.event.payload
    time_and_venue = format_time_and_venue(context, recipient)
    cause = "is no longer in the group, so is out" if payload["has_left_group"] else "is now out"
    sentences = [f"{name} {cause} for {time_and_venue}."]
    if payload["is_replaced"]:
        sentences.append("The spot went to the waitlist.")
    if is_short(context.occurrence, context.now):
        shortfall = compute_shortfall(context.occurrence)
        sentences.append(f"You need {shortfall} more.{describe_decision(context, recipient)}")
        sentences.append("In the app you can ask for players, or cancel.")
    elif context.status is Status.CONFIRMED:
        sentences.append("It’s still on.")
    return build_notice(context, recipient, f"{name} dropped out", " ".join(sentences))


@cache_per_context
def load_dropout_name(context: NoticeContext) -> str | None:
    """Return None if the member has answered In since, even if they are Out again."""
    payload = context.event.payload
    user = db.session.get(User, payload["user_id"])
    key = (context.occurrence.id, payload["user_id"])
    rsvp = db.session.get(Rsvp, key, populate_existing=True)
    if rsvp is not None and rsvp.dropout_version != payload["version"]:
        return None
    # Removing a placeholder member without records deletes its user.
    return load_member_names(context.group.id).get_name(user) if user else "A member"


RULES = {
    OutboxKind.SUBSTITUTE_REQUEST: Rule(
        NotificationType.REMINDER,
        is_automatic_recipient,
        compose_substitute_request,
        ignores_group_switch=True,
    ),
    OutboxKind.MANUAL_SUBSTITUTE_REQUEST: Rule(
        NotificationType.REMINDER,
        is_manual_recipient,
        compose_substitute_request,
        ignores_group_switch=True,
    ),
    OutboxKind.LATE_DROPOUT: Rule(
        NotificationType.EVENT_STATUS, is_alerted_admin, compose_dropout_alert
    ),
}
