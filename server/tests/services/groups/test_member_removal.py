import pytest

from regulars.domain.enums import OutboxKind
from regulars.models import OutboxEvent, RsvpLinkToken
from tests.support.attendance import create_past_occurrence
from tests.support.clients import get_error_code, put_rsvp


@pytest.fixture
def remove_member(group, admin_client, member):
    return lambda **query: admin_client.delete(
        f"/groups/{group.id}/members/{member.id}", query_string=query
    )


def test_removed_member_cannot_read_the_group(group, member_client, remove_member):
    remove_member()

    assert member_client.get(f"/groups/{group.id}").status_code == 404


def test_removal_ends_the_open_socket(group, member_client, connect_socket, remove_member):
    socket = connect_socket(member_client)

    remove_member()

    assert socket.wait_for_event("membership.ended") == {"groupId": str(group.id)}
    assert socket.wait_for_event("disconnect") == "server disconnect"


def test_removal_deletes_the_link_tokens(
    builder, member, open_occurrence, load_rows, remove_member
):
    builder.save(
        RsvpLinkToken(
            token_hash="hash",
            time_and_venue={},
            occurrence_id=open_occurrence.id,
            user_id=member.id,
            expires_at=open_occurrence.starts_at,
        )
    )

    remove_member()

    assert load_rows(RsvpLinkToken) == []


def test_removal_deletes_future_rsvps(builder, group, admin_client, member_client, remove_member):
    occurrence = builder.create_occurrence(group, threshold=2)
    put_rsvp(member_client, occurrence, answer="in", guests=1)

    remove_member()

    view = admin_client.get(f"/occurrences/{occurrence.id}").json
    assert (view["rosterCount"], view["status"]) == (0, "open")


def test_removal_keeps_past_rsvps(builder, group, admin_client, member, remove_member):
    occurrence = create_past_occurrence(builder, group, [member])

    remove_member()

    sheet = admin_client.get(f"/occurrences/{occurrence.id}/attendance").json
    assert [entry["userId"] for entry in sheet["entries"]] == [str(member.id)]


def test_removal_replaces_the_invite_code(builder, group, create_client, remove_member):
    remove_member()

    client = create_client(builder.create_user())
    response = client.post("/groups/join", json={"inviteCode": group.invite_code})

    assert get_error_code(response) == "unknown_invite_code"


def test_admin_can_keep_the_invite_code(group, admin_client, remove_member):
    remove_member(keepInviteCode=True)

    assert admin_client.get(f"/groups/{group.id}").json["inviteCode"] == group.invite_code


def test_removed_member_cannot_rejoin_with_a_kept_code(group, member_client, remove_member):
    remove_member(keepInviteCode=True)

    response = member_client.post("/groups/join", json={"inviteCode": group.invite_code})

    assert get_error_code(response) == "removed_from_group"


def test_second_removal_blocks_the_code_used_to_rejoin(
    group, admin_client, member_client, remove_member
):
    remove_member(keepInviteCode=True)
    body = {"inviteCode": admin_client.post(f"/groups/{group.id}/invite-code").json["inviteCode"]}
    assert member_client.post("/groups/join", json=body).status_code == 200

    remove_member(keepInviteCode=True)

    assert get_error_code(member_client.post("/groups/join", json=body)) == "removed_from_group"


def test_member_who_left_can_rejoin_with_the_same_code(group, admin, member_client):
    assert member_client.post(f"/groups/{group.id}/leave").status_code == 204

    response = member_client.post("/groups/join", json={"inviteCode": group.invite_code})

    assert response.status_code == 200


def test_status_change_from_a_removal_has_the_admin_as_actor(
    builder, group, admin, member, remove_member, load_rows
):
    builder.create_rsvp(builder.create_occurrence(group, threshold=1), member)

    remove_member()

    [event] = load_rows(OutboxEvent, OutboxEvent.kind == OutboxKind.STATUS_CHANGED)
    assert event.actor_id == admin.id
