"""The deletion of a group. Each member has an event, whose payload replaces the deleted rows."""

from uuid import UUID

from regulars.context import get_now
from regulars.domain.date_labels import format_time_and_venue
from regulars.domain.enums import NotificationType, OutboxKind
from regulars.domain.group_emojis import select_group_emoji
from regulars.domain.revisions import TimeAndVenue
from regulars.models import Group, OutboxEvent
from regulars.services.accounts.recipients import Recipient, load_former_member
from regulars.services.notifications.notices import EmailRow, Notice, NoticeContext, Rule

EVENT_STATUS = NotificationType.EVENT_STATUS


def load_deleted_group_context(event: OutboxEvent) -> NoticeContext:
    values = event.payload["group"]
    group = Group(id=UUID(values["id"]), name=values["name"], time_zone=values["time_zone"])
    # An event that an earlier release enqueued has no emoji.
    group.emoji = values.get("emoji") or select_group_emoji(group.name)
    members = load_former_member(UUID(event.payload["user_id"]), EVENT_STATUS)
    return NoticeContext(event, EVENT_STATUS, group, None, members, get_now())


def is_former_member(context: NoticeContext, member: Recipient) -> bool:
    return member.user_id == UUID(context.event.payload["user_id"])


def compose_group_deletion(context: NoticeContext, recipient: Recipient) -> Notice:
    group, style = context.group, context.get_date_style(recipient)
    return Notice(
        title=f"Cancelled: all events of {group.name}",
        heading="Cancelled",
        body=f"An admin deleted {group.name}, so none of its events are going ahead.",
        path=None,
        rows=[
            EmailRow(
                f"Cancelled: {item['title']}",
                format_time_and_venue(TimeAndVenue(**item["time_and_venue"]), style),
            )
            for item in context.event.payload["occurrences"]
        ],
    )


RULES = {OutboxKind.GROUP_DELETED: Rule(EVENT_STATUS, is_former_member, compose_group_deletion)}
