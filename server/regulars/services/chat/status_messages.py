"""The chat line that says that an occurrence is confirmed or cancelled.

An occurrence has at most one. It is withdrawn when it stops being true, and it neither counts as
unread nor notifies, so a count that hovers around the threshold disturbs nobody.
"""

from sqlalchemy import select

from regulars.domain.enums import MessageKind, Status
from regulars.models import Message, Occurrence, db
from regulars.services.chat.channels import append_message, lock_channel
from regulars.services.chat.message_views import publish_message
from regulars.services.chat.messages import erase_message

ANNOUNCED_STATUSES = {Status.CONFIRMED, Status.CANCELLED}


def update_status_message(occurrence: Occurrence) -> None:
    """Call after the status has changed. The caller holds the lock on `occurrence`."""
    if occurrence.status is Status.COMPLETED:
        return
    outdated_message = db.session.scalar(select(Message).filter_by(occurrence_id=occurrence.id))
    if outdated_message is not None:
        erase_message(outdated_message)
    if occurrence.status in ANNOUNCED_STATUSES:
        message = append_message(
            lock_channel(occurrence.group_id),
            kind=MessageKind.STATUS,
            occurrence=occurrence,
            occurrence_status=occurrence.status,
        )
        publish_message(message)
