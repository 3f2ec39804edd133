from datetime import timedelta
from io import BytesIO

import pytest

from regulars.domain.enums import Role
from regulars.models import OutboxEvent, User
from regulars.services.groups import invitation_limits, placeholder_members
from tests.support.clients import get_error_code
from tests.support.member_imports import (
    find_member,
    get_member_list,
    list_invitation_paths,
    post_import,
    preview_text,
)


def list_actions(client, group, text):
    return [item["action"] for item in preview_text(client, group, text).json["items"]]


@pytest.fixture
def daily_limit_of_two(monkeypatch):
    monkeypatch.setattr(invitation_limits, "DAILY_INVITATION_LIMIT", 2)


def test_preview_gives_each_row_an_action(admin_client, group, member):
    text = f"Uma Roy, UMA@example.org\nOla Reed\n{member.email}\nIan Poe, ian@example"

    items = preview_text(admin_client, group, text).json["items"]

    assert [(item["displayName"], item["email"], item["action"]) for item in items] == [
        ("Uma Roy", "uma@example.org", "invite"),
        ("Ola Reed", None, "name_only"),
        ("", member.email, "skip"),
        ("Ian Poe", "ian@example", "invalid"),
    ]
    assert items[3]["message"] == "Row 4: Enter an email address like name@example.com"


def test_file_is_decoded_for_the_language_of_the_admin(builder, create_client, group):
    admin = builder.create_member(group, Role.ADMIN, language_tag="pl-PL")
    data = {"file": (BytesIO("Łukasz Wąs".encode("cp1250")), "a.csv")}

    response = create_client(admin).post(f"/groups/{group.id}/member-imports/preview", data=data)

    assert response.json["items"][0]["displayName"] == "Łukasz Wąs"


@pytest.mark.parametrize(
    "build_data",
    [lambda: {"file": (BytesIO("Renée".encode("cp1252")), "a.csv")}, lambda: {"text": "Renée"}],
)
def test_preview_takes_a_multipart_body(admin_client, group, build_data):
    response = admin_client.post(
        f"/groups/{group.id}/member-imports/preview",
        data=build_data(),
        content_type="multipart/form-data",
    )

    assert [item["displayName"] for item in response.json["items"]] == ["Renée"]


def test_preview_without_a_list_names_the_field(admin_client, group):
    response = admin_client.post(f"/groups/{group.id}/member-imports/preview", json={})

    assert list(response.json["error"]["fieldErrors"]) == ["text"]


def test_preview_stores_and_sends_nothing(admin_client, group, record_queries):
    with record_queries() as statements:
        preview_text(admin_client, group, "uma@example.org\nOla Reed")

    assert [sql for sql in statements if not sql.startswith("SELECT")] == []


def test_preview_is_the_same_whether_or_not_an_address_has_an_account(admin_client, group, builder):
    response_before = preview_text(admin_client, group, "uma@example.org").json

    builder.create_member(builder.create_group(), email="uma@example.org")

    assert preview_text(admin_client, group, "uma@example.org").json == response_before


def test_preview_does_not_confirm_whose_an_address_is(admin_client, group, member):
    right_guess, wrong_guess = (
        preview_text(admin_client, group, f"{name}, {member.email}").json["items"][0]
        for name in (member.display_name, "Somebody Else")
    )

    assert right_guess | {"displayName": "Somebody Else"} == wrong_guess


def test_preview_skips_repeated_addresses_and_names(admin_client, group, member):
    text = f"uma@example.org\nUMA@example.org\nOla\nola\n{member.display_name.upper()}"

    assert list_actions(admin_client, group, text) == ["invite", "skip", "name_only", *["skip"] * 2]


def test_preview_of_the_largest_list_needs_no_query_per_row(admin_client, group, record_queries):
    text = "".join(f"Person {number},p{number}@example.org\n" for number in range(2000))

    with record_queries() as statements:
        actions = list_actions(admin_client, group, text)

    assert actions == ["invite"] * 2000
    assert len(statements) < 10


def test_import_adds_names_and_invites_addresses(admin_client, group):
    post_import(admin_client, group, "uma@example.org", "Ola Reed")

    invitations = get_member_list(admin_client, group)["pendingInvitations"]
    assert [invitation["email"] for invitation in invitations] == ["uma@example.org"]
    assert find_member(admin_client, group, "Ola Reed")["isPlaceholder"]


def test_repeated_import_adds_nobody(admin_client, group, load_rows):
    post_import(admin_client, group, "uma@example.org", "Ola Reed")

    response = post_import(admin_client, group, "uma@example.org", "Ola Reed")

    assert response.json["skippedCount"] == 2
    assert (len(load_rows(OutboxEvent)), len(load_rows(User))) == (1, 2)


def test_import_refuses_a_person_without_name_or_address(admin_client, group):
    assert post_import(admin_client, group, "\u200b").status_code == 422


def test_import_respects_the_group_size(admin_client, group, monkeypatch):
    monkeypatch.setattr(placeholder_members, "MAX_MEMBERS_PER_GROUP", 2)

    response = post_import(admin_client, group, "Ola", "Uma", "ian@example.org")

    assert get_error_code(response) == "limit_reached"
    assert list_invitation_paths(admin_client, group) == []


def test_members_do_not_see_pending_invitations(admin_client, member_client, group):
    post_import(admin_client, group, "uma@example.org")

    assert get_member_list(member_client, group)["pendingInvitations"] == []


def test_unverified_admin_can_add_names_but_not_invite(builder, create_client, group):
    client = create_client(builder.create_member(group, Role.ADMIN, is_email_verified=False))

    assert get_error_code(post_import(client, group, "uma@example.org")) == "email_unverified"
    assert post_import(client, group, "Ola Reed").json["nameOnlyCount"] == 1


@pytest.mark.usefixtures("daily_limit_of_two")
def test_addresses_over_the_daily_limit_are_deferred(admin_client, group):
    result = post_import(
        admin_client, group, "a@example.org", "b@example.org", "c@example.org"
    ).json

    assert (result["invitedCount"], result["deferredCount"]) == (2, 1)
    assert preview_text(admin_client, group, "").json["remainingInvitationCount"] == 0


@pytest.mark.usefixtures("daily_limit_of_two")
@pytest.mark.parametrize(("hours", "expected_status"), [(23, 429), (24, 200)])
def test_daily_limit_lasts_a_day_despite_withdrawals(
    admin_client, group, clock, hours, expected_status
):
    post_import(admin_client, group, "a@example.org", "b@example.org")
    for path in list_invitation_paths(admin_client, group):
        admin_client.delete(path)
    clock.now += timedelta(hours=hours)

    assert post_import(admin_client, group, "c@example.org").status_code == expected_status


def test_spellings_of_one_inbox_share_a_limit(admin_client, group):
    addresses = [f"uma+{number}@example.org" for number in range(8)]

    assert post_import(admin_client, group, *addresses).json["invitedCount"] == 5


def test_invitation_of_another_group_cannot_be_changed(builder, create_client, admin_client, group):
    other_group = builder.create_group()
    other_client = create_client(builder.create_member(other_group, Role.ADMIN))
    post_import(other_client, other_group, "uma@example.org")
    [path] = list_invitation_paths(other_client, other_group)
    path = path.replace(str(other_group.id), str(group.id))

    responses = [admin_client.post(f"{path}/resend"), admin_client.delete(path)]

    assert [response.status_code for response in responses] == [404, 404]


def test_joining_by_code_ends_the_invitation(admin_client, group, builder, create_client):
    user = builder.create_user()
    post_import(admin_client, group, user.email)

    create_client(user).post("/groups/join", json={"inviteCode": group.invite_code})

    assert list_invitation_paths(admin_client, group) == []


def test_export_lists_members_without_addresses(admin_client, group):
    post_import(admin_client, group, "=1+1", "uma@example.org")

    content = admin_client.get(f"/groups/{group.id}/member-export?delimiter=;").json["content"]

    assert content.splitlines()[1:] == [
        '"User 1";"Admin";"2027-01-10";"Yes";"";"";"No"',
        '"\'=1+1";"Name only";"2027-01-10";"No";"";"";"No"',
    ]
