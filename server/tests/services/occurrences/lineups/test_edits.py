import pytest

from tests.support.clients import get_error_code
from tests.support.lineups import (
    LineupClient,
    get_position,
    get_team_name,
    get_team_sizes,
    map_positions,
)


def list_names(lineup):
    return [team["name"] for team in lineup["teams"]]


def build_id_partition(lineup):
    return {frozenset(item["userId"] for item in team["positions"]) for team in lineup["teams"]}


@pytest.mark.parametrize(
    ("team_count", "expected"), [(2, [4, 3]), (3, [3, 2, 2]), (4, [2, 2, 2, 1])]
)
def test_split_includes_guests(admin_lineup, member, answer_for, team_count, expected):
    answer_for(member.id, "in", guests=1)

    assert get_team_sizes(admin_lineup.split(team_count)) == expected


@pytest.mark.parametrize("team_count", [1, 5])
def test_split_needs_two_to_four_teams(admin_lineup, team_count):
    assert admin_lineup.post("split", teamCount=team_count).status_code == 422


def test_split_needs_a_player_for_each_team(admin_client, open_occurrence):
    response = LineupClient(admin_client, open_occurrence).post("split", teamCount=2)

    assert get_error_code(response) == "too_few_players"


def test_split_balances_by_skill_rating(admin_lineup, players, set_rating):
    for player, rating in zip(players, [5, 1, 1, 2, 2, 3], strict=True):
        set_rating(player.id, rating)

    partition = build_id_partition(admin_lineup.split())

    assert {str(player.id) for player in players[:3]} in partition


def test_shuffle_gives_other_teams(admin_lineup):
    first = admin_lineup.split()

    assert build_id_partition(admin_lineup.split()) != build_id_partition(first)


def test_shuffle_is_refused_if_no_other_split_is_as_even(admin_lineup, players, set_rating):
    for player, rating in zip(players, [5, 1, 1, 2, 2, 3], strict=True):
        set_rating(player.id, rating)
    admin_lineup.split()

    assert get_error_code(admin_lineup.post("split", teamCount=2)) == "no_other_split"


def test_split_runs_the_same_statements_for_more_players(
    admin_lineup, builder, group, open_occurrence, record_queries
):
    with record_queries() as baseline:
        admin_lineup.split()
    admin_lineup.post("remove")
    for _ in range(10):
        builder.create_rsvp(open_occurrence, builder.create_member(group))

    with record_queries() as statements:
        admin_lineup.split()

    assert len(statements) == len(baseline)


def test_swap_exchanges_two_players_only(admin_lineup):
    lineup = admin_lineup.split()
    first, second = get_position(lineup, 0), get_position(lineup, 1)

    swapped = admin_lineup.post("swap", first=first, second=second).json

    assert map_positions(swapped) == map_positions(lineup) | {
        (first["userId"], 0): second["position"],
        (second["userId"], 0): first["position"],
    }


def test_repeated_swap_changes_nothing(admin_lineup):
    lineup = admin_lineup.split()
    body = {"first": get_position(lineup, 0), "second": get_position(lineup, 1)}
    swapped = admin_lineup.post("swap", **body).json

    assert admin_lineup.post("swap", **body).json == swapped


def test_swap_of_a_player_who_has_moved_is_refused(admin_lineup):
    lineup = admin_lineup.split()
    first = get_position(lineup, 0)
    admin_lineup.post("swap", first=first, second=get_position(lineup, 1))

    response = admin_lineup.post("swap", first=first, second=get_position(lineup, 1, 1))

    assert get_error_code(response) == "lineup_changed"


def test_swap_of_other_players_needs_no_reload(admin_lineup):
    lineup = admin_lineup.split()
    admin_lineup.post("swap", first=get_position(lineup, 0), second=get_position(lineup, 1))
    first, second = get_position(lineup, 0, 1), get_position(lineup, 1, 1)

    swapped = admin_lineup.post("swap", first=first, second=second).json

    assert get_position(swapped, 0, 1)["userId"] == second["userId"]


def test_player_moves_to_a_vacancy_of_a_smaller_team(admin_lineup, answer_for):
    for item in admin_lineup.split()["teams"][0]["positions"][:2]:
        answer_for(item["userId"], "out")
    lineup = admin_lineup.get()

    moved = admin_lineup.post("swap", first=get_position(lineup, 0), second=get_position(lineup, 1))

    assert get_team_sizes(moved.json) == [2, 2]


def test_move_to_a_vacancy_of_an_equal_team_is_refused(admin_lineup, answer_for):
    for team in admin_lineup.split()["teams"]:
        answer_for(team["positions"][0]["userId"], "out")
    lineup = admin_lineup.get()
    body = {"first": get_position(lineup, 0), "second": get_position(lineup, 1, 1)}

    assert get_error_code(admin_lineup.post("swap", **body)) == "uneven_teams"


@pytest.mark.parametrize("action", ["split", "publish", "remove"])
def test_edit_of_teams_that_have_since_changed_is_refused(admin_lineup, action):
    seen_version = admin_lineup.split()["version"]
    admin_lineup.split()

    response = admin_lineup.post(action, teamCount=2, baseVersion=seen_version)

    assert get_error_code(response) == "lineup_changed"


@pytest.mark.parametrize("action", ["publish", "remove"])
def test_retry_after_a_lost_response_succeeds(admin_lineup, action):
    seen_version = admin_lineup.split()["version"]
    lost = admin_lineup.post(action, baseVersion=seen_version).json

    assert admin_lineup.post(action, baseVersion=seen_version).json == lost


def test_names_are_retained_by_a_new_split_and_stay_distinct(admin_lineup):
    admin_lineup.split()
    admin_lineup.post("rename", teamIndex=0, name="team c")

    assert list_names(admin_lineup.split(3)) == ["team c", "Team B", "Team D"]


def test_next_occurrence_reuses_the_names(admin_lineup, admin_client, builder, group, member):
    admin_lineup.split()
    admin_lineup.post("rename", teamIndex=0, name="Bibs")
    occurrence = builder.create_occurrence(group)
    builder.create_rsvp(occurrence, member, guests=1)

    assert list_names(LineupClient(admin_client, occurrence).split()) == ["Bibs", "Team B"]


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ({"name": " team b "}, "invalid_input"),
        ({"name": " "}, "invalid_input"),
        ({"name": "x" * 21}, "invalid_input"),
        ({"name": "Bibs", "baseName": "Reds"}, "team_renamed"),
        ({"name": "Bibs", "teamIndex": 2}, "lineup_changed"),
    ],
)
def test_rename_is_refused(admin_lineup, body, expected):
    admin_lineup.split()

    assert get_error_code(admin_lineup.post("rename", **{"teamIndex": 0} | body)) == expected


def test_shuffle_of_published_teams_is_visible_at_once(admin_lineup, member_lineup, member):
    admin_lineup.publish()

    shuffled = admin_lineup.split(3)

    assert get_team_name(member_lineup.get(), member) == get_team_name(shuffled, member)


def test_teams_can_change_during_the_occurrence(admin_lineup, open_occurrence, clock):
    clock.now = open_occurrence.starts_at

    assert get_team_sizes(admin_lineup.split()) == [3, 3]


def test_teams_are_final_after_the_occurrence(admin_lineup, open_occurrence, clock):
    admin_lineup.publish()
    clock.now = open_occurrence.ends_at

    assert get_error_code(admin_lineup.post("split", teamCount=2)) == "event_closed"
