from uuid import UUID

from regulars.domain.enums import NotificationType
from regulars.services.accounts.recipients import load_recipients


def find_unreachable_user_ids(group_id: UUID) -> set[UUID]:
    """Return the members who get neither RSVP invitations nor reminders, on any channel."""
    invitees = load_recipients(group_id, NotificationType.RSVP_OPENED, None)
    uninvited_ids = [member.user_id for member in invitees if not member.is_reachable]
    uninvited_members = load_recipients(group_id, NotificationType.REMINDER, None, uninvited_ids)
    read_only_ids = {member.user_id for member in invitees if member.is_read_only}
    return read_only_ids | {item.user_id for item in uninvited_members if not item.is_reachable}
