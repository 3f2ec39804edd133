import pytest


@pytest.fixture
def get_card(anonymous_client):
    def request_card(invite_code, **query):
        return anonymous_client.get(
            f"/invitations/{invite_code}/card", query_string={"languageTag": "en-GB", **query}
        )

    return request_card


def test_card_names_the_group_without_a_session(group, admin, get_card):
    assert get_card(group.invite_code).json == {
        "groupName": group.name,
        "picture": {"emoji": "⚽", "photo": None},
        "inviterName": admin.display_name,
        "memberCount": 1,
        "scheduleLabels": [],
    }


def test_card_reveals_only_what_the_web_page_shows(
    group, admin, open_occurrence, get_card, create_browser
):
    card = get_card(group.invite_code).json

    browser = create_browser().visit(f"/join/{group.invite_code}")

    # The picture is decorative, so `browser.text` omits it.
    assert card.pop("picture")["emoji"] in browser.response.text
    (schedule_label,) = card.pop("scheduleLabels")
    for value in [schedule_label, *card.values()]:
        assert str(value) in browser.text


def test_schedule_follows_the_clock_of_the_phone(group, open_occurrence, get_card):
    card = get_card(group.invite_code, languageTag="en-US", uses24HourClock="false").json

    assert "PM" in card["scheduleLabels"][0]


def test_unknown_code_is_not_found(get_card):
    assert get_card("UNKNOWN2").status_code == 404


def test_unknown_codes_share_one_limit_with_the_web_page(app, group, get_card):
    for _ in range(30):
        get_card("UNKNOWN2")
        app.test_client().get("/join/UNKNOWN2")

    assert get_card(group.invite_code).status_code == 429


def test_known_code_is_not_limited(group, get_card):
    assert {get_card(group.invite_code).status_code for _ in range(70)} == {200}
