from functools import partial

import pytest

from regulars.domain.enums import Role
from regulars.models import Membership
from tests.support.attendance import get_member, record_history
from tests.support.clients import get_error_code
from tests.support.concurrency import run_simultaneously


def patch_role(client, group, user, role):
    return client.patch(f"/groups/{group.id}/members/{user.id}", json={"role": role})


def test_list_has_admins_first_and_then_names(builder, group, create_client):
    builder.create_member(group, display_name="bea")
    builder.create_member(group, Role.ADMIN, display_name="Zed")
    client = create_client(builder.create_member(group, display_name="Cal"))

    members = client.get(f"/groups/{group.id}/members").json["items"]

    assert [(member["displayName"], member["role"]) for member in members] == [
        ("Zed", "admin"),
        ("bea", "member"),
        ("Cal", "member"),
    ]


def test_member_receives_no_flags_rates_or_reachability(
    builder, group, admin_client, member, member_client
):
    record_history(builder, group, admin_client, member, [False] * 3)

    view = get_member(member_client, group, member)

    assert (view["flaky"], view["attendanceRate"], view["isUnreachable"]) == (None, None, None)


def test_admin_receives_the_attendance_rate(builder, group, admin_client, member):
    record_history(builder, group, admin_client, member, [True, False, True])

    view = get_member(admin_client, group, member)

    assert view["attendanceRate"] == {"attendedCount": 2, "occurrenceCount": 3}


def test_read_only_member_is_unreachable(builder, group, admin_client):
    lapsed_member = builder.create_lapsed_member(group)

    assert get_member(admin_client, group, lapsed_member)["isUnreachable"] is True


@pytest.mark.parametrize("is_email_verified", [True, False])
def test_member_without_a_device_is_unreachable_until_verified(
    builder, group, admin_client, is_email_verified
):
    user = builder.create_member(group, is_email_verified=is_email_verified)

    assert get_member(admin_client, group, user)["isUnreachable"] is not is_email_verified


def test_admin_receives_no_email_address(group, admin_client, member):
    assert member.email not in admin_client.get(f"/groups/{group.id}/members").text


def test_list_query_count_does_not_grow_with_members(builder, group, admin_client, record_queries):
    with record_queries() as baseline_statements:
        admin_client.get(f"/groups/{group.id}/members")
    for _ in range(5):
        record_history(builder, group, admin_client, builder.create_member(group), [True])

    with record_queries() as statements:
        admin_client.get(f"/groups/{group.id}/members")

    assert len(statements) == len(baseline_statements)


def test_promoted_member_receives_the_invite_code(group, admin_client, member, member_client):
    patch_role(admin_client, group, member, "admin")

    assert member_client.get(f"/groups/{group.id}").json["inviteCode"] == group.invite_code


def test_demoted_admin_loses_admin_access(builder, group, admin_client, create_client):
    other_admin = builder.create_member(group, Role.ADMIN)

    patch_role(admin_client, group, other_admin, "member")

    assert create_client(other_admin).get(f"/groups/{group.id}/analytics").status_code == 403


def test_member_cannot_promote_themselves(group, member, member_client):
    assert get_error_code(patch_role(member_client, group, member, "admin")) == "admin_required"


def test_role_of_a_non_member_cannot_be_changed(builder, group, admin_client):
    assert patch_role(admin_client, group, builder.create_user(), "admin").status_code == 404


def test_role_change_is_announced(group, admin_client, member, member_client, connect_socket):
    socket = connect_socket(member_client)

    patch_role(admin_client, group, member, "admin")

    assert socket.wait_for_event("group.changed") == {"groupId": str(group.id)}


def test_self_demotion_returns_the_list_without_admin_fields(builder, group, admin, admin_client):
    builder.create_member(group, Role.ADMIN)

    response = patch_role(admin_client, group, admin, "member")

    assert [member["flaky"] for member in response.json["items"]] == [None, None]


def test_last_admin_cannot_demote_themselves(group, admin, admin_client, member):
    assert get_error_code(patch_role(admin_client, group, admin, "member")) == "last_admin"


def test_last_admin_cannot_leave(group, admin_client, member):
    assert get_error_code(admin_client.post(f"/groups/{group.id}/leave")) == "last_admin"


def test_last_admin_cannot_remove_themselves(group, admin, admin_client, member):
    response = admin_client.delete(f"/groups/{group.id}/members/{admin.id}")

    assert get_error_code(response) == "last_admin"


def test_only_member_gets_an_error_that_suggests_deletion(group, admin_client):
    response = admin_client.post(f"/groups/{group.id}/leave")

    assert "Delete the group" in response.json["error"]["message"]


@pytest.mark.parametrize(
    "send_request",
    [
        lambda client, group, user, other: client.post(f"/groups/{group.id}/leave"),
        lambda client, group, user, other: patch_role(client, group, user, "member"),
        lambda client, group, user, other: patch_role(client, group, other, "member"),
        lambda client, group, user, other: client.delete(f"/groups/{group.id}/members/{other.id}"),
    ],
    ids=["leave", "step_down", "demote_each_other", "remove_each_other"],
)
def test_simultaneous_requests_of_two_admins_leave_one_admin(
    builder, group, create_client, load_rows, send_request
):
    first, second = (builder.create_member(group, Role.ADMIN) for _ in range(2))

    run_simultaneously(
        [
            partial(send_request, create_client(first), group, first, second),
            partial(send_request, create_client(second), group, second, first),
        ]
    )

    assert len(load_rows(Membership, Membership.role == Role.ADMIN)) == 1


def test_lapsed_member_may_leave(builder, group, admin, create_client):
    client = create_client(builder.create_lapsed_member(group))

    assert client.post(f"/groups/{group.id}/leave").status_code == 204


def test_lapsed_last_admin_may_promote(builder, group, member, create_client):
    client = create_client(builder.create_lapsed_member(group, Role.ADMIN))

    patch_role(client, group, member, "admin")

    assert get_member(client, group, member)["role"] == "admin"


@pytest.mark.parametrize("role", ["admin", "member"])
def test_lapsed_admin_changes_no_role_while_another_admin_exists(
    builder, group, admin, member, create_client, role
):
    client = create_client(builder.create_lapsed_member(group, Role.ADMIN))

    response = patch_role(client, group, member if role == "admin" else admin, role)

    assert get_error_code(response) == "read_only"


def test_regenerated_code_replaces_the_old_one(builder, group, admin_client, create_client):
    client = create_client(builder.create_user())

    new_code = admin_client.post(f"/groups/{group.id}/invite-code").json["inviteCode"]

    assert client.post("/groups/join", json={"inviteCode": group.invite_code}).status_code == 422
    assert client.post("/groups/join", json={"inviteCode": new_code}).status_code == 200
