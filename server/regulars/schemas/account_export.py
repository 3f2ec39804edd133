"""Everything stored about a user, apart from credentials."""

from datetime import date, datetime
from uuid import UUID

from regulars.domain.enums import (
    Answer,
    NotificationType,
    OutboxKind,
    Plan,
    Platform,
    Role,
    StandingChoice,
    Theme,
)
from regulars.domain.notifications import DeliveryChannel
from regulars.schemas.base import Schema
from regulars.schemas.chat_export import ChatExport
from regulars.schemas.ledger_export import LedgerExport


class ExportedProfile(Schema):
    id: UUID
    email: str
    is_email_verified: bool
    display_name: str
    avatar_url: str | None
    theme: Theme
    language_tag: str | None
    uses_24_hour_clock: bool | None
    premium: bool
    premium_until: datetime | None
    created_at: datetime


class ExportedPurchase(Schema):
    id: str
    plan: Plan
    expires_at: datetime | None
    created_at: datetime


class ExportedMembership(Schema):
    group_name: str
    role: Role
    joined_at: datetime
    flaky: bool
    skill_rating: int | None
    is_muted: bool
    last_read_sequence: int
    seen_announcement_sequence: int | None


class ExportedMemberName(Schema):
    group_name: str
    suffix: str


class ExportedSentInvitation(Schema):
    """The invitee's name and address are their data, and are omitted."""

    group_name: str
    invited_at: datetime


class ExportedReceivedInvitation(ExportedSentInvitation):
    display_name: str


class ExportedOccurrenceRecord(Schema):
    group_name: str
    title: str
    starts_at: datetime


class ExportedRsvp(ExportedOccurrenceRecord):
    answer: Answer
    guests: int
    note: str
    waitlist_position: int | None
    is_answered_by_admin: bool
    updated_at: datetime


class ExportedStandingAnswer(Schema):
    group_name: str
    title: str
    answer: StandingChoice
    updated_at: datetime


class ExportedAwayPeriod(Schema):
    """`groupName` is null for a period that covers all groups."""

    group_name: str | None
    start_date: date
    end_date: date


class ExportedTeam(ExportedOccurrenceRecord):
    team_name: str


class ExportedAttendance(ExportedOccurrenceRecord):
    attended: bool
    guests: int | None


class ExportedLocationShare(ExportedOccurrenceRecord):
    lat: float
    lng: float
    updated_at: datetime


class ExportedPreference(Schema):
    type: NotificationType
    push: bool | None
    email: bool | None


class ExportedNotification(Schema):
    kind: OutboxKind
    channel: DeliveryChannel
    processed_at: datetime | None


class ExportedSession(Schema):
    expires_at: datetime


class ExportedSignInLink(Schema):
    display_name: str | None
    next_path: str | None
    expires_at: datetime


class ExportedDevice(Schema):
    platform: Platform


class AccountExport(Schema):
    exported_at: datetime
    profile: ExportedProfile
    purchases: list[ExportedPurchase]
    memberships: list[ExportedMembership]
    member_names: list[ExportedMemberName]
    created_group_names: list[str]
    removed_from_group_names: list[str]
    received_invitations: list[ExportedReceivedInvitation]
    sent_invitations: list[ExportedSentInvitation]
    rsvps: list[ExportedRsvp]
    standing_answers: list[ExportedStandingAnswer]
    away_periods: list[ExportedAwayPeriod]
    teams: list[ExportedTeam]
    attendance: list[ExportedAttendance]
    location_shares: list[ExportedLocationShare]
    chat: ChatExport
    ledger: LedgerExport
    notification_preferences: list[ExportedPreference]
    notifications: list[ExportedNotification]
    seen_changes: list[ExportedOccurrenceRecord]
    sessions: list[ExportedSession]
    sign_in_links: list[ExportedSignInLink]
    devices: list[ExportedDevice]
