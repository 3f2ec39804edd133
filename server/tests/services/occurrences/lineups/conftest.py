import pytest

from tests.support.lineups import LineupClient


@pytest.fixture
def players(builder, group, member, open_occurrence):
    """Six members who are in, `member` first."""
    users = [member, *(builder.create_member(group) for _ in range(5))]
    for user in users:
        builder.create_rsvp(open_occurrence, user)
    return users


@pytest.fixture
def admin_lineup(admin_client, open_occurrence, players):
    return LineupClient(admin_client, open_occurrence)


@pytest.fixture
def member_lineup(member_client, open_occurrence):
    return LineupClient(member_client, open_occurrence)


@pytest.fixture
def answer_for(admin_client, open_occurrence):
    def put_member_rsvp(user_id, answer, **body):
        path = f"/occurrences/{open_occurrence.id}/rsvps/{user_id}"
        return admin_client.put(path, json={"answer": answer} | body)

    return put_member_rsvp


@pytest.fixture
def set_rating(admin_client, group):
    def put_rating(user_id, rating):
        path = f"/groups/{group.id}/members/{user_id}/skill-rating"
        return admin_client.put(path, json={"skillRating": rating})

    return put_rating
