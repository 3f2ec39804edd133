"""Splits players into teams whose totals of skill ratings are as close as possible."""

from collections.abc import Iterator, Sequence
from itertools import product
from random import Random

SKILL_RATINGS = range(1, 6)
DEFAULT_SKILL_RATING = 3
# Up to this many players, the search finds the smallest possible spread.
MAX_SEARCHED_PLAYER_COUNT = 24
# An assignment repeats the previous partition with a probability of at most 1/2, if another exists.
ASSIGNMENT_ATTEMPT_COUNT = 30

# The number of players with each of SKILL_RATINGS.
Composition = tuple[int, ...]
# Each team is a set of indexes into `ratings`.
Partition = frozenset[frozenset[int]]


def balance_teams(
    ratings: Sequence[int], team_count: int, random: Random, previous: Partition = frozenset()
) -> list[list[int]]:
    """Return the ascending indexes into `ratings` of each team, the larger teams first.

    The result equals `previous` only if no other partition has the same spread.
    """
    pool = tuple(ratings.count(rating) for rating in SKILL_RATINGS)
    common, remainder = extract_common_composition(pool, team_count)
    teams: list[list[int]] = []
    for compositions in find_best_compositions(remainder, team_count, random):
        for _ in range(ASSIGNMENT_ATTEMPT_COUNT):
            teams = assign_players(ratings, common, compositions, random)
            if build_partition(teams) != previous:
                return teams
    return teams


def build_partition(teams: Sequence[Sequence[int]]) -> Partition:
    return frozenset(frozenset(team) for team in teams)


def extract_common_composition(
    pool: Composition, team_count: int
) -> tuple[Composition, Composition]:
    """Give each team the same players from a large `pool`, which changes no difference of totals.

    Return that composition and the remainder, which is small enough to search.
    """
    common, remainder = [0] * len(pool), list(pool)
    while sum(remainder) > MAX_SEARCHED_PLAYER_COUNT:
        index = remainder.index(max(remainder))
        common[index] += 1
        remainder[index] -= team_count
    return tuple(common), tuple(remainder)


def find_best_compositions(
    pool: Composition, team_count: int, random: Random
) -> Iterator[list[Composition]]:
    """Yield, in random order, each division of `pool` whose totals have the smallest spread."""
    sizes = [len(range(index, sum(pool), team_count)) for index in range(team_count)]
    total = compute_total(pool)
    mean = total // team_count
    for spread in range(total + 1):
        is_found = False
        for minimum in range(mean - spread, mean + 1):
            totals = range(minimum, minimum + spread + 1)
            for compositions in generate_compositions(pool, sizes, totals, random):
                is_found = True
                yield compositions
        if is_found:
            return


def generate_compositions(
    pool: Composition, sizes: Sequence[int], totals: range, random: Random
) -> Iterator[list[Composition]]:
    """Yield each division of `pool` into teams of `sizes` whose totals are all in `totals`."""
    if not len(sizes) * totals[0] <= compute_total(pool) <= len(sizes) * totals[-1]:
        return
    if len(sizes) == 1:
        yield [pool]
        return
    candidates = [
        composition
        for composition in product(*(range(count + 1) for count in pool))
        if sum(composition) == sizes[0] and compute_total(composition) in totals
    ]
    random.shuffle(candidates)
    for composition in candidates:
        remainder = tuple(count - used for count, used in zip(pool, composition, strict=True))
        for others in generate_compositions(remainder, sizes[1:], totals, random):
            yield [composition, *others]


def compute_total(composition: Composition) -> int:
    return sum(rating * count for rating, count in zip(SKILL_RATINGS, composition, strict=True))


def assign_players(
    ratings: Sequence[int], common: Composition, compositions: list[Composition], random: Random
) -> list[list[int]]:
    """The teams are sorted by index, so that their order reveals no rating."""
    teams: list[list[int]] = [[] for _ in compositions]
    for rating_index, rating in enumerate(SKILL_RATINGS):
        indexes = [index for index, value in enumerate(ratings) if value == rating]
        random.shuffle(indexes)
        for team, composition in zip(teams, compositions, strict=True):
            count = common[rating_index] + composition[rating_index]
            team.extend(indexes.pop() for _ in range(count))
    return [sorted(team) for team in teams]
