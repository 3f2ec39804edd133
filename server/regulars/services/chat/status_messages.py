"""The status message of a confirmed or cancelled occurrence.

An occurrence has at most one, which is deleted when the status changes. It is never unread, and it
sends no chat notification. The dates of a break have none.
"""

from sqlalchemy import bindparam, select

from regulars.domain.enums import MessageKind, Status
from regulars.models import Message, Occurrence, db
from regulars.services.chat.channels import append_message, lock_channel, record_change
from regulars.services.chat.message_views import publish_message

ANNOUNCED_STATUSES = {Status.CONFIRMED, Status.CANCELLED}
SELECT_STATUS_MESSAGE = select(Message).where(Message.occurrence_id == bindparam("occurrence_id"))


def update_status_message(occurrence: Occurrence) -> None:
    """Call after the status has changed. The caller holds the lock on `occurrence`."""
    if occurrence.status is Status.COMPLETED:
        return
    outdated_message = db.session.scalar(SELECT_STATUS_MESSAGE, {"occurrence_id": occurrence.id})
    if outdated_message is not None:
        # Unlike a member's message, it has no content or reaction to erase.
        record_change(lock_channel(occurrence.group_id), outdated_message)
        outdated_message.is_deleted, outdated_message.occurrence = True, None
        publish_message(outdated_message)
    if occurrence.status in ANNOUNCED_STATUSES and occurrence.break_id is None:
        message = append_message(
            lock_channel(occurrence.group_id),
            kind=MessageKind.STATUS,
            occurrence=occurrence,
            occurrence_status=occurrence.status,
        )
        publish_message(message)
