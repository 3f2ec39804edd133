"""Automatic answers keep published teams in step with the roster."""

from types import SimpleNamespace

import pytest

from tests.support.breaks import BreakClient
from tests.support.clients import put_rsvp
from tests.support.lineups import LineupClient, get_team_sizes, map_positions
from tests.support.standing_answers import post_away_period, put_standing_answer


@pytest.fixture
def admin_lineup(series, builder, group, create_client, admin_client, member_client):
    """12 January has two published teams of two. `member` is In automatically."""
    occurrence = SimpleNamespace(id=series.get_id("01-12"))
    put_standing_answer(member_client, series, "in")
    for _ in range(3):
        put_rsvp(create_client(builder.create_member(group)), occurrence, answer="in")
    lineup = LineupClient(admin_client, occurrence)
    lineup.publish()
    return lineup


def test_automatic_ins_of_a_restored_date_join_the_teams_evenly(
    series, builder, group, create_client, admin_client, admin_lineup
):
    previous_positions = map_positions(admin_lineup.get())
    breaks = BreakClient(admin_client, group)
    winter_break = breaks.create_break("01-11", "01-13")
    for _ in range(4):
        put_standing_answer(create_client(builder.create_member(group)), series, "in")

    breaks.undo_break(winter_break)

    lineup = admin_lineup.get()
    assert get_team_sizes(lineup) == [4, 4]
    assert previous_positions.items() <= map_positions(lineup).items()


def test_move_into_an_away_period_vacates_only_that_position(
    series, member, member_client, admin_lineup
):
    expected = map_positions(admin_lineup.get())
    del expected[str(member.id), 0]
    post_away_period(member_client, "01-13")

    series.edit_occurrence("01-12", localDate="2027-01-13")

    assert map_positions(admin_lineup.get()) == expected
