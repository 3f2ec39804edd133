"""Reporting a message, and the review by the group's admins.

An admin sees the number of reports, never the reporters, and no report of their own messages.
"""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Select, exists, func, select, update
from sqlalchemy.dialects.postgresql import insert

from regulars.context import get_now
from regulars.domain.enums import OutboxKind, Role
from regulars.domain.errors import ForbiddenError, RefusalError
from regulars.models import Membership, Message, MessageReport, ReportedMessage, db
from regulars.schemas.chat import ReportedMessageView, ReportListView
from regulars.schemas.events import GroupEvent
from regulars.services.authorization import GroupAccess, MessageAccess
from regulars.services.chat.channels import lock_message
from regulars.services.chat.message_views import SELECT_MESSAGES, build_message_views
from regulars.services.chat.messages import enqueue_message_event
from regulars.services.chat.reactions import check_not_deleted
from regulars.services.chat.reported_messages import retain_message
from regulars.services.outbox import enqueue_event
from regulars.services.realtime import emit_event

# Further reported messages are listed after these have been reviewed.
MAX_LISTED_REPORTS = 50


def report_message(access: MessageAccess) -> None:
    """Repeating the request changes nothing."""
    message, reporter = access.message, access.user
    lock_message(message)
    check_not_deleted(message)
    if message.sender_id == reporter.id:
        raise RefusalError("cannot_report_self", "You can delete your own message instead")
    if db.session.scalar(
        select(MessageReport.id).filter_by(message_id=message.id, reporter_id=reporter.id)
    ):
        return

    enqueue_operator_email()
    retain_message(message, access.group)
    db.session.execute(
        insert(MessageReport).values(
            message_id=message.id, reporter_id=reporter.id, created_at=get_now()
        )
    )
    enqueue_message_event(OutboxKind.MESSAGE_REPORTED, message, reporter.id)
    emit_reports_changed(message)


def enqueue_operator_email() -> None:
    """Send at once, unless this hour has a report already: those share one email at its end."""
    now = get_now()
    hour_start = now.replace(minute=0, second=0, microsecond=0)
    has_earlier_report = db.session.scalar(
        select(exists().where(MessageReport.created_at >= hour_start))
    )
    if has_earlier_report:
        delay = hour_start + timedelta(hours=1) - now
        enqueue_event(OutboxKind.OPERATOR_REVIEW, hour_start.isoformat(), delay=delay)
    else:
        enqueue_event(OutboxKind.OPERATOR_REVIEW, str(uuid4()))


def dismiss_reports(access: MessageAccess) -> None:
    """Hide the message's reports from the group's admins. They stay open for the operator."""
    message = access.message
    # Refused whether or not there is a report, so that the response does not reveal one.
    if message.sender_id == access.user.id:
        raise ForbiddenError("own_message", "You can’t review reports of your own message")
    db.session.execute(
        update(MessageReport).filter_by(message_id=message.id).values(is_dismissed=True)
    )
    emit_reports_changed(message)


def emit_reports_changed(message: Message) -> None:
    """Send `group.changed` to the admins who may review `message`."""
    admin_ids = db.session.scalars(
        select(Membership.user_id)
        .filter_by(group_id=message.group_id, role=Role.ADMIN)
        .where(Membership.user_id != message.sender_id)
    )
    for admin_id in admin_ids:
        emit_event(admin_id, "group.changed", GroupEvent(group_id=message.group_id))


def select_open_reports(admin_id: UUID, condition: ColumnElement[bool]) -> Select[UUID, UUID, int]:
    """Select `group_id`, `message_id` and `report_count` of the messages that await review."""
    return (
        select(Message.group_id, Message.id.label("message_id"), func.count().label("report_count"))
        .select_from(ReportedMessage)
        .join(MessageReport)
        .join(Message, Message.id == ReportedMessage.message_id)
        .where(condition, ReportedMessage.sender_id != admin_id)
        .where(~MessageReport.is_dismissed, ~Message.is_deleted)
        .group_by(Message.id)
    )


def count_reported_messages_by_group(accesses: Collection[GroupAccess]) -> dict[UUID, int]:
    """`accesses` are those of one user. A group without messages to review has no key."""
    admin_accesses = [access for access in accesses if access.is_admin]
    if not admin_accesses:
        return {}
    open_reports = select_open_reports(
        admin_accesses[0].user.id,
        ReportedMessage.group_id.in_([access.group.id for access in admin_accesses]),
    ).subquery()
    statement = select(open_reports.c.group_id, func.count()).group_by(open_reports.c.group_id)
    return dict(db.session.execute(statement).all())


def count_reported_messages(access: GroupAccess) -> int:
    return count_reported_messages_by_group([access]).get(access.group.id, 0)


def build_report_list(access: GroupAccess) -> ReportListView:
    open_reports = select_open_reports(
        access.user.id, ReportedMessage.group_id == access.group.id
    ).subquery()
    rows = db.session.execute(
        SELECT_MESSAGES.add_columns(open_reports.c.report_count)
        .join(open_reports, Message.id == open_reports.c.message_id)
        .order_by(Message.sequence)
        .limit(MAX_LISTED_REPORTS)
    ).all()
    views = build_message_views([message for message, _ in rows], access.group)
    items = [
        ReportedMessageView(message=view, report_count=row.report_count)
        for view, row in zip(views, rows, strict=True)
    ]
    return ReportListView(items=items, next_cursor=None)
