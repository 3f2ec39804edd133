from functools import partial

import pytest

from regulars.domain.enums import OutboxKind
from regulars.models import OutboxEvent
from tests.support.builders import build_occurrence_body
from tests.support.clients import get_error_code, put_rsvp
from tests.support.concurrency import run_simultaneously


@pytest.fixture
def occurrence(builder, group):
    return builder.create_occurrence(group, capacity=2)


@pytest.fixture
def add_party(builder, group, create_client, occurrence):
    """Return a function that answers In for a new member, and returns their client."""

    def answer_as_new_member(guests=0):
        client = create_client(builder.create_member(group))
        put_rsvp(client, occurrence, answer="in", guests=guests)
        return client

    return answer_as_new_member


def get_positions(occurrence, *clients):
    return [
        client.get(f"/occurrences/{occurrence.id}").json["myRsvp"]["waitlistPosition"]
        for client in clients
    ]


def set_capacity(admin_client, occurrence, capacity):
    body = build_occurrence_body(capacity=capacity)
    return admin_client.put(f"/occurrences/{occurrence.id}", json=body)


def test_later_answers_join_the_waitlist_in_order(occurrence, add_party):
    clients = [add_party() for _ in range(4)]

    assert get_positions(occurrence, *clients) == [None, None, 1, 2]


def test_waitlist_does_not_count_in_the_roster(occurrence, add_party, member_client):
    add_party(guests=1)

    response = put_rsvp(member_client, occurrence, answer="in")

    assert (response.json["rosterCount"], response.json["waitlistCount"]) == (2, 1)


def test_freed_capacity_promotes_the_first_entry_that_fits(occurrence, add_party):
    leaver, _, couple, single = add_party(), add_party(), add_party(guests=1), add_party()

    put_rsvp(leaver, occurrence, answer="out")

    assert get_positions(occurrence, couple, single) == [1, None]


def test_promotion_is_announced(occurrence, add_party, member, member_client, load_rows):
    leaver = add_party(guests=1)
    put_rsvp(member_client, occurrence, answer="in")

    put_rsvp(leaver, occurrence, answer="out")

    [event] = load_rows(OutboxEvent, OutboxEvent.kind == OutboxKind.WAITLIST_PROMOTED)
    assert event.payload == {"user_id": str(member.id)}


def test_leaving_the_waitlist_renumbers_the_other_entries(occurrence, add_party):
    _, first, second = add_party(guests=1), add_party(), add_party()

    put_rsvp(first, occurrence, answer="out")

    assert get_positions(occurrence, second) == [1]


def test_waitlist_entry_is_promoted_once_fewer_guests_fit(occurrence, add_party):
    _, couple = add_party(), add_party(guests=1)

    response = put_rsvp(couple, occurrence, answer="in", guests=0)

    assert response.json["myRsvp"]["waitlistPosition"] is None


def test_guests_beyond_the_remaining_capacity_are_refused(occurrence, add_party):
    first, _ = add_party(), add_party()

    response = put_rsvp(first, occurrence, answer="in", guests=1)

    assert get_error_code(response) == "capacity_reached"


def test_party_larger_than_the_capacity_is_refused(occurrence, member_client):
    response = put_rsvp(member_client, occurrence, answer="in", guests=2)

    assert response.json["error"]["message"] == "This event only has room for 2"


def test_lowering_the_capacity_keeps_the_roster(occurrence, add_party, admin_client):
    add_party(guests=1)

    assert set_capacity(admin_client, occurrence, 1).json["rosterCount"] == 2


def test_raising_the_capacity_promotes(occurrence, add_party, admin_client):
    _, waiting = add_party(guests=1), add_party()

    set_capacity(admin_client, occurrence, 3)

    assert get_positions(occurrence, waiting) == [None]


def test_capacity_below_the_threshold_is_refused(occurrence, admin_client):
    body = build_occurrence_body(threshold=10, capacity=9)

    response = admin_client.put(f"/occurrences/{occurrence.id}", json=body)

    assert list(response.json["error"]["fieldErrors"]) == ["capacity"]


def test_17_simultaneous_answers_for_a_capacity_of_10_waitlist_7(builder, group, create_client):
    occurrence = builder.create_occurrence(group, capacity=10)
    clients = [create_client(builder.create_member(group)) for _ in range(17)]

    run_simultaneously([partial(put_rsvp, client, occurrence, answer="in") for client in clients])

    assert sorted(filter(None, get_positions(occurrence, *clients))) == [1, 2, 3, 4, 5, 6, 7]
