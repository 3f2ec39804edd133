"""Creating, listing and closing polls, and announcing the date that one chose."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, func, select

from regulars.context import get_now
from regulars.domain.date_labels import format_time_and_venue
from regulars.domain.date_styles import build_date_style
from regulars.domain.enums import MessageKind, OutboxKind
from regulars.domain.errors import ForbiddenError, InvalidFieldError, NotFoundError, RefusalError
from regulars.domain.local_time import convert_to_instant, convert_to_local
from regulars.models import (
    Block,
    Channel,
    Group,
    Message,
    Occurrence,
    OutboxEvent,
    Poll,
    PollVote,
    db,
)
from regulars.models.polls import build_open_poll_condition
from regulars.schemas.chat import MessageView
from regulars.schemas.polls import LocalDateTimeInput, PollEvent, PollInput, VoteView
from regulars.services.authorization import GroupAccess, MessageAccess
from regulars.services.chat.channels import (
    append_message,
    lock_channel,
    lock_message,
    record_change,
)
from regulars.services.chat.message_views import publish_message
from regulars.services.chat.messages import CHAT_NOTIFICATION_DELAY, enqueue_message_event
from regulars.services.chat.poll_views import format_poll_text, load_poll_views
from regulars.services.chat.reactions import check_not_deleted
from regulars.services.outbox import enqueue_event
from regulars.services.realtime import emit_event

MIN_OPTION_COUNT = 2
MAX_LISTED_POLLS = 10
MAX_DAILY_POLL_NOTICE_COUNT = 5


def create_poll(access: GroupAccess, data: PollInput) -> MessageView:
    poll = build_poll(access.group, data)
    style = build_date_style(access.user.locale_preference, access.group.time_zone)
    message = append_message(
        lock_channel(access.group.id),
        kind=MessageKind.TEXT,
        sender=access.user,
        text=format_poll_text(poll, style),
        poll=poll,
    )
    kind = select_notification_kind(access)
    enqueue_message_event(kind, message, access.user.id, CHAT_NOTIFICATION_DELAY)
    return publish_message(message)


def select_notification_kind(access: GroupAccess) -> OutboxKind:
    """Over the group's daily limit, a member's poll notifies as a chat message, in the digest.

    This counts outbox events, which outlive a deleted poll. The caller holds the channel's lock.
    """
    if access.is_admin:
        return OutboxKind.POLL
    notice_count = db.session.execute(
        select(func.count()).where(
            OutboxEvent.kind == OutboxKind.POLL,
            OutboxEvent.created_at > get_now() - timedelta(days=1),
            OutboxEvent.payload["group_id"].as_string() == str(access.group.id),
        )
    ).scalar_one()
    is_over_limit = notice_count >= MAX_DAILY_POLL_NOTICE_COUNT
    return OutboxKind.CHAT_MESSAGE if is_over_limit else OutboxKind.POLL


def build_poll(group: Group, data: PollInput) -> Poll:
    if data.text_options and data.date_options:
        raise InvalidFieldError("dateOptions", "A poll can have text or dates, but not both")
    texts = [option.text for option in data.text_options]
    instants = [parse_future_instant(value, group, "dateOptions") for value in data.date_options]
    field_name, keys = (
        ("dateOptions", instants) if instants else ("textOptions", [*map(str.casefold, texts)])
    )
    if len(keys) < MIN_OPTION_COUNT:
        raise InvalidFieldError(field_name, "Give at least two options")
    if len(set(keys)) < len(keys):
        raise InvalidFieldError(field_name, "Two of the options are the same")
    return Poll(
        group_id=group.id,
        question=data.question,
        option_texts=texts,
        option_dates=[convert_to_local(instant, group.time_zone) for instant in sorted(instants)],
        is_multiple_choice=data.is_multiple_choice,
        closes_at=parse_future_instant(data.deadline, group, "deadline") if data.deadline else None,
    )


def parse_future_instant(value: LocalDateTimeInput, group: Group, field_name: str) -> datetime:
    instant = convert_to_instant(value.local_date, value.local_time, group.time_zone)
    if instant <= get_now():
        raise InvalidFieldError(field_name, "Choose a date and time that hasn’t passed")
    return instant


def load_poll(message: Message) -> Poll:
    check_not_deleted(message)
    poll = db.session.get(Poll, message.id, populate_existing=True)
    if poll is None:
        raise NotFoundError
    return poll


def list_open_polls(user_id: UUID, group_ids: Sequence[UUID]) -> Sequence[Poll]:
    """Return the newest open polls, except those of users whom `user_id` has blocked."""
    is_blocked = exists().where(Block.blocker_id == user_id, Block.blocked_id == Message.sender_id)
    return db.session.scalars(
        select(Poll)
        .join(Message)
        .where(Poll.group_id.in_(group_ids), build_open_poll_condition(get_now()), ~is_blocked)
        .order_by(Message.created_at.desc())
        .limit(MAX_LISTED_POLLS)
    ).all()


def close_poll(access: MessageAccess) -> PollEvent:
    """Repeating the request changes nothing."""
    if access.message.sender_id != access.user.id and not access.is_admin:
        raise ForbiddenError("admin_required", "Only admins can close other people’s polls")
    channel = lock_message(access.message)
    poll = load_poll(access.message)
    if poll.is_closed(get_now()):
        return build_poll_event(access.message)
    poll.closes_at = get_now()
    return publish_poll_change(channel, access.message)


def announce_chosen_date(access: GroupAccess, poll_id: UUID, occurrence: Occurrence) -> None:
    """Close the poll, and reply to it as the admin. A poll that was deleted is ignored."""
    group, now = access.group, get_now()
    channel = lock_channel(group.id)
    poll = db.session.scalar(select(Poll).filter_by(id=poll_id, group_id=group.id))
    if poll is None:
        return
    if poll.is_date_chosen:
        raise RefusalError("date_chosen", "An event has already been created from this poll")
    poll.is_date_chosen = True
    if not poll.is_closed(now):
        poll.closes_at = now
    poll_message = db.session.get_one(Message, poll.id)
    publish_poll_change(channel, poll_message)
    style = build_date_style(access.user.locale_preference, group.time_zone)
    time_and_venue = format_time_and_venue(occurrence.time_and_venue, style)
    reply = append_message(
        channel,
        kind=MessageKind.TEXT,
        sender=access.user,
        text=f"We have a date for {occurrence.title}: {time_and_venue}",
        reply_to=poll_message,
    )
    publish_message(reply)
    # If RSVP opens at once, the invitation names the date.
    if occurrence.rsvp_opens_at > now:
        ids = {"group_id": group.id, "poll_id": poll.id, "occurrence_id": occurrence.id}
        enqueue_event(
            OutboxKind.POLL_DATE_CHOSEN,
            str(reply.id),
            actor_id=access.user.id,
            payload={name: str(value) for name, value in ids.items()},
        )


def publish_poll_change(
    channel: Channel, message: Message, vote: PollVote | None = None
) -> PollEvent:
    record_change(channel, message)
    if vote is not None:
        vote.version = message.version
        db.session.add(vote)
    event = build_poll_event(message, vote)
    emit_event(message.group_id, "poll", event)
    return event


def build_poll_event(message: Message, vote: PollVote | None = None) -> PollEvent:
    poll, group = db.session.get_one(Poll, message.id), db.session.get_one(Group, message.group_id)
    return PollEvent(
        group_id=group.id,
        message_id=message.id,
        version=message.version,
        result=load_poll_views([poll], group, None)[poll.id].result,
        vote=VoteView.model_validate(vote) if vote else None,
    )
