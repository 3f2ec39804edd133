"""Channel selection, digest hours and retry delays."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum

from regulars.domain.enums import NotificationType


class DeliveryChannel(StrEnum):
    PUSH = "push"
    EMAIL = "email"


# App Store guideline 4.10 objects to charging for push. An empty set makes every push free.
PREMIUM_PUSH_TYPES = frozenset(
    {NotificationType.RSVP_OPENED, NotificationType.REMINDER, NotificationType.SOMEONE_RSVPED}
)
DEFAULT_EMAIL_TYPES = frozenset(
    {NotificationType.RSVP_OPENED, NotificationType.REMINDER, NotificationType.EVENT_STATUS}
)
URGENT_TYPES = frozenset({NotificationType.EVENT_STATUS, NotificationType.ANNOUNCEMENT})
# An admin chooses to send each announcement, so a group has no switch for them.
GROUP_SWITCH_TYPES = [type_ for type_ in NotificationType if type_ != NotificationType.ANNOUNCEMENT]
# Version 1.0.0 of the app has a label for these types only.
FIRST_RELEASE_TYPES = frozenset(
    {"rsvp_opened", "reminder", "someone_rsvped", "chat", "event_status"}
)

DIGEST_INTERVAL = timedelta(hours=1)
INITIAL_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=5)


@dataclass(frozen=True)
class ChannelRules:
    """One user's channels for one type. A preference is None until the user sets it."""

    type: NotificationType
    push_preference: bool | None
    email_preference: bool | None
    has_premium: bool
    # False without a device token or without a PushSender.
    can_receive_push: bool

    @property
    def is_push_on(self) -> bool:
        is_entitled = self.has_premium or self.type not in PREMIUM_PUSH_TYPES
        return is_entitled and self.push_preference is not False

    @property
    def replaces_lapsed_push(self) -> bool:
        """Whether the user chose push for an invitation or reminder, and then lost Premium."""
        is_lapsed = self.push_preference is True and not self.is_push_on
        return is_lapsed and self.type in DEFAULT_EMAIL_TYPES

    @property
    def is_email_allowed(self) -> bool:
        """Whether an email may replace an undeliverable push."""
        return self.email_preference is not False or self.replaces_lapsed_push

    @property
    def is_email_fallback(self) -> bool:
        """Whether email is sent only in place of an undeliverable push."""
        is_unset = self.email_preference is None and self.type not in DEFAULT_EMAIL_TYPES
        return is_unset and self.is_push_on

    @property
    def is_email_switch_on(self) -> bool:
        """The value in Settings. It does not depend on `can_receive_push`."""
        if self.email_preference is None:
            return self.type in DEFAULT_EMAIL_TYPES or self.is_email_fallback
        return self.is_email_allowed

    @property
    def is_email_on(self) -> bool:
        return self.is_email_switch_on and not (self.is_email_fallback and self.can_receive_push)


def is_late_change(starts_at: datetime, reminder_lead_hours: int, changed_at: datetime) -> bool:
    """Return whether `changed_at` is within `reminder_lead_hours` (24 if 0) of `starts_at`."""
    return changed_at >= starts_at - timedelta(hours=reminder_lead_hours or 24)


def compute_digest_start(instant: datetime) -> datetime:
    """Return the start of the hour whose digest covers `instant`."""
    return instant.replace(minute=0, second=0, microsecond=0)


def compute_retry_delay(attempt_count: int) -> timedelta:
    """Return the delay after `attempt_count` failed attempts, doubling up to a maximum."""
    factor: int = min(2 ** (attempt_count - 1), MAX_RETRY_DELAY // INITIAL_RETRY_DELAY)
    return INITIAL_RETRY_DELAY * factor
