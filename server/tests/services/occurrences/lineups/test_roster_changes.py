import pytest
from hypothesis import given
from hypothesis import strategies as st

from regulars.domain.lineups import Lineup
from regulars.models import Membership, User
from tests.support.clients import put_rsvp
from tests.support.lineups import get_position, get_team_sizes, map_positions


@pytest.fixture
def new_member(builder, group):
    return builder.create_member(group)


@pytest.fixture
def remove_member(member_client, admin_client, member, group, open_occurrence):
    return {
        "out": lambda: put_rsvp(member_client, open_occurrence, answer="out"),
        "leave": lambda: member_client.post(f"/groups/{group.id}/leave"),
        "removal": lambda: admin_client.delete(f"/groups/{group.id}/members/{member.id}"),
        "deletion": lambda: member_client.delete("/me"),
    }


@pytest.mark.parametrize("cause", ["out", "leave", "removal", "deletion"])
def test_departure_does_not_change_the_other_positions(admin_lineup, member, remove_member, cause):
    expected = map_positions(admin_lineup.publish())
    del expected[str(member.id), 0]

    remove_member[cause]()

    assert map_positions(admin_lineup.get()) == expected


def test_replacement_takes_the_vacated_position(admin_lineup, member, new_member, answer_for):
    expected = map_positions(admin_lineup.publish())
    expected[str(new_member.id), 0] = expected.pop((str(member.id), 0))

    answer_for(member.id, "out")
    answer_for(new_member.id, "in")

    assert map_positions(admin_lineup.get()) == expected


class TestWithCapacity:
    @pytest.fixture
    def open_occurrence(self, builder, group):
        return builder.create_occurrence(group, capacity=6)

    @pytest.mark.parametrize("cause", ["out", "leave", "deletion"])
    def test_promoted_member_takes_the_vacated_position(
        self, admin_lineup, member, new_member, answer_for, remove_member, cause
    ):
        answer_for(new_member.id, "in")
        expected = map_positions(admin_lineup.publish())
        expected[str(new_member.id), 0] = expected.pop((str(member.id), 0))

        remove_member[cause]()

        assert map_positions(admin_lineup.get()) == expected

    def test_waitlisted_member_has_no_position(self, admin_lineup, new_member, answer_for):
        expected = admin_lineup.publish()

        answer_for(new_member.id, "in")

        assert admin_lineup.get() == expected


def test_new_players_without_a_vacancy_join_the_smallest_teams(
    admin_lineup, new_member, answer_for
):
    admin_lineup.publish(4)

    answer_for(new_member.id, "in", guests=1)

    assert get_team_sizes(admin_lineup.get()) == [2, 2, 2, 2]


def test_removed_guest_vacates_only_their_position(admin_lineup, member, answer_for):
    answer_for(member.id, "in", guests=2)
    expected = map_positions(admin_lineup.publish())
    del expected[str(member.id), 2]

    answer_for(member.id, "in", guests=1)

    assert map_positions(admin_lineup.get()) == expected


def test_member_who_returns_regains_their_position(admin_lineup, member, answer_for):
    expected = map_positions(admin_lineup.publish())

    answer_for(member.id, "out")
    answer_for(member.id, "in")

    assert map_positions(admin_lineup.get()) == expected


def test_vacancy_is_listed_only_for_an_editor(admin_lineup, member_lineup, answer_for):
    answer_for(get_position(admin_lineup.publish(), 0)["userId"], "out")

    assert get_position(admin_lineup.get(), 0)["userId"] is None
    assert len(member_lineup.get()["teams"][0]["positions"]) == 2


def test_claimed_placeholder_passes_on_its_position_and_rating(
    admin_lineup, admin_client, builder, group, answer_for, set_rating, create_browser, load_rows
):
    placeholder = builder.save(
        User(display_name="Pat", placeholder_group_id=group.id, created_at=builder.clock.now)
    )
    builder.create_membership(group, placeholder)
    answer_for(placeholder.id, "in")
    set_rating(placeholder.id, 5)
    expected = map_positions(admin_lineup.publish())[str(placeholder.id), 0]
    user = builder.create_user()
    url = admin_client.post(f"/groups/{group.id}/members/{placeholder.id}/claim-link").json["url"]

    browser = create_browser(user)
    browser.post(
        f"/claim/{url.rpartition('/')[2]}", data={"csrf_token": browser.fetch_csrf_token()}
    )

    [membership] = load_rows(Membership, Membership.user_id == user.id)
    assert map_positions(admin_lineup.get())[str(user.id), 0] == expected
    assert membership.skill_rating == 5


def test_teams_add_one_statement_to_an_answer(
    admin_lineup, builder, group, create_client, open_occurrence, record_queries
):
    first, second = (create_client(builder.create_member(group)) for _ in range(2))
    with record_queries() as baseline:
        put_rsvp(first, open_occurrence, answer="in")
    admin_lineup.publish()

    with record_queries() as statements:
        put_rsvp(second, open_occurrence, answer="in")

    assert len(statements) == len(baseline) + 1


@given(st.integers(2, 4), st.integers(4, 12), st.lists(st.integers(0, 11), unique=True))
def test_new_player_always_joins_a_smallest_team(team_count, position_count, vacancies):
    vacant_positions = tuple(position for position in vacancies if position < position_count)
    lineup = Lineup(tuple("ABCD"[:team_count]), position_count, vacant_positions)

    position = lineup.choose_position()

    assert lineup.count_teammates(position) == min(map(lineup.count_teammates, range(team_count)))
