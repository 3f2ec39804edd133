from datetime import timedelta

import pytest

from regulars.domain.enums import Answer
from tests.support.builders import build_occurrence_body
from tests.support.clients import put_rsvp


def open_page(browser, occurrence):
    return browser.visit(f"/events/{occurrence.id}")


@pytest.fixture
def full_occurrence(builder, group, member, admin_client):
    """`member` and one guest fill it, and the admin waits."""
    occurrence = builder.create_occurrence(group, capacity=2)
    builder.create_rsvp(occurrence, member, guests=1)
    put_rsvp(admin_client, occurrence, answer="in")
    return occurrence


def test_member_sees_the_details_and_the_count(builder, group, member_browser):
    occurrence = builder.create_occurrence(group, threshold=10, note="Bring a bib")

    text = open_page(member_browser, occurrence).text

    assert "Football Five-a-side Tue 12 Jan" in text
    assert "Riverside Park Open Bring a bib 0/10 10 more to confirm" in text


def test_directions_lead_to_the_pin(builder, group, member_browser):
    occurrence = builder.create_occurrence(group, lat=51.5, lng=-0.1)

    link = open_page(member_browser, occurrence).list_controls()["Directions Riverside Park"]

    assert link["href"].endswith("destination=51.500000%2C-0.100000")


def test_member_sees_who_is_in_and_who_waits(admin, member, full_occurrence, member_browser):
    text = open_page(member_browser, full_occurrence).text

    assert f"{member.display_name} (you) +1 guest Waitlist" in text
    assert f"{admin.display_name} #1" in text


@pytest.mark.parametrize("is_signed_in", [False, True])
def test_anyone_else_sees_nothing_of_the_group(
    builder, open_occurrence, create_browser, is_signed_in
):
    browser = create_browser(builder.create_user() if is_signed_in else None)

    html = open_page(browser, open_occurrence).response.text

    assert not any(word in html for word in ("Football", "Five-a-side", "Riverside"))
    assert "Email me a link" in browser.list_controls()


@pytest.mark.parametrize(("label", "expected"), [("I’m in", "in"), ("Out", "out")])
def test_button_records_the_answer(open_occurrence, member_browser, load_own_rsvp, label, expected):
    open_page(member_browser, open_occurrence).press(label)

    assert load_own_rsvp(open_occurrence)["answer"] == expected
    assert f"You’re {expected}" in member_browser.list_controls()


def test_stepper_changes_the_guests(open_occurrence, member_browser, load_own_rsvp):
    open_page(member_browser, open_occurrence).press("I’m in")

    member_browser.press("Add a guest").press("Add a guest").press("Remove a guest")

    assert load_own_rsvp(open_occurrence)["guests"] == 1


def test_full_occurrence_offers_no_further_guest(full_occurrence, member_browser):
    assert "Add a guest" not in open_page(member_browser, full_occurrence).list_controls()


def test_guest_who_no_longer_fits_is_refused(builder, group, admin, member_browser, load_own_rsvp):
    occurrence = builder.create_occurrence(group, capacity=2)
    open_page(member_browser, occurrence).press("I’m in")
    builder.create_rsvp(occurrence, admin)

    assert "Not saved. There aren’t enough spots" in member_browser.press("Add a guest").text
    assert load_own_rsvp(occurrence)["guests"] == 0


@pytest.mark.parametrize("guests", ["-1", "1000", "two", "\0"])
def test_invalid_guests_are_refused(open_occurrence, member_browser, guests):
    open_page(member_browser, open_occurrence).press("I’m in", guests=guests)

    assert member_browser.response.status_code == 422


def test_full_occurrence_offers_the_waitlist(builder, group, full_occurrence, create_browser):
    browser = open_page(create_browser(builder.create_member(group)), full_occurrence)

    assert "Waitlist #2" in browser.press("Join the waitlist").list_controls()


@pytest.mark.parametrize(
    ("label", "expected_heading"),
    [("Out", "Give up your spot?"), ("Remove a guest", "Give up a guest’s spot?")],
)
def test_freeing_a_spot_asks_first_while_someone_waits(
    full_occurrence, member_browser, load_own_rsvp, label, expected_heading
):
    rsvp = load_own_rsvp(full_occurrence)

    assert open_page(member_browser, full_occurrence).press(label).heading == expected_heading
    assert load_own_rsvp(full_occurrence) == rsvp


@pytest.mark.parametrize("label", ["Out", "Remove a guest"])
def test_confirming_gives_the_spot_to_the_waitlist(
    full_occurrence, member_browser, admin_client, label
):
    open_page(member_browser, full_occurrence).press(label).press("Give it up")

    rsvp = admin_client.get(f"/occurrences/{full_occurrence.id}").json["myRsvp"]
    assert rsvp["waitlistPosition"] is None


def test_lapsed_member_cannot_answer(builder, group, open_occurrence, create_browser):
    browser = open_page(create_browser(builder.create_lapsed_member(group)), open_occurrence)

    assert "you can’t answer In here" in browser.text
    assert browser.page.select("button") == []


def test_lapsed_member_can_give_up_a_spot(builder, group, open_occurrence, create_browser):
    user = builder.create_lapsed_member(group)
    builder.create_rsvp(open_occurrence, user, Answer.IN)
    browser = open_page(create_browser(user), open_occurrence)

    assert "You’re out" in browser.press("Give up my spot").press("Give it up").text


@pytest.mark.parametrize(
    ("starts_in", "expected"),
    [
        (timedelta(days=9), "RSVP opens Tue 12 Jan at 12:00"),
        (timedelta(minutes=-10), "Answers closed at the start"),
        (timedelta(days=-1), "This event is over"),
    ],
)
def test_closed_occurrence_explains_itself(builder, group, member_browser, starts_in, expected):
    open_page(member_browser, builder.create_occurrence(group, starts_in))

    assert expected in member_browser.text
    assert member_browser.page.select("button[name=answer]") == []


def test_answer_after_a_cancellation_is_refused(
    open_occurrence, admin_client, member_browser, load_own_rsvp
):
    open_page(member_browser, open_occurrence)
    admin_client.post(f"/occurrences/{open_occurrence.id}/cancel", json={"reason": "Flooded"})

    assert "This event is cancelled Flooded" in member_browser.press("I’m in").text
    assert load_own_rsvp(open_occurrence) is None


def test_in_from_a_page_with_the_earlier_time_is_refused(
    open_occurrence, admin_client, member_browser, load_own_rsvp
):
    open_page(member_browser, open_occurrence)
    body = build_occurrence_body(startLocal="07:00")
    admin_client.put(f"/occurrences/{open_occurrence.id}", json=body)

    assert "The day, time or place has changed" in member_browser.press("I’m in").text
    assert load_own_rsvp(open_occurrence) is None


def test_answer_after_a_removal_shows_nothing_of_the_group(
    group, member, open_occurrence, admin_client, member_browser
):
    open_page(member_browser, open_occurrence)
    admin_client.delete(f"/groups/{group.id}/members/{member.id}")

    assert member_browser.press("I’m in").heading == "This event isn’t available"
