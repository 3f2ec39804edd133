"""A venue's street address and arrival notes."""

import pytest

from tests.support.builders import build_occurrence_body, build_series_body

DETAILS = {"venueAddress": "1 High St, Leeds", "arrivalNotes": "Side door.\nRing twice."}


def pick_details(view):
    return {name: view[name] for name in DETAILS}


def test_occurrences_copy_the_details_of_their_series(create_series):
    series = create_series(**DETAILS)

    assert pick_details(series.get_occurrence("01-19")) == DETAILS


def test_details_are_optional(series):
    assert pick_details(series.body) == {"venueAddress": "", "arrivalNotes": ""}


def test_series_edit_changes_the_details(series):
    series.save_edit(**DETAILS)

    assert pick_details(series.get_occurrence("01-19")) == DETAILS


def test_date_at_another_venue_does_not_take_the_series_details(series):
    series.edit_occurrence("01-19", venueName="The Bell")

    series.save_edit(**DETAILS)

    assert pick_details(series.get_occurrence("01-19")) == {"venueAddress": "", "arrivalNotes": ""}


def test_earlier_venue_is_offered_with_its_details(create_series, admin_client, group):
    create_series(**DETAILS)

    [venue] = admin_client.get(f"/groups/{group.id}/places").json["venues"]

    assert (venue["address"], venue["arrivalNotes"]) == tuple(DETAILS.values())


def test_series_edit_that_omits_the_details_keeps_them(create_series, admin_client):
    series = create_series(**DETAILS)

    response = admin_client.put(series.path, json=build_series_body(title="Seven-a-side"))

    assert pick_details(response.json) == DETAILS


@pytest.mark.parametrize(
    ("fields", "expected"),
    [({"note": "Bibs"}, DETAILS), ({"venueName": "The Bell"}, dict.fromkeys(DETAILS, ""))],
)
def test_occurrence_edit_that_omits_the_details_keeps_them_for_the_same_venue(
    create_series, admin_client, fields, expected
):
    occurrence_id = create_series(**DETAILS).get_id("01-12")

    body = build_occurrence_body(**fields)
    response = admin_client.put(f"/occurrences/{occurrence_id}", json=body)

    assert pick_details(response.json) == expected
