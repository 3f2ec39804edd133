import pytest

from tests.support.clients import put_rsvp
from tests.support.lineups import LineupClient, get_position, get_team_name
from tests.support.smtp_server import get_body


@pytest.fixture
def players(builder, group, member, open_occurrence):
    users = [member, *(builder.create_member(group) for _ in range(3))]
    for user in users:
        builder.create_rsvp(open_occurrence, user)
    return users


@pytest.fixture
def lineup_client(admin_client, open_occurrence, players):
    return LineupClient(admin_client, open_occurrence)


@pytest.fixture
def published(lineup_client, flush_emails):
    """Published teams, whose emails have been sent."""
    lineup = lineup_client.publish()
    flush_emails()
    return lineup


def test_draft_notifies_nobody(lineup_client, flush_emails):
    lineup_client.split()

    assert flush_emails() == []


def test_publication_emails_only_the_players_at_once(
    lineup_client, builder, group, players, run_worker, smtp_server
):
    builder.create_member(group)

    lineup_client.publish()
    run_worker()

    recipients = [message["To"] for message in smtp_server.list_messages(None)]
    assert sorted(recipients) == sorted(player.email for player in players)


def test_email_names_the_own_team_and_lists_all(published, member, flush_emails):
    [message] = flush_emails(member)

    assert message["Subject"].startswith(f"You’re in {get_team_name(published, member)}: Five")
    for team in published["teams"]:
        names = ", ".join(item["displayName"] for item in team["positions"])
        assert f"{team['name']}: {names}" in get_body(message)


def test_email_names_the_team_of_a_guest(
    lineup_client, builder, group, open_occurrence, flush_emails
):
    host = builder.create_member(group)
    builder.create_rsvp(open_occurrence, host, guests=1)

    lineup = lineup_client.publish()

    [name] = [
        team["name"]
        for team in lineup["teams"]
        for item in team["positions"]
        if item["guestNumber"]
    ]
    assert f"You have 1 guest in {name}." in get_body(flush_emails(host)[0])


def test_swap_notifies_only_the_two_players(published, lineup_client, players, flush_emails):
    first, second = get_position(published, 0), get_position(published, 1)

    lineup_client.post("swap", first=first, second=second)

    notified_ids = {str(player.id) for player in players if len(flush_emails(player)) == 2}
    assert notified_ids == {first["userId"], second["userId"]}


def test_successive_changes_send_one_email(published, lineup_client, member, flush_headings):
    for name in ("Reds", "Blues"):
        for team_index in (0, 1):
            lineup_client.post("rename", teamIndex=team_index, name=f"{name} {team_index}")

    expected = f"You’re in {get_team_name(lineup_client.get(), member)}"
    assert flush_headings(member)[1:] == [expected]


def test_new_player_is_notified_of_their_team(
    published, builder, group, create_client, open_occurrence, flush_headings
):
    new_member = builder.create_member(group)

    put_rsvp(create_client(new_member), open_occurrence, answer="in")

    assert flush_headings(new_member) == ["You’re in Team A"]


def test_removal_is_announced(published, lineup_client, member, flush_headings):
    lineup_client.post("remove")

    assert flush_headings(member)[1:] == ["Teams removed"]


def test_player_who_dropped_out_meanwhile_is_not_notified(
    lineup_client, member, member_client, open_occurrence, flush_emails
):
    lineup_client.publish()

    put_rsvp(member_client, open_occurrence, answer="out")

    assert flush_emails(member) == []


def test_teams_of_a_cancelled_occurrence_are_not_announced(
    lineup_client, member, post_action, flush_headings
):
    lineup_client.publish()

    post_action("cancel")

    assert flush_headings(member) == ["Cancelled"]
