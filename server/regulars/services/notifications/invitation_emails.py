"""The email that invites an address to a group."""

from typing import Any
from uuid import UUID

from regulars.adapters.mail import Email
from regulars.domain.limits import INVITATION_LIFETIME_DAYS
from regulars.models import Group, User, db
from regulars.services.accounts.suspensions import is_address_suspended
from regulars.services.groups.email_invitations import build_invitation_url, find_pending_invitation
from regulars.services.groups.invitation_limits import build_opt_out_url, has_opted_out
from regulars.services.media.group_pictures import build_group_picture
from regulars.services.notifications.emails import EmailContent, render_email
from regulars.services.notifications.notices import EmailButton


def compose_invitation_email(payload: dict[str, Any]) -> Email | None:
    """An event that still waits when the invitation is sent again is dropped."""
    invitation = find_pending_invitation(UUID(payload["invitation_id"]))
    if invitation is None or invitation.email_count != payload["email_count"]:
        return None
    email = invitation.email
    admin = db.session.get(User, invitation.invited_by_id) if invitation.invited_by_id else None
    if email is None or has_opted_out(email) or is_address_suspended(email):
        return None
    if admin is None or admin.is_suspended:
        return None
    group = db.session.get_one(Group, invitation.group_id)
    content = EmailContent(
        subject=f"{admin.display_name} invites you to {group.name}",
        heading=f"Join {group.name}",
        introduction=f"{admin.display_name} organises {group.name} on Regulars. Join to see "
        "what’s coming up, and to say whether you’re in. You need no app and no password.",
        picture=build_group_picture(group),
        buttons=[EmailButton("See the invitation", build_invitation_url(invitation))],
        footer=f"This link is just for you and works for {INVITATION_LIFETIME_DAYS} days, so "
        "don’t forward it. You get no event emails from this group unless you join.",
        unsubscribe_url=build_opt_out_url(email),
    )
    return render_email(email, content)
