"""The subscribable iCalendar feed of a user's occurrences."""

import re
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from icalendar import Calendar, Event, Timezone, TimezoneStandard, vDuration, vGeo, vText
from sqlalchemy import Row, select

from regulars.context import build_public_url, get_now
from regulars.domain.enums import Answer, Status
from regulars.domain.errors import ForbiddenError, NotFoundError
from regulars.domain.venues import format_location
from regulars.models import Group, Membership, Occurrence, Rsvp, User, db
from regulars.schemas.premium import CalendarFeedView
from regulars.services.tokens import generate_token

FEED_HISTORY = timedelta(days=90)
REFRESH_INTERVAL = timedelta(hours=1)
# RFC 5545 text cannot escape control characters other than tab, line feed and carriage return.
CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")


class LiteralText(vText):
    """User-supplied text. `vText` would encode a backslash before N as a line break."""

    def to_ical(self) -> bytes:
        parts = CONTROL_CHARACTERS.sub("", self).split("\\")
        return rb"\\".join(vText(part).to_ical() for part in parts)


class FixedPointGeo(vGeo):
    """vGeo writes a value near 0 with an exponent, which an RFC 5545 float cannot have."""

    def to_ical(self) -> str:
        return f"{self.latitude:.6f};{self.longitude:.6f}"


def build_feed_view(user: User) -> CalendarFeedView:
    if not user.has_premium(get_now()):
        raise ForbiddenError("premium_required", "The calendar feed is part of Premium")
    return CalendarFeedView(url=build_public_url(f"/calendar/{user.calendar_token}.ics"))


def rotate_calendar_token(user: User) -> None:
    user.calendar_token = generate_token()


def render_feed(calendar_token: str) -> bytes:
    """The result depends only on stored data, so that its hash can serve as the ETag."""
    # PostgreSQL raises an error for U+0000 in a parameter.
    if "\0" in calendar_token:
        raise NotFoundError
    user = db.session.scalar(select(User).where(User.calendar_token == calendar_token))
    if user is None:
        raise NotFoundError
    calendar = build_empty_calendar()
    if user.has_premium(get_now()) and not user.is_suspended:
        for occurrence, group_name, rsvp in list_feed_occurrences(user):
            calendar.add_component(build_event(occurrence, group_name, rsvp))
    return bytes(calendar.to_ical())


def list_feed_occurrences(user: User) -> Sequence[Row[Occurrence, str, Rsvp]]:
    return db.session.execute(
        select(Occurrence, Group.name, Rsvp)
        .join(Group, Group.id == Occurrence.group_id)
        .join(Membership, Membership.group_id == Group.id)
        .outerjoin(Rsvp, (Rsvp.occurrence_id == Occurrence.id) & (Rsvp.user_id == user.id))
        .where(Membership.user_id == user.id, Occurrence.ends_at > get_now() - FEED_HISTORY)
        .order_by(Occurrence.starts_at, Occurrence.id)
    ).all()


def build_empty_calendar() -> Calendar:
    calendar = Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", "-//Regulars//Calendar feed//EN")
    calendar.add("name", "Regulars")
    calendar.add("x-wr-calname", "Regulars")
    calendar.add("refresh-interval", REFRESH_INTERVAL, {"VALUE": "DURATION"})
    calendar.add("x-published-ttl", vDuration(REFRESH_INTERVAL))
    # A calendar without any component is invalid, and clients would keep its old events.
    calendar.add_component(build_utc_time_zone())
    return calendar


def build_utc_time_zone() -> Timezone:
    standard = TimezoneStandard()
    standard.add("dtstart", datetime(1970, 1, 1))  # noqa: DTZ001 (RFC 5545 requires a local time)
    standard.add("tzoffsetfrom", timedelta())
    standard.add("tzoffsetto", timedelta())
    time_zone = Timezone()
    time_zone.add("tzid", "UTC")
    time_zone.add_component(standard)
    return time_zone


def get_absence_label(occurrence: Occurrence, rsvp: Rsvp | None) -> str | None:
    """Return the title prefix for a cancellation, an Out or a waitlisted `rsvp`, or else None."""
    if occurrence.status is Status.CANCELLED:
        return "Cancelled"
    if rsvp is None or rsvp.is_on_roster:
        return None
    return "Out" if rsvp.answer is Answer.OUT else "Waitlist"


def build_event(occurrence: Occurrence, group_name: str, rsvp: Rsvp | None) -> Event:
    is_cancelled = occurrence.status is Status.CANCELLED
    absence_label = get_absence_label(occurrence, rsvp)
    # Some clients ignore STATUS and TRANSP, so SUMMARY repeats them as a prefix.
    title = f"{absence_label}: {occurrence.title}" if absence_label else occurrence.title
    url = build_public_url(f"/events/{occurrence.id}")
    location = format_location(occurrence.venue_name, occurrence.venue_address)
    notes = [occurrence.note, occurrence.arrival_notes]
    paragraphs = [group_name, *([occurrence.cancel_reason] if is_cancelled else notes), url]

    event = Event()
    event.add("uid", str(occurrence.id))
    event.add("sequence", occurrence.revision)
    event.add("dtstamp", occurrence.revised_at.astimezone(UTC))
    event.add("dtstart", occurrence.starts_at.astimezone(UTC))
    event.add("dtend", occurrence.ends_at.astimezone(UTC))
    event.add("status", "CANCELLED" if is_cancelled else "CONFIRMED")
    event.add("transp", "TRANSPARENT" if absence_label else "OPAQUE")
    event.add("summary", LiteralText(title))
    event.add("location", LiteralText(location))
    event.add("description", LiteralText("\n\n".join(filter(None, paragraphs))))
    event.add("url", url)
    if occurrence.lat is not None and occurrence.lng is not None:
        event.add("geo", FixedPointGeo((occurrence.lat, occurrence.lng)))
    return event
