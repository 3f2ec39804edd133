import csv
from datetime import timedelta

import pytest

from regulars.domain.enums import Role
from regulars.services.accounts import member_names
from tests.support.chat import get_page, put_reaction, send_message
from tests.support.clients import put_rsvp


@pytest.fixture
def join_as(builder, create_client, group):
    def join_with_name(display_name):
        client = create_client(builder.create_user(display_name=display_name))
        client.post("/groups/join", json={"inviteCode": group.invite_code})
        return client

    return join_with_name


@pytest.fixture
def list_names(admin_client, group):
    """Return a function that lists the names of the members other than the admin."""
    return lambda: list_display_names(admin_client.get(f"/groups/{group.id}/members"))[1:]


@pytest.fixture
def sams(builder, group):
    return [builder.create_member(group, display_name="Sam") for _ in range(2)]


@pytest.fixture
def second_client(create_client, sams):
    return create_client(sams[1])


@pytest.fixture
def past_occurrence(builder, admin_client, group, sams, clock):
    occurrence = builder.create_occurrence(group)
    for user in sams:
        builder.create_rsvp(occurrence, user)
    clock.advance(days=3)
    records = [{"userId": str(user.id), "attended": True} for user in sams]
    admin_client.put(f"/occurrences/{occurrence.id}/attendance", json={"records": records})
    return occurrence


def list_display_names(response, key="items"):
    return [item["displayName"] for item in response.json[key]]


@pytest.mark.parametrize(
    ("first_name", "second_name"),
    [
        ("Sam", "Sam"),
        ("Sam", "SAM"),
        ("Sam Lee", "SamLee"),
        ("Sam", "S\u200dam"),
        ("Sam", "Ｓａｍ"),
        ("Straße", "STRASSE"),
        ("100%_", "100%_"),
        ("سارا", "سارا"),
    ],
)
def test_later_member_with_an_equal_name_gets_a_suffix(
    join_as, list_names, first_name, second_name
):
    join_as(first_name)
    join_as(second_name)

    assert set(list_names()) == {first_name, f"{second_name} #2"}


def test_different_names_get_no_suffix(join_as, list_names):
    join_as("Sam Lee")
    join_as("Sam")

    assert list_names() == ["Sam", "Sam Lee"]


@pytest.mark.parametrize(
    ("names", "expected"),
    [
        (["Sam", "Sam", "Sam #2"], {"Sam", "Sam #2", "Sam #2 #2"}),
        (["Sam #2", "Sam", "Sam"], {"Sam #2", "Sam", "Sam #3"}),
    ],
)
def test_typed_suffix_does_not_collide(join_as, list_names, names, expected):
    for name in names:
        join_as(name)

    assert set(list_names()) == expected


def test_rename_to_a_used_name_suffixes_the_renamed_member(join_as, list_names):
    earlier_client = join_as("Alex")
    join_as("Sam")

    earlier_client.patch("/me", json={"displayName": "sam"})

    assert list_names() == ["Sam", "sam #2"]


def test_rename_to_an_unused_name_removes_the_suffix(second_client, list_names):
    second_client.patch("/me", json={"displayName": "Sam Lee"})

    assert list_names() == ["Sam", "Sam Lee"]


def test_rename_that_loses_a_race_for_the_name_gets_a_suffix(join_as, list_names, insert_request):
    client, other_client = join_as("Alex"), join_as("Kim")
    insert_request(
        member_names,
        "choose_name_suffix",
        lambda: other_client.patch("/me", json={"displayName": "Sam"}),
    )

    client.patch("/me", json={"displayName": "Sam"})

    assert list_names() == ["Sam", "Sam #2"]


def test_former_member_keeps_their_name_reserved(admin_client, group, sams, join_as, list_names):
    admin_client.delete(f"/groups/{group.id}/members/{sams[0].id}?keepInviteCode=true")

    join_as("Sam")

    assert list_names() == ["Sam #2", "Sam #3"]


def test_returning_member_keeps_their_suffix(second_client, group, list_names):
    assert second_client.post(f"/groups/{group.id}/leave").status_code == 204

    second_client.post("/groups/join", json={"inviteCode": group.invite_code})

    assert list_names() == ["Sam", "Sam #2"]


def test_suffix_applies_to_one_group_only(builder, second_client, sams):
    other_group = builder.create_group()
    builder.create_membership(other_group, sams[1])

    assert list_display_names(second_client.get(f"/groups/{other_group.id}/members")) == ["Sam"]


def test_profile_has_no_suffix(second_client):
    assert second_client.get("/me").json["displayName"] == "Sam"


def test_roster_has_suffixes(second_client, open_occurrence):
    response = second_client.get(f"/occurrences/{open_occurrence.id}")

    assert list_display_names(response, "roster") == ["Sam", "Sam #2"]


def test_rsvp_event_has_the_suffix(second_client, admin_client, open_occurrence, connect_socket):
    socket = connect_socket(admin_client)

    put_rsvp(second_client, open_occurrence, answer="in")

    assert socket.wait_for_event("rsvp.changed")["entries"][0]["displayName"] == "Sam #2"


def test_roster_names_the_answering_admin_with_their_suffix(
    builder, create_client, group, sams, open_occurrence
):
    client = create_client(builder.create_member(group, Role.ADMIN, display_name="Sam"))
    client.put(f"/occurrences/{open_occurrence.id}/rsvps/{sams[0].id}", json={"answer": "in"})

    roster = client.get(f"/occurrences/{open_occurrence.id}").json["roster"]

    assert roster[0]["adminName"] == "Sam #3"


def test_attendance_sheet_has_suffixes(admin_client, past_occurrence):
    response = admin_client.get(f"/occurrences/{past_occurrence.id}/attendance")

    assert list_display_names(response, "entries") == ["Sam", "Sam #2"]


def test_analytics_have_suffixes(admin_client, group, past_occurrence):
    response = admin_client.get(f"/groups/{group.id}/analytics")

    assert {"Sam", "Sam #2"} <= set(list_display_names(response, "memberRates"))


def test_attendance_export_has_suffixes(admin_client, group, past_occurrence):
    content = admin_client.get(f"/groups/{group.id}/attendance-export").json["content"]

    assert [row["Member"] for row in csv.DictReader(content.splitlines())] == ["Sam", "Sam #2"]


def test_message_and_quote_have_the_suffix(second_client, group):
    quoted = send_message(second_client, group)

    message = send_message(second_client, group, replyToId=quoted["id"])

    assert (
        message["sender"]["displayName"] == message["replyTo"]["sender"]["displayName"] == "Sam #2"
    )


def test_reactor_list_has_the_suffix(second_client, group):
    message = send_message(second_client, group)
    put_reaction(second_client, message, "👍")

    [reactor] = second_client.get(f"/messages/{message['id']}/reactions").json["items"]

    assert reactor["user"]["displayName"] == "Sam #2"


def test_join_announcement_has_suffixes(join_as, admin_client, group):
    join_as("Sam")
    join_as("Sam")

    [message] = get_page(admin_client, group)["items"]

    assert message["newMembers"]["displayNames"] == ["Sam #2", "Sam"]


def test_block_list_has_suffixes(admin_client, sams):
    for user in sams:
        admin_client.put(f"/me/blocks/{user.id}")

    assert set(list_display_names(admin_client.get("/me/blocks"))) == {"Sam", "Sam #2"}


def test_block_list_names_the_group_of_each_user(builder, create_client):
    blocker = builder.create_user()
    client = create_client(blocker)
    for group_name in ("Choir", "Chess"):
        group = builder.create_group(name=group_name)
        builder.create_membership(group, blocker)
        client.put(f"/me/blocks/{builder.create_member(group, display_name='Sam').id}")

    users = client.get("/me/blocks").json["items"]

    assert {(user["displayName"], user["groupName"]) for user in users} == {
        ("Sam", "Choir"),
        ("Sam", "Chess"),
    }


def test_location_share_has_the_suffix(builder, second_client, group):
    path = f"/occurrences/{builder.create_occurrence(group, starts_in=timedelta(0)).id}"

    second_client.post(f"{path}/location-share", json={"lat": 54.6, "lng": -3.1})

    assert list_display_names(second_client.get(f"{path}/location-shares")) == ["Sam #2"]


def test_query_count_is_independent_of_the_number_of_equal_names(
    builder, group, sams, list_names, record_queries
):
    with record_queries() as baseline_statements:
        list_names()
    for _ in range(10):
        builder.create_member(group, display_name="Sam")

    with record_queries() as statements:
        list_names()

    assert len(statements) == len(baseline_statements)
