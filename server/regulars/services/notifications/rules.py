"""Looks up the rule of an event, and applies it to the current state."""

from collections.abc import Collection, Sequence
from dataclasses import replace
from uuid import UUID

from regulars.context import get_now
from regulars.domain.enums import OutboxKind
from regulars.models import Group, Occurrence, OutboxEvent, db
from regulars.services.accounts.recipients import Recipient, build_occurrence_key, load_recipients
from regulars.services.notifications import (
    announcement_notices,
    answer_notices,
    break_notices,
    chat_notices,
    group_notices,
    occurrence_notices,
    payment_notices,
    poll_notices,
    revision_notices,
    rsvp_notices,
    shortfall_notices,
    standing_notices,
    team_notices,
)
from regulars.services.notifications.notices import NoticeContext
from regulars.services.notifications.preferences import load_disabled_types

RULE_BY_KIND = (
    occurrence_notices.RULES
    | shortfall_notices.RULES
    | standing_notices.RULES
    | answer_notices.RULES
    | revision_notices.RULES
    | break_notices.RULES
    | group_notices.RULES
    | rsvp_notices.RULES
    | team_notices.RULES
    | chat_notices.RULES
    | payment_notices.RULES
    | announcement_notices.RULES
    | poll_notices.RULES
)


def load_context(
    event: OutboxEvent, user_ids: Collection[UUID] | None = None
) -> NoticeContext | None:
    """Return None if the occurrence has ended, the group is deleted, or its switch is off.

    `user_ids` limits the members that are loaded.
    """
    if event.kind is OutboxKind.GROUP_DELETED:
        return group_notices.load_deleted_group_context(event)
    rule, now = RULE_BY_KIND[event.kind], get_now()
    occurrence = None
    if event.occurrence_id is not None:
        occurrence = db.session.get(Occurrence, event.occurrence_id, populate_existing=True)
        if occurrence is None or occurrence.ends_at <= now:
            return None
    group_id = occurrence.group_id if occurrence else UUID(event.payload["group_id"])
    group = db.session.get(Group, group_id, populate_existing=True)
    is_switched_off = not rule.ignores_group_switch and rule.type in load_disabled_types(group_id)
    if group is None or is_switched_off:
        return None
    occurrence_key = build_occurrence_key(group, occurrence) if occurrence else None
    members = load_recipients(group_id, rule.type, occurrence_key, user_ids)
    if rule.ignores_mute:
        members = [replace(member, is_muted=False) for member in members]
    return NoticeContext(event, rule.type, group, occurrence, members, now)


def select_recipients(context: NoticeContext, members: Sequence[Recipient]) -> list[Recipient]:
    """Apply the event's recipient rule to `members`, and exclude the actor."""
    is_recipient = RULE_BY_KIND[context.event.kind].is_recipient
    return [
        member
        for member in members
        if member.user_id != context.event.actor_id and is_recipient(context, member)
    ]
