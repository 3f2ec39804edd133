from datetime import timedelta
from functools import partial

from regulars.domain.enums import Role
from regulars.models import Group, Membership, Occurrence
from tests.support.chat import list_texts, put_avatar, send_message, send_photo
from tests.support.clients import put_rsvp
from tests.support.concurrency import run_simultaneously


def delete_account(client):
    return client.delete("/me")


def get_occurrence(client, occurrence):
    return client.get(f"/occurrences/{occurrence.id}").json


def list_admin_ids(load_rows):
    return [row.user_id for row in load_rows(Membership, Membership.role == Role.ADMIN)]


def test_deletion_ends_every_session(admin, member, member_client, create_client):
    other_device_client = create_client(member)

    response = delete_account(member_client)

    assert response.status_code == 204
    assert other_device_client.get("/me").status_code == 401


def test_deletion_closes_the_users_sockets(builder, create_client, connect_socket):
    client = create_client(builder.create_user())
    socket = connect_socket(client)

    delete_account(client)

    assert socket.wait_for_event("disconnect") == "server disconnect"


def test_address_can_register_again(member, member_client, anonymous_client):
    delete_account(member_client)

    body = {"email": member.email, "password": "correct horse", "displayName": "Pat"}
    assert anonymous_client.post("/auth/register", json=body).status_code == 201


def test_roster_count_and_status_of_an_upcoming_occurrence_are_updated(
    builder, group, admin_client, member_client
):
    occurrence = builder.create_occurrence(group, threshold=2)
    put_rsvp(member_client, occurrence, answer="in", guests=1)

    delete_account(member_client)

    view = get_occurrence(admin_client, occurrence)
    assert (view["rosterCount"], view["status"]) == (0, "open")


def test_deletion_promotes_a_waitlist_entry(builder, group, admin_client, member_client):
    occurrence = builder.create_occurrence(group, capacity=1)
    put_rsvp(member_client, occurrence, answer="in")
    put_rsvp(admin_client, occurrence, answer="in")

    delete_account(member_client)

    assert get_occurrence(admin_client, occurrence)["myRsvp"]["waitlistPosition"] is None


def test_past_roster_count_matches_the_remaining_rsvps(
    builder, group, admin, admin_client, member, member_client
):
    occurrence = builder.create_occurrence(group, starts_in=timedelta(days=-7))
    builder.create_rsvp(occurrence, admin)
    builder.create_rsvp(occurrence, member, guests=2)

    delete_account(member_client)

    assert get_occurrence(admin_client, occurrence)["rosterCount"] == 1


def test_roster_count_is_corrected_in_a_group_left_earlier(
    builder, group, admin_client, member, member_client
):
    occurrence = builder.create_occurrence(group, starts_in=timedelta(days=-7))
    builder.create_rsvp(occurrence, member)
    member_client.post(f"/groups/{group.id}/leave")

    delete_account(member_client)

    assert get_occurrence(admin_client, occurrence)["rosterCount"] == 0


def test_past_waitlist_count_is_corrected(
    builder, group, admin_client, member_client, clock, load_rows
):
    occurrence = builder.create_occurrence(group, capacity=1)
    put_rsvp(admin_client, occurrence, answer="in")
    put_rsvp(member_client, occurrence, answer="in")
    clock.advance(days=3)

    delete_account(member_client)

    [stored_occurrence] = load_rows(Occurrence)
    assert (stored_occurrence.roster_count, stored_occurrence.waitlist_count) == (1, 0)


def test_longest_standing_member_succeeds_the_last_admin(
    builder, group, admin_client, member, clock, load_rows
):
    earliest_member = builder.create_user()
    builder.create_membership(group, earliest_member, joined_at=clock.now - timedelta(days=1))

    delete_account(admin_client)

    assert list_admin_ids(load_rows) == [earliest_member.id]


def test_nobody_is_promoted_while_another_admin_remains(
    builder, group, member, admin_client, load_rows
):
    other_admin = builder.create_member(group, Role.ADMIN)

    delete_account(admin_client)

    assert list_admin_ids(load_rows) == [other_admin.id]


def test_group_without_other_members_is_deleted(admin_client, group, open_occurrence, load_rows):
    put_rsvp(admin_client, open_occurrence, answer="in")
    send_photo(admin_client, group)

    delete_account(admin_client)

    assert load_rows(Group) == []


def test_messages_are_erased_for_other_members(group, admin_client, member_client):
    send_message(member_client, group, text="My address is 1 High Street")

    delete_account(member_client)

    assert list_texts(admin_client, group) == [""]


def test_photo_and_avatar_files_are_deleted(builder, create_client, group, admin, media_store):
    client = create_client(builder.create_member(group, premium=True))
    put_avatar(client)
    send_photo(client, group)

    delete_account(client)

    assert media_store.files == {}


def test_simultaneous_deletions_of_both_admins_leave_one_admin_in_each_group(
    builder, create_client, load_rows
):
    groups = [builder.create_group(), builder.create_group()]
    admins = [builder.create_user(premium=True), builder.create_user(premium=True)]
    for group in groups:
        occurrence = builder.create_occurrence(group, threshold=2)
        for admin in admins:
            builder.create_membership(group, admin, role=Role.ADMIN)
            builder.create_rsvp(occurrence, admin)
    member_ids = {builder.create_member(group).id for group in groups}

    responses = run_simultaneously(
        [partial(delete_account, create_client(admin)) for admin in admins]
    )

    assert [response.status_code for response in responses] == [204, 204]
    assert set(list_admin_ids(load_rows)) == member_ids


def test_one_of_two_simultaneous_deletions_of_an_account_succeeds(admin, member, create_client):
    clients = [create_client(member), create_client(member)]

    responses = run_simultaneously([partial(delete_account, client) for client in clients])

    first_status, second_status = sorted(response.status_code for response in responses)
    assert first_status == 204
    assert second_status in {401, 404}
