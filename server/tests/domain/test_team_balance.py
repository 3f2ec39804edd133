from itertools import combinations
from random import Random

import pytest
from hypothesis import given
from hypothesis import strategies as st

from regulars.domain.team_balance import balance_teams, build_partition

RATINGS = st.integers(1, 5)
SEEDS = st.integers(0, 2**32)
SIZES_BY_TEAM_COUNT = {2: (5, 5), 3: (4, 3, 3), 4: (3, 3, 2, 2)}


def compute_spread(ratings, teams):
    totals = [sum(ratings[index] for index in team) for team in teams]
    return max(totals) - min(totals)


def generate_all_splits(indexes, sizes):
    if not sizes:
        yield []
        return
    for team in combinations(indexes, sizes[0]):
        for others in generate_all_splits(indexes - set(team), sizes[1:]):
            yield [team, *others]


@pytest.mark.parametrize(("team_count", "sizes"), SIZES_BY_TEAM_COUNT.items())
@given(ratings=st.lists(RATINGS, min_size=10, max_size=10), seed=SEEDS)
def test_ten_players_are_as_even_as_by_brute_force(team_count, sizes, ratings, seed):
    splits = generate_all_splits(set(range(10)), sizes)
    expected = min(compute_spread(ratings, teams) for teams in splits)

    teams = balance_teams(ratings, team_count, Random(seed))

    assert compute_spread(ratings, teams) == expected


@given(st.lists(RATINGS, min_size=4, max_size=80), st.integers(2, 4), SEEDS)
def test_each_player_is_in_one_team_and_larger_teams_come_first(ratings, team_count, seed):
    teams = balance_teams(ratings, team_count, Random(seed))

    sizes = [len(team) for team in teams]
    assert sorted(index for team in teams for index in team) == list(range(len(ratings)))
    assert sizes == sorted(sizes, reverse=True)
    assert sizes[0] - sizes[-1] <= 1


@given(st.lists(RATINGS, min_size=6, max_size=6), SEEDS)
def test_shuffle_finds_another_equally_even_split_if_one_exists(ratings, seed):
    first = balance_teams(ratings, 2, Random(seed))
    spread = compute_spread(ratings, first)
    best_partitions = {
        build_partition(teams)
        for teams in generate_all_splits(set(range(6)), (3, 3))
        if compute_spread(ratings, teams) == spread
    }

    second = balance_teams(ratings, 2, Random(seed), build_partition(first))

    assert build_partition(second) in (
        best_partitions - {build_partition(first)} or best_partitions
    )


@pytest.mark.parametrize("team_count", [2, 3, 4])
@pytest.mark.parametrize("player_count", [300, 2000, 12_000])
def test_large_roster_differs_by_at_most_one(player_count, team_count):
    random = Random(player_count)
    ratings = random.choices(range(1, 6), k=player_count)

    assert compute_spread(ratings, balance_teams(ratings, team_count, random)) <= 1
