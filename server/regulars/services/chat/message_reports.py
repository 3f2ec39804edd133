"""Reports of messages. Admins see how many there are, and never who made them."""

from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from regulars.context import get_now
from regulars.domain.enums import OutboxKind
from regulars.domain.errors import RefusalError
from regulars.models import Group, Message, MessageReport, db
from regulars.schemas.chat import ReportedMessageView, ReportListView
from regulars.services.authorization import MessageAccess
from regulars.services.chat.channels import lock_message
from regulars.services.chat.message_views import SELECT_MESSAGES, build_message_views
from regulars.services.chat.reactions import check_not_deleted
from regulars.services.outbox import enqueue_event

# Further reported messages appear as the admins deal with these.
MAX_LISTED_REPORTS = 50

OPEN_REPORT_COUNTS = (
    select(MessageReport.message_id, func.count().label("report_count"))
    .where(~MessageReport.is_dismissed)
    .group_by(MessageReport.message_id)
    .subquery()
)


def report_message(access: MessageAccess) -> None:
    message, reporter = access.message, access.user
    lock_message(message)
    check_not_deleted(message)
    if message.sender_id == reporter.id:
        raise RefusalError("cannot_report_self", "You can delete your own message instead")
    db.session.execute(
        insert(MessageReport)
        .values(message_id=message.id, reporter_id=reporter.id, created_at=get_now())
        .on_conflict_do_nothing()
    )
    # The key is the message, so the admins are notified of its first report only.
    enqueue_event(
        OutboxKind.MESSAGE_REPORTED,
        str(message.id),
        actor_id=reporter.id,
        payload={"group_id": str(message.group_id), "message_id": str(message.id)},
    )


def dismiss_reports(message_id: UUID) -> None:
    """Hide the reports from the group's admins. The operator still sees them."""
    db.session.execute(
        update(MessageReport).filter_by(message_id=message_id).values(is_dismissed=True)
    )


def delete_reports(message_id: UUID) -> None:
    db.session.execute(delete(MessageReport).filter_by(message_id=message_id))


def count_reported_messages(group_id: UUID) -> int:
    statement = (
        select(func.count())
        .select_from(OPEN_REPORT_COUNTS)
        .join(Message, Message.id == OPEN_REPORT_COUNTS.c.message_id)
        .where(Message.group_id == group_id)
    )
    return db.session.execute(statement).scalar_one()


def build_report_list(group: Group) -> ReportListView:
    rows = db.session.execute(
        SELECT_MESSAGES.add_columns(OPEN_REPORT_COUNTS.c.report_count)
        .join(OPEN_REPORT_COUNTS, Message.id == OPEN_REPORT_COUNTS.c.message_id)
        .where(Message.group_id == group.id)
        .order_by(Message.sequence)
        .limit(MAX_LISTED_REPORTS)
    ).all()
    views = build_message_views([message for message, _ in rows], group)
    items = [
        ReportedMessageView(message=view, report_count=row.report_count)
        for view, row in zip(views, rows, strict=True)
    ]
    return ReportListView(items=items, next_cursor=None)


def list_all_reported_messages() -> list[tuple[Group, Message, int, bool]]:
    """Return group, message, report count and whether an admin dismissed them, oldest first."""
    rows = db.session.execute(
        select(Group, Message, func.count(), func.bool_and(MessageReport.is_dismissed))
        .select_from(MessageReport)
        .join(Message)
        .join(Group, Group.id == Message.group_id)
        .group_by(Group.id, Message.id)
        .order_by(func.min(MessageReport.created_at))
    )
    return [(group, message, count, is_dismissed) for group, message, count, is_dismissed in rows]
