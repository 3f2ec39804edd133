"""Keeps `Rsvp.team_positions` in step with a locked occurrence's roster, and announces changes."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from regulars.domain.enums import OutboxKind
from regulars.domain.revisions import ANNOUNCEMENT_DELAY
from regulars.models import Occurrence, Rsvp
from regulars.schemas.lineups import LineupEvent
from regulars.services.outbox import enqueue_event
from regulars.services.realtime import emit_event


def resize_team_positions(occurrence: Occurrence, rsvp: Rsvp, party_size: int) -> None:
    """Vacate or occupy positions until `rsvp` has `party_size` of them. Nobody else moves."""
    lineup = occurrence.lineup
    if lineup is None:
        return
    positions = list(rsvp.team_positions or ())
    added_count = party_size - len(positions)
    if added_count == 0:
        return
    # The member's own position is vacated last, so that their replacement takes it first.
    while len(positions) > party_size:
        lineup = lineup.vacate_position(positions.pop())
    while len(positions) < party_size:
        positions.append(lineup.choose_position())
        lineup = lineup.occupy_position(positions[-1])
    occurrence.lineup, rsvp.team_positions = lineup, positions or None
    occurrence.lineup_version += 1
    if lineup.is_published and added_count > 0:
        announce_teams(occurrence, [rsvp])
        emit_lineup_changed(rsvp.user_id, occurrence)


def announce_teams(
    occurrence: Occurrence,
    rsvps: Sequence[Rsvp],
    actor_id: UUID | None = None,
    delay: timedelta = ANNOUNCEMENT_DELAY,
) -> None:
    """Notify the members of `rsvps`. This supersedes their earlier unsent notifications."""
    for rsvp in rsvps:
        rsvp.announced_lineup_version = occurrence.lineup_version
    enqueue_event(
        OutboxKind.TEAMS_CHANGED,
        str(occurrence.lineup_version),
        occurrence_id=occurrence.id,
        actor_id=actor_id,
        payload={"lineup_version": occurrence.lineup_version},
        delay=delay,
    )


def emit_lineup_changed(room_id: UUID, occurrence: Occurrence) -> None:
    emit_event(room_id, "lineup.changed", LineupEvent(occurrence_id=occurrence.id))
