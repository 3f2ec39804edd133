from sqlalchemy import text

from regulars.domain.limits import MESSAGE_PAGE_SIZE
from regulars.models import db
from regulars.services.chat.message_pages import MAX_CHANGE_COUNT
from tests.support.chat import (
    get_page,
    get_unread_count,
    insert_history,
    put_reaction,
    send_message,
    send_photo,
)


def list_sequences(messages):
    return [message["sequence"] for message in messages]


def test_cursor_pages_cover_the_history_once(app, group, admin, member_client):
    insert_history(app, group, admin, 2 * MESSAGE_PAGE_SIZE)

    first_page = get_page(member_client, group)
    send_message(member_client, group)
    last_page = get_page(member_client, group, cursor=first_page["nextCursor"])

    sequences = list_sequences(first_page["items"] + last_page["items"])
    assert sequences == list(range(2 * MESSAGE_PAGE_SIZE, 0, -1))
    assert last_page["nextCursor"] is None


def test_changes_fill_a_gap_longer_than_a_page(app, group, admin, member_client):
    insert_history(app, group, admin, MESSAGE_PAGE_SIZE + 13)

    page = get_page(member_client, group, sinceVersion=10)

    assert list_sequences(page["changes"]) == [11, 12, 13]
    assert page["items"][-1]["sequence"] == 14


def test_changes_include_old_reactions_and_deletions(app, group, admin, admin_client):
    insert_history(app, group, admin, MESSAGE_PAGE_SIZE + 3)
    page = get_page(admin_client, group)
    reacted, deleted, _ = get_page(admin_client, group, cursor=page["nextCursor"])["items"]
    put_reaction(admin_client, reacted, "👍")
    admin_client.delete(f"/messages/{deleted['id']}")

    changes = get_page(admin_client, group, sinceVersion=page["version"])["changes"]

    summaries = [(len(change["reactions"]), change["isDeleted"]) for change in changes]
    assert summaries == [(1, False), (0, True)]


def test_changes_are_null_when_there_are_too_many(app, group, admin, member_client):
    insert_history(app, group, admin, MESSAGE_PAGE_SIZE + MAX_CHANGE_COUNT + 1)

    assert get_page(member_client, group, sinceVersion=0)["changes"] is None


def test_query_count_does_not_grow_with_the_messages_on_a_page(
    builder, group, member_client, create_client, record_queries
):
    send_message(member_client, group)
    with record_queries() as short_page_queries:
        get_page(member_client, group)
    for _ in range(3):
        client = create_client(builder.create_member(group))
        original = send_photo(client, group)
        put_reaction(client, send_message(client, group, replyToId=original["id"]), "👍")

    with record_queries() as long_page_queries:
        get_page(member_client, group)

    assert len(long_page_queries) == len(short_page_queries)


def test_page_cost_is_equal_for_100_and_100000_messages(
    app, builder, create_client, record_queries
):
    def measure_opening(message_count):
        group = builder.create_group()
        sender = builder.create_member(group, display_name="Ana")
        client = create_client(builder.create_member(group))
        # Both histories end at one sequence, so that their numbers have equally many digits.
        insert_history(app, group, sender, message_count, 200_001 - message_count)
        with record_queries() as queries:
            responses = [client.get(f"/groups/{group.id}{path}") for path in ("", "/messages")]
        assert len(responses[1].json["items"]) == MESSAGE_PAGE_SIZE
        return len(queries), sum(len(response.data) for response in responses)

    try:
        assert measure_opening(100_000) == measure_opening(100)
    finally:
        # Much faster than the row-by-row deletion before the next test.
        with app.app_context():
            db.session.execute(text("TRUNCATE messages CASCADE"))
            db.session.commit()


def test_unread_count_is_capped_at_100(app, group, admin, member_client):
    insert_history(app, group, admin, 150)

    assert get_unread_count(member_client, group) == 100


def test_limit_sets_the_page_size(app, group, admin, member_client):
    insert_history(app, group, admin, 300)

    page = get_page(member_client, group, cursor=251, limit=200)

    assert (len(page["items"]), page["nextCursor"]) == (200, "51")
