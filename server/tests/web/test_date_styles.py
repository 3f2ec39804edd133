from datetime import timedelta

import pytest

from tests.support.builders import build_series_body

AMERICAN_HEADERS = {"Accept-Language": "en-US,en;q=0.9"}


def test_account_page_follows_accept_language(member_browser, open_occurrence):
    assert (
        "Tue, Jan 12 · 12:00 PM" in member_browser.visit("/account", headers=AMERICAN_HEADERS).text
    )


def test_rsvp_opening_follows_accept_language(builder, group, member_browser):
    occurrence = builder.create_occurrence(group, starts_in=timedelta(days=9))

    page = member_browser.visit(f"/events/{occurrence.id}", headers=AMERICAN_HEADERS)

    assert "RSVP opens Tue, Jan 12 at 12:00 PM" in page.text


@pytest.mark.parametrize(
    ("duration_min", "expected"),
    [
        (90, "Tuesdays · 7:00 PM–8:30 PM"),
        (6 * 60, "Tuesdays · 7:00 PM – 1:00 AM, the next day"),
        (48 * 60, "Tuesdays · 7:00 PM – 7:00 PM, 2 days later"),
    ],
)
def test_invitation_describes_a_series_without_a_date(
    admin_client, browser, group, duration_min, expected
):
    admin_client.post(
        f"/groups/{group.id}/series", json=build_series_body(durationMin=duration_min)
    )

    assert expected in browser.visit(f"/join/{group.invite_code}", headers=AMERICAN_HEADERS).text
