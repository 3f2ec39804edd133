"""SQLAlchemy tables and constraints."""

from regulars.models.accounts import (
    AccountDeletionLink,
    Session,
    SignInLink,
    SocketConnection,
    User,
    VerificationCode,
)
from regulars.models.base import Base, db
from regulars.models.breaks import Break
from regulars.models.chat import (
    IS_UNREAD,
    Block,
    Channel,
    JoinAnnouncement,
    Message,
    Photo,
    Reaction,
)
from regulars.models.groups import ANY_GROUP_ID, IS_EARLIEST_MEMBERSHIP, Group, Membership, Removal
from regulars.models.idempotency import StoredResponse
from regulars.models.invitations import (
    ClaimLink,
    EmailInvitation,
    InvitationOptOut,
    InvitationQuota,
)
from regulars.models.ledger import LedgerEntry, PaymentClaim
from regulars.models.media import MediaDeletion
from regulars.models.member_names import MemberName
from regulars.models.moderation import MessageReport, ReportedMessage, SuspendedAddress
from regulars.models.notifications import (
    Delivery,
    DeviceToken,
    DisabledNotificationType,
    EmailAllowance,
    NotificationPref,
    OutboxEvent,
    QueueItem,
    RsvpLinkToken,
)
from regulars.models.occurrences import (
    TEMPLATE_FIELDS,
    Attendance,
    LocationShare,
    Occurrence,
    Rsvp,
    Series,
)
from regulars.models.places import Place
from regulars.models.polls import Poll, PollVote
from regulars.models.purchases import Purchase
from regulars.models.revisions import OccurrenceRevision, SeenRevision
from regulars.models.standing_answers import AwayPeriod, StandingAnswer

__all__ = [
    "ANY_GROUP_ID",
    "IS_EARLIEST_MEMBERSHIP",
    "IS_UNREAD",
    "TEMPLATE_FIELDS",
    "AccountDeletionLink",
    "Attendance",
    "AwayPeriod",
    "Base",
    "Block",
    "Break",
    "Channel",
    "ClaimLink",
    "Delivery",
    "DeviceToken",
    "DisabledNotificationType",
    "EmailAllowance",
    "EmailInvitation",
    "Group",
    "InvitationOptOut",
    "InvitationQuota",
    "JoinAnnouncement",
    "LedgerEntry",
    "LocationShare",
    "MediaDeletion",
    "MemberName",
    "Membership",
    "Message",
    "MessageReport",
    "NotificationPref",
    "Occurrence",
    "OccurrenceRevision",
    "OutboxEvent",
    "PaymentClaim",
    "Photo",
    "Place",
    "Poll",
    "PollVote",
    "Purchase",
    "QueueItem",
    "Reaction",
    "Removal",
    "ReportedMessage",
    "Rsvp",
    "RsvpLinkToken",
    "SeenRevision",
    "Series",
    "Session",
    "SignInLink",
    "SocketConnection",
    "StandingAnswer",
    "StoredResponse",
    "SuspendedAddress",
    "User",
    "VerificationCode",
    "db",
]
