from regulars.domain.enums import Role
from regulars.services.accounts.email_limits import BURST_SIZE
from tests.services.groups.test_members import patch_role
from tests.support.smtp_server import get_body


def test_successor_is_told(member, admin_client, run_worker, smtp_server):
    admin_client.delete("/me")

    run_worker()

    [message] = smtp_server.list_messages()
    assert (message["To"], message["Subject"]) == (member.email, "You’re now an admin of Football")


def test_promoted_member_is_told(group, member, admin_client, run_worker, smtp_server):
    patch_role(admin_client, group, member, "admin")

    run_worker()

    assert "gave you the role" in get_body(smtp_server.list_messages()[0])


def test_remaining_admin_gets_no_email(builder, group, admin_client, run_worker, smtp_server):
    builder.create_member(group, Role.ADMIN)
    admin_client.delete("/me")

    run_worker()

    assert smtp_server.list_messages() == []


def test_promotion_that_was_undone_sends_nothing(
    group, member, admin_client, run_worker, smtp_server
):
    patch_role(admin_client, group, member, "admin")
    patch_role(admin_client, group, member, "member")

    run_worker()

    assert smtp_server.list_messages() == []


def test_repeated_promotions_are_limited(group, member, admin_client, run_worker, smtp_server):
    for role in ["member", "admin"] * (BURST_SIZE + 1):
        patch_role(admin_client, group, member, role)

    run_worker()

    assert len(smtp_server.list_messages()) == BURST_SIZE
