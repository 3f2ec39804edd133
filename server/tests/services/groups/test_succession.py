import pytest

from regulars.domain.enums import Role
from regulars.models import Membership
from tests.support.clients import get_error_code


@pytest.fixture
def is_admin(group, load_rows):
    def has_admin_role(user):
        [membership] = load_rows(
            Membership, Membership.group_id == group.id, Membership.user_id == user.id
        )
        return membership.role is Role.ADMIN

    return has_admin_role


@pytest.mark.parametrize("lapsed_role", [Role.MEMBER, Role.ADMIN])
def test_successor_is_not_read_only(builder, group, admin_client, is_admin, lapsed_role):
    builder.create_lapsed_member(group, lapsed_role)
    later_member = builder.create_member(group)

    admin_client.delete("/me")

    assert is_admin(later_member)


@pytest.mark.parametrize("fields", [{"is_suspended": True}, {"is_email_verified": False}])
def test_successor_is_verified_and_not_suspended(builder, group, admin_client, is_admin, fields):
    builder.create_member(group, **fields)
    later_member = builder.create_member(group)

    admin_client.delete("/me")

    assert is_admin(later_member)


def test_premium_member_of_several_groups_can_succeed(builder, group, admin_client, is_admin):
    premium_member = builder.create_member(builder.create_group(), premium=True)
    builder.create_membership(group, premium_member)
    builder.create_member(group)

    admin_client.delete("/me")

    assert is_admin(premium_member)


def test_read_only_member_succeeds_if_nobody_else_can(builder, group, admin_client, is_admin):
    lapsed_member = builder.create_lapsed_member(group)

    admin_client.delete("/me")

    assert is_admin(lapsed_member)


def test_admin_cannot_leave_the_group_to_a_read_only_admin(builder, group, admin_client, member):
    builder.create_lapsed_member(group, Role.ADMIN)

    assert get_error_code(admin_client.post(f"/groups/{group.id}/leave")) == "last_admin"


def test_admin_can_leave_if_nobody_else_could_manage(builder, group, admin_client):
    builder.create_lapsed_member(group, Role.ADMIN)

    assert admin_client.post(f"/groups/{group.id}/leave").status_code == 204


def test_last_admin_can_demote_a_read_only_admin(builder, group, admin_client, member, is_admin):
    lapsed_admin = builder.create_lapsed_member(group, Role.ADMIN)

    admin_client.patch(f"/groups/{group.id}/members/{lapsed_admin.id}", json={"role": "member"})

    assert not is_admin(lapsed_admin)


def test_one_of_two_read_only_admins_can_promote(builder, group, member, create_client, is_admin):
    builder.create_lapsed_member(group, Role.ADMIN)
    client = create_client(builder.create_lapsed_member(group, Role.ADMIN))

    client.patch(f"/groups/{group.id}/members/{member.id}", json={"role": "admin"})

    assert is_admin(member)


@pytest.mark.parametrize(("other_role", "expected"), [(Role.MEMBER, True), (Role.ADMIN, False)])
def test_group_reports_the_last_admin(builder, group, admin_client, other_role, expected):
    builder.create_member(group, other_role)

    assert admin_client.get(f"/groups/{group.id}").json["isLastAdmin"] is expected
