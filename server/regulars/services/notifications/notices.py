"""A `Rule` maps a `NoticeContext` to recipients, and to a `Notice` for each of them."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

from regulars.domain.date_styles import DateStyle, build_date_style
from regulars.domain.enums import NotificationType, OutboxKind, Status
from regulars.domain.status import compute_status
from regulars.models import Group, Occurrence, OutboxEvent
from regulars.services.accounts.recipients import Recipient
from regulars.services.occurrences.occurrence_cards import OccurrenceCard, build_occurrence_card

# For a function of the context that runs a query: all members then share one result.
cache_per_context = lru_cache(maxsize=1)


@dataclass(frozen=True, eq=False)
class NoticeContext:
    """An outbox event with the current state of its group and occurrence."""

    event: OutboxEvent
    type: NotificationType
    group: Group
    optional_occurrence: Occurrence | None
    # The candidates for the recipient rule.
    members: Sequence[Recipient]
    now: datetime

    @property
    def occurrence(self) -> Occurrence:
        if self.optional_occurrence is None:
            raise ValueError(f"An event of kind {self.event.kind} requires occurrence_id")
        return self.optional_occurrence

    @property
    def status(self) -> Status:
        return compute_status(self.occurrence, self.now)

    def get_date_style(self, recipient: Recipient) -> DateStyle:
        return build_date_style(recipient.locale_preference, self.group.time_zone)

    def build_card(
        self, recipient: Recipient, occurrence: Occurrence | None = None
    ) -> OccurrenceCard:
        """`occurrence` defaults to the event's."""
        style = self.get_date_style(recipient)
        return build_occurrence_card(self.group, occurrence or self.occurrence, self.now, style)


class EmailRow(NamedTuple):
    label: str
    text: str
    # Adds an Out link for this occurrence, whose page asks for confirmation.
    out_occurrence: Occurrence | None = None


class EmailButton(NamedTuple):
    label: str
    url: str
    is_primary: bool = True


class Notice(NamedTuple):
    """The text for one recipient, on either channel."""

    # The push's title and the email's subject.
    title: str
    # The email's heading.
    heading: str
    # The push's body and the email's introduction.
    body: str
    # The app route to open, which is also the path of a landing page. None if nothing remains.
    path: str | None
    card: OccurrenceCard | None = None
    rows: Sequence[EmailRow] = ()
    # Adds the In and Out buttons.
    requests_rsvp: bool = False
    # Adds the Out button to the email, whose page asks for confirmation. A push cannot.
    offers_out: bool = False
    # The occurrence of `card` and of the buttons, if the event has no `occurrence_id`.
    occurrence: Occurrence | None = None
    # Replaces `body` in a push, which cannot show `rows`.
    push_body: str = ""
    # Replaces the email's button to `path`.
    button: EmailButton | None = None


class Rule(NamedTuple):
    type: NotificationType
    # Reads the current state. It runs at expansion, and again before each send.
    is_recipient: Callable[[NoticeContext, Recipient], bool]
    compose_notice: Callable[[NoticeContext, Recipient], Notice]
    # The hourly email that replaces the email of this kind.
    digest_kind: OutboxKind | None = None
    is_email_only: bool = False
    # Emailed unless the user switched the type's email off, even where its default is off.
    is_emailed_by_default: bool = False
    ignores_group_switch: bool = False
    ignores_mute: bool = False
    # For a kind that any member can cause repeatedly. Those over the limit are not sent.
    is_rate_limited: bool = False


class AddressedNotice(NamedTuple):
    context: NoticeContext
    recipient: Recipient
    notice: Notice
    rsvp_token: str | None
    # The tokens of the rows that have an `out_occurrence`. Empty for a push.
    row_token_by_occurrence_id: Mapping[UUID, str]
