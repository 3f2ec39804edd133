from functools import partial

from regulars.models import Membership, OutboxEvent, Rsvp, User
from regulars.services.groups import invitation_acceptance
from regulars.services.groups.email_invitations import build_invitation_url
from tests.support.concurrency import run_simultaneously
from tests.support.member_imports import create_claim_path, find_member, post_import


def test_simultaneous_imports_add_each_person_once(create_client, admin, group, load_rows):
    clients = [create_client(admin) for _ in range(4)]

    run_simultaneously(
        [partial(post_import, client, group, "uma@example.org", "Ola Reed") for client in clients]
    )

    assert (len(load_rows(OutboxEvent)), len(load_rows(User, User.is_placeholder))) == (1, 1)


def test_one_of_two_simultaneous_claims_gets_the_record(
    admin_client, builder, group, open_occurrence, create_browser, load_rows
):
    post_import(admin_client, group, "Ola Reed")
    user_id = find_member(admin_client, group, "Ola Reed")["userId"]
    admin_client.put(f"/occurrences/{open_occurrence.id}/rsvps/{user_id}", json={"answer": "in"})
    path = create_claim_path(admin_client, group, user_id)
    browsers = [create_browser(builder.create_user()).visit(path) for _ in range(2)]

    run_simultaneously([partial(browser.press, "Yes, that’s me") for browser in browsers])

    assert sorted(browser.response.status_code for browser in browsers) == [200, 410]
    assert (len(load_rows(Membership)), len(load_rows(Rsvp))) == (2, 1)


def test_withdrawal_during_an_acceptance_reports_that_it_was_too_late(
    admin_client, builder, group, create_browser, call_service, insert_request
):
    invitation = builder.create_invitation(group)
    browser = create_browser().visit(call_service(build_invitation_url, invitation))
    path = f"/groups/{group.id}/email-invitations/{invitation.id}"
    futures = insert_request(invitation_acceptance, "admit_user", lambda: admin_client.delete(path))

    browser.press("Join the group")

    assert futures[0].result().status_code == 404
    assert find_member(admin_client, group, invitation.display_name)["role"] == "member"
