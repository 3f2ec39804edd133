from datetime import timedelta
from functools import partial

import pytest

from regulars.domain.enums import Status
from regulars.models import Membership
from regulars.services.groups import invitations
from tests.support.clients import get_error_code
from tests.support.concurrency import run_simultaneously


def create_group(client, **fields):
    return client.post("/groups", json={"name": "Book Club", "timeZone": "Europe/London"} | fields)


def join_group(client, invite_code):
    return client.post("/groups/join", json={"inviteCode": invite_code})


@pytest.fixture
def new_client(builder, create_client):
    return create_client(builder.create_user())


def test_creator_becomes_admin(new_client):
    assert create_group(new_client).json["role"] == "admin"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("name", ""), ("name", "a" * 61), ("timeZone", "Mars/Olympus"), ("defaultThreshold", -1)],
)
def test_invalid_group_names_the_field(new_client, field_name, value):
    response = create_group(new_client, **{field_name: value})

    assert list(response.json["error"]["fieldErrors"]) == [field_name]


def test_legacy_time_zone_name_is_accepted(new_client):
    assert create_group(new_client, timeZone="Asia/Calcutta").status_code == 201


def test_member_does_not_receive_the_invite_code(member_client, group):
    assert group.invite_code not in member_client.get(f"/groups/{group.id}").text


def test_join_normalizes_the_invite_code(builder, new_client):
    group = builder.create_group(invite_code="K7MQ4TXD")

    assert join_group(new_client, " k7mq-4txd ").json["id"] == str(group.id)


def test_join_is_idempotent(admin_client, group):
    assert join_group(admin_client, group.invite_code).json["role"] == "admin"


def test_invitation_names_the_group(new_client, group):
    assert new_client.get(f"/invitations/{group.invite_code}").json["groupName"] == group.name


def test_invitation_is_refused_for_a_removed_member(admin_client, member, member_client, group):
    admin_client.delete(f"/groups/{group.id}/members/{member.id}?keepInviteCode=true")

    response = member_client.get(f"/invitations/{group.invite_code}")

    assert get_error_code(response) == "removed_from_group"


def test_invitation_to_a_full_group_is_refused(new_client, group, member, monkeypatch):
    monkeypatch.setattr(invitations, "MAX_MEMBERS_PER_GROUP", 1)

    assert get_error_code(new_client.get(f"/invitations/{group.invite_code}")) == "limit_reached"


def test_invitation_to_a_full_group_returns_its_id_to_a_member(member_client, group, monkeypatch):
    monkeypatch.setattr(invitations, "MAX_MEMBERS_PER_GROUP", 1)

    response = member_client.get(f"/invitations/{group.invite_code}")

    assert response.json["joinedGroupId"] == str(group.id)


def test_unknown_invite_codes_are_rate_limited(new_client, group):
    for _ in range(10):
        join_group(new_client, "22222222")

    assert get_error_code(join_group(new_client, group.invite_code)) == "rate_limited"


def test_join_of_a_full_group_is_refused(new_client, group, member, monkeypatch):
    monkeypatch.setattr(invitations, "MAX_MEMBERS_PER_GROUP", 1)

    assert get_error_code(join_group(new_client, group.invite_code)) == "limit_reached"


def test_free_member_cannot_create_a_second_group(member_client):
    assert get_error_code(create_group(member_client)) == "premium_required"


def test_free_member_cannot_join_a_second_group(builder, member_client):
    response = join_group(member_client, builder.create_group().invite_code)

    assert get_error_code(response) == "premium_required"


def test_premium_member_joins_a_second_group(builder, group, create_client):
    client = create_client(builder.create_member(group, premium=True))

    assert join_group(client, builder.create_group().invite_code).status_code == 200


def test_simultaneous_joins_respect_the_free_limit(builder, create_client, load_rows):
    user = builder.create_user()
    requests = [
        partial(join_group, create_client(user), builder.create_group().invite_code)
        for _ in range(5)
    ]

    run_simultaneously(requests)

    assert len(load_rows(Membership)) == 1


def test_only_the_earliest_group_of_a_lapsed_user_is_writable(builder, group, create_client):
    client = create_client(builder.create_lapsed_member(group))

    assert [card["isReadOnly"] for card in client.get("/groups").json["items"]] == [False, True]


def test_card_shows_the_next_occurrence_that_is_not_cancelled(builder, group, member_client):
    builder.create_occurrence(group, timedelta(days=1), status=Status.CANCELLED)
    expected = builder.create_occurrence(group, timedelta(days=2))
    builder.create_occurrence(group, timedelta(days=3))

    [card] = member_client.get("/groups").json["items"]

    assert card["nextOccurrence"]["id"] == str(expected.id)


def test_only_answerable_occurrences_are_listed_as_open(
    builder, group, member_client, open_occurrence
):
    builder.create_occurrence(group, timedelta(days=20))
    builder.create_occurrence(group, timedelta(minutes=-5))

    occurrences = member_client.get("/groups").json["openOccurrences"]

    assert [occurrence["id"] for occurrence in occurrences] == [str(open_occurrence.id)]
