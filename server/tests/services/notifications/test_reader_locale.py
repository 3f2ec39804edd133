import pytest

from tests.support.smtp_server import find_path, get_body

AMERICAN_LOCALE = {"languageTag": "en-US", "uses24HourClock": False}


@pytest.fixture
def american_member(member, member_client):
    member_client.put("/me/locale", json=AMERICAN_LOCALE)
    return member


@pytest.fixture
def open_invitation_page(open_rsvp, flush_emails, browser):
    def open_page(user, accept_language):
        open_rsvp()
        path = find_path(flush_emails(user)[-1], r"/rsvp/\S+/in")
        return browser.get(path, headers={"Accept-Language": accept_language}).text

    return open_page


def test_each_recipient_has_their_own_date_order(admin, american_member, open_rsvp, flush_emails):
    open_rsvp()

    subjects = [flush_emails(user)[-1]["Subject"] for user in (admin, american_member)]

    assert subjects == [
        "Are you in? Five-a-side, Tue 12 Jan",
        "Are you in? Five-a-side, Tue, Jan 12",
    ]


def test_push_has_the_readers_clock(
    builder, group, register_device, open_rsvp, run_worker, push_sender
):
    client = register_device(builder.create_member(group, premium=True))
    client.put("/me/locale", json=AMERICAN_LOCALE)
    open_rsvp()

    run_worker()

    assert "Tue, Jan 12 at 7:00 PM" in push_sender.pushes[0].payload.body


def test_moved_email_has_the_readers_clock(american_member, edit_occurrence, flush_emails):
    edit_occurrence(startLocal="19:00")

    assert "Now: Tue, Jan 12, 7:00 PM–8:30 PM" in get_body(flush_emails(american_member)[-1])


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_email_names_the_last_day_of_a_trip(member, open_rsvp, flush_emails, subtype):
    open_rsvp(duration_min=48 * 60)

    assert "19:00 – Thu 14 Jan, 19:00 GMT" in get_body(flush_emails(member)[-1], subtype)


def test_page_follows_accept_language(member, open_invitation_page):
    assert "Tue, Jan 12 · 7:00 PM" in open_invitation_page(member, "en-US,en;q=0.9")


def test_page_prefers_the_phones_report(american_member, open_invitation_page):
    assert "Tue, Jan 12 · 7:00 PM" in open_invitation_page(american_member, "en-GB")


def test_export_has_the_reported_locale(american_member, member_client):
    assert AMERICAN_LOCALE.items() <= member_client.get("/me/export").json["profile"].items()
