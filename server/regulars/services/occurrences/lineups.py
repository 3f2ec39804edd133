"""An admin's edits of the teams. Each `access` holds the lock on the occurrence."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import replace
from datetime import timedelta
from random import Random
from uuid import UUID

from sqlalchemy import select

from regulars.domain.errors import InvalidFieldError, RefusalError
from regulars.domain.lineups import Lineup, choose_team_names
from regulars.domain.member_names import compute_name_key
from regulars.domain.revisions import ANNOUNCEMENT_DELAY
from regulars.domain.team_balance import (
    DEFAULT_SKILL_RATING,
    Partition,
    balance_teams,
    build_partition,
)
from regulars.models import Occurrence, Rsvp, db
from regulars.schemas.lineups import (
    LineupEditInput,
    PositionInput,
    SplitInput,
    SwapInput,
    TeamNameInput,
)
from regulars.services.authorization import OccurrenceAccess
from regulars.services.occurrences.occurrences import check_not_closed
from regulars.services.occurrences.skill_ratings import list_admin_ids, load_skill_ratings
from regulars.services.occurrences.team_positions import announce_teams, emit_lineup_changed


class LineupChangedError(RefusalError):
    def __init__(self) -> None:
        super().__init__("lineup_changed", "The teams have just changed. Check them and try again.")


def split_roster(access: OccurrenceAccess, split: SplitInput) -> None:
    """Replace the teams with other ones. Published teams stay published."""
    occurrence, previous = access.occurrence, access.occurrence.lineup
    with edit_lineup(access) as rsvps:
        check_version(occurrence, split)
        ratings = list_player_ratings(occurrence, rsvps)
        if len(ratings) < split.team_count:
            raise RefusalError(
                "too_few_players",
                f"{split.team_count} teams need at least {split.team_count} people who are in",
            )
        partition = build_current_partition(previous, rsvps) if previous else frozenset()
        teams = balance_teams(ratings, split.team_count, Random(), partition)
        if build_partition(teams) == partition:
            raise RefusalError(
                "no_other_split", "No other teams are as even as these. Swap people to change them."
            )
        assign_positions(rsvps, teams)
        previous_names = previous.team_names if previous else load_latest_team_names(occurrence)
        occurrence.lineup = Lineup(
            team_names=choose_team_names(previous_names, split.team_count),
            position_count=len(ratings),
            is_published=previous is not None and previous.is_published,
        )


def swap_players(access: OccurrenceAccess, swap: SwapInput) -> None:
    """Exchange two positions' players. A repeated request changes nothing."""
    occurrence, first, second = access.occurrence, swap.first, swap.second
    with edit_lineup(access) as rsvps:
        lineup = get_lineup(occurrence)
        rsvp_by_user_id = {rsvp.user_id: rsvp for rsvp in rsvps}
        moves = [(first, second.position), (second, first.position)]
        if all(is_in_position(lineup, rsvp_by_user_id, *move) for move in moves):
            return
        if not all(
            is_in_position(lineup, rsvp_by_user_id, side, side.position) for side in (first, second)
        ):
            raise LineupChangedError
        for side, position in moves:
            if side.user_id is None:
                occurrence.lineup = move_vacancy(lineup, side.position, position)
            else:
                rsvp = rsvp_by_user_id[side.user_id]
                positions = list(rsvp.team_positions or ())
                positions[side.guest_number] = position
                rsvp.team_positions = positions


def rename_team(access: OccurrenceAccess, edit: TeamNameInput) -> None:
    with edit_lineup(access):
        lineup = get_lineup(access.occurrence)
        names = list(lineup.team_names)
        if edit.team_index >= len(names):
            raise LineupChangedError
        current_name = names.pop(edit.team_index)
        if edit.base_name is not None and current_name not in (edit.base_name, edit.name):
            raise RefusalError(
                "team_renamed",
                f"This team has just been renamed {current_name}. Save again to replace that.",
            )
        if compute_name_key(edit.name) in map(compute_name_key, names):
            raise InvalidFieldError("name", "Another team already has this name")
        names.insert(edit.team_index, edit.name)
        access.occurrence.lineup = replace(lineup, team_names=tuple(names))


def publish_lineup(access: OccurrenceAccess, edit: LineupEditInput) -> None:
    with edit_lineup(access, announcement_delay=timedelta()):
        lineup = get_lineup(access.occurrence)
        if not lineup.is_published:
            check_version(access.occurrence, edit)
            access.occurrence.lineup = replace(lineup, is_published=True)


def remove_lineup(access: OccurrenceAccess, edit: LineupEditInput) -> None:
    with edit_lineup(access) as rsvps:
        if access.occurrence.lineup is not None:
            check_version(access.occurrence, edit)
            access.occurrence.lineup = None
            for rsvp in rsvps:
                rsvp.team_positions = None


@contextmanager
def edit_lineup(
    access: OccurrenceAccess, announcement_delay: timedelta = ANNOUNCEMENT_DELAY
) -> Iterator[Sequence[Rsvp]]:
    """Yield the roster's RSVPs, then announce what the block changed to those who can see it."""
    occurrence, previous = access.occurrence, access.occurrence.lineup
    check_not_closed(occurrence)
    rsvps = db.session.scalars(
        select(Rsvp)
        .where(Rsvp.occurrence_id == occurrence.id, Rsvp.is_on_roster)
        .order_by(Rsvp.updated_at, Rsvp.user_id)
    ).all()
    previous_positions = [rsvp.team_positions for rsvp in rsvps]
    yield rsvps

    lineup = occurrence.lineup
    if lineup == previous and previous_positions == [rsvp.team_positions for rsvp in rsvps]:
        return
    occurrence.lineup_version += 1
    moved_rsvps = [
        rsvp
        for rsvp, positions in zip(rsvps, previous_positions, strict=True)
        if list_published_names(previous, positions)
        != list_published_names(lineup, rsvp.team_positions)
    ]
    if moved_rsvps:
        announce_teams(occurrence, moved_rsvps, access.user.id, announcement_delay)
    is_visible_to_members = any(state and state.is_published for state in (previous, lineup))
    group_id = occurrence.group_id
    for room_id in [group_id] if is_visible_to_members else list_admin_ids(group_id):
        emit_lineup_changed(room_id, occurrence)


def list_published_names(lineup: Lineup | None, positions: list[int] | None) -> list[str]:
    if lineup is None or not lineup.is_published:
        return []
    return [lineup.get_team_name(position) for position in positions or ()]


def get_lineup(occurrence: Occurrence) -> Lineup:
    if occurrence.lineup is None:
        raise RefusalError("no_lineup", "This event has no teams")
    return occurrence.lineup


def check_version(occurrence: Occurrence, edit: LineupEditInput) -> None:
    if edit.base_version not in (None, occurrence.lineup_version):
        raise LineupChangedError


def list_player_ratings(occurrence: Occurrence, rsvps: Sequence[Rsvp]) -> list[int]:
    """A player's index follows the order of `rsvps`, with each member before their guests."""
    rating_by_user_id = load_skill_ratings(occurrence.group_id)
    ratings = []
    for rsvp in rsvps:
        ratings.append(rating_by_user_id.get(rsvp.user_id, DEFAULT_SKILL_RATING))
        ratings.extend([DEFAULT_SKILL_RATING] * rsvp.guests)
    return ratings


def build_current_partition(lineup: Lineup, rsvps: Sequence[Rsvp]) -> Partition:
    teams = defaultdict(list)
    positions = [position for rsvp in rsvps for position in rsvp.team_positions or ()]
    for player_index, position in enumerate(positions):
        teams[lineup.get_team_index(position)].append(player_index)
    return build_partition([teams[index] for index in range(len(lineup.team_names))])


def assign_positions(rsvps: Sequence[Rsvp], teams: list[list[int]]) -> None:
    position_by_player = {
        player_index: row_index * len(teams) + team_index
        for team_index, team in enumerate(teams)
        for row_index, player_index in enumerate(team)
    }
    positions = (position_by_player[index] for index in range(len(position_by_player)))
    for rsvp in rsvps:
        rsvp.team_positions = [next(positions) for _ in range(rsvp.roster_size)]


def load_latest_team_names(occurrence: Occurrence) -> Sequence[str]:
    lineup = db.session.scalar(
        select(Occurrence.lineup)
        .where(Occurrence.group_id == occurrence.group_id, Occurrence.lineup.is_not(None))
        .order_by(Occurrence.ends_at.desc())
        .limit(1)
    )
    return lineup.team_names if lineup else ()


def is_in_position(
    lineup: Lineup, rsvp_by_user_id: dict[UUID, Rsvp], side: PositionInput, position: int
) -> bool:
    """Return whether the player or vacancy that `side` names is in `position`."""
    if side.user_id is None:
        return position in lineup.vacant_positions
    rsvp = rsvp_by_user_id.get(side.user_id)
    return rsvp is not None and (side.guest_number, position) in enumerate(
        rsvp.team_positions or ()
    )


def move_vacancy(lineup: Lineup, vacant_position: int, player_position: int) -> Lineup:
    if lineup.count_teammates(player_position) <= lineup.count_teammates(vacant_position):
        raise RefusalError("uneven_teams", "Fill an open spot from a team that has more people")
    return lineup.occupy_position(vacant_position).vacate_position(player_position)
