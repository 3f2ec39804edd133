import pytest

from tests.support.clients import get_error_code, put_rsvp


@pytest.fixture
def path(open_occurrence):
    return f"/occurrences/{open_occurrence.id}"


@pytest.fixture(params=["unverified", "switched_off", "muted", "lapsed"])
def unreachable_member(request, builder, group, create_client):
    if request.param == "lapsed":
        return builder.create_lapsed_member(group)
    member = builder.create_member(group, is_email_verified=request.param != "unverified")
    if request.param == "switched_off":
        create_client(member).patch("/me/notification-preferences/reminder", json={"email": False})
    if request.param == "muted":
        create_client(member).put(f"/groups/{group.id}/mute", json={"isMuted": True})
    return member


def test_admin_sees_whom_a_reminder_would_not_reach(admin_client, path, member, unreachable_member):
    assert admin_client.get(path).json["unreachableUserIds"] == [str(unreachable_member.id)]


def test_unreachable_member_gets_no_reminder(
    admin_client, path, member, unreachable_member, run_worker, smtp_server
):
    admin_client.post(f"{path}/manual-reminders")

    run_worker()

    assert [email["To"] for email in smtp_server.list_messages()] == [member.email]


def test_reminder_without_recipients_is_refused(admin_client, path, unreachable_member):
    assert get_error_code(admin_client.post(f"{path}/manual-reminders")) == "no_recipients"


def test_reminder_is_refused_when_everyone_has_answered(
    admin_client, member_client, open_occurrence, path
):
    put_rsvp(member_client, open_occurrence, answer="out")

    assert get_error_code(admin_client.post(f"{path}/manual-reminders")) == "no_recipients"


def test_reminder_without_recipients_starts_no_interval(admin_client, path, builder, group):
    admin_client.post(f"{path}/manual-reminders")
    builder.create_member(group)

    assert admin_client.post(f"{path}/manual-reminders").status_code == 200


def test_member_does_not_see_who_is_unreachable(member_client, path, builder, group):
    builder.create_member(group, is_email_verified=False)

    assert member_client.get(path).json["unreachableUserIds"] == []
