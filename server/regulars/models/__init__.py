"""SQLAlchemy tables and constraints."""

from regulars.models.accounts import Session, SignInLink, SocketConnection, User, VerificationCode
from regulars.models.base import Base, db
from regulars.models.groups import IS_EARLIEST_MEMBERSHIP, Group, Membership, Removal
from regulars.models.notifications import DeviceToken, NotificationPref, OutboxEvent, RsvpLinkToken
from regulars.models.occurrences import (
    TEMPLATE_FIELDS,
    Attendance,
    LocationShare,
    Occurrence,
    Rsvp,
    Series,
)

__all__ = [
    "IS_EARLIEST_MEMBERSHIP",
    "TEMPLATE_FIELDS",
    "Attendance",
    "Base",
    "DeviceToken",
    "Group",
    "LocationShare",
    "Membership",
    "NotificationPref",
    "Occurrence",
    "OutboxEvent",
    "Removal",
    "Rsvp",
    "RsvpLinkToken",
    "Series",
    "Session",
    "SignInLink",
    "SocketConnection",
    "User",
    "VerificationCode",
    "db",
]
