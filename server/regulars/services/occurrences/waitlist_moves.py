"""Keeps the rows that only moved up the waitlist out of a socket event."""

from collections.abc import Sequence
from dataclasses import dataclass

from regulars.schemas.rsvps import RosterEntry


@dataclass(kw_only=True)
class MovedEntry(RosterEntry):
    """A row of which only `waitlist_position` changed."""

    # The number of positions that it moved up.
    offset: int


def compact_entries(entries: Sequence[RosterEntry]) -> tuple[list[RosterEntry], list[int]]:
    """Return the final state of the changed rows, and the vacated positions that move the rest.

    `entries` are in the order of their changes, and can have several for one user.
    """
    entry_by_user_id = {entry.user_id: entry for entry in entries}
    changed_ids = {entry.user_id for entry in entries if not isinstance(entry, MovedEntry)}
    offset_by_user_id = dict.fromkeys(entry_by_user_id.keys() - changed_ids, 0)
    for entry in entries:
        if isinstance(entry, MovedEntry) and entry.user_id not in changed_ids:
            offset_by_user_id[entry.user_id] += entry.offset
    moves = sorted(
        (entry_by_user_id.pop(user_id).waitlist_position or 0, offset)
        for user_id, offset in offset_by_user_id.items()
    )
    return list(entry_by_user_id.values()), compute_vacated_positions(moves)


def compute_vacated_positions(moves: Sequence[tuple[int, int]]) -> list[int]:
    """`moves` are ascending pairs of a row's new position and the offset by which it moved up."""
    vacated_positions: list[int] = []
    for position, offset in moves:
        vacated_positions += range(position + len(vacated_positions), position + offset)
    return vacated_positions
