from enum import StrEnum


class Theme(StrEnum):
    SYSTEM = "system"
    LIGHT = "light"
    DARK = "dark"


class Role(StrEnum):
    ADMIN = "admin"
    MEMBER = "member"


class Frequency(StrEnum):
    WEEKLY = "weekly"
    BIWEEKLY = "biweekly"
    MONTHLY = "monthly"


class MonthlyMode(StrEnum):
    """How a monthly series repeats its anchor date."""

    DAY_OF_MONTH = "day_of_month"
    NTH_WEEKDAY = "nth_weekday"
    LAST_WEEKDAY = "last_weekday"


class Status(StrEnum):
    SCHEDULED = "scheduled"
    OPEN = "open"
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"
    COMPLETED = "completed"


class Answer(StrEnum):
    IN = "in"
    OUT = "out"


class RsvpSource(StrEnum):
    """The origin of the stored answer."""

    MEMBER = "member"
    ADMIN = "admin"
    STANDING = "standing"
    AWAY = "away"


class StandingChoice(StrEnum):
    """A member's standing answer for a series."""

    ASK = "ask"
    IN = "in"
    IF_NEEDED = "if_needed"


class CostMode(StrEnum):
    TOTAL = "total"
    PER_PERSON = "per_person"


class LedgerEntryKind(StrEnum):
    SHARE = "share"
    PAYMENT = "payment"
    CORRECTION = "correction"
    ADJUSTMENT = "adjustment"


class MessageKind(StrEnum):
    TEXT = "text"
    PHOTO = "photo"
    GIF = "gif"
    STATUS = "status"


class Plan(StrEnum):
    MONTHLY = "monthly"
    YEARLY = "yearly"
    LIFETIME = "lifetime"


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class NotificationType(StrEnum):
    """The categories that users and admins switch on and off."""

    RSVP_OPENED = "rsvp_opened"
    REMINDER = "reminder"
    SOMEONE_RSVPED = "someone_rsvped"
    CHAT = "chat"
    EVENT_STATUS = "event_status"
    ANNOUNCEMENT = "announcement"
    POLL = "poll"


class OutboxKind(StrEnum):
    """The type of an outbox event."""

    SIGN_IN_LINK = "sign_in_link"
    JOIN_LINK = "join_link"
    VERIFICATION_CODE = "verification_code"
    EMAIL_CHANGE_CODE = "email_change_code"
    EMAIL_CHANGED = "email_changed"
    ACCOUNT_DELETION = "account_deletion"
    EMAIL_INVITATION = "email_invitation"
    ADMIN_ROLE_GRANTED = "admin_role_granted"
    RSVP_OPENED = "rsvp_opened"
    LATE_INVITATION = "late_invitation"
    REMINDER = "reminder"
    MANUAL_REMINDER = "manual_reminder"
    SUBSTITUTE_REQUEST = "substitute_request"
    MANUAL_SUBSTITUTE_REQUEST = "manual_substitute_request"
    LATE_DROPOUT = "late_dropout"
    RSVP_CHANGED = "rsvp_changed"
    RSVP_DIGEST = "rsvp_digest"
    WAITLIST_PROMOTED = "waitlist_promoted"
    STATUS_CHANGED = "status_changed"
    OCCURRENCES_REVISED = "occurrences_revised"
    BREAK_CREATED = "break_created"
    BREAK_UNDONE = "break_undone"
    ANSWERED_BY_ADMIN = "answered_by_admin"
    AUTOMATICALLY_WAITLISTED = "automatically_waitlisted"
    STANDING_ANSWER_RESET = "standing_answer_reset"
    AWAY_SET_BY_ADMIN = "away_set_by_admin"
    PAYMENT_REMINDER = "payment_reminder"
    PAYMENT_CLAIM_REJECTED = "payment_claim_rejected"
    TEAMS_CHANGED = "teams_changed"
    GROUP_DELETED = "group_deleted"
    CHAT_MESSAGE = "chat_message"
    CHAT_DIGEST = "chat_digest"
    ANNOUNCEMENT = "announcement"
    ANNOUNCEMENT_RESENT = "announcement_resent"
    POLL = "poll"
    POLL_DATE_CHOSEN = "poll_date_chosen"
    MESSAGE_REPORTED = "message_reported"
    OPERATOR_REVIEW = "operator_review"
