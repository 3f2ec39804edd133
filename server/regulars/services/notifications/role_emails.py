"""The email to a member who has become an admin."""

from typing import Any
from uuid import UUID

from sqlalchemy import select

from regulars.adapters.mail import Email
from regulars.context import build_public_url
from regulars.domain.enums import Role
from regulars.models import Group, Membership, User, db
from regulars.services.media.group_pictures import build_group_picture
from regulars.services.notifications.emails import EmailContent, render_email
from regulars.services.notifications.notices import EmailButton


def compose_admin_role_email(payload: dict[str, Any]) -> Email | None:
    row = db.session.execute(
        select(User, Group)
        .join(Membership, Membership.user_id == User.id)
        .join(Group, Group.id == Membership.group_id)
        .where(
            User.id == UUID(payload["user_id"]),
            Group.id == UUID(payload["group_id"]),
            Membership.role == Role.ADMIN,
            User.is_email_verified,
            ~User.is_suspended,
        )
    ).first()
    if row is None:
        return None
    user, group = row
    cause = (
        f"The admin of {group.name} can no longer run it, so the role has passed to you."
        if payload["is_automatic"]
        else f"An admin of {group.name} gave you the role."
    )
    members_url = build_public_url(f"/groups/{group.id}?tab=members")
    content = EmailContent(
        subject=f"You’re now an admin of {group.name}",
        heading="You’re now an admin",
        introduction=f"{cause} Admins change events, invite people and manage the members.",
        picture=build_group_picture(group),
        buttons=[EmailButton("Open the group", members_url)],
        footer="Don’t want the role? Under Members, make someone else an admin and step down.",
    )
    return render_email(user.require_email(), content)
