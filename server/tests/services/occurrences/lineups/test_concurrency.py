"""Simultaneous requests leave every player in exactly one position."""

import pytest

from regulars.domain.enums import Role
from tests.support.clients import put_rsvp
from tests.support.concurrency import run_simultaneously
from tests.support.lineups import LineupClient, get_position, get_team_sizes, map_positions


@pytest.fixture
def other_lineup(builder, group, create_client, open_occurrence):
    other_admin = builder.create_member(group, role=Role.ADMIN)
    return LineupClient(create_client(other_admin), open_occurrence)


def test_one_of_two_simultaneous_splits_is_refused(admin_lineup, other_lineup):
    body = {"teamCount": 2, "baseVersion": admin_lineup.split()["version"]}

    responses = run_simultaneously(
        [lambda: admin_lineup.post("split", **body), lambda: other_lineup.post("split", **body)]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize(("row_index", "expected"), [(0, [200, 409]), (1, [200, 200])])
def test_simultaneous_swaps_conflict_only_over_the_same_player(
    admin_lineup, other_lineup, row_index, expected
):
    lineup = admin_lineup.publish()
    swap = {"first": get_position(lineup, 0), "second": get_position(lineup, 1)}
    other_swap = {"first": get_position(lineup, 0, row_index), "second": get_position(lineup, 1, 1)}

    responses = run_simultaneously(
        [lambda: admin_lineup.post("swap", **swap), lambda: other_lineup.post("swap", **other_swap)]
    )

    assert sorted(response.status_code for response in responses) == expected
    assert sorted(map_positions(admin_lineup.get()).values()) == list(range(6))


def test_answers_during_a_split_all_get_a_position(
    builder, group, create_client, open_occurrence, admin_lineup
):
    admin_lineup.publish()
    clients = [create_client(builder.create_member(group)) for _ in range(3)]
    requests = [
        lambda client=client: put_rsvp(client, open_occurrence, answer="in", guests=1)
        for client in clients
    ]

    run_simultaneously([*requests, lambda: admin_lineup.split(3)])

    assert get_team_sizes(admin_lineup.get()) == [4, 4, 4]
