"""The group's picture, and the lines of the plain-text part."""

import re
from uuid import uuid4

import pytest

from tests.support.smtp_server import get_body

PHOTO_ID = str(uuid4())


@pytest.fixture
def group(builder):
    return builder.create_group(photo_id=PHOTO_ID)


@pytest.fixture
def receive_text(member, open_rsvp, flush_emails):
    def receive_invitation_text(**fields):
        open_rsvp(**fields)
        return get_body(flush_emails(member)[-1])

    return receive_invitation_text


def test_all_recipients_load_the_same_photo_and_nothing_else(
    admin, member, open_rsvp, flush_emails
):
    open_rsvp()

    pages = [get_body(flush_emails(user)[-1], "html") for user in (admin, member)]

    expected_urls = [f"https://regulars.example/media/groups/{PHOTO_ID}.jpg"]
    assert [re.findall(r'src="(.*?)"', page) for page in pages] == [expected_urls] * 2


def test_blocked_photo_shows_the_emoji(member, open_rsvp, flush_emails):
    open_rsvp()

    assert 'alt="⚽"' in get_body(flush_emails(member)[-1], "html")


def test_email_of_a_deleted_group_has_its_emoji_instead_of_the_photo(
    group, admin_client, member, flush_emails
):
    admin_client.delete(f"/groups/{group.id}")

    page = get_body(flush_emails(member)[-1], "html")

    assert "⚽" in page
    assert "<img" not in page


def test_text_starts_with_the_emoji(receive_text):
    assert receive_text().startswith("⚽ ")


@pytest.mark.parametrize(
    ("fields", "expected_line"),
    [
        ({"threshold": 4}, "People in: 0/4 (4 more to confirm)"),
        (
            {"threshold": 4, "capacity": 14},
            "People in: 0/4 (4 more to confirm · 14 of 14 spots left)",
        ),
        ({"threshold": 0, "capacity": 1}, "People in: 0 (1 spot left)"),
        ({"threshold": 0}, "People in: 0"),
    ],
)
def test_status_and_count_have_their_own_lines(receive_text, fields, expected_line):
    lines = receive_text(**fields).splitlines()

    assert lines[lines.index("Status: Open") + 1] == expected_line


def test_count_without_a_threshold_has_a_unit(member, open_rsvp, flush_emails):
    open_rsvp(threshold=0, capacity=1)

    assert ">in · 1 spot left<" in get_body(flush_emails(member)[-1], "html")


def test_cancelled_occurrence_has_no_count(member, post_action, flush_emails):
    post_action("cancel", reason="Frozen pitch")

    lines = get_body(flush_emails(member)[-1]).splitlines()

    assert lines[lines.index("Status: Cancelled") + 1] == ""
