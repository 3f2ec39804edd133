"""Step 2 of the worker: lock a batch of deliveries, then send and mark each."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from sqlalchemy import Select, func, select

from regulars.adapters.mail import Mailer
from regulars.context import get_now
from regulars.domain.notifications import DeliveryChannel
from regulars.models import Delivery, OutboxEvent, db
from regulars.services.accounts.recipients import Recipient
from regulars.services.notifications.emails import render_notice_email, send_email
from regulars.services.notifications.notices import AddressedNotice, Notice, NoticeContext
from regulars.services.notifications.pushes import send_push
from regulars.services.notifications.queue import (
    is_lease_expiring,
    lock_due_items,
    mark_processed,
    retry_on_failure,
)
from regulars.services.notifications.rules import RULE_BY_KIND, load_context, select_recipients
from regulars.services.occurrences.rsvp_links import create_rsvp_tokens
from regulars.services.transaction import commit

BATCH_SIZE = 25
# More than a batch, because other workers may be locking some of the candidates.
CANDIDATE_COUNT = 10 * BATCH_SIZE


def send_next_deliveries(channel: DeliveryChannel, mailer: Mailer, *, is_urgent: bool) -> bool:
    """Send a batch, and return whether any delivery was due."""
    deliveries = lock_due_items(Delivery, select_fair_batch(channel, is_urgent))
    deliveries_by_event_id = defaultdict(list)
    for delivery in deliveries:
        deliveries_by_event_id[delivery.event_id].append(delivery)
    for event_deliveries in deliveries_by_event_id.values():
        with retry_on_failure(event_deliveries):
            send_deliveries(event_deliveries, channel, mailer)
    return len(deliveries) > 0


def select_fair_batch(channel: DeliveryChannel, is_urgent: bool) -> Select[Delivery]:
    """Select round-robin by group: the first due delivery of each group, then the second."""
    index_in_group = func.row_number().over(partition_by=Delivery.group_id, order_by=Delivery.id)
    due = (
        select(Delivery.id, index_in_group.label("index_in_group"))
        .filter_by(channel=channel, is_urgent=is_urgent, processed_at=None)
        .where(Delivery.due_at <= get_now())
        .order_by(index_in_group, Delivery.id)
        .limit(CANDIDATE_COUNT)
        .subquery()
    )
    statement = select(Delivery).join(due, due.c.id == Delivery.id)
    return statement.order_by(due.c.index_in_group, due.c.id).limit(BATCH_SIZE)


def send_deliveries(
    deliveries: Sequence[Delivery], channel: DeliveryChannel, mailer: Mailer
) -> None:
    """`deliveries` belong to one event. Those that no longer apply are marked without a send."""
    if channel is DeliveryChannel.EMAIL:
        # Raises during an outage, before a retry can create RSVP tokens.
        mailer.connect()
    notice_by_user_id = compose_notices(deliveries, channel)
    # The RSVP tokens must be stored before a recipient can use them.
    commit()
    for delivery in deliveries:
        if is_lease_expiring(delivery):
            return
        notice = notice_by_user_id.get(delivery.user_id)
        with retry_on_failure([delivery]):
            if notice is not None and channel is DeliveryChannel.EMAIL:
                send_email(mailer, render_notice_email(notice))
            elif notice is not None:
                send_push(notice, delivery.attempt_count)
            mark_processed([delivery])


def compose_notices(
    deliveries: Sequence[Delivery], channel: DeliveryChannel
) -> dict[UUID, AddressedNotice]:
    """Return the notice of each user who is still a recipient on `channel`."""
    event = db.session.get(OutboxEvent, deliveries[0].event_id)
    context = load_context(event, [delivery.user_id for delivery in deliveries]) if event else None
    if context is None:
        return {}
    members = [member for member in context.members if member.accepts_channel(channel)]
    compose_notice = RULE_BY_KIND[context.event.kind].compose_notice
    notices = [
        (recipient, compose_notice(context, recipient))
        for recipient in select_recipients(context, members)
    ]
    token_by_user_id = create_notice_tokens(context, notices, channel)
    row_tokens_by_user_id = create_row_tokens(notices) if channel is DeliveryChannel.EMAIL else {}
    return {
        member.user_id: AddressedNotice(
            replace(context, optional_occurrence=notice.occurrence)
            if notice.occurrence
            else context,
            member,
            notice,
            token_by_user_id.get(member.user_id),
            row_tokens_by_user_id.get(member.user_id, {}),
        )
        for member, notice in notices
    }


def create_notice_tokens(
    context: NoticeContext, notices: Sequence[tuple[Recipient, Notice]], channel: DeliveryChannel
) -> dict[UUID, str]:
    user_ids_by_occurrence = defaultdict(list)
    for recipient, notice in notices:
        if notice.requests_rsvp or (notice.offers_out and channel is DeliveryChannel.EMAIL):
            user_ids_by_occurrence[notice.occurrence or context.occurrence].append(
                recipient.user_id
            )
    token_by_user_id = {}
    for occurrence, user_ids in user_ids_by_occurrence.items():
        token_by_user_id.update(create_rsvp_tokens(occurrence, user_ids))
    return token_by_user_id


def create_row_tokens(notices: Sequence[tuple[Recipient, Notice]]) -> dict[UUID, dict[UUID, str]]:
    """Map each user's id to the tokens of their rows' Out links, by occurrence id."""
    user_ids_by_occurrence = defaultdict(list)
    for recipient, notice in notices:
        for row in notice.rows:
            if row.out_occurrence:
                user_ids_by_occurrence[row.out_occurrence].append(recipient.user_id)
    tokens_by_user_id: dict[UUID, dict[UUID, str]] = defaultdict(dict)
    for occurrence, user_ids in user_ids_by_occurrence.items():
        for user_id, token in create_rsvp_tokens(occurrence, user_ids).items():
            tokens_by_user_id[user_id][occurrence.id] = token
    return tokens_by_user_id
