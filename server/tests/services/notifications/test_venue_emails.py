"""The venue in an email and on its answer page."""

from html import unescape

import pytest

from tests.support.smtp_server import find_path, get_body

VENUE = {
    "venue_address": "1 High St, Leeds",
    "arrival_notes": "Side door",
    "lat": None,
    "lng": None,
}
EXPECTED_TEXTS = [
    "1 High St, Leeds",
    "Side door",
    "https://www.google.com/maps/dir/?api=1&destination=1+High+St%2C+Leeds",
]


@pytest.fixture
def invitation(member, open_rsvp, run_worker, smtp_server):
    open_rsvp(**VENUE)
    run_worker()
    return smtp_server.list_messages(member)[0]


def list_missing_texts(document):
    return [text for text in EXPECTED_TEXTS if text not in unescape(document)]


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_email_has_the_address_the_notes_and_directions(invitation, subtype):
    assert list_missing_texts(get_body(invitation, subtype)) == []


def test_answer_page_has_the_address_the_notes_and_directions(invitation, browser):
    page = browser.get(find_path(invitation, r"/rsvp/\S+/in"))

    assert list_missing_texts(page.text) == []


@pytest.mark.parametrize(
    ("fields", "expected_line"),
    [
        ({"venueAddress": "2 Low St"}, "Address: 2 Low St"),
        ({"arrivalNotes": "Back door"}, "When you arrive: Back door"),
    ],
)
def test_changed_detail_reaches_a_member_who_is_in(
    builder, member, open_occurrence, edit_occurrence, flush_emails, fields, expected_line
):
    builder.create_rsvp(open_occurrence, member)

    edit_occurrence(**fields)

    [message] = flush_emails(member)
    assert expected_line in get_body(message, "html")
