from uuid import UUID

import pytest

from regulars.services.chat.message_links import build_message_url
from tests.support.polls import (
    create_poll,
    get_announcement,
    get_poll,
    put_vote,
    send_announcement,
)
from tests.support.smtp_server import find_path


@pytest.fixture
def open_email(member, clock, run_worker, smtp_server, create_browser):
    """Return a function that opens the link of the member's email in a signed-out browser."""

    def open_first_link():
        clock.advance(minutes=1)
        run_worker()
        email = smtp_server.list_messages(member)[0]
        return create_browser().visit(find_path(email, r"/message-link/\S+"))

    return open_first_link


@pytest.fixture
def poll(admin_client, group, member):
    return create_poll(admin_client, group)


@pytest.fixture
def announcement(admin_client, group, member):
    return send_announcement(admin_client, group)


def test_opening_the_link_does_not_count_as_seen(admin_client, group, announcement, open_email):
    assert "New gate code" in open_email().text
    assert get_announcement(admin_client, group)["seenCount"] == 1


def test_post_without_the_pages_form_does_not_count(announcement, open_email, create_browser):
    assert create_browser().post(open_email().path).status_code == 403


def test_button_counts_as_seen(admin_client, group, announcement, open_email):
    browser = open_email().press("I’ve seen this")

    assert "The admins know that you’ve seen this" in browser.text
    assert get_announcement(admin_client, group)["seenCount"] == 2


def test_replaced_announcement_says_so(admin_client, group, announcement, open_email):
    browser = open_email()
    send_announcement(admin_client, group)

    assert "has been replaced or removed" in browser.press("I’ve seen this").text


def test_member_votes_from_the_email(member_client, group, poll, open_email):
    browser = open_email().press("Vote", option="1")

    assert "Your vote is saved" in browser.text
    assert get_poll(member_client, group)["myVote"]["optionIndexes"] == [1]


def test_member_withdraws_a_vote(member_client, group, poll, open_email):
    open_email().press("Vote", option="1").press("Withdraw my vote")

    assert get_poll(member_client, group)["result"]["voterCount"] == 0


@pytest.mark.parametrize(
    ("option", "expected"), [(None, "Pick an option first"), ("x", "couldn’t be read")]
)
def test_unusable_vote_names_its_cause(poll, open_email, option, expected):
    assert expected in open_email().press("Vote", option=option).text


def test_stale_form_says_that_the_poll_is_closed(admin_client, poll, open_email):
    browser = open_email()
    admin_client.post(f"/polls/{poll['id']}/close")

    assert "Not saved. This poll is closed" in browser.press("Vote", option="0").text


def test_only_a_signed_in_member_sees_the_voters(
    builder, create_client, create_browser, member, group, poll, open_email
):
    put_vote(create_client(builder.create_member(group, display_name="Priya")), poll, 0)

    assert "Priya" not in open_email().text
    assert "Priya" in create_browser(member).visit(f"/messages/{poll['id']}").text


def test_link_ends_with_the_membership(member_client, group, poll, open_email):
    browser = open_email()
    member_client.post(f"/groups/{group.id}/leave")

    assert browser.press("Vote", option="0").heading == "This isn’t available"


def test_link_to_a_former_address_is_refused(call_service, create_browser, member, poll):
    def build_former_url():
        return build_message_url(UUID(poll["id"]), member.id, "former@example.com")

    assert create_browser().get(call_service(build_former_url)).status_code == 404


@pytest.mark.parametrize("path", ["/account", "/events/{}"])
def test_pages_link_to_the_announcement_and_open_polls(
    admin_client, create_browser, member, group, open_occurrence, announcement, poll, path
):
    closed_poll = create_poll(admin_client, group, question="Kit colour")
    admin_client.post(f"/polls/{closed_poll['id']}/close")

    page = create_browser(member).visit(path.format(open_occurrence.id)).page

    assert [link["href"] for link in page.select("a[href^='/messages/']")] == [
        f"/messages/{announcement['id']}",
        f"/messages/{poll['id']}",
    ]


def test_account_page_names_the_group_for_a_member_of_several(
    builder, create_browser, admin, member, announcement, poll
):
    builder.create_membership(builder.create_group(name="Chess"), member)

    text = create_browser(member).visit("/account").text

    assert f"New announcement from {admin.display_name} · Football" in text
    assert "Open poll · Football" in text
