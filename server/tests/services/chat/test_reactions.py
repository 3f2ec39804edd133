import pytest

from regulars.domain.emojis import normalize_emoji
from regulars.domain.limits import MAX_EMOJIS_PER_MESSAGE
from tests.support.chat import get_page, put_reaction, send_message
from tests.support.clients import get_error_code


@pytest.fixture
def message(group, admin_client):
    return send_message(admin_client, group)


def test_thumbs_up_with_and_without_variation_selector_is_one_reaction(
    group, message, admin_client, member_client
):
    put_reaction(admin_client, message, "👍")
    put_reaction(member_client, message, "👍\ufe0f")

    (reaction,) = get_page(member_client, group)["items"][0]["reactions"]
    assert (reaction["emoji"], reaction["count"]) == ("👍", 2)


@pytest.mark.parametrize(
    ("text", "expected_emoji"),
    [
        ("❤", "❤\ufe0f"),
        ("⚽\ufe0f", "⚽"),
        ("👍🏽", "👍🏽"),
        ("🇬🇧", "🇬🇧"),
        ("1\u20e3", "1\ufe0f\u20e3"),
        ("🏃\u200d♀", "🏃\u200d♀\ufe0f"),
        ("1", None),
        ("ok", None),
        ("👍👍", None),
        ("", None),
    ],
)
def test_normalize_emoji(text, expected_emoji):
    assert normalize_emoji(text) == expected_emoji


def test_text_is_refused_as_a_reaction(message, member_client):
    response = put_reaction(member_client, message, "ok")

    assert response.json["error"]["message"] == "Choose a single emoji"


def test_repeated_reaction_changes_nothing(message, member_client):
    first = put_reaction(member_client, message, "👍").json

    assert put_reaction(member_client, message, "👍").json == first


def test_removing_a_reaction_keeps_those_of_others(message, admin, admin_client, member_client):
    put_reaction(admin_client, message, "👍")
    put_reaction(member_client, message, "👍")

    response = put_reaction(member_client, message, "👍", is_selected=False)

    assert response.json["reactions"][0]["userIds"] == [str(admin.id)]


def test_number_of_different_reactions_is_limited(message, member_client):
    for offset in range(MAX_EMOJIS_PER_MESSAGE):
        put_reaction(member_client, message, chr(ord("😀") + offset))

    assert get_error_code(put_reaction(member_client, message, "👍")) == "too_many_reactions"


def test_deleted_message_refuses_reactions(message, admin_client, member_client):
    admin_client.delete(f"/messages/{message['id']}")

    assert get_error_code(put_reaction(member_client, message, "👍")) == "message_deleted"


def test_reactors_are_listed_with_their_emojis(
    message, admin, member, admin_client, member_client, clock
):
    for client, emoji in [(member_client, "👍"), (admin_client, "👍"), (member_client, "🎉")]:
        put_reaction(client, message, emoji)
        clock.advance(seconds=1)

    reactors = member_client.get(f"/messages/{message['id']}/reactions").json["items"]

    assert [(reactor["user"]["displayName"], reactor["emojis"]) for reactor in reactors] == [
        (member.display_name, ["👍", "🎉"]),
        (admin.display_name, ["👍"]),
    ]
