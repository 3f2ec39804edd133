"""What an event says to one recipient, on either channel."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement

from regulars.domain.enums import NotificationType
from regulars.domain.notifications import GROUP_SWITCH_EXEMPT_KINDS, TYPE_BY_KIND
from regulars.models import Group, Membership, Occurrence, OutboxEvent, db
from regulars.services.accounts.recipients import Recipient, load_recipients
from regulars.services.notifications.emails import EmailRow
from regulars.services.notifications.preferences import load_disabled_types
from regulars.services.occurrences.occurrence_cards import OccurrenceCard


@dataclass(frozen=True)
class Notice:
    # The push's title and the email's subject.
    title: str
    # The email's heading.
    heading: str
    # The push's body and the email's introduction.
    body: str
    # The screen that it opens, which is also the path of a landing page.
    path: str
    card: OccurrenceCard | None = None
    rows: Sequence[EmailRow] = ()
    asks_for_answer: bool = False


@dataclass(frozen=True)
class NoticeScope:
    """An event with its current group and occurrence, and the users to consider."""

    event: OutboxEvent
    group: Group
    occurrence: Occurrence | None
    # None for every member.
    user_ids: Sequence[UUID] | None

    @property
    def type(self) -> NotificationType:
        return TYPE_BY_KIND[self.event.kind]

    def load_recipients(self, *conditions: ColumnElement[bool]) -> list[Recipient]:
        if self.user_ids is not None:
            conditions += (Membership.user_id.in_(self.user_ids),)
        return load_recipients(self.group.id, self.type, self.event.occurrence_id, *conditions)


AddressedNotices = list[tuple[Recipient, Notice]]


def load_scope(event: OutboxEvent, user_ids: Sequence[UUID] | None = None) -> NoticeScope | None:
    """Return None if the event's subject is gone, or the group has its type switched off."""
    occurrence = None
    if event.occurrence_id is None:
        group_id = UUID(event.payload["group_id"])
    else:
        occurrence = db.session.get(Occurrence, event.occurrence_id, populate_existing=True)
        if occurrence is None:
            return None
        group_id = occurrence.group_id
    group = db.session.get(Group, group_id, populate_existing=True)
    is_switched_off = TYPE_BY_KIND[event.kind] in load_disabled_types(group_id)
    if group is None or (is_switched_off and event.kind not in GROUP_SWITCH_EXEMPT_KINDS):
        return None
    return NoticeScope(event, group, occurrence, user_ids)
