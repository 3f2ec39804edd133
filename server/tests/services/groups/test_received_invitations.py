import pytest

from regulars.domain.enums import Answer
from regulars.models import Rsvp, User
from regulars.services.groups.invitation_limits import build_opt_out_url
from tests.support.clients import get_error_code
from tests.support.member_imports import get_member_list, list_invitation_paths, post_import

EMAIL = "ola@example.com"
NAME = "Ola Reed"


@pytest.fixture(autouse=True)
def invitation(admin_client, group):
    """An invitation that takes over the placeholder member `NAME`."""
    post_import(admin_client, group, NAME)
    body = {"items": [{"displayName": NAME, "email": EMAIL}]}
    admin_client.post(f"/groups/{group.id}/member-imports", json=body)


@pytest.fixture
def invitee(builder):
    return builder.create_user(email=EMAIL, display_name=NAME)


@pytest.fixture
def invitee_client(create_client, invitee):
    return create_client(invitee)


def list_invitations(client):
    return client.get("/groups").json["invitations"]


def accept_invitation(client, group):
    return client.post(f"/me/invitations/{group.id}/accept")


def list_member_ids(admin_client, group):
    return [item["userId"] for item in get_member_list(admin_client, group)["items"]]


def test_group_list_has_the_invitation_without_the_invite_code(invitee_client, admin, group):
    assert list_invitations(invitee_client) == [
        {
            "groupId": str(group.id),
            "groupName": group.name,
            "picture": {"emoji": group.emoji, "photo": None},
            "inviterName": admin.display_name,
            "memberCount": 2,
            "scheduleLabels": [],
        }
    ]


@pytest.mark.parametrize(
    "fields", [{"email": EMAIL, "is_email_verified": False}, {"email": "other@example.com"}]
)
def test_only_the_verified_owner_has_the_invitation(
    builder, create_client, admin_client, group, fields
):
    client = create_client(builder.create_user(**fields))

    client.delete(f"/me/invitations/{group.id}")

    assert list_invitations(client) == []
    assert get_error_code(accept_invitation(client, group)) == "not_found"
    assert len(list_invitation_paths(admin_client, group)) == 1


def test_accepting_takes_the_placeholder_over(invitee_client, invitee, admin_client, admin, group):
    response = accept_invitation(invitee_client, group)

    assert response.json["id"] == str(group.id)
    assert list_member_ids(admin_client, group) == [str(admin.id), str(invitee.id)]
    assert list_invitations(invitee_client) == []


def test_accepting_twice_returns_the_group(invitee_client, group):
    accept_invitation(invitee_client, group)

    assert accept_invitation(invitee_client, group).json["id"] == str(group.id)


def test_tier_limit_keeps_the_invitation(builder, invitee, invitee_client, group):
    builder.create_membership(builder.create_group(), invitee)

    response = accept_invitation(invitee_client, group)

    assert get_error_code(response) == "premium_required"
    assert len(list_invitations(invitee_client)) == 1


def test_withdrawn_invitation_is_refused(invitee_client, admin_client, group):
    admin_client.delete(*list_invitation_paths(admin_client, group))

    assert get_error_code(accept_invitation(invitee_client, group)) == "not_found"


def test_expired_invitation_is_not_listed(create_client, invitee, clock):
    clock.advance(days=30)

    assert list_invitations(create_client(invitee)) == []


def test_declining_ends_the_invitation(invitee_client, admin_client, group):
    invitee_client.delete(f"/me/invitations/{group.id}")

    assert list_invitations(invitee_client) == []
    assert list_invitation_paths(admin_client, group) == []


def test_stopped_invitations_are_not_listed(app, invitee_client):
    with app.app_context():
        opt_out_url = build_opt_out_url(EMAIL)

    app.test_client().post(opt_out_url)

    assert list_invitations(invitee_client) == []


def test_joining_by_code_takes_the_invited_placeholder_over(
    invitee_client, invitee, admin_client, admin, group
):
    invitee_client.post("/groups/join", json={"inviteCode": group.invite_code})

    assert list_member_ids(admin_client, group) == [str(admin.id), str(invitee.id)]


def test_refused_join_page_leaves_the_placeholder(
    builder, create_browser, invitee, group, open_occurrence, load_rows
):
    [placeholder] = load_rows(User, User.placeholder_group_id == group.id)
    builder.create_rsvp(open_occurrence, placeholder)
    browser = create_browser(invitee).visit(f"/join/{group.invite_code}")
    builder.create_membership(builder.create_group(), invitee)

    browser.post(browser.path, data={"csrf_token": browser.fetch_csrf_token()})

    assert [(rsvp.user_id, rsvp.answer) for rsvp in load_rows(Rsvp)] == [
        (placeholder.id, Answer.IN)
    ]


def test_account_page_links_to_the_invitation(create_browser, invitee, group):
    browser = create_browser(invitee).visit("/account")

    assert f"{group.name} You’re invited to join" in browser.text
