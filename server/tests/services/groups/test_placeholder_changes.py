"""Renaming a placeholder member, and inviting the person whom it stands for."""

import pytest

from regulars.models import EmailInvitation, Rsvp, User
from regulars.services.groups.email_invitations import build_invitation_url
from tests.support.member_imports import find_member, get_member_list, post_import, preview_text

NAME = "Ola Reed"
EMAIL = "ola@example.org"


@pytest.fixture
def placeholder_id(admin_client, group):
    post_import(admin_client, group, NAME)
    return find_member(admin_client, group, NAME)["userId"]


@pytest.fixture
def member_path(group, placeholder_id):
    return f"/groups/{group.id}/members/{placeholder_id}"


@pytest.fixture
def invite(admin_client, group):
    return lambda name: admin_client.post(
        f"/groups/{group.id}/member-imports",
        json={"items": [{"displayName": name, "email": EMAIL}]},
    )


@pytest.fixture
def accept_invitation(app, create_browser, load_rows):
    def press_join_button():
        [invitation] = load_rows(EmailInvitation)
        with app.app_context():
            url = build_invitation_url(invitation)
        return create_browser().visit(url).press("Join the group")

    return press_join_button


@pytest.fixture
def list_member_kinds(admin_client, group):
    """Return a function that lists the name and `isPlaceholder` of each non-admin member."""
    return lambda: [
        (member["displayName"], member["isPlaceholder"])
        for member in get_member_list(admin_client, group)["items"]
        if member["role"] == "member"
    ]


def test_admin_renames_a_placeholder(admin_client, member_path, list_member_kinds):
    admin_client.put(f"{member_path}/name", json={"displayName": "Ola Reid"})

    assert list_member_kinds() == [("Ola Reid", True)]


def test_renaming_to_a_used_name_adds_a_suffix(admin_client, admin, member_path, list_member_kinds):
    admin_client.put(f"{member_path}/name", json={"displayName": admin.display_name})

    assert list_member_kinds() == [(f"{admin.display_name} #2", True)]


def test_preview_announces_the_take_over(admin_client, group, placeholder_id):
    [item] = preview_text(admin_client, group, f"ola reed, {EMAIL}").json["items"]

    assert item["action"] == "invite"
    assert "Already here by name" in item["message"]


def test_invitee_replaces_the_placeholder_with_their_name(
    placeholder_id, invite, accept_invitation, list_member_kinds
):
    invite(NAME)

    accept_invitation()

    assert list_member_kinds() == [(NAME, False)]


def test_invitee_keeps_the_answers_of_the_placeholder(
    admin_client, open_occurrence, placeholder_id, invite, accept_invitation, load_rows
):
    path = f"/occurrences/{open_occurrence.id}/rsvps/{placeholder_id}"
    admin_client.put(path, json={"answer": "in"})
    invite(NAME)

    accept_invitation()

    [user] = load_rows(User, User.email == EMAIL)
    assert [rsvp.user_id for rsvp in load_rows(Rsvp)] == [user.id]


def test_invitee_with_another_name_leaves_the_placeholder(
    placeholder_id, invite, accept_invitation, list_member_kinds
):
    invite("Uma Roy")

    accept_invitation()

    assert list_member_kinds() == [(NAME, True), ("Uma Roy", False)]


def test_invitation_outlives_the_removal_of_its_placeholder(
    admin_client, member_path, invite, accept_invitation, list_member_kinds
):
    invite(NAME)
    admin_client.delete(member_path)

    accept_invitation()

    assert list_member_kinds() == [(NAME, False)]
