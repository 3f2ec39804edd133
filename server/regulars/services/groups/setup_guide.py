"""The steps that the creator of a new group sees until the first share."""

from datetime import timedelta

from regulars.context import get_now
from regulars.models import Group
from regulars.schemas.groups import SetupGuideView
from regulars.services.authorization import GroupAccess
from regulars.services.groups.email_invitations import list_pending_invitations

SETUP_GUIDE_LIFETIME = timedelta(days=14)


def start_setup_guide(group: Group) -> None:
    group.setup_guide_expires_at = get_now() + SETUP_GUIDE_LIFETIME


def end_setup_guide(group: Group) -> None:
    group.setup_guide_expires_at = None


def build_setup_guide(access: GroupAccess, member_count: int) -> SetupGuideView | None:
    group = access.group
    expires_at = group.setup_guide_expires_at
    is_active = expires_at is not None and get_now() < expires_at
    can_manage = access.is_admin and not access.is_read_only
    if not (is_active and can_manage and group.created_by == access.user.id):
        return None
    return SetupGuideView(has_people=member_count > 1 or bool(list_pending_invitations(group.id)))
