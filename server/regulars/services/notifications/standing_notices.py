"""Notifications about a member's standing answers and away periods."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from regulars.domain.date_labels import format_date, format_date_range
from regulars.domain.enums import NotificationType, OutboxKind, RsvpSource, StandingChoice
from regulars.domain.local_time import convert_to_local
from regulars.domain.status import is_accepting_rsvps
from regulars.models import AwayPeriod, Rsvp, Series, StandingAnswer, User, db
from regulars.services.accounts.member_names import load_member_names
from regulars.services.accounts.recipients import Recipient
from regulars.services.notifications.notices import Notice, NoticeContext, Rule, cache_per_context
from regulars.services.notifications.occurrence_notices import build_notice, format_time_and_venue
from regulars.services.series.standing_answers import list_automatic_in_answers


def is_waitlisted_member(context: NoticeContext, member: Recipient) -> bool:
    is_accepting = is_accepting_rsvps(context.occurrence, context.now)
    return is_accepting and member.user_id in load_waitlisted_user_ids(context)


@cache_per_context
def load_waitlisted_user_ids(context: NoticeContext) -> set[UUID]:
    """Return those whom the event's answers put on the waitlist, and who are still on it."""
    statement = select(Rsvp.user_id).where(
        Rsvp.occurrence_id == context.occurrence.id,
        Rsvp.source == RsvpSource.STANDING,
        Rsvp.updated_at == datetime.fromisoformat(context.event.payload["answered_at"]),
        Rsvp.waitlist_position.is_not(None),
    )
    return set(db.session.scalars(statement))


def compose_waitlisted(context: NoticeContext, recipient: Recipient) -> Notice:
    body = (
        f"It’s full, so you’re number {recipient.waitlist_position} on the waitlist for "
        f"{format_time_and_venue(context, recipient)}. "
        "If you don’t get a spot, you go first next time."
    )
    return build_notice(context, recipient, "On the waitlist", body)._replace(offers_out=True)


def is_reset_member(context: NoticeContext, member: Recipient) -> bool:
    payload = context.event.payload
    if str(member.user_id) != payload["user_id"]:
        return False
    key = (UUID(payload["series_id"]), member.user_id)
    setting = db.session.get(StandingAnswer, key, populate_existing=True)
    return setting is not None and setting.answer is StandingChoice.ASK


def compose_reset(context: NoticeContext, recipient: Recipient) -> Notice:
    series = db.session.get_one(Series, UUID(context.event.payload["series_id"]))
    body = (
        f"You were marked as a no-show at {series.title} twice in a row, so your usual answer "
        "is back to Ask me. You can choose Always in again at any time."
    )
    date_labels = [
        format_date(occurrence.starts_at, context.get_date_style(recipient))
        for occurrence, _ in list_automatic_in_answers(recipient.user_id, context.group.id)
        if occurrence.series_id == series.id
    ]
    if date_labels:
        body += f" Your answer for {' and '.join(date_labels)} is still In."
    heading = "Always in is off"
    return Notice(f"{heading}: {series.title}", heading, body, build_settings_path(context))


def is_away_member(context: NoticeContext, member: Recipient) -> bool:
    is_subject = str(member.user_id) == context.event.payload["user_id"]
    return is_subject and len(load_event_periods(context)) > 0


@cache_per_context
def load_event_periods(context: NoticeContext) -> list[AwayPeriod]:
    """Return the event's period, or nothing if it has been removed since."""
    period_id = UUID(context.event.payload["period_id"])
    return list(db.session.scalars(select(AwayPeriod).filter_by(id=period_id)))


def compose_away(context: NoticeContext, recipient: Recipient) -> Notice:
    [period] = load_event_periods(context)
    admin = db.session.get(User, period.created_by_id) if period.created_by_id else None
    admin_name = load_member_names(context.group.id).get_name(admin) if admin else "An admin"
    today = convert_to_local(context.now, context.group.time_zone).date()
    style = context.get_date_style(recipient)
    dates = format_date_range(period.start_date, period.end_date, today, style)
    heading = f"{admin_name} marked you as away"
    body = (
        f"Away from {context.group.name}: {dates}. We answer Out for you as those dates open. "
        "If that’s wrong, you can remove the dates."
    )
    return Notice(f"{heading}: {dates}", heading, body, build_settings_path(context))


def build_settings_path(context: NoticeContext) -> str:
    return f"/groups/{context.group.id}/usual-answer"


EVENT_STATUS = NotificationType.EVENT_STATUS
RULES = {
    OutboxKind.AUTOMATICALLY_WAITLISTED: Rule(
        NotificationType.RSVP_OPENED, is_waitlisted_member, compose_waitlisted
    ),
    OutboxKind.STANDING_ANSWER_RESET: Rule(
        EVENT_STATUS, is_reset_member, compose_reset, ignores_group_switch=True
    ),
    OutboxKind.AWAY_SET_BY_ADMIN: Rule(
        EVENT_STATUS, is_away_member, compose_away, ignores_group_switch=True, is_rate_limited=True
    ),
}
