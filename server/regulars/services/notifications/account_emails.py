"""Emails to one address. They ignore preferences, and are sent without a delivery row."""

from collections.abc import Callable
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select

from regulars.adapters.mail import Email, Mailer
from regulars.context import get_now, get_settings
from regulars.domain.enums import OutboxKind
from regulars.models import Group, OutboxEvent, User, db
from regulars.services.accounts.deletion_links import (
    DELETION_LINK_LIFETIME,
    create_deletion_url,
)
from regulars.services.accounts.email_verification import CODE_LIFETIME, create_verification_code
from regulars.services.accounts.sign_in_links import LINK_LIFETIME, create_sign_in_url
from regulars.services.media.group_pictures import build_group_picture
from regulars.services.notifications.emails import (
    EmailContent,
    render_email,
    send_email,
)
from regulars.services.notifications.invitation_emails import compose_invitation_email
from regulars.services.notifications.notices import EmailButton
from regulars.services.notifications.operator_emails import compose_open_reports_email
from regulars.services.notifications.queue import (
    is_lease_expiring,
    lock_due_items,
    retry_on_failure,
)
from regulars.services.notifications.role_emails import compose_admin_role_email
from regulars.services.transaction import commit

BATCH_SIZE = 25


def compose_verification_email(payload: dict[str, Any]) -> Email | None:
    user = db.session.get(User, UUID(payload["user_id"]))
    if user is None or user.is_email_verified:
        return None
    code = create_verification_code(user, user.require_email())
    content = EmailContent(
        subject=f"{code} is your Regulars verification code",
        heading="Confirm your email",
        introduction="Type this code into the app, and you can answer your group’s events "
        f"straight from your inbox. It works for {CODE_LIFETIME.seconds // 60} minutes.",
        code=code,
        footer="If you didn’t sign up for Regulars, ignore this email and don’t share the code.",
    )
    return render_email(user.require_email(), content)


def compose_email_change_code(payload: dict[str, Any]) -> Email | None:
    user = db.session.get(User, UUID(payload["user_id"]))
    if user is None:
        return None
    code = create_verification_code(user, payload["email"])
    content = EmailContent(
        subject=f"{code} is your code to change your Regulars email",
        heading="Confirm your new email",
        introduction="Type this code into the app to use this address for your account. "
        f"It works for {CODE_LIFETIME.seconds // 60} minutes.",
        code=code,
        footer="If you didn’t ask for this, ignore this email and don’t share the code.",
    )
    return render_email(payload["email"], content)


def compose_email_change_notice(payload: dict[str, Any]) -> Email | None:
    """`payload["email"]` is the previous address."""
    user = db.session.get(User, UUID(payload["user_id"]))
    if user is None or user.email == payload["email"]:
        return None
    operator_email = get_settings().operator_email
    content = EmailContent(
        subject="Your Regulars email was changed",
        heading="Your email was changed",
        introduction=f"Your account now uses {user.email}. This address no longer signs in to it.",
        footer=f"If this wasn’t you, write to {operator_email}." if operator_email else "",
    )
    return render_email(payload["email"], content)


def create_requested_url(payload: dict[str, Any]) -> str:
    columns = {name: payload.get(name) for name in ("next_path", "display_name", "invite_code")}
    return create_sign_in_url(payload["email"], **columns)


def compose_sign_in_email(payload: dict[str, Any]) -> Email:
    content = EmailContent(
        subject="Your sign-in link for Regulars",
        heading="Sign in to Regulars",
        introduction="Open this on the phone or computer where you want to be signed in. "
        f"The link works once, for {LINK_LIFETIME.seconds // 60} minutes.",
        buttons=[EmailButton("Sign in", create_requested_url(payload))],
        footer="If you didn’t ask for this link, ignore this email and don’t forward it.",
    )
    return render_email(payload["email"], content)


def compose_join_email(payload: dict[str, Any]) -> Email | None:
    group = db.session.scalar(select(Group).where(Group.invite_code == payload["invite_code"]))
    if group is None:
        return None
    content = EmailContent(
        subject=f"Join {group.name} on Regulars",
        heading=f"Join {group.name}",
        introduction="Confirm that this is your address, and you’re in the group. "
        f"The link works once, for {LINK_LIFETIME.seconds // 60} minutes.",
        picture=build_group_picture(group),
        buttons=[EmailButton("Confirm and join", create_requested_url(payload))],
        footer="If you didn’t ask to join, ignore this email. The link signs you in, "
        "so don’t forward it.",
    )
    return render_email(payload["email"], content)


def compose_deletion_email(payload: dict[str, Any]) -> Email | None:
    user = db.session.get(User, UUID(payload["user_id"]))
    if user is None:
        return None
    content = EmailContent(
        subject="Confirm that you want to delete your Regulars account",
        heading="Delete your account?",
        introduction="The link shows what will be deleted, and asks you to confirm. "
        f"It works for {DELETION_LINK_LIFETIME.seconds // 60} minutes.",
        buttons=[EmailButton("Review and delete", create_deletion_url(user))],
        footer="If you didn’t ask for this, ignore this email and your account stays as it is.",
    )
    return render_email(user.require_email(), content)


# A composer receives the event's payload, and returns None if the email no longer applies.
COMPOSER_BY_KIND: dict[OutboxKind, Callable[[dict[str, Any]], Email | None]] = {
    OutboxKind.SIGN_IN_LINK: compose_sign_in_email,
    OutboxKind.JOIN_LINK: compose_join_email,
    OutboxKind.VERIFICATION_CODE: compose_verification_email,
    OutboxKind.EMAIL_CHANGE_CODE: compose_email_change_code,
    OutboxKind.EMAIL_CHANGED: compose_email_change_notice,
    OutboxKind.ACCOUNT_DELETION: compose_deletion_email,
    OutboxKind.EMAIL_INVITATION: compose_invitation_email,
    OutboxKind.ADMIN_ROLE_GRANTED: compose_admin_role_email,
    OutboxKind.OPERATOR_REVIEW: compose_open_reports_email,
}
# A request that could not be sent within the lifetime of its link or code is dropped.
LIFETIME_BY_KIND = {
    OutboxKind.SIGN_IN_LINK: LINK_LIFETIME,
    OutboxKind.JOIN_LINK: LINK_LIFETIME,
    OutboxKind.VERIFICATION_CODE: CODE_LIFETIME,
    OutboxKind.EMAIL_CHANGE_CODE: CODE_LIFETIME,
    OutboxKind.ACCOUNT_DELETION: DELETION_LINK_LIFETIME,
}


def send_next_account_emails(mailer: Mailer) -> bool:
    """Send a batch, and return whether any was due. A sent event is deleted with its address."""
    events = lock_due_items(
        OutboxEvent,
        select(OutboxEvent)
        .where(OutboxEvent.kind.in_(COMPOSER_BY_KIND))
        # Invitations come by the hundred, and must not delay a sign-in link.
        .order_by(
            OutboxEvent.kind == OutboxKind.EMAIL_INVITATION, OutboxEvent.due_at, OutboxEvent.id
        )
        .limit(BATCH_SIZE),
    )
    for event in events:
        if is_lease_expiring(event):
            break
        with retry_on_failure([event]):
            if not is_expired(event):
                send_account_email(event, mailer)
            db.session.execute(delete(OutboxEvent).where(OutboxEvent.id == event.id))
            commit()
    return len(events) > 0


def is_expired(event: OutboxEvent) -> bool:
    lifetime = LIFETIME_BY_KIND.get(event.kind)
    return lifetime is not None and event.created_at + lifetime <= get_now()


def send_account_email(event: OutboxEvent, mailer: Mailer) -> None:
    # Raises during an outage, before a retry can replace a code that is still valid.
    mailer.connect()
    email = COMPOSER_BY_KIND[event.kind](event.payload)
    # The token must be stored before the recipient can use it.
    commit()
    if email is not None:
        send_email(mailer, email)
