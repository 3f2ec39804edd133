"""Deletion of credentials, socket records and revisions that have expired."""

from datetime import timedelta

from sqlalchemy import delete

from regulars.context import get_now
from regulars.models import (
    AccountDeletionLink,
    ClaimLink,
    EmailAllowance,
    EmailInvitation,
    InvitationQuota,
    OccurrenceRevision,
    RsvpLinkToken,
    Session,
    SignInLink,
    SocketConnection,
    VerificationCode,
    db,
)
from regulars.services.accounts.sessions import revoke_sessions
from regulars.services.realtime import revoke_sockets

# Removes the SocketConnection rows of a killed worker. An open socket reconnects.
MAX_SOCKET_AGE = timedelta(days=1)


def delete_expired_rows() -> None:
    now = get_now()
    revoke_sessions(Session.expires_at <= now)
    revoke_sockets(SocketConnection.connected_at <= now - MAX_SOCKET_AGE)
    for model in (
        SignInLink,
        VerificationCode,
        RsvpLinkToken,
        AccountDeletionLink,
        EmailAllowance,
        EmailInvitation,
        InvitationQuota,
        ClaimLink,
        OccurrenceRevision,
    ):
        db.session.execute(delete(model).where(model.expires_at <= now))
