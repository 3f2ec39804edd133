import pytest

from regulars.services.chat.polls import MAX_DAILY_POLL_NOTICE_COUNT
from tests.support.clients import APP_HEADERS
from tests.support.polls import build_date, create_poll, post_resend, put_receipt, send_announcement
from tests.support.smtp_server import find_path, get_body


def list_subjects(emails):
    return [email["Subject"] for email in emails]


def test_announcement_is_emailed_at_once_and_in_full(
    admin_client, group, member, run_worker, smtp_server
):
    text = "The gate code changes. " * 20 + "Ask me."
    send_announcement(admin_client, group, text=text)

    run_worker()

    [email] = smtp_server.list_messages()
    assert (email["To"], email["Subject"]) == (member.email, "Announcement: Football")
    assert text in get_body(email)
    assert "<img" not in get_body(email, "html")


def test_announcement_is_pushed_instead_of_emailed(
    admin, admin_client, group, member, register_device, flush_emails, push_sender
):
    register_device(member)
    send_announcement(admin_client, group)

    assert flush_emails() == []
    [push] = push_sender.pushes
    assert push.payload.body == f"{admin.display_name}: New gate code"
    assert push.payload.data["type"] == "announcement"


def test_muting_blocking_and_chat_switches_do_not_silence_an_announcement(
    admin, admin_client, member_client, group, flush_emails
):
    member_client.put(f"/groups/{group.id}/mute", json={"isMuted": True})
    member_client.put(f"/me/blocks/{admin.id}")
    member_client.patch("/me/notification-preferences/chat", json={"push": False, "email": False})
    admin_client.put(f"/groups/{group.id}/notification-settings/chat", json={"isEnabled": False})

    send_announcement(admin_client, group)

    assert len(flush_emails()) == 1


def test_unsubscribe_link_stops_announcement_emails(
    admin_client, group, member, browser, flush_emails
):
    send_announcement(admin_client, group)
    browser.post(find_path(flush_emails()[0], r"/unsubscribe/\S+"))

    send_announcement(admin_client, group)

    assert len(flush_emails()) == 1


def test_deleted_announcement_is_not_sent(admin_client, group, member, flush_emails):
    admin_client.delete(f"/messages/{send_announcement(admin_client, group)['id']}")

    assert flush_emails() == []


def test_resend_goes_only_to_those_who_have_not_seen_it(
    builder, admin_client, member_client, member, group, flush_emails
):
    announcement = send_announcement(admin_client, group)
    flush_emails()
    put_receipt(member_client, announcement)
    new_member = builder.create_member(group)

    post_resend(admin_client, announcement)

    assert list_subjects(flush_emails(new_member)) == ["In case you missed it: Football"]
    assert list_subjects(flush_emails(member)) == ["Announcement: Football"]


def test_poll_is_emailed_to_a_member_without_chat_emails(
    admin_client, member_client, group, flush_emails
):
    member_client.patch("/me/notification-preferences/chat", json={"email": False})
    dates = [build_date("2027-01-22"), build_date("2027-01-23")]

    create_poll(admin_client, group, dateOptions=dates, deadline=build_date("2027-01-15", "18:00"))

    [email] = flush_emails()
    assert "Pick one\nFri 22 Jan · 19:30\nSat 23 Jan · 19:30" in get_body(email).replace("\r", "")
    assert "Closes: Fri 15 Jan, 18:00" in get_body(email)


def test_poll_is_not_sent_to_a_muted_blocking_or_lapsed_member(
    builder, create_client, admin, admin_client, member_client, group, flush_emails
):
    member_client.put(f"/groups/{group.id}/mute", json={"isMuted": True})
    create_client(builder.create_member(group)).put(f"/me/blocks/{admin.id}")
    builder.create_lapsed_member(group)

    create_poll(admin_client, group)

    assert flush_emails() == []


def test_closed_poll_is_not_sent(admin_client, group, member, flush_emails):
    admin_client.post(f"/polls/{create_poll(admin_client, group)['id']}/close")

    assert flush_emails() == []


@pytest.fixture
def exhaust_poll_notices(builder, create_client, group):
    """Each poll has another author, and is deleted before its notification is due."""
    for _ in range(MAX_DAILY_POLL_NOTICE_COUNT):
        client = create_client(builder.create_member(group))
        client.delete(f"/messages/{create_poll(client, group)['id']}")


@pytest.mark.usefixtures("exhaust_poll_notices")
class TestPollOverTheGroupsDailyLimit:
    def test_is_not_emailed_at_once(self, member_client, group, flush_emails):
        create_poll(member_client, group)

        assert flush_emails() == []

    def test_is_pushed_as_a_chat_message(
        self, admin, member_client, group, register_device, flush_emails, push_sender
    ):
        register_device(admin)
        create_poll(member_client, group)

        flush_emails()

        assert [push.payload.data["type"] for push in push_sender.pushes] == ["chat"]

    def test_is_emailed_if_an_admin_posts_it(self, admin_client, member, group, flush_emails):
        create_poll(admin_client, group)

        assert list_subjects(flush_emails(member)) == ["New poll in Football"]

    def test_is_emailed_a_day_later(self, admin, member_client, group, clock, flush_emails):
        clock.advance(days=1)

        create_poll(member_client, group)

        assert list_subjects(flush_emails(admin)) == ["New poll in Football"]


@pytest.mark.parametrize(("headers", "is_listed"), [({}, False), (APP_HEADERS, True)])
def test_client_without_a_version_gets_only_the_released_types(member_client, headers, is_listed):
    items = member_client.get("/me/notification-preferences", headers=headers).json["items"]

    assert ("announcement" in [item["type"] for item in items]) is is_listed


@pytest.mark.parametrize(
    ("post_message", "text"), [(create_poll, "Team dinner"), (send_announcement, "New gate code")]
)
class TestDigest:
    @pytest.fixture
    def send_digest(self, admin_client, member_client, member, group, clock, flush_emails):
        member_client.patch("/me/notification-preferences/chat", json={"email": True})

        def post_message_and_get_digest():
            body = {"clientId": "1", "text": "Hello"}
            admin_client.post(f"/groups/{group.id}/messages", json=body)
            flush_emails()
            clock.advance(hours=1)
            return flush_emails(member)[-1]

        return post_message_and_get_digest

    def test_omits_what_was_emailed(self, admin_client, group, send_digest, post_message, text):
        post_message(admin_client, group)

        digest = send_digest()

        assert digest["Subject"] == "1 new message in Football"
        assert text not in get_body(digest)

    def test_includes_what_only_others_were_emailed(
        self, builder, admin_client, member_client, group, send_digest, post_message, text
    ):
        builder.create_member(group)
        for name in ("poll", "announcement"):
            member_client.patch(f"/me/notification-preferences/{name}", json={"email": False})
        post_message(admin_client, group)

        digest = send_digest()

        assert digest["Subject"] == "2 new messages in Football"
        assert text in get_body(digest)
