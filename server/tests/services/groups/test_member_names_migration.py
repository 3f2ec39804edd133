from datetime import UTC, datetime

import pytest
from flask_migrate import upgrade

from tests.support.migrations import insert_row, open_first_revision, select_rows

SELECT_SUFFIXES = "SELECT email, suffix FROM member_names JOIN users ON id = user_id ORDER BY email"


@pytest.fixture
def group(settings):
    with open_first_revision(settings):
        yield insert_row("groups")


def insert_member(group, email, display_name, day):
    user = insert_row("users", email=email, display_name=display_name, calendar_token=email)
    joined_at = datetime(2027, 1, day, tzinfo=UTC)
    insert_row("memberships", group_id=group.id, user_id=user.id, joined_at=joined_at)


def test_equal_names_are_numbered_in_the_order_of_joining(group):
    insert_member(group, "a@example.com", "sam\u200b\n", day=2)
    insert_member(group, "b@example.com", "Sam", day=1)

    upgrade()

    assert select_rows(SELECT_SUFFIXES) == [("a@example.com", " #2"), ("b@example.com", "")]


def test_former_member_with_a_message_is_numbered_after_the_members(group):
    former_member = insert_row("users", email="a@example.com", display_name="Sam")
    insert_row("messages", group_id=group.id, sender_id=former_member.id)
    insert_member(group, "b@example.com", "Sam", day=1)

    upgrade()

    assert select_rows(SELECT_SUFFIXES) == [("a@example.com", " #2"), ("b@example.com", "")]
