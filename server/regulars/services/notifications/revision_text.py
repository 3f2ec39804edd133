"""The wording of an `OccurrenceChange`."""

from collections.abc import Sequence

from regulars.domain.date_labels import (
    format_date,
    format_move,
    format_time_and_venue,
    format_zoned_time_and_venue,
)
from regulars.domain.date_styles import DateStyle
from regulars.domain.enums import Answer, RsvpSource
from regulars.domain.revisions import ChangeKind, OccurrenceChange

HEADING_BY_KIND: dict[ChangeKind | None, str] = {
    ChangeKind.CANCELLED: "Cancelled",
    ChangeKind.RESTORED: "Back on",
    ChangeKind.MOVED: "Moved",
    ChangeKind.EDITED: "Changed",
}


def format_heading(changes: Sequence[OccurrenceChange]) -> str:
    kinds = {change.kind for change in changes}
    return HEADING_BY_KIND[kinds.pop() if len(kinds) == 1 else ChangeKind.EDITED]


def format_label(change: OccurrenceChange, style: DateStyle) -> str:
    """A cancelled occurrence is labelled with its previous title and date."""
    snapshots = (
        [change.previous]
        if change.kind is ChangeKind.CANCELLED
        else [change.previous, change.current]
    )
    date_labels = dict.fromkeys(
        format_date(snapshot.time_and_venue.starts_at, style) for snapshot in snapshots
    )
    return f"{snapshots[-1].title}, {' → '.join(date_labels)}"


def format_row_label(change: OccurrenceChange, style: DateStyle) -> str:
    return f"{format_heading([change])}: {format_label(change, style)}"


def describe_answer(answer: Answer, source: RsvpSource, waitlist_position: int | None) -> str:
    """State the recipient's answer, which a move or a restoration retained or gave."""
    if waitlist_position is not None:
        return f"You’re number {waitlist_position} on the waitlist."
    if source is RsvpSource.STANDING:
        return "We answered In for you automatically."
    if source is RsvpSource.AWAY:
        return "You’re down as out, because you’re away then."
    return "You’re still in." if answer is Answer.IN else "You’re still down as out."


def describe_change(change: OccurrenceChange, style: DateStyle) -> str:
    previous, current = change.previous, change.current
    if change.kind is ChangeKind.CANCELLED:
        reason = current.cancel_reason
        return f"Reason: {reason}" if reason else "This event is not going ahead."
    lines = []
    if change.kind is ChangeKind.RESTORED:
        lines.append("No longer cancelled.")
    if change.kind is ChangeKind.EDITED and not change.has_new_time_zone:
        lines.append("The details changed.")
    if change.has_new_time_zone:
        lines.append(describe_time_zone_change(change, style))
    elif change.has_new_time_or_venue:
        lines.append(format_move(previous.time_and_venue, current.time_and_venue, style))
    else:
        lines.append(f"It’s {format_time_and_venue(current.time_and_venue, style)}.")
    has_new_pin = current.time_and_venue.pin != previous.time_and_venue.pin
    if has_new_pin and not change.has_new_time_or_venue:
        lines.append("The pin on the map changed.")
    if current.venue_address and current.venue_address != previous.venue_address:
        lines.append(f"Address: {current.venue_address}")
    if current.arrival_notes and current.arrival_notes != previous.arrival_notes:
        lines.append(f"When you arrive: {current.arrival_notes}")
    if current.threshold != previous.threshold:
        lines.append(
            f"Number needed: {current.threshold or 'none'} (was {previous.threshold or 'none'})"
        )
    if current.cost_label != previous.cost_label:
        lines.append(f"Cost: {current.cost_label or 'free'} (was {previous.cost_label or 'free'})")
    if current.note and current.note != previous.note:
        lines.append(f"Note: {current.note}")
    return "\n".join(lines)


def describe_time_zone_change(change: OccurrenceChange, style: DateStyle) -> str:
    """The previous time is in the previous zone, as members last read it."""
    previous_label, current_label = (
        format_zoned_time_and_venue(snapshot.time_and_venue, snapshot.time_zone, style)
        for snapshot in (change.previous, change.current)
    )
    return f"The group’s time zone changed.\nWas: {previous_label}\nNow: {current_label}"
