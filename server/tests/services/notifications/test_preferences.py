import pytest

from regulars.models import DeviceToken
from regulars.services.accounts.reachability import find_unreachable_user_ids
from tests.support.clients import APP_HEADERS, get_error_code

FREE_PUSH_TYPES = ["chat", "event_status", "announcement", "poll"]


def list_preferences(client):
    return client.get("/me/notification-preferences", headers=APP_HEADERS).json["items"]


def list_enabled_types(client, channel):
    return [item["type"] for item in list_preferences(client) if item[channel]]


@pytest.mark.parametrize(
    ("premium", "expected_types"),
    [
        (True, ["rsvp_opened", "reminder", "someone_rsvped", *FREE_PUSH_TYPES]),
        (False, FREE_PUSH_TYPES),
    ],
)
def test_default_pushes_follow_the_plan(builder, create_client, premium, expected_types):
    client = create_client(builder.create_user(premium=premium))

    assert list_enabled_types(client, "push") == expected_types


def test_default_emails_with_a_device(member, register_device):
    items = list_preferences(register_device(member))

    assert {item["type"]: item["isEmailFallback"] for item in items if item["email"]} == {
        "rsvp_opened": False,
        "reminder": False,
        "chat": True,
        "event_status": False,
        "announcement": True,
        "poll": True,
    }


def test_sign_out_changes_no_email_switch(member, member_client, register_device):
    phone_client = register_device(member)
    expected_types = list_enabled_types(phone_client, "email")

    phone_client.post("/auth/sign-out")

    assert list_enabled_types(member_client, "email") == expected_types


@pytest.mark.parametrize("has_device", [True, False])
def test_push_switch_changes_no_email_switch(member, member_client, register_device, has_device):
    client = register_device(member) if has_device else member_client
    expected_types = list_enabled_types(client, "email")

    client.patch("/me/notification-preferences/chat", json={"push": False})

    assert list_enabled_types(client, "email") == expected_types


def test_email_shows_as_on_while_it_replaces_a_push(member_client):
    assert "chat" in list_enabled_types(member_client, "email")


def test_setting_one_channel_keeps_the_other(member_client):
    member_client.patch("/me/notification-preferences/event_status", json={"email": False})

    member_client.patch("/me/notification-preferences/event_status", json={"push": False})

    assert "event_status" not in list_enabled_types(member_client, "email")


def test_free_user_cannot_switch_on_a_premium_push(member_client):
    response = member_client.patch("/me/notification-preferences/reminder", json={"push": True})

    assert get_error_code(response) == "premium_required"


def test_unknown_type_is_not_found(member_client):
    response = member_client.patch("/me/notification-preferences/gossip", json={"push": True})

    assert response.status_code == 404


@pytest.mark.parametrize(("values", "expected_types"), [([False], ["chat"]), ([False, True], [])])
def test_admin_switches_a_type_for_the_group(group, admin_client, values, expected_types):
    path = f"/groups/{group.id}/notification-settings"
    for is_enabled in values:
        admin_client.put(f"{path}/chat", json={"isEnabled": is_enabled})

    items = admin_client.get(path).json["items"]

    assert [item["type"] for item in items if not item["isEnabled"]] == expected_types


def test_member_cannot_switch_a_type_for_the_group(group, member_client):
    response = member_client.put(
        f"/groups/{group.id}/notification-settings/chat", json={"isEnabled": False}
    )

    assert get_error_code(response) == "admin_required"


def test_new_token_replaces_the_sessions_previous_one(member, register_device, load_rows):
    client = register_device(member, "old")

    client.put("/me/device-token", json={"token": "new", "platform": "ios"})

    assert [device.token for device in load_rows(DeviceToken)] == ["new"]


def test_token_is_reassigned_to_the_account_that_registered_it_last(
    admin, member, register_device, load_rows
):
    register_device(admin)

    register_device(member)

    assert [device.user_id for device in load_rows(DeviceToken)] == [member.id]


@pytest.mark.parametrize(
    ("method", "path"), [("DELETE", "/me/device-token"), ("POST", "/auth/sign-out")]
)
def test_only_the_current_sessions_token_is_deleted(
    member, register_device, load_rows, method, path
):
    register_device(member, "tablet")

    register_device(member, "phone").open(path, method=method)

    assert [device.token for device in load_rows(DeviceToken)] == ["tablet"]


@pytest.mark.parametrize(
    ("is_email_verified", "premium", "has_device", "is_unreachable"),
    [
        (True, False, False, False),
        (False, True, True, False),
        (False, True, False, True),
        (False, False, True, True),
    ],
)
def test_member_is_unreachable_without_a_channel_for_rsvp_requests(
    app, builder, group, register_device, is_email_verified, premium, has_device, is_unreachable
):
    member = builder.create_member(group, is_email_verified=is_email_verified, premium=premium)
    if has_device:
        register_device(member)

    with app.app_context():
        assert (member.id in find_unreachable_user_ids(group.id)) is is_unreachable
