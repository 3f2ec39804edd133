"""The teams of an occurrence, as numbered positions.

Positions alternate between the teams, so the next new one always belongs to a smallest team.
"""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import Self

from regulars.domain.member_names import compute_name_key

MIN_TEAM_COUNT = 2
MAX_TEAM_COUNT = 4
MAX_TEAM_NAME_LENGTH = 20
DEFAULT_TEAM_NAMES = ("Team A", "Team B", "Team C", "Team D")


@dataclass(frozen=True)
class Lineup:
    """Each position below `position_count` is vacant, or in one `Rsvp.team_positions`."""

    team_names: tuple[str, ...]
    position_count: int
    # In the order in which they were vacated.
    vacant_positions: tuple[int, ...] = ()
    is_published: bool = False

    def get_team_index(self, position: int) -> int:
        return position % len(self.team_names)

    def get_team_name(self, position: int) -> str:
        return self.team_names[self.get_team_index(position)]

    def list_team_positions(self, team_index: int) -> range:
        return range(team_index, self.position_count, len(self.team_names))

    def count_teammates(self, position: int) -> int:
        """Return the number of players in the team of `position`."""
        positions = self.list_team_positions(self.get_team_index(position))
        return len(positions) - sum(vacant in positions for vacant in self.vacant_positions)

    def vacate_position(self, position: int) -> Self:
        return replace(self, vacant_positions=(*self.vacant_positions, position))

    def occupy_position(self, position: int) -> Self:
        return replace(
            self,
            position_count=max(self.position_count, position + 1),
            vacant_positions=tuple(other for other in self.vacant_positions if other != position),
        )

    def choose_position(self) -> int:
        """Return the latest vacancy of the smallest team that has one, or else a new position."""
        latest_by_team = {self.get_team_index(vacant): vacant for vacant in self.vacant_positions}
        candidates = sorted(latest_by_team.values(), key=self.vacant_positions.index, reverse=True)
        return min(candidates, key=self.count_teammates, default=self.position_count)


def choose_team_names(previous_names: Sequence[str], team_count: int) -> tuple[str, ...]:
    """Keep the first `previous_names`, and add default names that differ from them."""
    names = tuple(previous_names[:team_count])
    used_keys = {compute_name_key(name) for name in names}
    defaults = DEFAULT_TEAM_NAMES[len(names) :] + DEFAULT_TEAM_NAMES[: len(names)]
    unused_names = tuple(name for name in defaults if compute_name_key(name) not in used_keys)
    return (names + unused_names)[:team_count]
