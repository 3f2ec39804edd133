import re

import pytest

from regulars.domain.enums import Role
from tests.support.clients import put_rsvp
from tests.support.lineups import get_team_name, map_positions


@pytest.fixture
def read_as_member(member_client, create_browser, member, group, open_occurrence):
    """Return a function that lists what `member` can read about the group and its occurrence."""
    browser, path = create_browser(member), f"/occurrences/{open_occurrence.id}"
    group_paths = [f"/groups/{group.id}{suffix}" for suffix in ("", "/members", "/occurrences")]
    paths = [path, f"{path}/lineup", "/groups", "/agenda", "/me", *group_paths]

    def read_responses():
        page = browser.get(f"/events/{open_occurrence.id}")
        responses = [member_client.get(path) for path in paths]
        assert {response.status_code for response in [page, *responses]} == {200}
        # A form's CSRF token includes the current second.
        page_text = re.sub(r'name="csrf_token" value="[^"]+"', "", page.text)
        return [page_text, *(response.text for response in responses)]

    return read_responses


def test_draft_changes_nothing_that_a_member_reads(admin_lineup, read_as_member):
    expected = read_as_member()

    admin_lineup.split()

    assert read_as_member() == expected


def test_ratings_change_nothing_that_a_member_reads(
    admin_lineup, players, set_rating, read_as_member
):
    admin_lineup.publish()
    expected = read_as_member()

    for player in players:
        set_rating(player.id, 5)

    assert read_as_member() == expected


def test_member_gets_no_event_for_a_draft_or_a_rating(
    admin_lineup, admin_client, member, member_client, open_occurrence, set_rating, connect_socket
):
    socket = connect_socket(member_client)

    set_rating(member.id, 2)
    admin_lineup.split()
    put_rsvp(admin_client, open_occurrence, answer="out")

    assert socket.list_events_before("rsvp.changed") == []


def test_other_admin_gets_an_event_for_a_draft(
    admin_lineup, builder, group, open_occurrence, create_client, connect_socket
):
    socket = connect_socket(create_client(builder.create_member(group, Role.ADMIN)))

    admin_lineup.split()

    assert socket.wait_for_event("lineup.changed") == {"occurrenceId": str(open_occurrence.id)}


def test_member_gets_an_event_for_publication(
    admin_lineup, member_client, open_occurrence, connect_socket
):
    socket = connect_socket(member_client)

    admin_lineup.publish()

    assert socket.wait_for_event("lineup.changed") == {"occurrenceId": str(open_occurrence.id)}


def test_occurrence_names_the_members_team_without_a_further_statement(
    admin_lineup, member, member_client, open_occurrence, record_queries
):
    with record_queries() as baseline:
        member_client.get(f"/occurrences/{open_occurrence.id}")
    team_name = get_team_name(admin_lineup.publish(), member)

    with record_queries() as statements:
        detail = member_client.get(f"/occurrences/{open_occurrence.id}").json

    assert detail["lineup"] == {"isPublished": True, "myTeamName": team_name}
    assert len(statements) == len(baseline)


def test_web_page_shows_the_team_with_its_name_as_text(
    admin_lineup, member, create_browser, open_occurrence
):
    team_index = map_positions(admin_lineup.publish())[str(member.id), 0] % 2
    admin_lineup.post("rename", teamIndex=team_index, name="<b>Bibs")

    page = create_browser(member).get(f"/events/{open_occurrence.id}").text

    assert "You’re in &lt;b&gt;Bibs" in page
    assert "<b>Bibs" not in page


def test_web_page_names_a_past_team_in_the_past_tense(
    admin_lineup, member, create_browser, open_occurrence, clock
):
    admin_lineup.publish()
    clock.now = open_occurrence.ends_at

    browser = create_browser(member).visit(f"/events/{open_occurrence.id}")

    assert "Your team was Team" in browser.text


def test_cancellation_hides_the_teams(admin_lineup, admin_client, member_lineup, open_occurrence):
    admin_lineup.publish()

    admin_client.post(f"/occurrences/{open_occurrence.id}/cancel")

    assert member_lineup.get()["teams"] == []


def test_restoration_brings_the_teams_back(admin_lineup, admin_client, open_occurrence):
    expected = admin_lineup.publish()

    for action in ("cancel", "restore"):
        admin_client.post(f"/occurrences/{open_occurrence.id}/{action}")

    assert admin_lineup.get() == expected


def test_admin_lists_the_ratings_of_the_roster(
    admin_client, players, member, open_occurrence, set_rating
):
    set_rating(member.id, 4)

    items = admin_client.get(f"/occurrences/{open_occurrence.id}/skill-ratings").json["items"]

    expected = {str(player.id): 4 if player is member else None for player in players}
    assert {item["userId"]: item["skillRating"] for item in items} == expected


@pytest.mark.parametrize("rating", [0, 6, 2.5])
def test_rating_is_a_whole_number_from_one_to_five(member, set_rating, rating):
    assert set_rating(member.id, rating).status_code == 422


def test_export_has_the_users_own_rating(member, member_client, set_rating):
    set_rating(member.id, 4)

    assert member_client.get("/me/export").json["memberships"][0]["skillRating"] == 4


def test_export_has_a_published_team(admin_lineup, member, member_client):
    expected = get_team_name(admin_lineup.publish(), member)

    assert member_client.get("/me/export").json["teams"][0]["teamName"] == expected


def test_export_has_no_draft(admin_lineup, member_client):
    admin_lineup.split()

    assert member_client.get("/me/export").json["teams"] == []
