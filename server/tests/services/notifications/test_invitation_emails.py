from datetime import timedelta

import pytest

from regulars.domain.enums import Role
from regulars.models import Delivery, Membership, Session, User
from tests.support.clients import get_error_code
from tests.support.member_imports import (
    create_claim_path,
    find_member,
    list_invitation_paths,
    post_import,
    preview_text,
)
from tests.support.smtp_server import find_path

EMAIL = "uma@example.org"
JOIN_BUTTON = "Join the group"


@pytest.fixture
def invitation_email(admin_client, group, flush_emails):
    items = [{"displayName": "Uma Roy", "email": EMAIL}]
    admin_client.post(f"/groups/{group.id}/member-imports", json={"items": items})
    return flush_emails()[-1]


@pytest.fixture
def page_path(invitation_email):
    return find_path(invitation_email, r"/invitation/\S+")


@pytest.fixture
def api_path(invitation_email, admin_client, group):
    return list_invitation_paths(admin_client, group)[0]


@pytest.fixture
def follow_sign_in_link(flush_emails):
    return lambda browser: browser.visit(find_path(flush_emails()[-1], r"/continue/\S+")).press(
        "Continue"
    )


def test_invitation_names_the_admin_and_the_group(invitation_email):
    assert invitation_email["Subject"] == "User 1 invites you to Football"
    assert invitation_email["To"] == EMAIL


def test_invited_address_gets_nothing_more(
    invitation_email, admin_client, group, open_rsvp, flush_emails
):
    post_import(admin_client, group, EMAIL)
    open_rsvp()

    assert [email["To"] for email in flush_emails()].count(EMAIL) == 1


def test_placeholder_member_is_never_notified(
    admin_client, admin, group, open_rsvp, flush_emails, load_rows
):
    post_import(admin_client, group, "Ola Reed")
    user_id = find_member(admin_client, group, "Ola Reed")["userId"]
    path = f"/occurrences/{open_rsvp(threshold=1).id}"

    admin_client.put(f"{path}/rsvps/{user_id}", json={"answer": "in"})
    flush_emails()
    admin_client.post(f"{path}/cancel")
    flush_emails()

    assert {delivery.user_id for delivery in load_rows(Delivery)} == {admin.id}


def test_sign_in_link_overtakes_waiting_invitations(
    admin_client, admin, anonymous_client, group, flush_emails
):
    post_import(admin_client, group, EMAIL)
    anonymous_client.post("/auth/sign-in-links", json={"email": admin.email})

    assert [email["To"] for email in flush_emails()] == [admin.email, EMAIL]


def test_invitation_can_be_resent_once(admin_client, api_path, flush_emails):
    admin_client.post(f"{api_path}/resend")

    response = admin_client.post(f"{api_path}/resend")

    assert get_error_code(response) == "already_resent"
    assert len(flush_emails()) == 2


def test_withdrawing_and_inviting_again_counts_as_the_resend(admin_client, group, api_path):
    admin_client.delete(api_path)
    post_import(admin_client, group, EMAIL)
    admin_client.delete(api_path)

    assert preview_text(admin_client, group, EMAIL).json["items"][0]["action"] == "skip"


def test_invitation_that_is_withdrawn_in_time_is_not_sent(admin_client, group, flush_emails):
    post_import(admin_client, group, EMAIL)

    admin_client.delete(list_invitation_paths(admin_client, group)[0])

    assert flush_emails() == []


def test_opt_out_stops_invitations_from_every_group_unnoticed(
    invitation_email, builder, create_client, browser, flush_emails
):
    other_group = builder.create_group()
    other_client = create_client(builder.create_member(other_group, Role.ADMIN))

    browser.post(invitation_email["List-Unsubscribe"].strip("<> "))
    response = post_import(other_client, other_group, "uma+club@example.org")

    assert response.json["invitedCount"] == 1
    assert len(flush_emails()) == 1


def test_button_creates_a_verified_member_on_the_next_occurrence(
    page_path, open_occurrence, create_browser, load_rows, admin_client, group
):
    browser = create_browser().visit(page_path).press(JOIN_BUTTON)

    [user] = load_rows(User, User.email == EMAIL)
    assert (user.display_name, user.is_email_verified) == ("Uma Roy", True)
    assert browser.path == f"/events/{open_occurrence.id}"
    assert "Five-a-side" in browser.text
    assert list_invitation_paths(admin_client, group) == []


def test_new_member_is_asked_once_about_an_open_occurrence(
    page_path, open_occurrence, create_browser, flush_emails
):
    create_browser().visit(page_path).press(JOIN_BUTTON)

    subjects = [email["Subject"] for email in flush_emails() if email["To"] == EMAIL]

    assert sum("Five-a-side" in subject for subject in subjects) == 1


def test_missing_name_is_asked_for(page_path, create_browser):
    browser = create_browser().visit(page_path).press(JOIN_BUTTON, displayName=" ")

    assert browser.response.status_code == 422


def test_page_does_not_show_the_invite_code(page_path, create_browser, group):
    assert group.invite_code[:4] not in create_browser().visit(page_path).text


def test_forwarded_invitation_does_not_open_an_existing_account(
    builder, page_path, create_browser, load_rows
):
    user = builder.create_user(email=EMAIL)

    create_browser().visit(page_path).press("Email me a sign-in link")

    assert load_rows(Session, Session.user_id == user.id) == []
    assert load_rows(Membership, Membership.user_id == user.id) == []


def test_existing_account_signs_in_and_joins(
    builder, page_path, open_occurrence, create_browser, follow_sign_in_link
):
    builder.create_user(email=EMAIL)
    browser = create_browser().visit(page_path).press("Email me a sign-in link")

    follow_sign_in_link(browser).press(JOIN_BUTTON)

    assert browser.path == f"/events/{open_occurrence.id}"


def test_tier_limit_is_applied_and_explained(builder, page_path, create_browser, group, load_rows):
    user = builder.create_user(email=EMAIL)
    browser = create_browser(user).visit(page_path)
    builder.create_membership(builder.create_group(), user)

    browser.press(JOIN_BUTTON)

    assert "The free plan includes one group" in browser.text
    assert len(load_rows(Membership, Membership.user_id == user.id)) == 1


def test_invitation_readmits_a_removed_member(
    admin_client, group, member, flush_emails, create_browser
):
    admin_client.delete(f"/groups/{group.id}/members/{member.id}?keepInviteCode=true")
    post_import(admin_client, group, member.email)
    path = find_path(flush_emails()[-1], r"/invitation/\S+")

    create_browser(member).visit(path).press(JOIN_BUTTON)

    assert find_member(admin_client, group, member.display_name)["role"] == "member"


@pytest.mark.parametrize("cause", ["used", "withdrawn", "expired"])
def test_invitation_link_ends(admin_client, page_path, api_path, create_browser, clock, cause):
    end_link_by_cause = {
        "used": lambda: create_browser().visit(page_path).press(JOIN_BUTTON),
        "withdrawn": lambda: admin_client.delete(api_path),
        "expired": lambda: setattr(clock, "now", clock.now + timedelta(days=30)),
    }

    end_link_by_cause[cause]()

    assert create_browser().visit(page_path).response.status_code == 410


def test_person_without_an_account_claims_a_placeholder_by_email(
    admin_client, group, create_browser, follow_sign_in_link
):
    post_import(admin_client, group, "Uma Roy")
    user_id = find_member(admin_client, group, "Uma Roy")["userId"]
    browser = create_browser().visit(create_claim_path(admin_client, group, user_id))

    follow_sign_in_link(browser.press("Email me a link", email=EMAIL)).press("Yes, that’s me")

    assert not find_member(admin_client, group, "Uma Roy")["isPlaceholder"]


def test_unverified_account_cannot_export_the_invitations_of_its_address(
    invitation_email, builder, create_client
):
    client = create_client(builder.create_user(email=EMAIL, is_email_verified=False))

    assert client.get("/me/export").json["receivedInvitations"] == []
