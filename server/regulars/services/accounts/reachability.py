from uuid import UUID

from regulars.domain.enums import NotificationType
from regulars.services.accounts.recipients import load_recipients


def find_unreachable_user_ids(group_id: UUID) -> set[UUID]:
    """Return the members who get neither RSVP invitations nor reminders, on any channel."""
    invitation_unreachable_ids, reminder_unreachable_ids = (
        {
            recipient.user_id
            for recipient in load_recipients(group_id, notification_type, None)
            if not recipient.is_reachable
        }
        for notification_type in (NotificationType.RSVP_OPENED, NotificationType.REMINDER)
    )
    return invitation_unreachable_ids & reminder_unreachable_ids
