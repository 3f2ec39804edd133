"""The most guests that each member can add."""

import pytest

from tests.support.builders import build_occurrence_body, build_series_body
from tests.support.clients import get_error_code, put_rsvp


@pytest.fixture
def exceeded_occurrence(builder, group, member):
    """`member` added three guests before the limit was lowered to one."""
    occurrence = builder.create_occurrence(group, guest_limit=1)
    builder.create_rsvp(occurrence, member, guests=3)
    return occurrence


def test_limit_is_five_by_default(series):
    assert series.get_occurrence("01-19")["guestLimit"] == 5


def test_occurrences_copy_the_limit_of_their_series(create_series):
    assert create_series(guestLimit=0).get_occurrence("01-19")["guestLimit"] == 0


@pytest.mark.parametrize("guest_limit", [-1, 6])
def test_limit_outside_the_range_is_refused(admin_client, group, guest_limit):
    body = build_series_body(guestLimit=guest_limit)

    response = admin_client.post(f"/groups/{group.id}/series", json=body)

    assert "guestLimit" in response.json["error"]["fieldErrors"]


@pytest.mark.parametrize(
    ("guest_limit", "message"),
    [(0, "This event doesn’t take guests"), (1, "Guests are limited to 1 per person")],
)
def test_answer_above_the_limit_is_refused(builder, group, member_client, guest_limit, message):
    occurrence = builder.create_occurrence(group, guest_limit=guest_limit)

    response = put_rsvp(member_client, occurrence, answer="in", guests=guest_limit + 1)

    assert response.json["error"]["message"] == message


def test_limit_applies_to_an_answer_by_an_admin(builder, group, member, admin_client):
    occurrence = builder.create_occurrence(group, guest_limit=1)

    response = admin_client.put(
        f"/occurrences/{occurrence.id}/rsvps/{member.id}", json={"answer": "in", "guests": 2}
    )

    assert get_error_code(response) == "guest_limit_reached"


@pytest.mark.parametrize(("guests", "expected"), [(None, 3), (3, 3), (2, 2), (4, 3)])
def test_guests_above_a_lowered_limit_stay_but_cannot_increase(
    member_client, exceeded_occurrence, guests, expected
):
    put_rsvp(member_client, exceeded_occurrence, answer="in", guests=guests)

    view = member_client.get(f"/occurrences/{exceeded_occurrence.id}").json
    assert view["myRsvp"]["guests"] == expected


def test_lowering_the_limit_removes_no_guests(admin_client, member, builder, open_occurrence):
    builder.create_rsvp(open_occurrence, member, guests=3)

    body = build_occurrence_body(guestLimit=0)
    view = admin_client.put(f"/occurrences/{open_occurrence.id}", json=body).json

    assert (view["guestLimit"], view["rosterCount"]) == (0, 4)


def test_series_edit_that_omits_the_limit_keeps_it(create_series, admin_client):
    series = create_series(guestLimit=2)

    response = admin_client.put(series.path, json=build_series_body(venueName="The Bell"))

    assert response.json["guestLimit"] == 2


def test_occurrence_edit_that_omits_the_limit_keeps_it(admin_client, exceeded_occurrence):
    body = build_occurrence_body(note="Bibs")

    response = admin_client.put(f"/occurrences/{exceeded_occurrence.id}", json=body)

    assert response.json["guestLimit"] == 1


def test_page_has_no_stepper_without_guests(builder, group, member, create_browser):
    occurrence = builder.create_occurrence(group, guest_limit=0)
    builder.create_rsvp(occurrence, member)

    page = create_browser(member).visit(f"/events/{occurrence.id}")

    assert "Guests" not in page.text


def test_page_names_the_limit_once_it_is_reached(member, exceeded_occurrence, create_browser):
    page = create_browser(member).visit(f"/events/{exceeded_occurrence.id}")

    assert "Up to 1 each" in page.text
